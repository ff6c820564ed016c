import type { Diagram } from '../../diagrams/diagram-schema';
import type { Learner } from '../../learner';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { INFINITELY_MANY_SOLUTIONS } from '../../locales/systems/answer-words';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import { createEquation, createVariable } from '../../math/builders';
import type { Junction, Relation, Statement } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { getVariables } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { Derivation } from '../core/derivation';
import { createFunctionGraph } from '../core/function-graph';
import type { MethodResult } from '../core/method';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import {
  formatAssignments,
  substituteAssignments,
  type Assignments,
} from '../equations/assignments';
import { findCandidateRoots } from '../equations/find-roots';
import { sortRoots } from '../equations/solve-equation';
import { createJunction, requireValue, startCase } from '../equations/strategy';
import {
  collectPowers,
  getDegree,
  getPolynomialVariables,
  scalePolynomial,
} from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { RADICAL_RULES } from '../radicals/rules';
import { solveByCramersRule, solveByInverseMatrix, solveByRowReduction } from './matrix-methods';
import {
  addConsequence,
  concludeInconsistent,
  getLinearCoefficient,
  isSolvedFor,
  readEquationRow,
  reduceByElimination,
  reduceBySubstitution,
  type Solutions,
  type SystemContext,
} from './reduce-system';

export type SystemMethod =
  'substitution' | 'elimination' | 'graphing' | 'rowReduction' | 'cramer' | 'inverseMatrix';

const MATRIX_METHODS: Partial<Record<SystemMethod, typeof solveByRowReduction>> = {
  rowReduction: solveByRowReduction,
  cramer: solveByCramersRule,
  inverseMatrix: solveByInverseMatrix,
};

const isLinear = (equation: Relation): boolean => getDegree(readEquationRow(equation)) <= 1;

function solveLastEquation(
  { derivation }: SystemContext,
  equation: Relation,
  variable: string,
): Assignments[] {
  if (derivation.line !== equation) startCase(derivation, equation);
  return sortRoots(findCandidateRoots(derivation, variable)).map(
    (root) => new Map([[variable, root]]),
  );
}

function substituteBack(
  context: SystemContext,
  pivot: Relation,
  variable: string,
  known: Assignments,
): Assignments[] {
  const step = {
    line: substituteAssignments(pivot, known),
    changedNodes: [...known.values()],
    text: SYSTEM_TEXT.substituteBack,
    parameters: { variable, equation: pivot, values: formatAssignments(known) },
  };
  const premises = createJunction('and', [pivot, writePoint(known)]);
  addConsequence({ ...context, system: premises }, step);
  applyRules(context.derivation, RADICAL_RULES);
  return sortRoots(findCandidateRoots(context.derivation, variable)).map(
    (root) => new Map([...known, [variable, root]]),
  );
}

function solveEquations(
  context: SystemContext,
  equations: Relation[],
  variables: string[],
  method: SystemMethod,
): Solutions {
  const relation = equations.find((equation) => getDegree(readEquationRow(equation)) === 0);
  if (relation) return concludeInconsistent(context, relation);
  const [first, ...others] = equations.filter((equation) => readEquationRow(equation).length > 0);
  if (!first) return 'infinite';
  if (others.length === 0) {
    const [variable, ...otherVariables] = variables;
    return variable && otherVariables.length === 0
      ? solveLastEquation(context, first, variable)
      : 'infinite';
  }
  const [preferred, fallback] =
    method === 'elimination'
      ? [reduceByElimination, reduceBySubstitution]
      : [reduceBySubstitution, reduceByElimination];
  const rows = [first, ...others];
  const {
    variable,
    pivot,
    equations: reduced,
  } = requireValue(
    preferred(context, rows) ?? fallback(context, rows),
    'a variable that can be removed',
  );
  const solutions = solveEquations(
    context,
    reduced,
    variables.filter((name) => name !== variable),
    method,
  );
  return solutions === 'infinite'
    ? solutions
    : solutions.flatMap((known) => substituteBack(context, pivot, variable, known));
}

function writePoint(point: Assignments): Statement {
  const entries = [...point].sort(([first], [second]) => first.localeCompare(second));
  return createJunction(
    'and',
    entries.map(([name, value]) => createEquation(createVariable(name), value)),
  );
}

function formatPoint(point: Assignments, variables: string[], format: typeof formatAscii): string {
  return `(${variables.map((name) => format(requireValue(point.get(name), `a value of ${name}`))).join(', ')})`;
}

