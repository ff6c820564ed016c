import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the area of the shape with vertices (1, 1), (1, 4), (6, 4), (6, 1)', ['15']],
  ['Find the area of the quadrilateral with vertices (0, 0), (6, 0), (4, 3), (1, 3)', ['27/2']],
  ['Find the area of the triangle with vertices (1, 1), (4, 3), (2, 7)', ['8']],
  [
    'Find the area and the perimeter of the triangle with vertices (0, 0), (6, 0), (0, 8)',
    ['24', '24'],
  ],
  ['Find the area of a circle whose diameter has endpoints (1, 2) and (7, 10)', ['25*pi']],
  ['Halla el área del triángulo de vértices (0, 0), (4, 0) y (1, 3)', ['6']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  'Find the area of the triangle with vertices (0, 0), (1, 1), (2, 2)',
  'Find the area of the triangle with vertices (0, 0), (4, 0), (4, 3), (0, 3)',
  'Find the area of the quadrilateral with vertices (0, 0), (5, 1), (4, 4), (1, 3)',
  'Find the perimeter of the quadrilateral with vertices (0, 0), (4, 3), (4, 0), (0, 3)',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
