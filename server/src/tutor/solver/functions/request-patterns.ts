import type { Problem } from '../core/method';
import { createInstruction } from '../core/phrases';

export const FUNCTION_CUE =
  /[a-z] ?\([a-zθ](?:, ?[a-z])*\) ?=|= ?\{|domain|domini|range|invers|\bodd\b|asym|asint|real number|values? of [a-z]\b|rate of|amplitud|period|shift|周期|振幅|आयाम|आवर्त|定义域|值域|反函数|渐近线|प्रा[ंन]|प्रतिलोम|परिसर/i;
export const INVERSE_CALL = /^([a-z])\^\(?-1\)?(?: ?\((.+)\))?$/i;
export const NUMBER_PARITY = /(?:even|odd) (?:number|integer|value)|such that/i;

export const YES_NO_CUE = /\b(?:whether|if|are|is|verify|show|son)\b|是否|क्या/i;
export const INVERSE_REQUEST = /\b(?:find|what is|determine|give|write) (?:the|its|each) inverse/i;
export const ONE_TO_ONE_QUESTION =
  /\b(?:whether|if|is)\b.*(?:1|one)-to-(?:1|one)(?! function [a-z]\b)/i;
/** A request for the simplified rule beside the domain. */
export const SIMPLIFICATION_CUE = new RegExp(
  [
    String.raw`^(?:simplify|reduce|multiply|divide|add|subtract|perform)\b`,
    String.raw`\band (?:then )?simplify`,
    String.raw`\bsimplify (?:the function |[a-z]\([a-z]\) )?and\b`,
  ].join('|'),
  'i',
);
export const DECISION_CUE = /whether|decide|classify|verify|show that|for (?:which|what)/i;
/** Every input is real unless the problem says otherwise. */
export const REAL_INPUT =
  /, (?:where )?[a-z] (?:is a real number|∈ ?[Rℝ])|\bfor real numbers [a-z](?: (?:or|and) [a-z])?/gi;

/** In a list of calls, a line break may have become a space. */
export const ADJACENT_CALLS = /(?<=\)) (?=\d* ?[a-z] ?\(|\()/i;

/** In "the sum f + g" the noun only names the math after it. */
export const OPERATION_NAMES = createInstruction('sum, difference, product, quotient');

const OPERATION_NOUN = String.raw`\b(?:sum|difference|product|(?<!difference )quotient)\b`;
const OPERAND_AND_OPERATOR = String.raw`\(*[a-z](?:\([a-z]\))?\)? ?[-+*/]`;
/** An operation's name that is not followed by its math, as it is in "the sum f(x) + g(x)". */
export const NAMED_OPERATION = new RegExp(
  `${OPERATION_NOUN}(?! (?:quotient|${OPERAND_AND_OPERATOR}))`,
  'i',
);

const VALUES_QUESTION = String.raw`(?:for (?:what|which)|find|determine|state)(?: all)?(?: the)?(?: real)? values? of [a-z]`;
/** "For what values of x is √(x - 2) defined?" asks for a domain. */
export const DEFINED_VALUES = new RegExp(
  String.raw`^${VALUES_QUESTION},? (?:is|for which|that makes?|such that|so that) (?:the expression )?(?<body>[^,;]+?) (?:is )?(?:defined|meaningful|a real number|real)[.?]?$`,
  'i',
);

export function asksForSetBuilder({ sourceText }: Problem): boolean {
  return /set.builder/i.test(sourceText) && !/interval/i.test(sourceText);
}
