import type { Situation } from '../reader/read-situation';
import { createStaged, type Formula, type FormulaValues, type Variable } from './formula';

const STRONG_ACIDS = ['HCl', 'HBr', 'HI', 'HNO3', 'HClO4'];
const STRONG_BASES = ['NaOH', 'KOH', 'LiOH'];
/** Below this molarity the ions of water itself change the pH. */
const MIN_STRONG_MOLARITY = 1e-6;

const GRAMS: Variable = { concepts: ['mass'], unit: 'g' };
const LITERS: Variable = { concepts: ['volume'], unit: 'L' };
const PH: Variable = { concepts: ['pH'], symbol: 'pH' };
const POH: Variable = { concepts: ['pOH'], symbol: 'pOH' };
const HYDROXIDE: Variable = { concepts: ['hydroxideIons'], symbol: '[OH⁻]' };
const VOLUMES = {
  V_1: createStaged('volume', 'initial', 'L'),
  V_2: createStaged('volume', 'final', 'L'),
};
const PRESSURES = {
  P_1: createStaged('pressure', 'initial'),
  P_2: createStaged('pressure', 'final'),
};
const TEMPERATURES = {
  T_1: createStaged('temperature', 'initial'),
  T_2: createStaged('temperature', 'final'),
};

const GAS_CONTEXTS = ['gas', 'gasName', 'substance', 'container', 'increase', 'decrease'] as const;
const ACIDITY = { topicId: 'acids-and-bases', accepts: ['solution'] } as const;

function isNotWater({ substance }: Situation): boolean {
  return substance?.formula !== 'H2O';
}

/** A story about the volume and temperature of something else is not about a gas. */
function isGas(situation: Situation): boolean {
  const { tags, givens } = situation;
  const isDescribed =
    tags.has('gas') ||
    tags.has('pressure') ||
    tags.has('fixedPressure') ||
    givens.every(({ isStageStated, isLabelled }) => isStageStated && isLabelled);
  const hasPressure = givens.some(({ concepts }) => concepts.includes('pressure'));
  return isNotWater(situation) && (isDescribed || hasPressure);
}

/** A volume of water, given or asked for, is the difference of the two volumes of a dilution. */
function hasNoAddedVolume({ tags, target, givens }: Situation): boolean {
  const hasFinalVolume = givens.some(
    ({ concepts, stage, isStageStated }) =>
      concepts.includes('volume') && stage === 'final' && isStageStated,
  );
  return !tags.has('water') || (hasFinalVolume && !target.concepts.includes('volume'));
}

function isConcentrated({ getValue }: FormulaValues): boolean {
  return getValue('c') >= MIN_STRONG_MOLARITY;
}

const GAS_LAW = { topicId: 'gas-laws', adaptableUnits: ['Pa', 'L'], appliesTo: isGas } as const;

// prettier-ignore
export const CHEMISTRY_FORMULAS: readonly Formula[] = [
  { name: 'moles', topicId: 'moles', equation: 'n = m/M', variables: { n: 'amount', m: GRAMS, M: 'molarMass' }, accepts: ['substance', 'gas'] },
  { name: 'particleCount', topicId: 'moles', equation: 'N = n A',
    variables: { N: 'particleCount', n: 'amount', A: { concepts: ['avogadroConstant'], symbol: 'N_A' } }, accepts: ['substance'] },
  { name: 'molarity', topicId: 'molarity', equation: 'c = n/V', variables: { c: 'molarity', n: 'amount', V: LITERS },
    accepts: ['solution', 'preparation', 'substance', 'water'] },
  { name: 'molarity', topicId: 'molarity', equation: 'c = m/(M V)', variables: { c: 'molarity', m: GRAMS, M: 'molarMass', V: LITERS },
    accepts: ['solution', 'preparation', 'substance', 'water'], appliesTo: isNotWater },
  { name: 'dilution', topicId: 'molarity', equation: 'c_1 V_1 = c_2 V_2', adaptableUnits: ['M', 'L'],
    variables: { c_1: createStaged('molarity', 'initial'), c_2: createStaged('molarity', 'final'), ...VOLUMES },
    accepts: ['solution', 'dilution', 'preparation', 'substance'],
    appliesTo: hasNoAddedVolume,
    isValid: ({ getValue }) => getValue('c_1') >= getValue('c_2') },

  { ...GAS_LAW, name: 'boylesLaw', equation: 'P_1 V_1 = P_2 V_2', variables: { ...PRESSURES, ...VOLUMES },
    accepts: [...GAS_CONTEXTS, 'compression', 'fixedTemperature'] },
  { ...GAS_LAW, name: 'charlesLaw', equation: 'V_1/T_1 = V_2/T_2', variables: { ...VOLUMES, ...TEMPERATURES },
    accepts: [...GAS_CONTEXTS, 'heating', 'cooling', 'compression', 'fixedPressure'] },
  { ...GAS_LAW, name: 'pressureLaw', equation: 'P_1/T_1 = P_2/T_2', variables: { ...PRESSURES, ...TEMPERATURES },
    accepts: [...GAS_CONTEXTS, 'heating', 'cooling', 'fixedVolume'] },
  { ...GAS_LAW, name: 'combinedGasLaw', equation: '(P_1 V_1)/T_1 = (P_2 V_2)/T_2', variables: { ...PRESSURES, ...VOLUMES, ...TEMPERATURES },
    accepts: [...GAS_CONTEXTS, 'heating', 'cooling', 'compression'] },
  { ...GAS_LAW, name: 'idealGasLaw', equation: 'P V = n R T', adaptableUnits: ['Pa', 'm^3'], customaryUnits: ['atm', 'L'],
    variables: { P: 'pressure', V: 'volume', n: 'amount', R: 'gasConstant', T: 'temperature' }, accepts: ['gas', 'gasName', 'substance', 'container'] },

  { ...ACIDITY, name: 'pH', equation: 'p = -log(c)', variables: { p: PH, c: { concepts: ['hydrogenIons'], symbol: '[H⁺]' } } },
  { ...ACIDITY, name: 'pOH', equation: 'p = -log(c)', variables: { p: POH, c: HYDROXIDE } },
  { ...ACIDITY, name: 'waterEquilibrium', equation: 'p + q = 14', variables: { p: PH, q: POH } },
  { ...ACIDITY, name: 'waterEquilibrium', equation: 'p = 14 + log(c)', variables: { p: PH, c: HYDROXIDE } },
  { ...ACIDITY, name: 'strongAcid', equation: 'p = -log(c)', variables: { p: PH, c: 'molarity' }, accepts: ['solution', 'substance'],
    appliesTo: ({ substance }) => STRONG_ACIDS.includes(substance?.formula ?? ''), isValid: isConcentrated },
  { ...ACIDITY, name: 'strongBase', equation: 'p = 14 + log(c)', variables: { p: PH, c: 'molarity' }, accepts: ['solution', 'substance'],
    appliesTo: ({ substance }) => STRONG_BASES.includes(substance?.formula ?? ''), isValid: isConcentrated },
];
