import { describe, expect, it } from 'vitest';

import { readGrayImage } from '../../../src/tutor/ocr/image/gray-image';
import { collectRuns, parseRow } from '../../../src/tutor/ocr/layout/notation';
import { correctCharacters } from '../../../src/tutor/ocr/recognition/correct-characters';
import { correctSpelling } from '../../../src/tutor/ocr/recognition/correct-spelling';
import { joinTokens } from '../../../src/tutor/ocr/recognition/format-notation';
import { readRuns } from '../../../src/tutor/ocr/recognition/read-runs';
import { createPage, DIGIT_HEIGHT, drawTex, findDrawnLines } from './drawn-pages';

describe('correctCharacters', () => {
  it.each([
    ['5x', 'SX', '5x'],
    ['4x', '4z', '4x'],
    ['4x', '4a', '4x'],
    ['4a', '4a', '4a'],
    ['10', 'lO', '10'],
    ['19', '10', '19'],
    ['60', '66', '60'],
    ['71y', 'Tly', '71y'],
    ['2x', '2Xx', '2x'],
    ['2z', '22', '2z'],
  ])('corrects a printed %s that was read as %s', async (tex, misreading, expected) => {
    const [items] = await findDrawnLines(drawTex(tex, 100, 100));
    const [run] = collectRuns(parseRow(items, DIGIT_HEIGHT));
    expect(correctCharacters(misreading, run)).toBe(expected);
  });
});

describe('readRuns', () => {
  it('flags two touching digits that are read as one', async () => {
    const svg = drawTex('4', 100, 100) + drawTex('4', 117, 100);
    const [items] = await findDrawnLines(svg);
    const runs = collectRuns(parseRow(items, DIGIT_HEIGHT));
    const recognizeOneDigit = ({ width }: { width: number }) => {
      const character = { text: '4', confidence: 99, left: width - 10, right: width };
      return Promise.resolve([{ ...character, characters: [character] }]);
    };
    const readings = await readRuns(await readGrayImage(createPage(svg)), runs, recognizeOneDigit);
    expect([...readings.values()]).toEqual([{ text: '4\uFFFD', isLegible: false }]);
  });
});

describe('correctSpelling', () => {
  it('restores the e of an instruction word', () => {
    expect(correctSpelling('Solvc cach cquation.')).toBe('Solve each equation.');
  });

  it.each(['lind', 'Iind', "l'ind", 'Tind'])('restores the F of %s', (misreading) => {
    expect(correctSpelling(misreading)).toBe('Find');
  });

  it('restores a u that was read as n', () => {
    expect(correctSpelling('Calcnlate.')).toBe('Calculate.');
  });

  it('leaves other words alone', () => {
    expect(correctSpelling('Each cat can calculate')).toBe('Each cat can calculate');
  });
});

describe('joinTokens', () => {
  it('reads a cross between a space and a bracket as multiplication', () => {
    const tokens = ['5', 'x', '(', '6', ')'].map((text) => ({
      text,
      kind: 'sign' as const,
      hasSpaceBefore: text === 'x',
    }));
    expect(joinTokens(tokens)).toBe('5 × (6)');
  });

  it.each([
    ['3 x 4', '3 × 4'],
    ['3 x (4 + 1)', '3 × (4 + 1)'],
    ['3 + x = 4', '3 + x = 4'],
    ['3x + 4', '3x + 4'],
    ['9x _ = 45', '9 × _ = 45'],
  ])('tells a multiplication cross from the letter in %s', (printed, expected) => {
    const tokens = printed
      .split(' ')
      .map((text) => ({ text, kind: 'run' as const, hasSpaceBefore: true }));
    expect(joinTokens(tokens)).toBe(expected);
  });
});
