import { SECOND_MS } from '../clock';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { Learner } from '../tutor/learner';

export const TUTOR_TIMEOUT_MS = 30 * SECOND_MS;

/** Copies only the fields that the tutor may receive, so that no identifier reaches a model. */
export function getAnonymousLearner({ language, grade }: Learner): Learner {
  return { language, grade };
}

/** Runs `call` with the tutor's timeout, and converts any failure to `tutor_unavailable`. */
export async function callTutor<Result>(
  { logger }: Pick<AppContext, 'logger'>,
  call: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await call(AbortSignal.timeout(TUTOR_TIMEOUT_MS));
  } catch (error) {
    logger.error({ err: error }, 'Tutor call failed');
    throw new ApiError('tutor_unavailable', `The tutor failed or exceeded ${TUTOR_TIMEOUT_MS} ms`);
  }
}
