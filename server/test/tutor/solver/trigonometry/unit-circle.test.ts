import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the point on the unit circle that corresponds to t = π', ['-1', '0']],
  ['Use the coordinates on the unit circle to find sin(π/6)', ['1/2']],
  ['If 4 tan A = 3 and A is acute, find sin A', ['3/5']],
  ['Find arcsin(1) in both degrees and radians', ['pi/2', '90']],
  ['Find the value of the trig function at the real number t = π/3. cos(π/3)', ['1/2']],
  ['Evaluate log_4(cos(π/4))', ['-1/4']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  'Find the point on the unit circle that corresponds to t = 20°',
  'Find the point on the unit circle with x = 1/2',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
