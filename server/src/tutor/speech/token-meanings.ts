/** Decides from its neighbours what an ambiguous token means. Nothing here moves the cursor. */
import { OPERATOR_PHRASES, PHRASES, type Phrase } from './phrases';
import type { GroupToken, SpeechToken } from './speech-tokens';
import type { TokenCursor } from './token-cursor';
import { isFactorStart, isMathOperator } from './token-kinds';

const POSTFIX_PHRASES = new Map<string, Phrase>([
  ['%', PHRASES.percent],
  ['°', PHRASES.degrees],
  ["'", PHRASES.prime],
]);

export function isArithmeticOperator({ text }: SpeechToken): boolean {
  return /^[-+±×÷·*]$/.test(text);
}

/** Returns undefined for a hyphen. */
function findMinusPhrase(cursor: TokenCursor, isAfterOperand: boolean): Phrase | undefined {
  const previous = cursor.peek(-1);
  const isBeforeWord =
    cursor.isAttached(1) && cursor.peek(1)?.kind === 'word' && !cursor.isAtFactor(1);
  const isAfterWord = !isAfterOperand && /[a-z]$/i.test(previous?.text ?? '');
  if (cursor.isAttached() && (isBeforeWord || isAfterWord)) return undefined;
  const isSign = !isAfterOperand && (cursor.isAttached(1) || !previous);
  return isSign ? PHRASES.negative : PHRASES.minus;
}

function isAtWater(cursor: TokenCursor, offset: number): boolean {
  return [0, 1, 2].map((index) => cursor.peek(offset + index)?.text).join('') === 'H2O';
}

/** Returns undefined when the next token is prose or punctuation. */
export function findOperatorPhrase(
  cursor: TokenCursor,
  isAfterOperand: boolean,
): Phrase | undefined {
  const text = cursor.peek()?.text ?? '';
  if (text === '-') return findMinusPhrase(cursor, isAfterOperand);
  const isBeforeOperand = cursor.isAtFactor(1);
  const isBetweenOperands = isAfterOperand && isBeforeOperand;
  if (text === ':' && isBetweenOperands && cursor.isAttached() === cursor.isAttached(1)) {
    return PHRASES.ratio;
  }
  if (text === '/' && (isAfterOperand || isBeforeOperand)) return OPERATOR_PHRASES.get('÷');
  if (text === '·' && (isAtWater(cursor, 1) || isAtWater(cursor, 2))) return PHRASES.hydrate;
  return OPERATOR_PHRASES.get(text);
}

/** "The answer is 4!" is an exclamation; "4! = 24" and a board's "4!" are factorials. */
function isAtFactorial(cursor: TokenCursor): boolean {
  const hasProse = cursor.tokens.some(({ kind, text }) => kind === 'word' && text.length > 1);
  const next = cursor.peek(1);
  return !hasProse || isMathOperator(next) || /^[.,]$|^\p{Ll}/u.test(next?.text ?? '');
}

export function findPostfixPhrase(cursor: TokenCursor): Phrase | undefined {
  const text = cursor.peek()?.text ?? '';
  return text === '!' && isAtFactorial(cursor) ? PHRASES.factorial : POSTFIX_PHRASES.get(text);
}

export function isAtMixedNumber(cursor: TokenCursor): boolean {
  return (
    [0, 1, 3].every((offset) => cursor.peek(offset)?.kind === 'number') &&
    cursor.peek(2)?.text === '/'
  );
}

function getChildren(token: SpeechToken | undefined): SpeechToken[] {
  return token?.kind === 'group' ? token.children : [];
}

/** Tells how the next factor joins the one that it is attached to: f(x), 2(x + 1), or 2x and Mg(OH)₂. */
export function getJuxtaposition(cursor: TokenCursor): 'call' | 'times' | 'silent' {
  const [previous, token] = [cursor.peek(-1), cursor.peek()];
  const isFunction =
    /^[fgh']$/.test(previous?.text ?? '') || getChildren(previous).some(({ text }) => text === '∘');
  if (isFunction && token?.text === '(') return 'call';
  const isBracketed = previous?.kind === 'group' || token?.kind === 'group';
  const isFormula = [token, ...getChildren(token), getChildren(previous)[0]].some((part) =>
    /^[A-Z]/.test(part?.text ?? ''),
  );
  return isBracketed && !isFormula ? 'times' : 'silent';
}

/** True when the script just read ends in a sign: an ion's charge or the side of a limit. */
export function isAfterSignedScript(cursor: TokenCursor): boolean {
  const script = cursor.peek(-1);
  return /^[-+]$/.test((getChildren(script).at(-1) ?? script)?.text ?? '');
}

/** Returns the rows of "[[1, 2], [3, 4]]", and null for any other group. */
export function findMatrixRows({ text, children }: GroupToken): SpeechToken[][] | null {
  const rows = children.filter((child) => child.kind === 'group');
  const isMatrix = text === '[' && rows[0]?.text === '[' && children.length === rows.length * 2 - 1;
  return isMatrix ? rows.map((row) => row.children) : null;
}

export function isProseGroup({ text, children }: GroupToken): boolean {
  return (
    text !== '|' &&
    children.some(({ kind }, index) => kind === 'word' && !isFactorStart(children, index))
  );
}

export function isList({ children }: GroupToken): boolean {
  return children.slice(1, -1).some(({ text }) => text === ',');
}

/** True for a sum or a list, whose extent a listener needs to hear. */
export function isCompound(group: GroupToken): boolean {
  return isList(group) || group.children.slice(1, -1).some(isArithmeticOperator);
}
