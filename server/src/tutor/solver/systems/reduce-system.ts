import Fraction from 'fraction.js';
import { SYSTEM_SOLUTION_TEXT } from '../../locales/systems/solutions';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import { createEquation, createVariable } from '../../math/builders';
import type { Relation, Statement } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsVariable, substituteVariable } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import type { Derivation, LineStep } from '../core/derivation';
import { applyRules } from '../core/rewrite';
import { isSolvedFor } from '../core/statements';
import type { Assignments } from '../equations/assignments';
import { solveForVariable } from '../equations/solve-for-variable';
import { readDifference } from '../equations/standard-form';
import { getRelation } from '../linear/inverse-operations';
import { simplifySides } from '../linear/isolate-term';
import {
  addPolynomials,
  collectPowers,
  getDegree,
  getExponent,
  getPolynomialVariables,
  scalePolynomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';

export interface SystemContext {
  derivation: Derivation;
  /** The system as it was given. Every derived equation is verified against it. */
  system: Statement;
  /** The variable that the problem asks to eliminate first. */
  firstVariable?: string;
}

/** A variable that a solution does not assign is free, and the other values may contain it. */
export type Solutions = Assignments[];

/** The result of removing `variable` from all equations but `pivot`. */
interface Reduction {
  variable: string;
  pivot: Relation;
  equations: Relation[];
}

export function readEquationRow(equation: Relation): Polynomial {
  return requireValue(readDifference(equation), 'a polynomial equation');
}

export function addConsequence({ derivation, system }: SystemContext, step: LineStep): void {
  derivation.addStep({ ...step, comparedLine: system, relation: 'implies' });
}

/** Concludes from the false `relation` between two numbers that the system has no solution. */
export function concludeInconsistent(
  { derivation, system }: SystemContext,
  relation: Relation,
): Solutions {
  derivation.addStep({
    line: { kind: 'truth', value: false },
    comparedLine: system,
    text: SYSTEM_SOLUTION_TEXT.inconsistent,
    parameters: { relation },
  });
  return [];
}

/** Writes "`row` = 0" with its constant on the right. */
export function writeRow(row: Polynomial): Relation {
  const constants = row.filter((term) => getDegree([term]) === 0);
  return createEquation(
    writePolynomial(row.filter((term) => !constants.includes(term))),
    writePolynomial(scalePolynomial(constants, -1)),
  );
}

/** Returns the constant coefficient of `variable`, or null unless `row` is linear in it. */
export function getLinearCoefficient(row: Polynomial, variable: string): Fraction | null {
  const [, linear, ...higher] = collectPowers(row, variable);
  return linear && higher.length === 0 && getDegree(linear) === 0
    ? (linear[0]?.coefficient ?? null)
    : null;
}

/** Returns `equation` solved for `variable`, or null unless it is linear in it with a constant coefficient. */
export function writeSolvedFor(equation: Relation, variable: string): Relation | null {
  const row = readEquationRow(equation);
  const coefficient = getLinearCoefficient(row, variable);
  const [rest = []] = collectPowers(row, variable);
  return (
    coefficient &&
    createEquation(
      createVariable(variable),
      writePolynomial(scalePolynomial(rest, coefficient.inverse().neg())),
    )
  );
}

export function isLinearEquation(equation: Relation): boolean {
  const row = readDifference(equation);
  return row !== null && getDegree(row) <= 1;
}

/** Tests that `variable` may be removed next: it is `firstVariable`, or `equations` no longer have that. */
function isRemovable(
  { firstVariable }: SystemContext,
  equations: Relation[],
  variable: string,
): boolean {
  return (
    !firstVariable ||
    variable === firstVariable ||
    !equations.some((equation) => containsVariable(equation, firstVariable))
  );
}

/** Isolates the variable that is easiest to isolate and substitutes it. Returns null when none is linear. */
export function reduceBySubstitution(
  context: SystemContext,
  equations: Relation[],
): Reduction | null {
  const { derivation } = context;
  const [choice] = equations
    .flatMap((equation) =>
      getPolynomialVariables(readEquationRow(equation)).flatMap((variable) => {
        const coefficient = getLinearCoefficient(readEquationRow(equation), variable);
        if (!coefficient || !isRemovable(context, equations, variable)) return [];
        const cost = isSolvedFor(equation, variable)
          ? 0
          : Number(coefficient.n * coefficient.d) + Number(coefficient.lt(0)) / 2;
        return [{ equation, variable, cost }];
      }),
    )
    .sort((first, second) => first.cost - second.cost);
  if (!choice) return null;

  const { equation: source, variable } = choice;
  const unknown = createVariable(variable);
  let value = source.right;
  if (!isSolvedFor(source, variable)) {
    addConsequence(context, {
      line: source,
      text: SYSTEM_TEXT.chooseEquation,
      parameters: { variable: unknown, equation: source },
    });
    value = solveForVariable(derivation, variable);
  }
  const others = equations
    .filter((equation) => equation !== source)
    .map((equation) => {
      if (!containsVariable(equation, variable)) return equation;
      const line = substituteVariable(equation, variable, value);
      addConsequence(context, {
        line,
        changedNodes: [value],
        text: SYSTEM_TEXT.substituteExpression,
        parameters: { variable: unknown, value, equation },
      });
      const [remainingVariable] = getPolynomialVariables(readEquationRow(equation)).filter(
        (name) => name !== variable,
      );
      if (remainingVariable) simplifySides(derivation, remainingVariable, ALGEBRA_RULES);
      else applyRules(derivation, ALGEBRA_RULES);
      return getRelation(derivation);
    });
  return { variable, pivot: createEquation(unknown, value), equations: others };
}

function alignEquations(context: SystemContext, equations: Relation[]): Relation[] {
  const aligned = equations.map((equation) => {
    const row = readEquationRow(equation);
    return writeRow(
      scalePolynomial(
        row,
        row.reduce((multiple, { coefficient }) => multiple.lcm(coefficient.d), new Fraction(1)),
      ),
    );
  });
  const line: Statement = { kind: 'and', parts: aligned };
  if (formatText(line) !== formatText({ kind: 'and', parts: equations }))
    addConsequence(context, { line, text: SYSTEM_TEXT.alignEquations });
  return aligned;
}

/** Returns the smallest multipliers with which `variable` cancels from the sum of the rows, or null. */
function getMultipliers(
  first: Polynomial,
  second: Polynomial,
  variable: string,
): [Fraction, Fraction] | null {
  const [upper, lower] = [first, second].map(
    (row) => row.find((term) => getExponent(term, variable) > 0)?.coefficient,
  );
  if (!upper || !lower) return null;
  const common = upper.lcm(lower);
  const sign = upper.s === lower.s ? -1 : 1;
  const [firstMultiplier, secondMultiplier] = [common.div(upper.abs()), common.div(lower.abs())];
  const multipliers: [Fraction, Fraction] =
    secondMultiplier.equals(1) && !firstMultiplier.equals(1)
      ? [firstMultiplier.mul(sign), secondMultiplier]
      : [firstMultiplier, secondMultiplier.mul(sign)];
  const sum = addPolynomials(
    scalePolynomial(first, multipliers[0]),
    scalePolynomial(second, multipliers[1]),
  );
  return getDegree(sum, variable) > 0 ? null : multipliers;
}

function eliminateVariable(
  context: SystemContext,
  first: Relation,
  second: Relation,
  variable: string,
): Relation {
  const [firstNumber, secondNumber] = requireValue(
    getMultipliers(readEquationRow(first), readEquationRow(second), variable),
    'terms that cancel',
  );
  const [upper, lower] = [
    scalePolynomial(readEquationRow(first), firstNumber),
    scalePolynomial(readEquationRow(second), secondNumber),
  ];
  const line: Statement = { kind: 'and', parts: [writeRow(upper), writeRow(lower)] };
  if (!firstNumber.equals(1) && !secondNumber.equals(1)) {
    addConsequence(context, {
      line,
      text: SYSTEM_TEXT.scaleBothEquations,
      parameters: { variable, first, second, firstNumber, secondNumber },
    });
  } else if (!firstNumber.equals(1) || !secondNumber.equals(1)) {
    const scaled = firstNumber.equals(1)
      ? { equation: second, number: secondNumber }
      : { equation: first, number: firstNumber };
    addConsequence(context, {
      line,
      text: SYSTEM_TEXT.scaleOneEquation,
      parameters: { variable, ...scaled },
    });
  }
  const sum = writeRow(addPolynomials(upper, lower));
  addConsequence(context, {
    line: sum,
    text: SYSTEM_TEXT.addEquations,
    parameters: { variable, first: writeRow(upper), second: writeRow(lower) },
  });
  return sum;
}

/** Cancels the variable that needs the smallest multipliers. Returns null, with no step, when none cancels. */
export function reduceByElimination(
  context: SystemContext,
  equations: Relation[],
): Reduction | null {
  const rows = equations.map(readEquationRow);
  const [choice] = getPolynomialVariables(rows.flat())
    .filter((variable) => isRemovable(context, equations, variable))
    .flatMap((variable) => {
      const rowsWithVariable = rows.filter((row) => getDegree(row, variable) > 0);
      return rowsWithVariable.map((pivotRow) => {
        const costs = rowsWithVariable
          .filter((row) => row !== pivotRow)
          .map(
            (row) =>
              getMultipliers(pivotRow, row, variable)?.reduce(
                (sum, value) => sum + Math.abs(value.valueOf()) + Number(value.lt(0)) / 2,
                0,
              ) ?? Infinity,
          );
        return {
          variable,
          pivotIndex: rows.indexOf(pivotRow),
          cost: costs.reduce((sum, cost) => sum + cost, 0),
        };
      });
    })
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost);
  if (!choice) return null;

  const { variable, pivotIndex } = choice;
  const aligned = alignEquations(context, equations);
  const pivot = requireValue(aligned[pivotIndex], 'a pivot equation');
  const others = aligned.filter((equation) => equation !== pivot);
  return {
    variable,
    pivot,
    equations: others.map((equation) =>
      containsVariable(equation, variable)
        ? eliminateVariable(context, pivot, equation, variable)
        : equation,
    ),
  };
}
