import { z } from 'zod';
import { PATH_STATES } from '../../db/schema/learning-path';
import { languageSchema } from '../accounts/schemas';
import { topicSchema } from '../learning-path/schemas';

export const dashboardQuerySchema = z.object({
  weekOffset: z.coerce.number().int().min(0).max(1000).default(0).describe('1 is last week.'),
  language: languageSchema.optional().describe('For topic names. Defaults to the account’s.'),
});

export const dashboardSchema = z
  .object({
    solvedCount: z.int(),
    topicCount: z.int(),
    masteredCount: z.int(),
    today: z.iso.date().describe('Like every date here, in the account’s time zone.'),
    days: z
      .array(z.object({ date: z.iso.date(), solvedCount: z.int() }))
      .describe('Monday to Sunday.'),
    hasEarlierWeek: z.boolean(),
    topics: z
      .array(
        z.object({
          ...topicSchema.shape,
          solvedCount: z.int(),
          state: z.enum(PATH_STATES),
          practiceCorrect: z.int(),
        }),
      )
      .describe('Most solved first.'),
    safetyCardDates: z.array(z.iso.date()).describe('Distinct, newest first.'),
  })
  .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
