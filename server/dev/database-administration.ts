import pg from 'pg';
import { createDatabase } from '../src/db/database';
import { assertDatabaseReachable } from '../src/db/migrate-database';
import { createLogger } from '../src/logger';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `action` on the maintenance database of the server that `databaseUrl` points to. */
async function withMaintenancePool(
  databaseUrl: string,
  action: (pool: pg.Pool, databaseName: string) => Promise<void>,
): Promise<void> {
  const database = createDatabase(
    { DATABASE_URL: replaceDatabaseName(databaseUrl, 'postgres'), DATABASE_POOL_SIZE: 1 },
    createLogger('silent'),
  );
  try {
    await assertDatabaseReachable(database);
    await action(database.$client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await database.$client.end();
  }
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  return withMaintenancePool(databaseUrl, async (pool, name) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await pool.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenancePool(databaseUrl, async (pool, name) => {
    await pool.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
  });
}
