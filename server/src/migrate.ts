import { databaseConfigSchema, parseEnvironment } from './config';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate-database';
import { createLogger } from './logger';
import { exitWithError } from './start-server';

try {
  const config = parseEnvironment(databaseConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config, logger);
  await migrateDatabase(database);
  await database.$client.end();
  logger.info('The database is up to date');
} catch (error) {
  exitWithError(error);
}
