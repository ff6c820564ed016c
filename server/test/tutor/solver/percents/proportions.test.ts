import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['Find the missing numerator: 2/7 = ?/35', ['10']],
  ['Determine the missing denominator: 4/9 = 12/?', ['27']],
  ['Find the missing numerator: 6/8 = ?/20', ['15']],
  ['Express 15 minutes as a percentage of 2 hours', ['12.5']],
  ['Write 40 cm as a fraction of 2 m', ['1/5']],
  ['4 is to 10 as x is to 25', ['10']],
  ['3 cups are to 2 eggs as x cups are to 8 eggs', ['12']],
  ['Determine whether the proportion is true: 4/6 = 10/15', ['true']],
  ['Determine if the pairs of fractions are equivalent: 3/5, 8/15', ['false']],
  ['Write the proportion in fractional form: 2 is to 3 as 8 is to 12', ['2/3 == 8/12']],
  ['Write the rate as a fraction: 150 miles in 4 hours', ['75/2']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('a missing numerator with a whole multiplier is found by scaling', () => {
  expect(getStepTitles('Find the missing numerator: 2/7 = ?/35')).toEqual([
    'Find the multiplier',
    'Multiply top and bottom by 5',
  ]);
});

test('the lower unit price is the better buy', () => {
  expect(
    getSolution('Which is the better buy: 12 ounces for $3 or 20 ounces for $4?').answer.text,
  ).toBe('$0.25 per oz; $0.20 per oz (better buy)');
});

test.each([
  '3 cups are to 2 eggs as x eggs are to 8 cups',
  'Which is the better buy: 12 ounces for $3 or 2 pounds for $4?',
])('terms in different units are not compared: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['Write the sentence as a proportion: 2 is to 7 as 6 is to 21', '2/7 = 6/21'],
  ['Are the ratios 3:4 and 9:12 equivalent?', 'Yes'],
  ['Divide $70 in the ratio 2:5', '$20, $50'],
  ['Find the unit price: 7 oz for $2.99', '≈ $0.43 per oz'],
])('answers in the requested form: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Write 4:10 in the form 1:n', '1 : 2.5'],
  ['Find the ratio of 30 cm to 1.5 m', '1 : 5'],
  ['Convert each part of the ratio to a percent: 1 : 3', '25%; 75%'],
  ['Find the third proportional to 4 and 6', 'x = 9'],
  ['Split 240 g in the ratio 1:3', '60 g, 180 g'],
])('works with the terms of a ratio: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Simplify the ratio \\frac{1}{2}:\\frac{3}{4}', '2 : 3'],
  ['Write 20:35 in simplest form', '4 : 7'],
])('simplifies a ratio of typeset fractions: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
