import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { HoldToTalk } from '@/components/voice/hold-to-talk';
import { MicrophoneBadge } from '@/components/voice/microphone-badge';
import { RecordingStatus } from '@/components/voice/recording-status';
import type { SpeechRecorder } from '@/hooks/use-speech-recorder';

interface VoiceCardProps {
  recorder: SpeechRecorder;
  isDisabled: boolean;
}

export function VoiceCard({ recorder, isDisabled }: VoiceCardProps): ReactElement {
  const { t } = useTranslation('voice');
  const [isCancelPending, setIsCancelPending] = useState(false);
  const { status, audioRecorder } = recorder;
  const recordingTone = isCancelPending ? 'error' : 'primary';

  return (
    <HoldToTalk
      recorder={recorder}
      isDisabled={isDisabled}
      onCancelPendingChange={setIsCancelPending}
    >
      <Card
        tone={status === 'recording' ? recordingTone : 'neutral'}
        className="flex-row items-center gap-3"
      >
        <MicrophoneBadge status={status} size={48} />
        {status === 'recording' ? (
          <RecordingStatus audioRecorder={audioRecorder} isCancelPending={isCancelPending} />
        ) : (
          <View className="flex-1">
            <Text variant="bodyStrong">{t('holdToTalk')}</Text>
            <Text variant="caption" color="muted">
              {t(status === 'transcribing' ? 'transcribing' : 'sayProblem')}
            </Text>
          </View>
        )}
      </Card>
    </HoldToTalk>
  );
}
