import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MathSvg } from '@/components/math-svg/math-svg';
import { useTheme } from '@/hooks/use-theme';
import { useIsWideWindow } from '@/hooks/use-window-class';

const WRITE_DURATION_MS = 400;

/** Reveals notation from left to right when it mounts, and then highlights its changed terms. */
export function WrittenNotation({ svg, label }: { svg: string; label: string }): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWideWindow();
  const [isWritten, setIsWritten] = useState(useReducedMotion());
  const revealedPercent = useSharedValue(0);
  const coverStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${revealedPercent.get()}%` }],
  }));

  useEffect(() => {
    revealedPercent.set(withTiming(100, { duration: WRITE_DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(() => setIsWritten(true), WRITE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [revealedPercent]);

  return (
    <View className="overflow-hidden py-1">
      <MathSvg
        svg={svg}
        label={label}
        fontSize={isWide ? 38 : 29}
        maxHeight={isWide ? 320 : 240}
        align="center"
        isHighlighted={isWritten}
      />
      {!isWritten && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, coverStyle]}
        />
      )}
    </View>
  );
}
