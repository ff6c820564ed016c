import type { Relation, Statement } from '../math/expression';
import type { Verification } from '../solution';
import type { SetRelation } from './compare-on-number-line';
import {
  ONE,
  ZERO,
  divideEstimates,
  isEstimate,
  multiplyEstimates,
  subtractEstimates,
  type Evaluation,
} from './estimate';
import { evaluateNode, type Scope } from './evaluate';
import { evaluateStatement } from './evaluate-statement';
import { getParts, getResidual } from './line-features';
import { createSamples } from './sampling';

/** One coefficient per variable, then the constant term. */
type Row = Evaluation[];

/** Compares statements in several variables of which at least one has an `and`. */
export function compareSystems(
  previous: Statement,
  current: Statement,
  variables: string[],
  relation: SetRelation,
): Verification {
  const previousRows = convertToRows(previous, variables);
  const currentRows = convertToRows(current, variables);
  if (!previousRows || !currentRows) {
    return compareAtListedPoints(previous, current, variables, relation);
  }

  const previousRank = computeRank(previousRows);
  const currentRank = computeRank(currentRows);
  const jointRank = computeRank([...previousRows, ...currentRows]);
  const isConsistent = (rows: Row[], rank: number): boolean =>
    computeRank(rows.map((row) => row.slice(0, -1))) === rank;
  if (!isConsistent(previousRows, previousRank)) {
    if (!isConsistent(currentRows, currentRank)) return 'verified';
    if (jointRank === previousRank) return relation === 'implies' ? 'verified' : 'unchecked';
    return relation === 'implies' ? 'unchecked' : 'refuted';
  }
  if (jointRank > previousRank) return 'refuted';
  if (relation === 'implies' || currentRank === previousRank) return 'verified';
  // A line with fewer equations follows from the system and may only be leaving the others out.
  return currentRows.length < previousRows.length ? 'unchecked' : 'refuted';
}

/** Returns null unless `statement` is a system of linear equations. */
function convertToRows(statement: Statement, variables: string[]): Row[] | null {
  const rows: Row[] = [];
  for (const part of getParts(statement, 'and')) {
    if (part.kind === 'truth') {
      rows.push([...variables.map(() => ZERO), part.value ? ZERO : ONE]);
      continue;
    }
    const row = part.kind === 'relation' ? convertToRow(part, variables) : null;
    if (!row) return null;
    rows.push(row);
  }
  return rows;
}

function convertToRow(equation: Relation, variables: string[]): Row | null {
  if (equation.operator !== '=') return null;
  const residual = getResidual(equation);
  const origin = Object.fromEntries(variables.map((name) => [name, ZERO]));
  const constant = evaluateNode(residual, origin);
  const coefficients = variables.map((name) =>
    subtractEstimates(evaluateNode(residual, { ...origin, [name]: ONE }), constant),
  );
  const isLinear = createSamples(variables, [residual]).every(({ scope }) => {
    const remainder = variables.reduce(
      (sum, name, index) =>
        subtractEstimates(sum, multiplyEstimates(coefficients[index] ?? ZERO, scope[name] ?? ZERO)),
      subtractEstimates(evaluateNode(residual, scope), constant),
    );
    return getMagnitude(remainder) === 0;
  });
  return isLinear ? [...coefficients, constant] : null;
}

function getMagnitude(entry: Evaluation | undefined): number {
  return entry !== undefined && isEstimate(entry) ? Math.abs(entry.value) : NaN;
}

/** Gaussian elimination with partial pivoting. */
function computeRank(rows: Row[]): number {
  const [pivotRow, ...otherRows] = rows.toSorted(
    (left, right) => getMagnitude(right[0]) - getMagnitude(left[0]),
  );
  const [pivot, ...pivotTail] = pivotRow ?? [];
  if (pivot === undefined) return 0;
  if (!(getMagnitude(pivot) > 0)) return computeRank(rows.map((row) => row.slice(1)));
  const reducedRows = otherRows.map(([first = ZERO, ...tail]) => {
    const factor = divideEstimates(first, pivot);
    return tail.map((entry, index) =>
      subtractEstimates(entry, multiplyEstimates(factor, pivotTail[index] ?? ZERO)),
    );
  });
  return 1 + computeRank(reducedRows);
}

/** A non-linear system is only tested at the solutions that either line lists. */
function compareAtListedPoints(
  previous: Statement,
  current: Statement,
  variables: string[],
  relation: SetRelation,
): Verification {
  const previousPoints = getListedPoints(previous, variables);
  const currentPoints = getListedPoints(current, variables);
  const keptValues = previousPoints?.map((point) => evaluateStatement(current, point));
  const listedValues = currentPoints?.map((point) => evaluateStatement(previous, point));
  if (keptValues?.includes(false)) return 'refuted';
  if (relation === 'equivalent' && listedValues?.includes(false)) return 'refuted';
  const keepsSolutions = keptValues?.every((value) => value === true);
  const addsNoSolution = listedValues?.every((value) => value === true);
  return keepsSolutions && (relation === 'implies' || addsNoSolution) ? 'verified' : 'unchecked';
}

/** Reads "x = 1 and y = 2 or x = 3 and y = 4" as points; returns null for any other form. */
function getListedPoints(statement: Statement, variables: string[]): Scope[] | null {
  const points: Scope[] = [];
  for (const alternative of getParts(statement, 'or')) {
    const point: Record<string, Evaluation> = {};
    for (const part of getParts(alternative, 'and')) {
      if (part.kind !== 'relation' || part.operator !== '=') return null;
      if (part.left.kind !== 'variable' || part.left.name in point) return null;
      point[part.left.name] = evaluateNode(part.right, {});
    }
    if (!variables.every((name) => isEstimate(point[name] ?? 'unknown'))) return null;
    points.push(point);
  }
  return points;
}
