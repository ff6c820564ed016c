import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };
const integer = fc.integer({ min: -9, max: 9 });
const nonZeroInteger = integer.filter((value) => value !== 0);

function getRoots(text) {
  return getAnswerValues(text).map((value) => evaluate(value));
}

function expectRoots(text, expectedRoots) {
  expect(getRoots(text)).toEqual(expectedRoots.map((root) => expect.closeTo(root, 8)));
}

function getRealQuadraticRoots(a, b, c) {
  const discriminant = b * b - 4 * a * c;
  const signs = discriminant === 0 ? [0] : discriminant > 0 ? [-1, 1] : [];
  return signs
    .map((sign) => (-b + sign * Math.sqrt(discriminant)) / (2 * a))
    .sort((first, second) => first - second);
}

describe('roots', () => {
  test.each([
    ['(x+1)(x-2)=(x+3)(x-1)', [1 / 3]],
    ['πx+1=4', [3 / Math.PI]],
    ['|2x - 1| = 7', [-3, 4]],
    ['|x-1|=|2x+3|', [-4, -2 / 3]],
    ['|x-3|=2x', [1]],
    ['|x|=-3', []],
    ['x² − 5x + 6 = 0', [2, 3]],
    ['x^2=9', [-3, 3]],
    ['x*(x-1)=1', [(1 - Math.sqrt(5)) / 2, (1 + Math.sqrt(5)) / 2]],
    ['Use completing the square to solve t^2+6t=2', [-3 - Math.sqrt(11), -3 + Math.sqrt(11)]],
    ['πr^2=25π', [-5, 5]],
    ['2x^3-3x^2-11x+6=0', [-2, 0.5, 3]],
    ['x^4-x^2-1=0', [-Math.sqrt((1 + Math.sqrt(5)) / 2), Math.sqrt((1 + Math.sqrt(5)) / 2)]],
    ['Find the zeros of f(x)=x^2-9', [-3, 3]],
    ['For f(x)=x^2-8x+8, find x when f(x)=-4', [2, 6]],
    ['2/x=3/4', [8 / 3]],
    ['1/x + x = 1/x', []],
    ['x^(-2)-x^(-1)-6=0', [-1 / 2, 1 / 3]],
    ['sqrt(x+2) = x', [2]],
    ['sqrt(x+5)-sqrt(x)=1', [4]],
    ['(x-1)^(2/3)=4', [-7, 9]],
    ['2^(x+1) = 32', [4]],
    ['4^x=8^(x-1)', [3]],
    ['2^x=3^(x+1)', [Math.log(3) / Math.log(2 / 3)]],
    ['e^(2x)-e^x-6=0', [Math.log(3)]],
    ['2^x=-4', []],
    ['log_2(x)+log_2(x-2)=3', [4]],
    ['ln(x+1)-ln(x)=1', [1 / (Math.E - 1)]],
    ['log_x(49)=2', [7]],
    ['ln(x)+ln(2x-1)=0', [1]],
    ['5e^(2x)=30. Round to the nearest thousandth.', [0.896]],
  ])('%s', (text, expectedRoots) => expectRoots(text, expectedRoots));

  test.each([
    'x^3-x-1=0',
    '2^x=x^2',
    'x^x=4',
    'sqrt(x)=cbrt(4x+6)',
    'cbrt(x)=cbrt(x-7)+1',
    '1^x=1',
  ])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('steps', () => {
  test.each([
    ['Solve by factoring: x^2-4=0', 'Set each factor equal to 0'],
    ['Solve using the Square Root Property: 2x^2=32', 'Take the root, with both signs'],
    ['Solve x^2+2x=3 by completing the square.', 'Write the trinomial as a square'],
    ['Solve x^2+2x-3=0 by using the quadratic formula.', 'Use the quadratic formula'],
  ])('"%s" uses the named method', (text, title) => {
    expect(getStepTitles(text)).toContain(title);
  });

  test('an extraneous root is rejected in its own step', () => {
    expect(getStepTitles('sqrt(x+2) = x')).toContain('Check −1');
  });

  test('the roots of a quadratic are marked on its graph', () => {
    const { diagram } = getSolution('x^2-5x+6=0').steps.at(-1);
    expect(diagram.markers.map(({ x }) => x)).toEqual([2, 3]);
  });
});

describe('complex roots', () => {
  test('are left out in grade 8', () => {
    expect(getSolution('x^2+4=0', { grade: '8' }).answer.text).toBe('No real solution');
  });

  test('are given in grade 11', () => {
    expect(getAnswerValues('x^2-2x+5=0', { grade: '11' })).toEqual(['1 - 2*i', '1 + 2*i']);
  });

  test('are given in any grade when the problem asks for them', () => {
    expect(getAnswerValues('Find the complex solutions of x^2+4=0')).toEqual(['-2*i', '2*i']);
  });

  test('are left out in any grade when the problem asks for real ones', () => {
    expect(getAnswerValues('Find the real solutions of x^2+4=0', { grade: '12' })).toEqual([]);
  });
});

describe('seeded properties', () => {
  test.each(['', 'Solve by completing the square:', 'Use the quadratic formula to solve'])(
    '"%s" gives the real roots of any quadratic',
    (instruction) => {
      fc.assert(
        fc.property(nonZeroInteger, integer, integer, (a, b, c) =>
          expectRoots(
            `${instruction} ${a}x^2 + (${b})x + (${c}) = 0`,
            getRealQuadraticRoots(a, b, c),
          ),
        ),
        PROPERTY_OPTIONS,
      );
    },
  );

  test('a radical equation keeps exactly the roots with a non-negative right side', () => {
    fc.assert(
      fc.property(nonZeroInteger, integer, integer, (a, b, c) => {
        const candidates = getRealQuadraticRoots(1, 2 * c - a, c * c - b);
        expectRoots(
          `sqrt(${a}x + (${b})) = x + (${c})`,
          candidates.filter((root) => root + c >= 0),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a rational equation keeps exactly the roots in its domain', () => {
    fc.assert(
      fc.property(nonZeroInteger, nonZeroInteger, integer, (a, b, c) => {
        const candidates = getRealQuadraticRoots(1, -(a + b + c), b * c);
        expectRoots(
          `${a}/(x - (${c})) + (${b})/x = 1`,
          candidates.filter((root) => root !== 0 && root !== c),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
