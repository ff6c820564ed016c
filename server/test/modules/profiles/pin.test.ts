import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../../src/clock';
import { NEW_CHILD, PIN, setUpFamily, setUpFamilyWithLearner } from '../../support/families';
import { buildTestApp } from '../../support/test-app';

const WRONG_PIN = '0000';

async function enterPin({ sendRequest, profileId, accountToken }, pin) {
  return (await sendRequest('POST', `/profiles/${profileId}/unlock`, accountToken, { pin })).json();
}

async function enterWrongPins(setup, count) {
  const bodies = [];
  while (bodies.length < count) bodies.push(await enterPin(setup, WRONG_PIN));
  return bodies;
}

describe('unlocking a profile', () => {
  it('returns a learner token for the right PIN', async () => {
    const setup = await setUpFamilyWithLearner();
    const { accessToken } = await enterPin(setup, PIN);
    expect((await setup.sendRequest('GET', '/sessions', accessToken)).statusCode).toBe(200);
  });

  it('refuses a pending profile', async () => {
    const setup = await setUpFamily();
    const { id } = (
      await setup.sendRequest('POST', '/profiles', setup.parentToken, NEW_CHILD)
    ).json();
    expect((await enterPin({ ...setup, profileId: id }, PIN)).code).toBe('profile_pending');
  });

  it('counts down the attempts and locks on the fifth', async () => {
    expect(await enterWrongPins(await setUpFamilyWithLearner(), 5)).toMatchObject([
      { code: 'wrong_pin', remainingAttemptCount: 4 },
      { code: 'wrong_pin', remainingAttemptCount: 3 },
      { code: 'wrong_pin', remainingAttemptCount: 2 },
      { code: 'wrong_pin', remainingAttemptCount: 1 },
      { code: 'profile_locked', retryAfterSeconds: 300 },
    ]);
  });

  it('refuses even the right PIN until 5 minutes have passed', async () => {
    const setup = await setUpFamilyWithLearner();
    await enterWrongPins(setup, 5);
    setup.clock.advance(5 * MINUTE_MS - 1);
    expect(await enterPin(setup, PIN)).toMatchObject({
      code: 'profile_locked',
      retryAfterSeconds: 1,
    });
    setup.clock.advance(1);
    expect(await enterPin(setup, PIN)).toHaveProperty('accessToken');
  });

  it('reports the lock in the profile list', async () => {
    const setup = await setUpFamilyWithLearner();
    await enterWrongPins(setup, 5);
    const response = await setup.sendRequest('GET', '/profiles', setup.accountToken);
    expect(response.json().items[0].lockedForSeconds).toBe(300);
  });

  it('restores all attempts after the right PIN', async () => {
    const setup = await setUpFamilyWithLearner();
    await enterWrongPins(setup, 4);
    await enterPin(setup, PIN);
    expect((await enterPin(setup, WRONG_PIN)).remainingAttemptCount).toBe(4);
  });

  it('locks at the fifth of many concurrent guesses across two server processes', async () => {
    const setup = await setUpFamilyWithLearner();
    const processes = [setup, { ...setup, ...(await buildTestApp()) }];
    const bodies = await Promise.all(
      Array.from({ length: 30 }, (_, index) => enterPin(processes[index % 2], WRONG_PIN)),
    );
    expect(bodies.filter(({ code }) => code === 'wrong_pin')).toHaveLength(4);
    expect(bodies.filter(({ code }) => code === 'profile_locked')).toHaveLength(26);
  });
});

describe('resetting a PIN', () => {
  it('clears the lock and accepts the new PIN', async () => {
    const setup = await setUpFamilyWithLearner();
    await enterWrongPins(setup, 5);
    await setup.sendRequest('PUT', `/profiles/${setup.profileId}/pin`, setup.parentToken, {
      pin: '9999',
    });
    expect(await enterPin(setup, '9999')).toHaveProperty('accessToken');
  });

  it('sends an open profile back to the PIN prompt', async () => {
    const { sendRequest, profileId, parentToken, learnerToken } = await setUpFamilyWithLearner();
    await sendRequest('PUT', `/profiles/${profileId}/pin`, parentToken, { pin: '9999' });
    expect((await sendRequest('GET', '/quota', learnerToken)).json().code).toBe(
      'learner_token_expired',
    );
  });
});
