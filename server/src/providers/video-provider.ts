import type { Language } from '../tutor/learner';

export interface Video {
  videoId: string;
  title: string;
  channelId: string;
  channelTitle: string;
  thumbnailUrl: string | null;
  isMadeForKids: boolean;
}

export interface VideoQuery {
  /** A name from the topic catalog, never learner text. */
  topicName: string;
  language: Language;
  /** The only channels whose videos may be returned. */
  channelIds: readonly string[];
}

export class VideoQuotaError extends Error {
  override readonly name = 'VideoQuotaError';
}

export interface VideoProvider {
  /**
   * Spends one search of the daily quota and returns playable videos, most relevant first.
   * Rejects with `VideoQuotaError` when the provider reports that the quota is exhausted.
   */
  searchVideos(query: VideoQuery, signal: AbortSignal): Promise<Video[]>;
}
