import type Fraction from 'fraction.js';
import { RATIONAL_TEXT } from '../../locales/rational-expressions/fractions';
import { createRational, createRelation, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable, getNodes, getVariables, substituteVariable } from '../../math/tree';
import type { NoteStep } from '../core/derivation';
import { createFactorization } from '../factoring/factorization';
import { getRationalRoots } from '../polynomials/divisibility';
import { getCoefficients, getDegree, type Polynomial } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';

export interface Exclusions {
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

/** Returns the real zeros of a divisor, or null when some of them may be irrational. */
function getZeros(divisor: Expression): Fraction[] | null {
  if (divisor.kind === 'quotient') return getZeros(divisor.numerator);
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
  const zeros = getNodes(expression).flatMap((node) =>
    node.kind === 'quotient' && containsVariable(node.denominator)
      ? getZeros(node.denominator)
      : [],
  );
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
