import type { Language } from '../learner';
import type { Expression, Junction, Line, RelationOperator } from './expression';
import {
  formatLine,
  formatOperand,
  isAtom,
  isNaturalLogarithm,
  type Format,
  type Syntax,
} from './format-line';
import { STATEMENT_WORDS } from './statement-words';
import { isNumber } from './tree';

const OPERATORS: Partial<Record<RelationOperator, string>> = {
  '≠': '\\ne',
  '≈': '\\approx',
  '≤': '\\le',
  '≥': '\\ge',
};
const POSTFIX_SIGNS: Record<string, string> = {
  factorial: '!',
  percent: '\\%',
  degrees: '^\\circ',
};
const SIDE_SIGNS = { left: '^-', right: '^+' };

/** Stretchy parentheses stop line breaking, so only tall content gets them. */
function formatGroup(content: string): string {
  return /\\(?:frac|int|lim)/.test(content) ? `\\left(${content}\\right)` : `(${content})`;
}

/** TeX has no command for sech, csch or the rarer inverse functions. */
function formatFunctionName(name: string): string {
  return /^(?:sech|csch|arc(?:sec|csc|cot|\w+h))$/.test(name)
    ? `\\operatorname{${name}}`
    : `\\${name}`;
}

function formatVariable(name: string): string {
  return name === '?' ? '\\square ' : name.replace(/_(.+)/, '_{$1}');
}

function formatJunction({ kind, parts }: Junction, format: Format, language: Language): string {
  const isSystem =
    kind === 'and' && parts.every((part) => part.kind === 'relation' && part.operator === '=');
  if (isSystem) return `\\begin{cases}${parts.map(format).join(' \\\\ ')}\\end{cases}`;
  return parts.map(format).join(`\\quad\\text{${STATEMENT_WORDS[kind][language]}}\\quad `);
}

function createTexSyntax(language: Language): Syntax {
  const syntax: Syntax = {
    minus: '-',
    operators: { cross: ' \\times ', dot: ' \\cdot ', obelus: ' \\div ' },
    hasFractionBar: true,
    constants: { pi: '\\pi ', e: 'e', i: 'i', infinity: '\\infty ' },
    formatGroup,
    formatVariable,
    formatMixedNumber: (node) => `${node.whole}\\frac{${node.numerator}}{${node.denominator}}`,
    formatFraction: (numerator, denominator) => `\\frac{${numerator}}{${denominator}}`,
    getFactorSeparator: (previous, next) => (previous.kind === 'root' && isAtom(next) ? '\\,' : ''),
    formatPower: (base, exponent, format) =>
      `${base.startsWith('\\highlight') ? `{${base}}` : base}^{${format(exponent)}}`,
    formatFunctionPower: ({ name, argument }, exponent, format) =>
      `${formatFunctionName(name)}^{${format(exponent)}}${formatGroup(format(argument))}`,
    formatRoot: ({ radicand, index }, format) =>
      `\\sqrt${index === 2 ? '' : `[${index}]`}{${format(radicand)}}`,
    formatLogarithm(node, format) {
      const isAbsolute = node.argument.kind === 'call' && node.argument.name === 'abs';
      const argument = isAbsolute ? format(node.argument) : formatGroup(format(node.argument));
      if (isNaturalLogarithm(node)) return `\\ln${argument}`;
      return isNumber(node.base, 10)
        ? `\\log${argument}`
        : `\\log_{${format(node.base)}}${argument}`;
    },
    formatCall({ name, argument }, format) {
      if (name === 'abs') return `\\left|${format(argument)}\\right|`;
      const sign = POSTFIX_SIGNS[name];
      if (sign) return `{${formatOperand(argument, format, syntax)}${sign}}`;
      return `${formatFunctionName(name)}${formatGroup(format(argument))}`;
    },
    formatCalculus(node, format) {
      const variable = formatVariable(node.variable);
      const formatBody = (body: Expression): string =>
        body.kind === 'sum' || body.kind === 'negation' ? formatGroup(format(body)) : format(body);
      if (node.kind === 'derivative')
        return `\\frac{d}{d${variable}}${formatGroup(format(node.operand))}`;
      if (node.kind === 'limit') {
        const side = node.side ? SIDE_SIGNS[node.side] : '';
        return `\\lim_{${variable} \\to ${format(node.target)}${side}} ${formatBody(node.operand)}`;
      }
      const bounds = node.bounds
        ? `_{${format(node.bounds.lower)}}^{${format(node.bounds.upper)}}`
        : '';
      return `\\int${bounds} ${formatBody(node.integrand)}\\,d${variable}`;
    },
    formatOperator: (operator) => OPERATORS[operator] ?? operator,
    formatJunction: (node, format) => formatJunction(node, format, language),
    formatTruth: (value) =>
      `\\text{${STATEMENT_WORDS[value ? 'allRealNumbers' : 'noSolution'][language]}}`,
  };
  return syntax;
}

const TEX_SYNTAXES: Record<Language, Syntax> = {
  en: createTexSyntax('en'),
  es: createTexSyntax('es'),
  zh: createTexSyntax('zh'),
  hi: createTexSyntax('hi'),
};

/** Formats `line` as TeX. `changedNodes`, matched by identity, are wrapped in `\highlight`. */
export function formatTex(
  line: Line,
  changedNodes: readonly Expression[] = [],
  language: Language = 'en',
): string {
  const syntax = TEX_SYNTAXES[language];
  if (changedNodes.length === 0) return formatLine(line, syntax);
  return formatLine(line, {
    ...syntax,
    decorate: (node, content) =>
      changedNodes.includes(node) ? `\\highlight{${content}}` : content,
  });
}
