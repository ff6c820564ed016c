import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

test.each([
  'If sin A = 3/5 and sin B = 5/13, where B is acute and A is obtuse, find cos A',
  'If sin A = 3/5 and sin B = 5/13, where B is in quadrant I and A is in quadrant II, find cos A',
])('%s assigns each quadrant to its named angle', (text) => {
  expect(getSolution(text, LEARNER).answer.text).toBe('−4/5');
});

test.each([
  ['If cos x = 3/5 and x is in quadrant IV, find sin(x/2)', 'quadrant 2'],
  ['If cos x = 3/5 and -π/2 < x < 0, find sin(x/2)', 'quadrant 4'],
])('%s places the half angle in %s', (text, expected) => {
  expect(JSON.stringify(getSolution(text, LEARNER).steps)).toContain(`lies in ${expected}`);
});

test('a named half-angle formula that no step uses is noted', () => {
  const text = 'Find the exact value of sin 15° using a half-angle formula';
  expect(getStepTitles(text, LEARNER)).toContain('Note the method');
});

test.each([
  'If sin x = 1/2 and x is obtuse, find x and cos x',
  'If sin x = 1/2 and x is obtuse, find cos x and x',
])('%s is unsupported, since it asks for 2 results', (text) => {
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});
