/** The dev entry: the production app with fake providers, seed data and the /dev pages. */
import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { config as loadEnvironmentFile } from 'dotenv';
import { buildApp } from '../src/app';
import { parseConfig, type Config } from '../src/config';
import { migrateDatabase } from '../src/db/migrate-database';
import { createProductionDependencies } from '../src/production-dependencies';
import { exitWithError, listenUntilSignal } from '../src/start-server';
import { registerPages } from '../src/web/register-pages';
import { createDatabaseIfAbsent, dropDatabase } from './database-administration';
import { registerDevPages } from './dev-pages';
import { getLanAddress, readDefaultEnvironment } from './environment';
import { createFakeMailer } from './fake-mailer';
import { createFakeStoreVerifier } from './fake-store-verifier';
import { createFakeTranscriber } from './fake-transcriber';
import { createFakeVideoProvider } from './fake-video-provider';
import { RELAXED_RATE_LIMITS } from './relaxed-rate-limits';
import { seedDatabase } from './seed';
import { SEED_FAMILIES, SEED_PASSWORD, SEED_PIN } from './seed-data';
import { registerTestControlRoutes } from './test-control-routes';

/** Precedence: the process environment, then server/.env, then dev/defaults.env. */
function loadDevConfig(): Config {
  loadEnvironmentFile({ quiet: true });
  const environment = { ...readDefaultEnvironment(), ...process.env };
  const host = environment.HOST === '0.0.0.0' ? getLanAddress() : environment.HOST;
  return parseConfig({
    PUBLIC_URL: `http://${host}:${environment.PORT}`,
    ...environment,
  });
}

function printBanner({ PUBLIC_URL }: Config): void {
  console.log(`
Chalkstep server  ${PUBLIC_URL}
Dev tools         ${PUBLIC_URL}/dev
Inbox             ${PUBLIC_URL}/dev/mail
Logins            ${SEED_FAMILIES.map(({ email }) => email).join(', ')}
Password and PIN  ${SEED_PASSWORD}, ${SEED_PIN}
`);
}

async function startDevServer(): Promise<void> {
  const { values: options } = parseArgs({ options: { fresh: { type: 'boolean' } } });
  const config = loadDevConfig();
  if (options.fresh) await dropDatabase(config.DATABASE_URL);
  await createDatabaseIfAbsent(config.DATABASE_URL);

  const production = await createProductionDependencies(config);
  const mailer = createFakeMailer();
  const transcriber = createFakeTranscriber();
  const storeVerifier = createFakeStoreVerifier(production.clock);
  const server = await buildApp(
    {
      ...production,
      rateLimits: RELAXED_RATE_LIMITS,
      mailer,
      storeVerifiers: { app_store: storeVerifier, google_play: storeVerifier },
      transcriber: production.transcriber ?? transcriber,
      videoProvider: createFakeVideoProvider(),
    },
    // The browser preview runs on another origin. The phone app needs neither header.
    async (app) => {
      await app.register(cors, {
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        maxAge: 3600,
      });
      app.addHook('onRequest', async (_request, reply) => {
        reply.header('cross-origin-resource-policy', 'cross-origin');
      });
    },
  );
  const { app, context } = server;
  registerTestControlRoutes(app, context, mailer);
  await registerPages(app, context, [
    (scope) => registerDevPages(scope, context, mailer, transcriber),
  ]);

  await migrateDatabase(context.database);
  await context.jobRunner.start();
  await seedDatabase(server, mailer).catch((error: unknown) => {
    console.error('The seed is incomplete. Fix the cause, then run with --fresh.', error);
  });
  await listenUntilSignal(server);
  printBanner(config);
}

await startDevServer().catch(exitWithError);
