import { UNIT_CIRCLE_TEXT } from '../../locales/trigonometry/unit-circle';
import { createCall } from '../../math/builders';
import { createPointAnswer } from '../analytic-geometry/points';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { readAngle } from './angle';
import { evaluateSpecialAngles, hasTrigonometry } from './evaluate-trigonometry';

const REQUEST = /(?:point|coordinates)\b.*unit circle|terminal point/i;
const POINT_NAME = /(?:\bP ?=? ?)?\(x, ?y\)|\bP\b/g;
const ANGLE_NAME = /^[tsθ] ?= ?/;

const readProse = createProseReader([
  createInstruction(
    `point, terminal point, coordinates, unit circle, corresponds, corresponding, determined,
     associated, angle, real number, radians, which`,
  ),
]);

/** Finds the point (cos t, sin t) of the unit circle at a special angle t. */
export function findUnitCirclePoint(problem: Problem): MethodResult | null {
  if (!REQUEST.test(problem.text)) return null;
  const { fragments } = readProse(getProseText(problem).replace(POINT_NAME, ';'));
  const [fragment, ...others] = fragments.filter((text) => !/^[atθ]$/.test(text));
  if (!fragment || others.length > 0 || problem.decimalPlaces !== null) return null;
  const angle = parseCapture(fragment.replace(ANGLE_NAME, ''));
  if (!readAngle(angle)) return null;

  const derivation = new Derivation(problem.learner);
  const [x, y] = (['cos', 'sin'] as const).map((name) => {
    const line = createCall(name, angle);
    const parameters = { coordinate: name === 'cos' ? 'x' : 'y', value: line };
    derivation.addStep({
      line,
      relation: 'start',
      text: UNIT_CIRCLE_TEXT.findCoordinate,
      parameters,
    });
    evaluateSpecialAngles(derivation);
    return getCurrentExpression(derivation);
  });
  if (!x || !y || [x, y].some(hasTrigonometry)) return null;
  return { derivation, topicIds: ['trigonometry'], answer: createPointAnswer([{ x, y }]) };
}
