import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database';
import { problems } from '../../db/schema/problems';
import { sessions } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { getOwnedPhoto } from '../photos/service';
import { needsTutorResponse, screenMessage, type ScreeningContext } from '../safety/screening';
import { getOwnedSession } from '../sessions/session-access';
import { startSession, type NewProblem } from '../sessions/session-lifecycle';
import { replaceSession } from './corrections';
import type { ProblemSubmission, SubmissionResult } from './schemas';

/** Links the problem to the photo region that it names, or to that of the problem that it edits. */
async function createNewProblem(
  executor: QueryExecutor,
  learner: LearnerPrincipal,
  { text, inputKind = 'text', photoId, pageIndex, replacesSessionId }: ProblemSubmission,
): Promise<NewProblem> {
  if (photoId !== undefined && pageIndex !== undefined) {
    const { regions } = await getOwnedPhoto(executor, learner, photoId);
    if (pageIndex >= regions.length) {
      throw new ApiError('not_found', `Photo ${photoId} has no problem at pageIndex ${pageIndex}`);
    }
    return { sourceText: text, inputKind: 'photo', photoId, pageIndex };
  }
  if (replacesSessionId) {
    const { problem } = await getOwnedSession(executor, learner, replacesSessionId);
    return { sourceText: text, inputKind, photoId: problem.photoId, pageIndex: problem.pageIndex };
  }
  return { sourceText: text, inputKind };
}

/** Returns the id of the session that `requestId` has started. Concurrent repeats wait in turn. */
async function findRequestedSessionId(
  transaction: Transaction,
  profileId: string,
  requestId: string,
): Promise<string | null> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${profileId + requestId}))`);
  const [session] = await transaction
    .select({ id: sessions.id })
    .from(problems)
    .innerJoin(sessions, eq(sessions.problemId, problems.id))
    .where(and(eq(problems.profileId, profileId), eq(problems.requestId, requestId)));
  return session?.id ?? null;
}

export async function submitProblem(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  submission: ProblemSubmission,
): Promise<SubmissionResult> {
  const { text, replacesSessionId, requestId } = submission;
  const screening = await screenMessage(context, learner, text);
  if (!needsTutorResponse(screening, text)) return { ...screening, sessionId: null };

  await context.rateLimiter.consume('tutorRequest', learner.profileId);
  const problem = { ...(await createNewProblem(context.database, learner, submission)), requestId };
  const sessionId = await context.database.transaction(async (transaction) => {
    const earlierSessionId =
      requestId && (await findRequestedSessionId(transaction, learner.profileId, requestId));
    if (earlierSessionId) return earlierSessionId;

    const correctedSessionId = replacesSessionId
      ? await replaceSession(transaction, learner, replacesSessionId)
      : null;
    return startSession(transaction, learner, problem, context.clock.getNow(), correctedSessionId);
  });
  return { ...screening, sessionId };
}
