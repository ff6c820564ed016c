/**
 * Reads every clause that is made only of words about precision, so that one grammar covers
 * "accurate to 3 places" and "Give the exact answer as well as an approximation to the nearest tenth".
 */
import { applyReplacements, type Replacement } from '../../input/replacements';
import { readPlaceName } from '../core/rounding-request';

const PLACE_NAME =
  '(?:ten|hundred)[- ]thousandths?|thousandths?|hundredths?|tenths?|whole number|integer';
const UNIT_SYMBOLS: Record<string, string> = {
  foot: 'ft',
  inch: 'in',
  yard: 'yd',
  mile: 'mi',
  meter: 'm',
  metre: 'm',
  centimeter: 'cm',
  centimetre: 'cm',
  millimeter: 'mm',
  millimetre: 'mm',
  kilometer: 'km',
  kilometre: 'km',
  degree: '°',
  second: 's',
  percent: '%',
  unit: '',
};
const UNIT = `(?:square |cubic )?(?:${Object.keys(UNIT_SYMBOLS).join('|')})`;
const DECIMAL_PLACES = String.raw`(?:decimal (?:places?|digits?)|places? of decimals?|(?:places?|digits?) (?:after|past|to the right of) the decimal(?: point)?|places?|decimals?|d\.? ?p\b\.?)(?: \(d\.?p\.?\))?(?: of (?:accuracy|precision))?`;
const SIGNIFICANT_FIGURES = String.raw`significant (?:figures?|digits?)|sig\.? figs?|s\.? ?f\b\.?`;
const PRECISION = String.raw`(?:up )?(?:to|with) (?:at least )?(?:\d (?:${DECIMAL_PLACES}|${SIGNIFICANT_FIGURES})|(?:the )?nearest (?:(?:${PLACE_NAME})(?: of an? ${UNIT})?|(?:whole )?${UNIT}|0\.0*1)|the (?:${PLACE_NAME}) place)`;

const EXACT_FORM =
  'exact(?:ly)?|(?:simplest |simplified )?(?:radical|surd) form|in terms of (?:π|pi|(?:natural |common )?logarithms)';
const APPROXIMATION =
  'approximat(?:e|ed|ely|ions?)|round(?:ed|ing)?|estimates?|(?:as|and) (?:a )?decimals?';
const OPENING_WORD = `${PRECISION}|${EXACT_FORM}|round(?:ed|ing)?|approximate|and|or|but|then|also|both|giv(?:e|ing)|find|provide|report|state|express|write|leav(?:e|ing)|answer|us(?:e|ing)|correct|accurate|if|when|where|as well as|in addition|(?:all )?answers`;
const INNER_WORD = `${OPENING_WORD}|${APPROXIMATION}|(?:each|all|any)(?= (?:final )?(?:answer|result|solution))|an?|the|your|its?|their|them|that|which|is|are|be|should|must|as|in|of|to|with|off|first|next|final|answers?|results?|solutions?|values?|forms?|decimal|numerical(?:ly)?|numeric|calculator|technology|computational device|involves?|contains?|logarithms?(?=,)|radicals?(?=,)|necessary|needed|appropriate|possible|applicable|irrational|not|along|together|followed by`;
/** The lookahead makes the match atomic, since the alternatives overlap and would backtrack exponentially. */
const ATOMIC_WORD = String.raw`(?=((?:${INNER_WORD})(?![a-z])))\1`;
const CLAUSE = new RegExp(
  `(?<![a-z])(?:${OPENING_WORD})(?:,? ${ATOMIC_WORD}){0,40}(?:(?= ?[.,:;?)]|$)|(?<=${PRECISION})(?![a-z])(?! (?!of |for |if )[a-z]{3}))`,
  'gi',
);

