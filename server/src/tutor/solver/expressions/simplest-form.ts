import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isNegative } from '../../math/rational';
import { containsNode, containsVariable, getNodes, getTerms } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { SOLVE } from '../core/instructions';
import type { LineProblem, MethodResult } from '../core/method';
import { readNumeral } from '../core/numeral';
import { splitTerm } from '../core/term';
import { createFactorization } from '../factoring/factorization';
import { factorExpression } from '../factoring/methods';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { containsRoot } from '../radicals/radicand';
import { isRationalExpression } from '../rational-expressions/rules';
import { SIMPLIFICATION_REQUESTS } from './instructions';

const COMPLETION_REQUEST = /\bcomplete (?:the|each) (?:perfect )?square/i;
const COLLECTION_REQUEST = /\b(?:like|similar) terms/i;
const UNKNOWNS = ['x', 'y', 'z'];

/** Tests for "axⁿ + bxⁿ", whose terms are like terms when a and b are coefficients. */
function hasLiteralCoefficients(expression: Expression): boolean {
  const unknownParts = getTerms(expression)
    .map((term) =>
      splitTerm(term)
        .factors.filter((factor) => UNKNOWNS.some((name) => containsVariable(factor, name)))
        .map((factor) => formatText(factor))
        .join(),
    )
    .filter(Boolean);
  return new Set(unknownParts).size < unknownParts.length;
}

/** Tests for a form that the rules are known to leave only when it is simplest. */
function isRecognizedAsSimplest(expression: Expression): boolean {
  // The rules cancel the common factors of a fraction without expanding its powers.
  const isAlgebraicFraction =
    expression.kind === 'quotient' &&
    isRationalExpression(expression) &&
    containsVariable(expression.denominator);
  return getNodes(expression).every((node) => {
    if (node.kind === 'call') return false;
    if (node.kind === 'root') {
      const [term, ...otherTerms] = readPolynomial(node.radicand) ?? [];
      if (term && otherTerms.length === 0) return !isNegative(term.coefficient);
      return createFactorization(node.radicand)?.isComplete === true;
    }
    if (node.kind === 'power') {
      if (!readNumeral(node.exponent)) return node.base.kind === 'variable';
      return isAlgebraicFraction || node.base.kind !== 'sum';
    }
    if (node.kind !== 'quotient') return true;
    const hasSum = containsNode(node, ({ kind }) => kind === 'sum');
    return (
      !containsRoot(node.denominator) &&
      !(hasSum && containsVariable(node.denominator) && !isRationalExpression(node))
    );
  });
}

/**
 * Answers for an `expression` that no rule changed: its factorization when it is a sum without a request,
 * or a step that calls it simplest. Returns null when neither applies.
 */
export function answerUnchangedExpression(
  expression: Expression,
  result: MethodResult,
  problem: LineProblem,
): MethodResult | null {
  const isRequested = SIMPLIFICATION_REQUESTS.some(problem.hasInstruction);
  if (
    problem.hasInstruction(SOLVE) ||
    COMPLETION_REQUEST.test(problem.sourceText) ||
    (COLLECTION_REQUEST.test(problem.sourceText) && hasLiteralCoefficients(expression)) ||
    expression.kind === 'variable' ||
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
