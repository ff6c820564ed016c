import { extname } from 'node:path';

import { createModelTutor, type ModelOptions } from '../model/model-tutor';
import { createPageReader } from '../ocr/page-reader';
import type { TutorEngine } from '../tutor-engine';
import { composeEngine, type TutorLogger, type TutorPool } from './compose-engine';
import { createWorkerPool } from './worker-pool';

export interface TutorEngineOptions {
  /** Null when the operator has configured no model. */
  model: ModelOptions | null;
  logger: TutorLogger;
  /** Threads for the solver and MathJax. */
  threadCount?: number;
}

/** With two, a task that runs into the time limit does not hold up other learners. */
const DEFAULT_THREAD_COUNT = 2;

/** Tasks take milliseconds, but the first one after a timeout also waits for a new thread to load. */
const TASK_TIMEOUT_MS = 10_000;

/** The worker is beside this module: as TypeScript in the source, and as JavaScript in the build. */
const WORKER_URL = new URL(`./tutor-worker${extname(import.meta.url)}`, import.meta.url);

/** Resolves when the worker threads are ready. */
export async function createTutorEngine(options: TutorEngineOptions): Promise<TutorEngine> {
  const pool: TutorPool = await createWorkerPool({
    workerUrl: WORKER_URL,
    threadCount: options.threadCount ?? DEFAULT_THREAD_COUNT,
    taskTimeoutMs: TASK_TIMEOUT_MS,
    startupTask: { name: 'renderMarkup', input: null },
  });
  const model =
    options.model &&
    createModelTutor({
      ...options.model,
      checks: {
        findTexError: (tex, signal) => pool.runTask('findTexError', tex, signal),
        verifySolution: (solution, signal) => pool.runTask('verifySolution', solution, signal),
        isAnswerKeyRefuted: (answerKey, signal) =>
          pool.runTask('isAnswerKeyRefuted', answerKey, signal),
      },
    });
  const generatorTopicIds = await pool.runTask(
    'listGeneratorTopicIds',
    undefined,
    new AbortController().signal,
  );
  return composeEngine({
    pool,
    generatorTopicIds,
    model,
    pageReader: createPageReader(),
    logger: options.logger,
  });
}
