import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Avatar } from '@/components/avatar/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';

const STAIR_CLASS_NAME = 'w-full items-center gap-1 rounded-t-card pt-3.5';

interface WorkingStairProps {
  equation: string;
  /** What both sides undergo to reach the next stair. */
  operation: string;
  height: number;
}

function WorkingStair({ equation, operation, height }: WorkingStairProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View className="flex-1">
      <View className="flex-row justify-end pb-1">
        <Text variant="button" color="onPrimary" allowFontScaling={false} className="-mr-2.5">
          {operation}
        </Text>
        <Svg width={56} height={50} viewBox="0 0 56 50">
          <G
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M6 47Q12 6 50 9" strokeDasharray="4 6" />
            <Path d="M46 3l7 6.5-8 5" />
          </G>
        </Svg>
      </View>
      <View className={`bg-onPrimaryShade ${STAIR_CLASS_NAME}`} style={{ height }}>
        <Text variant="control" color="onPrimary" allowFontScaling={false}>
          {equation}
        </Text>
      </View>
    </View>
  );
}

/** An equation solved as three rising stairs, with Pip on the answer. */
export function EquationStairs(): ReactElement {
  return (
    <View aria-hidden className="-mb-2 -mt-16 flex-row items-end gap-1.5 px-1">
      <WorkingStair equation="2x + 6 = 14" operation="− 6" height={58} />
      <WorkingStair equation="2x = 8" operation="÷ 2" height={94} />
      <View className="flex-1 items-center">
        <Avatar mood="happy" tone="light" size={124} />
        <View className={`-mt-2 h-[130px] bg-accent ${STAIR_CLASS_NAME}`}>
          <Text role="none" variant="heading" color="onAccent" allowFontScaling={false}>
            x = 4
          </Text>
          <Icon name="checkmark-circle" size={30} color="onAccent" />
        </View>
      </View>
    </View>
  );
}
