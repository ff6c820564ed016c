import { TERM_TEXT } from '../../locales/linear/terms';
import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import { QUOTIENT_TEXT } from '../../locales/polynomials/quotients';
import { ROOT_OPERATION_TEXT } from '../../locales/radicals/root-operations';
import { RADICAL_TEXT } from '../../locales/radicals/radicals';
import {
  createDifference,
  createNegation,
  createOpposite,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, RootNode } from '../../math/expression';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { isNumber } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import { embedSteps, type RuleContext, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { createRuleSteps } from '../polynomials/add-steps';
import { writeFraction } from '../polynomials/monomial-fractions';
import { readPolynomial, writePower } from '../polynomials/polynomial-tree';
import { areIdentical, multiplyTerms, sortFactors, splitPower } from '../polynomials/powers';
import {
  containsRoot,
  divideRadicands,
  getCommonPart,
  isImaginaryUnit,
  mapExponents,
  readRadicand,
  writeRadicand,
  type IntegerPower,
} from './radicand';

const topicId = 'radical-expressions';

function isRoot(node: Expression): node is RootNode {
  return node.kind === 'root';
}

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

function shareFactor(first: Expression, second: Expression): boolean {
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

function multiplyBoth(
  numerator: Expression,
  denominator: Expression,
  multiplier: Expression,
): Expression {
  const multiply = (part: Expression): Expression =>
    createProduct([part, multiplier], multiplier.kind === 'sum' ? 'implicit' : 'dot');
  return createQuotient(multiply(numerator), multiply(denominator));
}

function isPolynomialPower({ base }: IntegerPower): boolean {
  return base.kind === 'constant' || readPolynomial(base) !== null;
}

/** 1/√2 becomes (1·√2)/(√2·√2), and 1/i becomes (1·i)/(i·i). */
export function rationalizeMonomial(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const { factors } = splitTerm(node.denominator);
  const root = factors.find(isRoot);
  const radicand = root && readRadicand(root.radicand);
  const multiplier =
    root &&
    radicand &&
    !isNegative(radicand.coefficient) &&
    radicand.powers.every(isPolynomialPower)
      ? createRoot(
          writeRadicand(
            mapExponents(
              radicand,
              (exponent) => (root.index - (exponent % root.index)) % root.index,
            ),
          ),
          root.index,
        )
      : factors.find(isImaginaryUnit);
  if (!multiplier) return null;
  return [
    {
      result: multiplyBoth(node.numerator, node.denominator, multiplier),
      changedNodes: [multiplier],
      text: isRoot(multiplier)
        ? ROOT_OPERATION_TEXT.rationalize
        : ROOT_OPERATION_TEXT.multiplyByImaginaryUnit,
      parameters: { multiplier },
    },
  ];
}

/** Squares a term whose only radicals are square roots. */
function squareTerm(term: Expression): Expression {
  const { coefficient, factors } = splitTerm(term);
  const squares = factors.flatMap((factor) => {
    if (isRoot(factor)) return [factor.radicand];
    return isImaginaryUnit(factor) ? [createRational(-1)] : [factor, factor];
  });
  return createTerm(multiplyTerms([createRational(coefficient.pow(2)), ...squares]));
}

/** 4(√5 - 1)/4 becomes √5 - 1, which distributing the 4 first would only delay. */
function cancelBeforeDistributing(
  numerator: Expression,
  conjugate: Expression,
  denominator: Expression,
): RuleSteps {
  const [top, bottom] = [readNumeral(numerator)?.value, getExactValue(denominator)];
  if (!top || !bottom || isZero(top) || isZero(bottom) || ![top, bottom].every(isInteger))
    return [];
  const factor = top.gcd(bottom);
  if (factor.equals(1)) return [];
  const reduced = createTerm({ coefficient: top.div(factor), factors: [conjugate] });
  const result = writeFraction(reduced, createRational(bottom.div(factor)));
  return [{ result, text: QUOTIENT_TEXT.cancelFactor, parameters: { factor } }];
}

/** Multiplies by the conjugate of a two-term denominator that has a square root or i. */
export function rationalizeBinomial(
  node: Expression,
  { derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'quotient' || node.denominator.kind !== 'sum') return null;
  const { numerator, denominator } = node;
  const [first, second, ...otherTerms] = denominator.terms;
  if (!first || !second || otherTerms.length > 0) return null;
  const factors = denominator.terms.flatMap((term) => splitTerm(term).factors);
  const isRemovable = (factor: Expression): boolean =>
    isImaginaryUnit(factor) ||
    (isRoot(factor) && factor.index === 2 && !containsRoot(factor.radicand));
  if (
    !factors.some(isRemovable) ||
    factors.some((factor) => containsRoot(factor) && !isRemovable(factor))
  )
    return null;
  const [a, b] = [first, removeSign(second)];
  const squares = createDifference(squareTerm(a), squareTerm(b));
  const conjugate = createSum([first, createOpposite(second)]);
  return [
    {
      result: multiplyBoth(numerator, denominator, conjugate),
      changedNodes: [conjugate],
      text: ROOT_OPERATION_TEXT.multiplyByConjugate,
      parameters: { conjugate },
    },
    ...embedSteps(
      [
        {
          result: createDifference(writePower(a, 2), writePower(b, 2)),
          text: EXPANSION_TEXT.multiplyConjugates,
          parameters: { a, b },
        },
        {
          result: squares,
          text: ROOT_OPERATION_TEXT.squareTerms,
          parameters: {
            firstSquare: writePower(a, 2),
            secondSquare: writePower(b, 2),
            first: squareTerm(a),
            second: squareTerm(b),
          },
        },
        ...createRuleSteps(squares, ARITHMETIC_RULES, derivation.learner),
      ],
      (result) =>
        createQuotient(
          isNumber(numerator, 1) ? conjugate : createProduct([numerator, conjugate]),
          result,
        ),
    ),
    ...cancelBeforeDistributing(numerator, conjugate, squares),
  ];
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
