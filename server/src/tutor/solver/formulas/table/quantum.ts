import type { Situation } from '../reader/read-situation';
import { createEnergyLevels, createWave } from './diagrams';
import {
  isClassical,
  PARTICLE_MASS,
  type Formula,
  type FormulaValues,
  type Variable,
} from './formula';

/** The Rydberg energy hcR in electronvolts, to the three digits that textbooks use. */
const HYDROGEN_ENERGY = 13.6;

const QUANTUM_NUMBER: Variable = {
  concepts: ['quantumNumber'],
  impliedValues: [{ meaning: 'groundState', value: '1' }],
};
const LEVEL_ENERGY: Variable = { concepts: ['energy'], unit: 'eV' };
const QUANTUM = { topicId: 'quantum-physics', adaptableUnits: ['J'] } as const;
const PHOTON = {
  ...QUANTUM,
  name: 'photonEnergy',
  accepts: ['photon', 'light', 'vacuum', 'consume'],
} as const;
const PHOTOELECTRIC = {
  ...QUANTUM,
  name: 'photoelectricEffect',
  accepts: ['photoelectric', 'photon', 'light', 'electron', 'maximum', 'substance'],
} as const;

function hasWholeLevels({ getValue }: FormulaValues, ...letters: string[]): boolean {
  return letters.map(getValue).every((level) => Number.isInteger(level) && level > 0);
}

function getHydrogenEnergy(level: number): number {
  return -HYDROGEN_ENERGY / level ** 2;
}

const HYDROGEN_TRANSITION = {
  name: 'hydrogenTransition',
  topicId: 'quantum-physics',
  isSymmetric: true,
  requires: [['hydrogen']],
  accepts: ['transition', 'level', 'electron', 'photon', 'light'],
  isValid: (values: FormulaValues) => hasWholeLevels(values, 'n_1', 'n_2'),
  createDiagram: ({ getValue }: FormulaValues, { givens, tags }: Situation) => {
    const [first, second] = givens.filter(({ concepts }) => concepts.includes('quantumNumber'));
    const isRising = second ? first?.quantity.value.lt(second.quantity.value) : tags.has('heating');
    const levels = [getValue('n_2'), getValue('n_1')];
    return createEnergyLevels(isRising ? levels.toReversed() : levels, getHydrogenEnergy, 'eV');
  },
} as const;

// prettier-ignore
export const QUANTUM_FORMULAS: readonly Formula[] = [
  { ...PHOTON, equation: 'E = h f', requires: [['photon', 'planckConstant']], variables: { E: 'energy', h: 'planckConstant', f: 'frequency' } },
  { ...PHOTON, equation: 'E = (h c)/λ', requires: [['photon', 'planckConstant']], variables: { E: 'energy', h: 'planckConstant', c: 'lightSpeed', λ: 'wavelength' },
    createDiagram: ({ getLabel }) => createWave(getLabel('λ'), 'c') },
  { ...PHOTOELECTRIC, equation: 'K = E - φ', variables: { K: 'kineticEnergy', E: 'energy', φ: 'workFunction' } },
  { ...PHOTOELECTRIC, equation: 'K = h f - φ', variables: { K: 'kineticEnergy', h: 'planckConstant', f: 'frequency', φ: 'workFunction' } },
  { ...PHOTOELECTRIC, equation: 'K = (h c)/λ - φ', variables: { K: 'kineticEnergy', h: 'planckConstant', c: 'lightSpeed', λ: 'wavelength', φ: 'workFunction' } },
  { ...PHOTOELECTRIC, equation: 'φ = h f_0', variables: { φ: 'workFunction', h: 'planckConstant', f_0: 'thresholdFrequency' } },
  { name: 'deBroglie', topicId: 'quantum-physics', equation: 'λ = h/(m v)', variables: { λ: 'wavelength', h: 'planckConstant', m: PARTICLE_MASS, v: 'speed' },
    accepts: ['motion', 'electron'], isValid: isClassical, createDiagram: ({ getLabel }) => createWave(getLabel('λ'), getLabel('v')) },
  { name: 'deBroglie', topicId: 'quantum-physics', equation: 'λ = h/p', variables: { λ: 'wavelength', h: 'planckConstant', p: 'momentum' },
    accepts: ['motion', 'electron', 'proton', 'photon'] },
  { name: 'hydrogenLevel', topicId: 'quantum-physics', equation: `E = -${HYDROGEN_ENERGY}/n^2`, unknowns: ['E'],
    variables: { E: { ...LEVEL_ENERGY, isSigned: true }, n: QUANTUM_NUMBER }, requires: [['hydrogen']], accepts: ['level', 'electron'],
    appliesTo: ({ tags }) => !tags.has('requirement'),
    isValid: (values) => hasWholeLevels(values, 'n'), createDiagram: ({ getValue }) => createEnergyLevels([getValue('n')], getHydrogenEnergy, 'eV') },
  { ...HYDROGEN_TRANSITION, equation: `E = ${HYDROGEN_ENERGY}(1/n_1^2 - 1/n_2^2)`, unknowns: ['E'],
    requires: [['hydrogen'], ['photon', 'transition']], variables: { E: LEVEL_ENERGY, n_1: QUANTUM_NUMBER, n_2: 'quantumNumber' } },
  { ...HYDROGEN_TRANSITION, equation: 'λ = 1/(R (1/n_1^2 - 1/n_2^2))', unknowns: ['λ'],
    variables: { λ: 'wavelength', R: 'rydbergConstant', n_1: QUANTUM_NUMBER, n_2: 'quantumNumber' } },
  { name: 'particleInBox', topicId: 'quantum-physics', equation: 'E = (n^2 h^2)/(8 m L^2)', unknowns: ['E', 'L'],
    variables: { E: 'energy', n: QUANTUM_NUMBER, h: 'planckConstant', m: PARTICLE_MASS, L: { concepts: ['length'], needsLabel: false } },
    requires: [['well']], accepts: ['level', 'electron'], isValid: (values) => hasWholeLevels(values, 'n'),
    createDiagram: ({ getValue }) => createEnergyLevels([getValue('n')], (level) => level ** 2, 'E₁') },
];
