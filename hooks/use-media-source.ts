import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getApiUrl } from '@/lib/api/http-client';
import { useAuthStore } from '@/lib/auth-store';
import type { MediaSource } from '@/lib/device-services';

import { useDeviceServices } from './use-device-services';
import { useViewerScope } from './use-viewer-scope';

const CACHE_TIME_MS = 5 * 60_000;

type MediaSourceQuery = UseQueryOptions<MediaSource, Error, MediaSource, (string | null)[]>;

/** Returns a function that gives the query for the authenticated source of an API path. */
export function useMediaSourceQueries(): (path: string) => MediaSourceQuery {
  const { createMediaSource } = useDeviceServices();
  const scope = useViewerScope();
  const accessToken = useAuthStore((state) => state.tokens[scope]);

  return useCallback(
    (path) =>
      queryOptions({
        queryKey: ['media-source', path, accessToken],
        queryFn: () =>
          createMediaSource(getApiUrl(path), { Authorization: `Bearer ${accessToken}` }),
        staleTime: Infinity,
        gcTime: CACHE_TIME_MS,
      }),
    [accessToken, createMediaSource],
  );
}
