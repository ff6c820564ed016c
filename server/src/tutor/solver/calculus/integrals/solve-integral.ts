import Fraction from 'fraction.js';
import { DEFINITE_TEXT } from '../../../locales/calculus/definite-integrals';
import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import { CALCULUS_ANSWERS } from '../../../locales/calculus/prompts';
import {
  createCall,
  createDifference,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, IntegralNode, LimitNode } from '../../../math/expression';
import { formatAscii } from '../../../math/format-ascii';
import { formatTex } from '../../../math/format-tex';
import {
  containsVariable,
  getNodes,
  getTerms,
  getVariables,
  substituteVariable,
} from '../../../math/tree';
import { findBreakpoints, findZeros } from '../../../verifier/critical-points';
import { isEstimate } from '../../../verifier/estimate';
import { evaluateNode, evaluateNumeric } from '../../../verifier/evaluate';
import { verifyStep } from '../../../verifier/verify-step';
import { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import { createFunctionGraph } from '../../core/function-graph';
import type { MethodResult, Problem } from '../../core/method';
import { addRuleSteps } from '../../polynomials/add-steps';
import { tryCreateForm } from '../../symbolic/create-form';
import { simplifyLine } from '../../symbolic/simplify';
import { createIntegral, hasCalculusOperation } from '../expressions';
import { getInfinitySign } from '../limits/behavior';
import { deriveLimit, LIMIT_RULES } from '../limits/derive-limit';
import { findAntiderivative } from './find-antiderivative';
import { readUnivariateFraction } from './rational-functions';
import { readIntegralRequest } from './read-request';

type Bounds = NonNullable<IntegralNode['bounds']>;

/** The function whose zeros are the poles of each trigonometric function. */
const POLE_FUNCTIONS: Record<string, 'sin' | 'cos' | undefined> = {
  tan: 'cos',
  sec: 'cos',
  cot: 'sin',
  csc: 'sin',
};
const BOUND_TOLERANCE = 1e-9;

function findInteriorSingularity(
  integrand: Expression,
  variable: string,
  from: number,
  to: number,
): number | undefined {
  const poles = getNodes(integrand).flatMap((node) => {
    const name = node.kind === 'call' && POLE_FUNCTIONS[node.name];
    return name ? findZeros(createCall(name, node.argument), variable, {}) : [];
  });
  return [...poles, ...findBreakpoints(integrand, variable, {})].find(
    (point) =>
      point.value > Math.min(from, to) + BOUND_TOLERANCE &&
      point.value < Math.max(from, to) - BOUND_TOLERANCE &&
      !isEstimate(evaluateNode(integrand, { [variable]: point })),
  )?.value;
}

/** Returns the value of the antiderivative at a bound, as a limit where the integral is improper. */
function evaluateAtBound(derivation: Derivation, limit: LimitNode): Expression | null {
  const { operand, variable, target } = limit;
  const substituted = substituteVariable(operand, variable, target);
  if (!getInfinitySign(target) && tryCreateForm(substituted)) return substituted;
  const line = getInfinitySign(target) ? { ...limit, side: undefined } : limit;
  derivation.addStep({
    line,
    relation: 'start',
    text: DEFINITE_TEXT.takeLimitAtBound,
    parameters: { bound: target },
  });
  return deriveLimit(line, { derivation, rules: LIMIT_RULES, rewriteCount: 0 });
}

function concludeDivergent(derivation: Derivation, integral: IntegralNode): MethodResult {
  derivation.addStep({ text: DEFINITE_TEXT.diverge, markup: formatTex(integral) });
  const text = CALCULUS_ANSWERS.diverges[derivation.learner.language];
  return {
    derivation,
    topicIds: ['definite-integrals'],
    answer: { values: [], text, markup: null },
  };
}

/** Returns null unless the integrand is a rational function with a pole at a rational `position`. */
function showDivergenceAtPole(
  derivation: Derivation,
  integral: IntegralNode,
  antiderivative: Expression,
  position: number,
): MethodResult | null {
  const { integrand, variable } = integral;
  if (!readUnivariateFraction(integrand)) return null;
  const target = createRational(new Fraction(position).simplify(BOUND_TOLERANCE));
  derivation.addStep({
    text: DEFINITE_TEXT.splitAtSingularity,
    parameters: { position: target },
    markup: `${variable} = ${formatTex(target)}`,
  });
  const limit = { kind: 'limit', operand: antiderivative, variable, target, side: 'left' } as const;
  const value = evaluateAtBound(derivation, limit);
  return value && getInfinitySign(value) ? concludeDivergent(derivation, integral) : null;
}

function evaluateBetweenBounds(
  derivation: Derivation,
  integral: IntegralNode,
  { lower, upper }: Bounds,
  antiderivative: Expression,
): MethodResult | null {
  const { integrand, variable } = integral;
  const [from, to] = [evaluateNumeric(lower), evaluateNumeric(upper)];
  const singularity =
    findInteriorSingularity(integrand, variable, from, to) ??
    findInteriorSingularity(antiderivative, variable, from, to);
  if (singularity !== undefined)
    return showDivergenceAtPole(derivation, integral, antiderivative, singularity);
  if ([from, to].some(Number.isNaN)) return null;
  const [start, end] = [Math.min(from, to), Math.max(from, to)];
  const innerPoint = [(start + end) / 2, start + 1, end - 1, 0].find(Number.isFinite) ?? 0;
  if (
    Number.isNaN(evaluateNumeric(integrand, { [variable]: innerPoint })) &&
    getVariables(integrand).length === 1
  )
    return null;
  const [upperValue, lowerValue] = [upper, lower].map((target) => {
    const side = (target === upper) === from < to ? 'left' : 'right';
    return evaluateAtBound(derivation, {
      kind: 'limit',
      operand: antiderivative,
      variable,
      target,
      side,
    });
  });
  if (!upperValue || !lowerValue) return null;
  if (getInfinitySign(upperValue) || getInfinitySign(lowerValue))
    return concludeDivergent(derivation, integral);

  const line = createDifference(upperValue, lowerValue);
  // Quadrature may not converge near a singular bound, so a checked antiderivative also suffices.
  const isConfirmed =
    verifyStep(integral, line, 'equivalent') === 'verified' ||
    (getVariables(integrand).length === 1 &&
      verifyStep(createIntegral(integrand, variable), antiderivative, 'equivalent') === 'verified');
  if (!isConfirmed) return null;
  derivation.addStep({
    line,
    comparedLine: integral,
    changedNodes: [lower, upper],
    text: [from, to].every(Number.isFinite)
      ? DEFINITE_TEXT.subtractAtBounds
      : DEFINITE_TEXT.subtractAtInfiniteBound,
    parameters: { lower, upper },
    diagram: createFunctionGraph({
      variable,
      curves: [{ expression: integrand }],
      shadedArea: { from: start, to: end },
    }),
  });
  simplifyLine(derivation);
  return { derivation, topicIds: ['definite-integrals'] };
}

function addIntegrationConstant(derivation: Derivation, antiderivative: Expression): MethodResult {
  const constant = createVariable('C');
  const line = createSum([...getTerms(antiderivative), constant]);
  derivation.addStep({
    line,
    comparedLine: derivation.startLine ?? undefined,
    changedNodes: [constant],
    text: INTEGRAL_TEXT.addConstant,
  });
  const answer = {
    ...createLineAnswer(line, derivation.learner.language),
    values: [formatAscii(antiderivative)],
  };
  return { derivation, topicIds: ['integrals'], answer };
}

export function solveIntegralProblem({ text, learner }: Problem): MethodResult | null {
  const request = readIntegralRequest(text);
  if (!request) return null;
  const { integral, firstTechniques } = request;
  const { integrand, variable, bounds } = integral;
  if (hasCalculusOperation(integrand) || containsVariable(integrand, 'C')) return null;
  const indefinite = createIntegral(integrand, variable);
  const working = findAntiderivative(indefinite, firstTechniques);
  if (!working) return null;

  const derivation = new Derivation(learner, integral);
  if (bounds)
    derivation.addStep({
      line: indefinite,
      relation: 'start',
      text: DEFINITE_TEXT.startWithAntiderivative,
    });
  addRuleSteps(derivation, working.steps, (result) => result);
  const antiderivative = simplifyLine(derivation);
  const result = bounds
    ? evaluateBetweenBounds(derivation, integral, bounds, antiderivative)
    : addIntegrationConstant(derivation, antiderivative);
  return result && { ...result, problemMarkup: formatTex(integral) };
}
