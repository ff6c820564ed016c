import { createSeriesCircuit } from './diagrams';
import { createStaged, type Formula, type Variable } from './formula';

const CHARGE_MAGNITUDE: Variable = { concepts: ['charge'] };
const ELECTRIC_POWER = {
  name: 'electricPower',
  topicId: 'ohms-law',
  accepts: ['circuit', 'consume', 'operate'],
} as const;

// prettier-ignore
export const ELECTRICITY_FORMULAS: readonly Formula[] = [
  { name: 'coulombsLaw', topicId: 'electrostatics', equation: 'F = (k |q_1 q_2|)/r^2', unknowns: ['F', 'r'], isSymmetric: true,
    variables: { F: 'force', k: 'coulombConstant', q_1: CHARGE_MAGNITUDE, q_2: CHARGE_MAGNITUDE, r: 'distance' },
    accepts: ['electrostatic', 'vacuum', 'push'] },
  { name: 'ohmsLaw', topicId: 'ohms-law', equation: 'V = I R', variables: { V: 'voltage', I: 'current', R: 'resistance' }, accepts: ['circuit', 'operate'],
    createDiagram: ({ getLabel }) => createSeriesCircuit(getLabel('V'), getLabel('I'), [['resistor', getLabel('R')]]) },
  { ...ELECTRIC_POWER, equation: 'P = V I', variables: { P: 'power', V: 'voltage', I: 'current' },
    createDiagram: ({ getLabel }) => createSeriesCircuit(getLabel('V'), getLabel('I'), [['lamp', getLabel('P')]]) },
  { ...ELECTRIC_POWER, equation: 'P = I^2 R', variables: { P: 'power', I: 'current', R: 'resistance' },
    createDiagram: ({ getLabel }) => createSeriesCircuit('', getLabel('I'), [['resistor', getLabel('R')]]) },
  { ...ELECTRIC_POWER, equation: 'P = V^2/R', variables: { P: 'power', V: 'voltage', R: 'resistance' },
    createDiagram: ({ getLabel }) => createSeriesCircuit(getLabel('V'), '', [['resistor', getLabel('R')]]) },
  { name: 'current', topicId: 'ohms-law', equation: 'I = Q/t', variables: { I: 'current', Q: { concepts: ['charge'], isSigned: false }, t: 'time' }, accepts: ['circuit'] },
  { name: 'voltageDivider', topicId: 'circuit-analysis', equation: 'U = (V R_2)/(R_1 + R_2)', adaptableUnits: ['Ω'],
    variables: { U: { concepts: ['outputVoltage'], symbol: 'Vₒᵤₜ' }, V: { concepts: ['voltage'], symbol: 'Vᵢₙ' },
      R_1: createStaged('resistance', 'initial'), R_2: createStaged('resistance', 'final') },
    accepts: ['divider', 'circuit', 'series'],
    appliesTo: ({ givens }) => givens.every(({ concepts, isStageStated }) => isStageStated || !concepts.includes('resistance')),
    createDiagram: ({ getLabel }) => createSeriesCircuit(getLabel('V'), '', [['resistor', getLabel('R_1')], ['resistor', getLabel('R_2')]]) },
  { name: 'timeConstant', topicId: 'circuit-analysis', equation: 'τ = R C', variables: { τ: 'timeConstant', R: 'resistance', C: 'capacitance' },
    accepts: ['circuit', 'capacitor', 'series'],
    createDiagram: ({ getLabel }) => createSeriesCircuit('', '', [['resistor', getLabel('R')], ['capacitor', getLabel('C')]]) },
];
