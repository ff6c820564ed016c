import { clearAuthState, getAccessToken, setAccessToken } from '../auth-store';
import { revokeToken } from './http-client';

/** Locks the parent screens at once, whether or not the server is reachable. */
export function lockParentAccess(): void {
  const parentToken = getAccessToken('parent');
  if (!parentToken) return;
  setAccessToken('parent', null);
  revokeToken(parentToken);
}

/** Signs out at once, so that it also works offline. */
export function signOut(): void {
  const accountToken = getAccessToken('account');
  clearAuthState();
  if (accountToken) revokeToken(accountToken);
}
