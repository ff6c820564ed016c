import type { Localized } from '../../learner';
import { formatText } from '../../math/format-text';
import type { Area } from '../core/method';
import { formatSigned } from '../core/random';
import { createUnivariatePolynomial, multiplyPolynomials } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { countLinearSolutions } from './classify-equation';
import { findConsecutiveIntegers } from './consecutive-integers';
import { DISCRIMINANT_METHOD, solveDiscriminantRequest } from './discriminant';
import { findEquationDegree } from './equation-degree';
import { writeEquationFromRoots } from './equation-from-roots';
import { EQUATION_METHOD, solveEquationRequest } from './equation-methods';
import { evaluateFromEquations } from './follow-up-values';
import { FORMULA_METHOD, FORMULA_SENTENCE_METHOD } from './formula-methods';
import { supportNumberForms } from './number-forms';
import { findSquareConstant, PERFECT_SQUARE_METHOD } from './perfect-square';
import { listPossibleZeros } from './possible-zeros';
import { identifyCoefficients } from './quadratic-coefficients';
import { supportRestrictions } from './restrictions';
import { findRootCondition } from './root-conditions';
import { findRootSumOrProduct, writeQuadraticFromSums } from './root-sums';
import { solveSentence } from './sentences';
import { testSolutions } from './test-solution';
import { TRANSLATE_PHRASE_METHOD } from './translate-phrase';
import { solveTrigonometricRequest } from './trigonometric/read-request';
import { findUnknownCoefficients } from './unknown-coefficients';
import { solveVariation } from './variation';
import { findFunctionZeros } from './zeros';

const SOLVE_FOR_Y: Localized = {
  en: 'Solve for y:',
  es: 'Despeja y:',
  zh: '求 y:',
  hi: 'y के लिए हल कीजिए:',
};

function formatEquationWithRoots(roots: number[]): string {
  const factors = roots.map((root) => createUnivariatePolynomial([-root, 1], 'x'));
  return `${formatText(writePolynomial(multiplyPolynomials(...factors)))} = 0`;
}

const BASE_AREA: Area = {
  lineMethods: [DISCRIMINANT_METHOD, PERFECT_SQUARE_METHOD, FORMULA_METHOD, EQUATION_METHOD],
  textMethods: [
    FORMULA_SENTENCE_METHOD,
    testSolutions,
    solveDiscriminantRequest,
    countLinearSolutions,
    findRootCondition,
    findRootSumOrProduct,
    identifyCoefficients,
    findSquareConstant,
    findEquationDegree,
    listPossibleZeros,
    findFunctionZeros,
    solveTrigonometricRequest,
    solveEquationRequest,
    evaluateFromEquations,
    findUnknownCoefficients,
    solveVariation,
    writeEquationFromRoots,
    writeQuadraticFromSums,
    solveSentence,
    findConsecutiveIntegers,
    TRANSLATE_PHRASE_METHOD,
  ],
  generators: {
    'absolute-value': (random) =>
      `|x ${formatSigned(random.pickNonZero(9))}| = ${random.pickInteger(1, 12)}`,
    'rearranging-formulas': (random, { language }) => {
      const coefficient = random.pickInteger(2, 5);
      return `${SOLVE_FOR_Y[language]} ${coefficient * random.pickInteger(1, 4)}x + ${coefficient}y = ${coefficient * random.pickNonZero(6)}`;
    },
    'quadratic-equations': (random) =>
      formatEquationWithRoots([random.pickNonZero(9), random.pickNonZero(6)]),
    'polynomial-equations': (random) =>
      formatEquationWithRoots([0, random.pickInteger(1, 6), -random.pickInteger(1, 6)]),
    'rational-equations'(random) {
      const [quotient, divisor] = [random.pickInteger(2, 6), random.pickInteger(2, 9)];
      return `${quotient * divisor}/(x ${formatSigned(random.pickNonZero(7))}) = ${quotient}`;
    },
    'radical-equations': (random) =>
      `√(x ${formatSigned(random.pickNonZero(9))}) = ${random.pickInteger(2, 9)}`,
    'exponential-equations'(random) {
      const base = random.pickInteger(2, 5);
      return `${base}^(x ${formatSigned(random.pickNonZero(4))}) = ${base ** random.pickInteger(2, 4)}`;
    },
    'logarithmic-equations': (random) =>
      `log_${random.pickInteger(2, 5)}(x ${formatSigned(random.pickNonZero(9))}) = ${random.pickInteger(2, 3)}`,
  },
};

export const EQUATIONS_AREA: Area = supportRestrictions(supportNumberForms(BASE_AREA));
