import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MINUTE_MS } from './clock';
import type { App, AppContext, Dependencies } from './context';
import { createDatabase } from './db/database';
import { createJobRunner } from './jobs/job-runner';
import { registerFamilyModules } from './modules/family-modules';
import { registerLessonModules } from './modules/lesson-modules';
import { registerAuthentication } from './plugins/authentication';
import { registerErrorHandler, sendError } from './plugins/error-handler';
import { registerHealthRoute } from './plugins/health';
import { registerOpenApi } from './plugins/openapi';
import { createRateLimiter } from './rate-limiter';

export interface Server {
  app: App;
  context: AppContext;
}

/**
 * Registers every route and task, and opens no connection. `configureApp` runs before the access
 * check and the routes are added. `app.close()` stops the job runner and closes the database.
 */
export async function buildApp(
  dependencies: Dependencies,
  configureApp?: (app: App) => Promise<void>,
): Promise<Server> {
  const { config, logger, clock, rateLimits } = dependencies;
  const database = createDatabase(config, logger);
  const context: AppContext = {
    ...dependencies,
    database,
    rateLimiter: createRateLimiter(database, clock, rateLimits),
    jobRunner: createJobRunner(database, logger, config.JOB_CONCURRENCY),
  };

  const app: App = Fastify({
    loggerInstance: logger,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: sendError,
  }).withTypeProvider();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  // onClose hooks run in reverse order, so the modules' hooks can still use the database.
  app.addHook('onClose', () => database.$client.end());

  await app.register(helmet, {
    // The TLS-terminating proxy decides the scheme; upgrading would break forms served over HTTP.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  // Without it, iOS keeps responses in an on-disk HTTP cache that sign-out does not erase.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await configureApp?.(app);
  await registerOpenApi(app);
  registerErrorHandler(app);
  registerAuthentication(app, context);
  registerHealthRoute(app, context);
  await registerFamilyModules(app, context);
  await registerLessonModules(app, context);

  // Added last, so that running jobs finish before the providers they use are closed.
  app.addHook('onClose', () => context.jobRunner.stop());

  return { app, context };
}
