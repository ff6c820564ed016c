import type { Expression, Relation } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsVariable, isStatement } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getRelations, isPeriodic } from '../../verifier/line-features';
import { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import { solveEquation } from '../equations/solve-equation';

/** Adds the steps that solve `equation`, the current line, and returns its real roots in ascending order. */
export function solveForRoots(
  derivation: Derivation,
  equation: Relation,
  problem: Problem,
): Expression[] {
  const isSolvedForm = equation.left.kind === 'variable' && !containsVariable(equation.right);
  const isSolved =
    isSolvedForm ||
    (!isPeriodic(equation) && solveEquation(equation, problem, { numberSet: 'real' }, derivation));
  const { line } = derivation;
  const relations = isStatement(line) ? getRelations(line) : [];
  const isIdentity = line.kind === 'truth' && line.value;
  if (
    !isSolved ||
    isIdentity ||
    relations.some(
      ({ left, operator, right }) =>
        left.kind !== 'variable' || operator !== '=' || containsVariable(right),
    )
  ) {
    throw new MathError('unsupported', 'The equation has no finite list of roots');
  }
  return relations
    .map(({ right }) => right)
    .sort((first, second) => evaluateNumeric(first) - evaluateNumeric(second));
}
