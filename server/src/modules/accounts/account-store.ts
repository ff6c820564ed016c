import { eq } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database';
import { accounts, type Account } from '../../db/schema/accounts';
import { ApiError } from '../../errors';

function requireAccount([account]: Account[]): Account {
  if (!account) throw new ApiError('invalid_token', 'The account was deleted');
  return account;
}

export async function getAccount(executor: QueryExecutor, accountId: string): Promise<Account> {
  return requireAccount(await executor.select().from(accounts).where(eq(accounts.id, accountId)));
}

/** `email` must be normalized by `emailSchema`. */
export async function findAccountByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<Account | undefined> {
  const [account] = await executor.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

/** Returns the account and makes other `lockAccount` calls wait until `transaction` ends. */
export async function lockAccount(transaction: Transaction, accountId: string): Promise<Account> {
  return requireAccount(
    await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update'),
  );
}
