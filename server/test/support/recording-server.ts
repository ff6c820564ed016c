import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface RecordedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

interface Reply {
  status?: number;
  /** A Buffer is sent as is, and any other value as JSON. */
  body: unknown;
}

/** Starts a loopback HTTP server for one test. A null reply leaves the request unanswered. */
export async function startRecordingServer(
  getReply: (request: RecordedRequest) => Reply | null | Promise<Reply>,
) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const recordedRequest = {
      url: new URL(request.url ?? '', 'http://localhost'),
      headers: request.headers,
      body: await buffer(request),
    };
    requests.push(recordedRequest);
    const reply = await getReply(recordedRequest);
    if (!reply) return;
    response.statusCode = reply.status ?? 200;
    if (Buffer.isBuffer(reply.body)) response.end(reply.body);
    else response.setHeader('content-type', 'application/json').end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
