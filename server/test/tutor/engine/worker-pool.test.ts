import { afterAll, describe, expect, it } from 'vitest';

import { createWorkerPool } from '../../../src/tutor/engine/worker-pool';

const { signal } = new AbortController();
const pool = await createWorkerPool({
  workerUrl: new URL('./sample-worker.ts', import.meta.url),
  threadCount: 1,
  taskTimeoutMs: 4000,
  startupTask: { name: 'doubleNumber', input: 0 },
});

afterAll(() => pool.close());

describe('createWorkerPool', () => {
  it('runs more tasks than it has threads', async () => {
    const results = await Promise.all(
      [1, 2, 3].map((value) => pool.runTask('doubleNumber', value, signal)),
    );

    expect(results).toEqual([2, 4, 6]);
  });

  it("rejects with a task's error", async () => {
    await expect(pool.runTask('throwError', 'Task failed.', signal)).rejects.toThrow(
      'Task failed.',
    );
  });

  it('rejects with the reason of an aborted signal', async () => {
    const reason = new Error('Caller left.');

    await expect(pool.runTask('doubleNumber', 1, AbortSignal.abort(reason))).rejects.toBe(reason);
  });

  it('rejects with the error of a worker that fails to load', async () => {
    const brokenPool = createWorkerPool({
      workerUrl: new URL('./broken-worker.ts', import.meta.url),
      threadCount: 1,
      taskTimeoutMs: 4000,
      startupTask: { name: 'doubleNumber', input: 0 },
    });

    await expect(brokenPool).rejects.toThrow('The worker failed to load.');
  });

  it('terminates a blocked task and still runs the one queued behind it', async () => {
    const results = await Promise.allSettled([
      pool.runTask('blockForever', undefined, signal),
      pool.runTask('doubleNumber', 4, signal),
    ]);

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 8 }]);
  });
});
