import type { SessionRow } from '../../db/schema/sessions';
import type { VideoProvider } from '../../providers/video-provider';
import { getLearnerChannels } from './channel-allowlist';
import type { RecommendedVideo } from './schemas';
import type { VideoCache } from './video-cache';

const MAX_VIDEO_COUNT = 3;

/** These topics name a whole subject, so their videos would not match the lesson. */
const FALLBACK_TOPIC_PREFIX = 'general-';

/** Returns videos on the session's main topic, from the channels for its language and grade. */
export async function recommendVideos(
  provider: VideoProvider | null,
  videoCache: VideoCache,
  session: SessionRow,
): Promise<RecommendedVideo[]> {
  const topicId = session.topicIds.find((id) => !id.startsWith(FALLBACK_TOPIC_PREFIX));
  const channelIds = getLearnerChannels(session).map((channel) => channel.id);
  if (!provider || !topicId || channelIds.length === 0) return [];

  const search = await videoCache.getSearch(provider, topicId, session.language);
  if (!search) return [];
  return search.videos
    .filter((video) => channelIds.includes(video.channelId))
    .slice(0, MAX_VIDEO_COUNT)
    .map((video) => ({ ...video, fetchedAt: search.fetchedAt }));
}
