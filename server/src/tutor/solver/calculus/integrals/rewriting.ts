import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import { LIMIT_REWRITE_TEXT } from '../../../locales/calculus/limit-rewrites';
import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import { createPower, createSum, createVariable } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsVariable } from '../../../math/tree';
import { getDegree } from '../../polynomials/polynomial';
import { readPolynomial } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import {
  areFormsEqual,
  createFactorForm,
  getIntegerExponent,
  isDivisor,
  listFactors,
  type Factor,
} from '../../symbolic/form';
import {
  expandForm,
  factorBrackets,
  isWrittenAlike,
  simplifyExpression,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { convertToSineAndCosine } from '../../trigonometry/sine-and-cosine';
import { readExponentialTerms } from '../exponential-terms';
import {
  createIntegral,
  createMultiple,
  isVariable,
  splitConstant,
  transformTerm,
} from '../expressions';
import { convertToExponentials, normalizeTrigonometricPowers } from '../trigonometric-forms';
import { integrateByTable } from './table';
import { createWorking, rewriteIntegrand, type Technique } from './technique';

const MAX_SMALL_DEGREE = 4;
const MAX_EXPANDED_POWER = 10;

export const splitSum: Technique = ({ integrand, variable }) => {
  if (integrand.kind !== 'sum') return null;
  const createTerm = (term: Expression): Expression =>
    transformTerm(term, (magnitude) => createIntegral(magnitude, variable));
  return createWorking({
    result: createSum(integrand.terms.map(createTerm)),
    text: INTEGRAL_TEXT.sum,
  });
};

export const extractConstant: Technique = ({ integrand, variable }) => {
  const split = splitConstant(integrand, variable);
  if (!split) return null;
  const result = createMultiple(split.constant, createIntegral(split.rest, variable));
  return createWorking({
    result,
    text: INTEGRAL_TEXT.constantMultiple,
    parameters: { constant: split.constant },
  });
};

/** A constant stays inside when a substitution may need it, as the 2 of 2x cos(x²). */
export const extractConstantBeforeTable: Technique = (integral, search) => {
  const rest = splitConstant(integral.integrand, integral.variable)?.rest;
  const isReady =
    rest && (rest.kind === 'sum' || integrateByTable({ ...integral, integrand: rest }, search));
  return isReady ? extractConstant(integral, search) : null;
};

/** (x² + 1)/x becomes x + 1/x. */
export const rewriteAsPowers: Technique = (integral) => {
  const form = expandForm(createForm(integral.integrand), 1);
  const hasOnlyPowers = form.every(({ factors }) =>
    factors.every(
      (factor) =>
        isVariable(factor.base, integral.variable) ||
        !containsVariable(writeForm(createFactorForm(factor)), integral.variable),
    ),
  );
  return hasOnlyPowers
    ? rewriteIntegrand(integral, writeForm(form), { text: INTEGRAL_TEXT.expand })
    : null;
};

export const expandIntegrand: Technique = (integral) =>
  rewriteIntegrand(
    integral,
    writeForm(expandForm(createForm(integral.integrand), MAX_EXPANDED_POWER)),
    { text: INTEGRAL_TEXT.expand },
  );

/** x(x − 3)² is quicker to multiply out than to substitute in. */
export const expandSmallPolynomial: Technique = (integral, search) => {
  const polynomial = readPolynomial(integral.integrand);
  return polynomial && getDegree(polynomial) <= MAX_SMALL_DEGREE
    ? expandIntegrand(integral, search)
    : null;
};

/** 1/(x(x + 1/x)) becomes 1/(x² + 1). */
export const clearNestedFractions: Technique = (integral) => {
  const form = createForm(integral.integrand);
  const isNested = (factor: Factor): boolean =>
    (getIntegerExponent(factor) ?? 0) < 0 && listFactors(factor.inner ?? []).some(isDivisor);
  return form.some(({ factors }) => factors.some(isNested))
    ? rewriteIntegrand(integral, writeForm(factorBrackets(form)), {
        text: LIMIT_REWRITE_TEXT.combineFractions,
      })
    : null;
};

/** tan x cos x becomes sin x, and 1/cos³x becomes sec³x. */
export const simplifyRatios: Technique = (integral) => {
  const form = createForm(integral.integrand);
  const normalized = normalizeTrigonometricPowers(form);
  return areFormsEqual(form, normalized)
    ? null
    : rewriteIntegrand(integral, writeForm(normalized), {
        text: TRIGONOMETRIC_TEXT.simplifyRatios,
      });
};

/** tan x/(1 + sec x) becomes sin x/(cos x + 1). */
export const rewriteWithSineAndCosine: Technique = (integral) => {
  const converted = convertToSineAndCosine(integral.integrand);
  if (isWrittenAlike(converted, integral.integrand)) return null;
  return rewriteIntegrand(integral, simplifyExpression(converted), {
    text: TRIGONOMETRIC_TEXT.useSineAndCosine,
  });
};

/** eˣ cosh x becomes (e²ˣ + 1)/2. */
export const rewriteWithExponentials: Technique = (integral) =>
  rewriteIntegrand(integral, convertToExponentials(integral.integrand), {
    text: TRIGONOMETRIC_TEXT.useExponentials,
  });

/** 2ˣ·3ˣ becomes 6ˣ. */
export const mergeExponentials: Technique = (integral) => {
  const { integrand, variable } = integral;
  const [term, ...otherTerms] = readExponentialTerms(integrand, variable) ?? [];
  if (!term || otherTerms.length > 0 || listFactors(createForm(integrand)).length < 2) return null;
  const power = createMultiple(term.constant, createPower(term.base, createVariable(variable)));
  return rewriteIntegrand(integral, power, { text: INTEGRAL_TEXT.mergeExponentials });
};
