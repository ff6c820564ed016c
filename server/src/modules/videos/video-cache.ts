import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../clock';
import type { AppContext } from '../../context';
import { videoSearchCounts, videoSearches } from '../../db/schema/videos';
import { VideoQuotaError, type VideoProvider } from '../../providers/video-provider';
import type { Language } from '../../tutor/learner';
import { getTopic, type TopicId } from '../../tutor/topics/topic-catalog';
import { createCallDeduplicator } from '../call-deduplicator';
import { getLanguageChannels } from './channel-allowlist';

const REFRESH_AGE_MS = 21 * DAY_MS;
/** YouTube's policy allows stored data to be 30 days old at most. */
const MAX_AGE_MS = 29 * DAY_MS;
const SEARCH_TIMEOUT_MS = 8 * SECOND_MS;
const QUOTA_TIME_ZONE = 'America/Los_Angeles';

type VideoContext = Pick<AppContext, 'config' | 'database' | 'clock' | 'logger'>;
type VideoSearch = typeof videoSearches.$inferSelect;

export interface VideoCache {
  /** Resolves to null when nothing is cached and the provider cannot be searched. */
  getSearch(
    provider: VideoProvider,
    topicId: TopicId,
    language: Language,
  ): Promise<VideoSearch | null>;
  deleteExpiredSearches(): Promise<void>;
}

export function createVideoCache({ config, database, clock, logger }: VideoContext): VideoCache {
  const dailyLimit = config.YOUTUBE_DAILY_SEARCH_LIMIT;
  const deduplicateCall = createCallDeduplicator<VideoSearch | null>();

  const getCutoff = (ageMs: number): Date => addMilliseconds(clock.getNow(), -ageMs);
  const getQuotaDate = (): string =>
    DateTime.fromJSDate(clock.getNow(), { zone: QUOTA_TIME_ZONE }).toFormat('yyyy-MM-dd');

  /** Counts one search for all server processes. Resolves to false at the daily limit. */
  async function reserveSearch(quotaDate: string): Promise<boolean> {
    const { rowCount } = await database
      .insert(videoSearchCounts)
      .values({ quotaDate, searchCount: 1 })
      .onConflictDoUpdate({
        target: videoSearchCounts.quotaDate,
        set: { searchCount: sql`${videoSearchCounts.searchCount} + 1` },
        setWhere: lt(videoSearchCounts.searchCount, dailyLimit),
      });
    return rowCount === 1;
  }

  async function refreshSearch(
    provider: VideoProvider,
    topicId: TopicId,
    language: Language,
  ): Promise<VideoSearch | null> {
    const quotaDate = getQuotaDate();
    if (!(await reserveSearch(quotaDate))) return null;
    const topicName = getTopic(topicId).name[language];
    const channelIds = getLanguageChannels(language).map((channel) => channel.id);
    try {
      const signal = AbortSignal.timeout(SEARCH_TIMEOUT_MS);
      const videos = await provider.searchVideos({ topicName, language, channelIds }, signal);
      const search = { topicId, language, videos, fetchedAt: clock.getNow() };
      await database
        .insert(videoSearches)
        .values(search)
        .onConflictDoUpdate({
          target: [videoSearches.topicId, videoSearches.language],
          set: search,
        });
      return search;
    } catch (error) {
      logger.warn({ err: error, topicId, language }, 'Video search failed');
      if (error instanceof VideoQuotaError) {
        await database
          .update(videoSearchCounts)
          .set({ searchCount: dailyLimit })
          .where(eq(videoSearchCounts.quotaDate, quotaDate));
      }
      return null;
    }
  }

  async function loadSearch(
    provider: VideoProvider,
    topicId: TopicId,
    language: Language,
  ): Promise<VideoSearch | null> {
    const [cachedSearch = null] = await database
      .select()
      .from(videoSearches)
      .where(
        and(
          eq(videoSearches.topicId, topicId),
          eq(videoSearches.language, language),
          gt(videoSearches.fetchedAt, getCutoff(MAX_AGE_MS)),
        ),
      );
    if (cachedSearch && cachedSearch.fetchedAt > getCutoff(REFRESH_AGE_MS)) return cachedSearch;
    return (await refreshSearch(provider, topicId, language)) ?? cachedSearch;
  }

  return {
    getSearch: (provider, topicId, language) =>
      deduplicateCall(`${topicId}:${language}`, () => loadSearch(provider, topicId, language)),

    async deleteExpiredSearches() {
      await database
        .delete(videoSearches)
        .where(lte(videoSearches.fetchedAt, getCutoff(MAX_AGE_MS)));
      await database
        .delete(videoSearchCounts)
        .where(lt(videoSearchCounts.quotaDate, getQuotaDate()));
    },
  };
}
