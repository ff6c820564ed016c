import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import type { AvatarMood } from '@/components/avatar/avatar';
import { SafetyOverlay } from '@/components/safety/safety-overlay';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { VoiceNotice } from '@/components/voice/voice-notice';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSpeechRecorder, type SpeechRecorder } from '@/hooks/use-speech-recorder';

import { AskGreeting } from './ask-greeting';
import { ExamplePicker } from './example-picker';
import { FreeSolvesNote } from './free-solves-note';
import { PhotoButtons } from './photo-buttons';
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

  // Disabling the card during a recording would cancel its gesture.
  const canRecord = isOnline && (!submission.mutation.isPending || recorder.status === 'recording');

  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    // The cards above the text box disappear, so the previous offset would scroll past it.
    if (isKeyboardVisible) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [isKeyboardVisible]);

  function submitText(): void {
    recorder.clearNotice();
    submission.submitProblem({ text, inputKind: 'text' });
  }

  // Hiding the hero and the voice card keeps the text box and its Solve button above the keyboard.
  const heroContent = !isKeyboardVisible && (
    <View className="pb-4">
      <AskGreeting mood={AVATAR_MOODS[recorder.status]} />
      <PhotoButtons picker={picker} isDisabled={!isOnline} />
    </View>
  );

  return (
    <>
      <Screen
        hasTabBar
        hero={{ content: heroContent, doodles: isKeyboardVisible ? undefined : 'trailing' }}
        scrollViewRef={scrollView}
      >
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={t('offlineTitle')}
            message={t('offlineMessage')}
          />
        )}
        {!isKeyboardVisible && (
          <>
            <PhotoPickerNotice notice={picker.notice} />
            <VoiceCard recorder={recorder} isDisabled={!canRecord} />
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
