import {
  createConstant,
  createNegation,
  createPower,
  createQuotient,
  createRational,
} from '../../../math/builders';
import type { CallNode, Expression, LimitNode, PowerNode } from '../../../math/expression';
import { containsVariable, getChildren, mapChildren } from '../../../math/tree';
import { createEstimate, isEstimate } from '../../../verifier/estimate';
import { evaluateNode, evaluateNumeric } from '../../../verifier/evaluate';
import { tryCreateForm } from '../../symbolic/create-form';
import { isSineOrCosine } from '../../trigonometry/sine-and-cosine';
import { ONE, TWO, ZERO } from '../expressions';

/** What an expression does as its variable approaches a target from one side. */
export type Behavior =
  | { kind: 'finite'; value: Expression }
  | { kind: 'infinite'; sign: number }
  /** Oscillating between fixed bounds, as sin x does at infinity. */
  | { kind: 'bounded' };

export interface Approach {
  variable: string;
  target: Expression;
  /** 1 from the right or towards -∞, and -1 from the left or towards ∞. */
  direction: number;
  /** Subexpressions whose limits are already derived. */
  knownParts?: Map<Expression, Behavior>;
}

/** Closer to a target than any bound that an exercise states. */
export const NEARBY_DISTANCE = 1e-6;

const SAMPLE_DISTANCES = [1.3e-2, 3.7e-4, 2.3e-5, 1.1e-6, 7.9e-8, 4.3e-10];
const VANISHING: Behavior = { kind: 'finite', value: ZERO };
const BOUNDED: Behavior = { kind: 'bounded' };

/** Returns 1 for ∞, -1 for -∞ and 0 for any other expression. */
export function getInfinitySign(node: Expression): number {
  if (node.kind === 'negation') return -getInfinitySign(node.operand);
  return node.kind === 'constant' && node.name === 'infinity' ? 1 : 0;
}

export function createInfinity(sign: number): Expression {
  return sign < 0 ? createNegation(createConstant('infinity')) : createConstant('infinity');
}

export function convertToBehavior(value: Expression): Behavior {
  const sign = getInfinitySign(value);
  return sign ? { kind: 'infinite', sign } : { kind: 'finite', value };
}

/** Returns one approach for each side that `limit` takes. */
export function getApproaches({ variable, target, side }: LimitNode): Approach[] {
  const infinitySign = getInfinitySign(target);
  const sideDirections = side ? [side === 'left' ? -1 : 1] : [-1, 1];
  return (infinitySign ? [-infinitySign] : sideDirections).map((direction) => ({
    variable,
    target,
    direction,
  }));
}

/** Returns the position at `distance` from a finite target, or at 1/`distance` towards infinity. */
export function getNearbyPosition({ target, direction }: Approach, distance: number): number {
  return getInfinitySign(target)
    ? -direction / distance
    : evaluateNumeric(target) + direction * distance;
}

function sampleNearby(node: Expression, approach: Approach): number[] {
  return SAMPLE_DISTANCES.map((distance) =>
    evaluateNumeric(node, { [approach.variable]: getNearbyPosition(approach, distance) }),
  ).filter((value) => !Number.isNaN(value));
}

/** A value that only overflows or underflows counts as defined. */
export function isDefinedNearby(node: Expression, approach: Approach): boolean {
  const evaluations = SAMPLE_DISTANCES.map((distance) =>
    evaluateNode(node, {
      [approach.variable]: createEstimate(getNearbyPosition(approach, distance)),
    }),
  );
  return (
    evaluations.some(isEstimate) || evaluations.every((evaluation) => evaluation === 'unknown')
  );
}

/** Returns the sign that `node` keeps near the target, or 0 when the samples disagree. */
export function getSignNearby(node: Expression, approach: Approach): number {
  const signs = sampleNearby(node, approach).map(Math.sign).filter(Boolean);
  return new Set(signs).size === 1 ? (signs[0] ?? 0) : 0;
}

export function isVanishing(behavior: Behavior | null): boolean {
  if (behavior?.kind !== 'finite') return false;
  return tryCreateForm(behavior.value)?.length === 0 || evaluateNumeric(behavior.value) === 0;
}

export function isInfinite(behavior: Behavior | null): boolean {
  return behavior?.kind === 'infinite';
}

function createUnbounded(sign: number): Behavior | null {
  return sign ? { kind: 'infinite', sign } : null;
}

function getSign(behavior: Behavior): number {
  if (behavior.kind === 'bounded') return 0;
  return behavior.kind === 'infinite'
    ? behavior.sign
    : Math.sign(evaluateNumeric(behavior.value)) || 0;
}

function multiplySigns(parts: Behavior[]): number {
  return parts.reduce((sign, part) => sign * getSign(part), 1);
}

function getSumBehavior(terms: Behavior[]): Behavior | null {
  const signs = new Set(terms.filter(isInfinite).map(getSign));
  if (signs.size === 0) return BOUNDED;
  return signs.size === 1 ? createUnbounded([...signs][0] ?? 0) : null;
}

function getProductBehavior(factors: Behavior[]): Behavior | null {
  if (factors.some(isInfinite)) return createUnbounded(multiplySigns(factors));
  return factors.some(isVanishing) ? VANISHING : BOUNDED;
}

