import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../tutor/learner';
import { createTimestampColumn } from './columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lower-cased. */
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  timeZone: text().notNull(),
  /** The language of mail and web pages. */
  language: text({ enum: LANGUAGES }).notNull(),
  /** Solves counted in the quota period that ends at `quotaResetsAt`. */
  freeSolveCount: integer().notNull().default(0),
  quotaResetsAt: createTimestampColumn(),
  /** The time zone in which `quotaResetsAt` is midnight. */
  quotaTimeZone: text(),
  createdAt: createTimestampColumn().notNull(),
});

export type Account = typeof accounts.$inferSelect;
