import { DEFINITE_TEXT } from '../../../locales/calculus/definite-integrals';
import { LIMIT_REWRITE_TEXT } from '../../../locales/calculus/limit-rewrites';
import { SYMBOLIC_TEXT } from '../../../locales/core/symbolic';
import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../../math/builders';
import type { Expression, FunctionName } from '../../../math/expression';
import {
  containsNode,
  containsVariable,
  getFactors,
  getNodes,
  isAbsoluteValue,
  isNumber,
  replaceNodes,
} from '../../../math/tree';
import { removeSign } from '../../arithmetic/signs';
import { dividePolynomials, getPolynomialGcd } from '../../polynomials/divisibility';
import { getDegree } from '../../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { areFormsEqual, getIntegerExponent, scaleForm } from '../../symbolic/form';
import { isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { isTrigonometricCall } from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import { isSineOrCosine } from '../../trigonometry/sine-and-cosine';
import {
  ONE,
  compileFormula,
  createMultiple,
  createNaturalLogarithm,
  isEulerNumber,
  readQuotient,
  convertToQuotient,
  writeFactoredFraction,
  type Formula,
} from '../expressions';
import { revealAbsoluteValues } from '../square-radicands';
import { getSignNearby } from './behavior';
import { getIndeterminateForm, useSineLimit } from './indeterminate-forms';
import { divideUnlessByOne, hasVariableDivisor, type LimitRule } from './limit-rule';

/** |x - 2| becomes -(x - 2) to the left of 2. */
export const removeAbsoluteValue: LimitRule = (operand, approach) => {
  const changedNodes: Expression[] = [];
  const result = replaceNodes(operand, (node) => {
    const sign = isAbsoluteValue(node) && getSignNearby(node.argument, approach);
    if (!sign) return null;
    const replacement = sign > 0 ? node.argument : createNegation(node.argument);
    changedNodes.push(replacement);
    return replacement;
  });
  return changedNodes.length > 0
    ? [{ result, changedNodes, text: LIMIT_REWRITE_TEXT.removeAbsoluteValue }]
    : null;
};

/** ((2 + h)² - 4)/h becomes (h² + 4h)/h. */
export const expandNumerator: LimitRule = (operand) => {
  const quotient = readQuotient(operand);
  if (quotient?.numerator.kind !== 'sum') return null;
  const hasBracket = quotient.numerator.terms.some((term) =>
    containsNode(term, ({ kind }) => kind === 'sum'),
  );
  const polynomial = hasBracket && readPolynomial(quotient.numerator);
  if (!polynomial) return null;
  const numerator = writePolynomial(polynomial);
  const result = { ...quotient, numerator };
  return [
    { result, changedNodes: [numerator], text: SYMBOLIC_TEXT.simplify, parameters: { result } },
  ];
};

/** (x² - 9)/(x - 3) becomes x + 3. Factors that are not polynomials stay as they are. */
export const factorAndCancel: LimitRule = (operand, approach) => {
  const quotient = readQuotient(operand);
  if (!quotient || getIndeterminateForm(operand, approach) !== '0/0') return null;
  const [top, bottom] = [quotient.numerator, quotient.denominator].map((side) => {
    const factors = getFactors(side);
    const others = factors.filter((factor) => !readPolynomial(factor));
    return {
      others,
      polynomial: readPolynomial(
        createProduct(factors.filter((factor) => !others.includes(factor))),
      ),
    };
  });
  if (!top?.polynomial || !bottom?.polynomial) return null;
  const divisor = getPolynomialGcd(top.polynomial, bottom.polynomial);
  if (getDegree(divisor, approach.variable) < 1) return null;
  const factor = writePolynomial(divisor);
  const [topRest = [], bottomRest = []] = [top, bottom].map(({ polynomial, others }) =>
    [writePolynomial(dividePolynomials(polynomial ?? [], divisor).quotient), ...others].filter(
      (rest) => !isNumber(rest, 1),
    ),
  );
  const attachFactor = (rest: Expression[]): Expression =>
    createMultiple(
      createProduct(rest.filter((part) => !containsVariable(part))),
      createProduct([factor, ...rest.filter((part) => containsVariable(part))]),
    );
  const factored = createQuotient(attachFactor(topRest), attachFactor(bottomRest));
  const parameters = { factor, variable: approach.variable, target: approach.target };
  const cancelling = {
    result: divideUnlessByOne(createProduct(topRest), createProduct(bottomRest)),
    text: LIMIT_REWRITE_TEXT.cancel,
    parameters,
  };
  if (isWrittenAlike(factored, operand)) return [cancelling];
  return [
    { result: factored, changedNodes: [factor], text: LIMIT_REWRITE_TEXT.factor, parameters },
    cancelling,
  ];
};

/** (1/x - 1)/(x - 1) becomes one simple fraction. */
export const combineFractions: LimitRule = (operand) => {
  const quotient = readQuotient(operand);
  const parts = quotient ? [quotient.numerator, quotient.denominator] : getFactors(operand);
  if (!parts.some((part) => part.kind === 'sum' && hasVariableDivisor(part))) return null;
  const result = writeFactoredFraction(operand);
  return isWrittenAlike(result, operand)
    ? null
    : [{ result, text: LIMIT_REWRITE_TEXT.combineFractions }];
};

/** ln x - ln(x + 1) becomes ln(x/(x + 1)). */
export const combineLogarithms: LimitRule = (operand, approach) => {
  const terms = createForm(operand);
  const powers = terms.flatMap((term) => {
    const [factor, ...others] = term.factors;
    const logarithm =
      factor && others.length === 0 && getIntegerExponent(factor) === 1 ? factor.base : null;
    if (
      logarithm?.kind !== 'logarithm' ||
      !isEulerNumber(logarithm.base) ||
      !containsVariable(logarithm, approach.variable)
    )
      return [];
    return [{ term, argument: logarithm.argument }];
  });
  if (powers.length < 2) return null;
  const scale = powers
    .map(({ term }) => term.coefficient.abs())
    .reduce((first, second) => first.gcd(second));
  const factors = powers.map(({ term, argument }) =>
    createPower(argument, createRational(term.coefficient.div(scale))),
  );
  const logarithm = createMultiple(
    createRational(scale),
    createNaturalLogarithm(writeForm(createForm(createProduct(factors)))),
  );
  const otherTerms = terms
    .filter((term) => powers.every((power) => power.term !== term))
    .map((term) => writeForm([term]));
  return [
    { result: createSum([logarithm, ...otherTerms]), text: LIMIT_REWRITE_TEXT.combineLogarithms },
  ];
};

/** √(x² − 6x + 9) becomes |x − 3|. */
export const takeRootOfSquare: LimitRule = (operand) => {
  const result = revealAbsoluteValues(operand);
  return isWrittenAlike(result, operand) ? null : [{ result, text: DEFINITE_TEXT.rootOfSquare }];
};

/** x e^(1/x) − x becomes x(e^(1/x) − 1), and factors that the top and the bottom share cancel. */
export const extractCommonFactor: LimitRule = (operand) => {
  const result = writeFactoredFraction(operand);
  return isWrittenAlike(result, operand)
    ? null
    : [{ result, text: LIMIT_REWRITE_TEXT.extractCommonFactor }];
};

/** The differences f(x) − f(a) as products, which have a sine of a small angle as a factor. */
const DIFFERENCE_FORMULAS: Partial<Record<FunctionName, Formula>> = {
  sin: compileFormula('2 cos((x + a)/2) sin((x - a)/2)'),
  cos: compileFormula('-2 sin((x + a)/2) sin((x - a)/2)'),
  tan: compileFormula('sin(x - a)/(cos(x) cos(a))'),
  cot: compileFormula('-sin(x - a)/(sin(x) sin(a))'),
  sec: compileFormula('2 sin((x + a)/2) sin((x - a)/2)/(cos(x) cos(a))'),
  csc: compileFormula('-2 cos((x + a)/2) sin((x - a)/2)/(sin(x) sin(a))'),
};

/** (sin(x + h) − sin x)/h becomes 2 cos(x + h/2) sin(h/2)/h. */
export const convertDifferenceToProduct: LimitRule = (operand) => {
  const { numerator, denominator } = convertToQuotient(operand);
  const terms = numerator.kind === 'sum' ? numerator.terms : [];
  const [first, second] = terms.map((term) => getNodes(term).find(isTrigonometricCall));
  if (!first || !second || first.name !== second.name) return null;
  const multiplier = simplifyExpression(createQuotient(terms[0] ?? ONE, first));
  const remainder = createDifference(
    numerator,
    createProduct([multiplier, createDifference(first, second)]),
  );
  const formula = DIFFERENCE_FORMULAS[first.name]?.(first.argument, second.argument);
  if (!formula || !isNumber(simplifyExpression(remainder), 0)) return null;
  const result = writeForm(
    createForm(createQuotient(createProduct([multiplier, formula]), denominator)),
  );
  return [{ result, text: LIMIT_REWRITE_TEXT.convertDifferenceToProduct }];
};

const VERSINE = compileFormula('2 sin(x/2)^2');

/** (1 − cos x)/x² becomes 2 sin²(x/2)/x², to which the limit of the sine applies. */
export const useHalfAngleSine: LimitRule = (operand, approach) => {
  const result = replaceNodes(operand, (node) => {
    const cosine =
      node.kind === 'sum' ? node.terms.map(removeSign).find(isSineOrCosine) : undefined;
    const multiplier =
      cosine?.name === 'cos' &&
      [1, -1].find((sign) =>
        areFormsEqual(createForm(node), scaleForm(createForm(createDifference(ONE, cosine)), sign)),
      );
    return multiplier
      ? writeForm(scaleForm(createForm(VERSINE(cosine.argument)), multiplier))
      : null;
  });
  const isProgress = !isWrittenAlike(result, operand) && useSineLimit(result, approach) !== null;
  return isProgress ? [{ result, text: LIMIT_REWRITE_TEXT.useHalfAngleSine }] : null;
};
