import { screen } from '@testing-library/react-native';

import { WhiteboardScreen } from '@/app/whiteboard/whiteboard-screen';
import { useMuteStore } from '@/hooks/use-narration';
import type { Session } from '@/lib/api/lesson-types';

import { stubWebSocket } from './fake-web-socket';
import { fillField, pressButton } from './interactions';
import { createSession } from './lesson-fixtures';
import { renderScreen } from './render-app';
import { stubApi } from './stub-api';

export const SESSION_ROUTE = 'GET /sessions/session-1';
export const STEP_ROUTE = 'POST /sessions/session-1/steps/0';
export const CLOSE_ROUTE = 'POST /safety-events/event-1/close';
export const SOLVING_SESSION = createSession({ status: 'solving', steps: [], answer: null });

export async function renderWhiteboard(
  session: Session,
  handlers: Parameters<typeof stubApi>[0] = {},
) {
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

export async function askQuestion(text: string) {
  fillField('Ask Pip about this step', text);
  await pressButton('Send question');
}

afterEach(async () => {
  useMuteStore.setState({ isMuted: false });
  // Lets the queued end-of-session request reach this test's stub instead of the next test's.
  await new Promise((resolve) => setTimeout(resolve));
});
