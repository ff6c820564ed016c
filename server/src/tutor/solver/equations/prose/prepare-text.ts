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
  [/(?<=form[:,]? )[Aa]x ?\+ ?[Bb]y ?= ?[Cc]\b/g, 'standard form'],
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
    .replace(SUBJECT_LABEL, '')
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
    .replace(/["“”]/g, '')
    .replace(/ {2,}/g, ' ');
}
