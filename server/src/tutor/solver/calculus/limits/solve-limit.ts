import type { Language } from '../../../learner';
import { FUNCTION_LIMIT_TEXT } from '../../../locales/calculus/function-limits';
import { LIMIT_TEXT } from '../../../locales/calculus/limits';
import { CALCULUS_ANSWERS } from '../../../locales/calculus/prompts';
import type { Expression, LimitNode } from '../../../math/expression';
import { formatAscii } from '../../../math/format-ascii';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { MathError } from '../../../math/math-error';
import { containsNode, getVariables } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import type { Answer } from '../../core/answers';
import { requireValue } from '../../core/assert-supported';
import { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import { createFunctionGraph } from '../../core/function-graph';
import { joinAnswers, labelAnswer } from '../../core/join-answers';
import type { MethodResult, Problem } from '../../core/method';
import { createTableDiagram } from '../../core/table-diagram';
import { substituteValues } from '../../expressions/substitution';
import { tryCreateForm } from '../../symbolic/create-form';
import { isWrittenAlike, simplifyLine } from '../../symbolic/simplify';
import { findPiece } from '../reader/named-functions';
import {
  NEARBY_DISTANCE,
  getApproaches,
  getInfinitySign,
  getNearbyPosition,
  isDefinedNearby,
} from './behavior';
import { concludeFromSides, type LimitValue } from './conclusions';
import { addApproachStep, LIMIT_RULES, deriveLimit } from './derive-limit';
import { applyLHopitalRule } from './indeterminate-forms';
import { readLimitRequest, type LimitRequest } from './read-request';

const TABLE_DISTANCES = [0.1, 0.01, 0.001];
const TABLE_DIGIT_COUNT = 6;

function addGraph(
  derivation: Derivation,
  { operand, variable, target }: LimitNode,
  value: Expression | null,
): void {
  const [x, y] = [evaluateNumeric(target), value ? evaluateNumeric(value) : NaN];
  const isOpen = Number.isNaN(evaluateNumeric(operand, { [variable]: x }));
  const lastStep = derivation.steps.at(-1);
  if (!lastStep || !Number.isFinite(x)) return;
  const markers = Number.isFinite(y) ? [{ x, y, label: '', isOpen }] : [];
  lastStep.diagram = createFunctionGraph({
    variable,
    curves: [{ expression: operand }],
    markers,
    domain: { from: x - 3, to: x + 3 },
  });
}

/** Adds a table of values that approach the target from each side that `limit` takes. */
function addTable(derivation: Derivation, limit: LimitNode): void {
  const { operand, variable, target } = limit;
  const formatValue = (value: number): string =>
    Number.isFinite(value)
      ? String(Number(value.toPrecision(TABLE_DIGIT_COUNT))).replace('-', '−')
      : '–';
  const rows = getApproaches(limit).flatMap((approach) => {
    const distances =
      approach.direction > 0 && !limit.side && !getInfinitySign(target)
        ? TABLE_DISTANCES.toReversed()
        : TABLE_DISTANCES;
    return distances
      .map((distance) => getNearbyPosition(approach, distance))
      .map((position) =>
        [position, evaluateNumeric(operand, { [variable]: position })].map(formatValue),
      );
  });
  derivation.addStep({
    text: LIMIT_TEXT.tabulate,
    parameters: { variable, target },
    markup: formatTex(limit),
    diagram: createTableDiagram([variable, `f(${variable})`], rows, {}),
  });
}

/** Takes on each side the formula that applies there. */
function derivePiecewiseLimit(derivation: Derivation, { limit, pieces }: LimitRequest): LimitValue {
  const sides = getApproaches(limit).map((approach) => {
    const piece = findPiece(pieces, limit.variable, getNearbyPosition(approach, NEARBY_DISTANCE));
    return { piece, side: approach.direction < 0 ? ('left' as const) : ('right' as const) };
  });
  const [first, second] = sides;
  const isSplit = second !== undefined && first?.piece !== second.piece;
  const [left = null, right = null] = sides.slice(0, isSplit ? 2 : 1).map(({ piece, side }) => {
    const line = { ...limit, operand: piece.body, side: isSplit ? side : limit.side };
    const sideText =
      side === 'left' ? FUNCTION_LIMIT_TEXT.useLeftPiece : FUNCTION_LIMIT_TEXT.useRightPiece;
    derivation.addStep({
      line,
      relation: 'start',
      text: line.side ? sideText : FUNCTION_LIMIT_TEXT.usePiece,
      parameters: { variable: limit.variable, target: limit.target, formula: piece.body },
    });
    return deriveLimit(derivation, line);
  });
  return isSplit ? concludeFromSides(derivation, left, right, right ?? limit) : left;
}

/** Replaces each named function with its given limit, which needs a result that is defined. */
function applyLimitLaws(derivation: Derivation, { limit, givenLimits }: LimitRequest): LimitValue {
  const { operand, variable, target } = limit;
  const line = substituteValues(operand, new Map([...givenLimits, [variable, target]]));
  const hasZeroRadicand = containsNode(
    line,
    (node) => node.kind === 'root' && evaluateNumeric(node.radicand) === 0,
  );
  if (!tryCreateForm(line) || Number.isNaN(evaluateNumeric(line)) || hasZeroRadicand) {
    throw new MathError('unsupported', 'The limit laws give an indeterminate form');
  }
  derivation.addStep({
    line,
    relation: 'start',
    changedNodes: [...givenLimits.values()],
    text: FUNCTION_LIMIT_TEXT.useGivenLimits,
  });
  return simplifyLine(derivation);
}

/** Finds the limits of the two bounds, which must be equal and finite. */
function applySqueezeTheorem(
  derivation: Derivation,
  limit: LimitNode,
  bounds: Expression[],
): LimitValue {
  const [lower, upper] = bounds.map((operand) => {
    const line = { ...limit, operand };
    derivation.addStep({
      line,
      relation: 'start',
      text: FUNCTION_LIMIT_TEXT.takeBound,
      parameters: { bound: operand },
    });
    return deriveLimit(derivation, line);
  });
  if (!lower || !upper || getInfinitySign(lower) || !isWrittenAlike(lower, upper)) {
    throw new MathError('unsupported', 'The two bounds have different limits');
  }
  derivation.addStep({
    line: upper,
    markup: `${formatTex(limit)} = ${formatTex(upper, [upper])}`,
    text: FUNCTION_LIMIT_TEXT.squeezeBetween,
    parameters: { result: upper },
  });
  return upper;
}

function findLimit(derivation: Derivation, request: LimitRequest): LimitValue {
  const { limit, usesLHopital } = request;
  const allowedRules = LIMIT_RULES.filter(
    (rule) => !request.avoidsLHopital || rule !== applyLHopitalRule,
  );
  const rules = usesLHopital ? [applyLHopitalRule, ...allowedRules] : allowedRules;
  if (request.pieces.length > 0) return derivePiecewiseLimit(derivation, request);
  if (request.squeeze) return applySqueezeTheorem(derivation, limit, request.squeeze);
  if (request.givenLimits.size > 0) return applyLimitLaws(derivation, request);
  const hasParameter = getVariables(limit).some((name) => name !== limit.variable);
  if (
    !hasParameter &&
    !getApproaches(limit).every((approach) => isDefinedNearby(limit.operand, approach))
  ) {
    throw new MathError('unsupported', 'The operand is undefined near the target');
  }
  if (request.asksForTable && !hasParameter) addTable(derivation, limit);
  const value = deriveLimit(derivation, limit, rules);
  addGraph(derivation, limit, value);
  return value;
}

/** Returns the answer in words for a limit that does not exist or a sequence that diverges. */
function describeDivergence(
  value: LimitValue,
  { isSequence }: LimitRequest,
  language: Language,
): Answer | undefined {
  if (!value) return { values: [], text: CALCULUS_ANSWERS.noLimit[language], markup: null };
  if (!isSequence || !getInfinitySign(value)) return undefined;
  const text = `${CALCULUS_ANSWERS.sequenceDiverges[language]} (${formatText(value)})`;
  return { values: [formatAscii(value)], text, markup: null };
}

function findBothSides(derivation: Derivation, request: LimitRequest): Answer {
  const answers = (['left', 'right'] as const).map((side) => {
    const limit = { ...request.limit, side };
    // For a piecewise function, the step that selects the piece already names the side.
    if (request.pieces.length === 0) addApproachStep(derivation, limit);
    const value = requireValue(
      findLimit(derivation, { ...request, limit }),
      `a limit from the ${side}`,
    );
    const { language } = derivation.learner;
    return labelAnswer(
      CALCULUS_ANSWERS[`${side}Limit`][language],
      createLineAnswer(value, language),
    );
  });
  return joinAnswers(answers);
}

export function solveLimitProblem(problem: Problem): MethodResult | null {
  const { learner } = problem;
  const request = readLimitRequest(problem);
  if (!request) return null;
  const hasNamedFunction =
    request.pieces.length + request.givenLimits.size > 0 || request.squeeze !== null;
  const derivation = new Derivation(learner, hasNamedFunction ? null : request.limit);
  if (request.listsSides)
    return {
      derivation,
      topicIds: ['limits'],
      problemMarkup: null,
      answer: findBothSides(derivation, request),
    };
  const value = findLimit(derivation, request);
  return {
    derivation,
    topicIds: ['limits'],
    problemMarkup: hasNamedFunction ? null : formatTex(request.limit),
    answer: describeDivergence(value, request, learner.language),
  };
}
