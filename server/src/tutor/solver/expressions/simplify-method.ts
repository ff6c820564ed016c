import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import type { Expression, Line } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { createAmbiguityError } from '../../math/parse-operators';
import { isNegative } from '../../math/rational';
import { containsNode, containsVariable, getFactors, getNodes, isStatement } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { SOLVE } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { readNumeral } from '../core/numeral';
import { readPositiveVariables } from '../core/read-assumptions';
import { applyRules } from '../core/rewrite';
import { splitTerm } from '../core/term';
import { createFactorization } from '../factoring/factorization';
import { completeFactoring, factorExpression } from '../factoring/methods';
import { factorFraction } from '../factoring/other-expressions';
import { isLogarithm } from '../logarithms/rules';
import { addRuleSteps } from '../polynomials/add-steps';
import { hasNegativeExponent } from '../polynomials/monomial-fractions';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { areIdentical, groupPowers } from '../polynomials/powers';
import { ALGEBRA_RULES, EXPANSION_RULES } from '../polynomials/rules';
import { explainNonRealRoot } from '../radicals/non-real-root';
import { hasOpenRoot, OPEN_ROOT_METHOD } from '../radicals/open-root-method';
import { containsImaginaryUnit, containsRoot } from '../radicals/radicand';
import { createClearingSteps } from '../rational-expressions/add-fractions';
import { findExclusions, findRestrictions } from '../rational-expressions/excluded-values';
import { hasVariableDenominator, isRationalExpression } from '../rational-expressions/rules';
import { hasMisreadLetters, lacksBrackets } from './ambiguous-lines';
import { combineFractions } from './combine-fractions';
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
import { asksForProperty } from './property-requests';
import {
  getExpressionTopicIds,
  isAlgebraic,
  isNonRealRoot,
  simplifyAlgebraically,
} from './simplify-expression';
import { createValueAnswer } from './substitution';

/** "x ≥ 3" can settle the sign inside an absolute value, and the rules use only bounds of 0. */
const NONZERO_BOUND = /[>≥] ?[1-9]/;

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

/** Tests for a form that the rules are known to leave only when it is simplest. */
function isRecognizedAsSimplest(expression: Expression): boolean {
  return getNodes(expression).every((node) => {
    if (node.kind === 'call') return false;
    if (node.kind === 'root') {
      const [term, ...otherTerms] = readPolynomial(node.radicand) ?? [];
      if (term && otherTerms.length === 0) return !isNegative(term.coefficient);
      return createFactorization(node.radicand)?.isComplete === true;
    }
    if (node.kind === 'power') {
      return readNumeral(node.exponent) ? node.base.kind !== 'sum' : node.base.kind === 'variable';
    }
    if (node.kind !== 'quotient') return true;
    const hasSum = containsNode(node, ({ kind }) => kind === 'sum');
    return (
      !containsRoot(node.denominator) &&
      !(hasSum && containsVariable(node.denominator) && !isRationalExpression(node))
    );
  });
}

function concludeUnchanged(
  expression: Expression,
  result: MethodResult,
  problem: LineProblem,
): MethodResult | null {
  const isRequested = SIMPLIFICATION_REQUESTS.some(problem.hasInstruction);
  if (
    problem.hasInstruction(SOLVE) ||
    !isRecognizedAsSimplest(expression) ||
    readNumeral(expression)
  )
    return null;
  if (!isRequested && ['variable', 'constant', 'product'].includes(removeSign(expression).kind))
    return null;
  const factored =
    isRequested || expression.kind !== 'sum' ? null : factorExpression(expression, problem);
  if (factored?.derivation.steps.some(({ topicId }) => topicId === 'factoring')) return factored;
  result.derivation.addStep({ line: expression, text: EXPRESSION_TEXT.alreadySimplest });
  return result;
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

/** Answers with the simplified line and the conditions under which `expression` is defined. */
function stateRestrictions(expression: Expression, result: MethodResult): MethodResult | null {
  const { derivation } = result;
  const { language } = derivation.learner;
  const restrictions = containsRoot(expression) ? null : findRestrictions(expression);
  if (!restrictions) return null;
  derivation.addStep(restrictions.step);
  const { values, text, markup } = createLineAnswer(derivation.line, language);
  return {
    ...result,
    answer: {
      values,
      text: `${text}; ${formatText(restrictions.conditions, language)}`,
      markup: `${markup},\\quad ${restrictions.step.markup}`,
    },
  };
}

function simplifyLineProblem(problem: LineProblem): MethodResult | null {
  const { line, learner } = problem;
  if (isStatement(line) || !isAlgebraic(line) || containsNode(line, isLogarithm)) return null;
  if (hasMisreadLetters(problem) || asksForProperty(problem)) return null;
  if (lacksBrackets(line, problem)) throw createAmbiguityError('x + 1 ÷ x - 2');
  const wholeRoot = line.kind === 'sum' ? OPEN_ROOT_METHOD(problem) : null;
  if (wholeRoot) return wholeRoot;
  if (hasOpenRoot(problem.text)) throw createAmbiguityError('√x^2 + 1');
  const isComplexRequested = problem.hasInstruction(COMPLEX_FORM) || containsImaginaryUnit(line);
  if (isNonRealRoot(removeSign(line)) && !isComplexRequested)
    return explainNonRealRoot(line, problem);

  const derivation = new Derivation(learner, line);
  const topicIds = getExpressionTopicIds(line);
  const result: MethodResult = { derivation, topicIds };
  if (problem.decimalPlaces !== null)
    return containsVariable(line) ? null : { derivation, topicIds: ['roots'] };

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
  const isSingleFraction = problem.hasInstruction(SINGLE_FRACTION);
  combineFractions(derivation, isSingleFraction);
  if (isSingleFraction && isSumWithFraction(derivation.line)) return null;
  const hasBars = containsNode(derivation.line, ({ kind }) => kind === 'call');
  if (hasBars && NONZERO_BOUND.test(problem.sourceText)) return null;
  if (!hasNamedForms(getCurrentExpression(derivation), problem.sourceText)) return null;
  applyOrderRequest(derivation, problem);
  if (problem.hasInstruction(IN_FACTORED_FORM) && !factorFraction(derivation))
    completeFactoring(derivation);
  if (problem.hasInstruction(APPROXIMATE) && !containsVariable(line) && !isComplexRequested) {
    if (derivation.steps.length === 0)
      derivation.addStep({ line, text: EXPRESSION_TEXT.alreadySimplest });
    return { ...result, answer: createValueAnswer(derivation, problem) };
  }
  if (!derivation.steps.some(({ topicId }) => topicId) && topicIds.length === 0)
    topicIds.push('like-terms');
  if (problem.hasInstruction(STATE_EXCLUSIONS)) return stateRestrictions(line, result);
  if (derivation.steps.length === 0) return concludeUnchanged(line, result, problem);
  const exclusions = isRationalExpression(line) ? findExclusions(line) : null;
  if (exclusions) derivation.addStep(exclusions.step);
  return result;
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
