import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

/** Decorative: the page's subtitle gives the same count. `progress` is between 0 and 1. */
export function MasteryRing({ progress }: { progress: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Circle
        animated={false}
        progress={progress}
        size={64}
        thickness={7}
        borderWidth={0}
        // A round cap would draw a dot at 0%.
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={colors.accent}
        unfilledColor={colors.onPrimaryTint}
      />
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
          {`${Math.round(progress * 100)}%`}
        </Text>
      </View>
    </View>
  );
}
