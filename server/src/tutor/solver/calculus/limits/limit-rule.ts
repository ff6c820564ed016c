import { createOpposite } from '../../../math/builders';
import type { Expression, QuotientNode } from '../../../math/expression';
import { containsNode, containsVariable } from '../../../math/tree';
import type { Rewrite } from '../../core/rewrite';
import { getBehavior, isInfinite, isVanishing, type Approach } from './behavior';

/** Returns successive forms of the operand that have the same limit, or null when it does not apply. */
export type LimitRule = (operand: Expression, approach: Approach) => Rewrite[] | null;

export function readQuotient(node: Expression): QuotientNode | null {
  if (node.kind !== 'negation') return node.kind === 'quotient' ? node : null;
  const quotient = readQuotient(node.operand);
  return quotient && { ...quotient, numerator: createOpposite(quotient.numerator) };
}

export function getIndeterminateForm(
  operand: Expression,
  approach: Approach,
): '0/0' | '∞/∞' | null {
  const quotient = readQuotient(operand);
  if (!quotient) return null;
  const parts = [quotient.numerator, quotient.denominator].map((part) =>
    getBehavior(part, approach),
  );
  if (parts.every(isVanishing)) return '0/0';
  return parts.every(isInfinite) ? '∞/∞' : null;
}

export function hasVariableDivisor(node: Expression): boolean {
  return containsNode(node, (part) => {
    if (part.kind === 'quotient') return containsVariable(part.denominator);
    return (
      part.kind === 'power' && part.exponent.kind === 'negation' && !containsVariable(part.exponent)
    );
  });
}
