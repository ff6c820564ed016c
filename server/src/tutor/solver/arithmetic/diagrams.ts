import type Fraction from 'fraction.js';
import type { Diagram, DiagramOfType } from '../../diagrams/diagram-schema';
import { createDecimal } from '../../math/builders';
import { formatText } from '../../math/format-text';
import { isNegative, isZero, roundToPlaces } from '../../math/rational';

const MAX_BAR_PART_COUNT = 24n;
const MAX_BAR_WHOLE_COUNT = 3n;
const MAX_NUMBER_LINE_MAGNITUDE = 1000;
const MAX_LABEL_PLACE_COUNT = 3;

/** Returns no diagram when a bar would have too many parts to see. */
export function createFractionBars(
  ...fractions: [numerator: bigint, denominator: bigint][]
): Diagram | undefined {
  const isDrawable = fractions.every(
    ([numerator, denominator]) =>
      numerator >= 0n &&
      denominator <= MAX_BAR_PART_COUNT &&
      numerator <= MAX_BAR_WHOLE_COUNT * denominator,
  );
  if (!isDrawable) return undefined;
  const bars = fractions.map(([numerator, denominator]) => ({
    numerator: Number(numerator),
    denominator: Number(denominator),
  }));
  return { type: 'fractionBars', bars };
}

/** Labels `value` in a diagram, with "≈" when it has more than 3 decimal places. */
export function formatDiagramLabel(value: Fraction): string {
  const rounded = roundToPlaces(value, MAX_LABEL_PLACE_COUNT);
  return (rounded.equals(value) ? '' : '≈') + formatText(createDecimal(rounded));
}

export function createNumberLine(
  values: Fraction[],
  jumps: DiagramOfType<'numberLine'>['jumps'] = [],
): Diagram {
  const points = values.map((value) => ({
    value: value.valueOf(),
    label: formatText(createDecimal(value)),
    isOpen: false,
  }));
  return { type: 'numberLine', points, jumps, intervals: [] };
}

/** Shows the move from `start` by `change`. Returns no diagram for long or very large numbers. */
export function createNumberLineJump(start: Fraction, change: Fraction): Diagram | undefined {
  const end = start.add(change);
  const isDrawable = [start, end].every(
    (value) => value.abs().lte(MAX_NUMBER_LINE_MAGNITUDE) && value.d <= 100n,
  );
  if (!isDrawable || isZero(change)) return undefined;
  const label = (isNegative(change) ? '' : '+') + formatText(createDecimal(change));
  return createNumberLine([start, end], [{ from: start.valueOf(), to: end.valueOf(), label }]);
}
