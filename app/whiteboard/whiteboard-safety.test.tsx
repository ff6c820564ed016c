import { act, screen, waitFor } from '@testing-library/react-native';

import { openProfile } from '@/lib/auth-store';
import { pressButton } from '@/test/interactions';
import {
  createSession,
  createSessionEvents,
  DANGER_CARD,
  DANGER_REPLY,
} from '@/test/lesson-fixtures';
import { setOnline } from '@/test/network';
import { TEST_PROFILE } from '@/test/render-app';
import { deferReply, listRequestBodies } from '@/test/stub-api';
import { advanceTime, recordFor } from '@/test/voice';
import {
  askQuestion,
  CLOSE_ROUTE,
  renderWhiteboard,
  SOLVING_SESSION,
  STEP_ROUTE,
} from '@/test/whiteboard';

async function renderWithCard() {
  const rendered = await renderWhiteboard(createSession(), {
    [`${STEP_ROUTE}/questions`]: { body: { ...DANGER_REPLY, reply: null } },
  });
  await askQuestion('message');
  await screen.findByTestId('safety-card');
  return rendered;
}

it('closes on Next with the reason new_step', async () => {
  const { requests } = await renderWithCard();
  await pressButton('Next step');

  await waitFor(() =>
    expect(listRequestBodies(requests, CLOSE_ROUTE)).toEqual([{ reason: 'new_step' }]),
  );
  await waitFor(() => expect(screen.queryByTestId('safety-card')).not.toBeOnTheScreen());
});

it('closes on leaving with the reason session_end', async () => {
  const { requests } = await renderWithCard();
  await pressButton('Close');

  await waitFor(() =>
    expect(listRequestBodies(requests, CLOSE_ROUTE)).toEqual([{ reason: 'session_end' }]),
  );
});

it('stays when the socket sends the steps again', async () => {
  const { sockets } = await renderWithCard();
  await act(async () => sockets[0]?.emitEvents(...createSessionEvents(createSession())));

  expect(screen.getByTestId('safety-card')).toBeOnTheScreen();
});

it('keeps the crisis line when a distress card arrives later', async () => {
  const { sockets } = await renderWithCard();
  const safetyCard = { ...DANGER_CARD, eventId: 'event-2', level: 'distress' } as const;

  await act(async () => {
    sockets[0]?.emitEvents({ type: 'safety', safetyCard });
    // TanStack Query notifies components from a timer.
    await new Promise((resolve) => setTimeout(resolve));
  });

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it('does not reopen when the socket repeats a closed card', async () => {
  const { sockets } = await renderWithCard();
  await pressButton('Close this card');
  sockets[0]?.emitEvents({ type: 'safety', safetyCard: DANGER_CARD });

  await waitFor(() => expect(screen.queryByTestId('safety-card')).not.toBeOnTheScreen());
});

it('appears when the reply arrives after the learner has moved on', async () => {
  const { handler, sendReply } = deferReply({ body: { ...DANGER_REPLY, reply: null } });
  await renderWhiteboard(createSession(), { [`${STEP_ROUTE}/questions`]: handler });
  await askQuestion('message');
  await pressButton('Next step');

  sendReply();

  expect(await screen.findByTestId('safety-card')).toBeOnTheScreen();
});

it('reports an offline dismissal before later progress, once back online', async () => {
  const { requests } = await renderWithCard();
  const sentCount = requests.length;
  setOnline(false);
  await pressButton('Close this card');
  await pressButton('Next step');
  await act(() => Promise.resolve());
  setOnline(true);

  await waitFor(() =>
    expect(requests.slice(sentCount).flatMap(({ body }) => body ?? [])).toEqual([
      { reason: 'dismissed' },
      { currentStep: 1 },
    ]),
  );
});

it('appears while the session is being solved', async () => {
  const { sockets } = await renderWhiteboard(SOLVING_SESSION);

  sockets[0]?.emitEvents({ type: 'safety', safetyCard: DANGER_CARD });

  expect(await screen.findByTestId('safety-card')).toBeOnTheScreen();
});

describe('with a spoken question that is still being transcribed', () => {
  async function renderWithPendingTranscript() {
    const { handler, sendReply } = deferReply({ body: { text: 'message' } });
    const { requests } = await renderWhiteboard(createSession(), {
      'POST /transcriptions': handler,
      [`${STEP_ROUTE}/questions`]: { body: { ...DANGER_REPLY, reply: null } },
    });
    await recordFor(2000);
    return { requests, sendTranscript: sendReply };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('appears after the learner has moved to the next step', async () => {
    const { sendTranscript } = await renderWithPendingTranscript();
    await pressButton('Next step');

    sendTranscript();

    expect(await screen.findByTestId('safety-card')).toBeOnTheScreen();
  });

  it("does not send the words with a sibling's token", async () => {
    const { requests, sendTranscript } = await renderWithPendingTranscript();
    act(() => openProfile({ ...TEST_PROFILE, id: 'sibling' }, 'sibling-token'));

    sendTranscript();
    await advanceTime(0);

    expect(listRequestBodies(requests, `${STEP_ROUTE}/questions`)).toEqual([]);
  });
});
