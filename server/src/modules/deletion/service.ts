import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { profiles } from '../../db/schema/profiles';
import { enqueueJob } from '../../jobs/enqueue-job';
import { lockAccount } from '../accounts/account-store';
import { getFollowUpJobKey } from '../profiles/confirmation-service';
import { lockProfile, type ProfileKey } from '../profiles/profile-store';

const FILE_DELETION_TASK_NAME = 'delete_profile_files';

/**
 * Deletes the matching profiles; foreign keys cascade to their rows. The jobs that delete their
 * files commit with the deletion, so the files go even if this process dies first.
 */
export async function deleteProfiles(transaction: Transaction, filter: SQL): Promise<void> {
  const deletedProfiles = await transaction.delete(profiles).where(filter).returning();
  for (const { id: profileId } of deletedProfiles) {
    await enqueueJob(transaction, FILE_DELETION_TASK_NAME, { profileId });
    await transaction.execute(
      sql`select graphile_worker.remove_job(${getFollowUpJobKey(profileId)})`,
    );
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

export function registerFileDeletionTask({ jobRunner, photoStorage }: AppContext): void {
  jobRunner.addTask(FILE_DELETION_TASK_NAME, z.object({ profileId: z.uuid() }), ({ profileId }) =>
    photoStorage.deleteProfilePhotos(profileId),
  );
}
