import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';

import { ChalkDoodles, type DoodleLayout } from '../illustrations/chalk-doodles';
import { HeroFill } from './hero-fill';

export interface HeroOptions {
  content: ReactNode;
  /** Replaces the brand gradient. */
  color?: string;
  doodles?: DoodleLayout;
  /** The hero takes the free height, instead of the content below it. */
  isExpanded?: boolean;
}

/** The coloured top of a Screen. The screen's content overlaps its bottom padding. */
export function Hero({
  content,
  color,
  doodles,
  isExpanded = false,
  columnClassName,
}: HeroOptions & { columnClassName: string }): ReactElement {
  const isFocused = useIsScreenFocused();

  return (
    <View className={`-mb-7 pb-7 ${isExpanded ? 'shrink grow' : ''}`}>
      {isFocused && <StatusBar style="light" />}
      <HeroFill color={color} />
      <View className={`shrink grow ${columnClassName}`}>
        {doodles && <ChalkDoodles layout={doodles} />}
        {content}
      </View>
    </View>
  );
}
