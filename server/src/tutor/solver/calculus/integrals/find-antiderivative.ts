import type { Expression, IntegralNode } from '../../../math/expression';
import { formatText } from '../../../math/format-text';
import { getNodes, getTerms, replaceNodes } from '../../../math/tree';
import { embedSteps } from '../../core/rewrite';
import {
  mergeSineAndCosine,
  useDoubleAngleIdentity,
  useHalfAngleIdentity,
  useProductToSum,
} from './angle-identities';
import { splitIntoPartialFractions } from './partial-fractions';
import { integrateByParts, integrateFunctionsByParts, reverseProductRule } from './parts';
import {
  applyReductionFormula,
  collapseTrigonometricSum,
  insertPythagoreanSum,
  multiplyByTrigonometricConjugate,
  unifyFunctionsInSum,
  usePythagoreanIdentity,
} from './pythagorean-identities';
import { divideImproperFraction, splitLinearFactors } from './rational-functions';
import {
  substituteCommonRoot,
  substituteHalfAngleTangent,
  substituteRoot,
  substituteRootInFraction,
  substituteTangent,
} from './rationalizing';
import {
  clearNestedFractions,
  expandIntegrand,
  expandSmallPolynomial,
  extractConstant,
  extractConstantBeforeTable,
  mergeExponentials,
  rewriteAsPowers,
  rewriteWithExponentials,
  rewriteWithSineAndCosine,
  simplifyRatios,
  splitSum,
} from './rewriting';
import { substituteAndSolve, substituteDirectly } from './substitution';
import { integrateByTable } from './table';
import type { Technique, Working } from './technique';
import { substituteTrigonometrically } from './trigonometric-substitution';

const MAX_DEPTH = 14;
/** These three bound the time that is spent on an integral with no elementary antiderivative. */
const MAX_ATTEMPT_COUNT = 150;
const MAX_FAILURE_COUNT = 14;
const MAX_NODE_COUNT = 45;

const TECHNIQUES: readonly Technique[] = [
  integrateByTable,
  splitSum,
  extractConstantBeforeTable,
  rewriteAsPowers,
  substituteCommonRoot,
  substituteDirectly,
  extractConstant,
  expandSmallPolynomial,
  mergeExponentials,
  clearNestedFractions,
  divideImproperFraction,
  splitIntoPartialFractions,
  splitLinearFactors,
  collapseTrigonometricSum,
  simplifyRatios,
  usePythagoreanIdentity,
  applyReductionFormula,
  mergeSineAndCosine,
  useHalfAngleIdentity,
  useProductToSum,
  insertPythagoreanSum,
  unifyFunctionsInSum,
  reverseProductRule,
  integrateFunctionsByParts,
  substituteRootInFraction,
  substituteAndSolve,
  expandIntegrand,
  substituteRoot,
  substituteTrigonometrically,
  useDoubleAngleIdentity,
  multiplyByTrigonometricConjugate,
  substituteTangent,
  rewriteWithSineAndCosine,
  rewriteWithExponentials,
  substituteHalfAngleTangent,
];

/** After these, the integrals that remain are still the point of the exercise. */
const PREPARATORY_TECHNIQUES = [extractConstant, extractConstantBeforeTable];
/** When one of these applies and a remaining integral fails, other techniques fail on it too. */
const DECISIVE_TECHNIQUES = [
  extractConstant,
  extractConstantBeforeTable,
  divideImproperFraction,
  splitIntoPartialFractions,
  clearNestedFractions,
];

interface SearchState {
  /** The enclosing integrals, the outermost first. */
  ancestors: IntegralNode[];
  isRoutine: boolean;
  budget: { attemptCount: number };
  /** The texts of the integrals on which every technique has failed. */
  failures: Set<string>;
}

function createSearchState(): SearchState {
  return { ancestors: [], isRoutine: false, budget: { attemptCount: 0 }, failures: new Set() };
}

function isExhausted({ budget, failures }: SearchState): boolean {
  return budget.attemptCount > MAX_ATTEMPT_COUNT || failures.size > MAX_FAILURE_COUNT;
}

function resolveIntegrals(working: Working, state: SearchState): Working | null {
  const integral = getNodes(working.result).find((node) => node.kind === 'integral');
  if (!integral) return working;
  const inner = searchTechniques(integral, TECHNIQUES, state);
  if (!inner) return null;
  const embed = (part: Expression): Expression => replaceIntegral(working.result, integral, part);
  return resolveIntegrals(
    { steps: [...working.steps, ...embedSteps(inner.steps, embed)], result: embed(inner.result) },
    state,
  );
}

/** Replaces `integral`, matched by identity. A sum joins its parent sum. */
function replaceIntegral(
  expression: Expression,
  integral: Expression,
  replacement: Expression,
): Expression {
  return replaceNodes(expression, (node) => {
    if (node === integral) return replacement;
    if (node.kind !== 'sum' || !node.terms.includes(integral)) return null;
    return {
      ...node,
      terms: node.terms.flatMap((term) => (term === integral ? getTerms(replacement) : [term])),
    };
  });
}

function searchTechniques(
  integral: IntegralNode,
  techniques: readonly Technique[],
  state: SearchState,
): Working | null {
  const { ancestors, budget, failures } = state;
  const text = formatText(integral);
  const isCycle = ancestors.some((ancestor) => formatText(ancestor) === text);
  const isOversized =
    integral.integrand.kind !== 'sum' && getNodes(integral).length > MAX_NODE_COUNT;
  if (isCycle || isOversized || failures.has(text) || ancestors.length >= MAX_DEPTH) return null;
  budget.attemptCount += 1;
  const innerState = { ancestors: [...ancestors, integral], isRoutine: true, budget, failures };
  const search = {
    isRoutine: state.isRoutine,
    usedVariables: ancestors.map(({ variable }) => variable),
    integrate: (other: IntegralNode): Working | null =>
      searchTechniques(other, TECHNIQUES, innerState),
  };
  for (const technique of techniques) {
    if (isExhausted(state)) return null;
    const working = technique(integral, search);
    if (!working) continue;
    const isRoutine = state.isRoutine || !PREPARATORY_TECHNIQUES.includes(technique);
    const resolved = resolveIntegrals(working, { ...innerState, isRoutine });
    if (resolved || DECISIVE_TECHNIQUES.includes(technique)) return resolved;
  }
  failures.add(text);
  return null;
}

export const NAMED_TECHNIQUES = {
  substitution: [
    substituteCommonRoot,
    substituteDirectly,
    substituteRootInFraction,
    substituteAndSolve,
    ...TECHNIQUES,
  ],
  trigonometricSubstitution: [substituteTrigonometrically, ...TECHNIQUES],
  expansion: [expandIntegrand, ...TECHNIQUES],
  parts: [integrateByParts, ...TECHNIQUES],
  partialFractions: [divideImproperFraction, splitIntoPartialFractions, ...TECHNIQUES],
} satisfies Record<string, readonly Technique[]>;

export type MethodName = keyof typeof NAMED_TECHNIQUES;

/** Returns the steps to an antiderivative. The first of them comes from `firstTechniques`. */
export function findAntiderivative(
  integral: IntegralNode,
  firstTechniques = TECHNIQUES,
): Working | null {
  return searchTechniques(integral, firstTechniques, createSearchState());
}

/** Returns the steps that work out each integral of `expression` in turn. */
export function findAntiderivatives(expression: Expression): Working | null {
  return resolveIntegrals({ steps: [], result: expression }, createSearchState());
}
