import {
  createCall,
  createConstant,
  createDifference,
  createLogarithm,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../math/builders';
import type { DerivativeNode, Expression, FunctionName } from '../math/expression';
import { containsNode, containsVariable, getNodes, substituteVariable } from '../math/tree';
import { isIndefiniteIntegral } from './line-features';

/*
 * Unsimplified derivatives, for evaluation only. They share no code with the solver's rules, so
 * that one mistake cannot be in both, and unlike finite differences they stay accurate near poles
 * and at higher orders.
 */

const ZERO = createRational(0);
const ONE = createRational(1);
const TWO = createRational(2);
/** The tree grows exponentially with the order of the derivative. */
const MAX_NODE_COUNT = 5000;

const square = (base: Expression): Expression => createPower(base, TWO);
const invert = (denominator: Expression): Expression => createQuotient(ONE, denominator);
const takeLogarithm = (argument: Expression): Expression =>
  createLogarithm(createConstant('e'), argument);

const getArcsecantSlope = (inner: Expression): Expression =>
  invert(createProduct([square(inner), createRoot(createDifference(ONE, invert(square(inner))))]));

const OUTER_DERIVATIVES: Record<FunctionName, ((inner: Expression) => Expression) | null> = {
  abs: (inner) => createQuotient(inner, createCall('abs', inner)),
  factorial: null,
  percent: () => createCall('percent', ONE),
  degrees: () => createCall('degrees', ONE),
  sin: (inner) => createCall('cos', inner),
  cos: (inner) => createNegation(createCall('sin', inner)),
  tan: (inner) => square(createCall('sec', inner)),
  sec: (inner) => createProduct([createCall('sec', inner), createCall('tan', inner)]),
  csc: (inner) =>
    createNegation(createProduct([createCall('csc', inner), createCall('cot', inner)])),
  cot: (inner) => createNegation(square(createCall('csc', inner))),
  arcsin: (inner) => invert(createRoot(createDifference(ONE, square(inner)))),
  arccos: (inner) => createNegation(invert(createRoot(createDifference(ONE, square(inner))))),
  arctan: (inner) => invert(createSum([ONE, square(inner)])),
  sinh: (inner) => createCall('cosh', inner),
  cosh: (inner) => createCall('sinh', inner),
  tanh: (inner) => invert(square(createCall('cosh', inner))),
  arcsec: getArcsecantSlope,
  arccsc: (inner) => createNegation(getArcsecantSlope(inner)),
  arccot: (inner) => createNegation(invert(createSum([ONE, square(inner)]))),
  sech: (inner) =>
    createNegation(createQuotient(createCall('sinh', inner), square(createCall('cosh', inner)))),
  csch: (inner) =>
    createNegation(createQuotient(createCall('cosh', inner), square(createCall('sinh', inner)))),
  coth: (inner) => createNegation(invert(square(createCall('sinh', inner)))),
  arcsinh: (inner) => invert(createRoot(createSum([square(inner), ONE]))),
  arccosh: (inner) => invert(createRoot(createDifference(square(inner), ONE))),
  arctanh: (inner) => invert(createDifference(ONE, square(inner))),
};

const expandedDerivatives = new WeakMap<DerivativeNode, Expression | null>();

/** Returns an expression equal to `node`, or null when it has no rule, is too large or is like dy/dx. */
export function expandDerivative(node: DerivativeNode): Expression | null {
  const cached = expandedDerivatives.get(node);
  if (cached !== undefined) return cached;
  const { operand, variable } = node;
  const isUnknownFunction = operand.kind === 'variable' && operand.name !== variable;
  const derivative = isUnknownFunction ? null : differentiateExpression(operand, variable);
  const result = derivative && getNodes(derivative).length <= MAX_NODE_COUNT ? derivative : null;
  expandedDerivatives.set(node, result);
  return result;
}

function isConstant(expression: Expression, variable: string): boolean {
  return (
    !containsVariable(expression, variable) &&
    !containsNode(expression, (node) => isIndefiniteIntegral(node) || node.kind === 'derivative')
  );
}

function differentiateExpression(expression: Expression, variable: string): Expression | null {
  if (isConstant(expression, variable)) return ZERO;

  /** The chain rule: sums each operand's derivative times the partial derivative paired with it. */
  const sumPartials = (...partials: [Expression, Expression][]): Expression | null => {
    const terms: Expression[] = [];
    for (const [operand, partial] of partials) {
      const derivative = differentiateExpression(operand, variable);
      if (!derivative) return null;
      if (derivative === ZERO) continue;
      terms.push(createProduct([partial, derivative].filter((factor) => factor !== ONE)));
    }
    return createSum(terms);
  };

  switch (expression.kind) {
    case 'variable':
      return ONE;
    case 'negation':
      return sumPartials([expression.operand, createNegation(ONE)]);
    case 'sum':
      return sumPartials(...expression.terms.map((term): [Expression, Expression] => [term, ONE]));
    case 'product':
      return sumPartials(
        ...expression.factors.map((factor, index): [Expression, Expression] => [
          factor,
          createProduct(expression.factors.toSpliced(index, 1)),
        ]),
      );
    case 'quotient': {
      const { numerator, denominator } = expression;
      return sumPartials(
        [numerator, invert(denominator)],
        [denominator, createNegation(createQuotient(expression, denominator))],
      );
    }
    case 'power': {
      const { base, exponent } = expression;
      return sumPartials(
        [base, createProduct([exponent, createPower(base, createDifference(exponent, ONE))])],
        [exponent, createProduct([expression, takeLogarithm(base)])],
      );
    }
    case 'root': {
      const { radicand, index } = expression;
      const denominator = createProduct([createRational(index), radicand]);
      return sumPartials([radicand, createQuotient(expression, denominator)]);
    }
    case 'logarithm': {
      const { base, argument } = expression;
      const baseLogarithm = takeLogarithm(base);
      return sumPartials(
        [argument, invert(createProduct([argument, baseLogarithm]))],
        [base, createNegation(createQuotient(expression, createProduct([base, baseLogarithm])))],
      );
    }
    case 'call': {
      const getOuterDerivative = OUTER_DERIVATIVES[expression.name];
      const { argument } = expression;
      return getOuterDerivative && sumPartials([argument, getOuterDerivative(argument)]);
    }
    case 'derivative': {
      const inner = expandDerivative(expression);
      return inner && differentiateExpression(inner, variable);
    }
    case 'integral': {
      const { bounds, integrand, variable: boundVariable } = expression;
      if (!bounds) return boundVariable === variable ? integrand : null;
      if (boundVariable !== variable && !isConstant(integrand, variable)) return null;
      const getHeight = (bound: Expression): Expression =>
        substituteVariable(integrand, boundVariable, bound);
      return sumPartials(
        [bounds.upper, getHeight(bounds.upper)],
        [bounds.lower, createNegation(getHeight(bounds.lower))],
      );
    }
    default:
      return null;
  }
}
