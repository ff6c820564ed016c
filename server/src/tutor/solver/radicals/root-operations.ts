import { TERM_TEXT } from '../../locales/linear/terms';
import { QUOTIENT_TEXT } from '../../locales/polynomials/quotients';
import { ROOT_OPERATION_TEXT } from '../../locales/radicals/root-operations';
import { RADICAL_TEXT } from '../../locales/radicals/radicals';
import {
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { isNumber } from '../../math/tree';
import { embedSteps, type RuleContext, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { getPolynomialGcd } from '../polynomials/divisibility';
import { writeFraction } from '../polynomials/monomial-fractions';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { areIdentical, multiplyTerms, sortFactors, splitPower } from '../polynomials/powers';
import { divideRadicands, getCommonPart, isRoot, readRadicand, writeRadicand } from './radicand';

const topicId = 'radical-expressions';

/** √2·√6 becomes √12, and √3·√3 becomes 3. */
export function multiplyRoots(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'product' || parent?.kind === 'product') return null;
  const { coefficient, factors } = splitTerm(node);
  for (const [firstIndex, first] of factors.entries()) {
    if (!isRoot(first)) continue;
    const secondIndex = factors.findIndex(
      (factor, index) => index > firstIndex && isRoot(factor) && factor.index === first.index,
    );
    const second = factors[secondIndex];
    if (!second || !isRoot(second)) continue;
    const embed = (result: Expression): Expression =>
      createTerm(
        {
          coefficient,
          factors: sortFactors(factors.toSpliced(secondIndex, 1).with(firstIndex, result)),
        },
        derivation,
      );
    const radicands = [first.radicand, second.radicand];
    if (first.index === 2 && areIdentical(first, second)) {
      const parameters = { power: createProduct([first, second], 'dot'), radicand: first.radicand };
      return embedSteps(
        [{ result: first.radicand, text: RADICAL_TEXT.undoRoot, parameters, topicId }],
        embed,
      );
    }
    const product = createTerm(multiplyTerms(radicands));
    return embedSteps(
      [
        {
          result: createRoot(createProduct(radicands, 'dot'), first.index),
          text: ROOT_OPERATION_TEXT.multiplyRoots,
          topicId,
        },
        {
          result: createRoot(product, first.index),
          text: ROOT_OPERATION_TEXT.multiplyRadicands,
          parameters: { product },
        },
      ],
      embed,
    );
  }
  return null;
}

export function shareFactor(first: Expression, second: Expression): boolean {
  if (first.kind === 'sum' || second.kind === 'sum') {
    const [top, bottom] = [readPolynomial(first), readPolynomial(second)];
    if (top && bottom && getDegree(getPolynomialGcd(top, bottom)) > 0) return true;
  }
  const [upper, lower] = [splitTerm(first), splitTerm(second)];
  const hasCommonBase = upper.factors.some((factor) =>
    lower.factors.some((other) => areIdentical(splitPower(factor).base, splitPower(other).base)),
  );
  return hasCommonBase || upper.coefficient.gcd(lower.coefficient).gt(1);
}

/** √6/√3 becomes √(6/3). */
export function divideRoots(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const [top, bottom] = [splitTerm(node.numerator), splitTerm(node.denominator)];
  const [upper, lower] = [top.factors.find(isRoot), bottom.factors.find(isRoot)];
  if (!upper || upper.index !== lower?.index || !shareFactor(upper.radicand, lower.radicand))
    return null;
  const root = createRoot(createQuotient(upper.radicand, lower.radicand), upper.index);
  const result = writeFraction(
    createTerm({ ...top, factors: top.factors.with(top.factors.indexOf(upper), root) }),
    createTerm({ ...bottom, factors: bottom.factors.filter((factor) => factor !== lower) }),
  );
  return [{ result, changedNodes: [root], text: ROOT_OPERATION_TEXT.divideRoots, topicId }];
}

/** (2 + 2√3)/4 becomes (1 + √3)/2. A negative denominator is made positive. */
export function reduceSumFraction(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || node.numerator.kind !== 'sum') return null;
  const divisor = readRadicand(node.denominator);
  const terms = node.numerator.terms.map(readRadicand);
  if (!divisor || isZero(divisor.coefficient) || !terms.every((term) => term !== null)) return null;
  const common = getCommonPart(divisor, terms);
  const factor = writeRadicand(common);
  if (isNumber(factor, 1)) return null;
  const reduced = createSum(terms.map((term) => writeRadicand(divideRadicands(term, common))));
  const result = writeFraction(reduced, writeRadicand(divideRadicands(divisor, common)));
  if (getExactValue(factor)?.equals(-1))
    return [{ result, text: ROOT_OPERATION_TEXT.negateBothParts }];
  return [
    {
      result: createQuotient(createProduct([factor, reduced]), node.denominator),
      changedNodes: [factor],
      text: ROOT_OPERATION_TEXT.factorNumerator,
      parameters: { factor },
    },
    {
      result,
      text: QUOTIENT_TEXT.cancelFactor,
      parameters: { factor },
    },
  ];
}

/** (2/6)√3 and 2√3/6 become √3/3. */
export function writeRadicalFraction(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  if ((node.kind !== 'product' && node.kind !== 'quotient') || parent?.kind === 'product')
    return null;
  const { coefficient, factors } = splitTerm(node);
  if (isInteger(coefficient) || derivation.prefersDecimals || !factors.some(isRoot)) return null;
  if (factors.some(({ kind }) => kind === 'quotient')) return null;
  const magnitude = createQuotient(
    createTerm({ coefficient: coefficient.abs().mul(coefficient.d), factors }),
    createRational(coefficient.d),
  );
  const result = isNegative(coefficient) ? createNegation(magnitude) : magnitude;
  if (areIdentical(result, node)) return null;
  return [{ result, text: TERM_TEXT.simplifyCoefficient, parameters: { term: node, result } }];
}
