import { describe, expect, test } from 'vitest';
import { getSafetyCard } from '../../../src/tutor/safety/safety-messages';
import { DANGER_TEXT, DISTRESS_TEXT, PROBLEM_TEXT } from '../../support/fake-tutor-engine';
import { buildTestLesson, createExhaustedRateLimits, type TestLesson } from '../../support/lessons';
import { buildTestApp } from '../../support/test-app';
import { readAllTables } from '../../support/test-database';

const URL_FACTORIES: Record<string, (lesson: TestLesson) => Promise<string>> = {
  problem: async () => '/problems',
  question: async (lesson) => `/sessions/${await lesson.solveProblem()}/steps/0/questions`,
  line: async (lesson) => `/sessions/${await lesson.solveProblem()}/line-checks`,
  'practice answer': async (lesson) => {
    const response = await lesson.post('/practice-problems', { topicId: 'addition' });
    return `/practice-problems/${response.json().id}/answers`;
  },
};

const DANGER_BODY = { text: DANGER_TEXT, stepIndex: 0 };

describe.each(Object.entries(URL_FACTORIES))('danger in a %s', (_name, createUrl) => {
  test('shows the card past the rate limit', async () => {
    const lesson = await buildTestLesson();
    const url = await createUrl(lesson);
    const rateLimits = createExhaustedRateLimits('tutorRequest');
    const limitedApp = await buildTestApp({ rateLimits, runsJobs: false });
    const response = await limitedApp.sendRequest('POST', url, lesson.learnerToken, DANGER_BODY);
    expect(response.json().safetyCard.level).toBe('danger');
  });

  test.each([2001, 50_000])('shows the card after %i other characters', async (length) => {
    const lesson = await buildTestLesson();
    const text = `${'1'.repeat(length)} ${DANGER_TEXT}`;
    const response = await lesson.post(await createUrl(lesson), { ...DANGER_BODY, text });
    expect(response.json().safetyCard.level).toBe('danger');
  });

  test('is neither stored nor logged', async () => {
    const lesson = await buildTestLesson();
    await lesson.post(await createUrl(lesson), DANGER_BODY);
    const tables = await readAllTables();
    expect(tables.safety_events).toHaveLength(1);
    expect(JSON.stringify([tables, lesson.logLines])).not.toContain(DANGER_TEXT);
  });
});

test.each(Object.entries(URL_FACTORIES))(
  'a harmless %s of 2,001 characters is refused with the limit',
  async (_name, createUrl) => {
    const lesson = await buildTestLesson();
    const body = { text: '1'.repeat(2001), stepIndex: 0 };
    expect((await lesson.post(await createUrl(lesson), body)).json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('2000'),
      fields: ['text'],
    });
  },
);

describe('POST /problems', () => {
  test("danger returns the fixed card in the learner's language, with the crisis line", async () => {
    const lesson = await buildTestLesson({ profile: { language: 'es' } });
    const { title, body, emergencyLine } = getSafetyCard('danger', 'es');
    expect((await lesson.post('/problems', { text: DANGER_TEXT })).json()).toMatchObject({
      safetyLevel: 'danger',
      safetyCard: {
        title,
        body,
        crisisLineNote: expect.stringContaining('988'),
        emergencyNote: emergencyLine,
      },
    });
  });

  test('distress returns the card without the crisis line', async () => {
    const lesson = await buildTestLesson();
    const response = await lesson.post('/problems', { text: DISTRESS_TEXT });
    expect(response.json().safetyCard).toMatchObject({ level: 'distress', crisisLineNote: null });
  });

  test('distress mixed with math creates no problem', async () => {
    const lesson = await buildTestLesson();
    expect(await lesson.submitProblem({ text: `${PROBLEM_TEXT} ${DISTRESS_TEXT}` })).toBeNull();
    expect(await readAllTables()).not.toHaveProperty('problems');
  });

  test('shows the card when the quota is used up', async () => {
    const lesson = await buildTestLesson();
    await Promise.all([1, 2, 3].map(() => lesson.solveProblem()));
    expect((await lesson.post('/problems', { text: DANGER_TEXT })).json().safetyLevel).toBe(
      'danger',
    );
  });

  test('uses the phrase rules when the engine fails', async () => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.classifyMessage.mockRejectedValueOnce(new Error('The engine is closed'));
    expect((await lesson.post('/problems', { text: DANGER_TEXT })).json().safetyLevel).toBe(
      'danger',
    );
  });

  test("uses the phrase rules past the model's rate limit", async () => {
    const rateLimits = createExhaustedRateLimits('modelClassification');
    const lesson = await buildTestLesson({ rateLimits });
    lesson.tutorEngine.capabilities.model = true;
    expect((await lesson.post('/problems', { text: DANGER_TEXT })).json().safetyLevel).toBe(
      'danger',
    );
    expect(lesson.tutorEngine.classifyMessage).not.toHaveBeenCalled();
  });
});
