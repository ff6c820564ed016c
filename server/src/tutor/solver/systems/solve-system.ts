import type { Diagram } from '../../diagrams/diagram-schema';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { INFINITELY_MANY_SOLUTIONS } from '../../locales/systems/answer-words';
import { SYSTEM_SOLUTION_TEXT } from '../../locales/systems/solutions';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import { createVariable } from '../../math/builders';
import type { Junction, Line, Relation } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { getVariables } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateNumeric } from '../../verifier/evaluate';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { isPeriodic } from '../../verifier/line-features';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createJunction, isEquation, isSolvedFor } from '../core/statements';
import {
  formatAssignments,
  separateAssignments,
  substituteAssignments,
  type Assignments,
} from '../equations/assignments';
import { getPolynomialVariables } from '../polynomials/polynomial';
import { solveLiteralSystem } from './literal-systems';
import { solveByCramersRule, solveByInverseMatrix, solveByRowReduction } from './matrix-methods';
import { needsNonlinearSubstitution, solveByNonlinearSubstitution } from './nonlinear-substitution';
import { solveForReciprocals } from './reciprocal-systems';
import {
  isLinearEquation,
  readEquationRow,
  writeSolvedFor,
  type Solutions,
  type SystemContext,
} from './reduce-system';
import { solveByRemovingVariables } from './remove-variables';
import { simplifySystem } from './simplify-system';
import { createSystemGraph, formatSolutionPoint, writePoint } from './solution-points';

export type SystemMethod =
  'substitution' | 'elimination' | 'graphing' | 'rowReduction' | 'cramer' | 'inverseMatrix';

const MATRIX_METHODS: Partial<Record<SystemMethod, typeof solveByRowReduction>> = {
  rowReduction: solveByRowReduction,
  cramer: solveByCramersRule,
  inverseMatrix: solveByInverseMatrix,
};

const MAX_VARIABLE_COUNT = 6;
/** Larger systems are solved in a matrix. */
const MAX_ELIMINATION_VARIABLE_COUNT = 3;
const SYSTEM_WORD = /system|sistema|方程组|निकाय/i;
const ELIMINATION_REQUEST = /\b[Ee]liminat(?:e|ing) (?<variable>[a-z])(?= and| first|[.:]|$)/;
/** By convention, a letter from a to n is a parameter when it occurs beside x, y or z. */
const PARAMETER_NAME = /^[a-n]/i;
const UNKNOWN_NAME = /^[x-z]/;
const TOPIC_IDS: TopicId[] = ['systems-of-equations'];

function addGraphingSteps(context: SystemContext, equations: Relation[]): void {
  for (const equation of equations) {
    const line = isSolvedFor(equation, 'y') ? null : writeSolvedFor(equation, 'y');
    if (line)
      context.derivation.addStep({
        line,
        comparedLine: equation,
        text: SYSTEM_TEXT.prepareGraph,
        parameters: { equation, variable: 'y' },
      });
  }
}

function chooseMethod(equations: Relation[], variables: string[]): SystemMethod {
  if (variables.length > MAX_ELIMINATION_VARIABLE_COUNT) return 'rowReduction';
  const hasSolvedEquation = equations.some((equation) =>
    variables.some((name) => isSolvedFor(equation, name)),
  );
  return hasSolvedEquation || !equations.every(isLinearEquation) ? 'substitution' : 'elimination';
}

function stateDependentSolution(
  { derivation, system }: SystemContext,
  solution: Assignments,
  variables: string[],
  diagram: Diagram | undefined,
): MethodResult {
  const line = writePoint(solution);
  const freeVariables = variables.filter((name) => !solution.has(name));
  derivation.addStep({
    line,
    comparedLine: system,
    diagram,
    text: SYSTEM_SOLUTION_TEXT.dependent,
    parameters: { variables: freeVariables.join(', ') },
  });
  const answer = labelAnswer(
    INFINITELY_MANY_SOLUTIONS[derivation.learner.language],
    createLineAnswer(line, derivation.learner.language),
  );
  return {
    derivation,
    topicIds: TOPIC_IDS,
    answer: { ...answer, values: ['true'], markup: null, isRounded: true },
  };
}

function getFirstCoordinate(point: Assignments, [name = '']: string[]): number {
  return evaluateNumeric(substituteAssignments(createVariable(name), point));
}

function addChecks({ derivation, system }: SystemContext, solutions: Solutions): void {
  for (const point of solutions) {
    derivation.addStep({
      claim: substituteAssignments(system, point),
      changedNodes: [...point.values()],
      text: SYSTEM_SOLUTION_TEXT.checkSolution,
      parameters: { values: formatAssignments(point) },
    });
  }
}

function createPointsAnswer(
  solutions: Solutions,
  variables: string[],
): Answer & { markup: string } {
  const formatPoints = (format: (line: Line) => string): string[] =>
    solutions.map((point) => formatSolutionPoint(point, variables, format));
  return {
    values: solutions.flatMap((point) =>
      variables.map((name) => formatAscii(substituteAssignments(createVariable(name), point))),
    ),
    text: `(${variables.join(', ')}) = ${formatPoints(formatText).join(', ')}`,
    markup: formatPoints(formatTex)
      .map((point) => `\\left${point.slice(0, -1)}\\right)`)
      .join(',\\quad '),
  };
}

