/** Decides which words of a line's ordinary reading to keep. The rest is read again as notation. */
import { getHeight, getUnion, getWidth, type Box } from '../box';
import { splitAtBoundaries } from '../collections';
import { isSign, isStructure, type Item } from '../layout/items';
import type { RowMetrics } from '../layout/row-metrics';

export interface ProseWord extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  items: Item[];
}

const CERTAIN_CONFIDENCE = 85;
const HAN_LETTER = /\p{Script=Han}/u;
const NON_LATIN_LETTER = /[\p{Script=Han}\p{Script=Devanagari}]/u;
const LATIN_WORD = /^[¿¡("“'‘]*\p{L}[\p{L}'’/ -]*\p{L}[.,:;?!)"”'’]*$/u;
const FUNCTION_OF_VARIABLE = /^(?:sin|cos|tan|log|[lI]n)[bxyz]$/;
const NUMBER_WORD = /^\(?\d+(?:[.,:]\d+)*[.,:;?)]?$/;
const PLAIN_WORD = /^(?:\d+(?:[.,:]\d+)*(?:%|st|nd|rd|th)|[$₹¥]\d+(?:[.,]\d+)*|[AIayo])[.,:;?!]?$/;

function isProseWord({ text, items, confidence }: ProseWord): boolean {
  if (NON_LATIN_LETTER.test(text)) return confidence > 30;
  if (FUNCTION_OF_VARIABLE.test(text)) return false;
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

/**
 * Chinese has no spaces to align words by, so everything but the stretches with an operator or a
 * variable is kept, and joined into as few words as possible.
 */
function selectHanPhrases(words: readonly ProseWord[]): ProseWord[] {
  const isHan = (word: ProseWord): boolean => HAN_LETTER.test(word.text);
  return splitAtBoundaries(words, (previous, current) => isHan(previous) !== isHan(current))
    .map((stretch) => ({
      ...getUnion(stretch),
      text: stretch.map((word) => word.text).join(''),
      confidence: Math.max(...stretch.map((word) => word.confidence)),
      items: stretch.flatMap((word) => word.items),
    }))
    .filter((phrase) => isHan(phrase) || !/[-+=×÷<>a-z]/i.test(phrase.text));
}

export function selectProseWords(words: readonly ProseWord[], metrics: RowMetrics): ProseWord[] {
  const proseWords = words.filter(isProseWord);
  if (proseWords.some(({ text }) => HAN_LETTER.test(text))) return selectHanPhrases(words);
  const isSentence = proseWords.some(
    ({ text }) => NON_LATIN_LETTER.test(text) || /\p{L}{3}/u.test(text),
  );
  return isSentence ? words.filter((word) => isProseWord(word) || isPlainWord(word, metrics)) : [];
}

export function hasNonLatinWord(words: readonly ProseWord[]): boolean {
  return words.some(({ text }) => NON_LATIN_LETTER.test(text));
}
