import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { isStatement } from '../../math/tree';
import { TRAILING_BLANK } from '../arithmetic/heading';
import { Derivation } from '../core/derivation';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { readNumberList, readNumeralText } from '../core/number-list';
import { readNumeral, type Numeral } from '../core/numeral';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { CHINESE_COUNTS } from '../core/rounding-request';
import { parseCapture } from '../core/template';
import { CURRENCY_SIGN } from '../percents/amounts';
import { evaluateSide } from './comparison';
import { PLACE_PREFIX, readPlaceName } from './place-value';
import { roundEach, roundNumeral } from './rounding-steps';
import { DIGIT_COUNT, getLastSignificantExponent } from './significant-digits';
import { readStatedNumeral } from './stated-number';

const readPhrases = createPhraseReader([
  ...OPERATION_INSTRUCTIONS,
  createInstruction(
    `round, approximate, a number line, to help you, correct, round off, rounded, rounding, number, numbers, whole number, decimal, off, in the following,
     round to the indicated place value, to the specified position, to the position, to the place, to the indicated place,
     method of rounding, method of rounding whole numbers, rounding whole numbers, to, decimals, whole numbers, roots, indicated, each of, rational, irrational, redondea, redondear, redondee, aproxima, aproximar, número,
     四舍五入, 四舍五入法, पूर्णांकित, सन्निकटित, सन्निकटन`,
  ),
]);

const NEAREST_PLACE = new RegExp(
  [
    String.raw`(?:correct )?to (?:the )?(?:nearest:? |closest )?(${PLACE_PREFIX}(?!the|near|clos)[a-z]+(?: number)?)(?: place)?`,
    String.raw`to (?:the )?nearest:? (10+|1|0?\.0*1)(?![\d,]|\.\d)`,
    String.raw`\b(?:al|a las?) ([a-z]+(?: de mil(?:lar|lon)?)?)(?: mas (?:cercan|proxim)[oa]s?)?`,
    String.raw`(?:精确)?到([个十百千万亿分]+位)|保留(整数)`,
    String.raw`निकटतम ((?:दस )?\S+) (?:तक|में)`,
  ].join('|'),
  'gi',
);
const PLACE_COUNT = new RegExp(
  [
    String.raw`(?:correct )?to (\d) (?:decimal places?|places? of decimals|d\.?p\b|(?:place|position|digit)s? after the decimal (?:point|comma)(?: \(1/10+\))?)`,
    String.raw`\ba (\d) (?:decimales|cifras decimales)`,
    '保留([1-4一两二三四])位小数',
    String.raw`(\d) दशमलव स्थान(?:ों)? तक`,
  ].join('|'),
  'i',
);

/** A request that points back to the number of an earlier sentence. */
const BACK_REFERENCE =
  /[.,] round(?: (?:this|that|the) \w+| it)?[: ]*(?: (?:dollars?|people|kilometers|miles))?[.;]?$/i;
const ITEM_START = String.raw`(?:[ⓐ-ⓔ] |\([a-e]\) |,? and |, |(?<=nearest:? ))`;
/** "To the nearest ⓐ hundredth ⓑ tenth" and "to the nearest ten, hundred and thousand". */
const PLACE_LIST = new RegExp(
  `to the nearest:? ((?:${ITEM_START}(?:(?:to )?the nearest )?${PLACE_PREFIX}(?:whole number|[a-z]+|10+),? ?){2,})(?=[.:]|$)`,
  'i',
);
const PLACE_LIST_SEPARATOR = /(?:[ⓐ-ⓔ,]|\([a-e]\)|\band\b|(?:to )?the nearest)/i;

const RESULT_REQUEST =
  /^(?!.*(?:round|redonde|पूर्णांकित))|and round|round the (?:answer|result|sum|difference|product|quotient)|correct to/i;
const OPERATION_WORD =
  /add|sum|subtract|differen|multipl|product|divi|quotient|operation|and round/i;
const UNENDING_DECIMAL = /^(-?\d*\.(\d+))(?:\.{3}|…)$/;

/** Reads a number, or works out a calculation. An ellipsis needs a digit beyond `placeCount`. */
function readRoundedNumeral(derivation: Derivation, text: string, placeCount: number): Numeral {
  const [, digits, decimals = ''] = UNENDING_DECIMAL.exec(text) ?? [];
  const shownText = digits && decimals.length > placeCount ? digits : text;
  return evaluateSide(derivation, parseCapture(shownText.replace(/^\$/, '')));
}

function getCapture(match: RegExpMatchArray): string {
  return match.slice(1).find(Boolean) ?? '';
}

/** Returns null for one number, and for "3,25" or "12 345", which may be one number. */
function readSeparateNumbers(text: string): Numeral[] | null {
  const numerals = /\d,\d|^[\d ]+$/.test(text) ? null : readNumberList(text);
  return numerals && numerals.length > 1 ? numerals : null;
}

