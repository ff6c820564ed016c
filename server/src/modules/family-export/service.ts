import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { pathItems } from '../../db/schema/learning-path';
import type { Profile } from '../../db/schema/profiles';
import { getAccountSummary } from '../accounts/account-service';
import { listSafetyCardDates } from '../dashboard/service';
import { listProfiles } from '../profiles/profile-store';
import { listSubscriptions } from '../subscriptions/subscription-store';
import { streamJsonArray, streamJsonObject, type JsonStream } from './json-stream';
import { streamProfileLists } from './profile-lists';
import { familyFieldsSchema, profileFieldsSchema } from './schemas';

async function* streamProfile(database: Database, profile: Profile, timeZone: string): JsonStream {
  const fields = profileFieldsSchema.parse({
    ...profile,
    path: await database.select().from(pathItems).where(eq(pathItems.profileId, profile.id)),
    safetyCardDates: await listSafetyCardDates(database, profile.id, timeZone),
  });
  yield* streamJsonObject(fields, streamProfileLists(database, profile.id));
}

/** Resolves to the text of a `FamilyExport`, which is read from the database as it is consumed. */
export async function exportFamily(context: AppContext, accountId: string): Promise<JsonStream> {
  const { database, clock, rateLimiter } = context;
  await rateLimiter.consume('familyExport', accountId);
  const account = await getAccountSummary(context, accountId);
  const fields = familyFieldsSchema.parse({
    exportedAt: clock.getNow(),
    account,
    subscriptions: await listSubscriptions(database, accountId),
  });
  const profileStreams = (await listProfiles(database, accountId)).map((profile) =>
    streamProfile(database, profile, account.timeZone),
  );
  return streamJsonObject(fields, { profiles: streamJsonArray(profileStreams) });
}
