import { type AxiosRequestConfig, create } from 'axios';

import { type AccessScope, clearAuthState, getAccessToken, setAccessToken } from '../auth-store';
import { ApiError, convertToApiError } from './api-error';

export type RequestScope = AccessScope | 'none';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The 403 codes for a learner or parent token that must be obtained again. */
const EXPIRED_TOKEN_CODES = ['learner_token_expired', 'parent_token_expired'];

export const httpClient = create({ timeout: DEFAULT_TIMEOUT_MS });

export function setApiOrigin(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function getApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getSocketUrl(path: string): string {
  return getApiUrl(path).replace(/^http/, 'ws');
}

/** Replaces each {name} in `template` with the URL-encoded value of `parameters[name]`. */
export function formatPath(template: string, parameters: object = {}): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(String(value))),
    template,
  );
}

/** Clearing a token makes the navigator show the matching prompt. */
function discardRejectedToken(scope: AccessScope, error: ApiError): void {
  if (error.status === 401) clearAuthState();
  else if (EXPIRED_TOKEN_CODES.includes(error.code)) setAccessToken(scope, null);
}

/**
 * Revokes a token that the app has already discarded. A failure is ignored: nothing holds the
 * token any longer.
 */
export function revokeToken(accessToken: string): void {
  httpClient
    .post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${accessToken}` } })
    .catch(() => undefined);
}

/** Sends `config` with the token of `scope`, and resolves to the body or rejects with ApiError. */
export async function executeRequest<Body>(
  scope: RequestScope,
  config: AxiosRequestConfig,
): Promise<Body> {
  const accessToken = scope === 'none' ? null : getAccessToken(scope);
  if (scope !== 'none' && !accessToken) throw new ApiError(`${scope}_token_expired`, 403);

  try {
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const response = await httpClient.request<Body>({
      ...config,
      headers: { ...config.headers, ...authorization },
    });
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    // A late reply about a replaced token says nothing about the current one.
    const isTokenCurrent = scope !== 'none' && getAccessToken(scope) === accessToken;
    if (isTokenCurrent && error instanceof ApiError) discardRejectedToken(scope, error);
    throw error;
  }
}
