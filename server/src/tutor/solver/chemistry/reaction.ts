import Fraction from 'fraction.js';
import { getLcm, isZero } from '../../math/rational';
import { computeReducedForm } from '../matrices/row-reduction';
import { formatSubstance, formatSubstanceTex, readFormulaAt, type Substance } from './substance';

const MAX_SPECIES_COUNT = 8;
const COEFFICIENT = /^(?:[1-9]\d? ?)?/;
const OPERATOR = /^ ?(\+|->|[→⟶⇌↔=]) ?/;

export interface Species {
  substance: Substance;
  side: 'left' | 'right';
  writtenCoefficient: number;
}

export interface ReactionMatch {
  species: Species[];
  /** The text without the reaction. */
  remainder: string;
}

function readSpeciesAt(text: string, start: number): { species: Species[]; end: number } | null {
  const species: Species[] = [];
  let side: Species['side'] = 'left';
  for (let index = start; species.length < MAX_SPECIES_COUNT;) {
    const [coefficient = ''] = COEFFICIENT.exec(text.slice(index)) ?? [];
    const match = readFormulaAt(text, index + coefficient.length);
    if (!match) return null;
    species.push({
      substance: match.substance,
      side,
      writtenCoefficient: Number(coefficient || 1),
    });
    const operator = OPERATOR.exec(text.slice(match.end));
    if (!operator) return side === 'right' ? { species, end: match.end } : null;
    if (operator[1] !== '+' && side === 'right') return null;
    if (operator[1] !== '+') side = 'right';
    index = match.end + operator[0].length;
  }
  return null;
}

export function extractReaction(text: string): ReactionMatch | null {
  if (!/->|[→⟶⇌↔=]/.test(text)) return null;
  for (const { index } of text.matchAll(/(?<![\w.])[\dA-Z([]/g)) {
    const match = readSpeciesAt(text, index);
    if (match)
      return {
        species: match.species,
        remainder: `${text.slice(0, index)}; ${text.slice(match.end)}`,
      };
  }
  return null;
}

export function listElements(species: Species[]): string[] {
  return [...new Set(species.flatMap(({ substance }) => [...substance.atomCounts.keys()]))];
}

export function getAtomCount({ substance }: Species, element: string): number {
  return substance.atomCounts.get(element) ?? 0;
}

/** Returns the smallest whole coefficients, or null unless exactly one ratio balances the atoms. */
export function findCoefficients(species: Species[]): Fraction[] | null {
  const rows = listElements(species).map((element) =>
    species.map(
      (item) => new Fraction(getAtomCount(item, element) * (item.side === 'left' ? 1 : -1)),
    ),
  );
  const pivotRows = computeReducedForm(rows).filter((row) => !row.every(isZero));
  if (pivotRows.length !== species.length - 1) return null;
  const ratios = [...pivotRows.map((row) => row.at(-1)?.neg() ?? new Fraction(0)), new Fraction(1)];
  if (ratios.some((ratio) => ratio.lte(0))) return null;
  const multiplier = ratios.reduce((multiple, { d }) => getLcm(multiple, d), 1n);
  return ratios.map((ratio) => ratio.mul(multiplier));
}

function joinSpecies(species: Species[], terms: string[], arrow: string): string {
  return (['left', 'right'] as const)
    .map((side) => terms.filter((_term, index) => species[index]?.side === side).join(' + '))
    .join(` ${arrow} `);
}

/** `prefixes` holds the TeX before each formula. */
export function formatReactionTex(species: Species[], prefixes: string[]): string {
  const terms = species.map(
    ({ substance }, index) =>
      (prefixes[index] ? `${prefixes[index]}\\,` : '') + formatSubstanceTex(substance),
  );
  return joinSpecies(species, terms, '\\rightarrow');
}

export function formatReaction(species: Species[], coefficients: Fraction[]): string {
  const terms = species.map(
    ({ substance }, index) =>
      (coefficients[index]?.equals(1) ? '' : `${coefficients[index]?.toString()}`) +
      formatSubstance(substance),
  );
  return joinSpecies(species, terms, '→');
}
