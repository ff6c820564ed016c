import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type RequestBody, sendRequest } from '@/lib/api/send-request';
import { setAccessToken } from '@/lib/auth-store';
import { getDeviceRegion } from '@/lib/device-region';

export type Credentials = RequestBody<'post', '/auth/sign-in'>;

export function useSignUpMutation(): UseMutationResult<void, Error, Credentials> {
  return useMutation({
    async mutationFn(credentials) {
      const { accessToken } = await sendRequest('post', '/auth/sign-up', {
        scope: 'none',
        body: { ...credentials, ...getDeviceRegion() },
      });
      setAccessToken('account', accessToken);
    },
  });
}

export function useSignInMutation(): UseMutationResult<void, Error, Credentials> {
  return useMutation({
    async mutationFn(body) {
      const { accessToken } = await sendRequest('post', '/auth/sign-in', { scope: 'none', body });
      setAccessToken('account', accessToken);
    },
  });
}

export function useRequestPasswordResetMutation(): UseMutationResult<
  unknown,
  Error,
  { email: string }
> {
  return useMutation({
    mutationFn: (body) => sendRequest('post', '/auth/password-reset', { scope: 'none', body }),
  });
}

export function useCreateParentTokenMutation(): UseMutationResult<
  { accessToken: string },
  Error,
  { password: string }
> {
  return useMutation({
    mutationFn: (body) => sendRequest('post', '/auth/parent-token', { scope: 'account', body }),
  });
}
