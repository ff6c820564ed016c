import { GRADES, LANGUAGES } from '../../../src/tutor/learner';
import {
  generateSolverPractice,
  listGeneratorTopicIds,
} from '../../../src/tutor/practice/generate-practice';
import { TOPICS, type Topic } from '../../../src/tutor/topics/topic-catalog';
import { getSolution } from './solver-helpers';

export const GENERATED_TOPICS = TOPICS.filter(({ id }) => listGeneratorTopicIds().includes(id));

/** Solves one generated problem per seed, cycling through the languages and the topic's grades. */
export function generateSolutions({ id: topicId, gradeBand }: Topic, seedCount: number) {
  const grades = GRADES.slice(gradeBand.min, gradeBand.max + 1);
  return Array.from({ length: seedCount }, (_item, seed) => {
    const learner = {
      language: LANGUAGES[seed % LANGUAGES.length],
      grade: grades[Math.floor(seed / LANGUAGES.length) % grades.length],
    };
    const { text } = generateSolverPractice({ topicId, seed, ...learner });
    return { text, language: learner.language, ...getSolution(text, learner) };
  });
}
