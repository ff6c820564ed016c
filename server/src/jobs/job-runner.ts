import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type CronItem,
  type JobHelpers,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { z } from 'zod';
import { SECOND_MS } from '../clock';
import type { Database } from '../db/database';
import type { Logger } from '../logger';

const RESTART_DELAY_MS = 2 * SECOND_MS;

export interface JobRunner {
  addTask<Payload>(
    name: string,
    payloadSchema: z.ZodType<Payload>,
    handler: (payload: Payload, helpers: JobHelpers) => Promise<void>,
  ): void;
  /** Runs `handler` on one of the server processes at each match of `cronPattern`, in UTC. */
  addScheduledTask(name: string, cronPattern: string, handler: () => Promise<void>): void;
  start(): Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

export function createJobRunner(
  database: Database,
  logger: Logger,
  concurrency: number,
): JobRunner {
  const taskList: TaskList = {};
  const cronItems: CronItem[] = [];
  const stopController = new AbortController();
  let runner: Runner | null = null;
  let supervision = Promise.resolve();

  const addTask: JobRunner['addTask'] = (name, payloadSchema, handler) => {
    taskList[name] = async (payload, helpers) => {
      try {
        await handler(payloadSchema.parse(payload), helpers);
      } catch (error) {
        logger.error({ err: error, task: name, jobId: helpers.job.id }, 'Job failed');
        // graphile-worker logs and stores the message, and the original can contain user input.
        throw new Error(`Task ${name} failed`);
      }
    };
  };

  function startRunner(): Promise<Runner> {
    return run({
      pgPool: database.$client,
      concurrency,
      taskList,
      parsedCronItems: parseCronItems(cronItems),
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level, message) => {
        logger[level === 'error' ? 'error' : 'debug'](message);
      }),
    });
  }

  /** graphile-worker exits after some database errors, such as those of a long outage. */
  async function restartOnExit(): Promise<void> {
    const { signal } = stopController;
    while (!signal.aborted) {
      try {
        runner ??= await startRunner();
        await (signal.aborted ? runner.stop() : runner.promise);
      } catch (error) {
        logger.error({ err: error }, 'Job runner exited');
      }
      runner = null;
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    addTask,

    addScheduledTask(name, cronPattern, handler) {
      addTask(name, z.unknown(), handler);
      cronItems.push({ task: name, match: cronPattern, options: { maxAttempts: 1 } });
    },

    async start() {
      runner = await startRunner();
      supervision = restartOnExit();
    },

    async stop() {
      stopController.abort();
      await runner?.stop();
      await supervision;
    },
  };
}
