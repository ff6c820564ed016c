import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { SECOND_MS } from '../clock';
import type { Logger } from '../logger';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/** Creates a lazily connecting pool. Close it with `database.$client.end()`. */
export function createDatabase(
  config: { DATABASE_URL: string; DATABASE_POOL_SIZE: number },
  logger: Logger,
): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10 * SECOND_MS,
    keepAlive: true,
  });
  // An unhandled 'error' event, which every connection emits when PostgreSQL restarts, would end
  // the process. The pool discards such connections and opens new ones.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection discarded'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the row of a query that yields exactly one, such as `INSERT ... RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** Returns the SQLSTATE of a failed query, which Drizzle wraps as the error's `cause`. */
export function getSqlState(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? getSqlState(error.cause) : undefined;
}
