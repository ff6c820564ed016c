import Fraction from 'fraction.js';
import type { Expression } from '../../math/expression';
import { isInteger } from '../../math/rational';

/** A written number with at most one sign: 3, -2.5, 6/8 or 1 1/2. */
export interface Numeral {
  node: Expression;
  value: Fraction;
  form: 'integer' | 'decimal' | 'fraction' | 'mixed';
  /** Without the sign, and for a fraction not reduced. */
  numerator: bigint;
  denominator: bigint;
}

function readUnsignedNumeral(node: Expression): Numeral | null {
  if (node.kind === 'number') {
    const { value } = node;
    const form = isInteger(value) ? 'integer' : 'decimal';
    return { node, value, form, numerator: value.n, denominator: value.d };
  }
  if (node.kind === 'mixedNumber') {
    const { denominator } = node;
    const numerator = node.whole * denominator + node.numerator;
    return {
      node,
      value: new Fraction(numerator, denominator),
      form: 'mixed',
      numerator,
      denominator,
    };
  }
  if (node.kind !== 'quotient' || node.notation !== 'fraction') return null;
  const { numerator, denominator } = node;
  if (numerator.kind !== 'number' || denominator.kind !== 'number') return null;
  if (!isInteger(numerator.value) || !isInteger(denominator.value) || denominator.value.n === 0n) {
    return null;
  }
  return {
    node,
    value: numerator.value.div(denominator.value),
    form: 'fraction',
    numerator: numerator.value.n,
    denominator: denominator.value.n,
  };
}

export function readNumeral(node: Expression): Numeral | null {
  if (node.kind !== 'negation') return readUnsignedNumeral(node);
  const magnitude = readUnsignedNumeral(node.operand);
  return magnitude && { ...magnitude, node, value: magnitude.value.neg() };
}

export function isFractionForm({ form }: Numeral): boolean {
  return form === 'fraction' || form === 'mixed';
}
