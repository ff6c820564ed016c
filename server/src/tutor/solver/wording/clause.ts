import { hasTag, isTagged, type Tag, type Token } from './tokens';

/** A run of tokens inside one sentence, with the rest of the text. */
export interface Clause {
  tokens: Token[];
  before: Token[];
  after: Token[];
}

/** A verb and the words up to the next verb. The words before a clause's first verb have no `verb`. */
export interface Predicate {
  verb?: Token;
  isCommand: boolean;
  objects: Token[];
}

export const TASKS: Tag[] = ['valueTask', 'search', 'formTask', 'simplification', 'operation'];
/** Nouns that can name a result or a form of the answer. */
export const TOPICS: Tag[] = ['form', 'part', 'result'];
const VERBS: Tag[] = [...TASKS, 'explanation', 'output', 'check', 'instrument', 'step', 'wish'];

/** Words that join others, and name nothing. */
export const LINKS: Tag[] = [
  'determiner',
  'demonstrative',
  'pronoun',
  'speaker',
  'auxiliary',
  'preposition',
  'conjunction',
  'alternative',
  'comma',
  'filler',
];

const SENTENCE_EDGES: Tag[] = ['stop', 'open', 'close'];
const COMMAND_OPENERS: Tag[] = ['conjunction', 'comma', 'reminder', 'preparation', 'math', 'label'];
const INFLECTED_VERB = /(?:ing|ed|ion|found|written)\b/i;

/** Tests whether `token`, which is undefined at an end of the text, lies between two sentences. */
export function isSentenceEdge(token: Token | undefined): boolean {
  return !token || SENTENCE_EDGES.includes(token.tag);
}

export function isWholeSentence({ before, after }: Clause): boolean {
  return isSentenceEdge(before.at(-1)) && isSentenceEdge(after[0]);
}

export function listOtherTokens({ before, after }: Clause): Token[] {
  return [...before, ...after];
}

/** A verb is a command unless it is inflected, or a word such as "to" or "you" governs it. */
function isCommandAt(tokens: Token[], index: number): boolean {
  const governor = tokens.slice(0, index).findLast(({ tag }) => tag !== 'filler');
  const isUngoverned = isSentenceEdge(governor) || isTagged(governor, ...COMMAND_OPENERS);
  return isUngoverned && !INFLECTED_VERB.test(tokens[index]?.text ?? '');
}

export function listPredicates({ tokens }: Clause): Predicate[] {
  const predicates: Predicate[] = [{ isCommand: false, objects: [] }];
  for (const [index, token] of tokens.entries()) {
    if (VERBS.includes(token.tag)) {
      predicates.push({ verb: token, isCommand: isCommandAt(tokens, index), objects: [] });
    } else predicates.at(-1)?.objects.push(token);
  }
  return predicates;
}

/** Tests for a command or a question. An unknown word such as "Round" counts as a command. */
export function hasRequest(tokens: Token[]): boolean {
  return tokens.some(({ tag, base }, index) => {
    if (TASKS.includes(tag))
      return isCommandAt(tokens, index) || hasTag(tokens.slice(index, index + 5), 'math');
    return (
      (['output', 'question', 'unknown', 'relation'].includes(tag) || base === 'rewrite') &&
      isCommandAt(tokens, index)
    );
  });
}

/** Tests whether the rest of the text says what to do. Otherwise the clause may be the request. */
export function hasOtherRequest({ before, after }: Clause): boolean {
  return hasRequest(before) || hasRequest(after);
}

const STEM_LENGTH = 6;
const SYNONYMOUS_STEMS: [pattern: RegExp, stem: string][] = [
  [/^differenti|^d\/d|^d[a-z]\/d|^[a-z]'+(?:\(|$)/, 'deriva'],
  [/^antideriv|^∫/, 'integr'],
  [/^lim(?![a-z])/, 'limit'],
];

function getStem(base: string): string {
  return (
    SYNONYMOUS_STEMS.find(([pattern]) => pattern.test(base))?.[1] ?? base.slice(0, STEM_LENGTH)
  );
}

/** Tests whether the rest of the text has the word `base` too, as "differentiate" names "derivative". */
export function isMentionedElsewhere(base: string, clause: Clause): boolean {
  return listOtherTokens(clause).some((other) => getStem(other.base) === getStem(base));
}

export function isCalculusRequest(clause: Clause): boolean {
  return isMentionedElsewhere('derivative', clause) || isMentionedElsewhere('integral', clause);
}

/** Returns the first word that says what kind of clause `tokens` is. */
export function findFirstWord(tokens: Token[]): Token | undefined {
  return tokens.find((token) => !isTagged(token, 'filler', 'conjunction', 'comma', 'preposition'));
}
