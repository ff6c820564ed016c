import type {
  CallNode,
  ConstantNode,
  DerivativeNode,
  Expression,
  IntegralNode,
  Junction,
  LimitNode,
  Line,
  LogarithmNode,
  MixedNumberNode,
  NumberNode,
  ProductNode,
  QuotientNode,
  RelationOperator,
  RootNode,
  SumNode,
} from './expression';
import { countDecimalPlaces, formatDecimal } from './rational';
import { isStatement } from './tree';

export type Format = (line: Line) => string;

/** The symbols of one output format. `formatLine` decides where parentheses go. */
export interface Syntax {
  minus: string;
  /** The separators of explicit products and of a division. */
  operators: Record<'cross' | 'dot' | 'obelus', string>;
  /** True when a fraction is drawn with a bar, which groups its numerator and denominator. */
  hasFractionBar: boolean;
  constants: Record<ConstantNode['name'], string>;
  formatGroup(content: string): string;
  formatVariable(name: string): string;
  formatMixedNumber(node: MixedNumberNode): string;
  formatFraction(numerator: string, denominator: string): string;
  /** Returns the separator between two factors of an implicit product. */
  getFactorSeparator(previous: Expression, next: Expression): string;
  formatPower(base: string, exponent: Expression, format: Format): string;
  /** Writes a whole power of a named function with the exponent on its name, as in sin²(x). */
  formatFunctionPower?(base: CallNode, exponent: Expression, format: Format): string;
  formatRoot(node: RootNode, format: Format): string;
  formatLogarithm(node: LogarithmNode, format: Format): string;
  formatCall(node: CallNode, format: Format): string;
  formatCalculus(node: DerivativeNode | IntegralNode | LimitNode, format: Format): string;
  formatOperator(operator: RelationOperator): string;
  formatJunction(node: Junction, format: Format): string;
  formatTruth(value: boolean): string;
  /** Wraps the output for `node`, for example to highlight it. */
  decorate?(node: Expression, content: string): string;
}

export function formatNumber({ value, decimalPlaces = 0 }: NumberNode): string {
  if (value.d === 1n && decimalPlaces === 0) return value.n.toString();
  return formatDecimal(value, Math.max(decimalPlaces, countDecimalPlaces(value) ?? 0));
}

export function isAtom({ kind }: Expression): boolean {
  return kind === 'number' || kind === 'variable' || kind === 'constant';
}

function isPostfixCall(node: Expression): boolean {
  return node.kind === 'call' && ['factorial', 'percent', 'degrees'].includes(node.name);
}

function isTrigonometricFunction(node: Expression): node is CallNode {
  return node.kind === 'call' && /^(?:sin|cos|tan|sec|csc|cot)/.test(node.name);
}

function isDivision(node: Expression): boolean {
  return node.kind === 'quotient' && node.notation === 'obelus';
}

function isExplicitProduct(node: Expression): boolean {
  return node.kind === 'product' && node.notation !== 'implicit';
}

/** Returns the node whose first character is also the first character of `node`. */
function getLeadingNode(node: Expression): Expression {
  if (node.kind === 'product' && node.factors[0]) return getLeadingNode(node.factors[0]);
  if (node.kind === 'power' && isAtom(node.base)) return node.base;
  if (node.kind === 'call' && isPostfixCall(node)) return node.argument;
  return node.kind === 'quotient' && isDivision(node) ? getLeadingNode(node.numerator) : node;
}

function startsWithMinus(node: Expression): boolean {
  return getLeadingNode(node).kind === 'negation';
}

function needsGroupAsFactor(product: ProductNode, index: number, syntax: Syntax): boolean {
  const factor = product.factors[index];
  if (!factor) return false;
  const isLast = index === product.factors.length - 1;
  if (factor.kind === 'sum' || (index > 0 && (startsWithMinus(factor) || isDivision(factor)))) {
    return true;
  }
  if (factor.kind === 'derivative' || factor.kind === 'limit') return !isLast;
  if (product.notation !== 'implicit') return isExplicitProduct(factor);
  if (isExplicitProduct(factor) || isDivision(factor)) return true;
  if (factor.kind === 'negation') return !isAtom(factor.operand);
  const leadingKind = getLeadingNode(factor).kind;
  if (leadingKind === 'quotient' || leadingKind === 'mixedNumber') {
    return index > 0 || !syntax.hasFractionBar;
  }
  return index > 0 && leadingKind === 'number';
}

