import type { Expression } from '../../math/expression';
import { tryParseExpression } from '../../math/parse';
import { foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import { parseCapture } from '../core/template';
import { extractDigitRequest } from '../elementary/significant-digits';
import { parseUnit } from '../units/read-unit';
import type { Unit } from '../units/unit';
import { nameLetteredSides, nameMeasureSymbols, nameRightTriangleSides } from './lettered-measures';
import { IGNORED_MEASURE_PHRASES, MEASURE_PHRASES, SHAPE_PHRASES } from './measure-phrases';
import { extractAngle, findLengths, type GivenMeasure, type Size } from './read-quantities';
import { putNamesFirst } from './reword-measures';
import type { Measure } from './shape';
import type { ShapeName } from './shapes';
import { createStoryWordTest } from './story-words';
import { createPhraseScanner } from './vocabulary';

export interface MeasureRequest {
  /** The shapes that the words allow, the most likely first. */
  shapeNames: ShapeName[];
  givens: GivenMeasure[];
  targets: Measure[];
  /** The unit in which the result is asked for, such as m². */
  requestedUnit: Unit | null;
  /** The requested number of significant digits. */
  digitCount: number | null;
  /** The approximation of π that the problem prescribes. */
  piValue: Expression | null;
  /** Set when the problem asks to approximate and prescribes neither π nor a precision. */
  isApproximate: boolean;
  /** The right side of a formula that the problem says to use. */
  statedFormula: Expression | null;
}

type Tag = keyof typeof SHAPE_PHRASES | Measure | 'quantity' | 'copula';

const scanPhrases = createPhraseScanner<Tag>(
  {
    ...SHAPE_PHRASES,
    ...MEASURE_PHRASES,
    quantity: '#',
    copula: 'is, are, =, equals, measures, measure, es, mide, 是, 为',
  },
  IGNORED_MEASURE_PHRASES,
);

const PI_VALUE = String.raw`(3[.,]14\d*|\(22/7\)|22/7)`;
const PI_REQUEST = new RegExp(
  String.raw`(?:(?:use|using|take|taking|usa|usando|toma) )?(?:(?:π|pi|圆周率) ?(?:=|≈|as|como|取) ?${PI_VALUE}(?: लीजिए| लें)?|${PI_VALUE} (?:for|as|para) ?(?:π|pi))`,
  'i',
);
/** These may lack a face, so their surface area is not that of the solid. */
const OPEN_CONTAINER = /pool|pond|tank|room|silo|tent|dish/i;
/** These are rectangular when they measure "12 ft by 18 ft". */
const RECTANGULAR_THING =
  /\b(?:room|floor|garden|field|lot|plot|patio|lawn|rug|carpet|table|poster|picture|painting|window|door|tile|suitcase|crate|aquarium|fish tank)\b/i;
const ROUND_THING = /\b(?:wheel|pizza|plate|coin|clock|dis[ck])\b/i;
const SIDE_COUNT =
  /\b(?:[123]|one|each|all) (?=(?:equal |shorter |parallel )?(?:sides?|legs?)\b)|\b(?:1|one) of (?=the|its)/gi;
const REQUESTED_UNIT =
  /(?<![\d)] ?),? \(?in ((?:square |cubic |sq\.? )?[a-z]+(?:\^[23])?)\)?(?=[.?]|$| (?:of|if)\b)/i;
/** In "3a" the letter is a variable, and "a square that measures 5" does not say what is 5. */
const UNNAMED_SIZE = /#[a-z]|\b(?:that|which|it) (?:is|measures) #(?!\.? by)/;
const ANNOUNCEMENT = /\b(?:given|following)\b|\b[rdhlw] =/i;
const PART_LABEL = /\((?:[a-d]|i{1,3})\) /g;
/** The name of a figure whose sides are not named. */
const FIGURE_NAME =
  /(?<=(?:triangle|rectangle|square|parallelogram|rhombus|trapezoid|trapezium) )[A-Z]{3,4}\b/;
