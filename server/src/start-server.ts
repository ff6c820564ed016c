import type { Server } from './app';
import { ConfigError } from './config';

/** Starts the job runner and the HTTP server, and closes both gracefully on SIGINT or SIGTERM. */
export async function startServer({ app, context }: Server): Promise<void> {
  await context.jobRunner.start();
  await app.listen({ host: context.config.HOST, port: context.config.PORT });

  let isClosing = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isClosing) return;
      isClosing = true;
      context.logger.info({ signal }, 'Shutting down');
      app.close().then(() => process.exit(0), exitWithError);
    });
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
