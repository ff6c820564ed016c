import type { Localized } from '../../learner';
import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createEquation, createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import type { Derivation } from '../core/derivation';
import { LOWEST_TERMS } from '../core/instructions';
import type { Area, LineMethod } from '../core/method';
import { formatSigned } from '../core/random';
import { createTemplateMethod, parseCapture } from '../core/template';
import { createUnivariatePolynomial, multiplyPolynomials } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { FORMULA_METHOD, FORMULA_SENTENCE_METHOD } from './formula-methods';
import {
  CLASSIFY,
  COMPLEX_ROOTS,
  EQUATION_WORDS,
  QUADRATIC_METHODS,
  REAL_ROOTS,
} from './instructions';
import { DISCRIMINANT_METHOD, PERFECT_SQUARE_METHOD } from './quadratic-questions';
import { SENTENCE_METHOD } from './sentences';
import { solveEquation } from './solve-equation';
import type { QuadraticMethod } from './strategy';
import { TEST_SOLUTION_METHOD } from './test-solution';
import { TRANSLATE_PHRASE_METHOD } from './translate-phrase';

const METHOD_NAMES = Object.keys(QUADRATIC_METHODS) as QuadraticMethod[];

function addClassification(derivation: Derivation): void {
  const { line, learner } = derivation;
  const truthKind =
    line.kind === 'truth' && line.value ? ANSWER_WORDS.identity : ANSWER_WORDS.contradiction;
  derivation.addStep({
    markup: formatTex(line, [], learner.language),
    text: ROOT_TEXT.classifyEquation,
    parameters: { kind: line.kind === 'truth' ? truthKind : ANSWER_WORDS.conditional },
  });
}

const EQUATION_METHOD: LineMethod = {
  instructions: [
    EQUATION_WORDS,
    REAL_ROOTS,
    COMPLEX_ROOTS,
    LOWEST_TERMS,
    CLASSIFY,
    ...Object.values(QUADRATIC_METHODS),
  ],
  acceptsTargetVariable: true,
  solveLine(problem) {
    const { line, hasInstruction } = problem;
    if (line.kind !== 'relation') return null;
    const realSet = hasInstruction(REAL_ROOTS) ? 'real' : undefined;
    const result = solveEquation(line, problem, {
      quadraticMethod: METHOD_NAMES.find((name) => hasInstruction(QUADRATIC_METHODS[name])),
      numberSet: hasInstruction(COMPLEX_ROOTS) ? 'complex' : realSet,
    });
    if (result && hasInstruction(CLASSIFY)) addClassification(result.derivation);
    return result;
  },
};

const ZEROS_METHOD = createTemplateMethod(
  [
    String.raw`(?:all )?(?:the )?(?:(?<real>real) )?(?:zeros|zeroes|roots|ceros|raices) (?:of|de)(?: (?:the|polynomial|quadratic|function|la|funcion))* (?:(?:[a-z]\([a-z]\)|y)\s*=)?{expression}`,
    String.raw`use the rational (?:0|root) theorem to find (?:all )?(?:the )?(?<real>real) (?:zeros|roots)(?: of)? (?:[a-z]\([a-z]\)\s*=)?{expression}`,
  ],
  ({ real, expression }, problem) =>
    solveEquation(createEquation(parseCapture(expression), createRational(0)), problem, {
      numberSet: real ? 'real' : undefined,
    }),
);

/** "For f(x) = x² − 8x, solve f(x) = −4". */
const FUNCTION_VALUE_METHOD = createTemplateMethod(
  [
    String.raw`(?:(?:for|if|given|the|rational|quadratic|function) )*(?<name>[fgh]\([a-z]\))\s*={expression} (?:solve|find when|find [a-z] (?:when|if|such that)) \k<name>\s*={value}`,
  ],
  ({ expression, value }, problem) =>
    solveEquation(createEquation(parseCapture(expression), parseCapture(value)), problem),
);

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

export const EQUATIONS_AREA: Area = {
  lineMethods: [DISCRIMINANT_METHOD, PERFECT_SQUARE_METHOD, FORMULA_METHOD, EQUATION_METHOD],
  textMethods: [
    FORMULA_SENTENCE_METHOD,
    TEST_SOLUTION_METHOD,
    ZEROS_METHOD,
    FUNCTION_VALUE_METHOD,
    SENTENCE_METHOD,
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
