import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { binarizeImage } from '../../../src/tutor/ocr/image/binarize';
import {
  estimateTextHeight,
  findComponents,
  findSpans,
} from '../../../src/tutor/ocr/image/components';
import { eraseTexture } from '../../../src/tutor/ocr/image/erase-texture';
import { estimateSkew } from '../../../src/tutor/ocr/image/estimate-skew';
import { flattenLighting } from '../../../src/tutor/ocr/image/flatten-lighting';
import { createImage, readGrayImage, WHITE } from '../../../src/tutor/ocr/image/gray-image';
import { measureEdgeWidth } from '../../../src/tutor/ocr/image/measure-blur';
import { findInk, mapToSource } from '../../../src/tutor/ocr/image/prepare-page';
import { removeRules } from '../../../src/tutor/ocr/image/remove-rules';
import { createPage, DIGIT_HEIGHT, drawTex, findDrawnInk } from './drawn-pages';

const SUM = drawTex('123 + 456 + 789 + 204', 250, 350);
const SUM_COMPONENT_COUNT = 15;

function createMask(rows: string[]) {
  const pixels = Uint8Array.from(rows.join(''), (character) => Number(character === '#'));
  return { width: rows[0].length, height: rows.length, pixels };
}

describe('findComponents', () => {
  it.each([
    ['joins diagonal neighbours', ['#..', '.#.', '..#'], 1],
    ['joins branches that meet further down', ['#.#.#', '#.#.#', '#####'], 1],
    ['joins branches that part further down', ['#####', '#.#.#'], 1],
    ['separates rows with a gap between them', ['###', '...', '###'], 2],
  ])('%s', (_name, rows, expectedCount) => {
    expect(findComponents(findSpans(createMask(rows)))).toHaveLength(expectedCount);
  });

  it('finds as many components in an image as in its half turn', () => {
    const countComponents = (pixels: Uint8Array) =>
      findComponents(findSpans({ width: 8, height: 8, pixels })).length;
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 64, maxLength: 64, max: 1 }), (pixels) => {
        expect(countComponents(pixels.toReversed())).toBe(countComponents(pixels));
      }),
      { seed: 1 },
    );
  });
});

describe('flattenLighting', () => {
  it('removes a shadow and keeps the text in it', async () => {
    const shadow = '<rect x="200" width="800" height="700" opacity="0.6"/>';
    const { image } = await flattenLighting(await readGrayImage(createPage(SUM + shadow)));
    expect(findInk(image)).toHaveLength(SUM_COMPONENT_COUNT);
  });
});

describe('eraseTexture', () => {
  it('whitens a large area of midtones', () => {
    const image = createImage(400, 400, 190);
    eraseTexture(image);
    expect(image.pixels.every((level) => level === WHITE)).toBe(true);
  });

  it('leaves print alone', async () => {
    expect(eraseTexture(await readGrayImage(createPage(SUM)))).toBe(0);
  });
});

describe('binarizeImage', () => {
  it('keeps a hairline that is lighter than half of the stroke beside it', () => {
    const image = createImage(20, 20, WHITE);
    for (let y = 0; y < 20; y++) image.pixels.fill(0, y * 20, y * 20 + 5);
    image.pixels.fill(170, 10 * 20 + 5, 10 * 20 + 10);
    expect(binarizeImage(image).pixels[10 * 20 + 7]).toBe(1);
  });
});

describe('estimateTextHeight', () => {
  it('measures digits rather than lowercase letters', async () => {
    const height = estimateTextHeight(await findDrawnInk(drawTex('23x + 45n = 6a', 100, 100)));
    expect(Math.abs(height - DIGIT_HEIGHT)).toBeLessThanOrEqual(2);
  });
});

describe('estimateSkew', () => {
  it.each([-12, -2.5, 0, 6])('finds a tilt of %d degrees', async (degrees) => {
    const components = await findDrawnInk(`<g transform="rotate(${degrees} 500 350)">${SUM}</g>`);
    expect(estimateSkew(components, DIGIT_HEIGHT)).toBeCloseTo(degrees, 0);
  });
});

describe('measureEdgeWidth', () => {
  it('grows with blur', async () => {
    const sharpImage = await readGrayImage(createPage(SUM));
    const blurredImage = await readGrayImage(createPage(SUM).blur(2));
    expect(measureEdgeWidth(blurredImage, findInk(blurredImage))).toBeGreaterThan(
      1.5 * measureEdgeWidth(sharpImage, findInk(sharpImage)),
    );
  });
});

describe('removeRules', () => {
  it('removes a frame and a rule, and keeps the text', async () => {
    const frame =
      '<rect x="50" y="50" width="900" height="500" fill="none" stroke="black" stroke-width="2"/>';
    const rule = '<rect x="50" y="600" width="900" height="2"/>';
    const components = await findDrawnInk(frame + rule + SUM);
    expect(removeRules(components, DIGIT_HEIGHT)).toHaveLength(SUM_COMPONENT_COUNT);
  });

  it('keeps the text that stands on a rule', async () => {
    const components = await findDrawnInk(`<rect x="50" y="350" width="900" height="2"/>${SUM}`);
    expect(removeRules(components, DIGIT_HEIGHT)).toHaveLength(SUM_COMPONENT_COUNT);
  });
});

describe('mapToSource', () => {
  it('undoes a clockwise quarter turn', () => {
    const topRightCorner = { left: 50, top: 0, right: 100, bottom: 50 };
    const box = mapToSource(
      topRightCorner,
      { width: 100, height: 200 },
      { width: 200, height: 100 },
      90,
    );
    expect(box).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(0),
      width: expect.closeTo(0.25),
      height: expect.closeTo(0.5),
    });
  });
});
