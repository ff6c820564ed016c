import { CHEMISTRY_PROMPTS } from '../../locales/chemistry/practice';
import { fillPlaceholders } from '../../locales/rule-text';
import type { Area } from '../core/method';
import { solveBalancing } from './balance';
import { solveMolarMass } from './molar-mass';
import { solveStoichiometry } from './stoichiometry';

// prettier-ignore
const SUBSTANCES = ['H₂O', 'CO₂', 'NH₃', 'CH₄', 'NaCl', 'H₂SO₄', 'CaCO₃', 'Mg(OH)₂', 'C₆H₁₂O₆', 'Al₂O₃', 'KNO₃', 'Ca(NO₃)₂'];
// prettier-ignore
const REACTIONS = [
  'H₂ + O₂ → H₂O', 'N₂ + H₂ → NH₃', 'Mg + O₂ → MgO', 'CH₄ + O₂ → CO₂ + H₂O', 'Fe + O₂ → Fe₂O₃', 'Na + Cl₂ → NaCl',
  'Al + Cl₂ → AlCl₃', 'Zn + HCl → ZnCl₂ + H₂', 'C₃H₈ + O₂ → CO₂ + H₂O', 'KClO₃ → KCl + O₂',
];

export const CHEMISTRY_AREA: Area = {
  lineMethods: [],
  textMethods: [solveMolarMass, solveBalancing, solveStoichiometry],
  generators: {
    'molar-mass': (random, { language }) =>
      fillPlaceholders(
        CHEMISTRY_PROMPTS.molarMass[language],
        { substance: random.pickItem(SUBSTANCES) },
        language,
      ),
    'balancing-equations': (random, { language }) =>
      fillPlaceholders(
        CHEMISTRY_PROMPTS.balancing[language],
        { reaction: random.pickItem(REACTIONS) },
        language,
      ),
    stoichiometry: (random, { language }) => {
      const reaction = random.pickItem(REACTIONS);
      const [reactant = '', product = ''] = reaction
        .split(' → ')
        .map((side) => side.split(' + ')[0]);
      return fillPlaceholders(
        CHEMISTRY_PROMPTS.stoichiometry[language],
        { reaction, reactant, product, mass: 4 * random.pickInteger(2, 12) },
        language,
      );
    },
  },
};
