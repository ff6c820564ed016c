import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../../dev/api-client';
import { practiceProblems } from '../../../src/db/schema/learning-path';
import { safetyEvents } from '../../../src/db/schema/safety-events';
import { EXPORT_PAGE_SIZE } from '../../../src/modules/family-export/profile-lists';
import { familyExportSchema } from '../../../src/modules/family-export/schemas';
import { addLearner, createFamily, setUpFamilyWithLearner } from '../../support/families';
import { buildTestLesson, createBlankImage } from '../../support/lessons';

const TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z$/;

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

  it('has exactly the fields of its schema', async () => {
    const lesson = await buildTestLesson({ isSubscribed: true });
    await lesson.solveProblem();
    await lesson.post('/practice-problems', { topicId: 'addition' });
    await lesson.uploadFile('/problems/image', await createBlankImage().jpeg().toBuffer());
    await addLearner(lesson, lesson.family);
    const { body } = await lesson.sendRequest('GET', '/account/export', lesson.family.parentToken);
    const family = JSON.parse(body, (_key, value) =>
      TIMESTAMP.test(value) ? new Date(value) : value,
    );
    expect(familyExportSchema.parse(family)).toEqual(family);
    expect(family.profiles).toContainEqual(
      expect.objectContaining({
        sessions: [expect.objectContaining({ createdAt: lesson.clock.getNow() })],
        photos: [
          expect.objectContaining({ problemTexts: expect.arrayContaining([expect.any(String)]) }),
        ],
        practiceProblems: [expect.objectContaining({ topicId: 'addition' })],
      }),
    );
  });

  it.each([EXPORT_PAGE_SIZE, 2 * EXPORT_PAGE_SIZE + 1])(
    'contains each of %i rows with one timestamp once',
    async (rowCount) => {
      const { sendRequest, database, clock, profileId, parentToken } =
        await setUpFamilyWithLearner();
      const texts = Array.from({ length: rowCount }, (_value, index) => `"${index}" \\ 加 1`);
      const row = { profileId, topicId: 'addition', language: 'en', source: 'solver' } as const;
      await database.insert(practiceProblems).values(
        texts.map((text) => ({
          ...row,
          text,
          hints: [],
          answerValues: [],
          createdAt: clock.getNow(),
        })),
      );
      const { profiles } = (await sendRequest('GET', '/account/export', parentToken)).json();
      expect(profiles[0].practiceProblems.map(({ text }) => text).sort()).toEqual(texts.sort());
    },
  );

  it('breaks the connection when a query fails midway', async () => {
    const { app, database, parentToken } = await setUpFamilyWithLearner({ runsJobs: false });
    const client = createApiClient(await app.listen({ host: '127.0.0.1', port: 0 }), parentToken);
    vi.spyOn(database, 'execute').mockRejectedValueOnce(new Error('The connection was lost'));
    const download = client
      .sendRequest('GET', '/account/export')
      .then((response) => response.text());
    await expect(download).rejects.toThrow();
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
