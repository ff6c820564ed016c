import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };

describe('number bases', () => {
  test.each([
    ['Convert 101101 from binary to decimal', ['45']],
    ['Convierte 25 de decimal a binario', ['11001']],
    ['把二进制101101转换为十进制', ['45']],
    ['把十进制25转换为二进制', ['11001']],
    ['101101 को बाइनरी से दशमलव में बदलिए', ['45']],
    ['Convert 255 to hexadecimal', ['FF']],
    ['Convert 0x2F to decimal', ['47']],
    ['Convert FF from hex to binary', ['11111111']],
    ['1011₂ to base 10', ['11']],
    ['What is 100 in octal?', ['144']],
    ['Convert binary 1101 0110 to hex', ['D6']],
    ['Convert 17 from octal to hexadecimal', ['F']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each([
    'Convert 102 from binary to decimal',
    'Convert 10.5 to binary',
    'Convert -5 to binary',
    'Convert 1010 to hex',
  ])('does not answer %s', (text) => {
    expect(getSolveResult(text).status).not.toBe('solved');
  });

  test('agrees with Number.toString between any two bases', () => {
    const bases = Object.entries({ binary: 2, octal: 8, decimal: 10, hexadecimal: 16 });
    fc.assert(
      fc.property(
        fc.nat(1_000_000),
        fc.shuffledSubarray(bases, { minLength: 2, maxLength: 2 }),
        (value, [source, target]) => {
          const text = `Convert ${value.toString(source[1]).toUpperCase()} from ${source[0]} to ${target[0]}`;
          expect(getAnswerValues(text)).toEqual([value.toString(target[1]).toUpperCase()]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('truth tables', () => {
  test.each([
    ['Truth table for A AND NOT B', ['0', '0', '1', '0']],
    ['Make a truth table for p -> q', ['1', '1', '0', '1']],
    ['truth table for p <-> q', ['1', '0', '0', '1']],
    ["Truth table for A'B + C", ['0', '1', '1', '1', '0', '1', '0', '1']],
    ['Tabla de verdad de ¬(p ∨ q)', ['1', '0', '0', '0']],
  ])('solves %s', (text, expected) => {
    expect(getAnswerValues(text)).toEqual(expected);
  });

  test.each(['Truth table for A XOR B AND C', 'Truth table for p v q'])(
    'does not answer %s',
    (text) => {
      expect(getSolveResult(text).status).not.toBe('solved');
    },
  );

  test('agrees with mathjs', () => {
    const operator = fc.constantFrom('and', 'or', 'xor');
    const negation = fc.constantFrom('', 'not ');
    fc.assert(
      fc.property(operator, operator, negation, negation, (inner, outer, first, second) => {
        const expression = `${first}(A ${inner} ${second}B) ${outer} C`;
        const expected = [0, 1, 2, 3, 4, 5, 6, 7].map((row) =>
          String(Number(evaluate(expression, { A: row >> 2, B: (row >> 1) & 1, C: row & 1 }))),
        );
        expect(getAnswerValues(`Truth table for ${expression}`)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('labels its answer as checked', () => {
    expect(getSolution('Truth table for A OR B').answer.verification).toBe('verified');
  });
});
