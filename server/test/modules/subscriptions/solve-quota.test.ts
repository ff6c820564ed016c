import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../src/clock';
import { updateAccount } from '../../../src/modules/accounts/account-service';
import {
  getSolveQuota,
  refundSolve,
  reserveSolve,
} from '../../../src/modules/subscriptions/solve-quota';
import { createFamily, setUpFamily } from '../../support/families';
import { buildTestApp } from '../../support/test-app';

function reserveOneSolve({ database, accountId, clock }) {
  return database.transaction((transaction) =>
    reserveSolve(transaction, accountId, clock.getNow()),
  );
}

/** Makes `attemptCount` concurrent reservations and returns how many succeeded. */
async function countGrantedSolves(setup, attemptCount = 4) {
  const results = await Promise.allSettled(
    Array.from({ length: attemptCount }, () => reserveOneSolve(setup)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

async function setUpAt(now: string, timeZone: string) {
  const setup = await setUpFamily({ runsJobs: false }, { timeZone });
  setup.clock.setNow(now);
  return setup;
}

describe('solve quota', () => {
  it('grants 3 of 20 concurrent reservations', async () => {
    expect(await countGrantedSolves(await setUpFamily(), 20)).toBe(3);
  });

  it('reports what is left', async () => {
    const setup = await setUpAt('2027-01-10T15:00:00Z', 'America/New_York');
    await reserveOneSolve(setup);
    expect((await setup.sendRequest('GET', '/quota', setup.accountToken)).json()).toEqual({
      dailyLimit: 3,
      remainingCount: 2,
      resetsAt: '2027-01-11T05:00:00.000Z',
    });
  });

  it('does not limit a subscriber', async () => {
    expect(await countGrantedSolves(await setUpFamily({}, { isSubscribed: true }), 6)).toBe(6);
  });

  it.each([
    ['a half-hour offset', 'Asia/Kolkata', '2027-01-10T12:00:00Z', '2027-01-10T18:30:00Z'],
    ['a 23-hour day', 'America/New_York', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z'],
    ['a 25-hour day', 'America/New_York', '2027-11-07T04:00:00Z', '2027-11-08T05:00:00Z'],
    ['a skipped midnight', 'America/Santiago', '2026-09-05T16:00:00Z', '2026-09-06T04:00:00Z'],
    [
      'the day after a skipped midnight',
      'America/Santiago',
      '2026-09-06T16:00:00Z',
      '2026-09-07T03:00:00Z',
    ],
  ])('resets at local midnight with %s', async (_name, timeZone, now, midnight) => {
    const setup = await setUpAt(now, timeZone);
    await countGrantedSolves(setup);
    setup.clock.setNow(new Date(Date.parse(midnight) - 1));
    await expect(reserveOneSolve(setup)).rejects.toMatchObject({
      code: 'quota_exhausted',
      details: { resetsAt: new Date(midnight) },
    });
    setup.clock.advance(1);
    expect(await countGrantedSolves(setup)).toBe(3);
  });

  it('gives a refunded solve back', async () => {
    const setup = await setUpFamily();
    await refundSolve(setup.database, setup.accountId, await reserveOneSolve(setup));
    expect(await countGrantedSolves(setup)).toBe(3);
  });

  it('does not add yesterday’s refund to today', async () => {
    const setup = await setUpAt('2027-01-10T23:59:59Z', 'UTC');
    const reservation = await reserveOneSolve(setup);
    setup.clock.advance(HOUR_MS);
    await countGrantedSolves(setup);
    await refundSolve(setup.database, setup.accountId, reservation);
    const quota = await getSolveQuota(setup.database, setup.accountId, setup.clock.getNow());
    expect(quota.remainingCount).toBe(0);
  });

  it('keeps consecutive resets 24 hours apart through any changes of time zone', async () => {
    const testApp = await buildTestApp({ runsJobs: false });
    const timeZones = fc.constantFrom(
      'Pacific/Kiritimati',
      'Asia/Tokyo',
      'Asia/Kolkata',
      'UTC',
      'Pacific/Pago_Pago',
    );
    const actions = fc.array(fc.tuple(timeZones, fc.integer({ min: 0, max: 20 })), {
      minLength: 8,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(actions, async (changes) => {
        testApp.clock.setNow('2027-01-10T12:00:00Z');
        const { accountId } = await createFamily(testApp);
        const resetTimes = new Set<number>();
        for (const [timeZone, hourCount] of changes) {
          await updateAccount(testApp.context, accountId, { timeZone });
          testApp.clock.advance(hourCount * HOUR_MS);
          const periodEnd = await reserveOneSolve({ ...testApp, accountId }).catch(
            (error) => error.details.resetsAt,
          );
          resetTimes.add(periodEnd.getTime());
        }
        const times = [...resetTimes];
        return times.slice(1).every((time, index) => time - times[index] >= DAY_MS);
      }),
      { seed: 8, numRuns: 20 },
    );
  });
});
