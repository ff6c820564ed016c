import type { Situation } from '../reader/read-situation';
import { createFreeBody } from './diagrams';
import { isClassical, PARTICLE_MASS, type Formula, type Variable } from './formula';

const INITIAL_SPEED: Variable = {
  concepts: ['speed'],
  stage: 'initial',
  impliedValues: [{ meaning: 'fromRest', value: '0' }],
};
const FINAL_SPEED: Variable = {
  concepts: ['speed'],
  stage: 'final',
  impliedValues: [{ meaning: 'toRest', value: '0' }],
};
const ACCELERATION: Variable = { concepts: ['acceleration', 'deceleration'] };
const HEIGHT: Variable = { concepts: ['height', 'distance'] };
const FALL_DISTANCE: Variable = { concepts: ['distance', 'height', 'depth'] };
const FORCE_OR_WEIGHT: Variable = { concepts: ['force', 'weight'] };

const ACCELERATED_MOTION = {
  topicId: 'motion',
  accepts: ['motion', 'speedUp', 'slowDown', 'increase', 'decrease', 'acceleration'],
  adaptableUnits: ['m', 's'],
} as const;

const FREE_FALL = {
  name: 'freeFall',
  topicId: 'motion',
  requires: [['drop']],
  accepts: ['fall', 'impact', 'fromRest', 'height', 'earth'],
  // A height is the distance fallen only when the object falls all the way.
  appliesTo: ({ tags }: Situation) =>
    !(tags.has('height') || tags.has('depth')) || tags.has('impact'),
} as const;

const FRICTION = {
  name: 'friction',
  topicId: 'forces',
  requires: [['friction', 'frictionCoefficient']],
  accepts: ['slide', 'motion', 'push', 'horizontal', 'surface', 'electrostatic'],
} as const;

function isOneInstant({ tags }: Situation): boolean {
  return !tags.has('after') && !tags.has('final');
}

