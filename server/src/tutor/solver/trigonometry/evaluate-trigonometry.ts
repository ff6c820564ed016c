import { getGradeLevel } from '../../learner';
import { ANGLE_TEXT } from '../../locales/trigonometry/angles';
import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import { TRIGONOMETRY_TEXT, UNDEFINED_ANSWER } from '../../locales/trigonometry/values';
import { createCall } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { isInteger, isZero } from '../../math/rational';
import {
  containsNode,
  containsVariable,
  getNodes,
  isStatement,
  mapChildren,
} from '../../math/tree';
import { evaluateNode } from '../../verifier/evaluate';
import { createDecimalAnswer, getCurrentExpression, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { noteUnusedMethod } from '../core/named-method';
import { createInstruction } from '../core/phrases';
import { namesOperation } from '../core/read-prose';
import { applyFirstRule, applyRules } from '../core/rewrite';
import { roundExpression } from '../core/round-line';
import { condenseLogarithms } from '../logarithms/methods';
import { isLogarithm, LOGARITHM_VALUE_RULES } from '../logarithms/rules';
import { createForm, tryCreateForm } from '../symbolic/create-form';
import { simplifyLine } from '../symbolic/simplify';
import { createRatio, getSpecialPoint, isTrigonometricCall } from '../symbolic/special-angles';
import { getCoterminalAngle, hasDegreeSign, readAngle, writeAngle } from './angle';
import { IN_DEGREES, IN_RADIANS, addConversionFactor } from './convert-angle';
import { addComplementaryInverses, cancelAcuteAngles, cancelInverse } from './exact-combinations';
import { isInverseCall } from './formula-rules';
import { joinAngles } from './rewrite-identities';
import { TRIGONOMETRY_RULES, createInverseRule } from './rules';

export const DEFAULT_DECIMAL_PLACES = 4;
/** From this grade on, a whole angle below 2π, as in "sin 2", is in radians. */
const RADIAN_GRADE_LEVEL = 11;

const FORM_REQUEST =
  /(?:write|express)(?! (?:your|the) (?:final )?answer).* (?:as(?! a fraction| an exact)|in terms of)\b/i;
const SECOND_QUESTION =
  /(?:find|state|give|determine) the reference angle(?:,|,? and)(?! (?:then )?use)/i;
const HALF_ANGLE_METHOD = /(?<! or )half[- ]angle (?:formula|identit)/i;
const EXACT_REQUEST = /exact|precisely|radicals|surd|fraction/i;
const DECIMAL_REQUEST =
  /exact.* and .*approximat|(?<!not |without |n't )\b(?:use|using|with) (?:a|your) (?:scientific )?calculator/i;

export const TRIGONOMETRY_WORDS = createInstruction(
  `exact, exact values, exact values of, trigonometric function, trigonometric functions,
   trigonometric, or state that it is undefined, functional values, trig, function, functions,
   reference angles, a reference angle, reference angle, unit circle, to, a calculator,
   calculator, without the aid of a calculator, algebraically, half-angle formulas,
   sum and difference formulas, sum or difference formula, to evaluate, side lengths, product,
   for the following using a sum or difference of two functions, if it is not possible,
   explain why, for the given expression using a sum or difference of two functions, valor exacto,
   valor exacto de, sin calculadora, circular function, circular functions, inverse trigonometric,
   inverse functions, angle, angles, special angles, special triangles, ratio, ratios, sum,
   difference, half angle, half-angle, double angle, double-angle, addition, subtraction,
   quotient, reciprocal, even/odd, cofunction, approximate, undefined, your calculator, radicals,
   surds, surd form, in surd form, in radical form, radical form, simplest surd form, precisely,
   not as decimals, principal value, principal values, tables, without tables,
   without using tables, rational denominator, with a rational denominator, even-odd, periodic,
   periodicity, the fact that, angle sum, compound angle, reduction formulae, reduction formulas,
   complementary angles, state any undefined, known values, coterminal angle, coterminal angles,
   symmetry, memory, from memory, related angle, related acute angle, cast diagram, cast rule,
   quadrants, right triangle, triangles, triangle, equilateral, isosceles, 30-60-90, 45-45-90,
   sketch of the unit circle, picture of the unit circle, unit circles, unit circle/reference triangles, reference triangle, reference triangles, coordinates,
   real number, period, completed, unless otherwise indicated, standard position,
   sum or difference identity, sum and difference identities, diagram, read off, quadrantal, first, as an exact value, without the use of tables,
   tables or a calculator, as a fraction, radians or degrees, angle measurement mode, mode, 准确值,
   精确值, 三角函数, यथार्थ, सटीक`,
);

export function hasTrigonometry(expression: Expression): boolean {
  return containsNode(expression, (node) => isTrigonometricCall(node) || isInverseCall(node));
}

function hasBareAngle(node: Expression): boolean {
  const value = isTrigonometricCall(node) && getExactValue(node.argument);
  return Boolean(value && !isZero(value));
}

/** Reads a whole number without a unit, as in "sin 30", as degrees. */
function addDegreeSigns(expression: Expression): Expression {
  if (!isTrigonometricCall(expression) || !hasBareAngle(expression)) {
    return mapChildren(expression, addDegreeSigns);
  }
  const degrees = getExactValue(expression.argument);
  if (!degrees) return expression;
  return createCall(expression.name, writeAngle({ degrees, unit: 'degrees' }));
}

/** Returns the unit of the angles written without one, or null when every angle has a unit. */
function getAssumedUnit(line: Expression, problem: LineProblem): 'degrees' | 'radians' | null {
  if (!containsNode(line, hasBareAngle)) return null;
  if (problem.hasInstruction(IN_RADIANS)) return 'radians';
  if (problem.hasInstruction(IN_DEGREES) || hasDegreeSign(line)) return 'degrees';
  const knowsRadians = getGradeLevel(problem.learner.grade) >= RADIAN_GRADE_LEVEL;
  const isRadianLike = (node: Expression): boolean => {
    const value = isTrigonometricCall(node) && getExactValue(node.argument);
    if (!value) return isInverseCall(node) || node.kind === 'constant';
    if (!isInteger(value) && problem.learner.grade === 'college') return true;
    return !isZero(value) && (knowsRadians || !isInteger(value)) && value.abs().lt(2 * Math.PI);
  };
  return containsNode(line, isRadianLike) ? 'radians' : 'degrees';
}

/** Explains why a lone value such as tan 90° does not exist. */
function explainUndefined(line: Expression, derivation: Derivation): MethodResult | null {
  if (!isTrigonometricCall(line)) return null;
  const angle = readAngle(line.argument);
  const point = angle && getSpecialPoint(getCoterminalAngle(angle).degrees.valueOf());
  if (!point) return null;
  const ratio = createRatio(line.name, point);
  derivation.addStep({
    text: TRIGONOMETRY_TEXT.undefinedValue,
    parameters: { ...point, ratio, name: line.name, angle: line.argument },
    markup: `${formatTex(line)} \\to ${formatTex(ratio, [ratio])}`,
    claim: evaluateNode(line, {}) === 'undefined',
  });
  const text = UNDEFINED_ANSWER[derivation.learner.language];
  return { derivation, topicIds: ['trigonometry'], answer: { values: [], text, markup: null } };
}

function approximateLine(derivation: Derivation, exact: Expression, decimalPlaces: number): void {
  const result = roundExpression(exact, decimalPlaces);
  derivation.addStep({
    line: result,
    relation: 'approximates',
    comparedLine: exact,
    markup: `${formatTex(exact)} \\approx ${formatTex(result, [result])}`,
    text: TRIGONOMETRY_TEXT.useCalculator,
    parameters: { result, decimalPlaces },
  });
}

/** Replaces the trigonometric values of the current line with exact ones, as far as the rules go. */
export function evaluateSpecialAngles(derivation: Derivation): void {
  // Reports an undefined part to the learner.
  createForm(getCurrentExpression(derivation));
  // This rule is the inverse of splitAngle, so it has a pass of its own.
  applyFirstRule(derivation, [joinAngles]);
  applyRules(derivation, [cancelInverse, addComplementaryInverses]);
  applyRules(derivation, [createInverseRule('radians'), ...TRIGONOMETRY_RULES]);
  cancelAcuteAngles(derivation);
  if (hasTrigonometry(getCurrentExpression(derivation))) return;
  applyRules(derivation, LOGARITHM_VALUE_RULES);
  simplifyLine(derivation);
}

/** Answers with the current line, an exact angle in radians, and with the same angle in degrees. */
function answerInBothUnits(derivation: Derivation): Answer {
  const { language } = derivation.learner;
  const radians = getCurrentExpression(derivation);
  addConversionFactor(derivation, radians, 'degrees');
  const degrees = simplifyLine(derivation);
  return joinAnswers([
    createLineAnswer(radians, language),
    createLineAnswer(degrees, language, '°'),
  ]);
}

function evaluateTrigonometry(problem: LineProblem): MethodResult | null {
  const { line: typedLine, learner } = problem;
  if (isStatement(typedLine) || containsVariable(typedLine) || !hasTrigonometry(typedLine))
    return null;
  if (containsNode(typedLine, (node) => 'variable' in node)) return null;
  if (
    [FORM_REQUEST, SECOND_QUESTION].some((pattern) => pattern.test(problem.sourceText)) ||
    namesOperation(problem.sourceText)
  )
    return null;

  const assumedUnit = getAssumedUnit(typedLine, problem);
  const line = assumedUnit === 'degrees' ? addDegreeSigns(typedLine) : typedLine;
  const derivation = new Derivation(learner, line);
  if (assumedUnit) {
    const text = assumedUnit === 'degrees' ? ANGLE_TEXT.assumeDegrees : ANGLE_TEXT.assumeRadians;
    derivation.addStep({ line, relation: 'start', text });
  }
  const result = {
    derivation,
    topicIds: ['trigonometry' as const],
    problemMarkup: formatTex(line),
  };
  const explanation = tryCreateForm(line) ? null : explainUndefined(line, derivation);
  if (explanation) return { ...result, ...explanation };

  const isAngleInDegrees = isInverseCall(line) && problem.hasInstruction(IN_DEGREES);
  const isUnitUnclear = !isInverseCall(line) && problem.hasInstruction(IN_DEGREES);
  if (isUnitUnclear && containsNode(line, isInverseCall)) return null;
  const unitResult = isAngleInDegrees ? { ...result, unit: '°' } : result;
  evaluateSpecialAngles(derivation);
  if (getNodes(derivation.line).filter(isLogarithm).length > 1) condenseLogarithms(derivation);
  if (isStatement(derivation.line)) return null;

  const isExact = !hasTrigonometry(derivation.line);
  if (!isExact && EXACT_REQUEST.test(problem.sourceText)) {
    throw new MathError('unsupported', 'The value has no exact form in the rules');
  }
  if (isAngleInDegrees && problem.hasInstruction(IN_RADIANS))
    return isExact ? { ...result, answer: answerInBothUnits(derivation) } : null;
  if (isAngleInDegrees) addConversionFactor(derivation, derivation.line, 'degrees');
  if (isExact && isAngleInDegrees) simplifyLine(derivation);
  if (!isExact)
    approximateLine(derivation, derivation.line, problem.decimalPlaces ?? DEFAULT_DECIMAL_PLACES);
  if (HALF_ANGLE_METHOD.test(problem.sourceText))
    noteUnusedMethod(derivation, [IDENTITY_TEXT.expandHalf, IDENTITY_TEXT.expandHalfOnAxis]);
  const showsDecimal = isExact && !isAngleInDegrees && DECIMAL_REQUEST.test(problem.sourceText);
  return showsDecimal
    ? {
        ...result,
        answer: createDecimalAnswer(derivation, problem, undefined, DEFAULT_DECIMAL_PLACES),
      }
    : unitResult;
}

export const TRIGONOMETRY_METHOD: LineMethod = {
  instructions: [TRIGONOMETRY_WORDS, IN_DEGREES, IN_RADIANS],
  solveLine: evaluateTrigonometry,
};
