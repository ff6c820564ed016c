import type { Expression, IntegralNode } from '../../../math/expression';
import { formatText } from '../../../math/format-text';
import { MathError } from '../../../math/math-error';
import { getNodes, getTerms, replaceNodes } from '../../../math/tree';
import { embedSteps } from '../../core/rewrite';
import {
  rewriteWithSineAndCosine,
  useHalfAngleIdentity,
  useProductToSum,
  usePythagoreanIdentity,
} from './identities';
import { splitIntoPartialFractions } from './partial-fractions';
import { integrateByParts, integrateFunctionsByParts } from './parts';
import { divideImproperFraction } from './rational-functions';
import {
  expandIntegrand,
  extractConstant,
  extractConstantBeforeTable,
  rewriteAsPowers,
  splitSum,
} from './rewriting';
import { substituteAndSolve, substituteDirectly } from './substitution';
import { integrateByTable } from './table';
import type { Technique, Working } from './technique';

const MAX_DEPTH = 14;
/** These two bound the time that is spent on an integral with no elementary antiderivative. */
const MAX_ATTEMPT_COUNT = 50;
const MAX_NODE_COUNT = 45;

const TECHNIQUES: readonly Technique[] = [
  integrateByTable,
  splitSum,
  extractConstantBeforeTable,
  rewriteAsPowers,
  substituteDirectly,
  extractConstant,
  divideImproperFraction,
  splitIntoPartialFractions,
  usePythagoreanIdentity,
  useHalfAngleIdentity,
  useProductToSum,
  integrateFunctionsByParts,
  substituteAndSolve,
  expandIntegrand,
  rewriteWithSineAndCosine,
];

/** After these, the integrals that remain are still the point of the exercise. */
const PREPARATORY_TECHNIQUES = [extractConstant, extractConstantBeforeTable];
/** When one of these applies and a remaining integral fails, other techniques fail on it too. */
const DECISIVE_TECHNIQUES = [extractConstant, extractConstantBeforeTable, divideImproperFraction];

interface SearchState {
  /** The enclosing integrals, the outermost first. */
  ancestors: IntegralNode[];
  isRoutine: boolean;
  budget: { attemptCount: number };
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
  const { ancestors, budget } = state;
  const text = formatText(integral);
  const isCycle = ancestors.some((ancestor) => formatText(ancestor) === text);
  const isOversized =
    integral.integrand.kind !== 'sum' && getNodes(integral).length > MAX_NODE_COUNT;
  if (isCycle || isOversized || ancestors.length >= MAX_DEPTH) return null;
  budget.attemptCount += 1;
  if (budget.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new MathError('unsupported', `The search exceeds ${MAX_ATTEMPT_COUNT} integrals`);
  }
  const innerState = { ancestors: [...ancestors, integral], isRoutine: true, budget };
  const search = {
    isRoutine: state.isRoutine,
    usedVariables: ancestors.map(({ variable }) => variable),
    integrate: (other: IntegralNode): Working | null =>
      searchTechniques(other, TECHNIQUES, innerState),
  };
  for (const technique of techniques) {
    const working = technique(integral, search);
    if (!working) continue;
    const isRoutine = state.isRoutine || !PREPARATORY_TECHNIQUES.includes(technique);
    const resolved = resolveIntegrals(working, { ...innerState, isRoutine });
    if (resolved || DECISIVE_TECHNIQUES.includes(technique)) return resolved;
  }
  return null;
}

export const NAMED_TECHNIQUES = {
  substitution: [substituteDirectly, substituteAndSolve, ...TECHNIQUES],
  parts: [integrateByParts, ...TECHNIQUES],
  partialFractions: [divideImproperFraction, splitIntoPartialFractions, ...TECHNIQUES],
} satisfies Record<string, readonly Technique[]>;

/** Returns the steps to an antiderivative. The first of them comes from `firstTechniques`. */
export function findAntiderivative(
  integral: IntegralNode,
  firstTechniques = TECHNIQUES,
): Working | null {
  return searchTechniques(integral, firstTechniques, {
    ancestors: [],
    isRoutine: false,
    budget: { attemptCount: 0 },
  });
}
