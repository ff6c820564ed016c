import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import type { RuleText } from '../../../locales/rule-text';
import { createVariable } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import type { Problem } from '../../core/method';
import { createProblem } from '../../core/read-problem';
import { RequestText, compileClause } from '../../core/request-text';
import { parseCapture, type Captures } from '../../core/template';
import { countPrimes, getOnlyValue, isConstantText, takeVariable } from '../reader/read-function';
import { Statements, createRequest } from '../reader/statements';
import { readCurve, type Curve, type CurveReading } from './read-curve';
import { ASSIGNMENT, POINT, readPoint, type GivenPoint } from './read-point';
import {
  AVOIDED_RULE,
  BRACKETED_NOTATION,
  DERIVATIVE_KEYWORD,
  DERIVATIVE_NOTATION,
  DERIVATIVE_REMARK,
  DIFFERENTIAL_KEYWORD,
  EXPANSION_REQUEST,
  FACTORED_ANSWER,
  FIRST_ORDERS,
  HAS_DERIVATIVE_KEYWORD,
  LINE_CLAUSES,
  NAMED_RULES,
  NUMBERED_ORDER,
  ORDER_WORDS,
  PRIMED_EXPRESSION,
  SLOPE,
  UNSIMPLIFIED_ANSWER,
} from './vocabulary';

export type LineKind = 'tangent' | 'normal' | 'linearization';

/** A derivative of one order: its formula, or with `point` its value there. */
export interface DerivativeTarget {
  order: number;
  point: GivenPoint | null;
}

export interface DerivativeRequest {
  curve: Curve;
  /** The independent variable, or the parameter of a parametric curve. */
  variable: string;
  /** The name of the function, for labelling several answers. */
  name: string;
  /** The derivatives that the answer lists. */
  targets: DerivativeTarget[];
  /** The point of the tangent and normal lines. */
  point: GivenPoint | null;
  lines: LineKind[];
  /** Set for a differential: the value of dx, or the symbol itself. */
  increment: Expression | null;
  /** The text of the rule that the problem names. */
  requiredRule: RuleText | null;
  /** Whether the function is multiplied out before it is differentiated. */
  expandsFirst: boolean;
  /** Whether the derivative is written as one product or fraction. */
  isFactored: boolean;
  /** Whether the derivative stays as the rules give it. */
  isUnsimplified: boolean;
}

