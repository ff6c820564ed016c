import type { Relation, Statement } from '../math/expression';
import type { Verification } from '../solution';
import { compareExpressions } from './compare-expressions';
import { findCriticalPoints } from './compare-on-number-line';
import { compareStatements } from './compare-statements';
import { evaluateStatement } from './evaluate-statement';
import {
  getFreeVariables,
  getParts,
  getRelations,
  hasApproximation,
  isPeriodic,
} from './line-features';
import { checkRoundedValue, checkRounding, getLastDigitValue } from './rounded-number';
import { combineVerifications, softenRefutation } from './verdicts';

/** Checks that `current` is `previous`, or its solutions, with numbers rounded. */
export function compareApproximation(previous: Statement, current: Statement): Verification {
  const byParts = compareCorrespondingRelations(previous, current);
  if (byParts === 'verified') return byParts;
  if (byParts === 'refuted' && previous.kind !== 'or') return byParts;
  const bySolutions = compareRoundedSolutions(previous, current);
  if (bySolutions !== 'unchecked') return bySolutions;
  return softenRefutation(compareStatements(previous, current, 'equivalent'));
}

function isEquation({ operator }: Relation): boolean {
  return operator === '=' || operator === '≈';
}

function compareCorrespondingRelations(previous: Statement, current: Statement): Verification {
  const previousRelations = getRelations(previous);
  const currentRelations = getRelations(current);
  if (previous.kind !== current.kind || previousRelations.length !== currentRelations.length) {
    return 'unchecked';
  }
  const verifications = previousRelations.map((exact, index) => {
    const rounded = currentRelations[index];
    if (!rounded) return 'unchecked';
    const hasSameOperator =
      exact.operator === rounded.operator || (isEquation(exact) && isEquation(rounded));
    if (!hasSameOperator) return 'unchecked';
    if (compareExpressions(exact.left, rounded.left) === 'verified') {
      return checkRounding(exact.right, rounded.right);
    }
    return softenRefutation(
      combineVerifications([
        checkRounding(exact.left, rounded.left),
        checkRounding(exact.right, rounded.right),
      ]),
    );
  });
  return combineVerifications(verifications);
}

/** Checks a list such as "x ≈ 1.41 or x ≈ -1.41" against the roots of `previous`. */
function compareRoundedSolutions(previous: Statement, current: Statement): Verification {
  const [variable, ...otherVariables] = getFreeVariables(previous, current);
  if (variable === undefined || otherVariables.length > 0) return 'unchecked';
  const parts = getParts(current, 'or');
  const shownValues = parts.flatMap((part) =>
    part.kind === 'relation' &&
    isEquation(part) &&
    part.left.kind === 'variable' &&
    getLastDigitValue(part.right) !== null
      ? [part.right]
      : [],
  );
  if (shownValues.length < parts.length || !getRelations(previous).every(isEquation)) {
    return 'unchecked';
  }
  const solutions = findCriticalPoints([previous], variable, {}).filter(
    (point) => evaluateStatement(previous, { [variable]: point }) === true,
  );
  if (solutions.length === 0) return 'unchecked';

  const results = shownValues.map((shown) =>
    solutions.map((solution) => checkRoundedValue(solution, shown)),
  );
  if (results.some((row) => row.every((result) => result === 'refuted'))) {
    // A scan finds only some roots of a periodic equation, and rounding errors accumulate.
    return isPeriodic(previous) || hasApproximation(previous) ? 'unchecked' : 'refuted';
  }
  const isEveryValueRight = results.every((row) => row.includes('verified'));
  const isEverySolutionShown = solutions.every((_, index) =>
    results.some((row) => row[index] === 'verified'),
  );
  return isEveryValueRight && isEverySolutionShown ? 'verified' : 'unchecked';
}
