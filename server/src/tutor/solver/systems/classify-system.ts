import { SYSTEM_CLASSES } from '../../locales/systems/answer-words';
import type { Junction } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getAnswer } from '../core/join-answers';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { isEquation } from '../core/statements';
import { SOLVE_WORD } from '../equations/prose/solving-request';
import { getDegree } from '../polynomials/polynomial';
import { readEquationRow } from './reduce-system';
import { solveSystem, type SystemMethod } from './solve-system';

const CLASSIFY = createInstruction(
  `classify, number of solutions, clasifica, número de soluciones, 解的个数, हलों की संख्या`,
);
const SYSTEM = createInstruction('system, systems, linear, to, sistema, 方程组, निकाय');
const SOLUTION_COUNTS = { inconsistent: '0', independent: '1', dependent: 'Infinity' };

/** Solves a linear system, and answers with its number of solutions and its class. */
export function classifySystem(
  system: Junction,
  problem: Problem,
  method?: SystemMethod,
  includesSolution = false,
): MethodResult | null {
  const isLinear = system.parts.every(
    (part) => isEquation(part) && getDegree(readEquationRow(part)) === 1,
  );
  const result = isLinear ? solveSystem(system, problem, method) : null;
  if (!result) return null;
  const solution = getAnswer(result);
  if (solution.values.some((value) => value !== 'true' && /[a-z]/i.test(value))) return null;
  const consistentClass = solution.values[0] === 'true' ? 'dependent' : 'independent';
  const systemClass = solution.values.length === 0 ? 'inconsistent' : consistentClass;
  const text = SYSTEM_CLASSES[systemClass][problem.learner.language];
  if (!includesSolution)
    return { ...result, answer: { values: [SOLUTION_COUNTS[systemClass]], text, markup: null } };
  const solutionText =
    systemClass === 'inconsistent'
      ? ''
      : `; ${formatText(result.derivation.line, problem.learner.language)}`;
  return {
    ...result,
    answer: { values: solution.values, text: text + solutionText, markup: null },
  };
}

export const CLASSIFY_SYSTEM_METHOD: LineMethod = {
  instructions: [CLASSIFY, SYSTEM],
  solveLine: (problem) =>
    problem.line.kind === 'and' && problem.hasInstruction(CLASSIFY)
      ? classifySystem(problem.line, problem, undefined, SOLVE_WORD.test(problem.sourceText))
      : null,
};
