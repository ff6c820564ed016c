import { memoizeLast } from '../core/memoize-last';
import { PhraseIndex } from './phrase-index';
import { EVERYDAY_WORDS } from './vocabulary/everyday-words';
import { GRAMMAR_WORDS } from './vocabulary/grammar-words';
import { MATH_WORDS } from './vocabulary/math-words';

const WORDS = { ...GRAMMAR_WORDS, ...MATH_WORDS, ...EVERYDAY_WORDS };
const VOCABULARY = new PhraseIndex(WORDS);

/** `label` is a reference such as "page 42", and `stop` ends a sentence. */
export type Tag =
  keyof typeof WORDS | 'label' | 'math' | 'unknown' | 'stop' | 'comma' | 'open' | 'close';

/** A phrase of the vocabulary, another word, a punctuation mark or a piece of math. */
export interface Token {
  tag: Tag;
  /** The text as written. */
  text: string;
  /** The vocabulary's uninflected spelling, or else the lowercase text. */
  base: string;
  hasLeadingSpace: boolean;
}

const LABEL_NOUN =
  '(?:chapter|ch\\.|section|lesson|unit|module|page|pg\\.?|worksheet|homework|hw|assignment|quiz|test|exam|week|grade|year|level|part|question|problem|exercise|example|task|set|activity|checkpoint|algebra|calculus|calc)';
const LABEL = [
  String.raw`${LABEL_NOUN}s? #?\d+(?:[.-]\d+)*[a-h]?(?:,? (?:number |no\. ?|#)\d+)?(?=[.,:;)](?!\d)| [a-z]{2}| - [a-z]{3}|$)`,
  String.raw`\d+(?:st|nd|rd|th)[ -]grader?`,
  String.raw`#\d+[a-h]?`,
  String.raw`(?:first|next|last) \d+ (?:problems|exercises|questions)`,
  String.raw`(?<=\()\d+ (?:points?|pts|marks?|minutes)(?=\))`,
  '(?:name|date|class|period): _',
].join('|');
/** Letters that touch no symbol of math. */
const WORD = String.raw`(?<=^|[\s("“[,;:.!?—]|[a-z]{3}/)(?:[a-z]{2,}|[aiu](?= [a-z]{2}|'))(?:['-][a-z]+)*(?=$|[\s)"”\],;:.!?—]|/[a-z]{3})|\d-[a-z]{4,}`;
const PROSE_PARENTHESIS = String.raw`(?<=^| )[([](?=(?:[a-z]{2,}|[ai])[ ,:'.!][ a-z]|[a-z]{4,}[)\]]|\d+ [a-z]{3,}\))`;
const STOP = String.raw`(?:[.;:]|(?<![-+*×÷/=] ?)\?|(?<=[a-z]{2})!)[.?!]*(?=$|[ )"”\]])`;
const COMMA = String.raw`,(?= )|—|(?<=[a-z]{3} )--?(?= [a-z]{2})|(?<= )--?(?= [a-z]+ [a-z]{2})|(?<=[a-z]{3})/(?=[a-z]{3})`;
const PIECE = new RegExp(
  `(?<label>(?<![a-z])(?:${LABEL}))|(?<word>${WORD})|(?<open>${PROSE_PARENTHESIS})|(?<stop>${STOP})|(?<comma>${COMMA})|\\S`,
  'gi',
);

const FUNCTION_NAME = /^(?:(?:arc)?(?:sin|cos|tan|sec|csc|cot)h?|ln|lim|d[a-z](?<!do))$/;
/** Before these, "a" is a variable. */
const AFTER_VARIABLE = /^ (?:and|or|is|if|when|for|in|to|from|by|where|with|as|at)\b/i;

