import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import type { InputKind } from '../../db/schema/problems';
import { sessions } from '../../db/schema/sessions';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { getOwnedSession } from '../sessions/session-access';
import { failSession } from '../sessions/session-lifecycle';

const RECOGNIZED_INPUT_KINDS: InputKind[] = ['photo', 'voice'];

/**
 * Prepares for an edited problem to replace `sessionId`. Resolves to the id of the misread session
 * if the edit is its one free correction, or to null if the edit is charged. A session that is
 * still solving is stopped and refunded instead, which also leaves the learner with one charge.
 */
export async function replaceSession(
  transaction: Transaction,
  learner: LearnerPrincipal,
  sessionId: string,
): Promise<string | null> {
  // The lock serializes concurrent corrections, and keeps the job from changing the status.
  await transaction
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.profileId, learner.profileId)))
    .for('no key update');
  const { session, problem } = await getOwnedSession(transaction, learner, sessionId);

  if (session.status !== 'done') {
    await failSession(transaction, session, 'replaced');
    // A correction that produced no solution has not used up the free correction.
    const { correctedSessionId } = session;
    return correctedSessionId && replaceSession(transaction, learner, correctedSessionId);
  }

  if (session.correctedSessionId || !RECOGNIZED_INPUT_KINDS.includes(problem.inputKind))
    return null;
  const correctionCount = await transaction.$count(
    sessions,
    and(eq(sessions.correctedSessionId, sessionId), ne(sessions.status, 'failed')),
  );
  return correctionCount === 0 ? sessionId : null;
}
