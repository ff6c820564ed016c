import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ResponseBody, sendRequest } from '@/lib/api/send-request';
import type { LegalDocumentName } from '@/lib/legal-documents';

import { useLanguage } from './use-language';

export function useLegalDocumentQuery(
  document: LegalDocumentName,
): UseQueryResult<ResponseBody<'get', '/legal/{document}'>> {
  const language = useLanguage();

  return useQuery({
    queryKey: ['legal', document, language],
    queryFn: () =>
      sendRequest('get', '/legal/{document}', {
        scope: 'none',
        path: { document },
        query: { language },
      }),
  });
}

export function useSupportContactQuery(): UseQueryResult<ResponseBody<'get', '/support'>> {
  return useQuery({
    queryKey: ['support'],
    queryFn: () => sendRequest('get', '/support', { scope: 'none' }),
  });
}
