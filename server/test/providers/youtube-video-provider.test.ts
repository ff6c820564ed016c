import { inspect } from 'node:util';
import { describe, expect, test, vi } from 'vitest';
import { VideoQuotaError } from '../../src/providers/video-provider';
import { createYouTubeVideoProvider } from '../../src/providers/youtube-video-provider';
import { startRecordingServer } from '../support/recording-server';

const API_KEY = 'test-api-key';
const CHANNEL_ID = 'UC-allowed';
const QUERY = { topicName: '一元一次方程', language: 'zh', channelIds: [CHANNEL_ID] } as const;
const SIGNAL = new AbortController().signal;

const SNIPPET = {
  title: "Newton's laws & you",
  channelId: CHANNEL_ID,
  channelTitle: 'Allowed',
  liveBroadcastContent: 'none',
  thumbnails: { medium: { url: 'https://thumbnails.example/a.jpg' } },
};
const STATUS = { embeddable: true, privacyStatus: 'public', madeForKids: true };

function createSearchResult(videoId: string, channelId = CHANNEL_ID) {
  const snippet = { ...SNIPPET, channelId, title: 'Newton&#39;s laws &amp; you' };
  return { kind: 'youtube#searchResult', id: { kind: 'youtube#video', videoId }, snippet };
}

function createVideoResource(id: string, overrides = {}) {
  const contentDetails = { contentRating: {} };
  return {
    kind: 'youtube#video',
    id,
    snippet: SNIPPET,
    status: STATUS,
    contentDetails,
    ...overrides,
  };
}

async function startProvider(getReply: Parameters<typeof startRecordingServer>[0]) {
  const server = await startRecordingServer(getReply);
  const provider = createYouTubeVideoProvider({ apiKey: API_KEY, rootUrl: server.url });
  return { provider, requests: server.requests };
}

function startProviderWithItems(searchResults: object[], videos: object[]) {
  return startProvider(({ url }) => ({
    body: { items: url.pathname === '/youtube/v3/search' ? searchResults : videos },
  }));
}

function startFailingProvider(status: number, reason: string) {
  const error = { code: status, message: reason, errors: [{ domain: 'youtube', reason }] };
  return startProvider(() => ({ status, body: { error } }));
}

describe('searchVideos', () => {
  test('asks for embeddable videos with strict safe search', async () => {
    const { provider, requests } = await startProviderWithItems([], []);
    await provider.searchVideos(QUERY, SIGNAL);
    expect(requests.map(({ url }) => Object.fromEntries(url.searchParams))).toEqual([
      {
        key: API_KEY,
        part: 'snippet',
        q: QUERY.topicName,
        type: 'video',
        safeSearch: 'strict',
        videoEmbeddable: 'true',
        videoSyndicated: 'true',
        relevanceLanguage: 'zh-Hans',
        maxResults: '50',
      },
    ]);
  });

  test('returns the unescaped title and the made-for-kids status', async () => {
    const { provider } = await startProviderWithItems(
      [createSearchResult('a')],
      [createVideoResource('a')],
    );
    expect(await provider.searchVideos(QUERY, SIGNAL)).toEqual([
      {
        videoId: 'a',
        title: SNIPPET.title,
        channelId: CHANNEL_ID,
        channelTitle: 'Allowed',
        thumbnailUrl: SNIPPET.thumbnails.medium.url,
        isMadeForKids: true,
      },
    ]);
  });

  test('looks up only the results from allowed channels', async () => {
    const { provider, requests } = await startProviderWithItems(
      [createSearchResult('a'), createSearchResult('b', 'UC-other'), createSearchResult('c')],
      [],
    );
    await provider.searchVideos(QUERY, SIGNAL);
    expect(requests[1]?.url.searchParams.getAll('id')).toEqual(['a', 'c']);
  });

  test('keeps the order of the search results', async () => {
    const { provider } = await startProviderWithItems(
      [createSearchResult('a'), createSearchResult('b')],
      [createVideoResource('b'), createVideoResource('a')],
    );
    const videos = await provider.searchVideos(QUERY, SIGNAL);
    expect(videos.map((video) => video.videoId)).toEqual(['a', 'b']);
  });

  test.each([
    ['not embeddable', { status: { ...STATUS, embeddable: false } }],
    ['unlisted', { status: { ...STATUS, privacyStatus: 'unlisted' } }],
    ['age-restricted', { contentDetails: { contentRating: { ytRating: 'ytAgeRestricted' } } }],
    ['region-restricted', { contentDetails: { regionRestriction: { blocked: ['IN'] } } }],
    ['live', { snippet: { ...SNIPPET, liveBroadcastContent: 'live' } }],
    ['from another channel', { snippet: { ...SNIPPET, channelId: 'UC-other' } }],
  ])('omits a video that is %s', async (_description, overrides) => {
    const { provider } = await startProviderWithItems(
      [createSearchResult('a')],
      [createVideoResource('a', overrides)],
    );
    expect(await provider.searchVideos(QUERY, SIGNAL)).toEqual([]);
  });

  test.each([
    [403, 'quotaExceeded'],
    [429, 'rateLimitExceeded'],
  ])('reports status %i with reason %s as an exhausted quota', async (status, reason) => {
    const { provider } = await startFailingProvider(status, reason);
    await expect(provider.searchVideos(QUERY, SIGNAL)).rejects.toThrow(VideoQuotaError);
  });

  test.each([
    [400, 'invalidFilters'],
    [403, 'forbidden'],
    [503, 'backendError'],
  ])('reports status %i with reason %s after one request', async (status, reason) => {
    const { provider, requests } = await startFailingProvider(status, reason);
    await expect(provider.searchVideos(QUERY, SIGNAL)).rejects.toMatchObject({
      name: 'Error',
      message: `YouTube request failed with status ${status} and reason ${reason}.`,
    });
    expect(requests).toHaveLength(1);
  });

  test('keeps the API key out of its errors', async () => {
    const { provider } = await startFailingProvider(403, 'forbidden');
    const error = await provider.searchVideos(QUERY, SIGNAL).catch((cause) => cause);
    expect(inspect(error, { depth: null })).not.toContain(API_KEY);
  });

  test('rejects when the signal aborts a stalled request', async () => {
    const { provider, requests } = await startProvider(() => null);
    const controller = new AbortController();
    const search = provider.searchVideos(QUERY, controller.signal);
    await vi.waitUntil(() => requests.length === 1, 10_000);
    controller.abort();
    await expect(search).rejects.toThrow('without a response');
  });
});
