import type { Server } from './app';
import { ConfigError } from './config';

/** Serves HTTP. On SIGINT or SIGTERM, finishes the running requests and jobs, then exits. */
export async function listenUntilSignal({ app, context }: Server): Promise<void> {
  // graphile-worker does not await the query that records a job's end, so a database restart can
  // reject it with no handler. Node's default would end the process and print the error's message.
  process.on('unhandledRejection', (error) =>
    context.logger.error({ err: error }, 'Unhandled rejection'),
  );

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
