import { applyReplacements, type Replacement } from '../replacements';
import { LatexReader } from './latex-reader';
import { nameMarkedDigit } from './marked-digit';
import { removeMathDelimiters } from './math-spans';

const LATEX_EVIDENCE = /\\|[\^_]\{|\{,\}|\{\}[_^]|\w\{\}/;

const LONG_DIVISION =
  /(?<![\w.,])([\d.,]+) ?(?:\\overline ?\{ ?(?:\\big)?\)|(?:\) ?\\overline|\\enclose\{longdiv\}|\\longdiv) ?\{)([^{}]+)\}/g;

/** The raised suffix of "10^{\text{th}}" is not an exponent. */
const ORDINAL_SUFFIX =
  /(?<=\d)(?:\$\^\{\\text\{(st|nd|rd|th)\}\}\$|\^\{\\text\{(st|nd|rd|th)\}\}|\^\\text\{(st|nd|rd|th)\})/g;

const FUNCTION = String.raw`\\(?:(?:arc)?(?:sin|cos|tan|sec|csc|cot)h?|ln|log)(?:\^(?:\d|\{-?\d\}))? ?`;
const COEFFICIENT = String.raw`\\[dt]?frac ?(?:\{(?:\d+|\d* ?\\pi)\} ?\{\d+\}|\d\d) ?`;
const LETTER = String.raw`(?:[a-cf-z]|\\(?:pi|theta|alpha|beta|phi))(?![a-z])(?:\^(?:\d|\{\d\}))?`;
const BRACKETS = String.raw`(?:\\left)?\((?:[^()]|\([^()]*\))*\)`;
/** In "\sin \frac{1}{2}x" the fraction is a coefficient inside the argument. */
const FRACTIONAL_ARGUMENT = new RegExp(
  `(${FUNCTION})(${COEFFICIENT}(?:(?:${LETTER} ?)+|${BRACKETS}))`,
  'g',
);

/** "\arctan{x}^2" prints as arctan x². */
const RAISED_ARGUMENT = new RegExp(
  String.raw`(${FUNCTION})\{([\w\\]+)\}(\^(?:\w|\\[a-z]+|\{[^{}]*\}))`,
  'g',
);

/** "\log_23" has base 2, because no other operand follows. */
const SINGLE_CHARACTER_BASE =
  /\\log_([a-z\d])(\d+(?= ?(?:[-+=),;]|\\(?:cdot|times|div)|$))|[a-z](?![a-z]))/g;

/** The constants of an augmented matrix, set as an array of their own after the bar. */
const AUGMENTED_COLUMN =
  /(\\end\{array\})\s*(?:\\right ?)?\|\s*(?:\\left ?\.\s*)?\\begin\{array\}\{\}([^&]*?)\\end\{array\}\s*(?:\\right ?)?[\])]/g;

const SOURCE_REPLACEMENTS: readonly Replacement[] = [
  [/(?<=\d)\\,(?=\d{3}(?!\d))/g, ''],
  [/\\not ?=/g, '≠'],
  [/\\(?:nearrow|uparrow) ?([^{}]+)(?=\})/g, '\\to $1^-'],
  [/\\(?:searrow|downarrow) ?([^{}]+)(?=\})/g, '\\to $1^+'],
  [/\\int ?(\^(?:\w|\{[^{}]*\}))(_(?:\w|\{[^{}]*\}))/g, '\\int$2$1 '],
  [/\\mathbb ?(?:\{R\}|R)/g, 'ℝ'],
  [/(?<=\\lim_\{\\?[a-z]+) ?=/g, '\\to '],
  [/\^\{(\^\{[^{}]*\})\}/g, '$1'],
  [/(?:\\(?:mathrm|operatorname) ?\{d\}|\{\\rm d\}) ?/g, ' d'],
  [/\\lg(?![a-z])/g, '\\log'],
  [/\\sqrt ?(\d)(?=[a-z])/g, '\\sqrt{$1}'],
  [RAISED_ARGUMENT, '$1{$2$3}'],
  [FRACTIONAL_ARGUMENT, '$1($2)'],
  [SINGLE_CHARACTER_BASE, '\\log_{$1}{$2}'],
  [/(?<=\\[a-z]+) (?=\^)/gi, ''],
  [/\^\\circ ?(?=[CF]\b)/g, '°'],
  [/(?<=\\(?:begin|end)) +/g, ''],
  // A bold lowercase letter is a vector. The mark stays, so that no reader takes it for a number.
  [/\\(?:vec|mathbf|boldsymbol)(?: ?\{ ?([a-z]) ?\}| ([a-z]))/g, '\\vec{$1$2}'],
  [/\\vv(?![a-z])/g, '\\overrightarrow'],
  [/(?<=vectors?\b.{0,300})\\d?binom\{([^{}]*)\}\{([^{}]*)\}/gi, '[[$1], [$2]]'],
  [LONG_DIVISION, '$2 ÷ $1'],
  [/\{([^{}]*)\\over(?![a-z])([^{}]*)\}/g, '\\frac{$1}{$2}'],
  [/\{([^{}]*)\\choose(?![a-z])([^{}]*)\}/g, '\\binom{$1}{$2}'],
  // The column specification of an array may nest braces, as in "{*{5}{r}}".
  [/(?<=\\begin\{array\})\{(?:[^{}]|\{[^{}]*\})*\}/g, '{}'],
  [AUGMENTED_COLUMN, '$1{} \\mid \\begin{cases}$2\\end{cases}'],
  // An array is a matrix, a determinant or a system, depending on the delimiter before it.
  [/(?:\\left ?)?(?<!\\)[[(]\s*\\begin\{(?:array\}\{|matrix)\}/g, '\\begin{bmatrix}'],
  [/(?:\\left ?)?\|\s*\\begin\{(?:array\}\{|matrix)\}/g, '\\begin{vmatrix}'],
  [
    /(?:\\left ?)?\\\{\s*\\begin\{(?:array\}\{|matrix|aligned|alignedat\}(?:\[[tcb]\])?\{\d|gathered|align\*?|split)\}/g,
    '\\begin{cases}',
  ],
  // Spanish books put the brace of a system on its right.
  [
    /\\left ?\.\s*\\begin\{(?:array\}\{|matrix|aligned)\}(.*?)\\end\{[a-z]+\}\s*\\right ?\\\}/gs,
    '\\begin{cases}$1\\end{cases}',
  ],
  [/(\\end\{(?:array|matrix)\})\s*(?:\\right ?)?[\])|]/g, '$1'],
];

/**
 * Converts the LaTeX in `text` to linear notation and leaves other text unchanged.
 *
 * @throws MathError when a group is unclosed or nested too deeply.
 */
export function convertLatex(text: string): string {
  const source = removeMathDelimiters(text.replace(ORDINAL_SUFFIX, '$1$2$3'));
  if (!LATEX_EVIDENCE.test(source)) return source;
  const simplifiedSource = applyReplacements(nameMarkedDigit(source), SOURCE_REPLACEMENTS);
  return new LatexReader(simplifiedSource).readUntil();
}
