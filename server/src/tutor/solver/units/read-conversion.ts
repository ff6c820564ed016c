import { removeHeading } from '../arithmetic/heading';
import {
  findQuantities,
  parseQuantity,
  replaceUnitArticles,
  type Quantity,
  type QuantityMatch,
} from './quantity';
import { getUnit, parseUnit } from './read-unit';
import { formatUnit, getUnitScale, hasSameDimension, type Unit } from './unit';

export interface ConversionRequest {
  /** The amounts to add. A subtracted amount has `isSubtracted` set. */
  terms: (Quantity & { isSubtracted: boolean })[];
  /** Null for a sum that names no unit for its result. */
  target: Unit | null;
  /** Two amounts that the problem states to be equal, as in "(1 mi = 1.61 km)". */
  equivalence: [Quantity, Quantity] | null;
}

type Conversion = Omit<ConversionRequest, 'equivalence'>;

const TARGET = '(?<target>[^§]+?)';
const VERB =
  '(?:convert|change|express|write|give|rewrite|turn|reduce|convierte|convertir|convierta|pasa|pasar|expresa|transforma)';
const MEASURE =
  '(?:length|height|weight|mass|distance|time|volume|capacity|speed|area|temperature|width|depth|measurement|amount|quantity|duration|elevation|altitude|\\w+ (?:length|distance|height|weight)|longitud|altura|peso|masa|distancia)';
const SUBJECT = String.raw`(?:it|he|she|they|(?:the|this|that|his|her) \w+)`;
const STATING_VERB = `(?:is|are|was|weighs?|weighed|holds|held|contain(?:s|ed)|measure[sd]|last(?:s|ed)|needs|ran|runs|walk(?:s|ed)|(?:has|have) an? ${MEASURE} of)`;
const SIZE_ADJECTIVE = '(?:long|tall|high|wide|deep)';
/** A sentence that only states one measurement. "Rose 10°C" and "is 3 m longer" state a change. */
const STATEMENT = String.raw`(?:[^§]* )?${STATING_VERB} (?:about |approximately |almost )?§\.?(?: ${SIZE_ADJECTIVE}| in ${MEASURE}| of \w+(?: for [a-z ]+)?| at birth)?\.* `;
/** A story that names two of these asks for another size than it states. */
const SIZE_KINDS = [
  /\b(?:long|length)\b/i,
  /\b(?:wide|width)\b/i,
  /\b(?:tall|high|height)\b/i,
  /\b(?:deep|depth)\b/i,
  /\b(?:radius|diameter|side|perimeter)\b/i,
];
const HEADING_WORD = [
  'convert|conversions?|make|perform|complete|change|write|fill in|blanks?|appropriately|missing|numbers?|add|subtract|use|using',
  'by|to|the|each|following|indicated|equivalent|between|and|of',
  String.raw`units?|measures?|measurements?|metric|customary|u\.s\.|us|systems?`,
  'dimensional analysis|(?:unit )?(?:fractions|ratios|rates)|factors?|moving the decimal point|statement',
  MEASURE,
].join('|');
/** Opening sentences that name no unit, or an opening "convert the following". */
const HEADING = new RegExp(
  `^(?:(?:(?:${HEADING_WORD}),? )*(?:${HEADING_WORD}) ?[.:,][., ]*|convert the following (?=[-\\d])|(?:单位换算|填空)[.:, ]*|(?:add|subtract) )+`,
  'i',
);
/** In "a speed of 15 m/s" and "the Celsius scale" the nouns only repeat the units. */
const REDUNDANT_NOUN = new RegExp(
  `(?<=^${VERB} )(?:an?|the) (?:${MEASURE}|rate)(?: of)? (?=[-\\d])|(?<= (?:to|into|in|on) )the (?=\\w+ scale$)| scale$|,? using decimals`,
  'gi',
);
const FORMULA = String.raw`(?:C ?= ?\(?5/9\)? ?\(F ?- ?32\)|F ?= ?\(?9/5\)? ?C ?\+ ?32)`;
/** The conversion states its formula itself. */
const TEMPERATURE_FORMULA = new RegExp(
  [
    ` (?:given|using)(?: the formula)? ${FORMULA}(?:, where [CF] represents degrees [a-z]+)?`,
    `^use(?: the formula)? ${FORMULA} to `,
  ].join('|'),
  'i',
);
/** In "1 cup of milk contains 8 g of protein" the first amount only names the portion. */
const PORTION = /^1 [a-z]+ of [a-z]+ (?=contains .*\. convert this )/i;
/** "c" is the cup only beside another US volume. */
const CUP_ABBREVIATION =
  /(?<=\d )c\b(?=.*\b(?:oz|pt|qt|gal|tbsp))|c$(?<=\b(?:oz|pt|qt|gal|tbsp)\b.* c)/;
