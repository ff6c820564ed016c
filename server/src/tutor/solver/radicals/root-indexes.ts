import { ROOT_INDEX_TEXT } from '../../locales/radicals/indexes';
import { ROOT_OPERATION_TEXT } from '../../locales/radicals/root-operations';
import { createCall, createProduct, createQuotient, createRoot } from '../../math/builders';
import type { Expression, RootNode } from '../../math/expression';
import { getGcd, getLcm, isNegative } from '../../math/rational';
import { containsNode, getNodes } from '../../math/tree';
import { embedSteps, type Rule, type RuleContext, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { writeFraction } from '../polynomials/monomial-fractions';
import { writePower } from '../polynomials/polynomial-tree';
import { createPowerSteps } from './perfect-powers';
import { getPrimePowers, isRoot, mapExponents, readRadicand, writeRadicand } from './radicand';
import { shareFactor } from './root-operations';
import type { SignTest } from './simplify-roots';

const topicId = 'radical-expressions';
const MAX_COMMON_INDEX = 60;

/** Tests for roots of different indexes, or for a root of a monomial with a root. */
export function hasMixedRoots(expression: Expression): boolean {
  return getNodes(expression).some((node) => {
    if (isRoot(node)) return splitTerm(node.radicand).factors.some(isRoot);
    if (node.kind !== 'product' && node.kind !== 'quotient') return false;
    return new Set(getNodes(node).flatMap((part) => (isRoot(part) ? part.index : []))).size > 1;
  });
}

/** √(∛x) becomes the sixth root of x, and √(x√x) first becomes √(√(x²·x)). */
export function mergeNestedRoots(node: Expression): RuleSteps | null {
  if (!isRoot(node)) return null;
  const { coefficient, factors } = splitTerm(node.radicand);
  const [inner, ...otherRoots] = factors.filter(isRoot);
  if (!inner || otherRoots.length > 0 || isNegative(coefficient)) return null;
  const index = node.index * inner.index;
  if (index > MAX_COMMON_INDEX) return null;
  const factor = createTerm({ coefficient, factors: factors.filter((part) => part !== inner) });
  const power = writePower(factor, inner.index);
  const hasFactor = inner !== node.radicand;
  const radicand = hasFactor ? createProduct([power, inner.radicand], 'dot') : inner.radicand;
  const merge = {
    result: createRoot(radicand, index),
    text: ROOT_INDEX_TEXT.mergeNestedRoots,
    parameters: { outer: node.index, inner: inner.index, index },
    topicId,
  } as const;
  if (!hasFactor) return [merge];
  return [
    {
      result: createRoot(createRoot(radicand, inner.index), node.index),
      changedNodes: [power],
      text: ROOT_INDEX_TEXT.moveFactorInside,
      parameters: { factor, power, index: inner.index },
    },
    merge,
  ];
}

/** Returns both radicands raised so that their roots have the same `index`, or null. */
function matchIndexes(
  first: RootNode,
  second: RootNode,
): { index: number; radicands: [Expression, Expression] } | null {
  const index = Number(getLcm(BigInt(first.index), BigInt(second.index)));
  const hasSign = [first, second].some(({ radicand }) =>
    containsNode(radicand, ({ kind }) => kind === 'negation' || kind === 'root'),
  );
  if (first.index === second.index || index > MAX_COMMON_INDEX || hasSign) return null;
  const raise = (root: RootNode): Expression => writePower(root.radicand, index / root.index);
  return { index, radicands: [raise(first), raise(second)] };
}

/** √2·∛2 becomes the sixth root of 2³·2². */
export function multiplyMixedRoots(node: Expression, { parent }: RuleContext): RuleSteps | null {
  if (node.kind !== 'product' || parent?.kind === 'product') return null;
  const { coefficient, factors } = splitTerm(node);
  const [first, second] = factors.filter(isRoot);
  const match = first && second && matchIndexes(first, second);
  if (!match) return null;
  const { index, radicands } = match;
  const others = factors.filter((factor) => factor !== first && factor !== second);
  const roots = radicands.map((radicand) => createRoot(radicand, index));
  return embedSteps(
    [
      {
        result: createProduct(roots, 'dot'),
        text: ROOT_INDEX_TEXT.useCommonIndex,
        parameters: { index },
        topicId,
      },
      {
        result: createRoot(createProduct(radicands, 'dot'), index),
        text: ROOT_OPERATION_TEXT.multiplyRoots,
      },
    ],
    (result) => createTerm({ coefficient, factors: [...others, result] }),
  );
}

/** ∛(x²)/√x becomes the sixth root of (x²)²/x³. It undoes index reduction, so it needs its own pass. */
export function divideMixedRoots(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const [top, bottom] = [splitTerm(node.numerator), splitTerm(node.denominator)];
  const [upper, lower] = [top.factors.find(isRoot), bottom.factors.find(isRoot)];
  const match = upper && lower && matchIndexes(upper, lower);
  if (!match || !shareFactor(upper.radicand, lower.radicand)) return null;
  const { index, radicands } = match;
  const replaceRoots = (above: Expression, below: Expression[]): Expression =>
    writeFraction(
      createTerm({ ...top, factors: top.factors.with(top.factors.indexOf(upper), above) }),
      createTerm({
        ...bottom,
        factors: bottom.factors.toSpliced(bottom.factors.indexOf(lower), 1, ...below),
      }),
    );
  return [
    {
      result: replaceRoots(createRoot(radicands[0], index), [createRoot(radicands[1], index)]),
      text: ROOT_INDEX_TEXT.useCommonIndex,
      parameters: { index },
      topicId,
    },
    {
      result: replaceRoots(createRoot(createQuotient(...radicands), index), []),
      text: ROOT_OPERATION_TEXT.divideRoots,
    },
  ];
}

/** Creates the rule by which ∜(9x²) becomes √(3|x|), or √(3x) when `isNonNegative(x)`. */
export function createIndexReductionRule(isNonNegative: SignTest): Rule {
  return (node) => {
    const radicand = isRoot(node) ? readRadicand(node.radicand) : null;
    if (!isRoot(node) || !radicand?.coefficient.gt(0)) return null;
    const exponents = [...getPrimePowers(radicand.coefficient.n), ...radicand.powers];
    const factor = Number(
      exponents.map(({ exponent }) => BigInt(exponent)).reduce(getGcd, BigInt(node.index)),
    );
    if (factor === 1 || factor === node.index) return null;
    const reduced = mapExponents(radicand, (exponent) => exponent / factor);
    const powers = reduced.powers.map(({ base, exponent }) => {
      const needsBars = factor % 2 === 0 && exponent % 2 === 1 && !isNonNegative(base);
      return { base: needsBars ? createCall('abs', base) : base, exponent };
    });
    const result = createRoot(writeRadicand({ ...reduced, powers }), node.index / factor);
    const step = {
      result,
      text: ROOT_INDEX_TEXT.divideIndex,
      parameters: { factor },
      topicId,
    } as const;
    if (powers.length > 0) return [step];
    return [...createPowerSteps(writeRadicand(reduced), factor, node.index), step];
  };
}
