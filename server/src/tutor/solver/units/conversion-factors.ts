import Fraction from 'fraction.js';
import { countDecimalPlaces } from '../../math/rational';
import { createQuantity, type Quantity } from './quantity';
import {
  getUnitScale,
  hasSameDimension,
  isSameUnit,
  raiseUnit,
  type NamedUnit,
  type Unit,
  type UnitFactor,
} from './unit';

/** Two equal amounts. Multiplying by (`added` / `removed`) to the `exponent` replaces a unit. */
export interface ConversionFactor {
  removed: Quantity;
  added: Quantity;
  /** Negative when the replaced unit is in a denominator. */
  exponent: number;
}

/** Puts the 1 on the larger unit, as in "1 ft = 12 in", unless only the other amount terminates. */
function createFactor(source: Unit, target: Unit, exponent: number): ConversionFactor {
  const ratio = getUnitScale(source).div(getUnitScale(target));
  const terminates = countDecimalPlaces(ratio) !== null;
  const inverseTerminates = countDecimalPlaces(ratio.inverse()) !== null;
  const isSourceOne = terminates === inverseTerminates ? ratio.gte(1) : terminates;
  const one = new Fraction(1);
  return {
    removed: createQuantity(isSourceOne ? one : ratio.inverse(), source),
    added: createQuantity(isSourceOne ? ratio : one, target),
    exponent,
  };
}

function getAncestors(namedUnit: NamedUnit): NamedUnit[] {
  return [namedUnit, ...(namedUnit.parent ? getAncestors(namedUnit.parent) : [])];
}

/** Returns the units that school passes through: h, min, s. Unrelated units convert directly. */
function getPath(source: NamedUnit, target: NamedUnit): NamedUnit[] {
  const [descent, ascent] = [getAncestors(source), getAncestors(target)];
  const shared = descent.find((namedUnit) => ascent.includes(namedUnit));
  if (!shared) return [source, target];
  return [
    ...descent.slice(0, descent.indexOf(shared) + 1),
    ...ascent.slice(0, ascent.indexOf(shared)).reverse(),
  ];
}

function getPairFactors(source: UnitFactor, target: UnitFactor): ConversionFactor[] {
  if (source.exponent !== target.exponent) {
    const sign = Math.sign(source.exponent);
    return [createFactor(raiseUnit([source], sign), raiseUnit([target], sign), sign)];
  }
  const path = getPath(source.namedUnit, target.namedUnit).map((namedUnit) => [
    { namedUnit, exponent: 1 },
  ]);
  return path.flatMap((unit, index) => {
    const nextUnit = path[index + 1];
    return nextUnit ? [createFactor(unit, nextUnit, source.exponent)] : [];
  });
}

/** Returns the factors that turn `source` into `target`, which has the same dimension. */
export function getConversionFactors(source: Unit, target: Unit): ConversionFactor[] {
  if (isSameUnit(source, target)) return [];
  const unpaired = [...target];
  const factors: ConversionFactor[] = [];
  for (const factor of source) {
    const index = unpaired.findIndex(
      (candidate) =>
        candidate.exponent * factor.exponent > 0 && hasSameDimension([candidate], [factor]),
    );
    const [partner] = index < 0 ? [] : unpaired.splice(index, 1);
    if (!partner) return [createFactor(source, target, 1)];
    factors.push(...getPairFactors(factor, partner));
  }
  return unpaired.length > 0 || factors.length === 0 ? [createFactor(source, target, 1)] : factors;
}
