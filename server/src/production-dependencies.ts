import { systemClock } from './clock';
import type { Config } from './config';
import type { Dependencies } from './context';
import { createLessonProviders } from './lesson-providers';
import { createLogger } from './logger';
import { createSmtpMailer } from './providers/mail/smtp-mailer';
import { createStoreVerifiers } from './providers/store/create-store-verifiers';
import { RATE_LIMITS } from './rate-limiter';

export async function createProductionDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    clock: systemClock,
    rateLimits: RATE_LIMITS,
    mailer: createSmtpMailer(config),
    storeVerifiers: createStoreVerifiers(config),
    ...(await createLessonProviders(config, logger)),
  };
}
