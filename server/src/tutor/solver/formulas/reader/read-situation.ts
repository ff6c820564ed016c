import type { Substance } from '../../chemistry/substance';
import type { Quantity } from '../../units/quantity';
import { getUnit } from '../../units/read-unit';
import { hasSameDimension, type Unit } from '../../units/unit';
import { CONCEPTS, type ConceptId } from '../table/concepts';
import { splitClauses, type Clause } from './clauses';
import { GRAMMAR_WORDS } from './grammar-words';
import {
  bindLabels,
  getConcepts,
  getConceptsOfUnit,
  getImpliedLabel,
  intersectConcepts,
} from './labels';
import { findRange, inferStage, readStatedStages, type StatedStage } from './stages';
import { hasSeveralActors, resolveUnknownSubjects } from './subjects';
import {
  hasTag,
  tokenizeProblem,
  type Meaning,
  type Stage,
  type Tag,
  type Token,
} from './tokenize';

const MAX_TEXT_LENGTH = 400;
const MAX_GIVEN_COUNT = 6;
/** Their names also stand for the thing that has them. */
const REFERENCED_CONCEPTS: readonly ConceptId[] = ['force', 'mass', 'charge', 'resistance'];

export interface Given {
  quantity: Quantity;
  /** What the quantity can be, by its unit and any names that describe it. */
  concepts: ConceptId[];
  isLabelled: boolean;
  stage: Stage;
  isStageStated: boolean;
}

export interface Situation {
  givens: Given[];
  target: { concepts: ConceptId[]; stage: Stage | null; unit: Unit | null };
  /** For each word that could change the result, the meanings of which a formula must accept one. */
  constraints: Meaning[][];
  /** Every tag of every word. */
  tags: ReadonlySet<Tag>;
  substance: Substance | null;
}

interface Annotations {
  clauses: Clause[];
  labels: [label: Token, quantity: Token][];
  stages: [Token, StatedStage][];
}

function getStages(tokens: Token[], { stages }: Annotations): StatedStage[] {
  return [...new Set(stages.filter(([token]) => tokens.includes(token)).map(([, stage]) => stage))];
}

function getLabels(token: Token, { labels }: Annotations): Token[] {
  return labels.filter(([, quantity]) => quantity === token).map(([label]) => label);
}

/** A value takes the stage that the only other value of its kind leaves free. */
function getRemainingStage(token: Token, unit: Unit, annotations: Annotations): Stage | null {
  const tokens = annotations.clauses.flatMap((clause) => clause.tokens);
  const others = tokens.filter(
    (other) => other !== token && other.quantity && hasSameDimension(other.quantity.unit, unit),
  );
  const takenStages = getStages(
    others.flatMap((other) => [other, ...getLabels(other, annotations)]),
    annotations,
  );
  if (getConceptsOfUnit(unit).includes('speed')) {
    if (tokens.some((other) => hasTag(other, 'fromRest'))) return 'final';
    if (tokens.some((other) => hasTag(other, 'toRest'))) return 'initial';
  }
  if (takenStages.length !== 1) return null;
  return takenStages.includes('initial') ? 'final' : 'initial';
}

function readGiven(
  token: Token,
  written: Quantity,
  { tokens }: Clause,
  annotations: Annotations,
): Given | null {
  const labels = getLabels(token, annotations);
  const isBareGravity =
    written.unit.length === 0 && labels.some((label) => hasTag(label, 'gravity'));
  const quantity = isBareGravity ? { ...written, unit: getUnit(CONCEPTS.gravity.unit) } : written;
  const impliedLabel =
    labels.length === 0 ? getImpliedLabel(tokens, tokens.indexOf(token), quantity) : null;
  const concepts = intersectConcepts([
    getConceptsOfUnit(quantity.unit),
    ...labels.map(getConcepts),
    ...(impliedLabel ? [impliedLabel] : []),
  ]);
  const [stage, conflictingStage] = getStages([token, ...labels], annotations);
  if (conflictingStage) return null;
  if (stage === 'change') {
    const isTemperature =
      concepts.includes('temperature') || concepts.includes('temperatureChange');
    return isTemperature
      ? {
          quantity,
          concepts: ['temperatureChange'],
          isLabelled: true,
          stage: 'final',
          isStageStated: false,
        }
      : null;
  }
  const defaultStage = labels.some(({ isSymbol }) => isSymbol)
    ? 'final'
    : inferStage(token, annotations.clauses);
  return {
    quantity,
    concepts,
    isLabelled: labels.length > 0 || impliedLabel !== null,
    stage: stage ?? getRemainingStage(token, quantity.unit, annotations) ?? defaultStage,
    isStageStated: stage !== undefined,
  };
}

