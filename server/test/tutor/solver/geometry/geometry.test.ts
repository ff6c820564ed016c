import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('measures', () => {
  test.each([
    ['Area of a circle with radius 5 cm', 'A = 25π cm² ≈ 78.54 cm²'],
    ['circumference of a 6 inch diameter circle', 'C = 6π in ≈ 18.85 in'],
    ['Find the circumference of a circle with radius 7 cm. Use π = 22/7', 'C = 44 cm'],
    [
      'Find the area of a circle with diameter 10 m. Round to the nearest tenth.',
      'A = 25π m² ≈ 78.5 m²',
    ],
    ['Find the radius of a circle with area 25π', 'r = 5'],
    ['area of a rectangle 12 m long and 5 m wide', 'A = 60 m²'],
    ['area of a rectangle with length 2 m and width 50 cm', 'A = 10000 cm²'],
    ['Find the area and perimeter of a rectangle with length 8 and width 3', 'A = 24, P = 22'],
    [
      'The perimeter of a rectangle is 80 ft and its width is 25 ft. What is the length?',
      'l = 15 ft',
    ],
    ['The area of a square is 49 cm². Find its perimeter.', 'P = 28 cm'],
    ['Find the area of a triangle with sides 13, 14 and 15', 'A = 84'],
    ['area of a trapezoid with bases 7 and 16 yards and height 14 yards', 'A = 161 yd²'],
    ['What is the volume of a 3 cm x 4 cm x 5 cm box?', 'V = 60 cm³'],
    ['Volume of a cone with diameter 6 m and height 4 m. Use 3.14 for pi.', 'V = 37.68 m³'],
    ['surface area of a cone with radius 3 and height 4', 'S = 24π ≈ 75.40'],
    ['Find the hypotenuse of a right triangle with legs 6 and 8', 'c = 10'],
    ['A right triangle has hypotenuse 13 and one leg 5. Find the other leg.', 'b = 12'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each([
    ['es', 'Área de un círculo de radio 5 cm'],
    ['zh', '求半径为5 cm的圆的面积'],
    ['hi', '5 cm त्रिज्या वाले वृत्त का क्षेत्रफल'],
  ])('are read in %s', (language, text) => {
    expect(getAnswerValues(text, { language })).toEqual(['25*pi']);
  });

  test('the figure is labelled with the given measures', () => {
    const [{ diagram }] = getSolution('area of a rectangle 12 m long and 5 m wide').steps;
    expect(diagram.figure).toMatchObject({ width: { label: '12 m' }, height: { label: '5 m' } });
  });

  test.each([
    'perimeter of a triangle with sides 1, 2 and 9',
    'A right triangle has hypotenuse 3 and one leg 5. Find the other leg.',
    'A right triangle has sides 3 and 5. Find the third side.',
    'Find the height of a triangle with sides 13, 14 and 15',
    'perimeter of a square of 5 cm side',
    'area of a circle with radius -3',
    'area of a circle with radius 3 kg',
    'area of a circle with radius 3 and height 4',
    'surface area of a cylindrical pool with radius 3 and height 1',
  ])('"%s" is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });

  test.each([
    ['area of a triangle with base {a} and height {b}', (a, b) => (a * b) / 2],
    ['hypotenuse of a right triangle with legs {a} and {b}', Math.hypot],
    [
      'surface area of a cylinder with radius {a} and height {b}',
      (a, b) => 2 * Math.PI * a * (a + b),
    ],
    [
      'volume of a cone with radius {a} and height {b}, use π = 3.14',
      (a, b) => (3.14 * a * a * b) / 3,
    ],
    ['height of a cylinder with volume {a} and radius {b}', (a, b) => a / (Math.PI * b * b)],
    ['height of a triangle with area {a} and base {b}', (a, b) => (2 * a) / b],
  ])('%s is right for any decimals', (template, compute) => {
    const size = fc.integer({ min: 1, max: 200 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(size, size, (a, b) => {
        const [value] = getAnswerValues(template.replace('{a}', a).replace('{b}', b));
        expect(evaluate(value)).toBeCloseTo(compute(a, b), 6);
      }),
      { seed: 5, numRuns: 30 },
    );
  });
});

describe('angles', () => {
  test.each([
    ['Two angles of a triangle are 50° and 60°. Find the third angle.', '70'],
    ['One angle of a right triangle is 33 degrees. Find the other acute angle.', '57'],
    ['What is the supplement of a 48° angle?', '132'],
    ['Find the complement of 25.5°', '64.5'],
  ])('%s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual([expected]);
  });

  test.each(['complement of 120°', 'Two sides of a triangle are 30 and 40. Find the third angle.'])(
    '"%s" is unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});

test.each([
  ['A sphere has radius 10 cm. Calculate its volume to 3 significant figures.', 'V ≈ 4190 cm³'],
  [
    'Find the area of a circle with radius 5 inches, to the nearest square inch.',
    'A = 25π in² ≈ 79 in²',
  ],
  ['A cylinder has volume 36π and radius 3. What is its height?', 'h = 4'],
  ['Find the volume of a cuboid of dimensions 2 cm × 3 cm × 4 cm.', 'V = 24 cm³'],
])('reads a precision, a multiple of π or a list of dimensions: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find the perimeter of a quadrilateral with sides 2, 3, 4 and 5', 'P = 14'],
  ['Find the lateral surface area of a cube of edge 3 cm', 'L = 36 cm²'],
  ['Find the volume of a pyramid whose base is 2 m by 6 m and whose height is 5 m', 'V = 20 m³'],
])('has a formula for the measure: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find c if a = 6 and b = 8 in a right triangle', 'c = 10'],
  ['Find the circumference of a circle with diameter 2.4 cm', 'C = 2.4π cm ≈ 7.54 cm'],
])('writes the result as its measures are written: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find the volume of a sphere with radius 0.1', 'V = (1/750)π ≈ 0.0042'],
  ['Find the area of a circle with radius 0.01', 'A = 0.0001π ≈ 0.00031'],
])('shows two digits of a small result: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['A cylinder has surface area 50.5 and radius 1.3. Find the height.', 'h ≈ 4.88'],
  ['A rectangle has area 100 and width 17. Find the length.', 'l = 100/17 ≈ 5.88'],
])('gives the size of an awkward result: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Find the perimeter of a square with side s = 3 cm', 'P = 12 cm'],
  ['Do the following lengths form a right triangle? a = 5, b = 12, c = 13', 'Yes'],
])('skips the letter of a measure: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['त्रिज्या 3 वाले गोले का आयतन ज्ञात कीजिए', 'V = 36π ≈ 113.10'],
  ['3 त्रिज्या वाले गोले का आयतन ज्ञात कीजिए', 'V = 36π ≈ 113.10'],
])('reads both Hindi word orders: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
