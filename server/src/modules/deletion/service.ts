import { eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { profiles } from '../../db/schema/profiles';
import { accessTokens, linkTokens } from '../../db/schema/tokens';
import { enqueueJob, removeJob } from '../../jobs/enqueue-job';
import { lockAccount } from '../accounts/account-store';
import { getFollowUpJobKey } from '../profiles/confirmation-service';
import { lockProfile, type ProfileKey } from '../profiles/profile-store';

const PURGE_TASK_NAME = 'purge_profile';

/**
 * Detaches the matching profiles from their accounts, tokens and links, after which no request can
 * reach their data. Removing that data takes a second per 10,000 sessions, so a job does it. The job
 * commits with the detachment, and runs even if this process dies first.
 */
export async function deleteProfiles(transaction: Transaction, filter: SQL): Promise<void> {
  const detachedProfiles = await transaction
    .update(profiles)
    .set({ accountId: null })
    .where(filter)
    .returning({ profileId: profiles.id });
  for (const { profileId } of detachedProfiles) {
    await transaction
      .update(accessTokens)
      .set({ profileId: null })
      .where(eq(accessTokens.profileId, profileId));
    await transaction.delete(linkTokens).where(eq(linkTokens.profileId, profileId));
    await removeJob(transaction, getFollowUpJobKey(profileId));
    await enqueueJob(transaction, PURGE_TASK_NAME, { profileId });
  }
}

export async function deleteProfile(database: Database, key: ProfileKey): Promise<void> {
  await database.transaction(async (transaction) => {
    const { id } = await lockProfile(transaction, key);
    await deleteProfiles(transaction, eq(profiles.id, id));
  });
}

export async function deleteAccount(transaction: Transaction, accountId: string): Promise<void> {
  await lockAccount(transaction, accountId);
  await deleteProfiles(transaction, eq(profiles.accountId, accountId));
  await transaction.delete(accounts).where(eq(accounts.id, accountId));
}

export function registerPurgeTask({ database, jobRunner, photoStorage }: AppContext): void {
  jobRunner.addTask(PURGE_TASK_NAME, z.object({ profileId: z.uuid() }), async ({ profileId }) => {
    // The cascade waits for an upload that is writing its file, so the files must go second.
    await database.delete(profiles).where(eq(profiles.id, profileId));
    await photoStorage.deleteProfilePhotos(profileId);
  });
}
