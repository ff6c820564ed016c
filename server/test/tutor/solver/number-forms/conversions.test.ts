import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Write 45% as a fraction and as a decimal', ['9/20', '0.45']],
  ['Convert each percent to a decimal: 6%, 52%, and 1.5%', ['0.06', '0.52', '0.015']],
  ['把0.2化成分数和百分数', ['1/5', '20']],
  ['Convert 2.45 to an improper fraction. Do not simplify your answer.', ['245/100']],
  ['Simplify by first converting the fraction into a terminating decimal: 3/8 + 1.2', ['1.575']],
  [String.raw`0.\overline{6} + 1/2`, ['7/6']],
  [String.raw`Convert 44.\overline{4}% to a fraction`, ['4/9']],
  ['Convert 2/7 to a three-place decimal', ['0.286']],
  ['Rewrite 1/4 and -5/6 with a common denominator', ['3/12', '-10/12']],
  ['Write 0.00042871 in scientific notation. Round to two decimal places.', ['4.29*10^(-4)']],
  ['Write 99960 in scientific notation. Round to two decimal places.', ['1*10^5']],
  ['Divide and write in scientific notation: (5 × 10^6)/(3 × 10^2)', ['1.67*10^4']],
  ['A lake has 4,200,000 fish. Write this number in scientific notation.', ['4.2*10^6']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('scales a fraction to a denominator given by name', () => {
  expect(getAnswerValues('Express 3/4 in twelfths')).toEqual(['9/12']);
});

test('approximates a root to five places when no precision is named', () => {
  expect(getAnswerValues('Approximate √11 as a decimal')).toEqual(['3.31662']);
});

test('writes a repeating decimal as a mixed number', () => {
  expect(getSolution('Write as a mixed number: 2.454545...').answer.text).toBe('2 5/11');
});

test.each([
  ['Expand 2/7 by 3', '6/21'],
  ['Simplify 24/36 by 4', '6/9'],
  ['Write 12/30 as a fraction with denominator 5', '2/5'],
  ['Simplify 3 4/6', '3 2/3'],
  ['Use a calculator to divide: 5 ÷ 8', '0.625'],
  ['Write 72,000 in standard form', '72000 = 7.2 × 10⁴'],
  ['Convert each percent to (a) a decimal (b) a fraction. 35%', '0.35; 7/20'],
])('writes the requested form: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find decimal notation. 7/20', '0.35'],
  ['What percentage is equivalent to 5/8?', '62.5%'],
  ['Convert to fractions: 2 1/2%', '1/40'],
  ['Write 0.8\\dot{3} as a fraction', '5/6'],
  ['Divide, and write the remainder as a fraction: 23 ÷ 4', '5 3/4'],
])('reads each name of a form: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([['Express 0.3 × 0.02 in standard form', '0.006 = 6 × 10⁻³']])(
  'shows both meanings of standard form: %s',
  (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  },
);

test.each([
  'Is 31.2 × 10^4 in scientific notation?',
  'Determine whether 0.5 × 10^2 is in scientific notation',
])('does not convert in answer to a yes-or-no question: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['Write the decimals as fractions. Reduce the fractions to lowest form. 0.8', '4/5'],
  ['Find the equivalent fraction of 2/7 having numerator 6', '6/21'],
])('reads a noun that names the result, or a given numerator: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test('marks a rounded coefficient as approximate', () => {
  const text = 'Divide and write in scientific notation: (2 × 10^7)/(3 × 10^2)';
  expect(getSolution(text).answer.text).toBe('≈ 6.67 × 10⁴');
});
