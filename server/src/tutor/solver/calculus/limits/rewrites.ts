import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import { LIMIT_TEXT } from '../../../locales/calculus/limits';
import { SYMBOLIC_TEXT } from '../../../locales/core/symbolic';
import {
  createDifference,
  createNegation,
  createOpposite,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../../math/builders';
import type { Expression, QuotientNode } from '../../../math/expression';
import {
  containsNode,
  containsVariable,
  getFactors,
  isNumber,
  replaceNodes,
} from '../../../math/tree';
import type { Rewrite } from '../../core/rewrite';
import { dividePolynomials, getPolynomialGcd } from '../../polynomials/divisibility';
import { getDegree } from '../../polynomials/polynomial';
import { readPolynomial, writePolynomial, writePower } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { createFactorForm, getIntegerExponent, getSingleTerm } from '../../symbolic/form';
import {
  expandForm,
  factorBrackets,
  factorForm,
  isWrittenAlike,
  simplifyExpression,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { computeDerivative } from '../derivatives/rules';
import {
  convertToBaseE,
  createDerivative,
  createMultiple,
  createNaturalLogarithm,
  isEulerNumber,
  ONE,
  TWO,
} from '../expressions';
import { convertToSineAndCosine } from '../integrals/identities';
import { getBehavior, getSignNearby, isInfinite, isVanishing, type Approach } from './behavior';

/** Returns successive forms of the operand that have the same limit, or null when it does not apply. */
export type LimitRule = (operand: Expression, approach: Approach) => Rewrite[] | null;

export function readQuotient(node: Expression): QuotientNode | null {
  if (node.kind !== 'negation') return node.kind === 'quotient' ? node : null;
  const quotient = readQuotient(node.operand);
  return quotient && { ...quotient, numerator: createOpposite(quotient.numerator) };
}

export function getIndeterminateForm(
  operand: Expression,
  approach: Approach,
): '0/0' | '∞/∞' | null {
  const quotient = readQuotient(operand);
  if (!quotient) return null;
  const parts = [quotient.numerator, quotient.denominator].map((part) =>
    getBehavior(part, approach),
  );
  if (parts.every(isVanishing)) return '0/0';
  return parts.every(isInfinite) ? '∞/∞' : null;
}

function divideUnlessByOne(numerator: Expression, denominator: Expression): Expression {
  return isNumber(denominator, 1) ? numerator : createQuotient(numerator, denominator);
}

/** |x - 2| becomes -(x - 2) to the left of 2. */
export const removeAbsoluteValue: LimitRule = (operand, approach) => {
  const changedNodes: Expression[] = [];
  const result = replaceNodes(operand, (node) => {
    const sign =
      node.kind === 'call' && node.name === 'abs' && getSignNearby(node.argument, approach);
    if (!sign) return null;
    const replacement = sign > 0 ? node.argument : createNegation(node.argument);
    changedNodes.push(replacement);
    return replacement;
  });
  return changedNodes.length > 0
    ? [{ result, changedNodes, text: LIMIT_TEXT.removeAbsoluteValue }]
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
    text: LIMIT_TEXT.cancel,
    parameters,
  };
  if (isWrittenAlike(factored, operand)) return [cancelling];
  return [
    { result: factored, changedNodes: [factor], text: LIMIT_TEXT.factor, parameters },
    cancelling,
  ];
};

function hasVariableDivisor(node: Expression): boolean {
  return containsNode(node, (part) => {
    if (part.kind === 'quotient') return containsVariable(part.denominator);
    return (
      part.kind === 'power' && part.exponent.kind === 'negation' && !containsVariable(part.exponent)
    );
  });
}

/** (1/x - 1)/(x - 1) becomes one simple fraction. */
export const combineFractions: LimitRule = (operand) => {
  const quotient = readQuotient(operand);
  const parts = quotient ? [quotient.numerator, quotient.denominator] : getFactors(operand);
  if (!parts.some((part) => part.kind === 'sum' && hasVariableDivisor(part))) return null;
  const result = writeForm(factorBrackets(factorForm(createForm(operand))));
  return isWrittenAlike(result, operand) ? null : [{ result, text: LIMIT_TEXT.combineFractions }];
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
  return [{ result: createSum([logarithm, ...otherTerms]), text: LIMIT_TEXT.combineLogarithms }];
};

/** Splits a sum into a term with a square root and the other terms. */
function splitAtRadical(node: Expression): [first: Expression, second: Expression] | null {
  if (node.kind !== 'sum') return null;
  const hasRadical = (term: Expression): boolean =>
    containsNode(
      term,
      (part) => part.kind === 'root' && part.index === 2 && containsVariable(part),
    );
  const [first, ...others] = node.terms;
  if (!first || !node.terms.some(hasRadical)) return null;
  return others.length === 1 || !others.some(hasRadical) ? [first, createSum(others)] : null;
}

/** (√x - 2)/(x - 4) becomes (x - 4)/((x - 4)(√x + 2)). */
export const multiplyByConjugate: LimitRule = (operand, approach): Rewrite[] | null => {
  const { numerator, denominator } = readQuotient(operand) ?? {
    numerator: operand,
    denominator: ONE,
  };
  const side = [numerator, denominator].find((part) => {
    const behavior = splitAtRadical(part) ? getBehavior(part, approach) : undefined;
    return behavior === null || (behavior !== undefined && isVanishing(behavior));
  });
  const [first, second] = (side && splitAtRadical(side)) ?? [];
  if (!first || !second || !getBehavior(first, approach) || !getBehavior(second, approach))
    return null;
  const conjugate = createSum([first, createOpposite(second)]);
  const squares = writeForm(
    expandForm(createForm(createDifference(createPower(first, TWO), createPower(second, TWO)))),
  );
  const withConjugate = (part: Expression): Expression =>
    isNumber(part, 1) ? conjugate : createProduct([part, conjugate]);
  const result =
    side === numerator
      ? createQuotient(squares, withConjugate(denominator))
      : createQuotient(withConjugate(numerator), squares);
  return [
    {
      result: createQuotient(withConjugate(numerator), withConjugate(denominator)),
      changedNodes: [conjugate],
      text: LIMIT_TEXT.multiplyByConjugate,
      parameters: { conjugate },
    },
    { result, changedNodes: [squares], text: LIMIT_TEXT.subtractSquares, parameters: { squares } },
  ];
};

/** sin(3x)/x becomes (sin(3x)/(3x))·3, whose first factor tends to 1. */
export const useSineLimit: LimitRule = (operand, approach) => {
  const ratios = (getSingleTerm(createForm(operand))?.factors ?? []).flatMap((factor) => {
    const { base } = factor;
    const power = getIntegerExponent(factor);
    const isSmallAngle =
      base.kind === 'call' &&
      ['sin', 'tan'].includes(base.name) &&
      isVanishing(getBehavior(base.argument, approach));
    if (!isSmallAngle || !power) return [];
    const ratio =
      power > 0 ? createQuotient(base, base.argument) : createQuotient(base.argument, base);
    return [writePower(ratio, Math.abs(power))];
  });
  if (ratios.length === 0) return null;
  const rest = simplifyExpression(createQuotient(operand, createProduct(ratios)));
  if (!getBehavior(rest, approach)) return null;
  const paired = createProduct(isNumber(rest, 1) ? ratios : [...ratios, rest], 'dot');
  const replacing = { result: rest, text: LIMIT_TEXT.useSineLimit };
  return isWrittenAlike(paired, operand)
    ? [replacing]
    : [{ result: paired, changedNodes: ratios, text: LIMIT_TEXT.pairWithAngle }, replacing];
};

export const applyLHopitalRule: LimitRule = (operand, approach) => {
  const quotient = readQuotient(operand);
  const form = getIndeterminateForm(operand, approach);
  if (!quotient || !form) return null;
  const mapSides = (
    transform: (side: Expression, variable: string) => Expression,
  ): QuotientNode => ({
    ...quotient,
    numerator: transform(quotient.numerator, approach.variable),
    denominator: transform(quotient.denominator, approach.variable),
  });
  const result = mapSides(computeDerivative);
  const steps: Rewrite[] = [
    {
      result: mapSides(createDerivative),
      text: LIMIT_TEXT.lHopital,
      parameters: { form },
      topicId: 'derivatives',
    },
    {
      result,
      text: LIMIT_TEXT.differentiateSides,
      parameters: { top: result.numerator, bottom: result.denominator },
    },
  ];
  if (![result.numerator, result.denominator].some(hasVariableDivisor)) return steps;
  return [...steps, { result: simplifyExpression(result), text: LIMIT_TEXT.combineFractions }];
};

/** x ln x becomes ln x/(1/x), and x e⁻ˣ becomes x/eˣ. */
export const rewriteAsQuotient: LimitRule = (operand, approach) => {
  const factors = (getSingleTerm(createForm(operand))?.factors ?? []).map((factor) =>
    writeForm(createFactorForm(factor)),
  );
  const behaviors = factors.map((factor) => getBehavior(factor, approach));
  if (!behaviors.some(isVanishing) || !behaviors.some(isInfinite)) return null;
  const candidates = factors.filter(
    (factor, index) =>
      (isVanishing(behaviors[index] ?? null) || isInfinite(behaviors[index] ?? null)) &&
      !containsNode(factor, ({ kind }) => kind === 'logarithm'),
  );
  const moved =
    candidates.find((factor) => factor.kind === 'power' && containsVariable(factor.exponent)) ??
    candidates[0];
  if (!moved) return null;
  const result = createQuotient(
    simplifyExpression(createQuotient(operand, moved)),
    simplifyExpression(createQuotient(ONE, moved)),
  );
  return getIndeterminateForm(result, approach)
    ? [{ result, text: LIMIT_TEXT.rewriteAsQuotient }]
    : null;
};

/** x cot x becomes x cos x/sin x, which has the form 0/0 from both sides. */
export const rewriteWithSineAndCosine: LimitRule = (operand, approach) => {
  if (readQuotient(operand)) return null;
  const result = writeForm(createForm(convertToSineAndCosine(operand)));
  return getIndeterminateForm(result, approach) === '0/0'
    ? [{ result, text: LIMIT_TEXT.rewriteAsQuotient }]
    : null;
};

/** xˣ becomes e^(x ln x). */
export const rewriteWithBaseE: LimitRule = (operand, { variable }) => {
  const result = convertToBaseE(operand, variable);
  return result && [{ result, text: DERIVATIVE_TEXT.rewriteWithBaseE }];
};
