/** The single source of colours, type and shape. tailwind.config.ts turns it into class names. */

const lightColors = {
  background: '#FFFFFF',
  surface: '#F8F8FC',
  border: '#E5E7EB',
  foreground: '#0F0F14',
  muted: '#5B6270',
  primary: '#4F46E5',
  primaryText: '#4F46E5',
  primaryTint: '#EFEEFD',
  primarySoft: '#8F89EE',
  primaryEdge: '#3730A3',
  primaryTintEdge: '#D9D6FA',
  heroStart: '#4F46E5',
  heroEnd: '#7C3AED',
  onPrimary: '#FFFFFF',
  onPrimaryTint: '#FFFFFF2E',
  onPrimaryShade: '#0F0F1433',
  accent: '#FBBF24',
  accentEdge: '#D9930D',
  onAccent: '#0F0F14',
  rose: '#FB7185',
  mint: '#6EE7B7',
  success: '#047857',
  successTint: '#E7F8F1',
  warning: '#92400E',
  warningTint: '#FEF3DC',
  error: '#B91C1C',
  errorTint: '#FDECEC',
  info: '#0369A1',
  infoTint: '#E5F3FC',
  highlight: '#C2410C',
  scrim: '#0F0F1499',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  background: '#0F0F14',
  surface: '#1A1A24',
  border: '#2D2D3D',
  foreground: '#F0F0FF',
  muted: '#9CA3AF',
  primary: '#5B54EE',
  primaryText: '#A5B4FC',
  primaryTint: '#232145',
  primarySoft: '#4540A8',
  primaryEdge: '#3D36B8',
  primaryTintEdge: '#34315F',
  heroStart: '#2F2A8C',
  heroEnd: '#4C1D95',
  onPrimary: '#FFFFFF',
  onPrimaryTint: '#FFFFFF2E',
  onPrimaryShade: '#0F0F1447',
  accent: '#FBBF24',
  accentEdge: '#D9930D',
  onAccent: '#0F0F14',
  rose: '#FB7185',
  mint: '#6EE7B7',
  success: '#34D399',
  successTint: '#102A23',
  warning: '#FBBF24',
  warningTint: '#2E2410',
  error: '#F87171',
  errorTint: '#321719',
  info: '#7DD3FC',
  infoTint: '#10263A',
  highlight: '#FDBA74',
  scrim: '#000000B3',
};

export const THEME_COLORS: Record<'light' | 'dark', ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** The learners' own colours. Each carries `onPrimary` text in both themes. */
export const PROFILE_COLORS = [
  '#4F46E5',
  '#0F766E',
  '#BE185D',
  '#B45309',
  '#0369A1',
  '#7C3AED',
  '#15803D',
  '#C2410C',
] as const;

export function getProfileColor({ colorIndex }: { colorIndex: number }): string {
  return PROFILE_COLORS[colorIndex % PROFILE_COLORS.length] ?? PROFILE_COLORS[0];
}

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

export const TONE_COLORS: Record<Tone, { text: ColorToken; fill: ColorToken }> = {
  primary: { text: 'primaryText', fill: 'primaryTint' },
  success: { text: 'success', fill: 'successTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  error: { text: 'error', fill: 'errorTint' },
  info: { text: 'info', fill: 'infoTint' },
  neutral: { text: 'muted', fill: 'surface' },
};

export const SUBJECT_TONES = {
  math: 'primary',
  science: 'success',
  engineering: 'warning',
  cs: 'info',
} as const satisfies Record<string, Tone>;

export const RADII = { card: 16, board: 20, sheet: 28 } as const;

export const FONT_FAMILIES = {
  '400': 'Inter_400Regular',
  '600': 'Inter_600SemiBold',
  '700': 'Inter_700Bold',
  '800': 'Inter_800ExtraBold',
  code: 'JetBrainsMono_400Regular',
} as const;

export const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400', letterSpacing: 0 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700', letterSpacing: 0 },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700', letterSpacing: 0 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0 },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.8 },
  code: { fontSize: 14, lineHeight: 21, fontWeight: '400', letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
