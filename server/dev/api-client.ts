import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import type { SessionEvent } from '../src/modules/sessions/schemas';

export interface ApiClient {
  /** Sends a `FormData` body as multipart, and any other as JSON. */
  sendRequest(method: string, path: string, body?: object): Promise<Response>;
  /** Rejects unless the status is 200. */
  requestJson<Body>(method: string, path: string, body?: object): Promise<Body>;
  /** Resolves to the id of the new session. */
  submitProblem(text: string): Promise<string>;
  /** Resolves once the socket has sent its credentials. The caller closes it. */
  openSocket(sessionId: string): Promise<WebSocket>;
}

/** Calls a running server as the app does. */
export function createApiClient(serverUrl: string, accessToken: string): ApiClient {
  const client: ApiClient = {
    sendRequest(method, path, body) {
      const headers = { authorization: `Bearer ${accessToken}` };
      if (!body || body instanceof FormData)
        return fetch(serverUrl + path, { method, headers, body });
      return fetch(serverUrl + path, {
        method,
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
    },

    async requestJson<Body>(method: string, path: string, body?: object) {
      const response = await client.sendRequest(method, path, body);
      if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
      return (await response.json()) as Body;
    },

    async submitProblem(text) {
      return (await client.requestJson<{ sessionId: string }>('POST', '/problems', { text }))
        .sessionId;
    },

    async openSocket(sessionId) {
      const socket = new WebSocket(`${serverUrl}/sessions/${sessionId}/events`);
      await once(socket, 'open');
      socket.send(JSON.stringify({ accessToken }));
      return socket;
    },
  };
  return client;
}

export function createFileForm(content: Buffer): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), 'upload');
  return form;
}

/** Yields the socket's events up to and including `done`. */
export async function* readSessionEvents(socket: WebSocket): AsyncGenerator<SessionEvent> {
  for await (const [message] of on(socket, 'message', { close: ['close'] })) {
    const event: SessionEvent = JSON.parse(String(message));
    yield event;
    if (event.type === 'done') return;
  }
  throw new Error('The socket closed before its done event');
}
