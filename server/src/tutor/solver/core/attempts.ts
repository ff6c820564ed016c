import { MathError, runUnlessMathError } from '../../math/math-error';
import type { DraftSolution } from '../../solution';
import { runUnlessUnsupported } from './template';

/** Returns null for a text that it does not take. */
export type TextSolver = (text: string) => DraftSolution | null;

type Attempt = () => DraftSolution | null;

/** Returns the first solution of `attempts`. With none, throws their last `MathError`, if any. */
export function solveWithFirstAttempt(attempts: Attempt[]): DraftSolution | null {
  let inputError: MathError | null = null;
  for (const attempt of attempts) {
    try {
      const solution = runUnlessUnsupported(attempt);
      if (solution) return solution;
    } catch (error) {
      if (!(error instanceof MathError)) throw error;
      inputError = error;
    }
  }
  if (inputError) throw inputError;
  return null;
}

export function solveFirstText(texts: string[], solve: TextSolver): DraftSolution | null {
  return solveWithFirstAttempt([...new Set(texts)].map((text) => () => solve(text)));
}

/** Wraps `solve` for derived texts, whose faults say nothing about the learner's input. */
export function ignoreInputErrors(solve: TextSolver): TextSolver {
  return (text) => runUnlessMathError(() => solve(text));
}
