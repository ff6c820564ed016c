import { useQuery } from '@tanstack/react-query';

import type { Video } from '@/lib/api/lesson-types';
import { sendRequest } from '@/lib/api/send-request';

const MAX_VIDEO_COUNT = 3;

/**
 * Returns a session's videos, or none while loading and after a failure. YouTube allows its data
 * to be kept for 30 days, so the reply is never persisted and is dropped when the screen closes.
 */
export function useSessionVideos(id: string): Video[] {
  const { data, isSuccess } = useQuery({
    queryKey: ['videos', id],
    queryFn: ({ signal }) =>
      sendRequest('get', '/sessions/{id}/videos', { scope: 'learner', path: { id }, signal }),
    gcTime: 0,
  });
  return isSuccess ? data.items.slice(0, MAX_VIDEO_COUNT) : [];
}
