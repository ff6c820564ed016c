import { BIOLOGY_AREA } from './biology/area';
import { CHEMISTRY_AREA } from './chemistry/area';
import { CIRCUITS_AREA } from './circuits/area';
import { COMPUTING_AREA } from './computing/area';
import { STATICS_AREA } from './statics/area';
import { FORMULAS_AREA } from './formulas/area';
import { ARITHMETIC_AREA } from './arithmetic/area';
import { CALCULUS_AREA } from './calculus/area';
import type { Area } from './core/method';
import { ELEMENTARY_AREA } from './elementary/area';
import { FACTORS_AREA } from './factors/area';
import { EXPRESSIONS_AREA, NUMERIC_POWERS_AREA } from './expressions/area';
import { STATISTICS_AREA } from './statistics/area';
import { SYSTEMS_AREA } from './systems/area';
import { INEQUALITIES_AREA } from './inequalities/area';
import { EQUATIONS_AREA } from './equations/area';
import { ANALYTIC_GEOMETRY_AREA } from './analytic-geometry/area';
import { GEOMETRY_AREA } from './geometry/area';
import { LINEAR_AREA } from './linear/area';
import { MATRIX_AREA } from './matrices/area';
import { NUMBER_FORMS_AREA } from './number-forms/area';
import { PERCENTS_AREA } from './percents/area';
import { TRIGONOMETRY_AREA } from './trigonometry/area';
import { UNITS_AREA } from './units/area';

/** The first method that takes a problem solves it, so specialized areas come first. */
export const AREAS: readonly Area[] = [
  BIOLOGY_AREA,
  CHEMISTRY_AREA,
  CIRCUITS_AREA,
  COMPUTING_AREA,
  STATICS_AREA,
  FORMULAS_AREA,
  CALCULUS_AREA,
  MATRIX_AREA,
  TRIGONOMETRY_AREA,
  UNITS_AREA,
  NUMBER_FORMS_AREA,
  ELEMENTARY_AREA,
  FACTORS_AREA,
  PERCENTS_AREA,
  NUMERIC_POWERS_AREA,
  STATISTICS_AREA,
  ARITHMETIC_AREA,
  LINEAR_AREA,
  GEOMETRY_AREA,
  ANALYTIC_GEOMETRY_AREA,
  EQUATIONS_AREA,
  INEQUALITIES_AREA,
  SYSTEMS_AREA,
  EXPRESSIONS_AREA,
];
