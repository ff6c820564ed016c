import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['Solve 2x + 3 = 8 as a decimal', 'x = 2.5'],
  ['Solve 3x = 10. Give a decimal approximation.', 'x = 10/3 (≈ 3.333)'],
  ['Solve 0.2x = 0.5 as a fraction', 'x = 5/2'],
  ['Solve 4x + 3 = 8. Write the answer as a mixed number.', 'x = 1 1/4'],
  ['Solve 4x < 7 as a decimal', 'x < 1.75'],
  ['Solve x + y = 1, x - y = 2. Write the answers as decimals.', 'x = 1.5, y = −0.5'],
  ['Solve 0.3x = 1', 'x = 10/3 (≈ 3.333)'],
  [
    'Solve 2^x = 7. Find the exact answer and then approximate it to two decimal places.',
    'x = ln(7)/ln(2); x ≈ 2.81',
  ],
])('numbers are written in the requested form: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find the rational solutions of x^3 - 2x = 0', 'x = 0'],
  ['Find the rational zeros of x^3 - x^2 - 5x + 5', 'x = 1'],
  ['Find the imaginary solutions of x^3 + 4x = 0', 'x = −2i or x = 2i'],
  ['Find the real and imaginary solutions of x^3 + 4x = 0', 'x = 0 or x = −2i or x = 2i'],
])('only the roots in the requested set are given: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Describe the nature of the roots of x^2 - 3x + 1 = 0', '2 real solutions (irrational)'],
  ['Identify a, b and c in 5x - 2 - 3x^2 = 0', 'a = −3, b = 5, c = −2'],
  ['The sum of two consecutive odd integers is 10. Find the integers.', 'No solution'],
  ['The sum of two consecutive whole numbers is 1. Find the numbers.', '0, 1'],
])('%s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test('a first number of the wrong sign is rejected in a step', () => {
  expect(
    getStepTitles('The product of two consecutive positive integers is 56. Find them.'),
  ).toContain('Reject a value');
});

test.each([
  'Decide whether the given values are solutions of the equation: 5x = 20; z = 3',
  'What is the LCD for solving 1/x + 1/2 = 1?',
  'Solve x^0 = 1',
])('"%s" is not answered with a list of solutions', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['Solve x^2 = 9, x > 0', 'x = 3'],
  ['Find the negative root of x^2 - x - 6 = 0', 'x = −2'],
  ['Find all solutions of x^4 = 16', 'x = −2 or x = 2 or x = −2i or x = 2i'],
])('a condition selects the roots: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['How many solutions does 2x + 3 = 2x + 5 have?', 'No solution'],
  ['How many solutions does 2x + 4 = 2(x + 2) have?', 'Infinitely many solutions'],
  [
    'Does 2x = 6 have one solution, no solution, or infinitely many solutions?',
    '1 real solution: x = 3',
  ],
])('a linear equation is classified by its number of solutions: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['Complete the square: x^2 + 6x', '9; (x + 3)²'],
  ['Complete the square: 2x^2 - 8x + 3', '2(x − 2)² − 5'],
  ['Write x^2 + 6x + 2 in the form (x + a)^2 + b', '(x + 3)² − 7'],
])('a square is completed: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  [
    'Solve 4x^2 + 9x + 1 = 0, giving your answers to 3 significant figures',
    'x ≈ −2.13 or x ≈ −0.117',
  ],
  ['Solve 1000x = 9996 to 3 s.f.', 'x ≈ 10.0'],
])('roots are rounded to significant figures: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['Find the discriminant and solve x^2 - 5x + 6 = 0', 'x = 2 or x = 3; D: 1'],
  ['Write an equation: three less than twice a number is 11', '2n − 3 = 11'],
  ['Solve 2x + 1 > 5. Write the answer in set-builder notation.', '{x | x > 2}'],
  ['Solve ln x = 2. Give a decimal answer.', 'x = e² (≈ 7.389)'],
])('the answer has each part and the notation that is asked for: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([['Assume all variables are nonzero. Solve x^2 = 5x.', 'x = 5']])(
  'a nonzero variable excludes the root 0: %s',
  (text, expected) => {
    expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
  },
);

test('a rounded endpoint stands beside the exact solution set', () => {
  expect(getSolution('Solve 3x < 10. Round to the nearest whole number.').answer.text).toBe(
    'x < 10/3; 10/3 ≈ 3',
  );
});

test.each([
  ['Find the missing term of the perfect square trinomial x^2 + 10x + __', '25'],
  ['Find c so that x^2 - 8x + c is a perfect square trinomial', '16'],
])('the constant of a perfect square is found: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test('a value of the variable is not answered with the constant of a perfect square', () => {
  expect(getSolveResult('Find x such that x^2 + 6x is a perfect square').status).toBe(
    'unsupported',
  );
});
