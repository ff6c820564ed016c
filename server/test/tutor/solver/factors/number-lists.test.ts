import { expect, test } from 'vitest';
import { getAnswerValues, getSolution } from '../solver-helpers';

test.each([
  ['List the common factors of 20 and 30', ['1', '2', '5', '10']],
  ['Find the first 3 common multiples of 4 and 6', ['12', '24', '36']],
  ['List the prime numbers between 23 and 41', ['29', '31', '37']],
  ['Escribe los números primos menores que 12', ['2', '3', '5', '7', '11']],
  ['写出8和12的公因数', ['1', '2', '4']],
  ['Find the HCF and LCM of 8 and 20', ['4', '40']],
  ['Is 196 a perfect square?', ['true']],
  ['Is 100 a perfect cube?', ['false']],
  ['क्या 81 पूर्ण वर्ग है?', ['true']],
  ['Which of the following numbers are not divisible by 9? 81, 95, 117', ['95']],
  ['Does 7 divide 91?', ['true']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('a number is factored once for both its GCF and its LCM', () => {
  const narrations = getSolution('GCF and LCM of 8 and 20').steps.map(({ narration }) => narration);
  expect(new Set(narrations).size).toBe(narrations.length);
});

test.each([
  ['Find the smallest number that is divisible by both 6 and 10', '30'],
  ['Find the largest number which divides 42 and 70', '14'],
])('finds a described GCF or LCM: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
