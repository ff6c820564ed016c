import fc from 'fast-check';
import { evaluate, unit } from 'mathjs';
import { expect, test } from 'vitest';
import { findQuantities, formatQuantity } from '../../../../src/tutor/solver/units/quantity';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['Convert 72 km/h to m/s', ['20']],
  ['32 °F to °C', ['0']],
  ['68 F to C', ['20']],
  ['-40 °C in °F', ['-40']],
  ['25 °C to K', ['298.15']],
  ['How many ounces are in 3 pounds?', ['48']],
  ['How many tablespoons are in a gallon?', ['256']],
  ['How many ounces are in 2 cups?', ['16']],
  ['A rope is 2.5 meters long. Convert its length to centimeters.', ['250']],
  ['5 km in miles', ['78125/25146']],
  ['Convert 5 miles to km. Round to the nearest tenth.', ['8.0']],
  ['10 in in ft', ['5/6']],
  ['5 ft = __ in', ['60']],
  ['2 m² to cm²', ['20000']],
  ['1 g/cm³ to kg/m³', ['1000']],
  ['60 mph to ft/s', ['88']],
  ['3 L to cm3', ['3000']],
  ['3 years to months', ['36']],
  ['¿Cuántos metros hay en 3 km?', ['3000']],
  ['5千米等于多少米', ['5000']],
  ['3千克=( )克', ['3000']],
  ['5 किलोमीटर को मीटर में बदलिए', ['5000']],
])('converts: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['2 m + 35 cm', ['235']],
  ['3 ft 4 in + 2 ft 10 in', ['74']],
  ['5 lb 2 oz - 1 lb 8 oz', ['58']],
  ['6 ft 3 in to inches', ['75']],
])('adds in the smallest or the named unit: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  '5 kg to m',
  '2 tons to kg',
  '2 months to days',
  'A rope is 2 meters long and is cut in half. Convert its length to centimeters.',
  'A square has sides of 2 m. Convert its area to square centimeters.',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('gives each factor and the cancellation a step', () => {
  expect(getStepTitles('Convert 2 h to s')).toEqual([
    'Multiply by a conversion factor',
    'Multiply by a conversion factor',
    'Cancel the units',
    'Work out the numbers',
  ]);
});

test.each([
  ['m = 500 g and a = 4 m/s^2', ['500 g', '4 m/s²']],
  ['4186 J/(kg*K)', ['4186 J/(kg·K)']],
  ['1e-3 M', ['0.001 M']],
  ['9.8 meters per second squared', ['9.8 m/s²']],
  ['2米3厘米', ['2 m', '3 cm']],
  ['3 apples', ['3']],
])('reads the quantities of: %s', (text, expected) => {
  expect(findQuantities(text).map(formatQuantity)).toEqual(expected);
});

const UNIT_FAMILIES = [
  ['mm', 'cm', 'm', 'km', 'inch', 'ft', 'yd', 'mile'],
  ['mg', 'g', 'kg', 'oz', 'lb'],
  ['s', 'minute', 'hour', 'day', 'week'],
  ['mL', 'L', 'cup', 'pint', 'quart', 'gallon', 'm^3'],
  ['m/s', 'km/h', 'ft/s', 'mile/hour'],
  ['Pa', 'kPa', 'atm', 'psi', 'bar'],
  ['J', 'kJ', 'kWh'],
  ['celsius', 'fahrenheit', 'kelvin'],
];

test('agrees with mathjs', () => {
  const unitPairs = fc
    .constantFrom(...UNIT_FAMILIES)
    .chain((family) => fc.shuffledSubarray(family, { minLength: 2, maxLength: 2 }));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30 }), unitPairs, (amount, [source, target]) => {
      const [value] = getAnswerValues(`Convert ${amount} ${source} to ${target}`);
      expect(evaluate(value) / unit(amount, source).toNumber(target)).toBeCloseTo(1, 5);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  'The temperature rose 10°C. What is this in Fahrenheit?',
  'The temperature difference is 5°C. Convert this to Fahrenheit.',
  'A tree grew 3 m. How tall is it in centimeters?',
  'A rope is 3 m longer. How long is it in centimeters?',
])('refuses a story that states a change: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('refuses a story that asks for another size than it states', () => {
  const text = 'A box is 3 m wide. How tall is it in centimeters?';
  expect(getSolveResult(text).status).toBe('unsupported');
});
