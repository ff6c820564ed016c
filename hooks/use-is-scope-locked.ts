import { useAuthStore } from '@/lib/auth-store';

import { useIsOnline } from './use-is-online';
import type { ViewerScope } from './use-viewer-scope';

/** Returns whether the screens of `scope` are behind their PIN or password prompt. */
export function useIsScopeLocked(scope: ViewerScope): boolean {
  const hasToken = useAuthStore((state) => state.tokens[scope] !== null);
  const isProfileOpen = useAuthStore((state) => state.openProfile !== null);
  const isOnline = useIsOnline();

  if (scope === 'parent') return !hasToken;
  // A PIN cannot be checked offline, and saved lessons must stay readable there.
  return isProfileOpen && !hasToken && isOnline;
}
