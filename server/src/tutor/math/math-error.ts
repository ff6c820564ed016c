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
