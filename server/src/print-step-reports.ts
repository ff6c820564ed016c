/** Prints the step reports of the last `dayCount` days as JSON lines. Usage: [dayCount] */
import { z } from 'zod';
import { addMilliseconds, DAY_MS, systemClock } from './clock';
import { ConfigError, databaseConfigSchema, parseEnvironment } from './config';
import { createDatabase } from './db/database';
import { assertDatabaseMigrated } from './db/migrate-database';
import { createLogger } from './logger';
import { listStepReports } from './modules/tutoring/step-reports';
import { exitWithError } from './start-server';

const dayCountSchema = z.coerce.number().int().min(1).max(36_500).default(30);

try {
  const dayCount = dayCountSchema.safeParse(process.argv[2]).data;
  if (!dayCount) throw new ConfigError('Usage: npm run --silent reports -- [dayCount]');

  const config = parseEnvironment(databaseConfigSchema, process.env);
  const database = createDatabase(config, createLogger('silent'));
  await assertDatabaseMigrated(database);
  const since = addMilliseconds(systemClock.getNow(), -dayCount * DAY_MS);
  for (const report of await listStepReports(database, since)) console.log(JSON.stringify(report));
  await database.$client.end();
} catch (error) {
  exitWithError(error);
}
