import { expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

test.each([
  ['Make a ten to add: 5 + 8', ['8 + 2 + 3', '10 + 3', '13']],
  ['Use doubles to add: 6 + 7', ['6 + 6 + 1', '12 + 1', '13']],
  [
    'Break apart the addends to find 36 + 27',
    ['(30 + 20) + (6 + 7)', '50 + (6 + 7)', '50 + 13', '63'],
  ],
])('%s follows the named strategy', (text, expected) => {
  expect(getSolution(text, { grade: '2' }).steps.map(({ boardText }) => boardText)).toEqual(
    expected,
  );
});

test('a sum that the strategy does not fit is added plainly', () => {
  expect(getSolution('Make a ten to add: 2 + 3', { grade: '1' }).answer.text).toBe('5');
});
