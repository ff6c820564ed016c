const DEFAULT_WIDTH = 0.58;

/** Approximate advance widths in em of the system sans-serif fonts. The first match applies. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[\p{Script=Han}\u3000-\u303F\uFF00-\uFF60]/u, 1],
  [/\u094D/, -0.25], // The virama joins two Devanagari consonants into a narrower conjunct.
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/\p{Mc}/u, 0.28],
  [/\p{Script=Devanagari}/u, 0.62],
  [/[\s.,:;'!|iíjl()[\]]/, 0.29],
  [/[/°frtI²³¹\u2070-\u209F]/u, 0.4],
  [/[mwMW%→\p{No}]/u, 0.9],
  [/[\p{Lu}]/u, 0.7],
];

/** The server cannot measure the phone's fonts, so layout uses this estimate. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
  }
  return Math.max(width, 0) * fontSize;
}
