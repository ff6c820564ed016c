import sharp from 'sharp';
import svgPath from 'svgpath';
import { describe, expect, it } from 'vitest';

import { NotationError } from '../../../src/tutor/notation/notation-error';
import { findTexError, renderNotation } from '../../../src/tutor/notation/render-notation';
import { typesetTex } from '../../../src/tutor/notation/typeset';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { expectNativeSvg, getSize, listElements, listTexts } from '../svg/native-svg';

const tex = String.raw;

const GLYPH_FORMULAS = [
  tex`2x + 6 = 14`,
  tex`x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}`,
  tex`0.\overline{142857} + \overbrace{a + b + c}^{n}`,
  tex`\begin{pmatrix} 1 \\ 2 \\ 3 \\ 4 \\ 5 \end{pmatrix}`,
  tex`\begin{cases} x = 1 \\ y = 2 \\ z = 3 \\ w = 4 \end{cases}`,
  tex`\ce{N2 + 3H2 <=>[heat] 2NH3}`,
  tex`\int_0^1 x^2 \, dx`,
  tex`\cancelto{0}{x} + \cancel{\text{km}}`,
];

async function rasterizeSvg(svg, viewBox) {
  const root = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300" viewBox="${viewBox}">`;
  return sharp(Buffer.from(svg.replace(/^<svg[^>]*>/, root)))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
}

describe('renderNotation', () => {
  it.each([
    ...GLYPH_FORMULAS,
    tex`\left[\begin{array}{c|c} 1 & 2 \\ \hline 3 & 4 \end{array}\right]`,
    tex`\boxed{\ket{\psi}} \in \mathbb{R}`,
    tex`\text{a < b \& área}`,
  ])('uses only native SVG features for %s', (formula) => {
    expectNativeSvg(renderNotation(formula));
  });

  it.each(GLYPH_FORMULAS)('draws the same pixels as MathJax for %s', async (formula) => {
    const svg = renderNotation(formula);
    const [, viewBox] = /viewBox="([^"]*)"/.exec(svg);

    const actual = await rasterizeSvg(svg, viewBox);
    const expected = await rasterizeSvg(liteAdaptor().serializeXML(typesetTex(formula)), viewBox);

    expect(expected.some((alpha) => alpha > 128)).toBe(true);
    expect(actual.filter((alpha, index) => Math.abs(alpha - expected[index]) > 160)).toHaveLength(
      0,
    );
  });

  it('sizes one em as 25 points', () => {
    const getWidth = (length) => getSize(renderNotation(tex`\rule{${length}em}{1em}x`)).width;

    expect(getWidth(3) - getWidth(1)).toBeCloseTo(50, 0);
  });

  it('gives a table rule a stroke width', () => {
    const paths = listElements(
      renderNotation(tex`\begin{array}{c} 1 \\ \hline 2 \end{array}`),
      'path',
    );

    expect(paths.filter((path) => Number(path['stroke-width']) > 0)).toHaveLength(1);
  });

  it('colours only the highlighted term', () => {
    const [plain, highlighted] = listElements(renderNotation(tex`1 + \highlight{2}`), 'path');
    const getStartX = (path) => svgPath(path.d).segments[0][1];

    expect([plain.fill, highlighted.fill]).toEqual(['currentColor', 'var(--highlight)']);
    expect(getStartX(highlighted)).toBeGreaterThan(getStartX(plain));
  });

  it('keeps the spacing of a highlighted operator', () => {
    expect(getSize(renderNotation(tex`14 \highlight{- 6}`))).toEqual(
      getSize(renderNotation('14 - 6')),
    );
  });

  it.each(['sin solución', '平方米', 'क्षेत्रफल का मान'])('leaves "%s" as one text run', (words) => {
    expect(listTexts(renderNotation(tex`x = \text{${words}}`))).toEqual([words]);
  });

  it('breaks a long line to fit a phone', () => {
    const size = getSize(
      renderNotation('3x^4 + 12x^3 - 7x^2 + 19x - 144 = 2x^4 - 9x^3 + 100x - 7'),
    );

    expect(size.width).toBeLessThan(400);
    expect(size.height).toBeGreaterThan(50);
  });

  it('does not break inside the cells of a wide matrix', () => {
    const row = Array(3).fill('1 + 2 + 3 + 4 + 5').join('&');

    expect(getSize(renderNotation(tex`\begin{bmatrix}${row}\end{bmatrix}`)).height).toBeLessThan(
      40,
    );
  });

  it.each([
    tex`\mmlToken{mi}[mathcolor="red",mathbackground="blue",href="link",style="color:red"]{x}`,
    tex`\cancel[mathcolor=red,mathbackground=blue]{x}`,
  ])('drops the links, styles and colours of %s', (formula) => {
    const svg = renderNotation(formula);

    expectNativeSvg(svg);
    expect(svg).not.toMatch(/red|blue|link/);
  });

  it.each([
    ['an unclosed group', tex`\frac{1`],
    ['an unknown command', tex`\unknown`],
    ['a link', tex`\href{link}{x}`],
    ['a link in text', tex`\text{\href{link}{x}}`],
    ['a style', tex`\style{color:red}{x}`],
    ['a colour', tex`\color{red} x`],
    ['a package import', tex`\require{html}`],
    ['a recursive macro', tex`\def\a{\a\a}\a`],
    ['a new command', tex`\newcommand{\a}{x}`],
    ['a redefined operator', tex`\DeclareMathOperator{\sin}{cos}`],
    ['an equation number', tex`x \tag{1}`],
    ['a full-width environment', tex`\begin{multline} a \\ b \end{multline}`],
    ['Devanagari in math mode', 'क्षेत्र = 4'],
    ['a huge space', tex`\hspace{9999em} x`],
    ['excessive length', 'x+'.repeat(2001)],
    ['excessive nesting', '{'.repeat(1990) + '}'.repeat(1990)],
  ])('rejects %s', (_description, formula) => {
    expect(() => renderNotation(formula)).toThrow(NotationError);
  });
});

describe('findTexError', () => {
  it('returns the reason for invalid TeX', () => {
    expect(findTexError(tex`\frac{1`)).toBe('Missing close brace');
  });

  it('returns null for valid TeX after invalid TeX', () => {
    findTexError(tex`\begin{cases} \left( x`);

    expect(findTexError(tex`\frac{17}{19}`)).toBeNull();
  });
});
