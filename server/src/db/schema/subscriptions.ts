import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { STORES, SUBSCRIPTION_STATES } from '../../providers/store/store-verifier';
import { accounts } from './accounts';
import { createTimestampColumn } from './columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text({ enum: STORES }).notNull(),
    /** See `StoreSubscription.purchaseId`. */
    purchaseId: text().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    productId: text().notNull(),
    state: text({ enum: SUBSCRIPTION_STATES }).notNull(),
    expiresAt: createTimestampColumn().notNull(),
    autoRenews: boolean().notNull(),
    /** When the store was asked. An older answer never overwrites a newer one. */
    checkedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.accountId),
  ],
);

export type Subscription = typeof subscriptions.$inferSelect;
