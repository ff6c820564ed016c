import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="pb-2">{illustration}</View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-[320px] text-center">
        {message}
      </Text>
      {action && <Button className="mt-4 min-w-[200px]" {...action} />}
    </View>
  );
}
