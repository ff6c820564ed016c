import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient, setApiOrigin } from '@/lib/api/http-client';

export interface RecordedRequest {
  /** The method and the path, such as "GET /profiles". */
  route: string;
  query: Record<string, unknown> | undefined;
  body: unknown;
  accessToken: string | undefined;
}

interface StubReply {
  status?: number;
  body?: unknown;
}

type StubHandler = StubReply | ((request: RecordedRequest) => StubReply | Promise<StubReply>);

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const body: unknown = config.data;
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    query: config.params as RecordedRequest['query'],
    body: typeof body === 'string' ? JSON.parse(body) : body,
    accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** Returns a handler whose requests stay pending until `sendReply` is called. */
export function deferReply(reply: StubReply): { handler: StubHandler; sendReply: () => void } {
  let sendReply = () => {};
  const promise = new Promise<StubReply>((resolve) => {
    sendReply = () => resolve(reply);
  });
  return { handler: () => promise, sendReply };
}

export function listRequestBodies(requests: RecordedRequest[], route: string): unknown[] {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}

/**
 * Answers the app's requests from `handlers` and returns the growing list of requests.
 * A route with no handler fails like an unreachable server.
 */
export function stubApi(handlers: Record<string, StubHandler>): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  setApiOrigin('http://api.test');

  httpClient.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const request = recordRequest(config);
    requests.push(request);

    const handler = handlers[request.route];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status = 200, body } = typeof handler === 'function' ? await handler(request) : handler;
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
  return requests;
}
