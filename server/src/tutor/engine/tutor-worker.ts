/** The entry of the tutor's worker threads. Each export is a task that takes one argument. */
import type { Language } from '../learner';
import { generateSolverPractice } from '../practice/generate-practice';
import type { DraftSolution, Solution, SolveResult } from '../solution';
import { getProblemMarkup } from '../solver/problem-markup';
import { solveText } from '../solver/solve-text';
import type { PracticeProblem, PracticeRequest, SolveRequest } from '../tutor-engine';
import { renderMarkup, renderSolution } from './render-solution';

export { isAnswerKeyRefuted, verifySolution } from '../model/verify-reply';
export { findTexError } from '../notation/render-notation';
export { checkLine } from '../practice/check-line';
export { listGeneratorTopicIds } from '../practice/generate-practice';
export { gradeAnswer } from '../practice/grade-answer';
export { renderMarkup };

export function solveProblem(request: SolveRequest): SolveResult {
  const result = solveText(request);
  if (result.status !== 'solved') return result;
  return { ...result, solution: renderSolution(result.solution, request.language) };
}

export function renderDraft(request: { draft: DraftSolution; language: Language }): Solution {
  return renderSolution(request.draft, request.language);
}

export function renderProblem(request: SolveRequest): string | null {
  return renderMarkup(getProblemMarkup(request));
}

export function generatePractice(request: PracticeRequest): PracticeProblem {
  const { markup, ...problem } = generateSolverPractice(request);
  return { ...problem, svg: renderMarkup(markup) };
}

/**
 * A refused text runs every method and fallback pass. V8 compiles a pattern on first use, once for
 * Latin-1 strings and once for others, so one of the refused texts has a "√".
 */
const WARM_UP_TEXTS = [
  '2(x + 3) = 14',
  '3/4 + 1/6',
  'Hi! Sam has 12 pens. Find the slope if x = 3, and explain why he shares them.',
  'Hi! Sam has 12 pens. Find the slope if x = √3, and explain why he shares them.',
];

// A thread accepts tasks only after this module has loaded, so no learner waits for a cold solver.
for (const text of WARM_UP_TEXTS) {
  solveProblem({ text, language: 'en', grade: '7' });
}
