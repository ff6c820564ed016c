import { randomUUID } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { cachePreparedQuery, type QueryExecutor } from '../../db/database';
import { safetyEvents, type ClosedReason } from '../../db/schema/safety-events';
import { ApiError } from '../../errors';
import type { Language } from '../../tutor/learner';
import { getSafetyCard, type CardLevel } from '../../tutor/safety/safety-messages';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { notifySessionChanged } from '../sessions/session-notifications';
import { getAudioPath, type SpeechContext } from '../speech/audio-path';
import type { SafetyCard } from './schemas';

type SafetyContext = Pick<AppContext, 'database' | 'clock'> & SpeechContext;

function createSafetyCard(
  context: SpeechContext,
  { id, level }: { id: string; level: CardLevel },
  language: Language,
): SafetyCard {
  const { title, body, crisisLine, emergencyLine } = getSafetyCard(level, language);
  return {
    eventId: id,
    level,
    title,
    body,
    crisisLineNote: crisisLine,
    emergencyNote: emergencyLine,
    audioPath: getAudioPath(context, `/safety-cards/${language}/${level}`),
  };
}

/** Records that a card is shown, and returns the card even if the record cannot be written. */
export async function openSafetyEvent(
  context: SafetyContext & Pick<AppContext, 'logger'>,
  { profileId, language }: LearnerPrincipal,
  level: CardLevel,
  sessionId: string | null,
): Promise<SafetyCard> {
  const { database, clock, logger } = context;
  const event = { id: randomUUID(), profileId, sessionId, level, shownAt: clock.getNow() };
  try {
    await database.insert(safetyEvents).values(event);
    if (sessionId) await notifySessionChanged(database, sessionId);
  } catch (error) {
    logger.error({ err: error }, 'Safety event could not be recorded');
  }
  return createSafetyCard(context, event, language);
}

const getOpenEventsQuery = cachePreparedQuery((executor) =>
  executor
    .select()
    .from(safetyEvents)
    .where(
      and(
        eq(safetyEvents.sessionId, sql.placeholder('sessionId')),
        isNull(safetyEvents.closedReason),
      ),
    )
    .orderBy(safetyEvents.shownAt)
    .prepare('select_open_safety_events'),
);

export async function listOpenSafetyCards(
  context: SafetyContext,
  sessionId: string,
  language: Language,
): Promise<SafetyCard[]> {
  const events = await getOpenEventsQuery(context.database).execute({ sessionId });
  return events.map((event) => createSafetyCard(context, event, language));
}

/** An event that is already closed keeps its first reason. */
export async function closeSafetyEvent(
  executor: QueryExecutor,
  profileId: string,
  eventId: string,
  reason: ClosedReason,
): Promise<void> {
  const { rowCount } = await executor
    .update(safetyEvents)
    .set({ closedReason: sql`coalesce(${safetyEvents.closedReason}, ${reason})` })
    .where(and(eq(safetyEvents.id, eventId), eq(safetyEvents.profileId, profileId)));
  if (rowCount === 0) throw new ApiError('not_found', `Safety event ${eventId} was not found`);
}

export async function closeSessionSafetyEvents(
  executor: QueryExecutor,
  sessionId: string,
  closedReason: ClosedReason,
): Promise<void> {
  await executor
    .update(safetyEvents)
    .set({ closedReason })
    .where(and(eq(safetyEvents.sessionId, sessionId), isNull(safetyEvents.closedReason)));
}
