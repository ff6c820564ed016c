import { createEquation, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable, substituteVariable } from '../../math/tree';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { dividePolynomials } from '../polynomials/divisibility';
import { getPolynomialVariables, type Polynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { separateAssignments } from './assignments';
import type { Operand } from './prose/operands';

export function countFactor(polynomial: Polynomial, factor: Polynomial): number {
  const { quotient, remainder } = dividePolynomials(polynomial, factor);
  return remainder.length === 0 ? 1 + countFactor(quotient, factor) : 0;
}

function isZeroOf(polynomial: Polynomial, value: Expression): boolean {
  const [variable = ''] = getPolynomialVariables(polynomial);
  const result = substituteVariable(writePolynomial(polynomial), variable, value);
  return evaluateClosedStatement(createEquation(result, createRational(0))) === true;
}

/** Returns the zero of a hint such as "c = 2", or the factor of one such as "x − 2". */
function readHint(hint: Operand): Expression | undefined {
  if (hint.kind === 'expression') return hint.expression;
  if (hint.kind !== 'statement') return undefined;
  const [assignment] = separateAssignments([hint.statement]).assignments;
  return assignment?.[1];
}

/** Tests that `hint` is a zero or a factor of `polynomial`. */
export function isTrueHint(hint: Operand, polynomial: Polynomial): boolean {
  const expression = readHint(hint);
  if (expression && !containsVariable(expression)) return isZeroOf(polynomial, expression);
  const factor = expression && readPolynomial(expression);
  return Boolean(factor && countFactor(polynomial, factor) > 0);
}

/** Counts the `hints` that give `root`, as a value or as a zero of a factor. */
export function countGivenZero(hints: Operand[], root: Expression): number {
  return hints.map(readHint).filter((expression) => {
    if (!expression) return false;
    if (!containsVariable(expression))
      return evaluateClosedStatement(createEquation(expression, root)) === true;
    const factor = readPolynomial(expression);
    return factor !== null && isZeroOf(factor, root);
  }).length;
}
