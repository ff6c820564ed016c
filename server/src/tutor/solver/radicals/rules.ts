import type { Expression } from '../../math/expression';
import { isAbsoluteValue } from '../../math/tree';
import { evaluateRoot } from '../arithmetic/powers';
import type { Rule } from '../core/rewrite';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { removeBarsOfConstant, removeBarsOfEvenPower } from './absolute-values';
import {
  extractImaginaryUnit,
  multiplyImaginaryUnits,
  putRealPartFirst,
  reduceImaginaryPower,
  replaceImaginarySquare,
  splitComplexFraction,
  writeModulus,
} from './complex-numbers';
import {
  rationalizeBinomial,
  rationalizeCubeRoots,
  rationalizeMonomial,
  rationalizeTrinomial,
} from './rationalize';
import { createIndexReductionRule } from './root-indexes';
import {
  divideRoots,
  multiplyRoots,
  reduceSumFraction,
  writeRadicalFraction,
} from './root-operations';
import {
  createEvenRootPowerRule,
  createRootExtractionRule,
  factorSquareRadicand,
  moveSignOutOfOddRoot,
  raiseRoot,
  removeNegativeExponentsInRoot,
  splitRootOfFraction,
  type SignTest,
} from './simplify-roots';

/** Tests for π, e and absolute values, which are never negative. */
export function isAlwaysNonNegative(base: Expression): boolean {
  return base.kind === 'constant' ? base.name !== 'i' : isAbsoluteValue(base);
}

/** `ALGEBRA_RULES` with real radicals simplified and denominators rationalized. */
export function createRadicalRules(isNonNegative: SignTest): Rule[] {
  return [
    evaluateRoot,
    raiseRoot,
    moveSignOutOfOddRoot,
    removeNegativeExponentsInRoot,
    splitRootOfFraction,
    factorSquareRadicand,
    createRootExtractionRule(isNonNegative),
    createIndexReductionRule(isNonNegative),
    createEvenRootPowerRule(isNonNegative),
    removeBarsOfEvenPower,
    removeBarsOfConstant,
    multiplyRoots,
    divideRoots,
    reduceSumFraction,
    writeRadicalFraction,
    ...ALGEBRA_RULES,
    rationalizeMonomial,
    rationalizeBinomial,
    rationalizeCubeRoots,
    rationalizeTrinomial,
  ];
}

/** Adds the rules for i to `radicalRules`. Results have the form a + bi. */
export function createComplexRules(radicalRules: readonly Rule[]): Rule[] {
  return [
    extractImaginaryUnit,
    evaluateRoot,
    replaceImaginarySquare,
    reduceImaginaryPower,
    multiplyImaginaryUnits,
    ...radicalRules,
    writeModulus,
    splitComplexFraction,
    putRealPartFirst,
  ];
}

/** Variables may be negative, so √(x²) becomes |x|. */
export const RADICAL_RULES: readonly Rule[] = createRadicalRules(isAlwaysNonNegative);
