import { describesMath } from './main-clause';
import { hasBase, hasTag, isTagged, readTokens, type Tag, type Token } from './tokens';

const BLANK_EQUATION = /^(?=.*=)(?=.*[_?])[^a-z]+$/i;
/** With one of these, a request about a blank may ask for something other than its number. */
const OTHER_REQUEST_TAGS: Tag[] = [
  'unknown',
  'blocked',
  'negation',
  'result',
  'fault',
  'drawing',
  'explanation',
  'work',
  'math',
];
const BLANK_NAME = /number|missing|unknown|answer|value|box|gap|addend/;
const OTHER_BLANK_CONTENT = /sign|symbol|digit|operation|property|fraction|decimal|percent/;

const OPERATORS_BY_VERB: Record<string, RegExp> = {
  add: /\+/,
  subtract: /\S ?-/,
  multiply: /[*×]|[\w)]\(/,
  divide: /[÷/]/,
};
/** Words that describe the operands in general, as in "Divide a fraction by a whole number". */
const OPERAND_TAGS: Tag[] = [
  'given',
  'form',
  'descriptor',
  'law',
  'preposition',
  'instrument',
  'conjunction',
];
const OPERAND_WORD = /^(?:an?|tens|hundreds|thousands|addend)$/;

function isOperandWord(token: Token, next: Token | undefined): boolean {
  const isCount = /^(?:the|\d)$/.test(token.base) && /^(?:\d|\w+s)$/.test(next?.text ?? '');
  return isCount || isTagged(token, ...OPERAND_TAGS) || OPERAND_WORD.test(token.base);
}

function describesOperation([verb, ...objects]: Token[], math: Token): boolean {
  if (!OPERATORS_BY_VERB[verb?.base ?? '']?.test(math.text)) return false;
  if (hasBase(objects, 'as', 'in', 'into', 'using', 'use')) return false;
  return (
    objects.every((token, index) => isOperandWord(token, objects[index + 1])) &&
    describesMath(objects, math.text)
  );
}

function asksForBlank(words: Token[], math: Token): boolean {
  if (!BLANK_EQUATION.test(math.text) || hasTag(words, ...OTHER_REQUEST_TAGS)) return false;
  // "Write an equation for ..." does not ask for the number.
  const object = words.find((token) => isTagged(token, 'given', 'form', 'part', 'answer'));
  if (isTagged(words[0], 'output') && !BLANK_NAME.test(object?.base ?? '')) return false;
  return words.every(({ tag, base }) =>
    tag === 'relation'
      ? base === 'equal' || base === 'equivalent'
      : !OTHER_BLANK_CONTENT.test(base),
  );
}

/** Removes an instruction that says no more than its math does: "Find the missing addend. 4 + _ = 9". */
export function removeRedundantRequest(text: string): string {
  const tokens = readTokens(text).filter(({ tag }) => tag !== 'stop');
  const [words, math] = [tokens.slice(0, -1), tokens.at(-1)];
  if (math?.tag !== 'math') return text;
  if (asksForBlank(words, math)) return math.text;
  return describesOperation(words, math) ? `${words[0]?.base} ${math.text}` : text;
}
