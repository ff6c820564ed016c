import { TANGENT_TEXT } from '../../../locales/calculus/tangents';
import {
  createDifference,
  createEquation,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import { getExactValue } from '../../../math/exact-value';
import type { Expression } from '../../../math/expression';
import { containsVariable, substituteVariable } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { createDecimalAnswer } from '../../core/answers';
import { Derivation } from '../../core/derivation';
import type { MethodResult, Problem } from '../../core/method';
import { compileClause } from '../../core/request-text';
import { parseCapture } from '../../core/template';
import { tryCreateForm } from '../../symbolic/create-form';
import { simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { createDerivative, isEulerNumber } from '../expressions';
import { Statements, createRequest } from '../reader/statements';
import { differentiateLine } from './explicit';

const METHOD = compileClause(
  '(?:local )?(?:linear|tangent[ -]line) approximations?|lineari[sz]ations?|differentials',
  'aproximación lineal|diferenciales|线性近似|微分|रैखिक सन्निकटन|अवकलों',
);
const ESTIMATE = compileClause(
  'approximate(?: values?)?|estimate|numbers?|quantity|or|aproximar?|estimar?|近似值|近似计算|估计|सन्निकट(?: मान)?',
);
const HAS_KEYWORD = /approximat|estima|aproxim|近似|估计|सन्निकट/i;
/** The largest distance from the easy input, as a share of that input, or outright when it is 0. */
const MAX_DISTANCE_RATIO = 0.25;
const SHOWN_DECIMAL_PLACES = 4;
const VARIABLE = createVariable('x');

/** `operand`, a function of x, has an easy value at `center`, which is close to `input`. */
interface Approximation {
  operand: Expression;
  input: Expression;
  center: number;
}

/** Splits a root, a power, a reciprocal or a function of one number into a function and an input. */
function splitValue(value: Expression): Approximation | null {
  const findPerfectPower = (input: Expression, index: number): number => {
    const number = evaluateNumeric(input);
    return Math.sign(number) * Math.round(Math.abs(number) ** (1 / index)) ** index;
  };
  switch (value.kind) {
    case 'root':
      return {
        operand: { ...value, radicand: VARIABLE },
        input: value.radicand,
        center: findPerfectPower(value.radicand, value.index),
      };
    case 'power': {
      if (isEulerNumber(value.base))
        return { operand: { ...value, exponent: VARIABLE }, input: value.exponent, center: 0 };
      const index = Number(getExactValue(value.exponent)?.d);
      return {
        operand: { ...value, base: VARIABLE },
        input: value.base,
        center: findPerfectPower(value.base, index),
      };
    }
    case 'quotient':
      return {
        operand: { ...value, denominator: VARIABLE },
        input: value.denominator,
        center: findPerfectPower(value.denominator, 1),
      };
    case 'logarithm':
    case 'call':
      return {
        operand: { ...value, argument: VARIABLE },
        input: value.argument,
        center: value.kind === 'call' ? 0 : 1,
      };
    default:
      return null;
  }
}

function readApproximation(text: string): Approximation | null {
  const request = createRequest(text);
  if (!request.takeClauses(METHOD) || !request.takeClauses(ESTIMATE)) return null;
  const [piece, ...others] = new Statements(request).takeRest();
  const value = others.length === 0 ? parseCapture(piece) : null;
  const approximation = value && !containsVariable(value) ? splitValue(value) : null;
  if (!approximation || !getExactValue(approximation.input)) return null;
  const distance = Math.abs(evaluateNumeric(approximation.input) - approximation.center);
  return distance > 0 && distance <= MAX_DISTANCE_RATIO * (Math.abs(approximation.center) || 1)
    ? approximation
    : null;
}

/** Estimates a value such as √26 with the tangent line at the nearest easy input. */
export function solveApproximationProblem(problem: Problem): MethodResult | null {
  const { text, learner } = problem;
  const approximation = HAS_KEYWORD.test(text) ? readApproximation(text) : null;
  if (!approximation) return null;
  const { operand, input } = approximation;
  const position = createRational(approximation.center);
  const derivation = new Derivation(learner);
  derivation.addStep({
    line: createDerivative(operand, 'x'),
    relation: 'start',
    text: TANGENT_TEXT.chooseEasyInput,
    parameters: { operand, position, input },
  });
  const [substitutedSlope, substitutedHeight] = [differentiateLine(derivation), operand].map(
    (expression) => substituteVariable(expression, 'x', position),
  );
  if (
    !substitutedSlope ||
    !substitutedHeight ||
    !tryCreateForm(createSum([substitutedSlope, substitutedHeight]))
  )
    return null;
  const [height, slope] = [
    simplifyExpression(substitutedHeight),
    simplifyExpression(substitutedSlope),
  ];
  derivation.addStep({
    text: TANGENT_TEXT.evaluateAtEasyInput,
    parameters: { position, height, slope },
    claim: {
      kind: 'and',
      parts: [createEquation(substitutedHeight, height), createEquation(substitutedSlope, slope)],
    },
  });
  derivation.addStep({
    line: createSum([height, createProduct([slope, createDifference(input, position)])]),
    relation: 'start',
    text: TANGENT_TEXT.linearize,
    parameters: { position, height, slope },
  });
  simplifyLine(derivation);
  return {
    derivation,
    topicIds: ['derivatives'],
    answer: createDecimalAnswer(derivation, problem, undefined, SHOWN_DECIMAL_PLACES),
  };
}
