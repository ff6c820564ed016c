import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  [
    'A distribution has a mean of 40 and a standard deviation of 4. Find the z-scores for 36 and 50.',
    '−1; 2.5',
  ],
  ['Find the z-score if x = 19, the mean is 10, and the variance is 9', '3'],
  ['What value is 3 standard deviations below the mean if μ = 80 and σ = 6?', '62'],
  ['Find σ if x = 44, μ = 50, z = -1.5', '4'],
  ['Find the mean if x = 72, σ = 4 and z = 0.5', '70'],
  ['Suppose X ~ N(20, 4^2). Find the z-score of x = 26', '1.5'],
])('uses the z-score formula for any unknown: %s', (text, expected) => {
  expect(getSolution(text, { grade: '11' }).answer.text).toBe(expected);
});

test.each([
  ['Find the standard deviation if the variance is 81', '9'],
  ['The standard deviation of a sample is 1.5. What is the variance?', '2.25'],
])('converts between variance and standard deviation: %s', (text, expected) => {
  expect(getSolution(text, { grade: '11' }).answer.text).toBe(expected);
});

test.each([
  ['Compute b(1; 3, 0.2)', '0.384'],
  ['binomcdf(3, 0.5, 1)', '0.5'],
  ['Let Y be binomial with n = 4, q = 0.5. Find P(Y = 2)', '0.375'],
  ['Find the probability of 2 or more successes in 3 trials with p = 0.1', '0.028'],
])('reads other notations for a binomial probability: %s', (text, expected) => {
  expect(getSolution(text, { grade: '11' }).answer.text).toBe(expected);
});

test.each([
  ['Find the measures of central tendency: 2, 2, 8', 'Mean: 4; Median: 2; Mode: 2'],
  ['Find the min, median and max: 4, 9, 6', 'Minimum: 4; Median: 6; Maximum: 9'],
  [
    'For the following population of N = 3 scores: 2, 5, 8, calculate the variance.',
    'Variance (population): 6',
  ],
  ['Given x = {1, 5, 6}, find the mean', 'Mean: 4'],
  ['Find the weighted mean. Values: 60, 90. Weights: 2, 1', '70'],
  ['Find the mean of 10%, 14%, 21%', 'Mean: 15%'],
])('reads other names for statistics: %s', (text, expected) => {
  expect(getSolution(text, { grade: '11' }).answer.text).toBe(expected);
});

test.each([
  'Suppose X ~ N(20, 9). Find the z-score of x = 26',
  'Find σ if x = 44, μ = 50, z = 2',
  'For the following sample of n = 5 scores: 2, 5, 8, calculate the variance.',
])('refuses givens that do not fix the answer: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
