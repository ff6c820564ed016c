import { describe, expect, it } from 'vitest';
import { safetyEvents } from '../../../src/db/schema/safety-events';
import { addLearner, createFamily, setUpFamilyWithLearner } from '../../support/families';

describe('family export', () => {
  it('contains each session with its steps', async () => {
    const { sendRequest, waitForJobs, learnerToken, parentToken } = await setUpFamilyWithLearner();
    const { sessionId } = (
      await sendRequest('POST', '/problems', learnerToken, { text: '2(x+3)=14' })
    ).json();
    await waitForJobs();
    const { steps, answer } = (
      await sendRequest('GET', `/sessions/${sessionId}`, learnerToken)
    ).json();
    const { profiles } = (await sendRequest('GET', '/account/export', parentToken)).json();
    expect(profiles[0].sessions).toMatchObject([
      {
        problemText: '2(x+3)=14',
        answerText: answer.text,
        steps: steps.map(({ narration }) => ({ narration })),
      },
    ]);
  });

  it('omits hashes, purchase ids and safety levels', async () => {
    const { sendRequest, database, clock, profileId, parentToken } = await setUpFamilyWithLearner(
      {},
      { isSubscribed: true },
    );
    await database
      .insert(safetyEvents)
      .values({ profileId, level: 'danger', shownAt: clock.getNow() });
    const response = await sendRequest('GET', '/account/export', parentToken);
    expect(response.json().profiles[0].safetyCardDates).toHaveLength(1);
    expect(response.body).not.toMatch(/argon2|purchaseId|danger/);
  });

  it('omits other families', async () => {
    const { testApp, sendRequest, profileId, parentToken } = await setUpFamilyWithLearner();
    await addLearner(testApp, await createFamily(testApp));
    const { profiles } = (await sendRequest('GET', '/account/export', parentToken)).json();
    expect(profiles).toMatchObject([{ id: profileId }]);
  });
});
