import { LatexReader } from './latex-reader';

const LATEX_EVIDENCE = /\\|[\^_]\{|\{,\}/;

/** A `$...$` pair. In "$5 and $6" the second sign precedes a digit, so both are currency. */
const INLINE_MATH = /(?<![\d\\])\$((?! ?\d)[^$]+|[^$]*[^$\s\\]| [^$]+ )(?<!\\)\$(?! ?\d)/g;

const SOURCE_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/(?<=\d)\\,(?=\d{3}(?!\d))/g, ''],
  [/\\not ?=/g, '≠'],
  [/\{([^{}]*)\\over(?![a-z])([^{}]*)\}/g, '\\frac{$1}{$2}'],
  [/\{([^{}]*)\\choose(?![a-z])([^{}]*)\}/g, '\\binom{$1}{$2}'],
  // An array is a matrix, a determinant or a system, depending on the delimiter before it.
  [/\\left ?[[(]\s*\\begin\{(?:array\}\{[^{}]*|matrix)\}/g, '\\begin{bmatrix}'],
  [/\\left ?\|\s*\\begin\{(?:array\}\{[^{}]*|matrix)\}/g, '\\begin{vmatrix}'],
  [/\\left ?\\\{\s*\\begin\{(?:array\}\{[^{}]*|matrix|aligned)\}/g, '\\begin{cases}'],
  [/(\\end\{(?:array|matrix)\})\s*\\right ?[\])|]/g, '$1'],
];

/**
 * Converts the LaTeX in `text` to linear notation and leaves other text unchanged.
 *
 * @throws MathError when a group is unclosed or nested too deeply.
 */
export function convertLatex(text: string): string {
  const source = text.includes('$') ? text.replaceAll('$$', ' ').replace(INLINE_MATH, '$1') : text;
  if (!LATEX_EVIDENCE.test(source)) return source;
  const simplifiedSource = SOURCE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    source,
  );
  return new LatexReader(simplifiedSource).readUntil();
}
