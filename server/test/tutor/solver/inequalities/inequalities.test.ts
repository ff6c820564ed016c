import fc from 'fast-check';
import { compile } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['2x+1<7', ['x < 3']],
  ['5-2x≥9', ['x <= -2']],
  ['x+1<x', []],
  ['2x+1≥2x', ['true']],
  ['-3<2-x≤5', ['-3 <= x < 5']],
  ['2x+1>3 and x-2<4', ['1 < x < 6']],
  ['x>3 or x<5', ['true']],
  ['|2x-1|>5', ['x < -2 or x > 3']],
  ['-2|x+1|+3>-5', ['-5 < x < 3']],
  ['|x|<-1', []],
  ['2|x|<x+3', ['-1 < x < 3']],
  ['x^2-2x<1', ['1 - sqrt(2) < x < 1 + sqrt(2)']],
  ['(x-1)^2≤0', ['1']],
  ['(x-3)/(x+4)≥2', ['-11 <= x < -4']],
])('%s', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('interval notation is used when the problem asks for it', () => {
  const { answer } = getSolution(
    'Solve and write the solution in interval notation: (x-3)/(x+4)≥0',
  );
  expect(answer.text).toBe('(−∞, −4) ∪ [3, ∞)');
});

test('the number line has an open point for a strict inequality', () => {
  expect(getSolution('2x<6').steps.at(-1).diagram).toMatchObject({
    points: [{ value: 3, isOpen: true }],
    intervals: [{ from: null, to: 3 }],
  });
});

test.each(['x+y<3'])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

const integer = fc.integer({ min: -6, max: 6 });
const POSITIONS = Array.from({ length: 81 }, (_item, index) => index / 4 - 10);

test.each([
  ['linear', (a, b, c, sign) => `${a}*x + (${b}) ${sign} 2*x + (${c})`],
  ['absolute value', (a, b, c, sign) => `abs(${a}*x + (${b})) ${sign} ${c}`],
  ['quadratic', (a, b, c, sign) => `${a}*x^2 + (${b})*x ${sign} ${c}`],
  ['rational', (a, b, c, sign) => `(${a}*x + 7)/(x + (${b})) ${sign} ${c}`],
])(
  'the answer to any %s inequality holds exactly where the inequality does',
  (_kind, createText) => {
    const operator = fc.constantFrom('<', '<=', '>', '>=');
    const coefficient = fc.constantFrom(-4, -2, 2, 3, 5);
    fc.assert(
      fc.property(coefficient, integer, integer, operator, (a, b, c, sign) => {
        const text = createText(a, b, c, sign);
        const [value = 'false'] = getAnswerValues(text);
        const answer = compile(/[<>]|true|false/.test(value) ? value : `x == ${value}`);
        const [inequality, left] = [compile(text), compile(text.split(sign)[0])];
        const holdsAt = (x) => Number.isFinite(left.evaluate({ x })) && inequality.evaluate({ x });
        expect(POSITIONS.filter((x) => answer.evaluate({ x }))).toEqual(POSITIONS.filter(holdsAt));
      }),
      { seed: 5, numRuns: 60 },
    );
  },
);

test.each([
  ['List the integers that satisfy -3 < 2x + 1 < 7', '−1, 0, 1, 2'],
  ['Solve 5x < 22 when x is a natural number', '1, 2, 3, 4'],
  ['Solve -4x > 10 when x is an integer', '…, −5, −4, −3'],
  ['Find the smallest integer that satisfies 2x + 1 > 9', '5'],
])('integer solutions are listed: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['Solve -6 < 3(x - 1)/2 ≤ 0', '−3 < x ≤ 1'],
  ['Solve for y: 2x - y < 6', 'y > −6 + 2x'],
])('a fraction or a second variable: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each(['Find the largest integer that satisfies 2x + 1 > 9'])(
  'an unbounded set has no such integer: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each(['Write some solutions to the inequality y ≤ 4'])(
  'a request for examples is not answered with the solution set: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);
