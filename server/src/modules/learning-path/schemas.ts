import { z } from 'zod';
import { PATH_STATES } from '../../db/schema/learning-path';
import { SUBJECT_IDS } from '../../tutor/solution';
import { isTopicId } from '../../tutor/topics/topic-catalog';

const MAX_ADDED_TOPIC_COUNT = 20;

export const topicIdSchema = z.string().refine(isTopicId, 'Topic id is not in the catalog.');

export const topicSchema = z
  .object({ id: z.string(), name: z.string(), subject: z.enum(SUBJECT_IDS) })
  .meta({ id: 'Topic' });
export type LocalizedTopic = z.infer<typeof topicSchema>;

const catalogItemSchema = z
  .object({
    topic: topicSchema,
    canPractice: z.boolean(),
    isAtGradeLevel: z.boolean().describe("Whether the topic's grade band includes the learner's."),
  })
  .meta({ id: 'CatalogItem' });
export type CatalogItem = z.infer<typeof catalogItemSchema>;

export const topicListSchema = z.object({ items: z.array(catalogItemSchema) });

export const pathItemSchema = z
  .object({
    topic: topicSchema,
    state: z.enum(PATH_STATES),
    practiceCorrect: z.int(),
    canPractice: z.boolean(),
  })
  .meta({ id: 'PathItem' });
export type PathItem = z.infer<typeof pathItemSchema>;

export const pathSchema = z
  .object({
    items: z.array(pathItemSchema),
    masteryTarget: z.int().describe('The number of correct answers that masters a topic.'),
  })
  .meta({ id: 'Path' });
export type Path = z.infer<typeof pathSchema>;

export const addTopicsSchema = z.object({
  topicIds: z.array(topicIdSchema).min(1).max(MAX_ADDED_TOPIC_COUNT),
});
