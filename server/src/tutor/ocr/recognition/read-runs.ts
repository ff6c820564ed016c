import { getHeight, getWidth } from '../box';
import { findMinimum } from '../collections';
import type { GrayImage } from '../image/gray-image';
import type { Run } from '../layout/notation';
import { correctCharacters } from './correct-characters';
import type { RecognizeLine } from './recognizer';
import { drawStrip, findPartIndex, STRIP_DIGIT_HEIGHT, type StripPart } from './strip';

interface Reading {
  text: string;
  /** Tesseract's confidence in the least certain character. Each halving of its probability costs 3.5. */
  confidence: number;
}

interface Attempt {
  alphabet: string;
  digitHeight: number;
  /** Draws each glyph as a word of its own, so that "5y" does not become the word "by". */
  separatesGlyphs: boolean;
}

const DIGITS = '0123456789';
const FULL_ALPHABET = `${DIGITS}abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ()[]/%$?!*+-=<>.,:°`;

/** Each attempt reads only the runs that the earlier ones left in doubt. */
const ATTEMPTS: Attempt[] = [
  { alphabet: FULL_ALPHABET, digitHeight: STRIP_DIGIT_HEIGHT, separatesGlyphs: false },
  { alphabet: FULL_ALPHABET, digitHeight: 25, separatesGlyphs: true },
  { alphabet: `${DIGITS}mnpsuvwxyXY/`, digitHeight: 31, separatesGlyphs: false },
];

/** A character that was not read must show, or the problem would silently become another one. */
export const UNREAD_CHARACTER = '\uFFFD';

const ACCEPTED_SCORE = 97.5;
const LEGIBLE_SCORE = 93;

function createParts(
  { glyphs, baselineY, digitHeight }: Run,
  separatesGlyphs: boolean,
): StripPart[] {
  const groups = separatesGlyphs ? glyphs.map((glyph) => [glyph]) : [glyphs];
  return groups.map((group) => ({
    components: group.flatMap((glyph) => glyph.components),
    baselineY,
    digitHeight,
  }));
}

/** In digit heights. A wider glyph is two digits that touch. */
const MAX_DIGIT_WIDTH = 1.15;

/** Tesseract can read two equal digits that touch, such as 44, as one. */
function hasLostDigit({ glyphs, digitHeight }: Run, text: string): boolean {
  const wideGlyphs = glyphs.filter((glyph) => getWidth(glyph) > MAX_DIGIT_WIDTH * digitHeight);
  return (
    wideGlyphs.length > 0 && /^\d+$/.test(text) && text.length < glyphs.length + wideGlyphs.length
  );
}

/** Tesseract sometimes drops or doubles a character with high confidence, which the glyphs show. */
function getCountPenalty(run: Run, text: string): number {
  const { glyphs, digitHeight } = run;
  if (hasLostDigit(run, text)) return 15;
  if (text.length === glyphs.length) return 0;
  const maxCount = glyphs.reduce(
    (sum, glyph) =>
      sum +
      Math.max(1, Math.round(getWidth(glyph) / (0.62 * Math.max(getHeight(glyph), digitHeight)))),
    0,
  );
  return text.length > glyphs.length && text.length <= maxCount ? 2 : 15;
}

/** An italic n can be read as "71", but no digit is that short. */
function getHeightPenalty(run: Run, text: string): number {
  const lastGlyph = run.glyphs.at(-1);
  const isShort = lastGlyph && run.baselineY - lastGlyph.top < 0.78 * run.digitHeight;
  return isShort && /\d$/.test(text) ? 8 : 0;
}

/** Notation is mostly a number and at most one variable. b, c, d, r and z are often misreadings. */
function getFormPenalty(text: string): number {
  if (/^\d*[ae-kmnpqs-y%]?$|^\d+[x/.]\d+$|^Q\d*$|^(?:sin|cos|tan|log|ln)\d*[a-y]?$/.test(text))
    return 0;
  if (/^\d*[bcdrz]$/.test(text)) return 2;
  return /^\$?[\d.]*[a-z]*$|^[A-Z][a-z]*$/.test(text) && !/^[BGT][a-z]?$/.test(text) ? 5 : 10;
}

function scoreReading(run: Run, { text, confidence }: Reading): number {
  if (text === '') return 0;
  return (
    confidence - getCountPenalty(run, text) - getHeightPenalty(run, text) - getFormPenalty(text)
  );
}

/** Reads `runs` as the words of one line, and returns a reading for each. */
async function readAsWords(
  page: GrayImage,
  runs: readonly Run[],
  { alphabet, digitHeight, separatesGlyphs }: Attempt,
  recognizeLine: RecognizeLine,
): Promise<[Run, Reading][]> {
  const parts = runs.flatMap((run) =>
    createParts(run, separatesGlyphs).map((part) => ({ ...part, run })),
  );
  const { image, placements } = drawStrip(page, parts, digitHeight);
  const words = await recognizeLine(image, { language: 'en', alphabet });
  // Tesseract's word breaks and right edges are unreliable, but a character's left edge is not.
  const characters = words
    .flatMap((word) => word.characters)
    .map((character) => {
      const partIndex = findPartIndex(placements, character.left);
      return { ...character, run: parts[partIndex]?.run };
    });
  return runs.map((run) => {
    const runCharacters = characters.filter((character) => character.run === run);
    const text = correctCharacters(runCharacters.map((character) => character.text).join(''), run);
    return [
      run,
      { text, confidence: Math.min(100, ...runCharacters.map(({ confidence }) => confidence)) },
    ];
  });
}

export interface RunReading {
  text: string;
  isLegible: boolean;
}

export async function readRuns(
  page: GrayImage,
  runs: readonly Run[],
  recognizeLine: RecognizeLine,
): Promise<Map<Run, RunReading>> {
  const bestReadings = new Map<Run, Reading>();
  let uncertainRuns = runs;
  for (const attempt of ATTEMPTS) {
    if (uncertainRuns.length === 0) break;
    // Tesseract reads a lone character badly, so a single run is drawn twice.
    const drawnRuns =
      uncertainRuns.length === 1
        ? uncertainRuns.flatMap((run) => [{ ...run }, run])
        : uncertainRuns;
    for (const [run, reading] of await readAsWords(page, drawnRuns, attempt, recognizeLine)) {
      if (!runs.includes(run)) continue;
      const candidates = [bestReadings.get(run) ?? reading, reading];
      bestReadings.set(
        run,
        findMinimum(candidates, (candidate) => -scoreReading(run, candidate)) ?? reading,
      );
    }
    uncertainRuns = [...bestReadings]
      .filter(([run, reading]) => scoreReading(run, reading) < ACCEPTED_SCORE)
      .map(([run]) => run);
  }
  return new Map(
    [...bestReadings].map(([run, reading]) => [
      run,
      {
        text: hasLostDigit(run, reading.text) ? `${reading.text}${UNREAD_CHARACTER}` : reading.text,
        isLegible: scoreReading(run, reading) >= LEGIBLE_SCORE,
      },
    ]),
  );
}
