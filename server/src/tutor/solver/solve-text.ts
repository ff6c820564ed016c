import { normalizeText } from '../input/normalize-text';
import type { Learner } from '../learner';
import { MathError } from '../math/math-error';
import type { DraftSolution, SolveResult } from '../solution';
import type { SolveRequest } from '../tutor-engine';
import { solveFirstText, solveWithFirstAttempt, type TextSolver } from './core/attempts';
import { rejectPartialAnswer, solveRequest } from './solve-request';
import { solveLabelled } from './structure/labelled-parts';
import { solveCompletely, solveStructured } from './structure/solve-structured';
import { translateRequest } from './translation/translate-request';
import { hasAmbiguousRadicand } from './wording/root-scope';

/**
 * Tries a text as a whole and then taken apart. Its English translation comes first, because the
 * English readers know more of the words that change a request.
 */
function solveInAnyLanguage(typedText: string, learner: Learner): DraftSolution | null {
  const { language } = learner;
  const text = normalizeText(typedText, language);
  if (hasAmbiguousRadicand(typedText, text)) return null;
  const englishText = translateRequest(text) ?? text;
  const solveQuestion: TextSolver = (question) =>
    solveRequest(question, question === text ? typedText : question, learner);
  const solveInBothLanguages = (solve: TextSolver): DraftSolution | null =>
    solveFirstText([englishText, text], (request) => {
      const solution = solve(request);
      // The translation also shows which words the readers of the original language have skipped.
      return request === englishText
        ? solution
        : rejectPartialAnswer(solution, englishText, learner);
    });
  return solveWithFirstAttempt([
    () => solveInBothLanguages((request) => solveCompletely(request, solveQuestion, language)),
    () => solveInBothLanguages((request) => solveStructured(request, solveQuestion, language)),
  ]);
}

/** Returns the first method's solution, refuted steps included. Throws `MathError` for bad input. */
export function draftSolution({ text, language, grade }: SolveRequest): DraftSolution | null {
  return solveLabelled(text, (part) => solveInAnyLanguage(part, { language, grade }), language);
}

/** Solves `request.text` by rules. A solution with a refuted step is never returned. */
export function solveText(request: SolveRequest): SolveResult<DraftSolution> {
  const startTime = performance.now();
  try {
    const solution = draftSolution(request);
    if (!solution || solution.steps.some((step) => step.verification === 'refuted')) {
      return { status: 'unsupported' };
    }
    return { status: 'solved', solution, solveDurationMs: performance.now() - startTime };
  } catch (error) {
    if (!(error instanceof MathError)) throw error;
    return error.reason === 'unsupported'
      ? { status: 'unsupported' }
      : { status: 'invalid', reason: error.reason };
  }
}
