import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasRoomForIllustration } from '@/hooks/use-window-class';

import { Halo } from '../illustrations/halo';
import { Button, type ButtonProps } from './button';
import { Text } from './text';

interface IllustratedMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function IllustratedMessage({
  illustration,
  title,
  message,
  action,
}: IllustratedMessageProps): ReactElement {
  const hasRoomForIllustration = useHasRoomForIllustration();

  return (
    <View className="grow items-center justify-center gap-2 py-6">
      {hasRoomForIllustration && (
        <View className="pb-3">
          <Halo>{illustration}</Halo>
        </View>
      )}
      <Text variant="heading" className="w-full text-center">
        {title}
      </Text>
      <Text color="muted" className="w-full max-w-[340px] text-center">
        {message}
      </Text>
      {action && <Button className="mt-4 min-w-[200px] max-w-full" {...action} />}
    </View>
  );
}
