import { removeClauses } from './remove-clauses';

const ITEM = '(?:exercise|problem|example|question)s?';
const ITEM_RANGE = String.raw`\d+(?: ?(?:-|to|through|and) ?\d+)?`;
const ANSWER = '(?:(?:your|the|all|each|all your) (?:final )?(?:answer|result|solution)s?|answers)';
const TOOL =
  '(?:a|your) (?:graphing )?(?:calculator|utility|CAS|computer algebra system|graph)(?: or computer software)?';
const CONFIRM = '(?:check|verify|confirm|ensure)';
const SIMPLEST_FORM =
  '(?:in|to) (?:(?:simplest|simplified|reduced|lowest|exact) form|lowest terms)';

/** Clauses of textbook instructions that leave the question unchanged wherever they stand. */
const REMARK_SOURCES = [
  `(?:in|for) (?:each of )?(?:the (?:following|next) ${ITEM}|${ITEM} ${ITEM_RANGE}(?=[,:]))`,
  `(?:and |then )?(?:be sure to |remember to |(?<!to ))(?:check|verify) ${ANSWER}(?: (?:by substitution|graphically|with a calculator))?(?=[.:)]|$)`,
  `(?:and |then |be sure to )?(?:express|write|give|leave|state|reduce) ${ANSWER} ${SIMPLEST_FORM}(?:, using improper fractions)?`,
  '(?:if|when|whenever|where|wherever) (?:possible|necessary|needed|appropriate)(?=[,.:)]|$)',
  '(?:by using|using|use|by|with) (?:whatever method you (?:choose|like)|(?:a|the|any) method of your choice|(?:an|any|the most) (?:appropriate|convenient) method)',
  'do not convert any improper fractions to mixed numbers',
  'write ["“]undefined["”] for expressions that are undefined',
  'indicate if the operation is undefined',
  String.raw`(?<=complex (?:solutions|zeros|roots) )\(real and non-?real\)`,
  'for each inequality, also graph the solution and write the solution in interval notation',
  '(?<=systems? )for x, ?y,? and z',
  String.raw`(?<=multiply (?:[a-z]+ ){0,3})using:? ⓐ the distributive property;?(?: [ⓑⓒ] the (?:foil|vertical) method;?)+`,
  String.raw`where f\(x\) and g\(x\) are given`,
  'round (?:monetary answers|dollar amounts) to the nearest (?:cent|hundredth)(?!.*[$€£₹¥])',
  'by using methods of factoring, the (?:square root|√) ?principle, or the quadratic formula',
  'show your work, using figures or algebra',
  `(?:and |then )?(?:use ${TOOL}|tables can also be used) to ${CONFIRM} ${ANSWER}(?=[.:)]|$)`,
  `(?:and |then )?${CONFIRM} ${ANSWER} (?:using|with) ${TOOL}(?=[.:)]|$)`,
  `(?:and|then) (?:use ${TOOL} to )?graph [a-z ,()]+ to ${CONFIRM} (?:${ANSWER}|[a-z ]+ is correct)(?=[.:]|$)`,
  '(?<=(?:use|using|with) a )graphing(?= calculator)',
  String.raw`(?<=evaluate [^.]+)(?:using|with) a calculator(?=\. round)`,
  String.raw`\(note: some of the problems may [a-z ]+\.?\)`,
  'if there is no solution, write no solution',
  'without (?:graphing|the (?:aid|use) of a calculator)',
];
const REMARK = new RegExp(`(?<![a-z])(?:${REMARK_SOURCES.join('|')})(?![a-z])`, 'gi');
const OPTIONAL_PLURAL = /(?<=\b(?:operation|solution|value|equation|answer|root|zero))\(s\)/gi;

/** Removes remarks such as "In Exercises 3-8," and "Check your answers." from normalized text. */
export function removeRemarks(text: string): string {
  return removeClauses(text.replace(OPTIONAL_PLURAL, 's'), REMARK);
}
