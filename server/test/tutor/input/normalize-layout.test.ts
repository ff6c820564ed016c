import { describe, expect, it } from 'vitest';
import { normalizeText } from '../../../src/tutor/input/normalize-text';

describe('normalizeText: textbook layouts', () => {
  it.each([
    [String.raw`$\$4.50 \div 3$`, '$4.50 ÷ 3'],
    [String.raw`$6\overline{)84}$`, '84 ÷ 6'],
    [String.raw`6\enclose{longdiv}{1,284}`, '1284 ÷ 6'],
    [String.raw`\log_{10}{7}`, 'log_10(7)'],
    [String.raw`\log_2{32}`, 'log_2(32)'],
    [String.raw`2x\operatorname{sech}x`, '2x sech x'],
    ['If$x=2$, find $5^2x{}$', 'If x=2, find 5^2 x'],
    ['3,125 × 1 000', '3.125 × 1000'],
    ['2,004 - 0,125', '2.004 - 0.125'],
    ['(0,3)^2', '(0.3)^2'],
    ['4,1; 4,25; 3,9', '4.1; 4.25; 3.9'],
    ['1,5 __ 1,45', '1.5 _ 1.45'],
    ['0.000 007 5', '0.0000075'],
    [String.raw`\left\{\begin{alignedat}{4} & a=1 \\ & b=2 \end{alignedat}\right.`, 'a=1; b=2'],
    [String.raw`|\begin{array}{cc} 1 & 2 \\ 3 & 4 \end{array}|`, 'det([[1, 2], [3, 4]])'],
    ['R12 500 - R2,40', 'R12500 - R2.40'],
    ['Round to the nearest whole number: 7,62', 'Round to the nearest whole number: 7.62'],
    ['2,500.5+(-1,200.1)', '2500.5+(-1200.1)'],
    ['$w=-3$ $-w^2$', 'w=-3; -w^2'],
    [String.raw`$a=1,~b=2$ $\sqrt{a+b}$`, 'a=1, b=2; sqrt(a+b)'],
    ['{}_6C_2', 'C(6, 2)'],
    ['root(x-8,3)', 'root(x-8,3)'],
    ['14\n9\n+ 3', '14 + 9 + 3'],
    [String.raw`\begin{alignedat}[t]{2} x+y&=1 \\ y&=2 \end{alignedat}`, 'x+y =1; y =2'],
    [
      String.raw`\left[\begin{array}{*{3}{r}} 1 && 2 \\ 3 && 4 \end{array}\right]`,
      '[[1, 2], [3, 4]]',
    ],
  ])('converts %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it.each(['0.33⅓', String.raw`4.1\frac{1}{2}`])(
    'rejects the fraction after a decimal in %s',
    (text) => {
      expect(() => normalizeText(text, 'en')).toThrow('follows a decimal');
    },
  );
});

describe('normalizeText: printed variants', () => {
  it.each([
    ["f\\,''(x)", "f''(x)"],
    ['$68^\\circ$F', '68°F'],
    ['$r$is 5', 'r is 5'],
    ['$\\sigma ^{2}$', 'σ^2'],
    ['45 ○ 54', '45 _ 54'],
    ['(f○g)(2)', '(f○g)(2)'],
    ['the $10^\\text{th}$ term', 'the 10th term'],
    ['Raise 2ab to the fourth power', 'Raise (2ab)^4'],
    ['⟨2t+1,3t⟩', '⟨2t+1,3t⟩'],
    ['$a.b.c$', 'a*b*c'],
    ['\\lim_{t\\nearrow 1}', 'lim_(t->1^-)'],
    ['\\int^4_{1} x', '∫_(1)^(4) x'],
    ['[[x+1,2],[3,2y]]', '[[x+1,2],[3,2y]]'],
    ['2x + 3x [2 marks]', '2x + 3x'],
    ['(6,210°)', '(6,210°)'],
    ['\\left[\\begin{array}{cc}1&2\\end {array}\\right]', '[[1, 2]]'],
    ['the vector \\binom{3}{-2}', 'the vector [[3], [-2]]'],
    ['a non-zero number', 'a non-zero number'],
    ['seventy-one hundred-thousandths', '(71/100000)'],
    ['Write 0.3⅔ as a fraction', 'Write (0.3 + (2/3)/10) as a fraction'],
  ])('reads %s as %s', (text, expected) => {
    expect(normalizeText(text, 'en')).toBe(expected);
  });

  it('rejects a spelled fraction directly after a number', () => {
    expect(() => normalizeText('ninety-one one hundred sevenths', 'en')).toThrow(
      expect.objectContaining({ reason: 'ambiguous_number' }),
    );
  });
});