/** In a story these words may change the amount. */
const OPERATION_WORD =
  /\b(?:half|halves|twice|double[sd]?|triple[sd]?|each|every|per|cuts?|more|less|than|times|rest|left|both|back|round trip|difference|change|rise|drop|increase|decrease|mitad|doble|cada|mas|menos)\b/i;

/** "§" stands for the given amounts. */
const DIRECT_PATTERNS = [
  `(?:${VERB}:? )?(?:from |de )?§\\.? ?(?:(?:converted |expressed )?(?:to|into|in|as|a|en) |-> ?|→ ?)(?:units of )?${TARGET}`,
  `(?:${VERB}:? )?§\\.? ?(?:[=≈]|is|are|son|equals?) ?(?:[_?]|how many|cuant[oa]s|多少|几|कितने)? ?${TARGET}`,
  `[_?] ?${TARGET} ?= ?§`,
  `how many ${TARGET} (?:(?:are |is )?(?:there )?in|is|are|make|makes|equals?|=) §(?: of \\w+)?`,
  `number of ${TARGET} in §`,
  `in ${TARGET}[.:] §`,
  `${VERB} (?:the |each )?(?:\\w+ ){0,2}?(?:to|into|in|as|a|en) ${TARGET}[.:, ]+§`,
  `${VERB} [a-z ]+ temperatures? to ${TARGET}[.:, ]+[a-z, ]*§`,
  `(?:a )?cuant[oa]s ${TARGET} (?:hay en|son|tienen?|equivalen(?: a)?) §`,
  `[把将]? ?§ ?(?:换算成|换算为|转换成|转换为|转化为|化成|化为|换成|改写成|(?:等于|是|有|合)(?:多少|几)) ?${TARGET}`,
  `§ (?:को )?${TARGET} में(?: (?:बदलिए|बदलो|बदलें|लिखिए))?`,
  `§ (?:में|बराबर) कितन[ेी] ${TARGET}(?: (?:होते|होती))?(?: हैं| है)?`,
].map((source) => new RegExp(`^${source}$`, 'i'));

const STORY_PATTERNS = [
  `${STATEMENT}(?:${VERB}|what is|find) (?:(?:its|the|her|his|this|that|su|la|el) ${MEASURE}|this|that|it) (?:to|into|in|a|en) ${TARGET}`,
  `${STATEMENT}(?:${VERB} to|how (?:${SIZE_ADJECTIVE}|far|heavy) is ${SUBJECT} in) ${TARGET}`,
  `${STATEMENT}how many ${TARGET} (?:is (?:that|this|it)|${SIZE_ADJECTIVE} is ${SUBJECT}|(?:did|does) (?:it|he|she) (?:weigh|hold|run|walk|measure))`,
].map((source) => new RegExp(`^${source}$`, 'i'));

/** Returns null unless only "+", "-" or nothing, as in "6 ft 3 in", joins the quantities. */
function readTerms(
  text: string,
  quantities: QuantityMatch[],
  isAddition: boolean,
): ConversionRequest['terms'] | null {
  const terms: ConversionRequest['terms'] = [];
  let isSubtracted = false;
  for (const [index, quantity] of quantities.entries()) {
    const previousEnd = quantities[index - 1]?.end ?? quantity.start;
    const separator = /^\.?,? ?(?:([-+])|and|y)? ?$/.exec(text.slice(previousEnd, quantity.start));
    const isSignAmbiguous = quantities.length > 1 && quantity.node.kind === 'negation';
    if (!separator || quantity.unit.length === 0 || isSignAmbiguous) return null;
    const previous = quantities[index - 1];
    const continuesMeasure =
      !previous || getUnitScale(quantity.unit).lt(getUnitScale(previous.unit));
    // "3 km, 5 km and 2 km" is a list of separate amounts.
    if (!separator[1] && !continuesMeasure && !isAddition) return null;
    if (separator[1]) isSubtracted = separator[1] === '-';
    terms.push({ ...quantity, isSubtracted });
  }
  return terms;
}

