import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface StepNumberProps {
  stepIndex: number;
  isCurrent?: boolean;
}

export function StepNumber({ stepIndex, isCurrent = false }: StepNumberProps): ReactElement {
  return (
    <View
      className={`min-h-7 min-w-7 items-center justify-center rounded-full px-1 ${isCurrent ? 'bg-primary' : 'border-2 border-primaryTintEdge bg-background'}`}
    >
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        color={isCurrent ? 'onPrimary' : 'primaryText'}
      >
        {stepIndex + 1}
      </Text>
    </View>
  );
}
