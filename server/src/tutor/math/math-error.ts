import type { InvalidReason } from '../solution';

/** Stops parsing or solving. `unsupported` means that the text is outside the solver's scope. */
export class MathError extends Error {
  constructor(
    readonly reason: InvalidReason | 'unsupported',
    message: string,
  ) {
    super(message);
    this.name = 'MathError';
  }
}

/** Returns the result of `run`, or null when it throws a `MathError` of any reason. */
export function runUnlessMathError<Result>(run: () => Result): Result | null {
  try {
    return run();
  } catch (error) {
    if (error instanceof MathError) return null;
    throw error;
  }
}
