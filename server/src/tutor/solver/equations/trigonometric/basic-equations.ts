import { TRIGONOMETRIC_EQUATION_TEXT } from '../../../locales/equations/trigonometric';
import {
  createCall,
  createDifference,
  createEquation,
  createNegation,
  createOpposite,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { CallNode, Expression, Statement } from '../../../math/expression';
import { getTerms, substituteVariable } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { createJunction } from '../../core/statements';
import { createRadianForm } from '../../symbolic/create-form';
import { simplifyExpression } from '../../symbolic/simplify';
import type { TrigonometricName } from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import { readAngle, writeAngle, type Angle } from '../../trigonometry/angle';
import { concludeImpossible } from '../common-steps';
import type { EquationContext } from '../strategy';

/** The solutions `start` + k·`period` for every integer k, in radians. */
export interface AngleFamily {
  start: Expression;
  period: Expression;
}

export interface TrigonometricContext extends Pick<EquationContext, 'derivation' | 'variable'> {
  unit: Angle['unit'];
}

export type TrigonometricCall = CallNode & { name: TrigonometricName };
type PrimaryName = 'sin' | 'cos' | 'tan';

const RECIPROCALS = { sec: 'cos', csc: 'sin', cot: 'tan' } as const;
const ANGLE_TOLERANCE = 1e-9;

/** Each solution in one period is a number of half turns, plus or minus the reference angle. */
const QUADRANT_OFFSETS: Record<
  PrimaryName,
  Record<'positive' | 'negative', [halfTurns: number, sign: number][]>
> = {
  sin: {
    positive: [
      [0, 1],
      [1, -1],
    ],
    negative: [
      [1, 1],
      [2, -1],
    ],
  },
  cos: {
    positive: [
      [0, 1],
      [2, -1],
    ],
    negative: [
      [1, -1],
      [1, 1],
    ],
  },
  tan: { positive: [[0, 1]], negative: [[1, -1]] },
};

function createRadians(degrees: number): Expression {
  return writeForm(createRadianForm(degrees));
}

/** Writes a rational multiple of π in `unit`, and returns any other angle as it is. */
export function writeInUnit(angle: Expression, unit: Angle['unit']): Expression {
  const degrees = readAngle(angle)?.degrees;
  return degrees ? writeAngle({ degrees, unit }) : angle;
}

function getCounterName(variable: string): string {
  return variable === 'k' ? 'n' : 'k';
}

export function writeFamily(
  { start, period }: AngleFamily,
  variable: string,
  unit: Angle['unit'],
): Expression {
  const turns = createProduct([
    writeInUnit(period, unit),
    createVariable(getCounterName(variable)),
  ]);
  return evaluateNumeric(start) === 0
    ? turns
    : createSum([...getTerms(writeInUnit(start, unit)), turns]);
}

function findReferenceAngle(name: PrimaryName, magnitude: Expression): Expression {
  const inverse = createCall(`arc${name}`, magnitude);
  // Half degrees cover the multiples of π/8.
  const halfDegrees = (evaluateNumeric(inverse) * 360) / Math.PI;
  const isExact = Math.abs(halfDegrees - Math.round(halfDegrees)) < ANGLE_TOLERANCE;
  return isExact ? createRadians(Math.round(halfDegrees) / 2) : inverse;
}

/** Lists the angles whose function `name` has the reference angle `reference` and the sign of `value`. */
function listAngles(name: PrimaryName, value: number, reference: Expression): AngleFamily[] {
  const starts = QUADRANT_OFFSETS[name][value < 0 ? 'negative' : 'positive'].map(
    ([halfTurns, sign]) =>
      simplifyExpression(
        createSum([
          createRadians(180 * halfTurns),
          sign > 0 ? reference : createNegation(reference),
        ]),
      ),
  );
  const period = createRadians(name === 'tan' || value === 0 ? 180 : 360);
  // The two angles coincide at 1 and −1, and are half a turn apart at 0.
  return starts
    .slice(0, [0, 1].includes(Math.abs(value)) ? 1 : 2)
    .map((start) => ({ start, period }));
}

/** Solves "argument = start + k·period" for the variable, in which `argument` is linear. */
function solveArgument(
  argument: Expression,
  { start, period }: AngleFamily,
  variable: string,
): AngleFamily {
  const evaluateAt = (value: number): Expression =>
    substituteVariable(argument, variable, createRational(value));
  const slope = simplifyExpression(createDifference(evaluateAt(1), evaluateAt(0)));
  return {
    start: simplifyExpression(createQuotient(createDifference(start, evaluateAt(0)), slope)),
    period: simplifyExpression(
      createQuotient(period, evaluateNumeric(slope) < 0 ? createOpposite(slope) : slope),
    ),
  };
}

function solvePrimaryEquation(
  name: PrimaryName,
  argument: Expression,
  value: Expression,
  { derivation, variable, unit }: TrigonometricContext,
): AngleFamily[] {
  const number = evaluateNumeric(value);
  if (name !== 'tan' && Math.abs(number) > 1) {
    concludeImpossible(derivation, TRIGONOMETRIC_EQUATION_TEXT.outsideRange);
    return [];
  }
  const magnitude = number < 0 ? simplifyExpression(createNegation(value)) : value;
  const reference = writeInUnit(findReferenceAngle(name, magnitude), unit);
  derivation.addStep({
    claim: createEquation(createCall(name, reference), magnitude),
    changedNodes: [reference],
    text: TRIGONOMETRIC_EQUATION_TEXT.findReferenceAngle,
    parameters: { name, magnitude, reference },
  });
  const angles = listAngles(name, number, reference);
  const writeFamilies = (left: Expression, families: AngleFamily[]): Statement =>
    createJunction(
      'or',
      families.map((family) => createEquation(left, writeFamily(family, variable, unit))),
    );
  derivation.addStep({
    line: writeFamilies(argument, angles),
    relation: 'start',
    claim: createJunction(
      'and',
      angles.map(({ start }) => createEquation(createCall(name, start), value)),
    ),
    text: TRIGONOMETRIC_EQUATION_TEXT.listAngles,
    parameters: { name, value, counter: getCounterName(variable) },
  });
  if (argument.kind === 'variable') return angles;
  const families = angles.map((family) => solveArgument(argument, family, variable));
  derivation.addStep({
    line: writeFamilies(createVariable(variable), families),
    // A negative factor renumbers the solutions, so the lines differ for one value of k.
    ...(evaluateNumeric(argument, { [variable]: 1 }) <
      evaluateNumeric(argument, { [variable]: 0 }) && { relation: 'start' }),
    text: TRIGONOMETRIC_EQUATION_TEXT.solveArgument,
    parameters: { variable: createVariable(variable) },
  });
  return families;
}

/** Solves the current equation, which is "`call` = `value`" with a constant `value`. */
export function solveBasicEquation(
  { name, argument }: TrigonometricCall,
  value: Expression,
  context: TrigonometricContext,
): AngleFamily[] {
  if (name === 'sin' || name === 'cos' || name === 'tan')
    return solvePrimaryEquation(name, argument, value, context);
  const { derivation } = context;
  const isZeroValue = evaluateNumeric(value) === 0;
  if (isZeroValue && name !== 'cot') {
    concludeImpossible(derivation, TRIGONOMETRIC_EQUATION_TEXT.outsideRange);
    return [];
  }
  const primaryName = isZeroValue ? 'cos' : RECIPROCALS[name];
  const primaryValue = isZeroValue
    ? value
    : simplifyExpression(createQuotient(createRational(1), value));
  derivation.addStep({
    line: createEquation(createCall(primaryName, argument), primaryValue),
    text: isZeroValue
      ? TRIGONOMETRIC_EQUATION_TEXT.zeroCotangent
      : TRIGONOMETRIC_EQUATION_TEXT.useReciprocal,
  });
  return solvePrimaryEquation(primaryName, argument, primaryValue, context);
}
