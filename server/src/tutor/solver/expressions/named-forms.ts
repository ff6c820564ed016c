import type { Expression } from '../../math/expression';
import { containsNode, getNodes } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';

function hasDegreeAtMost(expression: Expression, degree: number): boolean {
  const polynomial = readPolynomial(expression);
  return polynomial !== null && getDegree(polynomial) <= degree;
}

function countNodes(expression: Expression, kind: Expression['kind']): number {
  return getNodes(expression).filter((node) => node.kind === kind).length;
}

function hasFactoredNumerator(expression: Expression): boolean {
  return (
    expression.kind === 'quotient' &&
    expression.numerator.kind === 'product' &&
    countNodes(expression.numerator, 'sum') > 1
  );
}

function isImproperFraction(expression: Expression): boolean {
  const numeral = readNumeral(expression);
  return numeral?.form === 'fraction' && numeral.value.abs().gt(1);
}

/** Each form that a request can name, with the test that a result has it. */
const NAMED_FORMS: [request: RegExp, hasForm: (result: Expression) => boolean][] = [
  [/\bas a sum\b/i, ({ kind }) => kind === 'sum'],
  [/\bas a (?:single )?(?:monomial|term)\b/i, ({ kind }) => kind !== 'sum'],
  [/\b(?:single|one|1) (?:radical|surd)\b/i, (result) => countNodes(result, 'root') <= 1],
  [
    /\bas a (?:single power|(?:product|quotient) of powers)\b|\bin (?:exponential|index) form\b/i,
    (result) => countNodes(result, 'power') > 0 || countNodes(result, 'variable') > 0,
  ],
  [
    /(?<!not |without )\b(?:leave|keep|using) (?:any )?negative exponents/i,
    ({ kind }) => kind !== 'quotient',
  ],
  [
    /\b(?:expand|multiply out|without (?:parentheses|brackets))\b/i,
    (result) => !hasFactoredNumerator(result),
  ],
  [
    /\bas a fraction\b/i,
    (result) => !containsNode(result, (node) => readNumeral(node)?.form === 'decimal'),
  ],
  [/\bas a mixed number\b/i, (result) => !isImproperFraction(result)],
  [/\bas a (?:single )?polynomial\b/i, (result) => readPolynomial(result) !== null],
  [/\bform ax ?\+/i, (result) => hasDegreeAtMost(result, 1)],
  [/\bform ax\^2/i, (result) => hasDegreeAtMost(result, 2)],
  [/\bform ax\^3/i, (result) => hasDegreeAtMost(result, 3)],
];

/** Tests that `result` has every form that `text` names, since simplifying cannot always reach one. */
export function hasNamedForms(result: Expression, text: string): boolean {
  return NAMED_FORMS.every(([request, hasForm]) => !request.test(text) || hasForm(result));
}
