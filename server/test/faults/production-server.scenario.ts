import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createFileForm } from '../../dev/api-client';
import { PIN } from '../../dev/insert-family';
import { isHealthy } from '../../dev/server-process';
import { createWorksheetPhoto } from '../../dev/worksheet-photo';
import { photos } from '../../src/db/schema/problems';
import { RATE_LIMITS } from '../../src/rate-limiter';
import {
  createDeployment,
  getRemainingSolveCount,
  MODEL_TEXT,
  postgresql,
  readLesson,
  SOLVER_TEXT,
  startStalledModel,
} from './deployment';

const MODEL_LESSON = { status: 'done', stepIndexes: [0, 1] };
const RETRYABLE_LESSON = { status: 'failed', failureCode: 'timeout', canRetry: true };

/** Resolves once a server is waiting for the stalled model's solution. */
async function startStalledSolve() {
  const model = await startStalledModel();
  const deployment = await createDeployment({ ...model.environment, JOB_CONCURRENCY: '1' });
  const server = await deployment.startDeployedServer();
  const sessionId = await server.learner.submitProblem(MODEL_TEXT);
  await expect.poll(model.countSolveRequests).toBe(1);
  return { model, deployment, server, sessionId };
}

describe('during a solve', () => {
  test('SIGKILL ends in a refund and a Retry that works', async () => {
    const { model, deployment, server, sessionId } = await startStalledSolve();
    await server.stop('SIGKILL');
    model.resume();
    const { learner } = await deployment.startDeployedServer();

    expect(await readLesson(learner, sessionId)).toMatchObject(RETRYABLE_LESSON);
    await learner.requestJson('POST', `/sessions/${sessionId}/retry`);
    expect(await readLesson(learner, sessionId)).toMatchObject(MODEL_LESSON);
    expect(await getRemainingSolveCount(learner)).toBe(3);
  });

  test('SIGTERM stores the solution before the process exits', async () => {
    const { model, deployment, server, sessionId } = await startStalledSolve();
    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => isHealthy(server.url)).toBe(false);
    model.resume();

    expect(await exitCode).toBe(0);
    const { learner } = await deployment.startDeployedServer();
    expect(await readLesson(learner, sessionId)).toMatchObject(MODEL_LESSON);
  });

  test('a PostgreSQL restart loses no solution and needs no server restart', async () => {
    const { model, server, sessionId } = await startStalledSolve();
    const { learner } = server;
    await postgresql.stop();
    model.resume();
    await sleep(3000);
    const wasHealthy = await isHealthy(server.url);
    await postgresql.start();

    expect(wasHealthy).toBe(false);
    expect(await readLesson(learner, sessionId)).toMatchObject(MODEL_LESSON);
    expect((await readLesson(learner, await learner.submitProblem(SOLVER_TEXT))).status).toBe(
      'done',
    );
    expect(await getRemainingSolveCount(learner)).toBe(1);
  });

  test('a dropped socket is followed by one that gets each step once', async () => {
    const { model, server, sessionId } = await startStalledSolve();
    (await server.learner.openSocket(sessionId)).terminate();
    model.resume();

    expect(await readLesson(server.learner, sessionId)).toMatchObject(MODEL_LESSON);
  });

  test('a stalled model times out with a refund, while the solver keeps working', async () => {
    const { server, sessionId } = await startStalledSolve();
    const { learner } = server;

    expect((await readLesson(learner, await learner.submitProblem(SOLVER_TEXT))).status).toBe(
      'done',
    );
    expect((await learner.requestJson('GET', `/sessions/${sessionId}`)).status).toBe('solving');
    expect(await readLesson(learner, sessionId)).toMatchObject(RETRYABLE_LESSON);
    expect(await getRemainingSolveCount(learner)).toBe(2);
  });
});

