import {
  createDifference,
  createOpposite,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line, Statement } from '../../math/expression';
import { containsVariable, getVariables, isNumber } from '../../math/tree';
import { createEstimate } from '../../verifier/estimate';
import { evaluateNumeric } from '../../verifier/evaluate';
import { evaluateStatement } from '../../verifier/evaluate-statement';
import { writePower } from '../polynomials/polynomial-tree';
import { splitTerm } from '../core/term';
import { simplifyExpression } from '../symbolic/simplify';
import { isTrigonometricCall, type TrigonometricName } from '../symbolic/special-angles';

/** A point (x, y) on the terminal side of an angle, at the distance r from the origin. */
interface Sides {
  x: Expression;
  y: Expression;
  r: Expression;
}

export interface GivenAngle {
  name: string;
  sides: Sides;
  radians: number;
}

interface GivenRatio {
  angleName: string;
  name: TrigonometricName;
  value: Expression;
}

const RATIO_SIDES = {
  sin: ['y', 'r'],
  cos: ['x', 'r'],
  tan: ['y', 'x'],
  csc: ['r', 'y'],
  sec: ['r', 'x'],
  cot: ['x', 'y'],
} as const satisfies Record<TrigonometricName, [keyof Sides, keyof Sides]>;
const TOLERANCE = 1e-9;
const TURN = 2 * Math.PI;

export function writeSideRatio(name: TrigonometricName, sides: Sides): Expression {
  const [top, bottom] = RATIO_SIDES[name];
  return createQuotient(sides[top], sides[bottom]);
}

/** Reads "sin θ = 3/5". */
export function readGivenRatio(line: Line): GivenRatio | null {
  if (line.kind !== 'relation' || line.operator !== '=' || containsVariable(line.right))
    return null;
  const { coefficient, factors } = splitTerm(line.left);
  const [call, other] = factors;
  if (!call || other || !isTrigonometricCall(call) || call.argument.kind !== 'variable')
    return null;
  const value = coefficient.equals(1)
    ? line.right
    : simplifyExpression(createQuotient(line.right, createRational(coefficient)));
  return { angleName: call.argument.name, name: call.name, value };
}

export function findRadius(x: Expression, y: Expression): Expression {
  return simplifyExpression(createRoot(createSum([writePower(x, 2), writePower(y, 2)])));
}

/** Returns the lengths of the sides, without signs, or null when no angle has the ratio. */
function findLengths({ name, value }: GivenRatio): Sides | null {
  const exact = getExactValue(value);
  const magnitude = exact
    ? createRational(exact.abs())
    : simplifyExpression(evaluateNumeric(value) < 0 ? createOpposite(value) : value);
  const [top, bottom] =
    magnitude.kind === 'quotient'
      ? [magnitude.numerator, magnitude.denominator]
      : [magnitude, createRational(1)];
  const [topSide, bottomSide] = RATIO_SIDES[name];
  const { x, y, r }: Partial<Sides> = { [topSide]: top, [bottomSide]: bottom };
  if (x && y) return { x, y, r: findRadius(x, y) };
  const leg = x ?? y;
  if (!r || !leg || !(evaluateNumeric(leg) <= evaluateNumeric(r))) return null;
  const other = simplifyExpression(
    createRoot(createDifference(writePower(r, 2), writePower(leg, 2))),
  );
  return { x: x ?? other, y: y ?? other, r };
}

/** Returns the angle from 0 up to a full turn whose terminal side passes through the point. */
export function measureAngle({ x, y }: Sides): number {
  return (Math.atan2(evaluateNumeric(y), evaluateNumeric(x)) + TURN) % TURN;
}

/** Lists the angles that have `ratio` and meet `conditions`: in the first turn, or else in one beside it. */
export function listMatchingAngles(
  ratio: GivenRatio,
  conditions: Statement[],
  quadrant: number | null,
): GivenAngle[] {
  const lengths = findLengths(ratio);
  if (!lengths) return [];
  const { angleName: name } = ratio;
  const listSigns = (length: Expression): Expression[] =>
    isNumber(length, 0) ? [length] : [length, createOpposite(length)];
  const candidates = listSigns(lengths.x)
    .flatMap((x) => listSigns(lengths.y).map((y) => ({ x, y, r: lengths.r })))
    .filter(
      (sides) =>
        Math.abs(
          evaluateNumeric(writeSideRatio(ratio.name, sides)) - evaluateNumeric(ratio.value),
        ) < TOLERANCE,
    )
    .filter(
      (sides) => quadrant === null || Math.floor(measureAngle(sides) / (TURN / 4)) + 1 === quadrant,
    );
  const ownConditions = conditions.filter((condition) => getVariables(condition).includes(name));
  const meetsConditions = ({ radians }: GivenAngle): boolean =>
    ownConditions.every(
      (condition) => evaluateStatement(condition, { [name]: createEstimate(radians) }) === true,
    );
  const matches = [0, -TURN, TURN].map((shift) =>
    candidates
      .map((sides) => ({ name, sides, radians: measureAngle(sides) + shift }))
      .filter(meetsConditions),
  );
  return matches.find(({ length }) => length > 0) ?? [];
}
