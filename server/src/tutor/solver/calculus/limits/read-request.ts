import type { Expression, LimitNode } from '../../../math/expression';
import { tryParseLine } from '../../../math/parse';
import { containsVariable, getVariables, isStatement } from '../../../math/tree';
import { createEstimate } from '../../../verifier/estimate';
import { evaluateStatement } from '../../../verifier/evaluate-statement';
import type { Problem } from '../../core/method';
import { parseCapture, type Captures } from '../../core/template';
import type { Piece } from '../../expressions/read-givens';
import { extractPiecewiseFunctions } from '../../functions/pieces';
import { isWrittenAlike } from '../../symbolic/simplify';
import { ZERO, hasCalculusOperation, isVariable } from '../expressions';
import {
  parseWithCalls,
  takeDefinitions,
  type NamedFunctions,
  type OpaqueCall,
} from '../reader/named-functions';
import { assertShallow } from '../reader/read-function';
import type { Statements } from '../reader/statements';
import { FLOOR_BRACKETS } from '../reader/vocabulary';
import { NEARBY_DISTANCE, getApproaches, getNearbyPosition } from './behavior';
import { readLimitWording, type LimitWording } from './read-wording';

export interface LimitRequest {
  /** With `pieces` or `givenLimits`, the operand has a variable in place of each named function. */
  limit: LimitNode;
  /** The formulas of a piecewise function, which is the whole operand. */
  pieces: Piece[];
  /** The limit of each named function, by the name of its variable. */
  givenLimits: Map<string, Expression>;
  /** Two functions between which the whole operand lies. */
  squeeze: [lower: Expression, upper: Expression] | null;
  usesLHopital: boolean;
  avoidsLHopital: boolean;
  asksForTable: boolean;
  isSequence: boolean;
  /** Whether the answer lists the limit from each side. */
  listsSides: boolean;
}

/** The pieces of math in a request. */
interface LimitTexts {
  /** The limit in notation, or only its operand. */
  fragment: string;
  /** Matches of `GIVEN_LIMIT`. */
  givens: Captures[];
  /** A match of `SQUEEZE`. */
  bounds: Captures | undefined;
  /** The condition under which `bounds` holds. */
  range: string | undefined;
}

interface ParsedLimit {
  limit: LimitNode;
  calls: OpaqueCall[];
}

const HAS_KEYWORD = /l[ií]m|approach|tends? to|happens to|indeterminate|极限|सीमा/i;

/** The parser reads Δx as a product, so it is renamed. */
const INCREMENT = /[Δ∆] ?[xt]/g;

const PARAMETER_RESTRICTION = /^[a-ckmnp] ?[<>≤≥≠] ?-?\d+$/;

const SQUEEZE = /^(?<lower>[^<≤]+)[<≤] ?(?<name>[fgh])\([a-z]\) ?[<≤](?<upper>[^<≤]+)$/;
const SQUEEZE_RANGE = /^(?:[-\d.]+ ?[<≤] ?)?x ?[<>≤≥≠] ?[-\d.]+$/;
const FUNCTION_MENTION = /^[fgh](?:\([a-z]\))?$/;

const SIDE_BY_SIGN: Record<string, LimitNode['side']> = { '-': 'left', '+': 'right' };
const GIVEN_VALUE = /^[fgh]\(-?[\d./]+\) ?=/;
const GIVEN_LIMIT = /^lim ?_?(?<approach>\(.+\)) ?(?<name>[fgh])\([a-z]\) ?= ?(?<value>.+)$/;

/** Reads "as x approaches 3" or "x->3-". */
function readApproach({ variable = '', target = '', sign }: Captures): Omit<LimitNode, 'operand'> {
  const isInfinity = /inf|无穷|अनंत/i.test(target);
  const infinityText = /^(?:neg|minus|menos|-|负)/i.test(target) ? '-∞' : '∞';
  const [, position, raisedSign] = /^(.*?)(?:\^\(?([-+])?\)?)?$/.exec(target) ?? [];
  const sideSign = raisedSign ?? sign;
  return {
    kind: 'limit',
    variable,
    target: parseCapture(isInfinity ? infinityText : position),
    side: sideSign ? SIDE_BY_SIGN[sideSign] : undefined,
  };
}

const TERM_LABEL = /^\{?[a-z]_n\}? ?= ?/;

/** Returns the operand of a limit in words, which may be a definition such as "y = 1/x". */
function getOperandText(text: string, variable: string): string | null {
  const { parameter = variable, body = text } =
    /^[a-z](?:\((?<parameter>.)\))? ?= ?(?<body>.+)$/i.exec(text)?.groups ?? {};
  return parameter === variable ? body : null;
}

function holdsNearTarget(conditionText: string, limit: LimitNode): boolean {
  const condition = tryParseLine(conditionText);
  return getApproaches(limit).every((approach) => {
    const scope = {
      [limit.variable]: createEstimate(getNearbyPosition(approach, NEARBY_DISTANCE)),
    };
    return (
      condition !== null && isStatement(condition) && evaluateStatement(condition, scope) === true
    );
  });
}

