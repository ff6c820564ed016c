import type { TextMethod } from '../core/method';

const NOUN = '(?:numbers?|amounts?|quantit(?:y|ies)|(?:marked )?prices?(?: of articles)?)';
const REFERENCE = `(?:each of )?(?:the following(?: ${NOUN})?|(?:the|each|these) ${NOUN})`;
const REQUEST_AND_OPERAND = new RegExp(
  String.raw`^(.+ (?:of|on|to|from|multiply|increase|decrease) )${REFERENCE}((?: [a-z]+)*(?: [\d.]+%?)?)[?:.] ((?:\D{1,3})?\d[\d./ ()]*(?: ?[a-z]{1,3})?)$`,
  'i',
);

/** Lets `method` read "80% of each of the following? 850" as "80% of 850". */
export function inlineTrailingOperand(method: TextMethod): TextMethod {
  return (problem) =>
    method({ ...problem, text: problem.text.replace(REQUEST_AND_OPERAND, '$1$3$2') });
}
