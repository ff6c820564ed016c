import type { Run } from '../layout/notation';

const DIGIT_LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
  S: '5',
  s: '5',
  Z: '2',
  z: '2',
  g: '9',
  q: '9',
};
const LOWERCASE_LOOKALIKES: Record<string, string> = { '2': 'z', '5': 's', '0': 'o', '9': 'g' };

/** Corrects characters that differ only in size, from the height of their glyphs. */
export function correctCharacters(text: string, { glyphs, baselineY, digitHeight }: Run): string {
  // Tesseract writes both cases when it cannot choose one: "Xx".
  const characters = [...(text.length > glyphs.length ? text.replace(/([a-z])\1/gi, '$1') : text)];
  if (/[a-z]{3}/i.test(text) && text.length > 2 && glyphs.length > 2) return text;
  if (characters.length !== glyphs.length) return text;
  return characters
    .map((character, index) => {
      const isTall = baselineY - (glyphs[index]?.top ?? 0) > 0.88 * digitHeight;
      if (isTall)
        return (
          DIGIT_LOOKALIKES[character] ?? character.replace(/[XY]/, (letter) => letter.toLowerCase())
        );
      return LOWERCASE_LOOKALIKES[character] ?? character.toLowerCase();
    })
    .join('');
}
