import { COMBINATION_TEXT } from '../../locales/trigonometry/combinations';
import { createCall } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { isStatement } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { applyRules } from '../core/rewrite';
import { parseCapture } from '../core/template';
import { isTrigonometricCall } from '../symbolic/special-angles';
import { readAngle } from './angle';
import {
  TRIGONOMETRY_WORDS,
  evaluateSpecialAngles,
  hasTrigonometry,
} from './evaluate-trigonometry';
import { ANGLE_SUM_RULES } from './formula-rules';

const ANGLE = String.raw`\(*\d*π?(?:\)?/\d+)?\)*°?`;

/** "15° = 45° − 30°" or "writing 75° as 45° + 30°". */
const ANGLE_SPLIT = new RegExp(
  String.raw`(?:writing )?(?<whole>(?=[(\dπ])${ANGLE}) ?(?:=|as) ?(?<parts>${ANGLE} ?[-+] ?${ANGLE})`,
);

const readProse = createProseReader([TRIGONOMETRY_WORDS]);

/** Evaluates a function at an angle that the request gives as a sum or a difference of special angles. */
export function evaluateWithAngleSplit(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const split = ANGLE_SPLIT.exec(text)?.groups;
  const line =
    split && tryParseLine(getOnlyFragment(readProse(text.replace(ANGLE_SPLIT, ';'))) ?? '');
  if (!line || isStatement(line) || !isTrigonometricCall(line)) return null;
  const angle = readAngle(line.argument);
  const isSameAngle = (other?: string): boolean =>
    angle !== null && readAngle(parseCapture(other))?.degrees.equals(angle.degrees) === true;
  if (!isSameAngle(split.whole) || !isSameAngle(split.parts)) return null;

  const derivation = new Derivation(problem.learner, line);
  const parts = parseCapture(split.parts);
  derivation.addStep({
    line: createCall(line.name, parts),
    text: COMBINATION_TEXT.useGivenSplit,
    parameters: { angle: line.argument, parts },
  });
  applyRules(derivation, ANGLE_SUM_RULES);
  evaluateSpecialAngles(derivation);
  return hasTrigonometry(getCurrentExpression(derivation))
    ? null
    : { derivation, topicIds: ['trigonometry'], problemMarkup: formatTex(line) };
}
