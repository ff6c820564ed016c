import { buildApp } from './app';
import { parseConfig } from './config';
import { assertDatabaseMigrated } from './db/migrate-database';
import { createProductionDependencies } from './production-dependencies';
import { exitWithError, startServer } from './start-server';

try {
  const server = await buildApp(await createProductionDependencies(parseConfig(process.env)));
  await assertDatabaseMigrated(server.context.database);
  await startServer(server);
} catch (error) {
  exitWithError(error);
}
