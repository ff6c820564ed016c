import type { Language } from '../../learner';
import { getHeight, getUnion, getWidth } from '../box';
import { findMinimum, getQuantile, splitAtBoundaries } from '../collections';
import type { GrayImage } from '../image/gray-image';
import { isSign, isStructure, type Item } from '../layout/items';
import { measureHanRow, type RowMetrics } from '../layout/row-metrics';
import { correctSpelling } from './correct-spelling';
import { selectProseWords, type ProseWord } from './prose-words';
import type { RecognizedWord, RecognizeLine } from './recognizer';
import { drawStrip, findPartIndex } from './strip';

/** In digit heights. A narrower stretch of letters is read with the notation. */
const MIN_PROSE_WIDTH = 2.2;
/** A line read with less confidence than this may be English, whatever the learner's language. */
const MIN_LANGUAGE_CONFIDENCE = 75;

function mayContainProse(items: readonly Item[], digitHeight: number): boolean {
  const letters = items.filter((item) => item.kind === 'glyph');
  return splitAtBoundaries(
    letters,
    (previous, current) => current.left - previous.right > 0.45 * digitHeight,
  ).some((word) => getWidth(getUnion(word)) > MIN_PROSE_WIDTH * digitHeight);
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
function findWordStarts(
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

/** Blanks and fractions are left out. The strokes of a Chinese character can look like either. */
function isDrawn(item: Item, digitHeight: number): boolean {
  if (item.components.length === 0) return false;
  if (isStructure(item)) return getHeight(item) < 1.35 * digitHeight;
  return !isSign(item, '-□') || getWidth(item) < 1.35 * digitHeight;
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

async function readWords(
  page: GrayImage,
  lineItems: readonly Item[],
  metrics: RowMetrics,
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<ProseWord[]> {
  const items = lineItems.filter((item) => isDrawn(item, metrics.digitHeight));
  if (items.length === 0) return [];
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
  return recognizedWords.flatMap(({ text, confidence }, index) => {
    const wordItems = items.slice(
      index === 0 && language === 'zh' ? 0 : starts[index],
      starts[index + 1],
    );
    // Chinese has many short words, and the last can find every item taken.
    const box = getUnion(wordItems.length > 0 ? wordItems : items.slice(-1));
    const word = {
      ...box,
      text: restoreSpace(correctSpelling(text), wordItems, wordGap),
      confidence,
      items: wordItems,
    };
    return wordItems.length > 0 || language === 'zh' ? [word] : [];
  });
}

function getMeanConfidence(words: readonly ProseWord[]): number {
  return words.reduce((sum, word) => sum + word.confidence / words.length, 0);
}

/** Reads the line as ordinary text, and returns only the words that are not notation. */
export async function readProse(
  page: GrayImage,
  items: readonly Item[],
  metrics: RowMetrics,
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<ProseWord[]> {
  const isChinese = language === 'zh';
  if (!isChinese && !mayContainProse(items, metrics.digitHeight)) return [];
  let words = await readWords(
    page,
    items,
    isChinese ? measureHanRow(items) : metrics,
    language,
    recognizeLine,
  );
  if (language !== 'en' && getMeanConfidence(words) < MIN_LANGUAGE_CONFIDENCE) {
    const englishWords = await readWords(page, items, metrics, 'en', recognizeLine);
    if (getMeanConfidence(englishWords) > getMeanConfidence(words)) words = englishWords;
  }
  return selectProseWords(words, metrics);
}
