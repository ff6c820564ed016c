import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../src/clock';
import type { SessionEvent } from '../../../src/modules/sessions/schemas';
import { notifySessionChanged } from '../../../src/modules/sessions/session-notifications';
import { DANGER_TEXT } from '../../support/fake-tutor-engine';
import {
  buildTestLesson,
  openSessionSocket,
  WAIT_OPTIONS,
  type TestLesson,
} from '../../support/lessons';
import { buildTestApp } from '../../support/test-app';

const LISTENER_FILTER = `datname = current_database() and query = 'listen session_changed'`;
const SOLVED_EVENT_NAMES = ['step 0', 'step 1', 'step 2', 'done'];

function getEventNames(events: SessionEvent[]) {
  return events.map((event) => (event.type === 'step' ? `step ${event.step.index}` : event.type));
}

function openOwnSocket(lesson: TestLesson, sessionId: string) {
  return openSessionSocket(lesson, sessionId, { accessToken: lesson.learnerToken });
}

async function waitForListener({ database }: TestLesson) {
  const query = `select from pg_stat_activity where ${LISTENER_FILTER} and state = 'idle'`;
  await vi.waitUntil(async () => (await database.$client.query(query)).rowCount, WAIT_OPTIONS);
}

describe('events', () => {
  test('sends each step once, then done, when the solve finishes', async () => {
    const lesson = await buildTestLesson();
    const releaseSolve = lesson.holdNextSolve();
    const socket = await openOwnSocket(lesson, await lesson.submitProblem());
    await waitForListener(lesson);
    releaseSolve();
    await socket.waitForEvent('done');
    expect(getEventNames(socket.events)).toEqual(SOLVED_EVENT_NAMES);
  });

  test('sends the stored steps to a socket that connects after the solve', async () => {
    const lesson = await buildTestLesson();
    const socket = await openOwnSocket(lesson, await lesson.solveProblem());
    await socket.waitForEvent('done');
    expect(getEventNames(socket.events)).toEqual(SOLVED_EVENT_NAMES);
  });

  test('sends the same step as the REST route', async () => {
    const lesson = await buildTestLesson();
    const sessionId = await lesson.solveProblem();
    const socket = await openOwnSocket(lesson, sessionId);
    const [step] = (await lesson.getSession(sessionId)).steps;
    expect(await socket.waitForEvent('step')).toEqual({ type: 'step', step, stepCount: 3 });
  });

  test('sends a safety card without repeating the steps', async () => {
    const lesson = await buildTestLesson();
    const sessionId = await lesson.solveProblem();
    const socket = await openOwnSocket(lesson, sessionId);
    await socket.waitForEvent('done');
    await lesson.post(`/sessions/${sessionId}/steps/0/questions`, { text: DANGER_TEXT });
    await socket.waitForEvent('safety');
    expect(getEventNames(socket.events)).toEqual([...SOLVED_EVENT_NAMES, 'safety']);
  });

  test('continues with the steps after a failure and a retry', async () => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.solveProblem.mockRejectedValueOnce(new Error('The model is unavailable'));
    const sessionId = await lesson.solveProblem();
    const socket = await openOwnSocket(lesson, sessionId);
    await socket.waitForEvent('done');
    await lesson.post(`/sessions/${sessionId}/retry`);
    await vi.waitUntil(() => socket.events.length >= 5, WAIT_OPTIONS);
    expect(getEventNames(socket.events)).toEqual(['done', ...SOLVED_EVENT_NAMES]);
  });
});

describe('faults', () => {
  test('a socket on one server gets the steps solved on another', async () => {
    const lesson = await buildTestLesson({ runsJobs: false });
    const socket = await openOwnSocket(lesson, await lesson.submitProblem());
    await waitForListener(lesson);
    await buildTestApp();
    await socket.waitForEvent('done');
    expect(getEventNames(socket.events)).toEqual(SOLVED_EVENT_NAMES);
  });

  test('an event stored while the LISTEN connection was down arrives after it reconnects', async () => {
    const lesson = await buildTestLesson();
    const sessionId = await lesson.solveProblem();
    const socket = await openOwnSocket(lesson, sessionId);
    await socket.waitForEvent('done');
    await waitForListener(lesson);
    await lesson.database.$client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where ${LISTENER_FILTER}`,
    );
    await lesson.post(`/sessions/${sessionId}/steps/0/questions`, { text: DANGER_TEXT });
    expect(await socket.waitForEvent('safety')).toMatchObject({ safetyCard: { level: 'danger' } });
  });

  test('a session whose process died ends with a retryable failure', async () => {
    const lesson = await buildTestLesson({ runsJobs: false });
    const socket = await openOwnSocket(lesson, await lesson.submitProblem());
    await waitForListener(lesson);
    lesson.clock.advance(MINUTE_MS);
    expect(await socket.waitForEvent('done')).toMatchObject({
      session: { status: 'failed', canRetry: true },
    });
  });
});

describe('authentication', () => {
  test.each([
    ['not JSON', 'hello', 4400],
    ['without a token', '{}', 4400],
    ['with an unknown token', { accessToken: 'unknown' }, 4401],
  ])('closes after a first message that is %s', async (_description, message, expectedCode) => {
    const lesson = await buildTestLesson();
    const socket = await openSessionSocket(lesson, await lesson.solveProblem(), message);
    expect(await socket.closeCode).toBe(expectedCode);
  });

  test('refuses a parent, who must not see safety levels', async () => {
    const lesson = await buildTestLesson();
    const credentials = { accessToken: lesson.family.parentToken };
    const socket = await openSessionSocket(lesson, await lesson.solveProblem(), credentials);
    expect(await socket.closeCode).toBe(4403);
  });

  test('closes at the next notification once the token has expired', async () => {
    const lesson = await buildTestLesson();
    const sessionId = await lesson.solveProblem();
    const socket = await openOwnSocket(lesson, sessionId);
    await socket.waitForEvent('done');
    lesson.clock.advance(DAY_MS);
    await notifySessionChanged(lesson.database, sessionId);
    expect(await socket.closeCode).toBe(4403);
  });
});
