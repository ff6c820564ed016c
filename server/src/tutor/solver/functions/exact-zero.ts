import type { Expression } from '../../math/expression';
import { isNumber } from '../../math/tree';
import { runUnlessUnsupported } from '../core/template';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { simplifyExpression } from '../symbolic/simplify';

/** Confirms a sampled zero symbolically, since a value near an asymptote rounds to 0 as a float. */
export function isExactZero(expression: Expression): boolean {
  if (readPolynomial(expression)?.length === 0) return true;
  return runUnlessUnsupported(() => isNumber(simplifyExpression(expression), 0)) === true;
}
