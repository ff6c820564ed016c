import { FUNCTION_VALUE_TEXT } from '../../locales/functions/values';
import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import { UNDEFINED_ANSWER } from '../../locales/trigonometry/values';
import { createCall } from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { containsVariable, isStatement, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Instruction, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import type { Prose } from '../core/read-prose';
import { applyRules } from '../core/rewrite';
import { roundLine } from '../core/round-line';
import type { Finding } from '../functions/finding';
import { simplifyLine } from '../symbolic/simplify';
import { isTrigonometricCall, type TrigonometricName } from '../symbolic/special-angles';
import { evaluateSpecialAngles, hasTrigonometry } from './evaluate-trigonometry';
import { createHalfAngleRule } from './formula-rules';
import { writeSideRatio, type GivenAngle } from './given-angles';
import { TRIGONOMETRY_RULES } from './rules';

const TOLERANCE = 1e-9;

export const FUNCTION_NAMES: Record<TrigonometricName, Instruction> = {
  sin: createInstruction('sine, seno, 正弦, ज्या'),
  cos: createInstruction('cosine, coseno, 余弦, कोज्या'),
  tan: createInstruction('tangent, tangente, 正切, स्पर्शज्या'),
  csc: createInstruction('cosecant, cosecante, 余割'),
  sec: createInstruction('secant, secante, 正割'),
  cot: createInstruction('cotangent, cotangente, 余切'),
};

export const ALL_FUNCTIONS = createInstruction(
  'remaining, other, six, 6 trigonometric, 6 trig, 6 circular, 5 trigonometric, demás, restantes, seis, 其余, 六个, शेष, छहों',
);

export function createScope(angles: GivenAngle[]): Record<string, number> {
  return Object.fromEntries(angles.map(({ name, radians }) => [name, radians]));
}

/** Lists the functions that the words name, as calls on `angle`. */
export function listNamedTargets(
  { hasInstruction }: Prose,
  angle: Expression,
  givenName?: string,
): Expression[] {
  return (Object.keys(FUNCTION_NAMES) as TrigonometricName[])
    .filter(
      (name) =>
        hasInstruction(FUNCTION_NAMES[name]) ||
        (hasInstruction(ALL_FUNCTIONS) && name !== givenName),
    )
    .map((name) => createCall(name, angle));
}

function addTargetStep(derivation: Derivation, target: Expression): void {
  derivation.addStep({
    line: target,
    relation: 'start',
    text: IDENTITY_TEXT.startTarget,
    parameters: { target },
  });
}

/** Expands `target` into functions of the given angles and puts in their sides. */
function addGivenValue(derivation: Derivation, target: Expression, angles: GivenAngle[]): void {
  const scope = createScope(angles);
  const expected = evaluateNumeric(target, scope);
  const hasExpectedValue = (line: Line): boolean =>
    !isStatement(line) && Math.abs(evaluateNumeric(line, scope) - expected) < TOLERANCE;
  const work = new Derivation(derivation.learner, target);
  applyRules(work, [...TRIGONOMETRY_RULES, createHalfAngleRule(scope)]);
  if (work.steps.length > 0) addTargetStep(derivation, target);
  // The sign of a half angle holds only for the given angles, so each line is checked at those.
  for (const step of work.steps)
    derivation.addStep(
      'line' in step ? { ...step, relation: 'start', claim: hasExpectedValue(step.line) } : step,
    );
  const line = replaceNodes(getCurrentExpression(work), (node) => {
    const angle =
      isTrigonometricCall(node) && angles.find(({ name }) => name === formatText(node.argument));
    return angle ? writeSideRatio(node.name, angle.sides) : null;
  });
  if (containsVariable(line)) throw new MathError('unsupported', 'An angle remains in the target');
  const markup = `${formatTex(target)} = ${formatTex(line, [line])}`;
  derivation.addStep({
    line,
    markup,
    relation: 'start',
    claim: hasExpectedValue(line),
    text: IDENTITY_TEXT.useSides,
  });
  simplifyLine(derivation);
}

export function listValueFindings(
  targets: Expression[],
  angles: GivenAngle[],
  derivation: Derivation,
  { learner, decimalPlaces }: Problem,
): Finding[] {
  const scope = createScope(angles);
  return targets.map((target): Finding => {
    const label = formatText(target);
    // At a pole, the rounding error of the angle leaves a huge value.
    if (!(Math.abs(evaluateNumeric(target, scope)) < 1 / TOLERANCE)) {
      derivation.addStep({ text: FUNCTION_VALUE_TEXT.undefinedValue, parameters: { target } });
      return {
        label,
        values: [],
        text: UNDEFINED_ANSWER[learner.language],
        markup: null,
        isRounded: true,
      };
    }
    if (angles.length > 0) addGivenValue(derivation, target, angles);
    else {
      addTargetStep(derivation, target);
      evaluateSpecialAngles(derivation);
    }
    if (decimalPlaces !== null) roundLine(derivation, decimalPlaces);
    if (hasTrigonometry(getCurrentExpression(derivation)))
      throw new MathError('unsupported', 'A value has no exact form');
    return { label, ...createLineAnswer(derivation.line, learner.language), isRounded: true };
  });
}
