export type ModelErrorCode = 'unavailable' | 'rate_limited' | 'invalid_reply' | 'refused';

/** A failed model call. The message is safe to log: it holds no learner text and no reply text. */
export class ModelError extends Error {
  override readonly name = 'ModelError';

  constructor(
    readonly code: ModelErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export type ReplyFault =
  | 'truncated'
  | 'malformed_json'
  | 'schema_mismatch'
  | 'invalid_text'
  | 'invalid_tex'
  | 'equality_chain'
  | 'refuted_step'
  | 'invalid_region';

/** A reply that failed a check. `feedback` tells the model what to correct and is never logged. */
export class RejectedReplyError extends ModelError {
  constructor(
    readonly fault: ReplyFault,
    readonly feedback: string,
  ) {
    super('invalid_reply', `The model's reply was rejected with fault "${fault}".`);
  }
}

export function isRefusal(error: unknown): boolean {
  return error instanceof ModelError && error.code === 'refused';
}
