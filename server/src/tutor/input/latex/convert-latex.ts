import { getTextBefore } from '../text-context';
import { LatexReader } from './latex-reader';

const LATEX_EVIDENCE = /\\|[\^_]\{|\{,\}|\{\}_|\w\{\}/;

/** A `$...$` pair. In "$5 and $6" the second sign precedes a digit, so both are currency. */
const INLINE_MATH = /(?<![\d\\])\$((?! ?\d)[^$]+|[^$]*[^$\s\\]| [^$]+ )(?<!\\)\$(?! ?\d)/g;
/** Stands for an escaped dollar sign while the delimiters are removed. */
const CURRENCY_SIGN = '\\textdollar{}';
const LONG_DIVISION =
  /(?<![\w.,])([\d.,]+) ?(?:\\overline ?\{ ?(?:\\big)?\)|(?:\) ?\\overline|\\enclose\{longdiv\}|\\longdiv) ?\{)([^{}]+)\}/g;

const SOURCE_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/(?<=\d)\\,(?=\d{3}(?!\d))/g, ''],
  [/\\not ?=/g, '≠'],
  [LONG_DIVISION, '$2 ÷ $1'],
  [/\{([^{}]*)\\over(?![a-z])([^{}]*)\}/g, '\\frac{$1}{$2}'],
  [/\{([^{}]*)\\choose(?![a-z])([^{}]*)\}/g, '\\binom{$1}{$2}'],
  // The column specification of an array may nest braces, as in "{*{5}{r}}".
  [/(?<=\\begin\{array\})\{(?:[^{}]|\{[^{}]*\})*\}/g, '{}'],
  // An array is a matrix, a determinant or a system, depending on the delimiter before it.
  [/(?:\\left ?)?(?<!\\)[[(]\s*\\begin\{(?:array\}\{|matrix)\}/g, '\\begin{bmatrix}'],
  [/(?:\\left ?)?\|\s*\\begin\{(?:array\}\{|matrix)\}/g, '\\begin{vmatrix}'],
  [
    /(?:\\left ?)?\\\{\s*\\begin\{(?:array\}\{|matrix|aligned|alignedat\}(?:\[[tcb]\])?\{\d|gathered|align\*?|split)\}/g,
    '\\begin{cases}',
  ],
  [/(\\end\{(?:array|matrix)\})\s*(?:\\right ?)?[\])|]/g, '$1'],
];

/** Inside delimiters, TeX settles that "6^4y" is 6⁴ times y. The space keeps "If$x$" two words. */
function unwrapMath(_: string, math: string, index: number, text: string): string {
  const separator = /[a-z]{2}$/i.test(getTextBefore(text, index)) ? ' ' : '';
  return separator + math.replace(/(?<=\d\^)\d(?=[a-z])/gi, '{$&}');
}

const ASSIGNMENT = String.raw`[a-z] ?=(?:[-\d.{} ]|\\[dt]?frac|\\sqrt|\\pi)+`;
const ASSIGNMENT_SEPARATOR = String.raw`[,;](?:[ ~]|\\q?quad|\\[,; ])*`;
/** "$w=-2$ $-w^2$" gives a value and then an expression. Joined, they would be one equation. */
const VALUES_BEFORE_EXPRESSION = new RegExp(
  String.raw`([$]${ASSIGNMENT}(?:${ASSIGNMENT_SEPARATOR}${ASSIGNMENT})*[$]) +(?=[$](?!\\[dt]?frac ?\{?\d|\\text|\\mathrm)[^$=<>]+[$])`,
  'gi',
);

function removeDelimiters(text: string): string {
  return text
    .replace(VALUES_BEFORE_EXPRESSION, '$1; ')
    .replaceAll('\\$', CURRENCY_SIGN)
    .replaceAll('$$', ' ')
    .replace(INLINE_MATH, unwrapMath);
}

/**
 * Converts the LaTeX in `text` to linear notation and leaves other text unchanged.
 *
 * @throws MathError when a group is unclosed or nested too deeply.
 */
export function convertLatex(text: string): string {
  const source = text.includes('$') ? removeDelimiters(text) : text;
  if (!LATEX_EVIDENCE.test(source)) return source;
  const simplifiedSource = SOURCE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    source,
  );
  return new LatexReader(simplifiedSource).readUntil();
}
