import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['347 + 285 =', 'en', '632'],
  ['503 − 278 = ?', 'en', '225'],
  ['What is 46 x 27?', 'en', '1242'],
  ['4) 1,200 + 35', 'en', '1235'],
  ['Divide, then check your work: 1,728 ÷ 12.', 'en', '144'],
  ['Find the quotient and write it in lowest terms: (2/3) ÷ (4/9)', 'en', '3/2'],
  ['15 = 7 + ?', 'en', '8'],
  ['2(X + 3) = 14.', 'en', '4'],
  ['SOLVE FOR X: 2X = 8', 'en', '4'],
  ['Solve the following equation for n and check: 5n − 4 = 3n + 10', 'en', '7'],
  ['Find x if 3x = 12', 'en', '4'],
  ['If 3x = 12, what is x?', 'en', '4'],
  ['3x = 12, x = ?', 'en', '4'],
  ['Solve 3x = 10. Round to the nearest tenth.', 'en', '3.3'],
  ['what is two x plus three equals eleven', 'en', '4'],
  ['2,5 + 1,5', 'es', '4'],
  ['¿Cuánto es 7 por 8?', 'es', '56'],
  ['resuelve la ecuacion 3x + 5 = 20', 'es', '5'],
  ['dos equis más tres es igual a once', 'es', '4'],
  ['解方程：２（ｘ＋３）＝１４', 'zh', '4'],
  ['三十五加四十七等于多少？', 'zh', '82'],
  ['हल कीजिए: ३x + ५ = २०', 'hi', '5'],
  ['बारह गुणा चार', 'hi', '48'],
])('%s (%s) gives %s', (text, language, expected) => {
  expect(getAnswerValues(text, { language })).toEqual([expected]);
});

test.each([
  'Tom has 3 more apples than Ann, who has twice as many as Bo. Bo has 4. How many does Tom have?',
  'Why do plants need sunlight?',
  'What does print([n * n for n in range(3)]) output in Python?',
  'Why is 3 + 4',
  'Do not solve 2x = 8 but draw it',
  'If 3x = 12, what is y?',
  '5!!',
  'hello',
  '???',
  '',
])('"%s" is unsupported', (text) => {
  expect(getSolveResult(text)).toEqual({ status: 'unsupported' });
});

test('an equation without a right side is unfinished', () => {
  expect(getSolveResult('2x + 3 =')).toEqual({
    status: 'invalid',
    reason: 'unfinished_expression',
  });
});

test('does not read two expressions around "by" as one product', () => {
  expect(getSolveResult('Expand 8x^3 by -2x').status).toBe('unsupported');
});

test('does not pad an exact negative root with zeros', () => {
  expect(getSolution('Solve 2x = -8. Round to 3 decimal places.').answer.text).toBe('x = −4');
});

test.each([
  ['Solve 3x = 2. Round to two decimal places.', '0.67'],
  ['Write 2/3 as a decimal rounded to ten thousandths', '0.6667'],
])('reads the number words of the rounding request in "%s"', (text, expected) => {
  expect(getAnswerValues(text)).toEqual([expected]);
});

test('reads "root" before a bracket as the function', () => {
  expect(getAnswerValues('root(243, 5)')).toEqual(['3']);
});

test('refuses a story with a long run of digits without backtracking', () => {
  const text = `Scientists suspect that a particle weighs about 0.${'0'.repeat(60)}1 gram.`;
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('"all roots" of a plain cube includes the complex ones from grade 11', () => {
  expect(getAnswerValues('Find all roots of f(x) = x^3 - 8', { grade: '11' })).toHaveLength(3);
});

test.each([...'abcdefghijklmnopqrstuvwxyz'])('a line may start with the variable %s', (letter) => {
  expect(getAnswerValues(`${letter} + 3 = 7`)).toEqual(['4']);
});
