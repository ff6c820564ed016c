import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from './solver-helpers';

const LEARNER = { grade: '9' } as const;

function getAnswerText(text: string): string {
  return getSolution(text, LEARNER).answer.text;
}

describe('a question mark before the math', () => {
  it.each([
    ['Can you factor this? x^2 - 25', '(x − 5)(x + 5)'],
    ['Can you factor this ? x^2 - 25', '(x − 5)(x + 5)'],
    ['Can you factor this?x^2 - 25', '(x − 5)(x + 5)'],
    ['What is the degree? y^4 + 3y', '4'],
    ['Is this factored correctly? t^2 + 4t + 4 = (t + 2)^2', 'Yes'],
  ])('ends the sentence: %s', (text, expected) => {
    expect(getAnswerText(text)).toBe(expected);
  });

  it('is a blank before an operator', () => {
    expect(getAnswerText('Solve ? - 4 = 5')).toBe('□ = 9');
  });
});

it.each([
  ['Evaluate $y = \\frac{1}{3} x^2$ when $x = 6$', '12'],
  ['Evaluate s = 5 t^2 for t = 2', '20'],
])('a space after a coefficient does not end the formula: %s', (text, expected) => {
  expect(getAnswerText(text)).toBe(expected);
});

it.each([
  ['Find the square root of 36 + 64', '10'],
  ['Find the square root of $\\frac{1}{4} + 6$', '5/2'],
  ['Find the square root of $4+2\\sqrt{3}$', '√3 + 1'],
  ['Find the square root of $25 x^2$', '5|x|'],
  ['Find the square root of 1.21 × 10^4', '110'],
])('a requested root covers the whole operand: %s', (text, expected) => {
  expect(getAnswerText(text)).toBe(expected);
});

it.each([
  ['Convert y = x^2 + 4x + 1 from standard form to vertex form', 'y = (x + 2)² − 3'],
  ['Find log_b(√x/6) given log_b(x) ≈ 0.45, log_b(6) ≈ 0.5796', '−0.3546'],
  ['For what values of a will the roots of x^2 + ax + 4 = 0 be equal?', 'a = −4 or a = 4'],
  ['Classify the equation and then state the solution: 2x = 8', 'x = 4 (a conditional equation)'],
  ['Solve log_3(x) + log_3(x + 8) = 2', 'x = 1'],
  ['Multiply each: 2x(x + 3), 4(x - 1)', '(a) 2x² + 6x; (b) 4x − 4'],
  ['Solve using the inverse of a $2\\times 2$ matrix: x + y = 5; x - y = 1', 'x = 3, y = 2'],
  ['Find the component form of $\\vec{v}$ with magnitude 4 and direction angle 60°', '⟨2, 2√3⟩'],
])('answers what is requested: %s', (text, expected) => {
  expect(getAnswerText(text)).toBe(expected);
});

it.each([
  [
    'a form and a value',
    'Rewrite the sum as a product. Then evaluate numerically, rounded to four decimal places. sin(40°) + sin(10°)',
  ],
  ['two blanks', '4 × __ = __ × 8'],
  ['two blanks in a chain', '6 + 3 = __ + 2 = __'],
  ['letters as coefficients', 'Combine like terms: px^n + qx^n'],
  [
    'a condition on the roots',
    'Find the values of a for which all the roots of x^3 - 3x + a = 0 are real',
  ],
])('does not answer a request with %s', (_kind, text) => {
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});

it.each([
  ['an ambiguous radicand', 'What is the square root of 25 + 11?'],
  ['an ambiguous radicand', 'cube root of 8 plus 19'],
  ['an ambiguous radicand', '¿Cuál es la raíz cuadrada de 25 - 9?'],
  ['a heading with another root index', 'Find the cube root: sqrt(729)'],
  ['a heading with another root index', 'Find the square root: cbrt(729)'],
  ['a complex modulus', 'Solve z^2 + |z| = 0'],
  ['a value after a power', 'Write 3^2 * 3^3 as a single power, then find its value'],
  ['a follow-up without an equation', '(a) Factor x^2 - 7x + 12. (b) Solve it'],
  ['a follow-up without an equation', 'Factor x^2 - 7x + 12 and solve it'],
  ['a division without a reduced remainder', 'Divide a^2 + b^2 + 5 by a + b + 2'],
  ['a division without a reduced remainder', '(a^2 + b^2 + 5) ÷ (a + b + 2)'],
])('a request with %s is unsupported: %s', (_kind, text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

it('a sum of two roots in words is not ambiguous', () => {
  expect(getAnswerText('square root of 25 plus square root of 4')).toBe('7');
});

it.each([
  ['Write as a single power and evaluate: 3^2 * 3^2', '(i) 3⁴; (ii) 81'],
  ['Expresa como única potencia y calcula su valor: 5^4 : 5^2', '(i) 5²; (ii) 25'],
  ['Reduce a común denominador y ordena: 3/4, 1/6', '(i) 9/12, 2/12; (ii) 1/6, 3/4'],
])('a request for a form and a result gets both: %s', (text, expected) => {
  expect(getAnswerText(text)).toBe(expected);
});

it('logarithms of trigonometric values are condensed', () => {
  expect(getAnswerText('lg 40 + lg 5 + lg cos 60°')).toBe('2');
});
