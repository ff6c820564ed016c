import Fraction from 'fraction.js';
import { formatSlashFraction } from '../fractions';

const DIGITS = '零一二三四五六七八九';
const UNIT_VALUES: Record<string, number> = { 十: 10, 百: 100, 千: 1000, 万: 1e4, 亿: 1e8 };

const DIGIT = '[零〇一二两三四五六七八九]';
const NUMERAL_CHARACTER = '[零〇一二两三四五六七八九十百千万亿]';
/** The 千 of 千米 or 千克 belongs to the unit, except in a number such as 一万五千米. */
const INTEGER = `(?:${DIGIT}|十)(?:${DIGIT}|[十百万亿]|(?<=万.)千|千(?![米克瓦焦帕欧伏牛赫卡])){0,24}`;
const NUMBER = `${INTEGER}(?:点${DIGIT}+)?`;
const TERM = String.raw`${INTEGER}|\d+|[a-z]`;
const NOT_INSIDE_NUMBER = String.raw`(?<![\w.]|${NUMERAL_CHARACTER})`;

const PERCENT = new RegExp(String.raw`${NOT_INSIDE_NUMBER}百分之(${NUMBER}|\d+(?:\.\d+)?)`, 'g');
const FRACTION = new RegExp(
  String.raw`${NOT_INSIDE_NUMBER}(?:(${TERM})又)?(${TERM})分之(${TERM})(?![\d点]|\.\d|${NUMERAL_CHARACTER})`,
  'g',
);
/** The 又 of 1又1/2. */
const MIXED_NUMBER_JOINER = /(?<=\d)又(?=\d+\/\d)/g;
const SCALED_DIGITS = new RegExp(
  String.raw`(?<![\d.])(\d{1,6}(?:\.\d{1,6})?)([万亿])(?![\d位]|${NUMERAL_CHARACTER})`,
  'g',
);
const NUMERAL = new RegExp(String.raw`(?<![\d第点]|${NUMERAL_CHARACTER}|分之)${NUMBER}`, 'g');

/** A one-character numeral is a number only before an operator, a unit or the end of a phrase. */
const NUMBER_CONTEXT_AFTER =
  /^(?:$|[^\u4e00-\u9fff]|[加减乘除的和与是比倍度米克吨升秒]|再[加减乘除]|[等大小]于|不等|次[方幂](?!程)|[厘毫千分]米|[千毫]克|公[里斤]|毫升|小时|分钟|平方|立方|[左右]?括号|根号|元(?![一二三]次|方程))/;
/** These continue a numeral into a term: 十六进制, 十万位, 十二边形. */
const TERM_SUFFIX = /^(?:进制|分?位|分之|边形|面体|年级|点)/;
/** These form a word with a following 一: 统一, 唯一. */
const WORD_PREFIX = /[统唯其同每之单逐周期]/;

function getDigitValue(character: string): number {
  return DIGITS.indexOf(character.replace('〇', '零').replace('两', '二'));
}

function convertDigitSequence(numeral: string): string {
  return [...numeral].map(getDigitValue).join('');
}

/** Returns null for a sequence that is not one number, such as 三四 ("three or four"). */
function parseInteger(numeral: string): string | null {
  if (!/[十百千万亿]/.test(numeral))
    return numeral.length === 2 ? null : convertDigitSequence(numeral);
  if (/[一二两三四五六七八九]{2}|十[十百千]|百[百千]|千千/.test(numeral)) return null;

  let total = 0;
  let section = 0;
  let digit = 0;
  for (const character of numeral) {
    const unit = UNIT_VALUES[character];
    if (unit === undefined) {
      digit = getDigitValue(character);
      continue;
    }
    if (unit < 1e4) {
      section += (digit || 1) * unit;
    } else {
      total = total < unit ? (total + section + digit) * unit : total + (section + digit) * unit;
      section = 0;
    }
    digit = 0;
  }
  // A final digit directly after a unit takes the next lower unit: 一百五 is 150.
  const lastUnit = UNIT_VALUES[numeral.at(-2) ?? ''] ?? 10;
  const value = total + section + (digit * lastUnit) / 10;
  return Number.isSafeInteger(value) ? String(value) : null;
}

function parseTerm(term: string): string | null {
  if (/^\w/.test(term)) return term;
  const [integerPart = '', decimalPart] = term.split('点');
  const integer = parseInteger(integerPart);
  if (integer === null || decimalPart === undefined) return integer;
  return `${integer}.${convertDigitSequence(decimalPart)}`;
}

function convertFraction(
  match: string,
  wholeTerm: string | undefined,
  denominatorTerm: string,
  numeratorTerm: string,
): string {
  const whole = wholeTerm === undefined ? '' : parseTerm(wholeTerm);
  const numerator = parseTerm(numeratorTerm);
  const denominator = parseTerm(denominatorTerm);
  if (whole === null || numerator === null || denominator === null) return match;
  if (/[a-z]/.test(whole + numerator + denominator)) {
    return whole === '' ? `(${numerator}/${denominator})` : match;
  }
  return whole + formatSlashFraction(numerator, denominator, whole);
}

function convertNumeral(numeral: string, index: number, text: string): string {
  const after = text.slice(index + numeral.length, index + numeral.length + 4);
  if (TERM_SUFFIX.test(after)) return numeral;
  if (numeral.length === 1 && !NUMBER_CONTEXT_AFTER.test(after)) return numeral;
  if (numeral === '一' && WORD_PREFIX.test(text.charAt(index - 1))) return numeral;
  return parseTerm(numeral) ?? numeral;
}

/** Converts Chinese numbers, fractions and percentages to digits, and keeps words such as 三角形. */
export function convertChineseNumerals(text: string): string {
  if (!/[\u4e00-\u9fff]/.test(text)) return text;
  return text
    .replace(PERCENT, (match: string, term: string) => parseTerm(term)?.concat('%') ?? match)
    .replace(FRACTION, convertFraction)
    .replace(NUMERAL, convertNumeral)
    .replace(MIXED_NUMBER_JOINER, ' ')
    .replace(SCALED_DIGITS, (_, digits: string, unit: string) =>
      new Fraction(digits).mul(UNIT_VALUES[unit] ?? 1).toString(),
    );
}
