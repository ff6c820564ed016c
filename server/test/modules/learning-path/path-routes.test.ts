import { describe, expect, test } from 'vitest';
import type { CatalogItem } from '../../../src/modules/learning-path/schemas';
import { getStarterTopicIds } from '../../../src/tutor/topics/starter-topics';
import { buildTestLesson, type TestLesson } from '../../support/lessons';

const GRADE_1 = { profile: { grade: '1' } } as const;

async function listTopicIds(lesson: TestLesson, state?: string): Promise<string[]> {
  const { items } = (await lesson.get('/path')).json();
  return items.filter((item) => !state || item.state === state).map((item) => item.topic.id);
}

describe('GET /path', () => {
  test("a new profile has its grade's starter topics, not started", async () => {
    const topicIds = await listTopicIds(await buildTestLesson(GRADE_1), 'not_started');
    expect(topicIds.toSorted()).toEqual(getStarterTopicIds('1').toSorted());
  });

  test('solved topics are added once, in progress, prerequisite first', async () => {
    const lesson = await buildTestLesson(GRADE_1);
    await Promise.all([lesson.solveProblem(), lesson.solveProblem()]);
    expect(await listTopicIds(lesson, 'in_progress')).toEqual([
      'distributive-property',
      'linear-equations',
    ]);
  });

  test('a solved starter topic is not listed twice', async () => {
    const lesson = await buildTestLesson({ profile: { grade: '7' } });
    await lesson.solveProblem();
    expect(await listTopicIds(lesson)).toHaveLength(getStarterTopicIds('7').length);
  });

  test('says which topics can be practiced', async () => {
    const lesson = await buildTestLesson(GRADE_1);
    lesson.tutorEngine.canPractice.mockImplementation((topicId) => topicId === 'addition');
    const { items } = (await lesson.get('/path')).json();
    expect(items.filter((item) => item.canPractice)).toMatchObject([{ topic: { id: 'addition' } }]);
  });
});

describe('POST /path/topics', () => {
  test('moves the latest topics to the front', async () => {
    const lesson = await buildTestLesson(GRADE_1);
    await lesson.post('/path/topics', { topicIds: ['cells'] });
    await lesson.post('/path/topics', { topicIds: ['limits', 'limits'] });
    expect((await listTopicIds(lesson)).slice(0, 2)).toEqual(['limits', 'cells']);
  });

  test("keeps a topic's state", async () => {
    const lesson = await buildTestLesson(GRADE_1);
    await lesson.solveProblem();
    const response = await lesson.post('/path/topics', { topicIds: ['linear-equations'] });
    expect(response.json().items[0].state).toBe('in_progress');
  });

  test('refuses an unknown topic', async () => {
    const lesson = await buildTestLesson();
    expect((await lesson.post('/path/topics', { topicIds: ['astrology'] })).statusCode).toBe(400);
  });
});

test("GET /topics names the catalog in the learner's language", async () => {
  const lesson = await buildTestLesson({ profile: { language: 'zh' } });
  const { items } = (await lesson.get('/topics')).json();
  expect(items).toContainEqual(
    expect.objectContaining({ topic: { id: 'limits', name: '极限', subject: 'math' } }),
  );
});

test("GET /topics marks the topics of the learner's grade", async () => {
  const lesson = await buildTestLesson({ profile: { grade: '8' } });
  const { items } = (await lesson.get('/topics')).json<{ items: CatalogItem[] }>();
  const topicIds = items.filter((item) => item.isAtGradeLevel).map((item) => item.topic.id);
  expect(topicIds).toContain('linear-equations');
  expect(topicIds).not.toContain('limits');
});
