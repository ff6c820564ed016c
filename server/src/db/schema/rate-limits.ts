import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  resetsAt: instant().notNull(),
});
