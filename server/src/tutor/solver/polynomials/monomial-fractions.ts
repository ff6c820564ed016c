import Fraction from 'fraction.js';
import { EXPONENT_TEXT } from '../../locales/polynomials/exponents';
import { QUOTIENT_TEXT } from '../../locales/polynomials/quotients';
import {
  createDifference,
  createNegation,
  createOpposite,
  createPower,
  createProduct,
  createQuotient,
  createRational,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { getFactors, isNumber } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm, type Term } from '../core/term';
import { areIdentical, createPowerFactors, splitPower } from './powers';

/** Writes `numerator` over `denominator`, without a denominator of 1. */
export function writeFraction(numerator: Expression, denominator: Expression): Expression {
  return isNumber(denominator, 1) ? numerator : createQuotient(numerator, denominator);
}

export function splitFraction(node: Expression): [top: Expression, bottom: Expression] {
  if (node.kind === 'negation') {
    const [top, bottom] = splitFraction(node.operand);
    return [createNegation(top), bottom];
  }
  return node.kind === 'quotient' ? [node.numerator, node.denominator] : [node, createRational(1)];
}

function isSymbolicFraction(node: Expression): boolean {
  const magnitude = removeSign(node);
  return magnitude.kind === 'quotient' && !readNumeral(magnitude.denominator);
}

/** Multiplies `parts` without their factors of 1. */
export function multiplyParts(parts: Expression[]): Expression {
  return createProduct(
    parts.filter((part) => !isNumber(part, 1)),
    'dot',
  );
}

/** 3x·(2/y) becomes (3x·2)/y. */
export function multiplyFractions(node: Expression, { parent }: RuleContext): RuleSteps | null {
  if (node.kind !== 'product' || parent?.kind === 'product') return null;
  const factors = getFactors(node);
  if (!factors.some(isSymbolicFraction)) return null;
  const parts = factors.map(splitFraction);
  const result = createQuotient(
    multiplyParts(parts.map(([top]) => top)),
    multiplyParts(parts.map(([, bottom]) => bottom)),
  );
  return [{ result, text: QUOTIENT_TEXT.multiplyFractions }];
}

/** Rewrites a division sign, or a fraction of fractions, as one multiplication or one fraction. */
export function divideFractions(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const { numerator, denominator } = node;
  const hasFraction =
    isSymbolicFraction(numerator) ||
    (!readNumeral(denominator) &&
      [numerator, denominator].some((part) => removeSign(part).kind === 'quotient'));
  if (hasFraction) {
    const [top, bottom] = splitFraction(removeSign(denominator));
    const reciprocal = copySign(denominator, writeFraction(bottom, top));
    const result = createProduct([numerator, reciprocal], 'dot');
    return [
      {
        result,
        changedNodes: [reciprocal],
        text: QUOTIENT_TEXT.multiplyByReciprocal,
        parameters: { reciprocal },
      },
    ];
  }
  if (node.notation === 'fraction' || readNumeral(denominator)) return null;
  return [{ result: createQuotient(numerator, denominator), text: QUOTIENT_TEXT.writeAsFraction }];
}

/** (-x)/y and x/(-y) become -(x/y). */
export function moveQuotientSign(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || readNumeral(node.denominator)) return null;
  const negativeCount = [node.numerator, node.denominator].filter(
    ({ kind }) => kind === 'negation',
  ).length;
  if (negativeCount === 0) return null;
  const magnitude = createQuotient(removeSign(node.numerator), removeSign(node.denominator));
  return [
    {
      result: negativeCount === 1 ? createNegation(magnitude) : magnitude,
      text: QUOTIENT_TEXT.findSign,
    },
  ];
}

function writeTermFraction(top: Term, bottom: Term): Expression {
  return writeFraction(createTerm(top), createTerm(bottom));
}

