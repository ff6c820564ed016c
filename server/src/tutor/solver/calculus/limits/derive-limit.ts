import { INDETERMINATE_TEXT } from '../../../locales/calculus/indeterminate-forms';
import { LIMIT_REWRITE_TEXT } from '../../../locales/calculus/limit-rewrites';
import { LIMIT_TEXT } from '../../../locales/calculus/limits';
import { createQuotient, createVariable } from '../../../math/builders';
import type { Expression, LimitNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import {
  containsNode,
  containsVariable,
  getChildren,
  getNodes,
  isAbsoluteValue,
  isNumber,
  substituteVariable,
} from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import type { Rewrite } from '../../core/rewrite';
import { runUnlessUnsupported } from '../../core/template';
import { createForm } from '../../symbolic/create-form';
import { isWrittenAlike, simplifyLine } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { ONE } from '../expressions';
import { revealAbsoluteValues } from '../square-radicands';
import {
  convertToBehavior,
  createInfinity,
  getApproaches,
  getBehavior,
  isInfinite,
  type Approach,
  type Behavior,
} from './behavior';
import {
  concludeFromSides,
  createNoRuleError,
  findGrowingOscillation,
  findOscillation,
  finishLimit,
  type LimitValue,
} from './conclusions';
import { multiplyByConjugate } from './conjugate';
import {
  divideByDominantTerm,
  divideByLargestExponential,
  divideRootByDominantTerm,
  extractDominantTerm,
} from './dominant-terms';
import { extractHighestPower, extractInnerPowers } from './highest-power';
import {
  applyLHopitalRule,
  getIndeterminateForm,
  rewriteAsQuotient,
  rewriteAsSineQuotient,
  rewriteHyperbolicFunctions,
  rewriteVariablePower,
  simplifyRatioProduct,
  useSineLimit,
} from './indeterminate-forms';
import { MAX_NODE_COUNT, hasVariableDivisor, memoizeRule, type LimitRule } from './limit-rule';
import {
  combineFractions,
  combineLogarithms,
  expandNumerator,
  extractCommonFactor,
  factorAndCancel,
  removeAbsoluteValue,
  takeRootOfSquare,
  useHalfAngleSine,
} from './rewrites';

/** A short search comes first, since L'Hôpital's rule can apply for ever without progress. */
const REWRITE_LIMITS = [4, 12];
const MAX_ATTEMPT_COUNT = 40;

export const LIMIT_RULES: readonly LimitRule[] = [
  takeRootOfSquare,
  removeAbsoluteValue,
  expandNumerator,
  factorAndCancel,
  extractHighestPower,
  extractInnerPowers,
  divideByLargestExponential,
  divideRootByDominantTerm,
  combineLogarithms,
  combineFractions,
  multiplyByConjugate,
  useSineLimit,
  applyLHopitalRule,
  useHalfAngleSine,
  rewriteAsSineQuotient,
  rewriteAsQuotient,
  rewriteVariablePower,
  simplifyRatioProduct,
  rewriteHyperbolicFunctions,
  extractCommonFactor,
  extractDominantTerm,
  divideByDominantTerm,
];

/** After one of these, the limit follows from those of the parts, and another rewrite would undo it. */
const SPLITTING_RULES = [extractDominantTerm, divideByDominantTerm, divideRootByDominantTerm];

interface LimitContext {
  derivation: Derivation;
  rules: readonly { rewrite: LimitRule; isSplit: boolean }[];
  rewriteCount: number;
  /** True directly after one of `SPLITTING_RULES`. */
  isSplit?: boolean;
  budget: { attemptCount: number; maxRewriteCount: number };
}

export function addApproachStep(derivation: Derivation, limit: LimitNode): void {
  const { side, variable, target } = limit;
  const text = side === 'left' ? LIMIT_TEXT.approachFromLeft : LIMIT_TEXT.approachFromRight;
  derivation.addStep({ line: limit, relation: 'start', text, parameters: { variable, target } });
}

function compareSides(limit: LimitNode, context: LimitContext): LimitValue {
  const { derivation } = context;
  const [left, right] = (['left', 'right'] as const).map((side) => {
    const line = { ...limit, side };
    addApproachStep(derivation, line);
    return searchLimit(line, context);
  });
  return concludeFromSides(derivation, left ?? null, right ?? null, limit);
}

/** Finds the limit of each indeterminate part first, as under the root of √((4x + 1)/x). */
function deriveFromParts(limit: LimitNode, approach: Approach, context: LimitContext): LimitValue {
  const knownParts = new Map<Expression, Behavior>();
  for (const part of getChildren(limit.operand).filter((child) => !getBehavior(child, approach))) {
    const line = { ...limit, operand: part };
    context.derivation.addStep({
      line,
      relation: 'start',
      text: LIMIT_TEXT.findInnerLimit,
      parameters: { inner: part },
    });
    const value = searchLimit(line, context);
    if (!value) throw createNoRuleError();
    knownParts.set(part, convertToBehavior(value));
  }
  const [behavior, ...otherSides] = getApproaches(limit).map((side) =>
    getBehavior(limit.operand, { ...side, knownParts }),
  );
  if (!behavior || otherSides.some((other) => !areAlike(behavior, other)))
    throw createNoRuleError();
  return finishLimit(context.derivation, limit, behavior, { ...approach, knownParts });
}

function areAlike(first: Behavior | null, second: Behavior | null): boolean {
  if (first?.kind === 'finite' && second?.kind === 'finite')
    return isWrittenAlike(first.value, second.value);
  if (first?.kind === 'infinite' && second?.kind === 'infinite') return first.sign === second.sign;
  return first?.kind === second?.kind;
}

/** With t = 1/x, e^(1/x) at 0 becomes eᵗ at infinity. Returns null without such an exponent. */
function invertVariable(
  { operand, variable, target }: LimitNode,
  approach: Approach,
): LimitNode | null {
  const hasReciprocalExponent = containsNode(
    operand,
    (node) =>
      node.kind === 'power' &&
      !containsVariable(node.base) &&
      hasVariableDivisor(node.exponent) &&
      isInfinite(getBehavior(node.exponent, approach)),
  );
  if (!isNumber(target, 0) || !hasReciprocalExponent) return null;
  const name = containsVariable(operand, 't') ? 'u' : 't';
  const inverted = substituteVariable(operand, variable, createQuotient(ONE, createVariable(name)));
  return {
    kind: 'limit',
    operand: writeForm(createForm(inverted)),
    variable: name,
    target: createInfinity(approach.direction),
  };
}

/** Keeps the steps that `derive` adds only when it reaches a result. */
function attemptSteps(
  derivation: Derivation,
  derive: (trial: Derivation) => LimitValue,
): { value: LimitValue } | null {
  const trial = new Derivation(derivation.learner, derivation.line);
  const outcome = runUnlessUnsupported(() => ({ value: derive(trial) }));
  derivation.addSteps(outcome ? trial.steps : []);
  return outcome;
}

function applyRewrites(limit: LimitNode, rewrites: Rewrite[], context: LimitContext): LimitValue {
  let line = limit;
  for (const { result, changedNodes = [result], ...content } of rewrites) {
    line = { ...limit, operand: result };
    const isConstant = !containsVariable(result, limit.variable);
    context.derivation.addStep({ ...content, changedNodes, line: isConstant ? result : line });
    if (isConstant) return simplifyLine(context.derivation);
  }
  return searchLimit(line, context);
}

function searchLimit(limit: LimitNode, context: LimitContext): LimitValue {
  const { derivation, rules, rewriteCount, budget } = context;
  const [approach, otherSide] = getApproaches(limit);
  const isExhausted =
    rewriteCount > budget.maxRewriteCount || budget.attemptCount > MAX_ATTEMPT_COUNT;
  if (!approach || isExhausted || (rewriteCount > 0 && getNodes(limit).length > MAX_NODE_COUNT))
    throw createNoRuleError();
  const { operand, variable } = limit;
  const behavior = getBehavior(operand, approach);
  // After L'Hôpital's rule, an oscillation says nothing about the original limit.
  const sinusoid = rewriteCount === 0 && behavior?.kind === 'bounded' && findOscillation(limit);
  if (sinusoid) {
    derivation.addStep({
      text: LIMIT_TEXT.oscillate,
      markup: `-1 \\le ${formatTex(sinusoid)} \\le 1`,
    });
    return null;
  }
  const growingSinusoid = rewriteCount === 0 && !behavior && findGrowingOscillation(limit);
  if (growingSinusoid) {
    derivation.addStep({
      text: LIMIT_TEXT.oscillateWithoutBound,
      parameters: { wave: growingSinusoid },
      markup: formatTex(limit, [growingSinusoid]),
    });
    return null;
  }
  const inverted = !behavior && invertVariable(limit, approach);
  if (
    otherSide &&
    (!areAlike(behavior, getBehavior(operand, otherSide)) ||
      inverted ||
      (!behavior && containsNode(revealAbsoluteValues(operand), isAbsoluteValue)))
  ) {
    return compareSides(limit, context);
  }
  if (behavior) return finishLimit(derivation, limit, behavior, approach);

  if (inverted) {
    const parameters = { variable, name: inverted.variable, target: inverted.target };
    derivation.addStep({ line: inverted, text: LIMIT_REWRITE_TEXT.invertVariable, parameters });
    return searchLimit(inverted, { ...context, rewriteCount: rewriteCount + 1 });
  }

  const form = rewriteCount === 0 && getIndeterminateForm(operand, approach);
  if (form) {
    const markup = form === '0/0' ? '\\frac{0}{0}' : '\\frac{\\infty}{\\infty}';
    derivation.addStep({
      text: INDETERMINATE_TEXT.indeterminate,
      parameters: { form, variable, target: limit.target },
      markup,
    });
  }
  const innerContext = { ...context, rewriteCount: rewriteCount + 1, isSplit: false };
  // The limit of e^(v ln u) comes from its exponent. A rewrite would only restore uᵛ.
  const isExponential = operand.kind === 'power' && !containsVariable(operand.base, variable);
  for (const { rewrite, isSplit } of isExponential || context.isSplit ? [] : rules) {
    const rewrites = rewrite(operand, approach);
    if (!rewrites) continue;
    budget.attemptCount += 1;
    const outcome = attemptSteps(derivation, (trial) =>
      applyRewrites(limit, rewrites, { ...innerContext, derivation: trial, isSplit }),
    );
    if (outcome) return outcome.value;
  }
  return deriveFromParts(limit, approach, innerContext);
}

/** Adds the steps that find `limit`, which is the current line. Throws when no rule finds it. */
export function deriveLimit(
  derivation: Derivation,
  limit: LimitNode,
  limitRules = LIMIT_RULES,
): LimitValue {
  // Different branches, and the second search, reach the same operands.
  const rules = limitRules.map((rule) => ({
    rewrite: memoizeRule(rule),
    isSplit: SPLITTING_RULES.includes(rule),
  }));
  for (const maxRewriteCount of REWRITE_LIMITS) {
    const budget = { attemptCount: 0, maxRewriteCount };
    const outcome = attemptSteps(derivation, (trial) =>
      searchLimit(limit, { derivation: trial, rules, rewriteCount: 0, budget }),
    );
    if (outcome) return outcome.value;
  }
  throw createNoRuleError();
}
