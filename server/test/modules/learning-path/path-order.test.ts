import { expect, test } from 'vitest';
import { sortPathItems } from '../../../src/modules/learning-path/path-order';
import { TOPIC_IDS, TOPICS } from '../../../src/tutor/topics/topic-catalog';

const SORTED_IDS = sortPathItems(
  TOPIC_IDS.toReversed().map((topicId) => ({ topicId, priority: 0 })),
).map((item) => item.topicId);

test('every topic follows its prerequisites', () => {
  const misorderedTopics = TOPICS.filter(({ id, prerequisiteIds }) =>
    prerequisiteIds.some((other) => SORTED_IDS.indexOf(other) > SORTED_IDS.indexOf(id)),
  );
  expect(misorderedTopics).toEqual([]);
});

test('school science precedes college math', () => {
  expect(SORTED_IDS.indexOf('cells')).toBeLessThan(SORTED_IDS.indexOf('integrals'));
});
