import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the distance between -6 and 5 on a number line', ['11']],
  ['How many units are there between 4 and -3?', ['7']],
  ['数轴上-2和6之间的距离', ['8']],
  ['Write all the integers between -3 and 2', ['-2', '-1', '0', '1']],
  ['List the whole numbers between -2 and 2 inclusive', ['0', '1', '2']],
  ['-2 और 2 के बीच के पूर्णांक लिखिए', ['-1', '0', '1']],
  ['Arrange in ascending order: 3^2, √49, 2^3', ['sqrt(49)', '2^3', '3^2']],
  ['Write the next 3 numbers in the pattern: 40, 35, 30', ['25', '20', '15']],
  ['What is the next number in the sequence 2, 6, 18, 54, ...', ['162']],
  ['找规律，写出后面2个数：5, 8, 11', ['14', '17']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each(['1, 2, 4', '1, 4, 9, 16'])('the pattern %s is not continued', (terms) => {
  expect(getSolveResult(`Write the next number in the pattern: ${terms}`).status).toBe(
    'unsupported',
  );
});

test('an empty list of integers is narrated without a list', () => {
  expect(getSolution('List the integers between 4 and 5').steps[0]?.narration).toContain(
    'no number',
  );
});

test('integers beyond the safe range are not listed', () => {
  const text = 'List the integers between 10000000000000000 and 10000000000000005';
  expect(getSolveResult(text).status).toBe('unsupported');
});
