import type { Statement } from '../math/expression';
import { containsNode, containsVariable } from '../math/tree';
import type { Verification } from '../solution';
import { compareComplexRoots, hasConflictingComplexRoots } from './compare-complex-roots';
import { compareExpressions } from './compare-expressions';
import { compareFormulas } from './compare-formulas';
import { compareOnNumberLine, type SetRelation } from './compare-on-number-line';
import { hasProportionalResidual, isSquaredEquation } from './compare-residuals';
import { compareSystems } from './compare-systems';
import { findBreakpoints } from './critical-points';
import { isComplex } from './evaluate-complex';
import { evaluateClosedStatement, evaluateStatement } from './evaluate-statement';
import {
  getFreeVariables,
  getParts,
  hasOnlyEquations,
  hasOverlongNumber,
  introducesVariable,
} from './line-features';
import { softenRefutation } from './verdicts';

/** Compares two statements by their solution sets. */
export function compareStatements(
  previous: Statement,
  current: Statement,
  relation: SetRelation,
): Verification {
  const variables = getFreeVariables(previous, current);
  const [variable] = variables;
  if (variable === undefined) return compareClosedStatements(previous, current, relation);

  const byRightSides = compareRightSides(previous, current);
  if (byRightSides !== null) return byRightSides;
  if (hasOverlongNumber(previous) || hasOverlongNumber(current)) return 'unchecked';
  const isSureRearrangement =
    isRearrangement(previous, current, variables, relation) &&
    !(variables.length === 1 && differsAtBreakpoint(previous, current, variable, relation));
  if (isSureRearrangement) return 'verified';

  const verification =
    variables.length === 1
      ? compareInOneVariable(previous, current, variable, relation)
      : compareInSeveralVariables(previous, current, variables, relation);
  // A new variable may be a substitution such as u = x².
  return introducesVariable(previous, current) ? softenRefutation(verification) : verification;
}

function compareClosedStatements(
  previous: Statement,
  current: Statement,
  relation: SetRelation,
): Verification {
  const previousValue = evaluateClosedStatement(previous);
  const currentValue = evaluateClosedStatement(current);
  if (typeof previousValue !== 'boolean' || typeof currentValue !== 'boolean') return 'unchecked';
  if (previousValue === currentValue) return 'verified';
  return relation === 'implies' && currentValue ? 'unchecked' : 'refuted';
}

/** Compares "y = a" with "y = b" as the expressions a and b; returns null for other forms. */
function compareRightSides(previous: Statement, current: Statement): Verification | null {
  if (previous.kind !== 'relation' || current.kind !== 'relation') return null;
  if (previous.operator !== '=' || current.operator !== '=') return null;
  if (previous.left.kind !== 'variable' || current.left.kind !== 'variable') return null;
  const { name } = previous.left;
  if (current.left.name !== name) return null;
  if (containsVariable(previous.right, name) || containsVariable(current.right, name)) return null;
  return compareExpressions(previous.right, current.right);
}

/** True when each relation of `current` only rearranges or scales its counterpart in `previous`. */
function isRearrangement(
  previous: Statement,
  current: Statement,
  variables: string[],
  relation: SetRelation,
): boolean {
  if (previous.kind === 'relation' && current.kind === 'relation') {
    return (
      hasProportionalResidual(previous, current, variables) ||
      (relation === 'implies' && isSquaredEquation(previous, current, variables))
    );
  }
  if (previous.kind !== 'and' && previous.kind !== 'or') return false;
  if (current.kind !== previous.kind || current.parts.length !== previous.parts.length)
    return false;
  return previous.parts.every((part, index) => {
    const counterpart = current.parts[index];
    return counterpart && isRearrangement(part, counterpart, variables, relation);
  });
}

/** Samples miss a single excluded value, such as x = 1 between (x² − 1)/(x − 1) = 2 and x + 1 = 2. */
function differsAtBreakpoint(
  previous: Statement,
  current: Statement,
  variable: string,
  relation: SetRelation,
): boolean {
  const breakpoints = [previous, current].flatMap((line) => findBreakpoints(line, variable, {}));
  return breakpoints.some((point) => {
    const [before, after] = [previous, current].map((line) =>
      evaluateStatement(line, { [variable]: point }),
    );
    return (
      (before === true && after === 'undefined') ||
      (relation === 'equivalent' && before === 'undefined' && after === true)
    );
  });
}

function compareInOneVariable(
  previous: Statement,
  current: Statement,
  variable: string,
  relation: SetRelation,
): Verification {
  if (isComplex(previous) || isComplex(current)) {
    return compareComplexRoots(previous, current, variable, relation);
  }
  const verification = compareOnNumberLine(previous, current, variable, relation);
  const mayHideError = verification === 'verified' && hasOnlyEquations(current);
  return mayHideError && hasConflictingComplexRoots(previous, current, variable)
    ? 'refuted'
    : verification;
}

function compareInSeveralVariables(
  previous: Statement,
  current: Statement,
  variables: string[],
  relation: SetRelation,
): Verification {
  const statements = [previous, current];
  // In "d/dx (x² + y²) = 0", y is a function of x and not a second unknown.
  const hasDerivative = statements.some((statement) =>
    containsNode(statement, (node) => node.kind === 'derivative'),
  );
  if (hasDerivative || statements.some(isComplex)) return 'unchecked';
  const isSystem = statements.some((statement) =>
    getParts(statement, 'or').some(({ kind }) => kind === 'and' || kind === 'truth'),
  );
  return isSystem
    ? compareSystems(previous, current, variables, relation)
    : compareFormulas(previous, current, variables, relation);
}
