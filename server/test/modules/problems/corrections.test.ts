import { expect, test } from 'vitest';
import { buildTestLesson } from '../../support/lessons';

const VOICE = { inputKind: 'voice' };

test('one correction of a transcript is free', async () => {
  const lesson = await buildTestLesson();
  await lesson.solveProblem({ replacesSessionId: await lesson.solveProblem(VOICE) });
  expect(await lesson.getRemainingSolveCount()).toBe(2);
});

test('a correction is solved when the quota is used up', async () => {
  const lesson = await buildTestLesson();
  await lesson.solveProblem();
  await lesson.solveProblem();
  const replacesSessionId = await lesson.solveProblem(VOICE);
  const sessionId = await lesson.solveProblem({ replacesSessionId });
  expect((await lesson.getSession(sessionId)).status).toBe('done');
});

test('only one of two concurrent corrections is free', async () => {
  const lesson = await buildTestLesson();
  const correction = { replacesSessionId: await lesson.solveProblem(VOICE) };
  await Promise.all([lesson.solveProblem(correction), lesson.solveProblem(correction)]);
  expect(await lesson.getRemainingSolveCount()).toBe(1);
});

test('a correction of a correction is charged', async () => {
  const lesson = await buildTestLesson();
  const misreadId = await lesson.solveProblem(VOICE);
  const correctionId = await lesson.solveProblem({ ...VOICE, replacesSessionId: misreadId });
  await lesson.solveProblem({ replacesSessionId: correctionId });
  expect(await lesson.getRemainingSolveCount()).toBe(1);
});

test('an edit of a typed problem is charged', async () => {
  const lesson = await buildTestLesson();
  await lesson.solveProblem({ replacesSessionId: await lesson.solveProblem() });
  expect(await lesson.getRemainingSolveCount()).toBe(1);
});

test('a correction that fails leaves the free correction available', async () => {
  const lesson = await buildTestLesson();
  const misreadId = await lesson.solveProblem(VOICE);
  lesson.tutorEngine.solveProblem.mockResolvedValueOnce({ status: 'unsupported' });
  const failedId = await lesson.solveProblem({ replacesSessionId: misreadId });
  await lesson.solveProblem({ replacesSessionId: failedId });
  expect(await lesson.getRemainingSolveCount()).toBe(2);
});

test('correcting a refunded session costs one solve in total', async () => {
  const lesson = await buildTestLesson();
  lesson.tutorEngine.solveProblem.mockResolvedValueOnce({ status: 'unsupported' });
  await lesson.solveProblem({ replacesSessionId: await lesson.solveProblem(VOICE) });
  expect(await lesson.getRemainingSolveCount()).toBe(2);
});

test('an edit stops and refunds a session that is still solving', async () => {
  const lesson = await buildTestLesson({ runsJobs: false });
  const replacesSessionId = await lesson.submitProblem();
  await lesson.submitProblem({ replacesSessionId });
  expect((await lesson.getSession(replacesSessionId)).failureCode).toBe('replaced');
  expect(await lesson.getRemainingSolveCount()).toBe(2);
});
