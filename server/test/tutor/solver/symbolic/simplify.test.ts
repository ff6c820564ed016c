import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatText } from '../../../../src/tutor/math/format-text';
import { MathError } from '../../../../src/tutor/math/math-error';
import { simplifyExpression } from '../../../../src/tutor/solver/symbolic/simplify';
import { evaluateNumeric } from '../../../../src/tutor/verifier/evaluate';
import { arbitraryFunction } from '../calculus/arbitrary-function';
import { parseText } from '../solver-helpers';

test.each([
  ['3(2x) + 0', '6x'],
  ['x(x + 1) - x', 'x²'],
  ['(1/2) x^(-1/2)', '1/(2√x)'],
  ['sqrt(12) + 1/sqrt(3)', '7√3/3'],
  ['1/(1 + sqrt(2))', '−1 + √2'],
  ['sqrt(x^2)', '|x|'],
  ['(x^2 - 1)/(x - 1)', 'x + 1'],
  ['sin(x)^2 + cos(x)^2', '1'],
  ['e^(2 ln(x))', 'x²'],
  ['ln(8) - ln(2)', '2 ln(2)'],
  ['cos(5π/6)', '−√3/2'],
  ['arctan(1)', 'π/4'],
  ['4.9(2t)', '9.8t'],
])('simplifies %s to %s', (text, expected) => {
  expect(formatText(simplifyExpression(parseText(text)))).toBe(expected);
});

test.each(['1/sin(π)', 'ln(0)', 'sqrt(-4)', 'arcsin(2)'])('rejects the undefined %s', (text) => {
  expect(() => simplifyExpression(parseText(text))).toThrow(MathError);
});

test('keeps the value of a function wherever it is defined', () => {
  const property = fc.property(
    arbitraryFunction,
    fc.constantFrom(-1.3, -0.4, 0.7, 1.9),
    (text, x) => {
      const expected = evaluateNumeric(parseText(text), { x });
      fc.pre(Math.abs(expected) < 1e6);
      const actual = evaluateNumeric(simplifyExpression(parseText(text)), { x });
      expect(actual).toBeCloseTo(expected, 5);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});
