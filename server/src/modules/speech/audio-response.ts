import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../../errors';

const UNSATISFIABLE_RANGE = -1;

/** Sends `audio`, or the one byte range of it that the request names. AVPlayer requires ranges. */
export function sendAudio(
  request: FastifyRequest,
  reply: FastifyReply,
  audio: Buffer,
): FastifyReply {
  const ranges = parseRange(audio.length, request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${audio.length}`);
    throw new ApiError('range_not_satisfiable', `The audio has ${audio.length} bytes`);
  }

  reply.type('audio/wav').header('accept-ranges', 'bytes');
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isSingleRange ? ranges[0] : undefined;
  if (!range) return reply.send(audio);
  return reply
    .code(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${audio.length}`)
    .send(audio.subarray(range.start, range.end + 1));
}
