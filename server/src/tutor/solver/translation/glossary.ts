import { convertNumberWords } from '../../input/spoken/number-words';
import { convertOperatorWords } from '../../input/spoken/operator-words';
import { Lexicon } from '../core/lexicon';
import { foldAccents, isInsideWord } from '../core/phrases';
import type { Phrases } from './phrase-lists';

/** A global pattern and its replacement. */
export type Rewrite = readonly [pattern: RegExp, replacement: string | ((match: string) => string)];

/** The source of a global pattern, and its replacement. */
export type Rewording = readonly [source: string, replacement: string];

/** Empties a request that has a match of `source`, so that it has no translation. */
export function createRefusal(source: string): Rewrite {
  return [new RegExp(`^(?=.*?(?:${source})).*$`, 'gsu'), ''];
}

export interface Glossary {
  /** Matches a text that has words of the language. */
  evidence: RegExp;
  /** Rewrites for words whose meaning depends on their position. They run before the lookup. */
  preparations: readonly Rewrite[];
  /** `Lexicon` phrases by their English words. Those under '' never change a request. */
  phrases: Phrases;
  /**
   * Matches a word in what the lookup did not translate, and the request then has no translation.
   * English readers skip some remarks whole, and would skip such a word with them.
   */
  unknownWord?: RegExp;
  /** Rewrites that put the translated words in English order. */
  reorderings: readonly Rewrite[];
}

/** Returns the English request, or null for a text that the glossary does not cover. */
export type Translator = (text: string) => string | null;

const SPACE_BEFORE_PUNCTUATION = String.raw` +(?= |[.,;](?![\d.])|\))`;
const SPACE_AFTER_BRACKET = String.raw`(?<=\() +`;
/** After a number, a spaced colon is a ratio or a division. */
const SPACE_BETWEEN_WORD_AND_COLON = '(?<=[a-z]{3}) +(?=[:?])';
const EXTRA_SPACES = new RegExp(
  `${SPACE_BEFORE_PUNCTUATION}|${SPACE_AFTER_BRACKET}|${SPACE_BETWEEN_WORD_AND_COLON}`,
  'gi',
);
/** What a remark leaves behind when it translates to nothing. "0.33..." keeps its points. */
const ORPHAN_PUNCTUATION: readonly Rewrite[] = [
  [/\( *[.,]? *\)(?<= \( *[.,]? *\))/g, ' '],
  [/^(?:[ ,:;!]|\.(?!\d))+/g, ''],
  [/(?<=[a-z]{2} *[.,:;?])[.,:;!]+(?![\d.])|(?<=[\d)]\.)\.(?![\d.])/gi, ''],
  [/(?<=[.,:;?])(?: +[.,:;!](?![\d.]))+/g, ''],
];

function tidySpaces(text: string): string {
  return text.replace(EXTRA_SPACES, '').trim();
}

function applyRewrite(text: string, [pattern, replacement]: Rewrite): string {
  // Each branch selects its own overload of `replace`.
  return typeof replacement === 'string'
    ? text.replace(pattern, replacement)
    : text.replace(pattern, replacement);
}

function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce((result, rewrite) => {
    const rewritten = applyRewrite(result, rewrite);
    return rewritten === result ? result : tidySpaces(rewritten);
  }, tidySpaces(text));
}

function removeOrphanPunctuation(text: string): string {
  return ORPHAN_PUNCTUATION.reduce(applyRewrite, text);
}

function replacePhrases(
  text: string,
  lexicon: Lexicon<string>,
): { translated: string; untranslated: string } {
  let [translated, untranslated] = ['', ''];
  for (let index = 0; index < text.length;) {
    const phrase = isInsideWord(text[index - 1], text[index])
      ? null
      : lexicon.readPhrase(text, index);
    translated += phrase ? ` ${phrase.tags[0]} ` : text.charAt(index);
    untranslated += phrase ? ' ' : text.charAt(index);
    index = phrase?.end ?? index + 1;
  }
  return { translated, untranslated };
}

/** Writes "two" and "square root of" in the notation that normalization gives an English text. */
function convertSpokenMath(text: string): string {
  return convertOperatorWords(convertNumberWords(text, false));
}

/** A word outside `glossary` is never dropped, so that no English reader accepts the request. */
export function createTranslator(glossary: Glossary): Translator {
  let lexicon: Lexicon<string> | undefined;
  return (text) => {
    if (!glossary.evidence.test(text)) return null;
    lexicon ??= new Lexicon(glossary.phrases);
    const preparedText = applyRewrites(foldAccents(text), glossary.preparations);
    const { translated, untranslated } = replacePhrases(preparedText, lexicon);
    if (glossary.unknownWord?.test(untranslated)) return null;
    const request = applyRewrites(removeOrphanPunctuation(translated), glossary.reorderings);
    return request === '' ? null : convertSpokenMath(request);
  };
}