const GENERIC_UNIT = /(?<=#) (?:square |cubic )?units?\b/g;
const APPROXIMATION = /\b(?:approximate(?:ly)?|aproxima(?:d[oa])?)\b|近似|लगभग/i;
const FRACTION_REMARK = /if measurements are given in fractions, leave answers in fraction form/i;
const FORMULA_HINT = /\([AVPC] ?= ?(?:\(\d\/\d\)|\d)?(?:[bhlwrsdπ+ ]|\^\d|2)+\)/;
const STATED_FORMULA =
  /\b[Uu]s(?:e|ing) (?:the formula )?[AVPCS] ?= ?(?<body>[bhlwrsdπB\d+*/^() ]+?)(?= to |,)/;
const BOTH_LEGS = /both legs (?:are|measure|have length) ([\d.]+(?: [a-z]{1,2}\b)?)/i;
const EQUAL_LEGS =
  /(?:2 )?(?:legs of a right triangle both|equal legs of an isosceles right triangle) measure (\S+ [a-z]+)/i;
const HYPHENATED_DIMENSIONS = /([\d.]+)-by-([\d.]+)(?:-([a-z]+))?/;

/** A shape may have several of these, so one can be given and another asked for. */
const REPEATED_MEASURES: Measure[] = ['side', 'leg', 'base', 'diagonal'];

/** Gives each quantity the name before it, or the name after it in the Hindi "3 त्रिज्या वाले". Other names are asked for. */
function bindQuantities(
  tags: Tag[],
  quantities: Size[],
  outline: string,
  hasAnnouncement: boolean,
): Pick<MeasureRequest, 'givens' | 'targets'> | null {
  const isNameAfter = /(?<!# )वाल/.test(outline);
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
  // In "with the given radius: radius 5", the first name only announces the value.
  const isAnnouncement = (tag: Measure, index: number): boolean =>
    hasAnnouncement &&
    !REPEATED_MEASURES.includes(tag) &&
    [...usedIndexes].some((used) => used > index && sequence[used] === tag);
  const targets = sequence.filter(
    (tag, index): tag is Measure =>
      tag !== 'quantity' && !usedIndexes.has(index) && !isAnnouncement(tag, index),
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
  // "The Pythagorean theorem" beside another shape names only the method.
  const isMethodName = (name: ShapeName): boolean =>
    name === 'rightTriangle' && names.length > 1 && /pythag/i.test(text) && !/triangle/i.test(text);
  const specificNames = names.filter(
    (name) =>
      !isMethodName(name) &&
      !(name === 'triangle' && names.some((other) => other.endsWith('Triangle'))),
  );
  const [name = null, ...otherNames] = specificNames;
  if (otherNames.length > 0) return [];
  if ((name ?? 'triangle') === 'triangle' && tags.includes('hypotenuse')) return ['rightTriangle'];
  // Two sides of a right triangle are its legs only when the hypotenuse is named apart from them.
  if (name === 'rightTriangle' && tags.includes('side') && !tags.includes('hypotenuse')) return [];
  // A triangle has a different height for each side.
  if (name === 'triangle' && tags.includes('side') && tags.includes('height')) return [];
  if (tags.includes('surfaceArea') && OPEN_CONTAINER.test(text)) return [];
  if (name === 'rectangle' && text.includes('rectangular')) return ['rectangle', 'cuboid'];
  if (name === 'regularHexagon' && tags.includes('apothem')) return ['hexagonWithApothem'];
  if (name === 'trapezoid' && tags.includes('perimeter')) return ['quadrilateral'];
  if (name === 'triangularPrism') return [name, 'prism'];
  if (name) return [name];
  const hasDimensions =
    /#\.? by #/.test(text) || (tags.includes('length') && tags.includes('width'));
  if (hasDimensions && RECTANGULAR_THING.test(text))
    return [tags.filter((tag) => tag === 'quantity').length === 2 ? 'rectangle' : 'cuboid'];
  if (tags.includes('circumference') || ROUND_THING.test(text)) return ['circle'];
  // "The properties of circles" names the shape only when nothing else does.
  const pluralName = /(?:following|these|given) (circle|rectangle|triangle|trapezoid)s/.exec(
    text,
  )?.[1];
  return pluralName && !tags.includes('side') ? [pluralName as ShapeName] : [];
}

/** Reads a text that names one shape, some of its measures, and the measures to find. Returns null for any other word. */
export function readMeasureRequest(
  sourceText: string,
  expressionPattern?: RegExp,
): MeasureRequest | null {
  const { remainder: unroundedText, decimalPlaces } = extractRoundingRequest(
    foldAccents(sourceText),
  );
  const { remainder, digitCount } = extractDigitRequest(unroundedText);
  const formulaText = STATED_FORMULA.exec(remainder)?.groups?.body;
  const piRequest = PI_REQUEST.exec(remainder);
  const angle = extractAngle(
    remainder
      .replace(FRACTION_REMARK, '')
      .replace(FORMULA_HINT, '')
      .replace(STATED_FORMULA, '')
      .replace(BOTH_LEGS, 'legs $1 and $1')
      .replace(EQUAL_LEGS, 'right triangle with legs $1 and $1')
      .replace(HYPHENATED_DIMENSIONS, '$1 $3 by $2 $3')
      .replace(APPROXIMATION, '')
      .replace(PI_REQUEST, ' '),
  );
  const unitText = REQUESTED_UNIT.exec(angle.text);
  const requestedUnit = parseUnit(unitText?.[1] ?? '');
  const request = unitText && requestedUnit ? angle.text.replace(unitText[0], '') : angle.text;
  const text = nameLetteredSides(
    nameRightTriangleSides(nameMeasureSymbols(request.replace(PART_LABEL, ''))),
  )
    .replace(FIGURE_NAME, '')
    .replace(SIDE_COUNT, '')
    .replace(/ {2,}/g, ' ')
    .replace(/\bb_?[12] ?=/g, 'base ')
    .replace(/\b([bdhlrsw])=/g, '$1 = ');
  if (text.includes('#')) return null;
  const quantities = findLengths(text, expressionPattern);
  const marked = quantities.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}#${result.slice(end)}`,
    text,
  );
  const outline = putNamesFirst(marked.toLowerCase().replace(GENERIC_UNIT, ''));
  if (UNNAMED_SIZE.test(outline)) return null;
  const tags = scanPhrases(outline, createStoryWordTest(marked.toLowerCase()));
  const binding = tags && bindQuantities(tags, quantities, outline, ANNOUNCEMENT.test(text));
  if (!tags || !binding) return null;
  return {
    givens: [...binding.givens, ...angle.givens],
    targets: binding.targets.filter((target) => target !== 'angle' || angle.givens.length === 0),
    requestedUnit,
    digitCount,
    statedFormula: formulaText === undefined ? null : parseCapture(formulaText),
    shapeNames: getShapeNames(tags, marked, angle.isInDegrees),
    isApproximate:
      APPROXIMATION.test(remainder.replace(/approximately (?=\d)/gi, '')) &&
      !piRequest &&
      (decimalPlaces ?? digitCount) === null,
    piValue:
      piRequest && tryParseExpression((piRequest[1] ?? piRequest[2] ?? '').replace(',', '.')),
  };
}
