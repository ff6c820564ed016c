import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the area of a sector with radius 4 cm and central angle 90°', ['4*pi']],
  [
    'Find the length of the arc of a circle of radius 6 intercepted by a central angle of π/3',
    ['2*pi'],
  ],
  ['Find the central angle of a sector with radius 4 m and arc length 6 m', ['1.5']],
  ['Halla el área de un sector circular con radio 6 cm y ángulo central de 30°', ['3*pi']],
  ['扇形的半径为3，圆心角为120°，求弧长', ['2*pi']],
  ['Find the volume of a prism with base area 12 cm² and height 5 cm', ['60']],
  ['Find the area of a triangle with a = 13, b = 14 and c = 15', ['84']],
  ['Approximate the circumference of a circle with radius 10 cm', ['62.8']],
  ['Approximate the area of a circle with radius 7/2 m', ['77/2']],
  [
    'Nina sewed a rectangular blanket. The blanket is 6 feet long by 4 feet wide. What is the area of the blanket?',
    ['24'],
  ],
  ['Is a triangle with sides 9, 12 and 15 a right triangle?', ['true']],
  ['Do the lengths 4, 5, 7 form a right triangle?', ['false']],
  ['Find the complement and the supplement of 35°', ['55', '145']],
  ['Find the sum of the interior angles of a heptagon', ['900']],
  ['Find each interior angle of a regular polygon with 12 sides', ['150']],
  ['正五边形的每个外角是多少', ['72']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('an answer with π is followed by its approximation', () => {
  expect(getSolution('Area of a circle with radius 2 cm').answer.text).toBe(
    'A = 4π cm² ≈ 12.57 cm²',
  );
});

test.each([
  'A cup is a cylinder with radius 3 and height 5. Find its surface area.',
  'An orange sits in a cube with side 4. Find the volume of the orange.',
  'Find the area of the major sector with radius 4 and central angle 90°',
  'A half pipe is a cylinder with radius 2 m and height 5 m. Find its volume.',
  'A rectangular rug is 6 feet long by 4 feet wide. Find the area of the stain.',
  'An arc of a circle with radius 4 has a central angle of 90°. Find the area of the circle.',
  'Find the area of a sector with radius 4 and central angle 400°',
  'Find the complement of the supplement of 120°',
  'Find each interior angle of a hexagon',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  [
    'If the two legs of a right triangle measure 5 units and 12 units, then find the length of the hypotenuse',
    '13',
  ],
  ['Find the diagonal of a rectangle with dimensions √7 meters by 3 meters', '4'],
  ['Calculate the area of a 5-by-7-inch picture', '35'],
  [
    'Given the base and height of a triangle, calculate the area. (A=(1/2)bh) b=6 feet and h=5 feet',
    '15',
  ],
])('reads the measures of %s', (text, expected) => {
  expect(getAnswerValues(text)).toEqual([expected]);
});

test.each([
  ['Find the circumference of a circle of radius 21 cm (Take π = 22/7)', 'C = 132 cm'],
  ['Find the area in square feet of a rectangle with length 4 ft and width 9 in', 'A = 3 ft²'],
  ['The diagonals of a rhombus measure 6 cm and 8 cm. Find its perimeter.', 'P = 20 cm'],
  ['In triangle DEF, ∠E = 90°, DE = 9 and EF = 12. Find DF', 'c = 15'],
  [
    'A logo is shaped like a rhombus. The diagonals measure 4 cm and 5 cm. Find its area.',
    'A = 10 cm²',
  ],
  ['Is (7, 24, 25) a Pythagorean triple?', 'Yes'],
])('honors the stated value of π, unit and names: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Find the area and perimeter of a square that measures 8 cm',
  'Find the radius of a sphere with the volume of a sphere with radius 3',
  'In triangle DEF, ∠E = 90°, DE = 9 and EF = 12. Find EG',
])('refuses a size that has no clear name: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['A right cone has V = 12π and height 4. Find the radius.', 'r = 3'],
  ['Find the missing dimension. A sphere has SA = 64π. Find the radius.', 'r = 4'],
  ['Find the volume of each pyramid. Rectangular base, 3 cm × 4 cm, height 5 cm.', 'V = 20 cm³'],
  ['Find the volume of a sphere with radius 2.1 cm, taking π = 22/7.', 'V = 38.808 cm³'],
])('reads a solid with symbols or a separate base: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'A spherical dome has radius 3 m. Find the surface area.',
  'A truncated conical bucket has radius 3 cm and height 4 cm. Find the volume.',
  'A dozen square tiles have side 3 cm. Find the area.',
  'Tom enlarges a rectangular photo of length 4 cm and width 3 cm. Find the area.',
])('refuses a story with an unlisted word: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['A pyramid has volume 48 and a square base with side 6. Find the height.', 'h = 4'],
  ['A cone has height 4 and volume 12π. Find the radius of the base.', 'r = 3'],
  ['A square pyramid has height 4 and volume 48. Find the side length of its base.', 's = 6'],
])('reads a measure of the base: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