/** Adds each definition to `functions`. Returns null unless one piece is left for the limit. */
function takeLimitTexts(statements: Statements, functions: NamedFunctions): LimitTexts | null {
  statements.takeAll(PARAMETER_RESTRICTION);
  statements.takeKnownFacts();
  const givens = statements.takeAll(GIVEN_LIMIT);
  // A limit does not depend on the value at a single point.
  if (givens.length > 0) statements.takeAll(GIVEN_VALUE);
  const [bounds, ...otherBounds] = statements.takeAll(SQUEEZE);
  if (bounds) statements.takeAll(/^x$/);
  const range = bounds && statements.takeAll(SQUEEZE_RANGE)[0]?.text;
  const definitions = takeDefinitions(statements, functions);
  const mentions = statements.takeAll(FUNCTION_MENTION).map(({ text = '' }) => text);
  const firstCall = mentions.find((mention) => mention.length > 1) ?? definitions[0]?.split('=')[0];
  const [fragment = firstCall, ...others] = statements.takeRest();
  if (!fragment || others.length + otherBounds.length > 0) return null;
  return { fragment, givens, bounds, range };
}

/** Returns null when the fragment is no limit, or the words and the notation name different sides. */
function parseLimit(
  { fragment, givens, bounds }: LimitTexts,
  { approach, side, isSequence, hasNotation }: LimitWording,
  functions: NamedFunctions,
): ParsedLimit | null {
  const operandText = approach ? getOperandText(fragment, approach.variable ?? '') : fragment;
  if (operandText === null) return null;
  const isBareSequence = isSequence && !hasNotation && !approach;
  const { expression, calls } = parseWithCalls(
    isBareSequence
      ? operandText.replace(TERM_LABEL, '')
      : operandText.replace(/(?<=-> ?[-+]?)inf(?:inity)?/i, '∞'),
    functions,
    [...givens, ...(bounds ? [bounds] : [])].map(({ name = '' }) => name),
  );
  const stated = isBareSequence ? { variable: 'n', target: '∞' } : approach;
  const typed = stated ? { ...readApproach(stated), operand: expression } : expression;
  if (typed.kind !== 'limit' || (side && typed.side && side !== typed.side)) return null;
  return { limit: side ? { ...typed, side } : typed, calls };
}

function isSupportedLimit({ limit, calls }: ParsedLimit): boolean {
  const { operand, target, variable } = limit;
  // The term a_n of an unknown sequence is not a constant.
  const hasUnknownTerm = getVariables(limit).some((name) => name.endsWith(`_${variable}`));
  return (
    !hasCalculusOperation(operand) &&
    !containsVariable(target, variable) &&
    !hasUnknownTerm &&
    calls.every(({ argument }) => isVariable(argument, variable))
  );
}

function isLimitOfOneCall({ limit, calls }: ParsedLimit): boolean {
  return limit.operand.kind === 'variable' && calls.length === 1;
}

/** Tests whether `bounds` encloses the whole operand of the limit near its target. */
function enclosesOperand({ bounds, range }: LimitTexts, parsed: ParsedLimit): boolean {
  return (
    isLimitOfOneCall(parsed) &&
    parsed.calls[0]?.name === bounds?.name &&
    (!range || holdsNearTarget(range, parsed.limit))
  );
}

/** Reads those of `givens` that have the variable, the target and the side of `limit`. */
function readGivenLimits(givens: Captures[], limit: LimitNode): LimitRequest['givenLimits'] {
  const hasSameApproach = ({ approach }: Captures): boolean =>
    isWrittenAlike(parseCapture(`lim_${approach} 0`), { ...limit, operand: ZERO });
  return new Map(
    givens
      .filter(hasSameApproach)
      .map(({ name, value }) => [`${name}(${limit.variable})`, parseCapture(value)]),
  );
}

export function readLimitRequest({ text: trimmedText, sourceText }: Problem): LimitRequest | null {
  // A last "below" is trimmed as a neutral word.
  const text = /from below\W*$/i.test(sourceText) ? sourceText : trimmedText;
  if (!HAS_KEYWORD.test(text) || FLOOR_BRACKETS.test(text)) return null;
  const { remainder, functions } = extractPiecewiseFunctions(
    /\bh\b/.test(text) ? text : text.replace(INCREMENT, 'h'),
  );
  const wording = readLimitWording(remainder);
  const texts = wording && takeLimitTexts(wording.statements, functions);
  const parsed = texts && parseLimit(texts, wording, functions);
  if (!parsed || !isSupportedLimit(parsed)) return null;
  const { limit, calls } = parsed;
  assertShallow(limit);

  const { givens, bounds } = texts;
  const givenLimits = readGivenLimits(givens, limit);
  if (givens.length > 0 && givenLimits.size === 0) return null;
  const pieces = calls.flatMap((call) => call.pieces);
  if (pieces.length > 0 && !isLimitOfOneCall(parsed)) return null;
  if (bounds && !enclosesOperand(texts, parsed)) return null;
  return {
    limit,
    pieces,
    givenLimits,
    squeeze: bounds ? [parseCapture(bounds.lower), parseCapture(bounds.upper)] : null,
    usesLHopital: wording.usesLHopital,
    avoidsLHopital: wording.avoidsLHopital,
    asksForTable: wording.asksForTable,
    isSequence: wording.isSequence,
    listsSides: wording.namesBothSides && getApproaches(limit).length === 2,
  };
}
