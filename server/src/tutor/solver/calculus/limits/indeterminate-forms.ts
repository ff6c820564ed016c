import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import { INDETERMINATE_TEXT } from '../../../locales/calculus/indeterminate-forms';
import { LIMIT_REWRITE_TEXT } from '../../../locales/calculus/limit-rewrites';
import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import { SYMBOLIC_TEXT } from '../../../locales/core/symbolic';
import { createProduct, createQuotient } from '../../../math/builders';
import type { Expression, QuotientNode } from '../../../math/expression';
import {
  containsNode,
  containsVariable,
  getChildren,
  getNodes,
  isNumber,
} from '../../../math/tree';
import type { Rewrite } from '../../core/rewrite';
import { writePower } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { createFactorForm, getIntegerExponent, getSingleTerm } from '../../symbolic/form';
import { expandForm, isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { isTrigonometricCall } from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import { convertToSineAndCosine } from '../../trigonometry/sine-and-cosine';
import { applyAllRules } from '../derivatives/rules';
import {
  ONE,
  convertToBaseE,
  createDerivative,
  readQuotient,
  writeFactoredFraction,
} from '../expressions';
import { convertToExponentials } from '../trigonometric-forms';
import { getBehavior, isInfinite, isVanishing, type Approach } from './behavior';
import { getBehaviorByDegree } from './highest-power';
import { MAX_NODE_COUNT, hasVariableDivisor, type LimitRule } from './limit-rule';

/** Simplifying larger derivatives is slow, and does not bring them under `MAX_NODE_COUNT`. */
const MAX_DERIVATIVE_NODE_COUNT = 1.75 * MAX_NODE_COUNT;

export function getIndeterminateForm(
  operand: Expression,
  approach: Approach,
): '0/0' | '∞/∞' | null {
  const quotient = readQuotient(operand);
  if (!quotient) return null;
  const parts = [quotient.numerator, quotient.denominator].map((part) =>
    getBehaviorByDegree(part, approach),
  );
  if (parts.every(isVanishing)) return '0/0';
  return parts.every(isInfinite) ? '∞/∞' : null;
}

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
  const replacing = { result: rest, text: INDETERMINATE_TEXT.useSineLimit };
  return isWrittenAlike(paired, operand)
    ? [replacing]
    : [{ result: paired, changedNodes: ratios, text: INDETERMINATE_TEXT.pairWithAngle }, replacing];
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
  const derivatives = mapSides(applyAllRules);
  const nodeCount = getChildren(derivatives).flatMap((side) =>
    getNodes(writeForm(createForm(side))),
  ).length;
  if (nodeCount > MAX_DERIVATIVE_NODE_COUNT) return null;
  const result = {
    ...derivatives,
    numerator: simplifyExpression(derivatives.numerator),
    denominator: simplifyExpression(derivatives.denominator),
  };
  const steps: Rewrite[] = [
    {
      result: mapSides(createDerivative),
      text: INDETERMINATE_TEXT.lHopital,
      parameters: { form },
      topicId: 'derivatives',
    },
    {
      result,
      text: INDETERMINATE_TEXT.differentiateSides,
      parameters: { top: result.numerator, bottom: result.denominator },
    },
  ];
  const hasNestedFraction = [result.numerator, result.denominator].some(hasVariableDivisor);
  if (!hasNestedFraction && getBehavior(result, approach)) return steps;
  const simplified = simplifyExpression(result);
  if (hasNestedFraction)
    return [...steps, { result: simplified, text: LIMIT_REWRITE_TEXT.combineFractions }];
  // Without cancelling, 3x²/(2x e^(x²)) would never lose its power of x.
  const countVariables = (expression: Expression): number =>
    getNodes(expression).filter(({ kind }) => kind === 'variable').length;
  const isCancelled = countVariables(simplified) < countVariables(result);
  return isCancelled
    ? [
        ...steps,
        { result: simplified, text: SYMBOLIC_TEXT.simplify, parameters: { result: simplified } },
      ]
    : steps;
};

/** x ln x becomes ln x/(1/x), and x e⁻ˣ becomes x/eˣ. */
export const rewriteAsQuotient: LimitRule = (operand, approach) => {
  const factors = (getSingleTerm(createForm(operand))?.factors ?? []).map((factor) =>
    writeForm(createFactorForm(factor)),
  );
  const behaviors = factors.map((factor) => getBehaviorByDegree(factor, approach));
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
    ? [{ result, text: INDETERMINATE_TEXT.rewriteAsQuotient }]
    : null;
};

/** x cot x becomes x cos x/sin x, which has the form 0/0 from both sides. */
export const rewriteAsSineQuotient: LimitRule = (operand, approach) => {
  if (readQuotient(operand)) return null;
  const result = writeForm(createForm(convertToSineAndCosine(operand)));
  return getIndeterminateForm(result, approach) === '0/0'
    ? [{ result, text: INDETERMINATE_TEXT.rewriteAsQuotient }]
    : null;
};

/** xˣ becomes e^(x ln x). */
export const rewriteVariablePower: LimitRule = (operand, { variable }) => {
  const result = convertToBaseE(operand, variable);
  return result && [{ result, text: DERIVATIVE_TEXT.rewriteWithBaseE }];
};

/** tan x cos x becomes sin x. */
export const simplifyRatioProduct: LimitRule = (operand, approach) => {
  if (!containsNode(operand, isTrigonometricCall)) return null;
  const result = writeFactoredFraction(convertToSineAndCosine(operand));
  const isResolved = getBehavior(result, approach) ?? getIndeterminateForm(result, approach);
  return isResolved && !isWrittenAlike(result, operand)
    ? [{ result, text: TRIGONOMETRIC_TEXT.useSineAndCosine }]
    : null;
};

/** sinh x/eˣ becomes (eˣ − e⁻ˣ)/(2eˣ). */
export const rewriteHyperbolicFunctions: LimitRule = (operand) => {
  const result = convertToExponentials(operand);
  if (isWrittenAlike(result, operand)) return null;
  const expanded = writeForm(expandForm(createForm(result)));
  return [
    { result, text: TRIGONOMETRIC_TEXT.useExponentials },
    { result: expanded, text: SYMBOLIC_TEXT.simplify, parameters: { result: expanded } },
  ];
};
