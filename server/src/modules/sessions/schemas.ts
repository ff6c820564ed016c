import { z } from 'zod';
import { INPUT_KINDS } from '../../db/schema/problems';
import { FAILURE_CODES, SESSION_STATUSES } from '../../db/schema/sessions';
import { LANGUAGES } from '../../tutor/learner';
import { CODE_LANGUAGES, SUBJECT_IDS, VERIFICATIONS } from '../../tutor/solution';
import { languageSchema } from '../accounts/schemas';
import { topicSchema } from '../learning-path/schemas';
import { indexSchema, MAX_TEXT_LENGTH, storableTextSchema } from '../request-schemas';
import { safetyCardSchema } from '../safety/schemas';
import { audioPathSchema } from '../speech/schemas';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

const stepSchema = z
  .object({
    index: z.int(),
    title: z.string(),
    narration: z.string(),
    explanation: z.string(),
    boardMarkup: z.string(),
    boardSvg: z.string().nullable(),
    boardDescription: z.string(),
    diagramSvg: z.string().nullable(),
    diagramDescription: z.string().nullable(),
    code: z
      .object({
        language: z.enum(CODE_LANGUAGES),
        currentLine: z.int().nullable(),
        trace: z
          .object({ columns: z.array(z.string()), rows: z.array(z.array(z.string())) })
          .nullable(),
      })
      .nullable(),
    verification: z.enum(VERIFICATIONS),
    canTryNextLine: z.boolean().describe('True when a line typed after this step can be checked.'),
    audioPath: audioPathSchema,
  })
  .meta({ id: 'Step' });
export type Step = z.infer<typeof stepSchema>;

export const sessionSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(SESSION_STATUSES),
    failureCode: z.enum(FAILURE_CODES).nullable(),
    canRetry: z.boolean(),
    language: z.enum(LANGUAGES),
    createdAt: z.date(),
    endedAt: z.date().nullable(),
    currentStep: z.int(),
    problem: z.object({
      text: z.string(),
      svg: z.string().nullable(),
      inputKind: z.enum(INPUT_KINDS),
      photoId: z.uuid().nullable(),
      pageIndex: z.int().nullable(),
    }),
    subject: z.enum(SUBJECT_IDS).nullable(),
    topics: z.array(topicSchema),
    practiceTopicId: z.string().nullable().describe('The topic for a similar practice problem.'),
    answer: z
      .object({
        values: z.array(z.string()),
        text: z.string(),
        svg: z.string().nullable(),
        checkText: z.string().nullable(),
        verification: z.enum(VERIFICATIONS),
      })
      .nullable(),
    steps: z.array(stepSchema),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const progressSchema = z.object({ currentStep: indexSchema });

export const historyQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  search: storableTextSchema.max(MAX_TEXT_LENGTH).optional(),
  subject: z.enum(SUBJECT_IDS).optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const childHistoryQuerySchema = historyQuerySchema.extend({
  language: languageSchema.optional().describe('For topic names. Defaults to the account’s.'),
});
export type ChildHistoryQuery = z.infer<typeof childHistoryQuerySchema>;

const sessionSummarySchema = z
  .object({
    id: z.uuid(),
    createdAt: z.date(),
    inputKind: z.enum(INPUT_KINDS),
    subject: z.enum(SUBJECT_IDS),
    problemText: z.string(),
    problemSvg: z.string().nullable(),
    answerText: z.string(),
    verification: z.enum(VERIFICATIONS),
    topics: z.array(topicSchema),
  })
  .meta({ id: 'SessionSummary' });

export const historyPageSchema = z.object({
  items: z.array(sessionSummarySchema),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

/** The first message that a client sends on a session's WebSocket. */
export const socketCredentialsSchema = z
  .object({ accessToken: z.string() })
  .meta({ id: 'SocketCredentials' });

export const sessionEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('step'), step: stepSchema, stepCount: z.int() }),
    z.object({ type: z.literal('safety'), safetyCard: safetyCardSchema }),
    z.object({ type: z.literal('done'), session: sessionSchema.omit({ steps: true }) }),
  ])
  .meta({ id: 'SessionEvent' });
export type SessionEvent = z.infer<typeof sessionEventSchema>;
