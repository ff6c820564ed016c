import { expect, test } from 'vitest';
import { checkLine } from '../../../src/tutor/practice/check-line';

test.each([
  ['2x + 6 = 14', '2x = 8', 'follows'],
  ['2x + 6 = 14', 'X + 3 = 7.', 'follows'],
  ['2x + 6 = 14', '4', 'follows'],
  ['3/4 + 1/6', '= 9/12 + 2/12', 'follows'],
  ['3 + 4', '3 + 4 = 7', 'follows'],
  ['2x + 6 = 14', '2x = 20', 'does_not_follow'],
  ['3/4 + 1/6', '4/10', 'does_not_follow'],
  ['2x + 6 = 14', '2x+6=14', 'unchanged'],
  ['2x + 6 = 14', '2x + 1', 'unchecked'],
  ['2x + 6 = 14', 'take away six', 'unreadable'],
])('after %s, "%s" is %s', (previousText, lineText, verdict) => {
  expect(checkLine({ previousText, lineText, language: 'en', grade: '7' })).toBe(verdict);
});
