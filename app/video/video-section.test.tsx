import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { createVideo } from '@/test/lesson-fixtures';
import { renderWithProviders } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { VideoSection } from './video-section';

const handleOpenVideo = jest.fn();

async function renderSection(videoNumbers: number[]) {
  stubApi({ 'GET /sessions/session-1/videos': { body: { items: videoNumbers.map(createVideo) } } });
  const { queryClient } = await renderWithProviders(
    <VideoSection sessionId="session-1" onOpenVideo={handleOpenVideo} />,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return queryClient;
}

test('at most three videos are shown, with the YouTube attribution', async () => {
  await renderSection([1, 2, 3, 4]);

  expect(await screen.findAllByRole('button')).toHaveLength(3);
  expect(screen.getByText('YouTube')).toBeOnTheScreen();
});

test('a card opens its video', async () => {
  await renderSection([1, 2]);

  await pressButton(/^Video 2/);

  expect(handleOpenVideo).toHaveBeenCalledWith(createVideo(2));
});

test('the section is hidden when no video matches', async () => {
  await renderSection([]);

  expect(screen.queryByText('Watch')).not.toBeOnTheScreen();
});

test('the section is hidden when the videos cannot be refreshed', async () => {
  const queryClient = await renderSection([1]);
  await screen.findByText('Watch');
  stubApi({});

  await act(() => queryClient.invalidateQueries());

  await waitFor(() => expect(screen.queryByText('Watch')).not.toBeOnTheScreen());
});

test("YouTube's data is dropped when the section closes", async () => {
  const queryClient = await renderSection([1]);

  screen.unmount();

  await waitFor(() => expect(queryClient.getQueryCache().getAll()).toEqual([]));
});
