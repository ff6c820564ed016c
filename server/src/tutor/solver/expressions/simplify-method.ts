import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import type { Expression, Line } from '../../math/expression';
import { createAmbiguityError } from '../../math/parse-operators';
import { containsNode, containsVariable, getFactors, isStatement } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { readPositiveVariables } from '../core/read-assumptions';
import { applyRules } from '../core/rewrite';
import { splitTerm } from '../core/term';
import { completeFactoring } from '../factoring/methods';
import { factorFraction } from '../factoring/other-expressions';
import { isLogarithm } from '../logarithms/rules';
import { isDivisionUnfinished } from '../polynomials/division-method';
import { addRuleSteps } from '../polynomials/add-steps';
import { hasNegativeExponent } from '../polynomials/monomial-fractions';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { areIdentical, groupPowers } from '../polynomials/powers';
import { ALGEBRA_RULES, EXPANSION_RULES } from '../polynomials/rules';
import { explainNonRealRoot } from '../radicals/non-real-root';
import { writePowerAsRoot } from '../radicals/notation';
import { hasOpenRoot, OPEN_ROOT_METHOD } from '../radicals/open-root-method';
import { containsImaginaryUnit, containsRoot, isRoot } from '../radicals/radicand';
import { createClearingSteps } from '../rational-expressions/add-fractions';
import { findExclusions } from '../rational-expressions/excluded-values';
import { hasVariableDenominator, isRationalExpression } from '../rational-expressions/rules';
import { stateRestrictions } from '../rational-expressions/state-restrictions';
import { hasMisreadLetters, lacksBrackets } from './ambiguous-lines';
import { combineFractions } from './combine-fractions';
import { hasUncombinedPowers, isFractionalPower } from './fractional-powers';
import {
  APPROXIMATE,
  ASCENDING_ORDER,
  COMMON_DENOMINATOR,
  COMPLEX_FORM,
  DESCENDING_ORDER,
  EXPAND,
  FACTORING_STEP,
  IN_FACTORED_FORM,
  ROOT_WORDS,
  SIMPLIFICATION_REQUESTS,
  SIMPLIFICATION_WORDS,
  SINGLE_FRACTION,
  STATE_EXCLUSIONS,
  TEXTBOOK_WORDS,
} from './instructions';
import { hasNamedForms } from './named-forms';
import { applyPositiveExpressions } from './positive-expressions';
import { asksForProperty } from './property-requests';
import { BARS_REQUEST } from './sign-conditions';
import { answerUnchangedExpression } from './simplest-form';
import {
  getExpressionTopicIds,
  isAlgebraic,
  isNonRealRoot,
  simplifyAlgebraically,
} from './simplify-expression';
import { createValueAnswer } from './substitution';

/** "x ≥ 3" can settle the sign inside an absolute value, and the rules use only bounds of 0. */
const NONZERO_BOUND = /[>≥] ?[1-9]/;

/** The rules clear roots from denominators only. */
const NUMERATOR_REQUEST = /rationali[sz]\w* (?:the |each )?numerators?(?! (?:and|or) )/i;
const DENOMINATOR_REQUEST = /rationali[sz]|rational denominator/i;
const MAX_READABLE_INTEGER = 1_000_000n;

function isSumWithFraction(line: Line): boolean {
  return line.kind === 'sum' && line.terms.some((term) => removeSign(term).kind === 'quotient');
}

/** In an exercise on exponent rules, (x + 1)²(x + 1)³ is left as (x + 1)⁵. */
function isPowerExercise(line: Expression, { sourceText, hasInstruction }: LineProblem): boolean {
  const { factors } = splitTerm(line);
  const hasRepeatedSum = groupPowers(factors).some(
    (group) =>
      group.base.kind === 'sum' &&
      group.factors.length > 1 &&
      group.factors.some(({ kind }) => kind === 'power'),
  );
  const isNestedPower =
    line.kind === 'power' &&
    getFactors(line.base).some((factor) => factor.kind === 'power' && factor.base.kind === 'sum');
  const namesRules = /exponent|power rule|indices/i.test(sourceText);
  return (
    line.kind !== 'sum' &&
    containsVariable(line) &&
    !hasInstruction(EXPAND) &&
    (namesRules || hasRepeatedSum || isNestedPower)
  );
}

