import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../../../src/clock';
import { TUTOR_TIMEOUT_MS } from '../../../src/modules/tutor-call';
import type { SolveResult } from '../../../src/tutor/solution';
import { SOLVED_RESULT } from '../../support/fake-tutor-engine';
import { buildTestLesson, WAIT_OPTIONS, type TestLesson } from '../../support/lessons';
import { readAllTables } from '../../support/test-database';

function solveWithError(lesson: TestLesson) {
  lesson.tutorEngine.solveProblem.mockRejectedValueOnce(new Error('The model is unavailable'));
  return lesson.solveProblem();
}

describe('a solve without a solution', () => {
  test.each<[SolveResult, string]>([
    [{ status: 'unsupported' }, 'unsupported'],
    [{ status: 'declined' }, 'declined'],
    [{ status: 'invalid', reason: 'division_by_zero' }, 'division_by_zero'],
  ])('%o fails with code %s and is refunded', async (result, failureCode) => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.solveProblem.mockResolvedValueOnce(result);
    const session = await lesson.getSession(await lesson.solveProblem());
    expect(session).toMatchObject({ status: 'failed', failureCode, canRetry: false, steps: [] });
    expect(await lesson.getRemainingSolveCount()).toBe(3);
  });

  test('an engine error can be retried and is refunded', async () => {
    const lesson = await buildTestLesson();
    const session = await lesson.getSession(await solveWithError(lesson));
    expect(session).toMatchObject({ failureCode: 'tutor_error', canRetry: true });
    expect(await lesson.getRemainingSolveCount()).toBe(3);
  });

  test('a stalled engine is aborted 30 s after submission', async () => {
    const lesson = await buildTestLesson({ runsJobs: false });
    lesson.tutorEngine.solveProblem.mockImplementationOnce(async (_request, signal) => {
      await once(signal, 'abort');
      throw signal.reason;
    });
    const sessionId = await lesson.submitProblem();
    lesson.clock.advance(TUTOR_TIMEOUT_MS - 50);
    await lesson.context.jobRunner.start();
    await lesson.waitForJobs();
    expect(await lesson.getSession(sessionId)).toMatchObject({
      failureCode: 'timeout',
      canRetry: true,
    });
  });
});

describe('with a model', () => {
  const STORY_TEXT = 'Why do leaves change colour?';

  /** The solver takes every problem but `STORY_TEXT`, for which the model returns `modelResult`. */
  async function buildModelLesson(modelResult: Promise<SolveResult>) {
    const lesson = await buildTestLesson({
      environment: { JOB_CONCURRENCY: '1' },
      isSubscribed: true,
    });
    lesson.tutorEngine.capabilities.model = true;
    lesson.tutorEngine.solveProblem.mockImplementation(async ({ text }, _signal, options) => {
      if (text !== STORY_TEXT) return SOLVED_RESULT;
      return options.skipsModel ? { status: 'unsupported' } : modelResult;
    });
    return lesson;
  }

  test.each<[SolveResult['status'], SolveResult, string]>([
    ['solved', SOLVED_RESULT, 'done'],
    ['unsupported', { status: 'unsupported' }, 'failed'],
  ])("the model's %s result ends the session", async (_status, result, status) => {
    const lesson = await buildModelLesson(Promise.resolve(result));
    const sessionId = await lesson.solveProblem({ text: STORY_TEXT });
    expect((await lesson.getSession(sessionId)).status).toBe(status);
  });

  test("a stalled model does not hold up the solver's problems", async () => {
    let releaseModel: (result: SolveResult) => void;
    const lesson = await buildModelLesson(new Promise((resolve) => (releaseModel = resolve)));
    onTestFinished(() => releaseModel(SOLVED_RESULT));
    await Promise.all(Array.from({ length: 6 }, () => lesson.submitProblem({ text: STORY_TEXT })));

    const sessionId = await lesson.submitProblem();

    await expect
      .poll(() => lesson.getSession(sessionId), WAIT_OPTIONS)
      .toMatchObject({ status: 'done' });
  });
});

describe('POST /sessions/:id/retry', () => {
  test('solves the same session at no charge', async () => {
    const lesson = await buildTestLesson();
    const sessionId = await solveWithError(lesson);
    await lesson.post(`/sessions/${sessionId}/retry`);
    await lesson.waitForJobs();
    expect(await lesson.getSession(sessionId)).toMatchObject({ status: 'done', failureCode: null });
    expect(await lesson.getRemainingSolveCount()).toBe(3);
  });

  test('a second failure is not refunded again', async () => {
    const lesson = await buildTestLesson();
    await lesson.solveProblem();
    const sessionId = await solveWithError(lesson);
    lesson.tutorEngine.solveProblem.mockRejectedValueOnce(new Error('Still unavailable'));
    await lesson.post(`/sessions/${sessionId}/retry`);
    await lesson.waitForJobs();
    expect(await lesson.getRemainingSolveCount()).toBe(2);
  });

  test('concurrent retries solve once', async () => {
    const lesson = await buildTestLesson();
    const url = `/sessions/${await solveWithError(lesson)}/retry`;
    await Promise.all([lesson.post(url), lesson.post(url)]);
    await lesson.waitForJobs();
    expect(lesson.tutorEngine.solveProblem).toHaveBeenCalledTimes(2);
  });

  test('refuses an unsupported problem', async () => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.solveProblem.mockResolvedValueOnce({ status: 'unsupported' });
    const response = await lesson.post(`/sessions/${await lesson.solveProblem()}/retry`);
    expect(response.json().code).toBe('session_not_retryable');
  });
});

describe('a session whose job was lost', () => {
  async function createLostSession() {
    const lesson = await buildTestLesson({ runsJobs: false });
    const sessionId = await lesson.submitProblem();
    await lesson.database.$client.query('delete from graphile_worker._private_jobs');
    return { lesson, sessionId };
  }

  test('stays solving before its deadline', async () => {
    const { lesson, sessionId } = await createLostSession();
    lesson.clock.advance(TUTOR_TIMEOUT_MS - 1);
    expect((await lesson.getSession(sessionId)).status).toBe('solving');
  });

  test('fails when it is read after its deadline', async () => {
    const { lesson, sessionId } = await createLostSession();
    lesson.clock.advance(MINUTE_MS);
    expect(await lesson.getSession(sessionId)).toMatchObject({ status: 'failed', canRetry: true });
  });

  test('is refunded by the scheduled task if nobody reads it', async () => {
    const { lesson } = await createLostSession();
    lesson.clock.advance(MINUTE_MS);
    await lesson.context.jobRunner.start();
    await lesson.runTask('fail_overdue_sessions');
    expect(await lesson.getRemainingSolveCount()).toBe(3);
  });
});

test('a solution that arrives after the session failed is discarded', async () => {
  const lesson = await buildTestLesson();
  const releaseSolve = lesson.holdNextSolve();
  const sessionId = await lesson.submitProblem();
  await vi.waitFor(() => expect(lesson.tutorEngine.solveProblem).toHaveBeenCalled(), WAIT_OPTIONS);
  lesson.clock.advance(MINUTE_MS);
  await lesson.getSession(sessionId);
  releaseSolve();
  await lesson.waitForJobs();
  expect(await readAllTables()).not.toHaveProperty('steps');
});
