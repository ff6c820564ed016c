import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Round 4,678 to the nearest hundred', ['4700']],
  ['Round to the nearest ten: 386', ['390']],
  ['Round 95 to the nearest 10', ['100']],
  ['Round 2.995 to the nearest hundredth', ['3.00']],
  ['Round to the nearest tenth: 0.67', ['0.7']],
  ['Round -4.5 to the nearest whole number', ['-5']],
  ['Round 3.14159 to 2 decimal places', ['3.14']],
  ['Round 0.04567 to 2 significant figures', ['0.046']],
  ['Round 2/3 to the nearest tenth', ['0.7']],
  ['Redondea 4678 a la centena más cercana', ['4700']],
  ['把4678四舍五入到百位', ['4700']],
  ['4678 को निकटतम सौ तक पूर्णांकित कीजिए', ['4700']],
])('rounds: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['What is the value of the 7 in 4,738?', ['700']],
  ['Which digit is in the hundredths place of 4.738?', ['3']],
  ['Write 4,038 in expanded form', ['4000 + 30 + 8']],
  ['4 tens and 13 ones', ['53']],
  ['What number comes before 10?', ['9']],
])('uses place value: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['5 _ 7', ['5 < 7']],
  ['0.5 ○ 0.45', ['0.5 > 0.45']],
  ['Compare 3/4 and 2/3', ['3/4 > 2/3']],
  ['Which is greater, 3/4 or 0.7?', ['3/4']],
  ['Which is the smallest: 8, -2, 5', ['-2']],
  ['Order from least to greatest: 2/3, 0.6, 5/8', ['0.6', '5/8', '2/3']],
  ['3+4=8', ['false']],
  ['True or false: 5 < 7', ['true']],
])('compares: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['the sum of 5 and 3', ['8']],
  ['subtract 4 from 9', ['5']],
  ['5 less than 3', ['-2']],
  ['the quotient of 20 and 4', ['5']],
  ['half of 18', ['9']],
  ['3/4 of 20', ['15']],
  ['12 : 4', ['3']],
  ['$3.50 + $1.25', ['4.75']],
  ['opposite of -8', ['8']],
  ['reciprocal of 2 1/2', ['2/5']],
  ['比5多3的数', ['8']],
  ['9 में से 4 घटाइए', ['5']],
])('reads the word form: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  'Round 3.456 down to the nearest tenth',
  'What is the value of the 7 in 7,070?',
  'half of 18 + 2',
  '3 greater than 2',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('orders a root by its decimal approximation', () => {
  expect(getAnswerValues('Order from least to greatest: sqrt(7), 2.7, 5/2')).toEqual([
    '5/2',
    'sqrt(7)',
    '2.7',
  ]);
});

test('rounds each number of a list', () => {
  expect(getAnswerValues('Round the numbers to one decimal place: 4.27; 18.03')).toEqual([
    '4.3',
    '18.0',
  ]);
});

test.each([
  'Compare sqrt(2) and 1.414',
  'Perform the additions and round to the nearest hundred. 4120; 3675',
  'Round the sum of 2.34 and 6.78 to the nearest tenth',
  'Round your answer to the nearest tenth. What is the age of a tree whose height is 5 m?',
])('does not take its numbers for the answer: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('orders fractions that only spaces separate', () => {
  const text = String.raw`Order from greatest to least: $\frac{1}{3}\quad\frac{5}{4}\quad\frac{1}{2}$`;
  expect(getAnswerValues(text)).toEqual(['5/4', '1/2', '1/3']);
});

test('calculates beside a given related fact', () => {
  const text = 'Given that 12 × 35 = 420. Use this fact to calculate 1.2 × 0.35';
  expect(getAnswerValues(text)).toEqual(['0.42']);
});

test('refuses a given related fact that is false', () => {
  const text = 'Given that 12 × 35 = 400. Use this fact to calculate 1.2 × 0.35';
  expect(getSolveResult(text).status).not.toBe('solved');
});

test.each([
  ['Round 9.97 to 2 significant figures', '10'],
  ['Round 0.0997 to 2 significant figures', '0.10'],
])('counts significant digits after a carry: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Round to the indicated place value: 7,351; hundreds', '7400'],
  ['Replace the comma by the proper symbol, < or >: -2, -9', '−2 > −9'],
  ['Insert ≤ or ≥ in the space: -6 _ 1', '−6 ≤ 1'],
  ['Find the cube root of: 1,728', '12'],
  ['Find to three decimal places the square root of: 3', '1.732'],
  ['Find the absolute value of each number. -|-4|', '−4'],
])('reads a request that precedes its numbers: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each(['Round 345 to 0 significant figures', 'Find the square roots of: 49'])(
  'refuses another question with the same words: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each([
  ['Evaluate √500, giving your answer to 3 significant figures', '22.4'],
  ['Express 200 ÷ 3 as a decimal correct to 1 significant figure', '70'],
  ['Write 1/4 to 3 decimal places', '0.250'],
  ['1 ÷ 70000 as a decimal', '≈ 0.0000143'],
])('rounds to the requested precision: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Is 5/8 greater than 2/3?', 'No'],
  ['Is 0.09 less than 0.1?', 'Yes'],
])('answers a question about order: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Round to 1 significant figure and evaluate 44 × 24',
  'Find the greatest whole number: 2.5, 3, 7.5',
  'Compare 12 and 4 using division',
  'Calculate 2:30 × 2',
])('refuses a request that has a second reading: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
