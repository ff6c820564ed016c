import { RADICAL_TEXT } from '../../locales/radicals/radicals';
import {
  createCall,
  createOpposite,
  createPower,
  createProduct,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { containsVariable, getTerms, isAbsoluteValue } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { readNumeral } from '../core/numeral';
import type { RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { isEvenRootOrPower } from './radicand';

/** A smaller value may be 0 with a rounding error. */
const MIN_DECIDED_MAGNITUDE = 1e-9;

/** |x|² becomes x². */
export function removeBarsOfEvenPower(node: Expression): RuleSteps | null {
  if (node.kind !== 'power' || !isAbsoluteValue(node.base)) return null;
  const exponent = readNumeral(node.exponent);
  if (exponent?.form !== 'integer' || exponent.numerator % 2n !== 0n) return null;
  return [
    { result: createPower(node.base.argument, node.exponent), text: RADICAL_TEXT.removeBars },
  ];
}

/** |-3x| becomes 3|x|, and |√x| becomes √x. */
export function splitMagnitude(node: Expression): RuleSteps | null {
  if (!isAbsoluteValue(node) || !containsVariable(node)) return null;
  const { coefficient, factors } = splitTerm(node.argument);
  const outsideTerm = {
    coefficient: coefficient.abs(),
    factors: factors.filter(isEvenRootOrPower),
  };
  if (coefficient.equals(1) && outsideTerm.factors.length === 0) return null;
  const inside = factors.filter((factor) => !isEvenRootOrPower(factor));
  const barred = inside.length > 0 ? [createCall('abs', createProduct(inside))] : [];
  const result = createTerm({ ...outsideTerm, factors: [...outsideTerm.factors, ...barred] });
  return [
    { result, text: RADICAL_TEXT.splitMagnitude, parameters: { outside: createTerm(outsideTerm) } },
  ];
}

/** Orders added terms before subtracted ones. */
function compareSigns(first: Expression, second: Expression): number {
  return Number(first.kind === 'negation') - Number(second.kind === 'negation');
}

/** |3 - π| becomes π - 3, and |√2 - 1| becomes √2 - 1. */
export function removeBarsOfConstant(node: Expression): RuleSteps | null {
  if (!isAbsoluteValue(node) || containsVariable(node)) return null;
  const operand = node.argument;
  const value = evaluateNumeric(operand);
  if (getExactValue(operand) || !(Math.abs(value) > MIN_DECIDED_MAGNITUDE)) return null;
  return value > 0
    ? [{ result: operand, text: RADICAL_TEXT.keepPositiveValue, parameters: { operand } }]
    : [
        {
          result: createSum(getTerms(operand).map(createOpposite).toSorted(compareSigns)),
          text: RADICAL_TEXT.negateNegativeValue,
          parameters: { operand },
        },
      ];
}
