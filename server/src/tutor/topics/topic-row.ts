import type { Localized } from '../learner';

/** One row of a topic table. Grade levels are those of `getGradeLevel`. */
export type TopicRow<Id extends string = string> = readonly [
  id: Id,
  minGradeLevel: number,
  maxGradeLevel: number,
  prerequisiteIds: readonly Id[],
  name: Localized,
];
