import { once } from 'node:events';
import type { InjectOptions } from 'fastify';
import sharp from 'sharp';
import { onTestFinished, vi } from 'vitest';
import { createFileForm } from '../../dev/api-client';
import { RELAXED_RATE_LIMITS } from '../../dev/relaxed-rate-limits';
import { MINUTE_MS } from '../../src/clock';
import type { SessionEvent } from '../../src/modules/sessions/schemas';
import { getSolveQuota } from '../../src/modules/subscriptions/solve-quota';
import type { SpeechSynthesizer } from '../../src/providers/speech-synthesizer';
import type { RateLimitName } from '../../src/rate-limiter';
import type { SolveResult } from '../../src/tutor/solution';
import { createFakeTutorEngine, PROBLEM_TEXT, SOLVED_RESULT } from './fake-tutor-engine';
import { addLearner, createFamily } from './families';
import { buildTestApp, type TestApp } from './test-app';
import { createWav } from './wav';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

type LessonOptions = Parameters<typeof buildTestApp>[0] & {
  isSubscribed?: boolean;
  profile?: Parameters<typeof addLearner>[2];
};

export type TestLesson = Awaited<ReturnType<typeof buildTestLesson>>;

/** Builds an app with one unlocked learner, and helpers that send requests as that learner. */
export async function buildTestLesson({ isSubscribed, profile, ...options }: LessonOptions = {}) {
  const tutorEngine = createFakeTutorEngine();
  const synthesizeSpeech = vi.fn<SpeechSynthesizer['synthesizeSpeech']>(async () => createWav(1));
  const testApp = await buildTestApp({
    tutorEngine,
    speechSynthesizer: { synthesizeSpeech },
    ...options,
  });
  const family = await createFamily(testApp, { isSubscribed });
  const learner = await addLearner(testApp, family, profile);

  const get = (url: string) => testApp.sendRequest('GET', url, learner.learnerToken);
  const post = (url: string, payload?: InjectOptions['payload']) =>
    testApp.sendRequest('POST', url, learner.learnerToken, payload);

  /** Returns the new session's id without waiting for its solve. */
  async function submitProblem(fields = {}): Promise<string> {
    return (await post('/problems', { text: PROBLEM_TEXT, ...fields })).json().sessionId;
  }

  async function solveProblem(fields = {}) {
    const sessionId = await submitProblem(fields);
    await testApp.waitForJobs();
    return sessionId;
  }

  async function getRemainingSolveCount() {
    const quota = await getSolveQuota(testApp.database, family.accountId, testApp.clock.getNow());
    return quota.remainingCount;
  }

  /** Makes the next solve wait. The returned function lets it succeed. */
  function holdNextSolve() {
    let releaseSolve: () => void;
    const result = new Promise<SolveResult>((resolve) => {
      releaseSolve = () => resolve(SOLVED_RESULT);
    });
    tutorEngine.solveProblem.mockReturnValueOnce(result);
    return () => releaseSolve();
  }

  return {
    ...testApp,
    ...learner,
    family,
    tutorEngine,
    synthesizeSpeech,
    get,
    post,
    submitProblem,
    solveProblem,
    getSession: async (sessionId: string) => (await get(`/sessions/${sessionId}`)).json(),
    uploadFile: (url: string, content: Buffer) => post(url, createFileForm(content)),
    getRemainingSolveCount,
    holdNextSolve,
  };
}

/** Returns rate limits in which only `name` refuses, and does so from the first request. */
export function createExhaustedRateLimits(name: RateLimitName) {
  return { ...RELAXED_RATE_LIMITS, [name]: { maxCount: 0, windowMs: MINUTE_MS } };
}

export function createBlankImage(width = 300, height = 400) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** Opens a session's socket, sends `firstMessage` and collects the server's events. */
export async function openSessionSocket(
  { app }: Pick<TestApp, 'app'>,
  sessionId: string,
  firstMessage: { accessToken: string } | string,
) {
  const socket = await app.injectWS(`/sessions/${sessionId}/events`);
  onTestFinished(() => socket.terminate());
  const events: SessionEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  const closeCode = once(socket, 'close').then(([code]) => code);
  socket.send(typeof firstMessage === 'string' ? firstMessage : JSON.stringify(firstMessage));

  const waitForEvent = (type: SessionEvent['type']) =>
    vi.waitUntil(() => events.find((event) => event.type === type), WAIT_OPTIONS);
  return { events, closeCode, waitForEvent };
}
