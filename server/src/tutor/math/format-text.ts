import type { Language } from '../learner';
import type { Expression, Line } from './expression';
import { formatLine, formatOperand, isNaturalLogarithm, type Syntax } from './format-line';
import { STATEMENT_WORDS } from './statement-words';
import { isNumber } from './tree';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const ROOT_SIGNS: Record<number, string> = { 2: '√', 3: '∛', 4: '∜' };
const POSTFIX_SIGNS: Record<string, string> = { factorial: '!', percent: '%', degrees: '°' };
const SIDE_SIGNS = { left: '^-', right: '^+' };

/** Writes an optionally signed integer, such as "-12", in superscript characters. */
function formatSuperscript(integerText: string): string {
  return integerText
    .replace(/[-−]/, '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(+digit));
}

function startsWithName(node: Expression): boolean {
  if (node.kind === 'power') return node.base.kind === 'call' && startsWithName(node.base);
  if (node.kind === 'root') return !ROOT_SIGNS[node.index];
  if (node.kind === 'call') return node.name !== 'abs';
  return ['logarithm', 'derivative', 'integral', 'limit'].includes(node.kind);
}

/** A space keeps "√2 x", "2³ x" and "x sin(x)" from reading as "√(2x)", "2^(3x)" or a word. */
function getFactorSeparator(previous: Expression, next: Expression): string {
  const isPreviousOpen =
    previous.kind === 'root' ||
    (previous.kind === 'power' && previous.exponent.kind === 'variable' && next.kind !== 'sum') ||
    (previous.kind === 'power' &&
      previous.base.kind !== 'variable' &&
      previous.base.kind !== 'sum');
  return isPreviousOpen || startsWithName(next) ? ' ' : '';
}

function createTextSyntax(language: Language): Syntax {
  const syntax: Syntax = {
    minus: '−',
    operators: { cross: ' × ', dot: ' · ', obelus: ' ÷ ' },
    hasFractionBar: false,
    constants: { pi: 'π', e: 'e', i: 'i', infinity: '∞' },
    formatGroup: (content) => `(${content})`,
    formatVariable: (name) => (name === '?' ? '□' : name),
    formatMixedNumber: (node) => `${node.whole} ${node.numerator}/${node.denominator}`,
    // "8¹/3" would read back as the ambiguous "8^1/3".
    formatFraction: (numerator, denominator) =>
      `${numerator.endsWith('¹') ? `(${numerator})` : numerator}/${denominator}`,
    getFactorSeparator,
    formatPower(base, exponent, format) {
      const text = format(exponent);
      if (/^−?\d+$/.test(text)) return base + formatSuperscript(text);
      return `${base}^${formatOperand(exponent, () => text, syntax)}`;
    },
    formatFunctionPower: ({ name, argument }, exponent, format) =>
      `${name}${formatSuperscript(format(exponent))}(${format(argument)})`,
    formatRoot({ radicand, index }, format) {
      const sign = ROOT_SIGNS[index];
      if (!sign) return `root(${format(radicand)}, ${index})`;
      return sign + formatOperand(radicand, format, syntax);
    },
    formatLogarithm(node, format) {
      const argument = `(${format(node.argument)})`;
      if (isNaturalLogarithm(node)) return `ln${argument}`;
      if (isNumber(node.base, 10)) return `log${argument}`;
      return `log_${formatOperand(node.base, format, syntax)}${argument}`;
    },
    formatCall({ name, argument }, format) {
      if (name === 'abs') return `|${format(argument)}|`;
      const sign = POSTFIX_SIGNS[name];
      return sign ? formatOperand(argument, format, syntax) + sign : `${name}(${format(argument)})`;
    },
    formatCalculus(node, format) {
      if (node.kind === 'derivative') return `d/d${node.variable}(${format(node.operand)})`;
      if (node.kind === 'limit') {
        const side = node.side ? SIDE_SIGNS[node.side] : '';
        return `lim_(${node.variable}->${format(node.target)}${side}) (${format(node.operand)})`;
      }
      const bounds = node.bounds
        ? `_(${format(node.bounds.lower)})^(${format(node.bounds.upper)})`
        : '';
      return `∫${bounds} ${formatOperand(node.integrand, format, syntax)} d${node.variable}`;
    },
    formatOperator: (operator) => operator,
    formatJunction: ({ kind, parts }, format) =>
      parts.map(format).join(kind === 'or' ? ` ${STATEMENT_WORDS.or[language]} ` : ', '),
    formatTruth: (value) => STATEMENT_WORDS[value ? 'allRealNumbers' : 'noSolution'][language],
  };
  return syntax;
}

const TEXT_SYNTAXES = {
  en: createTextSyntax('en'),
  es: createTextSyntax('es'),
  zh: createTextSyntax('zh'),
  hi: createTextSyntax('hi'),
};

/** Formats `line` as Unicode text, which `normalizeText` and `parseLine` read back. */
export function formatText(line: Line, language: Language = 'en'): string {
  return formatLine(line, TEXT_SYNTAXES[language]);
}
