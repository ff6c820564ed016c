import { getTopic, TOPIC_IDS, type TopicId } from '../../tutor/topics/topic-catalog';

interface OrderedItem {
  topicId: TopicId;
  priority: number;
}

/** The highest starting grade level among the topic and its direct and indirect prerequisites. */
function getEntryLevel(topicId: TopicId, knownLevels: Map<TopicId, number>): number {
  const knownLevel = knownLevels.get(topicId);
  if (knownLevel !== undefined) return knownLevel;
  const { gradeBand, prerequisiteIds } = getTopic(topicId);
  const level = Math.max(
    gradeBand.min,
    ...prerequisiteIds.map((id) => getEntryLevel(id, knownLevels)),
  );
  knownLevels.set(topicId, level);
  return level;
}

// The catalog lists prerequisites first, no prerequisite has a higher entry level than its
// dependent, and the sort is stable, so the result is a topological order.
function createCurriculum(): TopicId[] {
  const levels = new Map<TopicId, number>();
  return TOPIC_IDS.toSorted(
    (left, right) => getEntryLevel(left, levels) - getEntryLevel(right, levels),
  );
}

const CURRICULUM = createCurriculum();

/** Sorts by descending `priority`, then by grade level, with each topic after its prerequisites. */
export function sortPathItems<Item extends OrderedItem>(items: readonly Item[]): Item[] {
  return items.toSorted(
    (left, right) =>
      right.priority - left.priority ||
      CURRICULUM.indexOf(left.topicId) - CURRICULUM.indexOf(right.topicId),
  );
}
