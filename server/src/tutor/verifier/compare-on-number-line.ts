import type { Statement } from '../math/expression';
import type { Verification } from '../solution';
import { findBreakpoints, findZeros, getIntervalSamples } from './critical-points';
import { isEstimate, type Estimate } from './estimate';
import { evaluateNode, type Scope } from './evaluate';
import { evaluateStatement, type TruthValue } from './evaluate-statement';
import { getRelations, getResidual, isPeriodic } from './line-features';

export type SetRelation = 'equivalent' | 'implies';

export interface TestPoint {
  position: number;
  previous: TruthValue;
  current: TruthValue;
}

const SAME_POINT_TOLERANCE = 1e-13;
const DEFAULT_POSITIONS = [-1.3719043, 0.4318257, 2.7390611];

/** Returns the points at which the truth value of one of `statements` can change. */
export function findCriticalPoints(
  statements: Statement[],
  variable: string,
  scope: Scope,
): Estimate[] {
  return statements.flatMap(getRelations).flatMap((relation) => {
    const { left, right } = relation;
    const isSolved = left.kind === 'variable' && left.name === variable;
    const solution = isSolved
      ? evaluateNode(right, { ...scope, [variable]: 'unknown' })
      : 'unknown';
    if (isEstimate(solution)) return Number.isFinite(solution.value) ? [solution] : [];
    return [
      ...findZeros(getResidual(relation), variable, scope),
      ...findBreakpoints(relation, variable, scope),
    ];
  });
}

/** Keeps the most precise of points that coincide. A scan misplaces a zero at the edge of a domain. */
function mergeNearPoints(points: Estimate[]): Estimate[] {
  return points.filter(
    (point) =>
      !points.some(
        (other) =>
          other.error < point.error &&
          Math.abs(other.value - point.value) <= SAME_POINT_TOLERANCE * Math.abs(point.value),
      ),
  );
}

/** Evaluates both statements at every critical point and in every interval between two of them. */
export function evaluateTestPoints(
  previous: Statement,
  current: Statement,
  variable: string,
  scope: Scope,
): TestPoint[] {
  const criticalPoints = mergeNearPoints(findCriticalPoints([previous, current], variable, scope));
  const positions =
    criticalPoints.length > 0 ? getIntervalSamples(criticalPoints) : DEFAULT_POSITIONS;
  const points = [...criticalPoints, ...positions.map((value) => ({ value, error: 0 }))];
  return points.map((point) => {
    const pointScope = { ...scope, [variable]: point };
    return {
      position: point.value,
      previous: evaluateStatement(previous, pointScope),
      current: evaluateStatement(current, pointScope),
    };
  });
}

export function isLostSolution({ previous, current }: TestPoint): boolean {
  return previous === true && (current === false || current === 'undefined');
}

export function isGainedSolution({ previous, current }: TestPoint): boolean {
  return previous === false && current === true;
}

export function isSharedSolution({ previous, current }: TestPoint): boolean {
  return previous === true && current === true;
}

/** Compares the real solution sets of two statements in one variable. */
export function compareOnNumberLine(
  previous: Statement,
  current: Statement,
  variable: string,
  relation: SetRelation,
): Verification {
  const points = evaluateTestPoints(previous, current, variable, {});
  const hasGainedSolution = points.some(isGainedSolution);
  const hasSharedSolution = points.some(isSharedSolution);
  if (relation === 'equivalent' && hasGainedSolution) return 'refuted';
  if (points.some(isLostSolution)) {
    // Textbooks solve a periodic equation on an interval that the line does not show.
    return isPeriodic(previous) && !(hasGainedSolution && !hasSharedSolution)
      ? 'unchecked'
      : 'refuted';
  }
  if (points.some((point) => point.previous === 'unknown' || point.current === 'unknown')) {
    return 'unchecked';
  }
  if (points.every((point) => point.previous === 'undefined')) return 'unchecked';
  // The scan covers about two periods of sin x, and less than one of sin x°.
  if (isPeriodic(previous) && !isPeriodic(current) && hasSharedSolution) return 'unchecked';

  // An empty solution set implies anything, which is no evidence that the step is right.
  if (relation === 'implies')
    return hasGainedSolution && !hasSharedSolution ? 'unchecked' : 'verified';
  const hasSolutionOutsideDomain = points.some(
    (point) => point.previous === 'undefined' && point.current === true,
  );
  return hasSolutionOutsideDomain ? 'unchecked' : 'verified';
}
