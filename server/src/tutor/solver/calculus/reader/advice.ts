import { compileClause } from '../../core/request-text';
import { findGroupEnd } from './read-function';

export const TOOL =
  '(?:an? |your )?(?:graphing )?(?:calculator|utility|computer|technology|software|CAS|graph)';

/** The openings of sentences that advise on the work and ask for no other result. */
const ADVICE_OPENINGS = [
  'try to simplify|distinguish between limits|(?:each of )?the (?:following )?limits? (?:is|are|has|have) (?:of )?the (?:indeterminate )?form',
  'hints?|note|recall|remember|be careful|be sure|make sure|caution|warning',
  "(?:do not|don't) (?:forget|simplify|use(?! l'? ?h)|worry|bother|include)",
  'your (?:final )?answer (?:may|should|must) not|explain(?: your (?:answer|reasoning))?(?=\\.?$)',
  "you (?:may|can|might|will|should|do not|don't|need not)|there is no need",
  '(?:some|many|most|several) (?:of (?:these|the|them) )?(?:[a-z]+ )?(?:may|might|can|will|require|need|are|do)',
  'not all|not every|each of these|most of|these [a-z]+ (?:may|can|will)|perhaps|possibly|throughout',
  '(?:then |and |also )?(?:check|verify|confirm|support|justify|motivate|label|illustrate|compare) (?:your|the|each|all|this|by|with)',
  `(?:then |and )?use ${TOOL}(?: or [a-z ]+)? to (?:graph|check|verify|confirm|support)`,
  '(?:then |and )?(?:graph|sketch) (?:both|the (?:function|curve) and)',
  '(?:justify|show) (?:all|your|each)|each step|clearly (?:label|state|indicate|show)|state (?:the|which|any) (?:rules?|laws?|derivative rules?)',
  '(?:express|give|leave|write|simplify) (?:the |your |all )?(?:final )?(?:answers?|results?)(?! (?:to|using|as a decimal|correct))',
  "(?:if|for) (?:it|an?|the|any) (?:(?:limit|integral|answer) )?(?:that )?(?:does(?: not|n't) exist|diverges|is (?:not convergent|divergent|infinite))",
  'if (?:it is )?not possible',
  "if there is a (?:more elementary|simpler)|if l'?h[oô]s?pital'?s rule (?:does not|doesn't)|for (?:each|every|those) [a-z ]*converges?",
  '(?:in [a-z ]+, )?it is understood that the arguments',
  'use (?:the )?(?:letter )?c (?:for|as)|in each step|does (?:the|your) answer agree',

  'sugerencia|pista|提示|संकेत',
];
const ADVICE = new RegExp(`^(?:${ADVICE_OPENINGS.join('|')})(?![a-z])`, 'i');

/** English words without math. */
const PROSE = /^(?:(?:[a-z'-]{2,}|a|1(?= way| of| method))[,;]? )+[a-z'-]{2,}[.!]?$/i;
/** A statement opens with its subject or a subordinate clause, whereas a request opens with its verb. */
const STATEMENT_OPENING =
  /^(?:the|this|these|there|they|it|you|we|an?|each|all|any|mostly|sometimes|with|(?!using|giving|leaving|showing)[a-z]+ing)\b/i;
/** Words with which a statement asks for something more, or changes what the math means. */
const SIGNIFICANT_WORD = compileClause(
  'should|must|need|asked|required|task|wants?|then|also|instead|only|not|no|twice|again',
  'approximat[a-z]*|estimat[a-z]*|round(?:ed)?|nearest|decimals?|figures|sketch|graph(?:ed)?|prove|set up',
  'assum[a-z]*|suppos[a-z]*|treat[a-z]*|denotes?|means?|represents?|stands?|defined?|given|shown|gives?|measured|functions? of|depends?',
  'left|right|above|below|between|axis|quadrant|positive|negative|degrees?|base|integers?|floor|complex|inverse|partial|second|third',
  'wrong|errors?|mistakes?|false|true|squared?|cubed?|doubled?|halved?|multipl[a-z]*|divided|added|subtracted|evaluated|value',
);

/** A sentence that holds a whole request with its math. */
const COMPLETE_REQUEST =
  /^(?:evaluate|calculate|compute|differentiate|integrate|find the (?:(?:anti)?derivative|function))\b.*(?:[=∫]|lim_)/i;

/** What keeps the sentences before a complete request from being mere background. */
const BINDING_BACKGROUND =
  /[=∫^]|\b(?:assum|suppos|let\b|denot|means?\b|degrees|base\b|approximat|estimat|numeric|round|riemann|trapezoid|simpson|midpoint|series|set up|not evaluate)/i;

const BRACKETED_HINT = /\[(hint\b[^[\]]*)\]/i;
const SENTENCE_BREAK =
  /(?<=[.?!]["”]?) |(?<=[a-z]{3}(?<!hints?|note|recall|remember):) | (?=hint:)/i;

/** Words, or a condition such as "x > 0", in parentheses that do not follow a function name. */
const ASIDE =
  /^\s*(?:(?!(?:arc)?(?:sin|cos|tan|sec|csc|cot)|sen|sqrt|root|log|exp|abs|lim|theta|cbrt)[a-z]*[aeiou][a-z]*(?<=[a-z]{3})(?:[ :!,]|(?<=[a-z]{6})$)|(?:if|or|in|do|it) [a-z]{2}|[a-zθ] ?[<>≤≥≠])/i;

function isStatementAboutWork(sentence: string): boolean {
  return (
    PROSE.test(sentence) && STATEMENT_OPENING.test(sentence) && !SIGNIFICANT_WORD.test(sentence)
  );
}

/** Drops each aside in parentheses that is advice, and takes the parentheses off the others. */
function resolveAsides(text: string): string {
  for (let start = text.indexOf('('); start >= 0; start = text.indexOf('(', start + 1)) {
    const end = findGroupEnd(text, start);
    const content = text.slice(start + 1, end - 1).trim();
    if (end < 0 || !ASIDE.test(content)) continue;
    const kept = ADVICE.test(content) || isStatementAboutWork(content) ? '' : content;
    return `${text.slice(0, start)}. ${kept}. ${resolveAsides(text.slice(end))}`;
  }
  return text;
}

/** Drops a paragraph of two or more sentences without math that introduces a complete request. */
function removeBackground(text: string): string {
  const sentences = text.split(/(?<=[.?!]) (?=[A-Z])/);
  const start = sentences.findIndex((sentence) => COMPLETE_REQUEST.test(sentence));
  const isBackground =
    start >= 2 && !sentences.slice(0, start).some((sentence) => BINDING_BACKGROUND.test(sentence));
  return isBackground ? sentences.slice(start).join(' ') : text;
}

/** Removes the hints, the advice and the background of a request. */
export function removeAdvice(text: string): string {
  const sentences = resolveAsides(removeBackground(text).replace(BRACKETED_HINT, '($1)')).split(
    SENTENCE_BREAK,
  );
  // The first sentence may be the exercise itself, or a request whose verb is already trimmed.
  const isAdvice = (sentence: string, index: number): boolean =>
    ADVICE.test(sentence)
      ? sentences.length > 1 && (index > 0 || !/[=∫]|lim_/.test(sentence))
      : index > 0 && isStatementAboutWork(sentence);
  return sentences.filter((sentence, index) => !isAdvice(sentence, index)).join(' ');
}
