import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from './solver-helpers';

const LEARNER = { grade: '9' } as const;

test.each([
  'Solve the system:\n* 2x + y = 7\n* x - y = 2',
  'Solve the system: * 2x + y = 7 * x - y = 2',
  '• 2x + y = 7 • x - y = 2',
])('a bullet separates equations: %j', (text) => {
  expect(getAnswerValues(text, LEARNER)).toEqual(['3', '1']);
});

test('a sign that may be a bullet or a product is unsupported', () => {
  expect(getSolveResult('Solve: 2x + y = 7 * x - y = 2', LEARNER).status).toBe('unsupported');
});

test.each([
  String.raw`Simplify \vec{a} \cdot \vec{b} + \vec{a}`,
  String.raw`Simplify \vec a^2 / \vec a`,
  String.raw`Simplify \mathbf{a} \times \mathbf{b} + \mathbf{b} \times \mathbf{a}`,
])('a vector without components is not read as a number: %s', (text) => {
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});
