import type { Language } from '../../../learner';
import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import { TANGENT_TEXT } from '../../../locales/calculus/tangents';
import { createProduct } from '../../../math/builders';
import type { Expression, Line } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { containsNode, getVariables } from '../../../math/tree';
import type { Answer } from '../../core/answers';
import { requireValue } from '../../core/assert-supported';
import { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import type { MethodResult, Problem } from '../../core/method';
import { stackLines } from '../../core/stack-lines';
import { simplifyLine } from '../../symbolic/simplify';
import { createDerivative, hasCalculusOperation } from '../expressions';
import { differentiateExplicitly } from './explicit';
import { differentiateImplicitly } from './implicit';
import { addLineSteps } from './lines';
import { differentiateParametrically } from './parametric';
import { evaluateAtPoint, findCoordinates, locatePoint } from './point';
import {
  getHighestOrder,
  readDerivativeRequest,
  type DerivativeRequest,
  type DerivativeTarget,
} from './read-request';
import { ANSWER_VARIABLES } from './vocabulary';

/** One result of a request, with the label that tells it from the others. */
interface Result {
  label: string;
  line: Line;
}

function formatRequestTex({
  curve,
  variable,
  targets,
  point,
  lines,
  increment,
}: DerivativeRequest): string | null {
  const [target, ...otherTargets] = targets;
  const order = target?.order;
  if (curve.kind !== 'explicit' || increment || otherTargets.length > 0) return null;
  const position = point ? `${variable} = ${formatTex(point.x)}` : null;
  if (lines.length > 0) return `y = ${formatTex(curve.operand)},\\quad ${position}`;
  const firstOrder = formatTex(createDerivative(curve.operand, variable));
  const tex =
    order === 1
      ? firstOrder
      : firstOrder.replace(`{d}{d${variable}}`, `{d^{${order}}}{d${variable}^{${order}}}`);
  return position ? `${tex}\\Big|_{${position}}` : tex;
}

/** Returns the derivatives by order, or null when the request names a rule that does not apply. */
function differentiateCurve(
  derivation: Derivation,
  request: DerivativeRequest,
): Map<number, Expression> | null {
  const { curve, variable, requiredRule } = request;
  const order = getHighestOrder(request);
  if (curve.kind !== 'explicit') {
    if (order > 2 || requiredRule === DERIVATIVE_METHOD_TEXT.useDefinition) return null;
    return curve.kind === 'implicit'
      ? differentiateImplicitly(derivation, curve, variable, order)
      : differentiateParametrically(derivation, curve, variable, order);
  }
  if (containsNode(curve.operand, ({ kind }) => kind === 'derivative' || kind === 'limit'))
    return null;
  if (curve.composition) {
    derivation.addStep({
      text: DERIVATIVE_METHOD_TEXT.composeFunctions,
      markup: stackLines([formatTex(curve.composition), `y = ${formatTex(curve.operand)}`]),
    });
  }
  if (request.lines.length > 0)
    derivation.addStep({ text: TANGENT_TEXT.planTangent, markup: formatTex(derivation.line) });
  const derivatives = differentiateExplicitly(derivation, curve, request);
  const usedRules = derivation.steps.map(({ text }) => text);
  // The chain rule on a power is the general power rule.
  const isRuleUsed =
    !requiredRule ||
    usedRules.includes(requiredRule) ||
    (requiredRule === DERIVATIVE_TEXT.chain && curve.composition !== null) ||
    (requiredRule === DERIVATIVE_TEXT.power && usedRules.includes(DERIVATIVE_TEXT.chain));
  return isRuleUsed ? derivatives : null;
}

function writeDifferential(
  derivation: Derivation,
  derivative: Expression,
  increment: Expression,
): Expression {
  const line = createProduct([derivative, increment], 'dot');
  derivation.addStep({
    line,
    relation: 'start',
    markup: `dy = ${formatTex(line, [increment])}`,
    text: DERIVATIVE_METHOD_TEXT.writeDifferential,
    parameters: { increment },
  });
  return increment.kind === 'variable' ? line : simplifyLine(derivation);
}

function createAnswer(results: Result[], language: Language): Answer {
  const answers = results.map(({ line }) => createLineAnswer(line, language));
  const labels = results.map(({ label }) => (label && results.length > 1 ? `${label} = ` : ''));
  return {
    values: answers.flatMap(({ values }) => values),
    text: answers.map(({ text }, index) => `${labels[index]}${text}`).join('; '),
    markup: stackLines(answers.map(({ markup }, index) => `${labels[index]}${markup}`)),
  };
}

/** Tests whether `derivative` has a variable that "in terms of ..." in `text` does not name. */
function hasExcludedVariable(derivative: Expression, text: string): boolean {
  const names = Object.values(ANSWER_VARIABLES.exec(text)?.groups ?? {});
  return (
    names.length > 0 &&
    getVariables(derivative).some((name) => /^[t-zθ]$/.test(name) && !names.includes(name))
  );
}

function solveDerivative(
  request: DerivativeRequest,
  { learner, text }: Problem,
): MethodResult | null {
  const { curve, variable, name, targets, lines, increment } = request;
  const operand = curve.kind === 'explicit' ? curve.operand : null;
  if (lines.length > 0 && (variable === 'y' || (operand && hasCalculusOperation(operand))))
    return null;
  const point = request.point && locatePoint(request, request.point);
  const derivation = new Derivation(learner, operand && createDerivative(operand, variable));
  const derivatives = differentiateCurve(derivation, request);
  if (!derivatives) return null;

  const evaluateTarget = ({ order, point: given }: DerivativeTarget): Expression | null => {
    const derivative = requireValue(derivatives.get(order), `the derivative of order ${order}`);
    return given
      ? evaluateAtPoint(derivation, request, locatePoint(request, given), { order, derivative })
      : derivative;
  };
  const results: Result[] = [];
  const isPointShared = targets.every((target) => target.point === request.point);
  let knownSlope: Expression | undefined;
  for (const target of targets) {
    const value = evaluateTarget(target);
    if (!value || hasExcludedVariable(value, text)) return null;
    if (target.order === 1 && target.point) knownSlope = value;
    const argument = target.point && !isPointShared ? `(${formatText(target.point.x)})` : '';
    results.push({
      label: name + "'".repeat(target.order) + argument,
      line: increment ? writeDifferential(derivation, value, increment) : value,
    });
  }
  if (point && lines.length > 0) {
    const slope = knownSlope ?? evaluateTarget({ order: 1, point: request.point });
    const [x, y] = findCoordinates(derivation, request, point);
    const contact = {
      x,
      y,
      slope,
      operand,
      variable: curve.kind === 'parametric' ? 'x' : variable,
    };
    for (const kind of lines)
      results.push({ label: '', line: addLineSteps(derivation, kind, contact) });
  }
  const isLastLine = results.length === 1 && results[0]?.line === derivation.line;
  return {
    derivation,
    topicIds: ['derivatives'],
    problemMarkup: formatRequestTex(request),
    answer: isLastLine ? undefined : createAnswer(results, learner.language),
  };
}

export function solveDerivativeProblem(problem: Problem): MethodResult | null {
  const request = readDerivativeRequest(problem);
  return request && solveDerivative(request, problem);
}
