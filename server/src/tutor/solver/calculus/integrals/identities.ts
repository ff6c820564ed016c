import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import { createDifference, createProduct, createSum } from '../../../math/builders';
import type { Expression, FunctionName, IntegralNode } from '../../../math/expression';
import { replaceNodes } from '../../../math/tree';
import { writePower } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { getIntegerExponent, getSingleTerm } from '../../symbolic/form';
import { isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { createRatio, isTrigonometricCall } from '../../symbolic/special-angles';
import { compileFormula, type Formula } from '../expressions';
import { rewriteIntegrand, type Technique } from './technique';

interface TrigonometricPower {
  call: Expression;
  name: FunctionName;
  angle: Expression;
  power: number;
}

const PYTHAGOREAN_SQUARES: Partial<Record<FunctionName, Formula>> = {
  sin: compileFormula('1 - cos(x)^2'),
  cos: compileFormula('1 - sin(x)^2'),
  tan: compileFormula('sec(x)^2 - 1'),
  cot: compileFormula('csc(x)^2 - 1'),
  sec: compileFormula('1 + tan(x)^2'),
  csc: compileFormula('1 + cot(x)^2'),
};
const HALF_ANGLE_SQUARES: Partial<Record<FunctionName, Formula>> = {
  sin: compileFormula('(1 - cos(2x))/2'),
  cos: compileFormula('(1 + cos(2x))/2'),
};
/** x is the sum of the angles and a is their difference. */
const PRODUCT_FORMULAS: Record<string, Formula> = {
  'sin sin': compileFormula('(cos(a) - cos(x))/2'),
  'cos cos': compileFormula('(cos(a) + cos(x))/2'),
  'sin cos': compileFormula('(sin(x) + sin(a))/2'),
  'cos sin': compileFormula('(sin(x) - sin(a))/2'),
};

/** Returns the factors of an integrand that is only a product of trigonometric powers. */
function readPowers({ integrand }: IntegralNode): TrigonometricPower[] {
  const term = getSingleTerm(createForm(integrand));
  const powers = (term?.factors ?? []).flatMap((factor) => {
    const [call, power] = [factor.base, getIntegerExponent(factor)];
    return isTrigonometricCall(call) && power
      ? [{ call, power, name: call.name, angle: call.argument }]
      : [];
  });
  return term?.coefficient.equals(1) && powers.length === term.factors.length ? powers : [];
}

/** Rewrites `squareCount` squares of `target`, and keeps the other factors. */
function replaceSquares(
  powers: TrigonometricPower[],
  target: TrigonometricPower,
  squareCount: number,
): Expression[] {
  return powers.flatMap((factor) => {
    const square = factor === target && PYTHAGOREAN_SQUARES[factor.name]?.(factor.angle);
    if (!square) return [writePower(factor.call, factor.power)];
    const restPower = factor.power - 2 * squareCount;
    return [
      writePower(square, squareCount),
      ...(restPower ? [writePower(factor.call, restPower)] : []),
    ];
  });
}

/** sin³x becomes (1 - cos²x) sin x, which leaves the derivative that a substitution needs. */
export const usePythagoreanIdentity: Technique = (integral) => {
  const powers = readPowers(integral);
  const findPower = (
    names: string[],
    parity: number,
    minimum: number,
  ): TrigonometricPower | undefined =>
    powers.find(
      ({ name, power }) => names.includes(name) && power % 2 === parity && power >= minimum,
    );
  const target =
    findPower(['sin', 'cos'], 1, 3) ??
    findPower(['sec', 'csc'], 0, 4) ??
    findPower(['tan', 'cot'], 1, 3) ??
    findPower(['tan', 'cot'], 0, 2);
  if (!target) return null;
  const isTangentAlone = powers.length === 1 && ['tan', 'cot'].includes(target.name);
  const squareCount = isTangentAlone ? 1 : Math.max(1, Math.floor((target.power - 1) / 2));
  return rewriteIntegrand(integral, createProduct(replaceSquares(powers, target, squareCount)), {
    text: TRIGONOMETRIC_TEXT.pythagoreanIdentity,
  });
};

/** cos²x becomes (1 + cos 2x)/2. */
export const useHalfAngleIdentity: Technique = (integral) => {
  const powers = readPowers(integral);
  const factors = powers.flatMap(({ name, angle, power }) => {
    const square = power > 0 && power % 2 === 0 && HALF_ANGLE_SQUARES[name]?.(angle);
    return square ? [writePower(simplifyAngles(square), power / 2)] : [];
  });
  if (factors.length === 0 || factors.length < powers.length) return null;
  return rewriteIntegrand(integral, createProduct(factors), {
    text: TRIGONOMETRIC_TEXT.halfAngleIdentity,
  });
};

function simplifyAngles(expression: Expression): Expression {
  return replaceNodes(expression, (node) =>
    isTrigonometricCall(node) ? { ...node, argument: simplifyExpression(node.argument) } : null,
  );
}

/** sin 3x cos x becomes (sin 4x + sin 2x)/2. */
export const useProductToSum: Technique = (integral) => {
  const [first, second, ...others] = readPowers(integral);
  if (
    first?.power !== 1 ||
    second?.power !== 1 ||
    others.length > 0 ||
    isWrittenAlike(first.angle, second.angle)
  )
    return null;
  const formula = PRODUCT_FORMULAS[`${first.name} ${second.name}`];
  const sum = formula?.(
    createSum([first.angle, second.angle]),
    createDifference(first.angle, second.angle),
  );
  return sum
    ? rewriteIntegrand(integral, simplifyAngles(sum), { text: TRIGONOMETRIC_TEXT.productToSum })
    : null;
};

export function convertToSineAndCosine(expression: Expression): Expression {
  return replaceNodes(expression, (node) => {
    if (!isTrigonometricCall(node)) return null;
    return createRatio(node.name, {
      sine: { ...node, name: 'sin' },
      cosine: { ...node, name: 'cos' },
    });
  });
}

/** tan x cos x becomes sin x. */
export const rewriteWithSineAndCosine: Technique = (integral) => {
  const converted = convertToSineAndCosine(integral.integrand);
  if (isWrittenAlike(converted, integral.integrand)) return null;
  return rewriteIntegrand(integral, simplifyExpression(converted), {
    text: TRIGONOMETRIC_TEXT.useSineAndCosine,
  });
};
