import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { RADII } from '@/lib/theme';

interface GradientCardProps {
  children: ReactNode;
  className: string;
}

/** A card in the brand gradient. Text on it uses `onPrimary`. */
export function GradientCard({ children, className }: GradientCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.primary, colors.secondary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: RADII.board }}
    >
      <View className={className}>{children}</View>
    </LinearGradient>
  );
}
