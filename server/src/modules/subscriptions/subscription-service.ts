import { and, inArray, lte, notInArray, or } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from '../../clock';
import type { AppContext } from '../../context';
import { subscriptions } from '../../db/schema/subscriptions';
import { ApiError } from '../../errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import {
  isEntitlingState,
  StoreRejectionError,
  STORES,
  type Store,
  type StoreNotification,
  type StoreVerifier,
} from '../../providers/store/store-verifier';
import { hashToken } from '../../secrets';
import type { purchaseSchema, subscriptionSchema } from './schemas';
import {
  expirePurchase,
  isEntitled,
  listSubscriptions,
  saveStoreReport,
} from './subscription-store';

const STORE_TIMEOUT_MS = 10 * SECOND_MS;
const REFRESH_TASK_NAME = 'refresh_subscription';
export const STALE_SCAN_TASK_NAME = 'find_stale_subscriptions';

const purchaseKeySchema = z.object({ store: z.enum(STORES), purchaseId: z.string() });
type PurchaseKey = z.infer<typeof purchaseKeySchema>;

export async function getSubscriptionSummary(
  { config, database, clock }: AppContext,
  accountId: string,
): Promise<z.infer<typeof subscriptionSchema>> {
  const rows = await listSubscriptions(database, accountId);
  const entitledRow = rows.find((row) => isEntitled(row, clock.getNow()));
  const unentitledStatus = rows.some(({ state }) => state !== 'pending') ? 'expired' : 'free';
  return {
    status: entitledRow ? 'active' : unentitledStatus,
    accountId,
    productIds: config.SUBSCRIPTION_PRODUCT_IDS,
    current: entitledRow ?? rows[0] ?? null,
  };
}

/** Runs one store request, and converts its failure to `purchase_invalid` or `store_unavailable`. */
async function callStore<Result>(
  { storeVerifiers, logger }: AppContext,
  store: Store,
  request: (verifier: StoreVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = storeVerifiers[store];
  if (!verifier) throw new ApiError('store_unavailable', `Store ${store} is not configured`);
  try {
    return await pTimeout(request(verifier), { milliseconds: STORE_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof StoreRejectionError) throw new ApiError('purchase_invalid', error.message);
    logger.error({ err: error, store }, 'Store request failed');
    throw new ApiError('store_unavailable', `The request to ${store} failed`);
  }
}

/** The only way a subscription changes: its current state is read from the store itself. */
async function synchronizePurchase(
  context: AppContext,
  { store, purchaseId }: PurchaseKey,
  claimantId: string | null,
): Promise<void> {
  const checkedAt = context.clock.getNow();
  const subscription = await callStore(context, store, (verifier) =>
    verifier.fetchSubscription(purchaseId),
  );
  if (!context.config.SUBSCRIPTION_PRODUCT_IDS.includes(subscription.productId)) {
    throw new ApiError('purchase_invalid', 'The product is not in SUBSCRIPTION_PRODUCT_IDS');
  }
  const report = { store, subscription, checkedAt, claimantId };
  const isSaved = await saveStoreReport(context.database, report);
  if (!isSaved || !subscription.acknowledge || !isEntitlingState(subscription.state)) return;
  try {
    await callStore(context, store, subscription.acknowledge);
  } catch (error) {
    if (!claimantId) throw error;
    // The subscription is granted, so the buyer's request succeeds and a job acknowledges it.
    await enqueueRefresh(context, { store, purchaseId });
  }
}

export async function verifyPurchase(
  context: AppContext,
  accountId: string,
  { store, purchaseToken }: z.infer<typeof purchaseSchema>,
): Promise<void> {
  await context.rateLimiter.consume('purchaseVerification', accountId);
  const purchaseId = await callStore(context, store, (verifier) =>
    verifier.readPurchaseToken(purchaseToken),
  );
  await synchronizePurchase(context, { store, purchaseId }, accountId);
}

function enqueueRefresh({ database }: AppContext, key: PurchaseKey): Promise<void> {
  const jobKey = `${REFRESH_TASK_NAME}:${hashToken(key.purchaseId)}`;
  return enqueueJob(database, REFRESH_TASK_NAME, key, { jobKey, maxAttempts: 12, priority: 1 });
}

/** A notification only triggers a refresh, so duplicates and reordering are harmless. */
export async function handleStoreNotification(
  context: AppContext,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const purchaseId = await callStore(context, store, (verifier) =>
    verifier.readNotification(notification),
  );
  if (purchaseId) await enqueueRefresh(context, { store, purchaseId });
}

export function registerSubscriptionTasks(context: AppContext): void {
  const { database, clock, jobRunner } = context;

  jobRunner.addTask(REFRESH_TASK_NAME, purchaseKeySchema, async (key) => {
    try {
      await synchronizePurchase(context, key, null);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'purchase_invalid')) throw error;
      await expirePurchase(database, key.store, key.purchaseId);
    }
  });

  // Covers lost notifications: hourly around a renewal, and daily otherwise.
  jobRunner.addScheduledTask(STALE_SCAN_TASK_NAME, '7 * * * *', async () => {
    const now = clock.getNow();
    const { store, purchaseId, state, expiresAt, checkedAt } = subscriptions;
    const isRenewing = and(
      inArray(state, ['active', 'grace_period']),
      lte(expiresAt, addMilliseconds(now, HOUR_MS)),
    );
    const isStale = and(
      notInArray(state, ['expired', 'revoked']),
      lte(checkedAt, addMilliseconds(now, -DAY_MS)),
    );
    const keys = await database
      .select({ store, purchaseId })
      .from(subscriptions)
      .where(or(isRenewing, isStale));
    for (const key of keys) await enqueueRefresh(context, key);
  });
}
