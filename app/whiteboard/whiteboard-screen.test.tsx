import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useMuteStore } from '@/hooks/use-narration';
import type { Session } from '@/lib/api/lesson-types';
import { emitAppState } from '@/test/app-state';
import { fakePlayer, getPlayedPaths, preload } from '@/test/fake-audio';
import { stubWebSocket } from '@/test/fake-web-socket';
import {
  createSession,
  createSessionEvents,
  createStep,
  DANGER_CARD,
  DANGER_REPLY,
  NO_SAFETY_CONCERN,
} from '@/test/lesson-fixtures';
import { setOnline } from '@/test/network';
import { renderScreen } from '@/test/render-app';
import { type RecordedRequest, stubApi } from '@/test/stub-api';

import { WhiteboardScreen } from './whiteboard-screen';

const SESSION_ROUTE = 'GET /sessions/session-1';
const STEP_ROUTE = 'POST /sessions/session-1/steps/0';
const CLOSE_ROUTE = 'POST /safety-events/event-1/close';
const SOLVING_SESSION = createSession({ status: 'solving', steps: [], answer: null });

async function renderWhiteboard(session: Session, handlers: Parameters<typeof stubApi>[0] = {}) {
  const sockets = stubWebSocket();
  const requests = stubApi({
    [SESSION_ROUTE]: { body: session },
    [CLOSE_ROUTE]: { status: 204 },
    'POST /sessions/session-1/progress': { status: 204 },
    'POST /sessions/session-1/end': { status: 204 },
    ...handlers,
  });
  const rendered = await renderScreen(WhiteboardScreen, { params: { sessionId: session.id } });
  await screen.findByText(session.problem.text);
  return { sockets, requests, ...rendered };
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function askQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Ask Pip about this step'), text);
  pressButton('Send question');
}

function getBodies(requests: RecordedRequest[], route: string) {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}

afterEach(async () => {
  useMuteStore.setState({ isMuted: false });
  // Lets the queued end-of-session request reach this test's stub instead of the next test's.
  await new Promise((resolve) => setTimeout(resolve));
});

