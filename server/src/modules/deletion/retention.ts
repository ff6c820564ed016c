import { lte, sql } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import { profiles } from '../../db/schema/profiles';
import { rateLimitCounters } from '../../db/schema/rate-limits';
import { accessTokens, linkTokens } from '../../db/schema/tokens';
import { deleteProfiles } from './service';

export const RETENTION_TASK_NAME = 'apply_family_retention';

/** Stated in the privacy policy and the confirmation mail. */
const PENDING_PROFILE_RETENTION_DAYS = 30;
/** Kept after expiry, so that an old link shows "expired" or "already used". */
const EXPIRED_LINK_RETENTION_DAYS = 30;
/** Kept after expiry, so that a returning device is asked for a PIN instead of signed out. */
const EXPIRED_ACCESS_TOKEN_RETENTION_DAYS = 365;

export function registerRetentionTask({ database, clock, jobRunner }: AppContext): void {
  jobRunner.addScheduledTask(RETENTION_TASK_NAME, '17 * * * *', async () => {
    const now = clock.getNow();
    const getCutoff = (dayCount: number): Date => addMilliseconds(now, -dayCount * DAY_MS);

    const isAbandoned = sql`${profiles.status} = 'pending_confirmation'
      and ${profiles.createdAt} <= ${getCutoff(PENDING_PROFILE_RETENTION_DAYS)}`;
    await database.transaction((transaction) => deleteProfiles(transaction, isAbandoned));
    await database
      .delete(linkTokens)
      .where(lte(linkTokens.expiresAt, getCutoff(EXPIRED_LINK_RETENTION_DAYS)));
    await database
      .delete(accessTokens)
      .where(lte(accessTokens.expiresAt, getCutoff(EXPIRED_ACCESS_TOKEN_RETENTION_DAYS)));
    await database.delete(rateLimitCounters).where(lte(rateLimitCounters.resetsAt, now));
  });
}
