import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ["f'(x) = 6x^2 - 1, f(1) = 4", 'f(x) = 2x³ − x + 3'],
  ['Solve the initial value problem dy/dt = cos t, y(0) = 2', 'y(t) = sin(t) + 2'],
  ["Find f if f''(x) = 6x, f'(0) = 1 and f(0) = 2", 'f(x) = x³ + x + 2'],
  ["Find f. f''(x) = 2, f(0) = 1, f(2) = 9", 'f(x) = x² + 2x + 1'],
  ['Solve (x^2 + 1) dy/dx = 1, y(0) = 3', 'y(x) = arctan(x) + 3'],
  ['Find the antiderivative of 2x that passes through (0, 1)', 'F(x) = x² + 1'],
  ["Find the general solution of y' = e^x", 'y(x) = e^x + C'],
  ["Halla f(x) si f'(x) = 2x y f(1) = 3", 'f(x) = x² + 2'],
  ["已知 f'(x) = 2x，且 f(1) = 3，求 f(x)", 'f(x) = x² + 2'],
  ["यदि f'(x) = 2x और f(1) = 3, तो f(x) ज्ञात कीजिए", 'f(x) = x² + 2'],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
});

test('the value of a general solution has no last constant', () => {
  expect(getAnswerValues("Find f if f''(x) = 6x")).toEqual(['x^3 + C*x']);
});

test.each([
  "y' = x y, y(0) = 1",
  "f'(x) = 2x, g(1) = 3",
  "f''(x) = 2, f(0) = 1",
  "f''(x) = 2, f'(0) = 1, f'(1) = 3",
  "f'(x) = 1/x, f(0) = 1 and f(1) = 2",
  "f'(x) = 2x, f(1) = 3. Find f(2)",
  "Solve x + y' = 2, y(0) = 1",
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
