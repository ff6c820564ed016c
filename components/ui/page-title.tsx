import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageTitle({ title, subtitle, trailing }: PageTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="title">{title}</Text>
        {subtitle && <Text color="muted">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}
