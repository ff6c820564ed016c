import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/use-window-class';

import { Text } from './text';

interface HeroTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A page's title, as the content of a hero. */
export function HeroTitle({ title, subtitle, trailing }: HeroTitleProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <View
      className={`flex-row items-center gap-3 px-1 ${isShortWindow ? 'pb-3 pt-1' : 'pb-5 pt-4'}`}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="title" color="onPrimary">
          {title}
        </Text>
        {subtitle && <Text color="onPrimary">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}
