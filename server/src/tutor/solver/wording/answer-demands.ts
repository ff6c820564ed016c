import { hasOtherRequest, isSentenceEdge, LINKS, listOtherTokens, type Clause } from './clause';
import { PhraseIndex } from './phrase-index';
import {
  hasBase,
  hasOnlyTags,
  hasTag,
  joinTokens,
  readTokens,
  type Tag,
  type Token,
} from './tokens';
import {
  ANSWER_FORMS,
  FORM_CONNECTIVES,
  NUMBER_FORMS,
  type AnswerFormName,
} from './vocabulary/answer-forms';

/** The answer must have one form of each list in `choices`, and no form in `forbidden`. */
export interface AnswerDemand {
  choices: AnswerFormName[][];
  forbidden: AnswerFormName[];
}

/** A form, and the words between it and the form before. The last words of a clause have no `name`. */
interface FormMention {
  name: AnswerFormName | null;
  frame: Token[];
}

const FORM_PHRASES = new PhraseIndex({
  ...(Object.fromEntries(
    Object.entries(ANSWER_FORMS).map(([name, { phrases }]) => [name, phrases]),
  ) as Record<AnswerFormName, string>),
  connective: FORM_CONNECTIVES,
});

/** The words that may stand around the forms. */
const FRAME_TAGS: Tag[] = [
  ...LINKS,
  'wish',
  'negation',
  'output',
  'answer',
  'instrument',
  'reminder',
  'check',
  'simplification',
  'existence',
  'chat',
];

const VALUE_SEPARATOR = / or |[,;] /;
const ROUNDING_WORD = /^(?:round|approximat|nearest|places)/;
/** The decimal that follows an exact value, as in "A = 9π ≈ 28.27". */
const ADDED_DECIMAL = /(?<=[\dπ)²³]) ≈ [^;,]*/g;

function listFormMentions({ tokens }: Clause): FormMention[] {
  const words =
    joinTokens(tokens)
      .toLowerCase()
      .match(/[^\s,]+|,/g) ?? [];
  const mentions: FormMention[] = [];
  let frameWords: string[] = [];
  const addMention = (name: AnswerFormName | null): void => {
    // The added word keeps a last "a" from being read as a variable.
    mentions.push({ name, frame: readTokens(`${frameWords.join(' ')} the`) });
    frameWords = [];
  };
  for (let index = 0; index < words.length;) {
    const phrase = FORM_PHRASES.findPhrase(words, index);
    if (!phrase) frameWords.push(words[index] ?? '');
    else if (phrase.tag !== 'connective') addMention(phrase.tag);
    index += phrase?.words.length ?? 1;
  }
  addMention(null);
  return mentions;
}

/** Returns whether `frame` negates the next form. "Or" and "with" continue the polarity `isNegated`. */
function readPolarity(frame: Token[], isNegated: boolean): boolean {
  const last = frame.findLast(
    ({ tag }) => tag === 'negation' || tag === 'conjunction' || tag === 'output',
  );
  const negation = frame.findLastIndex(({ tag }) => tag === 'negation');
  if (negation >= 0) return !hasBase(frame.slice(negation), 'but', 'and');
  return last ? false : isNegated;
}

/** Reads a clause such as "Give an integer or a fraction, not a decimal". Returns null for any other. */
export function readAnswerDemand(clause: Clause): AnswerDemand | null {
  const startsWithChoice =
    clause.tokens[0]?.tag === 'alternative' && !isSentenceEdge(clause.before.at(-1));
  if (startsWithChoice || !hasOtherRequest(clause)) return null;
  const mentions = listFormMentions(clause);
  if (mentions.length < 2 || !mentions.every(({ frame }) => hasOnlyTags(frame, FRAME_TAGS)))
    return null;
  const demand: AnswerDemand = { choices: [], forbidden: [] };
  const isPermission =
    hasBase(clause.tokens, 'may', 'can') && !hasTag(clause.tokens, 'negation', 'relation');
  if (isPermission) return demand;
  // Beside a request to round, "exact" asks for a second value.
  const isRounded = listOtherTokens(clause).some(({ base }) => ROUNDING_WORD.test(base));
  if (isRounded && mentions.some(({ name }) => name === 'exact')) return null;
  let isNegated = false;
  for (const { name, frame } of mentions) {
    if (!name) break;
    isNegated = readPolarity(frame, isNegated);
    const choice =
      hasBase(frame, 'or', ',') && !hasBase(frame, 'and') ? demand.choices.at(-1) : null;
    if (isNegated) demand.forbidden.push(name);
    else if (choice) choice.push(name);
    else demand.choices.push([name]);
  }
  // "Decimals are not allowed" negates the forms before it.
  if (!readPolarity(mentions.at(-1)?.frame ?? [], false)) return demand;
  return mentions.length === 2 && !isNegated
    ? { choices: [], forbidden: demand.choices.flat() }
    : null;
}

function hasForm(valueText: string, name: AnswerFormName): boolean {
  return ANSWER_FORMS[name].isPresent(valueText);
}

function meetsValueDemand({ choices, forbidden }: AnswerDemand, valueText: string): boolean {
  const exactText = valueText.replace(ADDED_DECIMAL, '');
  const isMet = (name: AnswerFormName): boolean =>
    hasForm(exactText, name) ||
    hasForm(valueText, name) ||
    (NUMBER_FORMS.includes(name) && hasForm(exactText, 'integer'));
  return (
    choices.every((names) => names.some(isMet)) &&
    !forbidden.some((name) => hasForm(exactText, name))
  );
}

/** Tests each value of an answer such as "x = 2 or x = 1/2". */
export function meetsDemand(demand: AnswerDemand, answerText: string): boolean {
  return answerText
    .split(VALUE_SEPARATOR)
    .every((valueText) => meetsValueDemand(demand, valueText));
}
