import type { Instruction } from './method';

const NUMBER_WORDS = ['zero', 'one', 'two', 'three'];
const NUMBER_WORD = new RegExp(String.raw`\b(?:${NUMBER_WORDS.join('|')})\b`, 'g');

/** Lists `phrase`, and the form with digits that normalization gives its number words. */
function listSpellings(phrase: string): string[] {
  const normalized = phrase.replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word)));
  return normalized === phrase || /^\d$/.test(normalized) ? [phrase] : [phrase, normalized];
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
      const leading = this.findLeadingPhrase(remainder);
      const phrase = leading ?? this.findTrailingPhrase(remainder);
      if (!phrase) return { remainder, phrases };
      phrases.push(phrase);
      remainder = trimPunctuation(
        leading ? remainder.slice(phrase.length) : remainder.slice(0, -phrase.length),
      );
    }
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
