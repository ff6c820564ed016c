import { describe, expect, test } from 'vitest';
import { FRUSTRATION_TEXT, PROBLEM_TEXT, SOLUTION } from '../../support/fake-tutor-engine';
import { addLearner } from '../../support/families';
import { buildTestLesson, createExhaustedRateLimits } from '../../support/lessons';
import { readAllTables } from '../../support/test-database';

describe('POST /problems', () => {
  test('stores every step in order, with the answer', async () => {
    const lesson = await buildTestLesson();
    expect(await lesson.getSession(await lesson.solveProblem())).toMatchObject({
      status: 'done',
      problem: { text: PROBLEM_TEXT, inputKind: 'text' },
      steps: SOLUTION.steps.map(({ title, narration }, index) => ({ index, title, narration })),
      answer: { values: ['4'], text: 'x = 4', verification: 'verified' },
    });
  });

  test('gives the tutor the text, language and grade, and no identifier', async () => {
    const lesson = await buildTestLesson({ profile: { language: 'es', grade: '3' } });
    await lesson.solveProblem();
    const [request] = lesson.tutorEngine.solveProblem.mock.calls[0];
    expect(request).toEqual({ text: PROBLEM_TEXT, language: 'es', grade: '3' });
  });

  test('removes surrounding spaces and U+0000', async () => {
    const lesson = await buildTestLesson();
    const sessionId = await lesson.solveProblem({ text: ' 1 +\0 1\n' });
    expect((await lesson.getSession(sessionId)).problem.text).toBe('1 + 1');
  });

  test.each([
    ['blank text', { text: ' \n' }, 'text'],
    ['pageIndex without photoId', { text: '1+1', pageIndex: 0 }, 'pageIndex'],
  ])('refuses %s', async (_description, body, field) => {
    const lesson = await buildTestLesson();
    const response = await lesson.post('/problems', body);
    expect(response.json()).toMatchObject({ code: 'invalid_request', fields: [field] });
  });

  test('does not log the text', async () => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.solveProblem.mockRejectedValueOnce(new Error(`Bad ${PROBLEM_TEXT}`));
    await lesson.solveProblem();
    expect(lesson.logLines.join('')).not.toContain(PROBLEM_TEXT);
  });

  test('refuses past the rate limit', async () => {
    const lesson = await buildTestLesson({ rateLimits: createExhaustedRateLimits('tutorRequest') });
    expect((await lesson.post('/problems', { text: PROBLEM_TEXT })).statusCode).toBe(429);
  });
});

describe('quota', () => {
  test('admits three of six concurrent problems', async () => {
    const lesson = await buildTestLesson();
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => lesson.post('/problems', { text: PROBLEM_TEXT })),
    );
    const statusCodes = responses.map((response) => response.statusCode).sort();
    expect(statusCodes).toEqual([200, 200, 200, 402, 402, 402]);
    expect((await readAllTables()).problems).toHaveLength(3);
  });
});

describe('requestId', () => {
  const requestId = 'request-1';

  test('gives concurrent repeats one session and one charge', async () => {
    const lesson = await buildTestLesson();
    const sessionIds = await Promise.all([1, 2, 3].map(() => lesson.submitProblem({ requestId })));
    expect([...new Set(sessionIds)]).toEqual([expect.any(String)]);
    expect(await lesson.getRemainingSolveCount()).toBe(2);
  });

  test('returns the session that spent the last free solve', async () => {
    const lesson = await buildTestLesson();
    await Promise.all([lesson.submitProblem(), lesson.submitProblem()]);
    const sessionId = await lesson.submitProblem({ requestId });
    expect(await lesson.submitProblem({ requestId })).toBe(sessionId);
  });

  test("does not return a sibling's session", async () => {
    const lesson = await buildTestLesson();
    const { learnerToken } = await addLearner(lesson, lesson.family);
    await lesson.submitProblem({ requestId });
    await lesson.sendRequest('POST', '/problems', learnerToken, { text: PROBLEM_TEXT, requestId });
    expect((await readAllTables()).sessions).toHaveLength(2);
  });
});

describe('frustration', () => {
  test('alone gets encouragement and no session', async () => {
    const lesson = await buildTestLesson();
    expect((await lesson.post('/problems', { text: FRUSTRATION_TEXT })).json()).toEqual({
      sessionId: null,
      safetyLevel: 'frustration',
      safetyCard: null,
      encouragement: { text: expect.any(String), audioPath: expect.any(String) },
    });
  });

  test.each([PROBLEM_TEXT, 'what is mitosis?', 'tell me how plants make food'])(
    'with "%s" gets encouragement and a session',
    async (problemText) => {
      const lesson = await buildTestLesson();
      const text = `${FRUSTRATION_TEXT}, ${problemText}`;
      expect((await lesson.post('/problems', { text })).json()).toMatchObject({
        sessionId: expect.any(String),
        encouragement: { text: expect.any(String) },
      });
    },
  );
});
