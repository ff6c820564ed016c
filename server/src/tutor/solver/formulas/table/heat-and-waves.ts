import { createWave } from './diagrams';
import { createStaged, type Formula, type FormulaValues, type Variable } from './formula';
import type { Situation } from '../reader/read-situation';

/** Water at 15 °C, from OpenStax College Physics, "Temperature Change and Heat Capacity". */
const WATER_SPECIFIC_HEAT = 4186;
const WATER_BOILING_POINT = 100;
const LIQUID_WATER_TOLERANCE = 50;

const SPECIFIC_HEAT: Variable = {
  concepts: ['specificHeat'],
  impliedValues: [{ meaning: 'water', value: String(WATER_SPECIFIC_HEAT) }],
};
const TEMPERATURES = {
  T_1: createStaged('temperature', 'initial', '°C'),
  T_2: createStaged('temperature', 'final', '°C'),
};
const HEAT = {
  name: 'specificHeat',
  topicId: 'heat',
  adaptableUnits: ['J', 'kg'],
  appliesTo: ({ tags }: Situation) => !tags.has('immersion'),
} as const;

/** Water that would freeze or boil takes latent heat too. */
function keepsPhase({ getValue }: FormulaValues, ...letters: string[]): boolean {
  const isWater = Math.abs(getValue('c') - WATER_SPECIFIC_HEAT) < LIQUID_WATER_TOLERANCE;
  return (
    !isWater || letters.map(getValue).every((value) => value >= 0 && value <= WATER_BOILING_POINT)
  );
}

function isLight({ tags }: Situation): boolean {
  return tags.has('light') || tags.has('photon') || tags.has('lightSpeed');
}

// prettier-ignore
export const HEAT_AND_WAVE_FORMULAS: readonly Formula[] = [
  { ...HEAT, equation: 'Q = m c T', variables: { Q: 'heat', m: 'mass', c: SPECIFIC_HEAT, T: { concepts: ['temperatureChange'], symbol: 'ΔT' } },
    accepts: ['heating', 'cooling', 'increase', 'decrease', 'temperature', 'substance', 'liquid'], isValid: (values) => keepsPhase(values, 'T') },
  { ...HEAT, equation: 'Q = m c (T_2 - T_1)', variables: { Q: 'heat', m: 'mass', c: SPECIFIC_HEAT, ...TEMPERATURES },
    accepts: ['heating', 'increase', 'substance', 'liquid'], isValid: (values) => keepsPhase(values, 'T_1', 'T_2') },
  { ...HEAT, equation: 'Q = m c (T_1 - T_2)', variables: { Q: 'heat', m: 'mass', c: SPECIFIC_HEAT, ...TEMPERATURES },
    requires: [['cooling']], accepts: ['decrease', 'substance', 'liquid'], isValid: (values) => keepsPhase(values, 'T_1', 'T_2') },
  { name: 'latentHeat', topicId: 'heat', equation: 'Q = m L', adaptableUnits: ['J', 'kg'],
    variables: { Q: 'heat', m: 'mass', L: 'latentHeat' }, accepts: ['phaseChange', 'substance'] },

  { name: 'waveSpeed', topicId: 'waves', equation: 'v = f λ', variables: { v: 'speed', f: 'frequency', λ: 'wavelength' },
    accepts: ['wave', 'light', 'motion', 'water', 'gasName'], createDiagram: ({ getLabel }) => createWave(getLabel('λ'), getLabel('v')) },
  { name: 'waveSpeed', topicId: 'waves', equation: 'c = f λ', variables: { c: 'lightSpeed', f: 'frequency', λ: 'wavelength' },
    accepts: ['light', 'photon', 'vacuum', 'wave'], appliesTo: isLight, createDiagram: ({ getLabel }) => createWave(getLabel('λ'), 'c') },
  { name: 'period', topicId: 'waves', equation: 'T = 1/f', variables: { T: 'period', f: 'frequency' }, accepts: ['wave', 'light', 'oscillator'],
    createDiagram: ({ getLabel }) => createWave(getLabel('T')) },
  { name: 'thinLens', topicId: 'optics', equation: '1/f = 1/u + 1/v', adaptableUnits: ['m'],
    variables: { f: 'focalLength', u: { concepts: ['objectDistance', 'distance'], symbol: 'dₒ' }, v: { concepts: ['imageDistance'], symbol: 'dᵢ' } },
    accepts: ['lens', 'support'] },
];
