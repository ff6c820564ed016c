import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type RequestBody, type ResponseBody, sendRequest } from '@/lib/api/send-request';
import { clearAuthState } from '@/lib/auth-store';
import type { DeviceRegion } from '@/lib/device-region';

import type { Credentials } from './use-auth';
import { useDeviceServices } from './use-device-services';
import { PROFILES_QUERY_KEY } from './use-profiles';

export type Account = ResponseBody<'get', '/account'>;

const ACCOUNT_QUERY_KEY = ['account'];
const EXPORT_TIMEOUT_MS = 120_000;

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => sendRequest('get', '/account', { scope: 'account' }),
  });
}

export function useUpdateRegionMutation(): UseMutationResult<Account, Error, DeviceRegion> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => sendRequest('patch', '/account', { scope: 'parent', body }),
    // The dashboard's days and topic names depend on the region too.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useChangeEmailMutation(): UseMutationResult<Account, Error, Credentials> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body) => sendRequest('put', '/account/email', { scope: 'parent', body }),
    onSuccess(account) {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      // The server has sent each pending confirmation to the new address.
      void queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
    },
  });
}

export function useChangePasswordMutation(): UseMutationResult<
  unknown,
  Error,
  RequestBody<'put', '/account/password'>
> {
  return useMutation({
    mutationFn: (body) => sendRequest('put', '/account/password', { scope: 'parent', body }),
  });
}

export function useExportFamilyDataMutation(): UseMutationResult<void, Error, void> {
  const { shareFile } = useDeviceServices();

  return useMutation({
    async mutationFn() {
      const familyData = await sendRequest('get', '/account/export', {
        scope: 'parent',
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await shareFile({
        name: 'chalkstep-family.json',
        mimeType: 'application/json',
        text: JSON.stringify(familyData, null, 2),
      });
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('delete', '/account', { scope: 'parent' }),
    onSuccess: clearAuthState,
  });
}
