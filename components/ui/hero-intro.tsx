import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useHasRoomForIllustration, useIsShortWindow } from '@/hooks/use-window-class';

import { Text } from './text';

interface HeroIntroProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A centred picture, title and line, as the content of a hero. */
export function HeroIntro({
  illustration,
  title,
  message,
  children,
}: HeroIntroProps): ReactElement {
  const hasRoomForIllustration = useHasRoomForIllustration();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortWindow = useIsShortWindow();

  return (
    <View className={`grow justify-center gap-1 ${isShortWindow ? 'pb-4' : 'pb-6'}`}>
      {hasRoomForIllustration && !isKeyboardVisible && (
        <View className="items-center pb-2">{illustration}</View>
      )}
      <Text variant="title" color="onPrimary" className="text-center">
        {title}
      </Text>
      {message && (
        <Text color="onPrimary" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="pt-3">{children}</View>}
    </View>
  );
}
