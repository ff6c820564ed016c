import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

describe('polynomial division', () => {
  it.each([
    ['(6x^3 - 9x) ÷ 3x', '2x² − 3'],
    ['(x^2 + 5x - 1) ÷ (x - 1)', 'x + 6 + 5/(x − 1)'],
    ['Divide x^4 - 1 by x^2 + 1', 'x² − 1'],
    ['Use synthetic division to divide x^3 - 8 by x - 2', 'x² + 2x + 4'],
    ['Use synthetic division: (4x^2 + 2) ÷ (2x - 1)', '2x + 1 + 3/(2x − 1)'],
    ['Find the remainder when x^3 + 4 is divided by x + 1', '3'],
  ])('divides: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it('uses the method that the problem names', () => {
    expect(getStepTitles('Use synthetic division: (x^2 - 1) ÷ (x - 1)')[0]).toBe(
      'Set up the synthetic division',
    );
  });

  it.each(['Use synthetic division: (x^3 + 1) ÷ (x^2 + 1)'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});
