import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const COLLEGE = { grade: 'college' } as const;

test.each([
  ['Use geometry to evaluate ∫_(-1)^3 (2x - 1) dx', '4'],
  ['Use geometry to evaluate ∫_(-2)^3 (|x| - 1) dx', '3/2'],
  ['Interpret the integral as a signed area to evaluate ∫_1^4 2 dx', '6'],
  ['Use area formulas to find ∫_(-2)^0 (1 + sqrt(4 - x^2)) dx', '2 + π'],
  ['Use area formulas to find ∫_1^5 -sqrt(4 - (x - 3)^2) dx', '−2π'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text, COLLEGE).answer.text).toBe(expected);
});

test.each([
  'Use geometry to evaluate ∫_0^1 x^2 dx',
  'Use geometry to evaluate ∫_0^1 sqrt(4 - x^2) dx',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text, COLLEGE).status).toBe('unsupported');
});

test('a line that crosses the axis gives two triangles', () => {
  expect(
    getStepTitles('Use geometry to evaluate ∫_0^3 (x - 1) dx', COLLEGE).filter((title) =>
      title.includes('triangle'),
    ),
  ).toHaveLength(2);
});
