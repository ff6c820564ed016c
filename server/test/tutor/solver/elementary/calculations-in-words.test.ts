import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the sum of 12, 30 and 9', '51'],
  ['Add the numbers: 120; 35; 7', '162'],
  ['Find the difference between 90 and 34', '56'],
  ['Subtract 15 from the sum of 40 and 22', '47'],
  ['Add the difference of 9 and 4 to the product of 2 and 6', '17'],
  ['Perform each subtraction. Subtract 18 from 50', '32'],
  ['What is the quotient when 96 is divided by 8?', '12'],
  ['How much bigger is 500 than 320?', '180'],
  ['Find 1/2 of 2/3 of 18', '6'],
  ['Find 0.4 of 2.5', '1'],
  ['the opposite of the opposite of 5', '5'],
  ['Find the opposite of -(-4)', '-4'],
  ['What is 2/3 of 18 kg?', '12'],
  ['What number is halfway between 10 and 24?', '17'],
  ['What is the remainder when 90 is divided by 7?', '6'],
  ['100除以7的余数是多少', '2'],
  ['Which statement is true? 0.41 < 0.409 or 0.41 > 0.409', '0.41 > 0.409'],
  ['2/5 of what number is 6?', '15'],
  ['What part of 3/4 is 1/2?', '2/3'],
  ['¿Qué fracción de 12 es 9?', '3/4'],
  ['一个数的2/3是8，求这个数', '12'],
  ['किस संख्या का 3/4 9 है?', '12'],
  ['$20 + 0.05($20)', '21'],
  ['Add 6 to 14, then multiply the answer by 3', '60'],
  ['Subtract 2 from 9, then subtract the answer from 20', '13'],
  ['What must you add to 64 to get 100?', '36'],
  ['What must you multiply each of these numbers by to get 600? 40', '15'],
])('%s is %s', (text, expected) => {
  expect(getAnswerValues(text)).toEqual([expected]);
});

test.each([
  'Find the difference between 3 and 10',
  'the sum of 2 and the product of 3, 4 and 5',
  'the square of 3 increased by 2',
  '3 of 12',
  '$6 ÷ $2 + $1',
])('%s has no single reading', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['Calculate (-54):6', '−9'],
  ['Calculate 3/4 : 5/8', '6/5'],
  ['Compute 2 + 12:4', '5'],
])('reads a colon as division on a request to calculate: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['Take away 4 from 11', '7'],
  ['How many 6s are in 54?', '9'],
  ['How many eighths are in 1 1/2?', '12'],
  ['By how much does 5/6 exceed 1/2?', '1/3'],
  ['Write the predecessor of 700', '699'],
  ['What number makes this true? 5 + 8 = _ + 6', '□ = 7'],
  ['Count by fives. 15, 20, 25, _, _', '30, 35'],
])('reads a question as one operation: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['How many times does 7 go into 38?', '5 R 3'],
  ['How many 4s are in 19?', '4 R 3'],
])('gives a remainder for a count of whole times: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each(['Increase 40 by 1/5', '-5 के योज्य प्रतिलोम का व्युत्क्रम ज्ञात कीजिए'])(
  'refuses an ambiguous change or nested inverses: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);
