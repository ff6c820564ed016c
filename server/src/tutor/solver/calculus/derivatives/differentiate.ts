import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import { TANGENT_TEXT } from '../../../locales/calculus/tangents';
import {
  createDifference,
  createEquation,
  createProduct,
  createQuotient,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, LimitNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { MathError } from '../../../math/math-error';
import {
  containsNode,
  containsVariable,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import { compareEstimates, isEstimate } from '../../../verifier/estimate';
import { evaluateNode, evaluateNumeric } from '../../../verifier/evaluate';
import { Derivation } from '../../core/derivation';
import { createFunctionGraph } from '../../core/function-graph';
import type { MethodResult, Problem } from '../../core/method';
import { applyRules, type Rule } from '../../core/rewrite';
import { stackLines } from '../../core/stack-lines';
import { createForm, tryCreateForm } from '../../symbolic/create-form';
import { areFormsEqual } from '../../symbolic/form';
import { expandForm, simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { createDerivative, hasCalculusOperation, ZERO } from '../expressions';
import { multiplyByConjugate } from '../limits/conjugate';
import { deriveLimit } from '../limits/derive-limit';
import { combineFractions, expandNumerator, factorAndCancel } from '../limits/rewrites';
import { addLogarithmStep } from './logarithmic';
import { readDerivativeRequest, type DerivativeRequest } from './read-request';
import {
  applyQuotientRule,
  DERIVATIVE_RULES,
  differentiateLinear,
  findDerivativeRewrite,
  type DerivativeRule,
} from './rules';

/** Takes the constants out of all the terms of a sum in one step. */
const extractAllConstants: Rule = (node) => {
  if (node.kind !== 'sum') return null;
  const changedNodes: Expression[] = [];
  const result = replaceNodes(node, (part) => {
    if (part.kind !== 'derivative') return null;
    const rewrite = findDerivativeRewrite(
      [differentiateLinear, ...DERIVATIVE_RULES],
      part.operand,
      part.variable,
    );
    if (rewrite.text !== DERIVATIVE_TEXT.constantMultiple) return part;
    changedNodes.push(rewrite.result);
    return rewrite.result;
  });
  return changedNodes.length > 1
    ? [{ result, changedNodes, text: DERIVATIVE_TEXT.constantMultiples }]
    : null;
};

function createLineRules(rules: readonly DerivativeRule[]): Rule[] {
  return [
    extractAllConstants,
    (node, { parent }) => {
      if (node.kind !== 'derivative') return null;
      const nodeRules = parent ? [differentiateLinear, ...rules] : rules;
      return [findDerivativeRewrite(nodeRules, node.operand, node.variable)];
    },
  ];
}

function differentiateByDefinition(
  derivation: Derivation,
  operand: Expression,
  variable: string,
): Expression {
  if (containsVariable(operand, 'h') || hasCalculusOperation(operand)) {
    throw new MathError('unsupported', 'The definition covers functions without h');
  }
  const increment = createVariable('h');
  const shifted = substituteVariable(
    operand,
    variable,
    createSum([createVariable(variable), increment]),
  );
  const quotient = createQuotient(createDifference(shifted, operand), increment);
  const limit: LimitNode = { kind: 'limit', operand: quotient, variable: 'h', target: ZERO };
  derivation.addStep({
    line: limit,
    changedNodes: [increment],
    text: DERIVATIVE_METHOD_TEXT.useDefinition,
    topicId: 'limits',
  });
  const rules = [expandNumerator, factorAndCancel, combineFractions, multiplyByConjugate];
  const derivative = deriveLimit(limit, { derivation, rules, rewriteCount: 0 });
  if (!derivative) throw new MathError('unsupported', 'The difference quotient has no limit');
  return derivative;
}

/** Differentiates `order` times, simplifying after each, and returns the last derivative. */
function addDerivativeSteps(
  derivation: Derivation,
  { operand, variable, order, requiredRule }: DerivativeRequest,
): Expression {
  const rules = createLineRules(
    requiredRule === DERIVATIVE_TEXT.quotient
      ? [applyQuotientRule, ...DERIVATIVE_RULES]
      : DERIVATIVE_RULES,
  );
  function differentiateOnce(expression: Expression): Expression {
    if (requiredRule === DERIVATIVE_METHOD_TEXT.useDefinition)
      return differentiateByDefinition(derivation, expression, variable);
    applyRules(derivation, rules);
    return simplifyLine(derivation);
  }
  if (requiredRule === DERIVATIVE_METHOD_TEXT.takeLogarithm)
    addLogarithmStep(derivation, operand, variable);
  let derivative = differentiateOnce(operand);
  for (let count = 2; count <= order; count++) {
    derivation.addStep({
      line: createDerivative(derivative, variable),
      relation: 'start',
      text: DERIVATIVE_METHOD_TEXT.differentiateAgain,
      parameters: { order: count },
    });
    derivative = differentiateOnce(derivative);
  }
  return derivative;
}

function addTangentSteps(
  derivation: Derivation,
  request: DerivativeRequest,
  position: Expression,
  slope: Expression,
): void {
  const { operand, variable } = request;
  const substituted = substituteVariable(operand, variable, position);
  const height = simplifyExpression(substituted);
  derivation.addStep({
    text: TANGENT_TEXT.findPoint,
    parameters: { position, height },
    claim: createEquation(substituted, height),
  });

  const subtractFrom = (name: string, value: Expression): Expression =>
    createDifference(createVariable(name), value);
  const run = createProduct([slope, subtractFrom(variable, position)]);
  derivation.addStep({
    line: createEquation(subtractFrom('y', height), run),
    relation: 'start',
    text: TANGENT_TEXT.usePointSlope,
    parameters: { position, height, slope },
  });
  const tangent = writeForm(expandForm(createForm(createSum([run, height]))));
  const label = `(${formatText(position)}, ${formatText(height)})`;
  derivation.addStep({
    line: createEquation(createVariable('y'), tangent),
    changedNodes: [tangent],
    text: TANGENT_TEXT.solveForY,
    diagram: createFunctionGraph({
      variable,
      curves: [{ expression: operand }, { expression: tangent, isDashed: true }],
      markers: [{ x: evaluateNumeric(position), y: evaluateNumeric(height), label, isOpen: false }],
    }),
  });
}

/** Throws unless the function is defined at the point and passes through a given height. */
function assertOnCurve({ operand, variable, point }: DerivativeRequest): void {
  if (!point || hasCalculusOperation(operand)) return;
  const height = createForm(substituteVariable(operand, variable, point.x));
  if (point.y && !areFormsEqual(height, createForm(point.y))) {
    throw new MathError('unsupported', 'The point is not on the curve');
  }
}

/** Compares `value` with the verifier's own derivative at `position`, where that can be computed. */
function checkValueAtPoint(
  { operand, variable, order }: DerivativeRequest,
  position: Expression,
  value: Expression,
): boolean | undefined {
  let derivative = operand;
  for (let count = 0; count < order; count++) derivative = createDerivative(derivative, variable);
  const [expected, actual] = [
    evaluateNode(derivative, { [variable]: evaluateNode(position, {}) }),
    evaluateNode(value, {}),
  ];
  const comparison =
    isEstimate(expected) && isEstimate(actual) ? compareEstimates(expected, actual) : 'unknown';
  return comparison === 'unknown' ? undefined : comparison === 'equal';
}

function formatRequestTex({
  operand,
  variable,
  order,
  point,
  asksForTangentLine,
}: DerivativeRequest): string {
  const position = point ? `${variable} = ${formatTex(point.x)}` : null;
  if (asksForTangentLine) return `y = ${formatTex(operand)},\\quad ${position}`;
  const firstOrder = formatTex(createDerivative(operand, variable));
  const tex =
    order === 1
      ? firstOrder
      : firstOrder.replace(`{d}{d${variable}}`, `{d^{${order}}}{d${variable}^{${order}}}`);
  return position ? `${tex}\\Big|_{${position}}` : tex;
}

function solveDerivative(request: DerivativeRequest, { learner }: Problem): MethodResult | null {
  const { operand, variable, point, requiredRule } = request;
  if (containsNode(operand, ({ kind }) => kind === 'derivative' || kind === 'limit')) return null;
  if (request.asksForTangentLine && variable === 'y') return null;
  assertOnCurve(request);
  const derivation = new Derivation(learner, createDerivative(operand, variable));
  if (request.composition) {
    derivation.addStep({
      text: DERIVATIVE_METHOD_TEXT.composeFunctions,
      markup: stackLines([formatTex(request.composition), `y = ${formatTex(operand)}`]),
    });
  }
  if (request.asksForTangentLine) {
    derivation.addStep({ text: TANGENT_TEXT.planTangent, markup: formatTex(derivation.line) });
  }
  const derivative = addDerivativeSteps(derivation, request);
  // For a variable exponent, rewriting with base e is logarithmic differentiation.
  const usedRules = derivation.steps.map(({ text }) =>
    text === DERIVATIVE_TEXT.rewriteWithBaseE ? DERIVATIVE_METHOD_TEXT.takeLogarithm : text,
  );
  if (requiredRule && !usedRules.includes(requiredRule)) return null;
  const result: MethodResult = {
    derivation,
    topicIds: ['derivatives'],
    problemMarkup: formatRequestTex(request),
  };
  if (!point) return result;

  const substituted = substituteVariable(derivative, variable, point.x);
  // Where the formula fails, as for |x| at 0, only the definition can decide.
  if (!tryCreateForm(substituted)) return null;
  derivation.addStep({
    line: substituted,
    relation: 'start',
    changedNodes: [point.x],
    text: DERIVATIVE_METHOD_TEXT.substitutePoint,
    claim: checkValueAtPoint(request, point.x, substituted),
    parameters: { variable, position: point.x },
  });
  const slope = simplifyLine(derivation);
  if (request.asksForTangentLine) addTangentSteps(derivation, request, point.x, slope);
  return result;
}

export function solveDerivativeProblem(problem: Problem): MethodResult | null {
  const request = readDerivativeRequest(problem.text);
  return request && solveDerivative(request, problem);
}
