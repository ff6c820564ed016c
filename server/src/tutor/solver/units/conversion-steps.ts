import { UNIT_TEXT } from '../../locales/units/conversion';
import { createPower, createProduct, createQuotient, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { countDecimalPlaces } from '../../math/rational';
import { Derivation } from '../core/derivation';
import { createReadableNumber, roundToSignificantDigits } from '../core/scientific';
import { getConversionFactors, type ConversionFactor } from './conversion-factors';
import {
  createQuantity,
  formatCountedUnitTex,
  formatQuantityTex,
  nameQuantity,
  nameUnit,
  type Quantity,
} from './quantity';
import { addTemperatureSteps, convertValue, isTemperatureScale } from './temperature';
import { hasSameDimension, isSameUnit, raiseUnit, splitUnit, type Unit } from './unit';

const SHOWN_DIGIT_COUNT = 6;
export const MAX_SHOWN_DENOMINATOR = 60n;

function getFractionParts({ added, removed, exponent }: ConversionFactor): [Quantity, Quantity] {
  return exponent > 0 ? [added, removed] : [removed, added];
}

function createFactorNode(factor: ConversionFactor): Expression {
  const [numerator, denominator] = getFractionParts(factor);
  const quotient = createQuotient(numerator.node, denominator.node);
  const power = Math.abs(factor.exponent);
  return power === 1 ? quotient : createPower(quotient, createRational(power));
}

type UnitFormatter = (unit: Unit, count: Expression) => string;

function formatFactorTex(factor: ConversionFactor, formatPart: UnitFormatter): string {
  const [numerator, denominator] = getFractionParts(factor).map(
    ({ node, unit }) => `${formatTex(node)}\\,${formatPart(unit, node)}`,
  );
  const fraction = `\\frac{${numerator}}{${denominator}}`;
  const power = Math.abs(factor.exponent);
  return power === 1 ? fraction : `\\left(${fraction}\\right)^{${power}}`;
}

function formatStartTex({ node, unit }: Quantity, formatPart: UnitFormatter): string {
  const { numerator, denominator } = splitUnit(unit);
  const formatSide = (side: Unit): string =>
    side
      .map((factor) => formatPart([factor], side === numerator ? node : createRational(1)))
      .join('\\cdot ') || '1';
  const unitTex =
    denominator.length === 0
      ? formatSide(numerator)
      : `\\frac{${formatSide(numerator)}}{${formatSide(denominator)}}`;
  return `${formatTex(node)}\\,${unitTex}`;
}

function addFactorSteps(
  derivation: Derivation,
  start: Quantity,
  factors: ConversionFactor[],
): void {
  const { language } = derivation.learner;
  const nodes = [start.node];
  const formatPart = (unit: Unit, count: Expression): string =>
    formatCountedUnitTex(unit, count, language);
  const markups = [formatStartTex(start, formatPart)];
  for (const factor of factors) {
    const { added, removed } = factor;
    const markup = formatFactorTex(factor, formatPart);
    const [first, second] = removed.value.equals(1) ? [removed, added] : [added, removed];
    nodes.push(createFactorNode(factor));
    derivation.addStep({
      line: createProduct([...nodes], 'cross'),
      relation: 'start',
      markup: [...markups, `\\highlight{${markup}}`].join(' \\times '),
      text: Math.abs(factor.exponent) === 1 ? UNIT_TEXT.multiplyByFactor : UNIT_TEXT.raiseFactor,
      parameters: {
        fact: `${nameQuantity(first, language)} = ${nameQuantity(second, language)}`,
        removed: nameUnit(removed.unit, language),
        added: nameUnit(added.unit, language),
        power: Math.abs(factor.exponent),
      },
      topicId: 'unit-conversion',
    });
    markups.push(markup);
  }
}

/** Strikes out the replaced units, and checks the product against the units' SI sizes. */
function addCancellationStep(
  derivation: Derivation,
  start: Quantity,
  factors: ConversionFactor[],
  result: Quantity,
): void {
  const { language } = derivation.learner;
  const removedUnits = factors.flatMap(({ removed, exponent }) => [
    removed.unit,
    ...raiseUnit(removed.unit, exponent).map((factor) =>
      raiseUnit([factor], Math.sign(factor.exponent)),
    ),
  ]);
  const formatPart = (unit: Unit, count: Expression): string =>
    removedUnits.some((removedUnit) => isSameUnit(removedUnit, unit))
      ? `\\cancel{${formatCountedUnitTex(unit, count, language)}}`
      : formatCountedUnitTex(unit, count, language);
  const line = createProduct([start.node, ...factors.map(createFactorNode)], 'cross');
  derivation.addStep({
    line,
    relation: 'start',
    claim: getExactValue(line)?.equals(result.value) ?? false,
    markup: [
      formatStartTex(start, formatPart),
      ...factors.map((factor) => formatFactorTex(factor, formatPart)),
    ].join(' \\times '),
    text: UNIT_TEXT.cancelUnits,
    parameters: {
      removed: factors.map(({ removed }) => nameUnit(removed.unit, language)).join(', '),
      target: nameUnit(result.unit, language),
    },
  });
}

/**
 * Adds the steps that convert `quantity` to `target`, as a new chain of lines. The returned `value`
 * is exact; its `node` is rounded when the value has no short form. `statedFactor` replaces the exact
 * factors.
 */
export function addConversionSteps(
  derivation: Derivation,
  quantity: Quantity,
  target: Unit,
  statedFactor: ConversionFactor | null = null,
): Quantity {
  if (!hasSameDimension(quantity.unit, target)) {
    throw new MathError('unsupported', 'The source and target units differ in dimension');
  }
  if (isSameUnit(quantity.unit, target)) return quantity;
  if (isTemperatureScale(quantity.unit) || isTemperatureScale(target)) {
    return addTemperatureSteps(derivation, quantity, target);
  }
  const exact = createQuantity(
    statedFactor
      ? quantity.value.mul(statedFactor.added.value).div(statedFactor.removed.value)
      : convertValue(quantity.value, quantity.unit, target),
    target,
  );
  const factors = statedFactor ? [statedFactor] : getConversionFactors(quantity.unit, target);
  addFactorSteps(derivation, quantity, factors);
  addCancellationStep(derivation, quantity, factors, exact);

  const { value } = exact;
  const { language } = derivation.learner;
  const isShort = countDecimalPlaces(value) !== null || value.d <= MAX_SHOWN_DENOMINATOR;
  const result = isShort
    ? exact
    : { ...exact, node: createReadableNumber(roundToSignificantDigits(value, SHOWN_DIGIT_COUNT)) };
  derivation.addStep({
    line: result.node,
    relation: isShort ? 'equivalent' : 'approximates',
    markup: `${isShort ? '' : '\\approx '}\\highlight{${formatQuantityTex(result, language)}}`,
    text: UNIT_TEXT.computeProduct,
    parameters: {
      statement: `${nameQuantity(quantity, language)} ${isShort ? '=' : '≈'} ${nameQuantity(result, language)}`,
    },
  });
  return result;
}
