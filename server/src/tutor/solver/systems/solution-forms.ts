import { SYSTEM_SOLUTION_TEXT } from '../../locales/systems/solutions';
import { createRational, createVariable } from '../../math/builders';
import type { Expression, Junction } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables, isStatement } from '../../math/tree';
import { getRelations } from '../../verifier/line-features';
import { createLineAnswer } from '../core/draft-solution';
import { getAnswer } from '../core/join-answers';
import type { MethodResult } from '../core/method';
import { isSolvedFor } from '../core/statements';
import {
  formatAssignments,
  substituteAssignments,
  type Assignments,
} from '../equations/assignments';
import { requirePolynomial } from '../equations/standard-form';
import { formatMatrixTex } from '../matrices/matrix';
import { simplifyExpression } from '../symbolic/simplify';
import { getLinearCoefficient, isLinearEquation } from './reduce-system';
import { formatSolutionPoint } from './solution-points';

const FREE_VALUES = [0, 1];

/** Returns the value of each variable in the last line of `result`. A free variable stands for itself. */
function readSolution({ derivation }: MethodResult, variables: string[]): Assignments {
  const line = derivation.line;
  const relations = isStatement(line) ? getRelations(line) : [];
  return new Map(
    variables.map((name) => [
      name,
      relations.find((relation) => isSolvedFor(relation, name))?.right ?? createVariable(name),
    ]),
  );
}

function getFreeVariables(solution: Assignments): string[] {
  return [...solution]
    .filter(([name, value]) => containsVariable(value, name))
    .map(([name]) => name);
}

function evaluateSolution(solution: Assignments, freeValues: Assignments): Assignments {
  return new Map(
    [...solution].map(([name, value]) => [
      name,
      simplifyExpression(substituteAssignments(value, freeValues)),
    ]),
  );
}

/** Extends the solution of a dependent `system` by two of its points. Any other result is returned as it is. */
export function addParticularSolutions(result: MethodResult, system: Junction): MethodResult {
  const { derivation, answer } = result;
  if (answer?.values[0] !== 'true') return result;
  const variables = getVariables(system);
  const solution = readSolution(result, variables);
  const points = FREE_VALUES.map((value) => {
    const freeValues = new Map(
      getFreeVariables(solution).map((name) => [name, createRational(value)]),
    );
    const point = evaluateSolution(solution, freeValues);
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

/** Writes the solution of a linear `system` as a point plus a multiple of one vector for each free variable. */
export function writeVectorSolution(result: MethodResult, system: Junction): MethodResult | null {
  if (!getRelations(system).every(isLinearEquation)) return null;
  const { derivation } = result;
  if (derivation.line.kind === 'truth') return result;
  const variables = getVariables(system);
  const solution = readSolution(result, variables);
  const freeVariables = getFreeVariables(solution);
  const point = evaluateSolution(
    solution,
    new Map(freeVariables.map((name) => [name, createRational(0)])),
  );
  const getDirection = (freeName: string): Expression[] =>
    [...solution.values()].map((value) =>
      createRational(getLinearCoefficient(requirePolynomial(value), freeName) ?? 0),
    );
  const terms = [
    { factor: '', vector: [...point.values()] },
    ...freeVariables.map((name) => ({ factor: name, vector: getDirection(name) })),
  ];
  const unknowns = variables.map(createVariable);
  const formatColumn = (vector: Expression[]): string =>
    formatMatrixTex(vector.map((entry) => [entry]));
  const formatTuple = (vector: Expression[]): string =>
    `(${vector.map((entry) => formatText(entry)).join(', ')})`;
  const markupTerms = terms.map(
    ({ factor, vector }) => (factor && formatTex(createVariable(factor))) + formatColumn(vector),
  );
  const markup = `${formatColumn(unknowns)} = ${markupTerms.join(' + ')}`;
  derivation.addStep({ markup, text: SYSTEM_SOLUTION_TEXT.writeVectors });
  const textTerms = terms.map(({ factor, vector }) => factor + formatTuple(vector));
  const text = `${formatTuple(unknowns)} = ${textTerms.join(' + ')}`;
  return { ...result, answer: { values: getAnswer(result).values, text, markup } };
}

/** Narrows the answer for a system with one solution to the value of `variable`. */
export function selectVariable(result: MethodResult, variable: string): MethodResult | null {
  const { line, learner } = result.derivation;
  const relation =
    line.kind === 'and' && !result.answer
      ? getRelations(line).find((part) => isSolvedFor(part, variable))
      : undefined;
  return relation ? { ...result, answer: createLineAnswer(relation, learner.language) } : null;
}
