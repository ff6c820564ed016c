import { describe, expect, it } from 'vitest';
import {
  distributeTerm,
  expandPowerOfSum,
  multiplySums,
  orderTerms,
} from '../../../../src/tutor/solver/polynomials/expansion-rules';
import {
  multiplyExponents,
  multiplyPowers,
  orderFactors,
  raiseProduct,
  raiseQuotient,
  removeTrivialExponent,
} from '../../../../src/tutor/solver/polynomials/exponent-rules';
import {
  divideFractions,
  dividePowers,
  moveQuotientSign,
  multiplyFractions,
  reduceCoefficients,
  removeNegativeExponents,
} from '../../../../src/tutor/solver/polynomials/monomial-fractions';
import { applyRuleOnce } from '../solver-helpers';

describe('polynomial rules', () => {
  it.each([
    ['removeTrivialExponent', 'x^0', '1', removeTrivialExponent],
    ['removeTrivialExponent', '3x^1', '3x', removeTrivialExponent],
    ['multiplyExponents', '(x^2)^3', 'x⁶', multiplyExponents],
    ['multiplyExponents', '(x^2)^(1/2)', undefined, multiplyExponents],
    ['raiseProduct', '(2x y)^3', '2³ x³y³', raiseProduct],
    ['raiseProduct', '(-x)^(1/2)', undefined, raiseProduct],
    ['raiseQuotient', '(x/y)^3', 'x³/y³', raiseQuotient],
    ['raiseQuotient', '(x/y)^-2', '(y/x)²', raiseQuotient],
    ['multiplyPowers', '(3x^2)(-4x^3)', '−12x⁵', multiplyPowers],
    ['multiplyPowers', '(x+1)(x+1)', undefined, multiplyPowers],
    ['orderFactors', 'y*x', 'xy', orderFactors],
    ['multiplyFractions', '(x/y)*(2/z)', '(x · 2)/(y · z)', multiplyFractions],
    ['divideFractions', '(x/y) ÷ (2/z)', 'x/y · z/2', divideFractions],
    ['moveQuotientSign', 'x/(-y)', '−x/y', moveQuotientSign],
    ['reduceCoefficients', '(12x)/(18y)', '2x/(3y)', reduceCoefficients],
    ['dividePowers', 'x^5/x^2', 'x³', dividePowers],
    ['dividePowers', 'x^2/x^5', '1/x³', dividePowers],
    ['removeNegativeExponents', '(3x^-2)/(y^-1)', '3y/x²', removeNegativeExponents],
    ['multiplySums', '(x+3)(2x-5)', '2x² − 5x + 6x − 15', multiplySums],
    ['multiplySums', '(x-3)(x+3)', 'x² − 9', multiplySums],
    ['multiplySums', '1/((x-3)(x+3))', undefined, multiplySums],
    ['distributeTerm', '-2x(x-4)', '−2x² + 8x', distributeTerm],
    ['expandPowerOfSum', '(2x-3)^2', '4x² − 12x + 9', expandPowerOfSum],
    ['expandPowerOfSum', '(x-2)^3', 'x³ − 6x² + 12x − 8', expandPowerOfSum],
    ['orderTerms', '3 + x^2 - x', 'x² − x + 3', orderTerms],
  ])('%s rewrites %s as %s', (_name, text, expected, rule) => {
    expect(applyRuleOnce(rule, text).at(-1)).toBe(expected);
  });
});
