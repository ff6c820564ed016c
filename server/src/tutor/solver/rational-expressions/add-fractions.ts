import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import { RATIONAL_TEXT } from '../../locales/rational-expressions/fractions';
import { createProduct, createQuotient, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable, getFactors, getTerms, isNumber } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { embedSteps, type Rewrite, type RuleContext, type RuleSteps } from '../core/rewrite';
import { writeFactoredForm, type FactoredForm } from '../factoring/factorization';
import { createRuleSteps, getLastResult } from '../polynomials/add-steps';
import { splitFraction, writeFraction } from '../polynomials/monomial-fractions';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { areIdentical } from '../polynomials/powers';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { divideForms, factorPart, getCommonMultiple } from './factored-forms';
import { cancelCommonFactors } from './reduce-fraction';

/** A term of a sum as a fraction of polynomials. */
export interface FractionTerm {
  /** The term as written, whose sign is not part of `numerator`. */
  node: Expression;
  numerator: Expression;
  denominator: Expression;
}

export function readFractionTerm(node: Expression): FractionTerm {
  const [numerator, denominator] = splitFraction(removeSign(node));
  return { node, numerator, denominator };
}

function readFractionTerms(node: Expression): FractionTerm[] | null {
  const terms = getTerms(node).map(readFractionTerm);
  return terms.every(
    ({ numerator, denominator }) =>
      readPolynomial(numerator) && readPolynomial(denominator)?.length,
  )
    ? terms
    : null;
}

function writeTerms(terms: FractionTerm[]): Expression {
  return createSum(
    terms.map(({ node, numerator, denominator }) =>
      copySign(node, writeFraction(numerator, denominator)),
    ),
  );
}

function getCommonDenominator(terms: { denominator: Expression }[]): FactoredForm {
  return terms
    .map(({ denominator }): FactoredForm => factorPart(denominator))
    .reduce(getCommonMultiple, factorPart(createRational(1)));
}

/** Returns the numerator of `term` times the factors of `common` that its denominator lacks. */
function scaleNumerator(
  { numerator, denominator }: FractionTerm,
  common: FactoredForm,
): Expression {
  const multiplier = writeFactoredForm(divideForms(common, factorPart(denominator)));
  if (isNumber(multiplier, 1)) return numerator;
  if (isNumber(numerator, 1)) return multiplier;
  const factors = [numerator, ...getFactors(multiplier)];
  return getFactors(multiplier)[0]?.kind === 'sum'
    ? createProduct(factors)
    : createProduct([numerator, multiplier], 'dot');
}

/** Returns the steps that factor each denominator in turn, and the terms after them. */
function factorDenominators(start: FractionTerm[]): { steps: RuleSteps; terms: FractionTerm[] } {
  const steps: RuleSteps = [];
  let terms = start;
  for (const [index, term] of start.entries()) {
    const withDenominator = (denominator: Expression): FractionTerm[] =>
      terms.with(index, { ...term, denominator });
    const factorization = factorPart(term.denominator);
    steps.push(...embedSteps(factorization.steps, (result) => writeTerms(withDenominator(result))));
    terms = withDenominator(factorization.result);
  }
  return { steps, terms };
}

function createCombinationSteps(
  terms: FractionTerm[],
  denominator: Expression,
  context: RuleContext,
): RuleSteps {
  const numerator = createSum(terms.map((term) => copySign(term.node, term.numerator)));
  const combination: Rewrite = { result: numerator, text: RATIONAL_TEXT.combineNumerators };
  const simplification = createRuleSteps(numerator, ALGEBRA_RULES, context.derivation.learner);
  const collected = getLastResult(simplification, numerator);
  const ordered = writePolynomial(readPolynomial(collected) ?? []);
  const isOrdered =
    ordered.kind !== 'sum' ||
    ordered.terms[0]?.kind === 'negation' ||
    areIdentical(ordered, collected);
  const ordering = isOrdered ? [] : [{ result: ordered, text: EXPANSION_TEXT.orderTerms }];
  return embedSteps([combination, ...simplification, ...ordering], (result) =>
    createQuotient(result, denominator),
  );
}

/** Adds fractions of polynomials over their least common denominator. */
export function addRationalTerms(node: Expression, context: RuleContext): RuleSteps | null {
  const written = node.kind === 'sum' && containsVariable(node) ? readFractionTerms(node) : null;
  const [first] = written ?? [];
  if (!written || !first || written.every(({ denominator }) => isNumber(denominator, 1)))
    return null;
  if (written.every(({ denominator }) => areIdentical(denominator, first.denominator))) {
    return createCombinationSteps(written, first.denominator, context);
  }
  // A reducible term is reduced first, which keeps the common denominator small.
  if (written.some((term) => cancelCommonFactors(removeSign(term.node)))) return null;
  const { steps, terms } = factorDenominators(written);
  const common = getCommonDenominator(terms);
  const denominator = writeFactoredForm(common);
  const scaled = terms.map((term) => ({
    ...term,
    numerator: scaleNumerator(term, common),
    denominator,
  }));
  return [
    ...steps,
    {
      result: writeTerms(scaled),
      changedNodes: [denominator],
      text: RATIONAL_TEXT.useCommonDenominator,
      parameters: { denominator },
    },
    ...createCombinationSteps(scaled, denominator, context),
  ];
}

/** Multiplies the top and bottom of a complex fraction by the common denominator of its parts. */
export function createClearingSteps(
  node: Expression,
  { learner }: RuleContext['derivation'],
): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const [upperTerms, lowerTerms] = [
    readFractionTerms(node.numerator),
    readFractionTerms(node.denominator),
  ];
  if (!upperTerms || !lowerTerms) return null;
  const common = getCommonDenominator([...upperTerms, ...lowerTerms]);
  const denominator = writeFactoredForm(common);
  if (isNumber(denominator, 1)) return null;
  const clearTerms = (terms: FractionTerm[]): Expression =>
    createSum(terms.map((term) => copySign(term.node, scaleNumerator(term, common))));
  const cleared = createQuotient(clearTerms(upperTerms), clearTerms(lowerTerms));
  return [
    {
      result: createQuotient(
        createProduct([denominator, node.numerator], 'dot'),
        createProduct([denominator, node.denominator], 'dot'),
      ),
      changedNodes: [denominator],
      text: RATIONAL_TEXT.multiplyByCommonDenominator,
      parameters: { denominator },
    },
    { result: cleared, text: RATIONAL_TEXT.clearInnerFractions },
    ...createRuleSteps(cleared, ALGEBRA_RULES, learner),
  ];
}
