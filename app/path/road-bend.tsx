import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTheme } from '@/hooks/use-theme';

import { MARKER_SIZE } from './topic-marker';

const ROAD_WIDTH = 14;
const MAX_BEND_RADIUS = 44;

/** "none" is the missing half at either end of the path. */
export type RoadState = 'completed' | 'ahead' | 'none';

function RoadHalf({ outline, state }: { outline: string; state: RoadState }): ReactElement | null {
  const { colors } = useTheme();
  const isCompleted = state === 'completed';

  if (state === 'none') return null;
  return (
    <G fill="none">
      <Path
        d={outline}
        stroke={isCompleted ? colors.mint : colors.primaryTint}
        strokeWidth={ROAD_WIDTH}
      />
      <Path
        d={outline}
        stroke={isCompleted ? colors.background : colors.primarySoft}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray={isCompleted ? '6 9' : '0.1 10'}
        strokeDashoffset={-4}
      />
    </G>
  );
}

interface RoadBendProps {
  side: 'left' | 'right';
  entry: RoadState;
  exit: RoadState;
}

/** Fills a row with a road from its top centre, through the marker at `side`, to its bottom centre. */
export function RoadBend({ side, entry, exit }: RoadBendProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { width = 0, height = 0 } = size ?? {};
  const top = ROAD_WIDTH / 2;
  const bottom = height - top;
  const radius = Math.min(MAX_BEND_RADIUS, (bottom - top) / 2);
  const edgeX = side === 'left' ? MARKER_SIZE / 2 : width - MARKER_SIZE / 2;
  const bendX = side === 'left' ? edgeX + radius : edgeX - radius;

  function getOutline(startY: number, bendY: number): string {
    return `M${width / 2} ${startY}H${bendX}Q${edgeX} ${startY} ${edgeX} ${bendY}V${height / 2}`;
  }

  return (
    <View
      aria-hidden
      className="absolute inset-x-0"
      style={{ top: -top, bottom: -top, pointerEvents: 'none' }}
      onLayout={handleLayout}
    >
      {size && (
        <Svg width={width} height={height}>
          <RoadHalf outline={getOutline(top, top + radius)} state={entry} />
          <RoadHalf outline={getOutline(bottom, bottom - radius)} state={exit} />
        </Svg>
      )}
    </View>
  );
}