export function formatLine(root: Line, syntax: Syntax): string {
  function formatGrouped(node: Expression, isGrouped: boolean): string {
    return isGrouped ? syntax.formatGroup(formatNode(node)) : formatNode(node);
  }

  function formatNegatedOperand(operand: Expression): string {
    return formatGrouped(operand, operand.kind === 'sum' || startsWithMinus(operand));
  }

  function formatSum({ terms }: SumNode): string {
    const formattedTerms = terms.map((term, index) => {
      if (index === 0) return formatGrouped(term, term.kind === 'sum');
      const signedTerm =
        term.kind === 'negation' && !term.isParenthesized
          ? ` ${syntax.minus} ${formatNegatedOperand(term.operand)}`
          : ` + ${formatUndecorated(term, term.kind === 'sum' || startsWithMinus(term))}`;
      return syntax.decorate?.(term, signedTerm) ?? signedTerm;
    });
    return formattedTerms.join('');
  }

  function formatUndecorated(node: Expression, isGrouped: boolean): string {
    return isGrouped ? syntax.formatGroup(formatExpression(node)) : formatExpression(node);
  }

  function formatProduct(product: ProductNode): string {
    const formattedFactors = product.factors.map((factor, index) => {
      const previous = product.factors[index - 1];
      let separator = '';
      if (previous && product.notation !== 'implicit')
        separator = syntax.operators[product.notation];
      else if (previous) separator = syntax.getFactorSeparator(previous, factor);
      const content =
        separator + formatUndecorated(factor, needsGroupAsFactor(product, index, syntax));
      return syntax.decorate?.(factor, content) ?? content;
    });
    return formattedFactors.join('');
  }

  function formatQuotient({ numerator, denominator, notation }: QuotientNode): string {
    if (notation === 'obelus') {
      const isCompound = ['sum', 'negation', 'product'].includes(denominator.kind);
      return (
        formatGrouped(numerator, numerator.kind === 'sum') +
        syntax.operators.obelus +
        formatGrouped(denominator, isCompound || isDivision(denominator))
      );
    }
    if (syntax.hasFractionBar)
      return syntax.formatFraction(formatNode(numerator), formatNode(denominator));
    const isSelfContained = (node: Expression): boolean =>
      isAtom(node) || ['power', 'root', 'call', 'logarithm'].includes(node.kind);
    const isMonomial = numerator.kind === 'product' && numerator.notation === 'implicit';
    return syntax.formatFraction(
      formatGrouped(numerator, !isSelfContained(numerator) && !isMonomial),
      formatGrouped(denominator, !isSelfContained(denominator)),
    );
  }

  function formatExpression(node: Expression): string {
    switch (node.kind) {
      case 'number':
        return formatNumber(node);
      case 'mixedNumber':
        return syntax.formatMixedNumber(node);
      case 'variable':
        return syntax.formatVariable(node.name);
      case 'constant':
        return syntax.constants[node.name];
      case 'negation':
        return syntax.minus + formatNegatedOperand(node.operand);
      case 'sum':
        return formatSum(node);
      case 'product':
        return formatProduct(node);
      case 'quotient':
        return formatQuotient(node);
      case 'power': {
        const { base, exponent } = node;
        const isWholePower = exponent.kind === 'number' && /^\d+$/.test(formatNumber(exponent));
        if (syntax.formatFunctionPower && isWholePower && isTrigonometricFunction(base)) {
          return syntax.formatFunctionPower(base, exponent, formatNode);
        }
        const isBare = isAtom(node.base) || (node.base.kind === 'call' && node.base.name === 'abs');
        return syntax.formatPower(formatGrouped(node.base, !isBare), node.exponent, formatNode);
      }
      case 'root':
        return syntax.formatRoot(node, formatNode);
      case 'logarithm':
        return syntax.formatLogarithm(node, formatNode);
      case 'call':
        return syntax.formatCall(node, formatNode);
      default:
        return syntax.formatCalculus(node, formatNode);
    }
  }

  function formatNode(line: Line): string {
    if (!isStatement(line)) {
      const content = formatExpression(line);
      return syntax.decorate?.(line, content) ?? content;
    }
    switch (line.kind) {
      case 'relation':
        return [
          formatNode(line.left),
          syntax.formatOperator(line.operator),
          formatNode(line.right),
        ].join(' ');
      case 'between':
        return [
          formatNode(line.lower),
          syntax.formatOperator(line.lowerOperator),
          formatNode(line.middle),
          syntax.formatOperator(line.upperOperator),
          formatNode(line.upper),
        ].join(' ');
      case 'truth':
        return syntax.formatTruth(line.value);
      default:
        return syntax.formatJunction(line, formatNode);
    }
  }

  return formatNode(root);
}

/** Formats `node`, in parentheses unless it is a single number, variable or constant. */
export function formatOperand(node: Expression, format: Format, syntax: Syntax): string {
  return isAtom(node) ? format(node) : syntax.formatGroup(format(node));
}

export function isNaturalLogarithm({ base }: LogarithmNode): boolean {
  return base.kind === 'constant' && base.name === 'e';
}
