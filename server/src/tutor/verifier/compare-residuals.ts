import { createProduct } from '../math/builders';
import type { Expression, Relation, RelationOperator } from '../math/expression';
import {
  compareEstimates,
  divideEstimates,
  isEstimate,
  multiplyEstimates,
  subtractEstimates,
  type Estimate,
} from './estimate';
import { evaluateNode } from './evaluate';
import { getResidual } from './line-features';
import { createExtremeSamples, createSamples, MIN_MATCH_COUNT } from './sampling';

/** The operator after swapping the sides, or after multiplying both by a negative number. */
export const REVERSED_OPERATORS: Record<RelationOperator, RelationOperator> = {
  '=': '=',
  '≈': '≈',
  '≠': '≠',
  '<': '>',
  '≤': '≥',
  '>': '<',
  '≥': '≤',
};

/**
 * True when left minus right of `current` is a constant multiple of that of `previous`, with the
 * operator reversed for a negative multiple. Most steps are of this kind, and it needs no roots.
 */
export function hasProportionalResidual(
  previous: Relation,
  current: Relation,
  variables: string[],
): boolean {
  const ratio = findConstantRatio(getResidual(previous), getResidual(current), variables);
  if (ratio === null) return false;
  return (
    current.operator === (ratio > 0 ? previous.operator : REVERSED_OPERATORS[previous.operator])
  );
}

/** True when `current` is the equation `previous` with both sides squared. */
export function isSquaredEquation(
  previous: Relation,
  current: Relation,
  variables: string[],
): boolean {
  const square = (side: Expression): Expression => createProduct([side, side]);
  const squared = { ...previous, left: square(previous.left), right: square(previous.right) };
  return previous.operator === '=' && hasProportionalResidual(squared, current, variables);
}

function findConstantRatio(
  previous: Expression,
  current: Expression,
  variables: string[],
): number | null {
  const ratios: Estimate[] = [];
  for (const { scope } of createSamples(variables, [previous, current])) {
    const previousValue = evaluateNode(previous, scope);
    if (!isEstimate(previousValue)) continue;
    // An undefined `current` means a smaller domain, which can lose a solution.
    const ratio = divideEstimates(evaluateNode(current, scope), previousValue);
    if (!isEstimate(ratio) || ratio.value === 0) return null;
    ratios.push(ratio);
  }
  const [first] = ratios;
  if (!first || ratios.length < MIN_MATCH_COUNT) return null;
  if (ratios.some((ratio) => compareEstimates(first, ratio) !== 'equal')) return null;

  const differsAtExtremeScale = createExtremeSamples(variables).some(({ scope }) => {
    const scaledPrevious = multiplyEstimates(first, evaluateNode(previous, scope));
    const difference = subtractEstimates(scaledPrevious, evaluateNode(current, scope));
    return isEstimate(difference) && difference.value !== 0;
  });
  return differsAtExtremeScale ? null : first.value;
}
