import { formatPath, getSocketUrl } from './http-client';
import type { SafetyCard, Session, SessionEvent, Step } from './lesson-types';

const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** The server refused the message, the token or the session, so reconnecting cannot succeed. */
const REFUSAL_CLOSE_CODES = [4400, 4401, 4403, 4404];

interface SessionSocketOptions {
  sessionId: string;
  accessToken: string;
  /** Receives the solved or failed session with all of its steps. */
  onSession: (session: Session) => void;
  onSafetyCard: (card: SafetyCard) => void;
  onDisconnect: () => void;
}

/** Exponential backoff with jitter, so that clients do not return together after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Follows a session's events, reconnecting as needed. Returns a function that disconnects. */
export function connectSessionSocket(options: SessionSocketOptions): () => void {
  const url = getSocketUrl(formatPath('/sessions/{id}/events', { id: options.sessionId }));
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    // Each connection receives every step again, in order, so a partial list is discarded.
    const steps: Step[] = [];
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: options.accessToken }));

    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failureCount = 0;
      const event = JSON.parse(data) as SessionEvent;
      if (event.type === 'step') steps[event.step.index] = event.step;
      else if (event.type === 'safety') options.onSafetyCard(event.safetyCard);
      else options.onSession({ ...event.session, steps: [...steps] });
    };

    socket.onclose = ({ code }) => {
      options.onDisconnect();
      if (REFUSAL_CLOSE_CODES.includes(code)) return;
      reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
