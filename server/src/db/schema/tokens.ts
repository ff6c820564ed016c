import { index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { createTimestampColumn } from './columns';
import { profiles } from './profiles';

export const SCOPES = ['account', 'parent', 'learner'] as const;
export type Scope = (typeof SCOPES)[number];

export const accessTokens = pgTable(
  'access_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    scope: text({ enum: SCOPES }).notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** The account token that obtained this one. Signing out cascades through it. */
    accountTokenId: uuid().references((): AnyPgColumn => accessTokens.id, { onDelete: 'cascade' }),
    /** A learner token outlives its profile, so that the device gets a 403 and stays signed in. */
    profileId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** Null for account tokens, which last until revoked. */
    expiresAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.accountId),
    index().on(table.accountTokenId),
    index().on(table.profileId),
  ],
);

const LINK_PURPOSES = ['confirm_profile', 'reset_password', 'delete_account'] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];

/** Single-use tokens that are mailed as links. */
export const linkTokens = pgTable(
  'link_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    purpose: text({ enum: LINK_PURPOSES }).notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    profileId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
    usedAt: createTimestampColumn(),
  },
  (table) => [index().on(table.accountId), index().on(table.profileId)],
);

export type LinkToken = typeof linkTokens.$inferSelect;
