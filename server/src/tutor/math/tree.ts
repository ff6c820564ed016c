import Fraction from 'fraction.js';
import type { CallNode, Expression, Line, Statement } from './expression';

export function isStatement(line: Line): line is Statement {
  return ['relation', 'between', 'and', 'or', 'truth'].includes(line.kind);
}

/** Returns the direct subexpressions of `line` in reading order; a junction gives all its sides. */
export function getChildren(line: Line): Expression[] {
  switch (line.kind) {
    case 'number':
    case 'mixedNumber':
    case 'variable':
    case 'constant':
    case 'truth':
      return [];
    case 'negation':
    case 'derivative':
      return [line.operand];
    case 'sum':
      return line.terms;
    case 'product':
      return line.factors;
    case 'quotient':
      return [line.numerator, line.denominator];
    case 'power':
      return [line.base, line.exponent];
    case 'root':
      return [line.radicand];
    case 'logarithm':
      return [line.base, line.argument];
    case 'call':
      return [line.argument];
    case 'integral':
      return line.bounds
        ? [line.bounds.lower, line.bounds.upper, line.integrand]
        : [line.integrand];
    case 'limit':
      return [line.target, line.operand];
    case 'relation':
      return [line.left, line.right];
    case 'between':
      return [line.lower, line.middle, line.upper];
    case 'and':
    case 'or':
      return line.parts.flatMap(getChildren);
  }
}

type Transform = (child: Expression) => Expression;

/** Copies `line` with `transform` applied to each child, in the order of `getChildren`. */
export function mapChildren(line: Expression, transform: Transform): Expression;
export function mapChildren<LineType extends Line>(line: LineType, transform: Transform): LineType;
export function mapChildren(line: Line, transform: Transform): Line {
  switch (line.kind) {
    case 'number':
    case 'mixedNumber':
    case 'variable':
    case 'constant':
    case 'truth':
      return line;
    case 'negation':
    case 'derivative':
      return { ...line, operand: transform(line.operand) };
    case 'sum':
      return { ...line, terms: line.terms.map((term) => transform(term)) };
    case 'product':
      return { ...line, factors: line.factors.map((factor) => transform(factor)) };
    case 'quotient':
      return {
        ...line,
        numerator: transform(line.numerator),
        denominator: transform(line.denominator),
      };
    case 'power':
      return { ...line, base: transform(line.base), exponent: transform(line.exponent) };
    case 'root':
      return { ...line, radicand: transform(line.radicand) };
    case 'logarithm':
      return { ...line, base: transform(line.base), argument: transform(line.argument) };
    case 'call':
      return { ...line, argument: transform(line.argument) };
    case 'integral':
      return {
        ...line,
        bounds: line.bounds && {
          lower: transform(line.bounds.lower),
          upper: transform(line.bounds.upper),
        },
        integrand: transform(line.integrand),
      };
    case 'limit':
      return { ...line, target: transform(line.target), operand: transform(line.operand) };
    case 'relation':
      return { ...line, left: transform(line.left), right: transform(line.right) };
    case 'between':
      return {
        ...line,
        lower: transform(line.lower),
        middle: transform(line.middle),
        upper: transform(line.upper),
      };
    case 'and':
    case 'or':
      return { ...line, parts: line.parts.map((part) => mapChildren(part, transform)) };
  }
}

/** Returns every subexpression of `line`, parents before their children. */
export function getNodes(line: Line): Expression[] {
  const nodes: Expression[] = [];
  function visitNode(node: Line): void {
    if (!isStatement(node)) nodes.push(node);
    getChildren(node).forEach(visitNode);
  }
  visitNode(line);
  return nodes;
}

export function containsNode(line: Line, predicate: (node: Expression) => boolean): boolean {
  if (!isStatement(line) && predicate(line)) return true;
  return getChildren(line).some((child) => containsNode(child, predicate));
}

/** Tests for the variable `name`, or for any variable when `name` is omitted. */
export function containsVariable(line: Line, name?: string): boolean {
  return containsNode(
    line,
    (node) => node.kind === 'variable' && (name ?? node.name) === node.name,
  );
}

/** Returns the distinct variable names of `line` in alphabetical order. */
export function getVariables(line: Line): string[] {
  const names = getNodes(line).flatMap((node) => (node.kind === 'variable' ? [node.name] : []));
  return [...new Set(names)].sort();
}

type Replacer = (node: Expression) => Expression | null;

/** Replaces each outermost node for which `getReplacement` returns an expression. */
export function replaceNodes(line: Expression, getReplacement: Replacer): Expression;
export function replaceNodes<LineType extends Line>(line: LineType, get: Replacer): LineType;
export function replaceNodes(line: Line, getReplacement: Replacer): Line {
  const replacement = isStatement(line) ? null : getReplacement(line);
  return replacement ?? mapChildren(line, (child) => replaceNodes(child, getReplacement));
}

export function substituteVariable(line: Expression, name: string, value: Expression): Expression;
export function substituteVariable<LineType extends Line>(
  line: LineType,
  name: string,
  value: Expression,
): LineType;
export function substituteVariable(line: Line, name: string, value: Expression): Line {
  return replaceNodes(line, (node) =>
    node.kind === 'variable' && node.name === name ? value : null,
  );
}

/** Returns the terms of a sum, or `expression` as the only term. */
export function getTerms(expression: Expression): Expression[] {
  return expression.kind === 'sum' ? expression.terms : [expression];
}

/** Returns the factors of a product, nested products included, or `expression` as the only factor. */
export function getFactors(expression: Expression): Expression[] {
  return expression.kind === 'product' ? expression.factors.flatMap(getFactors) : [expression];
}

export function isNumber(expression: Expression, value: number): boolean {
  return expression.kind === 'number' && expression.value.equals(new Fraction(value));
}

/** Tests for a quotient written with "÷". */
export function isDivision(node: Expression): boolean {
  return node.kind === 'quotient' && node.notation === 'obelus';
}

export function isAbsoluteValue(node: Expression): node is CallNode & { name: 'abs' } {
  return node.kind === 'call' && node.name === 'abs';
}
