import { expect, test } from 'vitest';
import { buildTestLesson } from './support/lessons';

test.each([
  ['a lesson', '', 'gzip'],
  ['audio, whose byte ranges must stay valid,', '/steps/0/speech.wav', undefined],
])('%s has its expected content encoding', async (_description, suffix, expectedEncoding) => {
  const lesson = await buildTestLesson();
  const response = await lesson.app.inject({
    url: `/sessions/${await lesson.solveProblem()}${suffix}`,
    headers: { authorization: `Bearer ${lesson.learnerToken}`, 'accept-encoding': 'gzip, br' },
  });
  expect(response.statusCode).toBe(200);
  expect(response.headers['content-encoding']).toBe(expectedEncoding);
});
