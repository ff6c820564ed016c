import type Fraction from 'fraction.js';
import { RATIONAL_TEXT } from '../../locales/rational-expressions/fractions';
import { createRational, createRelation, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable, getNodes, getVariables, substituteVariable } from '../../math/tree';
import type { NoteStep } from '../core/derivation';
import { createFactorization, mergeFactors } from '../factoring/factorization';
import { splitQuadratic } from '../factoring/irrational-factors';
import { getRationalRoots } from '../polynomials/divisibility';
import { getLinearRoot } from '../polynomials/long-division';
import { hasNegativeExponent } from '../polynomials/monomial-fractions';
import {
  createMonomial,
  getCoefficients,
  getDegree,
  getPolynomialVariables,
  scalePolynomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';

interface Exclusions {
  /** In ascending order. */
  values: Fraction[];
  /** The conditions "x ≠ 2", one for each value. */
  conditions: Statement;
  step: NoteStep;
}

function hasOnlyRationalRealRoots(factor: Polynomial): boolean {
  const [c, b, a] = getCoefficients(factor) ?? [];
  return (
    getDegree(factor) === 1 ||
    (getDegree(factor) === 2 && !!a && !!b && !!c && b.mul(b).lt(a.mul(c).mul(4)))
  );
}

/** Lists what `expression` divides by. A divisor that is a fraction is 0 only where its numerator is. */
function listDivisors(expression: Expression): Expression[] {
  const getNumerator = (node: Expression): Expression =>
    node.kind === 'quotient' ? getNumerator(node.numerator) : node;
  return getNodes(expression).flatMap((node) => {
    if (node.kind === 'power' && hasNegativeExponent(node))
      return containsVariable(node.base) ? getNumerator(node.base) : [];
    return node.kind === 'quotient' && containsVariable(node.denominator)
      ? getNumerator(node.denominator)
      : [];
  });
}

/** Returns the real zeros of a divisor, or null when some of them may be irrational. */
function getZeros(divisor: Expression): Fraction[] | null {
  const polynomial = readPolynomial(divisor);
  const factors = createFactorization(divisor)?.factors;
  return polynomial && factors?.every((factor) => hasOnlyRationalRealRoots(factor.polynomial))
    ? getRationalRoots(polynomial)
    : null;
}

/** Finds all values of the only variable that make a divisor 0. Returns null when it cannot. */
export function findExclusions(expression: Expression): Exclusions | null {
  const [variable, ...otherVariables] = getVariables(expression);
  if (!variable || otherVariables.length > 0) return null;
  const zeros = listDivisors(expression).flatMap(getZeros);
  if (!zeros.every((zero) => zero !== null)) return null;
  const values = zeros
    .filter((zero, index) => zeros.findIndex((other) => other.equals(zero)) === index)
    .sort((first, second) => first.compare(second));
  if (values.length === 0) return null;
  const conditions: Statement = {
    kind: 'and',
    parts: values.map((value) =>
      createRelation(createVariable(variable), '≠', createRational(value)),
    ),
  };
  const step: NoteStep = {
    markup: conditions.parts.map((part) => formatTex(part)).join(',\\quad '),
    claim: values.every(
      (value) => !getExactValue(substituteVariable(expression, variable, createRational(value))),
    ),
    text: RATIONAL_TEXT.excludeValues,
    parameters: {
      variable: createVariable(variable),
      values: values.map((value) => formatText(createRational(value))).join(', '),
    },
  };
  return { values, conditions, step };
}

/** Throws an `unsupported` MathError for a factor in one variable whose degree exceeds 2. */
function listNonZeroConditions(factor: Polynomial): Relation[] {
  const [name = '', ...otherNames] = getPolynomialVariables(factor);
  if (otherNames.length > 0) {
    return [
      createRelation(
        writePolynomial(factor.slice(0, 1)),
        '≠',
        writePolynomial(scalePolynomial(factor.slice(1), -1)),
      ),
    ];
  }
  const { roots, isReal } =
    getDegree(factor) === 1
      ? { roots: [createRational(getLinearRoot(factor))], isReal: true }
      : splitQuadratic(factor);
  return isReal ? roots.map((root) => createRelation(createVariable(name), '≠', root)) : [];
}

/** Lists the conditions under which no divisor is 0, for any number of variables. Returns null when it cannot. */
export function findRestrictions(
  expression: Expression,
): Pick<Exclusions, 'conditions' | 'step'> | null {
  const exclusions = findExclusions(expression);
  if (exclusions) return exclusions;
  const forms = listDivisors(expression).map((divisor) => createFactorization(divisor));
  if (!forms.every((form) => form !== null)) return null;
  const factors = mergeFactors(
    forms.flatMap(({ monomial, factors: sums }) => [
      ...getPolynomialVariables([monomial]).map((name) => ({
        polynomial: [createMonomial(1, { [name]: 1 })],
        multiplicity: 1,
      })),
      ...sums,
    ]),
  );
  const parts = factors.flatMap(({ polynomial }) => listNonZeroConditions(polynomial));
  if (parts.length === 0)
    return {
      conditions: { kind: 'truth', value: true },
      step: { text: RATIONAL_TEXT.noRestrictions },
    };
  const markup = parts.map((part) => formatTex(part)).join(',\\quad ');
  return {
    conditions: { kind: 'and', parts },
    step: { markup, text: RATIONAL_TEXT.excludeZeroFactors },
  };
}
