import { CHEMISTRY_FORMULAS } from './chemistry';
import { ELECTRICITY_FORMULAS } from './electricity';
import type { Formula } from './formula';
import { HEAT_AND_WAVE_FORMULAS } from './heat-and-waves';
import { MECHANICS_FORMULAS } from './mechanics';
import { QUANTUM_FORMULAS } from './quantum';

export const FORMULAS: readonly Formula[] = [
  ...MECHANICS_FORMULAS,
  ...HEAT_AND_WAVE_FORMULAS,
  ...ELECTRICITY_FORMULAS,
  ...QUANTUM_FORMULAS,
  ...CHEMISTRY_FORMULAS,
];
