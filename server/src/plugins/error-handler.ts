import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { App } from '../context';
import { getSqlState } from '../db/database';
import { ApiError, type ErrorCode } from '../errors';

const CLIENT_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** PostgreSQL cannot store U+0000 in text or jsonb. */
const NUL_CHARACTER_SQL_STATES = ['22021', '22P05'];

/** Converts any error to the one that the client receives, and logs it if it is unexpected. */
export function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.map((issue) => issue.instancePath.slice(1));
    return new ApiError('invalid_request', error.message, { fields: [...new Set(fields)] });
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid_request', error.message);
  }
  if (NUL_CHARACTER_SQL_STATES.includes(getSqlState(error) ?? '')) {
    return new ApiError('invalid_request', 'Text must not contain U+0000');
  }
  request.log.error({ err: error }, 'Request failed');
  return new ApiError('internal_error', `Request ${request.id} failed`);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = convertToApiError(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(statusCode).send({ code, message, ...details });
}

export function registerErrorHandler(app: App): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
}
