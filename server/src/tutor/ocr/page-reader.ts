import { extname } from 'node:path';

// sharp's documentation requires the main thread to load it before any worker thread does.
import sharp from 'sharp';

import { createWorkerPool } from '../engine/worker-pool';
import type { DetectRequest, PageReading } from '../tutor-engine';
import type * as OcrTasks from './ocr-worker';

export interface PageReader {
  readPage(request: DetectRequest, signal: AbortSignal): Promise<PageReading>;
  close(): Promise<void>;
}

const TASK_TIMEOUT_MS = 30_000;
const WORKER_URL = new URL(`./ocr-worker${extname(import.meta.url)}`, import.meta.url);

/** Starts loading Tesseract at once. Pages are read one at a time, which bounds the memory. */
export function createPageReader(): PageReader {
  // No image is processed twice, so the cache would only hold memory.
  sharp.cache(false);
  const poolPromise = createWorkerPool<typeof OcrTasks>({
    workerUrl: WORKER_URL,
    threadCount: 1,
    taskTimeoutMs: TASK_TIMEOUT_MS,
    startupTask: { name: 'waitForRecognizer', input: null },
  });
  return {
    async readPage(request, signal) {
      const pool = await poolPromise;
      const abortFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
      try {
        return await pool.runTask('readPageTask', { request, abortFlag }, signal);
      } finally {
        // After an abort the thread is still reading, and this frees it for the next page.
        Atomics.store(abortFlag, 0, 1);
      }
    },
    async close() {
      await (await poolPromise).close();
    },
  };
}
