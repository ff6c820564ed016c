interface StepListLayout {
  /** How far the current step ends below the unscrolled viewport, in points. */
  overflow: number;
  currentStepTop: number;
  /** From the first step to the one before the current step. */
  earlierStepHeights: number[];
}

/** The smallest offset that shows the most of the current step and cuts no earlier step in half. */
export function getStepScrollOffset({
  overflow,
  currentStepTop,
  earlierStepHeights,
}: StepListLayout): number {
  // Layout rounds to pixels, so a step that fits can overflow by a fraction of a point.
  if (overflow < 1) return 0;
  let offset = currentStepTop;
  for (const height of [...earlierStepHeights].reverse()) {
    if (offset - height < overflow) break;
    offset -= height;
  }
  return offset;
}
