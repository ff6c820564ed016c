import { describe, expect, test } from 'vitest';
import { PRACTICE_ANSWER } from '../../support/fake-tutor-engine';
import { buildTestLesson } from '../../support/lessons';

const TOPIC_ID = 'linear-equations';

async function buildPracticeLesson() {
  const lesson = await buildTestLesson();
  const createPractice = async () =>
    (await lesson.post('/practice-problems', { topicId: TOPIC_ID })).json();
  const postToPractice = async ({ id }: { id: string }, action: string, body?: object) =>
    (await lesson.post(`/practice-problems/${id}/${action}`, body)).json();
  const submitAnswer = async (practice: { id: string }, text = PRACTICE_ANSWER) =>
    (await postToPractice(practice, 'answers', { text })).result;
  const getFirstGeneratedProblem = () => lesson.tutorEngine.generatePractice.mock.results[0].value;
  return { ...lesson, createPractice, postToPractice, submitAnswer, getFirstGeneratedProblem };
}

describe('a new problem', () => {
  test('carries no answer, hint or steps', async () => {
    const { createPractice } = await buildPracticeLesson();
    expect(await createPractice()).toEqual({
      id: expect.any(String),
      topic: { id: TOPIC_ID, name: 'Linear equations', subject: 'math' },
      text: 'x + 10 = 17',
      svg: expect.any(String),
      hints: [],
      hintCount: 2,
      isCorrect: false,
      canOpenSteps: false,
      sessionId: null,
    });
  });

  test('is generated again if it repeats a recent one', async () => {
    const { createPractice, tutorEngine, getFirstGeneratedProblem } = await buildPracticeLesson();
    const firstPractice = await createPractice();
    tutorEngine.generatePractice.mockReturnValueOnce(getFirstGeneratedProblem());
    expect((await createPractice()).text).not.toBe(firstPractice.text);
  });

  test('is refused for a topic that needs a model', async () => {
    const { createPractice, tutorEngine } = await buildPracticeLesson();
    tutorEngine.canPractice.mockReturnValue(false);
    expect((await createPractice()).code).toBe('practice_unavailable');
  });
});

describe('hints', () => {
  test('are revealed one at a time, up to the last', async () => {
    const { createPractice, postToPractice } = await buildPracticeLesson();
    const practice = await createPractice();
    const revealHint = async () => (await postToPractice(practice, 'hints')).hints.length;
    expect([await revealHint(), await revealHint(), await revealHint()]).toEqual([1, 2, 2]);
  });

  test('are spoken only once revealed', async () => {
    const { createPractice, postToPractice, get } = await buildPracticeLesson();
    const [{ audioPath }] = (await postToPractice(await createPractice(), 'hints')).hints;
    expect((await get(audioPath)).statusCode).toBe(200);
    expect((await get(audioPath.replace('hints/0', 'hints/1'))).statusCode).toBe(404);
  });
});

describe('mastery', () => {
  test('three correct answers master the topic, and a fourth changes nothing', async () => {
    const { createPractice, submitAnswer } = await buildPracticeLesson();
    const results = [];
    while (results.length < 4) results.push(await submitAnswer(await createPractice()));
    expect(results).toMatchObject([
      { isNewlyMastered: false, pathItem: { state: 'in_progress', practiceCorrect: 1 } },
      { isNewlyMastered: false, pathItem: { state: 'in_progress', practiceCorrect: 2 } },
      { isNewlyMastered: true, pathItem: { state: 'mastered', practiceCorrect: 3 } },
      { isNewlyMastered: false, pathItem: { state: 'mastered', practiceCorrect: 3 } },
    ]);
  });

  test('a later solve leaves the topic mastered', async () => {
    const { createPractice, submitAnswer, solveProblem, get } = await buildPracticeLesson();
    await Promise.all([1, 2, 3].map(async () => submitAnswer(await createPractice())));
    await solveProblem();
    const { items } = (await get('/path')).json();
    expect(items.find((item) => item.topic.id === TOPIC_ID).state).toBe('mastered');
  });

  test('a correct answer counts after an incorrect one', async () => {
    const { createPractice, submitAnswer } = await buildPracticeLesson();
    const practice = await createPractice();
    expect(await submitAnswer(practice, '8')).toMatchObject({
      grade: 'incorrect',
      isCounted: false,
    });
    expect(await submitAnswer(practice)).toMatchObject({ grade: 'correct', isCounted: true });
  });

  test('concurrent submissions of one answer count once', async () => {
    const { createPractice, submitAnswer } = await buildPracticeLesson();
    const practice = await createPractice();
    const results = await Promise.all([1, 2, 3].map(() => submitAnswer(practice)));
    expect(results.map((result) => result.pathItem.practiceCorrect)).toEqual([1, 1, 1]);
  });

  test('the same problem generated twice counts once', async () => {
    const lesson = await buildPracticeLesson();
    await lesson.submitAnswer(await lesson.createPractice());
    lesson.tutorEngine.generatePractice.mockReturnValue(lesson.getFirstGeneratedProblem());
    expect((await lesson.submitAnswer(await lesson.createPractice())).isCounted).toBe(false);
  });

  test('an answer after opening the steps does not count', async () => {
    const { createPractice, submitAnswer, postToPractice } = await buildPracticeLesson();
    const practice = await createPractice();
    await submitAnswer(practice, '8');
    await postToPractice(practice, 'steps');
    expect(await submitAnswer(practice)).toMatchObject({ grade: 'correct', isCounted: false });
  });

  test('an answer after solving the same problem on Ask does not count', async () => {
    const { createPractice, submitAnswer, solveProblem } = await buildPracticeLesson();
    const practice = await createPractice();
    await solveProblem({ text: 'x+10=17' });
    expect((await submitAnswer(practice)).isCounted).toBe(false);
  });
});

describe('the steps', () => {
  test('are refused before an attempt', async () => {
    const { createPractice, postToPractice } = await buildPracticeLesson();
    const response = await postToPractice(await createPractice(), 'steps');
    expect(response.code).toBe('practice_attempt_required');
  });

  test('open for a learner who has read every hint', async () => {
    const { createPractice, postToPractice, getSession } = await buildPracticeLesson();
    const practice = await createPractice();
    await postToPractice(practice, 'hints');
    await postToPractice(practice, 'hints');
    const { problem } = await getSession((await postToPractice(practice, 'steps')).sessionId);
    expect(problem).toMatchObject({ text: practice.text, inputKind: 'practice' });
  });

  test('cost one solve however often they are opened, while answers are free', async () => {
    const lesson = await buildPracticeLesson();
    const practice = await lesson.createPractice();
    await lesson.submitAnswer(practice, '8');
    await Promise.all([1, 2].map(() => lesson.postToPractice(practice, 'steps')));
    expect(await lesson.getRemainingSolveCount()).toBe(2);
  });

  test('are refused when the quota is used up', async () => {
    const lesson = await buildPracticeLesson();
    await Promise.all([1, 2, 3].map(() => lesson.solveProblem()));
    const practice = await lesson.createPractice();
    await lesson.submitAnswer(practice, '8');
    expect((await lesson.postToPractice(practice, 'steps')).code).toBe('quota_exhausted');
  });
});
