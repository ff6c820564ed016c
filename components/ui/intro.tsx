import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface IntroProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** The centred picture, title and line that open a single-purpose screen. */
export function Intro({ illustration, title, message }: IntroProps): ReactElement {
  return (
    <View className="items-center gap-1 pb-2">
      <View className="pb-3">{illustration}</View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
