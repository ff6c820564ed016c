import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('factoring', () => {
  it.each([
    ['Factor fully: 2x^3 - 18x', '2x(x − 3)(x + 3)'],
    ['Factor ab + 2a + 5b + 10', '(b + 2)(a + 5)'],
    ['Factor -3x^2 + 12x', '−3x(x − 4)'],
    ['Factor x^2 - 5x + 6', '(x − 2)(x − 3)'],
    ['Factor 6x^2 + x - 2', '(3x + 2)(2x − 1)'],
    ['Factor x^2 + xy - 12y^2', '(x + 4y)(x − 3y)'],
    ['Factor 9x^2 - 24x + 16', '(3x − 4)²'],
    ['Factor 9 - x^2', '(3 − x)(3 + x)'],
    ['Factor x^2 - 1/4', '(x − 1/2)(x + 1/2)'],
    ['Factor 8x^3 + 27', '(2x + 3)(4x² − 6x + 9)'],
    ['Factor x^3 - y^3', '(x − y)(x² + xy + y²)'],
    ['Factor x^4 - 5x^2 + 4', '(x − 1)(x + 1)(x − 2)(x + 2)'],
    ['Factor x^4 + 4', '(x² − 2x + 2)(x² + 2x + 2)'],
    ['Factor x^2 + 6x + 9 - y^2', '(x − y + 3)(x + y + 3)'],
    ['Factor x^3 - 6x^2 + 11x - 6', '(x − 1)(x − 2)(x − 3)'],
    ['Factor x(x + 2) + 3(x + 2)', '(x + 2)(x + 3)'],
    ['Factor x(x+1)^(-1/2) + 2(x+1)^(1/2)', '(x + 1)^(−1/2)(3x + 2)'],
    ['Factor x^2 + 2xy + y^2 + x + y', '(x + y)(x + y + 1)'],
    ['Factor x^2 - y^2 + x + y', '(x + y)(x − y + 1)'],
    ['Factor a^2 + 2ab + b^2 - x^2 + 2xy - y^2', '(a + b − x + y)(a + b + x − y)'],
    ['Factor x^2 + 4y^2 + z^2 + 4xy - 4yz - 2xz', '(x + 2y − z)²'],
    ['Factor x^5 - y^5', '(x − y)(x⁴ + x³y + x²y² + xy³ + y⁴)'],
    ['Factor (x + 1)^2 - 5(x + 1) + 6', '(x − 1)(x − 2)'],
    ['Factor (x + y)^3 - 8', '(x + y − 2)(x² + 2xy + y² + 2x + 2y + 4)'],
    ['Factor x^(2n) - 9', '(x^n − 3)(x^n + 3)'],
    ['Factor x^(2/3) - x^(1/3) - 6', '(x^(1/3) + 2)(x^(1/3) − 3)'],
    ['Factor x^-2 + 3x^-3', 'x⁻³(x + 3)'],
    ['Factor x^2 + x + 1', 'x² + x + 1 (prime)'],
    ['Factor x^4 + 1', 'x⁴ + 1 (prime)'],
    ['Factoriza x^2 - 49', '(x − 7)(x + 7)'],
    ['GCF of 12x^2y, 18xy^3', '6xy'],
    ['Find the GCF: 16y^{2},40y^{3}', '8y²'],
  ])('factors: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it('does not call (x² + x + 1)(x² + 2) prime when no technique finds its factors', () => {
    expect(getSolveResult('Factor x^4 + x^3 + 3x^2 + 2x + 2').status).toBe('unsupported');
  });
});
