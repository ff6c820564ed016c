import Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import type { RuleText } from '../../locales/rule-text';
import { createDecimal } from '../../math/builders';
import { formatText } from '../../math/format-text';
import { formatTex } from '../../math/format-tex';
import { roundToPlaces } from '../../math/rational';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createInstruction } from '../core/phrases';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { readNumeralText } from '../core/number-list';
import { isFractionForm, readNumeral, type Numeral } from '../core/numeral';
import { createPhraseReader } from '../core/phrase-method';
import { CHINESE_COUNTS } from '../core/rounding-request';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';
import { isStatement } from '../../math/tree';
import { divideIntoDecimals } from './divide-numbers';
import { getDigit, getPlaceName, highlightDigit, readPlaceName } from './place-value';

const readPhrases = createPhraseReader([
  createInstruction(
    `round, round off, rounded, rounding, number, numbers, whole number, decimal, off, in the following,
     round to the indicated place value, redondea, redondear, redondee, aproxima, aproximar, número,
     四舍五入, 四舍五入法, पूर्णांकित, सन्निकटित, सन्निकटन`,
  ),
]);

const NEAREST_PLACE = new RegExp(
  [
    String.raw`to (?:the )?(?:nearest:? |closest )?((?:(?:ten|hundred)[- ])?(?!the|near|clos)[a-z]+(?: number)?)(?: place)?`,
    String.raw`to (?:the )?nearest:? (10+|1|0?\.0*1)(?![\d,]|\.\d)`,
    String.raw`\b(?:al|a las?) ([a-z]+(?: de mil(?:lar|lon)?)?)(?: mas (?:cercan|proxim)[oa]s?)?`,
    String.raw`(?:精确)?到([个十百千万亿分]+位)|保留(整数)`,
    String.raw`निकटतम ((?:दस )?\S+) (?:तक|में)`,
  ].join('|'),
  'gi',
);
const PLACE_COUNT =
  /(?:correct )?to (\d) (?:decimal places?|d\.?p\b)|\ba (\d) (?:decimales|cifras decimales)|保留([1-4一两二三四])位小数|(\d) दशमलव स्थान(?:ों)? तक/i;
const DIGIT_COUNT =
  /(?:correct )?to (\d) (?:significant (?:figures?|digits?)|sig\.? ?figs?|s\.?f\b)|\ba (\d) cifras significativas|保留(\d)[位个]有效数字/i;
/** A sentence with one number, followed by a request that points back to it. */
const STATED_NUMBER =
  /^\D+ (\$?\d+(?:\.\d+)?)[a-z ]*\. round (?:this number|this amount|it|the (?:number|price|population))\s*$/i;

function createNeighbourDiagram(value: Fraction, exponent: number): Diagram {
  const unit = getPowerOfTen(exponent);
  const lower = value.div(unit).floor().mul(unit);
  const points = lower.equals(value) ? [value] : [lower, value, lower.add(unit)];
  return {
    type: 'numberLine',
    points: points.map((point) => ({
      value: point.valueOf(),
      label: formatText(createDecimal(point)),
      isOpen: false,
    })),
    jumps: [],
    intervals: [],
  };
}

function roundNumeral(
  numeral: Numeral,
  exponent: number,
  { learner }: Problem,
  findDigitText: RuleText = PLACE_TEXT.findRoundingDigit,
): MethodResult | null {
  const { value, node } = numeral;
  if (value.abs().gt(1e14)) return null;
  const derivation = new Derivation(learner, node);
  if (isFractionForm(numeral)) {
    if (exponent > 0) return null;
    const denominator = new Fraction(numeral.denominator);
    const answer = divideIntoDecimals(derivation, value.mul(denominator), denominator, -exponent);
    return { derivation, topicIds: ['rounding'], answer };
  }
  const rounded = roundToPlaces(value, -exponent);
  const result = createDecimal(rounded, Math.max(0, -exponent));
  const nextDigit = getDigit(value, exponent - 1);
  const digit = getDigit(value, exponent);
  const roundUpText = digit === 9 ? PLACE_TEXT.decideUpAndCarry : PLACE_TEXT.decideUp;
  const parameters = {
    place: getPlaceName(exponent),
    digit,
    digitCount: getLeadingExponent(value) + 1 - exponent,
    nextDigit,
    result,
  };
  derivation.addStep({
    markup: highlightDigit(value, exponent),
    text: findDigitText,
    parameters,
  });
  derivation.addStep({
    markup: highlightDigit(value, exponent - 1),
    text: nextDigit >= 5 ? roundUpText : PLACE_TEXT.decideDown,
    parameters,
    diagram: createNeighbourDiagram(value, exponent),
  });
  derivation.addStep({
    line: result,
    relation: 'start',
    claim: rounded.sub(value).abs().mul(2).lte(getPowerOfTen(exponent)),
    markup: `${formatTex(node)} \\approx ${formatTex(result, [result])}`,
    text: exponent > 0 ? PLACE_TEXT.fillWithZeros : PLACE_TEXT.dropDigits,
    parameters,
  });
  const answer = { ...createLineAnswer(result, learner.language), isRounded: true };
  return { derivation, topicIds: ['rounding'], answer };
}

function getCapture(match: RegExpMatchArray): string {
  return match.slice(1).find(Boolean) ?? '';
}

/** "Round 4,678 to the nearest hundred". */
export function roundByText(problem: Problem): MethodResult | null {
  const { text } = problem;
  if (problem.decimalPlaces !== null) return null;
  if (!/round|nearest|correct to|redonde|aproxim|四舍五入|精确到|保留|निकटतम|स्थान/i.test(text))
    return null;
  const placeMatch = [...text.matchAll(NEAREST_PLACE)].find(
    (match) => readPlaceName(getCapture(match)) !== undefined,
  );
  const digitCountMatch = DIGIT_COUNT.exec(text);
  const match = placeMatch ?? digitCountMatch ?? PLACE_COUNT.exec(text);
  if (!match) return null;
  const request = text.replace(match[0], ' ');
  const remainder = STATED_NUMBER.exec(request)?.[1] ?? readPhrases(request).remainder;
  const numeral = readNumeralText(remainder.replace(/^\$/, ''));
  if (!numeral) return null;

  const capture = getCapture(match);
  const count = CHINESE_COUNTS[capture] ?? Number(capture);
  const countedExponent = digitCountMatch ? getLeadingExponent(numeral.value) + 1 - count : -count;
  const exponent = placeMatch ? readPlaceName(capture) : countedExponent;
  const findDigitText =
    match === digitCountMatch ? PLACE_TEXT.findSignificantDigit : PLACE_TEXT.findRoundingDigit;
  return exponent === undefined ? null : roundNumeral(numeral, exponent, problem, findDigitText);
}

/** "Round to the nearest tenth: 0.67", where the request is already read as `decimalPlaces`. */
export const ROUND_LINE_METHOD: LineMethod = {
  instructions: [],
  solveLine(problem) {
    const { line, decimalPlaces } = problem;
    const numeral = isStatement(line) ? null : readNumeral(line);
    return numeral && decimalPlaces !== null
      ? roundNumeral(numeral, -decimalPlaces, problem)
      : null;
  },
};
