import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SessionSummary } from '@/lib/api/lesson-types';
import { type ResponseBody, sendRequest } from '@/lib/api/send-request';
import { isFilterEmpty, type ListFilter } from '@/lib/list-filter';

import { useLanguage } from './use-language';
import { SESSION_LISTS_QUERY_KEY } from './use-sessions';

type SessionPage = ResponseBody<'get', '/sessions'>;

const PAGE_SIZE = 40;

/** Longer notation is listed as text, which bounds a row's drawing cost and a page's cache size. */
const MAX_SVG_LENGTH = 20_000;

function dropLargeSvg(session: SessionSummary): SessionSummary {
  const isLarge = (session.problemSvg?.length ?? 0) > MAX_SVG_LENGTH;
  return isLarge ? { ...session, problemSvg: null } : session;
}

async function fetchSessionPage(
  { search, subject }: ListFilter,
  cursor: string | null,
  signal: AbortSignal,
): Promise<SessionPage> {
  const { items, nextCursor } = await sendRequest('get', '/sessions', {
    scope: 'learner',
    query: {
      limit: PAGE_SIZE,
      cursor: cursor ?? undefined,
      search: search || undefined,
      subject: subject ?? undefined,
    },
    signal,
  });
  return { items: items.map(dropLargeSvg), nextCursor };
}

/** The newest sessions that match `filter`. Only the unfiltered page is saved for offline use. */
export function useFirstSessionPageQuery(filter: ListFilter): UseQueryResult<SessionPage> {
  return useQuery({
    queryKey: [...SESSION_LISTS_QUERY_KEY, 'first', filter],
    queryFn: ({ signal }) => fetchSessionPage(filter, null, signal),
    ...(isFilterEmpty(filter) ? { meta: { cachePriority: 'high' } } : { gcTime: 0 }),
  });
}

export interface SessionList {
  /** Undefined until the first page has loaded. */
  sessions: SessionSummary[] | undefined;
  firstPageQuery: UseQueryResult<SessionPage>;
  hasNextPage: boolean;
  nextPageError: Error | null;
  loadNextPage: () => void;
}

/**
 * Lists the learner's sessions, newest first. The later pages are a separate query, because
 * refetching an infinite query requests every loaded page again. They restart from the first
 * page's cursor whenever a new session changes it.
 */
export function useSessionList(filter: ListFilter): SessionList {
  const language = useLanguage();
  const firstPageQuery = useFirstSessionPageQuery(filter);
  const firstPage = firstPageQuery.data;
  const firstCursor = firstPage?.nextCursor ?? null;

  const laterPagesQuery = useInfiniteQuery({
    queryKey: [...SESSION_LISTS_QUERY_KEY, 'later', filter, firstCursor, language],
    queryFn: ({ pageParam, signal }) => fetchSessionPage(filter, pageParam, signal),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
  const laterPages = laterPagesQuery.data?.pages;
  const hasNextPage = laterPages ? laterPagesQuery.hasNextPage : firstCursor !== null;

  const sessions = useMemo(
    () => firstPage && [firstPage, ...(laterPages ?? [])].flatMap((page) => page.items),
    [firstPage, laterPages],
  );

  return {
    sessions,
    firstPageQuery,
    hasNextPage,
    nextPageError: laterPagesQuery.isFetching ? null : laterPagesQuery.error,
    loadNextPage() {
      if (hasNextPage) void laterPagesQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}
