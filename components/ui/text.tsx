import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken, TextVariant } from '@/lib/theme';

/** Headings, controls and code grow less than body text, which grows to twice its size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.5,
  heading: 1.7,
  button: 1.6,
  control: 1.7,
  code: 1.4,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant);
  const isHeading = variant === 'display' || variant === 'title' || variant === 'heading';

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[textStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
