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
      className={`min-h-[26px] min-w-[26px] items-center justify-center rounded-lg px-1 ${isCurrent ? 'bg-primary' : 'bg-primaryTint'}`}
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
