import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { useHasLargeText, useIsNarrowWindow } from '@/hooks/use-window-class';
import type { ColorToken } from '@/lib/theme';

import { DOODLE_SHAPES, type DoodleShape } from './doodle-shapes';

/** `x` and `y` locate the doodle's centre, in percent of the parent's size. */
type Doodle = readonly [shape: DoodleShape, x: number, y: number, size: number, degrees: number];

const LAYOUTS = {
  /** Around a centred picture that has text below it. */
  centered: [
    ['root', 12, 14, 34, -12],
    ['plus', 27, 33, 18, 14],
    ['triangle', 9, 48, 28, 10],
    ['sparkle', 29, 7, 14, 0],
    ['pi', 88, 15, 32, 12],
    ['ring', 72, 8, 13, 0],
    ['divide', 75, 34, 20, -14],
    ['flask', 91, 48, 28, 14],
  ],
  /** Between text at the leading edge and a picture at the trailing edge. */
  trailing: [
    ['pi', 63, 17, 22, -12],
    ['sparkle', 55, 7, 12, 0],
    ['plus', 97, 7, 14, 16],
  ],
  /** At both sides of a tile. */
  tile: [
    ['plus', 14, 24, 17, -14],
    ['pi', 86, 25, 21, 12],
    ['triangle', 12, 62, 17, 8],
    ['sparkle', 88, 64, 15, 0],
  ],
  /** On all sides of a centred picture. */
  ring: [
    ['root', 13, 24, 30, -12],
    ['plus', 6, 58, 17, 14],
    ['triangle', 17, 84, 21, 10],
    ['pi', 87, 22, 27, 12],
    ['sparkle', 95, 54, 17, 0],
    ['divide', 84, 83, 20, -14],
  ],
} satisfies Record<string, Doodle[]>;

export type DoodleLayout = keyof typeof LAYOUTS;

interface ChalkDoodlesProps {
  layout: DoodleLayout;
  color?: ColorToken;
  opacity?: number;
}

/** Fills its parent with faint school symbols, unless the text needs the whole width. */
export function ChalkDoodles({
  layout,
  color = 'onPrimary',
  opacity = 0.28,
}: ChalkDoodlesProps): ReactElement | null {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();

  if (hasLargeText || (isNarrow && layout === 'trailing')) return null;
  return (
    <View aria-hidden className="absolute inset-0" style={{ opacity, pointerEvents: 'none' }}>
      {LAYOUTS[layout].map(([shape, x, y, size, degrees]) => (
        <View
          key={shape}
          style={{
            position: 'absolute',
            left: `${x}%`,
            top: `${y}%`,
            margin: -size / 2,
            transform: [{ rotate: `${degrees}deg` }],
          }}
        >
          <Svg width={size} height={size} viewBox="0 0 24 24">
            <Path
              d={DOODLE_SHAPES[shape]}
              fill="none"
              stroke={colors[color]}
              strokeWidth={52 / size}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}
