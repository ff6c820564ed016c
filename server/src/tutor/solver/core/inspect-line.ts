import type { Expression, Line } from '../../math/expression';
import { containsVariable, getChildren, getNodes, isStatement } from '../../math/tree';
import { readNumeral } from './numeral';

export function countOccurrences(line: Line, variable: string): number {
  return getNodes(line).filter((node) => node.kind === 'variable' && node.name === variable).length;
}

/** Returns the outermost nodes with a variable that are not sums, products, quotients or integer powers. */
export function getIrrationalParts(line: Line): Expression[] {
  if (!containsVariable(line)) return [];
  const isRationalOperation =
    isStatement(line) ||
    ['variable', 'negation', 'sum', 'product', 'quotient'].includes(line.kind) ||
    (line.kind === 'power' && readNumeral(line.exponent)?.form === 'integer');
  return isRationalOperation ? getChildren(line).flatMap(getIrrationalParts) : [line];
}

export function isComplexValue(line: Line): boolean {
  return getNodes(line).some((node) => node.kind === 'constant' && node.name === 'i');
}
