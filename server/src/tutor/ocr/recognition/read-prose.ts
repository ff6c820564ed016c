import type { Language } from '../../learner';
import { getHeight, getUnion, getWidth, type Box } from '../box';
import { findMinimum, getQuantile, splitAtBoundaries } from '../collections';
import type { GrayImage } from '../image/gray-image';
import { isSign, isStructure, type Item } from '../layout/items';
import type { RowMetrics } from '../layout/row-metrics';
import type { RecognizedWord, RecognizeLine } from './recognizer';
import { drawStrip, findPartIndex } from './strip';

export interface ProseWord extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  items: Item[];
}

/** In digit heights. A narrower stretch of letters is read with the notation. */
const MIN_PROSE_WIDTH = 2.2;
const CERTAIN_CONFIDENCE = 85;
const NON_LATIN_LETTER = /[\p{Script=Han}\p{Script=Devanagari}]/u;
const LATIN_WORD = /^[¿¡("“'‘]*\p{L}[\p{L}'’/-]*\p{L}[.,:;?!)"”'’]*$/u;
const NUMBER_WORD = /^\(?\d+(?:[.,:]\d+)*[.,:;?)]?$/;
const PLAIN_WORD = /^(?:\d+(?:[.,:]\d+)*(?:%|st|nd|rd|th)|[$₹¥]\d+(?:[.,]\d+)*|[AIayo])[.,:;?!]?$/;

function mayContainProse(items: readonly Item[], digitHeight: number): boolean {
  const letters = items.filter((item) => item.kind === 'glyph');
  return splitAtBoundaries(
    letters,
    (previous, current) => current.left - previous.right > 0.45 * digitHeight,
  ).some((word) => getWidth(getUnion(word)) > MIN_PROSE_WIDTH * digitHeight);
}

function isProseWord({ text, items, confidence }: ProseWord): boolean {
  if (NON_LATIN_LETTER.test(text)) return confidence > 30;
  if (LATIN_WORD.test(text) && text.length > 3 && confidence > CERTAIN_CONFIDENCE) return true;
  if (items.some((item) => isStructure(item) || isSign(item, '=÷'))) return false;
  // A blurred t can have the shape of a plus sign.
  if (items.some((item) => isSign(item, '+')) && !/t/.test(text)) return false;
  return LATIN_WORD.test(text) && (confidence > 60 || text.length > 4);
}

/** Tesseract reads "2x²" as "22%", but an exponent does not come down to the baseline. */
function isPlainWord(
  { text, items, confidence }: ProseWord,
  { baselineY, digitHeight }: RowMetrics,
): boolean {
  const glyphs = items.filter((item) => item.kind === 'glyph');
  const isNumber =
    NUMBER_WORD.test(text) &&
    confidence > CERTAIN_CONFIDENCE &&
    !items.some((item) => isStructure(item) || isSign(item, '-+÷=')) &&
    glyphs.every(
      (glyph) => getHeight(glyph) > 0.85 * digitHeight || getWidth(glyph) < 0.35 * digitHeight,
    );
  const lastGlyph = glyphs.at(-1);
  return (
    (isNumber || PLAIN_WORD.test(text)) && baselineY - (lastGlyph?.bottom ?? 0) < 0.25 * digitHeight
  );
}

/** Returns the white space before each item. */
function measureGaps(items: readonly Item[]): number[] {
  let right = -Infinity;
  return items.map((item) => {
    const gap = item.left - right;
    right = Math.max(right, item.right);
    return gap;
  });
}

/**
 * Returns the index of the item that starts each word. Tesseract's positions can be off by a
 * character, so each of `wordLefts` moves to the widest gap near it.
 */
export function findWordStarts(
  items: readonly Item[],
  wordLefts: readonly number[],
  digitHeight: number,
): number[] {
  const gaps = measureGaps(items);
  let previousStart = -1;
  return wordLefts.map((wordLeft) => {
    const candidates = [...items.entries()].slice(previousStart + 1);
    const [start = items.length] =
      findMinimum(
        candidates,
        ([index, item]) =>
          0.2 * Math.abs(item.left - wordLeft) - Math.min(gaps[index] ?? 0, 0.45 * digitHeight),
      ) ?? [];
    previousStart = start;
    return start;
  });
}

/** Tesseract often joins a short word to its neighbour: "Arectangle", "tankis". */
function restoreSpace(text: string, items: readonly Item[], wordGap: number): string {
  const letters = items.filter((item) => item.kind === 'glyph');
  const gaps = measureGaps(letters).slice(1);
  const widestGap = Math.max(...gaps);
  const gapIndex = gaps.indexOf(widestGap);
  const isSpace =
    widestGap > 0.75 * wordGap &&
    gaps.every((gap, index) => index === gapIndex || gap < 0.55 * widestGap);
  if (!isSpace || !/^\p{Script=Latin}{3,}$/u.test(text)) return text;
  // The position in the text is certain only when each glyph is one letter, or at the very start.
  if (letters.length !== text.length && !(gapIndex === 0 && /^[AIa]/.test(text))) return text;
  return `${text.slice(0, gapIndex + 1)} ${text.slice(gapIndex + 1)}`;
}

function isDrawn(item: Item, digitHeight: number): boolean {
  if (item.components.length === 0) return false;
  // The strokes of a Chinese character can look like a fraction, but a real one is taller.
  if (isStructure(item)) return getHeight(item) < 1.2 * digitHeight;
  return !isSign(item, '-□') || getWidth(item) < 1.3 * digitHeight;
}

/** Wide gaps are closed up first, because Tesseract invents characters in them. */
async function recognizeItems(
  page: GrayImage,
  items: readonly Item[],
  metrics: RowMetrics,
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<{ recognizedWords: RecognizedWord[]; wordLefts: number[] }> {
  const gaps = measureGaps(items);
  const phrases = splitAtBoundaries(
    items,
    (_previous, _current, index) => (gaps[index] ?? 0) > metrics.digitHeight,
  );
  const { image, placements } = drawStrip(
    page,
    phrases.map((phrase) => ({
      components: phrase.flatMap((item) => item.components),
      ...metrics,
    })),
  );
  const recognizedWords = await recognizeLine(image, { language });
  const wordLefts = recognizedWords.map(({ left }) => {
    const placement = placements[findPartIndex(placements, left)];
    return placement ? placement.pageLeft + (left - placement.left) / placement.scale : 0;
  });
  return { recognizedWords, wordLefts };
}

/** Reads the line as ordinary text, and returns only the words that are not notation. */
export async function readProse(
  page: GrayImage,
  lineItems: readonly Item[],
  metrics: RowMetrics,
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<ProseWord[]> {
  if (!mayContainProse(lineItems, metrics.digitHeight)) return [];
  const items = lineItems.filter((item) => isDrawn(item, metrics.digitHeight));
  const { recognizedWords, wordLefts } = await recognizeItems(
    page,
    items,
    metrics,
    language,
    recognizeLine,
  );
  const starts = findWordStarts(items, wordLefts, metrics.digitHeight);
  const gaps = measureGaps(items);
  const wordGap = getQuantile(
    starts.map((start) => gaps[start] ?? 0),
    0.3,
  );
  const words = recognizedWords.flatMap(({ text, confidence }, index): ProseWord[] => {
    const wordItems = items.slice(starts[index], starts[index + 1]);
    if (wordItems.length === 0) return [];
    return [{ ...getUnion(wordItems), text, confidence, items: wordItems }];
  });
  const isSentence = words.some(
    (word) =>
      isProseWord(word) && (NON_LATIN_LETTER.test(word.text) || /\p{L}{3}/u.test(word.text)),
  );
  if (!isSentence) return [];
  return words
    .filter((word) => isProseWord(word) || isPlainWord(word, metrics))
    .map((word) => ({ ...word, text: restoreSpace(word.text, word.items, wordGap) }));
}
