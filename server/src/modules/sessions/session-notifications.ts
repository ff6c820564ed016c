import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { SECOND_MS } from '../../clock';
import type { AppContext } from '../../context';
import type { QueryExecutor } from '../../db/database';

const CHANNEL = 'session_changed';
const RECONNECT_DELAY_MS = SECOND_MS;

/** Tells every server process to read the session again, once `executor` commits. */
export async function notifySessionChanged(
  executor: QueryExecutor,
  sessionId: string,
): Promise<void> {
  await executor.execute(sql`select pg_notify(${CHANNEL}, ${sessionId})`);
}

export interface SessionListener {
  /**
   * Calls `onChange` whenever the session may have changed, which includes each reconnection,
   * since PostgreSQL does not queue notifications. Returns the function that unsubscribes.
   */
  subscribe(sessionId: string, onChange: () => void): () => void;
  close(): Promise<void>;
}

/** Opens its one `LISTEN` connection at the first subscription. */
export function createSessionListener({
  database,
  logger,
}: Pick<AppContext, 'database' | 'logger'>): SessionListener {
  const subscribers = new EventEmitter().setMaxListeners(0);
  const closeController = new AbortController();
  const { signal } = closeController;
  let listening: Promise<void> | null = null;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client(database.$client.options);
    client.on('error', (error) => logger.warn({ err: error }, 'Session listener disconnected'));
    client.on('notification', ({ payload }) => subscribers.emit(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      for (const sessionId of subscribers.eventNames()) subscribers.emit(sessionId);
      await once(client, 'end', { signal });
    } finally {
      await client.end();
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected().catch((error: unknown) => {
        if (!signal.aborted) logger.warn({ err: error }, 'Session listener will reconnect');
      });
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    subscribe(sessionId, onChange) {
      subscribers.on(sessionId, onChange);
      listening ??= listenUntilClosed();
      return () => subscribers.off(sessionId, onChange);
    },

    async close() {
      closeController.abort();
      await listening;
    },
  };
}
