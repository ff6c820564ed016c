import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/api-error';
import { sendRequest } from '@/lib/api/send-request';
import {
  closeProfile,
  type OpenProfile,
  openProfile,
  setOpenProfileLanguage,
} from '@/lib/auth-store';
import type { Language } from '@/lib/languages';

import { useOpenProfile } from './use-open-profile';
import { PROFILES_QUERY_KEY } from './use-profiles';

export function useUnlockProfileMutation({
  id,
  colorIndex,
}: OpenProfile): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(pin) {
      const { accessToken, profile } = await sendRequest('post', '/profiles/{id}/unlock', {
        scope: 'account',
        path: { id },
        body: { pin },
      });
      openProfile({ ...profile, colorIndex }, accessToken);
    },
    // After a token has expired, the queries that ran behind the PIN pad have failed.
    onSuccess: () => void queryClient.invalidateQueries(),
    onError(error) {
      if (!hasErrorCode(error, 'not_found')) return;
      closeProfile();
      void queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
    },
  });
}

/** Leaves the profile open when the server is unreachable, since no PIN could be checked then. */
export function useSwitchProfileMutation(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('post', '/auth/sign-out', { scope: 'learner' }),
    onSuccess: closeProfile,
    onError(error) {
      if (hasErrorCode(error, 'learner_token_expired')) closeProfile();
    },
  });
}

export function useChangeLanguageMutation(): UseMutationResult<unknown, Error, Language> {
  const { id } = useOpenProfile();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (language) =>
      sendRequest('patch', '/profiles/{id}', {
        scope: 'learner',
        path: { id },
        body: { language },
      }),
    onSuccess(_profile, language) {
      setOpenProfileLanguage(language);
      // The server localizes topic names.
      void queryClient.invalidateQueries();
    },
  });
}
