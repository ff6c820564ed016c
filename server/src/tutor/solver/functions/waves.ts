import { WAVE_TEXT, WAVE_WORDS } from '../../locales/functions/waves';
import {
  createCall,
  createConstant,
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import {
  containsNode,
  containsVariable,
  getNodes,
  getVariables,
  isNumber,
  replaceNodes,
  substituteVariable,
} from '../../math/tree';
import { verifyStep } from '../../verifier/verify-step';
import { createLineAnswer } from '../core/draft-solution';
import { createInstruction } from '../core/phrases';
import { simplifyExpression, simplifyLine } from '../symbolic/simplify';
import { isTrigonometricCall, type TrigonometricName } from '../symbolic/special-angles';
import { hasDegreeSign } from '../trigonometry/angle';
import type { Question, Subject } from './finding';

interface LinearParts {
  slope: Expression;
  intercept: Expression;
}

/** The function A·f(Bx + C) + D, whose `outer` parts are A and D and whose `inner` parts are B and C. */
interface Wave {
  name: TrigonometricName;
  angle: Expression;
  outer: LinearParts;
  inner: LinearParts;
}

function readLinearParts(expression: Expression, variable: string): LinearParts | null {
  const evaluate = (input: number): Expression =>
    substituteVariable(expression, variable, createRational(input));
  const slope = simplifyExpression(createDifference(evaluate(1), evaluate(0)));
  const intercept = simplifyExpression(evaluate(0));
  const line = createSum([createProduct([slope, createVariable(variable)]), intercept]);
  const isLinear = !isNumber(slope, 0) && verifyStep(expression, line, 'equivalent') === 'verified';
  return isLinear ? { slope, intercept } : null;
}

function readWave({ expression, variable }: Subject): Wave | null {
  const [call, ...others] = getNodes(expression).filter(isTrigonometricCall);
  if (
    !call ||
    others.length > 0 ||
    getVariables(expression).join() !== variable ||
    hasDegreeSign(expression)
  )
    return null;
  const frame = replaceNodes(expression, (node) => (node === call ? createVariable('?') : null));
  if (
    containsVariable(frame, variable) ||
    containsNode(
      expression,
      (node) => node.kind === 'quotient' && containsVariable(node.denominator),
    )
  )
    return null;
  const [outer, inner] = [readLinearParts(frame, '?'), readLinearParts(call.argument, variable)];
  return outer && inner && { name: call.name, angle: call.argument, outer, inner };
}

function getBasicPeriod({ name }: Wave): Expression {
  const pi = createConstant('pi');
  return name === 'tan' || name === 'cot' ? pi : createProduct([createRational(2), pi]);
}

function createWaveQuestion(
  key: keyof typeof WAVE_TEXT,
  phrases: string,
  writeValue: (wave: Wave) => Expression | null,
): Question {
  return {
    instruction: createInstruction(phrases),
    label: WAVE_WORDS[key],
    findAnswer(derivation, subject) {
      const wave = readWave(subject);
      const line = wave && writeValue(wave);
      if (!line) return null;
      const parameters = {
        name: wave.name,
        angle: wave.angle,
        variable: subject.variable,
        turn: getBasicPeriod(wave),
      };
      derivation.addStep({ line, relation: 'start', text: WAVE_TEXT[key], parameters });
      return createLineAnswer(simplifyLine(derivation), derivation.learner.language);
    },
  };
}

export const WAVE_QUESTIONS: readonly Question[] = [
  createWaveQuestion('amplitude', 'amplitude, amplitud, 振幅, आयाम', ({ name, outer }) =>
    name === 'sin' || name === 'cos' ? createCall('abs', outer.slope) : null,
  ),
  createWaveQuestion('period', 'period, periodo, 周期, 最小正周期, आवर्तकाल', (wave) =>
    createQuotient(getBasicPeriod(wave), createCall('abs', wave.inner.slope)),
  ),
  createWaveQuestion(
    'phaseShift',
    'phase shift, horizontal shift, desfase, कला विस्थापन',
    ({ inner }) => createNegation(createQuotient(inner.intercept, inner.slope)),
  ),
  createWaveQuestion(
    'verticalShift',
    'vertical shift, midline, desplazamiento vertical, मध्य रेखा',
    ({ outer }) => outer.intercept,
  ),
];