/** Rounds one number to each place of a list. */
export function roundToEachPlace(problem: Problem): MethodResult | null {
  const match = PLACE_LIST.exec(problem.sourceText);
  const names =
    match?.[1]
      ?.split(PLACE_LIST_SEPARATOR)
      .map((name) => name.trim())
      .filter(Boolean) ?? [];
  const exponents = names.map((name) => readPlaceName(name));
  const numeral =
    match && readNumeralText(readPhrases(problem.sourceText.replace(match[0], ' ')).remainder);
  if (!numeral || exponents.length < 2 || !exponents.every((exponent) => exponent !== undefined))
    return null;
  return roundEach(
    exponents.map((exponent) => [numeral, exponent]),
    problem,
  );
}

const INDICATED_PLACE =
  /to the (?:(?:indicated|given|specified|stated) (?:place(?: value)?|position)|place(?: value)? (?:indicated|given|shown))/i;
const PLACE_OF_DIGIT = /to the (?:place(?: value)? of the )?([a-z -]+s) digit/i;
const TRAILING_PLACE =
  /[;,.:]? \(?(?:(?:to )?(?:the )?nearest )?([a-z][a-z -]+?|10+|\d decimal places?)(?: place)?\)?$/i;

/** Reads "Round to the indicated place: 4,567; hundreds" as "Round to the nearest hundreds: 4,567". */
function inlineIndicatedPlace(text: string): string {
  const place = INDICATED_PLACE.test(text) ? TRAILING_PLACE.exec(text)?.[1] : undefined;
  if (!place) return text;
  const request = place.includes('decimal') ? `to ${place}` : `to the nearest ${place}`;
  return text.replace(TRAILING_PLACE, '').replace(INDICATED_PLACE, request);
}

const ROUNDING_KEYWORD =
  /round|nearest|correct to|significant|decimal place|places? of dec|\d (?:s\.?f|d\.?p)\b|redonde|aproxim|四舍五入|精确到|保留|निकटतम|स्थान/i;

/** "Round 4,678 to the nearest hundred". */
export function roundByText(problem: Problem): MethodResult | null {
  const text = inlineIndicatedPlace(
    problem.text.replace(TRAILING_BLANK, '').replace(PLACE_OF_DIGIT, 'to the nearest $1'),
  );
  const derivation = new Derivation(problem.learner);
  if (problem.decimalPlaces !== null) {
    const numeral = /\d(?:\.{3}|…)/.test(text)
      ? readRoundedNumeral(derivation, readPhrases(text).remainder, problem.decimalPlaces)
      : (readNumeralText(readPhrases(text).remainder.replace(CURRENCY_SIGN, '')) ??
        readStatedNumeral(text, problem));
    return numeral && roundNumeral(numeral, -problem.decimalPlaces, problem);
  }
  if (!ROUNDING_KEYWORD.test(text)) return null;
  const placeMatch = [...text.matchAll(NEAREST_PLACE)].find(
    (match) => readPlaceName(getCapture(match)) !== undefined,
  );
  const digitCountMatch = DIGIT_COUNT.exec(text);
  const match = placeMatch ?? digitCountMatch ?? PLACE_COUNT.exec(text);
  if (!match) return null;
  const request = text.replace(match[0], ' ');
  const capture = getCapture(match);
  const count = CHINESE_COUNTS[capture] ?? Number(capture);
  const placeExponent = placeMatch ? readPlaceName(capture) : -count;
  const { remainder, hasInstruction } = readPhrases(request);
  const namesOperation =
    OPERATION_INSTRUCTIONS.some(hasInstruction) || OPERATION_WORD.test(problem.sourceText);
  const list = namesOperation ? null : readSeparateNumbers(remainder);
  if (list && !digitCountMatch && placeExponent !== undefined) {
    return roundEach(
      list.map((item) => [item, placeExponent]),
      problem,
    );
  }
  const numeral = BACK_REFERENCE.test(request)
    ? readStatedNumeral(request.replace(BACK_REFERENCE, ''), problem)
    : readRoundedNumeral(derivation, remainder, digitCountMatch ? Infinity : -(placeExponent ?? 0));
  // In "Round the numbers: 12 + 27" the operands are to be rounded, not the result.
  const roundsOperands = derivation.steps.length > 0 && !RESULT_REQUEST.test(text);
  if (!numeral || roundsOperands) return null;

  const exponent =
    match === digitCountMatch ? getLastSignificantExponent(numeral.value, count) : placeExponent;
  const findDigitText =
    match === digitCountMatch ? PLACE_TEXT.findSignificantDigit : PLACE_TEXT.findRoundingDigit;
  const result =
    exponent === undefined ? null : roundNumeral(numeral, exponent, problem, findDigitText);
  result?.derivation.steps.unshift(...derivation.steps);
  return result;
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
