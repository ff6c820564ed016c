import { and, count, desc, eq, gte, lt, min, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { pathItems, type PathItemRow } from '../../db/schema/learning-path';
import { safetyEvents } from '../../db/schema/safety-events';
import { sessions } from '../../db/schema/sessions';
import type { Language } from '../../tutor/learner';
import { TOPICS, type TopicId } from '../../tutor/topics/topic-catalog';
import { getAccount } from '../accounts/account-store';
import { getProfile, type ProfileKey } from '../profiles/profile-store';
import type { Dashboard, dashboardQuerySchema } from './schemas';

const DAYS_PER_WEEK = 7;

function formatLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

function matchSolvedSessions(profileId: string): SQL | undefined {
  return and(eq(sessions.profileId, profileId), eq(sessions.status, 'done'));
}

function getDayStart(weekStart: DateTime, dayIndex: number): Date {
  return weekStart.plus({ days: dayIndex }).startOf('day').toJSDate();
}

/** Day boundaries are computed here, because PostgreSQL and ICU accept different zone names. */
async function countSolvedByDay(
  database: Database,
  profileId: string,
  weekStart: DateTime,
  timeZone: string,
): Promise<Dashboard['days']> {
  const rows = await database
    .select({ createdAt: sessions.createdAt })
    .from(sessions)
    .where(
      and(
        matchSolvedSessions(profileId),
        gte(sessions.createdAt, weekStart.toJSDate()),
        lt(sessions.createdAt, getDayStart(weekStart, DAYS_PER_WEEK)),
      ),
    );
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const start = getDayStart(weekStart, dayIndex);
    const end = getDayStart(weekStart, dayIndex + 1);
    return {
      date: formatLocalDate(start, timeZone),
      solvedCount: rows.filter(({ createdAt }) => createdAt >= start && createdAt < end).length,
    };
  });
}

interface SessionGroup {
  topicIds: TopicId[];
  sessionCount: number;
  firstCreatedAt: Date | null;
}

/** Groups solved sessions by their topic list, so that one scan yields every all-time figure. */
function groupSolvedSessions(database: Database, profileId: string): Promise<SessionGroup[]> {
  return database
    .select({
      topicIds: sessions.topicIds,
      sessionCount: count(),
      firstCreatedAt: min(sessions.createdAt),
    })
    .from(sessions)
    .where(matchSolvedSessions(profileId))
    .groupBy(sessions.topicIds);
}

function sumSessionCounts(groups: SessionGroup[]): number {
  return groups.reduce((total, { sessionCount }) => total + sessionCount, 0);
}

/** Returns the topics that the learner has solved a problem in or practised. */
function listExploredTopics(
  groups: SessionGroup[],
  path: PathItemRow[],
  language: Language,
): Dashboard['topics'] {
  return TOPICS.flatMap(({ id, name, subject }) => {
    const solvedCount = sumSessionCounts(groups.filter(({ topicIds }) => topicIds.includes(id)));
    const startedItem = path.find(
      ({ topicId, state }) => topicId === id && state !== 'not_started',
    );
    if (solvedCount === 0 && !startedItem) return [];
    const { state = 'in_progress', practiceCorrect = 0 } = startedItem ?? {};
    return { id, name: name[language], subject, solvedCount, state, practiceCorrect };
  }).sort((left, right) => right.solvedCount - left.solvedCount);
}

/** Parents see only the distinct dates: no level, time, count or session. */
export async function listSafetyCardDates(
  database: Database,
  profileId: string,
  timeZone: string,
): Promise<string[]> {
  const events = await database
    .select({ shownAt: safetyEvents.shownAt })
    .from(safetyEvents)
    .where(eq(safetyEvents.profileId, profileId))
    .orderBy(desc(safetyEvents.shownAt));
  return [...new Set(events.map(({ shownAt }) => formatLocalDate(shownAt, timeZone)))];
}

export async function getDashboard(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  key: ProfileKey,
  query: z.infer<typeof dashboardQuerySchema>,
): Promise<Dashboard> {
  const [{ id: profileId }, { timeZone, language }] = await Promise.all([
    getProfile(database, key),
    getAccount(database, key.accountId),
  ]);
  const now = clock.getNow();
  const weekStart = DateTime.fromJSDate(now, { zone: timeZone })
    .minus({ weeks: query.weekOffset })
    .startOf('week');

  const [groups, path, days, safetyCardDates] = await Promise.all([
    groupSolvedSessions(database, profileId),
    database.select().from(pathItems).where(eq(pathItems.profileId, profileId)),
    countSolvedByDay(database, profileId, weekStart, timeZone),
    listSafetyCardDates(database, profileId, timeZone),
  ]);
  const topics = listExploredTopics(groups, path, query.language ?? language);
  return {
    solvedCount: sumSessionCounts(groups),
    topicCount: topics.length,
    masteredCount: topics.filter(({ state }) => state === 'mastered').length,
    today: formatLocalDate(now, timeZone),
    days,
    hasEarlierWeek: groups.some(
      ({ firstCreatedAt }) => firstCreatedAt !== null && firstCreatedAt < weekStart.toJSDate(),
    ),
    topics,
    safetyCardDates,
  };
}
