import { createQuotient } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsNode, containsVariable, isNumber } from '../../../math/tree';
import type { Rewrite } from '../../core/rewrite';
import type { Approach } from './behavior';

/** Returns successive forms of the operand that have the same limit, or null when it does not apply. */
export type LimitRule = (operand: Expression, approach: Approach) => Rewrite[] | null;

export function hasVariableDivisor(node: Expression): boolean {
  return containsNode(node, (part) => {
    if (part.kind === 'quotient') return containsVariable(part.denominator);
    return (
      part.kind === 'power' && part.exponent.kind === 'negation' && !containsVariable(part.exponent)
    );
  });
}

export function divideUnlessByOne(numerator: Expression, denominator: Expression): Expression {
  return isNumber(denominator, 1) ? numerator : createQuotient(numerator, denominator);
}
