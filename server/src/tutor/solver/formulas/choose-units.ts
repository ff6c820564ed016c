import { getUnit } from '../units/read-unit';
import {
  getUnitScale,
  hasSameDimension,
  isSameUnit,
  raiseUnit,
  type Unit,
  type UnitFactor,
} from '../units/unit';
import type { FormulaMatch, Slot } from './match-formula';

/** Replaces `part`, such as m³, with `replacement`, such as mL. */
interface Substitution {
  part: UnitFactor;
  replacement: Unit;
}

export function hasSameScale(first: Unit, second: Unit): boolean {
  return getUnitScale(first).equals(getUnitScale(second));
}

/** Lists the substitutions that would turn the unit of `slot` into `writtenUnit`. */
function findSubstitutions(slot: Slot, writtenUnit: Unit, parts: UnitFactor[]): Substitution[] {
  return slot.unit.flatMap((factor) => {
    const part = parts.find(({ namedUnit }) => namedUnit === factor.namedUnit);
    const written = writtenUnit.find((candidate) => hasSameDimension([candidate], [factor]));
    if (!part || !written) return [];
    const replacement = raiseUnit([written], part.exponent / factor.exponent);
    return replacement.every(({ exponent }) => Number.isInteger(exponent))
      ? [{ part, replacement }]
      : [];
  });
}

function applySubstitutions(unit: Unit, substitutions: Substitution[]): Unit {
  return unit.flatMap((factor) => {
    const substitution = substitutions.find(({ part }) => part.namedUnit === factor.namedUnit);
    return substitution
      ? raiseUnit(substitution.replacement, factor.exponent / substitution.part.exponent)
      : [factor];
  });
}

function isConsistent(substitutions: Substitution[]): boolean {
  return substitutions.every((first) =>
    substitutions.every(
      (second) => first.part !== second.part || hasSameScale(first.replacement, second.replacement),
    ),
  );
}

/**
 * Returns the unit in which each variable enters the calculation. The units of the text are kept
 * when they are consistent, so that km and h give km/h; otherwise those of the table are used.
 */
export function chooseUnits(
  { formula, unknown, inputs }: FormulaMatch,
  requestedUnit: Unit | null,
): (slot: Slot) => Unit {
  const parts = (formula.adaptableUnits ?? []).flatMap(getUnit);
  const written = inputs
    .flatMap((input) =>
      input.kind === 'given' ? [{ slot: input.slot, unit: input.given.quantity.unit }] : [],
    )
    .toSorted((first, second) => second.unit.length - first.unit.length)
    .flatMap(({ slot, unit }) => findSubstitutions(slot, unit, parts));
  const requested = requestedUnit ? findSubstitutions(unknown, requestedUnit, parts) : [];
  // A ratio of like quantities, as in Boyle's law, holds in any one unit.
  const hasSimpleUnits = [unknown, ...inputs.map(({ slot }) => slot)].every(
    ({ unit }) => unit.length <= 1,
  );

  let substitutions: Substitution[] = [];
  if (isConsistent(written)) substitutions = [...written, ...requested];
  else if (requestedUnit || hasSimpleUnits) substitutions = [...requested, ...written];

  if (substitutions.some(({ part, replacement }) => !hasSameScale([part], replacement))) {
    const customaryUnits = (formula.customaryUnits ?? []).map(getUnit);
    for (const replacement of customaryUnits) {
      const part = parts.find((candidate) => hasSameDimension([candidate], replacement));
      if (part) substitutions.push({ part, replacement });
    }
  }
  return (slot) => applySubstitutions(slot.unit, substitutions);
}

/** Returns the unit that all of `units` share, or `siSymbol` when they differ. */
export function getCommonUnit(units: Unit[], siSymbol: string): Unit {
  const [first] = units;
  return first && units.every((unit) => isSameUnit(unit, first)) ? first : getUnit(siSymbol);
}
