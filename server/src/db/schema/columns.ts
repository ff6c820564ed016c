import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** A `timestamptz` at JavaScript's precision, so that values survive a round trip unchanged. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 }) as PgTimestampBuilderInitial<''>;
}
