import Fraction from 'fraction.js';
import { CONCLUSION_TEXT } from '../../locales/factoring/conclusions';
import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import {
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative } from '../../math/rational';
import { containsNode, containsVariable, getFactors } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { addRuleSteps, createRuleSteps, getLastResult } from '../polynomials/add-steps';
import { moveQuotientSign } from '../polynomials/monomial-fractions';
import {
  addPolynomials,
  createConstantPolynomial,
  getDegree,
  subtractPolynomials,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { areIdentical, createPowerFactors, groupPowers } from '../polynomials/powers';
import { ALGEBRA_RULES } from '../polynomials/rules';
import {
  hasVariableExponent,
  replaceBrackets,
  replaceExponentials,
  replaceFractionalPowers,
  VariableChange,
} from '../polynomials/variable-change';
import { getPrimePowers } from '../radicals/radicand';
import { cancelCommonFactors } from '../rational-expressions/reduce-fraction';
import { isTrigonometricCall } from '../symbolic/special-angles';
import { createFactorization } from './factorization';

const MAX_LISTED_DEGREE = 15;

/** Returns the exponent of `base` in `term`, or null when it is not a polynomial. */
function getBaseExponent(term: Expression, base: Expression): Polynomial | null {
  const group = groupPowers(splitTerm(term).factors).find((other) =>
    areIdentical(other.base, base),
  );
  return readPolynomial(createSum(group?.exponents ?? []));
}

/** Returns the lowest of `exponents` and how far each exceeds it, or null when a difference has a letter. */
function compareExponents(
  exponents: Polynomial[],
): { lowest: Polynomial; excesses: Fraction[] } | null {
  const [first = []] = exponents;
  const differences = exponents.map((exponent) => subtractPolynomials(exponent, first));
  if (differences.some((difference) => getDegree(difference) > 0)) return null;
  const offsets = differences.map(([term]) => term?.coefficient ?? new Fraction(0));
  const minimum = offsets.reduce((least, offset) => (offset.lt(least) ? offset : least));
  return {
    lowest: addPolynomials(first, createConstantPolynomial(minimum)),
    excesses: offsets.map((offset) => offset.sub(minimum)),
  };
}

/** Splits a sum into its lowest powers and the rest: x^(3/2) + x^(1/2) into x^(1/2) and x + 1. */
function splitLowestPowers(terms: Expression[]): { common: Expression; rest: Expression } | null {
  const parts = terms.map(splitTerm);
  const coefficient = parts.reduce((gcd, part) => gcd.gcd(part.coefficient), new Fraction(0));
  const commonFactors: Expression[] = [];
  const restFactors = terms.map((): Expression[] => []);
  for (const { base } of groupPowers(parts.flatMap(({ factors }) => factors))) {
    const exponents = terms.map((term) => getBaseExponent(term, base));
    const comparison =
      exponents.every((exponent) => exponent !== null) && compareExponents(exponents);
    if (!comparison) return null;
    const lowest = writePolynomial(comparison.lowest);
    const numeral = readNumeral(lowest);
    commonFactors.push(
      ...(numeral ? createPowerFactors(base, numeral.value) : [createPower(base, lowest)]),
    );
    comparison.excesses.forEach((excess, index) =>
      restFactors[index]?.push(...createPowerFactors(base, excess)),
    );
  }
  if (commonFactors.length === 0) return null;
  const restTerms = parts.map((part, index) =>
    createTerm({
      coefficient: part.coefficient.div(coefficient),
      factors: restFactors[index] ?? [],
    }),
  );
  return {
    common: createTerm({ coefficient, factors: commonFactors }),
    rest: createSum(restTerms),
  };
}

/** Takes out powers with negative, fractional or letter exponents, when a polynomial remains. */
export function factorLowestPowers(derivation: Derivation): boolean {
  const line = getCurrentExpression(derivation);
  const split = line.kind === 'sum' ? splitLowestPowers(line.terms) : null;
  if (!split || !readPolynomial(split.rest)?.length) return false;
  const { common, rest } = split;
  const embed = (result: Expression): Expression =>
    createTerm(splitTerm(createProduct([common, result])));
  const collection = createRuleSteps(rest, ALGEBRA_RULES, derivation.learner);
  const factorization = createFactorization(getLastResult(collection, rest), {
    keepsWrittenForm: true,
  });
  if (!factorization?.isComplete) return false;
  derivation.addStep({
    line: embed(rest),
    changedNodes: getFactors(common),
    text: FACTORING_TEXT.factorLowestPowers,
    parameters: { common },
  });
  addRuleSteps(derivation, collection, embed);
  if (factorization.factors.length > 1 || factorization.result.kind === 'power') {
    addRuleSteps(derivation, factorization.steps, embed);
  }
  return true;
}

function factorWithChange(derivation: Derivation, change: VariableChange): boolean {
  const factorization = change.isEmpty
    ? null
    : createFactorization(change.expression, { keepsWrittenForm: true });
  if (!factorization?.isComplete || factorization.result.kind === 'sum') return false;
  change.addIntroduction(derivation);
  addRuleSteps(derivation, factorization.steps);
  change.addRestoration(derivation);
  return true;
}

/** Factors x^(2n) - 9 or x^(2/3) - x^(1/3) - 6 as a polynomial in a new variable. */
export function factorWithNewPower(derivation: Derivation): boolean {
  const line = getCurrentExpression(derivation);
  const isExponential = containsNode(line, hasVariableExponent);
  return factorWithChange(
    derivation,
    isExponential ? replaceExponentials(line) : replaceFractionalPowers(line),
  );
}

/** Factors (x + 1)² - 5(x + 1) + 6 or (x + y)³ - 8 with a new variable for each bracket. */
export function factorWithNewBracket(derivation: Derivation): boolean {
  const line = getCurrentExpression(derivation);
  const isPowerOfSum = (node: Expression): boolean =>
    node.kind === 'power' && node.base.kind === 'sum' && readNumeral(node.exponent) !== null;
  return (
    line.kind === 'sum' &&
    containsNode(line, isPowerOfSum) &&
    factorWithChange(derivation, replaceBrackets(line))
  );
}

/** Factors sin²x - 3sin x + 2 or 2πr² + 2πrh with a new variable for each trigonometric ratio and for π. */
export function factorWithNewRatio(derivation: Derivation): boolean {
  const change = new VariableChange(getCurrentExpression(derivation), (node, getVariable) =>
    isTrigonometricCall(node) || (node.kind === 'constant' && node.name === 'pi')
      ? getVariable(node)
      : null,
  );
  return factorWithChange(derivation, change);
}

/** 30x²y becomes 2·3·5·x·x·y. */
export function factorMonomial(derivation: Derivation): boolean {
  const line = getCurrentExpression(derivation);
  const [monomial] = readPolynomial(line) ?? [];
  if (!monomial || !containsVariable(line) || containsNode(line, ({ kind }) => kind === 'sum'))
    return false;
  const { coefficient, exponents } = monomial;
  if (!isInteger(coefficient) || getDegree([monomial]) > MAX_LISTED_DEGREE) return false;
  const factors = [
    ...(isNegative(coefficient) ? [createRational(-1)] : []),
    ...getPrimePowers(coefficient.n).flatMap(({ prime, exponent }) =>
      Array<Expression>(exponent).fill(createRational(prime)),
    ),
    ...Object.entries(exponents).flatMap(([name, exponent]) =>
      Array<Expression>(exponent).fill(createVariable(name)),
    ),
  ];
  derivation.addStep({
    line: createProduct(factors, 'dot'),
    text: CONCLUSION_TEXT.listMonomialFactors,
  });
  return true;
}

/** Factors the numerator and the denominator of a fraction of polynomials, and cancels what they share. */
export function factorFraction(derivation: Derivation): boolean {
  const line = getCurrentExpression(derivation);
  if (line.kind !== 'quotient') return false;
  const [top, bottom] = [line.numerator, line.denominator].map((part) => createFactorization(part));
  if (!top?.isComplete || !bottom?.isComplete) return false;
  addRuleSteps(derivation, top.steps, (result) => createQuotient(result, line.denominator));
  addRuleSteps(derivation, bottom.steps, (result) => createQuotient(top.result, result));
  applyRules(derivation, [cancelCommonFactors, moveQuotientSign]);
  return true;
}
