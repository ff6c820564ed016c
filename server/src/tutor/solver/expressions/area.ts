import type { Area } from '../core/method';
import { MONOMIAL_GCF_METHOD } from '../factoring/gcf-method';
import { FACTOR_METHOD } from '../factoring/methods';
import { LOGARITHM_METHODS, SPOKEN_LOGARITHM_METHOD } from '../logarithms/methods';
import { POLYNOMIAL_DIVISION_METHOD } from '../polynomials/division-method';
import { ESTIMATION_METHODS } from '../radicals/estimation-methods';
import { RATIONALIZE_NUMERATOR_METHOD } from '../radicals/numerator-method';
import { COMMON_DENOMINATOR_METHOD } from '../rational-expressions/common-denominator-method';
import { evaluateGivens } from './evaluate-method';
import { FORM_METHODS } from './form-methods';
import { EXPRESSION_GENERATORS } from './generators';
import { NUMERIC_POWERS_METHOD } from './numeric-powers';
import { createProseMethod } from './prose-method';
import { SENTENCE_METHODS } from './sentence-methods';
import { SIMPLIFY_METHOD } from './simplify-method';

const LINE_METHODS = [
  FACTOR_METHOD,
  POLYNOMIAL_DIVISION_METHOD,
  ...LOGARITHM_METHODS,
  ...FORM_METHODS,
  RATIONALIZE_NUMERATOR_METHOD,
  SIMPLIFY_METHOD,
];

export const EXPRESSIONS_AREA: Area = {
  lineMethods: LINE_METHODS,
  textMethods: [
    evaluateGivens,
    SPOKEN_LOGARITHM_METHOD,
    MONOMIAL_GCF_METHOD,
    COMMON_DENOMINATOR_METHOD,
    ...SENTENCE_METHODS,
    ...ESTIMATION_METHODS,
    createProseMethod([NUMERIC_POWERS_METHOD, ...LINE_METHODS]),
  ],
  generators: EXPRESSION_GENERATORS,
};

/** Takes 3¹⁰·3⁶ before arithmetic would multiply out each power. */
export const NUMERIC_POWERS_AREA: Area = {
  lineMethods: [NUMERIC_POWERS_METHOD],
  textMethods: [],
  generators: {},
};
