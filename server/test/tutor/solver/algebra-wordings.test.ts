import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from './solver-helpers';

test.each([
  ['Find the place value of the given digit. 83,412 3', ['3000']],
  ['Round 74,310 to the nearest: ten thousand', ['70000']],
  ['Find two fractions equivalent to the given fraction. 2/7', ['4/14', '6/21']],
  ['Rewrite as equivalent fractions with the LCD: 2/9 and 5/6, LCD = 18', ['4/18', '15/18']],
  ['For the number 4/7 find the multiplicative inverse', ['7/4']],
  ['Convert to a percent. (Round to 1 decimal place if needed.) 2/3', ['66.7']],
  ['Divide. Round monetary answers to the nearest cent. 0.5 ÷ 4', ['0.125']],
  ['Simplify (2)(13,400)', ['26800']],
  ['Mulitply: 2/3 · 9/10', ['3/5']],
  ['Solve using a proportion: What is 15% of 60?', ['9']],
  ['Solve using a proportion: 12 is 30% of what number?', ['40']],
  ['Solve using a proportion: What percent of 80 is 10?', ['12.5']],
  ['One glass of milk contains 8 grams of protein. Convert this to milligrams.', ['8000']],
  ['Find the mode. Pets in one home: 1, 2, 2, 5', ['2']],
  ['Approximate the area of a circle with radius 10 ft. Use 3.14 for π', ['314']],
  ['Find the volume of the cube with the given side. 2 inches', ['8']],
  ['Write the rate as a fraction: 150 miles in 4 hours', ['75/2']],
  [
    'Solve by using methods of factoring, the square root principle, or the Quadratic Formula. x^2 - 7x + 10 = 0',
    ['2', '5'],
  ],
  ['Surface area of a cube with side 3 m', ['54']],
  ['Translate into an expression: six less than y', ['y - 6']],
  ['Translate into an algebraic expression: 3 times the sum of a and 4', ['3*(a + 4)']],
  ['Translate to an expression and simplify: the quotient of -56 and 8', ['-7']],
  ['Simplify the sum of 2 and -9, decreased by 5', ['-12']],
  ['Simplify 0 ÷ (t - 2/3), where t ≠ 2/3', ['0']],
  [String.raw`Simplify \sqrt[]{50}`, ['5*sqrt(2)']],
  ['Multiply using ⓐ the Distributive Property ⓑ the FOIL method (y+1)(y+9)', ['y^2 + 10*y + 9']],
  ['Find R(x) = f(x) + g(x) where f(x) and g(x) are given. f(x) = 2x, g(x) = x + 1', ['3*x + 1']],
  ['Use the formula I = Prt to find P when I = $90, r = 3%, t = 2 years', ['1500']],
  ['Find the minimum value of y = x^2 + 4x + 1', ['-3']],
  ['Find the maximum or minimum value of f(x) = -2x^2 + 4x + 5', ['7']],
  ['Solve. Use either substitution or elimination. x + y = 9; x - y = 1', ['5', '4']],
  ['Classify the system: x + y = 3; 2x + 2y = 7', ['0']],
  ['Classify the system: x + y = 3; x - y = 7', ['1']],
  ['Classify the system: x + y = 3; 2x + 2y = 6', ['Infinity']],
])('solves "%s"', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  'Translate into an expression: 3 times x more than 2',
  'Translate into an expression: the sum of n and a number',
  'Rewrite as equivalent fractions with the LCD: 2/9 and 5/6, LCD = 12',
  'Use the formula I = Prt to find P when I = $90, r = 3%, t = 2 months',
  'Find the minimum value of y = -x^2 + 4',
  'Find the mode. Frequency of each score: 1, 2, 2, 5',
  'Classify the system: y = x^2; y = 4',
])('does not support "%s"', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('starts a percent problem with the proportion when that method is named', () => {
  expect(getStepTitles('Solve using a proportion: What is 15% of 60?')[0]).toBe(
    'Write the percent proportion',
  );
});

test('excludes the pole from the interval where a function is at least 0', () => {
  const text =
    'Given the function R(x) = (x - 1)/(x - 6), find the values of x that make the function greater than or equal to 0';
  expect(getSolution(text).answer.text).toBe('(−∞, 1] ∪ (6, ∞)');
});

test('brackets a root that is named in words and in symbols', () => {
  const text = 'Estimate the square root √70 between two consecutive whole numbers';
  expect(getSolution(text).answer.text).toBe('8 < √70 < 9');
});
