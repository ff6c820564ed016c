import { splitLetterRun, trySplitLetterRun } from '../../math/letter-run';

/** A stretch of a text that has no word except "and". */
export interface MathRun {
  before: string;
  math: string;
  after: string;
}

const MASK = '¦';
const LETTER_RUN = /[a-z]-(?=[a-z]{4})[a-z]+|[a-z]+(?:'s)?|[^\P{L}a-zα-ωℝ]+/giu;
const MATH_NAME = /^(?:and|det|vec|[a-zα-ω])$/i;
/** Words that the parser would take for a product of variables. */
const SHORT_WORD = /^(?:by|at|gcf|gcd|hcf|lcm|lcd)$/i;
const SENTENCE_END = /[.?](?= |$)|(?<! ):(?= )|(?<=¦):/g;
const ARTICLE = /(?<=^|¦ )a(?= ¦)/gi;
const OF_AFTER_FRACTION = String.raw`(?<=%|\d\/\d+\)?) of (?=\d)`;
const LIST_SEPARATOR = '(?:,|;|,? and)';
const UNIT_IN_NEXT_ITEM = String.raw`(?=${LIST_SEPARATOR} [\d.]+ \k<unit>\b)`;
const UNIT_IN_PREVIOUS_ITEM = String.raw`(?<=\d \k<unit>${LIST_SEPARATOR} [\d.]+ \k<unit>)`;
/** Words that belong to an item: in "10% of 50", and a unit that a list repeats, as in "3 km, 5 km". */
const LISTED_QUANTITY = new RegExp(
  String.raw`${OF_AFTER_FRACTION}|(?<=\d )(?<unit>[a-z]{2,})(?:${UNIT_IN_NEXT_ITEM}|${UNIT_IN_PREVIOUS_ITEM})`,
  'g',
);
const RUN = /[^¦]+/g;
const LEADING_SEPARATORS = /^(?:[ ,;:]|and )*/;
const TRAILING_SEPARATORS = /(?:[ ,;:(]|(?<![a-z])and)*$/;

function isWord(letters: string): boolean {
  if (MATH_NAME.test(letters)) return false;
  if (SHORT_WORD.test(letters) || /[^a-z]/i.test(letters)) return true;
  return trySplitLetterRun(letters) === null;
}

export function findMathRuns(text: string): MathRun[] {
  const maskedText = text
    .replace(LISTED_QUANTITY, (quantity) => '0'.repeat(quantity.length))
    .replace(LETTER_RUN, (letters) => (isWord(letters) ? MASK.repeat(letters.length) : letters))
    .replace(SENTENCE_END, MASK)
    .replace(ARTICLE, MASK);
  return [...maskedText.matchAll(RUN)].flatMap(({ 0: maskedRun, index }) => {
    const run = text.slice(index, index + maskedRun.length);
    const math = run.replace(LEADING_SEPARATORS, '').replace(TRAILING_SEPARATORS, '');
    if (!/[\d\p{L}]/u.test(math)) return [];
    const start = index + (LEADING_SEPARATORS.exec(run)?.[0].length ?? 0);
    return { before: text.slice(0, start), math, after: text.slice(start + math.length) };
  });
}

/** Splits `math` at each match of the global `separator` that is outside all brackets. */
export function splitOutsideBrackets(math: string, separator: RegExp): string[] {
  const items: string[] = [];
  let start = 0;
  for (const { 0: match, index } of math.matchAll(separator)) {
    const item = math.slice(start, index);
    if (item.replace(/[^([{⟨]/g, '').length !== item.replace(/[^)\]}⟩]/g, '').length) continue;
    items.push(item.trim());
    start = index + match.length;
  }
  return [...items, math.slice(start).trim()];
}

/** Returns the letters that `text` uses as variables or as names of functions. */
export function getLetters(text: string): string[] {
  const letters = findMathRuns(text)
    .flatMap(({ math }) => math.match(/[a-z]+|[α-ορ-ω]/gi) ?? [])
    .filter((run) => !isWord(run))
    .flatMap((run) => (MATH_NAME.test(run) ? run : splitLetterRun(run)))
    .filter((name) => /^[^eπ√∛]$/.test(name));
  return [...new Set(letters)];
}

/** Tests for math other than a lone letter, which only names a given. */
export function hasMath(text: string): boolean {
  return findMathRuns(text).some(({ math }) => math.length > 1 || /\d/.test(math));
}

/** Splits `text` after each full stop or question mark that ends a sentence. */
export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?])(?<!\.\.|[-+*×÷=] \?) (?![-+*×÷=] )/);
}