/** Readings that apply only when the usual one has the wrong dimension, as in "68 F to C". */
const ALTERNATIVE_SYMBOLS: Record<string, string> = { F: '°F', C: '°C', oz: 'fl oz', T: 'ton' };

export function getReadings(unit: Unit): Unit[] {
  const alternative = ALTERNATIVE_SYMBOLS[formatUnit(unit)];
  return alternative ? [unit, getUnit(alternative)] : [unit];
}

function matchDimensions(terms: ConversionRequest['terms'], target: Unit): Conversion | null {
  for (const targetReading of getReadings(target)) {
    const matched = terms.flatMap((term) => {
      const unit = getReadings(term.unit).find((reading) =>
        hasSameDimension(reading, targetReading),
      );
      return unit ? [{ ...term, unit }] : [];
    });
    if (matched.length === terms.length) return { terms: matched, target: targetReading };
  }
  return null;
}

function readPlainConversion(problemText: string): Conversion | null {
  const text = removeHeading(replaceUnitArticles(problemText).replace(TEMPERATURE_FORMULA, ''))
    .replace(HEADING, '')
    .replace(REDUNDANT_NOUN, '')
    .replace(PORTION, '')
    .replace(CUP_ABBREVIATION, 'cup')
    .replace(/ _$(?<=[.:] .*\d ?[a-z]+ _)/i, '')
    .replace(/\((\d+ \d+\/\d+)\) ?/, '$1 ');
  const quantities = findQuantities(text);
  const [first, last] = [quantities[0], quantities.at(-1)];
  const terms = readTerms(text, quantities, /\b(?:add|sum)\b/i.test(problemText));
  if (!first || !last || !terms) return null;

  const outline = `${text.slice(0, first.start)}§${text.slice(last.end)}`;
  if (outline === '§') {
    const isSum = terms.length > 1 && terms.every(({ unit }) => hasSameDimension(unit, first.unit));
    const lacksSign =
      /subtract/i.test(problemText) && !terms.some(({ isSubtracted }) => isSubtracted);
    return isSum && !lacksSign ? { terms, target: null } : null;
  }
  const isPlainStory =
    !OPERATION_WORD.test(outline.slice(0, outline.lastIndexOf('. '))) &&
    SIZE_KINDS.filter((kind) => kind.test(outline)).length <= 1;
  for (const pattern of isPlainStory ? [...DIRECT_PATTERNS, ...STORY_PATTERNS] : DIRECT_PATTERNS) {
    const target = parseUnit(pattern.exec(outline)?.groups?.target ?? '');
    if (target) return matchDimensions(terms, target);
  }
  return null;
}

const EQUIVALENCE =
  /\.? ?(?:\((?:(?:use|note|recall|hint):? )?|(?:use|using|given|recall|if)(?: the fact)?(?: that)? )([\d.]+ ?[a-z][a-z. ]*?) ?[=≈] ?([\d.]+ ?[a-z][a-z ]*?)\.?(?:\)|$|(?<=\.) |, )/i;

/** Reads a conversion, or a sum of amounts with units. Returns null for any other text. */
export function readConversion(problemText: string): ConversionRequest | null {
  const [clause, ...sides] = EQUIVALENCE.exec(problemText) ?? [];
  const [first, second] = sides.map(parseQuantity);
  const equivalence: ConversionRequest['equivalence'] = first && second ? [first, second] : null;
  const text =
    clause && equivalence
      ? problemText.replace(clause, ' ').replace(/^[ .]+|[ .,]+$/g, '')
      : problemText;
  const conversion = readPlainConversion(text);
  return conversion && { ...conversion, equivalence };
}
