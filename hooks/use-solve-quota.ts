import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ResponseBody, sendRequest } from '@/lib/api/send-request';

export const SOLVE_QUOTA_QUERY_KEY = ['solve-quota'];

export function useSolveQuotaQuery(): UseQueryResult<ResponseBody<'get', '/quota'>> {
  return useQuery({
    queryKey: SOLVE_QUOTA_QUERY_KEY,
    queryFn: ({ signal }) => sendRequest('get', '/quota', { scope: 'learner', signal }),
  });
}
