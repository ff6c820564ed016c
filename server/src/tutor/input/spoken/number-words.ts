import { MathError } from '../../math/math-error';
import { foldWord, getTextAfter, getTextBefore } from '../text-context';
import {
  ENGLISH_LEXICON,
  HINDI_LEXICON,
  SPANISH_LEXICON,
  type NumberLexicon,
} from './number-lexicon';
import { readNumberPhrase } from './number-phrase';
import { endsWithOperator, startsWithOperator } from './operator-words';

const WORD =
  /(?:ten|hundred)-(?:thousand|million)ths?|[a-záéíóúüñ]+|[\u0900-\u0963]+|\d+(?:\.\d+)?/gi;

/** Instructions that take two operands joined by "and". */
const PAIR_KEYWORD =
  /\b(?:sum|product|difference|quotient|between|add|multiply|compare|gcf|gcd|hcf|lcm|common|suma|producto|diferencia|compara|mcd|mcm|com[uú]n)\b/i;
const COIN_KEYWORD = /\b(?:dimes?|nickels?|penn(?:y|ies)|coins?|cents?|dollars?)\b/i;

const PROSE_BEFORE =
  /(?:\bnearest|\b(?:decenas?|centenas?|unidad(?:es)?) de|निकटतम) $|\bnon-$|\d[.,/^_⁄]$/i;
/** "two-digit", "ten thousands place", "one's". */
const PROSE_AFTER = /^(?:-[a-z]{3}|'s| (?:thousands|millions|place)\b)/i;
const PRONOUN_BEFORE =
  /\b(?:which|this|that|the|each|every|no|any|another|other|first|last|next|cada) $/i;
const PRONOUN_AFTER = /^ (?:of|another|de|variable|step)\b/i;
/** Words that are more often an article or a verb than a number. */
const WEAK_NUMBER = /^(?:un|una|एक|दो|an? (?!hundred|thousand|million|billion).*)$/;

/** Returns whether number words are ordinary prose between `before` and `after`. */
function isProse(phrase: string, before: string, after: string): boolean {
  if (PROSE_BEFORE.test(before) || PROSE_AFTER.test(after)) return true;
  if (/^(?:point|punto|coma|दशमलव) /.test(phrase)) {
    return !(before === '' || endsWithOperator(before) || /\b(?:is|es) $/.test(before));
  }
  if (phrase === 'ten thousandths' && /\bround(?:ed)? to $/i.test(before)) return true;
  if (/^cien(?:to)?$/.test(phrase)) return /\bpor $/i.test(before) && phrase === 'ciento';
  if (phrase === 'one' || phrase === 'uno') {
    return !startsWithOperator(after) && (PRONOUN_BEFORE.test(before) || PRONOUN_AFTER.test(after));
  }
  if (!WEAK_NUMBER.test(phrase)) return false;

  if (phrase === 'दो') {
    if (/(?:बता|कर|समझा|लिख|निकाल|बदल|दिखा|उत्तर|जवाब) $/.test(before)) return true;
    // "4 से भाग दो" and "5 में 3 जोड़ दो" end with the verb "give".
    if (/(?:से|में|को|का) .*(?:भाग|जोड़|घटा|गुणा) $/.test(before) && !/^ [^\s.?]/.test(after))
      return true;
    if (/^ (?!संख्या|अंक|दशमलव|और फिर|ताकि|तो )[\u0900-\u0963]/.test(after)) return false;
  }
  const isBeforeOperand = /^ (?:of|equis|एक्स|[b-df-np-tv-xz])(?![\p{L}\p{M}])/u.test(after);
  const isAfterOperator =
    endsWithOperator(before) && !(phrase.startsWith('un') && /^ \p{L}{2}/u.test(after));
  return !(isBeforeOperand || isAfterOperator || startsWithOperator(after));
}

function isTriggerWord(word: string, lexicon: NumberLexicon): boolean {
  return (
    lexicon.cardinals.has(word) ||
    lexicon.scales.has(word) ||
    lexicon.singularDenominators.has(word) ||
    lexicon.pluralDenominators.has(word) ||
    lexicon.decimalPoints.has(word)
  );
}

interface Token {
  word: string;
  startIndex: number;
  endIndex: number;
}

/** Splits `text` into runs of words that only a space, or a hyphen between letters, separates. */
function splitIntoWordRuns(text: string): Token[][] {
  const runs: Token[][] = [];
  let previousEndIndex = -1;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    const token = { word: foldWord(word), startIndex: index, endIndex: index + word.length };
    const isAdjacent =
      index === previousEndIndex + 1 && /^(?:. .|\D-\D)$/.test(text.slice(index - 2, index + 1));
    if (isAdjacent) runs.at(-1)?.push(token);
    else runs.push([token]);
    previousEndIndex = token.endIndex;
  }
  return runs;
}

function convertWithLexicon(text: string, lexicon: NumberLexicon): string {
  const longWords = text.match(/[a-záéíóúüñ]{2,}|[\u0900-\u0963]+/gi) ?? [];
  if (!longWords.some((word) => isTriggerWord(foldWord(word), lexicon))) return text;

  const runs = splitIntoWordRuns(text);
  const conjunctionCount = runs.flat().filter(({ word }) => word === lexicon.conjunction).length;
  const hasOperator = runs
    .flat()
    .some(({ endIndex }) => startsWithOperator(getTextAfter(text, endIndex)));
  const canJoinWithConjunction = conjunctionCount > 1 || hasOperator || !PAIR_KEYWORD.test(text);
  const hasCoins = COIN_KEYWORD.test(text);

  let output = '';
  let copiedLength = 0;
  for (const tokens of runs) {
    const words = tokens.map(({ word }) => (hasCoins && word.startsWith('quarter') ? '' : word));
    let nextIndex = 0;
    for (const [index, { startIndex }] of tokens.entries()) {
      if (index < nextIndex) continue;
      const reading = readNumberPhrase({ words, lexicon, canJoinWithConjunction }, index);
      if (!reading) continue;
      nextIndex = reading.endIndex;
      const phrase = words.slice(index, nextIndex).join(' ');
      const endIndex = tokens[nextIndex - 1]?.endIndex ?? startIndex;
      const isAlreadyDigits = /^[\d.]+$/.test(phrase);
      if (
        isAlreadyDigits ||
        isProse(phrase, getTextBefore(text, startIndex), getTextAfter(text, endIndex))
      )
        continue;
      if (copiedLength > 0 && startIndex === copiedLength + 1 && reading.value.includes('⁄')) {
        throw new MathError(
          'ambiguous_number',
          'A spelled fraction follows a number without "and".',
        );
      }
      output += text.slice(copiedLength, startIndex) + reading.value;
      copiedLength = endIndex;
    }
  }
  return output + text.slice(copiedLength);
}

/** Converts English, Spanish and Hindi number words to digits where they denote numbers. */
export function convertNumberWords(text: string, isSpanish: boolean): string {
  const result = convertWithLexicon(text, isSpanish ? SPANISH_LEXICON : ENGLISH_LEXICON);
  return /[\u0900-\u0963]/.test(result) ? convertWithLexicon(result, HINDI_LEXICON) : result;
}
