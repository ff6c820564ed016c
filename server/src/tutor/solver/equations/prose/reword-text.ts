import { applyReplacements, type Replacement } from '../../../input/replacements';

const QUANTITY =
  '(?:distance|rate|time|speed|(?:surface )?area|perimeter|circumference|volume|length|width|height|base|side|radius|principal|interest|mass|force)';
const SHAPE =
  'an? (?:circle|square|rectangle|triangle|trapezoid|cylinder|cone|sphere|cube|box|(?:rectangular )?prism)';
const LETTER = String.raw`[a-zθ](?![\w(']| ?[-+*/^])`;
const LEGEND_ITEM = `[a-z] ?(?:=|is|represents) ?(?:the )?${QUANTITY}`;
const REAL_MEMBER = String.raw`([a-z]) ?∈ ?(?:\\mathbb\{R\}|ℝ|R)`;
const SOLUTION_COUNT =
  '(?:(?:exactly )?1|2|(?:a )?unique|no|infinitely many|(?:an )?infinite(?: number of)?)(?: (?:distinct|repeated|real|complex|non-?real))*(?: (?:solution|root)s?)?';

/** Two equations that are numbered after their right sides, as in "x + y = 5 (1), x − y = 1 (2)". */
export const NUMBERED_EQUATIONS =
  /=[^=]*\w[ .…]+\((?:1|i)\)[,; ][^=]+=[^=]*\w[ .…]+\((?:2|ii)\)(?:[,;. ]|$)/;
const EQUATION_NUMBER = /(?<=\w)[ .…]+\((?:[1-4]|i{1,3})\)(?=[,;. ]|$)/g;

