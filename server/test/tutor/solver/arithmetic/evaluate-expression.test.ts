import fc from 'fast-check';
import { all, create } from 'mathjs';
import { expect, test } from 'vitest';
import { arithmeticText } from '../../math/arbitrary-expressions';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const exactMath = create(all, { number: 'Fraction' });

function getBoardTexts(text: string) {
  return getSolution(text).steps.map((step) => step.boardText);
}

test.each([
  ['12 ÷ 4 × 3', '9'],
  ['-3^2 + |2 - 9|', '-2'],
  ['(2)(3)+4', '10'],
  ['2^100', '1267650600228229401496703205376'],
  ['¾ + ⅙', '11/12'],
  ['3 1/2 + 2 3/4', '25/4'],
  ['-8 3/4 + 1', '-31/4'],
  ['1/3 + 0.5', '5/6'],
  ['0.1 + 0.2', '0.3'],
  ['2\\frac{1}{2} + 1', '7/2'],
])('%s equals %s', (text, expected) => {
  expect(getAnswerValues(text)).toEqual([expected]);
});

test('brackets come before multiplication', () => {
  expect(getBoardTexts('2 × 3 + (4 + 5)')).toEqual(['2 × 3 + 9', '6 + 9', '15']);
});

test('multiplication and division go from left to right', () => {
  expect(getBoardTexts('12 ÷ 4 × 3')).toEqual(['3 × 3', '9']);
});

test('a problem in mixed numbers is answered with a mixed number', () => {
  expect(getSolution('3 1/2 + 2 3/4').answer.text).toBe('6 1/4');
});

test.each([
  ['5/0', 'division_by_zero'],
  ['0/0', 'division_by_zero'],
  ['5 ÷ (3 - 3)', 'division_by_zero'],
  ['0^0', 'undefined_value'],
  ['9^9^9', 'too_large'],
  [Array(900).fill('1').join('+'), 'too_large'],
])('invalid case %# names its cause', (text, reason) => {
  expect(getSolveResult(text)).toEqual({ status: 'invalid', reason });
});

test('random expressions get verified steps and the value that mathjs computes', () => {
  fc.assert(
    fc.property(arithmeticText, (operand) => {
      const text = `${operand} + 1`;
      const result = getSolveResult(text);
      fc.pre(result.status !== 'invalid');
      const { answer } = getSolution(text);
      expect(answer.verification).toBe('verified');
      expect(exactMath.evaluate(answer.values[0]).toFraction()).toBe(
        exactMath.evaluate(text).toFraction(),
      );
    }),
    { seed: 3, numRuns: 400 },
  );
});