/** Sorts the terms of a polynomial when the problem names their order. */
function applyOrderRequest(derivation: Derivation, { hasInstruction }: LineProblem): void {
  if (![ASCENDING_ORDER, DESCENDING_ORDER].some(hasInstruction)) return;
  const current = getCurrentExpression(derivation);
  const polynomial = readPolynomial(current);
  if (!polynomial) return;
  const isAscending = hasInstruction(ASCENDING_ORDER);
  const line = writePolynomial(isAscending ? polynomial.toReversed() : polynomial, derivation);
  const text = isAscending ? EXPANSION_TEXT.orderTermsAscending : EXPANSION_TEXT.orderTerms;
  if (current.kind === 'sum' && !areIdentical(line, current)) derivation.addStep({ line, text });
}

/** Tests for fractions such as those of (x + 1/x)², which expand like any other terms. */
function hasOnlyMonomialDenominators(expression: Expression): boolean {
  return (
    isRationalExpression(expression) &&
    hasVariableDenominator(expression) &&
    !containsNode(
      expression,
      (node) =>
        hasNegativeExponent(node) ||
        (node.kind === 'quotient' && containsNode(node, ({ kind }) => kind === 'sum')),
    )
  );
}

/** Tests for a product of numeric roots, or a denominator that still has a fraction with a root. */
function hasUnsimplifiedRoots(line: Expression): boolean {
  return containsNode(line, (node) =>
    node.kind === 'quotient'
      ? containsNode(node.denominator, (inner) => inner.kind === 'quotient' && containsRoot(inner))
      : getFactors(node).filter((factor) => isRoot(factor) && !containsVariable(factor)).length > 1,
  );
}

function hasFractionalPowerDenominator(line: Expression): boolean {
  return line.kind === 'quotient' && containsNode(line.denominator, isFractionalPower);
}

function isComplexRequested(line: Expression, { hasInstruction }: LineProblem): boolean {
  return hasInstruction(COMPLEX_FORM) || containsImaginaryUnit(line);
}

function addSimplificationSteps(
  derivation: Derivation,
  line: Expression,
  problem: LineProblem,
): void {
  if (DENOMINATOR_REQUEST.test(problem.sourceText) && hasFractionalPowerDenominator(line))
    applyRules(derivation, [writePowerAsRoot]);
  if (problem.hasInstruction(COMMON_DENOMINATOR))
    addRuleSteps(derivation, createClearingSteps(line, derivation) ?? []);
  if (problem.hasInstruction(EXPAND) && hasOnlyMonomialDenominators(line))
    applyRules(derivation, [...EXPANSION_RULES, ...ALGEBRA_RULES]);
  else {
    simplifyAlgebraically(derivation, {
      positiveVariables: readPositiveVariables(problem.sourceText, line),
      keepsBrackets: isPowerExercise(line, problem),
    });
  }
  applyPositiveExpressions(derivation, line, problem.sourceText);
  combineFractions(derivation, problem.hasInstruction(SINGLE_FRACTION));
}

/** Tests whether the current line is as simple as `problem` asks, and in each form that it names. */
function hasRequestedForm(derivation: Derivation, problem: LineProblem): boolean {
  const current = getCurrentExpression(derivation);
  if (NUMERATOR_REQUEST.test(problem.sourceText)) return false;
  if (DENOMINATOR_REQUEST.test(problem.sourceText) && hasFractionalPowerDenominator(current))
    return false;
  if (hasUncombinedPowers(current) && !problem.hasInstruction(EXPAND)) return false;
  if (problem.hasInstruction(SINGLE_FRACTION) && isSumWithFraction(current)) return false;
  if (derivation.steps.length > 0 && hasUnsimplifiedRoots(current)) return false;
  const hasAbsoluteValue = containsNode(current, ({ kind }) => kind === 'call');
  const excludesBars = [NONZERO_BOUND, BARS_REQUEST].some((pattern) =>
    pattern.test(problem.sourceText),
  );
  if (hasAbsoluteValue && excludesBars) return false;
  return hasNamedForms(current, problem.sourceText);
}

