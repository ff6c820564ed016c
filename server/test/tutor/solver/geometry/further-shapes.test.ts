import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the area of a regular octagon with side 5 and apothem 6', ['120']],
  ['Find the area of a regular hexagon with side 8 and apothem 7', ['168']],
  ['Find the perimeter of a pentagon with sides 2, 3, 3, 4 and 5', ['17']],
  ['Find the perimeter of a trapezoid with sides 4, 5, 5 and 10', ['24']],
  ['Find the area of a rhombus with side 7 and height 3', ['21']],
  ['Find the area of an isosceles triangle with base 6 and equal sides 5', ['12']],
  ['Find the diagonal of a box with dimensions 1, 2 and 2', ['3']],
  ['Find the lateral area of a cuboid 5 m long, 2 m wide and 3 m high', ['42']],
  ['Find the total surface area of a hemisphere of radius 1. Use π = 3.14', ['9.42']],
  ['Find the volume of a cone with base area 15 and height 4', ['20']],
  ['Find the volume of a triangular prism with base 3, height 4 and length 5', ['30']],
  ['Find the base area of a triangular prism with volume 40 and height 5', ['8']],
  [
    'A trapezium has area 30 and height 5, and one parallel side is 4. Find the other parallel side',
    ['8'],
  ],
  ['The shorter sides of a right triangle are 9 and 12. Find the longest side', ['15']],
  ['Use A = lw to find the area of a rectangle with length 3 and width 7', ['21']],
  ['Find the area of a quarter circle with radius 2. Use π = 3.14', ['3.14']],
  ['A rug is 4 m long and 3 m wide. Find its area', ['12']],
  ['Find the diagonal, to the nearest tenth, of a square with side 1', ['1.4']],
  ['In triangle PQR, ∠P = 50° and ∠R = 60°. Find ∠Q', ['70']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  'Use A = 2lw to find the area of a rectangle with length 3 and width 7',
  'Find the perimeter of a pentagon with sides 1, 1, 1, 1 and 9',
  'Find the area of a trapezoid with sides 4, 5, 5 and 10',
  'In triangle PQR, ∠P = 50° and ∠R = 60°. Find ∠S',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
