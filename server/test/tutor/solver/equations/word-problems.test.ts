import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('variation', () => {
  test.each([
    ['y varies directly as x, and y = 15 when x = 6. Find the equation.', 'y = (5/2)x'],
    ['If p varies inversely with q and p = 8 when q = 3, find p when q = 4.', 'p = 6'],
    ['Find y when x = 5 if y varies directly as the square of x and y = 12 when x = 2.', 'y = 75'],
    [
      'z varies jointly as x and y and inversely as w. When x = 2, y = 3 and w = 4, z = 9. Find z when x = 1, y = 5 and w = 3.',
      'z = 10',
    ],
    ['If a varies directly as b and a = 18 when b = 6, find b when a = 12.', 'b = 4'],
    ['y varies inversely as x, and y = 2.5 when x = 4. Find the constant of variation.', 'k = 10'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('consecutive integers', () => {
  test.each([
    ['The sum of three consecutive integers is 51. Find the integers.', '16, 17, 18'],
    ['Find two consecutive odd integers whose sum is -20.', '−11, −9'],
    ['The product of two consecutive even numbers is 48. Find the numbers.', '−8, −6; 6, 8'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('two numbers', () => {
  test.each([
    [
      'The sum of two numbers is 23. One number is one less than three times the other. Find the numbers.',
      'x = 17, y = 6',
    ],
    ['Find two numbers whose sum is 30 and difference is 4.', 'x = 17, y = 13'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('one number', () => {
  test.each([
    [
      'Translate into a linear equation and then solve. 4 times a number k is equal to 28.',
      'k = 7',
    ],

    ['Six more than twice k is at most 20', 'k ≤ 7'],
    ['When 4 is added to a number, the result is 19. What is the number?', 'n = 15'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test.each([
  [
    'es',
    'y es directamente proporcional a x. Si y = 6 cuando x = 2, halla y cuando x = 5.',
    ['15'],
  ],
  ['zh', 'y与x成反比，当x=2时，y=6。求y，当x=4。', ['3']],
  ['hi', 'y, x के समानुपाती है। जब x = 2, y = 6। जब x = 5, y ज्ञात कीजिए', ['15']],
])('in %s: %s', (language, text, expected) => {
  expect(getAnswerValues(text, { language })).toEqual(expected);
});

test.each([
  'y varies directly as the sum of x and z. When x = 1 and z = 2, y = 6.',
  'The square of y varies directly as x, and y = 2 when x = 1. Find the equation.',
  'One number is half of another. Their difference is 8. Find the numbers.',
])('"%s" is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
