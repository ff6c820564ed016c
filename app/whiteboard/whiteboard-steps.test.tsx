import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '@/test/interactions';
import { createSession, createStep } from '@/test/lesson-fixtures';
import { listRequestBodies } from '@/test/stub-api';
import { renderWhiteboard } from '@/test/whiteboard';

it('shows no step ahead of the current one', async () => {
  await renderWhiteboard(createSession());
  await pressButton('Next step');

  expect(screen.getByText('Narration 2')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Line 3/)).not.toBeOnTheScreen();
});

it('returns to an earlier step on tap', async () => {
  await renderWhiteboard(createSession());
  await pressButton('Next step');
  await pressButton('Next step');
  await pressButton(/^Step 1:/);

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('advances on a swipe to the left', async () => {
  await renderWhiteboard(createSession());
  act(() =>
    fireGestureHandler(getByGestureTestId('step-swipe'), [{ state: State.END, translationX: -90 }]),
  );

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('gives an unchecked step no check mark', async () => {
  await renderWhiteboard(createSession({ steps: [createStep(0, { verification: 'unchecked' })] }));

  expect(screen.queryByLabelText('Checked')).not.toBeOnTheScreen();
});

it("shows a code step's current line and trace", async () => {
  const code = {
    language: 'python' as const,
    currentLine: 2,
    trace: { columns: ['n'], rows: [['0'], ['1']] },
  };
  const step = createStep(0, { boardSvg: null, boardMarkup: 'n = 0\nn += 1', code });
  await renderWhiteboard(createSession({ steps: [step] }));

  expect(screen.getByLabelText('Current line: n += 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('n: 0, 1')).toBeOnTheScreen();
});

it('opens the Summary after the last step', async () => {
  const { getCurrentRoute } = await renderWhiteboard(createSession({ steps: [createStep(0)] }));
  await pressButton('Finish');

  expect(getCurrentRoute()).toEqual({ name: 'Summary', params: { sessionId: 'session-1' } });
});

it('reports the end of the session on leaving', async () => {
  const { requests } = await renderWhiteboard(createSession());
  await pressButton('Close');

  await waitFor(() =>
    expect(listRequestBodies(requests, 'POST /sessions/session-1/end')).toHaveLength(1),
  );
});
