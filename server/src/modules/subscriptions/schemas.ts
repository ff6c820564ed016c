import { z } from 'zod';
import { STORES, SUBSCRIPTION_STATES } from '../../providers/store/store-verifier';

export const subscriptionStatusSchema = z.enum(['free', 'active', 'expired']);

export const storeParamsSchema = z.object({ store: z.enum(STORES) });

export const storedSubscriptionSchema = storeParamsSchema.extend({
  productId: z.string(),
  state: z.enum(SUBSCRIPTION_STATES),
  expiresAt: z.date(),
  autoRenews: z.boolean(),
});

export const subscriptionSchema = z
  .object({
    status: subscriptionStatusSchema,
    accountId: z.uuid().describe('Pass to the store as appAccountToken or obfuscatedAccountId.'),
    productIds: z.array(z.string()).describe('The products to offer.'),
    current: storedSubscriptionSchema.nullable(),
  })
  .meta({ id: 'Subscription' });

export const purchaseSchema = storeParamsSchema.extend({
  purchaseToken: z
    .string()
    .min(1)
    .max(20_000)
    .describe('Apple’s signed transaction or Google’s purchase token.'),
});

export const solveQuotaSchema = z
  .object({
    dailyLimit: z.int(),
    remainingCount: z.int().nullable().describe('Null when a subscription lifts the limit.'),
    resetsAt: z.date(),
  })
  .meta({ id: 'SolveQuota' });
