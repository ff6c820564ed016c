import { and, arrayOverlaps, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { foldProblemText, problems } from '../../db/schema/problems';
import { profiles } from '../../db/schema/profiles';
import { sessions } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import type { Language } from '../../tutor/learner';
import { TOPICS } from '../../tutor/topics/topic-catalog';
import type { Principal } from '../accounts/access-tokens';
import { localizeTopic } from '../learning-path/service';
import type { ChildHistoryQuery, HistoryPage, HistoryQuery } from './schemas';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

interface HistoryOwner {
  profileId: string;
  /** The language of the topic names. */
  language: Language;
}

function createCursor({ createdAt, id }: { createdAt: Date; id: string }): string {
  return [createdAt.getTime(), id].join(CURSOR_SEPARATOR);
}

function matchAfterCursor(cursor: string): SQL {
  const { data } = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!data) throw new ApiError('invalid_request', 'cursor is malformed', { fields: ['cursor'] });
  const [epochMs, id] = data;
  return sql`(${sessions.createdAt}, ${sessions.id}) < (${new Date(Number(epochMs))}, ${id})`;
}

/** Ignores case and Latin accents. */
function foldTopicName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function matchSearch(search: string, { profileId, language }: HistoryOwner): SQL | undefined {
  const foldedSearch = foldTopicName(search);
  const topicIds = TOPICS.filter(({ name }) =>
    foldTopicName(name[language]).includes(foldedSearch),
  ).map(({ id }) => id);
  return or(
    topicIds.length > 0 ? arrayOverlaps(sessions.topicIds, topicIds) : undefined,
    // `is true` makes PostgreSQL run the subquery once, not as a join with one look-up per session.
    sql`(${sessions.problemId} in (
      select ${problems.id} from ${problems}
      where ${problems.profileId} = ${profileId}
        and strpos(${problems.foldedText}, ${foldProblemText(search)}) > 0)) is true`,
  );
}

/** Lists a profile's solved sessions, newest first. */
export async function listHistory(
  executor: QueryExecutor,
  { profileId, language }: HistoryOwner,
  { cursor, limit, search, subject }: HistoryQuery,
): Promise<HistoryPage> {
  const rows = await executor
    .select({
      id: sessions.id,
      createdAt: sessions.createdAt,
      inputKind: problems.inputKind,
      problemText: problems.sourceText,
      problemSvg: sessions.problemSvg,
      subject: sessions.subject,
      answer: sessions.answer,
      topicIds: sessions.topicIds,
    })
    .from(sessions)
    .innerJoin(problems, eq(problems.id, sessions.problemId))
    .where(
      and(
        eq(sessions.profileId, profileId),
        eq(sessions.status, 'done'),
        subject && eq(sessions.subject, subject),
        search ? matchSearch(search, { profileId, language }) : undefined,
        cursor ? matchAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
    .limit(limit + 1);

  const items = rows.slice(0, limit).map(({ answer, topicIds, ...row }) => {
    if (!answer || !row.subject) throw new Error(`Session ${row.id} is done but has no solution`);
    return {
      ...row,
      subject: row.subject,
      answerText: answer.text,
      verification: answer.verification,
      topics: topicIds.map((topicId) => localizeTopic(topicId, language)),
    };
  });
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? createCursor(lastItem) : null };
}

/** Lists a child's history for the parent, with topic names in the account's language. */
export async function listChildHistory(
  executor: QueryExecutor,
  parent: Principal,
  profileId: string,
  query: ChildHistoryQuery,
): Promise<HistoryPage> {
  const [owner] = await executor
    .select({ language: accounts.language })
    .from(profiles)
    .innerJoin(accounts, eq(accounts.id, profiles.accountId))
    .where(and(eq(profiles.id, profileId), eq(profiles.accountId, parent.accountId)));
  if (!owner) throw new ApiError('not_found', `Profile ${profileId} was not found`);
  return listHistory(executor, { profileId, language: query.language ?? owner.language }, query);
}
