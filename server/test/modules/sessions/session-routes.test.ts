import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../../src/clock';
import { buildTestLesson } from '../../support/lessons';

describe('GET /sessions/:id', () => {
  test("names the topics in the learner's language", async () => {
    const lesson = await buildTestLesson({ profile: { language: 'es' } });
    const { topics } = await lesson.getSession(await lesson.solveProblem());
    expect(topics[0]).toEqual({
      id: 'linear-equations',
      name: 'Ecuaciones lineales',
      subject: 'math',
    });
  });

  test('offers the first topic that can be practiced', async () => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.canPractice.mockImplementation((id) => id === 'distributive-property');
    const session = await lesson.getSession(await lesson.solveProblem());
    expect(session.practiceTopicId).toBe('distributive-property');
  });

  test('offers "Let me try" after every step but the last', async () => {
    const lesson = await buildTestLesson();
    const { steps } = await lesson.getSession(await lesson.solveProblem());
    expect(steps.map((step) => step.canTryNextLine)).toEqual([true, true, false]);
  });

  test('can be read by the parent', async () => {
    const lesson = await buildTestLesson();
    const url = `/sessions/${await lesson.solveProblem()}`;
    const response = await lesson.sendRequest('GET', url, lesson.family.parentToken);
    expect(response.json().steps).toHaveLength(3);
  });
});

describe('POST /sessions/:id/progress', () => {
  test('stores the current step', async () => {
    const lesson = await buildTestLesson();
    const sessionId = await lesson.solveProblem();
    await lesson.post(`/sessions/${sessionId}/progress`, { currentStep: 2 });
    expect((await lesson.getSession(sessionId)).currentStep).toBe(2);
  });

  test('refuses an index past the last step', async () => {
    const lesson = await buildTestLesson();
    const url = `/sessions/${await lesson.solveProblem()}/progress`;
    expect((await lesson.post(url, { currentStep: 3 })).statusCode).toBe(404);
  });
});

test('POST /sessions/:id/end keeps the first end time', async () => {
  const lesson = await buildTestLesson();
  const sessionId = await lesson.solveProblem();
  const expectedEndedAt = lesson.clock.getNow().toISOString();
  await lesson.post(`/sessions/${sessionId}/end`);
  lesson.clock.advance(MINUTE_MS);
  await lesson.post(`/sessions/${sessionId}/end`);
  expect((await lesson.getSession(sessionId)).endedAt).toBe(expectedEndedAt);
});
