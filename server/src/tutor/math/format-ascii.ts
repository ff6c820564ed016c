import type { Expression, Line, RelationOperator } from './expression';
import { formatLine, formatOperand, isNaturalLogarithm, type Syntax } from './format-line';
import { isNumber, mapChildren, replaceNodes } from './tree';

const OPERATORS: Partial<Record<RelationOperator, string>> = {
  '=': '==',
  '≈': '==',
  '≠': '!=',
  '≤': '<=',
  '≥': '>=',
};

const ASCII_SYNTAX: Syntax = {
  minus: '-',
  operators: { cross: '*', dot: '*', obelus: '/' },
  hasFractionBar: true,
  constants: { pi: 'pi', e: 'e', i: 'i', infinity: 'Infinity' },
  formatGroup: (content) => `(${content})`,
  formatVariable: (name) => name.replace('θ', 'theta').replace('?', 'x'),
  formatMixedNumber: (node) =>
    `(${node.whole * node.denominator + node.numerator}/${node.denominator})`,
  formatFraction: (numerator, denominator) =>
    [numerator, denominator].map((part) => (/^[\w.]+$/.test(part) ? part : `(${part})`)).join('/'),
  getFactorSeparator: () => '*',
  formatPower: (base, exponent, format) =>
    `${base}^${formatOperand(exponent, format, ASCII_SYNTAX)}`,
  formatRoot: ({ radicand, index }, format) =>
    index === 2 ? `sqrt(${format(radicand)})` : `nthRoot(${format(radicand)}, ${index})`,
  formatLogarithm(node, format) {
    const argument = format(node.argument);
    if (isNaturalLogarithm(node)) return `log(${argument})`;
    return isNumber(node.base, 10)
      ? `log10(${argument})`
      : `log(${argument}, ${format(node.base)})`;
  },
  formatCall({ name, argument }, format) {
    if (name === 'percent') return `((${format(argument)})/100)`;
    if (name === 'degrees') return `((${format(argument)})*pi/180)`;
    return `${name.replace('arc', 'a')}(${format(argument)})`;
  },
  formatCalculus({ kind }) {
    throw new Error(`A ${kind} node has no ASCII form`);
  },
  formatOperator: (operator) => OPERATORS[operator] ?? operator,
  formatJunction: ({ kind, parts }, format) => parts.map(format).join(` ${kind} `),
  formatTruth: String,
};

/** With one slash for both notations, "1 ÷ (2/3)" needs the parentheses of a fraction. */
function convertDivision(node: Expression): Expression | null {
  if (node.kind !== 'quotient' || node.notation === 'fraction') return null;
  return mapChildren({ ...node, notation: 'fraction' }, (child) =>
    replaceNodes(child, convertDivision),
  );
}

/** Formats `line` in the syntax of mathjs, where `log` is the natural logarithm. */
export function formatAscii(line: Line): string {
  return formatLine(replaceNodes(line, convertDivision), ASCII_SYNTAX);
}