/** In "How much work does the force do?", the force is a given and is not asked for. */
function removeReferences(names: Token[], givens: Given[]): Token[] {
  const givenConcepts = REFERENCED_CONCEPTS.filter((id) =>
    givens.some(({ concepts }) => concepts.includes(id)),
  );
  const askedNames = names.filter((name) => !hasTag(name, ...givenConcepts));
  return askedNames.length > 0 ? askedNames : names;
}

/** Returns null unless the text has one question, which asks for one quantity. */
function readTarget(annotations: Annotations, givens: Given[]): Situation['target'] | null {
  const { clauses, labels } = annotations;
  const isAsked = (token: Token, index: number, tokens: Token[]): boolean =>
    token.unit
      ? hasTag(tokens[index - 1], 'howMany')
      : getConcepts(token).length > 0 && !labels.some(([label]) => label === token);
  const questions = clauses
    .filter(({ isQuestion }) => isQuestion)
    .map(({ tokens }) => tokens.filter(isAsked));
  const [names, ...otherQuestions] = questions.map((question) =>
    removeReferences(question, givens),
  );
  const [unit = null, ...otherUnits] = clauses
    .flatMap(({ tokens }) => tokens)
    .flatMap((token) => (token.unit ? [token.unit] : []));
  if (!names?.length || otherQuestions.length > 0 || otherUnits.length > 0) return null;

  const [stage = null, conflictingStage] = getStages(names, annotations);
  if (conflictingStage || stage === 'change') return null;
  const lists = names.map((name) => (name.unit ? getConceptsOfUnit(name.unit) : getConcepts(name)));
  return {
    concepts: intersectConcepts(unit ? [...lists, getConceptsOfUnit(unit)] : lists),
    stage,
    unit,
  };
}

function getMeanings({ tags }: Token): Meaning[] {
  const isHarmless = tags.includes('neutral') || tags.includes('subject');
  return isHarmless ? [] : tags.filter((tag): tag is Meaning => !(tag in GRAMMAR_WORDS));
}

/** Gives the 10 of "from 10 to 20 m/s" its unit. */
function completeRanges(tokens: Token[]): void {
  for (const index of tokens.keys()) {
    const [first, second] = findRange(tokens, index) ?? [];
    if (first?.quantity?.unit.length === 0 && second?.quantity) {
      first.quantity = { ...first.quantity, unit: second.quantity.unit };
    }
  }
}

/** Lists the distinct substances. Beside another substance, water is the solvent. */
function listSubstances(tokens: Token[]): Substance[] {
  const substances = [
    ...new Map(
      tokens.flatMap(({ substance }) =>
        substance ? [[substance.formula, substance] as const] : [],
      ),
    ).values(),
  ];
  const isSolution =
    substances.length > 1 && tokens.some((token) => hasTag(token, 'solution', 'molarity'));
  return isSolution ? substances.filter(({ formula }) => formula !== 'H2O') : substances;
}

/** Reads what `text` gives and asks. Returns null when it has a word or a form that is not known. */
export function readSituation(text: string): Situation | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const tokens = resolveUnknownSubjects(tokenizeProblem(text));
  if (!tokens) return null;
  completeRanges(tokens);
  const clauses = splitClauses(tokens);
  if (hasSeveralActors(clauses)) return null;
  const annotations = {
    clauses,
    labels: clauses.flatMap(bindLabels),
    stages: clauses.flatMap(readStatedStages),
  };
  const givens = clauses.flatMap((clause) =>
    clause.tokens.flatMap((token) =>
      token.quantity ? [readGiven(token, token.quantity, clause, annotations)] : [],
    ),
  );
  if (!givens.every((given) => given !== null)) return null;
  const target = readTarget(annotations, givens);
  const [substance = null, ...otherSubstances] = listSubstances(tokens);
  if (!target || otherSubstances.length > 0 || givens.length > MAX_GIVEN_COUNT) return null;
  return {
    givens,
    target,
    constraints: clauses
      .flatMap((clause) => clause.tokens.map(getMeanings))
      .filter(({ length }) => length > 0),
    tags: new Set(tokens.flatMap(({ tags }) => tags)),
    substance,
  };
}
