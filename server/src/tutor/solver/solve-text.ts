import { isSpanishText } from '../input/detect-spanish';
import { normalizeText } from '../input/normalize-text';
import type { Learner } from '../learner';
import { MathError } from '../math/math-error';
import type { DraftSolution, SolveResult } from '../solution';
import type { SolveRequest } from '../tutor-engine';
import { solveWithFirstAttempt, type TextSolver } from './core/attempts';
import { solveRequest } from './solve-request';
import { solveLabelled } from './structure/labelled-parts';
import { solveCompletely, solveStructured } from './structure/solve-structured';
import { translateRequest } from './translation/translate-request';

/** Tries a text and its English translation, first as a whole and then taken apart. */
function solveInAnyLanguage(typedText: string, learner: Learner): DraftSolution | null {
  const { language } = learner;
  const text = normalizeText(typedText, language);
  const solveQuestion: TextSolver = (question) =>
    solveRequest(question, question === text ? typedText : question, learner);
  const solveWhole: TextSolver = (request) => solveCompletely(request, solveQuestion, language);
  const solveInParts: TextSolver = (request) => solveStructured(request, solveQuestion, language);
  const solveTranslation = (solve: TextSolver): DraftSolution | null => {
    const englishText = translateRequest(text);
    return englishText ? solve(englishText) : null;
  };
  const wholeAttempts = [() => solveWhole(text), () => solveTranslation(solveWhole)];
  return solveWithFirstAttempt([
    // The English readers know more of the words that change a request than the Spanish ones do.
    ...(isSpanishText(text, 'en') ? wholeAttempts.toReversed() : wholeAttempts),
    () => solveTranslation(solveInParts),
    () => solveInParts(text),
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
