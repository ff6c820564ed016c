import { POSITION_TEXT } from '../../locales/trigonometry/positions';
import { createCall, createEquation } from '../../math/builders';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { isTrigonometricCall } from '../symbolic/special-angles';
import { COFUNCTIONS, readAngle, writeAngle, type Angle } from './angle';
import { TRIGONOMETRY_WORDS } from './evaluate-trigonometry';

const COFUNCTION_REQUEST =
  /(?:in terms of|as) (?:its |the |a )?co-?function|co-?function (?:of|with the same value)|su cofuncion/i;

const ANGLE_BOUND =
  /as an? [a-z ]*(?:function|ratio) of an? (?:positive )?(?:acute )?angle (?<side>less|smaller|greater|larger) than (?:45°|\(?π\/4\)?)/i;
const COFUNCTION_BLANK = /= ?([a-z]{3}) ?\(?[_?]+°?\)?°?/i;

const readCofunctionProse = createProseReader([
  TRIGONOMETRY_WORDS,
  createInstruction('cofunctions, co-function, complementary, complement, rewrite, cofunción'),
]);

/** Tests whether `angle` is in (0°, 90°] and has its complement on the `side` of 45° that `ANGLE_BOUND` captures. */
function isComplementWithinBound({ degrees }: Angle, side: string): boolean {
  return degrees.gt(0) && degrees.lte(90) && degrees.gt(45) === /less|smaller/i.test(side);
}

/** Writes sin 20° as cos 70°, or fills the blank of "sin 20° = cos(__°)". */
export function findCofunction(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const blank = COFUNCTION_BLANK.exec(text);
  const side = ANGLE_BOUND.exec(text)?.groups?.side;
  if (blank ? !/co-?function/i.test(text) : !side && !COFUNCTION_REQUEST.test(text)) return null;
  const call = parseCapture(
    getOnlyFragment(
      readCofunctionProse(text.replace(COFUNCTION_BLANK, ';').replace(ANGLE_BOUND, ';')),
    ) ?? undefined,
  );
  const angle = isTrigonometricCall(call) && readAngle(call.argument);
  if (!angle || (blank && blank[1] !== COFUNCTIONS[call.name])) return null;
  if (side && !isComplementWithinBound(angle, side)) return null;
  const complement = writeAngle({ ...angle, degrees: angle.degrees.neg().add(90) });
  const cofunction = createCall(COFUNCTIONS[call.name], complement);
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    claim: createEquation(call, cofunction),
    changedNodes: [cofunction],
    text: POSITION_TEXT.useCofunction,
    parameters: { angle: call.argument, complement },
  });
  return {
    derivation,
    topicIds: ['trigonometry'],
    answer: createLineAnswer(blank ? complement : cofunction, problem.learner.language),
  };
}