function getQuotientBehavior(
  top: Behavior,
  bottom: Behavior,
  denominator: Expression,
  approach: Approach,
): Behavior | null {
  if (bottom.kind === 'bounded') return null;
  if (isInfinite(bottom)) return isInfinite(top) ? null : VANISHING;
  if (isVanishing(bottom))
    return createUnbounded(getSign(top) * getSignNearby(denominator, approach));
  return isInfinite(top) ? createUnbounded(multiplySigns([top, bottom])) : BOUNDED;
}

function getPowerBehavior(
  node: PowerNode,
  base: Behavior,
  exponent: Behavior,
  approach: Approach,
): Behavior | null {
  const exponentSign = getSign(exponent);
  if (exponent.kind === 'bounded') return evaluateNumeric(node.base) > 0 ? BOUNDED : null;
  if (base.kind === 'bounded')
    return exponent.kind === 'finite' && exponentSign > 0 ? BOUNDED : null;
  const magnitude = base.kind === 'infinite' ? Infinity : Math.abs(evaluateNumeric(base.value));
  const growth = Math.sign(Math.log(magnitude)) * exponentSign;
  const baseSign = getSignNearby(node.base, approach);
  if (!growth || (baseSign <= 0 && containsVariable(node.exponent))) return null;
  if (growth < 0) return VANISHING;
  // A large power overflows, so the sign comes from the same power of -1.
  return createUnbounded(
    baseSign < 0
      ? evaluateNumeric(createPower(createRational(-1), node.exponent)) || 0
      : baseSign || getSignNearby(node, approach),
  );
}

function getCallBehavior(node: CallNode, argument: Behavior, approach: Approach): Behavior | null {
  if (argument.kind === 'finite') {
    const hasPole = ['tan', 'sec', 'csc', 'cot', 'coth', 'csch', 'arctanh'].includes(node.name);
    return hasPole ? createUnbounded(getSignNearby(node, approach)) : null;
  }
  if (isSineOrCosine(node)) return BOUNDED;
  if (argument.kind === 'bounded') return null;
  const applySign = (value: Expression): Behavior => ({
    kind: 'finite',
    value: argument.sign < 0 ? createNegation(value) : value,
  });
  if (node.name === 'arctan') return applySign(createQuotient(createConstant('pi'), TWO));
  if (node.name === 'arcsec')
    return { kind: 'finite', value: createQuotient(createConstant('pi'), TWO) };
  if (['sech', 'csch', 'arccsc'].includes(node.name)) return VANISHING;
  if (node.name === 'tanh' || node.name === 'coth') return applySign(ONE);
  if (node.name === 'sinh' || node.name === 'arcsinh') return argument;
  return node.name === 'abs' || node.name === 'cosh' ? createUnbounded(1) : null;
}

/** Handles a node that has an infinite or oscillating part, or is undefined at its parts' limits. */
function combineBehaviors(
  node: Expression,
  parts: Behavior[],
  approach: Approach,
): Behavior | null {
  const [first = BOUNDED, second = BOUNDED] = parts;
  switch (node.kind) {
    case 'negation':
      return first.kind === 'infinite' ? createUnbounded(-first.sign) : first;
    case 'sum':
      return getSumBehavior(parts);
    case 'product':
      return getProductBehavior(parts);
    case 'quotient':
      return getQuotientBehavior(first, second, node.denominator, approach);
    case 'power':
      return getPowerBehavior(node, first, second, approach);
    case 'root':
      return first.kind === 'infinite' && (first.sign > 0 || node.index % 2 === 1) ? first : null;
    case 'logarithm': {
      const baseSign = Math.sign(Math.log(evaluateNumeric(node.base))) || 0;
      if (isVanishing(second)) return createUnbounded(-baseSign);
      return isInfinite(second) && getSign(second) > 0 ? createUnbounded(baseSign) : null;
    }
    case 'call':
      return getCallBehavior(node, first, approach);
    default:
      return null;
  }
}

/** Applies the limit laws. Returns null for an indeterminate form such as 0/0 or ∞ - ∞. */
export function getBehavior(node: Expression, approach: Approach): Behavior | null {
  const known = approach.knownParts?.get(node);
  if (known) return known;
  if (!containsVariable(node, approach.variable)) return { kind: 'finite', value: node };
  if (node.kind === 'variable') return convertToBehavior(approach.target);

  const children = getChildren(node);
  const parts = children.flatMap((child) => getBehavior(child, approach) ?? []);
  if (parts.length < children.length) {
    // A sine or a cosine is bounded whatever its angle does.
    const isSqueezed =
      node.kind === 'product' &&
      parts.some(isVanishing) &&
      !parts.some(isInfinite) &&
      children.every((child) => isSineOrCosine(child) || getBehavior(child, approach));
    return isSqueezed ? VANISHING : null;
  }
  const values = parts.flatMap((part) => (part.kind === 'finite' ? [part.value] : []));
  if (values.length === parts.length) {
    const value = mapChildren(node, (child) => values[children.indexOf(child)] ?? child);
    // The normal form misses some zeros, such as that of (1 + √2)² - 3 - 2√2.
    const hasNumericValue = containsVariable(value) || !Number.isNaN(evaluateNumeric(value));
    if (hasNumericValue && tryCreateForm(value)) return { kind: 'finite', value };
  }
  return combineBehaviors(node, parts, approach);
}
