import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Above this count the gaps would be wider than the segments. */
const MAX_SEPARATE_SEGMENTS = 20;

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
}

/** For a hero or a primary fill. Decorative: the same count must also be given in text. */
export function SegmentedProgress({
  completedCount,
  totalCount,
}: SegmentedProgressProps): ReactElement {
  const isSeparate = totalCount <= MAX_SEPARATE_SEGMENTS;
  return (
    <View
      aria-hidden
      className={`h-2 flex-row overflow-hidden rounded-full ${isSeparate ? 'gap-1' : ''}`}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          testID="progress-segment"
          className={`flex-1 ${isSeparate ? 'rounded-full' : ''} ${index < completedCount ? 'bg-accent' : 'bg-onPrimaryTint'}`}
        />
      ))}
    </View>
  );
}
