import { z } from 'zod';

/** Plain text with Unicode symbols ("3/4", "x²", "12 cm"), never TeX. An empty label is not drawn. */
export const labelSchema = z.string().max(40);

export const valueSchema = z.number().min(-1e15).max(1e15);

export const positiveValueSchema = z.number().min(1e-15).max(1e15);

export function createCountSchema(maximum: number): z.ZodNumber {
  return z.number().int().min(0).max(maximum);
}
