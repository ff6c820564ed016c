import { memo, type ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/theme';

import { applySvgColors, getSvgSize } from './svg-markup';

interface ThemedSvgProps {
  svg: string;
  scale: number;
  color?: ColorToken;
  /** When false, changed terms take `color` like the rest. */
  isHighlighted?: boolean;
}

/** Draws an SVG from the server in the theme's colours. */
export const ThemedSvg = memo(function ThemedSvg({
  svg,
  scale,
  color = 'foreground',
  isHighlighted = true,
}: ThemedSvgProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = getSvgSize(svg);
  const highlight = isHighlighted ? colors.highlight : colors[color];

  return (
    <SvgXml
      xml={applySvgColors(svg, { ...colors, highlight })}
      width={width * scale}
      height={height * scale}
      color={colors[color]}
    />
  );
});
