import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/use-window-class';

import { ChalkDoodles } from './chalk-doodles';

/** Sets a picture on a tinted disc among doodles. A short window shows the picture alone. */
export function Halo({ children }: PropsWithChildren): ReactElement {
  if (useIsShortWindow()) return <View>{children}</View>;
  return (
    <View aria-hidden className="w-72 items-center">
      <ChalkDoodles layout="ring" color="primarySoft" opacity={0.8} />
      <View className="rounded-full bg-primaryTint p-5">{children}</View>
    </View>
  );
}
