/** A quadrant from 1 to 4, with the lowercase name of its angle when the text states one. */
export interface GivenQuadrant {
  quadrant: number;
  angleName?: string;
}

const QUADRANT_NAMES = [
  'i|1|first|primer|一|पहले',
  'ii|2|second|segundo|二|दूसरे',
  'iii|3|third|tercer|三|तीसरे',
  'iv|4|fourth|cuarto|四|चौथे',
];
const QUADRANT_NAME = `(${QUADRANT_NAMES.join('|')})`;
const NUMBER_AFTER_NOUN = String.raw`\b(?:[qc]uadrante? |Q)${QUADRANT_NAME}\b`;
const NUMBER_BEFORE_NOUN = `(?:\\b|第|(?<= ))${QUADRANT_NAME}(?:st|nd|rd|th)?(?: [qc]uadrante?|象限| चतुर्थांश)`;
const ACUTE_OR_OBTUSE = `\\b(acute|agudo|obtuse|obtuso)\\b|(锐角|न्यून|钝角)`;
export const QUADRANT = new RegExp(
  [NUMBER_AFTER_NOUN, NUMBER_BEFORE_NOUN, ACUTE_OR_OBTUSE].join('|'),
  'gi',
);
const PRECEDING_NAME =
  /(?<![a-z])([a-zθαβ]) (?:(?:is|lies|terminates|in|an?|the|es|está|en|el|∈) )+$/i;
const FOLLOWING_NAME = /^ (?:angle )?([a-xθαβ])(?![a-z])/i;

function getQuadrantNumber([, ...captures]: RegExpExecArray): number {
  const word = captures.find(Boolean)?.toLowerCase() ?? '';
  const index = QUADRANT_NAMES.findIndex((names) => names.split('|').includes(word));
  return index >= 0 ? index + 1 : Number(/^ob|钝/.test(word)) + 1;
}

/** Reads each of "A is in quadrant II", "the acute angle B" and "in QIII" in `text`. */
export function readQuadrants(text: string): GivenQuadrant[] {
  return [...text.matchAll(QUADRANT)].map((match) => {
    const name =
      PRECEDING_NAME.exec(text.slice(0, match.index)) ??
      FOLLOWING_NAME.exec(text.slice(match.index + match[0].length));
    return { quadrant: getQuadrantNumber(match), angleName: name?.[1]?.toLowerCase() };
  });
}

/** Returns the quadrant of each of `angleNames`. Quadrants without a name are assigned in order. */
export function assignQuadrants(
  quadrants: GivenQuadrant[],
  angleNames: string[],
): (number | undefined)[] {
  const names = angleNames.map((name) => name.toLowerCase());
  const unnamed = quadrants.filter(({ angleName = '' }) => !names.includes(angleName));
  return names.map(
    (name) => (quadrants.find(({ angleName }) => angleName === name) ?? unnamed.shift())?.quadrant,
  );
}
