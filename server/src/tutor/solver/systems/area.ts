import { formatText } from '../../math/format-text';
import { getVariables } from '../../math/tree';
import type { Area, LineMethod, MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { supportNumberForms } from '../equations/number-forms';
import { NUMBERED_EQUATIONS } from '../equations/prose/reword-text';
import {
  asksForSolutions,
  getNamedParameters,
  getNamedUnknowns,
  getRequestedStatement,
  readSolvingRequest,
  SOLVE_WORD,
  SOLVING_KEYWORDS,
  STATEMENT_OPERANDS,
} from '../equations/prose/solving-request';
import { supportRestrictions } from '../equations/restrictions';
import { createMonomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { solveAugmentedMatrix, writeAugmentedMatrix } from './augmented-matrices';
import { CLASSIFY_SYSTEM_METHOD, classifySystem } from './classify-system';
import { SYSTEM_METHODS, SYSTEM_WORDS } from './instructions';
import { solveLiteralSystem } from './literal-systems';
import { findNumberPair } from './number-pairs';
import { addParticularSolutions, selectVariable, writeVectorSolution } from './solution-forms';
import { solveSystem, type SystemMethod } from './solve-system';

const METHOD_DESCRIPTION = /\bby [a-z]+ing\b|\bfirst\b|\bthen\b|\band solve/i;
const SEPARATE_EQUATIONS = /\bequation for\b|\b(?:each|both)(?: of the)? equations/i;
const SOLUTION_REQUEST = /\bfind (?:all|the|its) solution/i;
const METHOD_NAMES = Object.keys(SYSTEM_METHODS) as SystemMethod[];

/** The line reader takes the number of an equation for a factor, so numbered ones are read as prose. */
const SYSTEM_METHOD: LineMethod = {
  instructions: [SYSTEM_WORDS, ...Object.values(SYSTEM_METHODS)],
  solveLine: (problem) =>
    problem.line.kind === 'and' && !NUMBERED_EQUATIONS.test(problem.sourceText)
      ? solveSystem(
          problem.line,
          problem,
          METHOD_NAMES.find((name) => problem.hasInstruction(SYSTEM_METHODS[name])),
        )
      : null,
};

function solveSystemRequest(problem: Problem): MethodResult | null {
  const request = readSolvingRequest(problem);
  const line = request && getRequestedStatement(request);
  if (!request || line?.kind !== 'and') return null;
  const allowedKeywords = [
    ...METHOD_NAMES,
    ...SOLVING_KEYWORDS,
    'classify',
    'count',
    'doNotSolve',
    'systemClass',
    'intersection',
    'particularSolutions',
    'vectorForm',
    'decision',
  ] as const;
  if (!request.hasOnly(allowedKeywords, STATEMENT_OPERANDS)) return null;
  const method = METHOD_NAMES.find((name) => request.hasKeyword(name));
  const variables = getVariables(line);
  const unknowns = getNamedUnknowns(request);
  const parameters = getNamedParameters(request);
  if (!unknowns.every((name) => variables.includes(name))) return null;
  if (request.hasKeyword('classify', 'count', 'systemClass') && !request.hasKeyword('vectorForm')) {
    // A named letter, as in "for which values of k", is a parameter.
    if (unknowns.length > 0 && unknowns.length < variables.length) return null;
    const asksForSolution =
      [SOLVE_WORD, SOLUTION_REQUEST].some((pattern) => pattern.test(problem.sourceText)) &&
      !request.hasKeyword('doNotSolve');
    return classifySystem(line, problem, method, asksForSolution);
  }
  if (
    request.hasKeyword('doNotSolve', 'decision') ||
    !(asksForSolutions(problem) || unknowns.length > 0 || request.hasKeyword('intersection'))
  )
    return null;
  if (
    variables.length > 2 &&
    line.parts.length === 2 &&
    (parameters.length > 0 || unknowns.length === 2)
  ) {
    return solveLiteralSystem(
      line,
      problem,
      unknowns.length > 0 ? unknowns : variables.filter((name) => !parameters.includes(name)),
    );
  }
  const result = solveSystem(line, problem, method);
  if (!result) return null;
  const unknown = getOnlyItem(unknowns);
  if (unknown && (parameters.length > 0 || SEPARATE_EQUATIONS.test(problem.sourceText)))
    return null;
  // In "by substituting for y", the letter belongs to the method.
  if (unknown && !METHOD_DESCRIPTION.test(problem.sourceText))
    return selectVariable(result, unknown);
  if (request.hasKeyword('vectorForm')) return writeVectorSolution(result, line);
  return request.hasKeyword('particularSolutions') ? addParticularSolutions(result, line) : result;
}

const BASE_AREA: Area = {
  lineMethods: [SYSTEM_METHOD, CLASSIFY_SYSTEM_METHOD],
  textMethods: [solveAugmentedMatrix, writeAugmentedMatrix, solveSystemRequest, findNumberPair],
  generators: {
    'systems-of-equations'(random) {
      const [x, y] = [random.pickNonZero(6), random.pickNonZero(6)];
      const formatRow = (a: number, b: number): string =>
        `${formatText(writePolynomial([createMonomial(a, { x: 1 }), createMonomial(b, { y: 1 })]))} = ${a * x + b * y}`;
      return `${formatRow(random.pickInteger(1, 4), random.pickInteger(1, 3))}; ${formatRow(random.pickInteger(1, 3), -1)}`;
    },
  },
};

export const SYSTEMS_AREA: Area = supportRestrictions(supportNumberForms(BASE_AREA));
