import { fireEvent, screen } from '@testing-library/react-native';

import { ANSWER, createPhoto, createSession, TOPIC } from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { SummaryScreen } from './summary-screen';

async function renderSummary(session = createSession()) {
  const requests = stubApi({
    'GET /sessions/session-1': { body: session },
    'GET /photos/photo-1': { body: createPhoto(['1', '2'], ['1']) },
    'POST /path/topics': { body: { items: [], masteryTarget: 3 } },
  });
  const rendered = await renderScreen(SummaryScreen, { params: { sessionId: session.id } });
  await screen.findByText('x = 4');
  return { requests, ...rendered };
}

it('shows the check of a verified answer', async () => {
  await renderSummary();

  expect(screen.getByText('Checked: 2(4 + 3) = 14')).toBeOnTheScreen();
});

it('says plainly that a solution could not be checked', async () => {
  await renderSummary(createSession({ answer: { ...ANSWER, verification: 'unchecked' } }));

  expect(screen.getByText(/could not be checked/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Checked/)).not.toBeOnTheScreen();
});

it("adds the session's topics to the path", async () => {
  const { requests } = await renderSummary();
  fireEvent.press(screen.getByRole('button', { name: 'Add to path' }));
  await screen.findByText('First on your path');

  expect(requests.find(({ route }) => route === 'POST /path/topics')?.body).toEqual({
    topicIds: [TOPIC.id],
  });
});

it('opens practice on the same topic', async () => {
  const { getCurrentRoute } = await renderSummary();
  fireEvent.press(screen.getByRole('button', { name: 'Try a similar one' }));

  expect(getCurrentRoute()).toEqual({ name: 'Practice', params: { topicId: TOPIC.id } });
});

it("returns to the photo's page for its next problem", async () => {
  const problem = { ...createSession().problem, photoId: 'photo-1', pageIndex: 0 };
  const { getCurrentRoute } = await renderSummary(createSession({ problem }));
  fireEvent.press(await screen.findByText('Next problem on this page'));

  expect(getCurrentRoute()).toEqual({ name: 'ProblemSelect', params: { photoId: 'photo-1' } });
});
