import Fraction from 'fraction.js';
import { CIRCLE_TEXT } from '../../locales/analytic-geometry/circles';
import {
  createEquation,
  createPower,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Relation } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { containsVariable, getTerms, getVariables } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumberList } from '../core/number-list';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod, parseCapture, type Captures } from '../core/template';
import { parseEquation } from '../equations/formula-methods';
import { addSquareTermStep } from '../equations/power-equations';
import { readQuadratic } from '../equations/quadratic-roots';
import { readDifference } from '../equations/standard-form';
import { requireValue, simplifyRightSide } from '../equations/strategy';
import { getRelation } from '../linear/inverse-operations';
import { evaluatePolynomial, getExponent, scalePolynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { simplifyExpression } from '../symbolic/simplify';
import {
  createPointAnswer,
  formatPoint,
  toPoint,
  writeShiftedSquare,
  type RationalPoint,
} from './points';
import { addDistanceSteps } from './special-points';

function parsePoint(text: string | undefined): RationalPoint {
  const [x, y, ...others] = readNumberList(text?.slice(1, -1)) ?? [];
  return requireValue(x && y && others.length === 0 ? { x, y } : null, 'a point');
}

function writeCircleEquation(
  { center: centerText, radius: radiusText, point }: Captures,
  { learner }: Problem,
): MethodResult | null {
  const center = parsePoint(centerText);
  const derivation = new Derivation(learner);
  if (point) addDistanceSteps(derivation, center, parsePoint(point));
  const radius = point ? getRelation(derivation).right : parseCapture(radiusText);
  if (containsVariable(radius) || !(evaluateNumeric(radius) > 0)) return null;
  const left = createSum([
    writeShiftedSquare('x', center.x.value),
    writeShiftedSquare('y', center.y.value),
  ]);
  derivation.addStep({
    line: createEquation(left, createPower(radius, createRational(2))),
    relation: 'start',
    text: CIRCLE_TEXT.circleEquation,
    parameters: { point: formatPoint(toPoint(center)), radius },
  });
  simplifyRightSide(derivation);
  return { derivation, topicIds: ['distance-and-midpoint'] };
}

function isStandardCircle({ left, right }: Relation): boolean {
  return (
    !containsVariable(right) &&
    getTerms(left).length === 2 &&
    getTerms(left).every((term) => term.kind === 'power' && getVariables(term).length === 1)
  );
}

function findCenterAndRadius(
  { equation: equationText }: Captures,
  { learner }: Problem,
): MethodResult | null {
  const equation = parseEquation(equationText);
  const row = equation && getVariables(equation).join() === 'x,y' ? readDifference(equation) : null;
  const [first, second] = ['x', 'y'].map((axis) =>
    readQuadratic(row?.filter((term) => getExponent(term, axis) > 0) ?? []),
  );
  if (!equation || !row || !first || !second?.a.equals(first.a)) return null;
  const [h, k] = [first.b.div(first.a).div(-2), second.b.div(first.a).div(-2)];
  const constant = evaluatePolynomial(row, new Fraction(0)).div(first.a).neg();
  const squaredRadius = constant.add(h.mul(h)).add(k.mul(k));
  if (squaredRadius.lte(0)) return null;

  const derivation = new Derivation(learner, equation);
  const squares = createSum([writeShiftedSquare('x', h), writeShiftedSquare('y', k)]);
  if (!isStandardCircle(equation) || !first.a.equals(1)) {
    const groups = ['x', 'y'].flatMap((axis) =>
      scalePolynomial(
        row.filter((term) => getExponent(term, axis) > 0),
        first.a.inverse(),
      ),
    );
    derivation.addStep({
      line: createEquation(writePolynomial(groups), createRational(constant)),
      text: CIRCLE_TEXT.groupCircleTerms,
    });
    const terms = [h, k]
      .filter((center) => !isZero(center))
      .map((center) => addSquareTermStep(derivation, center.mul(-2), 'x').term);
    if (terms.length > 0) {
      derivation.addStep({
        line: createEquation(squares, createSum([createRational(constant), ...terms])),
        text: CIRCLE_TEXT.completeCircleSquares,
      });
      applyRules(derivation, ARITHMETIC_RULES);
    }
  }
  const radius = simplifyExpression(createRoot(createRational(squaredRadius)));
  const center = createPointAnswer([{ x: createRational(h), y: createRational(k) }]);
  const markup = `${center.markup},\\quad r = ${formatTex(radius)}`;
  derivation.addStep({
    line: createEquation(squares, createPower(radius, createRational(2))),
    markup,
    text: CIRCLE_TEXT.readCircle,
    parameters: { point: center.text, radius },
  });
  return {
    derivation,
    topicIds: ['distance-and-midpoint'],
    answer: {
      values: [...center.values, formatAscii(radius)],
      text: `${center.text}, r = ${formatText(radius)}`,
      markup,
    },
  };
}

const CIRCLE =
  '(?:write )?(?:the )?(?:standard form of )?(?:the |an )?(?:equation )?(?:of|for) (?:the|a) circle';
const GIVEN =
  '(?:with|whose|that has)(?: the given (?:information|radius and center|center with point on the circle))?(?: an?| its)?';
const POINT = String.raw`\(.+?\)`;
const CENTER = `(?:center|centre)(?: is| at)? (?<center>${POINT})`;
const RADIUS = '(?:a )?radius(?: is| of)? {radius}';

export const CIRCLE_METHODS = [
  createTemplateMethod(
    [
      `${CIRCLE} ${GIVEN} ${CENTER} (?:and )?${RADIUS}`,
      `${CIRCLE} ${GIVEN} ${RADIUS} (?:and )?${CENTER}`,
      `${CIRCLE} ${GIVEN} ${CENTER} (?:(?:and|that|also|with|a|the|contains|passes|passing|through|point|on the circle is) )+(?<point>${POINT})`,
      `de la circunferencia (?:con|de) centro(?: en)? (?<center>${POINT}) y radio {radius}`,
    ],
    writeCircleEquation,
  ),
  createTemplateMethod(
    [
      '(?:identify )?(?:the )?(?:center|centre) and (?:the )?radius(?: of (?:the|each) circle)?(?: with(?: the)? equation| given by| of)? {equation}',
      'centro y (?:el )?radio de(?: la circunferencia)? {equation}',
      '圆{equation}的圆心(?:坐标)?和半径',
      'वृत्त {equation} का केंद्र और त्रिज्या',
    ],
    findCenterAndRadius,
  ),
];
