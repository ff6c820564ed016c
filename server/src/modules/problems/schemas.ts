import { z } from 'zod';
import { indexSchema, learnerTextSchema } from '../request-schemas';
import { screeningSchema } from '../safety/schemas';

export const submitProblemSchema = z
  .object({
    text: learnerTextSchema,
    inputKind: z.enum(['text', 'voice', 'photo']).optional(),
    photoId: z.uuid().optional(),
    pageIndex: indexSchema.optional(),
    replacesSessionId: z.uuid().optional().describe('The session whose problem this text edits.'),
    requestId: z
      .string()
      .regex(/^[\w-]{8,64}$/)
      .optional()
      .describe('A repeated request with this id returns the first one’s session, at no charge.'),
  })
  .refine((body) => (body.photoId === undefined) === (body.pageIndex === undefined), {
    path: ['pageIndex'],
    error: 'photoId and pageIndex must be sent together.',
  });
export type ProblemSubmission = z.infer<typeof submitProblemSchema>;

export const submissionResultSchema = screeningSchema.extend({
  sessionId: z
    .uuid()
    .nullable()
    .describe('Null with a safety card, and for frustration that contains no problem.'),
});
export type SubmissionResult = z.infer<typeof submissionResultSchema>;
