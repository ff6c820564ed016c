import { MathError } from '../../math/math-error';
import type { DraftSolution } from '../../solution';
import { runUnlessUnsupported } from './template';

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
