import Fraction from 'fraction.js';
import { CHEMISTRY_LABELS, MOLAR_MASS_TEXT } from '../../locales/chemistry/molar-mass';
import {
  createDecimal,
  createEquation,
  createProduct,
  createRational,
  createSum,
} from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { sumValues } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import { FUNCTION_WORDS, Lexicon } from '../core/lexicon';
import type { MethodResult, Problem } from '../core/method';
import { createTableDiagram } from '../core/table-diagram';
import {
  createMeasurement,
  createMeasurementAnswer,
  formatMeasurementTex,
  type Measurement,
} from '../formulas/measurement';
import { formatQuantity } from '../units/quantity';
import { getUnit } from '../units/read-unit';
import { ATOMIC_MASSES } from './atomic-masses';
import { restoreLetterCase } from './letter-case';
import {
  extractSubstances,
  formatSubstance,
  formatSubstanceTex,
  type Substance,
} from './substance';

const DEFAULT_DECIMAL_PLACES = 2;
/** For a molar mass that enters a calculation: 2.02 for H2 would be 0.2% too large. */
const WORKING_DECIMAL_PLACES = 3;
const GRAMS_PER_MOLE = getUnit('g/mol');

const WORDS = new Lexicon({
  molarMass: 'molar (mass|weight), gram formula mass, masa molar, 摩尔质量, मोलर द्रव्यमान',
  relativeMass: `[relative ](molecular|formula) (mass|weight), (masa|peso) molecular, 相对分子质量, 分子量, 式量,
    (आणविक|आण्विक) (द्रव्यमान|भार), अणुभार`,
  neutral: `${FUNCTION_WORDS}, §, compound[s], each, g/mol, grams per mole, compuesto`,
});

function getAtomicMass(element: string): Fraction {
  return new Fraction(ATOMIC_MASSES.get(element) ?? NaN);
}

function addAtomCountStep(derivation: Derivation, substance: Substance): void {
  const { language } = derivation.learner;
  const rows = [...substance.atomCounts].map(([element, count]) => [
    element,
    String(count),
    getAtomicMass(element).toString(),
  ]);
  const headers = [
    CHEMISTRY_LABELS.element,
    CHEMISTRY_LABELS.atoms,
    CHEMISTRY_LABELS.atomicMass,
  ].map((label) => label[language]);
  derivation.addStep({
    markup: formatSubstanceTex(substance),
    text: MOLAR_MASS_TEXT.countAtoms,
    parameters: {
      substance: formatSubstance(substance),
      counts: rows.map(([element, count]) => `${count} ${element}`).join(', '),
    },
    diagram: createTableDiagram(headers, rows, { columnIndex: 1 }),
  });
}

/** Adds the steps that find the molar mass of `substance`. The returned value is the rounded one. */
export function addMolarMassSteps(
  derivation: Derivation,
  substance: Substance,
  decimalPlaces = WORKING_DECIMAL_PLACES,
): Measurement {
  addAtomCountStep(derivation, substance);
  const contributions = [...substance.atomCounts].map(([element, count]) => {
    const mass = createDecimal(getAtomicMass(element));
    const contribution = getAtomicMass(element).mul(count);
    if (count === 1) return contribution;
    const result = createDecimal(contribution);
    const claim = createEquation(createProduct([createRational(count), mass], 'cross'), result);
    derivation.addStep({
      claim,
      changedNodes: [result],
      text: MOLAR_MASS_TEXT.multiplyMass,
      parameters: { element, count, mass, result },
    });
    return contribution;
  });
  const total = sumValues(contributions);
  const totalNode = createDecimal(total);
  if (contributions.length > 1) {
    const claim = createEquation(
      createSum(contributions.map((mass) => createDecimal(mass))),
      totalNode,
    );
    derivation.addStep({
      claim,
      markup: formatTex(claim, [totalNode]),
      text: MOLAR_MASS_TEXT.addMasses,
      parameters: { total: totalNode },
    });
  }
  const result = createMeasurement('M', total, GRAMS_PER_MOLE, decimalPlaces);
  derivation.addStep({
    line: result.node,
    comparedLine: totalNode,
    relation: 'approximates',
    markup: `\\highlight{${formatMeasurementTex(result)}}`,
    text: MOLAR_MASS_TEXT.stateMolarMass,
    parameters: { substance: formatSubstance(substance), result: formatQuantity(result) },
  });
  return { ...result, value: total.round(decimalPlaces) };
}

export function solveMolarMass({ text, learner, decimalPlaces }: Problem): MethodResult | null {
  if (!/mass|weight|masa|peso|量|द्रव्यमान|भार/i.test(text)) return null;
  const { remainder, substances } = extractSubstances(
    text.replace(/\b[a-z][a-z\d()]*(?![\w/'])/g, (word) =>
      WORDS.readTags(word) ? word : restoreLetterCase(word),
    ),
  );
  const tags = WORDS.readTags(remainder);
  const [substance] = substances;
  if (!substance || substances.some(({ formula }) => formula !== substance.formula)) return null;
  if (!tags?.some((tag) => tag !== 'neutral')) return null;

  const derivation = new Derivation(learner);
  const result = addMolarMassSteps(derivation, substance, decimalPlaces ?? DEFAULT_DECIMAL_PLACES);
  const relativeMass = { ...result, symbol: 'M_r', unit: [] };
  return {
    derivation,
    topicIds: ['molar-mass'],
    answer: createMeasurementAnswer([tags.includes('molarMass') ? result : relativeMass]),
  };
}
