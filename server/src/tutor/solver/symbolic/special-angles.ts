import {
  createDifference,
  createNegation,
  createPower,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { CallNode, Expression, FunctionName } from '../../math/expression';

const TRIGONOMETRIC_NAMES = ['sin', 'cos', 'tan', 'sec', 'csc', 'cot'] as const;
export type TrigonometricName = (typeof TRIGONOMETRIC_NAMES)[number];

export interface UnitCirclePoint {
  cosine: Expression;
  sine: Expression;
}

const ONE = createRational(1);
const TWO = createRational(2);

const FIRST_QUADRANT_SINES: Record<number, Expression> = {
  0: createRational(0),
  30: createQuotient(ONE, TWO),
  45: createQuotient(createRoot(TWO), TWO),
  60: createQuotient(createRoot(createRational(3)), TWO),
  90: ONE,
};

/** The function that each inverse undoes, and the special angles of its range in degrees. */
export const INVERSE_FUNCTIONS: Partial<
  Record<FunctionName, { name: TrigonometricName; angles: number[] }>
> = {
  arcsin: { name: 'sin', angles: [0, 30, 45, 60, 90, -30, -45, -60, -90] },
  arccos: { name: 'cos', angles: [0, 30, 45, 60, 90, 120, 135, 150, 180] },
  arctan: { name: 'tan', angles: [0, 30, 45, 60, -30, -45, -60] },
};

export function isTrigonometricCall(
  node: Expression,
): node is CallNode & { name: TrigonometricName } {
  return node.kind === 'call' && TRIGONOMETRIC_NAMES.some((name) => name === node.name);
}

/** Returns the coterminal angle from 0 up to 360. */
function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

function getSpecialSine(degrees: number): Expression | undefined {
  const angle = normalizeDegrees(degrees);
  const magnitude = FIRST_QUADRANT_SINES[Math.min(angle % 180, 180 - (angle % 180))];
  return magnitude && angle > 180 ? createNegation(magnitude) : magnitude;
}

/** Returns null unless `degrees` is a multiple of 30 or 45. */
export function getSpecialPoint(degrees: number): UnitCirclePoint | null {
  const [cosine, sine] = [getSpecialSine(degrees + 90), getSpecialSine(degrees)];
  return cosine && sine ? { cosine, sine } : null;
}

/** Returns the point at an angle that is written as an inverse function, such as arcsin(3/5). */
export function getInversePoint(angle: Expression): UnitCirclePoint | null {
  if (angle.kind !== 'call') return null;
  const { name, argument } = angle;
  const square = createPower(argument, TWO);
  const leg = createRoot(createDifference(ONE, square));
  if (name === 'arcsin') return { cosine: leg, sine: argument };
  if (name === 'arccos') return { cosine: argument, sine: leg };
  if (name !== 'arctan') return null;
  const hypotenuse = createRoot(createSum([ONE, square]));
  return { cosine: createQuotient(ONE, hypotenuse), sine: createQuotient(argument, hypotenuse) };
}

/** Writes the function `name` in terms of the coordinates of a point, without simplifying. */
export function createRatio(
  name: TrigonometricName,
  { cosine, sine }: UnitCirclePoint,
): Expression {
  return {
    sin: sine,
    cos: cosine,
    tan: createQuotient(sine, cosine),
    sec: createQuotient(ONE, cosine),
    csc: createQuotient(ONE, sine),
    cot: createQuotient(cosine, sine),
  }[name];
}
