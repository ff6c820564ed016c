import { youtube, type youtube_v3 } from '@googleapis/youtube';
import { z } from 'zod';
import type { Localized } from '../tutor/learner';
import { VideoQuotaError, type Video, type VideoProvider, type VideoQuery } from './video-provider';

const MAX_RESULTS = 50;

const RELEVANCE_LANGUAGES: Localized = { en: 'en', es: 'es', zh: 'zh-Hans', hi: 'hi' };

const errorResponseSchema = z.object({
  response: z.object({
    status: z.number(),
    data: z
      .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
      .nullable()
      .catch(null),
  }),
});

export interface YouTubeOptions {
  apiKey: string;
  /** Defaults to the YouTube Data API's own address. */
  rootUrl?: string;
}

/** Replaces the client's error, which holds the request URL and with it the API key. */
function convertError(error: unknown): Error {
  const response = errorResponseSchema.safeParse(error).data?.response;
  if (!response) return new Error('YouTube request failed without a response.');
  const reason = response.data?.error.errors[0]?.reason ?? 'unknown';
  const message = `YouTube request failed with status ${response.status} and reason ${reason}.`;
  const isQuotaExhausted = response.status === 429 || reason === 'quotaExceeded';
  const convertedError = isQuotaExhausted ? new VideoQuotaError(message) : new Error(message);
  // The logger keeps these properties and drops the message.
  return Object.assign(convertedError, { status: response.status, code: reason });
}

function isPlayable({ status, contentDetails, snippet }: youtube_v3.Schema$Video): boolean {
  return (
    status?.embeddable === true &&
    status.privacyStatus === 'public' &&
    contentDetails?.contentRating?.ytRating !== 'ytAgeRestricted' &&
    // The learner's region is unknown, so a video must play everywhere.
    !contentDetails?.regionRestriction &&
    snippet?.liveBroadcastContent === 'none'
  );
}

function convertVideo({ id, snippet, status }: youtube_v3.Schema$Video): Video[] {
  if (!id || !snippet?.title || !snippet.channelId || !snippet.channelTitle) return [];
  return [
    {
      videoId: id,
      title: snippet.title,
      channelId: snippet.channelId,
      channelTitle: snippet.channelTitle,
      thumbnailUrl: snippet.thumbnails?.medium?.url ?? null,
      isMadeForKids: status?.madeForKids === true,
    },
  ];
}

export function createYouTubeVideoProvider({ apiKey, rootUrl }: YouTubeOptions): VideoProvider {
  // A failed request also spends quota, so none is retried.
  const client = youtube({ version: 'v3', auth: apiKey, rootUrl, retry: false });

  // `channelId` accepts one channel per call and the quota is 100 calls a day, so one
  // unrestricted search is filtered instead.
  async function searchVideoIds(query: VideoQuery, signal: AbortSignal): Promise<string[]> {
    const { data } = await client.search.list(
      {
        part: ['snippet'],
        q: query.topicName,
        type: ['video'],
        safeSearch: 'strict',
        videoEmbeddable: 'true',
        videoSyndicated: 'true',
        relevanceLanguage: RELEVANCE_LANGUAGES[query.language],
        maxResults: MAX_RESULTS,
      },
      { signal },
    );
    return (data.items ?? [])
      .filter((item) => query.channelIds.includes(item.snippet?.channelId ?? ''))
      .flatMap((item) => item.id?.videoId ?? []);
  }

  return {
    async searchVideos(query, signal) {
      try {
        const videoIds = await searchVideoIds(query, signal);
        if (videoIds.length === 0) return [];
        const { data } = await client.videos.list(
          { part: ['snippet', 'status', 'contentDetails'], id: videoIds },
          { signal },
        );
        return (data.items ?? [])
          .filter(isPlayable)
          .flatMap(convertVideo)
          .filter((video) => query.channelIds.includes(video.channelId))
          .sort((left, right) => videoIds.indexOf(left.videoId) - videoIds.indexOf(right.videoId));
      } catch (error) {
        throw convertError(error);
      }
    },
  };
}
