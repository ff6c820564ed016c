import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/lib/theme';

export function useTheme(): { colors: ThemeColors; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? THEME_COLORS.dark : THEME_COLORS.light, isDark };
}