/** In "ax + by" and "log 5" a short word belongs to the math. */
function isMathWord(word: string, before: string, after: string): boolean {
  if (word.length === 1 && AFTER_VARIABLE.test(after)) return true;
  if (word === 'u') return !/^ (?:help|please|pls|solve|show|explain|do|tell|find)/i.test(after);
  if (word === 'log') return !/^ [a-z]{3}/i.test(after);
  const touchesOperator =
    /[-+=*×÷/^] $/.test(before) || /^ (?:[+=*×÷/^]|- (?![a-z]{2}))/.test(after);
  return FUNCTION_NAME.test(word) || (word.length <= 2 && touchesOperator);
}

function getPieceTag(match: RegExpExecArray, text: string): Tag {
  const { word, label, open, stop, comma } = match.groups ?? {};
  if (word) {
    const before = text.slice(Math.max(0, match.index - 2), match.index);
    const after = text.slice(match.index + word.length, match.index + word.length + 8);
    return isMathWord(word.toLowerCase(), before, after) ? 'math' : 'unknown';
  }
  if (label) return 'label';
  if (open) return 'open';
  if (stop) return 'stop';
  return comma ? 'comma' : 'math';
}

/** Splits `text` into words, punctuation and math. Punctuation inside the brackets of math is math. */
function splitPieces(text: string): Token[] {
  const pieces: Token[] = [];
  const openBrackets: Tag[] = [];
  for (const match of text.matchAll(PIECE)) {
    let tag = getPieceTag(match, text);
    if (/^[([{]$/.test(match[0])) openBrackets.push(tag);
    else if (/^[)\]}]$/.test(match[0])) tag = openBrackets.pop() === 'open' ? 'close' : 'math';
    else if (openBrackets.at(-1) === 'math' && (tag === 'comma' || tag === 'stop')) tag = 'math';
    if (/^["“”]$/.test(match[0])) tag = 'filler';
    const hasLeadingSpace = text[match.index - 1] === ' ';
    const previous = pieces.at(-1);
    if (tag === 'math' && previous?.tag === 'math' && !hasLeadingSpace) {
      previous.text += match[0];
      previous.base = previous.text.toLowerCase();
    } else pieces.push({ tag, text: match[0], base: match[0].toLowerCase(), hasLeadingSpace });
  }
  return pieces;
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ text, hasLeadingSpace }) => (hasLeadingSpace ? ` ${text}` : text))
    .join('')
    .trim();
}

function tagTokens(text: string): Token[] {
  const pieces = splitPieces(text);
  const words = pieces.map(({ base }) => base);
  const tokens: Token[] = [];
  let nextIndex = 0;
  for (const [index, piece] of pieces.entries()) {
    if (index < nextIndex) continue;
    const found = piece.tag === 'label' ? null : VOCABULARY.findPhrase(words, index);
    const phrase = piece.tag === 'unknown' || (found && found.words.length > 1) ? found : null;
    nextIndex = index + (phrase?.words.length ?? 1);
    const previous = tokens.at(-1);
    if (phrase) {
      const phraseText = joinTokens(pieces.slice(index, nextIndex));
      tokens.push({ ...piece, tag: phrase.tag, text: phraseText, base: phrase.words.join(' ') });
    } else if (piece.tag === 'math' && previous?.tag === 'math') {
      previous.text = joinTokens([previous, piece]);
    } else tokens.push(piece);
  }
  return tokens;
}

/** Splits a normalized text into tagged tokens, with one token for each run of math. */
export const readTokens = memoizeLast(tagTokens);

export function hasTag(tokens: readonly Token[], ...tags: Tag[]): boolean {
  return tokens.some(({ tag }) => tags.includes(tag));
}

export function hasOnlyTags(tokens: readonly Token[], tags: readonly Tag[]): boolean {
  return tokens.every(({ tag }) => tags.includes(tag));
}

export function isTagged(token: Token | undefined, ...tags: Tag[]): boolean {
  return token !== undefined && tags.includes(token.tag);
}

export function hasBase(tokens: readonly Token[], ...bases: string[]): boolean {
  return tokens.some(({ base }) => bases.includes(base));
}
