import type { Language } from '../learner';
import { CONSTANT_PHRASES, FUNCTION_PHRASES, OPERATOR_PHRASES } from './phrases';
import type { SpeechToken } from './speech-tokens';

/** Letters that a voice reads as a word, with the spellings that make it read the letter. */
const LETTER_SPELLINGS: Partial<Record<Language, Record<string, string>>> = {
  en: { a: 'A-', A: 'A-' },
  es: { y: 'ye', Y: 'ye' },
};

const SHORT_WORDS =
  /^(?:a[mnst]|b[ey]|do|go|he|i[fnst]|m[ey]|no|o[fhknr]|so|to|u[ps]|we|al|de|e[lns]|l[aeo]|se|si|su|tu|un|ya|the|and|for|one|two|por|con|los|las|que|una)$/i;

export function spellLetters(letters: string, language: Language): string {
  return [...letters].map((letter) => LETTER_SPELLINGS[language]?.[letter] ?? letter).join(' ');
}

export function isMathOperator(token: SpeechToken | undefined): boolean {
  return (
    token?.kind === 'symbol' && (OPERATOR_PHRASES.has(token.text) || /^[-/^_√]$/.test(token.text))
  );
}

/** Returns whether a word is a product of variables or a chemical symbol, given its neighbors. */
function isLetterSequence(tokens: readonly SpeechToken[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token?.kind !== 'word' || !/^[a-zA-Z]+$/.test(token.text)) return false;
  const { text } = token;
  if (FUNCTION_PHRASES.has(text) || /^(?:lim|sqrt|root)$/.test(text)) return false;

  const isAttached = (side?: SpeechToken): boolean =>
    side?.kind === 'number' || side?.kind === 'group' || isMathOperator(side);
  const isAttachedLeft = !token.hasSpaceBefore && isAttached(previous);
  const isAttachedRight = next?.hasSpaceBefore === false && isAttached(next);
  const isBesideOperator = isMathOperator(previous) || isMathOperator(next);

  if (text.length === 1) {
    if (!/[aeiouy]/i.test(text) || isAttachedLeft || tokens.length === 1) return true;
    // In "3 y −2" and "de 5 a −1" the sign belongs to the next number.
    const isBeforeSign =
      next?.text === '-' && next.hasSpaceBefore && tokens[index + 2]?.hasSpaceBefore === false;
    // In "I'm" and in the quoted 'a', the mark is not a prime.
    const isPrimed =
      next?.text === "'" &&
      !next.hasSpaceBefore &&
      previous?.text !== "'" &&
      (tokens[index + 2]?.kind !== 'word' || tokens[index + 2]?.hasSpaceBefore === true);
    const endsClause = next === undefined || /^[.,;:?!]$/.test(next.text);
    return (
      isMathOperator(previous) ||
      endsClause ||
      isPrimed ||
      (!isBeforeSign && (isAttachedRight || (isMathOperator(next) && next.text !== '√')))
    );
  }
  if (/^(?:[A-Z][a-z]?){2,}$/.test(text))
    return (
      /[a-z]/.test(text) ||
      tokens.length === 1 ||
      isAttachedLeft ||
      isAttachedRight ||
      isBesideOperator
    );
  if (/^[A-Z][a-z]$/.test(text) && (isAttachedLeft || isAttachedRight)) return true;
  if (/^d[txyuv]$/.test(text)) return true;
  if (text.length <= 3 && isAttachedRight && next?.text === '^') return true;
  if (text.length > 3 || SHORT_WORDS.test(text) || /^(?:st|nd|rd|th)$/.test(text)) return false;
  const isAfterCoefficient = isAttachedLeft && previous?.kind === 'number';
  return text.length === 2
    ? isAttachedLeft || isAttachedRight || isBesideOperator
    : isAfterCoefficient;
}

/** Returns whether the token at `index` can start a factor. */
export function isFactorStart(tokens: readonly SpeechToken[], index: number): boolean {
  const token = tokens[index];
  if (!token) return false;
  if (token.kind === 'symbol') {
    return /^[√∛∜∫∑$]$/.test(token.text) || CONSTANT_PHRASES.has(token.text.toLowerCase());
  }
  if (token.kind !== 'word') return true;
  if (/^(?:\\|(?:lim|sqrt|root)$)/.test(token.text) || FUNCTION_PHRASES.has(token.text)) {
    return hasArgument(tokens[index + 1]);
  }
  return isLetterSequence(tokens, index);
}

/** Distinguishes "sin x" and "log(8)" from "sin calculadora" and "the log of". */
function hasArgument(next: SpeechToken | undefined): boolean {
  if (!next) return false;
  if (next.kind === 'word') return /^[a-z]$/.test(next.text);
  return next.kind !== 'symbol' || /^[_^√\p{Script=Greek}]$/u.test(next.text);
}
