import sharp from 'sharp';

import type { Language } from '../learner';
import type { DetectRequest, PageReading, ProblemRegion } from '../tutor-engine';
import { getUnion } from './box';
import { findMinimum } from './collections';
import { flattenLighting, type FlattenedImage } from './image/flatten-lighting';
import { readGrayImage, type GrayImage } from './image/gray-image';
import { preparePage, type Page } from './image/prepare-page';
import { findLines } from './layout/find-lines';
import type { Item } from './layout/items';
import { assembleProblems } from './problems/assemble-problems';
import { joinIntoBlocks } from './problems/blocks';
import { findSegments } from './problems/segments';
import { joinTokens } from './recognition/format-notation';
import { readLine, type LineReading } from './recognition/read-line';
import type { RecognizeLine } from './recognition/recognizer';

const MAX_SIDE_PIXELS = 2400;
const MIN_PAPER_LEVEL = 35;
const MIN_INK_CONTRAST = 0.12;
/** A phone that is held flat over a page often records the wrong orientation. */
const ORIENTATIONS = [0, 90, 270, 180];
const SAMPLE_LINE_COUNT = 6;
const MIN_LEGIBILITY = 0.5;
/** When most sampled lines are this legible, no other orientation is tried. */
const SUFFICIENT_LEGIBILITY = 0.85;
/** Further lines are the shortest ones, and on so full a page they are the texture of a picture. */
const MAX_LINE_COUNT = 400;
/** In text heights. */
const OUTLINE_PADDING = 0.4;

const UNREADABLE: PageReading = { isReadable: false, problems: [], pageText: '' };

/** A page of which only the longest lines have been read. */
interface SampledPage {
  page: Page;
  sample: LineReading[];
  unreadLines: Item[][];
  legibility: number;
}

async function readLines(
  page: Page,
  lines: readonly Item[][],
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<LineReading[]> {
  const readings: LineReading[] = [];
  for (const items of lines) readings.push(await readLine(page, items, language, recognizeLine));
  return readings;
}

async function findLegibleOrientation(
  flattened: GrayImage,
  language: Language,
  recognizeLine: RecognizeLine,
): Promise<SampledPage | undefined> {
  const candidates: SampledPage[] = [];
  for (const orientation of ORIENTATIONS) {
    const page = await preparePage(flattened, orientation);
    if (!page) break;
    const lines = findLines(page.components, page.textHeight)
      .sort((first, second) => second.length - first.length)
      .slice(0, MAX_LINE_COUNT);
    const sample = await readLines(
      page,
      lines.slice(0, SAMPLE_LINE_COUNT),
      language,
      recognizeLine,
    );
    const legibility = sample.reduce((sum, line) => sum + line.legibility / sample.length, 0);
    candidates.push({ page, sample, unreadLines: lines.slice(SAMPLE_LINE_COUNT), legibility });
    const clearLineCount = sample.filter((line) => line.legibility >= SUFFICIENT_LEGIBILITY).length;
    if (clearLineCount > 0.6 * sample.length) break;
  }
  const legible = candidates.filter(({ legibility }) => legibility >= MIN_LEGIBILITY);
  return findMinimum(legible, ({ legibility }) => -legibility);
}

function findProblems(page: Page, lines: readonly LineReading[]): ProblemRegion[] {
  const segments = findSegments(
    lines.map((line) => ({ ...line, isLegible: line.legibility >= MIN_LEGIBILITY })),
  );
  const padding = OUTLINE_PADDING * page.textHeight;
  return assembleProblems(joinIntoBlocks(segments)).map(
    ({ label, text, left, top, right, bottom }) => ({
      label,
      text,
      boundingBox: page.mapToPhoto({
        left: left - padding,
        top: top - padding,
        right: right + padding,
        bottom: bottom + padding,
      }),
    }),
  );
}

function isBlankPaper({ paperLevel, inkContrast, textureShare }: FlattenedImage): boolean {
  return paperLevel > 150 && inkContrast < 0.03 && textureShare < 0.5;
}

export async function readPage(
  { image, language }: DetectRequest,
  recognizeLine: RecognizeLine,
): Promise<PageReading> {
  const photo = await readGrayImage(
    sharp(image).resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    }),
  );
  const flattened = await flattenLighting(photo);
  if (isBlankPaper(flattened)) return { isReadable: true, problems: [], pageText: '' };
  if (flattened.paperLevel < MIN_PAPER_LEVEL || flattened.inkContrast < MIN_INK_CONTRAST)
    return UNREADABLE;
  const sampledPage = await findLegibleOrientation(flattened.image, language, recognizeLine);
  if (!sampledPage) return UNREADABLE;

  const { page, sample, unreadLines } = sampledPage;
  const lines = [...sample, ...(await readLines(page, unreadLines, language, recognizeLine))]
    .filter(({ tokens }) => tokens.length > 0)
    .sort((first, second) => getUnion(first.tokens).top - getUnion(second.tokens).top);
  return {
    isReadable: true,
    problems: findProblems(page, lines),
    pageText: lines.map(({ tokens }) => joinTokens(tokens)).join('\n'),
  };
}
