import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { SECOND_MS } from '../clock';
import type { Logger } from '../logger';

const RESTART_DELAY_MS = 2 * SECOND_MS;

export interface RunningWorkers {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/** Runs graphile-worker, and restarts it when it exits, as it does in a long database outage. */
export async function runWorkers(options: RunnerOptions, logger: Logger): Promise<RunningWorkers> {
  const runnerOptions: RunnerOptions = {
    ...options,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  };
  const stopController = new AbortController();
  const { signal } = stopController;
  let runner: Runner | null = await run(runnerOptions);

  async function restartOnExit(): Promise<void> {
    while (!signal.aborted) {
      try {
        runner ??= await run(runnerOptions);
        await (signal.aborted ? runner.stop() : runner.promise);
      } catch (error) {
        logger.error({ err: error }, 'Job runner exited');
      }
      runner = null;
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const supervision = restartOnExit();

  return {
    async stop() {
      stopController.abort();
      await runner?.stop();
      await supervision;
    },
  };
}
