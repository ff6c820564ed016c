import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ResponseBody, sendRequest } from '@/lib/api/send-request';

const STALE_TIME_MS = 5 * 60_000;

/** Which optional providers the server has. */
export function useCapabilitiesQuery(): UseQueryResult<ResponseBody<'get', '/capabilities'>> {
  return useQuery({
    queryKey: ['capabilities'],
    queryFn: ({ signal }) => sendRequest('get', '/capabilities', { scope: 'none', signal }),
    staleTime: STALE_TIME_MS,
  });
}
