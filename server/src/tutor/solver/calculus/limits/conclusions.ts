import { LIMIT_TEXT } from '../../../locales/calculus/limits';
import type { RuleText } from '../../../locales/rule-text';
import { createDifference, createProduct, createRelation } from '../../../math/builders';
import type { Expression, LimitNode } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import {
  containsNode,
  containsVariable,
  getFactors,
  getNodes,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { removeSign } from '../../arithmetic/signs';
import { Derivation } from '../../core/derivation';
import { tryCreateForm } from '../../symbolic/create-form';
import { areFormsEqual } from '../../symbolic/form';
import { simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { isSineOrCosine } from '../../trigonometry/sine-and-cosine';
import { ONE, ZERO, readQuotient } from '../expressions';
import {
  createInfinity,
  getApproaches,
  getBehavior,
  getInfinitySign,
  isInfinite,
  isVanishing,
  type Approach,
  type Behavior,
} from './behavior';

/** A finite or infinite value, or null for a limit that does not exist. */
export type LimitValue = Expression | null;

export function createNoRuleError(): MathError {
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
    (node) => isSineOrCosine(node) && getBehavior(node, approach)?.kind !== 'finite',
  );
  return hasOscillation ? LIMIT_TEXT.squeeze : LIMIT_TEXT.takeLimitsOfParts;
}

export function finishLimit(
  derivation: Derivation,
  limit: LimitNode,
  behavior: Behavior,
  approach: Approach,
): Expression {
  if (behavior.kind === 'bounded') throw createNoRuleError();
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

function areEqualValues(first: Expression, second: Expression): boolean {
  if (getInfinitySign(first) || getInfinitySign(second))
    return getInfinitySign(first) === getInfinitySign(second);
  const difference = simplifyExpression(createDifference(first, second));
  // With a parameter, the two sides may agree for some of its values.
  if (containsVariable(difference)) throw createNoRuleError();
  return evaluateNumeric(difference) === 0;
}

/** Compares two one-sided limits. Their common value is checked against `comparedLine`. */
export function concludeFromSides(
  derivation: Derivation,
  left: LimitValue,
  right: LimitValue,
  comparedLine: Expression,
): LimitValue {
  if (!left || !right) throw createNoRuleError();
  if (areEqualValues(left, right)) {
    derivation.addStep({
      line: right,
      comparedLine,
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

/** Returns the sine or cosine of an unbounded angle that `limit` only scales and shifts. */
export function findOscillation(limit: LimitNode): Expression | null {
  const { operand, variable, target } = limit;
  // A sequence in n takes only whole values, so sin(πn) does not oscillate.
  if (/^[nk]$/.test(variable) && getInfinitySign(target)) return null;
  const calls = getNodes(operand).filter((node) => node.kind === 'call');
  const sinusoid = calls.find(isSineOrCosine);
  if (
    !sinusoid ||
    !getApproaches(limit).every((approach) => isInfinite(getBehavior(sinusoid.argument, approach)))
  )
    return null;
  const replaceSinusoid = (value: Expression): Expression =>
    replaceNodes(operand, (node) => (node === sinusoid ? value : null));
  const [top, bottom] = [ONE, ZERO].map((value) => tryCreateForm(replaceSinusoid(value)));
  const isShiftedSinusoid =
    top && bottom && !containsVariable(replaceSinusoid(ONE)) && !areFormsEqual(top, bottom);
  return isShiftedSinusoid ? sinusoid : null;
}

/** Returns the sine or cosine of an unbounded angle whose amplitude in `limit` grows without bound. */
export function findGrowingOscillation(limit: LimitNode): Expression | null {
  const factors = getFactors(removeSign(limit.operand));
  const sinusoid = factors.find(isSineOrCosine);
  const amplitude = createProduct(factors.filter((factor) => factor !== sinusoid));
  const isGrowing = getApproaches(limit).every((approach) =>
    isInfinite(getBehavior(amplitude, approach)),
  );
  return sinusoid && isGrowing ? findOscillation({ ...limit, operand: sinusoid }) : null;
}
