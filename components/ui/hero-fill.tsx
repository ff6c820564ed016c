import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/**
 * Fills its parent with `color`, or with the brand gradient. The gradient is horizontal, so that
 * two stacked fills have no visible seam. Text on it uses `onPrimary`.
 */
export function HeroFill({ color }: { color?: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[color ?? colors.heroStart, color ?? colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
