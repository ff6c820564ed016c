/** Reduces the sentence that has the request to its verb and the words that matter. */
import { hasRequest, TASKS } from './clause';
import {
  hasBase,
  hasOnlyTags,
  hasTag,
  isTagged,
  joinTokens,
  readTokens,
  type Tag,
  type Token,
} from './tokens';

const NAME_TAGS: Tag[] = ['given', 'form', 'descriptor'];
const REFERENCE_TAGS: Tag[] = [...NAME_TAGS, 'demonstrative', 'determiner', 'filler'];
/** The object of these verbs is always the given math. */
const TRANSITIVE_TASKS: Tag[] = ['valueTask', 'formTask', 'simplification', 'operation'];
const GENERAL_REQUEST_TAGS: Tag[] = [
  ...REFERENCE_TAGS,
  'valueTask',
  'search',
  'answer',
  'preposition',
  'work',
];

/** A noun with one of these names describes the math only when the math has the notation. */
const NOTATIONS: [name: RegExp, notation: RegExp][] = [
  [/root|radical|surd/, /[√∛∜]|sqrt|root/],
  [/^absolute value/, /\||abs/],
  [/^log(?:arithm)?$/, /log|ln/],
  [/^integral/, /∫/],
  [/^limit/, /lim/],
  [/^power/, /\^/],
  [/^percent/, /%/],
  [/^(?:tens|hundreds|thousands)$/, /^(?!.*[1-9]\b)/],
  [/^whole number/, /^(?!.*\d \(?\d+\/)/],
  [/^(?:sum|difference|product|quotient)$/, /[-+*×÷/(]/],
];

/** "The square root" describes √49, and applies an operation to 49. */
export function describesMath(words: Token[], mathText: string): boolean {
  return words.every(({ base }) =>
    NOTATIONS.every(([name, notation]) => !name.test(base) || notation.test(mathText)),
  );
}

/** Removes the words that no clause needs, such as "carefully" and "tricky". */
export function removeFillers(text: string): string {
  const tokens = readTokens(text).filter(({ tag }, index, all) => {
    // In "the useful work", the filler is part of a term of science.
    const isInTerm =
      isTagged(all[index - 1], 'determiner', 'blocked') &&
      isTagged(all[index + 1], 'unknown', 'work');
    return tag !== 'filler' || isInTerm;
  });
  return joinTokens(tokens).replace(/^[,.:!] |,(?=[,.:])/g, '');
}

function isReferenceWord(token: Token | undefined, next: Token | undefined): boolean {
  if (/^(?:of|and|or|,)$/.test(token?.base ?? '')) return isTagged(next, ...REFERENCE_TAGS);
  return isTagged(token, ...REFERENCE_TAGS) || /^(?:it|them|one|line)$/.test(token?.base ?? '');
}

/** After "find", a phrase such as "the equation" is the result, and not the given math. */
function takesMathAsObject(governor: Token | undefined, first: Token): boolean {
  if (!governor || !isTagged(first, ...REFERENCE_TAGS)) return false;
  if (isTagged(governor, ...TRANSITIVE_TASKS) || governor.base === 'of') return true;
  return (
    hasBase([governor], 'write', 'express', 'rewrite', 'round') && !hasBase([first], 'a', 'an')
  );
}

/** Finds a phrase such as "each of the following radical equations", which stands for the math. */
function findReference(tokens: Token[]): { start: number; end: number } | null {
  const start = tokens.findIndex((token, index) => takesMathAsObject(tokens[index - 1], token));
  if (start < 0) return null;
  let end = start;
  while (isReferenceWord(tokens[end], tokens[end + 1])) end += 1;
  const words = tokens.slice(start, end);
  const namesOperation = words.some(
    ({ tag }, index) => tag === 'form' && words[index + 1]?.base === 'of',
  );
  const mathText = joinTokens(tokens.filter(({ tag }) => tag === 'math'));
  const isReference =
    hasTag(words, ...NAME_TAGS, 'demonstrative') && describesMath(words, mathText);
  return isReference && !namesOperation ? { start, end } : null;
}

/** Puts the math in the place of the phrase that stands for it: "Write 4500 in scientific notation". */
export function inlineMath(text: string): string {
  const tokens = readTokens(text);
  const reference = findReference(tokens);
  if (!reference) return text;
  const [head, tail] = [tokens.slice(0, reference.start), tokens.slice(reference.end)];
  if (hasTag(head, 'math') || !hasRequest(head)) return text;
  const mathIndex = tail.findIndex(({ tag }) => tag === 'math');
  if (mathIndex === 0) return joinTokens([...head, ...tail]);
  const math = tail.slice(mathIndex);
  const isOnlyMath = hasOnlyTags(math, ['math', 'comma', 'stop', 'conjunction']);
  if (tail[mathIndex - 1]?.tag !== 'stop' || !isOnlyMath) return text;
  const mathText = joinTokens(math).replace(/\.$/, '');
  return `${joinTokens(head)} ${mathText} ${joinTokens(tail.slice(0, mathIndex - 1))}`
    .replace(/ ([.,]) /, '$1 ')
    .trim();
}

/** Tests for a task verb, or for a question or command with math in its sentence. */
function hasOwnRequest(tokens: Token[]): boolean {
  const verbIndex = tokens.findIndex((token) => isTagged(token, ...TASKS, 'question', 'output'));
  if (verbIndex < 0) return false;
  const following = tokens.slice(verbIndex).find((token) => isTagged(token, 'math', 'stop'));
  return isTagged(following, 'math') || isTagged(tokens[verbIndex], ...TASKS);
}

/** Removes a first sentence such as "Evaluate the following." when a later one has its own request. */
export function removeGeneralRequest(text: string): string {
  const tokens = readTokens(text);
  const end = tokens.findIndex(({ tag }) => tag === 'stop');
  const [sentence, rest] = [tokens.slice(0, end), tokens.slice(end + 1)];
  if (end <= 0 || !hasOnlyTags(sentence, GENERAL_REQUEST_TAGS) || !hasOwnRequest(rest)) return text;
  // "Find the fraction" names a result, unless the later request names it too.
  const namesResult =
    hasTag(sentence, 'search') &&
    sentence.some(({ tag, base }) => tag === 'form' && !hasBase(rest, base));
  return namesResult ? text : joinTokens(rest);
}
