import { INERT_PHRASES } from './inert-phrases';

const WORDS = String.raw`[a-z](?:[a-z ,'-]|(?<= )\d+(?= [a-z]{2}))*`;
const SHORTENED_VERB = /\b(?:calculate|compute|evaluate|simplify|solve|factor)\b/gi;
/** These ask for a value, which is the same however the math is rewritten first. */
const VALUE_VERB = 'calculate|compute|determine|evaluate|find|solve|work out';
const FORM_VERB =
  'add|convert|differentiate|divide|expand|express|factor(?:i[sz]e)?|identify|integrate|multiply|reduce|rewrite|simplify|subtract|write';
const VERB = new RegExp(String.raw`\b(?:${VALUE_VERB}|${FORM_VERB})\b`, 'i');
const ONLY_VALUE_VERBS = new RegExp(
  String.raw`^(?!.*\b(?:${FORM_VERB})\b).*\b(?:${VALUE_VERB})\b`,
  'i',
);

const PARENTHESIS = new RegExp(String.raw` ?\( ?(${WORDS})\.?\)`, 'gi');
const SENTENCE = new RegExp(`(?<=^|[.!?:] ?)${WORDS}(?:[.!?:]|$) ?|(?<=\\. )${WORDS}? only `, 'gi');
/** "Use mental math to add" and "Once you are ready, solve" open with a clause before the verb. */
const OPENING = new RegExp(
  `(?<=^|[.!?:] )(${WORDS}?)(?:,? (?:to|and then|and hence|and|then) |, | (?<=ly ))(?=(?:[a-z]+ly )?${VERB.source})`,
  'gi',
);
/** "By first finding a common denominator" closes a sentence, or stands directly before the math. */
const CLOSING = new RegExp(
  `(?:, | (?=(?:and|after|by|using|with|without|if|where) ))(?=(${WORDS}?)(?=[.!?:]|$| [^a-z]))`,
  'gi',
);
const QUESTION_START = /^(?:is|what|which) /i;

/** Returns the kinds of phrase in `clause`, or null when it may add to the request in `otherText`. */
function readInertClause(clause: string, otherText: string): string[] | null {
  const tags = QUESTION_START.test(clause) ? null : INERT_PHRASES.readTags(clause);
  if (!tags) return null;
  // "Use the fact family" names an aid, and "Write the fact family" asks for one.
  if (tags.includes('aid') && !tags.slice(0, tags.indexOf('aid')).includes('instrument'))
    return null;
  if (tags.includes('routineStep') && /\bwithout\b/i.test(clause)) return null;
  // With no other request, "Find a common denominator" is the question.
  if (tags.includes('routineStep') && !VERB.test(otherText)) return null;
  return tags.some((tag) => !['connective', 'instrument', 'task'].includes(tag)) ? tags : null;
}

function isRemark(clause: string, otherText: string): boolean {
  const tags = readInertClause(clause, otherText);
  return tags !== null && !tags.includes('task') && !tags.includes('rewriting');
}

/** Tests for a clause such as "Expand the brackets" before a request for a value. */
function isPreparation(clause: string, otherText: string): boolean {
  const tags = readInertClause(clause, otherText);
  return tags !== null && tags.includes('rewriting') && ONLY_VALUE_VERBS.test(otherText);
}

function removeParentheses(text: string): string {
  return text.replace(PARENTHESIS, (match: string, clause: string) =>
    isRemark(clause, text.replace(match, '')) ? '' : match,
  );
}

function shortenSentences(text: string): string {
  return text.replace(SENTENCE, (sentence) => {
    const otherText = text.replace(sentence, '');
    if (isRemark(sentence, otherText)) return '';
    const verbs =
      sentence.match(SHORTENED_VERB) ?? sentence.match(/\b(?:find|determine|perform)\b/i);
    const rest = verbs?.reduce((words, verb) => words.replace(verb, ''), sentence);
    const isShortened =
      verbs && rest && !QUESTION_START.test(sentence) && isRemark(rest, otherText);
    return isShortened ? `${verbs.join(' and ')}: ` : sentence;
  });
}

function removeOpenings(text: string): string {
  return text.replace(OPENING, (match: string, clause: string, index: number) => {
    const request = text.slice(index + match.length);
    return isRemark(clause, request) || isPreparation(clause, request) ? '' : match;
  });
}

function removeClosings(text: string): string {
  for (const { 0: separator, 1: clause = '', index } of text.matchAll(CLOSING)) {
    const otherText = text.slice(0, index) + text.slice(index + separator.length + clause.length);
    const isPrepared = /^(?:by first|after) /i.test(clause) && isPreparation(clause, otherText);
    if (isPrepared || isRemark(clause, otherText)) return removeClosings(otherText);
  }
  return text;
}

/**
 * Removes the parentheses, sentences and clauses that have only inert phrases, and shortens a
 * sentence such as "Calculate the following in the easiest way." to its verb.
 */
export function removeInertClauses(text: string): string {
  return removeClosings(removeOpenings(shortenSentences(removeParentheses(text)).trim()));
}
