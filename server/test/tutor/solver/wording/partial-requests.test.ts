import { expect, test } from 'vitest';
import { getSolveResult } from '../solver-helpers';

const PARTIAL_REQUESTS: Record<string, string[]> = {
  'a follow-up operation': [
    'Solve 2x+3=7 and then double the answer',
    'Solve 2x+1=9 and then triple what you get',
    'Solve 2x=8 and find its square root',
    'Solve 2x+3=7. Then square root it.',
    'Calculate 12*4 and then divide the answer',
    'Expand (x+1)^2 and add the terms',
    'Factor x^2-5x+6 and then solve',
    'Solve by graphing 2x+3=7 and tell me the slope',
  ],
  'an operation on a result': [
    'Double the solution of 2x+3=7',
    'Find the absolute value of x if 2x+3=-7',
    'Find the square root of the discriminant of x^2-6x+5=0',
    'Find the determinant of the square of [[1,2],[3,4]]',
    'Find the ratio of the area to the perimeter of a square with side 3',
    'Find the number of modes of 2,2,4,4,8',
    'Find the values below the median of 2,4,6,8',
    'Find the distance of the midpoint of (1,2) and (3,6)',
    'Find the inverse of the inverse of f(x)=2x+1',
    '求方程x^2-5x+6=0的根的和',
  ],
  'a part of an expression': [
    'Find the base of 2^5',
    'Calculate the numerator of 1/4 + 1/5',
    'In 2^5 what is the exponent?',
    'Find the index of root(27,3)',
    'Find the radical in 2+√9',
    'Find the angle in sin(30)',
    'Find the integrand of ∫ 2x dx',
    'Simplify only the parentheses in 2(3+4)',
    'Evaluate the exponent in x^2 when x=3',
    'Find the exponents in the prime factorization of 72',
  ],
  'a concept': ['What property is used to solve x+3=7', 'Find the rule for 2+4+6'],
  'another object': [
    'Complete the pattern 2+4+6',
    'Find the next term: 2+4+6',
    'Find a different fraction equal to 1/2',
    'Write a different equation with the same solution as 2x+3=7',
    'Find the other solution of x^2-5x+6=0',
    'Find any extraneous solutions of sqrt(x+2)=x',
  ],
  'a restriction on the answer': [],
  'a convention in another sentence': [
    'We will measure angles in radians. Find sin 30.',
    'In general, give answers as decimals. Add 1/4 + 1/2.',
    'A cylinder has radius 3 and height 4. The lid is taken off. Find the surface area.',
    'Solve x^2 = 5x. Assume the variable is nonzero.',
    'Simplify sqrt(16x^2). Assume that no variable is positive.',
  ],
  'another form of the answer': [
    'Calculate 0.5 + 0.25. Do not use decimals.',
    'Add 1/6 + 1/6 without cancelling',
    'Add 1/(x-1) + 1/(x+2). Expand the denominator.',
    'Write 5 - 8 as an addition',
    'Use the distributive property to rewrite 6(10 + 3)',
  ],
  'notation that is not a product of numbers': [
    'Simplify 2x + 3x [3]',
    'Simplify $(\\vec a+\\vec b)\\times(\\vec a+\\vec b)$',
  ],
  'a request inside commentary': [
    'Solve x^2=9. Hint: x is negative.',
    'Solve x^2=9. You may use only natural numbers.',
    'Solve x^2=9. Show your work and add the solutions.',
    'Differentiate x^3. Hint: the question wants the second derivative.',
    'Calculate 3+4 (hint: then halve it)',
  ],
};

test.each(
  Object.entries(PARTIAL_REQUESTS).flatMap(([kind, texts]) =>
    texts.map((text) => ({ kind, text })),
  ),
)('a request with $kind is not solved as the plain question: $text', ({ text }) => {
  expect(getSolveResult(text, { grade: '9' }).status).not.toBe('solved');
});

test.each([
  ['Add and subtract. 9-14+3', '−2'],
  ['Make sure your calculator is in radian mode. Find sin 30.', '−0.9880'],
  ['Remember the answer must be a decimal. Add 1/4 + 1/2.', '0.75'],
  ['Find the power: 2^5', '32'],
  ['Find the absolute value of -3', '3'],
  ['Find the number of terms in 3x+2y+5', '3'],
  ['Find the rational solutions of x^2-4=0', 'x = −2 or x = 2'],
  ['Solve 2x=8. Hint: divide both sides.', 'x = 4'],
])('a similar request that is fully understood is solved: %s', (text, expected) => {
  expect(getSolveResult(text, { grade: '9' })).toMatchObject({
    solution: { answer: { text: expected } },
  });
});
