import type { paths } from './generated-schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the API that accept the method. */
export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type Operation<M extends Method, Path extends keyof paths> = paths[Path][M];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

export type ResponseBody<M extends Method, Path extends PathFor<M>> =
  Operation<M, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type RequestBody<M extends Method, Path extends PathFor<M>> =
  Operation<M, Path> extends { requestBody?: infer Request }
    ? JsonContent<NonNullable<Request>>
    : never;

/** The `path` and `query` options, each required when the operation requires it. */
export type ParameterOptions<M extends Method, Path extends PathFor<M>> =
  Operation<M, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

export type BodyOption<M extends Method, Path extends PathFor<M>> =
  Operation<M, Path> extends { requestBody: object }
    ? { body: RequestBody<M, Path> }
    : { body?: RequestBody<M, Path> };
