import { and, eq, notInArray } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { accessTokens } from '../../db/schema/tokens';
import { ApiError } from '../../errors';
import { hashSecret, verifySecret } from '../../secrets';
import { expireLinks } from '../links/link-tokens';
import { issueAccessToken, type Principal } from './access-tokens';
import { findAccountByEmail, getAccount } from './account-store';
import type { credentialsSchema, passwordChangeSchema, signUpSchema } from './schemas';

type Context = Pick<AppContext, 'database' | 'clock' | 'rateLimiter'>;

/** Creates the account and returns its account token. */
export async function signUp(
  { database, clock, rateLimiter }: Context,
  { email, password, timeZone, language = 'en' }: z.infer<typeof signUpSchema>,
  clientAddress: string,
): Promise<string> {
  await rateLimiter.consume('signUpByAddress', clientAddress);
  const passwordHash = await hashSecret(password);
  const now = clock.getNow();
  const [account] = await database
    .insert(accounts)
    .values({ email, passwordHash, timeZone, language, createdAt: now })
    .onConflictDoNothing({ target: accounts.email })
    .returning();
  if (!account) throw new ApiError('email_taken', 'An account with this email exists');
  return issueAccessToken(database, { scope: 'account', accountId: account.id }, now);
}

/** Returns an account token. Only failed attempts count towards the per-email limit. */
export async function signIn(
  { database, clock, rateLimiter }: Context,
  { email, password }: z.infer<typeof credentialsSchema>,
  clientAddress: string,
): Promise<string> {
  await rateLimiter.consume('signInByAddress', clientAddress);
  await rateLimiter.consume('signInByEmail', email);
  const account = await findAccountByEmail(database, email);
  if (!account || !(await verifySecret(account.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'The email or password is wrong');
  }
  await rateLimiter.refund('signInByEmail', email);
  return issueAccessToken(database, { scope: 'account', accountId: account.id }, clock.getNow());
}

/** Throws `wrong_password`. Attempts are counted first, so concurrent ones cannot pass the limit. */
export async function assertParentPassword(
  { database, rateLimiter }: Context,
  accountId: string,
  password: string,
): Promise<void> {
  await rateLimiter.consume('parentPassword', accountId);
  const { passwordHash } = await getAccount(database, accountId);
  if (!(await verifySecret(passwordHash, password))) {
    throw new ApiError('wrong_password', 'The parent password is wrong');
  }
  await rateLimiter.refund('parentPassword', accountId);
}

export async function issueParentToken(
  context: Context,
  { accountId, accountTokenId }: Principal,
  password: string,
): Promise<string> {
  await assertParentPassword(context, accountId, password);
  const grant = { scope: 'parent', accountId, accountTokenId } as const;
  return issueAccessToken(context.database, grant, context.clock.getNow());
}

/** Stores the password, and revokes reset links and every access token but `keptTokenIds`. */
export async function replacePassword(
  transaction: Transaction,
  {
    accountId,
    password,
    keptTokenIds,
  }: { accountId: string; password: string; keptTokenIds: string[] },
  now: Date,
): Promise<void> {
  const passwordHash = await hashSecret(password);
  await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
  await transaction
    .delete(accessTokens)
    .where(and(eq(accessTokens.accountId, accountId), notInArray(accessTokens.id, keptTokenIds)));
  await expireLinks(transaction, { accountId, purpose: 'reset_password' }, now);
}

export async function changePassword(
  context: Context,
  { accountId, tokenId, accountTokenId }: Principal,
  { currentPassword, newPassword }: z.infer<typeof passwordChangeSchema>,
): Promise<void> {
  await assertParentPassword(context, accountId, currentPassword);
  const change = { accountId, password: newPassword, keptTokenIds: [tokenId, accountTokenId] };
  await context.database.transaction((transaction) =>
    replacePassword(transaction, change, context.clock.getNow()),
  );
}
