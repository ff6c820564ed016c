import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhoto, DANGER_REPLY, NO_SAFETY_CONCERN } from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { PhotoScreen } from './photo-screen';

function createUploadReply(labels: string[]) {
  return { body: { ...NO_SAFETY_CONCERN, photo: createPhoto(labels) } };
}

function renderPhoto(uploadReply?: { status?: number; body: object }) {
  stubApi({
    ...(uploadReply && { 'POST /problems/image': uploadReply }),
    'POST /problems': { body: { ...NO_SAFETY_CONCERN, sessionId: 'session-1' } },
  });
  return renderScreen(PhotoScreen, { params: { uri: 'file:///page.jpg' } });
}

it('opens Problem Select for a page with several problems', async () => {
  const { getCurrentRoute } = await renderPhoto(createUploadReply(['1', '2']));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'ProblemSelect', params: { photoId: 'photo-1' } }),
  );
});

it('skips Problem Select for a page with one problem', async () => {
  const { getCurrentRoute } = await renderPhoto(createUploadReply(['1']));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Whiteboard'));
});

it('retries a failed upload with the same photo', async () => {
  const { getCurrentRoute } = await renderPhoto();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi({ 'POST /problems/image': createUploadReply(['1', '2']) });
  fireEvent.press(retryButton);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('ProblemSelect'));
});

it.each([
  ['photo_unreadable', "Couldn't read this—try better light."],
  ['photo_has_no_problems', "Pip didn't find a problem in this photo."],
])('offers a retake for %s', async (code, expectedMessage) => {
  await renderPhoto({ status: 422, body: { code } });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake photo' })).toBeOnTheScreen();
});

it('shows the safety card for a worrying page', async () => {
  await renderPhoto({ body: { ...DANGER_REPLY, photo: null } });

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});
