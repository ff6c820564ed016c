import { executeRequest, formatPath, type RequestScope } from './http-client';
import type {
  BodyOption,
  Method,
  ParameterOptions,
  PathFor,
  ResponseBody,
} from './operation-types';

export type { RequestBody, ResponseBody } from './operation-types';

/** Longer than the server's 2 s for classifying a text plus its 30 s for a model's reply. */
export const TUTOR_TIMEOUT_MS = 35_000;

interface RequestOptions {
  scope: RequestScope;
  path?: object;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Calls one operation of the API. A wrong method, parameter or body fails to compile. */
export function sendRequest<M extends Method, Path extends PathFor<M>>(
  method: M,
  pathTemplate: Path,
  options: RequestOptions & ParameterOptions<M, Path> & BodyOption<M, Path>,
): Promise<ResponseBody<M, Path>> {
  const { scope, path, query, body, signal, timeoutMs }: RequestOptions = options;
  return executeRequest(scope, {
    method,
    url: formatPath(pathTemplate, path),
    params: query,
    data: body,
    signal,
    timeout: timeoutMs,
  });
}
