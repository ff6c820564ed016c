import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTextStyle } from '@/hooks/use-text-style';
import { useTheme } from '@/hooks/use-theme';
import type { ColorToken, TextVariant } from '@/lib/theme';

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
  const isHeading = variant === 'title' || variant === 'heading';

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : 2}
      style={[textStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
