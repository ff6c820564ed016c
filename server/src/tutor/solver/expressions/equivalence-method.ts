import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { containsVariable } from '../../math/tree';
import { createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { applyRules } from '../core/rewrite';
import { isEquation } from '../core/statements';
import { parseCapture } from '../core/template';
import { arePolynomialsEqual } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';

const QUESTION = String.raw`(?:^|[.:] )(?:is|are|(?:determine|decide|tell|check|state) (?:whether|if))\b`;
/** "Are A and B equivalent?" has two expressions. */
const PAIR_QUESTION = new RegExp(String.raw`${QUESTION}.*\bequivalent\b`, 'i');
/** "Is A = B factored correctly?" and "Verify the identity A = B" have an equation. */
const IDENTITY_QUESTION = new RegExp(
  String.raw`${QUESTION}.*\bfactored correctly|^verify (?:that|the identity)\b`,
  'i',
);

const readProse = createProseReader([
  createInstruction(
    'whether, or not, decide, tell, state, verify, factored correctly, check by multiplying, the 2',
  ),
]);

function readSides(text: string): Expression[] {
  const { fragments } = readProse(text);
  if (PAIR_QUESTION.test(text)) return fragments.map(parseCapture);
  const line = fragments.length === 1 ? tryParseLine(fragments[0] ?? '') : null;
  return isEquation(line) ? [line.left, line.right] : [];
}

/** Decides whether two polynomials are equal for all values, by expanding both. */
export function decideEquivalence(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!PAIR_QUESTION.test(text) && !IDENTITY_QUESTION.test(text)) return null;
  const sides = readSides(text);
  const [first, second] = sides.map(readPolynomial);
  if (!first || !second || sides.length > 2 || !sides.every((side) => containsVariable(side)))
    return null;
  const areEqual = arePolynomialsEqual(first, second);
  // A statement to verify that is no identity may be about one solution.
  if (!areEqual && /^verify/i.test(text)) return null;
  const derivation = new Derivation(problem.learner);
  const [left, right] = sides.map((side) => {
    derivation.addStep({
      line: side,
      relation: 'start',
      text: EXPRESSION_TEXT.takeNextExpression,
      parameters: { expression: side },
    });
    applyRules(derivation, ALGEBRA_RULES);
    return derivation.line;
  });
  if (!left || !right) return null;
  derivation.addStep({
    markup: [left, right].map((line) => formatTex(line)).join(areEqual ? ' = ' : ' \\ne '),
    text: areEqual ? EXPRESSION_TEXT.haveSameTerms : EXPRESSION_TEXT.haveDifferentTerms,
    parameters: { left, right },
  });
  const answer = createYesNoAnswer(areEqual, problem.learner.language);
  return { derivation, topicIds: ['like-terms'], answer };
}
