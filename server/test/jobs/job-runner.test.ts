import { describe, expect, test } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueue-job';
import { buildTestApp } from '../support/test-app';

describe('unlock_abandoned_jobs', () => {
  test.each([
    [4, 'other-process'],
    [6, null],
  ])('leaves a job that was locked %i minutes ago locked by %s', async (minuteCount, lockedBy) => {
    const { database } = await buildTestApp();
    const listLocks = async () =>
      (await database.$client.query('select task_identifier, locked_by from graphile_worker.jobs'))
        .rows;
    await enqueueJob(database, 'other_task', {});
    await database.$client.query(
      `update graphile_worker._private_jobs
       set locked_by = 'other-process', locked_at = now() - make_interval(mins => $1)
       where id in (select id from graphile_worker.jobs where task_identifier = 'other_task')`,
      [minuteCount],
    );

    await enqueueJob(database, 'unlock_abandoned_jobs', {});

    await expect
      .poll(listLocks, { timeout: 20_000 })
      .toEqual([{ task_identifier: 'other_task', locked_by: lockedBy }]);
  });
});
