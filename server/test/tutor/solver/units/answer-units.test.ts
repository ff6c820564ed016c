import { expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

const LEARNER = { grade: '9' } as const;

test('a sum before a unit has brackets', () => {
  const { answer } = getSolution('Find the perimeter of a semicircle with radius 7 cm', LEARNER);
  expect(answer.text).toBe('P = (7π + 14) cm ≈ 35.99 cm');
});

test.each([
  ['Convert 100 days to weeks and days', '14 weeks 2 days'],
  ['Convert 8 days to weeks and days', '1 week 1 day'],
  ['3 days + 2 weeks', '17 days'],
])('a unit word agrees with its amount: %s', (text, expected) => {
  expect(getSolution(text, LEARNER).answer.text).toBe(expected);
});
