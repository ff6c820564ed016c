import { isWholeSentence } from './clause';
import { isRemark } from './clause-kinds';
import { removeClauses } from './remove-clauses';

/** Words that restrict the answer, operate on it or set its unit or form. Even a hint may not contain them. */
const ANSWER_CHANGES = [
  'only (?:the|natural|whole|integer)',
  '(?:double|triple|halve|square|cube) (?:it|the (?:answer|result|solution))',
  '(?:add|multiply) the (?:answer|solution|root)s',
  'half of the (?:answer|result|solution)',
  '(?:wants?|asks for) (?:twice|the)',
  '[a-z] (?:is|must be) (?:positive|negative|a length|an integer)',
  'answers? (?:must|should)',
  '(?:in|use) (?:radian|degree)s?',
];
const ANSWER_CHANGE = String.raw`\b(?:${ANSWER_CHANGES.join('|')})\b`;
const WITHOUT_ANSWER_CHANGE = `(?![^.]*${ANSWER_CHANGE})`;
/** Words that add a request or a condition, so that a clause with one of them is not commentary. */
const REQUEST_WORD =
  '(?:assum|round|nearest|estimat|approximat|convert|classify|positive|negative|complex|in terms of|(?:and|then) (?:write|express|find|give|state|leave))';
const SENTENCE_START = String.raw`(?<=^|[.:;!?] |\()`;

const ITEM = '(?:exercise|problem|example|question)s?';
const ITEM_RANGE = String.raw`#?\d+[a-z]?(?:(?: ?- ?| to | through | and |, )\d+[a-z]?)*`;
/** A curriculum standard such as "3.OA.7" or "A.REI.4", which worksheets quote with its text. */
const STANDARD = String.raw`(?:[K\d]|HS[A-Z]|(?:AI+-)?[A-Z])[.-][A-Z]{2,3}(?:\.[A-D])?\.\d+[a-z]?`;

const ITEM_REFERENCES = [
  String.raw`(?<=\()${STANDARD}[a-z ,&-]*(?=\))`,
  String.raw`^${STANDARD} (?:(?!${REQUEST_WORD}|scientific)[a-z ,-]|(?<=within )\d+|\d(?= [a-z]{3}))*(?=\.| \d[^a-z]*=)`,
  `^${ITEM} \\d+ ?- ?\\d+(?=:)`,
  `(?:see|refer to) ${ITEM} ${ITEM_RANGE}(?=[.:)])`,
  String.raw`(?:in|for) (?:each of )?(?:the )+(?:following|next|last) (?:\d+ )?${ITEM}`,
  `(?:in|for) ${ITEM} ${ITEM_RANGE}(?=[,:.]| [a-z]{2})`,
  String.raw`^\[T\]`,
  String.raw`^in \d+ ?- ?\d+(?=,)`,
  String.raw`(?<=[a-z]{3}s )in \d+ ?- ?\d+(?=\. )`,
  '(?:of|from|in) (?:the|this) (?:section|chapter)(?! [\\d])',
  '(?<=\\()unless (?:indicated|stated) otherwise',
];

/** A hint may have math of its own, so its words are not looked up. */
const HINTS = [
  // A reminder states a known fact, unless it gives a constant or a sign.
  String.raw`${SENTENCE_START}(?:recall|remember) (?:that|the) ${WITHOUT_ANSWER_CHANGE}(?:(?!positive|negative)[^.<>≤≥])*(?=\. [A-Z])`,
  // A decimal in a hint is usually a constant that the answer depends on.
  String.raw`(?<=\()hint\b${WITHOUT_ANSWER_CHANGE}(?:[^().]|\.(?!\d)|\((?:[^()]|\([^()]*\))*\))*(?=\))`,
  String.raw`${SENTENCE_START}hint:${WITHOUT_ANSWER_CHANGE}[^.]*(?=\. |\.$)`,
  String.raw`(?<=[\d)] )hint:${WITHOUT_ANSWER_CHANGE}(?!.*\d\.\d).*$`,
  String.raw`\[hint:${WITHOUT_ANSWER_CHANGE}[^[\]\d]*\]`,
  String.raw`given that i\^2 ?= ?-1`,
];

