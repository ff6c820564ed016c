import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { SpeechRecorder } from '@/hooks/use-speech-recorder';

import { Icon } from '../ui/icon';

interface MicrophoneBadgeProps {
  status: SpeechRecorder['status'];
  size: number;
}

export function MicrophoneBadge({ status, size }: MicrophoneBadgeProps): ReactElement {
  const { colors } = useTheme();
  const isRecording = status === 'recording';

  return (
    <View
      className={`items-center justify-center rounded-full ${isRecording ? 'bg-primary' : 'bg-primaryTint'}`}
      style={{ width: size, height: size }}
    >
      {status === 'transcribing' ? (
        <ActivityIndicator color={colors.primaryText} />
      ) : (
        <Icon name="mic" size={size / 2} color={isRecording ? 'onPrimary' : 'primaryText'} />
      )}
    </View>
  );
}
