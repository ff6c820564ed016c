import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { ColorToken } from '@/lib/theme';

import { Icon } from '../ui/icon';
import { getFittedScale, getSvgSize, NOTATION_FONT_SIZE } from './svg-markup';
import { ThemedSvg } from './themed-svg';

const MINIMUM_FONT_SIZE = 14;
const MAXIMUM_FONT_SCALE = 2;
/** Large text raises the minimum size only this far, because a whole line is easier to follow. */
const MAXIMUM_SHRUNK_FONT_SCALE = 1.2;

interface MathSvgProps {
  svg: string;
  /** The notation in words, for screen readers. */
  label: string;
  fontSize?: number;
  /** Taller notation shrinks towards this height times the font scale, but stays legible. */
  maxHeight?: number;
  color?: ColorToken;
  isHighlighted?: boolean;
  align?: 'start' | 'center';
}

/** Notation that shrinks to its container's width, and scrolls once it would be too small. */
export function MathSvg({
  svg,
  label,
  fontSize = NOTATION_FONT_SIZE,
  maxHeight = Infinity,
  color,
  isHighlighted,
  align = 'start',
}: MathSvgProps): ReactElement {
  const [containerSize, handleLayout] = useLayoutSize();
  const textScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);
  const { width, height } = getSvgSize(svg);
  const availableWidth = containerSize?.width ?? Infinity;
  const scaleRange = {
    minimum:
      (MINIMUM_FONT_SIZE * Math.min(textScale, MAXIMUM_SHRUNK_FONT_SCALE)) / NOTATION_FONT_SIZE,
    maximum: (fontSize * textScale) / NOTATION_FONT_SIZE,
  };
  const scale = Math.min(
    getFittedScale(width, availableWidth, scaleRange),
    getFittedScale(height, maxHeight * textScale, scaleRange),
  );
  const drawing = <ThemedSvg svg={svg} scale={scale} color={color} isHighlighted={isHighlighted} />;

  return (
    <View accessible role="img" aria-label={label} className="w-full" onLayout={handleLayout}>
      {width * scale > availableWidth + 1 ? (
        <>
          <ScrollView horizontal persistentScrollbar contentContainerStyle={{ paddingBottom: 6 }}>
            {drawing}
          </ScrollView>
          {/* iOS has no persistent scrollbar to show that the line goes on. */}
          <View className="items-end">
            <Icon name="swap-horizontal" size={18} color={color ?? 'primaryText'} />
          </View>
        </>
      ) : (
        <View className={align === 'center' ? 'items-center' : 'items-start'}>{drawing}</View>
      )}
    </View>
  );
}
