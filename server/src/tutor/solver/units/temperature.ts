import Fraction from 'fraction.js';
import { TEMPERATURE_TEXT } from '../../locales/units/temperature';
import type { RuleText } from '../../locales/rule-text';
import { getExactValue } from '../../math/exact-value';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { tryParseExpression } from '../../math/parse';
import { substituteVariable } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import type { Derivation } from '../core/derivation';
import { applyRules } from '../core/rewrite';
import { createQuantity, type Quantity } from './quantity';
import { formatUnit, getUnitScale, type Unit } from './unit';

/** Each scale's reading at absolute zero. */
const ABSOLUTE_ZEROS: Record<string, string> = { K: '0', '°C': '-273.15', '°F': '-459.67' };

/** Keyed by the source and target symbols. The variable `t` is the given temperature. */
const FORMULAS: Record<string, { formula: string; text: RuleText }> = {
  '°F °C': { formula: '(t - 32) × 5 ÷ 9', text: TEMPERATURE_TEXT.fahrenheitToCelsius },
  '°C °F': { formula: 't × 9 ÷ 5 + 32', text: TEMPERATURE_TEXT.celsiusToFahrenheit },
  '°C K': { formula: 't + 273.15', text: TEMPERATURE_TEXT.celsiusToKelvin },
  'K °C': { formula: 't - 273.15', text: TEMPERATURE_TEXT.kelvinToCelsius },
  '°F K': { formula: '(t + 459.67) × 5 ÷ 9', text: TEMPERATURE_TEXT.fahrenheitToKelvin },
  'K °F': { formula: 't × 9 ÷ 5 - 459.67', text: TEMPERATURE_TEXT.kelvinToFahrenheit },
};

export function isTemperatureScale(unit: Unit): boolean {
  return formatUnit(unit) in ABSOLUTE_ZEROS;
}

function getAbsoluteZero(unit: Unit): Fraction {
  return new Fraction(ABSOLUTE_ZEROS[formatUnit(unit)] ?? 0);
}

/** Converts exactly. A lone °C or °F is a temperature; in a compound unit it is a difference. */
export function convertValue(value: Fraction, source: Unit, target: Unit): Fraction {
  const siValue = value.sub(getAbsoluteZero(source)).mul(getUnitScale(source));
  return siValue.div(getUnitScale(target)).add(getAbsoluteZero(target));
}

export function addTemperatureSteps(
  derivation: Derivation,
  quantity: Quantity,
  target: Unit,
): Quantity {
  const conversion = FORMULAS[`${formatUnit(quantity.unit)} ${formatUnit(target)}`];
  const formula = conversion && tryParseExpression(conversion.formula);
  if (!conversion || !formula) {
    throw new MathError('unsupported', 'The temperature scales have no formula');
  }
  if (quantity.value.lt(getAbsoluteZero(quantity.unit))) {
    throw new MathError('unsupported', 'The temperature is below absolute zero');
  }
  const value = convertValue(quantity.value, quantity.unit, target);
  const line = substituteVariable(formula, 't', quantity.node);
  derivation.addStep({
    line,
    relation: 'start',
    markup: formatTex(line, [quantity.node]),
    claim: getExactValue(line)?.equals(value) ?? false,
    text: conversion.text,
    parameters: { temperature: quantity.node },
  });
  const { prefersDecimals } = derivation;
  derivation.prefersDecimals = true;
  applyRules(derivation, ARITHMETIC_RULES);
  derivation.prefersDecimals = prefersDecimals;
  return createQuantity(value, target);
}
