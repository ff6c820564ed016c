import Fraction from 'fraction.js';
import { formatSlashFraction } from '../fractions';
import { CARDINAL_OFFSETS, type NumberLexicon } from './number-lexicon';

/** Consecutive folded words and digit strings, with the lexicon that reads them. */
export interface WordSequence {
  words: readonly string[];
  lexicon: NumberLexicon;
  /** False when the only "and" separates two operands, as in "the sum of two and one half". */
  canJoinWithConjunction: boolean;
}

interface Reading<Value> {
  value: Value;
  /** Index of the first word after the reading. */
  endIndex: number;
}

const SHORT_DIGITS = /^\d{1,6}(?:\.\d{1,6})?$/;

function multiplyExactly(value: number | string, scale: number): number {
  return Number(new Fraction(String(value)).mul(scale).toString());
}

/** Returns the bound below which a cardinal may follow `value`: "twenty" takes 1 to 9. */
function getAddendLimit(value: number): number {
  if (value >= 100) return 100;
  return value >= 20 && value % 10 === 0 ? 10 : 0;
}

function readCardinal({ words, lexicon }: WordSequence, index: number): Reading<number> | null {
  const offset = CARDINAL_OFFSETS.get(words[index] ?? '') ?? 0;
  const cardinalIndex = offset === 0 ? index : index + 1;
  const word = words[cardinalIndex] ?? '';
  if (offset !== 0 && lexicon.scales.has(word))
    return { value: 1 + offset, endIndex: cardinalIndex };
  const value = lexicon.cardinals.get(word);
  return value === undefined ? null : { value: value + offset, endIndex: cardinalIndex + 1 };
}

/** Reads what a number starts with: a cardinal, digits, or the implied 1 of "a hundred" or "mil". */
function readLeadingValue(sequence: WordSequence, index: number): Reading<number> | null {
  const { words, lexicon } = sequence;
  const word = words[index] ?? '';
  if (SHORT_DIGITS.test(word)) return { value: Number(word), endIndex: index + 1 };
  if (lexicon.standaloneScales.has(word)) return { value: 1, endIndex: index };
  if (lexicon.articles.has(word) && lexicon.scales.has(words[index + 1] ?? '')) {
    return { value: 1, endIndex: index + 1 };
  }
  return readCardinal(sequence, index);
}

function readInteger(sequence: WordSequence, startIndex: number): Reading<number> | null {
  const { words, lexicon } = sequence;
  const leading = readLeadingValue(sequence, startIndex);
  if (!leading) return null;

  let total = 0;
  let group = leading.value;
  let lastScale = Infinity;
  let addendLimit = /^\d/.test(words[startIndex] ?? '') ? 0 : getAddendLimit(group);
  let index = leading.endIndex;
  for (;;) {
    const scale = lexicon.scales.get(words[index] ?? '');
    if (scale === 100 && group > 0 && group < 100) {
      group = multiplyExactly(group, scale);
      addendLimit = scale;
      index++;
    } else if (scale !== undefined && scale > 100 && scale !== lastScale && total + group > 0) {
      // A larger scale multiplies everything before it: "dos mil millones".
      const isLarger = scale > lastScale;
      total = isLarger ? (total + group) * scale : total + multiplyExactly(group, scale);
      group = 0;
      lastScale = scale;
      addendLimit = 1000;
      index++;
    } else {
      const addend = readAddend(sequence, index, addendLimit);
      if (!addend) break;
      group += addend.value;
      addendLimit = getAddendLimit(addend.value);
      index = addend.endIndex;
    }
  }
  const value = total + group;
  return value <= Number.MAX_SAFE_INTEGER ? { value, endIndex: index } : null;
}

/** Reads a cardinal below `limit`, with the conjunction of "hundred and five" or "treinta y dos". */
function readAddend(sequence: WordSequence, index: number, limit: number): Reading<number> | null {
  const { words, lexicon } = sequence;
  const hasConjunction = words[index] === lexicon.conjunction;
  if (hasConjunction) {
    const isConjunctionExpected = lexicon.conjunction === 'y' ? limit === 10 : limit >= 100;
    if (!isConjunctionExpected || !sequence.canJoinWithConjunction) return null;
    // "one hundred and three fifths" and "treinta y un medio" are mixed numbers.
    if (readSimpleFraction(sequence, index + 1)) return null;
  }
  const cardinal = readCardinal(sequence, hasConjunction ? index + 1 : index);
  return cardinal && cardinal.value > 0 && cardinal.value < limit ? cardinal : null;
}

