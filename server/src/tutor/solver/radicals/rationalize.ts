import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import { QUOTIENT_TEXT } from '../../locales/polynomials/quotients';
import { ROOT_OPERATION_TEXT } from '../../locales/radicals/root-operations';
import {
  createDifference,
  createOpposite,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative, isZero } from '../../math/rational';
import { containsVariable, getTerms, isAbsoluteValue, isNumber } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { copySign, removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import { embedSteps, type RuleContext, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { createRuleSteps, getLastResult } from '../polynomials/add-steps';
import { multiplyParts, writeFraction } from '../polynomials/monomial-fractions';
import { readPolynomial, writePower } from '../polynomials/polynomial-tree';
import { multiplyTerms } from '../polynomials/powers';
import { MONOMIAL_RULES } from '../polynomials/rules';
import {
  containsRoot,
  isImaginaryUnit,
  isRoot,
  mapExponents,
  readRadicand,
  writeRadicand,
  type IntegerPower,
} from './radicand';
import { multiplyRoots } from './root-operations';
import { raiseRoot } from './simplify-roots';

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
  const operand = isAbsoluteValue(base) ? base.argument : base;
  return operand.kind === 'constant' || readPolynomial(operand) !== null;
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

/** 1/(∛2 + 1) is multiplied by ∛4 - ∛2 + 1, which makes the denominator a sum of cubes. */
export function rationalizeCubeRoots(
  node: Expression,
  { derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const { numerator, denominator } = node;
  const [a, b, ...otherTerms] = getTerms(denominator);
  const factors = getTerms(denominator)
    .flatMap((term) => splitTerm(term).factors)
    .filter(containsRoot);
  const isCubeRoot = (factor: Expression): boolean =>
    isRoot(factor) && factor.index === 3 && !containsRoot(factor.radicand);
  if (!a || !b || otherTerms.length > 0 || factors.length === 0 || !factors.every(isCubeRoot))
    return null;
  const magnitude = removeSign(b);
  const pattern = createSum([
    writePower(a, 2),
    createOpposite(copySign(b, createProduct([a, magnitude], 'dot'))),
    writePower(magnitude, 2),
  ]);
  const multiplier = getLastResult(
    createRuleSteps(pattern, [raiseRoot, multiplyRoots, ...MONOMIAL_RULES], derivation.learner),
    pattern,
  );
  const cubes = createSum([writePower(a, 3), copySign(b, writePower(magnitude, 3))]);
  const parameters = { multiplier, a, b };
  return [
    {
      result: multiplyBoth(numerator, denominator, multiplier),
      changedNodes: [multiplier],
      text: ROOT_OPERATION_TEXT.completeCubes,
      parameters,
    },
    {
      result: createQuotient(multiplyParts([numerator, multiplier]), cubes),
      changedNodes: [cubes],
      text: ROOT_OPERATION_TEXT.multiplyToCubes,
    },
  ];
}

/** 1/(1 + √2 + √3) is multiplied by 1 + √2 - √3, which leaves at most two terms below. */
export function rationalizeTrinomial(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || containsVariable(node.denominator)) return null;
  const [first, second, third, ...otherTerms] = getTerms(node.denominator);
  if (!first || !second || !third || otherTerms.length > 0) return null;
  const factors = [first, second, third].flatMap((term) => splitTerm(term).factors);
  if (
    factors.length < 2 ||
    !factors.every((factor) => isRoot(factor) && factor.index === 2 && readNumeral(factor.radicand))
  )
    return null;
  const conjugate = createSum([first, second, createOpposite(third)]);
  const [a, b] = [createSum([first, second]), removeSign(third)];
  const squares = createDifference(writePower(a, 2), writePower(b, 2));
  return [
    {
      result: multiplyBoth(node.numerator, node.denominator, conjugate),
      changedNodes: [conjugate],
      text: ROOT_OPERATION_TEXT.multiplyByConjugate,
      parameters: { conjugate },
    },
    {
      result: createQuotient(multiplyParts([node.numerator, conjugate]), squares),
      changedNodes: [squares],
      text: EXPANSION_TEXT.multiplyConjugates,
      parameters: { a, b },
    },
  ];
}

/** (√(x + 1) - 1)/x becomes ((x + 1) - 1)/(x(√(x + 1) + 1)), and √2/3 becomes 2/(3√2). */
export function createNumeratorSteps(node: Expression, context: RuleContext): RuleSteps | null {
  if (node.kind !== 'quotient' || !containsRoot(node.numerator)) return null;
  const { numerator, denominator } = node;
  const reciprocal = createQuotient(denominator, numerator);
  const steps = rationalizeBinomial(reciprocal, context) ?? rationalizeMonomial(reciprocal);
  const multiplier = steps?.[0]?.changedNodes?.[0];
  if (!multiplier) return null;
  const product = createProduct(
    [numerator, multiplier],
    numerator.kind === 'sum' ? 'implicit' : 'dot',
  );
  const scaled = isNumber(denominator, 1) ? multiplier : createProduct([denominator, multiplier]);
  return [
    {
      result: createQuotient(product, scaled),
      changedNodes: [multiplier],
      text: ROOT_OPERATION_TEXT.rationalizeNumerator,
      parameters: { multiplier },
    },
  ];
}
