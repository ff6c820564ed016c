import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSessionQueryKey, SESSION_LISTS_QUERY_KEY } from '@/hooks/use-sessions';
import { wrapAnimationFramesInAct } from '@/test/animation-frames';
import { emitAppState } from '@/test/app-state';
import { createPageReply } from '@/test/family-fixtures';
import { fillField, pressButton } from '@/test/interactions';
import { createSession, createSessionSummary } from '@/test/lesson-fixtures';
import { setOnline } from '@/test/network';
import { renderScreen } from '@/test/render-app';
import { type RecordedRequest, stubApi } from '@/test/stub-api';

import { SessionHistoryScreen } from './session-history-screen';

const EQUATION = createSessionSummary('2x = 8');
const SPEED = createSessionSummary('A train goes 120 km', { subject: 'science', topics: [] });
const OLD_SUM = createSessionSummary('7 + 5', { createdAt: '2020-03-04T12:00:00.000Z' });

async function renderHistory(
  handler: (request: RecordedRequest) => { status?: number; body: object } = () =>
    createPageReply([EQUATION, SPEED]),
) {
  const requests = stubApi({ 'GET /sessions': handler });
  const rendered = await renderScreen(SessionHistoryScreen);
  await screen.findByText(EQUATION.problemText);
  return { requests, ...rendered };
}

async function renderOfflineHistory() {
  const rendered = await renderHistory();
  stubApi({});
  setOnline(false);
  return rendered;
}

function replyWithTwoPages({ query }: RecordedRequest) {
  return query?.cursor === 'second'
    ? createPageReply([OLD_SUM])
    : createPageReply([EQUATION], 'second');
}

function scrollToEnd() {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
}

beforeAll(wrapAnimationFramesInAct);
afterEach(() => jest.useRealTimers());

test('sessions are grouped under one heading a day', async () => {
  await renderHistory(() => createPageReply([EQUATION, SPEED, OLD_SUM]));

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Mar 4, 2020' })).toBeOnTheScreen();
});

test('Today becomes Yesterday when the app returns on the next day', async () => {
  await renderHistory();
  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);
  jest.useFakeTimers({ now: tomorrow });

  emitAppState('active');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a session opens read-only', async () => {
  const { getCurrentRoute } = await renderHistory();

  await pressButton(/^2x = 8/);

  expect(getCurrentRoute()).toEqual({ name: 'SessionReview', params: { sessionId: EQUATION.id } });
});

test('an empty history leads to Ask', async () => {
  stubApi({ 'GET /sessions': createPageReply([]) });
  const { getCurrentRoute } = await renderScreen(SessionHistoryScreen);

  await pressButton('Ask a problem');

  expect(getCurrentRoute()?.name).toBe('Ask');
});

test('the end of the list loads the next page', async () => {
  await renderHistory(replyWithTwoPages);

  scrollToEnd();

  expect(await screen.findByText(OLD_SUM.problemText)).toBeOnTheScreen();
});

test('a refresh requests only the first page', async () => {
  const { requests, queryClient } = await renderHistory(replyWithTwoPages);
  scrollToEnd();
  await screen.findByText(OLD_SUM.problemText);
  requests.length = 0;

  await act(() => queryClient.invalidateQueries({ queryKey: SESSION_LISTS_QUERY_KEY }));

  expect(requests.map(({ query }) => query?.cursor)).toEqual([undefined]);
});

test('a failed next page can be retried', async () => {
  await renderHistory(({ query }) =>
    query?.cursor ? { status: 500, body: {} } : createPageReply([EQUATION], 'second'),
  );
  scrollToEnd();
  await screen.findByRole('alert');

  stubApi({ 'GET /sessions': replyWithTwoPages });
  await pressButton('Retry');

  expect(await screen.findByText(OLD_SUM.problemText)).toBeOnTheScreen();
});

test("a search shows the server's matches", async () => {
  await renderHistory(({ query }) =>
    createPageReply(query?.search === '7' ? [OLD_SUM] : [EQUATION]),
  );

  fillField('Search problems', ' 7 ');

  expect(await screen.findByText(OLD_SUM.problemText)).toBeOnTheScreen();
});

test('a subject with no sessions says so', async () => {
  await renderHistory(({ query }) => createPageReply(query?.subject === 'cs' ? [] : [EQUATION]));

  fireEvent.press(screen.getByRole('radio', { name: 'Coding' }));

  expect(await screen.findByText('No lessons found')).toBeOnTheScreen();
});

test('offline, a search runs over the saved sessions', async () => {
  await renderOfflineHistory();

  fillField('Search problems', 'TRAIN');

  await waitFor(() => expect(screen.queryByText(EQUATION.problemText)).not.toBeOnTheScreen());
  expect(screen.getByText(SPEED.problemText)).toBeOnTheScreen();
});

test('offline, no match is reported only for the saved sessions', async () => {
  await renderOfflineHistory();

  fireEvent.press(screen.getByRole('radio', { name: 'Coding' }));

  expect(await screen.findByText('No saved lesson matches')).toBeOnTheScreen();
});

test('offline, only a session whose steps are not saved is marked', async () => {
  const { queryClient } = await renderHistory();
  queryClient.setQueryData(getSessionQueryKey(EQUATION.id), createSession());

  setOnline(false);

  expect(screen.getByRole('button', { name: /Needs internet/ })).toHaveTextContent(/A train/);
});

test('a failed refresh shows Retry above the saved sessions', async () => {
  const { queryClient } = await renderHistory();
  stubApi({});

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText(EQUATION.problemText)).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  await renderScreen(SessionHistoryScreen);
  await screen.findByText("This didn't load");

  stubApi({ 'GET /sessions': createPageReply([EQUATION]) });
  await pressButton('Retry');

  expect(await screen.findByText(EQUATION.problemText)).toBeOnTheScreen();
});
