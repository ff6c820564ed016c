import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { FEATURE_TEXT, FEATURE_WORDS } from '../../locales/functions/features';
import {
  createEquation,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { getNodes, getVariables } from '../../math/tree';
import { createListAnswer, type Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { countOccurrences } from '../core/inspect-line';
import { sortRoots } from '../equations/check-roots';
import { findCandidateRoots } from '../equations/find-roots';
import { readRationalFunction } from '../equations/rational-function';
import { addEvaluation } from '../expressions/substitution';
import { isLogarithm } from '../logarithms/rules';
import { addRuleSteps } from '../polynomials/add-steps';
import { dividePolynomials, getPolynomialGcd, getRationalRoots } from '../polynomials/divisibility';
import { writeFraction } from '../polynomials/monomial-fractions';
import { evaluatePolynomial, getDegree, type Polynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { cancelCommonFactors } from '../rational-expressions/reduce-fraction';
import { createWordAnswer, type Subject } from './finding';

interface ReducedFunction {
  top: Polynomial;
  bottom: Polynomial;
  common: Polynomial;
}

function reduceFunction({ expression, variable, restriction }: Subject): ReducedFunction {
  const fraction =
    getVariables(expression).join() === variable ? readRationalFunction(expression) : null;
  if (!fraction?.numerator.length || restriction || getDegree(fraction.denominator) < 1) {
    throw new MathError('unsupported', 'The function is not a fraction of polynomials');
  }
  const common = getPolynomialGcd(fraction.numerator, fraction.denominator);
  const reduce = (part: Polynomial): Polynomial => dividePolynomials(part, common).quotient;
  return { top: reduce(fraction.numerator), bottom: reduce(fraction.denominator), common };
}

function createLinesAnswer(derivation: Derivation, variable: string, values: Expression[]): Answer {
  if (values.length === 0) return createWordAnswer(null, FEATURE_WORDS.none, derivation);
  const lines = values.map((value) => createEquation(createVariable(variable), value));
  return {
    values: createListAnswer(values, derivation.learner.language).values,
    text: lines.map((line) => formatText(line)).join(', '),
    markup: lines.map((line) => formatTex(line)).join(',\\quad '),
  };
}

/** Returns the argument of a function such as 2 log(x - 3) + 1. */
function readLogarithmArgument({ expression, variable }: Subject): Expression | null {
  const nodes = getNodes(expression);
  const [logarithm, ...others] = nodes.filter(isLogarithm);
  const isShifted = nodes.every(
    ({ kind }) => !['power', 'root', 'call', 'quotient'].includes(kind),
  );
  const isLinear = logarithm && getDegree(readPolynomial(logarithm.argument) ?? [], variable) === 1;
  return isLinear &&
    isShifted &&
    others.length === 0 &&
    countOccurrences(expression, variable) === 1
    ? logarithm.argument
    : null;
}

function addCancellation(derivation: Derivation, expression: Expression): void {
  const steps = cancelCommonFactors(expression);
  if (!steps) return;
  derivation.addStep({
    line: expression,
    relation: 'start',
    text: FEATURE_TEXT.lookForCommonFactors,
  });
  addRuleSteps(derivation, steps);
}

export function answerVerticalAsymptotes(derivation: Derivation, subject: Subject): Answer {
  const argument = readLogarithmArgument(subject);
  const part = argument ?? writePolynomial(reduceFunction(subject).bottom);
  addCancellation(derivation, subject.expression);
  derivation.addStep({
    line: createEquation(part, createRational(0)),
    relation: 'start',
    text: argument ? FEATURE_TEXT.logarithmAsymptote : FEATURE_TEXT.verticalAsymptotes,
    parameters: { argument: part, denominator: part },
  });
  const hasVariable = getVariables(part).length > 0;
  const roots = hasVariable ? sortRoots(findCandidateRoots(derivation, subject.variable)) : [];
  return createLinesAnswer(derivation, subject.variable, roots);
}

/** Creates the search for the asymptote at infinity: horizontal for the degree 0, slant for 1. */
export function createEndAsymptoteSearch(
  degree: 0 | 1,
): (derivation: Derivation, subject: Subject) => Answer | null {
  return (derivation, subject) => {
    const { top, bottom, common } = reduceFunction(subject);
    const { quotient, remainder } = dividePolynomials(top, bottom);
    if (remainder.length === 0) return null;
    const line = writePolynomial(quotient);
    const rest = createQuotient(writePolynomial(remainder), writePolynomial(bottom));
    derivation.addStep({
      claim: createEquation(subject.expression, createSum([line, rest])),
      changedNodes: [line],
      text: FEATURE_TEXT.compareDegrees,
      parameters: {
        top: getDegree(top) + getDegree(common),
        bottom: getDegree(bottom) + getDegree(common),
        quotient: line,
      },
    });
    return createLinesAnswer(
      derivation,
      'y',
      Math.max(0, getDegree(quotient)) === degree ? [line] : [],
    );
  };
}

export function answerHoles(derivation: Derivation, subject: Subject): Answer | null {
  const { top, bottom, common } = reduceFunction(subject);
  const roots = getRationalRoots(common);
  if (roots.length < getDegree(common)) return null;
  const points = roots
    .filter((root) => !isZero(evaluatePolynomial(bottom, root)))
    .map((root) =>
      [root, evaluatePolynomial(top, root).div(evaluatePolynomial(bottom, root))].map(
        createRational,
      ),
    );
  const reduced = writeFraction(writePolynomial(top), writePolynomial(bottom));
  addCancellation(derivation, subject.expression);
  derivation.addStep({
    claim: createEquation(subject.expression, reduced),
    text: getDegree(common) > 0 ? FEATURE_TEXT.holes : FEATURE_TEXT.noHoles,
    parameters: { factor: writePolynomial(common) },
  });
  if (points.length === 0) return createWordAnswer(null, FEATURE_WORDS.none, derivation);
  for (const input of points.flatMap((point) => point.slice(0, 1))) {
    const assignments = formatText(createEquation(createVariable(subject.variable), input));
    const values = new Map([[subject.variable, input]]);
    addEvaluation(derivation, {
      expression: reduced,
      values,
      text: EXPRESSION_TEXT.substituteValues,
      parameters: { assignments },
    });
  }
  const { language } = derivation.learner;
  const text = points.map((point) => `(${createListAnswer(point, language).text})`).join(', ');
  return { values: createListAnswer(points.flat(), language).values, text, markup: null };
}
