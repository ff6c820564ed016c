import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type RequestBody, type ResponseBody, sendRequest } from '@/lib/api/send-request';
import { pruneProfileCaches } from '@/lib/profile-cache';

type ProfileReply = ResponseBody<'post', '/profiles'>;

/** The deadlines are epoch milliseconds on this device's clock, which may differ from the server's. */
type CachedProfile = ProfileReply & { lockDeadlineMs: number; resendDeadlineMs: number };

export type Profile = CachedProfile & { colorIndex: number };
type NewProfile = RequestBody<'post', '/profiles'>;
type ProfileUpdate = RequestBody<'patch', '/profiles/{id}'>;

export const PROFILES_QUERY_KEY = ['profiles'];

/** The confirmation link may be opened on another device. */
const PENDING_POLL_INTERVAL_MS = 5000;

function addDeadlines(profile: ProfileReply): CachedProfile {
  return {
    ...profile,
    lockDeadlineMs: Date.now() + profile.lockedForSeconds * 1000,
    resendDeadlineMs: Date.now() + profile.resendCooldownSeconds * 1000,
  };
}

async function fetchProfiles(): Promise<CachedProfile[]> {
  const { items } = await sendRequest('get', '/profiles', { scope: 'account' });
  // This also covers a profile that was deleted on another device.
  await pruneProfileCaches(items.map((profile) => profile.id));
  return items.map(addDeadlines);
}

export function useProfilesQuery(): UseQueryResult<Profile[]> {
  return useQuery({
    queryKey: PROFILES_QUERY_KEY,
    queryFn: fetchProfiles,
    select: (profiles) => profiles.map((profile, colorIndex) => ({ ...profile, colorIndex })),
    refetchInterval: ({ state }) =>
      state.data?.some((profile) => profile.status === 'pending_confirmation')
        ? PENDING_POLL_INTERVAL_MS
        : false,
  });
}

/** Returns undefined once the profile has been deleted. */
export function useProfile(profileId: string): Profile | undefined {
  return useProfilesQuery().data?.find((profile) => profile.id === profileId);
}

/** Returns a function that puts a profile from a reply into the cached list. */
function useStoreProfile(): (reply: ProfileReply) => Promise<void> {
  const queryClient = useQueryClient();

  return async (reply) => {
    await queryClient.cancelQueries({ queryKey: PROFILES_QUERY_KEY });
    const profile = addDeadlines(reply);
    queryClient.setQueryData<CachedProfile[]>(PROFILES_QUERY_KEY, (profiles = []) =>
      profiles.some(({ id }) => id === profile.id)
        ? profiles.map((existing) => (existing.id === profile.id ? profile : existing))
        : [...profiles, profile],
    );
  };
}

export function useCreateProfileMutation(): UseMutationResult<ProfileReply, Error, NewProfile> {
  return useMutation({
    mutationFn: (body) => sendRequest('post', '/profiles', { scope: 'parent', body }),
    onSuccess: useStoreProfile(),
  });
}

export function useUpdateProfileMutation(
  id: string,
): UseMutationResult<ProfileReply, Error, ProfileUpdate> {
  return useMutation({
    mutationFn: (body) =>
      sendRequest('patch', '/profiles/{id}', { scope: 'parent', path: { id }, body }),
    onSuccess: useStoreProfile(),
  });
}

export function useResendConfirmationMutation(
  id: string,
): UseMutationResult<ProfileReply, Error, void> {
  return useMutation({
    mutationFn: () =>
      sendRequest('post', '/profiles/{id}/confirmation-mail', { scope: 'parent', path: { id } }),
    onSuccess: useStoreProfile(),
  });
}

export function useResetPinMutation(id: string): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (pin) =>
      sendRequest('put', '/profiles/{id}/pin', { scope: 'parent', path: { id }, body: { pin } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY }),
  });
}

export function useDeleteProfileMutation(id: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => sendRequest('delete', '/profiles/{id}', { scope: 'parent', path: { id } }),
    onSuccess() {
      // Not awaited: the screen that deletes the profile must still be mounted to navigate away.
      void queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
    },
  });
}
