import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';

export interface JobOptions {
  /** Compared with PostgreSQL's clock, not the injected one. */
  runAt?: Date;
  /** Defaults to 25, with exponential backoff. */
  maxAttempts?: number;
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
  /** Lower runs first. Defaults to 0. */
  priority?: number;
}

/** Adds a job that becomes visible when `executor` commits. `payload` must hold ids only. */
export async function enqueueJob(
  executor: QueryExecutor,
  taskName: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${taskName},
      payload => ${JSON.stringify(payload)},
      run_at => ${options.runAt ?? null},
      max_attempts => ${options.maxAttempts ?? null},
      job_key => ${options.jobKey ?? null},
      priority => ${options.priority ?? null}
    )`);
}

/** Removes the waiting job that was enqueued with `jobKey`, if there is one. */
export async function removeJob(executor: QueryExecutor, jobKey: string): Promise<void> {
  await executor.execute(sql`select graphile_worker.remove_job(${jobKey})`);
}
