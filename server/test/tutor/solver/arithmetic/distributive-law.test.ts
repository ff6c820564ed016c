import { expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

test.each([
  ['15 × (10 - 2)', '15 × 10 − 15 × 2'],
  ['47 × 99 + 47', '47 × (99 + 1)'],
  ['6 × 13 - 3 × 6', '6 × (13 − 3)'],
])('the distributive property first rewrites %s as %s', (calculation, expected) => {
  const { steps } = getSolution(`Calculate using the distributive property: ${calculation}`);
  expect(steps[0]?.boardText).toBe(expected);
});
