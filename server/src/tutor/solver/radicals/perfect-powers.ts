import { ROOT_OPERATION_TEXT } from '../../locales/radicals/root-operations';
import { createDifference, createRational, createRoot, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { getExactRoot } from '../../math/rational';
import { containsVariable } from '../../math/tree';
import type { RuleSteps } from '../core/rewrite';
import { splitTerm } from '../core/term';
import { getPolynomialRoot } from '../polynomials/divisibility';
import { readPolynomial, writePolynomial, writePower } from '../polynomials/polynomial-tree';
import { isRoot } from './radicand';

/** Returns the step that writes the radicand of a root of `index` as `base` to the power `exponent`. */
export function createPowerSteps(base: Expression, exponent: number, index = exponent): RuleSteps {
  const power = writePower(base, exponent);
  return [
    {
      result: createRoot(power, index),
      text: ROOT_OPERATION_TEXT.recognizePower,
      parameters: { power },
    },
  ];
}

/** √(x⁴ + 2x³ + 3x² + 2x + 1) becomes √((x² + x + 1)²). */
export function recognizePolynomialPower(node: Expression): RuleSteps | null {
  if (!isRoot(node) || node.index > 3 || node.radicand.kind !== 'sum' || !containsVariable(node))
    return null;
  const root = getPolynomialRoot(readPolynomial(node.radicand) ?? [], node.index);
  return root && root.length > 1 ? createPowerSteps(writePolynomial(root), node.index) : null;
}

/** √(7 + 4√3) becomes √4 + √3, since 4 + 3 = 7 and 2√(4·3) = 4√3. */
export function denestSquareRoot(node: Expression): RuleSteps | null {
  if (!isRoot(node) || node.index !== 2 || node.radicand.kind !== 'sum') return null;
  const { terms } = node.radicand;
  const [sum] = terms.flatMap((term) => getExactValue(term) ?? []);
  const [surd] = terms.map(splitTerm).filter(({ factors }) => factors.length === 1);
  const root = surd?.factors[0];
  const radicand = root && isRoot(root) && root.index === 2 ? getExactValue(root.radicand) : null;
  if (terms.length !== 2 || !sum?.gt(0) || !surd || !radicand?.gt(0)) return null;
  const difference = getExactRoot(sum.pow(2).sub(surd.coefficient.pow(2).mul(radicand)), 2);
  if (!difference?.gt(0)) return null;
  const larger = createRoot(createRational(sum.add(difference).div(2)));
  const smaller = createRoot(createRational(sum.sub(difference).div(2)));
  const result = surd.coefficient.gt(0)
    ? createSum([larger, smaller])
    : createDifference(larger, smaller);
  return [
    ...createPowerSteps(result, 2),
    { result, text: ROOT_OPERATION_TEXT.takePositiveBase, parameters: { base: result } },
  ];
}
