/** Each canonical string with the characters that stand for it. */
const CHARACTER_VARIANTS: Record<string, string> = {
  '-': '‐‑‒–—―−⁃﹣﹘ー➖',
  '+': '➕﹢',
  '×': '✕✖⨯╳',
  '÷': '➗',
  '*': '∗﹡',
  '·': '⋅∙•・',
  '/': '∕',
  '=': '﹦',
  '≤': '≦⩽',
  '≥': '≧⩾',
  '≈': '≃≒',
  '|': '∣│',
  ':': '∶',
  '^': 'ˆ',
  '°': '˚',
  '°C': '℃',
  '°F': '℉',
  "'": '′’‘´',
  "''": '″',
  "'''": '‴',
  '⟨': '\u2329\u3008',
  '⟩': '\u232a\u3009',
  '"': '“”',
  '[': '【',
  ']': '】',
  ', ': '，',
  '. ': '。।॥',
  '...': '…⋯',
  '->': '→⟶➔➜⇌⇄',
  _: '□☐▢◻⬜■',
  μ: 'µ',
  Δ: '∆',
  '\n': '\u2028\u2029\u0085',
  '': '¿¡',
};

const CANONICAL_STRINGS = new Map(
  Object.entries(CHARACTER_VARIANTS).flatMap(([canonical, variants]) =>
    [...variants].map((variant) => [variant, canonical] as const),
  ),
);

const NON_ASCII_CHARACTER = /\P{ASCII}/gu;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/gu;
/** Full-width forms, mathematical alphanumerics and squared unit symbols such as ㎝. */
const COMPATIBILITY_CHARACTER = /[\uff01-\uff5e\u{1d400}-\u{1d7ff}\u3380-\u33dfℎℓ]/u;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

function getCanonicalString(character: string): string {
  const canonical = CANONICAL_STRINGS.get(character);
  if (canonical !== undefined) return canonical;
  if (DEVANAGARI_DIGITS.includes(character)) return String(DEVANAGARI_DIGITS.indexOf(character));
  if (character === '㎡') return 'm²';
  if (character === '㎥') return 'm³';
  return COMPATIBILITY_CHARACTER.test(character) ? character.normalize('NFKC') : character;
}

/** Replaces look-alike, full-width and Devanagari characters and removes invisible ones. */
export function normalizeCharacters(text: string): string {
  const unixText = text.replace(/\r\n?/g, '\n');
  if (unixText.search(NON_ASCII_CHARACTER) === -1) return unixText;

  const visibleText = unixText
    .normalize('NFC')
    .replace(/\u2062/g, '*')
    .replace(INVISIBLE_CHARACTER, '');
  return (
    visibleText
      // A full-width label takes no space after it, but label removal requires one.
      .replace(/^\s*（\d{1,2}）(?!（)/, '$& ')
      .replace(/(?<=\d)[\u2009\u202f](?=\d{3}(?![\d/⁄]))/g, '')
      .replace(/(?<=\d)。(?=\d+(?![\d\u4e00-\u9fff]))/g, '.')
      .replace(/(?<=\d ?)º/g, '°')
      .replace(NON_ASCII_CHARACTER, getCanonicalString)
  );
}
