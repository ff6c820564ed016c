import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import { createDifference, createProduct, createSum } from '../../../math/builders';
import type { Expression, FunctionName } from '../../../math/expression';
import { getNodes, replaceNodes } from '../../../math/tree';
import { writePower } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { areFormsEqual, scaleForm } from '../../symbolic/form';
import { isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { isTrigonometricCall } from '../../symbolic/special-angles';
import { compileFormula, type Formula } from '../expressions';
import { rewriteIntegrand, type Technique } from './technique';
import { MAX_POWER, readPowers } from './trigonometric-powers';

const HALF_ANGLE_SQUARES: Partial<Record<FunctionName, Formula>> = {
  sin: compileFormula('(1 - cos(2x))/2'),
  cos: compileFormula('(1 + cos(2x))/2'),
  sinh: compileFormula('(cosh(2x) - 1)/2'),
  cosh: compileFormula('(cosh(2x) + 1)/2'),
};

const DOUBLE_ANGLES: Partial<Record<FunctionName, Formula>> = {
  sin: compileFormula('2 sin(x) cos(x)'),
  cos: compileFormula('2 cos(x)^2 - 1'),
};

const SINE_COSINE_PRODUCT = compileFormula('sin(2x)/2');

/** x is the sum of the angles and a is their difference. */
const PRODUCT_FORMULAS: Record<string, Formula> = {
  'sin sin': compileFormula('(cos(a) - cos(x))/2'),
  'cos cos': compileFormula('(cos(a) + cos(x))/2'),
  'sin cos': compileFormula('(sin(x) + sin(a))/2'),
  'cos sin': compileFormula('(sin(x) - sin(a))/2'),
};

function simplifyAngles(expression: Expression): Expression {
  return replaceNodes(expression, (node) =>
    node.kind === 'call' ? { ...node, argument: simplifyExpression(node.argument) } : null,
  );
}

/** sin⁴x cos⁴x becomes sin⁴(2x)/16. */
export const mergeSineAndCosine: Technique = (integral) => {
  const {
    powers: [first, second, ...rest],
    others,
  } = readPowers(integral);
  if (!first || !second || rest.length > 0 || !isWrittenAlike(first.angle, second.angle))
    return null;
  const names = [first.name, second.name].sort().join(' ');
  if (names !== 'cos sin' || first.power !== second.power || !(first.power > 0)) return null;
  const merged = writePower(simplifyAngles(SINE_COSINE_PRODUCT(first.angle)), first.power);
  return rewriteIntegrand(integral, createProduct([...others, merged]), {
    text: TRIGONOMETRIC_TEXT.mergeSineAndCosine,
  });
};

/** cos²x becomes (1 + cos 2x)/2. */
export const useHalfAngleIdentity: Technique = (integral) => {
  const { powers, others } = readPowers(integral);
  if (
    !powers.every(
      ({ name, power }) => name in HALF_ANGLE_SQUARES && power > 0 && power <= MAX_POWER,
    )
  )
    return null;
  const factors = powers.map(({ name, angle, power, factor }) => {
    const square = power % 2 === 0 && HALF_ANGLE_SQUARES[name]?.(angle);
    return square ? writePower(simplifyAngles(square), power / 2) : factor;
  });
  if (powers.every(({ power }) => power % 2 === 1)) return null;
  return rewriteIntegrand(integral, createProduct([...others, ...factors]), {
    text: TRIGONOMETRIC_TEXT.halfAngleIdentity,
  });
};

/** sin 3x cos x becomes (sin 4x + sin 2x)/2. */
export const useProductToSum: Technique = (integral) => {
  const { powers, others } = readPowers(integral);
  const [first, second, ...rest] = powers;
  if (first?.power !== 1 || second?.power !== 1) return null;
  const formula = PRODUCT_FORMULAS[`${first.name} ${second.name}`];
  const sum = formula?.(
    createSum([first.angle, second.angle]),
    createDifference(first.angle, second.angle),
  );
  if (!sum) return null;
  const factors = [
    ...others,
    simplifyExpression(simplifyAngles(sum)),
    ...rest.map(({ factor }) => factor),
  ];
  return rewriteIntegrand(integral, createProduct(factors), {
    text: TRIGONOMETRIC_TEXT.productToSum,
  });
};

/** sin 2x/cos x becomes 2 sin x, so that every function has the same angle. */
export const useDoubleAngleIdentity: Technique = (integral) => {
  const angles = getNodes(integral.integrand)
    .filter(isTrigonometricCall)
    .map(({ argument }) => argument);
  const result = replaceNodes(integral.integrand, (node) => {
    if (!isTrigonometricCall(node)) return null;
    const half = angles.find((angle) =>
      areFormsEqual(scaleForm(createForm(angle), 2), createForm(node.argument)),
    );
    return (half && DOUBLE_ANGLES[node.name]?.(half)) ?? null;
  });
  if (isWrittenAlike(result, integral.integrand)) return null;
  return rewriteIntegrand(integral, simplifyExpression(result), {
    text: TRIGONOMETRIC_TEXT.doubleAngleIdentity,
  });
};
