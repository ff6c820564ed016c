import { describe, expect, it } from 'vitest';
import {
  extractImaginaryUnit,
  reduceImaginaryPower,
  replaceImaginarySquare,
  splitComplexFraction,
} from '../../../../src/tutor/solver/radicals/complex-numbers';
import {
  rationalizeBinomial,
  rationalizeMonomial,
} from '../../../../src/tutor/solver/radicals/rationalize';
import {
  divideMixedRoots,
  mergeNestedRoots,
  multiplyMixedRoots,
} from '../../../../src/tutor/solver/radicals/root-indexes';
import {
  divideRoots,
  multiplyRoots,
  reduceSumFraction,
} from '../../../../src/tutor/solver/radicals/root-operations';
import {
  moveSignOutOfOddRoot,
  raiseRoot,
  splitRootOfFraction,
} from '../../../../src/tutor/solver/radicals/simplify-roots';
import { createIndexReductionRule } from '../../../../src/tutor/solver/radicals/root-indexes';
import { applyRuleOnce, getSolution, getSolveResult } from '../solver-helpers';

describe('radicals and complex numbers', () => {
  it.each([
    ['moveSignOutOfOddRoot', '∛(-16)', '−∛16', moveSignOutOfOddRoot],
    ['splitRootOfFraction', '√(3/4)', '√3/√4', splitRootOfFraction],
    ['raiseRoot', '(√5)^2', '5', raiseRoot],
    ['createIndexReductionRule', '∜25', '√5', createIndexReductionRule(() => false)],
    ['multiplyRoots', '2√3*√5', '2√15', multiplyRoots],
    ['multiplyRoots', '√2*∛2', undefined, multiplyRoots],
    ['multiplyMixedRoots', '√2*∛5', 'root(2³ · 5², 6)', multiplyMixedRoots],
    ['multiplyMixedRoots', '√2*∛(-5)', undefined, multiplyMixedRoots],
    ['divideMixedRoots', '∛4/√2', 'root(4²/2³, 6)', divideMixedRoots],
    ['mergeNestedRoots', '√(x√x)', '∜(x² · x)', mergeNestedRoots],
    ['divideRoots', '√6/√3', '√(6/3)', divideRoots],
    ['rationalizeMonomial', '5/∛4', '(5 · ∛2)/(∛4 · ∛2)', rationalizeMonomial],
    ['rationalizeBinomial', '1/(√3-1)', '(√3 + 1)/2', rationalizeBinomial],
    ['reduceSumFraction', '(2+2√3)/4', '(1 + √3)/2', reduceSumFraction],
    ['extractImaginaryUnit', '√(-5)', '√5 i', extractImaginaryUnit],
    ['replaceImaginarySquare', '-6i^2', '6', replaceImaginarySquare],
    ['reduceImaginaryPower', 'i^23', '−i', reduceImaginaryPower],
    ['splitComplexFraction', '(3+4i)/5', '3/5 + 4i/5', splitComplexFraction],
  ])('%s rewrites %s as %s', (_name, text, expected, rule) => {
    expect(applyRuleOnce(rule, text).at(-1)).toBe(expected);
  });

  it.each([
    ['Simplify √72', '6√2'],
    ['√12 + 2√27', '8√3'],
    ['Simplify ∛(54x^4)', '3x∛(2x)'],
    ['Simplify √(18x^2)', '3|x|√2'],
    ['Simplify √(x^2 y^2), x > 0', 'x|y|'],
    ['Express √(-12) in standard form', '2√3 i'],
    ['|3 - 4i|', '5'],
    ['Rationalize the denominator of 3/√5', '3√5/5'],
    ['Simplify √(x^3)', 'x√x'],
    ['Simplify √(18x^2). Assume all variables are positive.', '3x√2'],
    ['Simplify √(2x)*√(6x)', '2x√3'],
    ['Simplify √(x^2 + 2x + 1)', '|x + 1|'],
    ['Simplify (x^2)^(1/2)', '|x|'],
    ['(2 + √3)^2', '7 + 4√3'],
    ['Rationalize the denominator: 4/(√5 + 1)', '√5 − 1'],
    ['Simplify √(3/8)', '√6/4'],
    ['Simplify √(-25)', 'Not a real number'],
    ['Simplify √(∛x)', 'root(x, 6)'],
    ['Simplify ∛(x^2)/√x', 'root(x, 6)'],
    ['Simplify ∜(x^2)', '√(|x|)'],
    ['Simplify √(4x + 4) + √(9x + 9)', '5√(x + 1)'],
    ['Simplify √(x^2 - 7x + 10)/√(x - 2)', '√(x − 5)'],
    ['Simplify √((x - 3)^2(x + 5)^4)', '(x + 5)²|x − 3|'],
    ['Rationalize the numerator: (√x - 3)/(x - 9)', '1/(√x + 3)'],
    ['Write in terms of i: √(-25)', '5i'],
    ['√(-4)*√(-9)', '−6'],
    ['(3 + 2i)(1 - 4i)', '11 − 10i'],
    ['(3 + 2i)/(1 - 2i)', '−1/5 + 8i/5'],
    ['Approximate √17 to two decimal places', '4.12'],
    ['Estimate √50 between two consecutive whole numbers', '7 < √50 < 8'],
    ['Write with a rational exponent: ∛(x^2)', 'x^(2/3)'],
    ['Write as a radical: x^(1/2)', '√x'],
  ])('simplifies: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it.each([
    ['9', 'Not a real number (as a complex number, 5i)'],
    ['11', '5i (not a real number)'],
  ] as const)('gives both readings of √(-25) in grade %s', (grade, expected) => {
    expect(getSolution('Simplify √(-25)', { grade }).answer.text).toBe(expected);
  });

  it.each(['Simplify √(5 + 2√3)', 'Find the square root: 16x^2 + 0'])(
    'leaves %s unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});
