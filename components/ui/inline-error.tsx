import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export function InlineError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-start gap-1.5">
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="caption" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}
