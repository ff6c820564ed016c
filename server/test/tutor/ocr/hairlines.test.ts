import { describe, expect, it } from 'vitest';

import {
  darkenFaintBars,
  darkenHairlines,
  hasJoinedFragments,
} from '../../../src/tutor/ocr/image/darken-hairlines';
import { readGrayImage } from '../../../src/tutor/ocr/image/gray-image';
import { findInk } from '../../../src/tutor/ocr/image/prepare-page';
import { createPage, drawTex } from './drawn-pages';

function drawStem(x: number) {
  return `<rect x="${x}" y="100" width="5" height="28"/>`;
}

function drawHairline(x: number, y: number, length: number) {
  return `<rect x="${x}" y="${y}" width="${length}" height="1" opacity="0.45"/>`;
}

async function findBlurredInk(svg: string) {
  const image = await readGrayImage(createPage(svg, 500, 200).blur(0.9));
  return { originalInk: findInk(image), darkenedInk: findInk(darkenHairlines(image)) };
}

describe('darkenHairlines', () => {
  it('joins the stems of an H whose crossbar is a hairline', async () => {
    const { originalInk, darkenedInk } = await findBlurredInk(
      drawStem(100) + drawHairline(105, 114, 12) + drawStem(117),
    );
    expect([originalInk.length, darkenedInk.length]).toEqual([2, 1]);
  });

  it('restores a hairline equals sign beside a character', async () => {
    const { originalInk, darkenedInk } = await findBlurredInk(
      drawStem(100) + drawHairline(115, 110, 16) + drawHairline(115, 118, 16),
    );
    expect([originalInk.length, darkenedInk.length]).toEqual([1, 3]);
  });

  it('ignores a light line far from any print', async () => {
    const { darkenedInk } = await findBlurredInk(drawStem(100) + drawHairline(300, 110, 16));
    expect(darkenedInk).toHaveLength(1);
  });

  it("ignores the paper's ruling", async () => {
    const { darkenedInk } = await findBlurredInk(drawStem(100) + drawHairline(0, 136, 500));
    expect(darkenedInk).toHaveLength(1);
  });
});

describe('darkenFaintBars', () => {
  it('restores a faint minus sign', async () => {
    const minusSign = '<rect x="115" y="108" width="14" height="2" opacity="0.4"/>';
    const image = await readGrayImage(createPage(drawStem(100) + minusSign, 500, 200).blur(0.9));
    expect([findInk(image).length, findInk(darkenFaintBars(image)).length]).toEqual([1, 2]);
  });
});

describe('hasJoinedFragments', () => {
  it('is true when a hairline attaches a terminal to its stem', async () => {
    const terminal = '<rect x="116" y="100" width="5" height="7"/>';
    const { originalInk, darkenedInk } = await findBlurredInk(
      drawStem(100) + drawHairline(105, 103, 11) + terminal,
    );
    expect(hasJoinedFragments(originalInk, darkenedInk)).toBe(true);
  });

  it('is false for print whose characters are whole', async () => {
    const { originalInk, darkenedInk } = await findBlurredInk(drawTex('123 + 45 = 168', 50, 120));
    expect(hasJoinedFragments(originalInk, darkenedInk)).toBe(false);
  });
});
