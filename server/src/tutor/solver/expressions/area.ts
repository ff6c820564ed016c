import type { Area } from '../core/method';
import {
  FACTOR_OUT_COEFFICIENT_METHOD,
  FACTOR_OUT_GCF_METHOD,
  FACTOR_OUT_MONOMIAL_METHOD,
} from '../factoring/factor-out-methods';
import { findCommonFactorOrMultiple } from '../factoring/gcf-method';
import { COMPLETING_SQUARE_METHOD } from '../factoring/irrational-factors';
import { FACTOR_METHOD } from '../factoring/methods';
import { findMissingTerm } from '../factoring/missing-term-method';
import { BY_LOGARITHMS_METHOD } from '../logarithms/calculation-method';
import { FORM_CONVERSION_METHOD } from '../logarithms/form-conversion';
import { NAMED_LOGARITHMS_METHOD, useGivenLogarithms } from '../logarithms/given-logarithms';
import { LOGARITHM_METHOD, SPOKEN_LOGARITHM_METHOD } from '../logarithms/methods';
import { findBinomialTerms } from '../polynomials/binomial-term-method';
import { COLLECT_POWERS_METHOD } from '../polynomials/collect-powers-method';
import { POLYNOMIAL_DIVISION_METHOD } from '../polynomials/division-method';
import { divideInProse } from '../polynomials/division-questions';
import {
  answerFactorQuestion,
  FACTOR_CONDITION_METHOD,
  factorWithGivenFactor,
} from '../polynomials/factor-questions';
import { describePolynomial, TERM_COEFFICIENT_METHOD } from '../polynomials/feature-method';
import { NUMERIC_IDENTITY_METHOD } from '../polynomials/numeric-identity-method';
import { BOTH_ROOTS_METHOD, PLUS_MINUS_ROOT_METHOD } from '../radicals/both-roots-method';
import { COMPLEX_PARTS_METHOD } from '../radicals/complex-parts-method';
import { ENTIRE_RADICAL_METHOD } from '../radicals/entire-radical-method';
import { findEnclosingIntegers } from '../radicals/estimation-methods';
import { RATIONALIZE_NUMERATOR_METHOD } from '../radicals/numerator-method';
import { OPEN_ROOT_METHOD } from '../radicals/open-root-method';
import { writeInSurdForm } from '../radicals/surd-form-method';
import {
  answerDenominatorProblem,
  NAMED_DENOMINATOR_METHOD,
} from '../rational-expressions/common-denominator-method';
import { FACTORIAL_QUOTIENT_METHOD } from '../rational-expressions/factorial-method';
import { UNDEFINED_VALUES_METHOD } from '../rational-expressions/undefined-values-method';
import { approximateValue, findExactAndRoundedValue } from './approximation-method';
import { decideEquivalence } from './equivalence-method';
import { evaluateGivens } from './evaluate-method';
import { FORM_METHODS } from './form-methods';
import { EXPRESSION_GENERATORS } from './generators';
import { writeWithNamedBase } from './named-base-method';
import { NUMERIC_POWER_FORM_METHOD, NUMERIC_POWERS_METHOD } from './numeric-powers';
import { writeAsPowerFunction } from './power-function-method';
import { SENTENCE_METHODS } from './sentence-methods';
import { simplifyUnderConditions } from './sign-conditions';
import { SIMPLIFY_METHOD } from './simplify-method';

export const EXPRESSIONS_AREA: Area = {
  lineMethods: [
    FACTOR_OUT_GCF_METHOD,
    FACTOR_OUT_COEFFICIENT_METHOD,
    COMPLETING_SQUARE_METHOD,
    FACTOR_METHOD,
    POLYNOMIAL_DIVISION_METHOD,
    LOGARITHM_METHOD,
    FORM_CONVERSION_METHOD,
    ENTIRE_RADICAL_METHOD,
    ...FORM_METHODS,
    UNDEFINED_VALUES_METHOD,
    RATIONALIZE_NUMERATOR_METHOD,
    BOTH_ROOTS_METHOD,
    COMPLEX_PARTS_METHOD,
    FACTORIAL_QUOTIENT_METHOD,
    SIMPLIFY_METHOD,
  ],
  textMethods: [
    evaluateGivens,
    simplifyUnderConditions,
    decideEquivalence,
    SPOKEN_LOGARITHM_METHOD,
    ...SENTENCE_METHODS,
    writeWithNamedBase,
    NAMED_LOGARITHMS_METHOD,
    COLLECT_POWERS_METHOD,
    FACTOR_CONDITION_METHOD,
    FACTOR_OUT_MONOMIAL_METHOD,
    writeAsPowerFunction,
    findExactAndRoundedValue,
    approximateValue,
    findEnclosingIntegers,
    OPEN_ROOT_METHOD,
    PLUS_MINUS_ROOT_METHOD,
    writeInSurdForm,
    findCommonFactorOrMultiple,
    answerDenominatorProblem,
    NAMED_DENOMINATOR_METHOD,
    divideInProse,
    answerFactorQuestion,
    factorWithGivenFactor,
    findMissingTerm,
    findBinomialTerms,
    describePolynomial,
    TERM_COEFFICIENT_METHOD,
    useGivenLogarithms,
  ],
  generators: EXPRESSION_GENERATORS,
};

/** Calculations by the laws of exponents, an identity or logarithms, which arithmetic would do directly. */
export const NUMERIC_POWERS_AREA: Area = {
  lineMethods: [
    NUMERIC_IDENTITY_METHOD,
    BY_LOGARITHMS_METHOD,
    NUMERIC_POWER_FORM_METHOD,
    NUMERIC_POWERS_METHOD,
  ],
  textMethods: [],
  generators: {},
};
