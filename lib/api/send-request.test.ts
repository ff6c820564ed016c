import { createErrorReply } from '@/test/family-fixtures';
import { stubApi } from '@/test/stub-api';

import { getAccessToken, setAccessToken, useAuthStore } from '../auth-store';
import { sendRequest } from './send-request';

const TOKENS = { account: 'account-token', parent: 'parent-token', learner: 'learner-token' };

function fetchQuota() {
  return sendRequest('get', '/quota', { scope: 'learner' });
}

beforeEach(() => useAuthStore.setState({ tokens: TOKENS }));

test('sends the token of the requested scope', async () => {
  const requests = stubApi({ 'GET /quota': {} });

  await fetchQuota();

  expect(requests).toMatchObject([{ accessToken: 'learner-token' }]);
});

test('encodes path parameters', async () => {
  const requests = stubApi({ 'DELETE /profiles/a%2Fb': {} });

  await sendRequest('delete', '/profiles/{id}', { scope: 'parent', path: { id: 'a/b' } });

  expect(requests).toHaveLength(1);
});

test('a 401 signs the account out', async () => {
  stubApi({ 'GET /quota': createErrorReply(401, 'invalid_token') });

  await expect(fetchQuota()).rejects.toMatchObject({ code: 'invalid_token' });

  expect(getAccessToken('account')).toBeNull();
});

test('an expired learner token is discarded and the others are kept', async () => {
  stubApi({ 'GET /quota': createErrorReply(403, 'learner_token_expired') });

  await expect(fetchQuota()).rejects.toMatchObject({ status: 403 });

  expect(useAuthStore.getState().tokens).toEqual({ ...TOKENS, learner: null });
});

test('a 401 for a token that was replaced meanwhile does not sign out', async () => {
  stubApi({
    'GET /quota': () => {
      setAccessToken('learner', 'next-token');
      return createErrorReply(401, 'invalid_token');
    },
  });

  await expect(fetchQuota()).rejects.toMatchObject({ status: 401 });

  expect(useAuthStore.getState().tokens).toEqual({ ...TOKENS, learner: 'next-token' });
});

test('no request is sent without its token', async () => {
  const requests = stubApi({ 'GET /quota': {} });
  setAccessToken('learner', null);

  await expect(fetchQuota()).rejects.toMatchObject({ code: 'learner_token_expired' });

  expect(requests).toEqual([]);
});

test('an unreachable server has the code "network"', async () => {
  await expect(fetchQuota()).rejects.toMatchObject({ code: 'network' });
});

test('an error page from a proxy has the code "unknown"', async () => {
  stubApi({ 'GET /quota': { status: 502, body: '<h1>Bad Gateway</h1>' } });

  await expect(fetchQuota()).rejects.toMatchObject({ code: 'unknown', status: 502 });
});
