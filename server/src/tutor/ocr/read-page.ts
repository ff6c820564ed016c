import sharp from 'sharp';

import type { DetectRequest, PageReading } from '../tutor-engine';
import { getUnion } from './box';
import { flattenLighting } from './image/flatten-lighting';
import { readGrayImage } from './image/gray-image';
import { preparePage } from './image/prepare-page';
import { findLines } from './layout/find-lines';
import { assembleProblems } from './problems/assemble-problems';
import { joinIntoBlocks } from './problems/blocks';
import { findSegments } from './problems/segments';
import { joinTokens } from './recognition/format-notation';
import { readLine, type LineReading } from './recognition/read-line';
import type { RecognizeLine } from './recognition/recognizer';

const MAX_SIDE_PIXELS = 2400;
const MIN_PAPER_LEVEL = 40;
const MIN_INK_CONTRAST = 0.08;
const MIN_LINE_CONFIDENCE = 45;
/** In text heights. */
const OUTLINE_PADDING = 0.4;

const UNREADABLE: PageReading = { isReadable: false, problems: [], pageText: '' };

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
  if (flattened.paperLevel < MIN_PAPER_LEVEL || flattened.inkContrast < MIN_INK_CONTRAST)
    return UNREADABLE;
  const page = await preparePage(flattened.image);
  if (!page) return UNREADABLE;

  const lines: LineReading[] = [];
  const itemRows = findLines(page.components, page.textHeight).sort(
    (first, second) => getUnion(first).top - getUnion(second).top,
  );
  for (const items of itemRows) {
    lines.push(await readLine(page, items, language, recognizeLine));
  }
  const legibleLines = lines.filter((line) => line.confidence >= MIN_LINE_CONFIDENCE);
  if (legibleLines.length === 0) return UNREADABLE;

  const padding = OUTLINE_PADDING * page.textHeight;
  const problems = assembleProblems(joinIntoBlocks(findSegments(legibleLines))).map(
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
  return {
    isReadable: true,
    problems,
    pageText: lines.map((line) => joinTokens(line.tokens)).join('\n'),
  };
}
