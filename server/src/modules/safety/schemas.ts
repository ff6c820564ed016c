import { z } from 'zod';
import { CARD_LEVELS, CLOSED_REASONS } from '../../db/schema/safety-events';
import { SAFETY_LEVELS } from '../../tutor/tutor-engine';
import { audioPathSchema, spokenTextSchema } from '../speech/schemas';

export const safetyCardSchema = z
  .object({
    eventId: z.uuid(),
    level: z.enum(CARD_LEVELS),
    title: z.string(),
    body: z.string(),
    crisisLineNote: z.string().nullable(),
    emergencyNote: z.string().nullable(),
    audioPath: audioPathSchema,
  })
  .meta({ id: 'SafetyCard' });
export type SafetyCard = z.infer<typeof safetyCardSchema>;

/** The fields of every response to a learner's text or photo. */
export const screeningSchema = z.object({
  safetyLevel: z.enum(SAFETY_LEVELS),
  safetyCard: safetyCardSchema.nullable(),
  encouragement: spokenTextSchema.nullable(),
});
export type Screening = z.infer<typeof screeningSchema>;

export const closeSafetyEventSchema = z.object({ reason: z.enum(CLOSED_REASONS) });
