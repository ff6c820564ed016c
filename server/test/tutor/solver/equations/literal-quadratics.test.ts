import { expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

test('the root of a squared letter is not said to equal the letter', () => {
  const narrations = getSolution('Solve x^2 = k^2 for x').steps.map((step) => step.narration);
  expect(narrations).toContain('With both signs in front, √(k²) gives the same two values as k.');
});
