import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  resetsAt: createTimestampColumn().notNull(),
});
