import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { DotGrid } from './dot-grid';

/** The dotted board. */
export function BoardFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="shrink grow overflow-hidden rounded-board border border-border bg-surface">
      <DotGrid />
      {children}
    </View>
  );
}
