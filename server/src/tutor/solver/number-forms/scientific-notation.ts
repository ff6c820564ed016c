import type Fraction from 'fraction.js';
import { SCIENTIFIC_TEXT } from '../../locales/number-forms/scientific';
import { createDecimal, createProduct, createQuotient, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces, isZero } from '../../math/rational';
import { getFactors, isNumber, isStatement } from '../../math/tree';
import { formatTex } from '../../math/format-tex';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { Derivation } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod, LineProblem } from '../core/method';
import { isFractionForm, readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import {
  createPowerOfTen,
  createScientific,
  getLeadingExponent,
  getPowerOfTen,
} from '../core/scientific';
import { splitOperation } from '../elementary/plain-operation';
import { CONVERT, TO_DECIMAL } from './convert-form';

const TO_SCIENTIFIC = createInstruction(
  `in scientific notation, to scientific notation, into scientific notation, using scientific notation,
   scientific notation, en notación científica, a notación científica, 用科学记数法表示, 用科学计数法表示,
   科学记数法, वैज्ञानिक संकेतन में`,
);
/** This names scientific notation in some countries and a plain decimal in others. */
const TO_STANDARD_FORM = createInstruction('in standard form, to standard form, मानक रूप में');
const TO_PLAIN_NUMBER = createInstruction(
  'in standard notation, to standard notation, as an ordinary number, en notación decimal, सामान्य रूप में',
);
const FILLER = createInstruction('as indicated, from scientific notation, decimal');

interface Scientific {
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
): Scientific | null {
  const isProduct = operator === '×';
  const coefficient = isProduct
    ? first.coefficient.mul(second.coefficient)
    : first.coefficient.div(second.coefficient);
  if (countDecimalPlaces(coefficient) === null) return null;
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
function combineOperands(derivation: Derivation, expression: Expression): Scientific | null {
  const operands = readOperands(expression);
  const [first, second, third] = operands?.pairs ?? [];
  if (!operands || !first || third) return null;
  if (!second) return first;
  const { operator } = operands;
  return operator === '×' || operator === '÷'
    ? addScalingSteps(derivation, operator, first, second)
    : addSummingSteps(derivation, operator, first, second);
}

function addDecimalStep(derivation: Derivation, value: Fraction, { exponent }: Scientific): void {
  const result = createDecimal(value);
  derivation.addStep({
    line: result,
    changedNodes: [result],
    text: exponent < 0 ? SCIENTIFIC_TEXT.movePointLeft : SCIENTIFIC_TEXT.movePointRight,
    parameters: { placeCount: Math.abs(exponent), result },
  });
}

function addNormalizingSteps(
  derivation: Derivation,
  value: Fraction,
  current: Scientific | null,
): void {
  const exponent = getLeadingExponent(value);
  if (current?.exponent === exponent) return;
  const coefficient = createDecimal(value.div(getPowerOfTen(exponent)));
  const shift = exponent - (current?.exponent ?? 0);
  const result = createScientific(value);
  const parameters = { coefficient, placeCount: Math.abs(shift), exponent, result };
  if (!current)
    derivation.addStep({
      markup: `\\highlight{${formatTex(coefficient)}}`,
      text: SCIENTIFIC_TEXT.findCoefficient,
      parameters,
    });
  const exponentText =
    shift < 0 ? SCIENTIFIC_TEXT.writeNegativePower : SCIENTIFIC_TEXT.writePositivePower;
  derivation.addStep({
    line: result,
    changedNodes: [result],
    text: current ? SCIENTIFIC_TEXT.adjustCoefficient : exponentText,
    parameters,
  });
}

function isDecimalRequested(problem: LineProblem, isSingleNumber: boolean): boolean {
  if (problem.hasInstruction(TO_DECIMAL) || problem.hasInstruction(TO_PLAIN_NUMBER)) return true;
  return isSingleNumber && !problem.hasInstruction(TO_SCIENTIFIC);
}

export const SCIENTIFIC_NOTATION_METHOD: LineMethod = {
  instructions: [
    CONVERT,
    TO_SCIENTIFIC,
    TO_STANDARD_FORM,
    TO_PLAIN_NUMBER,
    TO_DECIMAL,
    FILLER,
    ...OPERATION_INSTRUCTIONS,
  ],
  solveLine(problem) {
    const { line } = problem;
    const isNamed =
      problem.hasInstruction(TO_SCIENTIFIC) || problem.hasInstruction(TO_STANDARD_FORM);
    if (isStatement(line) || (!isNamed && !problem.text.includes('10^'))) return null;
    const value = getExactValue(line);
    if (!value || isZero(value) || countDecimalPlaces(value) === null) return null;

    const derivation = new Derivation(problem.learner, line);
    const current = combineOperands(derivation, line);
    if (current && isDecimalRequested(problem, derivation.steps.length === 0))
      addDecimalStep(derivation, value, current);
    else if (current || (isNamed && readNumeral(line)))
      addNormalizingSteps(derivation, value, current);
    else if (isNamed) {
      applyRules(derivation, ARITHMETIC_RULES);
      if (!problem.hasInstruction(TO_SCIENTIFIC)) return { derivation, topicIds: ['place-value'] };
      addNormalizingSteps(derivation, value, null);
    } else return null;
    return { derivation, topicIds: ['scientific-notation'] };
  },
};
