import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Change the fraction percent to a decimal percent: 14 2/5 %', '14.4%'],
  ['Write 3/8% as a decimal percent', '0.375%'],
  ['Write 5/16 as a decimal percent', '31.25%'],
  ['Write 4/9% as a decimal percent. Round to the nearest hundredth.', '≈ 0.44%'],
  ['Write 0.12345 as a decimal percent. Round to the nearest tenth.', '≈ 12.3%'],
  ['Rewrite 7.25% as a fractional percent', '7 1/4%'],
  ['Write -4.5% as a percent in mixed number form', '−4 1/2%'],
  ['Convert 4/7 to a mixed number percentage', '57 1/7%'],
])('%s keeps the percent sign: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Write 1/4 % as a decimal', '0.0025'],
  ['Write -3/5% as a fraction', '−3/500'],
  ['Convert the decimal percent to a fraction: 62.5%', '5/8'],
  ['Convert to a decimal the percent 18%', '0.18'],
])('%s removes the percent sign: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test('reads a parenthesized percentage as the divisor', () => {
  expect(getSolution('Write 3/(4%) as a decimal').answer.text).toBe('75');
});

test.each([
  'Write 0.666... as a fraction percent',
  'Write the percent as a fraction percent: 2.5',
  'Write 2.55% as a fraction percent. Round to the nearest tenth.',
])('refuses %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
