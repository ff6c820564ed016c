import type { Expression, LimitNode } from '../../../math/expression';
import { tryParseLine } from '../../../math/parse';
import { containsVariable, getVariables, isStatement } from '../../../math/tree';
import { createEstimate } from '../../../verifier/estimate';
import { evaluateStatement } from '../../../verifier/evaluate-statement';
import type { Problem } from '../../core/method';
import { compileClause } from '../../core/request-text';
import { parseCapture, type Captures } from '../../core/template';
import type { Piece } from '../../expressions/read-givens';
import { extractPiecewiseFunctions } from '../../functions/pieces';
import { isWrittenAlike } from '../../symbolic/simplify';
import { ZERO, hasCalculusOperation, isVariable } from '../expressions';
import { parseWithCalls, takeDefinitions } from '../reader/named-functions';
import { VALUE, assertShallow } from '../reader/read-function';
import { Statements, createRequest } from '../reader/statements';
import { FLOOR_BRACKETS } from '../reader/vocabulary';
import { NEARBY_DISTANCE, getApproaches, getNearbyPosition } from './behavior';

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

const HAS_KEYWORD = /l[ií]m|approach|tends? to|indeterminate|极限|सीमा/i;
const LIMIT_NOTATION = /lim\s*_?\s*\(\s*[a-zα-ορ-ω]\s*->/i;
const KEYWORD = compileClause(
  String.raw`(?:(?:1|one|2|two)[- ]sided |infinite )?limits?|limiting value|indeterminate forms?|límites?|lim(?!\s*_?\s*\(\s*[a-zα-ορ-ω]\s*->)|极限|सीमा`,
);
const REMARK = compileClause(
  '(?:what value )?(?:does|will)(?= .* (?:approach|tend to) as )|(?:approach(?:es)?|tends? to)(?= as )|or state that it is infinite',
  '(?:direct )?substitution|factoring|factorization|rationaliz(?:ing|ation)|conjugates?|continuity|squeeze|sandwich|at infinity',
  "(?:or|otherwise) (?:explain why|show that|state that|state|write|say that) (?:the limit |it |they )?(?:(?:does|do)(?: not|n't) exist|fails? to exist|DNE)",
  '(?:use|using) \\+?∞ or -∞|(?:verify|check|show) that(?= ¦ ?applies)|(?<=¦ ?)applies',
  String.raw`by indicating|law\(s\)|to show that each limit leads to the indeterminate form 0/0|(?:these|the) (?:[23] )?facts`,
  'or previously learned methods|either|indicated|(?:if|when|where) it applies|if applicable',
  '(?:whether|if) (?:or not )?(?:the|each) (?:given |following )?limit exists',
);
const CONVERGENCE = compileClause(
  'whether(?: or not)?|converges(?: or diverges)?|(?:is )?convergent(?: or divergent)?|if it does|if so',
);

const SEQUENCE = compileClause('sequences?|sucesión|数列|अनुक्रम');
const TABLE = compileClause(
  '(?:(?:make|create|complete|construct|set up) )?(?:a |the )?tables? of (?:function(?:al)? )?values|(?:both )?numerically(?: and graphically)?',
  'numerical (?:evidence|methods)|(?:a )?tables?|tabla de valores|numéricamente|数值表|用?列表法?|मानों की (?:सारणी|तालिका)',
);
const ESTIMATE = compileClause('approximate|estimate|guess|conjecture|estima|估计|अनुमान लगाइए');
const L_HOPITAL = compileClause(
  "(?:regla de )?l'? ?h[oô]s?pital(?:'?s)?(?: rule)?(?: twice| repeatedly)?|洛必达(?:法则)?|(?:एल[- ]?हॉस्पिटल|लोपिटल) नियम",
);
const WITHOUT_L_HOPITAL = compileClause(
  `(?:without|(?:do not|don't)) (?:us(?:e|ing) )?${L_HOPITAL.source}`,
);
const TARGET = String.raw`(?<target>${VALUE}|(?:negative |minus |positive |menos |[-+负正])? ?(?:infinity|inf|infinito|无穷大?|अनंत)|[a-c](?![a-z]))`;

const APPROACH = compileClause(
  String.raw`(?:as |when |cuando |当|जब )?(?<variable>[a-zα-ορ-ω]) ?(?:->|approaches|tends to|goes to|gets close(?:r and closer|r)? to|tiende al?|趋近?于|趋向于?) ?${TARGET}(?:(?<sign>[-+])(?=[\s,]|$))?时?`,
);
const POSITION = compileClause(String.raw`(?:at|when) (?<variable>[a-zα-ορ-ω]) ?= ?${TARGET}`);
const UNBOUNDED_GROWTH =
  /(?<=\b[a-z] )(?:(?<decreases>decreases)|increases|grows) without (?:bound|limit)/;
const BOTH_SIDES = compileClause(
  '(?:1|one)[- ]sided(?= limits)',
  'left(?:[- ]hand|-)? and (?:the )?right(?:[- ]hand)?(?= limits)',
  'from the left and (?:from )?(?:the )?right',
);
const LEFT_SIDE = compileClause(
  'from(?: the)? (?:left|below)|left(?:[- ]hand(?:ed)?|-sided)?(?= limit)|por la izquierda',
);
const RIGHT_SIDE = compileClause(
  'from(?: the)? (?:right|above)|right(?:[- ]hand(?:ed)?|-sided)?(?= limit)|por la derecha',
);

/** The parser reads Δx as a product, so it is renamed. */
const INCREMENT = /[Δ∆] ?[xt]/g;

const PARAMETER_RESTRICTION = /^[a-ckmnp] ?[<>≤≥≠] ?-?\d+$/;

const SQUEEZE = /^(?<lower>[^<≤]+)[<≤] ?(?<name>[fgh])\([a-z]\) ?[<≤](?<upper>[^<≤]+)$/;
/** A sequence in braces with the range of its index. */
const INDEXED_SEQUENCE = /(?<=\})_\(n ?= ?\d\)\^\(?∞\)?/;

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

