/** Draws test pages with MathJax, so that no test depends on an installed font. */
import sharp from 'sharp';

import { TEX_TYPEFACE, translateSvg } from '../../../benchmarks/ocr/typeset';
import { readGrayImage } from '../../../src/tutor/ocr/image/gray-image';
import { findInk } from '../../../src/tutor/ocr/image/prepare-page';
import { findLines } from '../../../src/tutor/ocr/layout/find-lines';

const FONT_SIZE = 42;
export const DIGIT_HEIGHT = 28;

export function drawTex(tex: string, x: number, baselineY: number) {
  return translateSvg(TEX_TYPEFACE.drawMath(tex, FONT_SIZE).svg, x, baselineY);
}

export function createPage(svg: string, width = 1000, height = 700) {
  const size = `width="${width}" height="${height}"`;
  const page = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect ${size} fill="white"/>${svg}</svg>`;
  return sharp(Buffer.from(page)).removeAlpha();
}

export async function findDrawnInk(svg: string) {
  return findInk(await readGrayImage(createPage(svg)));
}

export async function findDrawnLines(svg: string) {
  return findLines(await findDrawnInk(svg), DIGIT_HEIGHT);
}
