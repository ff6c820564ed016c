const MARK = String.raw`\\(?:underline|mathbf|textbf|boldsymbol) ?\{ ?(\d) ?\}`;
const MARKED_DIGIT = new RegExp(MARK, 'g');
const NUMBER_PART = String.raw`(?:\d|[,.](?=[\d\\])|\{,\}|\\,)*`;
const MARKED_NUMBER = new RegExp(`(${NUMBER_PART})${MARK}(${NUMBER_PART})`);
const MARK_ADJECTIVE = /\b(?:underlined|bold(?:ed|face)?)(?= (?:digit|place))/gi;

// prettier-ignore
const WHOLE_PLACES = [
  'ones', 'tens', 'hundreds', 'thousands', 'ten thousands', 'hundred thousands', 'millions',
  'ten millions', 'hundred millions',
];
const DECIMAL_PLACES = ['tenths', 'hundredths', 'thousandths', 'ten thousandths'];

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Rewrites "the underlined digit" as "the tens digit", since linear notation has no underline. */
export function nameMarkedDigit(text: string): string {
  if (text.match(MARKED_DIGIT)?.length !== 1) return text;
  const [, before = '', , after = ''] = MARKED_NUMBER.exec(text) ?? [];
  const [, decimalsBefore] = before.split('.');
  const [wholeDigitsAfter = ''] = after.split('.');
  const place =
    decimalsBefore === undefined
      ? WHOLE_PLACES[countDigits(wholeDigitsAfter)]
      : DECIMAL_PLACES[countDigits(decimalsBefore)];
  return place ? text.replace(MARK_ADJECTIVE, place) : text;
}
