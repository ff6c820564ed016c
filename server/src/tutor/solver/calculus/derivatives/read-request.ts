import type { RuleText } from '../../../locales/rule-text';
import { createVariable } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import type { Problem } from '../../core/method';
import { parseCapture, type Captures } from '../../core/template';
import { countPrimes, getOnlyValue, isConstantText } from '../reader/read-function';
import type { Statements } from '../reader/statements';
import { readCurve, type Curve, type CurveReading } from './read-curve';
import { ASSIGNMENT, POINT, readPoint, type GivenPoint } from './read-point';
import { readDerivativeWording, type DerivativeWording } from './read-wording';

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

/** The pieces of math in a request. */
interface GivenTexts {
  curveTexts: string[];
  /** A match of `GIVEN_DERIVATIVE`, when that is the only one of `curveTexts`. */
  givenDerivative: Captures | undefined;
  /** Matches of `POINT`. */
  pairs: Captures[];
  /** Matches of `ASSIGNMENT`. */
  assignments: Captures[];
  restrictions: string[];
}

/** A derivative that is stated as the given function, as in "f'(x) = 2x" or "dy/dx = 2x". */
const GIVEN_DERIVATIVE =
  /^(?:(?<name>[a-z])(?<primes>'+)(?<parameter>\([a-z]\))?|dy\/dx) ?= ?(?<body>.+)$/;
const HAS_PROSE = /\p{L}{4}|\p{Script=Han}|\p{Script=Devanagari}|[,;:?]|\. | (?:if|for|si) /u;

/** Returns NaN for a malformed notation such as d²y/dx. */
function getNotationOrder({ primes, index, power = '1', lowerPower = '1' }: Captures): number {
  if (primes) return countPrimes(primes);
  return power === lowerPower ? Number(index ?? power) : NaN;
}

/** In f'(a) the letter is a position, and in f'(t) it is the variable. */
function isVariableName(argument: string): boolean {
  return /^[b-zθ]$/i.test(argument.trim());
}

/** Returns the distinct arguments of `notations`, such as "x" and "2" for f'(x) and f'(2). */
function listArguments(notations: Captures[]): string[] {
  return [...new Set(notations.flatMap(({ argument }) => argument ?? []))];
}

function findPositionArgument(notations: Captures[]): string | undefined {
  return listArguments(notations).find((argument) => !isVariableName(argument));
}

/** Returns null when it is unclear which piece is the function. */
function takeGivenTexts(statements: Statements): GivenTexts | null {
  const restrictions = statements.takeRestrictions();
  statements.takeKnownFacts();
  const hasMention = statements.takeMentions();
  const pairs = statements.takeAll(POINT);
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

  const givenDerivative =
    curveTexts.length === 1 ? GIVEN_DERIVATIVE.exec(curveTexts[0] ?? '')?.groups : undefined;
  return { curveTexts, givenDerivative, pairs, assignments, restrictions };
}

function readGivenCurve(
  { curveTexts, givenDerivative: given }: GivenTexts,
  { notations, namedVariable }: DerivativeWording,
): CurveReading | null {
  const names = notations.map(
    ({ name, dependent, operandName }) => name ?? dependent ?? operandName,
  );
  const variable = getOnlyValue([
    namedVariable,
    ...listArguments(notations).filter(isVariableName),
    ...notations.map((notation) => notation.variable ?? notation.subscript),
  ]);
  return readCurve(
    given ? [`${given.name ?? 'y'}${given.parameter ?? ''} = ${given.body}`] : curveTexts,
    { name: getOnlyValue(names), variable, hasOperator: names.some((name) => !name) },
  );
}

/** "y' y = x" is a differential equation. */
function isDifferentialEquation({ notations }: DerivativeWording, sourceText: string): boolean {
  return notations.some(({ name, dependent }) => name ?? dependent) && !HAS_PROSE.test(sourceText);
}

/** Tests whether the solver can give what `wording` asks for on this kind of curve. */
function isSupportedCurve(
  { curve, name, variable }: CurveReading,
  wording: DerivativeWording,
): boolean {
  const { lines, notations, asksForDifferential } = wording;
  const isPolar = name === 'r' && variable === 'θ';
  if (isPolar && (wording.asksForSlope || lines.length > 0)) return false;
  if (
    asksForDifferential &&
    (wording.hasKeyword || lines.length + notations.length + wording.wordOrders.length > 0)
  )
    return false;
  const namesForm = wording.expandsFirst || wording.isFactored || wording.isUnsimplified;
  return curve.kind === 'explicit' || !(namesForm || asksForDifferential);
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

/** Returns the requested orders in ascending order. */
function listOrders({ wordOrders, notations, asksForDerivative }: DerivativeWording): number[] {
  const orders = [...new Set([...wordOrders, ...notations.map(getNotationOrder)])];
  if (orders.length === 0 && asksForDerivative) return [1];
  return orders.sort((first, second) => first - second);
}

/** Returns null for an invalid order, or for a point or an order that fits no single notation. */
function readTargets(
  wording: DerivativeWording,
  reading: CurveReading,
  point: GivenPoint | null,
  restrictions: string[],
): DerivativeTarget[] | null {
  const { notations, wordOrders, lines, asksForSlope } = wording;
  const orders = listOrders(wording);
  if (!orders.every((order) => order >= 1)) return null;
  if (listArguments(notations).length > 1)
    return point || wordOrders.length > 0
      ? null
      : readSeparateTargets(notations, reading, restrictions);
  const isEvaluated = lines.length === 0 || asksForSlope || findPositionArgument(notations);
  const targets = orders.map((order) => ({ order, point: isEvaluated ? point : null }));
  const isFormulaListed = wording.asksForFormula && isEvaluated && point !== null;
  return isFormulaListed
    ? [...orders.map((order) => ({ order, point: null })), ...targets]
    : targets;
}

/** The steps count orders from the given function, so only the derivative after `given` is taken. */
function renumberTargets(
  [target, ...otherTargets]: DerivativeTarget[],
  given: Captures,
  { curve, variable }: CurveReading,
): DerivativeTarget[] | null {
  const isNext = target?.order === countPrimes(given.primes ?? "'") + 1;
  if (!isNext || otherTargets.length > 0) return null;
  if (curve.kind !== 'explicit' || (!given.name && variable !== 'x')) return null;
  return [{ ...target, order: 1 }];
}

/** Reads the point that all targets and lines share, and the increment of a differential. */
function readGivenValues(
  { pairs, assignments, restrictions }: GivenTexts,
  { notations, isAtOrigin, asksForDifferential }: DerivativeWording,
  reading: CurveReading,
): Pick<DerivativeRequest, 'point' | 'increment'> {
  const incrementName = `d${reading.variable}`;
  const assignment = assignments.find(({ name }) => asksForDifferential && name === incrementName);
  const point = readPoint(reading, {
    pairs: isAtOrigin ? [...pairs, { x: '0', y: '0' }] : pairs,
    assignments: assignments.filter((other) => other !== assignment),
    argument: listArguments(notations).length > 1 ? undefined : findPositionArgument(notations),
    restrictions,
  });
  const increment = assignment ? parseCapture(assignment.value) : createVariable(incrementName);
  return { point, increment: asksForDifferential ? increment : null };
}

export function readDerivativeRequest(problem: Problem): DerivativeRequest | null {
  const wording = readDerivativeWording(problem);
  const texts = wording && takeGivenTexts(wording.statements);
  const reading = texts && readGivenCurve(texts, wording);
  if (!reading || isDifferentialEquation(wording, problem.sourceText)) return null;
  if (!isSupportedCurve(reading, wording)) return null;

  const { lines, requiredRule, expandsFirst, isFactored, isUnsimplified } = wording;
  const { givenDerivative, restrictions } = texts;
  const { point, increment } = readGivenValues(texts, wording, reading);
  if (lines.length > 0 && (!point || givenDerivative)) return null;
  if (isUnsimplified && (point || wording.usesDefinition)) return null;

  const namedTargets = readTargets(wording, reading, point, restrictions);
  const targets =
    namedTargets && givenDerivative
      ? renumberTargets(namedTargets, givenDerivative, reading)
      : namedTargets;
  if (!targets) return null;
  return {
    ...reading,
    targets,
    point,
    lines,
    increment,
    requiredRule,
    expandsFirst,
    isFactored,
    isUnsimplified,
  };
}

export function getHighestOrder({ targets }: DerivativeRequest): number {
  return Math.max(1, ...targets.map(({ order }) => order));
}
