import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { pathItems, practiceProblems } from '../../db/schema/learning-path';
import { photos, problems } from '../../db/schema/problems';
import type { Profile } from '../../db/schema/profiles';
import { sessions, steps } from '../../db/schema/sessions';
import { subscriptions } from '../../db/schema/subscriptions';
import { getAccountSummary } from '../accounts/account-service';
import { listSafetyCardDates } from '../dashboard/service';
import { listProfiles } from '../profiles/profile-store';
import type { exportedProfileSchema, familyExportSchema } from './schemas';

type ExportedProfile = z.infer<typeof exportedProfileSchema>;
type ExportedSession = ExportedProfile['sessions'][number];

function exportSessions(database: Database, profileId: string): Promise<ExportedSession[]> {
  return database
    .select({
      id: sessions.id,
      createdAt: sessions.createdAt,
      status: sessions.status,
      inputKind: problems.inputKind,
      problemText: problems.sourceText,
      photoId: problems.photoId,
      topicIds: sessions.topicIds,
      answerText: sql<string | null>`${sessions.answer} ->> 'text'`,
      steps: sql<ExportedSession['steps']>`(
        select coalesce(json_agg(json_build_object(
          'title', ${steps.title}, 'narration', ${steps.narration}, 'boardMarkup', ${steps.boardMarkup}
        ) order by ${steps.index}), '[]')
        from ${steps} where ${steps.sessionId} = ${sessions.id})`,
    })
    .from(sessions)
    .innerJoin(problems, eq(problems.id, sessions.problemId))
    .where(eq(sessions.profileId, profileId))
    .orderBy(sessions.createdAt);
}

async function exportProfile(
  database: Database,
  profile: Profile,
  timeZone: string,
): Promise<ExportedProfile> {
  const photoRows = await database.select().from(photos).where(eq(photos.profileId, profile.id));
  return {
    ...profile,
    sessions: await exportSessions(database, profile.id),
    photos: photoRows.map(({ id, createdAt, regions }) => ({
      id,
      createdAt,
      problemTexts: regions.map(({ text }) => text),
    })),
    path: await database.select().from(pathItems).where(eq(pathItems.profileId, profile.id)),
    practiceProblems: await database
      .select()
      .from(practiceProblems)
      .where(eq(practiceProblems.profileId, profile.id))
      .orderBy(practiceProblems.createdAt),
    safetyCardDates: await listSafetyCardDates(database, profile.id, timeZone),
  };
}

export async function exportFamily(
  context: AppContext,
  accountId: string,
): Promise<z.infer<typeof familyExportSchema>> {
  const { database, clock, rateLimiter } = context;
  await rateLimiter.consume('familyExport', accountId);
  const account = await getAccountSummary(context, accountId);
  const profiles: ExportedProfile[] = [];
  // One profile at a time, so that a large export holds one database connection.
  for (const profile of await listProfiles(database, accountId)) {
    profiles.push(await exportProfile(database, profile, account.timeZone));
  }
  return {
    exportedAt: clock.getNow(),
    account,
    subscriptions: await database
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.accountId, accountId)),
    profiles,
  };
}
