import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { pathItems } from '../../../src/db/schema/learning-path';
import { safetyEvents } from '../../../src/db/schema/safety-events';
import { sessions } from '../../../src/db/schema/sessions';
import { getDashboard } from '../../../src/modules/dashboard/service';
import { addLearner, setUpFamilyWithLearner } from '../../support/families';

const setUpSubscriber = () =>
  setUpFamilyWithLearner({}, { isSubscribed: true, timeZone: 'America/New_York' });

async function addSolvedSession({ sendRequest, waitForJobs, database, learnerToken }, fields = {}) {
  const { sessionId } = (
    await sendRequest('POST', '/problems', learnerToken, { text: '2(x+3)=14' })
  ).json();
  await waitForJobs();
  await database
    .update(sessions)
    .set({ currentStep: 0, ...fields })
    .where(eq(sessions.id, sessionId));
}

async function fetchDashboard({ sendRequest, profileId, parentToken }, query = '') {
  return (await sendRequest('GET', `/profiles/${profileId}/dashboard${query}`, parentToken)).json();
}

/** Bypasses HTTP, since moving the clock would expire the parent token. */
function getDashboardAt({ context, clock, accountId, profileId }, now, weekOffset = 0) {
  clock.setNow(now);
  return getDashboard(context, { accountId, profileId }, { weekOffset });
}

describe('dashboard', () => {
  it('is empty for a new profile', async () => {
    expect(await fetchDashboard(await setUpSubscriber())).toMatchObject({
      solvedCount: 0,
      topics: [],
      safetyCardDates: [],
      hasEarlierWeek: false,
    });
  });

  it('lists solved problems by topic', async () => {
    const setup = await setUpSubscriber();
    await addSolvedSession(setup);
    await addSolvedSession(setup);
    expect(await fetchDashboard(setup)).toMatchObject({
      solvedCount: 2,
      topicCount: 2,
      topics: [
        { name: 'Distributive property', solvedCount: 2, state: 'in_progress' },
        { name: 'Linear equations', solvedCount: 2, state: 'in_progress' },
      ],
    });
  });

  it('names topics in the requested language', async () => {
    const setup = await setUpSubscriber();
    await addSolvedSession(setup);
    expect((await fetchDashboard(setup, '?language=es')).topics[1].name).toBe(
      'Ecuaciones lineales',
    );
  });

  it('counts mastered topics', async () => {
    const setup = await setUpSubscriber();
    await addSolvedSession(setup);
    await setup.database
      .update(pathItems)
      .set({ state: 'mastered', practiceCorrect: 3 })
      .where(eq(pathItems.topicId, 'linear-equations'));
    expect((await fetchDashboard(setup)).masteredCount).toBe(1);
  });

  it('does not count a failed session or a sibling’s', async () => {
    const setup = await setUpSubscriber();
    await addSolvedSession(setup, { status: 'failed' });
    await addSolvedSession({ ...setup, ...(await addLearner(setup.testApp, setup.family)) });
    expect((await fetchDashboard(setup)).solvedCount).toBe(0);
  });

  it('counts days in the account’s time zone, across a daylight-saving change', async () => {
    const setup = await setUpSubscriber();
    for (const instant of [
      '2027-03-08T04:59:59Z',
      '2027-03-08T05:00:00Z',
      '2027-03-15T03:59:59Z',
      '2027-03-15T04:00:00Z',
    ]) {
      await addSolvedSession(setup, { createdAt: new Date(instant) });
    }
    const { days } = await getDashboardAt(setup, '2027-03-16T12:00:00Z', 1);
    expect(days[0].date).toBe('2027-03-08');
    expect(days.map(({ solvedCount }) => solvedCount)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it('offers earlier weeks back to the first solved problem', async () => {
    const setup = await setUpSubscriber();
    await addSolvedSession(setup, { createdAt: new Date('2027-03-10T12:00:00Z') });
    expect((await getDashboardAt(setup, '2027-03-16T12:00:00Z', 0)).hasEarlierWeek).toBe(true);
    expect((await getDashboardAt(setup, '2027-03-16T12:00:00Z', 1)).hasEarlierWeek).toBe(false);
  });

  it('reports safety cards as distinct local dates, with no level or time', async () => {
    const setup = await setUpSubscriber();
    const instants = ['2027-01-05T15:00:00Z', '2027-01-09T01:23:00Z', '2027-01-09T02:34:00Z'];
    await setup.database.insert(safetyEvents).values(
      instants.map((instant) => ({
        profileId: setup.profileId,
        level: 'danger' as const,
        shownAt: new Date(instant),
      })),
    );
    const dashboard = await fetchDashboard(setup);
    expect(dashboard.safetyCardDates).toEqual(['2027-01-08', '2027-01-05']);
    expect(JSON.stringify(dashboard)).not.toMatch(/danger|\d\d:\d\d/);
  });
});
