import type { LimitNode } from '../../../math/expression';
import { compileClause, type RequestText } from '../../core/request-text';
import type { Captures } from '../../core/template';
import { VALUE } from '../reader/read-function';
import { Statements, createRequest } from '../reader/statements';

/** What the words of a request say about its limit. */
export interface LimitWording {
  /** The pieces of math between the words. */
  statements: Statements;
  /** A match such as "as x approaches 3". */
  approach: Captures | null;
  side: LimitNode['side'];
  namesBothSides: boolean;
  hasNotation: boolean;
  isSequence: boolean;
  usesLHopital: boolean;
  avoidsLHopital: boolean;
  asksForTable: boolean;
}

const LIMIT_NOTATION = /lim\s*_?\s*\(\s*[a-zα-ορ-ω]\s*->/i;
const KEYWORD = compileClause(
  String.raw`(?:(?:1|one|2|two)[- ]sided |infinite )?limits?|limiting value|indeterminate forms?|límites?|lim(?!\s*_?\s*\(\s*[a-zα-ορ-ω]\s*->)|极限|सीमा`,
);
const REMARK = compileClause(
  '(?:what value )?(?:does|will)(?= .* (?:approach|tend to) as )|(?:what )?happens to(?= .* as [a-z] ?(?:->|approaches))|(?:approach(?:es)?|tends? to)(?= as )|or state that it is infinite',
  '(?:direct )?substitution|factoring|factorization|rationaliz(?:ing|ation)|conjugates?|continuity|squeeze|sandwich|at infinity',
  "(?:or|otherwise) (?:explain why|show that|state that|state|write|say that) (?:the limit |it |they )?(?:(?:does|do)(?: not|n't) exist|fails? to exist|DNE)",
  '(?:use|using) \\+?∞ or -∞|(?:(?:verify|check|show) )?that(?= ¦ ?(?:applies|is applicable))|(?<=¦ ?)(?:applies|is applicable)',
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
const BY_DIFFERENTIATION = compileClause('(?:by|using) (?:differentiation|derivatives)');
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

/** A sequence in braces with the range of its index. */
const INDEXED_SEQUENCE = /(?<=\})_\(n ?= ?\d\)\^\(?∞\)?/;

function takeApproach(request: RequestText, hasKeyword: boolean): Captures | null {
  return request.takeClause(APPROACH) ?? (hasKeyword ? request.takeClause(POSITION) : null);
}

/** Returns null when `text` names each side in a clause of its own. */
export function readLimitWording(text: string): LimitWording | null {
  const request = createRequest(
    text
      .replace(INDEXED_SEQUENCE, '')
      .replace(UNBOUNDED_GROWTH, (_match, decreases) => (decreases ? '-> -∞' : '-> ∞')),
  );
  const isSequence = SEQUENCE.test(text) || INDEXED_SEQUENCE.test(text);
  if (isSequence) request.takeClauses(CONVERGENCE);
  const namesBothSides = request.takeClauses(BOTH_SIDES);
  const [side, otherSide] = (['left', 'right'] as const).filter((name) =>
    request.takeClauses(name === 'left' ? LEFT_SIDE : RIGHT_SIDE),
  );
  if (otherSide) return null;
  const avoidsLHopital = request.takeClauses(WITHOUT_L_HOPITAL);
  const usesLHopital = request.takeClauses(L_HOPITAL) || request.takeClauses(BY_DIFFERENTIATION);
  const asksForTable = request.takeClauses(TABLE);
  if (asksForTable) request.takeClauses(ESTIMATE);
  for (const clause of [REMARK, SEQUENCE]) request.takeClauses(clause);
  const hasKeyword = request.takeClauses(KEYWORD);
  const hasNotation = LIMIT_NOTATION.test(text);
  const approach = hasNotation ? null : takeApproach(request, hasKeyword);
  return {
    statements: new Statements(request),
    approach,
    side,
    namesBothSides,
    hasNotation,
    isSequence,
    usesLHopital,
    avoidsLHopital,
    asksForTable,
  };
}
