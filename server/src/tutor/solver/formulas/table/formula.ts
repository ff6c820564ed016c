import type { Diagram } from '../../../diagrams/diagram-schema';
import type { FormulaNameId } from '../../../locales/formulas/names';
import type { TopicId } from '../../../topics/topic-catalog';
import type { Situation } from '../reader/read-situation';
import type { Meaning, Stage } from '../reader/tokenize';
import type { ConceptId } from './concepts';

/** A value, in the variable's unit, that a word of the text implies. */
export interface ImpliedValue {
  meaning: Meaning;
  value: string;
}

export interface Variable {
  /** The first concept names the variable and sets its unit. */
  concepts: readonly [ConceptId, ...ConceptId[]];
  /** Shown on the board in place of the letter in `equation`. */
  symbol?: string;
  unit?: string;
  stage?: Stage;
  /** Overrides the concept's own setting. */
  needsLabel?: boolean;
  isSigned?: boolean;
  impliedValues?: readonly ImpliedValue[];
}

/** Looks up variables by their letter in `equation`. Values are in the units of the table. */
export interface FormulaValues {
  getValue(letter: string): number;
  /** "F = 20 N", or "F = ?" for the unknown. */
  getLabel(letter: string): string;
}

/** One row of the formula table. */
export interface Formula {
  name: FormulaNameId;
  topicId: TopicId;
  /** Variables are single letters with an optional subscript. */
  equation: string;
  variables: Record<string, ConceptId | Variable>;
  /** Meanings that the text may have, besides those of the variables and of `requires`. */
  accepts: readonly Meaning[];
  /** The text must have one meaning of each list. */
  requires?: readonly (readonly Meaning[])[];
  /** Letters that may be the unknown. Defaults to all. */
  unknowns?: readonly string[];
  /** Parts of the variables' units that the units of the text replace, such as "m" by "km". */
  adaptableUnits?: readonly string[];
  /** Replace `adaptableUnits` that the text leaves open, when the text's own units are not SI. */
  customaryUnits?: readonly string[];
  /** Two variables of one concept play the same role, and take the values in ascending order. */
  isSymmetric?: boolean;
  /** Is preferred to a general formula that fits as well. */
  isSpecialCase?: boolean;
  appliesTo?(situation: Situation): boolean;
  /** Rejects values for which the formula does not describe the situation. */
  isValid?(values: FormulaValues): boolean;
  createDiagram?(values: FormulaValues, situation: Situation): Diagram;
}

export function createStaged(concept: ConceptId, stage: Stage, unit?: string): Variable {
  return { concepts: [concept], stage, unit };
}

/** CODATA 2018, as tabulated in mathjs (`type/unit/physicalConstants.js`). */
export const PARTICLE_MASS: Variable = {
  concepts: ['mass'],
  impliedValues: [
    { meaning: 'electron', value: '9.1093837015e-31' },
    { meaning: 'proton', value: '1.67262192369e-27' },
  ],
};

/** A tenth of the speed of light, above which classical formulas are noticeably wrong. */
const MAX_CLASSICAL_SPEED = 3e7;

export function isClassical({ getValue }: FormulaValues): boolean {
  return getValue('v') <= MAX_CLASSICAL_SPEED;
}
