import type { WebSocket } from '@fastify/websocket';
import { SECOND_MS } from '../../clock';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import { socketCredentialsSchema } from './schemas';
import type { SessionContext } from './service';
import { createSessionEventReader } from './session-events';
import type { SessionListener } from './session-notifications';

const AUTHENTICATION_TIMEOUT_MS = 5 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
const OVERDUE_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** A refusal closes the socket with this number plus its HTTP status, such as 4404. */
const REFUSAL_CLOSE_CODE_BASE = 4000;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const TRY_AGAIN_CLOSE_CODE = 1013;

type SocketContext = SessionContext & Pick<AppContext, 'logger'>;

function parseAccessToken(message: string): string {
  try {
    return socketCredentialsSchema.parse(JSON.parse(message)).accessToken;
  } catch {
    throw new ApiError('invalid_request', 'The first message must be JSON with an accessToken');
  }
}

/** Terminates a connection whose peer has gone without closing it. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

/** Authenticates the first message, sends the session's stored events, then sends new ones live. */
export function serveSessionSocket(
  context: SocketContext,
  listener: SessionListener,
  socket: WebSocket,
  sessionId: string,
): void {
  function closeWithError(error: unknown): void {
    if (error instanceof ApiError) {
      socket.close(REFUSAL_CLOSE_CODE_BASE + error.statusCode, error.code);
    } else {
      context.logger.error({ err: error, sessionId }, 'Session socket failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  function streamEvents(accessToken: string): void {
    const reader = createSessionEventReader(context, sessionId, accessToken);
    let previousRead = Promise.resolve();

    async function sendNewEvents(): Promise<void> {
      if (socket.readyState !== socket.OPEN) return;
      for (const event of await reader.readNewEvents()) socket.send(JSON.stringify(event));
    }

    function scheduleRead(): void {
      previousRead = previousRead.then(sendNewEvents).catch(closeWithError);
    }

    const unsubscribe = listener.subscribe(sessionId, scheduleRead);
    // A process that dies while solving sends no notification.
    const overdueTimer = setInterval(() => {
      if (reader.isSolving()) scheduleRead();
    }, OVERDUE_CHECK_INTERVAL_MS);
    socket.once('close', () => {
      unsubscribe();
      clearInterval(overdueTimer);
    });
    scheduleRead();
  }

  const authenticationTimer = setTimeout(
    () => socket.close(TRY_AGAIN_CLOSE_CODE, 'authentication_timeout'),
    AUTHENTICATION_TIMEOUT_MS,
  );
  socket.once('close', () => clearTimeout(authenticationTimer));
  socket.once('message', (message) => {
    clearTimeout(authenticationTimer);
    try {
      streamEvents(parseAccessToken(message.toString()));
    } catch (error) {
      closeWithError(error);
    }
  });
  startHeartbeat(socket);
}
