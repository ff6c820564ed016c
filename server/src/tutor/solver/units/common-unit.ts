import { createDecimal } from '../../math/builders';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { readNumeral, type Numeral } from '../core/numeral';
import { addConversionSteps } from './conversion-steps';
import { hasAgreedFactor } from './convert-units';
import type { Quantity } from './quantity';
import { isTemperatureScale } from './temperature';
import { getUnitScale } from './unit';

/** Adds the steps that write two amounts in the smaller of their units, and returns their numbers. */
export function convertToCommonUnit(
  derivation: Derivation,
  first: Quantity | null,
  second: Quantity | null,
): [Numeral, Numeral] | null {
  if (
    !first ||
    !second ||
    isTemperatureScale(first.unit) ||
    !hasAgreedFactor(first.unit, second.unit)
  )
    return null;
  if ((first.unit.length === 0) !== (second.unit.length === 0)) return null;
  const unit = getUnitScale(first.unit).lt(getUnitScale(second.unit)) ? first.unit : second.unit;
  const convert = (quantity: Quantity): Numeral =>
    requireValue(
      readNumeral(createDecimal(addConversionSteps(derivation, quantity, unit).value)),
      'a numeral',
    );
  return [convert(first), convert(second)];
}
