import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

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

test.each([
  ['Find the mean for the pulse of 4 runners. 60 64 70 66', 'Mean: 65'],
  [
    'For the population 1 1 5 5 compute the population standard deviation σ.',
    'Standard deviation (population): 2',
  ],
  [
    'We survey some pupils. Their answers were 2, 4, 6. What is the variance?',
    'Variance (sample): 4',
  ],
  [
    'The rods measure 12 cm, 15 cm, 11 cm. Find the highest and lowest values.',
    'Maximum: 15; Minimum: 11',
  ],
  ['Her bills were $10.50, $12 and $9.25. Find the mean.', 'Mean: $10.58'],
  [
    'Lengths are normally distributed with mean 20 cm and standard deviation 4 cm. Find the z-score of 26 cm.',
    '1.5',
  ],
  ['How many ways can a team of 2 be chosen from 7 players?', '21'],
])('reads the data of a story: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'The ages of 4 boys and girls are 3, 4, 6, 7. Find the mean age of the girls.',
  'Scores were 3, 4, 6. Then Ana scored 3 points. Find the mean.',
  'Find the geometric mean of 1, 2, 4',
  'Find the mean of the cubes of 3 numbers: 1, 2, 4',
  'The heights are 150 cm, 1.6 m, 145 cm. Find the mean.',
  'For the data 1, 2, 3, find the standard deviation of the mean',
  'How many ways can 3 officers be chosen from 10 people?',
  'Find the probability of at least 2 heads and a tail in 4 coin tosses',
])('refuses a story that selects or changes values: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  'The coach skips one time. Find the mean of 4, 6, 8, 9.',
  'The teacher forgives the poor mark. The marks were 4, 6, 8 and 9. Find the mean mark.',
])('refuses an introduction that singles out a value: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  'The teacher ignores the worst score. Find the mean of 4, 6, 8, 9.',
  'Judges cancel the extremes. The marks were 4, 6, 8, 9. Find the mean.',
  'Everyone gains a point. The marks were 4, 6, 8, 9. Find the mean.',
  'The ratio of the ages is 2, 3, 4. Find the mean age.',
  'The tallies for red, blue and green are 2, 3, 3. Find the mode.',
])('refuses a story with an unlisted verb or subject: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  'Three of the scores are 6, 8, 10. Find the mean.',
  'The scores are 2, 3, 7, x. Find the mean.',
  'The scores are 2, 3, 7, ... Find the mean.',
])('refuses a list that is only a part of the data: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('does not treat a survey of a whole group as a sample', () => {
  const text = 'A survey of all 3 workers gave 2, 4, 6. Find the variance.';
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('reads unlisted words that modify a noun or name its owner', () => {
  const text = 'The phone bills of 3 retired sailors were 20, 30, 70. Find the median.';
  expect(getAnswerValues(text)).toEqual(['30']);
});
