import Complex from 'complex.js';
import type { Expression, Line } from '../math/expression';
import { containsNode } from '../math/tree';
import { isEstimate, type Comparison } from './estimate';
import { evaluateNode } from './evaluate';

export type ComplexScope = Readonly<Record<string, Complex>>;

const EQUALITY_TOLERANCE = 1e-9;
/** A root of multiplicity 3 is only accurate to about 1e-5. */
const DIFFERENCE_TOLERANCE = 1e-4;
const CANCELLATION_TOLERANCE = 1e-13;

/** True when `line` contains `i` or the square root of a negative number. */
export function isComplex(line: Line): boolean {
  return containsNode(line, (node) => {
    if (node.kind === 'constant') return node.name === 'i';
    if (node.kind !== 'root' || node.index !== 2) return false;
    const radicand = evaluateNode(node.radicand, {});
    return isEstimate(radicand) && radicand.value < 0;
  });
}

/** Returns the principal value, or NaN for a construct that has no complex meaning here. */
export function evaluateComplex(expression: Expression, scope: ComplexScope): Complex {
  const real = evaluateNode(expression, {});
  if (isEstimate(real)) return new Complex(real.value, 0);
  const evaluateChild = (child: Expression): Complex => evaluateComplex(child, scope);

  switch (expression.kind) {
    case 'variable':
      return scope[expression.name] ?? Complex.NAN;
    case 'constant':
      return Complex.I;
    case 'negation':
      return Complex.ZERO.sub(evaluateChild(expression.operand));
    case 'sum':
      return expression.terms.map(evaluateChild).reduce(addComplex);
    case 'product':
      return expression.factors.map(evaluateChild).reduce((product, factor) => product.mul(factor));
    case 'quotient':
      return evaluateChild(expression.numerator).div(evaluateChild(expression.denominator));
    case 'power':
      return evaluateChild(expression.base).pow(evaluateChild(expression.exponent));
    case 'root':
      return expression.index === 2 ? evaluateChild(expression.radicand).sqrt() : Complex.NAN;
    case 'call':
      if (expression.name !== 'abs') return Complex.NAN;
      return new Complex(evaluateChild(expression.argument).abs(), 0);
    default:
      return Complex.NAN;
  }
}

/** Drops a component that is only rounding error, which could otherwise cross a branch cut. */
function addComplex(left: Complex, right: Complex): Complex {
  const tolerance = CANCELLATION_TOLERANCE * Math.max(left.abs(), right.abs());
  const dropNoise = (component: number): number =>
    Math.abs(component) < tolerance ? 0 : component;
  return new Complex(dropNoise(left.re + right.re), dropNoise(left.im + right.im));
}

export function compareComplex(left: Complex, right: Complex): Comparison {
  if (!left.isFinite() || !right.isFinite()) return 'unknown';
  const distance = left.sub(right).abs();
  const scale = Math.max(left.abs(), right.abs());
  if (distance <= EQUALITY_TOLERANCE * scale) return 'equal';
  return distance > DIFFERENCE_TOLERANCE * scale ? 'different' : 'unknown';
}
