import { getHeight, getWidth } from '../box';
import type { Glyph } from '../layout/items';
import type { Run } from '../layout/notation';

// prettier-ignore
const TALL_CORRECTIONS: Record<string, string> = {
  O: '0', o: '0', l: '1', I: '1', i: '1', S: '5', s: '5', Z: '2', z: '2', g: '9', q: '9', X: 'x', Y: 'y', P: 'p',
};
const SHORT_CORRECTIONS: Record<string, string> = { '2': 'z', '5': 's', '0': 'o', '9': 'g' };

function correctCharacter(
  character: string,
  glyph: Glyph,
  { baselineY, digitHeight }: Run,
): string {
  const isDotted = glyph.components.length > 1 && character === 'i';
  if (isDotted) return character;
  if (baselineY - glyph.top > 0.88 * digitHeight) return TALL_CORRECTIONS[character] ?? character;
  const lowercase = SHORT_CORRECTIONS[character] ?? character.toLowerCase();
  // Tesseract reads TeX's italic x as z, which is narrower.
  return lowercase === 'z' && getWidth(glyph) > 0.97 * getHeight(glyph) ? 'x' : lowercase;
}

/** Corrects characters that differ mainly in size, from the boxes of their glyphs. */
export function correctCharacters(text: string, run: Run): string {
  const { glyphs } = run;
  // Tesseract writes both cases when it cannot choose one: "Xx".
  const characters = text.length > glyphs.length ? text.replace(/([a-z])\1/gi, '$1') : text;
  if (/^T[l1I\d]?[a-np-z]?$/.test(text)) return correctCharacters(text.replace('T', '7'), run);
  if (characters.length !== glyphs.length || /[a-z]{3}/i.test(characters)) return text;
  return glyphs
    .map((glyph, index) => correctCharacter(characters.charAt(index), glyph, run))
    .join('');
}
