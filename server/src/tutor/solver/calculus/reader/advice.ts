import { compileClause } from '../../core/request-text';
import { findGroupEnd } from './read-function';

export const TOOL =
  '(?:an? |your )?(?:graphing )?(?:calculator|utility|computer|technology|software|CAS|graph)';

/** Descriptions that fit the answers of the solver. */
const DEFAULT_FORM = [
  'and|fully|completely|exactly|as (?:much|far) as possible|(?:if|where|when) possible',
  'in (?:its |their |a )?(?:simplest|simplified|exact|slope-intercept) form|in the form y ?= ?mx ?\\+ ?[bc]',
  '(?:with|using) (?:only )?positive (?:exponents|indices|powers)(?: only)?|without negative exponents',
  'as an? (?:exact value|(?:improper |simplified )?fraction)|in terms of (?:[a-zθπ](?: and [a-z])?|logarithms)',
].join('|');

/** The openings of sentences that advise on the work and ask for no other result. */
const ADVICE_OPENINGS = [
  'try to simplify|distinguish between limits|(?:each of )?the (?:following )?limits? (?:is|are|has|have) (?:of )?the (?:indeterminate )?form',
  'hints?|note|recall|remember|be (?:careful|sure|certain)|make sure|caution|warning|think|see (?:example|exercise|section)s?',
  "it (?:is not|isn't) necessary|no need|it (?:may|might|will) (?:help|be (?:helpful|useful))|(?:consider|try) an? (?:similar|suitable)",
  'use (?:proper|correct|appropriate|good) notation|respond to each|indicate (?:where|when|each time)',
  String.raw`(?:clearly )?(?:state|identify|name|indicate|list|specify|mention|say) (?:[a-z]+ ){0,3}(?:rule|law|theorem|technique|method)(?:s|\(s\))? (?:that )?(?:you|used|is|are|was|were)`,
  '(?:clearly|carefully) label|label (?:any|every|relevant)',
  "(?:do not|don't) (?:forget|worry|bother)",
  'explain(?: your (?:answer|reasoning))?(?=\\.?$)',
  "you (?:may|can|might|will|should|do not|don't|need not)|there is no need",
  '(?:some|many|most|several) (?:of (?:these|the|them) )?(?:[a-z]+ )?(?:may|might|can|will|require|need|are|do)',
  'not all|not every|each of these|most of|these [a-z]+ (?:may|can|will)|perhaps|possibly',
  '(?:then |and |also )?(?:check|verify|confirm|support|justify|motivate|label|illustrate) (?:your|the|each|all|this|by|with)',
  `(?:then |and )?use ${TOOL}(?: or [a-z ]+)? to (?:graph|check|verify|confirm|support)`,
  '(?:then |and )?(?:graph|sketch) (?:both|the (?:function|curve) and)',
  '(?:justify|show) (?:all|your|each)|each step|clearly (?:label|state|indicate|show)|state (?:the|which|any) (?:rules?|laws?|derivative rules?)',
  `(?:express|give|leave|write|simplify) (?:the |your |all )?(?:final )?(?:answers?|results?)(?:,? (?:${DEFAULT_FORM}))*[.!]?$`,
  "(?:if|for) (?:it|an?|the|any) (?:(?:limit|integral|answer) )?(?:that )?(?:does(?: not|n't) exist|diverges|is (?:not convergent|divergent|infinite))",
  'if (?:it is )?not possible',
  "if there is a (?:more elementary|simpler)|if l'?h[oô]s?pital'?s rule (?:does not|doesn't)|for (?:each|every|those) [a-z ]*converges?",
  '(?:in [a-z ]+, )?it is understood that the arguments',
  'use (?:the )?(?:letter )?c (?:for|as)|in each step|does (?:the|your) answer agree',
  'sugerencia|pista|提示|संकेत',
];
/** A phrase before advice, which says when the advice applies. */
const LEAD_IN =
  "(?:throughout|also|again|finally|that is|as (?:always|usual)|in (?:each|every) case|(?:if|when|whenever) you[a-zô' ]*(?:\\(x\\))?|where [a-z ]+), |please ";
const ADVICE = new RegExp(`^(?:${LEAD_IN})*(?:${ADVICE_OPENINGS.join('|')})(?![a-z])`, 'i');

/** What makes a sentence that opens like advice a condition or a further request. */
const CONDITION = compileClause(
  'degrees|base|means|denotes|stands for|wants?|instead|twice the|(?:second|third) derivative',
  '(?:evaluate it|value|evaluate the [a-z]+) (?:at|when)|you (?:should|will|must) (?:then|also)',
  '(?:that|note:) [a-zθ] (?:[<≤] ?0|is negative)',
);

const BRACKETED_HINT = /\[(hint\b[^[\]]*)\]/i;
const SENTENCE_BREAK =
  /(?<=[.?!]["”]?) |(?<=[a-z]{3}(?<!hints?|note|recall|remember):) | (?=hint:)/i;

const MATH_NAME = '(?:arc)?(?:sin|cos|tan|sec|csc|cot)|sen|sqrt|root|log|exp|abs|lim|theta|cbrt';
/** A word with a vowel and at least three letters, or six when it stands alone. */
const PROSE_WORD = `(?!${MATH_NAME})[a-z]*[aeiou][a-z]*(?<=[a-z]{3})(?:[ :!,]|(?<=[a-z]{6})$)`;
const SHORT_PROSE_WORD = '(?:if|or|in|do|it) [a-z]{2}';
const INEQUALITY_START = '[a-zθ] ?[<>≤≥≠]';
/** The content of parentheses that starts with prose, or with a condition such as "x > 0". */
const ASIDE = new RegExp(
  String.raw`^\s*(?:${PROSE_WORD}|${SHORT_PROSE_WORD}|${INEQUALITY_START})`,
  'i',
);

function isAdvice(sentence: string): boolean {
  return ADVICE.test(sentence) && !CONDITION.test(sentence);
}

/** Drops each aside in parentheses that is advice, and takes the parentheses off the others. */
function resolveAsides(text: string): string {
  for (let start = text.indexOf('('); start >= 0; start = text.indexOf('(', start + 1)) {
    const end = findGroupEnd(text, start);
    const content = text.slice(start + 1, end - 1).trim();
    if (end < 0 || !ASIDE.test(content)) continue;
    const kept = isAdvice(content) ? '' : content;
    return `${text.slice(0, start)}. ${kept}. ${resolveAsides(text.slice(end))}`;
  }
  return text;
}

/** Removes the hints and the advice of a request. */
export function removeAdvice(text: string): string {
  const sentences = resolveAsides(text.replace(BRACKETED_HINT, '($1)')).split(SENTENCE_BREAK);
  if (sentences.length === 1) return sentences.join('');
  // The first sentence may be the exercise itself, or a request whose verb is already trimmed.
  return sentences
    .filter((sentence, index) => !isAdvice(sentence) || (index === 0 && /[=∫]|lim_/.test(sentence)))
    .join(' ');
}
