import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CatalogItem, Path } from '@/lib/api/lesson-types';
import { sendRequest } from '@/lib/api/send-request';

export const PATH_QUERY_KEY = ['path'];

export function usePathQuery(): UseQueryResult<Path> {
  return useQuery({
    queryKey: PATH_QUERY_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/path', { scope: 'learner', signal }),
    meta: { cachePriority: 'high' },
  });
}

export function useCatalogQuery(): UseQueryResult<CatalogItem[]> {
  return useQuery({
    queryKey: ['topics'],
    queryFn: ({ signal }) => sendRequest('get', '/topics', { scope: 'learner', signal }),
    select: ({ items }) => items,
  });
}

/** Moves the topics to the front of the learner's path. */
export function useAddToPathMutation(): UseMutationResult<Path, Error, string[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (topicIds) =>
      sendRequest('post', '/path/topics', { scope: 'learner', body: { topicIds } }),
    onSuccess: (path) => queryClient.setQueryData(PATH_QUERY_KEY, path),
  });
}
