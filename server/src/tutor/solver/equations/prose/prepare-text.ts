import { foldAccents } from '../../core/phrases';
import { extractRoundingRequest } from '../../core/rounding-request';

/** Replaces the labels of exercises that share one instruction. */
export const PART_MARK = '¶';

const PART_LABEL =
  /[ⓐ-ⓗ•]|(?<=^|[ :;])(?:\((?:[a-f]|i{1,3})\)|(?<=^|[:;,.] |and )(?<!\([^()]*)[a-f][.)])(?= \p{L}{2})/gu;
/** The unknown in "for b P = a + b" is not a factor of P. */
const TARGET_BEFORE_LINE = /(?<=\bfor [a-zθ])(?= (?:[\d(√|]|[a-z](?![a-z])))/gi;
/** "x ≠ 3, -3" is two conditions. */
const EXCLUDED_VALUES =
  /(?<![-+*/^] ?)(?<=^|[ |:,])([a-z]) ?≠ ?(-?\d+(?:\/\d+)?(?:, ?-?\d+(?:\/\d+)?)*)(?= *(?:$|\.(?!\d)|[;})]|,? [a-z]{2}))/gi;
const LINE_NUMBER =
  /(?<=\bline) [12](?=:| (?:and|is|passes|goes|contains)\b|[.?](?: |$))|\bL_?[12]:/gi;