const ORIGIN = compileClause('origin|origen|原点|मूल बिंदु');
const EVALUATION_BAR = /\|_\(([a-zθ] ?=[^()]+(?:\([^()]*\))?)\)/g;
const NAMED_ABSCISSA = /(?:x-coordinate|abscissa)(?: is)? (?=-?\d)/;
/** A derivative that is stated as the given function, as in "f'(x) = 2x" or "dy/dx = 2x". */
const GIVEN_DERIVATIVE =
  /^(?:(?<name>[a-z])(?<primes>'+)(?<parameter>\([a-z]\))?|dy\/dx) ?= ?(?<body>.+)$/;
const HAS_PROSE = /\p{L}{4}|\p{Script=Han}|\p{Script=Devanagari}|[,;:?]|\. | (?:if|for|si) /u;

/** Other tangents than the one at a point may pass through that point. */
const LINE_THROUGH_POINT = /(?:through|from) (?:the )?(?:point|origin|\()/i;

/** Returns NaN for a malformed notation such as d²y/dx. */
function getNotationOrder({ primes, index, power = '1', lowerPower = '1' }: Captures): number {
  if (primes) return countPrimes(primes);
  return power === lowerPower ? Number(index ?? power) : NaN;
}

function takeAll(request: RequestText, pattern: RegExp): Captures[] {
  const clause = request.takeClause(pattern);
  return clause ? [clause, ...takeAll(request, pattern)] : [];
}

/** In f'(a) the letter is a position, and in f'(t) it is the variable. */
function isVariableName(argument: string): boolean {
  return /^[b-zθ]$/i.test(argument.trim());
}

/** Reads "f'(x), f'(0) and f''(2)", in which each notation has its own position. */
function readSeparateTargets(
  notations: Captures[],
  reading: CurveReading,
  restrictions: string[],
): DerivativeTarget[] {
  return notations.map((notation) => {
    const argument =
      notation.argument && !isVariableName(notation.argument) ? notation.argument : undefined;
    return {
      order: getNotationOrder(notation),
      point: readPoint(reading, { pairs: [], assignments: [], argument, restrictions }),
    };
  });
}

/** Takes "second", "25th" or "first 3". */
function takeOrders(request: RequestText): number[] {
  const count = Number(request.takeClause(FIRST_ORDERS)?.count ?? 0);
  return [
    ...Array.from({ length: count }, (_item, index) => index + 1),
    ...takeAll(request, NUMBERED_ORDER).map(({ order }) => Number(order)),
    ...ORDER_WORDS.flatMap((clause, index) => (request.takeClauses(clause) ? [index + 1] : [])),
  ];
}

export function readDerivativeRequest(problem: Problem): DerivativeRequest | null {
  const { sourceText, learner } = problem;
  const isUnsimplified = UNSIMPLIFIED_ANSWER.test(sourceText);
  // `problem.text` lacks a final "simplify", which is trimmed as a neutral instruction.
  const { text } = isUnsimplified
    ? createProblem(sourceText.replace(UNSIMPLIFIED_ANSWER, ';'), learner)
    : problem;
  if (!HAS_DERIVATIVE_KEYWORD.test(text) || LINE_THROUGH_POINT.test(text)) return null;
  const request = createRequest(
    text
      .replace(FACTORED_ANSWER, ';')
      .replace(BRACKETED_NOTATION, '$1/$2 ')
      .replace(EVALUATION_BAR, ', $1,')
      .replace(NAMED_ABSCISSA, 'x = ')
      .replace(PRIMED_EXPRESSION, 'derivative $1'),
  );
  const expandsFirst = EXPANSION_REQUEST.test(text);
  request.takeClauses(AVOIDED_RULE);
  request.takeClauses(DERIVATIVE_REMARK);
  const namedRules = NAMED_RULES.filter(([clause]) => request.takeClauses(clause)).map(
    ([, rule]) => rule,
  );
  const asksForSlope = request.takeClauses(SLOPE);
  const lines = LINE_CLAUSES.filter(([clause]) => request.takeClauses(clause)).map(
    ([, kind]) => kind,
  );
  const namedVariable = takeVariable(request);
  const wordOrders = takeOrders(request);
  const hasKeyword = request.takeClauses(DERIVATIVE_KEYWORD);
  const asksForDifferential = request.takeClauses(DIFFERENTIAL_KEYWORD);
  const notations = takeAll(request, DERIVATIVE_NOTATION);
  const isAtOrigin = request.takeClauses(ORIGIN);
  const usesDefinition = namedRules.includes(DERIVATIVE_METHOD_TEXT.useDefinition);
  if (
    !hasKeyword &&
    !asksForSlope &&
    !asksForDifferential &&
    !usesDefinition &&
    notations.length + lines.length === 0
  )
    return null;

  const statements = new Statements(request);
  const restrictions = statements.takeRestrictions();
  const hasMention = statements.takeMentions();
  const points = statements.takeAll(POINT);
  const argumentTexts = [...new Set(notations.flatMap(({ argument }) => argument ?? []))];
  const argumentName = getOnlyValue(argumentTexts.filter(isVariableName));
  const positionTexts = argumentTexts.filter((argument) => !isVariableName(argument));
  const hasSeveralArguments = argumentTexts.length > 1;
  const assignments = statements.takeAll(
    ASSIGNMENT,
    ({ value = '' }) => value === 'a' || isConstantText(value),
  );
  // In "For y = sin x, find d/dx (sin x)" the function is given twice.
  const curveTexts = statements
    .takeRest()
    .filter(
      (piece, _index, pieces) => !pieces.some((other) => `(${other.split(/ ?= ?/)[1]})` === piece),
    );
  // In "y = 5" the only assignment is a constant function.
  if (curveTexts.length === 0) curveTexts.push(assignments.shift()?.text ?? '');
  // Beside a named function, a bare expression may be its derivative.
  if (hasMention && !curveTexts.some((piece) => piece.includes('='))) return null;

  const given =
    curveTexts.length === 1 ? GIVEN_DERIVATIVE.exec(curveTexts[0] ?? '')?.groups : undefined;
  const reading = readCurve(
    given ? [`${given.name ?? 'y'}${given.parameter ?? ''} = ${given.body}`] : curveTexts,
    {
      name: getOnlyValue(
        notations.map(({ name, dependent, operandName }) => name ?? dependent ?? operandName),
      ),
      variable: getOnlyValue([
        namedVariable,
        argumentName,
        ...notations.map((notation) => notation.variable ?? notation.subscript),
      ]),
      hasOperator: notations.some(
        ({ name, dependent, operandName }) => !name && !dependent && !operandName,
      ),
    },
  );
  if (!reading) return null;
  const { curve, variable, name } = reading;
  // "y' y = x" is a differential equation, and r = f(θ) is a polar curve.
  if (
    notations.some((notation) => notation.name ?? notation.dependent) &&
    !HAS_PROSE.test(sourceText)
  )
    return null;
  if (name === 'r' && variable === 'θ' && (asksForSlope || lines.length > 0)) return null;
  const increment = assignments.find((item) => asksForDifferential && item.name === `d${variable}`);
  const point = readPoint(reading, {
    pairs: isAtOrigin ? [...points, { x: '0', y: '0' }] : points,
    assignments: assignments.filter((item) => item !== increment),
    argument: hasSeveralArguments ? undefined : positionTexts[0],
    restrictions,
  });
  if ((lines.length > 0 && !point) || (hasSeveralArguments && (point || wordOrders.length > 0)))
    return null;

  const isFactored = FACTORED_ANSWER.test(text);
  if (curve.kind !== 'explicit' && (expandsFirst || isFactored || isUnsimplified)) return null;
  if (isUnsimplified && (point || usesDefinition)) return null;
  const namedOrders = [...new Set([...wordOrders, ...notations.map(getNotationOrder)])].sort(
    (first, second) => first - second,
  );
  // In "use implicit differentiation to find the tangent", the derivative is only the means.
  const asksForDerivative =
    lines.length === 0 ||
    asksForSlope ||
    notations.length > 0 ||
    /derivative.* (?:and|then) /i.test(text);
  const orders = namedOrders.length > 0 || !asksForDerivative ? namedOrders : [1];
  if (
    !orders.every((order) => order >= 1) ||
    (asksForDifferential &&
      (curve.kind !== 'explicit' || hasKeyword || lines.length + notations.length > 0))
  )
    return null;
  const isEvaluated = lines.length === 0 || asksForSlope || positionTexts.length > 0;
  const targets = hasSeveralArguments
    ? readSeparateTargets(notations, reading, restrictions)
    : orders.map((order) => ({ order, point: isEvaluated ? point : null }));
  if (given) {
    // Only the next derivative is taken, since the steps count orders from the given function.
    const [target, ...otherTargets] = targets;
    const isNext =
      target?.order === countPrimes(given.primes ?? "'") + 1 &&
      otherTargets.length + lines.length === 0;
    if (!isNext || curve.kind !== 'explicit' || (!given.name && variable !== 'x')) return null;
    target.order = 1;
  }
  const differential = increment ? parseCapture(increment.value) : createVariable(`d${variable}`);
  return {
    curve,
    variable,
    name,
    targets,
    expandsFirst,
    isFactored,
    isUnsimplified,
    point,
    lines,
    increment: asksForDifferential ? differential : null,
    // With several named rules, the exercise leaves the choice open.
    requiredRule:
      namedRules.length === 1
        ? (namedRules[0] ?? null)
        : (namedRules.find((rule) => rule === DERIVATIVE_METHOD_TEXT.useDefinition) ?? null),
  };
}

export function getHighestOrder({ targets }: DerivativeRequest): number {
  return Math.max(1, ...targets.map(({ order }) => order));
}
