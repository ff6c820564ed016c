import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { EXPONENT_TEXT } from '../../locales/polynomials/exponents';
import {
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { isNegative } from '../../math/rational';
import { containsVariable, getChildren, getFactors, isNumber, mapChildren } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { readPolynomial } from './polynomial-tree';
import {
  addExponents,
  areIdentical,
  groupPowers,
  mergePowers,
  multiplyTerms,
  sortFactors,
  splitPower,
} from './powers';

const topicId = 'exponent-rules';

/** x⁰ becomes 1 and x¹ becomes x. */
export function removeTrivialExponent(node: Expression): RuleSteps | null {
  if (node.kind !== 'power') return null;
  const parameters = { power: node, base: node.base };
  if (isNumber(node.exponent, 1)) {
    return [{ result: node.base, text: EXPONENT_TEXT.firstPower, parameters }];
  }
  if (!isNumber(node.exponent, 0)) return null;
  if (readPolynomial(node.base)?.length === 0) {
    throw new MathError('undefined_value', '0^0 is undefined');
  }
  return [{ result: createRational(1), text: EXPONENT_TEXT.zeroPower, parameters, topicId }];
}

/** Returns the steps from (bᵐ)ⁿ to b^(m·n), with the product worked out for numerals. */
export function createPowerOfPowerSteps(
  base: Expression,
  inner: Expression,
  outer: Expression,
): Rewrite[] {
  const product = createProduct([inner, outer], 'dot');
  const steps: Rewrite[] = [
    {
      result: createPower(base, product),
      changedNodes: [product],
      text: EXPONENT_TEXT.powerOfPower,
      parameters: { inner, outer },
      topicId,
    },
  ];
  const [first, second] = [readNumeral(inner), readNumeral(outer)];
  if (!first || !second) return steps;
  const exponent = createRational(first.value.mul(second.value));
  const result = isNumber(exponent, 1) ? base : createPower(base, exponent);
  return [...steps, { result, text: EXPONENT_TEXT.computeExponents, parameters: { result } }];
}

/** Tests for a form such as (x²)^(1/2), which equals x only when x is not negative. */
export function isEvenRootOfEvenPower(inner: Expression, outer: Expression): boolean {
  const [first, second] = [readNumeral(inner), readNumeral(outer)];
  return (
    first !== null && second !== null && first.value.n % 2n === 0n && second.value.d % 2n === 0n
  );
}

/** (x²)³ becomes x⁶. */
export function multiplyExponents(node: Expression): RuleSteps | null {
  if (node.kind !== 'power' || node.base.kind !== 'power') return null;
  const { base, exponent } = node.base;
  if (!readNumeral(base)?.value.gt(0) && isEvenRootOfEvenPower(exponent, node.exponent))
    return null;
  return createPowerOfPowerSteps(base, exponent, node.exponent);
}

/** (2x)³ becomes 2³x³. */
export function raiseProduct(node: Expression): RuleSteps | null {
  if (node.kind !== 'power' || !['product', 'negation'].includes(node.base.kind)) return null;
  const exponent = readNumeral(node.exponent);
  const { coefficient, factors } = splitTerm(node.base);
  if (factors.length === 0 || !(exponent ?? containsVariable(node.exponent))) return null;
  if (isNegative(coefficient) && (exponent?.value.d ?? 2n) % 2n === 0n) return null;
  const numerals = coefficient.equals(1) ? [] : [createRational(coefficient)];
  const result = createProduct(
    [...numerals, ...factors].map((base) => createPower(base, node.exponent)),
  );
  return [
    {
      result,
      text: EXPONENT_TEXT.powerOfProduct,
      parameters: { exponent: node.exponent },
      topicId,
    },
  ];
}

/** (a/b)³ becomes a³/b³, and (a/b)⁻³ becomes (b/a)³. */
export function raiseQuotient(node: Expression): RuleSteps | null {
  if (node.kind !== 'power' || node.base.kind !== 'quotient' || readNumeral(node.base)) return null;
  if (!readNumeral(node.exponent) && !containsVariable(node.exponent)) return null;
  const { exponent } = node;
  const { numerator, denominator } = node.base;
  if (exponent.kind === 'negation') {
    const result = createPower(createQuotient(denominator, numerator), exponent.operand);
    return [{ result, text: EXPONENT_TEXT.invertBase, topicId }];
  }
  const result = createQuotient(
    createPower(numerator, exponent),
    createPower(denominator, exponent),
  );
  return [{ result, text: EXPONENT_TEXT.powerOfQuotient, parameters: { exponent }, topicId }];
}

export function writeWithDots(term: Expression): Expression {
  return copySign(term, createProduct(getFactors(removeSign(term)), 'dot'));
}

/** (3x²)(4x³) becomes 12x⁵. Sums that repeat without an exponent are left to be expanded. */
export function multiplyPowers(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'product' || parent?.kind === 'product') return null;
  const { coefficient, factors } = splitTerm(node);
  const groups = groupPowers(sortFactors(factors));
  const repeated = groups.filter((group) => group.factors.length > 1);
  const isExpanded = repeated.some((group) => group.factors.every(({ kind }) => kind === 'sum'));
  if (repeated.length === 0 || isExpanded) return null;

  const writeTerm = (powers: Expression[]): Expression =>
    createTerm({ coefficient, factors: powers }, derivation);
  const steps: Rewrite[] = [];
  const numbers = node.factors
    .map((factor) => splitTerm(factor).coefficient)
    .filter((value) => !value.equals(1));
  if (numbers.length > 1) {
    steps.push({
      result: writeWithDots(writeTerm(groups.flatMap((group) => group.factors))),
      text: EXPONENT_TEXT.multiplyCoefficients,
      parameters: {
        product: createProduct(
          numbers.map((value) => derivation.createNumeral(value)),
          'dot',
        ),
        result: derivation.createNumeral(coefficient),
      },
    });
  }
  const powers = groups.flatMap((group) =>
    group.factors.length > 1 ? createPower(group.base, createSum(group.exponents)) : group.factors,
  );
  steps.push({
    result: writeTerm(powers),
    changedNodes: powers.filter((power) => !factors.includes(power)),
    text: EXPONENT_TEXT.productOfPowers,
    topicId,
  });
  if (repeated.some(({ exponents }) => addExponents(exponents))) {
    const result = writeTerm(groups.flatMap(mergePowers));
    steps.push({ result, text: EXPONENT_TEXT.computeExponents, parameters: { result } });
  }
  return steps;
}

