import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import { getSqlState } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { profiles } from '../../db/schema/profiles';
import { ApiError } from '../../errors';
import { expireLinks } from '../links/link-tokens';
import { sendConfirmationIfPossible } from '../profiles/confirmation-service';
import { getSubscriptionSummary } from '../subscriptions/subscription-service';
import { getAccount } from './account-store';
import { assertParentPassword } from './authentication-service';
import type { accountSchema, accountUpdateSchema, credentialsSchema } from './schemas';

const UNIQUE_VIOLATION = '23505';

export async function getAccountSummary(
  context: AppContext,
  accountId: string,
): Promise<z.infer<typeof accountSchema>> {
  const { id, email, timeZone, language, createdAt } = await getAccount(
    context.database,
    accountId,
  );
  const { status } = await getSubscriptionSummary(context, accountId);
  return { id, email, timeZone, language, createdAt, subscriptionStatus: status };
}

export async function updateAccount(
  { database }: AppContext,
  accountId: string,
  changes: z.infer<typeof accountUpdateSchema>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database.update(accounts).set(changes).where(eq(accounts.id, accountId));
}

/**
 * Replaces the email. The old address may be a stranger's, so its links stop working, and pending
 * profiles get a new confirmation mail.
 */
export async function changeEmail(
  context: AppContext,
  accountId: string,
  { email, password }: z.infer<typeof credentialsSchema>,
): Promise<void> {
  const { database, clock, rateLimiter } = context;
  await assertParentPassword(context, accountId, password);
  if ((await getAccount(database, accountId)).email === email) return;
  await rateLimiter.consume('mailByAccount', accountId);

  const pendingProfiles = await database
    .transaction(async (transaction) => {
      await transaction.update(accounts).set({ email }).where(eq(accounts.id, accountId));
      await expireLinks(transaction, { accountId }, clock.getNow());
      return transaction
        .update(profiles)
        .set({ confirmationSentAt: null })
        .where(and(eq(profiles.accountId, accountId), eq(profiles.status, 'pending_confirmation')))
        .returning({ profileId: profiles.id });
    })
    .catch((error: unknown) => {
      if (getSqlState(error) !== UNIQUE_VIOLATION) throw error;
      throw new ApiError('email_taken', 'An account with this email exists');
    });
  await Promise.all(
    pendingProfiles.map(({ profileId }) =>
      sendConfirmationIfPossible(context, { accountId, profileId }),
    ),
  );
}
