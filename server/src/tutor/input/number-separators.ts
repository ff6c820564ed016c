import { MathError } from '../math/math-error';
import { getTextAfter, getTextBefore } from './text-context';

const DIGIT_RUN = /\d+(?:[.,]\d+)*/g;
/** Western (1,234,567) or Indian (12,34,567) grouping. */
const COMMA_GROUPED = /^[1-9](?:\d{0,2}(?:,\d{3})+|\d?(?:,\d\d)+,\d{3})(?:\.\d+)?$/;
const DOT_GROUPED = /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;
const SPACE_GROUPED = /(?:(?<![\w.,^/⁄]|\d )|(?<=\bR))[1-9]\d{0,2}(?: \d{3})+(?![\d/⁄]| \d)/g;
/** In a list such as "16y^2,24y^3" the comma ends a monomial. */
const EXPONENT_BEFORE_COMMA = /([a-z]\^\d+),(?=\d)/gi;
/** Decimals in groups of three, as in "0.000 002 41". */
const GROUPED_DECIMALS = /(?<![\d.,])0[.,]000(?: \d{3})* \d{1,3}(?![\d/⁄]|\.\d)/g;
const ONE_COMMA = /^\d+,\d+$/;

const INTEGER_LIST_KEYWORD =
  /\b(?:gcf|gcd|hcf|lcm|mcm|mcd|common|com[uú]n)\b|m\.c\.[dm]|公[因约倍]|[मल]\.स|समापवर्/i;
const DATA_LIST_KEYWORD =
  /\b(?:mean|average|median|mode|range|quartiles?|variance|deviation|data|media|promedio|mediana|moda|rango|varianza|desviaci[oó]n|datos)\b|平均|中位数|众数|方差|标准差|माध्य|औसत|बहुलक/i;

/** In "Round 7,816 to the nearest tenth" the comma is more likely a decimal separator. */
const DECIMAL_ROUNDING =
  /^round\b[^-+*×÷/=]*(?:decimal (?:place|digit)|(?:ten|hundred|thousand)th)[^-+*×÷/=]*$/i;

/** Spanish words that say whether "45.678" and "45,678" are whole numbers or decimals. */
const WHOLE_NUMBER_KEYWORD =
  /\b(?:decena|centena|millar|de mil\b|natural|factor(?:es)? primo|divisores|m[uú]ltiplo|divisible|resto\b|residuo)/i;
const DECIMAL_KEYWORD = /decimal|d[eé]cim[ao]|[eé]sim[ao]|fracci[oó]n|porcentaje/i;

