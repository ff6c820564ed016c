import type { Language } from '../../learner';
import { getHeight, getUnion, getWidth, spansCenterX, type Box } from '../box';
import { splitAtBoundaries } from '../collections';
import type { GrayImage } from '../image/gray-image';
import { isSign, isStructure, type Item } from '../layout/items';
import type { RowMetrics } from '../layout/row-metrics';
import type { Reading } from './read-runs';
import type { RecognizeLine } from './recognizer';
import { drawStrip } from './strip';

export interface ProseWord extends Box, Reading {
  items: Item[];
}

/** In digit heights. A narrower stretch of letters is read with the notation. */
const MIN_PROSE_WIDTH = 2.2;
const NON_LATIN_LETTER = /[\p{Script=Han}\p{Script=Devanagari}]/u;
const LATIN_WORD = /^[¿¡("“'‘]*\p{L}[\p{L}'’-]*\p{L}[.,:;?!)"”'’]*$/u;
const PLAIN_TOKEN =
  /^(?:[$₹¥]?\d+(?:[.,:]\d+)*(?:%|st|nd|rd|th)|[$₹¥]\d+(?:[.,]\d+)*|[AIayo])[.,:;?!]?$/;

function mayContainProse(items: readonly Item[], digitHeight: number): boolean {
  const isText = (item: Item): boolean => item.kind === 'glyph';
  return splitAtBoundaries(
    items,
    (previous, current) => !isText(previous) || !isText(current),
  ).some(
    (stretch) =>
      stretch.every(isText) && getWidth(getUnion(stretch)) > MIN_PROSE_WIDTH * digitHeight,
  );
}

function isProseWord({ text, items, confidence }: ProseWord): boolean {
  if (NON_LATIN_LETTER.test(text)) return confidence > 30;
  if (items.some((item) => isStructure(item) || isSign(item, '+=÷'))) return false;
  return LATIN_WORD.test(text) && (confidence > 60 || text.length > 4);
}

/** Reads the line as ordinary text, and returns only the words that are not notation. */
export async function readProse(
  page: GrayImage,
  items: readonly Item[],
  metrics: RowMetrics,
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<ProseWord[]> {
  if (!mayContainProse(items, metrics.digitHeight)) return [];
  const drawnItems = items.filter(
    (item) => !isStructure(item) || getHeight(item) < 1.3 * metrics.digitHeight,
  );
  const box = getUnion(drawnItems);
  const components = drawnItems.flatMap((item) => item.components);
  const { image, placements } = drawStrip(page, [{ components, ...metrics }]);
  const { left = 0, right = image.width } = placements[0] ?? {};
  const mapToPage = (x: number): number => box.left + ((x - left) * getWidth(box)) / (right - left);

  const remainingItems = new Set(drawnItems);
  const recognizedWords = await recognizeLine(image, { language });
  const words = recognizedWords.flatMap((word, index): ProseWord[] => {
    // A word's right edge sometimes reaches into the following words.
    const wordRight = Math.min(word.right, recognizedWords[index + 1]?.left ?? Infinity);
    const extent = { ...box, left: mapToPage(word.left), right: mapToPage(wordRight) };
    const wordItems = [...remainingItems].filter((item) => spansCenterX(extent, item));
    for (const item of wordItems) remainingItems.delete(item);
    return [{ ...word, ...(wordItems.length ? getUnion(wordItems) : extent), items: wordItems }];
  });
  const isSentence = words.some(
    (word) =>
      isProseWord(word) && (NON_LATIN_LETTER.test(word.text) || /\p{L}{3}/u.test(word.text)),
  );
  if (!isSentence) return [];
  return words.filter((word) => isProseWord(word) || PLAIN_TOKEN.test(word.text));
}
