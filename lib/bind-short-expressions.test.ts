import { bindShortExpressions } from './bind-short-expressions';

test('a short expression has no line break opportunity', () => {
  expect(bindShortExpressions('We get 2x + 6 here.')).toBe('We get 2x\u00A0+\u00A06 here.');
});

test('a long expression can still wrap', () => {
  expect(bindShortExpressions('120 + 340 + 560 = 1020')).toBe('120 + 340 + 560 = 1020');
});
