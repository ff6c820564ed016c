import { describe, expect, it } from 'vitest';

import { collectRuns, parseRow } from '../../../src/tutor/ocr/layout/notation';
import { correctCharacters } from '../../../src/tutor/ocr/recognition/correct-characters';
import { correctSpelling } from '../../../src/tutor/ocr/recognition/correct-spelling';
import { joinTokens } from '../../../src/tutor/ocr/recognition/format-notation';
import { DIGIT_HEIGHT, drawTex, findDrawnLines } from './drawn-pages';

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

describe('correctSpelling', () => {
  it('restores the e of an instruction word', () => {
    expect(correctSpelling('Solvc cach cquation.')).toBe('Solve each equation.');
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
  ])('tells a multiplication cross from the letter in %s', (printed, expected) => {
    const tokens = printed
      .split(' ')
      .map((text) => ({ text, kind: 'run' as const, hasSpaceBefore: true }));
    expect(joinTokens(tokens)).toBe(expected);
  });
});
