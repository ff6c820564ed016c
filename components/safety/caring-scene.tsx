import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

import { Avatar } from '../avatar/avatar';
import { Icon } from '../ui/icon';

/** A still picture of Pip with a heart, before a sunrise. */
export function CaringScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden className="h-32 items-center justify-end bg-primaryTint">
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 128" preserveAspectRatio="xMidYMax slice">
          <Circle cx={180} cy={104} r={128} fill={colors.background} opacity={0.35} />
          <Circle cx={180} cy={104} r={88} fill={colors.background} opacity={0.5} />
          <Circle cx={66} cy={88} r={22} fill={colors.accent} opacity={0.85} />
          <Path d="M0 84q60 2 130 30t230-30v44H0z" fill={colors.primaryTintEdge} />
          <Path d="M0 126q180-34 360 0v4H0z" fill={colors.background} />
        </Svg>
      </View>
      <View className="pb-1.5">
        <Avatar mood="calm" size={104} />
        <View className="absolute -left-3 bottom-5">
          <Icon name="heart" size={38} color="rose" />
        </View>
      </View>
    </View>
  );
}
