/** The transitions between `solving`, `done` and `failed`, with their quota charges and refunds. */
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { addMilliseconds, SECOND_MS } from '../../clock';
import { getOnlyRow, type Database, type QueryExecutor, type Transaction } from '../../db/database';
import { problems } from '../../db/schema/problems';
import { profiles } from '../../db/schema/profiles';
import { sessions, steps, type FailureCode, type SessionRow } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Solution } from '../../tutor/solution';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { startTopics } from '../learning-path/service';
import { refundSolve, reserveSolve } from '../subscriptions/solve-quota';
import { TUTOR_TIMEOUT_MS } from '../tutor-call';
import { notifySessionChanged } from './session-notifications';

export const SOLVER_TASK_NAME = 'solve_by_rules';
export const MODEL_TASK_NAME = 'solve_by_model';
export const RETRYABLE_FAILURE_CODES: FailureCode[] = ['timeout', 'tutor_error'];

/** The time that a job has after its deadline to store its own result. */
const DEADLINE_GRACE_MS = 3 * SECOND_MS;

/** The job itself rejects only when the database is unreachable. */
const SOLVE_JOB_MAX_ATTEMPTS = 3;

export type SolveAttempt = Pick<SessionRow, 'id' | 'attempt'>;

export type NewProblem = Pick<
  typeof problems.$inferInsert,
  'inputKind' | 'sourceText' | 'photoId' | 'pageIndex' | 'requestId'
>;

function matchRunningAttempt({ id, attempt }: SolveAttempt): SQL | undefined {
  return and(eq(sessions.id, id), eq(sessions.attempt, attempt), eq(sessions.status, 'solving'));
}

export function enqueueSolve(
  executor: QueryExecutor,
  taskName: typeof SOLVER_TASK_NAME | typeof MODEL_TASK_NAME,
  { id, attempt }: SolveAttempt,
): Promise<void> {
  return enqueueJob(executor, taskName, { id, attempt }, { maxAttempts: SOLVE_JOB_MAX_ATTEMPTS });
}

/**
 * Stores the problem, enqueues its solve and returns the session's id. It charges the quota unless
 * `correctedSessionId` names the misread session that it corrects.
 */
export async function startSession(
  transaction: Transaction,
  { accountId, profileId, language, grade }: LearnerPrincipal,
  problem: NewProblem,
  now: Date,
  correctedSessionId: string | null = null,
): Promise<string> {
  const quotaPeriodEnd = correctedSessionId
    ? null
    : await reserveSolve(transaction, accountId, now);
  const { problemId } = await transaction
    .insert(problems)
    .values({ ...problem, profileId, createdAt: now })
    .returning({ problemId: problems.id })
    .then(getOnlyRow);
  const solveAttempt = await transaction
    .insert(sessions)
    .values({
      problemId,
      profileId,
      language,
      grade,
      quotaPeriodEnd,
      correctedSessionId,
      createdAt: now,
      deadlineAt: addMilliseconds(now, TUTOR_TIMEOUT_MS),
    })
    .returning({ id: sessions.id, attempt: sessions.attempt })
    .then(getOnlyRow);
  await enqueueSolve(transaction, SOLVER_TASK_NAME, solveAttempt);
  return solveAttempt.id;
}

/** Solves a failed session again, at no charge. A repeated request changes nothing. */
export async function restartSession(
  transaction: Transaction,
  session: SessionRow,
  now: Date,
): Promise<void> {
  if (session.failureCode && !RETRYABLE_FAILURE_CODES.includes(session.failureCode)) {
    const message = `A session with failureCode ${session.failureCode} cannot be retried`;
    throw new ApiError('session_not_retryable', message);
  }
  const [solveAttempt] = await transaction
    .update(sessions)
    .set({
      status: 'solving',
      failureCode: null,
      endedAt: null,
      attempt: sql`${sessions.attempt} + 1`,
      deadlineAt: addMilliseconds(now, TUTOR_TIMEOUT_MS),
    })
    .where(and(eq(sessions.id, session.id), inArray(sessions.failureCode, RETRYABLE_FAILURE_CODES)))
    .returning({ id: sessions.id, attempt: sessions.attempt });
  if (!solveAttempt) return;
  await enqueueSolve(transaction, SOLVER_TASK_NAME, solveAttempt);
  await notifySessionChanged(transaction, session.id);
}

/** Stores the solution and adds its topics to the path, unless the attempt has already ended. */
export async function completeSession(
  transaction: Transaction,
  solveAttempt: SolveAttempt,
  solution: Solution,
): Promise<void> {
  const { subject, topicIds, problemSvg } = solution;
  const { values, text, checkText, verification, svg } = solution.answer;
  const [session] = await transaction
    .update(sessions)
    .set({
      status: 'done',
      subject,
      topicIds,
      problemSvg,
      answer: { values, text, checkText, verification },
      answerSvg: svg,
    })
    .where(matchRunningAttempt(solveAttempt))
    .returning({ id: sessions.id, profileId: sessions.profileId });
  if (!session) return;

  await transaction
    .insert(steps)
    .values(solution.steps.map((step, index) => ({ ...step, sessionId: session.id, index })));
  await startTopics(transaction, session.profileId, topicIds);
  await notifySessionChanged(transaction, session.id);
}

/** Marks the session failed and refunds its solve, unless the attempt has already ended. */
export async function failSession(
  transaction: Transaction,
  solveAttempt: SolveAttempt,
  failureCode: FailureCode,
): Promise<void> {
  const [charge] = await transaction
    .select({ accountId: profiles.accountId, quotaPeriodEnd: sessions.quotaPeriodEnd })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(matchRunningAttempt(solveAttempt))
    .for('no key update', { of: sessions });
  if (!charge) return;

  await transaction
    .update(sessions)
    .set({ status: 'failed', failureCode, quotaPeriodEnd: null })
    .where(eq(sessions.id, solveAttempt.id));
  if (charge.accountId) await refundSolve(transaction, charge.accountId, charge.quotaPeriodEnd);
  await notifySessionChanged(transaction, solveAttempt.id);
}

/** True when the session's job should have ended by `now`, so its process must have died. */
export function isSessionOverdue({ status, deadlineAt }: SessionRow, now: Date): boolean {
  return status === 'solving' && deadlineAt <= addMilliseconds(now, -DEADLINE_GRACE_MS);
}

export async function failOverdueSessions(database: Database, now: Date): Promise<void> {
  const cutoff = addMilliseconds(now, -DEADLINE_GRACE_MS);
  const solveAttempts = await database
    .select({ id: sessions.id, attempt: sessions.attempt })
    .from(sessions)
    .where(and(eq(sessions.status, 'solving'), lte(sessions.deadlineAt, cutoff)));
  for (const solveAttempt of solveAttempts) {
    await database.transaction((transaction) => failSession(transaction, solveAttempt, 'timeout'));
  }
}
