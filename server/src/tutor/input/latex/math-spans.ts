/** A `$...$` pair. In "$5 and $6" the second sign precedes a digit, so both are currency. */
const MATH_SPAN =
  /(?<![\d\\])\$((?! ?\d)[^$]+|[^$]*[^$\s\\]| [^$]+ )(?<!\\)\$(?:(?! ?\d)|(?<=\$\\[a-z]+\$))/g;
/** Stands for an escaped dollar sign while the delimiters are removed. */
const CURRENCY_SIGN = '\\textdollar{}';

const OPERATOR = String.raw`[-+*/×·÷^:=<>≤≥,;]|\\(?:times|cdot|div|[lgn]eq?|[lg]t)(?![a-z])`;
const OPERATOR_AT_END = new RegExp(String.raw`(?:${OPERATOR}|\()\s*$`);
const OPERATOR_AT_START = new RegExp(String.raw`^\s*(?:${OPERATOR}|\))`);
/** In "$3A$ $-B$" the minus sign starts an expression. */
const SIGN_AT_START = /^\s*-\S/;
const PREFIX_OPERATOR = /\\(?:lim|i?int|sum|[dt]?frac ?\{d\})/;
const UNIT_AT_START = /^\s*(?:\\?%|\\text|\\mathrm)/;
const MIXED_NUMBER = /(?:^|=) ?-?\d+ \\[dt]?frac ?\{?\d/;
const TEXT_AT_END = /\\(?:text|mbox)\w* ?\{[^{}]*\}\s*$/;
/** A wide space, but not the blank in "\underline{\quad}". */
const WIDE_SPACE = /(?<!\{\s*)(?:\s*(?:\\[,;:]\s*)?\\q?quad(?![a-z]))+\s*(?![\s}])/g;

/** A span in "\(", "\[" or "$$" delimiters, when another follows it after spaces. */
const SPAN_BEFORE_SPAN =
  /(?:\\[([]|\$\$)((?:(?!\\[)\]])[^$])+)(?:\\[)\]]|\$\$)(?= +(?:\\[([]|\$\$)([^$]{1,40}))/g;

/** The suffix of "$n$th" is not a word. */
const WORD_AT_START = /^(?!th\b)[a-z]/i;
const SUM = /^[^=<>]*[\w)}!] ?[-+][^=<>]*$/;
const OPERATOR_WORD = /^ (?:times|multiplied by|divided by|minus) $/;

const LETTER = '(?<![a-z])[a-z](?![a-z])';
const POINT_BEFORE_LETTER = String.raw`(?<=${LETTER}|\)|\^\{\d+\})\.(?=${LETTER})`;
const POINT_BEFORE_BRACKET = String.raw`(?<=${LETTER}|\^\{\d+\})\.(?=\()`;
/** A point between two brackets is a product in any text, so `normalizeOperators` converts it. */
const PRODUCT_POINT = new RegExp(
  String.raw`(?:${POINT_BEFORE_LETTER}|${POINT_BEFORE_BRACKET})(?<!\\text.*)`,
  'g',
);

/** Tests whether two spans with only spaces between them are two expressions or statements. */
function areSeparateSpans(first: string, second: string): boolean {
  if (OPERATOR_AT_END.test(first) || PREFIX_OPERATOR.test(first)) return false;
  if (UNIT_AT_START.test(second) || MIXED_NUMBER.test(`${first} ${second}`)) return false;
  const followsGivenValue = first.includes('=') && /^\s*-[^=]*$/.test(second);
  return followsGivenValue || SIGN_AT_START.test(second) || !OPERATOR_AT_START.test(second);
}

/** Writes "; " for each wide space between two expressions, as in "5 \quad -2 \quad 6". */
function separateAtWideSpaces(math: string): string {
  if (math.includes('\\begin')) return math;
  return math.replace(WIDE_SPACE, (space: string, index: number) => {
    const [before, after] = [math.slice(0, index), math.slice(index + space.length)];
    const isSeparator =
      before !== '' && after !== '' && !TEXT_AT_END.test(before) && areSeparateSpans(before, after);
    return isSeparator ? '; ' : space;
  });
}

/** TeX has no lost exponents or sentences, so "6^4y", "(x + 6)7" and "a.b" are products. */
function makeProductsExplicit(math: string): string {
  return math
    .replace(/(?<=[,;])~/g, ' ')
    .replace(PRODUCT_POINT, '*')
    .replace(/(?<=\d\^)\d(?=[a-z])/gi, '{$&}')
    .replace(/(?<!log.{0,9}|\{|\\big)\)(\d+(?:\.\d+)?)(?![\d.a-z^/\\])/g, ')($1)');
}

/**
 * Joins `parts`, which alternate between prose and the content of a span, and keeps the grouping
 * that the delimiters gave: "$3!$ $2!$" is not a product, and "$x + 1$ times $2$" is (x + 1) × 2.
 */
function joinParts(parts: string[]): string {
  const convertedParts = parts.map((part, index) => {
    const [previousPart = '', nextPart = ''] = [parts[index - 1], parts[index + 1]];
    if (index % 2 === 0) {
      const isBetweenSpans = previousPart !== '' && nextPart !== '' && /^ +$/.test(part);
      return isBetweenSpans && areSeparateSpans(previousPart, nextPart) ? '; ' : part;
    }
    const math = makeProductsExplicit(separateAtWideSpaces(part));
    const isOperand = [previousPart, nextPart].some((prose) => OPERATOR_WORD.test(prose));
    // The spaces keep "If$x$is" three words.
    const spaceBefore = /[a-z]{2}$/i.test(previousPart) ? ' ' : '';
    const spaceAfter = /[a-z]$/i.test(math) && WORD_AT_START.test(nextPart) ? ' ' : '';
    return spaceBefore + (isOperand && SUM.test(math) ? `(${math})` : math) + spaceAfter;
  });
  return convertedParts.join('');
}

/** Removes the dollar signs that delimit math in `text`, and keeps those of amounts. */
export function removeMathDelimiters(text: string): string {
  const separatedText = text
    .replaceAll('\\$', CURRENCY_SIGN)
    .replace(SPAN_BEFORE_SPAN, (span: string, first: string, second: string) =>
      areSeparateSpans(first, second) ? `${span};` : span,
    );
  return joinParts(separatedText.replaceAll('$$', ' ').split(MATH_SPAN));
}
