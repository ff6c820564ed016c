import { hasRequest, TASKS } from './clause';
import { hasOnlyTags, hasTag, joinTokens, readTokens, type Tag, type Token } from './tokens';

const NAME_TAGS: Tag[] = ['given', 'form', 'descriptor'];
const REFERENCE_TAGS: Tag[] = [...NAME_TAGS, 'demonstrative', 'determiner', 'filler'];
/** The object of these verbs is always the given math. */
const TRANSITIVE_TASKS: Tag[] = ['valueTask', 'formTask', 'simplification', 'operation'];

/** Removes the words that no clause needs, such as "carefully" and "tricky". */
export function removeFillers(text: string): string {
  const tokens = readTokens(text).filter(({ tag }, index, all) => {
    // Inside a noun phrase such as "the useful work", a filler may be a term of science.
    const isInNounPhrase = hasTag(
      all.slice(Math.max(0, index - 1), index),
      'determiner',
      'blocked',
    );
    return (
      tag !== 'filler' ||
      (isInNounPhrase && hasTag(all.slice(index + 1, index + 2), 'unknown', 'work'))
    );
  });
  return joinTokens(tokens).replace(/^[,.:!] |,(?=[,.:])/g, '');
}

function isReferenceWord(token: Token | undefined, next: Token | undefined): boolean {
  if (!token) return false;
  const isJoiner = /^(?:of|and|or|,)$/.test(token.base);
  if (isJoiner) return next !== undefined && REFERENCE_TAGS.includes(next.tag);
  return REFERENCE_TAGS.includes(token.tag) || /^(?:it|them|one|line)$/.test(token.base);
}

/** Finds a phrase such as "each of the following radical equations", which stands for the math. */
function findReference(tokens: Token[]): { start: number; end: number } | null {
  for (const [start, token] of tokens.entries()) {
    const previous = tokens[start - 1];
    if (!previous || !REFERENCE_TAGS.includes(token.tag)) continue;
    let end = start;
    while (isReferenceWord(tokens[end], tokens[end + 1])) end += 1;
    const words = tokens.slice(start, end);
    // After "find", "the product" or "the equation" is the result.
    const isObject =
      TRANSITIVE_TASKS.includes(previous.tag) ||
      (/^(?:of|write|express|rewrite|round)$/.test(previous.base) &&
        (hasTag(words, 'demonstrative') || previous.base === 'of' || token.base === 'the'));
    const namesOperation = words.some(
      ({ tag }, index) => tag === 'form' && words[index + 1]?.base === 'of',
    );
    if (isObject && !namesOperation && hasTag(words, ...NAME_TAGS, 'demonstrative'))
      return { start, end };
    if (isObject) return null;
  }
  return null;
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

/** Tests for a sentence with both a verb and math, or for a verb after the math. */
function hasOwnRequest(tokens: Token[]): boolean {
  const verbIndex = tokens.findIndex(({ tag }) => [...TASKS, 'question', 'output'].includes(tag));
  const following = tokens.slice(verbIndex).find(({ tag }) => tag === 'math' || tag === 'stop');
  return (
    verbIndex >= 0 &&
    (following?.tag === 'math' || hasTag(tokens.slice(verbIndex, verbIndex + 1), ...TASKS))
  );
}

/** Removes a first sentence such as "Evaluate the following." when a later one has its own request. */
export function removeGeneralRequest(text: string): string {
  const tokens = readTokens(text);
  const end = tokens.findIndex(({ tag }) => tag === 'stop');
  const [sentence, rest] = [tokens.slice(0, end), tokens.slice(end + 1)];
  const isGeneral =
    end > 0 &&
    hasOnlyTags(sentence, ['valueTask', 'answer', 'preposition', 'search', 'work'], REFERENCE_TAGS);
  const isRepeated =
    !hasTag(sentence, 'search') ||
    sentence.every(({ tag, base }) => tag !== 'form' || rest.some((token) => token.base === base));
  return isGeneral && isRepeated && hasOwnRequest(rest) ? joinTokens(rest) : text;
}
