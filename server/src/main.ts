import { buildApp } from './app';
import { parseConfig } from './config';
import { assertDatabaseMigrated } from './db/migrate-database';
import { createProductionDependencies } from './production-dependencies';
import { exitWithError, listenUntilSignal } from './start-server';

try {
  const server = await buildApp(await createProductionDependencies(parseConfig(process.env)));
  await assertDatabaseMigrated(server.context.database);
  await server.context.jobRunner.start();
  await listenUntilSignal(server);
} catch (error) {
  exitWithError(error);
}
