import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('radicals, powers, logarithms and absolute values', () => {
  test.each([
    ['sqrt(x) < 2', '0 ≤ x < 4'],
    ['sqrt(x + 6) ≤ x', 'x ≥ 3'],
    ['2^x > 8', 'x > 3'],
    ['(1/2)^x > 4', 'x < −2'],
    ['log_3(x - 1) ≤ 2', '1 < x ≤ 10'],
    ['|x - 3| < |2x|', 'x < −3 or x > 1'],
    ['x|x + 1| ≥ 2', 'x ≥ 1'],
    ['x^6 - x^3 < 2', '−1 < x < ∛2'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('absolute values by cases', () => {
  test.each([
    ['|x - 1| + |x + 2| = 3', '−2 ≤ x ≤ 1'],
    ['|x - 1| + |x + 2| > 3', 'x < −2 or x > 1'],
    ['|2x - 4| = 2x - 4', 'x ≥ 2'],
    ['|x| + |x - 4| = |x - 1| + 6', 'x = −3 or x = 9'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('requests', () => {
  test.each([
    [
      'Solve for t and show the answer on a number line and in interval notation: 4 - 3t > 10',
      '(−∞, −2)',
    ],
    [
      'Given f(x) = (x - 1)/(x + 2), find the values of x that make the function less than or equal to 0',
      '(−2, 1]',
    ],
    ['Solve x^2 < 7. Round to one decimal place.', '−√7 < x < √7; −√7 ≈ −2.6, √7 ≈ 2.6'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('interval notation', () => {
  test.each([
    ['Write {x | x ≠ -1, 5} in interval notation', '(−∞, −1) ∪ (−1, 5) ∪ (5, ∞)'],
    ['Write the set in interval notation: {t : t ≥ 2}', '[2, ∞)'],
    ['Simplify (-2, 4] ∩ [1, 9)', '[1, 4]'],
    ['[0, 3) ∪ [3, 7]', '[0, 7]'],
    ['Write (-∞, 6] as an inequality', 'x ≤ 6'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test.each([
  ['es', 'Escribe [1, 4) como desigualdad', ['1 <= x < 4']],
  ['zh', '用不等式表示区间 [1, 4)', ['1 <= x < 4']],
  ['hi', '[1, 4) को असमिका के रूप में लिखिए', ['1 <= x < 4']],
])('in %s: %s', (language, text, expected) => {
  expect(getAnswerValues(text, { language })).toEqual(expected);
});

test.each(['sin(x) > 1/2', 'x = 3, x > 1'])('"%s" is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
