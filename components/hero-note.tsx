import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-window-class';

import { PeekingAvatar } from './peeking-avatar';
import { Text } from './ui/text';

/** One sentence beside Pip, as the content of a hero below a titled header. Large text omits it. */
export function HeroNote({ message }: { message: string }): ReactElement | null {
  if (useHasLargeText()) return null;
  return (
    <View className="flex-row items-center gap-3 px-1 pb-4">
      <Text color="onPrimary" className="flex-1">
        {message}
      </Text>
      <PeekingAvatar />
    </View>
  );
}