/** y·x becomes xy. */
export function orderFactors(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'product' || parent?.kind === 'product') return null;
  const { coefficient, factors } = splitTerm(node);
  const sorted = sortFactors(factors);
  const isOrdered = sorted.every((factor, index) => factor === factors[index]);
  const hasNeedlessSign =
    node.notation !== 'implicit' &&
    getFactors(node).every(
      (factor) => (factor.kind === 'power' ? factor.base : factor).kind === 'variable',
    );
  if (isOrdered && !hasNeedlessSign) return null;
  const result = createTerm({ coefficient, factors: sorted }, derivation);
  return [{ result, text: EXPONENT_TEXT.orderFactors, parameters: { result } }];
}

/** 3ˣ·4ˣ becomes (3·4)ˣ, and 6ˣ/2ˣ becomes (6/2)ˣ, when that is the whole line. */
export function joinEqualExponents(node: Expression, { parent }: RuleContext): RuleSteps | null {
  if (parent || (node.kind !== 'product' && node.kind !== 'quotient')) return null;
  const powers = getChildren(node).map(splitPower);
  const exponent = powers[0]?.exponent;
  if (
    !exponent ||
    !containsVariable(exponent) ||
    groupPowers(getChildren(node)).length < powers.length
  )
    return null;
  if (!powers.every((power) => readNumeral(power.base) && areIdentical(power.exponent, exponent)))
    return null;
  const bases = mapChildren(node, (child) => splitPower(child).base);
  const base = bases.kind === 'product' ? createProduct(bases.factors, 'dot') : bases;
  return [
    {
      result: createPower(base, exponent),
      text: EXPONENT_TEXT.joinBases,
      parameters: { exponent },
      topicId,
    },
  ];
}

/** 2(x + 1)(x + 1) becomes 2(x + 1)², for a line whose brackets are not expanded. */
export function mergeRepeatedSums(node: Expression, { parent }: RuleContext): RuleSteps | null {
  if (node.kind !== 'product' || parent?.kind === 'product') return null;
  const isRepeated = groupPowers(getFactors(node)).some(
    ({ base, factors }) => base.kind === 'sum' && factors.length > 1,
  );
  return isRepeated
    ? [{ result: createTerm(multiplyTerms([node])), text: FACTORING_TEXT.mergeFactors }]
    : null;
}
