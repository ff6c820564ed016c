import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Calculate in columns: 87 - 19 - 46', '22'],
  ['Calculate in columns: 71 - 38 + 25', '58'],
  ['Calculate in columns: 14 × 23 + 108', '430'],
])('works a chain in columns: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['53 ÷ 6 = __ R __', '8 R 5'],
  ['Identify the remainder, if any. 745 ÷ 4', '186 R 1'],
  ['__ ÷ 7 = 6 R 3', '45'],
  ['45 ÷ __ = 6 R 3', '7'],
])('fills in the parts of a division: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['6 tens = __ ones', '60 ones'],
  ['213 = __ hundreds __ tens __ ones', '2 hundreds, 1 ten, 3 ones'],
  ['1 ten 7 ones = __ ones', '17 ones'],
  ['0.58 = __ tenths __ hundredths', '5 tenths, 8 hundredths'],
  ['How many tens are in 620?', '62 tens'],
  ['Write 5,030 in unit form', '5 thousands, 3 tens'],
  ['63 = 5 tens __ ones', '13 ones'],
  ['4 × 6 tens', '240'],
])('renames counts of place units: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Fill in the missing numbers: 6, 12, __, 24, __', '18, 30'],
  ['__, __, 31, 32', '29, 30'],
  ['__, 6, 12, 24, 48', '3'],
  ['Count back by 10s from 70 to 40', '70, 60, 50, 40'],
  ['What number comes between 39 and 41?', '40'],
])('fills in a counting pattern: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['56 is __ times as many as 8', '□ = 7'],
  ['__ is 100 less than 415', '315'],
  ['How many times larger is 6 × 10^5 than 3 × 10^3?', '200'],
])('reads a comparison sentence: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Fill in the blank with = or ≠. 2/3 __ 5/9', '2/3 ≠ 5/9'],
  ['Decide which symbol belongs between 7/4 and 1.7', '7/4 > 1.7'],
  ['Compare: 1/2, -3, 0.5', '−3 < 1/2 = 0.5'],
])('compares numbers: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Find the square root of 5476 by the division method', '74'],
  ['Find the square root of 10.24 by long division', '3.2'],
])('takes a square root by the division method: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test('the division method finds one digit of the root for each pair of digits', () => {
  const { steps } = getSolution('Find the square root of 5476 by the division method');
  expect(steps.map(({ title }) => title)).toEqual([
    'Pair the digits',
    'Find the first digit',
    'Subtract',
    'Find the next digit',
    'Subtract',
    'Read the root',
  ]);
});

test.each([
  ['Write 6 + 6 + 6 + 6 as a multiplication', '4 × 6 = 24'],
  ['Write 3 × 7 as repeated addition', '7 + 7 + 7 = 21'],
])('rewrites repeated addition: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Round each number to the nearest ten, then subtract: 83 - 28', 'Estimate: 50'],
  ['Estimate the product of 39 and 62', 'Estimate: 2400'],
])('estimates from rounded operands: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  'Calculate in columns: 25 - 40 + 70',
  'How many tens are in 627?',
  'How many ones are in 48?',
  'Fill in the missing numbers: 2, __, 8',
  'Count by 5s: 10, 20, 30, __',
  'Count by 4s from 10 to 20',
  '__ ÷ 3 = 6 R 5',
])('refuses a request with several readings or none: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['Write 2,060 in expanded form using powers of ten', '2 × 10³ + 6 × 10¹'],
  ['Write in standard form: (5 × 100) + (3 × 1/10)', '500.3'],
  ['Write the value of the hundreds digit. 7,745', '700 (hundreds)'],
  ['Round to the place of the tens digit: 386', '390'],
])('reads a request about place value: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Find the difference. Estimate to check. 715 - 392', 'Estimate: 300; Exact value: 323'],
])('gives the exact value when the estimate is a check: %s', (text, expected) => {
  expect(getSolution(text, { grade: '4' }).answer.text).toBe(expected);
});

test.each([
  ['Write the greatest 3-digit number using 2, 9, 5', '952'],
  ['Form the smallest number using the digits 6, 0, 3, 8', '3068'],
])('arranges digits into the greatest or smallest number: %s', (text, expected) => {
  expect(getSolution(text, { grade: '3' }).answer.text).toBe(expected);
});

test.each([['Is 2/5 more or less than 1/2?', '2/5 < 1/2']])(
  'answers a choice of relations with the true one: %s',
  (text, expected) => {
    expect(getSolution(text, { grade: '3' }).answer.text).toBe(expected);
  },
);
