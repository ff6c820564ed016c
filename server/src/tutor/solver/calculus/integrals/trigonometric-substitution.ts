import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import {
  createCall,
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import { isInteger, isNegative } from '../../../math/rational';
import {
  containsVariable,
  getNodes,
  isAbsoluteValue,
  isNumber,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import { createForm } from '../../symbolic/create-form';
import {
  areFormsEqual,
  getFormKey,
  getIntegerExponent,
  getRational,
  getSingleFactor,
  isDivisor,
  listFactors,
  type Monomial,
} from '../../symbolic/form';
import { distributeForms, multiplyForms } from '../../symbolic/multiply-forms';
import {
  createRatio,
  isTrigonometricCall,
  type TrigonometricName,
  type UnitCirclePoint,
} from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import { computeDerivative } from '../derivatives/rules';
import {
  compileFormula,
  createMultiple,
  createNaturalLogarithm,
  ONE,
  TWO,
  type Formula,
} from '../expressions';
import {
  applyInverseSubstitution,
  chooseNewVariable,
  createDefinitionStep,
} from './change-variable';
import { readSquareSum, type SquareSum } from './quadratic';
import { hasTranscendentalPart, type Technique } from './technique';

const ANGLE_NAMES = ['θ', 'φ', 't'];
const MAX_ANGLE_MULTIPLE = 12;

/** A substitution u = a·f(θ). Its formulas are in u/a, written x, and the root over a, written a. */
interface Triangle {
  name: TrigonometricName;
  /** The function that the root, divided by a, becomes. */
  rootName: TrigonometricName;
  sine: Formula;
  cosine: Formula;
  angle: Formula;
}

const TRIANGLES: Record<string, Triangle> = {
  '+-': {
    name: 'sin',
    rootName: 'cos',
    sine: compileFormula('x'),
    cosine: compileFormula('a'),
    angle: compileFormula('arcsin(x)'),
  },
  '++': {
    name: 'tan',
    rootName: 'sec',
    sine: compileFormula('x/a'),
    cosine: compileFormula('1/a'),
    angle: compileFormula('arctan(x)'),
  },
  // For a negative u the angle is in the third quadrant, which only adds a constant.
  '-+': {
    name: 'sec',
    rootName: 'tan',
    sine: compileFormula('a/x'),
    cosine: compileFormula('1/x'),
    angle: compileFormula('arcsec|x|'),
  },
};

/** Returns the first quadratic that stands under a square root, or a sum of squares that divides. */
function findQuadratic({
  integrand,
  variable,
}: IntegralNode): { quadratic: Expression; squares: SquareSum } | null {
  const factors = listFactors(createForm(integrand));
  for (const { base, inner, exponent } of factors) {
    const power = inner && getRational(exponent);
    const squares = power && readSquareSum(base, variable);
    if (!power || !squares) continue;
    const isOnlyDivisor =
      isInteger(power) && isNegative(power) && factors.filter(isDivisor).length === 1;
    if (power.d === 2n || (isOnlyDivisor && squares.signs === '++'))
      return { quadratic: base, squares };
  }
  return null;
}

/** Returns the point at `multiple` times the angle of `point`, by the angle addition formulas. */
function multiplyAngle(point: UnitCirclePoint, multiple: number): UnitCirclePoint {
  if (multiple === 1) return point;
  const half = Math.floor(multiple / 2);
  const [first, second] = [multiplyAngle(point, half), multiplyAngle(point, multiple - half)];
  return {
    sine: createSum([
      createProduct([first.sine, second.cosine]),
      createProduct([first.cosine, second.sine]),
    ]),
    cosine: createDifference(
      createProduct([first.cosine, second.cosine]),
      createProduct([first.sine, second.sine]),
    ),
  };
}

/** Replaces each function of a whole multiple of the angle `name` with coordinates of `point`. */
function replaceRatios(expression: Expression, name: string, point: UnitCirclePoint): Expression {
  return replaceNodes(expression, (node) => {
    if (!isTrigonometricCall(node) || !containsVariable(node, name)) return null;
    const multiple = getRational(createForm(createQuotient(node.argument, createVariable(name))));
    if (!multiple || !isInteger(multiple) || multiple.lt(1) || multiple.gt(MAX_ANGLE_MULTIPLE)) {
      throw new MathError('unsupported', `An angle is not a whole multiple of ${name}`);
    }
    return createRatio(node.name, multiplyAngle(point, multiple.valueOf()));
  });
}

/** Writes each power of `quadratic` as a power of `root`, its square root. */
function replaceQuadratic(
  integrand: Expression,
  quadratic: Expression,
  root: Expression,
): Expression {
  const quadraticForm = createForm(quadratic);
  return replaceNodes(integrand, (node) => {
    const form = createForm(node);
    if (areFormsEqual(form, quadraticForm)) return createPower(root, TWO);
    const factor = getSingleFactor(form);
    const exponent =
      factor?.key === getFormKey(quadraticForm) && getRational(factor.exponent)?.mul(2);
    if (!exponent || node.kind === 'quotient') return null;
    return exponent.equals(1) ? root : createPower(root, createRational(exponent));
  });
}

/** Writes the term ln|x/3 + √(x² + 9)/3| as ln|x + √(x² + 9)|, which differs by a constant. */
function rescaleLogarithm(term: Monomial, radius: Expression, variable: string): Monomial {
  const [factor, ...others] = term.factors.filter(({ base }) => containsVariable(base, variable));
  if (factor?.base.kind !== 'logarithm' || others.length > 0 || getIntegerExponent(factor) !== 1)
    return term;
  const { argument } = factor.base;
  const inner = isAbsoluteValue(argument) ? argument.argument : argument;
  const scaled = writeForm(distributeForms(createForm(inner), createForm(radius)));
  const logarithm = getSingleFactor(createForm(createNaturalLogarithm(createCall('abs', scaled))));
  return logarithm && getNodes(scaled).length < getNodes(inner).length
    ? { ...term, factors: term.factors.map((other) => (other === factor ? logarithm : other)) }
    : term;
}

/** x²/√(4 − x²) becomes 4 sin²θ with x = 2 sin θ. */
export const substituteTrigonometrically: Technique = (integral, search) => {
  const { integrand, variable } = integral;
  if (hasTranscendentalPart(integral)) return null;
  const match = findQuadratic(integral);
  const triangle = match && TRIANGLES[match.squares.signs];
  const name = chooseNewVariable(integral, search, ANGLE_NAMES);
  if (!match || !triangle || !name) return null;
  const { quadratic, squares } = match;
  const { argument, radius, scale, shift } = squares;
  const createRatioCall = (functionName: TrigonometricName): Expression =>
    createCall(functionName, createVariable(name));
  const value = writeForm(
    createForm(
      createDifference(
        createQuotient(createProduct([radius, createRatioCall(triangle.name)]), scale),
        shift,
      ),
    ),
  );
  const derivative = computeDerivative(value, name);
  const root = createMultiple(radius, createRatioCall(triangle.rootName));

  const divideByRadius = (side: Expression): Expression =>
    writeForm(multiplyForms(createForm(side), createForm(createQuotient(ONE, radius))));
  const ratio = isNumber(radius, 1) ? argument : divideByRadius(argument);
  const rootRatio = divideByRadius(createRoot(quadratic));
  const point = {
    sine: triangle.sine(ratio, rootRatio),
    cosine: triangle.cosine(ratio, rootRatio),
  };
  const restore = (expression: Expression): Expression =>
    writeForm(
      createForm(
        substituteVariable(replaceRatios(expression, name, point), name, triangle.angle(ratio)),
      ).map((term) => rescaleLogarithm(term, radius, variable)),
    );
  const parameters = {
    variable,
    value,
    root,
    radical: createRoot(quadratic),
    name,
    sine: writeForm(createForm(point.sine)),
    cosine: writeForm(createForm(point.cosine)),
  };
  const content = { text: TRIGONOMETRIC_TEXT.chooseTrigonometricSubstitution, parameters };
  return applyInverseSubstitution(
    integral,
    {
      name,
      derivative,
      integrand: substituteVariable(replaceQuadratic(integrand, quadratic, root), variable, value),
      steps: [
        ...squares.steps,
        createDefinitionStep(content, variable, { name, value, derivative }),
      ],
      restore,
      restoreContent: { text: TRIGONOMETRIC_TEXT.readTriangle, parameters },
    },
    search,
  );
};

/** Applies the substitution only when it uses the function that the problem prescribes. */
export function createTrigonometricSubstitution(name: TrigonometricName): Technique {
  return (integral, search) => {
    const signs = findQuadratic(integral)?.squares.signs ?? '';
    return TRIANGLES[signs]?.name === name ? substituteTrigonometrically(integral, search) : null;
  };
}
