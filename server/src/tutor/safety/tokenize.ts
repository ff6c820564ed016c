export interface Token {
  word: string;
  /** Punctuation, a line break or the end of the text follows. */
  endsClause: boolean;
  endsSentence: boolean;
}

/** One Chinese character, one emoji or operator, or a run of other letters and digits. */
export const WORD_PATTERN =
  /\p{Script=Han}|\p{Extended_Pictographic}|[=+×÷^]|[\p{Script=Latin}\d]+|[\u0900-\u0963]+/u;

const TOKEN_PATTERN = new RegExp(`(${WORD_PATTERN.source})|([.?!。।])|[,;:、()"\\n]`, 'gu');
const LETTER_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
  '*': 'i',
};

function replaceSymbols(text: string): string {
  return Array.from(text, (symbol) => LETTER_BY_SYMBOL[symbol] ?? symbol).join('');
}

/** Reads "k1ll" and "d13" as words, and leaves "3x" and "10kms" as math. */
export function decodeDigits(word: string): string {
  const isWord = /^\d?[a-z]/.test(word) && /[a-z].*[a-z]|^d[13]{2}$/.test(word);
  const isShortTerm = /^\d.{0,3}$/.test(word);
  return isWord && !isShortTerm ? replaceSymbols(word) : word;
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Removes case, Latin accents, the nukta, apostrophes and invisible characters. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/['’‘`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u093c|\p{Default_Ignorable_Code_Point}/gu, '');
}

export function tokenizeText(text: string): Token[] {
  const normalizedText = normalizeCharacters(text)
    // Symbols used as letters: "k!ll", "$uicide".
    .replace(/(?<=[a-z])[@$!*](?=[a-z])|[@$](?=[a-z]{2})/g, replaceSymbols)
    // Letters spelled out one by one: "d i e", "k.m.s".
    .replace(/\b[a-z]([ .-])[a-z](?:\1[a-z])+\b/g, (letters) => letters.replace(/[ .-]/g, ''));
  const tokens: Token[] = [];
  for (const [, word, sentenceMark] of normalizedText.matchAll(TOKEN_PATTERN)) {
    const previous = tokens.at(-1);
    if (word !== undefined) {
      tokens.push({ word: decodeDigits(word), endsClause: false, endsSentence: false });
    } else if (previous) {
      previous.endsClause = true;
      previous.endsSentence ||= sentenceMark !== undefined;
    }
  }
  const last = tokens.at(-1);
  if (last) last.endsClause = true;
  return tokens;
}

/** Splits `tokens` after each token whose `boundary` flag is set. */
export function splitTokens<T extends Token>(
  tokens: readonly T[],
  boundary: 'endsClause' | 'endsSentence',
): T[][] {
  const parts: T[][] = [];
  let start = 0;
  for (const [index, token] of tokens.entries()) {
    if (!token[boundary] && index < tokens.length - 1) continue;
    parts.push(tokens.slice(start, index + 1));
    start = index + 1;
  }
  return parts;
}
