import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('parts of a polynomial', () => {
  it.each([
    [
      'Find the degree and leading coefficient of f(x) = 2 - x - 5x^3',
      'Degree: 3; Leading coefficient: −5',
    ],
    ['Is 3x^2 - 1 a monomial, binomial or trinomial?', 'Binomial'],
    ['List the terms in 6x^2 - x + 2', '6x², −x, 2'],
    ['Identify the like terms: y^2, 4x, 9, 2y^2, 1', 'y², 2y²; 9, 1'],
    ['Find the constant term of (x + 2)(x - 3)', '−6'],
    ['Find the coefficient of x in (x + 2)(x - 3)', '−1'],
    ['Determine the end behavior of f(x) = -x^3 + x', 'x → −∞: y → ∞, x → ∞: y → −∞'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    'Find the leading coefficient of 2x^2 + 3xy',
    'Find the degree of each term of x^2 + x',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('terms of a binomial power', () => {
  it.each([
    ['Find the third term of (x - 2y)^6', '60x⁴y²'],
    ['Find the coefficient of x^3 in the expansion of (x + 2)^7', '560'],
    ['Find the constant term in the expansion of (x^2 + 1/x)^6', '15'],
    ['Write the first three terms of (a + 1)^12', 'a¹² + 12a¹¹ + 66a¹⁰'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Find the ninth term of (x + 1)^3'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('division questions', () => {
  it.each([
    ['Is x - 3 a factor of x^3 - 27?', 'Yes'],
    ['Is x + 3 a factor of x^3 - 27?', 'No'],
    ['The product is 10x^2 - 5x and a factor is 5x. Find the other factor.', '2x − 1'],
    ['Find the missing factor: 8x^3 + 4x = 4x( ? )', '2x² + 1'],
    [
      'Use long division and write p(x) = d(x)q(x) + r(x): (x^2 + 3) ÷ (x - 1)',
      '(x − 1)(x + 1) + 4',
    ],
    ['Divide -12a^3 by -4a', '3a²'],
    ['Multiply 3x - 2 by -2 + x', '3x² − 8x + 4'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it('writes long division as a tableau', () => {
    const [, multiplication] = getSolution('Divide x^2 + 3 by x - 1').steps;
    expect(multiplication?.boardMarkup).toContain(
      String.raw`& x \\ \hline x - 1 & x^{2} &  & +3 \\  & \underline{-(\highlight{x^{2}}}`,
    );
  });
});

describe('common factors and denominators', () => {
  it.each([
    ['Find the GCF of x^2 - 1 and x^2 + 2x + 1', 'x + 1'],
    ['Find the LCM of x^2 - 1 and 2x + 2', '2(x − 1)(x + 1)'],
    ['Find the LCD of 1/(2x) + 3/(x^2 - x)', '2x(x − 1)'],
    ['Rewrite with the same denominator: 5/y, 1/(3y^2)', '15y/(3y²), 1/(3y²)'],
    ['Find the missing numerator: 3/(x + 1) = ?/(x^2 - 1)', '3x − 3'],
    ['For what values of x is the fraction undefined? 1/(x^2 - 4)', 'x = −2 or x = 2'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('remainders and factors', () => {
  it.each([
    ['Find the remainder when x^3 + 2x is divided by x^2 + 1', 'x'],
    ['Find the remainder when x^3 - ax^2 + 4x - a is divided by x - a', '3a'],
    ['Find k if x - 2 is a factor of x^2 + x + k', 'k = −6'],
    ['Is g(x) a factor of p(x)? p(x) = x^3 + 1, g(x) = x + 1', 'Yes'],
    ['Determine the missing factor: x^(2n) + x^n = x^n(?)', 'x^n + 1'],
    ['Classify the polynomial as linear, quadratic, or cubic: 2 - 3x^2 + x', 'Quadratic'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Give an example of a trinomial of degree 2'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('arithmetic by an identity', () => {
  it.each([
    ['Use a suitable identity to evaluate 98^2', '(100 − 2)²', '9604'],
    ['Calculate 53 × 47 using the difference of squares', '(50 + 3)(50 − 3)', '2491'],
    ['Evaluate by factoring: 61^2 - 59^2', '(61 − 59)(61 + 59)', '240'],
  ])('%s starts with %s', (text, firstLine, expected) => {
    const { steps, answer } = getSolution(text);
    expect([steps[0]?.boardText, answer.text]).toEqual([firstLine, expected]);
  });
});

describe('a factor named after its polynomial', () => {
  it.each([['For f(x) = x^3 - 8, determine if the binomial is a factor: x - 2', 'Yes']])(
    'answers: %s',
    (text, expected) => {
      expect(getSolution(text, LEARNER).answer.text).toBe(expected);
    },
  );
});

describe('the form of a division', () => {
  it.each([
    [
      'Find the remainder for the polynomial division, using the remainder theorem: (x^2 + 3x + 1) ÷ (x - 2)',
      '11',
    ],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});
