import { SYMBOLIC_TEXT } from '../../locales/core/symbolic';
import { ANGLE_TEXT } from '../../locales/trigonometry/angles';
import {
  createCall,
  createConstant,
  createDecimal,
  createEquation,
  createProduct,
  createQuotient,
  createRational,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { containsNode, containsVariable, isStatement } from '../../math/tree';
import { createDecimalAnswer, getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createForm, tryCreateForm } from '../symbolic/create-form';
import { writeForm } from '../symbolic/write-form';
import { hasDegreeSign, readAngle, type Angle } from './angle';
import { isInverseCall } from './formula-rules';

export const IN_DEGREES = createInstruction(
  'in degrees, of a degree, degrees, degree measure, degree measures, en grados, grados, 角度, 角度制, डिग्री में',
);
export const IN_RADIANS = createInstruction(
  'in radians, radians, radian, rad, radian measure, radian measures, en radianes, radianes, 弧度, 弧度制, रेडियन में, रेडियन',
);
const TO_DEGREES = createInstruction(
  'to degrees, into degrees, to degree measure, into degree measure, to deg, a grados, 化为角度, 化成角度, 转换为角度, 化为度, 化成度, डिग्री में',
);
const TO_RADIANS = createInstruction(
  'to radians, into radians, to radian measure, into radian measure, to rad, a radianes, 化为弧度, 化成弧度, 转换为弧度, रेडियन में',
);
export const ANGLE_WORDS = createInstruction(
  `convert, change, from, angle, angles, angle measure, angle measures, measure, in terms of π,
   in terms of pi, as a multiple of π, multiple of π, as multiples of π, multiples of π, to,
   from degrees, from radians, from degree measure, from radian measure, rewrite, convierte,
   convertir, pasa, ángulo, बदलिए, बदलो, बदलें, कोण`,
);

const RADIAN_QUESTION = /(?:find|what is|give) the radian measure/i;

/** Starts a line that multiplies `value`, a number of the other unit, by the conversion factor. */
export function addConversionFactor(
  derivation: Derivation,
  value: Expression,
  unit: Angle['unit'],
): void {
  const [pi, halfTurn] = [createConstant('pi'), createRational(180)];
  const factor = unit === 'radians' ? createQuotient(pi, halfTurn) : createQuotient(halfTurn, pi);
  const line = createProduct([value, factor], 'dot');
  const [degrees, radians] = unit === 'radians' ? [value, line] : [line, value];
  derivation.addStep({
    line,
    relation: 'start',
    changedNodes: [factor],
    claim: createEquation(createCall('degrees', degrees), radians),
    text: unit === 'radians' ? ANGLE_TEXT.convertToRadians : ANGLE_TEXT.convertToDegrees,
  });
}

/** Converts `value` exactly: to a fraction of π, or to a decimal number of degrees where there is one. */
export function addConversionSteps(
  derivation: Derivation,
  value: Expression,
  unit: Angle['unit'],
): void {
  addConversionFactor(derivation, value, unit);
  const result = writeForm(createForm(getCurrentExpression(derivation)), unit === 'degrees');
  derivation.addStep({
    line: result,
    changedNodes: [result],
    text: SYMBOLIC_TEXT.calculate,
    parameters: { result },
  });
}

function getTargetUnit(
  { hasInstruction, sourceText }: LineProblem,
  angle: Expression,
): Angle['unit'] | null {
  if (hasDegreeSign(angle)) {
    const asksForRadians = hasInstruction(TO_RADIANS) || hasInstruction(IN_RADIANS);
    return asksForRadians && !hasInstruction(TO_DEGREES) ? 'radians' : null;
  }
  if (hasInstruction(TO_RADIANS)) return hasInstruction(TO_DEGREES) ? null : 'radians';
  if (hasInstruction(TO_DEGREES)) return 'degrees';
  // With an inverse function, "degrees and radians" asks for both units.
  if (!hasInstruction(IN_DEGREES) || containsNode(angle, isInverseCall)) return null;
  if (RADIAN_QUESTION.test(sourceText)) return 'radians';
  return hasInstruction(IN_RADIANS) || readAngle(angle) ? 'degrees' : null;
}

function convertAngle(problem: LineProblem): MethodResult | null {
  const { line } = problem;
  if (isStatement(line)) return null;
  const unit = getTargetUnit(problem, line);
  if (!unit || containsVariable(line) || !tryCreateForm(line)) return null;
  const degrees = hasDegreeSign(line) ? readAngle(line)?.degrees : getExactValue(line);
  const value = unit === 'degrees' ? line : degrees && createDecimal(degrees);
  if (!value) return null;
  const derivation = new Derivation(problem.learner);
  addConversionSteps(derivation, value, unit);
  if (unit === 'radians') return { derivation, topicIds: ['trigonometry'], unit: 'rad' };
  return {
    derivation,
    topicIds: ['trigonometry'],
    answer: createDecimalAnswer(derivation, problem, '°'),
  };
}

export const ANGLE_CONVERSION_METHOD: LineMethod = {
  instructions: [ANGLE_WORDS, IN_DEGREES, IN_RADIANS, TO_DEGREES, TO_RADIANS],
  solveLine: convertAngle,
};
