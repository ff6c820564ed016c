import type { Statement } from '../math/expression';
import { containsVariable } from '../math/tree';
import type { Verification } from '../solution';
import {
  evaluateTestPoints,
  isGainedSolution,
  isLostSolution,
  isSharedSolution,
  type SetRelation,
  type TestPoint,
} from './compare-on-number-line';
import {
  assumesPositiveVariables,
  getRelations,
  getResidual,
  hasOnlyEquations,
  isPeriodic,
} from './line-features';
import { convertToRationalFunction } from './rational-function';
import { createScaledSample, MIN_MATCH_COUNT } from './sampling';

/** The samples after the required ones are for a narrow domain. */
const SAMPLE_SCALES = [1, 0.1, -1, 1, 1, 1, 1, 1, 1, 1];
const REQUIRED_SAMPLE_COUNT = 3;

/**
 * Compares statements in several variables by fixing all variables but one. Formulas assume
 * non-zero divisors and positive quantities under roots, so other points cannot refute a step.
 */
export function compareFormulas(
  previous: Statement,
  current: Statement,
  variables: string[],
  relation: SetRelation,
): Verification {
  const statements = [previous, current];
  const isEquation = statements.every(hasOnlyEquations);
  const ignoresNegativeValues = statements.some(assumesPositiveVariables);
  const hasBranches = statements.some(isPeriodic);
  // Squaring away a root adds the solutions of its other sign.
  const allowsGainedSolutions =
    relation === 'implies' || (isEquation && assumesPositiveVariables(previous));
  const isGained = (point: TestPoint): boolean => !allowsGainedSolutions && isGainedSolution(point);
  let matchCount = 0;
  let hasDoubt = false;

  for (const variable of selectUnknowns(previous, current, variables)) {
    for (const [sampleIndex, scale] of SAMPLE_SCALES.entries()) {
      if (sampleIndex >= REQUIRED_SAMPLE_COUNT && matchCount >= MIN_MATCH_COUNT) break;
      if (scale < 0 && ignoresNegativeValues) continue;
      const { scope } = createScaledSample(variables, sampleIndex, scale);
      const points = evaluateTestPoints(previous, current, variable, scope);
      if (points.some(isSharedSolution)) matchCount++;
      else if (
        scale > 0 &&
        !hasBranches &&
        points.some(isLostSolution) &&
        points.some(isGainedSolution)
      ) {
        return 'refuted';
      }
      for (const point of points) {
        if (point.position === 0 || !(isGained(point) || isLostSolution(point))) continue;
        const isPositive = scale > 0 && point.position > 0;
        if (isGained(point) && (isPositive || isEquation)) return 'refuted';
        if (isPositive && !hasBranches) return 'refuted';
        hasDoubt ||= isPositive || !ignoresNegativeValues;
      }
    }
  }
  return matchCount >= MIN_MATCH_COUNT && !hasDoubt ? 'verified' : 'unchecked';
}

/**
 * Prefers the variables in which every relation is rational, since all their roots are found. An
 * isolated one is enough: varying another finds the zeros of a divisor, as a = b in (a − b)x = a − b.
 */
function selectUnknowns(previous: Statement, current: Statement, variables: string[]): string[] {
  const residuals = [previous, current].flatMap(getRelations).map(getResidual);
  const { scope } = createScaledSample(variables, 0);
  const rationalVariables = variables.filter((variable) =>
    residuals.every((residual) => convertToRationalFunction(residual, variable, scope)),
  );
  const isIsolated = (variable: string): boolean =>
    current.kind === 'relation' &&
    current.operator === '=' &&
    current.left.kind === 'variable' &&
    current.left.name === variable &&
    !containsVariable(current.right, variable);
  const isolatedVariable = rationalVariables.find(isIsolated);
  if (isolatedVariable) return [isolatedVariable];
  return rationalVariables.length > 0 ? rationalVariables : variables.slice(0, 2);
}
