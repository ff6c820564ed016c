import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasRoomForIllustration } from '@/hooks/use-window-class';

import { Halo } from '../illustrations/halo';
import { Text } from './text';

interface IntroProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** The centred picture, title and line that open a single-purpose screen. */
export function Intro({ illustration, title, message }: IntroProps): ReactElement {
  const hasRoomForIllustration = useHasRoomForIllustration();

  return (
    <View className="items-center gap-1 pb-2">
      {hasRoomForIllustration && (
        <View className="pb-3">
          <Halo>{illustration}</Halo>
        </View>
      )}
      <Text variant="title" className="w-full text-center">
        {title}
      </Text>
      <Text color="muted" className="w-full text-center">
        {message}
      </Text>
    </View>
  );
}
