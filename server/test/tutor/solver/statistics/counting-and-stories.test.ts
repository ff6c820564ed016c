import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

test.each([
  ['Evaluate C(6, 2) · C(3, 1)', ['45']],
  ['Evaluate P(5, 2) and C(5, 2)', ['20', '10']],
  ['Find the midrange of 3, 8, 12', ['7.5']],
  ['Find the weighted mean of 70, 90 with weights 1, 3', ['85']],
  [
    'Ravi timed 4 swimmers. Their times were 31, 35, 30 and 36. Find the mean time of the swimmers.',
    ['33'],
  ],
  ['How many distinct arrangements are there of the letters in the word PEPPER?', ['60']],
  ['In how many ways can 5 books be arranged on a shelf?', ['120']],
  ['4个人排成一排，有多少种排法', ['24']],
  ['How many subsets does the set {a, b, c, d, e} have?', ['32']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  'The weights are 4, 6, 8 and 9. Each is doubled. Find the mean weight.',
  'The scores were 4, 6, 8 and 9. Tom scored 10 points. Find the mean score.',
  'The scores were 4, 6, 8 and 9. The lowest is dropped. Find the mean score.',
  'The scores were 4, 6, 8 and 9. Find the mean of the even scores.',
  'In how many ways can 5 people be seated at a round table?',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
