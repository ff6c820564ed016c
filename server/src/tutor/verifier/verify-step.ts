import type { Line, Statement, StepRelation } from '../math/expression';
import { isStatement } from '../math/tree';
import type { Verification } from '../solution';
import { compareApproximation } from './compare-approximation';
import { compareExpressions } from './compare-expressions';
import { compareStatements } from './compare-statements';
import { evaluateClosedStatement } from './evaluate-statement';
import { hasApproximation, isClosed, isIndefiniteIntegral } from './line-features';
import { checkRounding } from './rounded-number';
import { combineVerifications, softenRefutation } from './verdicts';

/**
 * Checks that `current` has the given relation to `previous`. The result is `verified` only with
 * evidence and `refuted` only with a counterexample; every other case is `unchecked`.
 */
export function verifyStep(
  previous: Line | null,
  current: Line,
  relation: StepRelation,
): Verification {
  if (relation === 'auxiliary') return isStatement(current) ? verifyClaim(current) : 'unchecked';
  if (previous === null) return 'unchecked';

  if (!isStatement(previous)) {
    if (isStatement(current)) return 'unchecked';
    return relation === 'approximates'
      ? checkRounding(previous, current)
      : compareExpressions(previous, current);
  }
  if (!isStatement(current)) return 'unchecked';
  if (relation === 'approximates' || hasApproximation(current)) {
    return compareApproximation(previous, current);
  }
  const verification = compareStatements(previous, current, relation);
  return hasApproximation(previous) ? softenRefutation(verification) : verification;
}

/** Checks a statement that is meant to be true on its own. */
function verifyClaim(statement: Statement): Verification {
  if (statement.kind === 'truth') return 'unchecked';
  if (statement.kind === 'and') return combineVerifications(statement.parts.map(verifyClaim));

  const isEquation = statement.kind === 'relation' && statement.operator === '=';
  if (
    isEquation &&
    (statement.left.kind === 'derivative' || isIndefiniteIntegral(statement.left))
  ) {
    const verification = compareExpressions(statement.left, statement.right);
    // "d/dx (x² - 4x) = 0" is an equation to solve.
    return isClosed(statement.right) ? softenRefutation(verification) : verification;
  }
  if (isClosed(statement)) {
    const value = evaluateClosedStatement(statement);
    if (typeof value !== 'boolean') return 'unchecked';
    return value ? 'verified' : 'refuted';
  }
  // An equation that is not an identity may be a definition or a condition.
  return isEquation
    ? softenRefutation(compareExpressions(statement.left, statement.right))
    : 'unchecked';
}
