import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['What is 15% of 80?', ['12']],
  ['18 is what percent of 72?', ['25']],
  ['What percent of 72 is 18?', ['25']],
  ['30 is 40% of what number?', ['75']],
  ['Increase 80 by 15%', ['92']],
  ['20% off $45', ['36']],
  ['Find the percent increase from 40 to 50', ['25']],
  ['percent decrease from 50 to 40', ['20']],
  ['percent change from 50 to 40', ['-20']],
  ['¿Cuánto es el 15% de 80?', ['12']],
  ['18是72的百分之几', ['25']],
  ['80 का 15% कितना है?', ['12']],
])('solves the percent problem: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['Simplify 12:18', ['2/3']],
  ['Simplify the ratio 1.5 : 2 : 3', ['3', '4', '6']],
  ['Write the ratio 6 to 8 as a fraction', ['3/4']],
  ['Find the ratio of 18 inches to 2 feet', ['3/4']],
  ['Divide 60 in the ratio 2:3', ['24', '36']],
  ['3:4 = 9:x', ['12']],
  ['Find the unit rate: 120 miles in 3 hours', ['40']],
  ['Find the unit price: 4 kg for $10', ['2.5']],
])('solves the ratio problem: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  'percent increase from 50 to 40',
  '5% of 20 + 3',
  '100 increased by 20% and then decreased by 20%',
  'What is 3:45?',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('marks the unknown on the percent bar', () => {
  expect(getSolution('30 is 40% of what number?').steps[0].diagram).toEqual({
    type: 'percentBar',
    percent: 40,
    percentLabel: '40%',
    partLabel: '30',
    wholeLabel: '?',
  });
});

test('gives consistent answers in the three forms', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 250 }),
      fc.integer({ min: 1, max: 999 }),
      (points, whole) => {
        const part = (points * whole) / 100;
        const texts = [
          `${points}% of ${whole}`,
          `${part} is what percent of ${whole}`,
          `${part} is ${points}% of what number`,
        ];
        expect(texts.map((text) => Number(getAnswerValues(text)[0]))).toEqual([
          part,
          points,
          whole,
        ]);
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ['How much is 30% of each of the following? 450', '135'],
  ['40% of 15 kg = __ kg', '6'],
  ['Calculate a discount of 8% on $250', '20'],
  ['3/4 = __ %', '75'],
])('reads the workbook layout of %s', (text, expected) => {
  expect(getAnswerValues(text)).toEqual([expected]);
});

test.each([
  ['Find the total if 8% of the total is 20', '250'],
  ['Find the percent increase or decrease from 50 to 40', '20% (decrease)'],
  ['Find the percent change. Original: 20; New: 23', '15% (increase)'],
])('reads named quantities: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Decrease 60 kg by 15%', '51 kg'],
  ['What percent of 80 cm is 20 cm?', '25%'],
  ['40% of n is 14. What is n?', '35'],
])('keeps a shared unit and reads a named unknown: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Find the percent increase in the price of a ticket from 20 to 25',
  'The population of a town grew from 200 to 250. Find the percent increase.',
  'Find the percent increase if the rent rises from 400 to 500',
])('reads one clause that says what changes: %s', (text) => {
  expect(getAnswerValues(text)).toEqual(['25']);
});

test.each([
  'Find the percent increase in the area when the radius goes from 2 to 3',
  'The price doubled after going from 20 to 50. What is the percent change?',
  'Find the percent change needed to undo a rise from 20 to 50',
])('refuses the percent change of another quantity: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['66 is 10% more than what number?', '60'],
  ['What number decreased by 25% is 90?', '120'],
  ['30 is what percent less than 40?', '25% (decrease)'],
  ['Find the base if the rate is 40% and the amount is 18', '45'],
])('finds any quantity of a percent change: %s', (text, expected) => {
  expect(getSolution(text, { grade: '7' }).answer.text).toBe(expected);
});
