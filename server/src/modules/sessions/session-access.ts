import { and, eq, sql } from 'drizzle-orm';
import { cachePreparedQuery, type QueryExecutor } from '../../db/database';
import { problems } from '../../db/schema/problems';
import { profiles } from '../../db/schema/profiles';
import { sessions, steps, type SessionRow, type StepRow } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import type { Principal } from '../accounts/access-tokens';

export interface SessionRecord {
  session: SessionRow;
  problem: typeof problems.$inferSelect;
  /** Null once the profile is deleted. */
  accountId: string | null;
}

const getSessionQuery = cachePreparedQuery((executor) =>
  executor
    .select({ session: sessions, problem: problems, accountId: profiles.accountId })
    .from(sessions)
    .innerJoin(problems, eq(problems.id, sessions.problemId))
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session'),
);

const getStepsQuery = cachePreparedQuery((executor) =>
  executor
    .select()
    .from(steps)
    .where(eq(steps.sessionId, sql.placeholder('sessionId')))
    .orderBy(steps.index)
    .prepare('select_steps'),
);

/** Checks no access. A request must use `getOwnedSession`. */
export async function findSession(
  executor: QueryExecutor,
  sessionId: string,
): Promise<SessionRecord | undefined> {
  const [record] = await getSessionQuery(executor).execute({ sessionId });
  return record;
}

/** A learner owns their profile's sessions, and a parent those of the whole account. */
function isOwner(principal: Principal, { session, accountId }: SessionRecord): boolean {
  return principal.scope === 'learner'
    ? principal.profileId === session.profileId
    : principal.accountId === accountId;
}

/** Throws `not_found` unless the session exists and `principal` may read it. */
export async function getOwnedSession(
  executor: QueryExecutor,
  principal: Principal,
  sessionId: string,
): Promise<SessionRecord> {
  const record = await findSession(executor, sessionId);
  if (record && isOwner(principal, record)) return record;
  throw new ApiError('not_found', `Session ${sessionId} was not found`);
}

export function listStepRows(executor: QueryExecutor, sessionId: string): Promise<StepRow[]> {
  return getStepsQuery(executor).execute({ sessionId });
}

export async function getStepRow(
  executor: QueryExecutor,
  sessionId: string,
  stepIndex: number,
): Promise<StepRow> {
  const [step] = await executor
    .select()
    .from(steps)
    .where(and(eq(steps.sessionId, sessionId), eq(steps.index, stepIndex)));
  if (!step) throw new ApiError('not_found', `Session ${sessionId} has no step ${stepIndex}`);
  return step;
}
