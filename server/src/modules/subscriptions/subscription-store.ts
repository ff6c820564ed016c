import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database, QueryExecutor, Transaction } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { subscriptions, type Subscription } from '../../db/schema/subscriptions';
import { ApiError } from '../../errors';
import {
  isEntitlingState,
  type Store,
  type StoreSubscription,
} from '../../providers/store/store-verifier';

export function isEntitled({ state, expiresAt }: Subscription, now: Date): boolean {
  return isEntitlingState(state) && expiresAt > now;
}

/** Returns the account's subscriptions, latest expiry first. */
export function listSubscriptions(
  executor: QueryExecutor,
  accountId: string,
): Promise<Subscription[]> {
  return executor
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.accountId, accountId))
    .orderBy(desc(subscriptions.expiresAt));
}

function matchPurchase(store: Store, purchaseId: string): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));
}

/**
 * Returns the account that the store names, else the one bound to this purchase or to the purchase
 * it replaces. Null means that the buyer's account was deleted or that none was ever attached.
 */
async function findOwnerId(
  transaction: Transaction,
  store: Store,
  { accountId, purchaseId, replacedPurchaseId }: StoreSubscription,
): Promise<string | null> {
  const namedId = z.uuid().safeParse(accountId).data;
  if (namedId) {
    const [account] = await transaction.select().from(accounts).where(eq(accounts.id, namedId));
    if (account) return account.id;
  }
  for (const id of replacedPurchaseId ? [purchaseId, replacedPurchaseId] : [purchaseId]) {
    const [row] = await transaction.select().from(subscriptions).where(matchPurchase(store, id));
    if (row) return row.accountId;
  }
  return null;
}

interface StoreReport {
  store: Store;
  subscription: StoreSubscription;
  checkedAt: Date;
  /** The account that presented the purchase, or null for a notification or a refresh. */
  claimantId: string | null;
}

/** Records the store's report, idempotently. Returns false when the purchase has no account. */
export function saveStoreReport(
  database: Database,
  { store, subscription, checkedAt, claimantId }: StoreReport,
): Promise<boolean> {
  const { purchaseId, replacedPurchaseId, productId, state, expiresAt, autoRenews } = subscription;
  return database.transaction(async (transaction) => {
    // The row may not exist yet, so a row lock cannot order two accounts' first claims.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${purchaseId}))`);
    const accountId = (await findOwnerId(transaction, store, subscription)) ?? claimantId;
    if (!accountId) return false;
    if (claimantId && claimantId !== accountId) {
      throw new ApiError('purchase_other_account', 'The purchase belongs to another account');
    }

    const fields = { accountId, productId, state, expiresAt, autoRenews, checkedAt };
    await transaction
      .insert(subscriptions)
      .values({ store, purchaseId, ...fields })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.purchaseId],
        set: fields,
        setWhere: lte(subscriptions.checkedAt, checkedAt),
      });
    if (replacedPurchaseId && isEntitlingState(state)) {
      await expirePurchase(transaction, store, replacedPurchaseId);
    }
    return true;
  });
}

export async function expirePurchase(
  executor: QueryExecutor,
  store: Store,
  purchaseId: string,
): Promise<void> {
  await executor
    .update(subscriptions)
    .set({ state: 'expired', autoRenews: false })
    .where(matchPurchase(store, purchaseId));
}
