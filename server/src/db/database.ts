import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { SECOND_MS } from '../clock';
import type { Logger } from '../logger';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const CASING = 'snake_case';

/**
 * Replaces Drizzle's `transaction`, which never releases a connection on which BEGIN fails. Each
 * PostgreSQL restart could shrink the pool for good, and then keep the process from shutting down.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databases = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (runStatements, config) => {
    const client = await pool.connect();
    try {
      const database = databases.get(client) ?? drizzle({ client, casing: CASING });
      databases.set(client, database);
      return await database.transaction(runStatements, config);
    } finally {
      client.release();
    }
  };
}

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
  return Object.assign(drizzle({ client: pool, casing: CASING }), {
    transaction: createTransactionRunner(pool),
  });
}

export function isDatabaseReachable(database: Database): Promise<boolean> {
  return database.$client.query('select 1').then(
    () => true,
    () => false,
  );
}

/**
 * Calls `prepare` once per executor. Building SQL costs Drizzle more CPU time than running it, which
 * matters for the queries that every request or socket event makes.
 */
export function cachePreparedQuery<Query>(
  prepare: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
  const queries = new WeakMap<QueryExecutor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepare(executor);
    queries.set(executor, query);
    return query;
  };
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
