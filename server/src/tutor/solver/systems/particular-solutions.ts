import { SYSTEM_SOLUTION_TEXT } from '../../locales/systems/solutions';
import { createRational, createVariable } from '../../math/builders';
import type { Expression, Junction } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getVariables, isStatement } from '../../math/tree';
import { getRelations } from '../../verifier/line-features';
import type { MethodResult } from '../core/method';
import { isSolvedFor } from '../core/statements';
import { formatAssignments, substituteAssignments } from '../equations/assignments';
import { simplifyExpression } from '../symbolic/simplify';
import { formatSolutionPoint } from './solution-points';

const FREE_VALUES = [0, 1];

/** Extends the solution of a dependent `system` by two of its points. Any other result is returned as it is. */
export function addParticularSolutions(result: MethodResult, system: Junction): MethodResult {
  const { derivation, answer } = result;
  const { line } = derivation;
  if (answer?.values[0] !== 'true' || !isStatement(line)) return result;
  const formulas = new Map(getRelations(line).map(({ left, right }) => [formatText(left), right]));
  const variables = getVariables(system);
  const freeVariables = variables.filter(
    (name) => !getRelations(line).some((relation) => isSolvedFor(relation, name)),
  );
  const points = FREE_VALUES.map((value) => {
    const freeValues = new Map(freeVariables.map((name) => [name, createRational(value)]));
    const evaluate = (name: string): Expression => {
      const variable = createVariable(name);
      return simplifyExpression(
        substituteAssignments(formulas.get(formatText(variable)) ?? variable, freeValues),
      );
    };
    const point = new Map(variables.map((name) => [name, evaluate(name)]));
    derivation.addStep({
      claim: substituteAssignments(system, point),
      changedNodes: [...point.values()],
      text: SYSTEM_SOLUTION_TEXT.chooseFreeValues,
      parameters: { freeValues: formatAssignments(freeValues), values: formatAssignments(point) },
    });
    return formatSolutionPoint(point, variables, formatText);
  });
  return { ...result, answer: { ...answer, text: `${answer.text}; ${points.join(', ')}` } };
}
