import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('an expression inside descriptive prose', () => {
  it.each([
    ['Carry out the multiplication and combine any like terms: 3(y + 7)', '3y + 21'],
    ['Write (2 + x)^2 as a polynomial.', 'x² + 4x + 4'],
    ['Use a suitable identity to factor the quantity a^2 - 49', '(a − 7)(a + 7)'],
    ['Simplify a + a by applying a property', '2a'],
    ['Factor the polynomial function p(x) = x^2 - 9', '(x − 3)(x + 3)'],
    ['Simplify (m^0)^-2, m ≠ 0', '1'],
    ['Use the power rule to simplify (3t(s - 1))^2', '9t²(s − 1)²'],
  ])('solves: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it.each([
    'Do not simplify 2x + 3x',
    'Determine if the quantity is an expression or an equation: 2x + 3x',
    'Now calculate the quantity 0.5 + 0.25 as a power',
    'Find the terms in the quantity 2x + 3x',
    'Find the base in the quantity (2x)^3',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('assumptions', () => {
  it.each([
    ['Assume each variable is nonnegative.', 'xy'],
    ['(All variables denote positive numbers.)', 'xy'],
    ['Assume x, y > 0.', 'xy'],
    ['where x > 0', 'x|y|'],
    ['Assume that variables can represent any real number.', '|xy|'],
    ['Assume that all exponents are positive integers.', '|xy|'],
  ])('√(x²y²) with "%s" is %s', (assumption, expected) => {
    expect(getSolution(`Simplify √(x^2y^2), ${assumption}`).answer.text).toBe(expected);
  });

  it('refuses an assumption of negative values', () => {
    const text = 'Simplify √(x^2). Assume all variables are negative.';
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('variable exponents', () => {
  it.each([
    ['(a^(2n)b^m)^(3r)', 'a^(6nr)b^(3mr)'],
    ['(x^a/y^b)^c', 'x^(ac)/y^(bc)'],
    ['5^x * 5^x', '5^(2x)'],
    ['(10^(x + 1) * 2^x)/(5^x * 4^x)', '10'],
    ['(3^x + 3^(x + 2))/3^x', '10'],
    ['(25^x - 1)/(5^x + 1)', '5^x − 1'],
  ])('%s is %s', (text, expected) => {
    expect(getSolution(`Simplify ${text}`).answer).toMatchObject({
      text: expected,
      verification: 'verified',
    });
  });
});
