import { MAPPING_TEXT } from '../../locales/functions/mappings';
import { createDifference, createProduct, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { getVariables, substituteVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { getPolynomialGcd } from '../polynomials/divisibility';
import { collectPowers, getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { isExactZero } from './exact-zero';
import { QUESTION_WORDS } from './questions';

const TOLERANCE = 1e-9;
const SAMPLE_INTEGERS = Array.from(
  { length: 41 },
  (_item, index) => Math.ceil(index / 2) * (index % 2 === 0 ? -1 : 1) + 0,
);
const SAMPLE_POINTS = SAMPLE_INTEGERS.flatMap((x) =>
  SAMPLE_INTEGERS.map((y) => ({ x: x * 0.23, y: y * 0.29 })),
);
const FUNCTION_QUESTION =
  /\by (?:as|is|to be) a function of x\b|(?:is|represents?|defines?|describes?) a function(?! of)|y (?:como|es) (?:una )?funcion de x|y ?是否?是?x ?的函数/i;

const readProse = createProseReader([
  QUESTION_WORDS,
  createInstruction(
    `relation, relations, equation, equations, represents, represent, defines, define, describes, describe, does,
     ecuación, relación, representa`,
  ),
]);

/** Tests for a(x)·yⁿ + b(x) with n odd, in which a and b have no common zero. */
function hasUniqueSolution(difference: Expression): boolean {
  const [constant = [], ...coefficients] = collectPowers(readPolynomial(difference) ?? [], 'y');
  const leading = coefficients.at(-1);
  if (
    !leading ||
    coefficients.length % 2 === 0 ||
    coefficients.slice(0, -1).some(({ length }) => length > 0)
  )
    return false;
  return getDegree(constant.length > 0 ? getPolynomialGcd(leading, constant) : leading) === 0;
}

function findTwoOutputs(
  difference: Expression,
): { input: number; first: number; second: number } | null {
  for (const x of SAMPLE_INTEGERS) {
    const section = substituteVariable(difference, 'x', createRational(x));
    const [first, second] = SAMPLE_INTEGERS.filter(
      (y) =>
        Math.abs(evaluateNumeric(section, { y })) < TOLERANCE &&
        isExactZero(substituteVariable(section, 'y', createRational(y))),
    );
    if (first !== undefined && second !== undefined) return { input: x, first, second };
  }
  return null;
}

/** Tests that the polynomial `difference` is even in y and changes sign, so that it has solutions (x, ±y). */
function isSymmetricCurve(difference: Expression): boolean {
  const polynomial = readPolynomial(difference);
  const signs = new Set(
    SAMPLE_POINTS.map((point) => Math.sign(evaluateNumeric(difference, point))),
  );
  return (
    polynomial !== null &&
    polynomial.every(({ exponents }) => (exponents.y ?? 0) % 2 === 0) &&
    signs.has(1) &&
    signs.has(-1)
  );
}

function clearDenominator(left: Expression, right: Expression): Expression {
  return right.kind === 'quotient'
    ? createDifference(createProduct([left, right.denominator]), right.numerator)
    : createDifference(left, right);
}

/** Decides whether an equation in x and y gives y as a function of x. */
export function decideFunctionEquation(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!FUNCTION_QUESTION.test(text) || !/whether|\bif\b|\bdoes\b|\bsi\b|是否/i.test(text))
    return null;
  const line = tryParseLine(getOnlyFragment(readProse(text.replace(FUNCTION_QUESTION, ';'))) ?? '');
  if (
    line?.kind !== 'relation' ||
    line.operator !== '=' ||
    !getVariables(line).every((name) => 'xy'.includes(name))
  )
    return null;
  const { left, right } = line;
  const difference = createDifference(left, right);
  const isExplicit =
    left.kind === 'variable' &&
    left.name === 'y' &&
    !getVariables(right).includes('y') &&
    !/±/.test(text);
  const isFunction = isExplicit || hasUniqueSolution(clearDenominator(left, right));
  const outputs = isFunction ? null : findTwoOutputs(difference);
  if (!isFunction && !outputs && !isSymmetricCurve(difference)) return null;
  const derivation = new Derivation(problem.learner);
  const refutation = outputs ? MAPPING_TEXT.showTwoOutputs : MAPPING_TEXT.showOppositeOutputs;
  derivation.addStep({
    markup: formatTex(line),
    text: isFunction ? MAPPING_TEXT.showOneOutput : refutation,
    parameters: { ...outputs },
  });
  return {
    derivation,
    topicIds: ['functions'],
    answer: createYesNoAnswer(isFunction, problem.learner.language),
  };
}
