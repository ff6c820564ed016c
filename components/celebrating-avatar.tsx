import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/use-window-class';

import { Avatar } from './avatar/avatar';
import { Confetti } from './illustrations/confetti';

const SHORT_WINDOW_SCALE = 0.7;

/** Pip in a burst of confetti, for a hero. */
export function CelebratingAvatar({ size }: { size: number }): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <View className="w-full items-center">
      <Confetti />
      <Avatar
        mood="celebrating"
        tone="light"
        size={isShortWindow ? size * SHORT_WINDOW_SCALE : size}
      />
    </View>
  );
}
