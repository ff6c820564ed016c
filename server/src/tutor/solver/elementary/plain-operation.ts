import type Fraction from 'fraction.js';
import type { Line } from '../../math/expression';
import type { Operator } from '../core/facts';
import { getChildren } from '../../math/tree';

/** One kind of operation on non-negative integers or decimals. Only a sum has `others`. */
export interface PlainOperation {
  operator: Operator;
  first: Fraction;
  second: Fraction;
  others: Fraction[];
}

/** Returns the operator of `line` and its operands, whatever they are. */
export function splitOperation(line: Line): { operator: Operator; operands: Line[] } | null {
  if (line.kind === 'sum') {
    const [first, second] = line.terms;
    const isDifference = line.terms.length === 2 && second?.kind === 'negation';
    if (first && isDifference) return { operator: '−', operands: [first, second.operand] };
    return { operator: '+', operands: line.terms };
  }
  if (line.kind === 'product') return { operator: '×', operands: line.factors };
  return line.kind === 'quotient' ? { operator: '÷', operands: getChildren(line) } : null;
}

export function readPlainOperation(line: Line): PlainOperation | null {
  const operation = splitOperation(line);
  if (!operation) return null;
  const values = operation.operands.flatMap((node) => (node.kind === 'number' ? [node.value] : []));
  const [first, second, ...others] = values;
  if (!first || !second || values.length < operation.operands.length) return null;
  if (others.length > 0 && operation.operator !== '+') return null;
  return { operator: operation.operator, first, second, others };
}
