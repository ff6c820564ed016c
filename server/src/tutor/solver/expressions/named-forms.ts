import type { Expression } from '../../math/expression';
import { getNodes } from '../../math/tree';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { isRoot } from '../radicals/radicand';

function hasDegreeAtMost(expression: Expression, degree: number): boolean {
  const polynomial = readPolynomial(expression);
  return polynomial !== null && getDegree(polynomial) <= degree;
}

/** Each form that a request can name, with the test that a result has it. */
const NAMED_FORMS: [request: RegExp, hasForm: (result: Expression) => boolean][] = [
  [/\bas a sum\b/i, ({ kind }) => kind === 'sum'],
  [/\bas a (?:single )?(?:monomial|term)\b/i, ({ kind }) => kind !== 'sum'],
  [
    /\b(?:single|one|1) (?:radical|surd)\b/i,
    (result) => getNodes(result).filter(isRoot).length <= 1,
  ],
  [/\bas a (?:single )?polynomial\b/i, (result) => readPolynomial(result) !== null],
  [/\bform ax ?\+/i, (result) => hasDegreeAtMost(result, 1)],
  [/\bform ax\^2/i, (result) => hasDegreeAtMost(result, 2)],
  [/\bform ax\^3/i, (result) => hasDegreeAtMost(result, 3)],
];

/** Tests that `result` has every form that `text` names, since simplifying cannot always reach one. */
export function hasNamedForms(result: Expression, text: string): boolean {
  return NAMED_FORMS.every(([request, hasForm]) => !request.test(text) || hasForm(result));
}
