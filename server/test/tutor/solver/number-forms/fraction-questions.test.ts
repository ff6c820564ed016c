import { expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

test.each([
  ['Write 18/3 as a whole number', '6'],
  ['Write 7/3 as a whole number', '2 1/3'],
  ['Decide if each fraction is equivalent to a whole number. 9/4', 'No'],
])('relates a fraction to whole numbers: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Find an equivalent fraction for 3/7', '6/14'],
  ['Which of these fractions are equivalent to 2/3? 4/6, 5/6, 6/9', '4/6, 6/9'],
  ['Write two ratios equivalent to 2:7', '4 : 14, 6 : 21'],
])('finds equivalent fractions and ratios: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Does 9/75 terminate or repeat?', 'Terminating'],
  ['Is 4/15 a terminating decimal?', 'No'],
])('tells whether a decimal ends: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Write 3/8 as a sum of unit fractions', '1/8 + 1/8 + 1/8'],
  ['Write the fraction as a division expression. 4/9', '4 ÷ 9'],
  ['Write 2 and 3/4 as a decimal', '2.75'],
])('writes a fraction in another way: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([['Fill in the blanks: 2/5 = __/10 = 8/__', '4, 20']])(
  'fills every blank of a chain of fractions: %s',
  (text, expected) => {
    expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
  },
);
