import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Is 5/8 a proper or improper fraction?', ['proper']],
  ['Identify as a proper fraction, an improper fraction, or a mixed number: 9/9', ['improper']],
  ['7/4是真分数还是假分数', ['improper']],
  ['Name the numerator and denominator of 6/11', ['6', '11']],
  ['Is √50 rational or irrational?', ['irrational']],
  ['Is √81 rational or irrational?', ['rational']],
  ['¿Es 2π racional o irracional?', ['irrational']],
  ['Is -12/4 an integer?', ['true']],
  ['Identify whether √(-9) is a real number or not a real number', ['nonReal']],
  ['Which of the following are whole numbers? -2, 0, 3/4, √16', ['[0, √16]']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each(['Is π + e rational or irrational?', 'Is 3,5 an integer or irrational?'])(
  '%s is not classified',
  (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  },
);

test.each([
  ['0.8333...', 'rational'],
  ['1.7320508...', 'irrational'],
])('the digits of %s show that it is %s', (decimal, expected) => {
  expect(getAnswerValues(`Is ${decimal} rational or irrational?`)).toEqual([expected]);
});

test.each(['0.142857...', '1.272...', '2.645751311...', '0.010110111...'])(
  'the digits of %s do not decide whether it repeats',
  (decimal) => {
    expect(getSolveResult(`Is ${decimal} rational or irrational?`).status).not.toBe('solved');
  },
);

test.each([
  ['Is 4/10 in simplest form?', 'No'],
  ['Is 3/7 simplified?', 'Yes'],
  ['Can 4/9 be reduced?', 'No'],
  ['Can you simplify 4/10?', '2/5'],
])('answers a question about lowest terms: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
