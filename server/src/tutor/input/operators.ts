import { applyReplacements, type Replacement } from './replacements';
import { getTextAfter, getTextBefore } from './text-context';

const OPERATOR_REPLACEMENTS: readonly Replacement[] = [
  [/<=>|<->/g, '↔'],
  [/-->|=>(?= ?\d* ?[A-Z])/g, '->'],
  [/<=|=</g, '≤'],
  [/>=/g, '≥'],
  // "5!=" and "5!=?" ask for a factorial.
  [/(?<=[\d)])!=(?= ?(?:[?_]|$))/g, '! ='],
  [/^(\d+)!=/, '$1! ='],
  [/!=|=\/=/g, '≠'],
  [/\*\*/g, '^'],
  [/\+\/-/g, '±'],
  // The dot of a hydrate, as in CuSO4·5H2O, is not a product.
  [/ ?· ?(?=(?:\d+ ?)?(?:H2O|NH3))/g, '·'],
  [/·(?!(?:\d+ ?)?(?:H2O|NH3))/g, '*'],
  [/(?<=\b\d) ?× ?(?=\d matrix)/g, '×'],
  [/、 ?/g, ', '],
  [/ \\$/, ''],
  [/∫ ?(?=from )/g, 'integral '],
  // Dots are a blank beside one number, and an ellipsis between two.
  [/(?<=(?:^|[a-z][.:] )[\d.]+ ?[-+×÷] ?)\.{3,}(?= ?= ?[\d.]+$)/g, '_'],
  // Between two function names a circle is a composition, not a blank.
  [/[○◯](?! ?[a-z]\b)/g, '_'],
  // Older books multiply with a point on the line.
  [/(?<=\))\.(?=\()|(?<=[\d)] )\.(?= [\d(])/g, '*'],
  [/(?<=(?<![a-z])[a-z]) (?='+ ?\()/gi, ''],
  [/(?<=(?<![a-z])[fgh]) (?=\([a-z]\))/g, ''],
  [
    /(?<![a-z])lg ?(?=[\d(√∛π|^]|sqrt|cbrt|sin|cos|tan|cot|sec|csc|ln|lo?g|[a-mo-z](?![a-z]))/g,
    'log ',
  ],
  [/(?<![a-z])arc (?=(?:sen|sin|cos|tg|tan|co?tg)(?![a-z]))/g, 'arc'],
  [/(?<![a-z])(arc)?tg(h?)(?= ?[\d(^xα-ω]| [a-z]\b)/g, '$1tan$2'],
  [/(?<![a-z])(arc)?(?:co?tg|cotan)(?= ?[\d(^xα-ω]| [a-z]\b)/g, '$1cot'],
  [/(?<![a-z])senh/g, 'sinh'],
  [/_{2,}|(?<![\w\])])(?:\( ?\)|\[ ?\])/g, '_'],
  [/\^ ?-(\d+(?:\.\d+)?)(?![\w.^])/g, '^(-$1)'],
];

/** Converts ASCII spellings of operators and blanks to their canonical symbols. */
export function normalizeOperators(text: string): string {
  return applyReplacements(text, OPERATOR_REPLACEMENTS);
}

const ROOT = '(?:sqrt|cbrt|root|[√∛])';
const OPERAND_START = String.raw`[-\d([]|${ROOT}|[a-z]{1,2}(?![a-z])`;
const OPERAND_END = String.raw`[\d)\]]|[\d)][a-z]{1,2}`;
/** A colon that ends an instruction has a space only after it. */
const INFIX_COLON = new RegExp(
  String.raw`(?<=${OPERAND_END}|(?<![a-z])[a-z](?= ))(?: : |:|: (?=\(+\d+/))(?=${OPERAND_START})`,
  'g',
);
/** The start of the text, of a sentence, or of the object of a one-word command. */
const CALCULATION_START = String.raw`(?:^|[.:] |^(?!para |entre |sobre )\p{L}{4,} )`;
const WORDLESS_MATH = String.raw`(?:${ROOT}|[a-z]{1,2}(?![a-z])(?<!\b(?:de|en|si|el|la|al))|[-+*×÷/^()[\]\d., ])+`;
/** LaTeX sources print "A: B". The colon divides when A is a whole calculation that ends in a bracket. */
const COLON_AFTER_BRACKET = new RegExp(
  String.raw`: (?<=[)\]](?:\^\d+)?: )(?<=(?:[-+*/^]|${ROOT})[^:]*: )(?<=${CALCULATION_START}${WORDLESS_MATH}: )(?=${OPERAND_START})`,
  'giu',
);
const RATIO_CONTEXT = /=|raz[oó]n|proporci|relaci[oó]n|escala|repart|hora|minuto/i;
const ALGEBRAIC_TERM = new RegExp(
  String.raw`\d[a-z]{1,2}(?![a-z])|[a-z]\^|[(/][a-z][-+/]|[-+/][a-z]\)|${ROOT}`,
);

/** Converts ":" to "÷" between algebraic operands, as Spanish books write a division. */
export function convertColonToDivision(text: string): string {
  const isDivision = ALGEBRAIC_TERM.test(text) && !RATIO_CONTEXT.test(text);
  return isDivision ? text.replace(INFIX_COLON, ' ÷ ').replace(COLON_AFTER_BRACKET, ' ÷ ') : text;
}

const INFIX_X = /(?<=[\d)%!_?])( ?)x( ?)(?=[\d(_?]|-[\d(])/gi;
const LONE_X = /(?<![a-z])x(?![a-z])/i;
const LONE_LETTER = /(?<![a-z'])[b-z](?![a-z])/i;

/** Converts "x" to "×" where it is a multiplication sign, as in "46 x 27" and "3 x (4 + 5)". */
export function convertLetterXToTimes(text: string): string {
  // In "2x-3" and "2x_1" the x is a variable.
  const otherText = text.replace(INFIX_X, (match: string, _left, right: string, index: number) =>
    !right && /^(?:-|_[\w(]|\?$)/.test(text.slice(index + match.length, index + match.length + 2))
      ? match
      : ' × ',
  );
  if (otherText === text) return text;

  const hasVariableX = LONE_X.test(otherText);
  const needsUnknown = /[=<>≤≥] ?-?[\w(]/.test(text) && !/[_?]/.test(text);
  const isArithmetic = !needsUnknown && !LONE_LETTER.test(otherText);
  const hasWords = /[a-z]{2}/i.test(text);
  const hasBaseKeyword = /hex|binar|decimal|进制/i.test(text);

  return text.replace(INFIX_X, (match: string, left: string, right: string, index: number) => {
    const before = getTextBefore(text, index);
    const after = getTextAfter(text, index + match.length);
    const isSpaced = left !== '' && right !== '';
    const isHexPrefix = match.length === 1 && /(?<![\d.])0$/.test(before);
    if (isHexPrefix && (hasBaseKeyword || /^\d+[a-f]/i.test(after))) return match;

    const isBetweenNumbers = /[\d)]$/.test(before) && /^\d/.test(after);
    const isBeforeCoefficient = /^[\d.]+[a-z](?![a-z])(?! ?\d)/i.test(after);
    const isTimes = isBetweenNumbers
      ? isSpaced || !(hasVariableX || isBeforeCoefficient) || after.startsWith('10^')
      : isArithmetic && (isSpaced || (!hasWords && !after.startsWith('-')));
    return isTimes ? `${left}×${right}` : match;
  });
}

/** Spanish writes "e" for "and" before "y", as in "x = 2 e y = 5". */
const CONJUNCTION_E = /(?<=[=<>≤≥].{0,80}[\w)]) e (?=y(?![a-z])[^=<>≤≥]{0,40}[=<>≤≥])/g;

export function replaceConjunctionE(text: string): string {
  return text.replace(CONJUNCTION_E, ', ');
}
