import { z } from 'zod';
import { RejectedReplyError } from './model-error';

/** Some servers leave reasoning in the content, with or without its opening tag. */
const REASONING = /^(?!\s*(?:```(?:json)?\s*)?\{)[^]*?<\/(?:think|thinking|reasoning)>/;

/** Returns the JSON object in `content`, ignoring reasoning, code fences and prose around it. */
export function parseReply<Reply>(content: string, schema: z.ZodType<Reply>): Reply {
  const text = content.replace(REASONING, '');
  const json = parseJson(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  if (json === undefined) {
    throw new RejectedReplyError(
      'malformed_json',
      'The reply is not one valid JSON object. Write every backslash in a string twice.',
    );
  }
  const result = schema.safeParse(json);
  if (!result.success)
    throw new RejectedReplyError('schema_mismatch', z.prettifyError(result.error));
  return result.data;
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