const REAL_MEMBER = String.raw`[a-z] ?∈ ?(?:\\mathbb\{R\}|ℝ|R)`;
/** "{x | x > 1}" and "{x : x ∈ ℝ, x > 1}" stand for their condition. */
const SET_BUILDER = new RegExp(
  String.raw`\{ ?(?:${REAL_MEMBER}|[a-z]) ?[|:] ?(?:${REAL_MEMBER}[,;])?(?<condition>[^{}]+?) ?\}`,
  'g',
);
const LABEL_BEFORE_MATH = /(?:[ⓐ-ⓗ]|(?<=^|[ :])\([a-f]\)) (?!\p{L}{2}(?<!si|co|ta|lo|ln|sq))/gu;
/** The subject that a formula comes from, as in "Physics (force) F = ma". */
const SUBJECT_LABEL =
  /\b(?:Geometry|Physics|Chemistry|Electricity|Statistics|Business|Finance|Astronomy) \([a-z', ]+\)/g;
const NUMBER_SET = /\{(?<numbers>[-\d./() ]+(?:,[-\d./() ]+)+)\}/g;
/** A full turn ends where it begins, so its last angle is left out. */
const ANGLE_RANGE = /\b(?:between|from) (?<lower>0°?) (?:and|to) (?<upper>2π|360°)/g;
/** The name in "the slope of AB = 2". */
const SEGMENT_MEASURE = /(?<=(?:slope|gradient|length) of )[A-Z]{2} ?=/g;
const RELATION_SIGN = /[=<>≤≥]/;
/** A second "solve", between two inequalities, begins another exercise. */
const REPEATED_REQUEST = /\bsolve(?<=\bsolve\b.*[<>≤≥].*)(?=.*[<>≤≥])/gi;
/** A rule that is quoted before the request, and the assumption that parameters are not 0. */
const BACKGROUND =
  /\bRecall that [^.]+\.(?= Use this)|\b[a-z](?:(?:,|,? and) [a-z])* (?:are|is a) non-?zero (?:real )?(?:integer|number|constant)s?/g;
const QUANTITY =
  '(?:distance|rate|time|speed|area|perimeter|volume|length|width|height|base|radius|principal|interest|mass|force)';
/** What the letters of a formula stand for, as in "where d = distance and t is the time". */
const LETTER_LEGEND = new RegExp(
  String.raw`\b(?:where|and) [a-z] ?(?:=|is|represents) ?(?:the )?${QUANTITY}(?:, [a-z] ?(?:=|is|represents) ?(?:the )?${QUANTITY})*\b`,
  'gi',
);
/** A formula that is quoted after its name. */
const QUOTED_FORMULA =
  /(?<=(?:slope|distance) formula),? [md] ?= ?[-+/^√()xy_12 ]+(?=[,:.]| [a-z]{2})/g;
/** The value to test in "n + 5 = 19 (n = 1)". */
const BRACKETED_VALUE = /(?<=[\w)]) \((?<value>[a-z] ?= ?-?[\d./]+)\)/g;
/** Quotation marks, but not an apostrophe or a prime. */
const QUOTES = /["“”]|(?<=^| )['‘](?<words>[a-z ]{4,})['’]/gi;

const SOLUTION_COUNT =
  '(?:(?:exactly )?1|a unique|no|infinitely many|infinite|an infinite number of)(?: solutions?)?';
const SOLUTION_COUNT_CHOICE = new RegExp(
  `${SOLUTION_COUNT}, ${SOLUTION_COUNT},? or ${SOLUTION_COUNT}`,
  'gi',
);

/** The right side of "x² + 8x + ? = (x + ?)²". */
const SQUARE_WITH_BLANK = /= ?\([a-z] ?[-+] ?[?_]+ ?\)\^2/g;
/** Notation that only names a form or its letters. */
const FORM_NAMES: [RegExp, string][] = [
  [/(?:form:? )?(?:f\(x\)|y) ?= ?a\(x ?- ?h\)\^2 ?\+ ?k(?: form)?/g, 'vertex form'],
  [
    /(?:form:? )(?:f\(x\)|y) ?= ?mx ?\+ ?[bc]\b|(?:f\(x\)|y) ?= ?mx ?\+ ?[bc] form/g,
    'slope-intercept form',
  ],
  [
    /coefficients,? a, b,? and c\b|(?:values of |(?<=[Ii]dentify |[Ss]tate |[Nn]ame ))a, b,? and c\b(?=.*(?:\^2|\)\())/g,
    'coefficients',
  ],
  [/(?<=form[:,]? )ax\^2 ?\+ ?bx ?\+ ?c ?= ?0/g, 'standard form'],
  [/(?<=form[:,]? )ax ?\+ ?by ?= ?c\b/gi, 'standard form'],
  [/(?<=form[:,]? )ax ?\+ ?by ?\+ ?c ?= ?0/gi, 'general form'],
  [/(?<=form[:,]? )a?\(x ?[-+] ?[a-p]\)\^2 ?\+ ?[b-q]\b/g, 'completing the square'],
  [/(?<=form),? where a, b,? and c,? are integers/gi, ''],
  [/(?<=slope|point) - (?=intercept|slope)/gi, '-'],
];

function isBetweenRelations(text: string, index: number): boolean {
  return RELATION_SIGN.test(text.slice(0, index)) && RELATION_SIGN.test(text.slice(index));
}

/** Returns `sourceText` without its rounding request, and with layout replaced by words and punctuation. */
export function prepareText(sourceText: string): string {
  const partSeparator =
    (sourceText.match(LABEL_BEFORE_MATH)?.length ?? 0) > 1 ? `${PART_MARK} ` : '; ';
  const request = extractRoundingRequest(foldAccents(sourceText)).remainder;
  return FORM_NAMES.reduce((text, [pattern, name]) => text.replace(pattern, name), request)
    .replace(LABEL_BEFORE_MATH, partSeparator)
    .replace(QUOTES, '$<words>')
    .replace(SUBJECT_LABEL, '')
    .replace(LETTER_LEGEND, '')
    .replace(QUOTED_FORMULA, '')
    .replace(BRACKETED_VALUE, '; $<value>')
    .replace(SOLUTION_COUNT_CHOICE, 'number of solutions')
    .replace(BACKGROUND, '')
    .replace(SQUARE_WITH_BLANK, '')
    .replace(ANGLE_RANGE, '; [$<lower>, $<upper>);')
    .replace(SEGMENT_MEASURE, '')
    .replace(NUMBER_SET, '; $<numbers>;')
    .replace(/\bpositive, acute/g, 'acute')
    .replace(/\b([xy]) - and/g, '$1- and')
    .replace(/\(s\)(?<=[a-z]{3}\(s\))/g, 's')
    .replace(/\b([xy]) ?- ?(?=intercept|axis|coordinate|value)/gi, '$1-')
    .replace(SET_BUILDER, '; $<condition>;')
    .replace(PART_LABEL, (_label, index: number, text: string) =>
      isBetweenRelations(text, index) ? PART_MARK : ';',
    )
    .replace(REPEATED_REQUEST, `${PART_MARK} solve`)
    .replace(LINE_NUMBER, '')
    .replace(TARGET_BEFORE_LINE, ':')
    .replace(EXCLUDED_VALUES, (_match, name: string, values: string) =>
      values
        .split(',')
        .map((value) => `; ${name} ≠ ${value}`)
        .join(''),
    )

    .replace(/ {2,}/g, ' ');
}
