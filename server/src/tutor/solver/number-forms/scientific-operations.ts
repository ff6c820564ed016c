import type Fraction from 'fraction.js';
import { SCIENTIFIC_TEXT } from '../../locales/number-forms/scientific';
import { createDecimal, createProduct, createQuotient, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getFactors, isNumber, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';
import { isFractionForm, readNumeral } from '../core/numeral';
import { createPowerOfTen, getPowerOfTen } from '../core/scientific';
import { splitOperation } from '../elementary/plain-operation';

export interface Scientific {
  coefficient: Fraction;
  exponent: number;
}

/** Reads the factors of a product as pairs of a decimal and a power of ten. */
function readPairs(expression: Expression): Scientific[] | null {
  const isNegated = expression.kind === 'negation';
  const factors = getFactors(isNegated ? expression.operand : expression);
  const pairs: Scientific[] = [];
  for (let index = 0; index < factors.length; index += 2) {
    const [number, power] = [factors[index], factors[index + 1]];
    const coefficient = number && readNumeral(number);
    const exponent =
      power?.kind === 'power' && isNumber(power.base, 10) ? readNumeral(power.exponent) : null;
    if (!coefficient || isFractionForm(coefficient) || exponent?.form !== 'integer') return null;
    const sign = isNegated && index === 0 ? -1 : 1;
    pairs.push({ coefficient: coefficient.value.mul(sign), exponent: exponent.value.valueOf() });
  }
  return pairs;
}

function createNode({ coefficient, exponent }: Scientific): Expression {
  return createProduct([createDecimal(coefficient), createPowerOfTen(exponent)], 'cross');
}

function addScalingSteps(
  derivation: Derivation,
  operator: '×' | '÷',
  first: Scientific,
  second: Scientific,
): Scientific {
  const isProduct = operator === '×';
  const coefficient = isProduct
    ? first.coefficient.mul(second.coefficient)
    : first.coefficient.div(second.coefficient);
  const combine = (operands: Expression[]): Expression =>
    isProduct
      ? createProduct(operands, 'cross')
      : operands.reduce((top, bottom) => createQuotient(top, bottom));
  const numbers = combine([createDecimal(first.coefficient), createDecimal(second.coefficient)]);
  const powers = combine([createPowerOfTen(first.exponent), createPowerOfTen(second.exponent)]);
  derivation.addStep({
    line: createProduct([numbers, powers], 'cross'),
    text: SCIENTIFIC_TEXT.groupParts,
  });

  const number = createDecimal(coefficient);
  if (formatText(number) !== formatText(numbers))
    derivation.addStep({
      line: createProduct([number, powers], 'cross'),
      changedNodes: [number],
      text: SCIENTIFIC_TEXT.combineNumbers,
      parameters: { operation: numbers, result: number },
    });
  const exponent = isProduct ? first.exponent + second.exponent : first.exponent - second.exponent;
  const exponents = createOperation(isProduct ? '+' : '−', [
    createRational(first.exponent),
    createRational(second.exponent),
  ]);
  const power = createPowerOfTen(exponent);
  derivation.addStep({
    line: createProduct([number, power], 'cross'),
    changedNodes: [power],
    text: isProduct ? SCIENTIFIC_TEXT.addExponents : SCIENTIFIC_TEXT.subtractExponents,
    parameters: { exponents, exponent },
  });
  return { coefficient, exponent };
}

function addSummingSteps(
  derivation: Derivation,
  operator: '+' | '−',
  first: Scientific,
  second: Scientific,
): Scientific {
  const exponent = Math.max(first.exponent, second.exponent);
  const rescale = (term: Scientific): Fraction =>
    term.coefficient.mul(getPowerOfTen(term.exponent - exponent));
  const coefficients = [rescale(first), rescale(second)];
  if (first.exponent !== second.exponent) {
    derivation.addStep({
      line: createOperation(
        operator,
        coefficients.map((coefficient) => createNode({ coefficient, exponent })),
      ),
      text: SCIENTIFIC_TEXT.matchExponents,
      parameters: { power: createPowerOfTen(exponent) },
    });
  }
  const coefficient = rescale(first).add(rescale(second).mul(operator === '+' ? 1 : -1));
  derivation.addStep({
    line: createNode({ coefficient, exponent }),
    text: SCIENTIFIC_TEXT.combineNumbers,
    parameters: {
      operation: createOperation(
        operator,
        coefficients.map((value) => createDecimal(value)),
      ),
      result: createDecimal(coefficient),
    },
  });
  return { coefficient, exponent };
}

function readOperands(expression: Expression): { operator: Operator; pairs: Scientific[] } | null {
  const factorPairs = readPairs(expression);
  if (factorPairs) return { operator: '×', pairs: factorPairs };
  const operation = splitOperation(expression);
  const operands = operation?.operands.map((operand) =>
    isStatement(operand) ? null : readPairs(operand),
  );
  if (!operation || !operands?.every((pairs) => pairs?.length === 1)) return null;
  return { operator: operation.operator, pairs: operands.flatMap((pairs) => pairs ?? []) };
}

/** Brings a line of one or two numbers in scientific notation to a single one. */
export function combineOperands(derivation: Derivation, expression: Expression): Scientific | null {
  const operands = readOperands(expression);
  const [first, second, third] = operands?.pairs ?? [];
  if (!operands || !first || third) return null;
  if (!second) return first;
  const { operator } = operands;
  return operator === '×' || operator === '÷'
    ? addScalingSteps(derivation, operator, first, second)
    : addSummingSteps(derivation, operator, first, second);
}
