import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

const BURST_DURATION_MS = 700;

const SHAPES = {
  star: 'M0-9l2.7 5.7 6.2.8-4.5 4.3 1.1 6.2L0 5l-5.5 3 1.1-6.2-4.5-4.3 6.2-.8z',
  strip: 'M-6-2h12v4h-12z',
  dot: 'M0-3a3 3 0 1 0 .1 0z',
};

/** `x` and `y` are offsets from the centre. */
type Particle = [
  shape: keyof typeof SHAPES,
  x: number,
  y: number,
  degrees: number,
  color: ColorToken,
];

const PARTICLES: Particle[] = [
  ['star', -96, -30, -14, 'accent'],
  ['star', 108, 26, 18, 'accent'],
  ['star', 142, -42, -8, 'mint'],
  ['star', -148, 34, 12, 'rose'],
  ['strip', -140, -40, 40, 'mint'],
  ['strip', -88, 28, -30, 'primarySoft'],
  ['strip', -62, -52, 64, 'rose'],
  ['strip', 92, -36, -42, 'rose'],
  ['strip', 154, 10, 58, 'primarySoft'],
  ['strip', -166, -6, -62, 'accent'],
  ['dot', -118, 2, 0, 'mint'],
  ['dot', 60, -54, 0, 'mint'],
  ['dot', 122, -10, 0, 'accent'],
  ['dot', 140, 48, 0, 'rose'],
  ['dot', 78, 48, 0, 'mint'],
  ['dot', -112, 52, 0, 'accent'],
];

/** Bursts once from the centre of its parent. With Reduce Motion it appears at rest. */
export function Confetti(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, burstStyle]}>
      <Svg width="100%" height="100%" viewBox="-180 -64 360 128">
        {PARTICLES.map(([shape, x, y, degrees, color]) => (
          <Path
            key={`${x},${y}`}
            d={SHAPES[shape]}
            transform={`translate(${x} ${y}) rotate(${degrees})`}
            fill={colors[color]}
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
