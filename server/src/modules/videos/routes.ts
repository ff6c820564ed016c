import type { App, AppContext } from '../../context';
import { getPrincipal } from '../../plugins/authentication';
import { idParamsSchema } from '../request-schemas';
import { getOwnedSession } from '../sessions/session-access';
import { videoListSchema } from './schemas';
import { recommendVideos } from './service';
import { createVideoCache } from './video-cache';

export function registerVideosModule(app: App, context: AppContext): void {
  const { database, jobRunner, videoProvider } = context;
  const videoCache = createVideoCache(context);
  jobRunner.addScheduledTask('delete_expired_videos', '27 * * * *', () =>
    videoCache.deleteExpiredSearches(),
  );

  // Only this route searches, so a slow provider cannot delay a lesson.
  app.get(
    '/sessions/:id/videos',
    {
      config: { access: ['learner', 'parent'] },
      schema: {
        operationId: 'listSessionVideos',
        params: idParamsSchema,
        response: { 200: videoListSchema },
      },
    },
    async (request) => {
      const { session } = await getOwnedSession(database, getPrincipal(request), request.params.id);
      return { items: await recommendVideos(videoProvider, videoCache, session) };
    },
  );
}
