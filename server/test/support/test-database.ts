/** Importing this module gives the test file its own database, emptied before each test. */
import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/database-administration';
import { getDevDatabaseUrl } from '../../dev/environment';
import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate-database';
import { createLogger } from '../../src/logger';

export const testDatabaseUrl = replaceDatabaseName(
  getDevDatabaseUrl(),
  `chalkstep_test_${randomBytes(6).toString('hex')}`,
);

const database = createDatabase(
  { DATABASE_URL: testDatabaseUrl, DATABASE_POOL_SIZE: 2 },
  createLogger('silent'),
);

async function listTableNames(): Promise<string[]> {
  const { rows } = await database.$client.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  return rows.map((row) => row.tablename);
}

/** Returns the rows of every application table that has any, by table name. */
export async function readAllTables() {
  const tables: Record<string, unknown[]> = {};
  for (const tableName of await listTableNames()) {
    const { rows } = await database.$client.query(`select * from "${tableName}"`);
    if (rows.length > 0) tables[tableName] = rows;
  }
  return tables;
}

beforeAll(async () => {
  await createDatabaseIfAbsent(testDatabaseUrl);
  await migrateDatabase(database);
});

beforeEach(async () => {
  const deletions = (await listTableNames()).map((name) => `delete from "${name}";`);
  await database.$client.query(`${deletions.join('')} delete from graphile_worker._private_jobs`);
});

afterAll(async () => {
  await database.$client.end();
  await dropDatabase(testDatabaseUrl);
});
