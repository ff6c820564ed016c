import { INDETERMINATE_TEXT } from '../../../locales/calculus/indeterminate-forms';
import { LIMIT_TEXT } from '../../../locales/calculus/limits';
import type { RuleText } from '../../../locales/rule-text';
import { createRelation } from '../../../math/builders';
import type { Expression, LimitNode } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import {
  containsNode,
  containsVariable,
  getChildren,
  substituteVariable,
} from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import { tryCreateForm } from '../../symbolic/create-form';
import { isWrittenAlike, simplifyLine } from '../../symbolic/simplify';
import {
  convertToBehavior,
  createInfinity,
  getApproaches,
  getBehavior,
  getInfinitySign,
  isVanishing,
  type Approach,
  type Behavior,
} from './behavior';
import { multiplyByConjugate } from './conjugate';
import { extractHighestPower } from './highest-power';
import {
  applyLHopitalRule,
  rewriteAsQuotient,
  rewriteAsSineQuotient,
  rewriteVariablePower,
  useSineLimit,
} from './indeterminate-forms';
import { getIndeterminateForm, readQuotient, type LimitRule } from './limit-rule';
import {
  combineFractions,
  combineLogarithms,
  expandNumerator,
  factorAndCancel,
  removeAbsoluteValue,
} from './rewrites';

const MAX_REWRITE_COUNT = 8;

export const LIMIT_RULES: readonly LimitRule[] = [
  removeAbsoluteValue,
  expandNumerator,
  factorAndCancel,
  extractHighestPower,
  combineFractions,
  combineLogarithms,
  multiplyByConjugate,
  useSineLimit,
  applyLHopitalRule,
  rewriteAsSineQuotient,
  rewriteAsQuotient,
  rewriteVariablePower,
];

interface LimitContext {
  derivation: Derivation;
  rules: readonly LimitRule[];
  rewriteCount: number;
}

/** A finite or infinite value, or null for a limit that does not exist. */
export type LimitValue = Expression | null;

function createUnsupportedError(): MathError {
  return new MathError('unsupported', 'No rule finds the limit');
}

function chooseFinalText(
  { operand, variable, target }: LimitNode,
  behavior: Behavior,
  approach: Approach,
): RuleText {
  if (behavior.kind === 'infinite') {
    const denominator = readQuotient(operand)?.denominator;
    return denominator && isVanishing(getBehavior(denominator, approach))
      ? LIMIT_TEXT.divideByVanishing
      : LIMIT_TEXT.growWithoutBound;
  }
  if (!getInfinitySign(target) && tryCreateForm(substituteVariable(operand, variable, target)))
    return LIMIT_TEXT.substitute;
  const hasOscillation = containsNode(
    operand,
    (node) => getBehavior(node, approach)?.kind === 'bounded',
  );
  return hasOscillation ? LIMIT_TEXT.squeeze : LIMIT_TEXT.takeLimitsOfParts;
}

function finishLimit(
  derivation: Derivation,
  limit: LimitNode,
  behavior: Behavior,
  approach: Approach,
): Expression {
  if (behavior.kind === 'bounded') throw createUnsupportedError();
  const result = behavior.kind === 'finite' ? behavior.value : createInfinity(behavior.sign);
  derivation.addStep({
    line: result,
    comparedLine: limit,
    changedNodes: [behavior.kind === 'finite' ? limit.target : result],
    text: approach.knownParts
      ? LIMIT_TEXT.useInnerLimit
      : chooseFinalText(limit, behavior, approach),
    parameters: { result, variable: limit.variable, target: limit.target },
  });
  return behavior.kind === 'finite' ? simplifyLine(derivation) : result;
}

function compareSides(limit: LimitNode, context: LimitContext): LimitValue {
  const { derivation } = context;
  const [left, right] = (['left', 'right'] as const).map((side) => {
    const line = { ...limit, side };
    const text = side === 'left' ? LIMIT_TEXT.approachFromLeft : LIMIT_TEXT.approachFromRight;
    derivation.addStep({
      line,
      relation: 'start',
      text,
      parameters: { variable: limit.variable, target: limit.target },
    });
    return deriveLimit(line, context);
  });
  if (!left || !right) throw createUnsupportedError();
  if (isWrittenAlike(left, right)) {
    derivation.addStep({
      line: right,
      comparedLine: limit,
      text: LIMIT_TEXT.sidesAgree,
      parameters: { result: right },
    });
    return right;
  }

  derivation.addStep({
    text: LIMIT_TEXT.sidesDiffer,
    parameters: { left, right },
    claim: createRelation(left, '≠', right),
  });
  return null;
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
    const value = deriveLimit(line, context);
    if (!value) throw createUnsupportedError();
    knownParts.set(part, convertToBehavior(value));
  }
  const [behavior, ...otherSides] = getApproaches(limit).map((side) =>
    getBehavior(limit.operand, { ...side, knownParts }),
  );
  if (!behavior || otherSides.some((other) => !areAlike(behavior, other)))
    throw createUnsupportedError();
  return finishLimit(context.derivation, limit, behavior, { ...approach, knownParts });
}

function areAlike(first: Behavior | null, second: Behavior | null): boolean {
  if (first?.kind === 'finite' && second?.kind === 'finite')
    return isWrittenAlike(first.value, second.value);
  if (first?.kind === 'infinite' && second?.kind === 'infinite') return first.sign === second.sign;
  return first?.kind === second?.kind;
}

function hasAbsoluteValue(expression: Expression): boolean {
  return containsNode(expression, (node) => node.kind === 'call' && node.name === 'abs');
}

/** Adds the steps that find `limit`, which is the current line. */
export function deriveLimit(limit: LimitNode, context: LimitContext): LimitValue {
  const { derivation, rules, rewriteCount } = context;
  const [approach, otherSide] = getApproaches(limit);
  if (!approach || rewriteCount > MAX_REWRITE_COUNT) throw createUnsupportedError();
  const { operand, variable } = limit;
  const behavior = getBehavior(operand, approach);
  if (
    otherSide &&
    (!areAlike(behavior, getBehavior(operand, otherSide)) ||
      (!behavior && hasAbsoluteValue(operand)))
  ) {
    return compareSides(limit, context);
  }
  if (behavior) return finishLimit(derivation, limit, behavior, approach);

  const form = rewriteCount === 0 && getIndeterminateForm(operand, approach);
  if (form) {
    const markup = form === '0/0' ? '\\frac{0}{0}' : '\\frac{\\infty}{\\infty}';
    derivation.addStep({
      text: INDETERMINATE_TEXT.indeterminate,
      parameters: { form, variable, target: limit.target },
      markup,
    });
  }
  for (const rule of rules) {
    let line = limit;
    for (const { result, changedNodes = [result], ...content } of rule(operand, approach) ?? []) {
      line = { ...limit, operand: result };
      const isConstant = !containsVariable(result, variable);
      derivation.addStep({ ...content, changedNodes, line: isConstant ? result : line });
      if (isConstant) return simplifyLine(derivation);
    }
    if (line !== limit) return deriveLimit(line, { ...context, rewriteCount: rewriteCount + 1 });
  }
  return deriveFromParts(limit, approach, { ...context, rewriteCount: rewriteCount + 1 });
}
