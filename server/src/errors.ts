import { z } from 'zod';

const STATUS_CODES = {
  invalid_request: 400,
  invalid_token: 401,
  wrong_scope: 403,
  parent_token_expired: 403,
  learner_token_expired: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  invalid_credentials: 401,
  wrong_password: 403,
  email_taken: 409,
  mail_failed: 502,

  wrong_pin: 403,
  profile_locked: 403,
  profile_pending: 403,
  profile_already_active: 409,
  profile_limit_reached: 409,
  self_profile_exists: 409,
  invalid_self_grade: 400,
  resend_cooldown: 429,

  quota_exhausted: 402,
  purchase_invalid: 422,
  purchase_other_account: 409,
  store_unavailable: 502,

  tutor_unavailable: 503,
  session_not_retryable: 409,
  practice_unavailable: 409,
  practice_attempt_required: 409,

  photo_invalid: 422,
  photo_too_large: 413,
  photo_unreadable: 422,
  photo_has_no_problems: 422,
  photo_storage_failed: 503,

  recording_invalid: 422,
  recording_too_short: 422,
  recording_too_long: 413,
  no_speech_detected: 422,
  transcription_unavailable: 503,
  transcription_failed: 502,
  speech_unavailable: 503,
  range_not_satisfiable: 416,
} as const;

export type ErrorCode = keyof typeof STATUS_CODES;

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_CODES) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('For developers. The app translates `code`.'),
    fields: z.array(z.string()).optional().describe('With invalid_request: the rejected fields.'),
    retryAfterSeconds: z
      .int()
      .optional()
      .describe('With rate_limited, profile_locked and resend_cooldown.'),
    remainingAttemptCount: z.int().optional().describe('With wrong_pin.'),
    resetsAt: z.date().optional().describe('With quota_exhausted.'),
  })
  .meta({ id: 'ApiError' });

type ErrorDetails = Omit<z.infer<typeof errorSchema>, 'code' | 'message'>;

/** A refusal that is sent to the client as is. `message` must not contain the user's input. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
  }
}
