import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../../src/clock';
import { RATE_LIMITS } from '../../../src/rate-limiter';
import { PASSWORD, setUpFamily, setUpFamilyWithLearner } from '../../support/families';
import { buildTestApp } from '../../support/test-app';
import { readAllTables } from '../../support/test-database';

const SIGN_UP = { email: 'sam@example.com', password: PASSWORD, timeZone: 'America/New_York' };

describe('sign-up', () => {
  it('creates an account with no profiles', async () => {
    const { sendRequest } = await buildTestApp();
    const { accessToken } = (await sendRequest('POST', '/auth/sign-up', null, SIGN_UP)).json();
    expect((await sendRequest('GET', '/profiles', accessToken)).json().items).toEqual([]);
  });

  it('refuses an email that differs from an existing one only in case and spaces', async () => {
    const { sendRequest } = await buildTestApp();
    await sendRequest('POST', '/auth/sign-up', null, SIGN_UP);
    const body = { ...SIGN_UP, email: ' Sam@Example.COM ' };
    expect((await sendRequest('POST', '/auth/sign-up', null, body)).json().code).toBe(
      'email_taken',
    );
  });

  it.each([
    ['email', 'sam@'],
    ['email', 'sam@example.com\r\nBcc: other@example.com'],
    ['password', '1234567'],
    ['password', 'x'.repeat(129)],
    ['timeZone', 'Mars/Olympus'],
  ])('names %s as the rejected field', async (field, value) => {
    const { sendRequest } = await buildTestApp();
    const response = await sendRequest('POST', '/auth/sign-up', null, {
      ...SIGN_UP,
      [field]: value,
    });
    expect(response.json()).toMatchObject({ code: 'invalid_request', fields: [field] });
  });

  it('stores neither the password nor the token in clear text', async () => {
    const { sendRequest } = await buildTestApp();
    const { accessToken } = (await sendRequest('POST', '/auth/sign-up', null, SIGN_UP)).json();
    const contents = JSON.stringify(await readAllTables());
    expect(contents).toContain('$argon2id$');
    expect(contents).not.toContain(PASSWORD);
    expect(contents).not.toContain(accessToken);
  });
});

describe('sign-in', () => {
  it.each([' SAM@example.com ', 'ｓａｍ＠example.com'])(
    'accepts the email typed as "%s"',
    async (email) => {
      const { sendRequest } = await buildTestApp();
      await sendRequest('POST', '/auth/sign-up', null, SIGN_UP);
      const response = await sendRequest('POST', '/auth/sign-in', null, {
        email,
        password: PASSWORD,
      });
      expect(response.statusCode).toBe(200);
    },
  );

  it('answers a wrong password and an unknown email alike', async () => {
    const { sendRequest, email } = await setUpFamily();
    const wrongPassword = await sendRequest('POST', '/auth/sign-in', null, {
      email,
      password: 'wrong',
    });
    const unknownEmail = await sendRequest('POST', '/auth/sign-in', null, SIGN_UP);
    expect(wrongPassword.json().code).toBe('invalid_credentials');
    expect(unknownEmail.json()).toEqual(wrongPassword.json());
  });

  it('limits concurrent guesses across two server processes', async () => {
    const { testApp, email } = await setUpFamily({ rateLimits: RATE_LIMITS });
    const processes = [testApp, await buildTestApp({ rateLimits: RATE_LIMITS })];
    const responses = await Promise.all(
      Array.from({ length: 14 }, (_, index) =>
        processes[index % 2].sendRequest('POST', '/auth/sign-in', null, {
          email,
          password: 'wrong',
        }),
      ),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
  });

  it('accepts the password again when the limit’s window has passed', async () => {
    const rateLimits = { ...RATE_LIMITS, signInByEmail: { maxCount: 1, windowMs: MINUTE_MS } };
    const { sendRequest, clock, email } = await setUpFamily({ rateLimits });
    const signIn = (password) => sendRequest('POST', '/auth/sign-in', null, { email, password });
    await signIn('wrong');
    expect((await signIn(PASSWORD)).json()).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 60,
    });
    clock.advance(MINUTE_MS);
    expect((await signIn(PASSWORD)).statusCode).toBe(200);
  });
});

describe('parent token', () => {
  it('is refused for a wrong password without signing the device out', async () => {
    const { sendRequest, accountToken } = await setUpFamily();
    const response = await sendRequest('POST', '/auth/parent-token', accountToken, {
      password: 'wrong',
    });
    expect([response.statusCode, response.json().code]).toEqual([403, 'wrong_password']);
  });

  it('does not count correct passwords towards the limit', async () => {
    const rateLimits = { ...RATE_LIMITS, parentPassword: { maxCount: 1, windowMs: HOUR_MS } };
    const { sendRequest, accountToken } = await setUpFamily({ rateLimits });
    await sendRequest('POST', '/auth/parent-token', accountToken, { password: PASSWORD });
    const response = await sendRequest('POST', '/auth/parent-token', accountToken, {
      password: PASSWORD,
    });
    expect(response.statusCode).toBe(200);
  });
});

describe('token lifetimes', () => {
  it.each([
    ['parentToken', 15 * MINUTE_MS, 'parent_token_expired'],
    ['learnerToken', 12 * HOUR_MS, 'learner_token_expired'],
  ])('expires the %s after %i ms', async (tokenName, lifetimeMs, code) => {
    const setup = await setUpFamilyWithLearner();
    setup.clock.advance(lifetimeMs - 1);
    expect((await setup.sendRequest('GET', '/quota', setup[tokenName])).statusCode).toBe(200);
    setup.clock.advance(1);
    const response = await setup.sendRequest('GET', '/quota', setup[tokenName]);
    expect([response.statusCode, response.json().code]).toEqual([403, code]);
  });
});

describe('sign-out', () => {
  it.each([
    ['accountToken', [401, 401, 401]],
    ['parentToken', [200, 401, 200]],
    ['learnerToken', [200, 200, 401]],
  ])(
    'with the %s leaves the account, parent and learner tokens at %j',
    async (tokenName, expected) => {
      const setup = await setUpFamilyWithLearner();
      const { sendRequest, accountToken, parentToken, learnerToken } = setup;
      await sendRequest('POST', '/auth/sign-out', setup[tokenName]);
      const responses = await Promise.all(
        [accountToken, parentToken, learnerToken].map((token) =>
          sendRequest('GET', '/quota', token),
        ),
      );
      expect(responses.map(({ statusCode }) => statusCode)).toEqual(expected);
    },
  );
});
