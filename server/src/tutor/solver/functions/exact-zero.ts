import type { Expression } from '../../math/expression';
import { isNumber } from '../../math/tree';
import { runUnlessUnsupported } from '../core/template';
import { simplifyExpression } from '../symbolic/simplify';

/** Confirms a sampled zero symbolically, since a value near an asymptote rounds to 0 as a float. */
export function isExactZero(expression: Expression): boolean {
  return runUnlessUnsupported(() => isNumber(simplifyExpression(expression), 0)) === true;
}
