import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['Estimate 347 + 285 by rounding to the nearest ten', ['640']],
  ['Estimate the sum: 412 + 389', ['800']],
  ['Estimate the difference: 6,380 - 2,140', ['4300']],
  ['Estimate the product: 48 × 31', ['1500']],
  ['Estimate 1,790 ÷ 58', ['30']],
  ['Estimate 7/8 + 2 5/9', ['7/2']],
  ['Estimate, then find the exact value: 198 + 305', ['500', '503']],
  ['First estimate 52 × 19, then calculate', ['1000', '988']],
  ['Estima 412 + 389', ['800']],
  ['估算 48×31', ['1500']],
  ['आकलन कीजिए: 412 + 389', ['800']],
  ['Round 83 to the nearest 5', ['85']],
  ['Round 2.3 to the nearest 0.25', ['2.25']],
  ['Round 6.478 to the nearest tenth, hundredth and whole number', ['6.5', '6.48', '6']],
  ['Round 2.718281... to 3 decimal places', ['2.718']],
  ['Add and round to the nearest hundred: 1,240 + 3,125', ['4400']],
  ['A bike costs $1,849. Round the price to the nearest hundred dollars.', ['1800']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('clustering multiplies the numbers that round alike', () => {
  expect(getStepTitles('Use clustering to estimate 31 + 29 + 32 + 58')).toContain(
    'Group the equal numbers',
  );
});

test.each(['Round 2.718... to 3 decimal places', 'Round the numbers to the nearest ten: 14 + 14'])(
  '%s is unsupported',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each(['Estimate 1/3 × 2/7', 'Estimate 1/10 + 1/12'])('%s has no useful rounding', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['Add 4.38 + 3.21 and estimate the sum', 'Estimate: 7; Exact value: 7.59'],
  ['Multiply 29 × 41 and estimate the product', 'Estimate: 1200; Exact value: 1189'],
])('gives both results when both are asked for: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