/** Tests for a linear system of any shape, or two equations in two variables. */
function isSupportedSystem(
  equations: Relation[],
  variables: string[],
  isNamedSystem: boolean,
): boolean {
  const assignmentCount = separateAssignments(equations).assignments.length;
  const isSquare = equations.length === variables.length;
  // In "P = 2l + 2w, l = 3" a value is given for a question that is missing.
  const hasGivenValues = assignmentCount === equations.length || (!isSquare && assignmentCount > 0);
  if (hasGivenValues && !isNamedSystem) return false;
  const hasParameter = [PARAMETER_NAME, UNKNOWN_NAME].every((pattern) =>
    variables.some((name) => pattern.test(name)),
  );
  if (hasParameter && equations.length < variables.length) return false;
  if (variables.length < 2 || Math.max(variables.length, equations.length) > MAX_VARIABLE_COUNT)
    return false;
  const writtenVariables = getVariables({ kind: 'and', parts: equations });
  if (!equations.every(isLinearEquation))
    return isSquare && writtenVariables.length === 2 && !equations.some(isPeriodic);
  return (
    getPolynomialVariables(equations.flatMap(readEquationRow)).length === writtenVariables.length
  );
}

export function solveSystem(
  system: Junction,
  problem: Problem,
  requestedMethod: SystemMethod | undefined,
): MethodResult | null {
  const equations = system.parts;
  const isNamedSystem = requestedMethod !== undefined || SYSTEM_WORD.test(problem.sourceText);
  // "y = 2; y = 3" are two lines in the plane.
  const hasOneAxis = isNamedSystem && /^[xy]$/.test(getVariables(system).join());
  const variables = hasOneAxis ? ['x', 'y'] : getVariables(system);
  if (!equations.every(isEquation) || variables.includes('?')) return null;
  const hasParameters =
    variables.length > 2 && variables.filter((name) => /^[w-z]/.test(name)).join() === 'x,y';
  if (hasParameters && equations.length === 2)
    return solveLiteralSystem(system, problem, ['x', 'y']);
  if (!isSupportedSystem(equations, variables, isNamedSystem)) return null;
  const isLinearSystem = equations.every(isLinearEquation);
  const method = requestedMethod ?? chooseMethod(equations, variables);
  const solveByMatrix = MATRIX_METHODS[method];
  const needsSquareMatrix = method === 'cramer' || method === 'inverseMatrix';
  if (
    (solveByMatrix && !isLinearSystem) ||
    (needsSquareMatrix && equations.length !== variables.length)
  )
    return null;

  const firstVariable = ELIMINATION_REQUEST.exec(problem.sourceText)?.groups?.variable;
  if (firstVariable && !variables.includes(firstVariable)) return null;

  const createContext = (): SystemContext => ({
    derivation: new Derivation(problem.learner, system),
    system,
    firstVariable,
  });
  const context = createContext();
  const simplified = simplifySystem(context, equations);
  const solutions =
    solveByMatrix?.(context, equations, variables) ??
    solveForReciprocals(context, variables) ??
    (needsNonlinearSubstitution(simplified)
      ? solveByNonlinearSubstitution(context, simplified, variables)
      : solveByRemovingVariables(context, simplified, method === 'elimination'));
  solutions.sort(
    (first, second) => getFirstCoordinate(first, variables) - getFirstCoordinate(second, variables),
  );
  const dependentSolution = solutions.find((point) => point.size < variables.length);
  const diagram = createSystemGraph(equations, variables, dependentSolution ? [] : solutions);
  if (dependentSolution)
    return isLinearSystem
      ? stateDependentSolution(context, dependentSolution, variables, diagram)
      : null;
  if (
    solutions.some(
      (point) => evaluateClosedStatement(substituteAssignments(system, point)) !== true,
    )
  )
    return null;

  const isReadFromGraph =
    method === 'graphing' && isLinearSystem && solutions.length === 1 && diagram !== undefined;
  const shownContext = isReadFromGraph ? createContext() : context;
  if (isReadFromGraph) addGraphingSteps(shownContext, equations);
  const { derivation } = shownContext;
  const answer = solutions.length > 1 ? createPointsAnswer(solutions, variables) : undefined;
  if (solutions.length > 0 || !isLinearSystem) {
    const solutionText = isReadFromGraph
      ? SYSTEM_SOLUTION_TEXT.readIntersection
      : SYSTEM_SOLUTION_TEXT.stateSolution;
    derivation.addStep({
      line: createJunction('or', solutions.map(writePoint)),
      comparedLine: system,
      markup: answer?.markup,
      diagram,
      text: solutions.length > 0 ? solutionText : ROOT_TEXT.stateNoSolution,
    });
  }
  addChecks(shownContext, solutions);
  return { derivation, topicIds: TOPIC_IDS, answer };
}
