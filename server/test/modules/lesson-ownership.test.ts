import { describe, expect, test } from 'vitest';
import { DANGER_TEXT, PROBLEM_TEXT } from '../support/fake-tutor-engine';
import { addLearner, createFamily } from '../support/families';
import {
  buildTestLesson,
  createBlankImage,
  openSessionSocket,
  type TestLesson,
} from '../support/lessons';
import { readAllTables } from '../support/test-database';

type Route = [method: 'GET' | 'POST', path: string, body?: object];

const LESSON_PATH_PATTERN = /^\/(sessions|replies|safety-events|photos|practice-problems)\/\{id\}/;

const ROUTES: Route[] = [
  ['GET', '/sessions/{id}'],
  ['GET', '/sessions/{id}/videos'],
  ['GET', '/sessions/{id}/steps/{index}/speech.wav'],
  ['POST', '/sessions/{id}/retry'],
  ['POST', '/sessions/{id}/progress', { currentStep: 1 }],
  ['POST', '/sessions/{id}/end'],
  ['POST', '/sessions/{id}/line-checks', { stepIndex: 0, text: '2x = 8' }],
  ['POST', '/sessions/{id}/steps/{index}/explanation'],
  ['POST', '/sessions/{id}/steps/{index}/questions', { text: 'Why?' }],
  ['POST', '/sessions/{id}/steps/{index}/report', { reason: 'incorrect' }],
  ['GET', '/replies/{id}/speech.wav'],
  ['POST', '/safety-events/{id}/close', { reason: 'dismissed' }],
  ['GET', '/photos/{id}'],
  ['GET', '/photos/{id}/image.jpg'],
  ['GET', '/practice-problems/{id}'],
  ['GET', '/practice-problems/{id}/hints/{index}/speech.wav'],
  ['POST', '/practice-problems/{id}/hints'],
  ['POST', '/practice-problems/{id}/answers', { text: '7' }],
  ['POST', '/practice-problems/{id}/steps'],
];

/** Creates one record of each kind, and returns their ids by the first segment of their path. */
async function createRecords(lesson: TestLesson): Promise<Record<string, string>> {
  const postJson = async (url: string, body?: object) => (await lesson.post(url, body)).json();
  const sessionId = await lesson.solveProblem();
  const reply = await postJson(`/sessions/${sessionId}/steps/0/explanation`);
  const { safetyCard } = await postJson('/problems', { text: DANGER_TEXT });
  const jpeg = await createBlankImage().jpeg().toBuffer();
  const { photo } = (await lesson.uploadFile('/problems/image', jpeg)).json();
  const practice = await postJson('/practice-problems', { topicId: 'addition' });
  await postJson(`/practice-problems/${practice.id}/hints`);
  await postJson(`/practice-problems/${practice.id}/answers`, { text: '1' });
  return {
    sessions: sessionId,
    replies: reply.audioPath.split('/')[2],
    'safety-events': safetyCard.eventId,
    photos: photo.id,
    'practice-problems': practice.id,
  };
}

/** Sends every route's request with `accessToken`, and returns the status codes by route. */
async function sendAllRequests(
  lesson: TestLesson,
  ids: Record<string, string>,
  accessToken: string,
) {
  const text = PROBLEM_TEXT;
  const routes: Route[] = [
    ...ROUTES,
    ['POST', '/problems?photoId', { text, photoId: ids.photos, pageIndex: 0 }],
    ['POST', '/problems?replacesSessionId', { text, replacesSessionId: ids.sessions }],
  ];
  const statusCodes: [route: string, statusCode: number][] = [];
  for (const [method, path, body] of routes) {
    const url = path.replace('{id}', ids[path.split('/')[1]]).replace('{index}', '0');
    const { statusCode } = await lesson.sendRequest(method, url, accessToken, body);
    statusCodes.push([`${method} ${path}`, statusCode]);
  }
  return statusCodes;
}

test('ROUTES lists every lesson route that takes an id', async () => {
  const { app } = await buildTestLesson();
  const documentedRoutes = Object.entries(app.swagger().paths ?? {})
    .filter(([path]) => LESSON_PATH_PATTERN.test(path))
    .flatMap(([path, item]) =>
      Object.keys(item).map((method) => `${method.toUpperCase()} ${path}`),
    );
  const listedRoutes = ROUTES.map(([method, path]) => `${method} ${path}`);
  expect(listedRoutes.sort()).toEqual(documentedRoutes.sort());
});

test('the owner is admitted on every route', async () => {
  const lesson = await buildTestLesson({ isSubscribed: true });
  const statusCodes = await sendAllRequests(
    lesson,
    await createRecords(lesson),
    lesson.learnerToken,
  );
  expect(statusCodes.filter(([, statusCode]) => statusCode >= 300)).toEqual([]);
});

describe.each<[string, (lesson: TestLesson) => ReturnType<typeof addLearner>]>([
  ['a sibling', (lesson) => addLearner(lesson, lesson.family)],
  ["another account's learner", async (lesson) => addLearner(lesson, await createFamily(lesson))],
])('%s', (_description, createOtherLearner) => {
  test('gets 404 on every route', async () => {
    const lesson = await buildTestLesson();
    const { learnerToken } = await createOtherLearner(lesson);
    const statusCodes = await sendAllRequests(lesson, await createRecords(lesson), learnerToken);
    expect(statusCodes.filter(([, statusCode]) => statusCode !== 404)).toEqual([]);
  });

  test('changes no record', async () => {
    const lesson = await buildTestLesson();
    const { learnerToken } = await createOtherLearner(lesson);
    const ids = await createRecords(lesson);
    const expectedTables = { ...(await readAllTables()), rate_limit_counters: expect.anything() };
    await sendAllRequests(lesson, ids, learnerToken);
    expect(await readAllTables()).toEqual(expectedTables);
  });

  test('gets no event on the socket', async () => {
    const lesson = await buildTestLesson();
    const { learnerToken: accessToken } = await createOtherLearner(lesson);
    const socket = await openSessionSocket(lesson, await lesson.solveProblem(), { accessToken });
    expect(await socket.closeCode).toBe(4404);
    expect(socket.events).toEqual([]);
  });

  test("cannot list the profile's sessions", async () => {
    const lesson = await buildTestLesson();
    const { learnerToken } = await createOtherLearner(lesson);
    const url = `/profiles/${lesson.profileId}/sessions`;
    expect((await lesson.sendRequest('GET', url, learnerToken)).statusCode).toBe(403);
  });
});

describe("another account's parent", () => {
  test('is refused on every route', async () => {
    const lesson = await buildTestLesson();
    const { parentToken } = await createFamily(lesson);
    const statusCodes = await sendAllRequests(lesson, await createRecords(lesson), parentToken);
    expect(statusCodes.filter(([, statusCode]) => ![403, 404].includes(statusCode))).toEqual([]);
  });

  test("cannot list the profile's sessions", async () => {
    const lesson = await buildTestLesson();
    const { parentToken } = await createFamily(lesson);
    const url = `/profiles/${lesson.profileId}/sessions`;
    expect((await lesson.sendRequest('GET', url, parentToken)).statusCode).toBe(404);
  });
});

test("the family's account token, which a child can reach, is refused on every route", async () => {
  const lesson = await buildTestLesson();
  const { accountToken } = lesson.family;
  const statusCodes = await sendAllRequests(lesson, await createRecords(lesson), accountToken);
  expect(statusCodes.filter(([, statusCode]) => statusCode !== 403)).toEqual([]);
});
