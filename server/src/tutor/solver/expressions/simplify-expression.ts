import { ROOT_INDEX_TEXT } from '../../locales/radicals/indexes';
import { createVariable } from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import {
  containsNode,
  containsVariable,
  getChildren,
  getFactors,
  getNodes,
  getVariables,
  mapChildren,
} from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateNumeric } from '../../verifier/evaluate';
import { removeSign } from '../arithmetic/signs';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { applyFirstRule, applyRules, type RuleContext, type RuleSteps } from '../core/rewrite';
import { runUnlessUnsupported } from '../core/template';
import { LOGARITHM_VALUE_RULES } from '../logarithms/rules';
import {
  joinEqualExponents,
  mergeRepeatedSums,
  multiplyPowers,
} from '../polynomials/exponent-rules';
import { hasNegativeExponent, removeNegativeExponents } from '../polynomials/monomial-fractions';
import { areIdentical } from '../polynomials/powers';
import { joinPrimeBases } from '../polynomials/prime-bases';
import { EXPANSION_RULES, MONOMIAL_RULES } from '../polynomials/rules';
import {
  hasVariableExponent,
  replaceExponentials,
  replaceFractionalPowers,
} from '../polynomials/variable-change';
import { splitMagnitude } from '../radicals/absolute-values';
import { writeNumericPowerAsRoot } from '../radicals/notation';
import { denestSquareRoot, recognizePolynomialPower } from '../radicals/perfect-powers';
import { containsRoot, isImaginaryUnit, isRoot } from '../radicals/radicand';
import {
  divideMixedRoots,
  hasMixedRoots,
  mergeNestedRoots,
  multiplyMixedRoots,
} from '../radicals/root-indexes';
import { divideRoots, multiplyRoots } from '../radicals/root-operations';
import { createComplexRules, createRadicalRules, isAlwaysNonNegative } from '../radicals/rules';
import { createRadicandFactoringRule, type SignTest } from '../radicals/simplify-roots';
import { cancelCommonFactors } from '../rational-expressions/reduce-fraction';
import {
  hasVariableDenominator,
  isRationalExpression,
  RATIONAL_RULES,
} from '../rational-expressions/rules';
import {
  getEvenRadicand,
  getNonNegativeVariables,
  listNonNegativeBases,
  restrictVerification,
} from './assumptions';
import {
  divideByFractionalPower,
  isFractionalPower,
  mixesRootsAndExponents,
  simplifyByLowestPowers,
  simplifyWithRationalExponents,
} from './fractional-powers';

/** Tests that `expression` has nothing that needs trigonometry, calculus or a blank filled in. */
export function isAlgebraic(expression: Expression): boolean {
  return getNodes(expression).every((node) => {
    if (node.kind === 'call') return node.name === 'abs';
    if (node.kind === 'constant' || node.kind === 'variable')
      return !['infinity', '?'].includes(node.name);
    return !['derivative', 'integral', 'limit'].includes(node.kind);
  });
}

/** Tests for an even root of a negative number. */
export function isNonRealRoot(node: Expression): boolean {
  const radicand = getEvenRadicand(node);
  return radicand !== null && !containsVariable(radicand) && evaluateNumeric(radicand) < 0;
}

function isComplex(expression: Expression): boolean {
  return containsNode(expression, (node) => isImaginaryUnit(node) || isNonRealRoot(node));
}

function isRootOfComplexValue(node: Expression): boolean {
  if (node.kind === 'root') return isComplex(node.radicand);
  return (
    node.kind === 'power' &&
    containsNode(node.exponent, ({ kind }) => kind === 'quotient') &&
    isComplex(node.base)
  );
}

export function getExpressionTopicIds(expression: Expression): TopicId[] {
  if (isComplex(expression)) return ['complex-numbers'];
  if (containsRoot(expression)) return ['radical-expressions'];
  if (isRationalExpression(expression)) return ['rational-expressions'];
  const sums = getNodes(expression).filter(({ kind }) => kind === 'sum');
  if (sums.length === 0)
    return containsNode(expression, ({ kind }) => kind === 'power')
      ? ['exponent-rules']
      : ['like-terms'];
  // With brackets, the steps name the topic: distributing or expanding.
  return sums.length === 1 && expression.kind === 'sum' ? ['like-terms'] : [];
}

function hasExponential(line: Line): boolean {
  return containsNode(line, hasVariableExponent);
}

function simplifyRationalExpression(derivation: Derivation): void {
  if (containsNode(derivation.line, hasNegativeExponent))
    applyRules(derivation, [...MONOMIAL_RULES, removeNegativeExponents]);
  applyRules(derivation, RATIONAL_RULES);
}

/** Cancels in the fraction under a root, as in √((x² - 1)/(x - 1)). */
function reduceRadicand(node: Expression, { parent }: RuleContext): RuleSteps | null {
  return parent?.kind === 'root' ? cancelCommonFactors(node) : null;
}

/** Brackets are worked first, so a rule that must see the whole line needs its own pass. */
function applyWholeLineRules(derivation: Derivation): void {
  if (hasExponential(derivation.line))
    applyFirstRule(derivation, [joinEqualExponents, joinPrimeBases, multiplyPowers]);
  if (!containsRoot(getCurrentExpression(derivation))) return;
  applyRules(derivation, [divideRoots, divideMixedRoots, reduceRadicand]);
  if (containsVariable(derivation.line)) applyRules(derivation, [multiplyRoots]);
}

