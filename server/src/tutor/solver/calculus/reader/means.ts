import { compileClause } from '../../core/request-text';

/*
 * A clause of means says how to work: "Rationalize the numerator to evaluate", "by factoring and
 * cancelling", "using any valid method". Its words could ask for something else in another position,
 * as "the numerator of the derivative" does, so they are accepted only inside such a clause.
 */

/** The stems of verbs that rewrite an expression without changing its value. */
const REWRITING_STEM =
  '(?:simplify|expand|factor(?:i[sz])?|rewrit|multiply|divid|rationali[sz]|cancell?|combin|splitt?|separat|convert|reduc|guess|revers|complet|distribut|recogni[sz]|substitut)';
const MEANS_WORD = [
  `${REWRITING_STEM}(?:e|ing|ation)?`,
  'the|an?|any|its?|each|by|out|and|or|of|in|into|as|for|first|then|both|common|valid|suitable|appropriate|standard|known|basic',
  'numerator|denominator|top|bottom|conjugates?|expression|function|integrand|brackets|parentheses|(?:complex |compound )?fractions?|(?:dominant |leading )?terms?|factors?',
  String.raw`(?:highest |largest |dominant |rational |negative )?(?:powers?|exponents?|indices)(?: of [a-z](?![a-z(^]))?|index (?:form|notation)|radicals?|roots?`,
  'considering|recognition|shortcut|double|half|angle|one or more applications|newton-leibniz|barrow|de|la|regla',
  'calculus|algebra|checking|check|trial|chain|sum|difference|constant|multiple|linearity|log|logarithms?|trig(?:onometric)?|pythagorean|special',
  'rules?|laws?|propert(?:y|ies)|identit(?:y|ies)|formulas?|methods?|techniques?|results?|technology|twice|repeatedly|more than once',
].join('|');
const NEXT_WORD = `(?: ?¦| (?:${MEANS_WORD})(?![a-z(]))`;

/** Matches a clause of means in a text whose keywords are already gaps. */
export const MEANS_CLAUSE = compileClause(
  `(?:use|using|apply|applying|aplicando|by|via|after)${NEXT_WORD}+`,
  `(?<=^|[.:] |^¦ ?)${REWRITING_STEM}e?${NEXT_WORD}*(?=,? (?:to|and|then|before) |(?<=(?:and|then) ?¦))`,
  '(?:giving|leaving|writing) each term|(?:rewrite|simplify)(?: the function)?(?= before ¦)',
);
