/** Runs in this process, because production has no setting for YouTube's address. */
import { expect, test } from 'vitest';
import { createYouTubeVideoProvider } from '../../src/providers/youtube-video-provider';
import { buildTestLesson } from '../support/lessons';
import { startRecordingServer } from '../support/recording-server';

test('a stalled YouTube delays no lesson, and ends in an empty video list', async () => {
  const { url, requests } = await startRecordingServer(() => null);
  const videoProvider = createYouTubeVideoProvider({ apiKey: 'key', rootUrl: url });
  const lesson = await buildTestLesson({ videoProvider });
  const videos = lesson
    .get(`/sessions/${await lesson.solveProblem()}/videos`)
    .then((response) => response.json());
  await expect.poll(() => requests).toHaveLength(1);

  const nextSession = lesson.solveProblem().then(lesson.getSession);

  expect(await Promise.race([videos, nextSession])).toMatchObject({ status: 'done' });
  expect(await videos).toEqual({ items: [] });
});
