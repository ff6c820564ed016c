import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import type { AvatarMood } from '@/components/avatar/avatar';
import { ProfileBadge } from '@/components/profile-badge';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Banner } from '@/components/ui/banner';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { VoiceNotice } from '@/components/voice/voice-notice';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenProfile } from '@/hooks/use-open-profile';
import { useSpeechRecorder, type SpeechRecorder } from '@/hooks/use-speech-recorder';

import { ExamplePicker } from './example-picker';
import { FreeSolvesNote } from './free-solves-note';
import { PhotoCard } from './photo-card';
import { PhotoPickerNotice } from './photo-picker-notice';
import { ProblemForm } from './problem-form';
import { usePhotoPicker } from './use-photo-picker';
import { useProblemSubmission } from './use-problem-submission';
import { VoiceCard } from './voice-card';

const AVATAR_MOODS: Record<SpeechRecorder['status'], AvatarMood> = {
  idle: 'happy',
  recording: 'listening',
  transcribing: 'thinking',
};

export function AskScreen({ navigation }: TabScreenProps<'Ask'>): ReactElement {
  const { t } = useTranslation('ask');
  const profile = useOpenProfile();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState('');
  const submission = useProblemSubmission({
    transition: 'navigate',
    onAccepted: (sentText) =>
      setText((currentText) => (currentText === sentText ? '' : currentText)),
  });
  const picker = usePhotoPicker((uri) => navigation.navigate('Photo', { uri }));
  const recorder = useSpeechRecorder({
    onStart: submission.narration.stop,
    onTranscript(transcript) {
      // The text box keeps the transcript if the submission fails.
      setText(transcript);
      submission.submitProblem({ text: transcript, inputKind: 'voice' });
    },
  });

  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    // The cards above the text box disappear, so the previous offset would scroll past it.
    if (isKeyboardVisible) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [isKeyboardVisible]);

  function submitText(): void {
    recorder.clearNotice();
    submission.submitProblem({ text, inputKind: 'text' });
  }

  return (
    <>
      <Screen hasTabBar scrollViewRef={scrollView}>
        <PageTitle
          title={t('greeting', { name: profile.firstName })}
          subtitle={t('subtitle')}
          trailing={<ProfileBadge profile={profile} size={44} />}
        />
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={t('offlineTitle')}
            message={t('offlineMessage')}
          />
        )}
        {/* Hiding these keeps the text box and its Solve button above the keyboard. */}
        {!isKeyboardVisible && (
          <>
            <PhotoCard
              picker={picker}
              mood={AVATAR_MOODS[recorder.status]}
              isDisabled={!isOnline}
            />
            <PhotoPickerNotice notice={picker.notice} />
            <VoiceCard recorder={recorder} isDisabled={!isOnline} />
            <VoiceNotice recorder={recorder} />
          </>
        )}
        <ProblemForm
          text={text}
          onChangeText={setText}
          submission={submission}
          onSubmit={submitText}
        />
        <ExamplePicker onPick={setText} isDisabled={!isOnline} />
        <FreeSolvesNote />
      </Screen>
      <SafetyOverlay hasBottomBar />
    </>
  );
}
