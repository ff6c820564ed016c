import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { INVERSE_TEXT } from '../../locales/functions/inverses';
import {
  createEquation,
  createNegation,
  createOpposite,
  createPower,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import {
  containsNode,
  containsVariable,
  getNodes,
  getTerms,
  getVariables,
  replaceNodes,
  substituteVariable,
} from '../../math/tree';
import { findZeros } from '../../verifier/critical-points';
import { evaluateNumeric } from '../../verifier/evaluate';
import { verifyStep } from '../../verifier/verify-step';
import { createYesNoAnswer, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { runUnlessUnsupported } from '../core/template';
import { solveForVariable } from '../equations/solve-for-variable';
import { getEvenRadicand } from '../expressions/assumptions';
import type { Givens } from '../expressions/read-givens';
import { addEvaluation, createValueAnswer } from '../expressions/substitution';
import { REAL_LINE, writeStatement, type Interval } from '../inequalities/intervals';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { findDomain } from './domain';
import { formatCallTex, type Subject } from './finding';
import { addTargetValue } from './function-values';
import { findRange, isolateOccurrence, pickInput } from './range';

const TOLERANCE = 1e-6;
const SAMPLE_SHARES = [0.013, 0.11, 0.29, 0.47, 0.61, 0.83, 0.97];
/** Reaches far past the turning points of textbook functions. */
const DISTANT_INPUTS = [-211.3, -41.7, -12.9, 12.9, 41.7, 211.3];

type Scope = Record<string, number>;

/** With other letters and no restriction, the domain is taken as the real line. */
function findInputs(subject: Subject, { learner }: Derivation): Interval[] {
  return getVariables(subject.expression).length > 1 && !subject.restriction
    ? [REAL_LINE]
    : findDomain(new Derivation(learner), subject);
}

/** Tests whether the base of an even power is 0 strictly inside `domain`, where samples can miss it. */
function hasTurningPoint(expression: Expression, variable: string, domain: Interval[]): boolean {
  return getNodes(expression)
    .flatMap((node) => {
      if (node.kind !== 'power') return [];
      const numerator = readNumeral(node.exponent)?.value.n;
      return numerator !== undefined && numerator % 2n === 0n
        ? findZeros(node.base, variable, {})
        : [];
    })
    .some(({ value }) =>
      domain.some(
        ({ lower, upper }) => value > lower.value + TOLERANCE && value < upper.value - TOLERANCE,
      ),
    );
}

/** Returns points at which the function has a value. Other letters get fixed positive values. */
function listSamples({ expression, variable }: Subject, domain: Interval[]): Scope[] {
  const constants = getVariables(expression).map((name, index) => [name, 1.3 + index] as const);
  const inputs = domain.flatMap((interval) => [
    ...SAMPLE_SHARES.map((share) => pickInput(interval, share)),
    ...DISTANT_INPUTS.filter(
      (input) => input > interval.lower.value && input < interval.upper.value,
    ),
  ]);
  return inputs
    .map((input) => ({ ...Object.fromEntries(constants), [variable]: input }))
    .filter((scope) => Number.isFinite(evaluateNumeric(expression, scope)));
}

/** Writes (x - 3)² as (3 - x)² when x - 3 is negative at every sample, so that its root is principal. */
function orientEvenPowers(
  derivation: Derivation,
  expression: Expression,
  subject: Subject,
  samples: Scope[],
): Expression {
  const { restriction, variable } = subject;
  const bases: Expression[] = [];
  const line = replaceNodes(expression, (node) => {
    if (node.kind !== 'power' || !containsVariable(node.base, variable)) return null;
    const isEven = readNumeral(node.exponent)?.value.divisible(2) === true;
    if (!isEven || !samples.every((scope) => evaluateNumeric(node.base, scope) <= 0)) return null;
    const base =
      node.base.kind === 'sum'
        ? createSum(getTerms(node.base).map(createOpposite).reverse())
        : createNegation(node.base);
    bases.push(base);
    return createPower(base, node.exponent);
  });
  const [base] = bases;
  if (!base || !restriction) return expression;
  derivation.addStep({
    line,
    comparedLine: expression,
    changedNodes: bases,
    text: INVERSE_TEXT.chooseBranch,
    parameters: { restriction, base },
  });
  return line;
}

/** Tests that `inverse` takes each sampled output back to its input. Outputs that underflow are skipped. */
function checkInverse(
  { expression, variable }: Subject,
  inverse: Expression,
  samples: Scope[],
): boolean {
  const isExponential = containsNode(
    expression,
    (node) => node.kind === 'power' && containsVariable(node.exponent, variable),
  );
  const usable = samples.filter((scope) => !isExponential || Math.abs(scope[variable] ?? 0) < 4);
  return (
    usable.length > 1 &&
    usable.every((scope) => {
      const input = scope[variable] ?? NaN;
      const restored = evaluateNumeric(inverse, {
        ...scope,
        [variable]: evaluateNumeric(expression, scope),
      });
      return Math.abs(restored - input) <= TOLERANCE * Math.max(1, Math.abs(input));
    })
  );
}

/** The verifier does not know the restriction that selects a principal root, so it skips that step. */
function addSolvingSteps(derivation: Derivation, { steps }: Derivation): void {
  const countEvenRoots = (line: Line): number => getNodes(line).filter(getEvenRadicand).length;
  for (const step of steps) {
    const takesEvenRoot =
      'line' in step && countEvenRoots(step.line) > countEvenRoots(derivation.line);
    derivation.addStep(takesEvenRoot ? { ...step, relation: 'start' } : step);
  }
}

/** Returns the rule of the inverse, or null when the function is not shown to be one-to-one. */
function findInverse(derivation: Derivation, subject: Subject): Expression | null {
  const { name, variable } = subject;
  const hasCall = containsNode(subject.expression, ({ kind }) => kind === 'call');
  if (containsVariable(subject.expression, 'y') || hasCall) return null;
  const domain = findInputs(subject, derivation);
  const samples = listSamples(subject, domain);
  const isQuadratic = getDegree(readPolynomial(subject.expression) ?? [], variable) === 2;
  const isolated =
    (isQuadratic ? isolateOccurrence(derivation, subject) : null) ?? subject.expression;
  if (hasTurningPoint(isolated, variable, domain)) return null;
  const expression = orientEvenPowers(derivation, isolated, subject, samples);
  const [input, output] = [createVariable(variable), createVariable('y')];
  const parameters = { name, variable };
  derivation.addStep({
    line: createEquation(output, expression),
    relation: 'start',
    text: INVERSE_TEXT.nameOutput,
    parameters,
  });
  derivation.addStep({
    line: createEquation(input, substituteVariable(expression, variable, output)),
    relation: 'start',
    changedNodes: [input, output],
    text: INVERSE_TEXT.swapVariables,
    parameters,
  });
  const work = new Derivation(derivation.learner, derivation.line);
  const result = solveForVariable(work, 'y');
  if (!checkInverse(subject, result, samples)) return null;
  addSolvingSteps(derivation, work);
  derivation.addStep({
    markup: `${name}^{-1}(${formatTex(input)}) = ${formatTex(result, [result])}`,
    claim: true,
    text: INVERSE_TEXT.writeInverse,
    parameters: { ...parameters, result },
  });
  return result;
}

/** An even root makes the inverse a power, which is the inverse only on the range of the function. */
export function answerInverse(derivation: Derivation, subject: Subject): Answer | null {
  const { name, variable, expression, restriction } = subject;
  const inverse = findInverse(derivation, subject);
  if (!inverse) return null;
  const { language } = derivation.learner;
  const isRestricted =
    restriction !== null || containsNode(expression, (node) => getEvenRadicand(node) !== null);
  const range =
    isRestricted &&
    runUnlessUnsupported(() => findRange(new Derivation(derivation.learner), subject));
  const inputs = range
    ? [writeStatement(range, variable)].filter(({ kind }) => kind !== 'truth')
    : [];
  return {
    values: createLineAnswer(inverse, language).values,
    text: `${name}⁻¹(${variable}) = ${[inverse, ...inputs].map((line) => formatText(line, language)).join(', ')}`,
    markup: `${name}^{-1}(${variable}) = ${[inverse, ...inputs].map((line) => formatTex(line, [], language)).join(',\\quad ')}`,
  };
}

/** Returns null when `value` is not an output of the function. */
export function answerInverseValue(
  derivation: Derivation,
  subject: Subject,
  value: Expression,
  problem: Problem,
): Answer | null {
  const { name, variable, expression, restriction } = subject;
  const inverse = restriction ? null : findInverse(derivation, subject);
  if (!inverse) return null;
  const result = addEvaluation(derivation, {
    expression: inverse,
    values: new Map([[variable, value]]),
    label: formatCallTex(`${name}^{-1}`, value),
    text: EXPRESSION_TEXT.applyFunction,
    parameters: { name: `${name}⁻¹`, parameter: variable, argument: value },
  });
  const isOutput =
    verifyStep(substituteVariable(expression, variable, result), value, 'equivalent') ===
    'verified';
  return isOutput ? createValueAnswer(derivation, problem) : null;
}

/** Composes the two given functions in both orders. */
export function decideInverses(derivation: Derivation, givens: Givens): Answer | null {
  const [first, second, ...others] = givens.functions;
  const isPlain = [...givens.functions.values()].every(({ pieces }) => !pieces[0].condition);
  if (!first || !second || others.length > 0 || !isPlain) return null;
  const [variable] = first[1].parameters;
  for (const [outer, inner] of [
    [first[0], second[0]],
    [second[0], first[0]],
  ]) {
    const result = addTargetValue(derivation, `${outer}(${inner}(${variable}))`, givens);
    if (formatText(result) === variable) continue;
    // |x| is x where a root restricts the domain, so it does not decide.
    if (containsNode(result, ({ kind }) => kind === 'call')) return null;
    if (verifyStep(result, createVariable(variable), 'equivalent') !== 'refuted') return null;
    derivation.addStep({
      text: INVERSE_TEXT.areNotInverses,
      parameters: { variable, result },
      markup: `${formatTex(result)} \\ne ${variable}`,
    });
    return createYesNoAnswer(false, derivation.learner.language);
  }
  derivation.addStep({
    markup: `${first[0]}(${second[0]}(${variable})) = ${second[0]}(${first[0]}(${variable})) = ${variable}`,
    text: INVERSE_TEXT.areInverses,
    parameters: { variable },
  });
  return createYesNoAnswer(true, derivation.learner.language);
}
