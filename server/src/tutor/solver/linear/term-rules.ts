import { TERM_TEXT } from '../../locales/linear/terms';
import { createNegation, createOpposite, createProduct, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getGcd, isNegative, isZero } from '../../math/rational';
import { getTerms } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { copySign, removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import type { Rule, RuleContext, RuleSteps } from '../core/rewrite';
import { createTerm, getTermKey, scaleTerm, splitTerm } from '../core/term';

function hasNoCoefficient(node: Expression): boolean {
  return splitTerm(node).factors[0] === node;
}

/** The standard forms are "x y", "2x y" and "2x/3". */
function isStandardTerm(node: Expression): boolean {
  if (node.kind === 'product') {
    const [first, ...others] = node.factors;
    if (!first || !others.every(hasNoCoefficient)) return false;
    const coefficient = readNumeral(first)?.value;
    if (!coefficient) return hasNoCoefficient(first);
    return node.notation === 'implicit' && coefficient.gt(0) && !coefficient.equals(1);
  }
  if (node.kind !== 'quotient' || hasNoCoefficient(node)) return node.kind !== 'negation';
  const { coefficient } = splitTerm(node.numerator);
  const divisor = readNumeral(node.denominator);
  return (
    node.notation === 'fraction' &&
    divisor !== null &&
    divisor.value.gt(0) &&
    !divisor.value.equals(1) &&
    node.numerator.kind !== 'quotient' &&
    isStandardTerm(node.numerator) &&
    (coefficient.equals(1) ||
      (divisor.form === 'integer' &&
        coefficient.d === 1n &&
        getGcd(coefficient.n, divisor.numerator) === 1n))
  );
}

/** Collects the numbers of a term into one coefficient: 2(3x), 6x/2 and 1x. */
export function simplifyCoefficient(
  node: Expression,
  { derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'product' && node.kind !== 'quotient') return null;
  const term = splitTerm(node);
  if (term.factors.length === 0 || isStandardTerm(node)) return null;
  const result = createTerm(term, derivation);
  const changesOnlySigns = isNegative(term.coefficient) && formatText(node) === formatText(result);
  return [
    {
      result,
      text: changesOnlySigns ? TERM_TEXT.mergeSigns : TERM_TEXT.simplifyCoefficient,
      isCosmetic: true,
      parameters: { term: node, result },
    },
  ];
}

/** Multiplies a sum by a numeral. A minus sign before the product is distributed with it. */
export function distributeNumber(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  const product = removeSign(node);
  if (product.kind !== 'product' || product.factors.length !== 2 || parent?.kind === 'negation')
    return null;
  const sum = product.factors.find((factor) => factor.kind === 'sum');
  const numeral = product.factors.map(readNumeral).find(Boolean);
  if (!sum || !numeral || numeral.value.equals(1) || numeral.value.lte(0)) return null;

  const isNegated = node.kind === 'negation';
  const products = getTerms(sum).map((term) =>
    isNegated
      ? createNegation(createProduct([numeral.node, term], 'dot'))
      : copySign(term, createProduct([numeral.node, removeSign(term)], 'dot')),
  );
  const multiplierValue = isNegated ? numeral.value.neg() : numeral.value;
  const result = createSum(
    getTerms(sum).map((term) =>
      createTerm(scaleTerm(splitTerm(term), multiplierValue), derivation),
    ),
  );
  return [
    {
      result: createSum(products),
      changedNodes: [numeral.node],
      text: TERM_TEXT.distribute,
      parameters: { multiplier: copySign(node, numeral.node), sum },
      topicId: 'distributive-property',
    },
    { result, text: TERM_TEXT.multiplyEachTerm, parameters: { result } },
  ];
}

/** -(a - b) becomes -a + b. */
export function distributeMinus(node: Expression): RuleSteps | null {
  if (node.kind !== 'negation' || node.operand.kind !== 'sum') return null;
  const result = createSum(node.operand.terms.map(createOpposite));
  return [
    {
      result,
      text: TERM_TEXT.distributeMinus,
      parameters: { result },
      topicId: 'distributive-property',
    },
  ];
}

/** a + (b - c) becomes a + b - c. */
export function removeParentheses(node: Expression): RuleSteps | null {
  if (node.kind !== 'sum') return null;
  const nestedSums = node.terms.filter((term) => term.kind === 'sum');
  if (nestedSums.length === 0) return null;
  const result = createSum(node.terms.flatMap(getTerms));
  return [
    { result, changedNodes: nestedSums.flatMap(getTerms), text: TERM_TEXT.removeParentheses },
  ];
}

/** Adds all terms that are like the first term that has a like term. */
export function combineLikeTerms(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  if (node.kind !== 'sum') return null;
  const terms = node.terms.map(splitTerm);
  const keys = terms.map(getTermKey);
  const firstIndex = keys.findIndex((key, index) => key !== '' && keys.includes(key, index + 1));
  const firstTerm = terms[firstIndex];
  if (!firstTerm) return null;

  const isLikeTerm = (_term: unknown, index: number): boolean => keys[index] === keys[firstIndex];
  const coefficients = terms.filter(isLikeTerm).map(({ coefficient }) => coefficient);
  const total = coefficients.reduce((sum, coefficient) => sum.add(coefficient));
  const combined = createTerm({ coefficient: total, factors: firstTerm.factors }, derivation);
  const otherTerms = node.terms.filter((term, index) => !isLikeTerm(term, index));
  return [
    {
      result: createSum(isZero(total) ? otherTerms : otherTerms.toSpliced(firstIndex, 0, combined)),
      changedNodes: [combined],
      text: isZero(total) ? TERM_TEXT.cancelLikeTerms : TERM_TEXT.combineLikeTerms,
      parameters: {
        terms: createSum(node.terms.filter(isLikeTerm)),
        coefficients: createSum(
          coefficients.map((coefficient) => derivation.createNumeral(coefficient)),
        ),
        total: derivation.createNumeral(total),
        result: combined,
      },
      topicId: 'like-terms',
    },
  ];
}

/** Arithmetic, then brackets with numeric multipliers, then like terms. */
export const LINEAR_RULES: readonly Rule[] = [
  ...ARITHMETIC_RULES,
  distributeNumber,
  simplifyCoefficient,
  distributeMinus,
  removeParentheses,
  combineLikeTerms,
];
