import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { HoldToTalk } from '@/components/voice/hold-to-talk';
import { MicrophoneBadge } from '@/components/voice/microphone-badge';
import { RecordingStatus } from '@/components/voice/recording-status';
import type { SpeechRecorder } from '@/hooks/use-speech-recorder';
import { useIsNarrowWindow } from '@/hooks/use-window-class';

const WAVEFORM_BAR_HEIGHTS = [8, 16, 26, 14, 30, 20, 10];

function Waveform(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-[3px]">
      {WAVEFORM_BAR_HEIGHTS.map((height) => (
        <View key={height} className="w-1 rounded-full bg-primarySoft" style={{ height }} />
      ))}
    </View>
  );
}

interface VoiceCardProps {
  recorder: SpeechRecorder;
  isDisabled: boolean;
}

export function VoiceCard({ recorder, isDisabled }: VoiceCardProps): ReactElement {
  const { t } = useTranslation('voice');
  const [isCancelPending, setIsCancelPending] = useState(false);
  const isNarrow = useIsNarrowWindow();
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
        className="flex-row items-center gap-3 py-2.5"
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
        {status === 'idle' && !isNarrow && <Waveform />}
      </Card>
    </HoldToTalk>
  );
}
