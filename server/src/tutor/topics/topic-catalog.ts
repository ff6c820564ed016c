import type { Localized } from '../learner';
import { SUBJECT_IDS, type Subject } from '../solution';
import { ADVANCED_MATH_TOPICS } from './data/advanced-math';
import { ALGEBRA_TOPICS } from './data/algebra';
import { ARITHMETIC_TOPICS } from './data/arithmetic';
import { COMPUTING_TOPICS } from './data/computing';
import { ENGINEERING_TOPICS } from './data/engineering';
import { GEOMETRY_TOPICS } from './data/geometry';
import { SCIENCE_TOPICS } from './data/science';
import type { TopicRow } from './topic-row';

const ROWS_BY_SUBJECT = {
  math: [...ARITHMETIC_TOPICS, ...ALGEBRA_TOPICS, ...GEOMETRY_TOPICS, ...ADVANCED_MATH_TOPICS],
  science: SCIENCE_TOPICS,
  engineering: ENGINEERING_TOPICS,
  cs: COMPUTING_TOPICS,
};

export type TopicId = (typeof ROWS_BY_SUBJECT)[Subject][number][0];

export interface Topic {
  id: TopicId;
  subject: Subject;
  /** Inclusive grade levels, as returned by `getGradeLevel`. */
  gradeBand: { min: number; max: number };
  prerequisiteIds: readonly TopicId[];
  name: Localized;
}

function createTopic(subject: Subject, row: TopicRow<TopicId>): Topic {
  const [id, min, max, prerequisiteIds, name] = row;
  return { id, subject, gradeBand: { min, max }, prerequisiteIds, name };
}

/** Every topic, listed after its prerequisites. */
export const TOPICS: readonly Topic[] = SUBJECT_IDS.flatMap((subject) =>
  ROWS_BY_SUBJECT[subject].map((row) => createTopic(subject, row)),
);

export const TOPIC_IDS: readonly TopicId[] = TOPICS.map((topic) => topic.id);

const TOPICS_BY_ID = new Map<string, Topic>(TOPICS.map((topic) => [topic.id, topic]));

export function isTopicId(id: string): id is TopicId {
  return TOPICS_BY_ID.has(id);
}

export function getTopic(id: TopicId): Topic {
  const topic = TOPICS_BY_ID.get(id);
  if (!topic) throw new Error(`Topic id "${id}" is not in the catalog.`);
  return topic;
}
