import { and, eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database';
import { problems } from '../../db/schema/problems';
import { profiles } from '../../db/schema/profiles';
import { sessions, steps, type SessionRow, type StepRow } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import type { Principal } from '../accounts/access-tokens';

export interface SessionRecord {
  session: SessionRow;
  problem: typeof problems.$inferSelect;
}

/** Matches a learner's own profile, or every profile of a parent's account. */
export function matchAccessibleProfiles(principal: Principal): SQL {
  return principal.scope === 'learner'
    ? eq(profiles.id, principal.profileId)
    : eq(profiles.accountId, principal.accountId);
}

/** Throws `not_found` unless the session exists and `principal` may read it. */
export async function getOwnedSession(
  executor: QueryExecutor,
  principal: Principal,
  sessionId: string,
): Promise<SessionRecord> {
  const [record] = await executor
    .select({ session: sessions, problem: problems })
    .from(sessions)
    .innerJoin(problems, eq(problems.id, sessions.problemId))
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .where(and(eq(sessions.id, sessionId), matchAccessibleProfiles(principal)));
  if (!record) throw new ApiError('not_found', `Session ${sessionId} was not found`);
  return record;
}

export function listStepRows(executor: QueryExecutor, sessionId: string): Promise<StepRow[]> {
  return executor.select().from(steps).where(eq(steps.sessionId, sessionId)).orderBy(steps.index);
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
