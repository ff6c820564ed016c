import { createDecimal } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createProblem } from '../core/read-problem';
import { addConversionSteps } from '../units/conversion-steps';
import { getUnit, parseUnit } from '../units/read-unit';
import {
  formatUnit,
  getUnitScale,
  hasSameDimension,
  isSameUnit,
  raiseUnit,
  type Unit,
} from '../units/unit';
import type { MeasureRequest } from './read-measures';
import type { Size } from './read-quantities';
import type { Measure, Shape } from './shape';
import { getMeasureDimension, SHAPES } from './shapes';

/** Returns the requested unit of length, or the smallest given one. It is empty for plain numbers. */
export function getLengthUnit({ givens, targets, requestedUnit }: MeasureRequest): Unit {
  const units = givens
    .filter(({ quantity }) => quantity.unit.length > 0)
    .map(({ measure, quantity }) => raiseUnit(quantity.unit, 1 / getMeasureDimension(measure)));
  const isLength = (unit: Unit): boolean =>
    unit.length === 1 && unit[0]?.exponent === 1 && hasSameDimension(unit, getUnit('m'));
  assertSupported(units.every(isLength), 'units of length');
  const [smallest = []] = units.toSorted((first, second) =>
    getUnitScale(first).compare(getUnitScale(second)),
  );
  // A plain number among mixed units could be in any of them.
  const lengthCount = givens.filter(({ measure }) => measure !== 'angle').length;
  const isAmbiguous =
    units.length < lengthCount && units.some((unit) => !isSameUnit(unit, smallest));
  assertSupported(!isAmbiguous, 'a unit for every measure');
  if (!requestedUnit) return smallest;
  const [target, ...otherTargets] = targets;
  const unit = target ? raiseUnit(requestedUnit, 1 / getMeasureDimension(target)) : [];
  assertSupported(
    isLength(unit) && otherTargets.length === 0 && units.length === lengthCount,
    'one result in a power of a unit of length',
  );
  return unit;
}

export function convertSize(derivation: Derivation, size: Size, unit: Unit): Expression {
  if (size.unit.length === 0 || isSameUnit(size.unit, unit)) return size.node;
  const { value } = requireValue(readNumeral(size.node), 'a plain number to convert');
  return createDecimal(addConversionSteps(derivation, { ...size, value }, unit).value);
}

export function formatMeasureUnit(
  shape: Shape,
  measure: Measure,
  lengthUnit: Unit,
): string | undefined {
  if (measure === 'angle') return shape === SHAPES.sectorInDegrees ? '°' : 'rad';
  return formatUnit(raiseUnit(lengthUnit, getMeasureDimension(measure))) || undefined;
}

const NEAREST_UNIT =
  /(?:round (?:(?:your|the) answers? )?|correct )?to the nearest (?:(tenth|hundredth) of an? )?((?:square |cubic )?[a-z]+)/i;

const NEAREST_PLACE =
  /,? to the nearest (tenth|hundredth|thousandth|whole number|integer)(?! of)\b,?/i;

/** Reads "to the nearest tenth" anywhere in the text as a request to round the result. */
function moveRoundingRequest(problem: Problem): Problem {
  const place = NEAREST_PLACE.exec(problem.sourceText)?.[1];
  if (!place || problem.decimalPlaces !== null) return problem;
  return createProblem(
    `${problem.sourceText.replace(NEAREST_PLACE, '')} Round to the nearest ${place}`,
    problem.learner,
  );
}

/** Reads "to the nearest square inch" as a request for that unit and one to round. */
export function separateRoundingUnit(problem: Problem): Problem {
  const [request, place = 'whole number', unit = ''] = NEAREST_UNIT.exec(problem.sourceText) ?? [];
  if (!request || !parseUnit(unit)) return moveRoundingRequest(problem);
  return createProblem(
    problem.sourceText.replace(request, `in ${unit}. Round to the nearest ${place}`),
    problem.learner,
  );
}
