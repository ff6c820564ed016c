import Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { BALANCE_TEXT } from '../../locales/chemistry/reactions';
import { CHEMISTRY_LABELS } from '../../locales/chemistry/molar-mass';
import { createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { Derivation, type NoteStep } from '../core/derivation';
import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { MethodResult, Problem } from '../core/method';
import { stackLines } from '../core/stack-lines';
import { createTableDiagram } from '../core/table-diagram';
import {
  extractReaction,
  findCoefficients,
  formatReaction,
  formatReactionTex,
  getAtomCount,
  listElements,
  type Species,
} from './reaction';
import { formatSubstance } from './substance';

const LETTERS = 'abcdefgh';
/** In choosing the most complex species, one more element outweighs this many atoms. */
const ELEMENT_WEIGHT = 100;

const WORDS = new Lexicon({
  balance: `balanc(e|ed|ing), balancea[r], balancee, ajusta[r], equilibra[r], 配平, संतुलित`,
  neutral: `${FUNCTION_WORDS}, chemical, equation[s], reaction, coefficients, each, ecuación, reacción, química, 化学, 方程式, 反应, रासायनिक, समीकरण, अभिक्रिया`,
});

/** A species without a coefficient yet counts once. */
type Coefficients = readonly (Fraction | null)[];

function countSide(
  species: Species[],
  coefficients: Coefficients,
  element: string,
  side: Species['side'],
): Fraction {
  return species.reduce(
    (total, item, index) =>
      item.side === side
        ? total.add((coefficients[index] ?? new Fraction(1)).mul(getAtomCount(item, element)))
        : total,
    new Fraction(0),
  );
}

function isBalanced(
  species: Species[],
  coefficients: Coefficients,
  elements = listElements(species),
): boolean {
  return elements.every((element) =>
    countSide(species, coefficients, element, 'left').equals(
      countSide(species, coefficients, element, 'right'),
    ),
  );
}

function formatBoard(
  species: Species[],
  coefficients: Coefficients,
  changedIndexes: number[] = [],
): string {
  const prefixes = coefficients.map((coefficient, index) => {
    const tex = formatTex(createRational(coefficient ?? 1));
    if (changedIndexes.includes(index)) return `\\highlight{${tex}}`;
    return tex === '1' ? '' : tex;
  });
  return formatReactionTex(species, prefixes);
}

/** Writes the balancing of one reaction into a derivation. */
class Balancer {
  private readonly elements: string[];
  private coefficients: Coefficients;

  constructor(
    private readonly derivation: Derivation,
    private readonly species: Species[],
    private readonly solution: Fraction[],
  ) {
    this.elements = listElements(species);
    this.coefficients = species.map(() => null);
  }

  addSteps(): void {
    this.addStep({ text: BALANCE_TEXT.countAtoms });
    if (!isBalanced(this.species, this.coefficients)) this.addCoefficientSteps();
    this.coefficients = this.solution;
    this.addStep({ text: BALANCE_TEXT.checkAtoms, claim: isBalanced(this.species, this.solution) });
  }

  private addCoefficientSteps(): void {
    const sizes = this.species.map(({ substance: { atomCounts } }) =>
      [...atomCounts.values()].reduce((size, count) => size + count + ELEMENT_WEIGHT, 0),
    );
    const anchorIndex = sizes.indexOf(Math.max(...sizes));
    const scale = this.solution[anchorIndex] ?? new Fraction(1);
    const ratios = this.solution.map((coefficient) => coefficient.div(scale));
    this.setCoefficient(anchorIndex, ratios, { text: BALANCE_TEXT.startWithLargest });

    for (let element = this.findNextElement(); element; element = this.findNextElement()) {
      const [index = 0] = this.findOpenIndexes(element);
      this.setCoefficient(index, ratios, { text: BALANCE_TEXT.balanceElement }, element);
    }
    if (this.coefficients.includes(null)) this.addAlgebraSteps(ratios);
    if (scale.equals(1)) return;
    this.coefficients = this.solution;
    this.addStep(
      {
        text: BALANCE_TEXT.clearFractions,
        parameters: { scale },
        claim: isBalanced(this.species, this.solution),
      },
      [...this.species.keys()],
    );
  }

  private findOpenIndexes(element: string): number[] {
    return this.species.flatMap((item, index) =>
      !this.coefficients[index] && getAtomCount(item, element) > 0 ? [index] : [],
    );
  }

  private findNextElement(): string | undefined {
    return this.elements.find((element) => this.findOpenIndexes(element).length === 1);
  }

  private setCoefficient(
    index: number,
    ratios: Fraction[],
    { text }: NoteStep,
    element?: string,
  ): void {
    const [item, coefficient] = [this.species[index], ratios[index]];
    if (!item || !coefficient) throw new Error(`The reaction has no species at index ${index}`);
    this.coefficients = this.coefficients.with(index, coefficient);
    const count = countSide(this.species, this.coefficients, element ?? '', 'left');
    const parameters = {
      substance: formatSubstance(item.substance),
      coefficient,
      element: element ?? '',
      count,
    };
    const claim = element ? isBalanced(this.species, this.coefficients, [element]) : undefined;
    this.addStep({ text, parameters, claim }, [index], element);
  }

  /** Every element now occurs in two or more open species, so they are found together. */
  private addAlgebraSteps(ratios: Fraction[]): void {
    const openIndexes = [...this.species.keys()].filter((index) => !this.coefficients[index]);
    const getLetter = (index: number): string => LETTERS.charAt(openIndexes.indexOf(index));
    const formatSide = (element: string, side: Species['side']): string =>
      this.species
        .flatMap((item, index) => {
          const count = getAtomCount(item, element);
          if (item.side !== side || count === 0) return [];
          const known = this.coefficients[index];
          return known
            ? formatTex(createRational(known.mul(count)))
            : `${count === 1 ? '' : count}${getLetter(index)}`;
        })
        .join(' + ');
    const prefixes = this.coefficients.map((known, index) =>
      known ? formatTex(createRational(known)) : `\\highlight{${getLetter(index)}}`,
    );
    const equations = this.elements
      .filter((element) => this.findOpenIndexes(element).length > 0)
      .map(
        (element) =>
          `\\text{${element}:}\\ ${formatSide(element, 'left')} = ${formatSide(element, 'right')}`,
      );
    this.derivation.addStep({
      markup: formatReactionTex(this.species, prefixes),
      text: BALANCE_TEXT.nameCoefficients,
    });
    this.derivation.addStep({ markup: stackLines(equations), text: BALANCE_TEXT.writeEquations });
    this.coefficients = ratios;
    const values = openIndexes
      .map((index) => `${getLetter(index)} = ${ratios[index]?.toFraction()}`)
      .join(', ');
    this.addStep(
      {
        text: BALANCE_TEXT.solveEquations,
        parameters: { values },
        claim: isBalanced(this.species, ratios),
      },
      openIndexes,
    );
  }

  private addStep(step: NoteStep, changedIndexes: number[] = [], element?: string): void {
    this.derivation.addStep({
      ...step,
      markup: formatBoard(this.species, this.coefficients, changedIndexes),
      diagram: this.createAtomTable(element),
    });
  }

  private createAtomTable(highlightedElement?: string): Diagram | undefined {
    const { language } = this.derivation.learner;
    return createTableDiagram(
      [CHEMISTRY_LABELS.element, CHEMISTRY_LABELS.left, CHEMISTRY_LABELS.right].map(
        (label) => label[language],
      ),
      this.elements.map((element) => [
        element,
        ...(['left', 'right'] as const).map((side) =>
          countSide(this.species, this.coefficients, element, side).toFraction(),
        ),
      ]),
      { rowIndex: highlightedElement ? this.elements.indexOf(highlightedElement) : null },
    );
  }
}

/** Returns balanced coefficients: the written ones when they balance, else the smallest ones. */
export function addBalanceSteps(derivation: Derivation, species: Species[]): Fraction[] | null {
  const written = species.map(({ writtenCoefficient }) => new Fraction(writtenCoefficient));
  const claim = isBalanced(species, written);
  if (claim) {
    derivation.addStep({
      markup: formatBoard(species, written),
      text: BALANCE_TEXT.checkAtoms,
      claim,
    });
    return written;
  }
  const solution = findCoefficients(species);
  if (solution) new Balancer(derivation, species, solution).addSteps();
  return solution;
}

export function solveBalancing({ text, learner }: Problem): MethodResult | null {
  const reaction = extractReaction(text);
  const tags = reaction && WORDS.readTags(reaction.remainder);
  // With "=" and no instruction, "C + O = CO" may be algebra.
  if (!tags || (text.includes('=') && !tags.includes('balance'))) return null;
  const { species } = reaction;
  const solution = findCoefficients(species);
  if (!solution) return null;

  const derivation = new Derivation(learner);
  new Balancer(derivation, species, solution).addSteps();
  return {
    derivation,
    topicIds: ['balancing-equations'],
    problemMarkup: formatBoard(
      species,
      species.map(({ writtenCoefficient }) => new Fraction(writtenCoefficient)),
    ),
    answer: {
      values: solution.map(String),
      text: formatReaction(species, solution),
      markup: formatBoard(species, solution),
    },
  };
}
