import fc from 'fast-check';
import Fraction from 'fraction.js';
import { expect, test } from 'vitest';
import { getSolution, getStepTitles } from '../solver-helpers';

test('a fraction that is too small borrows one whole', () => {
  expect(getStepTitles('Subtract vertically: 6 1/4 - 2 3/4')).toContain('Borrow one whole');
});

test('a sum of fractions above 1 carries one whole', () => {
  expect(getStepTitles('Add vertically: 1 2/3 + 2 2/3')).toContain('Carry one whole');
});

test('sums by parts equal the sums of the values', () => {
  const arbitraryMixedNumber = fc
    .tuple(
      fc.integer({ min: 1, max: 9 }),
      fc.integer({ min: 1, max: 11 }),
      fc.integer({ min: 1, max: 6 }),
    )
    .map(([whole, numerator, excess]) => `${whole} ${numerator}/${numerator + excess}`);
  const property = fc.property(arbitraryMixedNumber, arbitraryMixedNumber, (first, second) => {
    expect(getSolution(`Add vertically: ${first} + ${second}`).answer).toMatchObject({
      values: [new Fraction(first).add(second).toFraction()],
      verification: 'verified',
    });
  });
  fc.assert(property, { seed: 5, numRuns: 60 });
});

test('an improper fraction is not added by parts', () => {
  expect(getStepTitles('Add vertically: 2 1/2 + 7/3')).not.toContain('Put the parts together');
});
