import { extname } from 'node:path';

import PQueue from 'p-queue';
import { Piscina } from 'piscina';

/** The exports of a worker module: synchronous functions of one argument. */
type TaskMap<Tasks> = { [Name in keyof Tasks]: (input: never) => unknown };

export interface WorkerPool<Tasks extends TaskMap<Tasks>> {
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    signal: AbortSignal,
  ): Promise<ReturnType<Tasks[Name]>>;
  close(): Promise<void>;
}

export interface WorkerPoolOptions<Tasks> {
  workerUrl: URL;
  threadCount: number;
  /** A task that runs longer has its thread terminated and replaced. */
  taskTimeoutMs: number;
  /** A cheap task, run with no time limit to wait until the threads have loaded. */
  startupTask: { name: keyof Tasks & string; input: unknown };
}

/** Without limits, V8 sizes each thread's heap from the machine's total memory. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 24 };

export async function createWorkerPool<Tasks extends TaskMap<Tasks>>({
  workerUrl,
  threadCount,
  taskTimeoutMs,
  startupTask,
}: WorkerPoolOptions<Tasks>): Promise<WorkerPool<Tasks>> {
  const isTypeScript = extname(workerUrl.pathname) === '.ts';
  const pool = new Piscina({
    filename: workerUrl.href,
    name: startupTask.name,
    execArgv: isTypeScript ? ['--import', import.meta.resolve('tsx')] : [],
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits: RESOURCE_LIMITS,
  });
  // Piscina emits the failure of a thread that has no task. Without a listener, it ends the process.
  pool.on('error', (error: Error) =>
    process.emitWarning(`An idle worker failed with ${error.name}.`),
  );
  try {
    await Promise.all(Array.from({ length: threadCount }, () => pool.run(startupTask.input)));
  } catch (error) {
    await pool.destroy();
    // Piscina discards the error of a TypeScript worker that fails to load, and reports "Unknown
    // file extension" instead. Loading the worker on this thread throws the original error.
    if (isTypeScript) await import(workerUrl.href);
    throw error;
  }

  // Tasks wait here rather than in the pool, so that time in the queue does not count as run time.
  const queue = new PQueue({ concurrency: threadCount });

  return {
    runTask(name, input, signal) {
      // `signal` only stops the wait: finishing a task costs less than replacing its thread.
      return queue.add(
        () => pool.run(input, { name, signal: AbortSignal.timeout(taskTimeoutMs) }),
        { signal },
      );
    },
    close: () => pool.destroy(),
  };
}