const NONZERO_SUBJECT =
  '(?:all |the |each |every |no )*(?:base|denominator|variable|(?:variable )?expression)s?(?: (?:used as|in the) denominators?)?';
const NONZERO =
  '(?:non-?zero|not (?:equal to )?(?:0|zero)|defined|(?<=no [a-z]+ [a-z]+ )(?:0|zero))(?: (?:real )?numbers)?';
/** A nonzero variable rules out a root of an equation, and a nonzero denominator does not. */
const NONZERO_UNKNOWN = '(?:you may )?assum[^.]*variable(?![^.]*denominator)(?:.*=|(?<==.*))';

/** The solver's answers are exact and simplified, and take every expression as defined. */
const DEFAULTS = [
  `(?!${NONZERO_UNKNOWN})(?:you may )?assum(?:e|ing) (?:that )*${NONZERO_SUBJECT} (?:is|are|represents?) ${NONZERO}(?: and (?:that )?all (?:variable )?exponents are (?:whole numbers|natural numbers|integers))?`,
  String.raw`where f\(x\) and g\(x\) are given`,
  'in which no proper fractions appear',
  '(?:all )?angles are (?:given |measured )?in radians unless (?:otherwise [a-z]+|[a-z]+ otherwise)',
  '(?:if|when|whenever|where|wherever) (?:possible|necessary|needed|appropriate)(?=[,.:)]|$)',
  '(?<=(?:use|using|with) a )graphing(?= calculator)',
  String.raw`(?<=complex (?:solutions|zeros|roots) )\(real and non-?real\)`,
  'for each inequality, also graph the solution and write the solution in interval notation',

  '(?<=systems? )for x, ?y,? and z',
  'round (?:monetary answers|dollar amounts) to the nearest (?:cent|hundredth)(?!.*[$€£₹¥])',
  'if an equation has more than 1 variable, solve for the variable stated',
  '(?<=solve .{0,60})for the (?:appropriate variable|variable in the equation)',
];

/** A word, a bracket or a standard's code. Testing this first keeps the search fast in math. */
const CLAUSE_START = String.raw`(?<![a-z])(?=[a-z]{2}|\[|\w[.-][a-z]{2})`;

const COMMENTARY = new RegExp(
  `${CLAUSE_START}(?:${[ITEM_REFERENCES, HINTS, DEFAULTS].flat().join('|')})(?![a-z])`,
  'gi',
);

/** The heading must stay with the example, which is not the question. */
const EXAMPLE_HEADING = /(?<=^|[.:] )(?:worked )?example:(?=[^.]*=.*\. [A-Z])/gi;
/** An abbreviation after the words that it stands for. */
const ABBREVIATION = /(?<=places|figures) \((?:d\.p|s\.f)\.?\)/gi;
const OPTIONAL_PLURAL = /(?<=\b(?:operation|solution|value|equation|answer|root|zero))\(s\)/gi;

const GAP = '¦';
const ADJACENT_GAPS = /¦(?:[,;]? ?¦)+/g;
/** A gap with the punctuation that only belonged to the removed clause. */
const GAP_PUNCTUATION = /\(¦\.?\)|(?<=^|[.:!]) ?¦[,.:!]?|[,;]? ?¦/g;

function removeFixedClauses(text: string): string {
  const marked = text.replace(COMMENTARY, GAP);
  if (marked === text) return text;
  return marked
    .replace(ADJACENT_GAPS, GAP)
    .replace(GAP_PUNCTUATION, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Removes what an English textbook says about an exercise without changing its question. */
export function removeCommentary(text: string): string {
  const plainText = text
    .replace(OPTIONAL_PLURAL, 's')
    .replace(ABBREVIATION, '')
    .replace(EXAMPLE_HEADING, 'For example,');
  return removeClauses(
    removeFixedClauses(plainText),
    (clause) => isWholeSentence(clause) && isRemark(clause),
  );
}
