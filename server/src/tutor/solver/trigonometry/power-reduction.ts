import { POWER_REDUCTION_TEXT } from '../../locales/trigonometry/power-reduction';
import {
  createCall,
  createDifference,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsNode, replaceNodes } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { writePower } from '../polynomials/polynomial-tree';
import { createForm } from '../symbolic/create-form';
import { expandForm, simplifyExpression } from '../symbolic/simplify';
import { isTrigonometricCall } from '../symbolic/special-angles';
import { writeForm } from '../symbolic/write-form';

const [ONE, TWO] = [createRational(1), createRational(2)];
const MAX_PASS_COUNT = 3;

function isTrigonometricPower(node: Expression): boolean {
  return node.kind === 'power' && containsNode(node.base, isTrigonometricCall);
}

/** sin⁴x becomes ((1 - cos 2x)/2)². Returns null for an odd power. */
function reduceEvenPower(node: Expression): Expression | null {
  const exponent = node.kind === 'power' ? readNumeral(node.exponent)?.value : undefined;
  if (
    node.kind !== 'power' ||
    !isTrigonometricCall(node.base) ||
    !exponent?.divisible(2) ||
    !exponent.gt(0)
  )
    return null;
  const cosine = createCall('cos', simplifyExpression(createProduct([TWO, node.base.argument])));
  const [sum, difference] = [createSum([ONE, cosine]), createDifference(ONE, cosine)];
  const squares: Partial<Record<string, Expression>> = {
    sin: createQuotient(difference, TWO),
    cos: createQuotient(sum, TWO),
    tan: createQuotient(difference, sum),
  };
  const square = squares[node.base.name];
  return square ? writePower(square, exponent.valueOf() / 2) : null;
}

/** Applies the power-reducing formulas. Returns false when a power of a function remains. */
export function reducePowers(derivation: Derivation): boolean {
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const current = getCurrentExpression(derivation);
    if (!containsNode(current, (node) => reduceEvenPower(node) !== null)) break;
    const reduced = replaceNodes(current, reduceEvenPower);
    derivation.addStep({ line: reduced, text: POWER_REDUCTION_TEXT.reduceSquares });
    if (containsNode(current, (node) => node.kind === 'call' && node.name === 'tan')) break;
    derivation.addStep({
      line: writeForm(expandForm(createForm(reduced))),
      text: POWER_REDUCTION_TEXT.expandProducts,
    });
  }
  return derivation.steps.length > 0 && !containsNode(derivation.line, isTrigonometricPower);
}
