import { getCenterX, getCenterY, getHeight, getWidth } from '../box';
import { findHoles } from '../layout/holes';
import type { Glyph } from '../layout/items';
import type { Run } from '../layout/notation';
import { hasInkNear } from '../layout/shapes';

// prettier-ignore
const TALL_CORRECTIONS: Record<string, string> = {
  O: '0', o: '0', l: '1', I: '1', i: '1', S: '5', s: '5', Z: '2', z: '2', g: '9', q: '9', X: 'x', Y: 'y', P: 'p',
};
const SHORT_CORRECTIONS: Record<string, string> = { '2': 'z', '5': 's', '0': 'o', '9': 'g' };

/** 0, 6 and 9 differ in where their one hole is. */
function correctLoopedDigit(digit: string, glyph: Glyph): string {
  const [hole, ...otherHoles] = '069'.includes(digit) ? findHoles(glyph) : [];
  if (!hole || otherHoles.length > 0 || getWidth(glyph) > getHeight(glyph)) return digit;
  if (getHeight(hole) > 0.62 * getHeight(glyph)) return '0';
  const position = getCenterY(hole) / getHeight(glyph);
  if (position < 0.42) return '9';
  return position > 0.58 ? '6' : digit;
}

/** Tesseract reads TeX's italic x as a, c or z. It is wider than z, and inked in the middle. */
function isItalicX(glyph: Glyph): boolean {
  return (
    getWidth(glyph) > 0.97 * getHeight(glyph) &&
    glyph.components.some((part) => hasInkNear(part, getCenterX(glyph), getCenterY(glyph), 1)) &&
    findHoles(glyph).length === 0
  );
}

function isTall(glyph: Glyph, { baselineY, digitHeight }: Run): boolean {
  return baselineY - glyph.top > 0.88 * digitHeight;
}

function correctCharacter(character: string, glyph: Glyph, run: Run): string {
  const isDotted = glyph.components.length > 1 && character === 'i';
  if (isDotted) return character;
  if (isTall(glyph, run))
    return correctLoopedDigit(TALL_CORRECTIONS[character] ?? character, glyph);
  const lowercase = SHORT_CORRECTIONS[character] ?? character.toLowerCase();
  return 'acz'.includes(lowercase) && isItalicX(glyph) ? 'x' : lowercase;
}

/** Corrects characters that Tesseract confuses, from the size and shape of their glyphs. */
export function correctCharacters(text: string, run: Run): string {
  const { glyphs } = run;
  const [, name, argument] = /^(sin|cos|tan|[l1I]og|[l1I]n)(.?)$/.exec(text) ?? [];
  if (name) {
    const lastGlyph = glyphs.at(-1);
    return (
      name.replace(/^[1I]/, 'l') +
      (argument && lastGlyph ? correctCharacter(argument, lastGlyph, run) : '')
    );
  }
  // Tesseract writes two lookalikes when it cannot choose one: "Xx", "1l".
  const characters =
    text.length > glyphs.length ? text.replace(/([a-z])\1|(1)[lI]|[lI](1)/gi, '$1$2$3') : text;
  if (/^T[l1I\d]?[a-np-z]?$/.test(text)) return correctCharacters(text.replace('T', '7'), run);
  if (characters.length !== glyphs.length || /[a-z]{3}/i.test(characters)) return text;
  return glyphs
    .map((glyph, index) => correctCharacter(characters.charAt(index), glyph, run))
    .join('');
}
