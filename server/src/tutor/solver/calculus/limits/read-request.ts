import type { Expression, LimitNode } from '../../../math/expression';
import { containsVariable, getVariables } from '../../../math/tree';
import { compileClause } from '../../core/request-text';
import { parseCapture, type Captures } from '../../core/template';
import type { Piece } from '../../expressions/read-givens';
import { extractPiecewiseFunctions } from '../../functions/pieces';
import { isWrittenAlike } from '../../symbolic/simplify';
import { hasCalculusOperation, isVariable, ZERO } from '../expressions';
import { parseWithCalls, takeDefinitions } from '../reader/named-functions';
import { VALUE } from '../reader/read-function';
import { createRequest, Statements } from '../reader/statements';

export interface LimitRequest {
  /** With `pieces` or `givenLimits`, the operand has a variable in place of each named function. */
  limit: LimitNode;
  /** The formulas of a piecewise function, which is the whole operand. */
  pieces: Piece[];
  /** The limit of each named function, by the name of its variable. */
  givenLimits: Map<string, Expression>;
  usesLHopital: boolean;
  asksForTable: boolean;
}

const HAS_KEYWORD = /l[ií]m|极限|सीमा/i;
const LIMIT_NOTATION = /lim\s*_?\s*\(\s*[a-zθ]\s*->/i;
const KEYWORD = compileClause(
  String.raw`(?:(?:1|one|2|two)[- ]sided |infinite )?limits?|límites?|lim(?!\s*_?\s*\(\s*[a-zθ]\s*->)|极限|सीमा`,
);
const REMARK = compileClause(
  '(?:direct )?substitution|factoring|factorization|rationaliz(?:ing|ation)|conjugates?|continuity|squeeze|sandwich|at infinity',
  '(?:or|otherwise) (?:explain why|show that|state that|state|write|say that) (?:the limit |it |they )?(?:(?:does|do) not exist|DNE)',
  String.raw`by indicating|law\(s\)|to show that each limit leads to the indeterminate form 0/0|(?:these|the) (?:[23] )?facts`,
  'or previously learned methods|either|indicated|(?:if|when|where) it applies|if applicable|information',
  '(?:whether|if) (?:or not )?(?:the|each) (?:given |following )?(?:sequence converges(?: or diverges)?|limit exists)|if (?:it converges|convergent|it does)',
);
const SEQUENCE = compileClause('sequences?|sucesión|数列|अनुक्रम');
const TABLE = compileClause(
  '(?:(?:make|create|complete|construct|set up) )?(?:a |the )?tables? of (?:function(?:al)? )?values|(?:both )?numerically(?: and graphically)?',
  'numerical (?:evidence|methods)|(?:a )?tables?|tabla de valores|numéricamente|数值表|用?列表法?|मानों की (?:सारणी|तालिका)',
);
const ESTIMATE = compileClause('approximate|estimate|guess|conjecture|estima|估计|अनुमान लगाइए');
const L_HOPITAL = compileClause(
  "(?:regla de )?l'? ?h[oô]s?pital(?:'?s)?(?: rule)?|洛必达(?:法则)?|(?:एल[- ]?हॉस्पिटल|लोपिटल) नियम",
);
const TARGET = String.raw`(?<target>${VALUE}|(?:negative |minus |positive |menos |[-+负正])? ?(?:infinity|inf|infinito|无穷大?|अनंत)|[a-c](?![a-z]))`;

const APPROACH = compileClause(
  String.raw`(?:as |when |cuando |当|जब )?(?<variable>[a-zθ]) ?(?:->|approaches|tends to|goes to|tiende al?|趋近?于|趋向于?) ?${TARGET}` +
    String.raw`(?:(?<sign>[-+])(?=[\s,]|$))?(?: (?:from the|por la) (?<side>left|right|izquierda|derecha))?时?`,
);

/** The parser reads Δx as a product, so it is renamed. */
const INCREMENT = /[Δ∆] ?[xt]/g;

const PARAMETER_RESTRICTION = /^[a-ckmnp] ?[<>≤≥≠] ?-?\d+$/;

const GIVEN_LIMIT = /^lim ?_?(?<approach>\(.+\)) ?(?<name>[fgh])\([a-z]\) ?= ?(?<value>.+)$/;

/** Reads "as x approaches 3 from the left" or "x->3-". */
function readApproach({
  variable = '',
  target = '',
  sign,
  side,
}: Captures): Omit<LimitNode, 'operand'> {
  const isInfinity = /inf|无穷|अनंत/i.test(target);
  const infinityText = /^(?:neg|minus|menos|-|负)/i.test(target) ? '-∞' : '∞';
  const [, position, raisedSign] = /^(.*?)(?:\^\(?([-+])?\)?)?$/.exec(target) ?? [];
  const sideText = raisedSign ?? sign ?? side;
  return {
    kind: 'limit',
    variable,
    target: parseCapture(isInfinity ? infinityText : position),
    side: sideText === undefined ? undefined : /^[-li]/i.test(sideText) ? 'left' : 'right',
  };
}

const TERM_LABEL = /^\{?[a-z]_n\}? ?= ?/;

/** Returns the operand of a limit in words, which may be a definition such as "y = 1/x". */
function getOperandText(text: string, variable: string): string | null {
  const { parameter = variable, body = text } =
    /^[a-z](?:\((?<parameter>.)\))? ?= ?(?<body>.+)$/i.exec(text)?.groups ?? {};
  return parameter === variable ? body : null;
}

export function readLimitRequest(text: string): LimitRequest | null {
  if (!HAS_KEYWORD.test(text)) return null;
  const { remainder, functions } = extractPiecewiseFunctions(
    /\bh\b/.test(text) ? text : text.replace(INCREMENT, 'h'),
  );
  const request = createRequest(remainder);
  const isSequence = SEQUENCE.test(remainder);
  const usesLHopital = request.takeClauses(L_HOPITAL);
  const asksForTable = request.takeClauses(TABLE);
  if (asksForTable) request.takeClauses(ESTIMATE);
  for (const clause of [REMARK, SEQUENCE, KEYWORD]) request.takeClauses(clause);
  const hasNotation = LIMIT_NOTATION.test(remainder);
  const approach = hasNotation ? null : request.takeClause(APPROACH);

  const statements = new Statements(request);
  statements.takeAll(PARAMETER_RESTRICTION);
  const givens = statements.takeAll(GIVEN_LIMIT);
  const definitions = takeDefinitions(statements, functions);
  const mentions = statements.takeAll(/^[fgh](?:\([a-z]\))?$/).map(({ text = '' }) => text);
  const firstCall = mentions.find((mention) => mention.length > 1) ?? definitions[0]?.split('=')[0];
  const [fragment = firstCall, ...others] = statements.takeRest();
  if (!fragment || others.length > 0) return null;

  const operandText = approach ? getOperandText(fragment, approach.variable ?? '') : fragment;
  if (operandText === null) return null;
  const isBareSequence = isSequence && !hasNotation && !approach;
  const { expression, calls } = parseWithCalls(
    isBareSequence
      ? operandText.replace(TERM_LABEL, '')
      : operandText.replace(/(?<=-> ?[-+]?)inf(?:inity)?/i, '∞'),
    functions,
    givens.map(({ name = '' }) => name),
  );
  const stated = isBareSequence ? { variable: 'n', target: '∞' } : approach;
  const limit = stated ? { ...readApproach(stated), operand: expression } : expression;
  if (
    limit.kind !== 'limit' ||
    hasCalculusOperation(limit.operand) ||
    containsVariable(limit.target, limit.variable)
  )
    return null;
  // The term a_n of an unknown sequence is not a constant.
  if (getVariables(limit).some((name) => name.endsWith(`_${limit.variable}`))) return null;

  const hasSameApproach = ({ approach: givenApproach }: Captures): boolean =>
    isWrittenAlike(parseCapture(`lim_${givenApproach} 0`), { ...limit, operand: ZERO });
  const pieces = calls.flatMap((call) => call.pieces);
  if (
    !givens.every(hasSameApproach) ||
    !calls.every(({ argument }) => isVariable(argument, limit.variable))
  )
    return null;
  if (pieces.length > 0 && limit.operand.kind !== 'variable') return null;
  const givenLimits = new Map(
    givens.map(({ name, value }) => [`${name}(${limit.variable})`, parseCapture(value)]),
  );
  return { limit, pieces, givenLimits, usesLHopital, asksForTable };
}