function readDenominator(
  { words, lexicon }: WordSequence,
  index: number,
  numerator: number,
): Reading<number> | null {
  const getValue = (word = ''): number | undefined =>
    lexicon.pluralDenominators.get(word) ??
    (numerator === 1 ? lexicon.singularDenominators.get(word) : undefined);

  const value = getValue(words[index]);
  if (value !== undefined) return { value, endIndex: index + 1 };

  const prefix = lexicon.cardinals.get(words[index] ?? '') ?? 0;
  const suffix = getValue(words[index + 1]);
  if (suffix === undefined) return null;
  // "twenty-fifths" and "ten-thousandths".
  if (suffix < getAddendLimit(prefix)) return { value: prefix + suffix, endIndex: index + 2 };
  return prefix === 10 && suffix >= 1000 ? { value: prefix * suffix, endIndex: index + 2 } : null;
}

function readFractionAfter(
  sequence: WordSequence,
  numerator: Reading<number> | null,
): Reading<string> | null {
  if (!numerator || !Number.isInteger(numerator.value)) return null;
  const denominator = readDenominator(sequence, numerator.endIndex, numerator.value);
  if (!denominator) return null;
  const value = formatSlashFraction(numerator.value, denominator.value);
  return { value, endIndex: denominator.endIndex };
}

/** Reads a fraction whose numerator is one word or an article: "three fifths", "a half". */
function readSimpleFraction(sequence: WordSequence, index: number): Reading<string> | null {
  const isArticle = sequence.lexicon.articles.has(sequence.words[index] ?? '');
  const numerator = isArticle ? { value: 1, endIndex: index + 1 } : readCardinal(sequence, index);
  return readFractionAfter(sequence, numerator);
}

/** Reads the "and three quarters", "y medio" or "सही एक बटा दो" of a mixed number. */
function readMixedNumberTail(sequence: WordSequence, index: number): Reading<string> | null {
  const { words, lexicon } = sequence;
  const isJoined = words[index] === lexicon.conjunction && sequence.canJoinWithConjunction;
  if (!isJoined && !/^enteros?$/.test(words[index] ?? '')) return null;
  const startIndex = words[index + 1] === lexicon.conjunction ? index + 2 : index + 1;
  if (/^medi[oa]$/.test(words[startIndex] ?? '')) {
    return { value: formatSlashFraction(1, 2), endIndex: startIndex + 1 };
  }
  const numerator = readInteger(sequence, startIndex);
  if (numerator && /^(?:बटा|बटे|over)$/.test(words[numerator.endIndex] ?? '')) {
    const denominator = readInteger(sequence, numerator.endIndex + 1);
    if (!denominator || numerator.value >= denominator.value) return null;
    return { ...denominator, value: formatSlashFraction(numerator.value, denominator.value) };
  }
  return readFractionAfter(sequence, numerator) ?? readSimpleFraction(sequence, startIndex);
}

/** Reads "point one four" or "coma veinticinco" as the digits after the point. */
function readDecimalDigits(sequence: WordSequence, index: number): Reading<string> | null {
  const { words, lexicon } = sequence;
  if (!lexicon.decimalPoints.has(words[index] ?? '')) return null;
  // A scale after the digits multiplies the whole decimal, so it is hidden from `readInteger`.
  const digitSequence = {
    ...sequence,
    lexicon: { ...lexicon, scales: new Map(), standaloneScales: new Set<string>() },
  };
  let digits = '';
  let endIndex = index + 1;
  for (;;) {
    const word = words[endIndex] ?? '';
    const literal = word === 'oh' ? '0' : /^\d+$/.exec(word)?.[0];
    const part = literal
      ? { value: literal, endIndex: endIndex + 1 }
      : readInteger(digitSequence, endIndex);
    if (!part || String(part.value).includes('.')) break;
    digits += part.value;
    endIndex = part.endIndex;
  }
  return digits === '' ? null : { value: digits, endIndex };
}

/** Reads the longest number that starts at `startIndex` and returns it in digits. */
export function readNumberPhrase(
  sequence: WordSequence,
  startIndex: number,
): Reading<string> | null {
  const integer = readInteger(sequence, startIndex);
  const whole = integer?.value ?? 0;
  const index = integer?.endIndex ?? startIndex;
  if (!Number.isInteger(whole)) return { value: String(whole), endIndex: index };

  const decimal = readDecimalDigits(sequence, index);
  if (decimal) {
    const value = `${whole}.${decimal.value}`;
    const scale = sequence.lexicon.scales.get(sequence.words[decimal.endIndex] ?? '');
    if (scale === undefined || !SHORT_DIGITS.test(value)) return { ...decimal, value };
    return { value: String(multiplyExactly(value, scale)), endIndex: decimal.endIndex + 1 };
  }
  if (!integer) return readSimpleFraction(sequence, startIndex);

  const tail = readMixedNumberTail(sequence, index);
  if (tail) return { ...tail, value: `${whole} ${tail.value}` };
  return readFractionAfter(sequence, integer) ?? { value: String(whole), endIndex: index };
}
