import { ANALYTIC_GEOMETRY_AREA } from './analytic-geometry/area';
import { ARITHMETIC_AREA } from './arithmetic/area';
import { BIOLOGY_AREA } from './biology/area';
import { CALCULUS_AREA } from './calculus/area';
import { CHEMISTRY_AREA } from './chemistry/area';
import { CIRCUITS_AREA } from './circuits/area';
import { COMPUTING_AREA } from './computing/area';
import type { Area } from './core/method';
import { ELEMENTARY_AREA } from './elementary/area';
import { EQUATIONS_AREA } from './equations/area';
import { EXPRESSIONS_AREA, NUMERIC_POWERS_AREA } from './expressions/area';
import { FACTORS_AREA } from './factors/area';
import { FORMULAS_AREA } from './formulas/area';
import { FUNCTIONS_AREA } from './functions/area';
import { GEOMETRY_AREA } from './geometry/area';
import { INEQUALITIES_AREA } from './inequalities/area';
import { LINEAR_AREA } from './linear/area';
import { MATRIX_AREA } from './matrices/area';
import { NUMBER_FORMS_AREA } from './number-forms/area';
import { PERCENTS_AREA } from './percents/area';
import { STATICS_AREA } from './statics/area';
import { STATISTICS_AREA } from './statistics/area';
import { SYSTEMS_AREA } from './systems/area';
import { TRIGONOMETRY_AREA } from './trigonometry/area';
import { UNITS_AREA } from './units/area';

/** Science methods read a whole text, with its units and formulas. */
export const SCIENCE_AREAS: readonly Area[] = [
  BIOLOGY_AREA,
  CHEMISTRY_AREA,
  CIRCUITS_AREA,
  COMPUTING_AREA,
  STATICS_AREA,
  FORMULAS_AREA,
];

/**
 * `solveText` tries every line method and then every text method, each in this order. The first
 * result is used, so an area comes before any more general area that also accepts its problems.
 */
export const AREAS: readonly Area[] = [
  ...SCIENCE_AREAS,
  // These need their own notation or keywords.
  CALCULUS_AREA,
  MATRIX_AREA,
  TRIGONOMETRY_AREA,
  UNITS_AREA,
  // These specialize arithmetic, by grade or by the form of the numbers.
  NUMBER_FORMS_AREA,
  ELEMENTARY_AREA,
  FACTORS_AREA,
  PERCENTS_AREA,
  NUMERIC_POWERS_AREA,
  STATISTICS_AREA,
  ARITHMETIC_AREA,
  // Statements and figures. Linear equations specialize the general equation solver.
  LINEAR_AREA,
  GEOMETRY_AREA,
  ANALYTIC_GEOMETRY_AREA,
  EQUATIONS_AREA,
  INEQUALITIES_AREA,
  SYSTEMS_AREA,
  FUNCTIONS_AREA,
  // Simplifying accepts any remaining expression.
  EXPRESSIONS_AREA,
];
