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
import { DIVIDE, MULTIPLY, SOLVE } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { readNumeral } from '../core/numeral';
import { readPositiveVariables } from '../core/read-assumptions';
import { splitTerm } from '../core/term';
import { createFactorization } from '../factoring/factorization';
import { factorExpression } from '../factoring/methods';
import { isLogarithm } from '../logarithms/rules';
import { addRuleSteps } from '../polynomials/add-steps';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { areIdentical, groupPowers } from '../polynomials/powers';
import { explainNonRealRoot } from '../radicals/non-real-root';
import { hasOpenRoot } from '../radicals/open-root-method';
import { containsImaginaryUnit, containsRoot } from '../radicals/radicand';
import { createClearingSteps } from '../rational-expressions/add-fractions';
import { findExclusions } from '../rational-expressions/excluded-values';
import { isRationalExpression } from '../rational-expressions/rules';
import {
  APPROXIMATE,
  ASCENDING_ORDER,
  COMMON_DENOMINATOR,
  COMPLEX_FORM,
  DESCENDING_ORDER,
  EXPAND,
  ROOT_WORDS,
  SIMPLIFICATION_REQUESTS,
  SIMPLIFICATION_WORDS,
  STATE_EXCLUSIONS,
  TEXTBOOK_WORDS,
} from './instructions';
import { asksForProperty } from './property-requests';
import {
  getExpressionTopicIds,
  isAlgebraic,
  isNonRealRoot,
  simplifyAlgebraically,
} from './simplify-expression';

/** "f(x + 2)" is a function value, unless the letter is in the brackets too. */
const FUNCTION_VALUE = /(?<![a-z])([fg])\((?![^)]*\1)/i;
/** Without an instruction, "5 m" is a quantity, "P(A)" a function value and "pH" a word. */
const NON_ALGEBRAIC_TEXT =
  /(?<![\^\d])\d+ (?!root|sqrt)[a-z]|(?<![a-z\d])[a-z]\(-?[\w.^]+\)|^[a-z ]+$/i;

/** In "Suma x + 1 y x - 2" the "y" is the Spanish "and". */
const SPANISH_CONJUNCTION =
  /(?<!\^-?\d*)[\d)] y [\w(]|^(?:suma|multiplica|resta|diferencia|producto).* y [\w(]/i;

/** In "Divide 6x by -2" the word is not a product of variables. */
const PREPOSITION = /[\w)] by [-√∛∜]\S/;

/** The label of a second part is not a factor. */
const PART_LABEL = /\S \([b-d]\) (?![+*×÷/=^]|- )/;

/** "x ≥ 3" can settle the sign inside an absolute value, and the rules use only bounds of 0. */
const NONZERO_BOUND = /[>≥] ?[1-9]/;

const SINGLE_FRACTION = /\bsingle fraction/i;

function isSumWithFraction(line: Line): boolean {
  return line.kind === 'sum' && line.terms.some((term) => removeSign(term).kind === 'quotient');
}

/** "x² - 1 ÷ x + 1" and "multiply x + 1 × x - 2" probably mean whole polynomials, without brackets. */
function lacksBrackets(expression: Expression, { hasInstruction }: LineProblem): boolean {
  if (expression.kind !== 'sum' || !containsVariable(expression)) return false;
  return expression.terms
    .map(removeSign)
    .some((term, index) =>
      term.kind === 'quotient'
        ? term.notation === 'obelus' &&
          (hasInstruction(DIVIDE) || (index > 0 && containsVariable(term.denominator)))
        : term.kind === 'product' && term.notation === 'cross' && hasInstruction(MULTIPLY),
    );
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

function simplifyLineProblem(problem: LineProblem): MethodResult | null {
  const { line, learner } = problem;
  if (isStatement(line) || !isAlgebraic(line) || containsNode(line, isLogarithm)) return null;
  if (FUNCTION_VALUE.test(problem.text) || asksForProperty(problem)) return null;
  if (
    !SIMPLIFICATION_REQUESTS.some(problem.hasInstruction) &&
    NON_ALGEBRAIC_TEXT.test(problem.text)
  )
    return null;
  if ([SPANISH_CONJUNCTION, PREPOSITION, PART_LABEL].some((pattern) => pattern.test(problem.text)))
    return null;
  if (lacksBrackets(line, problem)) throw createAmbiguityError('x + 1 ÷ x - 2');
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
  simplifyAlgebraically(derivation, {
    positiveVariables: readPositiveVariables(problem.sourceText, line),
    keepsBrackets: isPowerExercise(line, problem),
  });
  const hasBars = containsNode(derivation.line, ({ kind }) => kind === 'call');
  if (hasBars && NONZERO_BOUND.test(problem.sourceText)) return null;
  applyOrderRequest(derivation, problem);
  if (SINGLE_FRACTION.test(problem.sourceText) && isSumWithFraction(derivation.line)) return null;
  if (!derivation.steps.some(({ topicId }) => topicId) && topicIds.length === 0)
    topicIds.push('like-terms');
  if (derivation.steps.length === 0) return concludeUnchanged(line, result, problem);

  const exclusions = isRationalExpression(line) ? findExclusions(line) : null;
  if (exclusions) derivation.addStep(exclusions.step);
  if (!problem.hasInstruction(STATE_EXCLUSIONS)) return result;
  if (!exclusions) return null;
  const { values, text, markup } = createLineAnswer(derivation.line, learner.language);
  return {
    ...result,
    answer: {
      values,
      text: `${text}; ${formatText(exclusions.conditions, learner.language)}`,
      markup: `${markup},\\quad ${exclusions.step.markup}`,
    },
  };
}

export const SIMPLIFY_METHOD: LineMethod = {
  instructions: [
    ...SIMPLIFICATION_REQUESTS,
    SIMPLIFICATION_WORDS,
    ROOT_WORDS,
    TEXTBOOK_WORDS,
    COMPLEX_FORM,
    COMMON_DENOMINATOR,
    STATE_EXCLUSIONS,
    APPROXIMATE,
  ],
  solveLine: simplifyLineProblem,
};
