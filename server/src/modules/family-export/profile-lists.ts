/** The lists of an exported profile that have no size limit. PostgreSQL writes their JSON. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { practiceProblems } from '../../db/schema/learning-path';
import { photos, problems } from '../../db/schema/problems';
import { sessions, steps } from '../../db/schema/sessions';
import { streamJsonArray, type JsonStream } from './json-stream';
import type { ExportedLists } from './schemas';

export const EXPORT_PAGE_SIZE = 500;

interface ListSource<Name extends keyof ExportedLists> {
  table: typeof sessions | typeof photos | typeof practiceProblems;
  /** The tables that `fields` reads besides `table`. */
  join?: SQL;
  fields: Record<keyof ExportedLists[Name][number], SQLWrapper>;
}

/** Formats a timestamp as `Date.toISOString` does. */
function formatTimestamp(column: SQLWrapper): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const LIST_SOURCES: { [Name in keyof ExportedLists]: ListSource<Name> } = {
  sessions: {
    table: sessions,
    join: sql`join ${problems} on ${problems.id} = ${sessions.problemId}`,
    fields: {
      id: sessions.id,
      createdAt: formatTimestamp(sessions.createdAt),
      status: sessions.status,
      inputKind: problems.inputKind,
      problemText: problems.sourceText,
      photoId: problems.photoId,
      topicIds: sessions.topicIds,
      answerText: sql`${sessions.answer} ->> 'text'`,
      steps: sql`array(select step from (
        select ${steps.title}, ${steps.narration}, ${steps.boardMarkup} as "boardMarkup"
        from ${steps} where ${steps.sessionId} = ${sessions.id} order by ${steps.index}) as step)`,
    },
  },
  photos: {
    table: photos,
    fields: {
      id: photos.id,
      createdAt: formatTimestamp(photos.createdAt),
      problemTexts: sql`jsonb_path_query_array(${photos.regions}, '$[*].text')`,
    },
  },
  practiceProblems: {
    table: practiceProblems,
    fields: {
      topicId: practiceProblems.topicId,
      text: practiceProblems.text,
      isCorrect: practiceProblems.isCorrect,
      createdAt: formatTimestamp(practiceProblems.createdAt),
    },
  },
};

/** Each page is its own query, so that a slow client holds no database connection. */
async function* readPages(
  database: Database,
  name: keyof ExportedLists,
  profileId: string,
): AsyncIterable<string> {
  const { table, join, fields } = LIST_SOURCES[name];
  const columns = Object.entries(fields).map(
    ([fieldName, value]) => sql`${value} as ${sql.identifier(fieldName)}`,
  );
  const sortKey = sql`${table.createdAt}, ${table.id}`;
  let afterPreviousPage: SQL | undefined;
  for (;;) {
    const { rows } = await database.execute<{ id: string; createdAt: string; json: string }>(sql`
      select ${table.id}, ${table.createdAt} as "createdAt", to_json(element)::text as json
      from ${table} ${join}, lateral (select ${sql.join(columns, sql`, `)}) as element
      where ${table.profileId} = ${profileId} ${afterPreviousPage}
      order by ${sortKey}
      limit ${EXPORT_PAGE_SIZE}`);
    const lastRow = rows.at(-1);
    if (lastRow) yield rows.map(({ json }) => json).join(',');
    if (!lastRow || rows.length < EXPORT_PAGE_SIZE) return;
    afterPreviousPage = sql`and (${sortKey}) > (${lastRow.createdAt}, ${lastRow.id})`;
  }
}

/** Returns each list, oldest row first. Nothing is queried until a stream is read. */
export function streamProfileLists(
  database: Database,
  profileId: string,
): Record<keyof ExportedLists, JsonStream> {
  const streamList = (name: keyof ExportedLists): JsonStream =>
    streamJsonArray(readPages(database, name, profileId));
  return {
    sessions: streamList('sessions'),
    photos: streamList('photos'),
    practiceProblems: streamList('practiceProblems'),
  };
}