function applySimplificationRules(
  derivation: Derivation,
  nonNegativeVariables: string[],
  keepsBrackets: boolean,
): void {
  const start = getCurrentExpression(derivation);
  if (isRationalExpression(start)) {
    simplifyRationalExpression(derivation);
    if (derivation.steps.length > 0 || hasVariableDenominator(start)) return;
  }
  const oddBases = listNonNegativeBases(start);
  const isNonNegative: SignTest = (base) =>
    isAlwaysNonNegative(base) ||
    oddBases.some((other) => areIdentical(other, base)) ||
    (base.kind === 'variable' && nonNegativeVariables.includes(base.name)) ||
    (['sum', 'product', 'number'].includes(base.kind) && getChildren(base).every(isNonNegative));
  const radicalRules = [
    ...createRadicalRules(isNonNegative),
    ...(isComplex(start) ? [] : [splitMagnitude]),
    ...(keepsBrackets ? [mergeRepeatedSums] : []),
    ...(containsRoot(start)
      ? [
          createRadicandFactoringRule(isNonNegative),
          recognizePolynomialPower,
          denestSquareRoot,
          mergeNestedRoots,
          multiplyMixedRoots,
        ]
      : []),
  ].filter((rule) => !keepsBrackets || !EXPANSION_RULES.includes(rule));
  const rules = [
    ...LOGARITHM_VALUE_RULES,
    ...(isComplex(start) ? createComplexRules(radicalRules) : radicalRules),
  ];
  if (!isComplex(start)) applyWholeLineRules(derivation);
  applyRules(derivation, rules);
  applyRules(derivation, [...rules, removeNegativeExponents, writeNumericPowerAsRoot]);
  const result = getCurrentExpression(derivation);
  if (containsNode(start, hasNegativeExponent) && isRationalExpression(result)) {
    applyRules(derivation, RATIONAL_RULES);
  }
}

/** Tests for a sum that has a term with a variable exponent, as in (2^(x + 1) + 2ˣ)/2ˣ. */
function isExponentialSum(node: Expression): boolean {
  return node.kind === 'sum' && hasExponential(node);
}

/** Simplifies with a new variable for each exponential or fractional power. Returns false when that gains nothing. */
function simplifyByVariableChange(derivation: Derivation): boolean {
  const start = getCurrentExpression(derivation);
  const isCandidate = start.kind === 'quotient' || start.kind === 'sum';
  const dividesByFractionalSum =
    start.kind === 'quotient' &&
    start.denominator.kind === 'sum' &&
    containsNode(start.denominator, isFractionalPower);
  const change = runUnlessUnsupported(() => {
    if (isCandidate && containsNode(start, isExponentialSum)) return replaceExponentials(start);
    return dividesByFractionalSum ? replaceFractionalPowers(start) : null;
  });
  if (!change || change.isEmpty) return false;
  const work = new Derivation(derivation.learner, change.expression);
  applySimplificationRules(work, [], false);
  const countSums = (line: Line): number =>
    getNodes(line).filter(({ kind }) => kind === 'sum').length;
  const addsFraction = work.line.kind === 'quotient' && start.kind !== 'quotient';
  if (addsFraction || countSums(work.line) >= countSums(change.expression)) return false;
  change.addIntroduction(derivation);
  derivation.addSteps(work.steps);
  change.addRestoration(derivation);
  return true;
}

/** Lists the variables that occur outside the exponents. */
function listBaseVariables(expression: Expression): string[] {
  const removeExponents = (node: Expression): Expression =>
    node.kind === 'power' ? removeExponents(node.base) : mapChildren(node, removeExponents);
  return getVariables(removeExponents(expression));
}

interface SimplificationOptions {
  positiveVariables?: string[];
  /** Leaves (x + 1)⁴ and 3(x + 1) as they are. The root of a product always does. */
  keepsBrackets?: boolean;
}

/** Simplifies the current line, an expression, and leaves only positive exponents. */
export function simplifyAlgebraically(
  derivation: Derivation,
  { positiveVariables = [], keepsBrackets = false }: SimplificationOptions = {},
): void {
  const start = getCurrentExpression(derivation);
  if (!isAlgebraic(start)) throw new MathError('unsupported', 'The expression is not algebraic');
  if (containsNode(start, isRootOfComplexValue)) {
    throw new MathError('unsupported', 'A root has a radicand that is not real');
  }
  const strategies = [simplifyByVariableChange, simplifyByLowestPowers, divideByFractionalPower];
  if (strategies.some((simplify) => simplify(derivation))) return;
  const variables = [...positiveVariables, ...getNonNegativeVariables(start)];
  const usesExponents = mixesRootsAndExponents(start);
  const assumedVariables =
    usesExponents || hasMixedRoots(start)
      ? listBaseVariables(start).filter((name) => !variables.includes(name))
      : [];
  variables.push(...assumedVariables);
  const work = new Derivation(derivation.learner, start);
  const isRootOfProduct = (node: Expression): boolean =>
    node.kind === 'root' && node.radicand.kind !== 'sum' && containsVariable(node);
  const factors = getFactors(removeSign(start));
  const keepsProduct = factors.every(isRoot) && factors.some(isRootOfProduct);
  if (usesExponents) simplifyWithRationalExponents(work);
  applySimplificationRules(work, variables, keepsBrackets || keepsProduct);
  if (containsNode(work.line, isNonRealRoot)) {
    throw new MathError('unsupported', 'An even root of a negative number remains');
  }
  if (assumedVariables.length > 0 && work.steps.length > 0) {
    derivation.addStep({
      markup: assumedVariables
        .map((name) => `${formatTex(createVariable(name))} > 0`)
        .join(',\\quad '),
      text: usesExponents ? ROOT_INDEX_TEXT.assumePositiveBases : ROOT_INDEX_TEXT.assumePositive,
      parameters: { variables: assumedVariables.join(', ') },
    });
  }
  for (const step of variables.length > 0 ? restrictVerification(work, variables) : work.steps) {
    derivation.addStep(step);
  }
}
