import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatAscii } from '../../../src/tutor/math/format-ascii';
import { MathError } from '../../../src/tutor/math/math-error';
import { parseLine } from '../../../src/tutor/math/parse';

function getErrorReason(text: string) {
  try {
    parseLine(text);
    return null;
  } catch (error) {
    if (error instanceof MathError) return error.reason;
    throw error;
  }
}

describe('parseLine', () => {
  test.each([
    ['3 1/2 + 1', '(7/2) + 1'],
    ['2/3 ÷ 4/9', '(2/3)/(4/9)'],
    ['2/3 / 4/9', '(2/3)/(4/9)'],
    ['12 ÷ 4 × 3', '12/4*3'],
    ['-3^2', '-3^2'],
    ['(-3)^2', '(-3)^2'],
    ['2^3^2', '2^(3^2)'],
    ['1/2x', '1/2*x'],
    ['6x^2/2x', '(6*x^2)/(2*x)'],
    ['3/4(x + 2)', '3/4*(x + 2)'],
    ['2X + x', '2*x + x'],
    ['2|x - 1||x|', '2*abs(x - 1)*abs(x)'],
    ['xsinx', 'x*sin(x)'],
    ['sin 2x cos x', 'sin(2*x)*cos(x)'],
    ['sin^2 x', '(sin(x))^2'],
    ['sin π/6', 'sin(pi/6)'],
    ['log(100)', 'log10(100)'],
    ['log_2 8', 'log(8, 2)'],
    ['e^2x', 'e^(2*x)'],
    ['(7)2', '7*(2)'],
    ['(x + 1)5x', '(x + 1)*(5)*x'],
    ['1/2 ÷ 6/3', '(1/2)/(6/3)'],
    ['N + 2n = 9', 'n + 2*n == 9'],
    ['J + j = 3, J - j = 1', 'J + j == 3 and J - j == 1'],
    ['cos 4 π x sin 2 π x', 'cos(4*pi*x)*sin(2*pi*x)'],
    ['sin ω t', 'sin(ω*t)'],
    ['sin 2 π/3', 'sin((2*pi)/3)'],
    ['cos x e^x', 'cos(x)*e^x'],
    ['3am + 6m + an + 2n', '3*a*m + 6*m + a*n + 2*n'],
    ['x2^x', 'x*(2^x)'],
    ['sin xe^x', 'sin(x)*e^x'],
    ['3e-4', '3*10^(-4)'],
    ['x = 2, x = 3', 'x == 2 or x == 3'],
    ['x + y = 3, x - y = 1', 'x + y == 3 and x - y == 1'],
    ['x = 1 ± 2', 'x == 1 + 2 or x == 1 - 2'],
    ['-1 < 2x ≤ 7', '-1 < 2*x <= 7'],
  ])('reads %s as %s', (text, expected) => {
    expect(formatAscii(parseLine(text))).toBe(expected);
  });

  test.each([
    ['2(x+', 'unclosed_bracket'],
    ['3 + 4)', 'unclosed_bracket'],
    ['|x - 1', 'unclosed_bracket'],
    ['3 +', 'unfinished_expression'],
    ['3 × × 4', 'unfinished_expression'],
    ['6 ÷ 2(1 + 2)', 'ambiguous_expression'],
    ['6/2(1 + 2)', 'ambiguous_expression'],
    ['1/x(x + 1)', 'ambiguous_expression'],
    ['x2 + 1', 'ambiguous_expression'],
    ['-30 ÷ (-5)(-2)', 'ambiguous_expression'],
    ['90 ÷ 15/3', 'ambiguous_expression'],
    ['[[x - 0.5]]', 'unsupported'],
    ['((d^(1/3))/(dx^(1/3))) (x)', 'unsupported'],
    ['sin x y', 'ambiguous_expression'],
    ['log 2 x', 'ambiguous_expression'],
    ['3km + 200m', 'unsupported'],
    ['log(2)8', 'ambiguous_expression'],
    ['(-3)2', 'ambiguous_expression'],
    ['3^2x', 'ambiguous_expression'],
    ['8^1/3', 'ambiguous_expression'],
    ['√2x', 'ambiguous_expression'],
    ['2 1/0', 'division_by_zero'],
    [`${'('.repeat(1000)}1${')'.repeat(1000)}`, 'too_large'],
    [`${'-'.repeat(1999)}1`, 'too_large'],
    [`${'√'.repeat(1999)}1`, 'too_large'],
    ['3 apples + 2 apples', 'unsupported'],
    ['2 m + 30 cm', 'unsupported'],
    ['cat + dog', 'unsupported'],
    ['constructor', 'unsupported'],
    ['f(2) + 1', 'unsupported'],
    ['3 4', 'unsupported'],
    ['1 = 2 = 3', 'unsupported'],
  ])('rejects case %# as expected', (text, reason) => {
    expect(getErrorReason(text)).toBe(reason);
  });

  test('throws only MathError on random token sequences', () => {
    const token = fc.constantFrom(
      ...'0 7 2.5 x e ( ) [ ] | + - × ÷ / ^ = < , ! % √ ∫ dx sin log _ lim -> ±'.split(' '),
      ' ',
    );
    fc.assert(
      fc.property(fc.array(token, { maxLength: 14 }), (tokens) => {
        expect(() => getErrorReason(tokens.join(''))).not.toThrow();
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});
