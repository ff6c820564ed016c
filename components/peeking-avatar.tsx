import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from './avatar/avatar';

/** Pip at the bottom of a hero's row, with its feet hidden behind the screen's content. */
export function PeekingAvatar(): ReactElement {
  return (
    <View className="h-14 w-24 self-end">
      <Avatar tone="light" size={96} />
    </View>
  );
}
