import { MathError } from '../math/math-error';

const LABEL_WORD = String.raw`(?:problem|question|exercise|example|ex|no|problema|pregunta|ejercicio|ejemplo|प्रश्न|सवाल|例题?|练习)\.? ?#?`;

const LABEL_PATTERNS = [
  // Spanish books print "4.-", "Ejercicio 4.-" and "3.º".
  new RegExp(String.raw`^(?:${LABEL_WORD})?\d{1,3}\.[-º](?= ?[¿\p{L}]{4})`, 'iu'),
  /^(?:\d{1,3}[a-h]?|[a-h]|i{1,3}|iv|vi{0,3})\.?\)/i,
  /^(?:[1-9]\d{0,2}[a-h]?|[a-h])\.(?=\s|(?!sqrt|sin|cos|tan|log|exp)[a-z]{3}|[\u0900-\u097f\u4e00-\u9fff])/i,
  // Not before a parenthesis or a function, where "(2) (3)" and "(2) sin x" are products.
  /^\(\d{1,2}\)(?:(?=\s(?![(√π]|sqrt|sin|cos|tan|log|ln|x ?[\d(]|-?[\d.]+$))|(?=[\u4e00-\u9fff]))/,
  /^\((?:[a-h]|i{1,3}|iv|vi{0,3})\)(?=\s(?!\([^()]*\)$))/,
  /^#\s?\d+[a-h]?(?:[.:)](?!\d)|(?=\s))/,
  /^q\.? ?\d+(?:[:)]|\.(?!\d))/i,
  new RegExp(
    String.raw`^${LABEL_WORD}\d+(?:\.\d+)?[a-h]?(?:\)|[:.、](?!\d)|(?=\s\p{L}{3}|\n))`,
    'iu',
  ),
  /^第 ?[\d一二三四五六七八九十]+ ?小?题 ?[:.,、]?/,
  // Not in a list such as "6、8和12".
  /^[\d一二三四五六七八九十]{1,3}、(?! ?-?[\d.一二三四五六七八九十]+ ?(?:[、,和与及的这]|$))/,
  /^[①-⒛⒜-ⓩ❶-❿·]\.?/,
];

/** A remainder that starts with a binary operator continues the "label", as in "(2) + 3". */
const STARTS_WITH_OPERATOR = /^(?:[+*×÷/^=<>≤≥·)]|- )/;
/** "3. (a) ..." has two labels. */
const MAX_LABEL_COUNT = 2;

/** Rejects "4. 5" and "4. 5 + 3.2", where "4." is as likely the start of a decimal as a label. */
function assertNoSplitDecimal(text: string): void {
  if (/^\d+\. \d+(?:%?$|(?![\d.,/]).*\d\. \d)|^\d+\. \d+ ?[-+*×÷/x] ?\d+\.\d/.test(text)) {
    throw new MathError('ambiguous_number', 'A leading "N. N" is a label or a decimal.');
  }
}

/**
 * Rejects "1．25×4": Chinese worksheets print labels that way, and a full-width decimal looks the
 * same. `rawText` is the input before character normalization.
 */
export function assertNoFullWidthLabelDot(rawText: string): void {
  if (/^\s*[1-9]\d?．\d[^．]*$/.test(rawText)) {
    throw new MathError('ambiguous_number', 'A leading "．" is a label or a decimal point.');
  }
}

const INSTRUCTION_END = String.raw`(?<=[\p{L}\p{M}]{2}[:：.．。।]\s*|[\u4e00-\u9fff]\s*)`;
/** A label in full-width brackets, unless only a bracketed number follows, as in "（2）（-3）". */
const FULL_WIDTH_LABEL = String.raw`（\d{1,2}）(?!\s*[（(]-?[\d.]+[)）]$)`;
const SPACED_CALCULATION = String.raw`\s+(?:\d|-[\d(a-z]|[a-z](?![a-z] ?\()).*[-+*×÷/=]`;
const ASCII_LABEL = String.raw`\(\d{1,2}\)(?=\s*\$|${SPACED_CALCULATION})`;
const OPERATOR_OR_END = String.raw`\s*\$?(?:[+*×÷/^=·＋]|- |\\times|\\cdot|\\div|$)`;
/** A full-width bracket, a math span or a space tells a label from a factor. */
const INNER_LABEL = new RegExp(
  `${INSTRUCTION_END}(?:${FULL_WIDTH_LABEL}|${ASCII_LABEL})(?!${OPERATOR_OR_END})`,
  'u',
);
const NUMBER_LABEL = /[(（]\d{1,2}[)）]/g;

/** Removes the only label of "Calculate: (2) 15 + 7" from `rawText`, which is not normalized yet. */
export function removeInnerLabel(rawText: string): string {
  return rawText.match(NUMBER_LABEL)?.length === 1 ? rawText.replace(INNER_LABEL, ' ') : rawText;
}

function removeFirstLabel(text: string): string {
  for (const pattern of LABEL_PATTERNS) {
    const label = pattern.exec(text)?.[0];
    if (label === undefined) continue;
    const remainder = text.slice(label.length).trimStart();
    if (remainder !== '' && !STARTS_WITH_OPERATOR.test(remainder)) return remainder;
  }
  return text;
}

/** Removes a leading exercise label such as "4)", "(a)", "Problem 5:" or "第3题". */
export function removeExerciseLabel(text: string): string {
  assertNoSplitDecimal(text);
  let result = text;
  for (let labelCount = 0; labelCount < MAX_LABEL_COUNT; labelCount++) {
    const remainder = removeFirstLabel(result);
    if (remainder === result) break;
    result = remainder;
  }
  return result;
}

/**
 * Removes the marks that an exam paper prints beside a question, as in "2x + 3x [2 marks]".
 *
 * @throws MathError for a bare "[2]", which also reads as a factor.
 */
export function removeMarkCount(text: string): string {
  if (/[\w)] \[\d\]$/.test(text)) {
    throw new MathError('ambiguous_expression', 'A trailing "[N]" is a mark count or a factor.');
  }
  return text.replace(/(?:^| )[[(]\d+ (?:marks?|points?|pts)[\])]/i, '').trimStart();
}
