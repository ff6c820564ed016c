const PLACE_NAMES: [RegExp, number][] = [
  [/hundred[- ]thousandth/i, 5],
  [/ten[- ]thousandth|diezmilesima|万分位/i, 4],
  [/thousandth|milesima|千分位/i, 3],
  [/hundredth|\bcents?\b|penny|centesima|百分位/i, 2],
  [/tenth|decima\b|十分位/i, 1],
  [/whole|integer|dollar|percent|entero|整数|个位|पूर्णांक/i, 0],
];

const PLACE_NAME =
  'ten[- ]thousandths?|thousandths?|hundredths?|tenths?|cent|penny|dollar|whole(?: number| percent(?:age)?)?|percent|integer';
const PLACE_COUNT = String.raw`\d decimal (?:places?|digits?)|\d d\.?p\b`;
const ANSWER =
  '(?:it )?(?:(?:your|the|this|each|all|any) )?(?:(?:final )?(?:answers?|results?|solutions?) )?';

/** A request to round the answer. "Round 3.14 to the nearest tenth" has no match. */
const ROUNDING_REQUEST = new RegExp(
  [
    `(?:and |then )?(?:round(?:ed|ing)?|give|express|approximate|correct|accurate) ${ANSWER}(?:correct )?to (?:the nearest (?:${PLACE_NAME})(?: of a percent)?|a whole percent(?:age)?|the (?:${PLACE_NAME}) place|${PLACE_COUNT})`,
    String.raw`(?:y )?redondea(?:ndo|r|do)? (?:(?:el|la|tu) (?:resultado|respuesta) )?al? (?:\d decimales|(?:la |las )?(?:decima|centesima|milesima|entero)s?(?: mas cercan[oa])?)`,
    '(?:结果|得数)(?:保留[1-4一两二三四]位小数|精确到[十百千万]分位|保留整数)',
    String.raw`उत्तर (?:को )?(?:दशमलव के \d|\d दशमलव) स्थान(?:ों)? तक(?: दीजिए)?`,
  ].join('|'),
  'i',
);

export const CHINESE_COUNTS: Record<string, number> = { 一: 1, 两: 2, 二: 2, 三: 3, 四: 4 };

/** Returns the number of decimal places of a place such as "hundredth" in `text`. */
export function readPlaceName(text: string): number | null {
  return PLACE_NAMES.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

/** Removes a request to round the answer from `text` and returns its number of decimal places. */
export function extractRoundingRequest(text: string): {
  remainder: string;
  decimalPlaces: number | null;
} {
  const request = ROUNDING_REQUEST.exec(text)?.[0];
  if (!request) return { remainder: text, decimalPlaces: null };
  const count = /[\d一两二三四]/.exec(request)?.[0];
  const decimalPlaces = count ? (CHINESE_COUNTS[count] ?? Number(count)) : readPlaceName(request);
  const unbracketed = text.replace(`(${request})`, request).replace(`(${request}.)`, request);
  return { remainder: unbracketed.replace(request, ' '), decimalPlaces };
}

const INEXACT_CONDITION =
  /if (?:the [a-z ]+ (?:is non-?terminating|does not terminate|is an approximation|is not exact|is irrational)|the calculator will not provide the exact [a-z]+), ?(?=round)/i;

const TERMINATING_DECIMAL = /^−?[\d.]+$/;
const RATIONAL_ANSWER = /^[^√∛πe(]*$/;

interface ConditionalRounding {
  exactText: string;
  roundedText: string;
  /** Matches an exact answer that needs no rounding. */
  exactAnswer: RegExp;
}

/** Splits "If the decimal is nonterminating, round to 2 decimal places" into its two cases. */
export function splitConditionalRounding(text: string): ConditionalRounding | null {
  const condition = INEXACT_CONDITION.exec(text)?.[0];
  if (!condition) return null;
  const roundedText = text.replace(condition, '');
  return {
    exactText: extractRoundingRequest(roundedText).remainder,
    roundedText,
    exactAnswer: condition.includes('irrational') ? RATIONAL_ANSWER : TERMINATING_DECIMAL,
  };
}
