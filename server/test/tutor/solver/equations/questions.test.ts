import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('formulas', () => {
  test.each([
    ['Solve y=mx+b for x', 'x = (y − b)/m'],
    ['Solve 3x+4y=10 for y', 'y = (10 − 3x)/4'],
    ['Solve for y in terms of x: 2x+y=3', 'y = 3 − 2x'],
    ['Make t the subject of v=u+at', 't = (v − u)/a'],
    ['Solve 1/f=1/u+1/v for u', 'u = fv/(v − f)'],
    ['Solve y=(x+1)/(x-2) for x', 'x = (1 + 2y)/(y − 1)'],
    ['Solve the formula V=πr^2h for r', 'r = √(V/(πh))'],
    ['Solve y=x^2 for x', 'x = −√y or x = √y'],
    ['Solve the formula d=rt for r when d=180 and t=4', 'r = 45'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Solve x+y=x+2 for x'])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('testing a value', () => {
  test.each([
    ['Is x = 3 a solution of 2x + 1 = 7?', 'en', 'true'],
    ['Is 4 a solution of 2x + 1 > 10?', 'en', 'false'],
    ['Is (1, 2) a solution of x + y = 3; x - y = 1?', 'en', 'false'],
    ['¿Es x=3 solución de 2x=6?', 'es', 'true'],
    ['x=3是方程2x=6的解吗？', 'zh', 'true'],
    ['क्या x=4 समीकरण 2x=6 का हल है?', 'hi', 'false'],
  ])('%s', (text, language, expected) => {
    expect(getAnswerValues(text, { language })).toEqual([expected]);
  });
});

describe('quadratic questions', () => {
  test.each([
    ['Discriminant of 2x^2+3x-5=0', '49'],
    ['Determine the number of solutions to x^2-6x+9=0', '1'],
    ['Complete the square and write the result as a binomial squared: x^2+8x', '(x + 4)^2'],
  ])('%s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual([expected]);
  });
});

describe('sentences', () => {
  test('are only translated when the problem asks for no more', () => {
    expect(getSolution('Translate into an equation: twice a number is 8').answer.text).toBe(
      '2n = 8',
    );
  });

  test.each([
    ['three less than twice a number is 11', '7'],
    ['The sum of twice a number and 7 is 15. Find the number.', '4'],
    ['5 plus a number divided by 2 is 9', '8'],
    ['10 minus a number minus 2 is 5', '3'],
    ['twice the sum of a number and 3 is 14', '4'],
    ['half of a number is 8', '16'],
  ])('%s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual([expected]);
  });

  test.each([
    'the sum of a number and 4 divided by 2 is 9',
    '3 less than a number plus 2 is 9',
    'twice my age is 30',
  ])('"%s" is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

test.each(['Name the property that makes 4 + x = x + 4 a true statement'])(
  'a question about a statement is not answered with its solutions: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each([['Simplify sqrt(25x^2). Assume x is positive.', '5x']])(
  'an assumption about a letter is not an inequality to solve: %s',
  (text, expected) => {
    expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
  },
);

test.each([
  'Simplify |2x| if x is negative',
  'Is 2x + 3 = 7 linear?',
  'What operation do you use to solve x + 3 = 7?',
  'Find k so that kx^2 + 4x + 1 = 0 has exactly one solution',
  'Solve 2^x = 7. Give the answer in terms of common logarithms.',
])('another question is not answered with the solutions: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([['For f(x) = x^3 - 4x, determine if each binomial is a factor. x + 2', 'Yes']])(
  'a question about a factor is not answered with the zeros: %s',
  (text, expected) => {
    expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
  },
);