export function readLimitRequest({ text: trimmedText, sourceText }: Problem): LimitRequest | null {
  // A last "below" is trimmed as a neutral word.
  const text = /from below\W*$/i.test(sourceText) ? sourceText : trimmedText;
  if (!HAS_KEYWORD.test(text) || FLOOR_BRACKETS.test(text)) return null;
  const { remainder, functions } = extractPiecewiseFunctions(
    /\bh\b/.test(text) ? text : text.replace(INCREMENT, 'h'),
  );
  const request = createRequest(
    remainder
      .replace(INDEXED_SEQUENCE, '')
      .replace(UNBOUNDED_GROWTH, (_match, decreases) => (decreases ? '-> -∞' : '-> ∞')),
  );
  const isSequence = SEQUENCE.test(remainder) || INDEXED_SEQUENCE.test(remainder);
  if (isSequence) request.takeClauses(CONVERGENCE);
  const namesBothSides = request.takeClauses(BOTH_SIDES);
  const [isFromLeft, isFromRight] = [LEFT_SIDE, RIGHT_SIDE].map((side) =>
    request.takeClauses(side),
  );
  if (isFromLeft && isFromRight) return null;
  const avoidsLHopital = request.takeClauses(WITHOUT_L_HOPITAL);
  const usesLHopital = request.takeClauses(L_HOPITAL);
  const asksForTable = request.takeClauses(TABLE);
  if (asksForTable) request.takeClauses(ESTIMATE);
  for (const clause of [REMARK, SEQUENCE]) request.takeClauses(clause);
  const hasKeyword = request.takeClauses(KEYWORD);
  const hasNotation = LIMIT_NOTATION.test(remainder);
  const approach = hasNotation
    ? null
    : (request.takeClause(APPROACH) ?? (hasKeyword ? request.takeClause(POSITION) : null));

  const statements = new Statements(request);
  statements.takeAll(PARAMETER_RESTRICTION);
  statements.takeKnownFacts();
  const givens = statements.takeAll(GIVEN_LIMIT);
  // A limit does not depend on the value at a single point.
  if (givens.length > 0) statements.takeAll(GIVEN_VALUE);
  const [bounds, ...otherBounds] = statements.takeAll(SQUEEZE);
  if (bounds) statements.takeAll(/^x$/);
  const range = bounds && statements.takeAll(/^(?:[-\d.]+ ?[<≤] ?)?x ?[<>≤≥≠] ?[-\d.]+$/)[0]?.text;
  const definitions = takeDefinitions(statements, functions);
  const mentions = statements.takeAll(/^[fgh](?:\([a-z]\))?$/).map(({ text = '' }) => text);
  const firstCall = mentions.find((mention) => mention.length > 1) ?? definitions[0]?.split('=')[0];
  const [fragment = firstCall, ...others] = statements.takeRest();
  if (!fragment || others.length + otherBounds.length > 0) return null;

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
  if (
    typed.kind !== 'limit' ||
    hasCalculusOperation(typed.operand) ||
    containsVariable(typed.target, typed.variable)
  )
    return null;
  const namedSide = isFromLeft ? 'left' : 'right';
  const limit = isFromLeft || isFromRight ? ({ ...typed, side: namedSide } as const) : typed;
  if (typed.side && typed.side !== limit.side) return null;
  assertShallow(limit);
  // The term a_n of an unknown sequence is not a constant.
  if (getVariables(limit).some((name) => name.endsWith(`_${limit.variable}`))) return null;

  const hasSameApproach = ({ approach: givenApproach }: Captures): boolean =>
    isWrittenAlike(parseCapture(`lim_${givenApproach} 0`), { ...limit, operand: ZERO });
  const pieces = calls.flatMap((call) => call.pieces);
  const usableGivens = givens.filter(hasSameApproach);
  if (givens.length > 0 && usableGivens.length === 0) return null;
  if (!calls.every(({ argument }) => isVariable(argument, limit.variable))) return null;
  if ((pieces.length > 0 || bounds) && (limit.operand.kind !== 'variable' || calls.length !== 1))
    return null;
  if (bounds && (calls[0]?.name !== bounds.name || (range && !holdsNearTarget(range, limit))))
    return null;
  const givenLimits = new Map(
    usableGivens.map(({ name, value }) => [`${name}(${limit.variable})`, parseCapture(value)]),
  );
  const squeeze: LimitRequest['squeeze'] = bounds
    ? [parseCapture(bounds.lower), parseCapture(bounds.upper)]
    : null;
  return {
    limit,
    pieces,
    givenLimits,
    squeeze,
    usesLHopital,
    avoidsLHopital,
    asksForTable,
    isSequence,
    listsSides: namesBothSides && getApproaches(limit).length === 2,
  };
}
