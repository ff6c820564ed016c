import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './db/database';
import type { JobRunner } from './jobs/job-runner';
import type { LessonProviders } from './lesson-providers';
import type { Logger } from './logger';
import type { Mailer } from './providers/mail/mailer';
import type { StoreVerifiers } from './providers/store/store-verifier';
import type { RateLimiter, RateLimits } from './rate-limiter';

/** What an entry point passes to `buildApp`. */
export interface Dependencies extends LessonProviders {
  config: Config;
  logger: Logger;
  clock: Clock;
  rateLimits: RateLimits;
  mailer: Mailer;
  storeVerifiers: StoreVerifiers;
}

/** What modules receive. Services take the `Pick` of it that they use. */
export interface AppContext extends Dependencies {
  database: Database;
  rateLimiter: RateLimiter;
  jobRunner: JobRunner;
}

/** A Fastify instance that infers request and reply types from zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
