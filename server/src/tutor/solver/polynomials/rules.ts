import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { combineRules, type Rule } from '../core/rewrite';
import {
  combineLikeTerms,
  distributeMinus,
  distributeNumber,
  removeParentheses,
  simplifyCoefficient,
} from '../linear/term-rules';
import { distributeTerm, expandPowerOfSum, multiplySums, orderTerms } from './expansion-rules';
import {
  multiplyExponents,
  multiplyPowers,
  orderFactors,
  raiseProduct,
  raiseQuotient,
  removeTrivialExponent,
} from './exponent-rules';
import {
  divideFractions,
  dividePowers,
  moveQuotientSign,
  multiplyFractions,
  reduceCoefficients,
} from './monomial-fractions';

/** Simplifies products, quotients and powers without expanding sums. Negative exponents stay. */
export const MONOMIAL_RULES: readonly Rule[] = [
  ...ARITHMETIC_RULES,
  removeTrivialExponent,
  combineRules(multiplyExponents, raiseProduct, raiseQuotient),
  divideFractions,
  multiplyFractions,
  multiplyPowers,
  simplifyCoefficient,
  moveQuotientSign,
  reduceCoefficients,
  dividePowers,
];

export const EXPANSION_RULES: readonly Rule[] = [
  expandPowerOfSum,
  multiplySums,
  distributeNumber,
  distributeTerm,
  distributeMinus,
];

const COLLECTION_RULES: readonly Rule[] = [
  removeParentheses,
  combineLikeTerms,
  orderFactors,
  orderTerms,
];

/** Expands and collects. Functions, constants and radicals are treated like variables. */
export const ALGEBRA_RULES: readonly Rule[] = [
  ...MONOMIAL_RULES,
  ...EXPANSION_RULES,
  ...COLLECTION_RULES,
];
