import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseLine } from '../../../src/tutor/math/parse';
import { verifyStep } from '../../../src/tutor/verifier/verify-step';

const RUN_OPTIONS = { seed: 7, numRuns: 200 };
const integer = fc.integer({ min: -60, max: 60 });
const positive = fc.integer({ min: 1, max: 60 });
const nonZero = integer.filter((value) => value !== 0);

function verifyTexts(previous, current, relation = 'equivalent') {
  return verifyStep(parseLine(previous), parseLine(current), relation);
}

function assertProperty(arbitraries, check) {
  fc.assert(fc.property(...arbitraries, check), RUN_OPTIONS);
}

/** Checks that `createLine(0)` is verified and that `createLine(offset)` is refuted. */
function expectOnlyExactLine(previous, createLine, offset) {
  expect(verifyTexts(previous, createLine(0))).toBe('verified');
  expect(verifyTexts(previous, createLine(offset))).toBe('refuted');
}

const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom('x', 'x', 'y', '2', '3', '0.1', '7', '1000', 'pi'),
    fc
      .tuple(tie('expression'), fc.constantFrom('+', '-', '*', '/'), tie('expression'))
      .map(([left, operator, right]) => `(${left}) ${operator} (${right})`),
    fc
      .tuple(fc.constantFrom('sin', 'cos', 'tan', 'ln', 'sqrt', 'abs', 'e^'), tie('expression'))
      .map(([name, argument]) => `${name}(${argument})`),
  ),
}));

it('accepts only the root of a linear equation, at any scale', () => {
  const exponent = fc.integer({ min: -30, max: 30 });
  assertProperty([nonZero, integer, exponent, nonZero], (slope, root, power, offset) => {
    const equation = `(${slope})x = (${slope * root}) * 10^(${power})`;
    expectOnlyExactLine(equation, (error) => `x = (${root + error}) * 10^(${power})`, offset);
  });
});

it('accepts only the roots of a cubic, repeated or not', () => {
  const root = fc.integer({ min: -9, max: 9 });
  assertProperty([root, root, root, positive], (first, second, third, divisor) => {
    const sum = first + second + third;
    const pairSum = first * second + first * third + second * third;
    const cubic = `x^3 - (${sum}/${divisor})x^2 + (${pairSum}/${divisor ** 2})x = ${first * second * third}/${divisor ** 3}`;
    const listRoots = (error) =>
      [first + error, second, third].map((value) => `x = ${value}/${divisor}`).join(' or ');
    expectOnlyExactLine(cubic, listRoots, 0.5);
  });
});

it('accepts only the root of a radical equation', () => {
  assertProperty([nonZero, integer, positive], (slope, intercept, result) => {
    const equation = `sqrt((${slope})x + (${intercept})) = ${result}`;
    expectOnlyExactLine(
      equation,
      (error) => `x = ${result ** 2 - intercept + error}/(${slope})`,
      1,
    );
  });
});

it('accepts only the interval of an absolute-value inequality', () => {
  assertProperty([integer, positive, nonZero], (center, radius, offset) => {
    const createInterval = (error) => `${center - radius} < x < ${center + radius + error}`;
    expectOnlyExactLine(`|x - (${center})| < ${radius}`, createInterval, offset);
  });
});

it('accepts only the solution of a linear system', () => {
  assertProperty([positive, positive, integer, integer, nonZero], (first, second, x, y, offset) => {
    const system = `${first}x + y/10 = ${10 * first * x + y}/10 and x - ${second}y = ${x - second * y}`;
    expectOnlyExactLine(system, (error) => `x = ${x} and y = ${y + error}`, offset);
  });
});

it('never refutes the distributive law', () => {
  assertProperty([expression, expression, expression], (factor, first, second) => {
    const expanded = `(${factor}) * (${first}) + (${factor}) * (${second})`;
    expect(verifyTexts(`(${factor}) * ((${first}) + (${second}))`, expanded)).not.toBe('refuted');
  });
});

it('never refutes the product rule', () => {
  assertProperty([expression, expression], (first, second) => {
    const expanded = `(d/dx(${first})) * (${second}) + (${first}) * (d/dx(${second}))`;
    expect(verifyTexts(`d/dx((${first}) * (${second}))`, expanded)).not.toBe('refuted');
  });
});

it('never refutes moving a term across a relation', () => {
  const operator = fc.constantFrom('=', '<', '≥');
  assertProperty([expression, expression, expression, operator], (first, second, right, sign) => {
    const moved = `${first} ${sign} (${right}) - (${second})`;
    expect(verifyTexts(`(${first}) + (${second}) ${sign} ${right}`, moved)).not.toBe('refuted');
  });
});

it('never refutes multiplying an equation by a positive function', () => {
  assertProperty([expression, expression], (left, right) => {
    const scaled = `(x^2 + 1) * (${left}) = (x^2 + 1) * (${right})`;
    expect(verifyTexts(`${left} = ${right}`, scaled)).not.toBe('refuted');
  });
});

it('never verifies two expressions that differ everywhere', () => {
  assertProperty([expression], (text) => {
    expect(verifyTexts(`abs(${text})`, `2 * abs(${text}) + 1`)).not.toBe('verified');
  });
});
