import type { Rewrite } from '../glossary';

/** Marks a one-letter word, so that the lookup leaves the variables a, e, o, u and y alone. */
const WORD_MARK = '§';

const OPERATOR = '[-+*×÷/^=<>≤≥≠√]';
const NO_OPERATOR_BEFORE = `(?<!${OPERATOR} )(?<=[^ ] )`;
/** A minus sign that touches its number is not a subtraction: "3 y -2". */
const NO_OPERATOR_AFTER = `(?= (?![+*×÷/^=<>≤≥≠∈]|- ))`;
const VARIABLE_INTRODUCER =
  '(?:despej[a-z]+|de|para|variable|incognita|eje|en|si|cuando|que|halla|calcula|encuentra|determina|con|entre)';
const VARIABLE_FOLLOWER =
  '(?:si|para|en|cuando|es|sea|de|por|con|tal|que|sabiendo|varia|tiende|y [a-z](?![a-z]))';

/** In "3 x y z" and "x^2 y (x + 1)" the letter is a factor. */
const FACTOR_Y = String.raw`(?<=(?:(?<![a-z,] ?)[a-x]|[^a-z,] [a-x]|[a-x]\^\d) )y (?:[wz](?![a-z]| ?=)|\((?![^()]*,))`;
const CONJUNCTION_Y = `${NO_OPERATOR_BEFORE}(?!${FACTOR_Y})(?<!(?:\\b${VARIABLE_INTRODUCER}|[x,] ${WORD_MARK}?[ey]|\\br(?:especto) a) (?=y (?:${VARIABLE_FOLLOWER}\\b|x e)))(?<!\\bx, (?=y y ))(?<!\\bx [ye] )y${NO_OPERATOR_AFTER}`;
/** Between a number and a letter or a bracket, as in "3 a b" and "2 a (a + 1)", it is a factor. */
const PREPOSITION_A = String.raw`${NO_OPERATOR_BEFORE}(?:(?<=[a-z]{2} |\d [mglsh](?:\^\d)? |[a-z]m\^\d |/[sh] |°[CF] )|(?=a (?:[a-z]{2}|-?[\d.∞π°+]|x ?=)))(?!a (?:${VARIABLE_FOLLOWER}\b(?<!que)|a ))a(?= (?![*×÷/^=<>≤≥≠]|[-+] ))`;

const ONE_LETTER_WORDS = [
  CONJUNCTION_Y,
  PREPOSITION_A,
  '(?<=^|[.:?] )[Aa](?= (?:[a-z]{3}|la |lo ))(?! (?:por|con|sea))',
  `${NO_OPERATOR_BEFORE}(?<!\\b[fgh] (?=o [fgh]\\b))o${NO_OPERATOR_AFTER}`,
  '(?<=[<>=] )[oy](?= (?:[<>=]|(?:una?|1) [<>=]|el ))',
  `${NO_OPERATOR_BEFORE}e(?= (?:h?i[a-z]{2}|y\\b))`,
  '(?<=[a-z]{4} )y(?=, [a-z]{2})(?<!(?:despeja|variable|incognita|para) y)',
  '(?<= )u(?= o[a-z]{2})',
];

/** Marks the one-letter words of the comma-separated `Lexicon` phrases as the preparations do. */
export function markOneLetterWords(phrases: string): string {
  return phrases.replace(
    /(?<=^|[\s(|[])[aeouy](?=$|[\s,)|\]])(?<![a-zñ)\]][([][a-z|]*.)/gi,
    `${WORD_MARK}$&`,
  );
}

const RATIO_WORD = '(?:razon|proporci|escala|relacion|repart|hora|tiempo|::)';
/** A colon that ends an instruction has a space only after it, and no calculation before it. */
const INFIX_COLON = String.raw`(?: :|:(?! )|(?<=[a-z]{3}[.:]? [^a-z=:]*[-+*×/(][^a-z=:]*):(?!.*=))`;
const DIVISION_COLON = String.raw`(?<=[\d)\]_])${INFIX_COLON}(?= ?-?[\d([√_])(?<!${RATIO_WORD}.*)(?!.*${RATIO_WORD})`;

export const PREPARATIONS: Rewrite[] = [
  [new RegExp(DIVISION_COLON, 'gi'), ' ÷ '],
  [/(?<=\d) (?=%)/g, ''],
  [
    /(?<=(?:^|[.?:] )(?:(?:de|en|por|a) )?|(?:indica|di|averigua|calcula|halla|encuentra|determina) (?:a |en )?)que\b/gi,
    'what',
  ],
  ...ONE_LETTER_WORDS.map((source): Rewrite => [new RegExp(source, 'g'), `${WORD_MARK}$&`]),
];
