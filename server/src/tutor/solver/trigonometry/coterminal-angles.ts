import type Fraction from 'fraction.js';
import { ANGLE_TEXT } from '../../locales/trigonometry/angles';
import { createDecimal, createEquation, createSum } from '../../math/builders';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { isStatement } from '../../math/tree';
import { formatListTex } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod, LineProblem, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import {
  createReferenceStep,
  getCoterminalAngle,
  getReferenceAngle,
  readAngle,
  writeAngle,
  type Angle,
} from './angle';
import { ANGLE_WORDS } from './convert-angle';

export const REFERENCE_ANGLE = createInstruction(
  'reference angle, reference angle for, ángulo de referencia, 参考角, 的参考角, संदर्भ कोण',
);

const FIRST_TURN =
  /(?:between|from|entre) 0°? (?:and|to|y) (?:360°?|2π)(?: (?:in )?(?:radians|degrees))?|0°? ?[<≤] ?[θa-z] ?[<≤] ?(?:360°?|2π)|\[0°?, ?(?:360°?|2π)\)|(?:least|smallest) (?:positive|non-?negative)|0°?[到~]360°?/i;

const BOTH_SIGNS =
  /(?:2 (?=coterminal|angles))?(?:a|1) positive(?: angle)?,? and (?:a|1|the other) negative|positivo y (?:uno|otro) negativo/i;

const readCoterminalProse = createProseReader([
  ANGLE_WORDS,
  createInstruction(
    'coterminal, which, lies, range, interval, 2 angles, 2 coterminal, 终边相同, 与, 角, 之间, सहावसानी',
  ),
]);

export function addCoterminalStep(derivation: Derivation, angle: Angle): Angle {
  const coterminal = getCoterminalAngle(angle);
  if (coterminal.degrees.equals(angle.degrees)) return angle;
  const turns = writeAngle({ ...angle, degrees: coterminal.degrees.sub(angle.degrees) });
  const parameters = { angle: writeAngle(angle), coterminal: writeAngle(coterminal) };
  const claim = createEquation(createSum([parameters.angle, turns]), parameters.coterminal);
  derivation.addStep({ text: ANGLE_TEXT.removeFullTurns, parameters, claim });
  return coterminal;
}

function createAngleResult(derivation: Derivation, angle: Angle): MethodResult {
  const { language } = derivation.learner;
  const answer =
    angle.unit === 'degrees'
      ? createLineAnswer(createDecimal(angle.degrees), language, '°')
      : createLineAnswer(writeAngle(angle), language);
  return { derivation, topicIds: ['trigonometry'], answer };
}

function findReferenceAngle({ line, learner, hasInstruction }: LineProblem): MethodResult | null {
  const angle = hasInstruction(REFERENCE_ANGLE) && !isStatement(line) && readAngle(line);
  if (!angle || angle.degrees.divisible(90)) return null;
  const derivation = new Derivation(learner);
  derivation.addStep(createReferenceStep(addCoterminalStep(derivation, angle)));
  return createAngleResult(derivation, getReferenceAngle(angle));
}

/** Finds the coterminal angle in the first turn, or one positive and one negative. */
export function findCoterminalAngles(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!/coterminal|终边相同|सहावसानी/i.test(text)) return null;
  const range = FIRST_TURN.exec(text);
  const prose = readCoterminalProse(text.replace(FIRST_TURN, ';').replace(BOTH_SIGNS, ';'));
  const angle = readAngle(parseCapture(getOnlyFragment(prose)?.replace(/^θ ?= ?/, '')));
  const isBothSigns = BOTH_SIGNS.test(text);
  if (!angle || isBothSigns === (range !== null)) return null;
  const derivation = new Derivation(problem.learner);
  if (range) {
    const isOtherUnit = range[0].includes(angle.unit === 'degrees' ? 'π' : '360');
    return isOtherUnit ? null : createAngleResult(derivation, addCoterminalStep(derivation, angle));
  }
  const { degrees } = getCoterminalAngle(angle);
  const avoidGiven = (value: Fraction, turn: number): Angle => ({
    ...angle,
    degrees: value.equals(angle.degrees) ? value.add(turn) : value,
  });
  const angles = [
    avoidGiven(isZero(degrees) ? degrees.add(360) : degrees, 360),
    avoidGiven(degrees.sub(360), -360),
  ] as const;
  const [positive, negative] = [writeAngle(angles[0]), writeAngle(angles[1])];
  const markup = formatListTex([positive, negative]);
  derivation.addStep({
    markup,
    text: ANGLE_TEXT.addAndSubtractTurn,
    parameters: { angle: writeAngle(angle), positive, negative },
  });
  const values = angles.flatMap(
    (other) => createAngleResult(derivation, other).answer?.values ?? [],
  );
  return {
    derivation,
    topicIds: ['trigonometry'],
    answer: { values, text: `${formatText(positive)}, ${formatText(negative)}`, markup },
  };
}

export const REFERENCE_ANGLE_METHOD: LineMethod = {
  instructions: [REFERENCE_ANGLE, createInstruction('state, angle')],
  solveLine: findReferenceAngle,
};
