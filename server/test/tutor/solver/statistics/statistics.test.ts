import fc from 'fast-check';
import { combinations, evaluate, mean, median, permutations, std } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the median of these quiz scores: 7, 3, 9, 4, 12, 8', ['7.5']],
  ['Find the range, mean and mode of 2, 3, 3, 7, 11', ['9', '5.2', '3']],
  ['mode of 1, 1, 2, 2, 3', ['1', '2']],
  ['mode of 1, 2, 3', []],
  ['mean of 1, 2, 4. Round to the nearest tenth', ['2.3']],
  ['The ages of the players are 12, 14, 13, 17. Find the mean age of the players.', ['14']],
  ['IQR of 1, 3, 5, 7, 9, 11, 13', ['8']],
  ['five-number summary of 1, 2, 4, 6, 8, 9', ['1', '2', '5', '8', '9']],
  ['mean absolute deviation of 2, 4, 6, 8', ['2']],
  ['Sample standard deviation of 2, 4, 4, 4, 5, 5, 7, 9', ['sqrt(32/7)']],
  ['population variance of 2, 4, 4, 4, 5, 5, 7, 9', ['4']],
  ['Halla la mediana de 7, 3 y 9', ['7']],
  ['求3、5、10的平均数', ['6']],
  ['3, 5 और 10 का माध्य ज्ञात कीजिए', ['6']],
])('describes the data: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  [
    'Find the value that has a z-score of -1.5 when the mean is 40 and the standard deviation is 6',
    ['31'],
  ],
  ['Halla x: z = 2, μ = 50, σ = 4', ['58']],
  ['求 x：z = 0.5, μ = 50, σ = 4', ['52']],
  ['z = -2, μ = 50, σ = 4, x ज्ञात कीजिए', ['42']],
])('finds the value that has a z-score: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['Find the z-score of 85 when the mean is 70 and the standard deviation is 10', ['1.5']],
  ['z-score: x = 62, μ = 70, σ = 8', ['-1']],
])('finds the z-score: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['10 choose 3', ['120']],
  ['10C3', ['120']],
  ['C(5, 0)', ['1']],
  ['P(5, 2)', ['20']],
  ['5!', ['120']],
  ['0!', ['1']],
  ['10!/(7!3!)', ['120']],
])('counts: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['Binomial probability with n = 10, p = 0.5, k = 3', ['0.1171875']],
  ['What is the probability of exactly 3 heads in 5 coin flips?', ['0.3125']],
  ['Probability of at least 1 success in 4 trials with p = 1/6', ['671/1296']],
  ['X ~ B(4, 0.5). Find P(X < 2)', ['0.3125']],
])('finds the binomial probability: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  'geometric mean of 4, 6 and 9',
  'mean of the squares of 1, 2, 3',
  'standard deviation of the mean of 1, 2, 3',
  'A score has a z-score of 2, the mean is 70 and the standard deviation is 10',
  'Find the value that has a z-score of 2 when the mean is 5 and the range is 9',
  'probability of 3 heads and 2 tails in 5 coin flips',
  'C(3, 5)',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('names the population formula when the problem names none', () => {
  expect(getSolution('standard deviation of 1, 3').answer.text).toBe(
    'Standard deviation (population): 1',
  );
});

test.each([
  ['mean', (values: number[]) => mean(values)],
  ['median', (values: number[]) => median(values)],
  ['sample standard deviation', (values: number[]) => std(values, 'unbiased')],
  ['population standard deviation', (values: number[]) => std(values, 'uncorrected')],
])('agrees with mathjs on the %s', (name, getExpected) => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -20, max: 99 }), { minLength: 2, maxLength: 12 }),
      (values) => {
        const [value] = getAnswerValues(`${name} of ${values.join(', ')}`);
        expect(evaluate(value)).toBeCloseTo(Number(getExpected(values)), 9);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

test('agrees with mathjs on combinations and permutations', () => {
  fc.assert(
    fc.property(fc.nat(8), fc.nat(8), (chosenCount, restCount) => {
      const itemCount = chosenCount + restCount;
      expect(getAnswerValues(`C(${itemCount}, ${chosenCount})`)).toEqual([
        String(combinations(itemCount, chosenCount)),
      ]);
      expect(getAnswerValues(`P(${itemCount}, ${chosenCount})`)).toEqual([
        String(permutations(itemCount, chosenCount)),
      ]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['X ~ B(4, 0.5). Find P(1 ≤ X < 3)', '0.625'],
  ['X is a binomial random variable with parameters n = 3 and p = 0.2. Find P(2)', '0.096'],
  [
    'Find the mean and standard deviation of a binomial distribution with n = 100 and p = 0.2',
    'Mean: 20; Standard deviation: 4',
  ],
])('reads a binomial request: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find the mean of the first 4 odd numbers', 'Mean: 4'],
  ['The mean of 4, x and 9 is 6. Find x.', 'x = 5'],
  ['Find s^2 for the sample 1, 3, 5', 'Variance (sample): 4'],
  ['Find the z-score of each value in the sample 2, 4, 6', '−1.00, 0.00, 1.00'],
  ['A die is rolled 2 times. Find the probability of exactly 2 sixes', '≈ 0.02778'],
])('reads described values and symbols: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find the median and the mean of 1, 2, 9', 'Median: 2; Mean: 4'],
  ['Find the greatest and the smallest numbers: 12, 40, 7', 'Maximum: 40; Minimum: 7'],
])('answers in the order of the request: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
