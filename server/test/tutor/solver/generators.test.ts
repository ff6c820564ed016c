import { beforeAll, describe, expect, test } from 'vitest';
import { diagramSchema } from '../../../src/tutor/diagrams/diagram-schema';
import { GRADES, LANGUAGES } from '../../../src/tutor/learner';
import {
  generateSolverPractice,
  hasGenerator,
} from '../../../src/tutor/practice/generate-practice';
import { TOPICS, type Topic } from '../../../src/tutor/topics/topic-catalog';
import { getSolution } from './solver-helpers';

const SEED_COUNT = 24;

function generateSolutions({ id: topicId, gradeBand }: Topic) {
  const grades = GRADES.slice(gradeBand.min, gradeBand.max + 1);
  return Array.from({ length: SEED_COUNT }, (_item, seed) => {
    const learner = {
      language: LANGUAGES[seed % LANGUAGES.length],
      grade: grades[Math.floor(seed / LANGUAGES.length) % grades.length],
    };
    const { text } = generateSolverPractice({ topicId, seed, ...learner });
    return { text, ...getSolution(text, learner) };
  });
}

describe.each(TOPICS.filter(({ id }) => hasGenerator(id)))('generated $id problems', (topic) => {
  let solutions;
  beforeAll(() => {
    solutions = generateSolutions(topic);
  });

  test('get a verified answer', () => {
    const unverified = solutions.filter(({ answer }) => answer.verification !== 'verified');
    expect(unverified.map(({ text }) => text)).toEqual([]);
  });

  test('get only diagrams within the bounds of the schema', () => {
    const invalid = solutions.filter(({ steps }) =>
      steps.some(({ diagram }) => diagram && !diagramSchema.safeParse(diagram).success),
    );
    expect(invalid.map(({ text }) => text)).toEqual([]);
  });

  test('vary enough for mastery', () => {
    expect(new Set(solutions.map(({ answer }) => answer.text)).size).toBeGreaterThan(1);
  });
});
