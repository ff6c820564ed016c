import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { Icon } from './icon';
import { Text } from './text';

export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  useVoiceOverAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="caption" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}
