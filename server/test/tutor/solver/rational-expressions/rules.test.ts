import { describe, expect, it } from 'vitest';
import { addRationalTerms } from '../../../../src/tutor/solver/rational-expressions/add-fractions';
import { cancelCommonFactors } from '../../../../src/tutor/solver/rational-expressions/reduce-fraction';
import { applyRuleOnce, getSolution, getSolveResult } from '../solver-helpers';

describe('rational expressions', () => {
  it.each([
    ['cancelCommonFactors', '(x^2-4)/(x^2+x-6)', '(x + 2)/(x + 3)', cancelCommonFactors],
    ['cancelCommonFactors', '(x-5)/(5-x)', '−1', cancelCommonFactors],
    ['cancelCommonFactors', '(x+2)/(x+3)', undefined, cancelCommonFactors],
    ['addRationalTerms', 'x/(x-2) - (x-1)/(x-2)', '1/(x − 2)', addRationalTerms],
    ['addRationalTerms', '1/x + 2/(x+1)', '(3x + 1)/(x(x + 1))', addRationalTerms],
  ])('%s rewrites %s as %s', (_name, text, expected, rule) => {
    expect(applyRuleOnce(rule, text).at(-1)).toBe(expected);
  });

  it.each([
    ['Simplify (x^2-4)/(x^2+x-6)', '(x + 2)/(x + 3)'],
    ['(x^2-9)/(4x) * (2x^2)/(x+3)', 'x(x − 3)/2'],
    ['(x^2-1)/(x+2) ÷ (x-1)/(2x+4)', '2(x + 1)'],
    ['(2y-2x)/(x-y) + (x-1)/(x+y)', '(−x − 2y − 1)/(x + y)'],
    ['3/(x^2-4) - 2/(2-x)', '(2x + 7)/((x − 2)(x + 2))'],
    ['(1/x + 1/2)/(1/x^2 - 1/4)', '−2x/(x − 2)'],
    ['Simplify using the LCD: (1/x + 1/2)/(1/x - 1/2)', '(2 + x)/(2 − x)'],
    ['Simplify and state the excluded values: (x^2-4)/(x^2+x-6)', '(x + 2)/(x + 3); x ≠ −3, x ≠ 2'],
    ['Determine the values for which the expression is undefined: 3/(x^2-9)', 'x = −3 or x = 3'],
    ['Find the LCD of 1/(x^2-1) and 2/(3x+3)', '3(x − 1)(x + 1)'],
  ])('simplifies: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it('excludes the zeros of a divisor as well as of the denominators', () => {
    expect(getSolution('1/x ÷ (x-1)/(x+2)').steps.at(-1)?.narration).toContain('−2, 0, 1');
  });

  it.each(['Simplify and state the excluded values: (2x^3-4)/(x^3-2)'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});
