import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsWideWindow } from '@/hooks/use-window-class';

import { DotGrid } from './dot-grid';

/** The dotted board. On a phone it cancels the padding of its Screen, to meet the hero. */
export function BoardFrame({ children }: PropsWithChildren): ReactElement {
  const shapeClassName = useIsWideWindow()
    ? 'rounded-board border pt-1'
    : '-mx-4 -mt-4 rounded-t-sheet border-b px-2 pt-2';

  return (
    <View className={`shrink grow overflow-hidden border-border bg-surface ${shapeClassName}`}>
      <DotGrid />
      {children}
    </View>
  );
}
