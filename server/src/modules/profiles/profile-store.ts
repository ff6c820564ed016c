import { and, asc, eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database';
import { profiles, type Profile } from '../../db/schema/profiles';
import { ApiError } from '../../errors';

/** Profiles are always looked up with their account, so another account's id is `not_found`. */
export interface ProfileKey {
  accountId: string;
  profileId: string;
}

function matchProfile({ accountId, profileId }: ProfileKey): SQL | undefined {
  return and(eq(profiles.id, profileId), eq(profiles.accountId, accountId));
}

function requireProfile([profile]: Profile[]): Profile {
  if (!profile) throw new ApiError('not_found', 'The account has no profile with this id');
  return profile;
}

export async function getProfile(executor: QueryExecutor, key: ProfileKey): Promise<Profile> {
  return requireProfile(await executor.select().from(profiles).where(matchProfile(key)));
}

/** Returns the profile and makes other writers wait until `transaction` ends. */
export async function lockProfile(transaction: Transaction, key: ProfileKey): Promise<Profile> {
  return requireProfile(
    await transaction.select().from(profiles).where(matchProfile(key)).for('no key update'),
  );
}

export async function setProfileFields(
  executor: QueryExecutor,
  key: ProfileKey,
  fields: Partial<Profile>,
): Promise<Profile> {
  return requireProfile(
    await executor.update(profiles).set(fields).where(matchProfile(key)).returning(),
  );
}

export function listProfiles(executor: QueryExecutor, accountId: string): Promise<Profile[]> {
  return executor
    .select()
    .from(profiles)
    .where(eq(profiles.accountId, accountId))
    .orderBy(asc(profiles.createdAt), asc(profiles.id));
}