describe('steps', () => {
  it('shows no step ahead of the current one', async () => {
    await renderWhiteboard(createSession());
    pressButton('Next step');

    expect(screen.getByText('Narration 2')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Line 3/)).not.toBeOnTheScreen();
  });

  it('returns to an earlier step on tap', async () => {
    await renderWhiteboard(createSession());
    pressButton('Next step');
    pressButton('Next step');
    pressButton(/^Step 1:/);

    expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('advances on a swipe to the left', async () => {
    await renderWhiteboard(createSession());
    act(() =>
      fireGestureHandler(getByGestureTestId('step-swipe'), [
        { state: State.END, translationX: -90 },
      ]),
    );

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('gives an unchecked step no check mark', async () => {
    await renderWhiteboard(
      createSession({ steps: [createStep(0, { verification: 'unchecked' })] }),
    );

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
    pressButton('Finish');

    expect(getCurrentRoute()).toEqual({ name: 'Summary', params: { sessionId: 'session-1' } });
  });

  it('reports the end of the session on leaving', async () => {
    const { requests } = await renderWhiteboard(createSession());
    pressButton('Close');

    await waitFor(() =>
      expect(getBodies(requests, 'POST /sessions/session-1/end')).toHaveLength(1),
    );
  });
});

describe('voice', () => {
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
    pressButton('Turn voice off');
    pressButton('Next step');
    await act(() => Promise.resolve());
    pressButton('Next step');
    pressButton('Replay');

    await waitFor(() => expect(getPlayedPaths()).toEqual(['/step-1.wav', '/step-3.wav']));
  });

  it('speaks the safety card while muted', async () => {
    await renderWhiteboard(createSession(), {
      [`${STEP_ROUTE}/questions`]: { body: { ...DANGER_REPLY, reply: null } },
    });
    pressButton('Turn voice off');
    askQuestion('I want to die');

    await waitFor(() => expect(getPlayedPaths()).toContain(DANGER_CARD.audioPath));
  });

  it.each(['background', 'active'] as const)('pauses when the app becomes %s', async (state) => {
    await renderWhiteboard(createSession());
    fakePlayer.pause.mockClear();
    emitAppState(state);

    expect(fakePlayer.pause).toHaveBeenCalled();
  });
});

describe('help with a step', () => {
  it('captions and speaks the reply to a question', async () => {
    const reply = { text: 'Because both sides stay equal.', audioPath: '/reply.wav' };
    await renderWhiteboard(createSession(), {
      [`${STEP_ROUTE}/questions`]: { body: { ...NO_SAFETY_CONCERN, reply } },
    });
    askQuestion('Why?');

    expect(await screen.findByText(reply.text)).toBeOnTheScreen();
    await waitFor(() => expect(getPlayedPaths()).toContain('/reply.wav'));
  });

  it('keeps a question that could not be sent', async () => {
    await renderWhiteboard(createSession());
    askQuestion('Why?');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Ask Pip about this step')).toHaveDisplayValue('Why?');
  });

  it('shows the stored explanation when the server is unreachable', async () => {
    await renderWhiteboard(createSession());
    pressButton('Explain this step more');

    expect(await screen.findByText('Stored explanation 1')).toBeOnTheScreen();
  });

  it("says whether the learner's own line follows", async () => {
    await renderWhiteboard(createSession(), {
      'POST /sessions/session-1/line-checks': {
        body: { ...NO_SAFETY_CONCERN, verdict: 'does_not_follow' },
      },
    });
    pressButton('Let me try');
    fireEvent.changeText(screen.getByLabelText('Your next line'), '2x = 20');
    pressButton('Check');

    expect(await screen.findByText(/^Not quite/)).toBeOnTheScreen();
  });

  it('reports a step with the chosen reason', async () => {
    const { requests } = await renderWhiteboard(createSession(), {
      [`${STEP_ROUTE}/report`]: { status: 204 },
    });
    pressButton('Report this step');
    pressButton('It looks wrong');

    await screen.findByText(/Your report was sent/);
    expect(getBodies(requests, `${STEP_ROUTE}/report`)).toEqual([{ reason: 'incorrect' }]);
  });
});

describe('solving', () => {
  it('shows the steps that arrive on the socket', async () => {
    const { sockets } = await renderWhiteboard(SOLVING_SESSION);
    sockets[0]?.emitEvents(...createSessionEvents(createSession()));

    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('catches up over REST when the socket drops', async () => {
    const { sockets } = await renderWhiteboard(SOLVING_SESSION);
    stubApi({
      [SESSION_ROUTE]: { body: createSession() },
      'POST /sessions/session-1/end': { status: 204 },
    });
    sockets[0]?.emitClose();

    expect(await screen.findByText('Step 1 of 3', {}, { timeout: 3000 })).toBeOnTheScreen();
  });

  it('retries after a timeout', async () => {
    let session = createSession({
      status: 'failed',
      failureCode: 'timeout',
      canRetry: true,
      steps: [],
    });
    await renderWhiteboard(session, {
      [SESSION_ROUTE]: () => ({ body: session }),
      'POST /sessions/session-1/retry': () => {
        session = createSession();
        return { body: SOLVING_SESSION };
      },
    });
    pressButton('Retry');

    expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  });

  it('names the cause of an invalid problem', async () => {
    await renderWhiteboard(
      createSession({ status: 'failed', failureCode: 'division_by_zero', steps: [] }),
    );

    expect(screen.getByText(/divides by zero/)).toBeOnTheScreen();
  });

  it('offers examples for an unsupported problem', async () => {
    const { getCurrentRoute } = await renderWhiteboard(
      createSession({ status: 'failed', failureCode: 'unsupported', steps: [] }),
    );
    pressButton('¾ + ⅙');

    expect(getCurrentRoute()).toMatchObject({ name: 'EditProblem', params: { text: '¾ + ⅙' } });
  });
});

describe('safety card', () => {
  async function renderWithCard() {
    const rendered = await renderWhiteboard(createSession(), {
      [`${STEP_ROUTE}/questions`]: { body: { ...DANGER_REPLY, reply: null } },
    });
    askQuestion('message');
    await screen.findByTestId('safety-card');
    return rendered;
  }

  it('closes on Next with the reason new_step', async () => {
    const { requests } = await renderWithCard();
    pressButton('Next step');

    await waitFor(() => expect(getBodies(requests, CLOSE_ROUTE)).toEqual([{ reason: 'new_step' }]));
    await waitFor(() => expect(screen.queryByTestId('safety-card')).not.toBeOnTheScreen());
  });

  it('closes on leaving with the reason session_end', async () => {
    const { requests } = await renderWithCard();
    pressButton('Close');

    await waitFor(() =>
      expect(getBodies(requests, CLOSE_ROUTE)).toEqual([{ reason: 'session_end' }]),
    );
  });

  it('stays when the socket sends the steps again', async () => {
    const { sockets } = await renderWithCard();
    await act(async () => sockets[0]?.emitEvents(...createSessionEvents(createSession())));

    expect(screen.getByTestId('safety-card')).toBeOnTheScreen();
  });

  it('does not reopen when the socket repeats a closed card', async () => {
    const { sockets } = await renderWithCard();
    pressButton('Close this card');
    sockets[0]?.emitEvents({ type: 'safety', safetyCard: DANGER_CARD });

    await waitFor(() => expect(screen.queryByTestId('safety-card')).not.toBeOnTheScreen());
  });

  it('appears when the reply arrives after the learner has moved on', async () => {
    await renderWhiteboard(createSession(), {
      [`${STEP_ROUTE}/questions`]: { body: { ...DANGER_REPLY, reply: null } },
    });
    askQuestion('message');
    pressButton('Next step');

    expect(await screen.findByTestId('safety-card')).toBeOnTheScreen();
  });

  it('reports an offline dismissal before later progress, once back online', async () => {
    const { requests } = await renderWithCard();
    const sentCount = requests.length;
    setOnline(false);
    pressButton('Close this card');
    pressButton('Next step');
    await act(() => Promise.resolve());
    setOnline(true);

    await waitFor(() =>
      expect(requests.slice(sentCount).flatMap(({ body }) => body ?? [])).toEqual([
        { reason: 'dismissed' },
        { currentStep: 1 },
      ]),
    );
  });
});
