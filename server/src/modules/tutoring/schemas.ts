import { z } from 'zod';
import { REPORT_REASONS } from '../../db/schema/sessions';
import { LINE_VERDICTS } from '../../tutor/tutor-engine';
import { indexSchema, learnerTextSchema } from '../request-schemas';
import { screeningSchema } from '../safety/schemas';
import { spokenTextSchema } from '../speech/schemas';

/** A session's id and the index of one of its steps. */
export interface StepKey {
  id: string;
  index: number;
}

export const questionSchema = z.object({ text: learnerTextSchema });

export const questionResultSchema = screeningSchema.extend({
  reply: spokenTextSchema
    .nullable()
    .describe('Null with a safety card, and for frustration that contains no question.'),
});
export type QuestionResult = z.infer<typeof questionResultSchema>;

export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });

export const lineCheckSchema = z.object({
  stepIndex: indexSchema.describe('The step that the line follows.'),
  text: learnerTextSchema,
});
export type LineCheck = z.infer<typeof lineCheckSchema>;

export const lineCheckResultSchema = screeningSchema.extend({
  verdict: z.enum(LINE_VERDICTS).nullable(),
});
export type LineCheckResult = z.infer<typeof lineCheckResultSchema>;
