import type { Instruction } from './method';

const NUMBER_WORDS = ['zero', 'one', 'two', 'three'];
const NUMBER_WORD = new RegExp(String.raw`\b(?:${NUMBER_WORDS.join('|')})\b`, 'g');

const ARTICLES = new Set(['the', 'a', 'an', 'each', 'any', 'all', 'its', 'their', 'your']);
/** These plurals ask for the same as their singulars, unlike "square roots" or "factors". */
const NEUTRAL_PLURAL =
  /^(decimal|fraction|percent|percentage|number|expression|equation|function|system|[a-z]+nomial|radical|logarithm|log|exponent|rule|law|formula|method|variable|denominator|answer|integral|limit)s$/;
const MAX_LOOSE_WORD_COUNT = 10;
const WORDS = `[a-z]+(?: [a-z]+){1,${MAX_LOOSE_WORD_COUNT - 1}}`;
const PLAIN_PHRASE = new RegExp(`^${WORDS}$`);
const LEADING_WORDS = new RegExp(`^${WORDS}(?![a-zñ])`, 'i');
const TRAILING_WORDS = new RegExp(`(?<![a-zñ])${WORDS}$`, 'i');

/** Spells a phrase without inner articles or plurals: "to the decimals" becomes "to decimal". */
function getLooseSpelling(words: string[]): string {
  return words
    .filter((word, index) => index === 0 || index === words.length - 1 || !ARTICLES.has(word))
    .map((word) => word.replace(NEUTRAL_PLURAL, '$1'))
    .join(' ');
}

/** Lists `phrase`, its loose spelling, and the digits that normalization gives its number words. */
function listSpellings(phrase: string): string[] {
  const withDigits = phrase.replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word)));
  return [
    ...new Set([
      phrase,
      /^\d$/.test(withDigits) ? phrase : withDigits,
      PLAIN_PHRASE.test(phrase) ? getLooseSpelling(phrase.split(' ')) : phrase,
    ]),
  ];
}

/** Builds an instruction from comma-separated phrases. */
export function createInstruction(phrases: string): Instruction {
  return phrases.split(',').flatMap((phrase) => listSpellings(foldAccents(phrase.trim())));
}

/** Removes the accents that Spanish writers often omit. The length of `text` does not change. */
export function foldAccents(text: string): string {
  return text.replace(/[áéíóúÁÉÍÓÚ]/g, (vowel) => vowel.normalize('NFD').charAt(0));
}

