import { expect, test } from 'vitest';
import { removeMathDelimiters } from '../../../src/tutor/input/latex/math-spans';

test.each([
  ['two expressions', '$3!$ $(4-2)!$', '3!; (4-2)!'],
  ['a negated expression', '$3A$ $-B$', '3A; -B'],
  ['two equations', '$x+y=3$ $x-y=1$', 'x+y=3; x-y=1'],
  ['a given value and a negated expression', '$w=2$ $-w^2$', 'w=2; -w^2'],
])('adjacent spans with %s are separated', (_name, text, expected) => {
  expect(removeMathDelimiters(text)).toBe(expected);
});

test.each([
  ['a trailing relation', '$f(x)=$ $x^2$', 'f(x)= x^2'],
  ['a leading operator', '$x$ $+3$', 'x +3'],
  ['a prefix operator', '$\\int x$ $dx$', '\\int x dx'],
  ['a mixed number', '$2$ $\\frac{1}{2}$', '2 \\frac{1}{2}'],
  ['a unit', '$5$ $\\text{cm}$', '5 \\text{cm}'],
])('adjacent spans with %s stay joined', (_name, text, expected) => {
  expect(removeMathDelimiters(text)).toBe(expected);
});

test('a sum beside an operator word keeps its grouping', () => {
  expect(removeMathDelimiters('$x+1$ times $y$')).toBe('(x+1) times y');
});

test('a wide space separates the items of a list', () => {
  expect(removeMathDelimiters('$5 \\quad -2 \\quad 6$')).toBe('5; -2; 6');
});

test('a number after a bracket is a factor', () => {
  expect(removeMathDelimiters('$(x+6)7$')).toBe('(x+6)(7)');
});

test('a span of one command may stand before a number', () => {
  expect(removeMathDelimiters('10 cm $\\times$ 8 cm')).toBe('10 cm \\times 8 cm');
});

test('amounts keep their dollar signs', () => {
  expect(removeMathDelimiters('$5 and $6')).toBe('$5 and $6');
});