function applyFactoringRequest(derivation: Derivation, { hasInstruction }: LineProblem): void {
  if (hasInstruction(IN_FACTORED_FORM) && !factorFraction(derivation))
    completeFactoring(derivation);
}

/** Tests for a calculation in decimals whose exact result has a root and a very long number. */
function hasUnwieldyRoot({ line, prefersDecimals }: Derivation): boolean {
  const isLong = (node: Expression): boolean =>
    node.kind === 'number' && node.value.n > MAX_READABLE_INTEGER;
  return prefersDecimals && containsNode(line, isRoot) && containsNode(line, isLong);
}

/** Ends the `derivation` of `line` with its decimal value, its excluded values or its last line. */
function concludeSimplification(
  derivation: Derivation,
  line: Expression,
  problem: LineProblem,
): MethodResult | null {
  const topicIds = getExpressionTopicIds(line);
  const result: MethodResult = { derivation, topicIds };
  const asksForValue =
    (problem.hasInstruction(APPROXIMATE) || hasUnwieldyRoot(derivation)) && !containsVariable(line);
  if (asksForValue && !isComplexRequested(line, problem)) {
    if (derivation.steps.length === 0)
      derivation.addStep({ line, text: EXPRESSION_TEXT.alreadySimplest });
    return { ...result, answer: createValueAnswer(derivation, problem) };
  }
  if (!derivation.steps.some(({ topicId }) => topicId) && topicIds.length === 0)
    topicIds.push('like-terms');
  if (problem.hasInstruction(STATE_EXCLUSIONS)) return stateRestrictions(line, result);
  if (isDivisionUnfinished(problem, getCurrentExpression(derivation))) return null;
  if (derivation.steps.length === 0) return answerUnchangedExpression(line, result, problem);
  const exclusions = isRationalExpression(line) ? findExclusions(line) : null;
  if (exclusions) derivation.addStep(exclusions.step);
  return result;
}

function simplifyLineProblem(problem: LineProblem): MethodResult | null {
  const { line, learner } = problem;
  if (isStatement(line) || !isAlgebraic(line) || containsNode(line, isLogarithm)) return null;
  if (hasMisreadLetters(problem) || asksForProperty(problem)) return null;
  if (lacksBrackets(line, problem)) throw createAmbiguityError('x + 1 ÷ x - 2');
  const openRootResult = line.kind === 'sum' ? OPEN_ROOT_METHOD(problem) : null;
  if (openRootResult) return openRootResult;
  if (hasOpenRoot(problem.text)) throw createAmbiguityError('√x^2 + 1');
  if (isNonRealRoot(removeSign(line)) && !isComplexRequested(line, problem))
    return explainNonRealRoot(line, problem);

  const derivation = new Derivation(learner, line);
  if (problem.decimalPlaces !== null)
    return containsVariable(line) ? null : { derivation, topicIds: ['roots'] };

  addSimplificationSteps(derivation, line, problem);
  if (!hasRequestedForm(derivation, problem)) return null;
  applyOrderRequest(derivation, problem);
  applyFactoringRequest(derivation, problem);
  return concludeSimplification(derivation, line, problem);
}

export const SIMPLIFY_METHOD: LineMethod = {
  instructions: [
    ...SIMPLIFICATION_REQUESTS,
    SIMPLIFICATION_WORDS,
    FACTORING_STEP,
    IN_FACTORED_FORM,
    ROOT_WORDS,
    TEXTBOOK_WORDS,
    COMPLEX_FORM,
    COMMON_DENOMINATOR,
    STATE_EXCLUSIONS,
    APPROXIMATE,
  ],
  solveLine: simplifyLineProblem,
};
