import { Client } from 'pg';

import { settings } from './settings';

async function queryDatabase(sql: string, values: unknown[]) {
  const client = new Client(settings.databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Reads the table directly, because the API gives parents only the dates of safety events. */
export function getSafetyEvents(profileId: string) {
  return queryDatabase(
    'select level, closed_reason as "closedReason" from safety_events where profile_id = $1',
    [profileId],
  );
}

/**
 * Adds `count` older copies of a solved session, six hours apart and without steps. Their problem
 * texts run from "Old problem 1", the newest, to "Old problem <count>".
 */
export async function addOldSessions(profileId: string, count: number) {
  await queryDatabase(
    `with original as (
       select * from sessions where profile_id = $1 and status = 'done' limit 1
     ), new_problems as (
       insert into problems (profile_id, input_kind, source_text, created_at)
       select $1, 'text', 'Old problem ' || number, now() - number * interval '6 hours'
       from generate_series(1, $2) as number
       returning id, created_at
     )
     insert into sessions (problem_id, profile_id, language, grade, status, deadline_at, subject,
       topic_ids, answer, created_at)
     select new_problems.id, profile_id, language, grade, status, deadline_at, subject,
       topic_ids, answer, new_problems.created_at
     from original cross join new_problems`,
    [profileId, count],
  );
}