// Longer than a minute, so that it includes a run of the scheduled jobs.
test('a server works again after a PostgreSQL outage of 70 seconds', async () => {
  const { model, server, sessionId } = await startStalledSolve();
  const { learner } = server;
  await postgresql.stop();
  model.resume();
  await sleep(70_000);
  await postgresql.start();

  expect(await readLesson(learner, sessionId)).toMatchObject(RETRYABLE_LESSON);
  await learner.requestJson('POST', `/sessions/${sessionId}/retry`);
  expect(await readLesson(learner, sessionId)).toMatchObject(MODEL_LESSON);
});

test('an unwritable photo directory refuses photos until it is repaired', async () => {
  const { dataDirectory, database, startDeployedServer } = await createDeployment();
  const { learner } = await startDeployedServer();
  const form = createFileForm(await createWorksheetPhoto());
  // Unlike permissions, a file in the directory's place also stops root.
  const photoDirectory = join(dataDirectory, 'photos');
  await writeFile(photoDirectory, '');

  const response = await learner.sendRequest('POST', '/problems/image', form);
  expect((await response.json()).code).toBe('photo_storage_failed');
  expect(await database.$count(photos)).toBe(0);

  await rm(photoDirectory);
  expect((await learner.sendRequest('POST', '/problems/image', form)).status).toBe(200);
});

test('a stalled SMTP server leaves the new profile pending, ready for Resend', async () => {
  const smtpServer = createServer((socket) => socket.resume());
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtpServer.close());
  const deployment = await createDeployment({
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}`,
  });
  const { parent } = await deployment.startDeployedServer();

  const child = { firstName: 'Leo', grade: '3', pin: PIN, language: 'en', kind: 'child' };
  expect(await parent.requestJson('POST', '/profiles', child)).toMatchObject({
    status: 'pending_confirmation',
    confirmationMailStatus: 'failed',
    resendCooldownSeconds: 0,
  });
});

describe('two processes on one database', () => {
  /** Sends `requestCount` concurrent requests, alternating processes, and counts each error code. */
  async function countErrorCodes(requestCount: number, sendRequest) {
    const deployment = await createDeployment();
    const servers = await deployment.startServerPair();
    const countsByCode = {};
    await Promise.all(
      Array.from({ length: requestCount }, async (_value, index) => {
        const { code = 'none' } = await (await sendRequest(servers[index % 2], deployment)).json();
        countsByCode[code] = (countsByCode[code] ?? 0) + 1;
      }),
    );
    return countsByCode;
  }

  test('a socket on each gets the steps, whichever of them solves', async () => {
    const model = await startStalledModel();
    const servers = await (await createDeployment(model.environment)).startServerPair();
    const sessionId = await servers[0].learner.submitProblem(MODEL_TEXT);
    const lessons = Promise.all(servers.map(({ learner }) => readLesson(learner, sessionId)));
    await sleep(1000);
    model.resume();

    expect(await lessons).toMatchObject([MODEL_LESSON, MODEL_LESSON]);
  });

  test('share the PIN lockout', async () => {
    const countsByCode = await countErrorCodes(12, ({ account }, { profileId }) =>
      account.sendRequest('POST', `/profiles/${profileId}/unlock`, { pin: '0000' }),
    );
    expect(countsByCode).toEqual({ wrong_pin: 4, profile_locked: 8 });
  });

  test('share the rate limits', async () => {
    const { maxCount } = RATE_LIMITS.signInByEmail;
    const countsByCode = await countErrorCodes(maxCount + 6, ({ account }, { email }) =>
      account.sendRequest('POST', '/auth/sign-in', { email, password: 'wrong password' }),
    );
    expect(countsByCode).toEqual({ invalid_credentials: maxCount, rate_limited: 6 });
  });

  test('share the free solves', async () => {
    const countsByCode = await countErrorCodes(8, ({ learner }) =>
      learner.sendRequest('POST', '/problems', { text: SOLVER_TEXT }),
    );
    expect(countsByCode).toEqual({ none: 3, quota_exhausted: 5 });
  });
});
