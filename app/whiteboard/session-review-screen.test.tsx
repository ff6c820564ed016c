import { act, fireEvent, screen } from '@testing-library/react-native';

import { ViewerScopeContext } from '@/hooks/use-viewer-scope';
import { createSession, createStep } from '@/test/lesson-fixtures';
import { setOnline } from '@/test/network';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { SessionReviewScreen } from './session-review-screen';

const params = { sessionId: 'session-1' };

async function renderReview(session = createSession()) {
  const requests = stubApi({ 'GET /sessions/session-1': { body: session } });
  const rendered = await renderScreen(SessionReviewScreen, { params });
  await screen.findByText('Narration 1');
  return { requests, ...rendered };
}

it('changes nothing on the server while stepping through', async () => {
  const { requests } = await renderReview();
  fireEvent.press(screen.getByRole('button', { name: 'Next step' }));
  await act(() => Promise.resolve());

  expect(requests.map(({ route }) => route)).toEqual(['GET /sessions/session-1']);
});

it('shows the answer with the last step', async () => {
  await renderReview(createSession({ steps: [createStep(0)] }));

  expect(screen.getByText('x = 4')).toBeOnTheScreen();
});

it('explains a cached step after a refetch has failed offline', async () => {
  const { queryClient } = await renderReview();
  stubApi({});
  setOnline(false);
  await act(() => queryClient.refetchQueries());
  fireEvent.press(screen.getByRole('button', { name: 'Explain this step more' }));

  expect(screen.getByText('Stored explanation 1')).toBeOnTheScreen();
});

it("uses the parent's token when no profile is open", async () => {
  const requests = stubApi({ 'GET /sessions/session-1': { body: createSession() } });
  const ParentReview = () => (
    <ViewerScopeContext value="parent">
      <SessionReviewScreen route={{ params }} />
    </ViewerScopeContext>
  );
  await renderScreen(ParentReview, { profile: null });
  await screen.findByText('Narration 1');

  expect(requests[0]?.accessToken).toBe('parent-token');
});
