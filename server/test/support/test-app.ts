import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { InjectOptions } from 'fastify';
import { expect, onTestFinished, vi } from 'vitest';
import { readDefaultEnvironment } from '../../dev/environment';
import { createFakeMailer } from '../../dev/fake-mailer';
import { RELAXED_RATE_LIMITS } from '../../dev/relaxed-rate-limits';
import { buildApp } from '../../src/app';
import { parseConfig, type Environment } from '../../src/config';
import type { Dependencies } from '../../src/context';
import { enqueueJob } from '../../src/jobs/enqueue-job';
import { createLogger } from '../../src/logger';
import { createDiskPhotoStorage } from '../../src/providers/photo-storage';
import { createFakeClock } from './fake-clock';
import { createFakeTutorEngine } from './fake-tutor-engine';
import { testDatabaseUrl } from './test-database';

interface TestAppOptions extends Partial<Omit<Dependencies, 'config' | 'clock' | 'logger'>> {
  environment?: Environment;
  /** False leaves jobs in the queue, as if the process had died. */
  runsJobs?: boolean;
}

export type TestApp = Awaited<ReturnType<typeof buildTestApp>>;

/**
 * Builds the real app with fake providers, and closes it when the test finishes. Two apps built
 * in one test share the database, like two server processes.
 */
export async function buildTestApp({
  environment,
  runsJobs = true,
  ...overrides
}: TestAppOptions = {}) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'chalkstep-test-'));
  const config = parseConfig({
    ...readDefaultEnvironment(),
    DATABASE_URL: testDatabaseUrl,
    DATABASE_POOL_SIZE: '6',
    JOB_CONCURRENCY: '3',
    PUBLIC_URL: 'http://localhost',
    DATA_DIRECTORY: dataDirectory,
    ...environment,
  });
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const logLines: string[] = [];
  const { app, context } = await buildApp({
    config,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    clock,
    rateLimits: RELAXED_RATE_LIMITS,
    mailer,
    storeVerifiers: {},
    tutorEngine: createFakeTutorEngine(),
    photoStorage: createDiskPhotoStorage(config.DATA_DIRECTORY),
    speechSynthesizer: null,
    transcriber: null,
    videoProvider: null,
    ...overrides,
  });
  onTestFinished(async () => {
    await app.close();
    await rm(dataDirectory, { recursive: true, force: true });
  });
  await app.ready();
  if (runsJobs) await context.jobRunner.start();

  function sendRequest(
    method: InjectOptions['method'],
    url: string,
    accessToken?: string | null,
    payload?: InjectOptions['payload'],
  ) {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    return app.inject({ method, url, headers, payload });
  }

  /** Resolves when no job is running or due. */
  async function waitForJobs() {
    await vi.waitFor(
      async () => {
        const { rows } = await context.database.$client.query(
          `select task_identifier from graphile_worker.jobs
           where locked_at is not null or (run_at <= now() and attempts < max_attempts)`,
        );
        expect(rows).toEqual([]);
      },
      { timeout: 20_000, interval: 20 },
    );
  }

  async function runTask(taskName: string, payload = {}) {
    await enqueueJob(context.database, taskName, payload);
    await waitForJobs();
  }

  const { database } = context;
  return { app, context, database, clock, mailer, logLines, sendRequest, waitForJobs, runTask };
}
