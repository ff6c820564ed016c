import { MathError } from '../../math/math-error';

/** From the loosest binding to the tightest. */
const BINARY_OPERATORS = ['iff', 'implies', 'or', 'nor', 'xor', 'and', 'nand'] as const;
export type BinaryOperator = (typeof BINARY_OPERATORS)[number];

export type BooleanExpression =
  | { operator: 'variable'; name: string }
  | { operator: 'not'; operand: BooleanExpression }
  | { operator: BinaryOperator; left: BooleanExpression; right: BooleanExpression };

const MAX_TOKEN_COUNT = 40;
const SPELLINGS: Record<string, RegExp> = {
  iff: /^(?:↔|⇔|iff\b|xnor\b)/i,
  implies: /^(?:->|→|⇒|implies\b)/i,
  or: /^(?:∨|\|\|?|\+|or\b|或|या)/i,
  nor: /^nor\b/i,
  xor: /^(?:⊕|xor\b|异或)/i,
  and: /^(?:∧|&&?|[*×]|and\b|与|且|और)/i,
  nand: /^nand\b/i,
  not: /^(?:[¬~!]|not\b|非)/i,
};
/** A lone letter, or one of a run of capitals such as "AB". */
const VARIABLE = /^(?:[A-Z](?![a-z])|[a-z](?![a-zA-Z]))/;
/** Books agree on the order of AND, OR and the arrows, but not on that of the other operators. */
const UNRANKED_OPERATORS = ['nor', 'xor', 'nand'];

const SYMBOLS = {
  text: { not: '¬', and: '∧', or: '∨', xor: '⊕', nand: '↑', nor: '↓', implies: '→', iff: '↔' },
  tex: {
    not: '\\lnot ',
    and: '\\land',
    or: '\\lor',
    xor: '\\oplus',
    nand: '\\uparrow',
    nor: '\\downarrow',
    implies: '\\rightarrow',
    iff: '\\leftrightarrow',
  },
};

function rejectText(reason: string): never {
  throw new MathError('unsupported', `The text is not a Boolean expression: ${reason}`);
}

function tokenizeExpression(text: string): string[] {
  const tokens: string[] = [];
  for (let rest = text.trim(); rest;) {
    const operator = Object.entries(SPELLINGS).find(([, pattern]) => pattern.test(rest));
    const [written] =
      (operator?.[1] ?? VARIABLE).exec(rest) ?? /^[()']/.exec(rest) ?? rejectText('unknown word');
    const token = operator?.[0] ?? written;
    const isImplicitAnd = /^[a-z)']$/i.test(tokens.at(-1) ?? '') && /^(?:[a-z(]|not)$/i.test(token);
    // In "p v q" and "A y B" the middle letter is an operator.
    if (isImplicitAnd && /^[a-z]$/.test(token)) rejectText('adjacent lowercase letters');
    tokens.push(...(isImplicitAnd ? ['and', token] : [token]));
    rest = rest.slice(written.length).trimStart();
  }
  return tokens.length > MAX_TOKEN_COUNT
    ? rejectText(`more than ${MAX_TOKEN_COUNT} tokens`)
    : tokens;
}

function parseOperand(tokens: string[]): BooleanExpression {
  const token = tokens.shift() ?? '';
  if (token === 'not') return { operator: 'not', operand: parseOperand(tokens) };
  if (!/^[a-z(]$/i.test(token)) rejectText('missing operand');
  let operand: BooleanExpression =
    token === '(' ? parseChain(tokens) : { operator: 'variable', name: token };
  if (token === '(' && tokens.shift() !== ')') rejectText('unclosed bracket');
  for (; tokens[0] === "'"; tokens.shift()) operand = { operator: 'not', operand };
  return operand;
}

/** Splits at the last of the loosest operators, so that equal operators group from the left. */
function combineOperands(
  operands: BooleanExpression[],
  operators: BinaryOperator[],
): BooleanExpression {
  const operator = BINARY_OPERATORS.find((candidate) => operators.includes(candidate));
  if (!operator) return operands[0] ?? rejectText('missing operand');
  const index = operators.lastIndexOf(operator);
  return {
    operator,
    left: combineOperands(operands.slice(0, index + 1), operators.slice(0, index)),
    right: combineOperands(operands.slice(index + 1), operators.slice(index + 1)),
  };
}

function parseChain(tokens: string[]): BooleanExpression {
  const operands = [parseOperand(tokens)];
  const operators: BinaryOperator[] = [];
  while (tokens.length > 0 && tokens[0] !== ')') {
    const token = tokens.shift();
    operators.push(
      BINARY_OPERATORS.find((operator) => operator === token) ?? rejectText('missing operator'),
    );
    operands.push(parseOperand(tokens));
  }
  const hasUnranked =
    operators.some((operator) => UNRANKED_OPERATORS.includes(operator)) &&
    operators.some((operator) => operator !== 'xor');
  const arrowCount = operators.filter((operator) => operator === 'implies').length;
  if (operators.length > 1 && (hasUnranked || arrowCount > 1))
    rejectText('ambiguous without brackets');
  return combineOperands(operands, operators);
}

/** Throws an `unsupported` MathError unless all of `text` is one unambiguous expression. */
export function parseBooleanExpression(text: string): BooleanExpression {
  const tokens = tokenizeExpression(text);
  const expression = parseChain(tokens);
  return tokens.length > 0 ? rejectText('unopened bracket') : expression;
}

export function formatBoolean(
  expression: BooleanExpression,
  syntax: keyof typeof SYMBOLS = 'text',
): string {
  if (expression.operator === 'variable') return expression.name;
  const formatOperand = (operand: BooleanExpression): string =>
    'left' in operand ? `(${formatBoolean(operand, syntax)})` : formatBoolean(operand, syntax);
  const symbol = SYMBOLS[syntax][expression.operator];
  return expression.operator === 'not'
    ? symbol + formatOperand(expression.operand)
    : `${formatOperand(expression.left)} ${symbol} ${formatOperand(expression.right)}`;
}
