import type Fraction from 'fraction.js';
import type { Localized } from '../../learner';
import { CONCEPT_NAMES } from '../../locales/formulas/names';
import { FORMULA_STEP_TEXT } from '../../locales/formulas/steps';
import { MathError } from '../../math/math-error';
import { isNegative, isZero } from '../../math/rational';
import { parseDecimal } from '../arithmetic/values';
import { addMolarMassSteps } from '../chemistry/molar-mass';
import type { Derivation } from '../core/derivation';
import {
  createReadableNumber,
  createScientific,
  roundToSignificantDigits,
} from '../core/scientific';
import { stackLines } from '../core/stack-lines';
import { addConversionSteps } from '../units/conversion-steps';
import { createQuantity, type Quantity } from '../units/quantity';
import { convertValue, isTemperatureScale } from '../units/temperature';
import { isSameUnit, type Unit } from '../units/unit';
import { hasSameScale } from './choose-units';
import type { FormulaMatch, Input, Slot } from './match-formula';
import {
  formatMeasurement,
  formatMeasurementTex,
  formatSymbol,
  formatSymbolTex,
  ROUNDED_DIGIT_COUNT,
  type Measurement,
} from './measurement';
import type { Situation } from './reader/read-situation';

const MIN_SCIENTIFIC_CONSTANT = 1e6;

function nameQuantity({ symbol }: Slot, quantity: Quantity): Measurement {
  return { ...quantity, symbol, isRounded: false };
}

export function getSlotName({ concepts }: Slot, namedConcepts: readonly string[] = []): Localized {
  return CONCEPT_NAMES[concepts.find((id) => namedConcepts.includes(id)) ?? concepts[0]];
}

export function addGivensStep(
  derivation: Derivation,
  { unknown, inputs }: FormulaMatch,
  { target }: Situation,
): void {
  const givens = inputs.flatMap((input) =>
    input.kind === 'given' ? [nameQuantity(input.slot, input.given.quantity)] : [],
  );
  derivation.addStep({
    markup: stackLines([
      ...givens.map(formatMeasurementTex),
      `\\highlight{${formatSymbolTex(unknown.symbol)} = {?}}`,
    ]),
    text: givens.length > 0 ? FORMULA_STEP_TEXT.listGivens : FORMULA_STEP_TEXT.nameUnknown,
    parameters: {
      givens: givens.map(formatMeasurement).join(', '),
      name: getSlotName(unknown, target.concepts),
      symbol: formatSymbol(unknown.symbol),
    },
  });
}

/** Converts `quantity`, a value of `slot`, unless `unit` is another name of the same size. */
export function convertSlotValue(
  derivation: Derivation,
  slot: Slot,
  quantity: Quantity,
  unit: Unit,
): Quantity {
  const isDifference = slot.concepts[0] === 'temperatureChange';
  const hasOffset = isTemperatureScale(unit) && !isDifference && !isSameUnit(quantity.unit, unit);
  if (hasSameScale(quantity.unit, unit) && !hasOffset) return { ...quantity, unit };
  if (isDifference)
    throw new MathError('unsupported', 'A temperature difference is not in K or °C');
  return addConversionSteps(derivation, quantity, unit);
}

function addNote(
  derivation: Derivation,
  slot: Slot,
  quantity: Quantity,
  textId: keyof typeof FORMULA_STEP_TEXT,
): Quantity {
  const measurement = nameQuantity(slot, quantity);
  derivation.addStep({
    markup: `\\highlight{${formatMeasurementTex(measurement)}}`,
    text: FORMULA_STEP_TEXT[textId],
    parameters: { name: getSlotName(slot), fact: formatMeasurement(measurement) },
  });
  return quantity;
}

/** Throws an `unsupported` MathError for a negative mass, a temperature below 0 K and the like. */
export function assertPossibleValue(slot: Slot, value: Fraction, unit: Unit): void {
  const isKelvin = slot.concepts[0] === 'temperature' && unit[0]?.namedUnit.symbol === 'K';
  const mayBeZero = slot.isSigned || slot.stage !== undefined || slot.unit.length === 0;
  const isPossible = isZero(value)
    ? mayBeZero && !isKelvin
    : !isNegative(value) || (slot.isSigned && !isKelvin);
  if (!isPossible)
    throw new MathError('unsupported', `${slot.symbol} = ${value.toString()} is outside its range`);
}

export function isSlowing({ tags }: Situation): boolean {
  return (
    tags.has('slowDown') || tags.has('deceleration') || tags.has('toRest') || tags.has('decrease')
  );
}

/** Adds the steps that bring `input` into `unit`, or that say where its value comes from. */
export function addInputSteps(
  derivation: Derivation,
  input: Input,
  unit: Unit,
  situation: Situation,
): Quantity {
  const { slot } = input;
  if (input.kind === 'substance') return addMolarMassSteps(derivation, input.substance);
  if (input.kind !== 'given') {
    const value = roundToSignificantDigits(
      convertValue(parseDecimal(input.value), slot.unit, unit),
      ROUNDED_DIGIT_COUNT,
    );
    const isAtRest = isZero(value);
    const restTextId = slot.stage === 'initial' ? 'startFromRest' : 'endAtRest';
    const node = value.gte(MIN_SCIENTIFIC_CONSTANT)
      ? createScientific(value)
      : createReadableNumber(value);
    return addNote(derivation, slot, { value, node, unit }, isAtRest ? restTextId : 'recallValue');
  }
  const quantity = convertSlotValue(derivation, slot, input.given.quantity, unit);
  assertPossibleValue(slot, quantity.value, unit);
  const isBraking = slot.concepts[0] === 'acceleration' && slot.isSigned && isSlowing(situation);
  return isBraking && !isNegative(quantity.value)
    ? addNote(derivation, slot, createQuantity(quantity.value.neg(), unit), 'negateAcceleration')
    : quantity;
}
