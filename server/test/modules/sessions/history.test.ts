import { describe, expect, test } from 'vitest';
import { SOLUTION } from '../../support/fake-tutor-engine';
import { addLearner } from '../../support/families';
import { buildTestLesson, type TestLesson } from '../../support/lessons';

const SCIENCE_TEXT = 'Find the SPEED: 120 km in 2 h, 100% uphill';

async function listProblemTexts(lesson: TestLesson, query = {}) {
  const response = await lesson.get(`/sessions?${new URLSearchParams(query)}`);
  return response.json().items.map((item) => item.problemText);
}

async function buildMixedHistory() {
  const lesson = await buildTestLesson({ profile: { language: 'es' } });
  await lesson.solveProblem({ text: '2(x + 3) − 1 = 13' });
  lesson.clock.advance(1);
  lesson.tutorEngine.solveProblem.mockResolvedValueOnce({
    status: 'solved',
    solution: { ...SOLUTION, subject: 'science', topicIds: ['cells'] },
    solveDurationMs: 1,
  });
  await lesson.solveProblem({ text: SCIENCE_TEXT });
  return lesson;
}

describe('GET /sessions', () => {
  test('summarizes a session with its notation, answer and topics', async () => {
    const lesson = await buildTestLesson();
    const id = await lesson.solveProblem();
    expect((await lesson.get('/sessions')).json()).toMatchObject({
      items: [
        {
          id,
          subject: 'math',
          problemSvg: SOLUTION.problemSvg,
          answerText: 'x = 4',
          verification: 'verified',
          topics: [{ name: 'Linear equations' }, { name: 'Distributive property' }],
        },
      ],
      nextCursor: null,
    });
  });

  test('lists the newest session first', async () => {
    const lesson = await buildMixedHistory();
    expect(await listProblemTexts(lesson)).toEqual([SCIENCE_TEXT, '2(x + 3) − 1 = 13']);
  });

  test('pages through sessions created at the same instant, each once', async () => {
    const lesson = await buildTestLesson({ isSubscribed: true });
    const expectedIds = await Promise.all([1, 2, 3, 4].map(() => lesson.solveProblem()));
    const firstPage = (await lesson.get('/sessions?limit=2')).json();
    const lastPage = (await lesson.get(`/sessions?limit=2&cursor=${firstPage.nextCursor}`)).json();
    const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect(ids.sort()).toEqual(expectedIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  test('omits failed sessions', async () => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.solveProblem.mockResolvedValueOnce({ status: 'unsupported' });
    await lesson.solveProblem();
    expect(await listProblemTexts(lesson)).toEqual([]);
  });

  test("omits a sibling's sessions", async () => {
    const lesson = await buildTestLesson();
    await lesson.solveProblem();
    const sibling = await addLearner(lesson, lesson.family);
    const response = await lesson.sendRequest('GET', '/sessions', sibling.learnerToken);
    expect(response.json().items).toEqual([]);
  });

  test('filters by subject', async () => {
    const lesson = await buildMixedHistory();
    expect(await listProblemTexts(lesson, { subject: 'science' })).toEqual([SCIENCE_TEXT]);
  });

  test.each([
    ['a word in any case', 'the speed', [SCIENCE_TEXT]],
    ['math without its spaces and with a hyphen for minus', '(x+3)-1', ['2(x + 3) − 1 = 13']],
    ['a topic name without its accent', 'celula', [SCIENCE_TEXT]],
    ['% as a literal character', '%', [SCIENCE_TEXT]],
    ['nothing for SQL syntax', "' or 1=1 --", []],
  ])('search matches %s', async (_description, search, expectedTexts) => {
    const lesson = await buildMixedHistory();
    expect(await listProblemTexts(lesson, { search })).toEqual(expectedTexts);
  });

  test.each(['x', '1_2', `${'9'.repeat(20)}_${crypto.randomUUID()}`])(
    'refuses the cursor %s',
    async (cursor) => {
      const lesson = await buildTestLesson();
      const response = await lesson.get(`/sessions?cursor=${cursor}`);
      expect(response.json()).toMatchObject({ code: 'invalid_request', fields: ['cursor'] });
    },
  );
});

test("GET /profiles/:id/sessions names a child's topics in the parent's language", async () => {
  const lesson = await buildTestLesson({ profile: { language: 'es' } });
  await lesson.solveProblem();
  const url = `/profiles/${lesson.profileId}/sessions`;
  const response = await lesson.sendRequest('GET', url, lesson.family.parentToken);
  expect(response.json().items[0].topics[0].name).toBe('Linear equations');
});

test('GET /profiles/:id/sessions names topics in the requested language', async () => {
  const lesson = await buildTestLesson();
  await lesson.solveProblem();
  const url = `/profiles/${lesson.profileId}/sessions?language=zh`;
  const response = await lesson.sendRequest('GET', url, lesson.family.parentToken);
  expect(response.json().items[0].topics[0].name).toBe('一元一次方程');
});
