import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { RADII, THEME_COLORS, type ThemeColors } from './lib/theme';

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]),
  );
}

export default {
  content: { relative: true, files: ['{app,components}/**/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type file is not a module
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.light).map((token) => [token, `var(--color-${token})`]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(THEME_COLORS.dark) },
      });
    }),
  ],
} satisfies Config;
