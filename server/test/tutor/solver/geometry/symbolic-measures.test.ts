import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the volume of a cube with side 3x^2', '27x⁶'],
  ['Find the area of a rectangle with length x + 4 and width x - 1', 'x² + 3x − 4'],
  ['Find the area of a circle with radius 2a', '4πa²'],
  ['A square has side (y + 1) cm. Write an expression for its perimeter.', '(4y + 4) cm'],
])('finds a measure from lengths with variables: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Find the area of a rectangle with length 2x cm and width x ft',
  'Find the side of a square with area 9x^2',
])('refuses lengths in different units, or an indirect formula: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
