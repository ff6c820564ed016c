import { getGradeLevel, type Grade } from '../../learner';
import { POWER_TEXT } from '../../locales/arithmetic/powers';
import {
  createDecimal,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
} from '../../math/builders';
import { computeExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { getExactRoot, isInteger, isNegative, isZero } from '../../math/rational';
import type Fraction from 'fraction.js';
import { isAbsoluteValue } from '../../math/tree';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { removeSign } from './signs';

const MAX_EXPANDED_EXPONENT = 5;
/** From the next grade on, a power is evaluated without writing out its factors. */
const MAX_EXPANDING_GRADE_LEVEL = 8;

/** Writes `value` as a fraction or as a decimal, whichever `model` is. */
function createInFormOf(model: Numeral, value: Fraction): Expression {
  return isFractionForm(model) ? createRational(value) : createDecimal(value);
}

function rewriteRationalExponent(base: Numeral, exponent: Numeral): Rewrite {
  const index = Number(exponent.value.d);
  const root = createRoot(base.node, index);
  return {
    result: exponent.value.n === 1n ? root : createPower(root, createRational(exponent.value.n)),
    text: POWER_TEXT.rationalExponent,
    parameters: { index, power: exponent.value.n },
  };
}

function createPowerSteps(
  node: Expression,
  base: Numeral,
  exponent: Numeral,
  value: Fraction,
  grade: Grade,
): Rewrite[] {
  if (isNegative(exponent.value)) {
    const positivePower = exponent.value.equals(-1)
      ? base.node
      : createPower(base.node, removeSign(exponent.node));
    const result = createQuotient(createRational(1), positivePower);
    return [
      { result, text: POWER_TEXT.negativeExponent, parameters: { power: node, positivePower } },
    ];
  }
  if (!isInteger(exponent.value)) return [rewriteRationalExponent(base, exponent)];

  const result = createInFormOf(base, value);
  const parameters = { power: node, base: base.node, exponent: exponent.node, result };
  if (isZero(exponent.value)) return [{ result, text: POWER_TEXT.zeroExponent, parameters }];
  if (exponent.value.equals(1)) return [{ result, text: POWER_TEXT.firstPower, parameters }];
  if (exponent.value.gt(MAX_EXPANDED_EXPONENT) || getGradeLevel(grade) > MAX_EXPANDING_GRADE_LEVEL)
    return [{ result, text: POWER_TEXT.computePower, parameters }];
  const product = createProduct(
    Array<Expression>(exponent.value.valueOf()).fill(base.node),
    'cross',
  );
  return [
    { result: product, text: POWER_TEXT.expandPower, parameters },
    { result, text: POWER_TEXT.multiplyFactors, parameters: { product, result } },
  ];
}

/** Evaluates a power of numerals whose value is rational. */
export function evaluatePower(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  if (node.kind !== 'power') return null;
  const base = readNumeral(node.base);
  const exponent = base && readNumeral(node.exponent);
  const value = exponent && computeExactValue(node);
  if (!base || !exponent || !value) return null;
  return createPowerSteps(node, base, exponent, value, derivation.learner.grade).map((step) => ({
    ...step,
    topicId: 'exponents',
  }));
}

/** Evaluates a root of a numeral whose value is rational. */
export function evaluateRoot(node: Expression): RuleSteps | null {
  if (node.kind !== 'root') return null;
  const radicand = readNumeral(node.radicand);
  const value = radicand && getExactRoot(radicand.value, node.index);
  if (!radicand || !value) return null;
  const result = createInFormOf(radicand, value);
  const power = createPower(result, createRational(node.index));
  return [
    {
      result,
      text: node.index === 2 ? POWER_TEXT.squareRoot : POWER_TEXT.higherRoot,
      parameters: { radicand: radicand.node, index: node.index, power, result },
      topicId: 'roots',
    },
  ];
}

export function evaluateAbsoluteValue(node: Expression): RuleSteps | null {
  const argument = isAbsoluteValue(node) ? readNumeral(node.argument) : null;
  if (!argument) return null;
  const result = removeSign(argument.node);
  return [
    {
      result,
      text: POWER_TEXT.absoluteValue,
      parameters: { argument: argument.node, result },
      topicId: 'negative-numbers',
    },
  ];
}
