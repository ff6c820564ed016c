import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ResponseBody, sendRequest } from '@/lib/api/send-request';

import { useLanguage } from './use-language';

export type Dashboard = ResponseBody<'get', '/profiles/{id}/dashboard'>;
type ProfileSession = ResponseBody<'get', '/profiles/{id}/sessions'>['items'][number];

/** `weekOffset` counts back from the current week, whose data stays visible while another loads. */
export function useDashboardQuery(id: string, weekOffset: number): UseQueryResult<Dashboard> {
  const language = useLanguage();

  return useQuery({
    queryKey: ['dashboard', id, weekOffset, language],
    queryFn: () =>
      sendRequest('get', '/profiles/{id}/dashboard', {
        scope: 'parent',
        path: { id },
        query: { weekOffset, language },
      }),
    placeholderData: keepPreviousData,
  });
}

export function useProfileSessionsQuery(id: string): UseInfiniteQueryResult<ProfileSession[]> {
  const language = useLanguage();

  return useInfiniteQuery({
    queryKey: ['dashboard', id, 'sessions', language],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest('get', '/profiles/{id}/sessions', {
        scope: 'parent',
        path: { id },
        query: { cursor, language },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
