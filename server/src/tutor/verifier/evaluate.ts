import { getExactValue } from '../math/exact-value';
import type { Expression, IntegralNode, LimitNode, PowerNode, RootNode } from '../math/expression';
import { containsNode } from '../math/tree';
import { expandDerivative } from './differentiate';
import {
  ONE,
  ZERO,
  addEstimates,
  createEstimate,
  createNonZeroEstimate,
  divideEstimates,
  isEstimate,
  multiplyEstimates,
  negateEstimate,
  type Estimate,
  type Evaluation,
} from './estimate';
import { computeIntegral } from './numeric-integral';
import { computeLimit } from './numeric-limit';
import {
  REAL_FUNCTIONS,
  computeNaturalLogarithm,
  getInteger,
  raiseMagnitude,
} from './real-functions';

export type Scope = Readonly<Record<string, Evaluation>>;
export type RealFunction = (argument: Evaluation) => Evaluation;

const CONSTANTS = {
  pi: createEstimate(Math.PI),
  e: createEstimate(Math.E),
  i: 'undefined',
  infinity: { value: Infinity, error: 0 },
} satisfies Record<string, Evaluation>;

/** Returns NaN where `expression` has no real value or the value cannot be computed. */
export function evaluateNumeric(
  expression: Expression,
  scope: Readonly<Record<string, number>> = {},
): number {
  const estimates = Object.entries(scope).map(
    ([name, value]) => [name, createEstimate(value)] as const,
  );
  const result = evaluateNode(expression, Object.fromEntries(estimates));
  return isEstimate(result) ? result.value : NaN;
}

/** Evaluates `expression` over the reals, with an error bound. */
export function evaluateNode(expression: Expression, scope: Scope): Evaluation {
  switch (expression.kind) {
    case 'number':
      return expression.value.n === 0n
        ? ZERO
        : createNonZeroEstimate(expression.value.valueOf(), 0);
    case 'mixedNumber':
      return addEstimates(
        createEstimate(Number(expression.whole)),
        divideEstimates(
          createEstimate(Number(expression.numerator)),
          createEstimate(Number(expression.denominator)),
        ),
      );
    case 'variable':
      return scope[expression.name] ?? 'unknown';
    case 'constant':
      return CONSTANTS[expression.name];
    case 'negation':
      return negateEstimate(evaluateNode(expression.operand, scope));
    case 'sum':
      return expression.terms.reduce<Evaluation>(
        (sum, term) => addEstimates(sum, evaluateNode(term, scope)),
        ZERO,
      );
    case 'product':
      return expression.factors.reduce<Evaluation>(
        (product, factor) => multiplyEstimates(product, evaluateNode(factor, scope)),
        ONE,
      );
    case 'quotient':
      return divideEstimates(
        evaluateNode(expression.numerator, scope),
        evaluateNode(expression.denominator, scope),
      );
    case 'power':
      return evaluatePower(expression, scope);
    case 'root':
      return evaluateRoot(expression, scope);
    case 'logarithm':
      return divideEstimates(
        computeNaturalLogarithm(evaluateNode(expression.argument, scope)),
        computeNaturalLogarithm(evaluateNode(expression.base, scope)),
      );
    case 'call': {
      const argument = evaluateNode(expression.argument, scope);
      return isEstimate(argument) ? REAL_FUNCTIONS[expression.name](argument) : argument;
    }
    case 'derivative': {
      const derivative = expandDerivative(expression);
      return derivative ? evaluateNode(derivative, scope) : 'unknown';
    }
    case 'integral':
      return evaluateIntegral(expression, scope);
    case 'limit':
      return evaluateLimit(expression, scope);
  }
}

/** Returns `expression` as a function of `variable`, with its other variables fixed by `scope`. */
export function createRealFunction(
  expression: Expression,
  variable: string,
  scope: Scope,
): RealFunction {
  const innerScope = { ...scope };
  return (argument) => {
    innerScope[variable] = argument;
    return evaluateNode(expression, innerScope);
  };
}

function evaluatePower(power: PowerNode, scope: Scope): Evaluation {
  const base = evaluateNode(power.base, scope);
  if (!isEstimate(base)) return base;
  const exponent = evaluateNode(power.exponent, scope);
  if (!isEstimate(exponent)) return exponent;
  if (base.value >= 0) return raiseMagnitude(base, exponent);

  const integer = getInteger(exponent);
  if (integer !== null) return raiseNegativeBase(base, exponent, integer % 2 !== 0);
  const fraction = getExactValue(power.exponent);
  if (!fraction) return 'unknown';
  if (fraction.d % 2n === 0n) return 'undefined';
  return raiseNegativeBase(base, exponent, fraction.n % 2n !== 0n);
}

function raiseNegativeBase(base: Estimate, exponent: Estimate, isOdd: boolean): Evaluation {
  const magnitude = raiseMagnitude(base, exponent);
  return isOdd ? negateEstimate(magnitude) : magnitude;
}

function evaluateRoot(root: RootNode, scope: Scope): Evaluation {
  const radicand = evaluateNode(root.radicand, scope);
  if (!isEstimate(radicand)) return radicand;
  const exponent = { value: 1 / root.index, error: Number.EPSILON };
  if (radicand.value >= 0) return raiseMagnitude(radicand, exponent);
  return root.index % 2 === 0 ? 'undefined' : raiseNegativeBase(radicand, exponent, true);
}

/** Each such operation takes hundreds of evaluations, so they are not nested. */
function isSampledOperation({ kind }: Expression): boolean {
  return kind === 'integral' || kind === 'limit';
}

function evaluateIntegral(integral: IntegralNode, scope: Scope): Evaluation {
  if (!integral.bounds || containsNode(integral.integrand, isSampledOperation)) return 'unknown';
  const lower = evaluateNode(integral.bounds.lower, scope);
  const upper = evaluateNode(integral.bounds.upper, scope);
  if (!isEstimate(lower) || !isEstimate(upper)) return 'unknown';
  const integrand = createRealFunction(integral.integrand, integral.variable, scope);
  return computeIntegral(integrand, lower.value, upper.value);
}

function evaluateLimit(limit: LimitNode, scope: Scope): Evaluation {
  if (containsNode(limit.operand, isSampledOperation)) return 'unknown';
  const target = evaluateNode(limit.target, scope);
  if (!isEstimate(target)) return 'unknown';
  return computeLimit(createRealFunction(limit.operand, limit.variable, scope), target, limit.side);
}
