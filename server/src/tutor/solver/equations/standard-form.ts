import type Fraction from 'fraction.js';
import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { createDifference, createOpposite, createRational, createSum } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { isInteger } from '../../math/rational';
import { getTerms, isNumber } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { applyRules } from '../core/rewrite';
import { getRelation, swapSides } from '../linear/inverse-operations';
import { getPrimitivePart } from '../polynomials/divisibility';
import {
  getCoefficients,
  getLeadingCoefficient,
  scalePolynomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { createForm } from '../symbolic/create-form';
import { expandForm } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';

/** Returns the left side minus the right side, or null unless both are polynomials. */
export function readDifference({ left, right }: Relation): Polynomial | null {
  return readPolynomial(createDifference(left, right));
}

/** Reads `expression` as slope · x + constant. Returns null unless it has one variable and degree 1. */
export function readLinear(expression: Expression): { slope: Fraction; constant: Fraction } | null {
  const [constant, slope, ...higher] = getCoefficients(readPolynomial(expression) ?? []) ?? [];
  return constant && slope && higher.length === 0 ? { slope, constant } : null;
}

export function requirePolynomial(expression: Expression): Polynomial {
  return requireValue(readPolynomial(expression), 'a polynomial');
}

/** Makes the right side of the current relation 0. */
export function moveTermsLeft(derivation: Derivation): void {
  if (isNumber(getRelation(derivation).left, 0)) swapSides(derivation);
  const { left, operator, right } = getRelation(derivation);
  if (isNumber(right, 0)) return;
  const opposites = getTerms(right).map(createOpposite);
  derivation.addStep({
    line: {
      kind: 'relation',
      operator,
      left: createSum([...getTerms(left), ...opposites]),
      right: createRational(0),
    },
    changedNodes: opposites,
    text: QUADRATIC_TEXT.moveAllTerms,
    parameters: { terms: right },
  });
}

/** Divides both sides of the current polynomial equation by `divisor`. */
export function divideEquation(derivation: Derivation, divisor: Fraction): void {
  if (divisor.equals(1)) return;
  const relation = getRelation(derivation);
  const multiplier = divisor.inverse();
  const scaleSide = (side: Expression): Expression =>
    writePolynomial(scalePolynomial(requirePolynomial(side), multiplier));
  const isDivided = isInteger(divisor) && !divisor.equals(-1);
  derivation.addStep({
    line: { ...relation, left: scaleSide(relation.left), right: scaleSide(relation.right) },
    text: isDivided ? QUADRATIC_TEXT.scaleByDividing : QUADRATIC_TEXT.scaleByMultiplying,
    parameters: { number: isDivided ? divisor : multiplier },
  });
}

/** Rewrites the current relation as an expanded polynomial compared with 0, and returns that polynomial. */
export function writeStandardForm(derivation: Derivation): Polynomial {
  applyRules(derivation, ALGEBRA_RULES);
  moveTermsLeft(derivation);
  applyRules(derivation, ALGEBRA_RULES);
  return requirePolynomial(getRelation(derivation).left);
}

/** Like `writeStandardForm`, with coprime integer coefficients and a positive leading one. */
export function writePrimitiveForm(derivation: Derivation): Polynomial {
  const polynomial = writeStandardForm(derivation);
  const primitive = getPrimitivePart(polynomial);
  divideEquation(
    derivation,
    getLeadingCoefficient(polynomial).div(getLeadingCoefficient(primitive)),
  );
  derivation.prefersDecimals = false;
  return primitive;
}

export function expandExpression(expression: Expression): Expression {
  return writeForm(expandForm(createForm(expression)));
}
