import { formatSlashFraction } from '../fractions';

/** Returns whether one pair of parentheses encloses all of `text`. */
function isParenthesized(text: string): boolean {
  if (!text.startsWith('(')) return false;
  let depth = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '(') depth++;
    if (text[index] === ')' && --depth === 0) return index === text.length - 1;
  }
  return false;
}

export function removeOuterParentheses(text: string): string {
  return isParenthesized(text) ? text.slice(1, -1) : text;
}

function formatOperand(text: string): string {
  return /^(?:\d+(?:\.\d+)?|\p{L}|_)$/u.test(text) ? text : `(${removeOuterParentheses(text)})`;
}

export function formatFraction(numerator: string, denominator: string, precedingText = ''): string {
  if (/^\d+$/.test(numerator) && /^\d+$/.test(denominator)) {
    return formatSlashFraction(numerator, denominator, precedingText);
  }
  if (/^d(?:\^\d)? ?[a-zα-ω]?$/i.test(numerator) && /^d ?[a-zα-ω](?:\^\d)?$/.test(denominator)) {
    return ` ${numerator.replace(' ', '')}/${denominator.replace(' ', '')} `;
  }
  return `(${formatOperand(numerator)}/${formatOperand(denominator)})`;
}

/** Formats a bare `{...}` group, which needs parentheses only when it holds a sum. */
export function formatGroup(content: string): string {
  const isSum = /[\w)] ?[+-] ?[\w(]/.test(content) && !/[=<>≤≥;]/.test(content);
  return isSum ? `(${removeOuterParentheses(content)})` : content;
}

/** Tests for operands stacked above a last one that carries the operator. */
function isColumnCalculation(lines: string[]): boolean {
  const lastLine = lines.at(-1) ?? '';
  if (lines.some((line) => /[=<>≤≥]/.test(line))) return false;
  const areNumbers = lines.slice(0, -1).every((line) => /^[\d.,$ ]+$/.test(line));
  return areNumbers && /^[-+×÷·*]/.test(lastLine);
}

/** Formats an environment whose `body` has "\n" between rows and "&" between cells. */
export function formatEnvironment(name: string, body: string): string {
  const rows = body
    .split('\n')
    .map((row) => row.split('&').map((cell) => cell.trim()))
    .filter((cells) => cells.some((cell) => cell !== ''));
  if (name.endsWith('matrix')) {
    // A column that is empty in every row is only spacing.
    const isFilled = (_: string, columnIndex: number): boolean =>
      rows.some((cells) => cells[columnIndex]);
    const matrix = `[${rows.map((cells) => `[${cells.filter(isFilled).join(', ')}]`).join(', ')}]`;
    return name === 'vmatrix' ? `det(${matrix})` : matrix;
  }
  // A column sum has one digit in each cell.
  const lines = rows.map((cells) =>
    cells
      .join(cells.every((cell) => cell.length <= 1) ? '' : ' ')
      .trim()
      .replace(/[,;]$/, ''),
  );
  return name === 'array' || (name !== 'cases' && isColumnCalculation(lines))
    ? lines.join('\n')
    : lines.join('; ').replaceAll('; =', ' =');
}
