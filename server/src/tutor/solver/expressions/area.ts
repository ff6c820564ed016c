import type { Area } from '../core/method';
import { FACTOR_METHOD, MONOMIAL_GCF_METHOD } from '../factoring/methods';
import { LOGARITHM_METHODS, SPOKEN_LOGARITHM_METHOD } from '../logarithms/methods';
import { POLYNOMIAL_DIVISION_METHOD } from '../polynomials/division-method';
import { ESTIMATION_METHODS } from '../radicals/estimation-methods';
import { COMMON_DENOMINATOR_METHOD } from '../rational-expressions/common-denominator-method';
import { simplifyUnderConditions } from './conditions-method';
import { evaluateGivens } from './evaluate-method';
import { FORM_METHODS } from './form-methods';
import { EXPRESSION_GENERATORS } from './generators';
import { NUMERIC_POWERS_METHOD } from './numeric-powers';
import { SENTENCE_METHODS } from './sentence-methods';
import { SIMPLIFY_METHOD } from './simplify-method';

export const EXPRESSIONS_AREA: Area = {
  lineMethods: [
    FACTOR_METHOD,
    POLYNOMIAL_DIVISION_METHOD,
    ...LOGARITHM_METHODS,
    ...FORM_METHODS,
    SIMPLIFY_METHOD,
  ],
  textMethods: [
    evaluateGivens,
    simplifyUnderConditions,
    SPOKEN_LOGARITHM_METHOD,
    MONOMIAL_GCF_METHOD,
    COMMON_DENOMINATOR_METHOD,
    ...SENTENCE_METHODS,
    ...ESTIMATION_METHODS,
  ],
  generators: EXPRESSION_GENERATORS,
};

/** Takes 3¹⁰·3⁶ before arithmetic would multiply out each power. */
export const NUMERIC_POWERS_AREA: Area = {
  lineMethods: [NUMERIC_POWERS_METHOD],
  textMethods: [],
  generators: {},
};