// prettier-ignore
export const MECHANICS_FORMULAS: readonly Formula[] = [
  { name: 'speed', topicId: 'motion', equation: 'v = d/t', adaptableUnits: ['m', 's'],
    variables: { v: { concepts: ['speed', 'averageSpeed'] }, d: 'distance', t: 'time' }, accepts: ['motion', 'steady', 'wave'] },
  { ...ACCELERATED_MOTION, name: 'acceleration', equation: 'a = (v - v_0)/t',
    variables: { a: ACCELERATION, v: FINAL_SPEED, v_0: INITIAL_SPEED, t: 'time' } },
  { ...ACCELERATED_MOTION, name: 'constantAcceleration', equation: 'd = v_0 t + (a t^2)/2', unknowns: ['d', 'a', 'v_0'],
    variables: { d: 'distance', v_0: INITIAL_SPEED, a: ACCELERATION, t: 'time' },
    // A braking object stops; it does not reverse.
    isValid: ({ getValue }) => getValue('v_0') + getValue('a') * getValue('t') >= 0 },
  { ...ACCELERATED_MOTION, name: 'accelerationFromRest', equation: 'd = (a t^2)/2', requires: [['fromRest']], isSpecialCase: true,
    variables: { d: 'distance', a: 'acceleration', t: 'time' }, accepts: ['motion', 'speedUp'] },
  { ...ACCELERATED_MOTION, name: 'constantAcceleration', equation: 'v^2 = v_0^2 + 2 a d',
    variables: { v: FINAL_SPEED, v_0: INITIAL_SPEED, a: ACCELERATION, d: 'distance' } },
  { ...ACCELERATED_MOTION, name: 'constantAcceleration', equation: 'd = ((v_0 + v) t)/2',
    variables: { d: 'distance', v_0: INITIAL_SPEED, v: FINAL_SPEED, t: 'time' } },
  { ...FREE_FALL, equation: 'v = g t', variables: { v: { concepts: ['speed'], stage: 'final' }, g: 'gravity', t: 'time' } },
  { ...FREE_FALL, equation: 'h = (g t^2)/2', variables: { h: FALL_DISTANCE, g: 'gravity', t: 'time' } },
  { ...FREE_FALL, equation: 'v^2 = 2 g h', variables: { v: { concepts: ['speed'], stage: 'final' }, g: 'gravity', h: FALL_DISTANCE } },

  { name: 'secondLaw', topicId: 'forces', equation: 'F = m a',
    variables: { F: 'force', m: 'mass', a: { concepts: ['acceleration', 'deceleration'], isSigned: false } },
    accepts: ['motion', 'speedUp', 'slowDown', 'push', 'launch', 'fromRest', 'horizontal', 'surface', 'frictionless'],
    createDiagram: ({ getLabel }) => createFreeBody(getLabel('m'), [[0, getLabel('F')]]) },
  { name: 'weight', topicId: 'forces', equation: 'W = m g', variables: { W: 'weight', m: 'mass', g: 'gravity' }, accepts: ['earth', 'push'],
    createDiagram: ({ getLabel }) => createFreeBody(getLabel('m'), [[270, getLabel('W')]], false) },
  { ...FRICTION, equation: 'f = μ N', variables: { f: 'friction', μ: 'frictionCoefficient', N: { concepts: ['normalForce', 'weight'] } },
    createDiagram: ({ getLabel, getValue }) => createFreeBody('', [[90, getLabel('N')], [180, getLabel('f'), getValue('μ')]]) },
  { ...FRICTION, equation: 'f = μ m g', variables: { f: 'friction', μ: 'frictionCoefficient', m: 'mass', g: 'gravity' },
    createDiagram: ({ getLabel, getValue }) => createFreeBody(getLabel('m'), [[90, 'N = mg'], [270, 'mg'], [180, getLabel('f'), getValue('μ')]]) },

  { name: 'work', topicId: 'work-and-energy', equation: 'W = F d', variables: { W: 'work', F: 'force', d: 'distance' },
    requires: [['work']], accepts: ['motion', 'push', 'slide', 'horizontal', 'surface', 'circuit'] },
  { name: 'work', topicId: 'work-and-energy', equation: 'W = F h', variables: { W: 'work', F: FORCE_OR_WEIGHT, h: HEIGHT },
    requires: [['work'], ['lift']], accepts: ['steady', 'circuit'] },
  { name: 'liftingWork', topicId: 'work-and-energy', equation: 'W = m g h', variables: { W: 'work', m: 'mass', g: 'gravity', h: HEIGHT },
    requires: [['work'], ['lift']], accepts: ['steady', 'circuit'] },
  { name: 'kineticEnergy', topicId: 'work-and-energy', equation: 'K = (m v^2)/2',
    variables: { K: 'kineticEnergy', m: PARTICLE_MASS, v: 'speed' }, accepts: ['motion', 'steady', 'electron', 'launch'], appliesTo: isOneInstant, isValid: isClassical },
  { name: 'potentialEnergy', topicId: 'work-and-energy', equation: 'U = m g h',
    variables: { U: 'potentialEnergy', m: 'mass', g: 'gravity', h: HEIGHT }, accepts: ['lift', 'support', 'earth'] },
  { name: 'power', topicId: 'work-and-energy', equation: 'P = W/t',
    variables: { P: 'power', W: { concepts: ['work', 'energy'] }, t: 'time' }, accepts: ['consume', 'operate'] },
  { name: 'power', topicId: 'work-and-energy', equation: 'E = P t', unknowns: ['E'], isSpecialCase: true,
    variables: { E: { concepts: ['energy'], unit: 'kWh' }, P: { concepts: ['power'], unit: 'kW' }, t: { concepts: ['time'], unit: 'h' } },
    accepts: ['consume', 'operate'],
    appliesTo: ({ givens }) => givens.every(({ quantity }) => ['kW', 'h'].includes(quantity.unit[0]?.namedUnit.symbol ?? '')) },
  { name: 'power', topicId: 'work-and-energy', equation: 'P = F v', variables: { P: 'power', F: 'force', v: 'speed' },
    accepts: ['motion', 'steady', 'push', 'consume'] },
  { name: 'momentum', topicId: 'momentum', equation: 'p = m v', variables: { p: 'momentum', m: PARTICLE_MASS, v: 'speed' },
    accepts: ['motion', 'steady', 'electron', 'launch'], appliesTo: isOneInstant, isValid: isClassical },

  { name: 'density', topicId: 'density-and-pressure', equation: 'ρ = m/V', adaptableUnits: ['kg', 'm^3'],
    variables: { ρ: 'density', m: 'mass', V: 'volume' }, accepts: ['container', 'liquid', 'substance', 'gas', 'gasName'] },
  { name: 'pressure', topicId: 'density-and-pressure', equation: 'P = F/A', variables: { P: 'pressure', F: FORCE_OR_WEIGHT, A: 'area' },
    requires: [['pressure']], accepts: ['push', 'support', 'surface', 'horizontal'] },
  { name: 'fluidPressure', topicId: 'density-and-pressure', equation: 'P = ρ g h', accepts: ['liquid', 'water'],
    variables: { P: 'pressure', ρ: { concepts: ['density'], impliedValues: [{ meaning: 'water', value: '1000' }] }, g: 'gravity', h: 'depth' } },

  { name: 'moment', topicId: 'moments-and-beams', equation: 'M = F d', adaptableUnits: ['N'],
    variables: { M: 'moment', F: 'force', d: 'distance' }, accepts: ['push', 'lever'] },
  { name: 'stress', topicId: 'stress-and-strain', equation: 'σ = F/A', variables: { σ: 'stress', F: FORCE_OR_WEIGHT, A: 'area' }, accepts: ['push', 'load'] },
  { name: 'strain', topicId: 'stress-and-strain', equation: 'ε = x/L', adaptableUnits: ['m'],
    variables: { ε: 'strain', x: { concepts: ['extension'], symbol: 'ΔL' }, L: { concepts: ['length'], needsLabel: false } }, accepts: ['load'] },
  { name: 'elasticModulus', topicId: 'stress-and-strain', equation: 'E = σ/ε', adaptableUnits: ['Pa'],
    variables: { E: 'elasticModulus', σ: 'stress', ε: 'strain' }, accepts: ['load'] },
];
