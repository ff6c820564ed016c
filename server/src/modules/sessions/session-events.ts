import { authenticateToken } from '../accounts/access-tokens';
import { listOpenSafetyCards } from '../safety/safety-events';
import type { SessionEvent } from './schemas';
import { getCurrentSession, loadSessionView, type SessionContext } from './service';

export interface SessionEventReader {
  /** True until the latest solve attempt's `done` event has been read. */
  isSolving(): boolean;
  /** Resolves to the events since the previous call. Calls must not overlap. */
  readNewEvents(): Promise<SessionEvent[]>;
}

/**
 * Derives one connection's events from the stored session, so a notification that is lost or
 * repeated can neither lose nor repeat an event.
 */
export function createSessionEventReader(
  context: SessionContext,
  sessionId: string,
  accessToken: string,
): SessionEventReader {
  const readCardIds = new Set<string>();
  let finishedAttempt = 0;
  let isSolving = true;

  return {
    isSolving: () => isSolving,

    async readNewEvents() {
      // The token can expire or be revoked while the connection is open.
      const principal = await authenticateToken(context, accessToken, ['learner']);
      const record = await getCurrentSession(context, principal, sessionId);
      const { status, attempt, language } = record.session;
      const events: SessionEvent[] = [];

      isSolving = status === 'solving';
      if (!isSolving && attempt > finishedAttempt) {
        finishedAttempt = attempt;
        const { steps, ...session } = await loadSessionView(context, principal, record);
        for (const step of steps) events.push({ type: 'step', step, stepCount: steps.length });
        events.push({ type: 'done', session });
      }

      for (const safetyCard of await listOpenSafetyCards(context, sessionId, language)) {
        if (!readCardIds.has(safetyCard.eventId)) events.push({ type: 'safety', safetyCard });
        readCardIds.add(safetyCard.eventId);
      }
      return events;
    },
  };
}
