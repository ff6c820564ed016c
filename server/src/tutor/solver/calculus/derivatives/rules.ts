import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import {
  containsVariable,
  getChildren,
  getFactors,
  getTerms,
  isNumber,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import type { Rewrite } from '../../core/rewrite';
import { getDegree } from '../../polynomials/polynomial';
import { readPolynomial } from '../../polynomials/polynomial-tree';
import { simplifyExpression } from '../../symbolic/simplify';
import {
  ONE,
  TWO,
  ZERO,
  convertToBaseE,
  createDerivative,
  createMultiple,
  createNaturalLogarithm,
  isVariable,
  splitConstant,
  transformTerm,
} from '../expressions';
import { readOuterFunction } from './outer-function';

/** Rewrites the derivative of `operand`, or returns null when it does not apply. */
export type DerivativeRule = (operand: Expression, variable: string) => Rewrite | null;

export const differentiateConstant: DerivativeRule = (operand, variable) =>
  containsVariable(operand, variable)
    ? null
    : { result: ZERO, text: DERIVATIVE_TEXT.constant, parameters: { operand } };

export const differentiateVariable: DerivativeRule = (operand, variable) =>
  isVariable(operand, variable)
    ? { result: ONE, text: DERIVATIVE_TEXT.variable, parameters: { variable } }
    : null;

/** Inside a larger derivative, 3x + 1 gives 3 in one step. */
export const differentiateLinear: DerivativeRule = (operand, variable) => {
  const polynomial =
    !isVariable(operand, variable) && getTerms(operand).length <= 2 && readPolynomial(operand);
  if (!polynomial || getDegree(polynomial) !== 1 || !containsVariable(operand, variable))
    return null;
  const slope = computeDerivative(operand, variable);
  return { result: slope, text: DERIVATIVE_TEXT.linear, parameters: { operand, slope } };
};

export const applySumRule: DerivativeRule = (operand, variable) => {
  if (operand.kind !== 'sum') return null;
  const terms = operand.terms.map((term) =>
    transformTerm(term, (magnitude) => createDerivative(magnitude, variable)),
  );
  return { result: createSum(terms), text: DERIVATIVE_TEXT.sum };
};

export const applyQuotientRule: DerivativeRule = (operand, variable) => {
  if (operand.kind !== 'quotient' || !containsVariable(operand, variable)) return null;
  const { numerator, denominator } = operand;
  const difference = createDifference(
    createProduct([denominator, createDerivative(numerator, variable)], 'dot'),
    createProduct([numerator, createDerivative(denominator, variable)], 'dot'),
  );
  return {
    result: createQuotient(difference, createPower(denominator, TWO)),
    text: DERIVATIVE_TEXT.quotient,
    parameters: { numerator, denominator },
    topicId: 'product-and-quotient-rules',
  };
};

/** A constant numerator or denominator is left to the shorter rules. */
const applyQuotientRuleToFunctions: DerivativeRule = (operand, variable) =>
  operand.kind === 'quotient' &&
  getChildren(operand).every((side) => containsVariable(side, variable))
    ? applyQuotientRule(operand, variable)
    : null;

export const applyConstantMultipleRule: DerivativeRule = (operand, variable) => {
  const split = splitConstant(operand, variable);
  if (!split) return null;
  const result = createMultiple(split.constant, createDerivative(split.rest, variable));
  return {
    result,
    text: DERIVATIVE_TEXT.constantMultiple,
    parameters: { constant: split.constant },
  };
};

export const applyProductRule: DerivativeRule = (operand, variable) => {
  const [first, ...others] = getFactors(operand);
  if (!first || others.length === 0) return null;
  const second = createProduct(others);
  const result = createSum([
    createProduct([second, createDerivative(first, variable)], 'dot'),
    createProduct([first, createDerivative(second, variable)], 'dot'),
  ]);
  return {
    result,
    text: DERIVATIVE_TEXT.product,
    parameters: { first, second },
    topicId: 'product-and-quotient-rules',
  };
};

function readPower(node: Expression): [base: Expression, exponent: Expression] {
  if (node.kind === 'root') return [node.radicand, createQuotient(ONE, createRational(node.index))];
  return node.kind === 'power' ? [node.base, node.exponent] : [node, ONE];
}

/** √x becomes x^(1/2), and 1/x³ becomes x⁻³. */
export const rewriteAsPower: DerivativeRule = (operand, variable) => {
  const isReciprocal = operand.kind === 'quotient' && isNumber(operand.numerator, 1);
  if (!isReciprocal && operand.kind !== 'root') return null;
  const [base, exponent] = readPower(isReciprocal ? operand.denominator : operand);
  const power = createPower(
    base,
    isReciprocal ? simplifyExpression(createNegation(exponent)) : exponent,
  );
  return {
    result: createDerivative(power, variable),
    changedNodes: [power],
    text: DERIVATIVE_TEXT.rewriteAsPower,
    parameters: { operand, power },
  };
};

/** xˣ becomes e^(x ln x). */
export const rewriteWithBaseE: DerivativeRule = (operand, variable) => {
  const power = convertToBaseE(operand, variable);
  if (!power) return null;
  return {
    result: createDerivative(power, variable),
    changedNodes: [power],
    text: DERIVATIVE_TEXT.rewriteWithBaseE,
  };
};

/** logₓ2 becomes ln 2/ln x. */
export const changeLogarithmBase: DerivativeRule = (operand, variable) => {
  if (operand.kind !== 'logarithm' || !containsVariable(operand.base, variable)) return null;
  const quotient = createQuotient(
    createNaturalLogarithm(operand.argument),
    createNaturalLogarithm(operand.base),
  );
  return {
    result: createDerivative(quotient, variable),
    changedNodes: [quotient],
    text: DERIVATIVE_TEXT.changeBase,
  };
};

/** Differentiates a power, an exponential or a named function, by the chain rule when it is nested. */
export const differentiateFunction: DerivativeRule = (operand, variable): Rewrite | null => {
  const outer = readOuterFunction(operand, variable);
  if (!outer) return null;
  const { inner } = outer;
  const outerDerivative = outer.applyDerivative(inner);
  if (isVariable(inner, variable)) {
    return {
      result: outerDerivative,
      text: outer.text,
      parameters: { operand, result: outerDerivative },
    };
  }
  const name = createVariable(containsVariable(operand, 'u') ? 'w' : 'u');
  return {
    result: transformTerm(outerDerivative, (magnitude) =>
      createProduct([magnitude, createDerivative(inner, variable)], 'dot'),
    ),
    text: DERIVATIVE_TEXT.chain,
    parameters: {
      inner,
      name,
      outer: outer.applyFunction(name),
      derivative: outer.applyDerivative(name),
    },
    topicId: 'chain-rule',
  };
};

/** The derivative of an integral with variable bounds. */
export const applyFundamentalTheorem: DerivativeRule = (operand, variable) => {
  if (operand.kind !== 'integral') return null;
  const { integrand, bounds } = operand;
  if (!bounds || (operand.variable !== variable && containsVariable(integrand, variable))) {
    throw new MathError(
      'unsupported',
      'The integral has no bounds, or its integrand has a parameter',
    );
  }
  const createTerms = (bound: Expression): Expression[] => {
    const height = substituteVariable(integrand, operand.variable, bound);
    if (isVariable(bound, variable)) return [height];
    return containsVariable(bound, variable)
      ? [createProduct([height, createDerivative(bound, variable)], 'dot')]
      : [];
  };
  const result = createSum([
    ...createTerms(bounds.upper),
    ...createTerms(bounds.lower).map(createNegation),
  ]);
  return { result, text: DERIVATIVE_TEXT.fundamentalTheorem };
};

export const DERIVATIVE_RULES: readonly DerivativeRule[] = [
  applyFundamentalTheorem,
  differentiateConstant,
  differentiateVariable,
  applySumRule,
  applyQuotientRuleToFunctions,
  applyConstantMultipleRule,
  applyProductRule,
  rewriteAsPower,
  rewriteWithBaseE,
  changeLogarithmBase,
  differentiateFunction,
];

export function findDerivativeRewrite(
  rules: readonly DerivativeRule[],
  operand: Expression,
  variable: string,
): Rewrite {
  for (const rule of rules) {
    const rewrite = rule(operand, variable);
    if (rewrite) return rewrite;
  }
  throw new MathError('unsupported', `No rule differentiates a ${operand.kind} node`);
}

/** Returns the derivative as the rules give it, unsimplified. */
export function applyAllRules(operand: Expression, variable: string): Expression {
  return replaceNodes(findDerivativeRewrite(DERIVATIVE_RULES, operand, variable).result, (node) =>
    node.kind === 'derivative' ? applyAllRules(node.operand, variable) : null,
  );
}

/** Returns the simplified derivative without its steps. */
export function computeDerivative(operand: Expression, variable: string): Expression {
  return simplifyExpression(applyAllRules(operand, variable));
}
