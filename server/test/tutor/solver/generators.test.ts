import { beforeAll, describe, expect, test } from 'vitest';
import { diagramSchema } from '../../../src/tutor/diagrams/diagram-schema';
import { generateSolutions, GENERATED_TOPICS } from './generated-solutions';

const SEED_COUNT = 24;

describe.each(GENERATED_TOPICS)('generated $id problems', (topic) => {
  let solutions;
  beforeAll(() => {
    solutions = generateSolutions(topic, SEED_COUNT);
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
