import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { OpenProfileContext } from '@/hooks/use-open-profile';
import { type OpenProfile, useAuthStore } from '@/lib/auth-store';
import { createPersistOptions, pruneProfileCaches, shrinkSiblingCaches } from '@/lib/profile-cache';
import { createQueryClient } from '@/lib/query-client';

function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function ProfileProvider({
  profile,
  children,
}: PropsWithChildren<{ profile: OpenProfile }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(profile.id));

  useEffect(() => {
    void shrinkSiblingCaches(profile.id);
  }, [profile.id]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <OpenProfileContext value={profile}>{children}</OpenProfileContext>
    </PersistQueryClientProvider>
  );
}

/**
 * Remounts `children` with a new query client whenever the account or the open profile changes,
 * so that no screen or cached reply passes from one person to the next.
 */
export function IdentityProvider({ children }: PropsWithChildren): ReactElement {
  const isSignedIn = useAuthStore((state) => state.tokens.account !== null);
  const profile = useAuthStore((state) => state.openProfile);

  useEffect(() => {
    if (!isSignedIn) void pruneProfileCaches([]);
  }, [isSignedIn]);

  if (!profile) return <AccountProvider key={String(isSignedIn)}>{children}</AccountProvider>;
  return (
    <ProfileProvider key={profile.id} profile={profile}>
      {children}
    </ProfileProvider>
  );
}
