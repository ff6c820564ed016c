/** Writes a notation tree as the text that a learner would type. */
import type { Group, NotationNode, Run } from '../layout/notation';

export type GetRunText = (run: Run) => string;

const OPERATORS = '-+×÷·=<>≤≥±≠';
const HAN_SPACING = / +(?=\p{Script=Han})|(?<=\p{Script=Han}) +/gu;
const OPERAND_END = /[\p{L}\d)\]_|%°]$/u;

function addParentheses(text: string): string {
  const isAtom = /^(?:[\d.]+|[a-zπ_?]|√?\([^()]*\)|√\d+)$/i.test(text);
  return isAtom ? text : `(${text})`;
}

function formatGroup(group: Group, getRunText: GetRunText): string {
  const rows = group.rows.map((row) => formatNodes(row, getRunText));
  const [first = '', second = ''] = rows;
  switch (group.kind) {
    case 'exponent':
      // An asterisk sits as high as an exponent.
      if (first === '*' || first === '%') return '×';
      return /^[o0°]$/.test(first) && isRound(group) ? '°' : `^${addParentheses(first)}`;
    case 'fraction':
      return `${/^\d+[a-z]$/.test(first) ? first : addParentheses(first)}/${addParentheses(second)}`;
    case 'radical':
      return second ? `root(${first}, ${second})` : `√${addParentheses(first)}`;
    case 'longDivision':
      return `${joinDigits(first)} ÷ ${joinDigits(second)}`;
    case 'verticalArithmetic': {
      const operator = rows.at(-1)?.charAt(0);
      return rows.map((row) => joinDigits(row.replace(/^[-+×÷]/, ''))).join(` ${operator} `);
    }
  }
}

function isRound({ left, top, right, bottom }: Group): boolean {
  return right - left > 0.85 * (bottom - top);
}

/** Column arithmetic often spaces its digits out. */
function joinDigits(text: string): string {
  return text.replaceAll(' ', '');
}

export interface Token {
  text: string;
  hasSpaceBefore: boolean;
  kind: NotationNode['kind'] | 'prose';
}

export function createToken(node: NotationNode, getRunText: GetRunText): Token {
  const { kind, hasSpaceBefore } = node;
  if (node.kind === 'run') return { kind, hasSpaceBefore, text: getRunText(node) };
  const text = node.kind === 'sign' ? node.text : formatGroup(node, getRunText);
  return { kind, hasSpaceBefore, text };
}

/** A cross between two operands is a multiplication sign, and otherwise the letter x. */
function isMultiplicationCross(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!previous || !next || token?.text !== 'x') return false;
  if ([previous, next].some(({ kind, text }) => kind === 'prose' && /\p{L}/u.test(text)))
    return false;
  if (!OPERAND_END.test(previous.text)) return false;
  const isSpaced = token.hasSpaceBefore && (next.hasSpaceBefore || next.text === '(');
  return /^[\d_]/.test(next.text) || (isSpaced && /^[a-z(√]/.test(next.text));
}

function isBinaryOperator(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || token.text.length !== 1 || !OPERATORS.includes(token.text)) return false;
  const previous = tokens[index - 1];
  if (token.text !== '-') return true;
  return previous !== undefined && previous.kind !== 'prose'
    ? OPERAND_END.test(previous.text)
    : /\d$/.test(previous?.text ?? '');
}

function needsSpaceBefore(tokens: readonly Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (
    !previous ||
    !token ||
    (token.kind === 'exponent' && token.text !== '×') ||
    /^[)\].,:]$/.test(token.text)
  )
    return false;
  if (isBinaryOperator(tokens, index) || isBinaryOperator(tokens, index - 1)) return true;
  if (previous.kind === 'sign' && '([-√'.includes(previous.text)) return false;
  // "2 1/2" is a mixed number, and "x^2 y" is not x to the power 2y.
  if (token.kind === 'fraction' || previous.kind === 'fraction')
    return token.text !== '?' || token.hasSpaceBefore;
  if (previous.kind === 'exponent' && /^[\p{L}\d]/u.test(token.text)) return true;
  return token.hasSpaceBefore;
}

export function joinTokens(sourceTokens: readonly Token[]): string {
  const tokens = sourceTokens.map((token, index) =>
    isMultiplicationCross(sourceTokens, index) ? { ...token, text: '×' } : token,
  );
  return tokens
    .map((token, index) => (needsSpaceBefore(tokens, index) ? ' ' : '') + token.text)
    .join('')
    .replace(/(?<=\d) ?x ?(?=[\d_])/g, ' × ')
    .replace(HAN_SPACING, '')
    .replace(/ ?\.{3,}/g, ' _')
    .replace(/_(?: ?_)+|\( ?\)|\[ ?\]/g, '_')
    .trim();
}

export function formatNodes(nodes: readonly NotationNode[], getRunText: GetRunText): string {
  return joinTokens(nodes.map((node) => createToken(node, getRunText)));
}
