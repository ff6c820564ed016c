import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('math anywhere in the request', () => {
  test.each([
    ['Solve the equation: 5i - 2 = 2i + 10', 'i = 4'],
    ['Solve the equation e/k = w for e', 'e = kw'],
    ['Solve ((x + 1)/x)^2 - 5((x + 1)/x) + 6 = 0', 'x = 1/2 or x = 1'],

    ['Solve 20x - 50y = 150 for y', 'y = 2x/5 − 3'],

    ['If 4x - 1 = 19, what is the value of 2x + 3?', '13'],
    ['The point (2, 11) lies on the graph of y = ax^2 + 3. Solve for a.', 'a = 2'],

    [
      'Use the method of extraction of roots to solve each of the equations. 3x^2 = 75',
      'x = −5 or x = 5',
    ],
    ['Solve 4x - 3 = 9 by any convenient technique, then state the solution set.', '{3}'],
    ['Solve for w P = 2l + 2w', 'w = (P − 2l)/2'],
    ['Solve T = a + b for a. Find the value of a when T = 31 and b = 12.', 'a = T − b; a = 19'],
    ['Solve the linear equation in two variables: y = 7x + 2, if x = 3', 'x = 3, y = 23'],
    ['Given g(t) = t^2 - 5t, solve g(t) = 6.', 't = −1 or t = 6'],
    ['f(x) = 3x - 1 and g(x) = x + 7. Solve f(x) = g(x).', 'x = 4'],
    ['Solve x - 2/x = 1, x ≠ 0', 'x = −1 or x = 2'],
    [
      'Write "identity", "contradiction" or "conditional", and solve: 3(m + 1) = 3m + 2',
      'No solution (a contradiction)',
    ],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('testing values and points', () => {
  test.each([
    ['Is the given value a solution to the equation? -x + 2 = -7; x = -5', 'No'],
    ['Is the given number a solution? x < 1 or x ≥ 4; x = 6', 'Yes'],

    ['Is (5, 3) a solution of p = q - 2?', 'Yes'],

    [
      'Determine whether the ordered pair is a solution to the inequality y > 2x - 3: (1, 4)',
      'Yes',
    ],
    ['Determine whether each number is a solution of the equation. 3k + 2 = 17 4', 'No'],
    ['Verify that the given value is a solution. 5n - 1 = 9, n = 2', 'Yes'],
    [
      'Which of the points are solutions of x + 2y = 7? (1, 3), (2, 2)',
      'x = 1, y = 3: Yes; x = 2, y = 2: No',
    ],
    ['Is (3, 8) on the graph of f(x) = x^2 - 1?', 'Yes'],
    ['Is 5 a solution of -1 < x - 2 < 3?', 'No'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('zeros of a function', () => {
  test.each([
    ['Find a quadratic equation with the following solutions: 2 ± √5', 'x² − 4x − 1 = 0'],

    [
      'Find the zeros of f(x) = (x + 4)^2 (x - 1)^3 and give the multiplicity of each.',
      'x = −4 (multiplicity 2), x = 1 (multiplicity 3)',
    ],
    [
      'Find the real zeros and factor the polynomial: x^3 - x^2 - 5x + 5, c = 1',
      'x = −√5 or x = 1 or x = √5; (x − 1)(x + √5)(x − √5)',
    ],
    ['List all possible rational zeros of f(x) = 3x^3 + x - 2', '±1, ±2, ±1/3, ±2/3'],
    ['Write a quadratic equation with solutions -4 and 2/3', '3x² + 10x − 8 = 0'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('questions about coefficients', () => {
  test.each([
    ['Complete the square. x^2 + 12x + ? = (x + ?)^2', '36; (x + 6)²'],

    ['Find k so that kx^2 - 4kx + 8 = 0 has equal roots', 'k = 2'],
    [
      'Write the equation in standard form and identify a, b, and c: 4x = 1 - 3x^2',
      '3x² + 4x − 1 = 0; a = 3, b = 4, c = −1',
    ],
    ['Find the value of c that completes the square: x^2 - 14x + c', '49'],
    ['Classify the equation by degree: xy + 3 = x', '2 (quadratic)'],

    [
      'Find the discriminant of 2x^2 + x - 3 = 0 and state how many real solutions there are.',
      '25; 2 real solutions',
    ],
    [
      'Use the discriminant to decide how many x-intercepts the graph of y = x^2 - 8x + 16 has.',
      '1 real solution',
    ],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('formulas that are quadratic in the unknown', () => {
  test.each([
    ['Solve 3y^2 = 3a^2 b^2 for y', 'y = −ab or y = ab'],

    ['Solve x^2 = 5ax - 6a^2', 'x = 3a or x = 2a'],

    ['Solve (x - a)^2 = b for x', 'x = −√b + a or x = √b + a'],
    ['Solve t^2 + kt = 3 for t', 't = (−k − √(k² + 12))/2 or t = (−k + √(k² + 12))/2'],
    ['Solve the formula p^2 + q^2 = w^2 for q', 'q = −√(w² − p²) or q = √(w² − p²)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test.each([
  ['es', 'Halla los ceros de f(x) = x^2 - 7x + 10', ['2', '5']],
  ['zh', '求函数 f(x) = x^2 - 7x + 10 的零点', ['2', '5']],
  ['hi', 'f(x) = x^2 - 7x + 10 के शून्यक ज्ञात कीजिए', ['2', '5']],
])('in %s: %s', (language, text, expected) => {
  expect(getAnswerValues(text, { language })).toEqual(expected);
});

test.each([
  'Find the difference of the solutions of x^2 - 5x + 6 = 0',
  'Find the extraneous solution of sqrt(x + 2) = x',
  'Do not solve 2x + 1 = 7',
  'Is x^2 + 6x + c a perfect square?',
  'Identify the most appropriate method to use to solve x^2 + 7x + 12 = 0',
  'Solve x^2 = 4, x ≠ 2',
  'Find the real zeros of x^3 - x^2 - 5x + 5, c = 2',
])('"%s" is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('from grade 9, an answer with no real solution names the complex ones', () => {
  expect(getSolution('Solve x^2 + 4x + 13 = 0', { grade: '9' }).answer.text).toBe(
    'No real solution (complex solutions: −2 − 3i, −2 + 3i)',
  );
});

test.each([
  ['What value of x makes 2x + 6 and 4x - 2 equal?', 'x = 4'],
  ['For what values of x is 2x + 6 less than 4x - 2?', 'x > 4'],
  ['Find the values of x for which 2x - 6 is negative', 'x < 3'],
])('a comparison in words is a statement: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['Solve by first multiplying both sides by the LCD: x/2 + 1/3 = 2', 'x = 10/3'],
  ['Solve A = lw for w, where l is the length and w is the width', 'w = A/l'],
  ['Is the value in brackets a solution or not? n + 5 = 9 (n = 4)', 'Yes'],
])('a way of working or a legend leaves the question unchanged: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([['Is x = 2 a solution of 1/(x - 2) = 3?', 'No']])(
  'a value that makes a denominator 0 is not a solution: %s',
  (text, expected) => {
    expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
  },
);

test.each([
  ['Expand the brackets and solve: 2(3x + 4) = 20', 'x = 2'],
  ['Solve by moving the constants to the right side: x + 4 = 9', 'x = 5'],
  ['Eliminate y and solve: 6x + y = 20; 2x - y = 4', 'x = 3, y = 2'],
])('intermediate work before or after "solve" is accepted: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['Find the number n such that 4(n + 3) = 2n', 'n = −6'],
  ['If 6t - 5 = 43, then t = ?', 't = 8'],
  ['Let f(x) = x^2 - 2x. Find all a such that f(a) = 8.', 'a = −2 or a = 4'],
  ['When is 6 - 2x negative?', 'x > 3'],
  ['Make x the subject of y = sqrt(x/(x + 1))', 'x = y²/(−y² + 1)'],
])('the unknown is named in words: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  'Solve x^2 = 4 by factoring and add the solutions',
  'Solve 2x = 8 and find the reciprocal',
  'What is the value of x if B(x) = 93?',
])('an operation on the solution is not intermediate work: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  'Remove the last term and solve 2x + 3 = 8',
  'Solve x^2 - 5x + 6 = 0 by factoring and write the sum of the roots',
  'Name the inverse to solve 2x = 8',
  'Is the solution of 2x + 1 > 8 an integer?',
])(
  'a changed equation, a step or a yes-or-no question is not answered with the solutions: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each([
  ['Use the substitution y = 2^x to solve 4^x - 5(2^x) + 4 = 0', 'x = 0 or x = 2'],
  [
    'Solve. If there is more than one solution, separate them with commas. x^2 = 16',
    'x = −4 or x = 4',
  ],
  ['Find all x ∈ R such that |x - 3| < 5', '−2 < x < 8'],
])('a hint or a remark on the format is accepted: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});