const PUNCTUATION = /[\s,:;¿¡"“”。।]/;
const PARENTHESIZED_INSTRUCTION =
  /\(((?:assume|hint|simplify|write|use|if)\b[\p{L}\d\s,.:'-]+)\)/giu;
const WORD_CHARACTER = /[a-zñ]|(?![।॥])\p{Script=Devanagari}/iu;

interface PhraseMatch {
  phrase: string;
  /** The length of the matched text, which differs from that of a loosely spelled `phrase`. */
  length: number;
}

function chooseLonger(phrase?: string, looseMatch?: PhraseMatch): PhraseMatch | undefined {
  const isLooseLonger = looseMatch && looseMatch.length > (phrase?.length ?? 0);
  return isLooseLonger || !phrase ? looseMatch : { phrase, length: phrase.length };
}

/** Finds known phrases at the two ends of a text, the longest first. */
export class PhraseTrimmer {
  private readonly phrases: Set<string>;
  private readonly lengths: number[];

  constructor(instructions: readonly Instruction[]) {
    this.phrases = new Set(instructions.flat());
    this.lengths = [...new Set([...this.phrases].map(({ length }) => length))].sort(
      (a, b) => b - a,
    );
  }

  /** Returns `text` without its leading and trailing phrases and punctuation, and those phrases. */
  trimPhrases(text: string): { remainder: string; phrases: string[] } {
    const phrases: string[] = [];
    let remainder = trimPunctuation(text.replace(PARENTHESIZED_INSTRUCTION, ' $1 '));
    for (;;) {
      const leading = chooseLonger(
        this.findLeadingPhrase(remainder),
        this.findLeadingWords(remainder),
      );
      const match =
        leading ??
        chooseLonger(this.findTrailingPhrase(remainder), this.findTrailingWords(remainder));
      if (!match) return { remainder, phrases };
      phrases.push(match.phrase);
      remainder = trimPunctuation(
        leading
          ? remainder.slice(skipQuestionMark(remainder, match.length))
          : remainder.slice(0, -match.length),
      );
    }
  }

  private findLeadingWords(text: string): PhraseMatch | undefined {
    const words = LEADING_WORDS.exec(text)?.[0].toLowerCase().split(' ') ?? [];
    return this.findLoosePhrase(words.map((_, index) => words.slice(0, words.length - index)));
  }

  private findTrailingWords(text: string): PhraseMatch | undefined {
    const words = TRAILING_WORDS.exec(text)?.[0].toLowerCase().split(' ') ?? [];
    return this.findLoosePhrase(words.map((_, index) => words.slice(index)));
  }

  /** Returns the first of `candidates` with several words whose loose spelling is known. */
  private findLoosePhrase(candidates: string[][]): PhraseMatch | undefined {
    const words = candidates.find(
      (candidate) => candidate.length > 1 && this.phrases.has(getLooseSpelling(candidate)),
    );
    return words && { phrase: getLooseSpelling(words), length: words.join(' ').length };
  }

  private findLeadingPhrase(text: string): string | undefined {
    if (!/^(?:\p{L}|\d[ -]\p{L}{2})/u.test(text)) return undefined;
    return this.lengths
      .map((length) => text.slice(0, length).toLowerCase())
      .find((phrase) => {
        if (!this.phrases.has(phrase)) return false;
        const rest = text.slice(phrase.length);
        // In "by + 2 = c" the short word is a product of variables.
        const isOperand = /^[a-z]{2}$/.test(phrase) && /^(?:\s*[+=*/^]| - |[-(])/.test(rest);
        if (phrase.endsWith('root') && rest.startsWith('(')) return false;
        const isInsideNumber = /\d$/.test(phrase) && /^\.?\d/.test(rest);
        return !isOperand && !isInsideNumber && !isInsideWord(phrase.at(-1), rest[0]);
      });
  }

  private findTrailingPhrase(text: string): string | undefined {
    if (!/[\p{L}\p{M}]$/u.test(text)) return undefined;
    return this.lengths
      .map((length) => text.slice(-length).toLowerCase())
      .find((phrase) => {
        if (!this.phrases.has(phrase)) return false;
        const rest = text.slice(0, -phrase.length);
        // After a number, "in" is a unit, and "by" with no space before it is a product of variables.
        const isOperand =
          /^[a-z]{2}$/.test(phrase) &&
          /[-+=*/^\d] ?$/.test(rest) &&
          !(phrase === 'by' && /\d $/.test(rest));
        return !isOperand && !isInsideWord(rest.at(-1), phrase[0]);
      });
  }
}

/** A "?" before an operator or a relation is a blank. */
const SENTENCE_QUESTION_MARK = /^ ?\?(?= ?[\w(|√∛]| -\S)/;

/** Returns the index after a "?" that ends a sentence at `phraseEnd`, or else `phraseEnd`. */
export function skipQuestionMark(text: string, phraseEnd: number): number {
  return phraseEnd + (SENTENCE_QUESTION_MARK.exec(text.slice(phraseEnd))?.[0].length ?? 0);
}

export function isInsideWord(before = '', after = ''): boolean {
  return WORD_CHARACTER.test(before) && WORD_CHARACTER.test(after);
}

/** Keeps the points of ".5" and "0.33...", the "!" of "5!" and the blank in "15 = 7 + ?". */
function trimPunctuation(text: string): string {
  let start = 0;
  let end = text.length;
  while (
    start < end &&
    (PUNCTUATION.test(text.charAt(start)) ||
      /^(?:[.!]\D|\? *\p{L}{2})/u.test(text.slice(start, start + 5)))
  ) {
    start += 1;
  }
  while (
    end > start &&
    !(text.endsWith('...', end) && /\.\d+\.{3}$/.test(text.slice(0, end))) &&
    (PUNCTUATION.test(text.charAt(end - 1)) ||
      /(?:\.|[^\d)!]!+|[^-+×*÷/=\s] ?\?)$/.test(text.slice(Math.max(start, end - 3), end)))
  ) {
    end -= 1;
  }
  return text.slice(start, end);
}
