import type { Between, RelationOperator } from './expression';

/** The signs of left minus right that satisfy each operator. */
export const SATISFYING_SIGNS: Record<RelationOperator, number[]> = {
  '=': [0],
  '≈': [0],
  '≠': [-1, 1],
  '<': [-1],
  '≤': [-1, 0],
  '>': [1],
  '≥': [0, 1],
};

export function isOrderOperator(operator: RelationOperator): operator is Between['lowerOperator'] {
  return '<≤>≥'.includes(operator);
}
