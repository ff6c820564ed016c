import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { GRADES, LANGUAGES } from '../../tutor/learner';
import { accounts } from './accounts';
import { createTimestampColumn } from './columns';

export const PROFILE_KINDS = ['child', 'self'] as const;
export const PROFILE_STATUSES = ['pending_confirmation', 'active'] as const;

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null from the profile's deletion until its purge job has run. See `deleteProfiles`. */
    accountId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    firstName: text().notNull(),
    grade: text({ enum: GRADES }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    kind: text({ enum: PROFILE_KINDS }).notNull(),
    status: text({ enum: PROFILE_STATUSES }).notNull(),
    pinHash: text().notNull(),
    failedPinCount: integer().notNull().default(0),
    lockedUntil: createTimestampColumn(),
    /** When the latest confirmation mail was sent; null when SMTP refused it. */
    confirmationSentAt: createTimestampColumn(),
    /** When the parent gave consent. Null for self and pending profiles. */
    confirmedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export type Profile = typeof profiles.$inferSelect;
