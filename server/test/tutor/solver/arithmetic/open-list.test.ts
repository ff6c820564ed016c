import { expect, test } from 'vitest';
import { getSolveResult } from '../solver-helpers';

test.each([
  'Find the mean of 2, 3, 7, ...',
  'Find the sum of 1, 2, 3, ...',
  'Find the LCM of 2, 3, 4, ...',
])('refuses a list that ends in an ellipsis: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
