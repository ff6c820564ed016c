import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['6,040 mL = __ L __ mL', '6 L 40 mL'],
  ['200 min = __ h __ min', '3 h 20 min'],
  ['__ kg __ g = 3250 g', '3 kg 250 g'],
  ['4 ft 9 in + 2 ft 5 in = __ ft __ in', '7 ft 2 in'],
])('fills in blanks for several units: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each([
  ['650 g + __ g = 2 kg', '1350 g'],
  ['3 km - __ m = 800 m', '2200 m'],
  ['__ cm - 40 cm = 2 m', '240 cm'],
])('finds a missing measure: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each([
  ['How many seconds are in half a minute?', '30 s'],
  ['What fraction of a day is 6 hours?', '1/4'],
])('reads an article as an amount: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each([
  ['9 ft × 4 ft', '36 ft²'],
  ['180 km ÷ 4 hours', '45 km/h'],
  ['2 km ÷ 250 meters', '8'],
])('multiplies and divides measures: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each([['640 boxes - 215 boxes', '425 boxes']])(
  'keeps the noun of counted amounts: %s',
  (text, expected) => {
    expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
  },
);

test.each([
  ['Compare: 3 ft 2 in __ 37 in', '3 ft 2 in > 37 in'],
  ['Order from greatest to least: 3 m, 320 cm, 2900 mm', '320 cm, 3 m, 2900 mm'],
])('compares measures in mixed units: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each(['90 min = __ m __ cm', '5 apples + 3 pears'])(
  'refuses amounts of different kinds: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test('the steps name several weeks and days in the plural', () => {
  const { steps } = getSolution('3 weeks 2 days + 2 weeks 6 days');
  const texts = steps.map(({ narration, boardMarkup }) => `${narration} ${boardMarkup}`);
  expect(texts.join(' ')).not.toMatch(/[2-9](?: |\\,\\text\{)(?:week|day)\b/);
});

test.each([
  ['Find 2/3 of 2 hours in minutes', '80 min'],
  ['3 qt = __ c', '12 cups'],
  ['2 h = __ min = __ s', '120 min; 7200 s'],
  ['Convert 170 cm to feet and inches', '≈ 5 ft 6.93 in'],
  ['27 months = __ years __ months', '2 years 3 months'],
  ['Convert 3150 g to kilograms and grams', '3 kg 150 g'],
])('converts a part, or to several units: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each([
  ['Convert 70 °F to Celsius. Round to the nearest degree.', '21 °C'],
  ['Convert 8 km to miles. Round to the nearest tenth of a mile.', '≈ 5.0 mi'],
])('rounds to the nearest target unit: %s', (text, expected) => {
  expect(getSolution(text, { grade: '8' }).answer.text).toBe(expected);
});

test('a list of amounts in one unit is converted one by one, and not added', () => {
  expect(getSolution('Convert 2 km, 4 km and 1.5 km to meters').answer.values).toEqual([
    '2000',
    '4000',
    '1500',
  ]);
});
