import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PHOTOS_QUERY_KEY } from '@/hooks/use-photos';
import { createPhoto, NO_SAFETY_CONCERN } from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { listRequestBodies, stubApi } from '@/test/stub-api';

import { ProblemSelectScreen } from './problem-select-screen';

const LABELS = ['13', '14', '2a'];
const SECOND_PROBLEM = { text: 'x + 1 = 9', inputKind: 'photo', photoId: 'photo-1', pageIndex: 1 };

async function renderWithSecondProblemSelected() {
  const requests = stubApi({
    'GET /photos/photo-1': { body: createPhoto(LABELS) },
    'POST /problems': { body: { ...NO_SAFETY_CONCERN, sessionId: 'session-1' } },
  });
  const rendered = await renderScreen(ProblemSelectScreen, { params: { photoId: 'photo-1' } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Problem 14' }));
  return { requests, ...rendered };
}

it('solves only the selected problem', async () => {
  const { requests, getCurrentRoute } = await renderWithSecondProblemSelected();
  fireEvent.press(screen.getByRole('button', { name: 'Solve problem 14' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Whiteboard'));
  expect(listRequestBodies(requests, 'POST /problems')).toEqual([
    { ...SECOND_PROBLEM, requestId: expect.any(String) },
  ]);
});

it('opens the text as read for fixing', async () => {
  const { getCurrentRoute } = await renderWithSecondProblemSelected();
  fireEvent.press(screen.getByRole('button', { name: 'Fix' }));

  expect(getCurrentRoute()).toEqual({ name: 'EditProblem', params: SECOND_PROBLEM });
});

it('ticks a solved problem and selects the one after it', async () => {
  const { queryClient } = await renderWithSecondProblemSelected();
  act(
    () =>
      void queryClient.setQueryData([...PHOTOS_QUERY_KEY, 'photo-1'], createPhoto(LABELS, ['14'])),
  );

  expect(await screen.findByRole('radio', { name: 'Problem 14, solved' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Problem 2a' })).toBeChecked();
});