/** Returns `equation` solved for `variable`, or null unless it is linear in it with a constant coefficient. */
export function writeSolvedFor(equation: Relation, variable: string): Relation | null {
  const row = readEquationRow(equation);
  const coefficient = getLinearCoefficient(row, variable);
  const [rest = []] = collectPowers(row, variable);
  return (
    coefficient &&
    createEquation(
      createVariable(variable),
      writePolynomial(scalePolynomial(rest, coefficient.inverse().neg())),
    )
  );
}

function createSystemGraph(
  equations: Relation[],
  variables: string[],
  points: Assignments[],
): Diagram | undefined {
  const solved = equations.flatMap((equation) => writeSolvedFor(equation, 'y') ?? []);
  if (variables.join() !== 'x,y' || solved.length < equations.length) return undefined;
  const markers = points.map((point) => {
    const [x = NaN, y = NaN] = variables.map((name) =>
      evaluateNumeric(substituteAssignments(createVariable(name), point)),
    );
    return { x, y, label: formatPoint(point, variables, formatText), isOpen: false };
  });
  return createFunctionGraph({
    variable: 'x',
    curves: solved.map(({ right }) => ({ expression: right })),
    markers,
  });
}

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

/** Solves two or three polynomial equations in as many variables; three must be linear. */
export function solveSystem(
  system: Junction,
  learner: Learner,
  requestedMethod: SystemMethod | undefined,
): MethodResult | null {
  const equations = system.parts.filter(
    (part) => part.kind === 'relation' && part.operator === '=',
  ) as Relation[];
  const variables = getVariables(system);
  if (
    equations.length !== system.parts.length ||
    equations.length !== variables.length ||
    variables.length > 3
  )
    return null;
  if (equations.every(({ left, right }) => left.kind === 'variable' && readNumeral(right)))
    return null;
  const isLinearSystem = equations.every(isLinear);
  if (
    (!isLinearSystem && variables.length > 2) ||
    getPolynomialVariables(equations.flatMap(readEquationRow)).length < variables.length
  )
    return null;
  const hasSolvedEquation = equations.some((equation) =>
    variables.some((name) => isSolvedFor(equation, name)),
  );
  const method =
    requestedMethod ?? (hasSolvedEquation || !isLinearSystem ? 'substitution' : 'elimination');

  let context: SystemContext = { derivation: new Derivation(learner, system), system };
  const solveByMatrix = MATRIX_METHODS[method];
  if (solveByMatrix && !isLinearSystem) return null;
  const solutions =
    solveByMatrix?.(context, equations, variables) ??
    solveEquations(context, equations, variables, method);
  const topicIds: MethodResult['topicIds'] = ['systems-of-equations'];
  const diagram = createSystemGraph(
    equations,
    variables,
    solutions === 'infinite' ? [] : solutions,
  );
  if (solutions === 'infinite') {
    if (!isLinearSystem) return null;
    context.derivation.addStep({
      markup: '0 = 0',
      diagram,
      text: SYSTEM_TEXT.dependent,
    });
    return {
      derivation: context.derivation,
      topicIds,
      answer: {
        values: ['true'],
        text: INFINITELY_MANY_SOLUTIONS[learner.language],
        markup: null,
        isRounded: true,
      },
    };
  }
  if (
    solutions.some(
      (point) => evaluateClosedStatement(substituteAssignments(system, point)) !== true,
    )
  )
    return null;

  const isReadFromGraph =
    method === 'graphing' && isLinearSystem && solutions.length === 1 && diagram !== undefined;
  if (isReadFromGraph) {
    context = { derivation: new Derivation(learner, system), system };
    addGraphingSteps(context, equations);
  }
  const { derivation } = context;
  const line = createJunction('or', solutions.map(writePoint));
  const markup =
    solutions.length > 1
      ? solutions
          .map((point) => `\\left${formatPoint(point, variables, formatTex).slice(0, -1)}\\right)`)
          .join(',\\quad ')
      : undefined;
  if (solutions.length > 0 || !isLinearSystem) {
    const text = isReadFromGraph
      ? SYSTEM_TEXT.readIntersection
      : solutions.length > 0
        ? SYSTEM_TEXT.stateSolution
        : ROOT_TEXT.stateNoSolution;
    derivation.addStep({ line, comparedLine: system, markup, diagram, text });
  }
  for (const point of solutions) {
    derivation.addStep({
      claim: substituteAssignments(system, point),
      changedNodes: [...point.values()],
      text: SYSTEM_TEXT.checkSolution,
      parameters: { values: formatAssignments(point) },
    });
  }
  if (!markup) return { derivation, topicIds };
  const values = solutions.flatMap((point) =>
    variables.map((name) => formatAscii(substituteAssignments(createVariable(name), point))),
  );
  const text = `(${variables.join(', ')}) = ${solutions.map((point) => formatPoint(point, variables, formatText)).join(', ')}`;
  return { derivation, topicIds, answer: { values, text, markup } };
}
