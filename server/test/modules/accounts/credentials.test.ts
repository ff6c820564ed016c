import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../../src/clock';
import { RATE_LIMITS } from '../../../src/rate-limiter';
import {
  createFamily,
  NEW_CHILD,
  PASSWORD,
  setUpFamily,
  setUpFamilyWithLearner,
} from '../../support/families';
import { getLatestLinkPath, getPageHeading, submitForm } from '../../support/links';

const NEW_PASSWORD = 'a new password';

async function requestResetLink({ testApp, email }) {
  await testApp.sendRequest('POST', '/auth/password-reset', null, { email });
  await testApp.waitForJobs();
  return getLatestLinkPath(testApp);
}

async function canSignIn({ sendRequest }, email, password) {
  return (await sendRequest('POST', '/auth/sign-in', null, { email, password })).statusCode === 200;
}

describe('password reset', () => {
  it('replaces the password', async () => {
    const setup = await setUpFamily();
    await submitForm(setup, await requestResetLink(setup), { password: NEW_PASSWORD });
    expect(await canSignIn(setup, setup.email, NEW_PASSWORD)).toBe(true);
    expect(await canSignIn(setup, setup.email, PASSWORD)).toBe(false);
  });

  it('ends the lockouts that wrong guesses caused', async () => {
    const setup = await setUpFamily({ rateLimits: RATE_LIMITS });
    const { sendRequest, email } = setup;
    for (let count = 0; count < RATE_LIMITS.signInByEmail.maxCount; count += 1) {
      await canSignIn(setup, email, 'a wrong guess');
      await sendRequest('POST', '/auth/parent-token', setup.accountToken, {
        password: 'a wrong guess',
      });
    }
    const credentials = { email, password: NEW_PASSWORD };
    await submitForm(setup, await requestResetLink(setup), credentials);
    const { accessToken } = (await sendRequest('POST', '/auth/sign-in', null, credentials)).json();
    const response = await sendRequest('POST', '/auth/parent-token', accessToken, credentials);
    expect(response.statusCode).toBe(200);
  });

  it('signs every device out', async () => {
    const setup = await setUpFamily();
    await submitForm(setup, await requestResetLink(setup), { password: NEW_PASSWORD });
    expect((await setup.sendRequest('GET', '/profiles', setup.accountToken)).statusCode).toBe(401);
  });

  it('keeps the link usable after a password that is too short', async () => {
    const setup = await setUpFamily();
    const path = await requestResetLink(setup);
    expect((await submitForm(setup, path, { password: 'short' })).body).toContain('Use 8 to 128');
    expect(getPageHeading(await submitForm(setup, path, { password: NEW_PASSWORD }))).toBe(
      'Password changed',
    );
  });

  it('refuses a link after one hour', async () => {
    const setup = await setUpFamily();
    const path = await requestResetLink(setup);
    setup.clock.advance(HOUR_MS);
    expect(getPageHeading(await submitForm(setup, path, { password: NEW_PASSWORD }))).toBe(
      'Link expired',
    );
  });

  it('does not accept a confirmation link’s token', async () => {
    const setup = await setUpFamily();
    await setup.sendRequest('POST', '/profiles', setup.parentToken, NEW_CHILD);
    const path = getLatestLinkPath(setup).replace('/confirm', '/reset-password');
    expect((await submitForm(setup, path, { password: NEW_PASSWORD })).statusCode).toBe(404);
  });

  it('answers 204 and sends nothing for an unknown email', async () => {
    const { sendRequest, waitForJobs, mailer } = await setUpFamily();
    const response = await sendRequest('POST', '/auth/password-reset', null, {
      email: 'no@example.com',
    });
    await waitForJobs();
    expect([response.statusCode, mailer.sentMails]).toEqual([204, []]);
  });

  it('limits the mails to one recipient', async () => {
    const { sendRequest, email } = await setUpFamily({ rateLimits: RATE_LIMITS });
    const responses = await Promise.all(
      Array.from({ length: 7 }, () => sendRequest('POST', '/auth/password-reset', null, { email })),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 204)).toHaveLength(5);
  });
});

describe('password change', () => {
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  it('replaces the password', async () => {
    const setup = await setUpFamily();
    await setup.sendRequest('PUT', '/account/password', setup.parentToken, change);
    expect(await canSignIn(setup, setup.email, NEW_PASSWORD)).toBe(true);
  });

  it('requires the current password', async () => {
    const { sendRequest, parentToken } = await setUpFamily();
    const response = await sendRequest('PUT', '/account/password', parentToken, {
      ...change,
      currentPassword: 'wrong',
    });
    expect(response.json().code).toBe('wrong_password');
  });

  it('revokes every token except the caller’s account and parent tokens', async () => {
    const { sendRequest, email, accountToken, parentToken, learnerToken } =
      await setUpFamilyWithLearner();
    const otherDevice = await sendRequest('POST', '/auth/sign-in', null, {
      email,
      password: PASSWORD,
    });
    await sendRequest('PUT', '/account/password', parentToken, change);
    const tokens = [accountToken, parentToken, learnerToken, otherDevice.json().accessToken];
    const responses = await Promise.all(tokens.map((token) => sendRequest('GET', '/quota', token)));
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 401, 401]);
  });
});

describe('email change', () => {
  const change = { email: 'right@example.com', password: PASSWORD };

  it('lets the parent sign in with the new address', async () => {
    const setup = await setUpFamily();
    await setup.sendRequest('PUT', '/account/email', setup.parentToken, change);
    expect(await canSignIn(setup, change.email, PASSWORD)).toBe(true);
  });

  it('requires the password', async () => {
    const { sendRequest, parentToken } = await setUpFamily();
    const response = await sendRequest('PUT', '/account/email', parentToken, {
      ...change,
      password: 'wrong',
    });
    expect(response.json().code).toBe('wrong_password');
  });

  it('refuses another account’s address', async () => {
    const { testApp, sendRequest, parentToken } = await setUpFamily();
    const { email } = await createFamily(testApp);
    const response = await sendRequest('PUT', '/account/email', parentToken, { ...change, email });
    expect(response.json().code).toBe('email_taken');
  });

  it('sends a pending profile’s confirmation to the new address, despite the cooldown', async () => {
    const { sendRequest, parentToken, mailer, email } = await setUpFamily();
    await sendRequest('POST', '/profiles', parentToken, NEW_CHILD);
    await sendRequest('PUT', '/account/email', parentToken, change);
    expect(mailer.sentMails.map(({ to }) => to)).toEqual([email, change.email]);
  });

  it('invalidates the links that went to the old address', async () => {
    const setup = await setUpFamily();
    const path = await requestResetLink(setup);
    await setup.sendRequest('PUT', '/account/email', setup.parentToken, change);
    expect(getPageHeading(await setup.sendRequest('GET', path))).toBe('Link expired');
  });
});
