import { describe, expect, test, vi } from 'vitest';
import { createFakeVideoProvider } from '../../../dev/fake-video-provider';
import { DAY_MS, MINUTE_MS } from '../../../src/clock';
import { VideoQuotaError } from '../../../src/providers/video-provider';
import { addLearner, createFamily } from '../../support/families';
import { buildTestLesson } from '../../support/lessons';
import { readAllTables } from '../../support/test-database';

async function buildVideoLesson(environment = {}) {
  const searchVideos = vi.fn(createFakeVideoProvider().searchVideos);
  const lesson = await buildTestLesson({ videoProvider: { searchVideos }, environment });

  /** Solves a problem in a new account, and returns the videos for that session. */
  async function listVideos(profile: Parameters<typeof addLearner>[2] = {}) {
    const { learnerToken } = await addLearner(lesson, await createFamily(lesson), profile);
    const submission = await lesson.sendRequest('POST', '/problems', learnerToken, {
      text: '2x=8',
    });
    await lesson.waitForJobs();
    const url = `/sessions/${submission.json().sessionId}/videos`;
    return (await lesson.sendRequest('GET', url, learnerToken)).json().items;
  }
  return { ...lesson, searchVideos, listVideos };
}

describe('recommendations', () => {
  test('are at most three videos', async () => {
    const { listVideos } = await buildVideoLesson();
    expect(await listVideos()).toHaveLength(3);
  });

  test("are searched by the topic's name in the learner's language", async () => {
    const { listVideos, searchVideos } = await buildVideoLesson();
    await listVideos({ language: 'es' });
    expect(searchVideos.mock.calls[0][0]).toMatchObject({
      topicName: 'Ecuaciones lineales',
      language: 'es',
    });
  });

  test.each([
    ['K', []],
    ['12', [{ channelTitle: '3Blue1Brown' }]],
  ] as const)('for grade %s include an advanced channel: %o', async (grade, expectedVideos) => {
    const { listVideos, searchVideos } = await buildVideoLesson();
    const query = { topicName: 'Limits', language: 'en', channelIds: [] } as const;
    const videos = await createFakeVideoProvider().searchVideos(query, AbortSignal.abort());
    const advancedVideo = videos.find((video) => video.channelTitle === '3Blue1Brown');
    searchVideos.mockResolvedValueOnce([
      advancedVideo,
      { ...advancedVideo, channelId: 'UC-other' },
    ]);
    expect(await listVideos({ grade })).toMatchObject(expectedVideos);
  });

  test('are not searched while solving', async () => {
    const { solveProblem, searchVideos } = await buildVideoLesson();
    await solveProblem();
    expect(searchVideos).not.toHaveBeenCalled();
  });

  test('are empty when the provider fails', async () => {
    const { listVideos, searchVideos } = await buildVideoLesson();
    searchVideos.mockRejectedValueOnce(new Error('Status 503'));
    expect(await listVideos()).toEqual([]);
  });

  test('are empty without a provider', async () => {
    const lesson = await buildTestLesson();
    const response = await lesson.get(`/sessions/${await lesson.solveProblem()}/videos`);
    expect(response.json()).toEqual({ items: [] });
  });
});

describe('the cache', () => {
  test('is shared between accounts, even when it holds no video', async () => {
    const { listVideos, searchVideos } = await buildVideoLesson();
    searchVideos.mockResolvedValueOnce([]);
    await listVideos();
    await listVideos();
    expect(searchVideos).toHaveBeenCalledTimes(1);
  });

  test('is refreshed after 21 days', async () => {
    const { listVideos, clock } = await buildVideoLesson();
    await listVideos();
    clock.advance(22 * DAY_MS);
    expect((await listVideos())[0].fetchedAt).toBe(clock.getNow().toISOString());
  });

  test.each([
    [22, 3],
    [30, 0],
  ])('at %i days old serves %i videos if the refresh fails', async (dayCount, expectedCount) => {
    const { listVideos, searchVideos, clock } = await buildVideoLesson();
    await listVideos();
    clock.advance(dayCount * DAY_MS);
    searchVideos.mockRejectedValueOnce(new Error('Status 503'));
    expect(await listVideos()).toHaveLength(expectedCount);
  });

  test('is deleted before it is 30 days old', async () => {
    const { listVideos, clock, runTask } = await buildVideoLesson();
    await listVideos();
    clock.advance(29 * DAY_MS);
    await runTask('delete_expired_videos');
    expect(await readAllTables()).not.toHaveProperty('video_searches');
  });
});

describe('the daily search limit', () => {
  test('holds until midnight Pacific time', async () => {
    const { listVideos, clock } = await buildVideoLesson({ YOUTUBE_DAILY_SEARCH_LIMIT: '1' });
    clock.setNow('2030-01-10T23:59:00-08:00');
    await listVideos({ language: 'en' });
    expect(await listVideos({ language: 'es' })).toEqual([]);
    clock.advance(MINUTE_MS);
    expect(await listVideos({ language: 'es' })).toHaveLength(3);
  });

  test("is reached at once by the provider's quota error", async () => {
    const { listVideos, searchVideos } = await buildVideoLesson();
    searchVideos.mockRejectedValueOnce(new VideoQuotaError('quotaExceeded'));
    await listVideos();
    await listVideos();
    expect(searchVideos).toHaveBeenCalledTimes(1);
  });
});
