import { lowerDigits, type Substance } from '../chemistry/substance';
import { getUnit } from '../units/read-unit';
import type { Unit } from '../units/unit';
import type { Given, Situation } from './reader/read-situation';
import type { Meaning } from './reader/tokenize';
import { CONCEPTS, type ConceptId } from './table/concepts';
import type { Formula, ImpliedValue, Variable } from './table/formula';
import { FORMULAS } from './table/formula-table';

/** A variable of a formula with its defaults filled in. */
export interface Slot extends Omit<Variable, 'unit'> {
  letter: string;
  symbol: string;
  unit: Unit;
}

/** Where the value of a slot comes from. */
export type Source =
  | { kind: 'given'; given: Given }
  | ({ kind: 'implied' } & ImpliedValue)
  | { kind: 'constant'; value: string }
  | { kind: 'substance'; substance: Substance };

export type Input = Source & { slot: Slot };

export interface FormulaMatch {
  formula: Formula;
  unknown: Slot;
  inputs: Input[];
}

export function createSlots({ variables }: Formula): Slot[] {
  return Object.entries(variables).map(([letter, definition]) => {
    const variable: Variable =
      typeof definition === 'string' ? { concepts: [definition] } : definition;
    const concept = CONCEPTS[variable.concepts[0]];
    const unit = variable.unit ?? concept.unit;
    return {
      ...variable,
      letter,
      symbol: variable.symbol ?? lowerDigits(letter.replace('_', '')),
      unit: unit ? getUnit(unit) : [],
      isSigned: variable.isSigned ?? concept.isSigned,
    };
  });
}

const SLOTS = new Map(FORMULAS.map((formula) => [formula, createSlots(formula)]));

function canFill(slot: Slot, given: Given): boolean {
  const hasConcept = (id: ConceptId): boolean =>
    given.concepts.includes(id) &&
    (given.isLabelled || !(slot.needsLabel ?? CONCEPTS[id].needsLabel));
  // An initial or final speed is not the one speed of a formula such as v = d/t.
  const hasStage = slot.stage
    ? slot.stage === given.stage
    : !(given.isStageStated && slot.concepts[0] === 'speed');
  return hasStage && slot.concepts.some(hasConcept);
}

function findDefaultSource(slot: Slot, { tags, substance }: Situation): Source | null {
  const impliedValue = slot.impliedValues?.find(({ meaning }) => tags.has(meaning));
  if (impliedValue) return { kind: 'implied', ...impliedValue };
  const [concept] = slot.concepts;
  if (concept === 'molarMass' && substance) return { kind: 'substance', substance };
  const { value } = CONCEPTS[concept];
  return value ? { kind: 'constant', value } : null;
}

/** Lists every way to fill `slots` that uses each of `givens` once. */
function assignInputs(
  [slot, ...otherSlots]: Slot[],
  givens: Given[],
  situation: Situation,
): Input[][] {
  if (!slot) return givens.length === 0 ? [[]] : [];
  const defaultSource = findDefaultSource(slot, situation);
  const sources: Source[] = givens
    .filter((given) => canFill(slot, given))
    .map((given) => ({ kind: 'given', given }));
  if (defaultSource) sources.push(defaultSource);
  return sources.flatMap((source) => {
    const remaining = givens.filter((given) => source.kind !== 'given' || given !== source.given);
    return assignInputs(otherSlots, remaining, situation).map((inputs) => [
      { ...source, slot },
      ...inputs,
    ]);
  });
}

function isAskedFor(slot: Slot, formula: Formula, { target, tags }: Situation): boolean {
  const defaultStage = tags.has('preparation') ? 'initial' : 'final';
  const hasStage = slot.stage
    ? slot.stage === (target.stage ?? defaultStage)
    : !(target.stage && slot.concepts[0] === 'speed');
  return (
    hasStage &&
    (formula.unknowns?.includes(slot.letter) ?? true) &&
    slot.concepts.some((id) => target.concepts.includes(id))
  );
}

function acceptsEveryWord(
  { formula, unknown, inputs }: FormulaMatch,
  { constraints }: Situation,
): boolean {
  const accepted = new Set<Meaning>([
    ...formula.accepts,
    ...(formula.requires?.flat() ?? []),
    ...unknown.concepts,
    ...inputs.flatMap((input) => [
      ...input.slot.concepts,
      ...(input.kind === 'implied' ? [input.meaning] : []),
    ]),
  ]);
  return constraints.every((meanings) => meanings.some((meaning) => accepted.has(meaning)));
}

function findMatches(formula: Formula, situation: Situation): FormulaMatch[] {
  const slots = SLOTS.get(formula) ?? [];
  const hasRequiredWords = (formula.requires ?? []).every((meanings) =>
    meanings.some((meaning) => situation.tags.has(meaning)),
  );
  if (!hasRequiredWords || formula.appliesTo?.(situation) === false) return [];
  const givens = situation.givens.toSorted((first, second) =>
    first.quantity.value.compare(second.quantity.value),
  );
  const matches = slots
    .filter((slot) => isAskedFor(slot, formula, situation))
    .flatMap((unknown) =>
      assignInputs(
        slots.filter((slot) => slot !== unknown),
        givens,
        situation,
      ).map((inputs) => ({ formula, unknown, inputs })),
    )
    .filter((match) => acceptsEveryWord(match, situation));
  return formula.isSymmetric ? matches.slice(0, 1) : matches;
}

/** Returns the only formula, and the only use of the givens in it, that fits `situation`. */
export function matchFormula(situation: Situation): FormulaMatch | null {
  const matches = FORMULAS.flatMap((formula) => findMatches(formula, situation));
  const specialCases = matches.filter(({ formula }) => formula.isSpecialCase);
  const [match, ...otherMatches] = specialCases.length > 0 ? specialCases : matches;
  return match && otherMatches.length === 0 ? match : null;
}