/** Spain also writes "3'5" for 3.5, but "20° 3'5''" has minutes and seconds. */
const DECIMAL_APOSTROPHE = /(?<![°º][\d ]*)(?<=\d)(?:'|\{'\})(?=\d+(?![\d'"″]))/g;
const CYCLE_COMMAND = String.raw`\\(?:overline|bar|(?:wide)?hat|(?:wide|over)paren|(?:overset|stackrel) ?\{?\\frown\}?)`;
const CYCLE_IN_LATEX = String.raw`${CYCLE_COMMAND} ?(?:\{(\d+)\}|(\d))`;
const ACCENTED_DIGIT = /(\d)[\u0302\u0311]/.source;
/** Spanish books put an arc or a bar over the repeating digits, or brackets around them. */
const REPEATING_DECIMAL = new RegExp(
  String.raw`(?<![\d,.(])(\d+)[,.'](\d*)(?:${CYCLE_IN_LATEX}|${ACCENTED_DIGIT})`,
  'g',
);
const COMMA_BEFORE_CYCLE =
  /(?<![\d,.(]|[a-z]\()(\d+),(?=\d*\(\d+\)(?![\w(^]))(?<=(?:fracci|peri[oó]dic).*)/gi;

const OPERATOR_BEFORE = /(?:[+*×÷·^=<>≤≥√$€₹£¥]|\bR|(?<!\w)_+|[\w)] ?-|\d ?[x:]) ?-?$/;
const OPERATOR_OR_UNIT_AFTER =
  /^ ?(?:[-+*×÷·^=<>≤≥%°€Ω_]|[x:] ?\d|(?:[kcm]?[mglL]|s|h|min|[NVJW]|miles?|meters?|feet|hours?)\b)|^[a-z(]/;
const RELATION_BEFORE = /[=<>≤≥][^;,\n]*$/;
const EQUATION_AFTER = /^(?=[a-z]| ?[-+*/])[a-z]?(?: ?[-+*/^] ?[\w.()]+)* ?[=<>≤≥]/;

interface DigitRun {
  digits: string;
  before: string;
  after: string;
}

/** What the whole text reveals about its separators. */
interface Conventions {
  isSpanish: boolean;
  hasDecimalComma: boolean;
  hasDecimalPoint: boolean;
  /** Thousands separated by spaces, or a decimal such as "0,125": no comma separates thousands. */
  hasMetricStyle: boolean;
  isDecimalRounding: boolean;
  /** What a Spanish text says that its numbers are. */
  statedKind: 'whole' | 'decimal' | null;
  listKind: 'integers' | 'data' | null;
  runCount: number;
  hasUngroupedRun: boolean;
  hasWholeThousands: boolean;
}

function createAmbiguityError(): MathError {
  return new MathError('ambiguous_number', 'A "," or "." in a number has two readings.');
}

function isOperand({ before, after }: DigitRun): boolean {
  return OPERATOR_BEFORE.test(before) || OPERATOR_OR_UNIT_AFTER.test(after);
}

function isInSemicolonList({ before, after }: DigitRun): boolean {
  return /\d; -?$/.test(before) || /^ ?; -?\d/.test(after);
}

/** No decimal ends in three zeros, and a text about tens or divisors has no decimals. */
function hasSpanishThousands(conventions: Conventions): boolean {
  const { isSpanish, statedKind, hasDecimalComma, hasDecimalPoint } = conventions;
  if (!isSpanish || statedKind === 'decimal' || hasDecimalComma || hasDecimalPoint) return false;
  return statedKind === 'whole' || conventions.hasWholeThousands;
}

/** True in "(1,2)", "<1,2>", "[1,2,3]", "1/2,3/4" and "x+y=7,2x-y=2", in every language. */
function isSeparatedByStructure({ digits, before, after }: DigitRun): boolean {
  if (/,0\d/.test(digits)) return false;
  if (RELATION_BEFORE.test(before) && EQUATION_AFTER.test(after)) return true;
  if (/[/⁄]$/.test(before) && /^[/⁄]/.test(after)) return true;
  if (/[<⟨〈][-\d ,./]*$/.test(before) && /^[-\d ,./]*[>⟩〉]/.test(after)) return true;
  // Commas separate the entries of a vector or of a matrix row.
  if (/⟨[^⟩]*$|\[\[[^;]*$/.test(before) || (/ <[^ <>]*$/.test(before) && /^[^ <>]*>/.test(after)))
    return true;
  if (ONE_COMMA.test(digits) && /\(-?$/.test(before) && after.startsWith(')^')) return false;
  if (/[\w=,] ?\(-?\d*√$/.test(before) && after.startsWith(')')) return true;
  if (/root\([^(),]*$/.test(before) && after.startsWith(')')) return true;
  if (/(?:sqrt|√|∛|log|ln|abs) ?\($/.test(before) && after.startsWith(')')) return false;
  if (COMMA_GROUPED.test(digits) && /(?:[\d*×÷]|\d ?[-+]|\(-?\d+\)) ?\(-?$/.test(before))
    return false;
  // A bracket that is a numerator or a denominator holds one number, not a point.
  const isFractionPart = /\/\(-?$/.test(before) || (/\(-?$/.test(before) && after.startsWith(')/'));
  if (COMMA_GROUPED.test(digits) && isFractionPart) return false;
  const isFirstElement = /(?:[([{] ?|\d,|\[[^\]]*; ?)-?(?:\d+[/⁄])?$/.test(before);
  const isLastElement = /^(?:[/⁄]\d+|°|π)?(?: ?[)\]}]|,-|;[^[]*\])/.test(after);
  return isFirstElement && isLastElement;
}

function hasCertainDecimalComma(run: DigitRun): boolean {
  const { digits } = run;
  if (DOT_GROUPED.test(digits) && /\..*[.,]/.test(digits)) return true;
  const isCandidate = ONE_COMMA.test(digits) && !COMMA_GROUPED.test(digits);
  return isCandidate && (isOperand(run) || isInSemicolonList(run)) && !isSeparatedByStructure(run);
}

function hasCertainDecimalPoint({ digits }: DigitRun): boolean {
  if (COMMA_GROUPED.test(digits)) return /,.*[.,]/.test(digits);
  return /^\d+\.\d+$/.test(digits) && !DOT_GROUPED.test(digits);
}

function getListKind(text: string): Conventions['listKind'] {
  if (INTEGER_LIST_KEYWORD.test(text)) return 'integers';
  return DATA_LIST_KEYWORD.test(text) ? 'data' : null;
}

function getStatedKind(text: string): Conventions['statedKind'] {
  const isWhole = WHOLE_NUMBER_KEYWORD.test(text);
  if (isWhole === DECIMAL_KEYWORD.test(text)) return null;
  return isWhole ? 'whole' : 'decimal';
}

function createDigitRun(text: string, digits: string, index: number): DigitRun {
  return {
    digits,
    before: getTextBefore(text, index),
    after: getTextAfter(text, index + digits.length),
  };
}

function detectConventions(
  text: string,
  isSpanish: boolean,
  hasGroupingSpaces: boolean,
): Conventions {
  const runs = [...text.matchAll(DIGIT_RUN)].map((match) =>
    createDigitRun(text, match[0], match.index),
  );
  return {
    isSpanish,
    hasDecimalComma: runs.some(hasCertainDecimalComma),
    hasDecimalPoint: runs.some(hasCertainDecimalPoint),
    hasMetricStyle:
      hasGroupingSpaces || runs.some((run) => /^0,\d{3}$/.test(run.digits) && isOperand(run)),
    isDecimalRounding: DECIMAL_ROUNDING.test(text),
    statedKind: isSpanish ? getStatedKind(text) : null,
    listKind: getListKind(text),
    runCount: runs.length,
    hasWholeThousands: runs.some(({ digits }) => /^[1-9]\d*[.,]000$/.test(digits)),
    hasUngroupedRun: runs.some(({ digits }) => !COMMA_GROUPED.test(digits)),
  };
}

function readWithDecimalComma(digits: string): string {
  return digits.replaceAll('.', '').replace(',', '.');
}

/** Reads "1,728" and "1,00,000.5", which may also be a list or a Spanish decimal. */
function readCommaGrouped(run: DigitRun, conventions: Conventions): string {
  const { digits } = run;
  if (conventions.listKind && !isOperand(run) && !/,0/.test(digits)) {
    if (conventions.runCount === 1) return digits.replaceAll(',', ', ');
    if (/^\d\d/.test(digits) && conventions.hasUngroupedRun) throw createAmbiguityError();
  }
  if (ONE_COMMA.test(digits) && !conventions.hasDecimalPoint) {
    if (conventions.hasMetricStyle) return readWithDecimalComma(digits);
    if (conventions.isSpanish && conventions.hasDecimalComma) return readWithDecimalComma(digits);
    if (hasSpanishThousands(conventions)) return digits.replace(',', '');
    if (conventions.statedKind === 'decimal' && !digits.endsWith('0')) {
      return readWithDecimalComma(digits);
    }
    const isDecimalPossible =
      conventions.isDecimalRounding ||
      (conventions.isSpanish && conventions.listKind !== 'integers');
    if (isDecimalPossible || conventions.hasDecimalComma) throw createAmbiguityError();
  }
  return digits.replaceAll(',', '');
}

/** Reads "1.728" and "1.000.000,5". */
function readDotGrouped({ digits }: DigitRun, conventions: Conventions): string {
  if (digits.includes(',') && conventions.listKind && conventions.runCount === 1) return digits;
  if (/\..*[.,]/.test(digits)) return readWithDecimalComma(digits);
  if (!conventions.isSpanish || conventions.hasDecimalPoint) return digits;
  if (conventions.hasDecimalComma || hasSpanishThousands(conventions)) {
    return readWithDecimalComma(digits);
  }
  // The board writes decimals with a point in every language, so "1.125" stays a decimal. A
  // trailing zero is rare in a decimal and common in thousands.
  if (digits.endsWith('0') && conventions.statedKind !== 'decimal') throw createAmbiguityError();
  return digits;
}

/** Reads "2,5" as a decimal or as a list of two numbers. */
function readOneComma(run: DigitRun, conventions: Conventions): string {
  const { digits, before, after } = run;
  const isPowerBase = after.startsWith(')^');
  if (isOperand(run) || isPowerBase || isInSemicolonList(run) || /,0\d|^0,\d\d/.test(digits)) {
    return readWithDecimalComma(digits);
  }
  const { listKind, runCount, isSpanish, hasDecimalComma } = conventions;
  if (listKind === 'integers' || (listKind && runCount === 1)) return digits;
  if (/\d,-$/.test(before) || after.startsWith(',-')) return digits;
  const isRounded = runCount <= 2 && /\b(?:round|nearest)\b/i.test(before + after);
  if (!isSpanish && !hasDecimalComma && !isRounded) return digits;
  if (listKind && runCount === 2 && /^ y \d+(?![\d,])/.test(after)) throw createAmbiguityError();
  return readWithDecimalComma(digits);
}

function readDigitRun(run: DigitRun, conventions: Conventions): string {
  if (!/[.,]/.test(run.digits)) return run.digits;
  if (run.digits.includes(',') && isSeparatedByStructure(run)) return run.digits;
  if (COMMA_GROUPED.test(run.digits)) return readCommaGrouped(run, conventions);
  if (DOT_GROUPED.test(run.digits)) return readDotGrouped(run, conventions);
  return ONE_COMMA.test(run.digits) ? readOneComma(run, conventions) : run.digits;
}

/** Joins "1 000 000" and "12 500 + 3", but not a space-separated list or matrix row. */
function removeGroupingSpaces(text: string, isSpanish: boolean): string {
  if (!/\d \d{3}/.test(text)) return text;
  const mayBeList = text.includes('[') || getListKind(text) !== null;
  // Spanish books group with spaces, and put commas between the numbers to be ordered.
  const isSpacedStyle =
    isSpanish && (/\d, \d/.test(text) || !/orden|compar|mayor|menor/i.test(text));
  return text.replace(SPACE_GROUPED, (digits: string, index: number) => {
    const isOneNumber =
      !mayBeList &&
      (isSpacedStyle ||
        / 0/.test(digits) ||
        /\d ?; ?-?\d/.test(text) ||
        isOperand(createDigitRun(text, digits, index)));
    return isOneNumber ? digits.replaceAll(' ', '') : digits;
  });
}

/** Writes the decimal marks that only Spanish has as a point. */
function convertSpanishDecimals(text: string): string {
  return text
    .replace(REPEATING_DECIMAL, '$1.$2\\overline{$3$4$5}')
    .replace(COMMA_BEFORE_CYCLE, '$1.')
    .replace(DECIMAL_APOSTROPHE, '.');
}

/**
 * Removes thousands separators and writes decimals with "." and a leading zero. Commas in lists
 * and points are kept.
 *
 * @throws MathError with reason `ambiguous_number` when the text does not settle a separator.
 */
export function normalizeNumberSeparators(text: string, isSpanish: boolean): string {
  const marked = isSpanish ? convertSpanishDecimals(text) : text;
  const listed = INTEGER_LIST_KEYWORD.test(text)
    ? marked.replace(EXPONENT_BEFORE_COMMA, '$1, ')
    : marked;
  const ungrouped = removeGroupingSpaces(listed, isSpanish);
  const result = ungrouped
    .replace(GROUPED_DECIMALS, (digits) => digits.replaceAll(' ', ''))
    .replace(/(?<=^|[\s(+\-*×÷/=<>])\.(?=\d)/g, '0.')
    .replace(/^0\. (?=\d)/, '0.');
  if (!/\d,\d|\d\.\d{3}/.test(result)) return result;
  const conventions = detectConventions(result, isSpanish, ungrouped !== listed);
  return result.replace(DIGIT_RUN, (digits: string, index: number) =>
    readDigitRun(createDigitRun(result, digits, index), conventions),
  );
}
