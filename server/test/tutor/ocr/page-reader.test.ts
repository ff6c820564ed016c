import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { locateInPhoto, photographWorksheet } from '../../../benchmarks/ocr/photograph';
import type { Language } from '../../../src/tutor/learner';
import { createPageReader } from '../../../src/tutor/ocr/page-reader';
import { createRandom } from '../../../src/tutor/solver/core/random';
import { solveText } from '../../../src/tutor/solver/solve-text';
import { createPage, drawTex } from './drawn-pages';

const reader = createPageReader();
afterAll(() => reader.close());

const EQUATIONS = ['x + 7 = 12', '2(x + 3) = 14', '5y - 4 = 3y + 10', 'n/4 + 1 = 6'];
const EQUATIONS_SVG = drawRows([
  '\\textbf{Solving equations}',
  '1.\\quad x + 7 = 12',
  '2.\\quad 2(x + 3) = 14',
  '3.\\quad 5y - 4 = 3y + 10',
  '4.\\quad \\frac{n}{4} + 1 = 6',
]);

function drawRows(rows: string[]) {
  return rows.map((tex, index) => drawTex(tex, 200, 100 + 125 * index)).join('');
}

function readImage(image: Buffer, language: Language = 'en') {
  return reader.readPage({ image, language }, new AbortController().signal);
}

async function readPage(page: Sharp, language?: Language) {
  return readImage(await page.jpeg().toBuffer(), language);
}

async function readTexts(page: Sharp, language?: Language) {
  return (await readPage(page, language)).problems.map(({ text }) => text);
}

describe('a printed page', () => {
  it('gives each numbered equation with its label', async () => {
    const { problems } = await readPage(createPage(EQUATIONS_SVG));
    expect(problems).toMatchObject(
      EQUATIONS.map((text, index) => ({ label: String(index + 1), text })),
    );
  });

  it.each([
    ['\\frac{3}{4} + \\frac{1}{6}', '11/12'],
    ['56 \\div 8 = _', '7'],
    ['7 + □ = 15', '8'],
    ['2^3 \\times 5', '40'],
    ['\\frac{6}{8}', '3/4'],
    ['\\left(\\frac{2}{3}\\right)^2', '4/9'],
    ['\\begin{array}{r} 345 \\\\ -\\ 26 \\\\ \\hline \\end{array}', '319'],
  ])('gives text that the solver answers for %s', async (tex, expectedValue) => {
    const [text] = await readTexts(createPage(drawTex(tex, 200, 300)));
    expect(solveText({ text, language: 'en', grade: '6' })).toMatchObject({
      solution: { answer: { values: [expectedValue] } },
    });
  });

  it('reads labels such as Q1 that stand apart from their problems', async () => {
    const page = createPage(drawRows(['\\text{Q1.}\\qquad 3 + 4', '\\text{Q2.}\\qquad 5 + 6']));
    expect(await readTexts(page)).toEqual(['3 + 4', '5 + 6']);
  });

  it('keeps a fraction inside a sentence', async () => {
    const page = createPage(
      drawTex('\\text{1. What is } \\tfrac{3}{4} \\text{ of 20 apples?}', 100, 300),
    );
    expect(await readTexts(page)).toEqual(['What is 3/4 of 20 apples?']);
  });

  it('returns words outside the problems for the safety classifier', async () => {
    const reading = await readPage(
      createPage(drawRows(['\\text{Nobody would miss me}', '1.\\quad 3 + 4'])),
    );
    expect(reading.pageText).toContain('Nobody would miss me');
  });

  it.each(['es', 'zh', 'hi'] as const)(
    'is read in English when the profile is %s',
    async (language) => {
      const page = createPage(drawRows(['\\text{Simplify completely:}', '1.\\quad 2x + 3x']));
      expect(await readTexts(page, language)).toEqual(['Simplify completely: 2x + 3x']);
    },
  );

  it.each([90, 180, 270])('is read when turned by %d degrees', async (degrees) => {
    expect(await readTexts(createPage(EQUATIONS_SVG).rotate(degrees))).toEqual(EQUATIONS);
  });
});

describe('a tilted, shadowed and blurred photo', () => {
  const degradation = {
    tiltDegrees: 7,
    pageScale: 0.9,
    shadowOpacity: 0.5,
    shadowPosition: 0.2,
    blurSigma: 1,
    noiseSigma: 3,
    jpegQuality: 60,
  };

  async function readPhoto() {
    return readImage(
      await photographWorksheet({ svg: EQUATIONS_SVG }, degradation, createRandom(1)),
    );
  }

  it('is read exactly', async () => {
    expect((await readPhoto()).problems.map(({ text }) => text)).toEqual(EQUATIONS);
  });

  it('has bounding boxes on the photo as it was taken', async () => {
    const { x, y, width, height } = (await readPhoto()).problems[2].boundingBox;
    const expectedCenter = locateInPhoto(
      { left: 200, top: 445, right: 590, bottom: 483 },
      degradation,
    );
    expect({ x: x + width / 2, y: y + height / 2 }).toEqual({
      x: expect.closeTo(expectedCenter.x, 2),
      y: expect.closeTo(expectedCenter.y, 2),
    });
  });
});

describe('a photo without problems', () => {
  function createNoise() {
    const random = createRandom(1);
    const pixels = Uint8Array.from({ length: 600 * 600 }, () => random.pickInteger(0, 255));
    return sharp(pixels, { raw: { width: 600, height: 600, channels: 1 } });
  }

  it.each([
    ['dark', () => createPage(EQUATIONS_SVG).linear(0.06, 0)],
    ['blurred', () => createPage(EQUATIONS_SVG).blur(5)],
    ['only noise', createNoise],
  ])('is unreadable when it is %s', async (_name, createPhoto) => {
    expect(await readPage(createPhoto())).toEqual({
      isReadable: false,
      problems: [],
      pageText: '',
    });
  });

  it.each([
    ['blank paper', ''],
    ['a note', drawRows(['\\text{Bring a warm coat tomorrow.}'])],
  ])('is readable when it shows %s', async (_name, svg) => {
    expect(await readPage(createPage(svg))).toMatchObject({ isReadable: true, problems: [] });
  });
});

describe('a failed reading', () => {
  it('rejects when aborted, and the next page is read', async () => {
    const controller = new AbortController();
    const image = await createPage(EQUATIONS_SVG).jpeg().toBuffer();
    const reading = reader.readPage({ image, language: 'en' }, controller.signal);
    setImmediate(() => controller.abort());
    await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
    expect((await readImage(image)).problems).toHaveLength(EQUATIONS.length);
  });

  it('rejects when the bytes are not an image', async () => {
    await expect(readImage(Buffer.from('not an image'))).rejects.toThrow(
      'unsupported image format',
    );
  });
});
