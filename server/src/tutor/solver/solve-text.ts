import { normalizeText } from '../input/normalize-text';
import { MathError } from '../math/math-error';
import type { DraftSolution, SolveResult } from '../solution';
import type { SolveRequest } from '../tutor-engine';
import { solveWithFirstAttempt } from './core/attempts';
import { solveRequest } from './solve-request';
import { translateRequest } from './translation/translate-request';

/** Returns the first method's solution, refuted steps included. Throws `MathError` for bad input. */
export function draftSolution({ text, language, grade }: SolveRequest): DraftSolution | null {
  const learner = { language, grade };
  const normalizedText = normalizeText(text, language);
  return solveWithFirstAttempt([
    () => solveRequest(normalizedText, text, learner),
    () => {
      const englishText = translateRequest(normalizedText);
      return englishText ? solveRequest(englishText, englishText, learner) : null;
    },
  ]);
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
