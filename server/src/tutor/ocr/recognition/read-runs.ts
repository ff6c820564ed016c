import { getHeight, getWidth } from '../box';
import { findMinimum } from '../collections';
import type { GrayImage } from '../image/gray-image';
import type { Run } from '../layout/notation';
import { correctCharacters } from './correct-characters';
import type { RecognizeLine } from './recognizer';
import { drawStrip, STRIP_DIGIT_HEIGHT, type StripPart } from './strip';

export interface Reading {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

const ALPHABET =
  '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ()[]/%$?!#+-=<>.,:°';
const ACCEPTED_SCORE = 97;
const EDGE_TOLERANCE = 2;
const COUNT_MISMATCH_PENALTY = 40;

function createPart({ glyphs, baselineY, digitHeight }: Run): StripPart {
  return { components: glyphs.flatMap((glyph) => glyph.components), baselineY, digitHeight };
}

/** Tesseract often drops or doubles a character with high confidence, which the glyph count shows. */
function scoreReading(run: Run, { text, confidence }: Reading): number {
  const maxCount = run.glyphs.reduce(
    (sum, glyph) =>
      sum +
      Math.max(
        1,
        Math.round(getWidth(glyph) / (0.62 * Math.max(getHeight(glyph), run.digitHeight))),
      ),
    0,
  );
  const fitsGlyphs = text.length >= run.glyphs.length && text.length <= maxCount;
  return text === '' ? -100 : confidence - (fitsGlyphs ? 0 : COUNT_MISMATCH_PENALTY);
}

/** Reads `runs` as the words of one line, and returns a reading for each. */
async function readAsWords(
  page: GrayImage,
  runs: readonly Run[],
  digitHeight: number,
  recognizeLine: RecognizeLine,
): Promise<Reading[]> {
  const { image, placements } = drawStrip(page, runs.map(createPart), digitHeight);
  const words = await recognizeLine(image, { language: 'en', alphabet: ALPHABET });
  // Tesseract's word breaks and right edges are unreliable, but a character's left edge is not.
  const characters = words.flatMap((word) => word.characters);
  return runs.map((run, index) => {
    const start = placements[index - 1]?.right ?? 0;
    const end = index === runs.length - 1 ? Infinity : (placements[index]?.right ?? 0);
    const runCharacters = characters.filter(
      ({ left }) => left + EDGE_TOLERANCE >= start && left + EDGE_TOLERANCE < end,
    );
    return {
      text: correctCharacters(runCharacters.map(({ text }) => text).join(''), run),
      confidence: Math.min(100, ...runCharacters.map(({ confidence }) => confidence)),
    };
  });
}

/** A doubtful run is read again at these digit heights, repeated so that it has neighbours. */
const RETRY_DIGIT_HEIGHTS = [24, 31];

export async function readRuns(
  page: GrayImage,
  runs: readonly Run[],
  recognizeLine: RecognizeLine,
): Promise<Map<Run, Reading>> {
  const bestReadings = new Map<Run, Reading>();
  if (runs.length === 0) return bestReadings;
  const firstReadings = await readAsWords(page, runs, STRIP_DIGIT_HEIGHT, recognizeLine);
  for (const [index, run] of runs.entries()) {
    const readings = firstReadings.slice(index, index + 1);
    for (const digitHeight of RETRY_DIGIT_HEIGHTS) {
      if (readings.some((reading) => scoreReading(run, reading) >= ACCEPTED_SCORE)) break;
      readings.push(...(await readAsWords(page, [run, run], digitHeight, recognizeLine)));
    }
    const best = findMinimum(readings, (reading) => -scoreReading(run, reading));
    if (best) bestReadings.set(run, best);
  }
  return bestReadings;
}
