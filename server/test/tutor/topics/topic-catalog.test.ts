import { describe, expect, it } from 'vitest';
import { GRADES, getGradeLevel } from '../../../src/tutor/learner';
import { getStarterTopicIds } from '../../../src/tutor/topics/starter-topics';
import { getTopic, isTopicId, TOPIC_IDS, TOPICS } from '../../../src/tutor/topics/topic-catalog';

describe('topic catalog', () => {
  it('has unique ids', () => {
    expect(new Set(TOPIC_IDS).size).toBe(TOPIC_IDS.length);
  });

  it('lists every prerequisite before its topic, so none is missing or cyclic', () => {
    const invalidTopics = TOPICS.filter((topic, index) =>
      topic.prerequisiteIds.some((id) => !TOPIC_IDS.slice(0, index).includes(id)),
    );
    expect(invalidTopics).toEqual([]);
  });

  it('starts no topic in an earlier grade than its prerequisites', () => {
    const invalidTopics = TOPICS.filter((topic) =>
      topic.prerequisiteIds.some((id) => getTopic(id).gradeBand.min > topic.gradeBand.min),
    );
    expect(invalidTopics).toEqual([]);
  });

  it('rejects an unknown id', () => {
    expect(isTopicId('astrology')).toBe(false);
  });
});

describe('getStarterTopicIds', () => {
  it.each(GRADES.filter((grade) => grade !== 'adult'))('stays within grade %s', (grade) => {
    const gradeLevel = getGradeLevel(grade);
    const topicsOutsideBand = getStarterTopicIds(grade)
      .map(getTopic)
      .filter(({ gradeBand }) => gradeLevel < gradeBand.min || gradeLevel > gradeBand.max);
    expect(topicsOutsideBand).toEqual([]);
  });
});
