import { evaluate } from 'mathjs';
import { describe, expect, test } from 'vitest';
import { formatAscii } from '../../../../src/tutor/math/format-ascii';
import type { Relation } from '../../../../src/tutor/math/expression';
import { parseLine } from '../../../../src/tutor/math/parse';
import { getVariables } from '../../../../src/tutor/math/tree';
import { Derivation } from '../../../../src/tutor/solver/core/derivation';
import { solveForVariable } from '../../../../src/tutor/solver/equations/solve-for-variable';
import { createSlots } from '../../../../src/tutor/solver/formulas/match-formula';
import { CONCEPTS } from '../../../../src/tutor/solver/formulas/table/concepts';
import { FORMULAS } from '../../../../src/tutor/solver/formulas/table/formula-table';
import { getDimension, getUnitScale, type Unit } from '../../../../src/tutor/solver/units/unit';
import { evaluateNumeric } from '../../../../src/tutor/verifier/evaluate';

/** These contain a number that has a unit, or the logarithm of a molarity. */
const NUMERIC_EQUATION = /13\.6|log/;
/** Arbitrary sizes of the six base units. A coherent equation holds for any. */
const BASE_UNIT_SIZES = [2, 3, 5, 7, 11, 13];

function getUnitSize(unit: Unit) {
  return getDimension(unit).reduce(
    (size, exponent, index) => size * BASE_UNIT_SIZES[index] ** exponent,
    getUnitScale(unit).valueOf(),
  );
}

describe.each(FORMULAS)('$equation', (formula) => {
  const equation = parseLine(formula.equation) as Relation;
  const slots = createSlots(formula);

  test('describes each of its variables', () => {
    expect(slots.map(({ letter }) => letter).sort()).toEqual(getVariables(equation));
  });

  test('can be rearranged for every unknown', () => {
    for (const letter of formula.unknowns ?? slots.map((slot) => slot.letter)) {
      const solved = solveForVariable(
        new Derivation({ language: 'en', grade: '10' }, equation),
        letter,
      );
      expect(getVariables(solved), formatAscii(solved)).not.toContain(letter);
    }
  });
});

test.each(FORMULAS.filter(({ equation }) => !NUMERIC_EQUATION.test(equation)))(
  '$equation has coherent units',
  (formula) => {
    const { left, right } = parseLine(formula.equation) as Relation;
    const getRatio = (getSize: (unit: Unit) => number) => {
      const scope = Object.fromEntries(
        createSlots(formula).map(({ letter, unit }, index) => [
          letter,
          (index + 2) * getSize(unit),
        ]),
      );
      return evaluateNumeric(left, scope) / evaluateNumeric(right, scope);
    };
    expect(getRatio(getUnitSize) / getRatio(() => 1)).toBeCloseTo(1, 9);
  },
);

test.each([
  ['lightSpeed', 'speedOfLight'],
  ['planckConstant', 'planckConstant'],
  ['coulombConstant', 'coulombConstant'],
  ['gasConstant', 'gasConstant'],
  ['avogadroConstant', 'avogadro'],
  ['rydbergConstant', 'rydberg'],
] as const)('%s equals the value of its source', (id, sourceName) => {
  expect(Number(CONCEPTS[id].value) / evaluate(sourceName).value).toBeCloseTo(1, 8);
});
