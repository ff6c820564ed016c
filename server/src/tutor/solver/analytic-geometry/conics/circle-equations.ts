import { CIRCLE_TEXT } from '../../../locales/analytic-geometry/circles';
import {
  createEquation,
  createOpposite,
  createPower,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsVariable, getTerms, isNumber } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { requireValue } from '../../core/assert-supported';
import type { Derivation } from '../../core/derivation';
import type { MethodResult } from '../../core/method';
import { simplifyRightSide } from '../../equations/common-steps';
import { calculateRightSide } from '../../geometry/calculate';
import { formatPoint, hasVariable, type PlaneContext, type Point } from '../points';
import { asksOnly, givesOnly, type CoordinateRequest } from '../read-request';
import { addDistanceSteps, addMidpointSteps } from '../segments';
import { AXES } from './standard-form';

function findRadius(
  derivation: Derivation,
  center: Point,
  { values, points: [point] }: CoordinateRequest,
): Expression {
  const [radius, diameter] = [values.get('radius'), values.get('diameter')];
  if (!diameter)
    return (
      radius ?? addDistanceSteps(derivation, center, requireValue(point, 'a point on the circle'))
    );
  derivation.addStep({
    line: createEquation(createVariable('r'), createQuotient(diameter, createRational(2))),
    relation: 'start',
    text: CIRCLE_TEXT.halveDiameter,
  });
  return calculateRightSide(derivation);
}

/** Finds a circle from its center and its radius, its diameter or a point, or from the ends of a diameter. */
export function findCircleEquation(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { keywords, namedPoints, points, values, equations } = request;
  if (
    !keywords.has('circle') ||
    keywords.size < 2 ||
    equations.length > 0 ||
    !givesOnly(request, 'center', 'radius', 'diameter')
  )
    return null;
  const [givenCenter] = namedPoints.get('center') ?? [];
  const [start, end] = points;
  const isDiameter =
    !givenCenter &&
    start &&
    end &&
    points.length === 2 &&
    values.size === 0 &&
    keywords.has('diameter');
  if (
    !asksOnly(
      request,
      'circle',
      'conic',
      'equation',
      'standardForm',
      'plot',
      ...(isDiameter ? ['diameter' as const] : []),
    )
  )
    return null;
  if (!keywords.has('equation') && !keywords.has('standardForm')) return null;
  const center = isDiameter
    ? addMidpointSteps(derivation, start, end)
    : points.length + values.size === 1 && givenCenter;
  if (!center || hasVariable(center)) return null;
  const radius = findRadius(derivation, center, request);
  if (containsVariable(radius) || !(evaluateNumeric(radius) > 0)) return null;

  const squares = AXES.map((axis) => {
    const offsets = getTerms(center[axis]).filter((term) => !isNumber(term, 0));
    return createPower(
      createSum([createVariable(axis), ...offsets.map(createOpposite)]),
      createRational(2),
    );
  });
  derivation.addStep({
    line: createEquation(createSum(squares), createPower(radius, createRational(2))),
    relation: 'start',
    text: CIRCLE_TEXT.circleEquation,
    parameters: { point: formatPoint(center), radius },
  });
  simplifyRightSide(derivation);
  return { derivation, topicIds: ['distance-and-midpoint'] };
}
