import type { Rewrite } from '../glossary';

/** Marks "a", "e", "o", "u" and "y" as words, so that the lookup leaves the variables alone. */
const WORD_MARK = '§';

const AFTER_OPERAND = '(?<=[^ ] )(?<![-+*×÷/^=<>≤≥≠√:] )';
/** A minus sign that touches its number is not a subtraction: "3 y -2". */
const BEFORE_OPERAND = '(?= (?![+*×÷/^=<>≤≥≠∈]|- ))';
const LONE_LETTER = '[a-z](?![a-z])';

const VARIABLE_INTRODUCER = String.raw`\b(?:[Dd]espej[a-z]+|[Hh]all[a-z]+|[Cc]alcul[a-z]+|[Ee]ncuentr[ae]|[Oo]bten(?:er|ga)?|[Aa]verigua|[Dd]etermin[a-z]+|[Ee]xpres[a-z]+|[Ss]i|de|para|variable|incognita|eje|en|cuando|que|con|entre|respecto a)`;
const VARIABLE_FOLLOWER = String.raw`(?:(?:si|para|en|cuando|es|sea|de|por|con|tal|sabiendo|respecto|varia|tiende)\b|${WORD_MARK}?y ${LONE_LETTER})`;

/** "Despeja y en ...", "x e y", and the first letter of "x, y y z". */
const NAMED_Y = String.raw`(?<=${VARIABLE_INTRODUCER} )y ${VARIABLE_FOLLOWER}|(?<=\bx [ey] )y|(?<=\bx, )y y `;
const PAIR_REQUEST = String.raw`(?:(?:producto|suma|divisor|multiplo|[Mm]\.? ?[Cc]\.? ?[DdMm]\.?) de|[Mm]ultiplicar?) `;
/** "4 x^2 y z" and "2 x y (x + 1)". A bracket with a comma is a point. */
const FACTOR_Y = String.raw`(?<=(?:[^a-z,] ?[a-x]|[a-x]\^\d) )y (?:[wz](?![a-z]| ?=)|\((?![^()]*,)(?<!${PAIR_REQUEST}.*))`;
/** "3 y (y + 2)", and "2 y x" in a text that also puts spaces between other factors. */
const COEFFICIENT_Y = String.raw`(?<=\d )y (?:\([^(),]*y[^(),]*\)|(?<=\b[a-x] y [-+*].*)${LONE_LETTER})`;

const AFTER_WORD_OR_UNIT = String.raw`(?<=[a-z]{2} |\d [mglsh](?:\^\d)? |[a-z]m\^\d |/[sh] |°[CF] )`;
const BEFORE_WORD_OR_NUMBER = String.raw`(?=a (?:[a-z]{2}|-?[\d.∞π°+]|x ?=))`;
/** "Halla a si ..." and the first letter of "de a a b". */
const NAMED_A = `a (?:${VARIABLE_FOLLOWER}|a )`;
const FUNCTION_CALL = String.raw`(?:sqrt|cbrt|root|log|ln|sen|sin|cos|tan)\(`;
/** Before a function, "a" is a factor if it starts the math, or if the argument also has it. */
const FACTOR_A = String.raw`(?<=^|[.:?] |^[A-Za-z]+ )a ${FUNCTION_CALL}|a ${FUNCTION_CALL}[^)]*(?<![a-z])a(?![a-z])`;

const ONE_LETTER_WORDS = [
  `${AFTER_OPERAND}(?!${NAMED_Y}|${FACTOR_Y}|${COEFFICIENT_Y})y${BEFORE_OPERAND}`,
  `(?<=[a-z]{4} )(?<!${VARIABLE_INTRODUCER} )y(?=, [a-z]{2})`,
  `${AFTER_OPERAND}(?:${AFTER_WORD_OR_UNIT}|${BEFORE_WORD_OR_NUMBER})(?!${NAMED_A}|${FACTOR_A})a${BEFORE_OPERAND}`,
  `(?<=^|[.:?] )(?![Aa] ${VARIABLE_FOLLOWER}|${FACTOR_A})[Aa](?= (?:[a-z]{3}|l[ao] ))`,
  // "f o g" is a composition.
  String.raw`${AFTER_OPERAND}(?!(?<=\b[fgh] )o [fgh]\b)o${BEFORE_OPERAND}`,
  // The signs of "escribe > o <" are not operators.
  '(?<=[<>=] )[oy](?= (?:(?:una? |1 )?[<>=]|el ))',
  String.raw`${AFTER_OPERAND}e(?= (?:h?i[a-z]{2}|y\b))`,
  '(?<= )u(?= o[a-z]{2})',
];

/** Marks the one-letter words of a request. */
export const WORD_MARKINGS: Rewrite[] = ONE_LETTER_WORDS.map((source) => [
  new RegExp(source, 'g'),
  `${WORD_MARK}$&`,
]);

/** A letter between separators, unless it is an ending such as that of "limitad(o|a)". */
const LISTED_WORD = /(?<=^|[\s(|[])[aeouy](?=$|[\s,)|\]])(?<![a-zñ)\]][([][a-z|]*.)/gi;

/** Marks the one-letter words of the comma-separated `Lexicon` phrases. */
export function markListedWords(phrases: string): string {
  return phrases.replace(LISTED_WORD, `${WORD_MARK}$&`);
}
