import { describe, expect, it } from 'vitest';

import { parseRow } from '../../../src/tutor/ocr/layout/notation';
import { formatNodes } from '../../../src/tutor/ocr/recognition/format-notation';
import { DIGIT_HEIGHT, drawTex, findDrawnLines } from './drawn-pages';

/** Runs the layout analysis without Tesseract. Each glyph that it would read is written as 0. */
async function describeLayout(svg: string) {
  const lines = await findDrawnLines(svg);
  return lines.map((items) =>
    formatNodes(parseRow(items, DIGIT_HEIGHT), (run) => '0'.repeat(run.glyphs.length)),
  );
}

function describeTex(tex: string) {
  return describeLayout(drawTex(tex, 100, 200));
}

describe('signs', () => {
  it.each([
    ['+', '+'],
    ['-', '-'],
    ['\\div', '÷'],
    ['\\times', '×'],
    ['\\cdot', '·'],
    ['=', '='],
    ['<', '<'],
    ['>', '>'],
    ['\\le', '≤'],
    ['\\ge', '≥'],
    ['\\ne', '≠'],
  ])('identifies %s', async (tex, sign) => {
    expect(await describeTex(`56 ${tex} 8`)).toEqual([`00 ${sign} 0`]);
  });

  it.each([
    ['a decimal point', '3.25', '0.00'],
    ['a thousands comma', '1{,}250', '0,000'],
    ['brackets', '2[3 + (4 - 5)]', '0[0 + (0 - 0)]'],
    ['absolute value bars', '|5 - 3|', '|0 - 0|'],
    ['a negative sign', '-3 + (-4)', '-0 + (-0)'],
    ['pi', '2\\pi', '0π'],
    ['an underlined blank', '7 + _ = 15', '0 + _ = 00'],
    ['a box', '7 + □ = 15', '0 + _ = 00'],
  ])('identifies %s', async (_name, tex, expected) => {
    expect(await describeTex(tex)).toEqual([expected]);
  });
});

describe('structures', () => {
  it.each([
    ['fractions', '\\frac{3}{4} + \\frac{1}{16}', '0/0 + 0/00'],
    ['a mixed number', '2\\frac{1}{2}', '0 0/0'],
    ['a sum in a numerator', '\\frac{x + 1}{2}', '(0 + 0)/0'],
    ['a fraction of fractions', '\\frac{\\frac{1}{2}}{\\frac{3}{4}}', '(0/0)/(0/0)'],
    ['a box in a numerator', '\\frac{□}{12}', '_/00'],
    ['an exponent', 'x^2 + 5', '0^0 + 0'],
    ['a negative exponent', '10^{-4}', '00^(-0)'],
    ['a sum in an exponent', '2^{x + 1}', '0^(0 + 0)'],
    ['the exponent of a tall bracket', '\\left(\\frac{2}{3}\\right)^2', '(0/0)^0'],
    ['the extent of a radical', '\\sqrt{x + 5} + 3', '√(0 + 0) + 0'],
    ['the index of a radical', '\\sqrt[3]{27}', 'root(00, 0)'],
    ['a long division', '7\\,\\overline{\\smash{)}\\,343}', '000 ÷ 0'],
    [
      'a column sum',
      '\\begin{array}{r} 12 \\\\ 345 \\\\ +\\ 6 \\\\ \\hline \\end{array}',
      '00 + 000 + 0',
    ],
    [
      'a column product',
      '\\begin{array}{r} 345 \\\\ \\times\\ 26 \\\\ \\hline \\end{array}',
      '000 × 00',
    ],
  ])('finds %s', async (_name, tex, expected) => {
    expect(await describeTex(tex)).toEqual([expected]);
  });

  it('separates a bar from a numerator that touches it', async () => {
    const svg = `${drawTex('y', 105, 190)}<rect x="98" y="197" width="36" height="2"/>${drawTex('9', 105, 236)}`;
    expect(await describeLayout(svg)).toEqual(['0/0']);
  });

  it('does not take a minus sign between close lines for a fraction bar', async () => {
    const svg =
      drawTex('12345', 100, 100) + drawTex('8 - 5', 100, 146) + drawTex('67890', 100, 192);
    expect(await describeLayout(svg)).toEqual(['00000', '0 - 0', '00000']);
  });
});

describe('lines', () => {
  it('ends a line at the gap between columns', async () => {
    const svg = drawTex('3 + 4 =', 100, 200) + drawTex('5 + 6 =', 350, 200);
    expect(await describeLayout(svg)).toEqual(['0 + 0 =', '0 + 0 =']);
  });

  it('keeps a widely spaced sum on one line', async () => {
    expect(await describeTex('3 \\quad + \\quad 4')).toEqual(['0 + 0']);
  });

  it('keeps a minus sign that stands apart from an exponent on the line', async () => {
    expect(await describeTex('x^2 \\;\\; - 6')).toEqual(['0^0 - 0']);
  });

  it('drops a small frame around a problem', async () => {
    const frame =
      '<rect x="80" y="150" width="200" height="75" fill="none" stroke="black" stroke-width="2"/>';
    expect(await describeLayout(frame + drawTex('3 + 4', 100, 200))).toEqual(['0 + 0']);
  });

  it('turns a circled number into a label', async () => {
    const circle = '<circle cx="110" cy="186" r="25" fill="none" stroke="black" stroke-width="2"/>';
    expect(await describeLayout(circle + drawTex('2 \\quad 3 + 4', 100, 200))).toEqual([
      '0) 0 + 0',
    ]);
  });
});

describe('broken and touching characters', () => {
  it('joins the bowl of a b to its stem', async () => {
    const stem = '<rect x="100" y="172" width="5" height="28"/>';
    const bowl = '<path d="M106 183h12v15h-12" fill="none" stroke="black" stroke-width="4"/>';
    expect(await describeLayout(stem + bowl)).toEqual(['0']);
  });

  it('does not take the detached bar of a 7 for a minus sign', async () => {
    const bar = '<rect x="100" y="172" width="13" height="4"/>';
    const stroke = '<path d="M116 172h4l-6 28h-4z"/>';
    const [items] = await findDrawnLines(bar + stroke);
    expect(items.map((item) => item.kind)).toEqual(['glyph']);
  });

  it('separates an exponent from the letter that it touches', async () => {
    const bridge = '<rect x="120" y="182" width="8" height="2"/>';
    expect(await describeLayout(drawTex('x^2 + 5', 100, 200) + bridge)).toEqual(['0^0 + 0']);
  });

  it('separates a minus sign from the digit that it touches', async () => {
    const minusSign = '<rect x="84" y="187" width="22" height="3"/>';
    expect(await describeLayout(minusSign + drawTex('6', 100, 200))).toEqual(['-0']);
  });
});
