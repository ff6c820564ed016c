import { ROOT_TEXT } from '../../locales/equations/roots';
import { MEASURE_TEXT } from '../../locales/geometry/measures';
import { createDecimal, createRelation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces } from '../../math/rational';
import type { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { roundExpression, roundLine } from '../core/round-line';
import { getRelation } from '../linear/inverse-operations';
import { RADICAL_RULES } from '../radicals/rules';

const APPROXIMATION_DECIMAL_PLACES = 2;

/** Works out the right side of the current equation step by step, and returns it. */
export function calculateRightSide(derivation: Derivation): Expression {
  applyRules(derivation, RADICAL_RULES);
  return getRelation(derivation).right;
}

/** Rewrites a fraction on the right side as a decimal, when that terminates. */
export function preferDecimal(derivation: Derivation): void {
  const relation = getRelation(derivation);
  const numeral = readNumeral(relation.right);
  if (numeral?.form !== 'fraction' || countDecimalPlaces(numeral.value) === null) return;
  const result = createDecimal(numeral.value);
  derivation.addStep({
    line: { ...relation, right: result },
    changedNodes: [result],
    text: ROOT_TEXT.simplifyValue,
    parameters: { result },
  });
}

/** Rounds the current result when the problem asks for that. Otherwise shows the size of an irrational one. */
export function finishMeasure(derivation: Derivation, decimalPlaces: number | null): void {
  const { right } = getRelation(derivation);
  if (decimalPlaces !== null) return roundLine(derivation, decimalPlaces);
  const numeral = readNumeral(right);
  if (numeral && countDecimalPlaces(numeral.value) !== null) return;
  const result = roundExpression(right, APPROXIMATION_DECIMAL_PLACES);
  derivation.addStep({
    claim: createRelation(right, '≈', result),
    changedNodes: [result],
    text: MEASURE_TEXT.approximate,
    parameters: { result },
  });
}
