import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const COLLEGE = { grade: 'college' } as const;

test.each([
  ['Use 105° = 60° + 45° to find tan 105°', '−2 − √3'],
  ['Find the sine and cosine of 60°', 'sin(60°) = √3/2; cos(60°) = 1/2'],
  ['arcsin(sin 4)', 'π − 4'],
  ['arccos(cos(8π/7))', '6π/7'],
  ['arccos(sin(π/7))', '5π/14'],
  ['arccot(cot(-1))', 'π − 1'],
  ['arcsin(2/7) + arccos(2/7)', 'π/2'],
  ['sin^2(34°) + sin^2(56°)', '1'],
  ['sin 205°/cos 65°', '−1'],
  ['If sin x = 3/5, find cos x', '4/5 or −4/5'],
  ['If sin A = 3/5 and cos A = -4/5, find tan A', '−3/4'],
  ['Use a calculator to evaluate cos(5π/6)', '−√3/2 ≈ −0.8660'],
  ['Convert -π/8 to degrees', '−22.5°'],
  ["Convert 22°30' to radians", 'π/8 rad'],
  ['Write sin 70° as a function of an acute angle less than 45°', 'cos(20°)'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text, COLLEGE).answer.text).toBe(expected);
});

test.each([
  'If sin A = 3/5 and cos A = 1/2, find tan A',
  'If cos x = 1/2, find sin(x/2)',
  'Find the reference angle and the sine of 150°',
  'Use 105° = 60° + 30° to find tan 105°',
  'Write sin 20° as a function of an acute angle less than 45°',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text, COLLEGE).status).toBe('unsupported');
});
