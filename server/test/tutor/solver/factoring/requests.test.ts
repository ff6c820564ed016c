import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('taking out one factor', () => {
  it.each([
    ['Factor out the greatest common factor: 3x^3 - 27x', '3x(x² − 9)'],
    [
      'Factor out the greatest common factor, then factor completely: 3x^3 - 27x',
      '3x(x − 3)(x + 3)',
    ],
    ['Factor out the negative of the GCF: 4x - 12x^2', '−4x(3x − 1)'],
    ['Factor out -1: 7 - x', '−(x − 7)'],
    ['Factor out 2x from 4x^3 - 16x', '2x(2x² − 8)'],
    ['Complete each factored form. 10x^2 + 15x = 5x( )', '2x + 3'],
    ['Factor x^(-2) - 4', '−x⁻²(2x − 1)(2x + 1)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Factor out x^2 from x^3 + x', 'Complete the factored form: x^2 + 1 = (x + 1)(?)'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );
});

describe('factoring over the real and the complex numbers', () => {
  it.each([
    ['Factor into linear and irreducible quadratic factors: x^4 - 9', '(x − √3)(x + √3)(x² + 3)'],
    ['Factor x^2 - 2x - 1 over the reals', '(x − 1 − √2)(x − 1 + √2)'],
    ['Factor x^2 + 1 over the complex numbers', '(x − i)(x + i)'],
    ['Write as a product of linear factors: x^3 + 4x', 'x(x − 2i)(x + 2i)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Factor into linear and irreducible factors: x^4 - x^2 - 5'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );
});

describe('factoring in several variables', () => {
  it.each([
    ['Resolve into factors: x^2 + xy - 2y^2 + 4x + 5y + 3', '(x + 2y + 1)(x − y + 3)'],
    ['Factorise 8x^3 + y^3 + z^3 - 6xyz', '(2x + y + z)(4x² − 2xy − 2xz + y² − yz + z²)'],
    ['Collect the powers of x: ax^2 + bx - cx^2 - x', '(a − c)x² + (b − 1)x'],
    ['Find the GCF of 1.5(a + 2)^2 and 0.7(a + 2)', 'a + 2'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('other requests to factor', () => {
  it.each([
    ['Take out the highest common factor: 6pq - 8p^2', '2p(3q − 4p)'],
    ['Factor out the coefficient of the variable: x/4 - 2', '(1/4)(x − 8)'],
    ['Factor the monomial 12x^2y', '2 · 2 · 3 · x · x · y'],
    ['Given that x + 1 is a factor, factorise x^3 - 7x - 6 completely', '(x + 1)(x + 2)(x − 3)'],
    [
      'Subtract and leave the answer in factored form: 4/(x^2 - 1) - 2/(x + 1)',
      '−2(x − 3)/((x − 1)(x + 1))',
    ],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    'Given that x + 5 is a factor, factorise x^3 - 7x - 6',
    'Cancel the common factors: x^2 + 5x',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('the middle term of a perfect square', () => {
  it.each([
    ['Fill in the missing term to make a perfect square trinomial: x^2 + __ + 25', '10x, −10x'],
    ['Fill in the blank to make a perfect square, then factor it: 4x^2 - __ + 9', '12x; (2x − 3)²'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Fill in the blank to make a perfect square: x^2 + __ + 5'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
    },
  );
});

describe('words that ask for complete factoring', () => {
  it.each([
    ['Factor each trinomial with a GCF: 2x^2 + 10x + 12', '2(x + 3)(x + 2)'],
    ['Factor 3x^2 - 12, removing any common factor', '3(x − 2)(x + 2)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});
