import { z } from 'zod';
import { ANSWER_GRADES } from '../../tutor/tutor-engine';
import { pathItemSchema, topicIdSchema, topicSchema } from '../learning-path/schemas';
import { learnerTextSchema } from '../request-schemas';
import { screeningSchema } from '../safety/schemas';
import { spokenTextSchema } from '../speech/schemas';

export const createPracticeSchema = z.object({ topicId: topicIdSchema });

export const practiceProblemSchema = z
  .object({
    id: z.uuid(),
    topic: topicSchema,
    text: z.string(),
    svg: z.string().nullable(),
    hints: z.array(spokenTextSchema).describe('The hints revealed so far.'),
    hintCount: z.int(),
    isCorrect: z.boolean(),
    canOpenSteps: z.boolean().describe('True after one answer, or once every hint is revealed.'),
    sessionId: z.uuid().nullable(),
  })
  .meta({ id: 'PracticeProblem' });
export type PracticeProblemView = z.infer<typeof practiceProblemSchema>;

export const answerSchema = z.object({ text: learnerTextSchema });

const gradedAnswerSchema = z.object({
  grade: z.enum(ANSWER_GRADES),
  isCounted: z.boolean().describe('True when this answer counted toward mastery.'),
  isNewlyMastered: z.boolean(),
  pathItem: pathItemSchema,
  problem: practiceProblemSchema,
});
export type GradedAnswer = z.infer<typeof gradedAnswerSchema>;

export const answerResultSchema = screeningSchema.extend({ result: gradedAnswerSchema.nullable() });
export type AnswerResult = z.infer<typeof answerResultSchema>;

export const openedStepsSchema = z.object({ sessionId: z.uuid() });
