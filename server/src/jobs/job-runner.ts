import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { parseCronItems, type CronItem, type RunnerOptions, type TaskList } from 'graphile-worker';
import { z } from 'zod';
import { SECOND_MS } from '../clock';
import { isDatabaseReachable, type Database } from '../db/database';
import type { Logger } from '../logger';
import { runWorkers, type RunningWorkers } from './run-workers';

/** Twice the solver's threads, so that they stay busy while other jobs wait for the database. */
const SOLVER_CONCURRENCY = 4;

/**
 * Each group has its own workers, so that jobs which wait for a model, SMTP or a store cannot delay
 * the solver's.
 */
export type WorkerGroup = 'general' | 'solver';

export interface JobRunner {
  addTask<Payload>(
    name: string,
    payloadSchema: z.ZodType<Payload>,
    handler: (payload: Payload) => Promise<void>,
    group?: WorkerGroup,
  ): void;
  /** Runs `handler` on one of the server processes at each match of `cronPattern`, in UTC. */
  addScheduledTask(name: string, cronPattern: string, handler: () => Promise<void>): void;
  start(): Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

/**
 * graphile-worker would keep a killed process's jobs locked for four hours. No task is expected to
 * run for five minutes, and every task is safe to repeat.
 */
async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
    ))`);
}

export function createJobRunner(
  database: Database,
  logger: Logger,
  generalConcurrency: number,
): JobRunner {
  const taskLists: Record<WorkerGroup, TaskList> = { general: {}, solver: {} };
  const cronItems: CronItem[] = [];
  const runningGroups: RunningWorkers[] = [];
  let isStopping = false;

  async function waitForDatabase(): Promise<void> {
    while (!isStopping && !(await isDatabaseReachable(database))) await sleep(SECOND_MS);
  }

  async function startGroup(options: RunnerOptions): Promise<void> {
    runningGroups.push(await runWorkers({ ...options, pgPool: database.$client }, logger));
  }

  const jobRunner: JobRunner = {
    addTask(name, payloadSchema, handler, group = 'general') {
      taskLists[group][name] = async (payload, { job }) => {
        try {
          await handler(payloadSchema.parse(payload));
        } catch (error) {
          logger.error({ err: error, task: name, jobId: job.id }, 'Job failed');
          // graphile-worker tries once to record the failure. In an outage the job would stay locked.
          await waitForDatabase();
          // graphile-worker logs and stores the message, and the original can contain user input.
          throw new Error(`Task ${name} failed`);
        }
      };
    },

    addScheduledTask(name, cronPattern, handler) {
      jobRunner.addTask(name, z.unknown(), handler);
      cronItems.push({ task: name, match: cronPattern, options: { maxAttempts: 1 } });
    },

    async start() {
      await startGroup({
        taskList: taskLists.general,
        concurrency: generalConcurrency,
        parsedCronItems: parseCronItems(cronItems),
      });
      await startGroup({
        taskList: taskLists.solver,
        concurrency: SOLVER_CONCURRENCY,
        parsedCronItems: [],
      });
    },

    async stop() {
      isStopping = true;
      await Promise.all(runningGroups.map((workers) => workers.stop()));
    },
  };

  jobRunner.addScheduledTask('unlock_abandoned_jobs', '* * * * *', () =>
    unlockAbandonedJobs(database),
  );
  return jobRunner;
}
