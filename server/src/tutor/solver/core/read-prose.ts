import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from './instructions';
import { Lexicon } from './lexicon';
import { memoizeLast } from './memoize-last';
import type { Instruction, Problem } from './method';
import { foldAccents, isInsideWord, skipQuestionMark } from './phrases';
import { extractRoundingRequest } from './rounding-request';
import { DESCRIPTIVE_WORDS, FORM_WORDS } from './descriptive-words';

/** A text split into known phrases and the pieces of math that stand anywhere between them. */
export interface Prose {
  phrases: string[];
  /** An unknown word stays in a fragment, which then fails to parse. */
  fragments: string[];
  hasInstruction(instruction: Instruction): boolean;
}

const GAP = '¦';
export const COMMON_INSTRUCTIONS = [
  ...NEUTRAL_INSTRUCTIONS,
  CONNECTIVES,
  DESCRIPTIVE_WORDS,
  FORM_WORDS,
];

/** "ⓐ", "(b)" and "c)" label the parts of an exercise. */
const PART_LABEL =
  /[ⓐ-ⓩ]|(?<=^|[a-z]{2} |[,;:.] )\(?[a-h]\)(?= )|(?<=[^fgh] )\([a-h]\)(?= (?![+*×÷/=^]|- ))/g;
/** The English "a" and the Spanish "y" are variables before these words. */
const OPERAND_FOLLOWER =
  '(?:from|by|when|if|for|and|to|is|in|with|as|at|where|of|or|given|using|cuando|si|para|en|por|con)';
const ONE_LETTER_WORD = new RegExp(
  String.raw`(?<=^|\p{L}{2} |[,;:.] )[ay] (?!${OPERAND_FOLLOWER}\b)(?=[a-z]{2})`,
  'iuy',
);
const OPERATION_NAME =
  /\b(?:absolute value|logarithm|reciprocal|inverse|root|sum|difference|product|quotient|power|cofunction|angle|composition) of (?!(?:(?:the|a|each|two|2) )?(?:given |following )?(?:functions?|angles)\b)|\b(?:add|subtract|multiply|divide)\b[^.:]*\b(?:and|from|by|to)\b(?! simplify)|\binverse (?:sin|cos|tan)/i;
const FUNCTION_START = /^(?:root\(|log ?[_(\d])/i;

function createLexicon(instructions: readonly Instruction[]): Lexicon<'phrase'> {
  return new Lexicon({ phrase: instructions.flat().join(',') });
}

const COMMON_LEXICON = createLexicon(COMMON_INSTRUCTIONS);

/** In "ax + by" and "2at" a short word is a product of variables. */
function isOperand(text: string, start: number, end: number): boolean {
  if (FUNCTION_START.test(text.slice(start, start + 5))) return true;
  if (!/^[a-z]{1,3}$/i.test(text.slice(start, end))) return false;
  const [before, after] = [text.slice(Math.max(0, start - 2), start), text.slice(end, end + 3)];
  if (end - start === 3)
    return (
      (/(?:[-+*×÷/^] ?|\d)$/.test(before) && !/^ [a-z]/i.test(after)) || /^ ?[+=^]/.test(after)
    );
  return /(?:[-+=*×÷/^] ?|[\d)])$/.test(before) || /^(?: ?[+=*×÷/^]| - |[-()_])/.test(after);
}

/** Splits `text` at punctuation outside brackets. */
function splitAtPunctuation(text: string): string[] {
  const parts: string[] = [];
  let [depth, start] = [0, 0];
  for (const { 0: mark, index } of text.matchAll(/[()[\]{},;:。।¿"“”]|\.(?!\d)|(?<=\S)\?/g)) {
    if ('([{'.includes(mark)) depth += 1;
    else if (')]}'.includes(mark)) depth -= 1;
    else if (depth <= 0) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  return [...parts, text.slice(start)];
}

/** Drops the brackets that enclose prose, and the empty right side of "3x + x = ?". */
function readFragments(text: string): string[] {
  return splitAtPunctuation(text.replace(/^[\s.!]*\)|\(\s*$/g, ''))
    .map((part) => part.trim().replace(/ ?=(?: ?[?_])?$/, ''))
    .filter((part) => !/^[!?]?$/.test(part));
}

const removeRoundingRequest = memoizeLast(
  (text) => extractRoundingRequest(foldAccents(text)).remainder,
);

/** Returns the text of `problem` with its neutral phrases, and without a request to round. */
export function getProseText({ sourceText }: Problem): string {
  return removeRoundingRequest(sourceText);
}

/** Tests for words that apply an operation to the math after them, as in "the reciprocal of x". */
export function namesOperation(text: string): boolean {
  return OPERATION_NAME.test(text);
}

/** Returns the only fragment that is not a restriction such as "x ≠ 0". */
export function getOnlyFragment({ fragments }: Prose): string | null {
  const [fragment, ...others] = fragments.filter((text) => !text.includes('≠'));
  return fragment && others.length === 0 ? fragment : null;
}

/** Creates a reader that knows the phrases of `instructions` and the words that any exercise has. */
export function createProseReader(instructions: readonly Instruction[]): (text: string) => Prose {
  const lexicons = [COMMON_LEXICON, createLexicon(instructions)];

  function findPhraseEnd(text: string, start: number): number {
    const end = Math.max(...lexicons.map((lexicon) => lexicon.readPhrase(text, start)?.end ?? 0));
    return end > 0 && !isOperand(text, start, end) ? end : 0;
  }

  function findArticleEnd(text: string, start: number): number {
    ONE_LETTER_WORD.lastIndex = start;
    return ONE_LETTER_WORD.test(text) && findPhraseEnd(text, start + 2) ? start + 1 : 0;
  }

  return (labelledText) => {
    const text = labelledText.replace(PART_LABEL, ';');
    const phrases: string[] = [];
    let math = '';
    for (let index = 0; index < text.length;) {
      const end = isInsideWord(text[index - 1], text[index])
        ? 0
        : findPhraseEnd(text, index) || findArticleEnd(text, index);
      const phrase = text.slice(index, end).toLowerCase();
      if (!/^[ay]?$/.test(phrase)) phrases.push(phrase);
      math += end ? GAP : text.charAt(index);
      index = end ? skipQuestionMark(text, end) : index + 1;
    }
    return {
      phrases,
      fragments: math.split(GAP).flatMap(readFragments),
      hasInstruction: (instruction) => phrases.some((phrase) => instruction.includes(phrase)),
    };
  };
}
