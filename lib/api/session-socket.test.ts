import { stubWebSocket } from '@/test/fake-web-socket';
import { createSession, createSessionEvents } from '@/test/lesson-fixtures';

import { connectSessionSocket } from './session-socket';

const session = createSession();
const events = createSessionEvents(session);

function openSocket() {
  const sockets = stubWebSocket();
  const handlers = { onSession: jest.fn(), onSafetyCard: jest.fn(), onDisconnect: jest.fn() };
  const disconnect = connectSessionSocket({
    sessionId: session.id,
    accessToken: 'token',
    ...handlers,
  });
  return { sockets, disconnect, ...handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token in the first message and not in the URL', () => {
  const [socket] = openSocket().sockets;
  socket?.onopen?.();

  expect(socket?.url).toBe('ws://api.test/sessions/session-1/events');
  expect(socket?.send).toHaveBeenCalledWith('{"accessToken":"token"}');
});

it('delivers each step once when the socket drops between steps', () => {
  const { sockets, onSession } = openSocket();
  sockets[0]?.emitEvents(...events.slice(0, 2));
  sockets[0]?.emitClose();
  jest.runOnlyPendingTimers();
  sockets[1]?.emitEvents(...events);

  expect(onSession.mock.calls).toEqual([[session]]);
});

it('waits longer after repeated failures', () => {
  const { sockets } = openSocket();
  for (let failureCount = 0; failureCount < 4; failureCount += 1) {
    sockets.at(-1)?.emitClose();
    jest.runOnlyPendingTimers();
  }
  sockets.at(-1)?.emitClose();
  jest.advanceTimersByTime(3999);

  expect(sockets).toHaveLength(5);
});

it('does not reconnect after the server refuses the token', () => {
  const { sockets } = openSocket();
  sockets[0]?.emitClose(4403);
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});

it('cancels a scheduled reconnection on disconnect', () => {
  const { sockets, disconnect } = openSocket();
  sockets[0]?.emitClose();
  disconnect();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