const PRECISION_PATTERN = new RegExp(`(?<![a-z])${PRECISION}(?![a-z])`, 'gi');
const EXACT_PATTERN = new RegExp(`\\b(?:${EXACT_FORM})(?![a-z])`, 'i');
const APPROXIMATION_PATTERN = new RegExp(`\\b(?:${APPROXIMATION})\\b`, 'i');
const SIGNIFICANT_PATTERN = new RegExp(`\\d (?:${SIGNIFICANT_FIGURES})`, 'i');
const UNIT_PATTERN = new RegExp(`\\b(?:${Object.keys(UNIT_SYMBOLS).join('|')})$`, 'i');
/** What is left of a request to round the operands, to estimate, or to avoid decimals. */
const OTHER_ROUNDING = /\b(?:round\w*|estimat\w+|nearest|not|no|never|without|instead)\b/i;
const REFUSAL = /\bnot (?!exact|possible)/i;
const PRECISION_EVIDENCE =
  /exact|decimal|place|nearest|within|sig|form|terms|≈|\d [ds]\.? ?[pf]\b/i;
/** Wordings that are not clauses of their own, and the clauses that say the same. */
const REWORDINGS: readonly Replacement[] = [
  [/(\d)[- ]decimal(?:[- ]place)? (approximation|estimate)s?/i, '$2 to $1 decimal places'],
  [/(?<=\d decimal(?: place)?) (?:accuracy|precision)/i, ''],
  [/to within (0\.0*1)\b/i, 'to the nearest $1'],
  [/(?<=nearest )10th\b/i, 'tenth'],
  [/(?<=nearest )100th\b/i, 'hundredth'],
  [
    /(?:both )?(?:the )?exact and (?:the )?approximate (?=[a-z]+ (?:of|for) )(.*)/i,
    'the $1. Give exact and approximate values',
  ],
  [/ ?≈ ?_?(?=[.,]? ?\(?round|\.?$)(?<=^[^=]*)/i, ''],
];
const DEFAULT_PRECISION = 'to 3 decimal places';

export interface PrecisionRequest {
  /** The request without its clauses about precision. */
  exactText: string;
  /** The request with one rounding sentence in the wording that the methods read. */
  roundedText: string;
  needsExactAnswer: boolean;
  /** The symbol of the unit in which the answer is to be rounded, or '' for any unit. */
  unitSymbol: string;
}

function createRoundingSentence(precision: string): string {
  const figures = SIGNIFICANT_PATTERN.exec(precision)?.[0];
  if (figures) return `Give your answer correct to ${figures[0]} significant figures.`;
  const decimalPlaces =
    /0\.(0*1)/.exec(precision)?.[1]?.length ??
    /\d/.exec(precision)?.[0] ??
    readPlaceName(precision);
  return `Round to ${decimalPlaces ?? 0} decimal places.`;
}

function normalizePunctuation(text: string): string {
  return text
    .replace(/\( *\.?\)/g, '')
    .replace(/[ ,;]+(?=[.:?](?!\d)|,|$)| (?= )/g, '')
    .replace(/(?<=[.?:])[.:,](?= |$)/g, '')
    .replace(/^[ .,:]+(?!\d)/, '')
    .replace(/[ .]+$/, '');
}

export function readPrecisionRequest(request: string): PrecisionRequest | null {
  if (!PRECISION_EVIDENCE.test(request)) return null;
  const text = applyReplacements(request, REWORDINGS);
  const precisions = text.match(PRECISION_PATTERN) ?? [];
  const needsExactAnswer = EXACT_PATTERN.test(text);
  if (precisions.length > 1 || (precisions.length === 0 && !needsExactAnswer)) return null;

  const clauses = (text.match(CLAUSE) ?? []).filter(
    (clause) =>
      clause.match(PRECISION_PATTERN) ||
      EXACT_PATTERN.test(clause) ||
      APPROXIMATION_PATTERN.test(clause),
  );
  const [precision = DEFAULT_PRECISION] = precisions;
  const isRequested = clauses.some(
    (clause) =>
      clause.includes(precision) || (!precisions[0] && APPROXIMATION_PATTERN.test(clause)),
  );
  const exactText = normalizePunctuation(
    clauses.reduce((rest, clause) => rest.replace(clause, ''), text),
  );
  if (!isRequested || OTHER_ROUNDING.test(exactText) || REFUSAL.test(clauses.join())) return null;
  const unit = UNIT_PATTERN.exec(precision)?.[0].toLowerCase() ?? 'unit';
  return {
    exactText,
    roundedText: `${exactText}. ${createRoundingSentence(precision)}`,
    needsExactAnswer,
    unitSymbol: UNIT_SYMBOLS[unit] ?? '',
  };
}
