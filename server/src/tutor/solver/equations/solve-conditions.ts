import type { Line } from '../../math/expression';
import { isStatement } from '../../math/tree';
import { getRelations } from '../../verifier/line-features';
import type { MethodResult, Problem } from '../core/method';
import { isEquation } from '../core/statements';
import { solveSystem } from '../systems/solve-system';
import { separateAssignments, type Assignments } from './assignments';
import { solveEquation } from './solve-equation';

/** Solves one equation over the reals, or a system. Returns null for any other `line`. */
export function solveConditions(line: Line, problem: Problem): MethodResult | null {
  if (line.kind === 'and') return solveSystem(line, problem, undefined);
  return isEquation(line) ? solveEquation(line, problem, { numberSet: 'real' }) : null;
}

/** Returns the values that `solution` assigns. The map is empty when there are several solutions. */
export function readSolvedValues(solution: Line): Assignments {
  const relations = isStatement(solution) && solution.kind !== 'or' ? getRelations(solution) : [];
  return new Map(separateAssignments(relations).assignments);
}
