import { createRefusal, type Rewrite } from '../glossary';
import { MARK, NOUN, VERB } from './marks';
import { HAN } from './rewrites/patterns';

const NOUN_LIST = `${NOUN}(?:(?:,| and|, and) ${NOUN})*`;
/** A clause ends at these, and the modifiers of a noun never cross them. */
const SENTENCE_BREAK = String.raw`[.:] |[求把⟪⟫]|\b(?:given|if|let|then) | is (?=⟦)`;
const CLAUSE_BREAK = `${SENTENCE_BREAK}|, (?=⟦)`;

function createPossessive(start: string, end: string): Rewrite {
  const source = `(?<=${start})(?! )((?:(?!${end}).)+?) 的 (${NOUN_LIST})(?! 的)`;
  return [new RegExp(source, 'g'), '$2 of $1'];
}

/** "X 的 N" becomes "N of X". After a verb, X may be several clauses: 求过点P, 斜率为2的直线. */
const POSSESSIVES: Rewrite[] = [
  createPossessive('[求把⟫] ', SENTENCE_BREAK),
  createPossessive(`^|${CLAUSE_BREAK}`, CLAUSE_BREAK),
];
/** The last 的 goes first, so "X 的 M 的 N" takes a second pass, where N of M is unambiguous. */
const INNER_POSSESSIVES: Rewrite[] = [
  [new RegExp(`(?<=⟧ of )(${NOUN} (?:is|are) [^求把⟪⟫的]+?) 的 (${NOUN})`, 'g'), '$2 where $1'],
  [/(?<=⟧ of )([^求把⟪⟫的]+?) 的 (⟦the (?:graph|expansion|discriminant|inverse)⟧)/g, '$2 of $1'],
  [new RegExp(`(?<=⟧ of )([^\\p{L}⟦⟪,]+?) 的 (${NOUN})`, 'gu'), '$2 of $1'],
];

/** "把 X V" becomes "V X", and so does "X V" before the form or the place that V names. */
const OBJECTS: Rewrite[] = [
  [new RegExp(`把 ([^⟪⟫]*?) ?(${VERB})`, 'g'), '$2 $1'],
  [new RegExp(`^([^⟪⟫求:]+) (⟪(?:write|convert)⟫)`, 'g'), '$2 $1'],
];

const PUNCTUATION_BEFORE_COLON = '[,.:;](?: ?[,.:;])*?(?= ?:)';
const REPEATED_PUNCTUATION = String.raw`(?<=[,.:;])(?: ?[,;]| \.(?!\d))+`;
const OUTER_PUNCTUATION = String.raw`^[ ,.:;?]+(?!\d)|,$`;
const EXTRA_PUNCTUATION = `${PUNCTUATION_BEFORE_COLON}|${REPEATED_PUNCTUATION}|${OUTER_PUNCTUATION}`;

/** Removes the marks, and the articles, prepositions and punctuation that are left over. */
const ENGLISH_USAGE: Rewrite[] = [
  [/求/g, 'find'],
  [MARK, ''],
  [/\b(?:the )+(?=the\b|its\b)|(?<=\b(?:its|their) )the /g, ''],
  [/\b(?:of )?the(?= ?[.,:;]|$)/g, ''],
  [/\bof (?=through|from|bounded|parallel|perpendicular|at\b|when\b)/g, ''],
  [/(?<=\bthe (?:distance|angle)) of\b/g, ' between'],
  [
    /(?<=\bthe (?:circle|sphere|square|cube|rectangle|triangle|line|sector)) of (?=the [a-z ]+ is )/g,
    ' where ',
  ],
  [/\bthe (?=as\b|in\b|with\b|to\b|and\b|using\b|by\b)/g, ''],
  [/\brange of data\b/g, 'range'],
  [/^(using a shortcut) (calculate)/g, '$2 $1'],
  [/\bthe (?=derivative and the second derivative)/g, 'the first '],
  [/\bfind (?=find\b)/g, ''],
  [new RegExp(EXTRA_PUNCTUATION, 'g'), ''],
  [/(?<=[a-z]{3}|\bfor [a-z]) ?:/g, ': '],
  [/\b(calculate|round)(?:[,.:]? (?:and |then )?\1\b)+/g, '$1'],
];

const SHORT_NOUN =
  '⟦the (?:number|expression|value|roots|product|difference|quotient|angle|ratio)⟧';
/** A one-character noun beside another noun is part of an unlisted word, as in 底数 and 分数根. */
const UNLISTED_COMPOUND = createRefusal(`${SHORT_NOUN} ⟦|⟧ ${SHORT_NOUN}`);

const REFUSALS: Rewrite[] = [
  // Some readers skip Chinese function words, which is safe only in Chinese word order.
  createRefusal(HAN),
  // The readers take "the square root: √81" as one root, and the Chinese asks for two.
  createRefusal(String.raw`(?:square|cube) root[:.] .*(?:sqrt|root|√|∛)`),
  // In 100减20减5的差 the difference may start at 100 or at 20.
  createRefusal(String.raw`(?:sum|difference|product|quotient) of [\d.]+(?:[-+×÷][\d.]+){2,}\W*$`),
];

/** Puts one space around each particle and after each clause, as the patterns above expect. */
const SPACING: Rewrite[] = [
  [/[的求把]/g, ' $& '],
  [/(?<=[⟧⟫]|[a-z]{3}) ?([,:.])(?![ \d])|(?<=[⟧⟫]) ?([,:])/g, '$1$2 '],
  [/,(?=\s*⟦)/g, ', '],
];

export const REORDERINGS: readonly Rewrite[] = [
  ...SPACING,
  UNLISTED_COMPOUND,
  ...POSSESSIVES,
  ...INNER_POSSESSIVES,
  ...OBJECTS,
  ...ENGLISH_USAGE,
  ...REFUSALS,
];
