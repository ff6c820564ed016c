import { CALCULATION_TEXT } from '../../locales/formulas/calculation';
import type { RuleText } from '../../locales/rule-text';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { getChildren, isNumber, mapChildren, replaceNodes } from '../../math/tree';
import { computeValue } from '../arithmetic/values';
import type { Derivation, StepContent } from '../core/derivation';
import { createReadableNumber } from '../core/scientific';
import { formatQuantity } from '../units/quantity';
import type { Unit } from '../units/unit';
import {
  createIntermediate,
  createMeasurement,
  formatMeasurementTex,
  formatSymbolTex,
  isShort,
  type Measurement,
} from './measurement';

const OPERATION_TEXT: Partial<Record<Expression['kind'], RuleText>> = {
  power: CALCULATION_TEXT.computePower,
  product: CALCULATION_TEXT.multiply,
  quotient: CALCULATION_TEXT.divide,
  sum: CALCULATION_TEXT.combineTerms,
};

function isWrittenNumber(node: Expression): boolean {
  if (node.kind === 'negation') return isWrittenNumber(node.operand);
  // 10² is more likely the square of a speed of 10 than scientific notation.
  if (node.kind === 'power')
    return isNumber(node.base, 10) && isWrittenNumber(node.exponent) && !isNumber(node.exponent, 2);
  if (node.kind !== 'product') return node.kind === 'number';
  const [coefficient, power, ...rest] = node.factors;
  if (!coefficient || power?.kind !== 'power' || rest.length > 0) return false;
  return (
    ['number', 'negation'].includes(coefficient.kind) &&
    isWrittenNumber(coefficient) &&
    isWrittenNumber(power)
  );
}

/** Lists the operations on plain numbers, left to right. */
function findReadyOperations(node: Expression): Expression[] {
  if (isWrittenNumber(node)) return [];
  const children = getChildren(node);
  return children.every(isWrittenNumber) ? [node] : children.flatMap(findReadyOperations);
}

/** Replaces variables with numbers, and writes the products between them with a sign. */
export function substituteNumbers(
  expression: Expression,
  numbers: ReadonlyMap<string, Expression>,
): Expression {
  if (expression.kind === 'variable') return numbers.get(expression.name) ?? expression;
  const node = mapChildren(expression, (child) => substituteNumbers(child, numbers));
  return node.kind === 'product' ? { ...node, notation: 'cross' } : node;
}

/** Works out inner operations one at a time, as long as their results are exact and short. */
function addInnerSteps(derivation: Derivation, symbolTex: string, start: Expression): void {
  for (let line = start; ;) {
    const operation = findReadyOperations(line).find(
      (node) => node !== line && node.kind in OPERATION_TEXT && isShort(computeValue(node)),
    );
    const text = operation && OPERATION_TEXT[operation.kind];
    if (!text) return;
    const result = createReadableNumber(computeValue(operation));
    line = replaceNodes(line, (node) => (node === operation ? result : null));
    derivation.addStep({
      line,
      markup: `${symbolTex} = ${formatTex(line, [result])}`,
      text,
      parameters: { operation, result },
    });
  }
}

export interface Calculation extends StepContent {
  symbol: string;
  /** Has numbers only. */
  expression: Expression;
  unit: Unit;
  decimalPlaces?: number | null;
  /** The most significant digits that the result shows without being rounded. */
  exactDigitCount?: number;
  /** The result enters a later calculation, so it keeps more digits. */
  isIntermediate?: boolean;
  /** An independent check of the value of `expression`. */
  checkValue?(value: number): boolean;
}

/** Adds a step that writes `expression`, described by the calculation's text, and its arithmetic. */
export function addCalculation(derivation: Derivation, calculation: Calculation): Measurement {
  const {
    symbol,
    expression,
    unit,
    decimalPlaces,
    exactDigitCount,
    isIntermediate,
    checkValue,
    ...content
  } = calculation;
  const value = computeValue(expression);
  const result = isIntermediate
    ? createIntermediate(symbol, value, unit)
    : createMeasurement(symbol, value, unit, decimalPlaces, exactDigitCount);
  const symbolTex = formatSymbolTex(symbol);
  const claim = checkValue?.(value.valueOf());
  if (formatTex(expression) === formatTex(result.node)) {
    derivation.addStep({
      ...content,
      line: result.node,
      relation: 'start',
      markup: formatMeasurementTex(result),
      claim,
    });
    return result;
  }
  derivation.addStep({
    ...content,
    line: expression,
    relation: 'start',
    markup: `${symbolTex} = ${formatTex(expression, content.changedNodes)}`,
    claim,
  });
  addInnerSteps(derivation, symbolTex, expression);
  derivation.addStep({
    line: result.node,
    relation: result.isRounded ? 'approximates' : 'equivalent',
    markup: `\\highlight{${formatMeasurementTex(result)}}`,
    text: result.isRounded ? CALCULATION_TEXT.computeRounded : CALCULATION_TEXT.computeExact,
    parameters: { result: formatQuantity(result) },
  });
  return result;
}
