import { computeExactValue } from '../../math/exact-value';
import type { Line } from '../../math/expression';
import { getNodes } from '../../math/tree';

/** Throws `MathError` when a part of `line` divides by zero, is undefined or is too large. */
export function assertDefined(line: Line): void {
  for (const node of getNodes(line)) {
    if (node.kind === 'quotient' || node.kind === 'power' || node.kind === 'call') {
      computeExactValue(node);
    }
  }
}