/** x⁵/x² becomes x³, and x²/x⁵ becomes 1/x³. */
export function dividePowers(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const [top, bottom] = [splitTerm(node.numerator), splitTerm(node.denominator)];
  for (const [topIndex, topFactor] of top.factors.entries()) {
    const { base, exponent: upper } = splitPower(topFactor);
    const bottomIndex = bottom.factors.findIndex((factor) =>
      areIdentical(splitPower(factor).base, base),
    );
    const bottomFactor = bottom.factors[bottomIndex];
    if (!bottomFactor) continue;

    const lower = splitPower(bottomFactor).exponent;
    const lowerValue = readNumeral(lower)?.value;
    const difference = lowerValue && readNumeral(upper)?.value.sub(lowerValue);
    const staysBelow = difference !== undefined && isNegative(difference);
    const replacePowers = (powers: Expression[]): Expression =>
      writeTermFraction(
        { ...top, factors: top.factors.toSpliced(topIndex, 1, ...(staysBelow ? [] : powers)) },
        {
          ...bottom,
          factors: bottom.factors.toSpliced(bottomIndex, 1, ...(staysBelow ? powers : [])),
        },
      );
    if (areIdentical(upper, lower)) {
      return [
        {
          result: replacePowers([]),
          text: QUOTIENT_TEXT.cancelFactor,
          parameters: { factor: topFactor },
        },
      ];
    }
    const power = createPower(
      base,
      staysBelow ? createDifference(lower, upper) : createDifference(upper, lower),
    );
    const steps: Rewrite[] = [
      {
        result: replacePowers([power]),
        changedNodes: [power],
        text: staysBelow ? QUOTIENT_TEXT.subtractExponentsBelow : QUOTIENT_TEXT.subtractExponents,
        parameters: { base },
        topicId: 'exponent-rules',
      },
    ];
    if (!difference) return steps;
    const powers = createPowerFactors(base, difference.abs());
    return [
      ...steps,
      {
        result: replacePowers(powers),
        changedNodes: powers,
        text: EXPONENT_TEXT.computeExponents,
        parameters: { result: createProduct(powers) },
      },
    ];
  }
  return null;
}

/** 12x/(18y) becomes 2x/(3y), and 0/y becomes 0. */
export function reduceCoefficients(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || readNumeral(node.denominator)) return null;
  const [top, bottom] = [splitTerm(node.numerator), splitTerm(node.denominator)];
  if (isZero(bottom.coefficient)) throw new MathError('division_by_zero', 'A denominator equals 0');
  if (isZero(top.coefficient))
    return [{ result: createRational(0), text: QUOTIENT_TEXT.divideZero }];
  const factor = top.coefficient.gcd(bottom.coefficient);
  const isDecimalOverOne =
    bottom.coefficient.equals(1) && !isInteger(top.coefficient) && node.numerator.kind === 'number';
  if (factor.equals(1) || isDecimalOverOne) return null;
  const result = writeTermFraction(
    { ...top, coefficient: top.coefficient.div(factor) },
    { ...bottom, coefficient: bottom.coefficient.div(factor) },
  );
  return [{ result, text: QUOTIENT_TEXT.reduceCoefficients, parameters: { factor } }];
}

export function hasNegativeExponent(factor: Expression): boolean {
  return factor.kind === 'power' && factor.exponent.kind === 'negation';
}

function invertPower(factor: Expression): Expression {
  const { base, exponent } = splitPower(factor);
  const opposite = createOpposite(exponent);
  return isNumber(opposite, 1) ? base : createPower(base, opposite);
}

/** Moves each factor with a negative exponent across the fraction bar of the whole term. */
export function removeNegativeExponents(
  node: Expression,
  { parent }: Pick<RuleContext, 'parent'>,
): RuleSteps | null {
  if (parent && ['product', 'negation', 'quotient'].includes(parent.kind)) return null;
  const [numerator, denominator] = splitFraction(node);
  const [top, bottom] = [splitTerm(numerator), splitTerm(denominator)];
  const lowered = top.factors.filter(hasNegativeExponent).map(invertPower);
  const raised = bottom.factors.filter(hasNegativeExponent).map(invertPower);
  if (lowered.length + raised.length === 0 || isZero(bottom.coefficient)) return null;
  const ratio = top.coefficient.div(bottom.coefficient);
  const writeSide = (coefficient: bigint, { factors }: Term, moved: Expression[]): Term => ({
    coefficient: new Fraction(coefficient),
    factors: [...factors.filter((factor) => !hasNegativeExponent(factor)), ...moved],
  });
  const magnitude = writeTermFraction(
    writeSide(ratio.n, top, raised),
    writeSide(ratio.d, bottom, lowered),
  );
  return [
    {
      result: isNegative(ratio) ? createNegation(magnitude) : magnitude,
      changedNodes: [...lowered, ...raised],
      text: QUOTIENT_TEXT.removeNegativeExponents,
      topicId: 'exponent-rules',
    },
  ];
}
