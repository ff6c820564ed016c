import { describe, expect, it } from 'vitest';
import { addLearner, createFamily, PIN, setUpFamilyWithLearner } from '../support/families';
import { readAllTables } from '../support/test-database';

const PROFILE_ROUTES = [
  ['PATCH', '/profiles/{id}', 'parentToken', { language: 'es' }],
  ['DELETE', '/profiles/{id}', 'parentToken', undefined],
  ['POST', '/profiles/{id}/unlock', 'accountToken', { pin: PIN }],
  ['PUT', '/profiles/{id}/pin', 'parentToken', { pin: '9999' }],
  ['POST', '/profiles/{id}/confirmation-mail', 'parentToken', undefined],
  ['GET', '/profiles/{id}/dashboard', 'parentToken', undefined],
  ['GET', '/profiles/{id}/sessions', 'parentToken', undefined],
] as const;

function listOperations(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => ({
      method: method.toUpperCase(),
      path,
      scopes: security.flatMap(({ accessToken }) => accessToken),
    })),
  );
}

describe('routes that take a profile id', () => {
  it('are all listed in this test', async () => {
    const { app } = await setUpFamilyWithLearner();
    const routeNames = listOperations(app)
      .filter(({ path }) => path.startsWith('/profiles/{id}'))
      .map(({ method, path }) => `${method} ${path}`);
    expect(routeNames.sort()).toEqual(
      PROFILE_ROUTES.map(([method, path]) => `${method} ${path}`).sort(),
    );
  });

  it.each(PROFILE_ROUTES)(
    '%s %s is a 404 for another account, and changes nothing',
    async (method, path, tokenName, body) => {
      const { testApp, sendRequest, profileId } = await setUpFamilyWithLearner({ runsJobs: false });
      const otherFamily = await createFamily(testApp);
      const tablesBefore = await readAllTables();
      const response = await sendRequest(
        method,
        path.replace('{id}', profileId),
        otherFamily[tokenName],
        body,
      );
      expect(response.statusCode).toBe(404);
      expect(await readAllTables()).toEqual(tablesBefore);
    },
  );

  it.each(PROFILE_ROUTES)(
    '%s %s is refused for a sibling',
    async (method, path, _tokenName, body) => {
      const { testApp, family, sendRequest, profileId } = await setUpFamilyWithLearner();
      const sibling = await addLearner(testApp, family);
      const response = await sendRequest(
        method,
        path.replace('{id}', profileId),
        sibling.learnerToken,
        body,
      );
      expect(response.json().code).toBe(method === 'PATCH' ? 'not_found' : 'wrong_scope');
    },
  );
});

describe('declared scopes', () => {
  it('are enforced on every protected route', async () => {
    const setup = await setUpFamilyWithLearner();
    const tokens = {
      none: null,
      account: setup.accountToken,
      parent: setup.parentToken,
      learner: setup.learnerToken,
    };
    for (const { method, path, scopes } of listOperations(setup.app).filter(
      ({ scopes }) => scopes.length > 0,
    )) {
      for (const scope of Object.keys(tokens).filter((name) => !scopes.includes(name))) {
        const response = await setup.sendRequest(
          method,
          path.replace(/\{\w+\}/g, '1'),
          tokens[scope],
        );
        const expectedCode = scope === 'none' ? 'invalid_token' : 'wrong_scope';
        expect(response.json().code, `${method} ${path} as ${scope}`).toBe(expectedCode);
      }
    }
  });

  it('keep every change to the account behind the parent password', async () => {
    const { app } = await setUpFamilyWithLearner();
    const unguardedChanges = listOperations(app)
      .filter(
        ({ method, path }) => method !== 'GET' && /^\/(account|profiles|subscription)/.test(path),
      )
      .filter(({ scopes }) => scopes.join() !== 'parent')
      .map(({ method, path }) => `${method} ${path}`);
    expect(unguardedChanges).toEqual(['PATCH /profiles/{id}', 'POST /profiles/{id}/unlock']);
  });
});
