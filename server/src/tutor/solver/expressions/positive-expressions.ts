import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import type { Expression } from '../../math/expression';
import {
  containsNode,
  containsVariable,
  getChildren,
  getNodes,
  isAbsoluteValue,
  replaceNodes,
} from '../../math/tree';
import { assertSupported } from '../core/assert-supported';
import { getCurrentExpression } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { raisePolynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { areIdentical } from '../polynomials/powers';
import { simplifyAlgebraically } from './simplify-expression';

/** These assumptions cover a base such as x - 3, which positive variables alone do not. */
const POSITIVE_EXPRESSIONS =
  /\b(?:expressions|quantities|bases) (?:are|represent) (?:positive|non-?negative)|raising negative/i;

export function isVariableMagnitude(node: Expression): boolean {
  return isAbsoluteValue(node) && containsVariable(node);
}

/** Tests that `start` shows `operand`, or its square in descending order, and so fixes its sign. */
function showsOperand(start: Expression, operand: Expression): boolean {
  const polynomial = readPolynomial(operand);
  const square = polynomial && writePolynomial(raisePolynomial(polynomial, 2));
  return containsNode(
    start,
    (node) => areIdentical(node, operand) || (square !== null && areIdentical(node, square)),
  );
}

/**
 * Removes the absolute value bars from the current line when `text` assumes positive expressions.
 * Throws an `unsupported` MathError for an operand that `start` does not show, since its sign is unknown.
 */
export function applyPositiveExpressions(
  derivation: Derivation,
  start: Expression,
  text: string,
): void {
  if (!POSITIVE_EXPRESSIONS.test(text)) return;
  const findMagnitude = (): Expression | undefined =>
    getNodes(getCurrentExpression(derivation)).find(isVariableMagnitude);
  for (let magnitude = findMagnitude(); magnitude; magnitude = findMagnitude()) {
    const [operand = magnitude] = getChildren(magnitude);
    assertSupported(
      showsOperand(start, operand),
      'The assumption does not name the operand of an absolute value',
    );
    derivation.addStep({
      line: replaceNodes(getCurrentExpression(derivation), (node) =>
        node === magnitude ? operand : null,
      ),
      relation: 'start',
      changedNodes: [operand],
      text: EXPRESSION_TEXT.removeAbsoluteValue,
      parameters: { operand },
    });
    simplifyAlgebraically(derivation, { keepsBrackets: derivation.line.kind !== 'sum' });
  }
}
