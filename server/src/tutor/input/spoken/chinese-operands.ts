const GROUP = String.raw`\((?:[^()]|\([^()]*\))*\)`;
const GROUP_PATTERN = new RegExp(GROUP, 'g');
const OPERAND_CHARACTER = String.raw`[\w^+*/⁄.√ -]`;
const OPERAND = `(?:${OPERAND_CHARACTER}|${GROUP})+`;
const OPERATOR_WORD = /除以|乘以|减去/;
const OPERATION = new RegExp(
  `(?<!${OPERAND_CHARACTER}|\\))(${OPERAND})(${OPERATOR_WORD.source})(${OPERAND})`,
  'g',
);

function isPolynomial(operand: string): boolean {
  const topLevelText = operand.replace(GROUP_PATTERN, '0');
  return /[a-z]/i.test(operand) && /\w ?[-+]/.test(topLevelText);
}

function bracketOperand(operand: string): string {
  const [, body = '', ending = ''] = /^ *(.*?)([. ]*)$/.exec(operand) ?? [];
  return `(${body})${ending}`;
}

/** In "x²-1 除以 x+1" the symbols bind tighter than the word, so each side gets brackets. */
export function bracketChineseOperands(text: string): string {
  if (!OPERATOR_WORD.test(text)) return text;
  return text.replace(OPERATION, (match, left: string, operator: string, right: string) =>
    left.trim() && right.trim() && [left, right].some(isPolynomial)
      ? bracketOperand(left) + operator + bracketOperand(right)
      : match,
  );
}
