import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { ConfigError } from '../config';
import { getSqlState, type Database } from './database';

const UNDEFINED_TABLE = '42P01';
const migrationConfig = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** Applies the application's and the job queue's pending migrations. */
export async function migrateDatabase(database: Database): Promise<void> {
  await assertDatabaseReachable(database);
  await migrate(database, migrationConfig);
  await runMigrations({ pgPool: database.$client });
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  await assertDatabaseReachable(database);
  const appliedTimestamps = await database
    .execute(sql`select created_at from drizzle.__drizzle_migrations`)
    .then(({ rows }) => rows.map((row) => Number(row.created_at)))
    .catch((error: unknown): number[] => {
      if (getSqlState(error) === UNDEFINED_TABLE) return [];
      throw error;
    });
  const migrations = readMigrationFiles(migrationConfig);
  if (migrations.some((migration) => !appliedTimestamps.includes(migration.folderMillis))) {
    throw new ConfigError('The database has pending migrations. Run `npm run migrate`.');
  }
}

export async function assertDatabaseReachable(database: Database): Promise<void> {
  await database.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
        'Check that it is running and that DATABASE_URL is its address.',
    );
  });
}
