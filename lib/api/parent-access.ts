import { getAccessToken, setAccessToken } from '../auth-store';
import { revokeToken } from './http-client';

/** Locks the parent screens at once, whether or not the server is reachable. */
export function lockParentAccess(): void {
  const parentToken = getAccessToken('parent');
  if (!parentToken) return;
  setAccessToken('parent', null);
  revokeToken(parentToken);
}
