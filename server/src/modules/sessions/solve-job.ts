import { z } from 'zod';
import type { AppContext } from '../../context';
import type { FailureCode } from '../../db/schema/sessions';
import type { SolveOptions, SolveRequest } from '../../tutor/tutor-engine';
import { getAnonymousLearner } from '../tutor-call';
import { findSession, type SessionRecord } from './session-access';
import {
  completeSession,
  enqueueSolve,
  failOverdueSessions,
  failSession,
  MODEL_TASK_NAME,
  SOLVER_TASK_NAME,
  type SolveAttempt,
} from './session-lifecycle';

const solveAttemptSchema = z.object({ id: z.uuid(), attempt: z.int() });

type SolveContext = Pick<
  AppContext,
  'database' | 'clock' | 'logger' | 'tutorEngine' | 'photoStorage' | 'jobRunner'
>;

async function createSolveRequest(
  { tutorEngine, photoStorage }: SolveContext,
  { session, problem }: SessionRecord,
  { skipsModel }: SolveOptions,
): Promise<SolveRequest> {
  const request = { ...getAnonymousLearner(session), text: problem.sourceText };
  if (skipsModel || !problem.photoId || !tutorEngine.capabilities.vision) return request;
  const image = await photoStorage.readPhoto({ profileId: problem.profileId, id: problem.photoId });
  return image ? { ...request, image } : request;
}

/** Stores the solution and resolves to null, or resolves to the reason that there is none. */
async function solveAndStore(
  context: SolveContext,
  record: SessionRecord,
  options: SolveOptions,
): Promise<FailureCode | null> {
  const { database, clock, logger, tutorEngine } = context;
  // The timeout includes the time that the job spent in the queue.
  const remainingMs = record.session.deadlineAt.getTime() - clock.getNow().getTime();
  if (remainingMs <= 0) return 'timeout';

  const signal = AbortSignal.timeout(remainingMs);
  try {
    const request = await createSolveRequest(context, record, options);
    const result = await tutorEngine.solveProblem(request, signal, options);
    if (result.status === 'invalid') return result.reason;
    if (result.status !== 'solved') return result.status;
    await database.transaction((transaction) =>
      completeSession(transaction, record.session, result.solution),
    );
    return null;
  } catch (error) {
    logger.error({ err: error, sessionId: record.session.id }, 'Solve failed');
    return signal.aborted ? 'timeout' : 'tutor_error';
  }
}

async function runSolveJob(
  context: SolveContext,
  solveAttempt: SolveAttempt,
  options: SolveOptions,
): Promise<void> {
  const record = await findSession(context.database, solveAttempt.id);
  if (record?.session.status !== 'solving' || record.session.attempt !== solveAttempt.attempt)
    return;

  const failureCode = await solveAndStore(context, record, options);
  if (!failureCode) return;
  if (
    failureCode === 'unsupported' &&
    options.skipsModel &&
    context.tutorEngine.capabilities.model
  ) {
    return enqueueSolve(context.database, MODEL_TASK_NAME, solveAttempt);
  }
  await context.database.transaction((transaction) =>
    failSession(transaction, solveAttempt, failureCode),
  );
}

export function registerSolveTasks(context: SolveContext): void {
  const { jobRunner, database, clock } = context;
  jobRunner.addTask(
    SOLVER_TASK_NAME,
    solveAttemptSchema,
    (solveAttempt) => runSolveJob(context, solveAttempt, { skipsModel: true }),
    'solver',
  );
  jobRunner.addTask(MODEL_TASK_NAME, solveAttemptSchema, (solveAttempt) =>
    runSolveJob(context, solveAttempt, { skipsModel: false }),
  );
  // Refunds the solves that a killed process was running, even if nobody reads their sessions.
  jobRunner.addScheduledTask('fail_overdue_sessions', '* * * * *', () =>
    failOverdueSessions(database, clock.getNow()),
  );
}
