import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, type ErrorCode } from '../errors';

/** Allowance for the multipart boundary and part headers in `Content-Length`. */
const MULTIPART_OVERHEAD_BYTES = 4096;

export const binarySchema = z.custom<Buffer>().meta({ type: 'string', format: 'binary' });

/** Documents the multipart body, which `readUploadedFile` reads as a stream after validation. */
export const FILE_UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  body: z.object({ file: binarySchema }),
};

/** The `validatorCompiler` of upload routes, which have no parsed body to validate. */
export function skipValidation(): () => true {
  return () => true;
}

/** Reads the request's one file into memory. Throws `sizeErrorCode` past `maxBytes`. */
export async function readUploadedFile(
  request: FastifyRequest,
  maxBytes: number,
  sizeErrorCode: ErrorCode,
): Promise<Buffer> {
  const sizeError = new ApiError(sizeErrorCode, `The file exceeds ${maxBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw sizeError;
  }
  try {
    const file = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 0 } });
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw sizeError;
    request.log.debug({ err: error }, 'Multipart body could not be read');
  }
  throw new ApiError('invalid_request', 'Expected a multipart body with one file and no fields', {
    fields: ['file'],
  });
}
