import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Convert 75 in to feet and inches', '6 ft 3 in'],
  ['Simplify 40 oz', '2 lb 8 oz'],
  ['Simplify 1,050 m', '1 km 50 m'],
  ['Simplify 2500 g', '2 kg 500 g'],
  ['5 ft 1 in ÷ 3', '1 ft 8 1/3 in'],
  ['Add 3 hr 50 min to 2 hr 25 min', '6 h 15 min'],
  ['Subtract 2 lb 12 oz from 5 lb 3 oz', '2 lb 7 oz'],
  ['4 gal 1 qt - 1 gal 3 qt', '2 gal 2 qt'],
  ['Multiply 2 ft 7 in by 3', '7 ft 9 in'],
  ['(10 hr 20 min) ÷ 4', '2 h 35 min'],
  ['Subtract 1 T 900 lb from 3 T 200 lb', '1 ton 1300 lb'],
  ['Convert 10 mi to km (1 mi = 1.6 km)', '16 km'],
  ['Convert 3 months to days. Use 1 month = 30 days.', '90 days'],
  ['Which is longer, 2 m or 180 cm?', '2 m'],
  ['Compare 1.5 kg and 1500 g', '1.5 kg = 1500 g'],
])('%s is %s', (text, expectedText) => {
  expect(getSolution(text).answer.text).toBe(expectedText);
});

test.each(['Add 3 ft 2 in to 4 lb 1 oz', 'Convert 10 mi to m (1 mi = 1.6 km)'])(
  '%s is unsupported',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test('regroups a metric measure on a request to simplify', () => {
  expect(getAnswerValues('Simplify the denominate number: 4250 g')).toEqual(['4', '250']);
});

test.each([
  ['Express 700 cm in meters and kilometers', '7 m; 0.007 km'],
  ['Convert 4 km to m and cm', '4000 m; 400000 cm'],
])('makes two separate conversions: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each(['Subtract: 4 ft and 5 in', 'Subtract 5 in, 4 ft'])(
  'refuses a subtraction without its sign: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);
