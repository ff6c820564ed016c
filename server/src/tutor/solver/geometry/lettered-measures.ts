const PYTHAGOREAN_CUE = /pythagor|right triangle|hypotenuse/i;

/** In a² + b² = c² the legs are a and b, and the hypotenuse is c. */
export function nameLetteredSides(text: string): string {
  const givenLetters = [...text.matchAll(/\b([abc]) ?= ?\d/g)].map(([, letter]) => letter);
  if (new Set(givenLetters).size === 3 && !PYTHAGOREAN_CUE.test(text)) {
    return text.replace(/\b[abc] ?=/g, /\bsides?\b/.test(text) ? '' : 'side ');
  }
  if (!PYTHAGOREAN_CUE.test(text) || new Set(givenLetters).size !== 2) return text;
  const missingLetter = ['a', 'b', 'c'].find((letter) => !givenLetters.includes(letter));
  return text
    .replace(
      /(?:if )?c is the (?:(?:measure|length) of the )?hypotenuse(?: of a right triangle)?/i,
      'right triangle',
    )
    .replace(new RegExp(`,? ${missingLetter} ?= ?[?_]`), '')
    .replace(/\b(?:legs? )?[ab] ?=/g, 'leg ')
    .replace(/\b(?:hypotenuse )?c ?=/, 'hypotenuse ')
    .replace(
      new RegExp(
        `(?:missing|unknown|third) (?:side length|side|length|measure)|(?<=[Ff]ind )${missingLetter}\\b`,
      ),
      missingLetter === 'c' ? 'hypotenuse' : 'leg',
    );
}

const RIGHT_ANGLE_VERTEX =
  /,? ?(?:which is |is |with (?:a |the |its )?|has (?:a |its )?)?(?:right[- ]angled? at ([A-Z])\b|(?:m?∠ ?|angle )([A-Z]) ?(?:=|is) ?(?:90°|a right angle))/;
const TRIANGLE_NAME = /(?:△ ?|(?<=[Tt]riangle ))([A-Z]{3})\b|\b([A-Z]{3}) is (?=an? )/;

/** In a triangle PQR with its right angle at P, PQ and PR are the legs and QR is the hypotenuse. */
export function nameRightTriangleSides(text: string): string {
  const vertex = RIGHT_ANGLE_VERTEX.exec(text)?.slice(1).find(Boolean);
  const name = TRIANGLE_NAME.exec(text)?.slice(1).find(Boolean);
  if (!vertex || !name?.includes(vertex)) return text;
  const side = new RegExp(String.raw`\b([${name}])(?!\1)[${name}]\b`, 'g');
  const sides = (text.match(side) ?? []).map((letters) => [...letters].sort().join(''));
  if (new Set(sides).size < sides.length) return text;
  return `right triangle ${text.replace(RIGHT_ANGLE_VERTEX, '').replace(TRIANGLE_NAME, '')}`.replace(
    side,
    (letters) => (letters.includes(vertex) ? 'leg' : 'hypotenuse'),
  );
}

const SYMBOL_MEASURES: Record<string, string> = {
  SA: 'surface area',
  V: 'volume',
  A: 'area',
  P: 'perimeter',
  C: 'circumference',
};

/** Writes "V = 20" as "volume = 20". In a triangle, A and C may be angles. */
export function nameMeasureSymbols(text: string): string {
  if (/angle\b(?<!rectangle)|∠/i.test(text)) return text;
  return text.replace(
    /\b(SA|[VAPC])(?= ?= ?\d)/g,
    (symbol) => `${SYMBOL_MEASURES[symbol] ?? symbol} `,
  );
}
