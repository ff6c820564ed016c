import type { Expression } from '../../math/expression';
import { tryParseExpression } from '../../math/parse';
import { foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import type { Quantity } from '../units/quantity';
import { IGNORED_MEASURE_PHRASES, MEASURE_PHRASES, SHAPE_PHRASES } from './measure-phrases';
import { extractAngle, findLengths } from './read-quantities';
import { nameLetteredSides, putNamesFirst } from './reword-measures';
import type { Measure, ShapeName } from './shapes';
import { createStoryWordTest } from './story-words';
import { createPhraseScanner } from './vocabulary';

export interface MeasureRequest {
  /** The shapes that the words allow, the most likely first. */
  shapeNames: ShapeName[];
  givens: { measure: Measure; quantity: Quantity }[];
  targets: Measure[];
  /** The approximation of π that the problem prescribes. */
  piValue: Expression | null;
  /** Set when the problem asks to approximate and prescribes neither π nor a precision. */
  isApproximate: boolean;
}

type Tag = keyof typeof SHAPE_PHRASES | Measure | 'quantity' | 'copula';

const scanPhrases = createPhraseScanner<Tag>(
  {
    ...SHAPE_PHRASES,
    ...MEASURE_PHRASES,
    quantity: '#',
    copula: 'is, are, =, equals, measures, es, mide, 是, 为',
  },
  IGNORED_MEASURE_PHRASES,
);

const PI_VALUE = String.raw`(3[.,]14\d*|\(?22/7\)?)`;
const PI_REQUEST = new RegExp(
  String.raw`(?:(?:use|using|take|taking|usa|usando|toma) )?(?:(?:π|pi|圆周率) ?(?:=|≈|as|como|取) ?${PI_VALUE}(?: लीजिए| लें)?|${PI_VALUE} (?:for|as|para) ?(?:π|pi))`,
  'i',
);
/** These may lack a face, so their surface area is not that of the solid. */
const OPEN_CONTAINER = /pool|pond|tank|room|silo|tent|dish/i;
/** These are rectangular when they measure "12 ft by 18 ft". */
const RECTANGULAR_THING =
  /\b(?:room|floor|garden|field|lot|plot|patio|lawn|rug|carpet|table|poster|picture|painting|window|door|tile|suitcase|crate)\b/i;
const SIDE_COUNT = /\b(?:[123]|each|all) (?=(?:equal )?(?:sides?|legs?)\b)|\b1 of (?=the|its)/gi;
const GENERIC_UNIT = /(?<=#) (?:square |cubic )?units?\b/g;
const APPROXIMATION = /\b(?:approximate(?:ly)?|aproxima(?:d[oa])?)\b|近似|लगभग/i;
const FRACTION_REMARK = /if measurements are given in fractions, leave answers in fraction form/i;
const FORMULA_HINT = /\([AVPC] ?= ?(?:\(\d\/\d\)|\d)?(?:[bhlwrsdπ+ ]|\^\d|2)+\)/;
const EQUAL_LEGS =
  /(?:2 )?(?:legs of a right triangle both|equal legs of an isosceles right triangle) measure (\S+ [a-z]+)/i;
const HYPHENATED_DIMENSIONS = /([\d.]+)-by-([\d.]+)-([a-z]+)/;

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

function getShapeNames(tags: Tag[], text: string, isInDegrees: boolean): ShapeName[] {
  const names = [...new Set(tags.filter((tag): tag is Tag & ShapeName => tag in SHAPE_PHRASES))];
  if (tags.includes('sectorInDegrees') || tags.includes('arcLength')) {
    const hasOtherShape = names.some((name) => name !== 'circle' && name !== 'sectorInDegrees');
    // "The area of the circle" beside an arc is not that of the sector.
    const isSectorMeant =
      tags.includes('sectorInDegrees') || !(tags.includes('area') || tags.includes('perimeter'));
    if (hasOtherShape || !isSectorMeant || /(?:area|perimeter) of (?:the|a) circle/i.test(text))
      return [];
    return [isInDegrees ? 'sectorInDegrees' : 'sectorInRadians'];
  }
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
  const dimensionCount = /#\.?(?: by #\.?)+/.exec(text)?.[0].split('by').length;
  if (dimensionCount && RECTANGULAR_THING.test(text))
    return [dimensionCount === 2 ? 'rectangle' : 'cuboid'];
  return tags.includes('circumference') ? ['circle'] : [];
}

/** Reads a text that names one shape, some of its measures, and the measures to find. Returns null for any other word. */
export function readMeasureRequest(sourceText: string): MeasureRequest | null {
  const { remainder, decimalPlaces } = extractRoundingRequest(foldAccents(sourceText));
  const piRequest = PI_REQUEST.exec(remainder);
  const angle = extractAngle(
    remainder
      .replace(FRACTION_REMARK, '')
      .replace(FORMULA_HINT, '')
      .replace(EQUAL_LEGS, 'right triangle with legs $1 and $1')
      .replace(HYPHENATED_DIMENSIONS, '$1 $3 by $2 $3')
      .replace(APPROXIMATION, '')
      .replace(PI_REQUEST, ' '),
  );
  const text = nameLetteredSides(angle.text)
    .replace(SIDE_COUNT, '')
    .replace(/\bb_?[12] ?=/g, 'base')
    .replace(/\b([bdhlrsw])=/g, '$1 = ');
  if (text.includes('#')) return null;
  const quantities = findLengths(text);
  const marked = quantities.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}#${result.slice(end)}`,
    text,
  );
  const tags = scanPhrases(
    putNamesFirst(marked.toLowerCase().replace(GENERIC_UNIT, '')),
    createStoryWordTest(marked.toLowerCase()),
  );
  const binding = tags && bindQuantities(tags, quantities, text.includes('वाल'));
  if (!tags || !binding) return null;
  return {
    givens: [...binding.givens, ...angle.givens],
    targets: binding.targets,
    shapeNames: getShapeNames(tags, marked, angle.isInDegrees),
    isApproximate: APPROXIMATION.test(remainder) && !piRequest && decimalPlaces === null,
    piValue:
      piRequest && tryParseExpression((piRequest[1] ?? piRequest[2] ?? '').replace(',', '.')),
  };
}
