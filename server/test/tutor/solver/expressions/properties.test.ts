import fc from 'fast-check';
import { abs, evaluate, subtract } from 'mathjs';
import { describe, expect, it } from 'vitest';
import { formatAscii } from '../../../../src/tutor/math/format-ascii';
import {
  createUnivariatePolynomial,
  multiplyPolynomials,
} from '../../../../src/tutor/solver/polynomials/polynomial';
import { writePolynomial } from '../../../../src/tutor/solver/polynomials/polynomial-tree';
import { isIrreducible } from '../../../../src/tutor/solver/factoring/irreducibility';
import { getAnswerValues } from '../solver-helpers';

const OPTIONS = { seed: 5, numRuns: 60 };
const SCOPE = { x: 1.37, y: -2.11 };

const coefficient = fc.integer({ min: -6, max: 6 }).filter((value) => value !== 0);
const exponent = fc.integer({ min: -3, max: 3 });
const positive = fc.integer({ min: 2, max: 50 });

function formatTerm(value: number, factor = '') {
  return `${value < 0 ? '-' : '+'} ${Math.abs(value)}${factor}`;
}

const binomial = fc
  .tuple(coefficient, coefficient, fc.constantFrom('', '*y'))
  .map(([a, b, factor]) => `(${a}*x ${formatTerm(b, factor)})`);
const monomial = fc
  .tuple(coefficient, exponent, exponent)
  .map(([a, m, n]) => `(${a}*x^(${m})*y^(${n}))`);
const surd = fc
  .tuple(coefficient, coefficient, positive)
  .map(([a, b, n]) => `(${a} ${formatTerm(b, `*sqrt(${n})`)})`);
const complex = fc.tuple(coefficient, coefficient).map(([a, b]) => `(${a} ${formatTerm(b, '*i')})`);
const fraction = fc.tuple(binomial, binomial).map(([top, bottom]) => `(${top}/${bottom})`);
const radical = fc
  .tuple(positive, fc.integer({ min: 1, max: 7 }), fc.constantFrom(2, 4, 6))
  .map(([n, m, k]) => `sqrt(${n}*x^${m}*y^${k})`);

function createOperation(operand: fc.Arbitrary<string>, operators: string[]) {
  return fc.tuple(operand, fc.constantFrom(...operators), operand).map((parts) => parts.join(' '));
}

function getRelativeError(expression: string, answer = '') {
  const expected = evaluate(expression, { ...SCOPE }) as number;
  return abs(subtract(evaluate(answer, { ...SCOPE }) as number, expected)) / (abs(expected) + 1e-3);
}

describe('agreement with mathjs', () => {
  it.each([
    ['binomials', createOperation(binomial, ['+', '-', '*'])],
    [
      'monomials',
      fc
        .tuple(createOperation(monomial, ['*', '/']), exponent)
        .map(([base, power]) => `(${base})^(${power})`),
    ],
    ['rational expressions', createOperation(fraction, ['+', '-', '*', '/'])],
    ['square roots', createOperation(surd, ['+', '-', '*', '/'])],
    ['roots of variables', createOperation(radical, ['+', '*', '/'])],
    ['complex numbers', createOperation(complex, ['+', '-', '*', '/'])],
  ])('simplifies %s to the same value', (_name, expressions) => {
    fc.assert(
      fc.property(expressions, (expression) => {
        fc.pre(Number.isFinite(abs(evaluate(expression, { ...SCOPE }) as number)));
        const [answer] = getAnswerValues(`Simplify ${expression}`);
        expect(getRelativeError(expression, answer)).toBeLessThan(1e-9);
      }),
      OPTIONS,
    );
  });

  it('factors a product of linear factors to the same value', () => {
    const factors = fc.array(fc.tuple(coefficient, coefficient), { minLength: 2, maxLength: 4 });
    fc.assert(
      fc.property(factors, (pairs) => {
        const product = multiplyPolynomials(
          ...pairs.map((pair) => createUnivariatePolynomial(pair, 'x')),
        );
        const expanded = formatAscii(writePolynomial(product));
        const [answer] = getAnswerValues(`Factor ${expanded}`);
        expect(answer).not.toContain('x^');
        expect(getRelativeError(expanded, answer)).toBeLessThan(1e-9);
      }),
      OPTIONS,
    );
  });
});

describe('isIrreducible', () => {
  it('never accepts a product', () => {
    const factor = fc
      .array(coefficient, { minLength: 2, maxLength: 4 })
      .map((values) => createUnivariatePolynomial(values, 'x'));
    fc.assert(
      fc.property(factor, factor, (first, second) => {
        expect(isIrreducible(multiplyPolynomials(first, second))).toBe(false);
      }),
      OPTIONS,
    );
  });
});
