import type { Area } from '../core/method';
import { FORMULA_GENERATORS } from './generators';
import { solveFormula } from './solve-formula';

export const FORMULAS_AREA: Area = {
  lineMethods: [],
  textMethods: [solveFormula],
  generators: FORMULA_GENERATORS,
};
