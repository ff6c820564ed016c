import { expect, test } from 'vitest';
import { normalizeText } from '../../../src/tutor/input/normalize-text';
import { getAnswerValues, getSolveResult } from '../solver/solver-helpers';

test.each([
  ['a column in aligned', '$\\begin{aligned} & 41 \\\\ \\times & 0.5 \\end{aligned}$', '20.5'],
  ['lg', '$\\lg 4 + \\lg25$', '2'],
  ['tg', '$\\operatorname{tg} 45^\\circ$', '1'],
  ['a scripted combination', '$C_6^2$', '15'],
  ['a scripted permutation', '$A_6^2$', '30'],
  ['a permutation with a leading superscript', '${}^6P_2$', '30'],
  ['a base of one character', '$\\log_39$', '2'],
  ['a base of two unbraced digits', '$\\log_10 1000$', '3'],
  ['a product of powers of e', '$\\ln(e^3e^4)$', '7'],
  ['a fractional coefficient in an argument', '$\\cos\\frac{1}{3}\\pi$', '1/2'],
  ['a limit written with an equals sign', '$\\lim_{x = \\infty} 3/x$', '0'],
  ['a Greek variable of differentiation', '$\\frac{d}{d\\beta}(4\\beta)$', '4'],
  ['a spaced list of fractions', 'Find the LCD of $\\frac{1}{6} \\,\\quad \\frac{3}{4}$', '12'],
  ['a divisor with a coefficient', '12(y + 1) ÷ 3(y + 1)', '4'],
  ['a colon between monomials in Spanish', 'Simplifica 8x^2 : 2x^2', '4'],
  ['the root of a fraction in words', 'Find the square root of 4/9', '2/3'],
  ['the square of a fraction in words', 'What is 3/5 squared?', '9/25'],
  ['the square of a negative number in Chinese', '-4的平方是多少', '16'],
  ['a power inside an argument', '$\\ln{e}^3$', '3'],
  ['a side after a fraction', '$\\lim_{x \\to \\frac{1}{2}^-} 4x$', '2'],
  ['a spaced point as a product', 'Calcula (-2) . (-7)', '14'],
  ['a Spanish function name', 'Deriva y = senh x', 'cosh(x)'],
  ['a negative radicand without brackets', '∛-8 + 1', '-1'],
  ['an underlined digit', 'What is the value of the underlined digit? $7\\underline{2}5$', '20'],
  ['an underlined decimal place', 'Round to the underlined place: $1.\\underline{2}6$', '1.3'],
  ['the Spanish conjunction e', 'Evalúa x + y para x = 1 e y = 4', '5'],
  ['a full-width label after the instruction', '计算：（2）3×4', '12'],
  ['a label before a math span', 'Calculate: (3) $-20+3$', '-17'],
  ['a factor after the instruction', 'Multiply: (3)(5)', '15'],
  ['lg of a root', '$\\lg\\sqrt[3]{1000}$', '1'],
  ['a radicand of one character', '$(\\sqrt3i)^2$', '-3'],
  ['a decimal radicand beside another root', '(√0.5 + √2) * √2', '3'],
])('%s is read', (_name, text, expected) => {
  expect(getAnswerValues(text)).toEqual([expected]);
});

test.each([
  ['calculations that end with "="', '2+7= 4+4=', '2+7=; 4+4='],
  ['calculations that end with a blank', '2+7=_ 4+4=_', '2+7=_; 4+4=_'],
  ['adjacent inline spans', '\\(x-1\\) \\(x-4\\)', 'x-1 ; x-4'],
])('%s are separated', (_name, text, expected) => {
  expect(normalizeText(text, 'en')).toBe(expected);
});

test.each(['Resuelve para x: 2x+1=5', 'Simplifica la razón 6x : 9x', 'Simplify 6x : 9x'])(
  'the colon in "%s" is not a division',
  (text) => {
    expect(normalizeText(text, 'en')).toBe(text);
  },
);

test('a column after the bar of a matrix holds its constants', () => {
  const matrix = String.raw`\left[\begin{array}{ll}1 & 0 \\ 0 & 1\end{array}\right|`;
  const column = String.raw`\begin{array}{l}3 \\ -4\end{array}]`;
  expect(normalizeText(`${matrix} ${column}`, 'en')).toBe('[[1, 0], [0, 1]] | 3; -4');
});

test.each([
  ['a dash after a Hindi instruction', 'गुणा कीजिए - 32 × 4'],
  ['a bracketed coefficient of an angle', 'Differentiate cos(n + 1)x'],
])('%s has two readings and is not answered', (_name, text) => {
  expect(getSolveResult(text).status).not.toBe('solved');
});
