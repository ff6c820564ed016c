import { createSessionSummary } from '@/test/lesson-fixtures';

import { matchesSession } from './list-filter';

test.each([
  ['2(x + 3) = 14', '2(X+3)'],
  ['8 ÷ 2 − 1', '8/2-1'],
  ['2(x+3)=14', '（x＋3）'],
  ['Halla el área', 'area'],
  ["Use Ohm's law", 'ohm’s'],
  ['2x = 8', 'linear eq'],
])('"%s" matches the search "%s"', (problemText, search) => {
  expect(matchesSession(createSessionSummary(problemText), { search, subject: null })).toBe(true);
});

test('a search is literal text, not a pattern', () => {
  expect(matchesSession(createSessionSummary('2x = 8'), { search: '.*', subject: null })).toBe(
    false,
  );
});

test('a session of another subject does not match', () => {
  expect(matchesSession(createSessionSummary('2x = 8'), { search: '2x', subject: 'science' })).toBe(
    false,
  );
});
