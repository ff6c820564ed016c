import type { Expression, Line } from '../math/expression';
import { containsVariable, getChildren } from '../math/tree';
import { createEstimate, isEstimate, type Estimate } from './estimate';
import { createRealFunction, type RealFunction, type Scope } from './evaluate';
import { isIntegerLiteral, isPeriodic } from './line-features';
import { findRealRoots, findSignChanges } from './polynomial';
import { convertToRationalFunction } from './rational-function';

const MAX_RELATIVE_RADIUS = 1e-3;
const MAX_SCANNED_ZERO_COUNT = 24;
const MAX_SEARCH_STEP_COUNT = 85;
const GOLDEN_SECTION = 0.381966;

function createGeometricSeries(first: number, last: number, ratio: number): number[] {
  const length = Math.floor(Math.log(last / first) / Math.log(ratio)) + 1;
  return Array.from({ length }, (_, index) => first * ratio ** index);
}

function mirrorPositions(positions: number[]): number[] {
  return [...positions.map((position) => -position).reverse(), 0, ...positions];
}

const WIDE_GRID = mirrorPositions([
  ...createGeometricSeries(1e-30, 0.05, 1000),
  ...createGeometricSeries(0.05, 1000, 1.31),
  ...createGeometricSeries(2000, 1e30, 30),
]);
const PERIODIC_GRID = mirrorPositions(
  Array.from({ length: 64 }, (_, index) => (index + 1) * 0.1013),
);
const BREAKPOINT_OFFSETS = [1e-13, 1e-3, 0.03, 0.3];

/**
 * Returns the zeros of `expression` as a function of `variable`. Each error is a radius within
 * which the true zero lies. The list is complete for rational functions; otherwise it comes from
 * a scan, which is denser near the `breakpoints` of `expression`.
 */
export function findZeros(
  expression: Expression,
  variable: string,
  scope: Scope,
  breakpoints?: Estimate[],
): Estimate[] {
  if (!containsVariable(expression, variable)) return [];
  const compute = createRealFunction(expression, variable, scope);
  const rational = convertToRationalFunction(expression, variable, scope);
  const positions = rational
    ? findRealRoots(rational.numerator)
    : scanForZeros(
        compute,
        createGrid(expression, breakpoints ?? findBreakpoints(expression, variable, scope)),
      );
  return positions.flatMap((position) => encloseZero(compute, position) ?? []);
}

/** Returns the poles, the edges of the domain and the corners of absolute values in `line`. */
export function findBreakpoints(line: Line, variable: string, scope: Scope): Estimate[] {
  const operand = getRestrictedOperand(line);
  const inner = getChildren(line).flatMap((child) => findBreakpoints(child, variable, scope));
  return operand ? [...findZeros(operand, variable, scope, inner), ...inner] : inner;
}

/** Returns the operand at whose zeros `node` stops being smooth. */
function getRestrictedOperand(node: Line): Expression | null {
  switch (node.kind) {
    case 'quotient':
      return node.denominator;
    case 'root':
      return node.radicand;
    case 'logarithm':
      return node.argument;
    case 'power':
      return node.exponent.kind === 'number' && isIntegerLiteral(node.exponent) ? null : node.base;
    case 'call':
      return node.name === 'abs' ? node.argument : null;
    default:
      return null;
  }
}

/** Returns one position inside each interval that `points` cut the real line into. */
export function getIntervalSamples(points: Estimate[]): number[] {
  const sorted = points.toSorted((left, right) => left.value - right.value);
  const first = sorted[0];
  const last = sorted.at(-1);
  if (!first || !last) return [];
  const between = sorted.flatMap((point, index) => {
    const next = sorted[index + 1];
    const gap = next ? next.value - point.value : 0;
    return next && gap > 4 * (point.error + next.error) ? [point.value + GOLDEN_SECTION * gap] : [];
  });
  const getMargin = ({ value }: Estimate): number => GOLDEN_SECTION * Math.max(1, Math.abs(value));
  return [first.value - getMargin(first), ...between, last.value + getMargin(last)];
}

function createGrid(expression: Expression, breakpoints: Estimate[]): number[] {
  const nearBreakpoints = breakpoints.flatMap(({ value }) =>
    mirrorPositions(BREAKPOINT_OFFSETS).map((offset) => value + offset * Math.abs(value)),
  );
  const grid = isPeriodic(expression) ? PERIODIC_GRID : WIDE_GRID;
  return [...new Set([...grid, ...nearBreakpoints])].sort((left, right) => left - right);
}

function scanForZeros(compute: RealFunction, grid: number[]): number[] {
  const computeValue = (position: number): number => {
    const result = compute(createEstimate(position));
    return isEstimate(result) ? result.value : NaN;
  };
  // A double root, or a pair of close roots, shows on the grid only as a dip towards 0.
  const values = grid.map(computeValue);
  const dips = values.flatMap((value, index) => {
    const isDip = [-1, 1].every((offset) => (values[index + offset] ?? NaN) / value > 1 + 1e-9);
    const computeHeight = (position: number): number => Math.sign(value) * computeValue(position);
    return isDip ? [findMinimum(computeHeight, grid[index - 1] ?? 0, grid[index + 1] ?? 0)] : [];
  });
  const knownValues = new Map(grid.map((position, index) => [position, values[index]]));
  return findSignChanges(
    (position) => knownValues.get(position) ?? computeValue(position),
    [...grid, ...dips].sort((left, right) => left - right),
  )
    .sort((left, right) => Math.abs(left - 1) - Math.abs(right - 1))
    .slice(0, MAX_SCANNED_ZERO_COUNT);
}

/** Golden-section search, which stops early at a height of 0 or less. */
function findMinimum(
  computeHeight: (position: number) => number,
  start: number,
  end: number,
): number {
  let [outer, opposite] = [start, end];
  let best = outer + GOLDEN_SECTION * (opposite - outer);
  let bestHeight = computeHeight(best);
  for (let count = 0; count < MAX_SEARCH_STEP_COUNT && bestHeight > 0; count++) {
    const probe = best + GOLDEN_SECTION * (opposite - best);
    const height = computeHeight(probe);
    if (height < bestHeight) [outer, best, bestHeight] = [best, probe, height];
    else [outer, opposite] = [probe, outer];
  }
  return best;
}

/**
 * Returns the narrowest interval around `position` that contains a zero and whose ends are not
 * zeros. There is none at a pole, or where the function is 0 over a whole range.
 */
function encloseZero(compute: RealFunction, position: number): Estimate | null {
  const getSign = (value: number, error = 0): number => {
    const result = compute(createEstimate(value, error));
    return isEstimate(result) ? Math.sign(result.value) : NaN;
  };
  const isZero = getSign(position) === 0;
  if (position === 0) return isZero ? { value: 0, error: 0 } : null;
  for (let ratio = 16 * Number.EPSILON; ratio < MAX_RELATIVE_RADIUS; ratio *= 16) {
    const radius = ratio * Math.abs(position);
    const signProduct = getSign(position - radius) * getSign(position + radius);
    const isEnclosed = isZero ? signProduct !== 0 : signProduct < 0;
    if (!isEnclosed) continue;
    return getSign(position, radius) === 0 ? { value: position, error: radius } : null;
  }
  return null;
}
