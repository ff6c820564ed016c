import { CONCEPT_NAMES } from '../../locales/formulas/names';
import { FORMULA_PROMPTS } from '../../locales/formulas/practice';
import { fillPlaceholders, formatParameter } from '../../locales/rule-text';
import type { Area, Generator } from '../core/method';
import type { ConceptId } from './table/concepts';

type Prompt = (a: number, b: number) => [givens: string, asked: ConceptId];

/** Creates a generator that lists givens built from two different integers from 2 to 9. */
function createGivensGenerator(...prompts: Prompt[]): Generator {
  return (random, { language }) => {
    const a = random.pickInteger(2, 5);
    const [givens, asked] = random.pickItem(prompts)(a, a + random.pickInteger(1, 4));
    return fillPlaceholders(
      FORMULA_PROMPTS.givens[language],
      { givens, name: formatParameter(CONCEPT_NAMES[asked], language) },
      language,
    );
  };
}

// prettier-ignore
export const FORMULA_GENERATORS: Area['generators'] = {
  motion: (random, { language }) => {
    const time = random.pickInteger(2, 6);
    return fillPlaceholders(FORMULA_PROMPTS.speed[language], { time, distance: 10 * time * random.pickInteger(4, 12) }, language);
  },
  forces: (random, { language }) =>
    fillPlaceholders(FORMULA_PROMPTS.force[language], { mass: random.pickInteger(2, 20), acceleration: random.pickInteger(2, 9) }, language),
  'quantum-physics': (random, { language }) =>
    fillPlaceholders(FORMULA_PROMPTS.photon[language], { wavelength: 50 * random.pickInteger(4, 14) }, language),
  moles: (random, { language }) => {
    const [substance, molarMass] = random.pickItem([['H₂O', 18], ['CO₂', 44], ['NaOH', 40], ['CH₄', 16]] as const);
    return fillPlaceholders(FORMULA_PROMPTS.moles[language], { substance, mass: molarMass * random.pickInteger(2, 9) }, language);
  },
  'work-and-energy': createGivensGenerator(
    (a, b) => [`m = ${2 * a} kg, v = ${b} m/s`, 'kineticEnergy'],
    (a, b) => [`F = ${10 * a} N, d = ${b} m`, 'work'],
    (a, b) => [`W = ${100 * a * b} J, t = ${a} s`, 'power'],
  ),
  momentum: createGivensGenerator((a, b) => [`m = ${a} kg, v = ${b} m/s`, 'momentum']),
  'density-and-pressure': createGivensGenerator(
    (a, b) => [`m = ${10 * a * b} g, V = ${10 * a} cm³`, 'density'],
    (a, b) => [`F = ${10 * a * b} N, A = ${a} m²`, 'pressure'],
  ),
  heat: createGivensGenerator((a, b) => [`m = ${a} kg, c = 900 J/(kg·°C), ΔT = ${5 * b} °C`, 'heat']),
  waves: createGivensGenerator(
    (a, b) => [`f = ${10 * b} Hz, λ = ${a} m`, 'speed'],
    (a, b) => [`v = ${10 * a * b} m/s, f = ${10 * b} Hz`, 'wavelength'],
  ),
  optics: createGivensGenerator((a, b) => [`f = ${a * b} cm, u = ${a * b * (a + 1)} cm`, 'imageDistance']),
  electrostatics: createGivensGenerator((a, b) => [`q₁ = ${a} μC, q₂ = ${b} μC, r = 1 m`, 'force']),
  molarity: createGivensGenerator((a, b) => [`n = ${a * b} mol, V = ${b} L`, 'molarity']),
  'gas-laws': createGivensGenerator((a, b) => [`P₁ = ${a} atm, V₁ = ${2 * b} L, P₂ = ${b} atm`, 'volume']),
  'acids-and-bases': createGivensGenerator((_a, b) => [`[H⁺] = 10^(-${b}) M`, 'pH']),
  'ohms-law': createGivensGenerator(
    (a, b) => [`V = ${a * b} V, R = ${b} Ω`, 'current'],
    (a, b) => [`I = ${a} A, R = ${b} Ω`, 'voltage'],
    (a, b) => [`V = ${3 * b} V, I = ${a} A`, 'power'],
  ),
  'circuit-analysis': createGivensGenerator(
    (a, b) => [`Vin = ${2 * (a + b)} V, R₁ = ${100 * a} Ω, R₂ = ${100 * b} Ω`, 'outputVoltage'],
    (a, b) => [`R = ${a} kΩ, C = ${100 * b} μF`, 'timeConstant'],
  ),
  'stress-and-strain': createGivensGenerator((a, b) => [`F = ${100 * a * b} N, A = ${a} cm²`, 'stress']),
};
