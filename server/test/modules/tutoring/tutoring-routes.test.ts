import { describe, expect, test } from 'vitest';
import { listStepReports } from '../../../src/modules/tutoring/step-reports';
import {
  DANGER_TEXT,
  FRUSTRATION_TEXT,
  PROBLEM_TEXT,
  SOLUTION,
} from '../../support/fake-tutor-engine';
import { buildTestLesson } from '../../support/lessons';
import { readAllTables } from '../../support/test-database';

const QUESTION = 'Where did the six go?';

async function buildSolvedLesson() {
  const lesson = await buildTestLesson();
  const sessionId = await lesson.solveProblem();
  const postToSession = async (path: string, body?: object) =>
    lesson.post(`/sessions/${sessionId}/${path}`, body);
  return { ...lesson, postToSession };
}

describe('explanations and questions', () => {
  test('an explanation is about the requested step', async () => {
    const { postToSession } = await buildSolvedLesson();
    const response = await postToSession('steps/1/explanation');
    expect(response.json().text).toBe(SOLUTION.steps[1].explanation);
  });

  test('a question reaches the tutor with the problem and step', async () => {
    const { postToSession, tutorEngine } = await buildSolvedLesson();
    await postToSession('steps/2/questions', { text: QUESTION });
    expect(tutorEngine.explainStep.mock.calls[0][0]).toMatchObject({
      problemText: PROBLEM_TEXT,
      stepIndex: 2,
      question: QUESTION,
    });
  });

  test('a question is not stored', async () => {
    const { postToSession } = await buildSolvedLesson();
    await postToSession('steps/0/questions', { text: QUESTION });
    expect(JSON.stringify(await readAllTables())).not.toContain(QUESTION);
  });

  test('frustration alone gets encouragement and no card', async () => {
    const { postToSession } = await buildSolvedLesson();
    const response = await postToSession('steps/0/questions', { text: FRUSTRATION_TEXT });
    expect(response.json()).toMatchObject({
      reply: null,
      safetyCard: null,
      encouragement: { text: expect.any(String) },
    });
  });

  test('danger shows the card while the session is still solving', async () => {
    const lesson = await buildTestLesson({ runsJobs: false });
    const url = `/sessions/${await lesson.submitProblem()}/steps/0/questions`;
    expect((await lesson.post(url, { text: DANGER_TEXT })).json().safetyLevel).toBe('danger');
  });

  test('an index past the last step is not found', async () => {
    const { postToSession } = await buildSolvedLesson();
    expect((await postToSession('steps/3/explanation')).statusCode).toBe(404);
  });

  test('an engine failure is reported as tutor_unavailable', async () => {
    const { postToSession, tutorEngine } = await buildSolvedLesson();
    tutorEngine.explainStep.mockRejectedValueOnce(new Error('The model is unavailable'));
    expect((await postToSession('steps/0/explanation')).json().code).toBe('tutor_unavailable');
  });
});

describe('line checks', () => {
  test.each([
    [0, '2x + 6 = 14', ['2x = 8', 'x = 4']],
    [1, '2x = 8', ['x = 4']],
  ])(
    'stepIndex %s checks the line against %s, then %j',
    async (stepIndex, previousText, laterTexts) => {
      const { postToSession, tutorEngine } = await buildSolvedLesson();
      const response = await postToSession('line-checks', { stepIndex, text: 'x = 4' });
      expect(response.json().verdict).toBe('follows');
      expect(tutorEngine.checkLine.mock.calls[0][0]).toMatchObject({
        previousText,
        laterTexts,
        lineText: 'x = 4',
      });
    },
  );

  test('a line after prose is unchecked', async () => {
    const lesson = await buildTestLesson();
    const solution = { ...SOLUTION, steps: [{ ...SOLUTION.steps[0], boardText: null }] };
    const result = { status: 'solved', solution, solveDurationMs: 1 } as const;
    lesson.tutorEngine.solveProblem.mockResolvedValueOnce(result);
    const url = `/sessions/${await lesson.solveProblem()}/line-checks`;
    const response = await lesson.post(url, { stepIndex: 0, text: 'x = 4' });
    expect(response.json().verdict).toBe('unchecked');
  });
});

test('a step has one report, with the latest reason', async () => {
  const { postToSession } = await buildSolvedLesson();
  await postToSession('steps/0/report', { reason: 'confusing' });
  await postToSession('steps/0/report', { reason: 'incorrect' });
  expect((await readAllTables()).step_reports).toMatchObject([{ reason: 'incorrect' }]);
});

test("the operator's list has the reported step and its problem, and no learner", async () => {
  const { postToSession, database, clock } = await buildSolvedLesson();
  await postToSession('steps/1/report', { reason: 'incorrect' });
  expect(await listStepReports(database, clock.getNow())).toEqual([
    {
      reportedAt: clock.getNow(),
      reason: 'incorrect',
      text: PROBLEM_TEXT,
      language: 'en',
      grade: '7',
      step: expect.objectContaining({ index: 1, boardMarkup: '2x = 8' }),
    },
  ]);
});
