import { expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

test('the root of a squared letter is not said to equal the letter', () => {
  const narrations = getSolution('Solve x^2 = k^2 for x').steps.map((step) => step.narration);
  expect(narrations).toContain('With both signs in front, √(k²) gives the same two values as k.');
});

test.each([
  ['Solve for x: x^2 - 6kx + 9k^2 = 0', 'x = 3k'],
  ['Solve for x: (x + a)^2 = x^2 + b', 'x = (b − a²)/(2a)'],
  ['Solve a + a + b = 90 for b', 'b = 90 − 2a'],
])('the degree in the unknown chooses the method: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});
