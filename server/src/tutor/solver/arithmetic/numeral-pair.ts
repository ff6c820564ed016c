import type { Expression } from '../../math/expression';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import { embedSteps, type RuleSteps } from '../core/rewrite';
import { createDecimalToFractionSteps } from './fractions';

export interface NumeralPair {
  first: Numeral;
  second: Numeral;
  /** Returns the operands with the pair removed and `replacements` where the first one stood. */
  replacePair(replacements: Expression[]): Expression[];
}

/** Finds the first two numerals among the terms of a sum or the factors of a product. */
export function findNumeralPair(operands: Expression[]): NumeralPair | null {
  const numerals = operands.map(readNumeral);
  const firstIndex = numerals.findIndex(Boolean);
  const secondIndex = numerals.findIndex((numeral, index) => numeral && index > firstIndex);
  const [first, second] = [numerals[firstIndex], numerals[secondIndex]];
  if (!first || !second) return null;
  return {
    first,
    second,
    replacePair: (replacements) =>
      operands.toSpliced(secondIndex, 1).toSpliced(firstIndex, 1, ...replacements),
  };
}

/** When a decimal meets a fraction, returns the steps that write the decimal as a fraction. */
export function convertDecimalOperand(
  first: Numeral,
  second: Numeral,
  combine: (first: Expression, second: Expression) => Expression,
): RuleSteps | null {
  if (first.form === 'decimal' && isFractionForm(second)) {
    return embedSteps(createDecimalToFractionSteps(first), (result) =>
      combine(result, second.node),
    );
  }
  if (second.form === 'decimal' && isFractionForm(first)) {
    return embedSteps(createDecimalToFractionSteps(second), (result) =>
      combine(first.node, result),
    );
  }
  return null;
}
