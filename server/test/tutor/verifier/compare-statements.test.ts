import { expect, test } from 'vitest';
import { parseLine } from '../../../src/tutor/math/parse';
import { compareStatements } from '../../../src/tutor/verifier/compare-statements';

function compareTexts(previous, current, relation = 'equivalent') {
  return compareStatements(parseLine(previous), parseLine(current), relation);
}

test('cancelling a factor is not confirmed when it gains an excluded value', () => {
  expect(compareTexts('(x^2 - 1)/(x - 1) = 2', 'x + 1 = 2')).toBe('unchecked');
});

test('cancelling a factor is confirmed when the excluded value is not a root', () => {
  expect(compareTexts('(x^2 - 1)/(x - 1) = 5', 'x + 1 = 5')).toBe('verified');
});

test('a new denominator that excludes the root is refuted', () => {
  expect(compareTexts('x + 1 = 2', '(x^2 - 1)/(x - 1) = 2', 'implies')).toBe('refuted');
});

test('dividing a formula by a difference of letters is confirmed', () => {
  expect(compareTexts('(a - b)x = a - b', 'x = 1')).toBe('verified');
});

test('a wrong quotient in a formula is refuted', () => {
  expect(compareTexts('(a - b)x = a + b', 'x = 1')).toBe('refuted');
});

test('a root at the edge of the domain is confirmed', () => {
  expect(compareTexts('sqrt(2x^2 - 9x + 9) = sqrt((x + 3)(x - 3))', 'x = 3 or x = 6')).toBe(
    'verified',
  );
});
