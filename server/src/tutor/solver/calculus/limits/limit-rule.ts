import { createQuotient } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatText } from '../../../math/format-text';
import { containsNode, containsVariable, isNumber } from '../../../math/tree';
import type { Rewrite } from '../../core/rewrite';
import { runUnlessUnsupported } from '../../core/template';
import type { Approach } from './behavior';

/** The search abandons a rewritten limit with more nodes. */
export const MAX_NODE_COUNT = 90;

/** Returns successive forms of the operand that have the same limit, or null when it does not apply. */
export type LimitRule = (operand: Expression, approach: Approach) => Rewrite[] | null;

/** Returns `rule` with a cache of its results, in which an unsupported operand gives null. */
export function memoizeRule(rule: LimitRule): LimitRule {
  const results = new Map<string, Rewrite[] | null>();
  return (operand, approach) => {
    const { variable, target, direction } = approach;
    const key = [formatText(operand), variable, formatText(target), direction].join(';');
    if (!results.has(key))
      results.set(
        key,
        runUnlessUnsupported(() => rule(operand, approach)),
      );
    return results.get(key) ?? null;
  };
}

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
