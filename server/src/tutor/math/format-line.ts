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
import { isDivision, isStatement } from './tree';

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

class LineFormatter {
  constructor(private readonly syntax: Syntax) {}

  private formatGrouped(node: Expression, isGrouped: boolean): string {
    return isGrouped ? this.syntax.formatGroup(this.formatNode(node)) : this.formatNode(node);
  }

  private formatNegatedOperand(operand: Expression): string {
    return this.formatGrouped(operand, operand.kind === 'sum' || startsWithMinus(operand));
  }

  private formatSum({ terms }: SumNode): string {
    const formattedTerms = terms.map((term, index) => {
      if (index === 0) return this.formatGrouped(term, term.kind === 'sum');
      const signedTerm =
        term.kind === 'negation' && !term.isParenthesized
          ? ` ${this.syntax.minus} ${this.formatNegatedOperand(term.operand)}`
          : ` + ${this.formatUndecorated(term, term.kind === 'sum' || startsWithMinus(term))}`;
      return this.syntax.decorate?.(term, signedTerm) ?? signedTerm;
    });
    return formattedTerms.join('');
  }

  private formatUndecorated(node: Expression, isGrouped: boolean): string {
    return isGrouped
      ? this.syntax.formatGroup(this.formatExpression(node))
      : this.formatExpression(node);
  }

  private formatProduct(product: ProductNode): string {
    const formattedFactors = product.factors.map((factor, index) => {
      const previous = product.factors[index - 1];
      let separator = '';
      if (previous && product.notation !== 'implicit')
        separator = this.syntax.operators[product.notation];
      else if (previous) separator = this.syntax.getFactorSeparator(previous, factor);
      const content =
        separator + this.formatUndecorated(factor, needsGroupAsFactor(product, index, this.syntax));
      return this.syntax.decorate?.(factor, content) ?? content;
    });
    return formattedFactors.join('');
  }

  private formatQuotient({ numerator, denominator, notation }: QuotientNode): string {
    if (notation === 'obelus') {
      const isCompound = ['sum', 'negation', 'product'].includes(denominator.kind);
      return (
        this.formatGrouped(numerator, numerator.kind === 'sum') +
        this.syntax.operators.obelus +
        this.formatGrouped(denominator, isCompound || isDivision(denominator))
      );
    }
    if (this.syntax.hasFractionBar)
      return this.syntax.formatFraction(this.formatNode(numerator), this.formatNode(denominator));
    const isSelfContained = (node: Expression): boolean =>
      isAtom(node) || ['power', 'root', 'call', 'logarithm'].includes(node.kind);
    const isMonomial = numerator.kind === 'product' && numerator.notation === 'implicit';
    return this.syntax.formatFraction(
      this.formatGrouped(numerator, !isSelfContained(numerator) && !isMonomial),
      this.formatGrouped(denominator, !isSelfContained(denominator)),
    );
  }

  private formatExpression(node: Expression): string {
    switch (node.kind) {
      case 'number':
        return formatNumber(node);
      case 'mixedNumber':
        return this.syntax.formatMixedNumber(node);
      case 'variable':
        return this.syntax.formatVariable(node.name);
      case 'constant':
        return this.syntax.constants[node.name];
      case 'negation':
        return this.syntax.minus + this.formatNegatedOperand(node.operand);
      case 'sum':
        return this.formatSum(node);
      case 'product':
        return this.formatProduct(node);
      case 'quotient':
        return this.formatQuotient(node);
      case 'power': {
        const { base, exponent } = node;
        const isWholePower = exponent.kind === 'number' && /^\d+$/.test(formatNumber(exponent));
        if (this.syntax.formatFunctionPower && isWholePower && isTrigonometricFunction(base)) {
          return this.syntax.formatFunctionPower(base, exponent, this.formatNode);
        }
        const isBare = isAtom(node.base) || (node.base.kind === 'call' && node.base.name === 'abs');
        return this.syntax.formatPower(
          this.formatGrouped(node.base, !isBare),
          node.exponent,
          this.formatNode,
        );
      }
      case 'root':
        return this.syntax.formatRoot(node, this.formatNode);
      case 'logarithm':
        return this.syntax.formatLogarithm(node, this.formatNode);
      case 'call':
        return this.syntax.formatCall(node, this.formatNode);
      default:
        return this.syntax.formatCalculus(node, this.formatNode);
    }
  }

  readonly formatNode: Format = (line) => {
    if (!isStatement(line)) {
      const content = this.formatExpression(line);
      return this.syntax.decorate?.(line, content) ?? content;
    }
    switch (line.kind) {
      case 'relation':
        return [
          this.formatNode(line.left),
          this.syntax.formatOperator(line.operator),
          this.formatNode(line.right),
        ].join(' ');
      case 'between':
        return [
          this.formatNode(line.lower),
          this.syntax.formatOperator(line.lowerOperator),
          this.formatNode(line.middle),
          this.syntax.formatOperator(line.upperOperator),
          this.formatNode(line.upper),
        ].join(' ');
      case 'truth':
        return this.syntax.formatTruth(line.value);
      default:
        return this.syntax.formatJunction(line, this.formatNode);
    }
  };
}

export function formatLine(line: Line, syntax: Syntax): string {
  return new LineFormatter(syntax).formatNode(line);
}

/** Formats `node`, in parentheses unless it is a single number, variable or constant. */
export function formatOperand(node: Expression, format: Format, syntax: Syntax): string {
  return isAtom(node) ? format(node) : syntax.formatGroup(format(node));
}

export function isNaturalLogarithm({ base }: LogarithmNode): boolean {
  return base.kind === 'constant' && base.name === 'e';
}
