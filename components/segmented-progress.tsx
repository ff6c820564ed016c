import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Above this count the gaps would be wider than the segments. */
const MAX_SEPARATE_SEGMENTS = 20;

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
  /** On a tinted card, the border colour would not show the empty segments. */
  isOnTint?: boolean;
}

/** Decorative: the same count must also be given in text. */
export function SegmentedProgress({
  completedCount,
  totalCount,
  isOnTint = false,
}: SegmentedProgressProps): ReactElement {
  const isSeparate = totalCount <= MAX_SEPARATE_SEGMENTS;
  const emptyClassName = isOnTint ? 'bg-primarySoft opacity-40' : 'bg-border';
  return (
    <View
      aria-hidden
      className={`h-1.5 flex-row overflow-hidden rounded-full ${isSeparate ? 'gap-1' : ''}`}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          testID="progress-segment"
          className={`flex-1 ${isSeparate ? 'rounded-full' : ''} ${index < completedCount ? 'bg-primary' : emptyClassName}`}
        />
      ))}
    </View>
  );
}
