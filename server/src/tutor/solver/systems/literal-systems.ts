import { EQUATION_TEXT } from '../../locales/linear/equations';
import { SYSTEM_SOLUTION_TEXT } from '../../locales/systems/solutions';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import { createEquation, createProduct, createRational, createVariable } from '../../math/builders';
import type { Expression, Junction, Relation } from '../../math/expression';
import { getVariables, isNumber } from '../../math/tree';
import { evaluateStatement } from '../../verifier/evaluate-statement';
import { createScaledSample } from '../../verifier/sampling';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { isEquation } from '../core/statements';
import { createTerm, splitTerm } from '../core/term';
import { separateAssignments, substituteAssignments } from '../equations/assignments';
import { dividePolynomials, getMonomialGcd, getPolynomialGcd } from '../polynomials/divisibility';
import { writeFraction } from '../polynomials/monomial-fractions';
import {
  collectPowers,
  getExponent,
  getLeadingCoefficient,
  multiplyPolynomials,
  scalePolynomial,
  subtractPolynomials,
  type Monomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { readEquationRow } from './reduce-system';
import { writePoint } from './solution-points';

/** The equation a·x + b·y = c, whose coefficients may have letters. */
interface LiteralRow {
  coefficients: Polynomial[];
  constant: Polynomial;
}

function readLiteralRow(equation: Relation, unknowns: string[]): LiteralRow {
  const row = readEquationRow(equation);
  const getUnknownDegree = (term: Monomial): number =>
    unknowns.reduce((sum, name) => sum + getExponent(term, name), 0);
  assertSupported(
    row.every((term) => getUnknownDegree(term) <= 1),
    'an equation that is linear in its unknowns',
  );
  return {
    coefficients: unknowns.map((name) => collectPowers(row, name)[1] ?? []),
    constant: scalePolynomial(
      row.filter((term) => getUnknownDegree(term) === 0),
      -1,
    ),
  };
}

function writeReducedQuotient(numerator: Polynomial, denominator: Polynomial): Expression {
  if (numerator.length === 0) return createRational(0);
  const sign = getLeadingCoefficient(denominator).s;
  const divisor = scalePolynomial(
    getPolynomialGcd(numerator, denominator),
    getMonomialGcd([...numerator, ...denominator]).coefficient.mul(sign),
  );
  const [top = [], bottom = []] = [numerator, denominator].map(
    (part) => dividePolynomials(part, divisor).quotient,
  );
  return writeFraction(writePolynomial(top), writePolynomial(bottom));
}

/** Solves two linear equations for two `unknowns`, in terms of their other letters. */
export function solveLiteralSystem(
  system: Junction,
  { learner }: Problem,
  unknowns: string[],
): MethodResult | null {
  const { parts } = system;
  if (
    unknowns.length !== 2 ||
    parts.length !== 2 ||
    !parts.every(isEquation) ||
    separateAssignments(parts).assignments.length > 0
  )
    return null;
  const [upper, lower] = parts.map((equation) => readLiteralRow(equation, unknowns));
  if (!upper || !lower) return null;
  const derivation = new Derivation(learner, system);
  const entries = unknowns.map((name, index) => {
    const [first = [], second = []] = [lower, upper].map(
      ({ coefficients }) => coefficients[1 - index],
    );
    const combine = (upperPart: Polynomial = [], lowerPart: Polynomial = []): Polynomial =>
      subtractPolynomials(
        multiplyPolynomials(first, upperPart),
        multiplyPolynomials(second, lowerPart),
      );
    const coefficient = combine(upper.coefficients[index], lower.coefficients[index]);
    const constant = combine(upper.constant, lower.constant);
    assertSupported(coefficient.length > 0, 'independent equations');
    const [unknown, number] = [createVariable(name), writePolynomial(coefficient)];
    derivation.addStep({
      line: createEquation(
        createTerm(splitTerm(createProduct([number, unknown]))),
        writePolynomial(constant),
      ),
      relation: 'start',
      text: SYSTEM_TEXT.eliminateWithLetters,
      parameters: {
        variable: unknowns[1 - index] ?? '',
        first: writePolynomial(first),
        second: writePolynomial(second),
      },
    });
    const value = writeReducedQuotient(constant, coefficient);
    if (!isNumber(number, 1)) {
      derivation.addStep({
        line: createEquation(unknown, value),
        changedNodes: [value],
        text: EQUATION_TEXT.divideBothSides,
        parameters: { isolated: unknown, number },
      });
    }
    return [name, value] as const;
  });
  const solution = new Map(entries);
  const line = writePoint(solution);
  derivation.addStep({
    line,
    relation: 'start',
    claim:
      evaluateStatement(
        substituteAssignments(system, solution),
        createScaledSample(getVariables(system), 0).scope,
      ) === true,
    text: SYSTEM_SOLUTION_TEXT.stateSolution,
  });
  return { derivation, topicIds: ['systems-of-equations'] };
}
