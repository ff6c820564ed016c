import { createConstant, createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { tryParseExpression } from '../../math/parse';
import { foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import { findQuantities, type Quantity, type QuantityMatch } from '../units/quantity';
import { readUnitAt } from '../units/read-unit';
import { IGNORED_MEASURE_PHRASES, MEASURE_PHRASES, SHAPE_PHRASES } from './measure-phrases';
import type { Measure, ShapeName } from './shapes';
import { createPhraseScanner } from './vocabulary';

export interface MeasureRequest {
  /** The shapes that the words allow, the most likely first. */
  shapeNames: ShapeName[];
  givens: { measure: Measure; quantity: Quantity }[];
  targets: Measure[];
  /** The approximation of π that the problem prescribes. */
  piValue: Expression | null;
}

type Tag = ShapeName | Measure | 'quantity' | 'copula';

const scanPhrases = createPhraseScanner<Tag>(
  {
    ...SHAPE_PHRASES,
    ...MEASURE_PHRASES,
    quantity: '#',
    copula: 'is, are, =, equals, measures, es, mide, 是, 为',
  },
  IGNORED_MEASURE_PHRASES,
);

const PI_VALUE = String.raw`(3\.14\d*|22/7)`;
const PI_REQUEST = new RegExp(
  String.raw`(?:(?:use|using|take|taking|usa|usando|toma) )?(?:(?:π|pi|圆周率) ?(?:=|≈|as|como|取) ?${PI_VALUE}(?: लीजिए| लें)?|${PI_VALUE} (?:for|as|para) (?:π|pi))`,
  'i',
);
/** These may lack a face, so their surface area is not that of the solid. */
const OPEN_CONTAINER = /pool|pond|tank|room|silo|tent|dish/i;
const SIDE_COUNT = /\b(?:[123]|each|all) (?=(?:equal )?(?:sides?|legs?)\b)|\b1 of (?=the|its)/gi;
const GENERIC_UNIT = /(?<=#) (?:square |cubic )?units?\b/g;
const PYTHAGOREAN_CUE = /pythagor|right triangle/i;
const LINEAR_MEASURE = 'side|edge|leg|hypotenuse|base|diagonal|radius|diameter';
const ADJECTIVE_MEASURES: Record<string, string> = {
  long: 'length',
  wide: 'width',
  high: 'height',
  tall: 'height',
  deep: 'height',
  across: 'diameter',
};

/** In a² + b² = c² the legs are a and b, and the hypotenuse is c. */
function nameLetteredSides(text: string): string {
  const givenLetters = [...text.matchAll(/\b([abc]) ?= ?\d/g)].map(([, letter]) => letter);
  if (!PYTHAGOREAN_CUE.test(text) || new Set(givenLetters).size !== 2) return text;
  const missingLetter = ['a', 'b', 'c'].find((letter) => !givenLetters.includes(letter));
  return text
    .replace(/\b(?:legs? )?[ab] ?=/g, 'leg')
    .replace(/\b(?:hypotenuse )?c ?=/, 'hypotenuse')
    .replace(
      new RegExp(`missing (?:side length|side|length)|(?<=[Ff]ind )${missingLetter}\\b`),
      missingLetter === 'c' ? 'hypotenuse' : 'leg',
    );
}

/** Rewrites the other ways to attach a name to a number, marked "#", into "name #". */
function putNamesFirst(text: string): string {
  return text
    .replace(/with the given (radius|diameter|side) ?[.:][ .]*(?=#)/, '$1 ')
    .replace(
      /with (?:the )?given (?:radius and height|dimensions|radius|circumference)(?= ?[.:])/,
      '',
    )
    .replace(
      new RegExp(
        `lengths? of (?=(?:(?:the|each|its|an?|one|of|other|third|missing) )*(?:${LINEAR_MEASURE}))`,
        'g',
      ),
      '',
    )
    .replace(new RegExp(`(${LINEAR_MEASURE})(s?) (?:(?:of|with|has|have) )?lengths?`, 'g'), '$1$2')
    .replace(new RegExp(`how long (?=(?:is|are) .*(?:${LINEAR_MEASURE}))`), '')
    .replace(/\b(?:(leg) [ab]|(hypotenuse) c)(?= (?:is|measures) #)/g, '$1$2')
    .replace(/(直角边|斜边|对角线|底边|母线)的?长度?/g, '$1')
    .replace(new RegExp(`((?:${LINEAR_MEASURE})s? (?:is |are |of )?#) long`, 'g'), '$1')
    .replace(
      new RegExp(
        `(?<=\\ban? )#\\.? (${LINEAR_MEASURE})|#\\.? (${LINEAR_MEASURE})(?= (?:circle|sphere|square|cube))`,
        'g',
      ),
      '$1$2 #',
    )
    .replace(/#\.? (?:on|per) (?:each |a )?(side|edge)/g, '$1 #')
    .replace(
      /#\.? (long|wide|high|tall|deep|across)/g,
      (_match, word: string) => `${ADJECTIVE_MEASURES[word] ?? word} #`,
    )
    .replace(
      /# (?:de|in) (largo|ancho|alto|altura|radio|diametro|lado|base|arista|length|width|height|diameter)/g,
      '$1 #',
    )
    .replace(/#\.?(?: ?(?:by|x|×|por) ?#\.?)+/g, 'dimensions $&')
    .replace(/(?<=#\.?) ?(?:x|×) ?(?=#)/g, ' ');
}

/** Gives each quantity the name before it, or, in Hindi word order, the name after it. Other names are asked for. */
function bindQuantities(
  tags: Tag[],
  quantities: Quantity[],
  isNameAfter: boolean,
): Pick<MeasureRequest, 'givens' | 'targets'> | null {
  // In "perimeter of a square of 5 cm" the number is not the perimeter.
  const followsShape = (tag: Tag, index: number): boolean =>
    tag === 'quantity' && (tags[index - 1] ?? '') in SHAPE_PHRASES;
  if (!isNameAfter && tags.some(followsShape)) return null;
  const sequence = tags.filter((tag) => tag !== 'copula' && !(tag in SHAPE_PHRASES)) as (
    Measure | 'quantity'
  )[];

  const usedIndexes = new Set<number>();
  const givens: MeasureRequest['givens'] = [];
  for (const [index, tag] of sequence.entries()) {
    if (tag !== 'quantity') continue;
    const nameIndex = isNameAfter
      ? index + 1
      : sequence.findLastIndex((other, otherIndex) => otherIndex < index && other !== 'quantity');
    const [measure, quantity] = [sequence[nameIndex], quantities[givens.length]];
    if (!measure || measure === 'quantity' || !quantity) return null;
    usedIndexes.add(nameIndex);
    givens.push({ measure, quantity });
  }
  const targets = sequence.filter(
    (tag, index): tag is Measure => tag !== 'quantity' && !usedIndexes.has(index),
  );
  return { givens, targets: [...new Set(targets)] };
}

/** Extends a number that is followed by π, as in "25π cm²". `value` stays that of the number. */
function includePi(quantity: QuantityMatch, text: string): QuantityMatch {
  const piText =
    quantity.unit.length === 0 ? /^ ?(?:π|pi\b) ?/.exec(text.slice(quantity.end))?.[0] : undefined;
  if (!piText) return quantity;
  const piEnd = quantity.end + piText.length;
  const { unit, end } = readUnitAt(text, piEnd) ?? { unit: [], end: piEnd };
  return { ...quantity, node: createProduct([quantity.node, createConstant('pi')]), unit, end };
}

function getShapeNames(tags: Tag[], text: string): ShapeName[] {
  const names = [...new Set(tags.filter((tag): tag is ShapeName => tag in SHAPE_PHRASES))];
  const specificNames = names.some((name) => name.endsWith('Triangle'))
    ? names.filter((name) => name !== 'triangle')
    : names;
  const [name = null, ...otherNames] = specificNames;
  if (otherNames.length > 0) return [];
  if ((name ?? 'triangle') === 'triangle' && tags.includes('hypotenuse')) return ['rightTriangle'];
  // Two sides of a right triangle are its legs only when the hypotenuse is named apart from them.
  if (name === 'rightTriangle' && tags.includes('side') && !tags.includes('hypotenuse')) return [];
  // A triangle has a different height for each side.
  if (name === 'triangle' && tags.includes('side') && tags.includes('height')) return [];
  if (tags.includes('surfaceArea') && OPEN_CONTAINER.test(text)) return [];
  if (name === 'rectangle' && text.includes('rectangular')) return ['rectangle', 'cuboid'];
  if (name) return [name];
  return tags.includes('circumference') ? ['circle'] : [];
}

/** Reads a text that names one shape, some of its measures, and the measures to find. Returns null for any other word. */
export function readMeasureRequest(sourceText: string): MeasureRequest | null {
  const { remainder } = extractRoundingRequest(foldAccents(sourceText));
  const piRequest = PI_REQUEST.exec(remainder);
  // "Approximate" has one answer only when the problem prescribes the value of π.
  const request = piRequest ? remainder.replace(/\bapproximate\b/i, '') : remainder;
  const text = nameLetteredSides(request).replace(PI_REQUEST, ' ').replace(SIDE_COUNT, '');
  if (text.includes('#')) return null;
  const quantities = findQuantities(text).map((quantity) => includePi(quantity, text));
  const marked = quantities.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}#${result.slice(end)}`,
    text,
  );
  const tags = scanPhrases(putNamesFirst(marked.toLowerCase().replace(GENERIC_UNIT, '')));
  const binding = tags && bindQuantities(tags, quantities, text.includes('वाल'));
  if (!tags || !binding) return null;
  return {
    ...binding,
    shapeNames: getShapeNames(tags, marked),
    piValue: piRequest && tryParseExpression(piRequest[1] ?? piRequest[2] ?? ''),
  };
}
