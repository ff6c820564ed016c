import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

export type Logger = FastifyBaseLogger;

const SAFE_ERROR_PROPERTIES = ['code', 'status', 'responseCode', 'syscall', 'table', 'constraint'];

/**
 * Omits `message` and unlisted properties. Drizzle, pg, zod, JSON.parse and HTTP clients all
 * copy their input into them, and that input can be a token, a PIN or a learner's text.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...Object.fromEntries(SAFE_ERROR_PROPERTIES.map((name) => [name, Reflect.get(error, name)])),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route pattern instead of the URL, because mailed links carry a token in the path. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
