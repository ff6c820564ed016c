import type { RelationOperator } from './expression';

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
