import { z } from 'zod';

const MAX_INDEX = 9999;
export const MAX_TEXT_LENGTH = 2000;

/** PostgreSQL cannot store U+0000 in a text value. */
export const storableTextSchema = z
  .string()
  .overwrite((text) => text.replaceAll('\0', ''))
  .trim();

/** `screenMessage` enforces the length, so that a long message still gets its safety card. */
export const learnerTextSchema = storableTextSchema
  .min(1)
  .describe(`Past ${MAX_TEXT_LENGTH} characters: classified, then refused with invalid_request.`)
  .meta({ 'x-max-length': MAX_TEXT_LENGTH });

export const indexSchema = z.int().min(0).max(MAX_INDEX);

export const indexParameterSchema = z.coerce.number().int().min(0).max(MAX_INDEX);

export const idParamsSchema = z.object({ id: z.uuid() });

export const indexParamsSchema = idParamsSchema.extend({ index: indexParameterSchema });

export const NO_CONTENT = { 204: z.undefined().describe('No content.') };