const SPELLINGS: Replacement[] = [
  [/\brises, falls\b/g, 'rises or falls'],
  // Quotation marks, but not an apostrophe or a prime.
  [/["“”]|(?<=^| )['‘](?<words>[a-z ]{4,})['’]/gi, '$<words>'],
  [/\(s\)(?<=[a-z]{3}\(s\))/g, 's'],
  [/(?<=slope|point) - (?=intercept|slope)/gi, '-'],
  [/\b([xy]) - and/g, '$1- and'],
  [/\b([xy]) ?- ?(?=intercept|axis|coordinate|value)/gi, '$1-'],
  [/\bpositive, acute/g, 'acute'],
];

/** Notation that only names a form, a formula or their letters. */
const FORM_NAMES: Replacement[] = [
  [/(?<=perfect square) of the form \(x ?[-+] ?[a-p]\)\^2/g, ''],
  [/(?:form:? )?(?:f\(x\)|y) ?= ?a\(x ?- ?h\)\^2 ?\+ ?k(?: form)?/g, 'vertex form'],
  [
    /(?:form:? )(?:f\(x\)|y) ?= ?mx ?\+ ?[bc]\b|(?:f\(x\)|y) ?= ?mx ?\+ ?[bc] form/g,
    'slope-intercept form',
  ],
  [
    /form:? (?:f\(x\)|y) ?= ?ax\^2 ?\+ ?bx ?\+ ?c|(?:general, )?y ?= ?ax\^2 ?\+ ?bx ?\+ ?c,? form/g,
    'general form',
  ],
  [
    /coefficients,? a, b,? and c\b|(?:values of |(?<=[Ii]dentify |[Ss]tate |[Nn]ame ))a, b,? and c\b(?:(?=.*(?:\^2|\)\())|(?<=\^2.*standard form.*))/g,
    'coefficients',
  ],
  [/(?<=form[:,]? )ax\^2 ?\+ ?bx ?\+ ?c ?= ?0/g, 'standard form'],
  [/(?<=standard form) \(equal to (?:0|zero)\)/g, ''],
  [/(?<=form[:,]? )ax ?\+ ?by ?= ?c\b/gi, 'standard form'],
  [/(?<=form[:,]? )ax ?\+ ?by ?\+ ?c ?= ?0/gi, 'general form'],
  [/(?<=form),? where a, b,? and c,? are integers/gi, ''],
  [/(?<=form[:,]? )a?\(x ?[-+] ?[a-p]\)\^2 ?\+ ?[b-q]\b/g, 'completing the square'],
  [/(?<=form )[ap] ?± ?[b-q]?√\(?[b-r]\)?/g, 'surd form'],
  [/(?<=(?:slope|distance) formula),? [md] ?= ?[-+/^√()xy_12 ]+(?=[,:.]| [a-z]{2})/g, ''],
  [/y ?- ?y_1 ?= ?m\(x ?- ?x_1\)/g, ''],
  // The right side of "x² + 8x + ? = (x + ?)²".
  [/= ?\([a-z] ?[-+] ?[?_]+ ?\)\^2/g, ''],
];

/** What a letter, a line or a formula stands for. */
const LABELS: Replacement[] = [
  [/\b(?:equation|eq\.?) ?\(?[1-4]\)?:/gi, ';'],
  [/\b[a-z](?:(?:,|,? and) [a-z])* (?:are|is a) (?:real )?constants?/g, ''],
  [
    /\b(?:Geometry|Physics|Chemistry|Electricity|Statistics|Business|Finance|Astronomy) \([a-z', ]+\)/g,
    '',
  ],
  [
    new RegExp(
      `(?<=the|all|2|real) numbers?(?= ${LETTER} (?:such|for|that|which|with|if|so|satisf))`,
      'gi',
    ),
    ' values',
  ],
  [/(?<=\bline) [12](?=:| (?:and|is|passes|goes|contains)\b|[.?](?: |$))|\bL_?[12]:/gi, ''],
  [/(?<=(?:slope|gradient|length) of )[A-Z]{2} ?=/g, ''],
  [/\bRecall that [^.]+\.(?= Use this)/g, ''],
  [
    /\b[a-z](?:(?:,|,? and) [a-z])* (?:are|is a) non-?zero (?:real )?(?:integer|number|constant)s?/g,
    '',
  ],
];

/** The quantities of a formula. In a request about points and lines, the same words are the question. */
const QUANTITY_LABELS: Replacement[] = [
  [new RegExp(`(?<=for [a-z]), the ${QUANTITY}`, 'gi'), ''],
  [new RegExp(String.raw`\b(?:where|and) ${LEGEND_ITEM}(?:, ${LEGEND_ITEM})*\b`, 'gi'), ''],
  [
    new RegExp(
      `(?:^for|(?:the ${QUANTITY} )?(?:formula|equation) for(?: the ${QUANTITY} of)?) ${SHAPE}`,
      'gi',
    ),
    '',
  ],
  [
    new RegExp(
      `the ${QUANTITY}(?: (?:formula|equation)|(?: of ${SHAPE})?,?(?= ${LETTER}(?<! a)))`,
      'gi',
    ),
    '',
  ],
];

const REQUESTS: Replacement[] = [
  // A heading names the letters of several exercises.
  [/\bfor [a-z](?:, [a-z])*,? or (?:for )?[a-z](?=[.:,]| [a-z]{2})/g, 'for the variable'],
  [new RegExp(`${REAL_MEMBER}(?= such that| for which| if| that|:)`, 'g'), 'real values of $1'],
  [/(?<=solve )(?:in|over) [Rℝ]\b/gi, 'over the reals'],
  [/what does (?<name>[a-z]) equal\??/gi, 'find $<name>;'],
  [/(?<=find )m and [bc](?= for| of| in|:)/gi, 'the slope and the y-intercept'],
  [/\bd\([A-Z](?:_\d)?, ?[A-Z](?:_\d)?\)/g, 'the distance'],
  [
    new RegExp(`${SOLUTION_COUNT}, ${SOLUTION_COUNT},? or ${SOLUTION_COUNT}`, 'gi'),
    'number of solutions',
  ],
  [
    new RegExp(String.raw`\beliminat(?:e|ing) ${LETTER}(?= and| first|[.:]|$)(?: first)?`, 'gi'),
    'elimination',
  ],
  [/(?<=then |, )(?<name>[a-z]) ?= ?[?_]+\.?$/gi, 'find $<name>'],
  // A full turn ends where it begins, so its last angle is left out.
  [/\b(?:between|from) (?<lower>0°?) (?:and|to) (?<upper>2π|360°)/g, '; [$<lower>, $<upper>);'],
];

/** Brackets that only set math apart: "(n = 1)", "{1, 2}", "{x | x > 1}" and "{x = 1, y = 2}". */
const ENCLOSURES: Replacement[] = [
  [/(?<=[\w)]) \((?<content>[a-z] ?= ?-?[\d./]+)\)/g, '; $<content>'],
  [/\{(?<content>[-\d./() ]+(?:,[-\d./() ]+)+)\}/g, '; $<content>;'],
  [
    new RegExp(
      String.raw`\{ ?(?:${REAL_MEMBER}|[a-z]) ?[|:] ?(?:${REAL_MEMBER}[,;])?(?<content>[^{}]+?) ?\}`,
      'g',
    ),
    '; $<content>;',
  ],
  [/\{(?<content>[^{}=]+=[^{}=]+(?:[,;][^{}=]+=[^{}=]+)+)\}/g, '; $<content>;'],
];

const REWORDINGS = [...SPELLINGS, ...FORM_NAMES, ...LABELS, ...REQUESTS, ...ENCLOSURES];

/** Replaces the wordings that a lexicon cannot list, because they contain letters or symbols of math. */
export function rewordText(text: string): string {
  return applyReplacements(
    NUMBERED_EQUATIONS.test(text) ? text.replace(EQUATION_NUMBER, ';') : text,
    REWORDINGS,
  );
}

export function removeQuantityLabels(text: string): string {
  return applyReplacements(text, QUANTITY_LABELS);
}
