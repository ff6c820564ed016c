import { act, waitFor } from '@testing-library/react-native';

import { emitAppState } from '@/test/app-state';
import { fakePlayer, getPlayedPaths, preload } from '@/test/fake-audio';
import { pressButton } from '@/test/interactions';
import { createSession, DANGER_CARD, DANGER_REPLY } from '@/test/lesson-fixtures';
import { askQuestion, renderWhiteboard, STEP_ROUTE } from '@/test/whiteboard';

it("plays a step's audio with the learner's token", async () => {
  await renderWhiteboard(createSession());

  await waitFor(() =>
    expect(fakePlayer.replace).toHaveBeenCalledWith({
      uri: 'http://api.test/step-1.wav',
      headers: { Authorization: 'Bearer learner-token' },
    }),
  );
});

it('prefetches the next step', async () => {
  await renderWhiteboard(createSession());

  await waitFor(() =>
    expect(preload).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'http://api.test/step-2.wav' }),
    ),
  );
});

it('skips the audio of steps shown while muted, until Replay', async () => {
  await renderWhiteboard(createSession());
  await waitFor(() => expect(getPlayedPaths()).toHaveLength(1));
  await pressButton('Turn voice off');
  await pressButton('Next step');
  await act(() => Promise.resolve());
  await pressButton('Next step');
  await pressButton('Replay');

  await waitFor(() => expect(getPlayedPaths()).toEqual(['/step-1.wav', '/step-3.wav']));
});

it('speaks the safety card while muted', async () => {
  await renderWhiteboard(createSession(), {
    [`${STEP_ROUTE}/questions`]: { body: { ...DANGER_REPLY, reply: null } },
  });
  await pressButton('Turn voice off');
  await askQuestion('I want to die');

  await waitFor(() => expect(getPlayedPaths()).toContain(DANGER_CARD.audioPath));
});

it.each(['background', 'active'] as const)('pauses when the app becomes %s', async (state) => {
  await renderWhiteboard(createSession());
  fakePlayer.pause.mockClear();
  emitAppState(state);

  expect(fakePlayer.pause).toHaveBeenCalled();
});
