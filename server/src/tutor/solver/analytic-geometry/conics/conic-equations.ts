import type Fraction from 'fraction.js';
import { COORDINATE_WORDS } from '../../../locales/analytic-geometry/answer-words';
import { CONIC_TEXT } from '../../../locales/analytic-geometry/conics';
import { createDifference, createPower, createRational, createSum } from '../../../math/builders';
import { getExactValue } from '../../../math/exact-value';
import { formatAscii } from '../../../math/format-ascii';
import { formatTex } from '../../../math/format-tex';
import { isZero } from '../../../math/rational';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { assertSupported, requireValue } from '../../core/assert-supported';
import type { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import type { MethodResult } from '../../core/method';
import { createJunction, isSolvedFor } from '../../core/statements';
import { substituteAssignments } from '../../equations/assignments';
import { simplifyExpression } from '../../symbolic/simplify';
import type { Axis } from '../intercepts';
import {
  assignPoint,
  formatPoint,
  readRationalPoint,
  type PlaneContext,
  type Point,
} from '../points';
import { asksOnly, givesOnly, type CoordinateRequest, type Keyword } from '../read-request';
import { AXES, getOtherAxis, writeConic, type Conic } from './standard-form';

type Position = Record<Axis, Fraction>;

function readPositions({ namedPoints }: CoordinateRequest, ...keywords: Keyword[]): Position[] {
  return keywords
    .flatMap((keyword) => namedPoints.get(keyword) ?? [])
    .map((point) => {
      const { x, y } = requireValue(readRationalPoint(point), 'rational coordinates');
      return { x: x.value, y: y.value };
    });
}

/** Returns the one axis along which `point` is away from `center`, and the square of that distance. */
function measureOffset(center: Position, point: Point): { axis: Axis; square: Fraction } {
  const [measure, ...others] = AXES.flatMap((axis) => {
    const offset = createDifference(point[axis], createRational(center[axis]));
    const square = requireValue(
      getExactValue(simplifyExpression(createPower(offset, createRational(2)))),
      'a rational square',
    );
    return isZero(square) ? [] : { axis, square };
  });
  return requireValue(others.length === 0 ? measure : null, 'a point on an axis of the conic');
}

/** Measures the points after `keywords`, which must agree. Returns null when there are none. */
function measurePoints(
  request: CoordinateRequest,
  center: Position,
  ...keywords: Keyword[]
): { axis: Axis; square: Fraction } | null {
  const [first, ...others] = keywords
    .flatMap((keyword) => request.namedPoints.get(keyword) ?? [])
    .map((point) => measureOffset(center, point));
  assertSupported(
    others.every(({ axis, square }) => axis === first?.axis && square.equals(first.square)),
    'symmetric points',
  );
  return first ?? null;
}

function findCenter(request: CoordinateRequest): Position {
  const [givenCenter] = readPositions(request, 'center');
  const [first, second] =
    [...request.namedPoints.values()].find((points) => points.length === 2) ?? [];
  const average = (axis: Axis): Fraction =>
    requireValue(
      first && second && getExactValue(simplifyExpression(createSum([first[axis], second[axis]]))),
      'a rational center',
    ).div(2);
  return givenCenter ?? { x: average('x'), y: average('y') };
}

function readSquare({ values }: CoordinateRequest, keyword: Keyword): Fraction | undefined {
  const value = values.get(keyword);
  assertSupported(!value || evaluateNumeric(value) > 0, `a positive ${keyword}`);
  return (
    value &&
    requireValue(
      getExactValue(simplifyExpression(createPower(value, createRational(2)))),
      'a rational square',
    )
  );
}

/** Reads an ellipse or a hyperbola from two of its vertices, co-vertices, foci, axis lengths and eccentricity. */
function readCentralConic(
  derivation: Derivation,
  request: CoordinateRequest,
  kind: 'ellipse' | 'hyperbola',
): Conic | null {
  const center = findCenter(request);
  const vertex = measurePoints(request, center, 'vertex', 'majorAxisEnds');
  const [coVertex, focus] = [
    measurePoints(request, center, 'coVertex'),
    measurePoints(request, center, 'focus'),
  ];
  const [majorAxis, ...otherAxes] = new Set(
    [vertex?.axis, focus?.axis, coVertex && getOtherAxis(coVertex.axis)].filter(Boolean),
  );
  const [majorLength, minorLength, eccentricity] = (
    ['majorLength', 'minorLength', 'eccentricity'] as const
  ).map((keyword) => readSquare(request, keyword));
  const givenCount = [vertex, coVertex, focus, majorLength, minorLength, eccentricity].filter(
    Boolean,
  ).length;
  if (!majorAxis || otherAxes.length > 0 || givenCount !== 2) return null;
  const givenMinor = (coVertex?.square ?? minorLength?.div(4))?.mul(kind === 'ellipse' ? 1 : -1);
  const major = requireValue(
    vertex?.square ??
      majorLength?.div(4) ??
      (givenMinor && focus?.square.add(givenMinor)) ??
      (eccentricity && focus?.square.div(eccentricity)),
    'a major axis',
  );
  const minor =
    givenMinor ??
    major.sub(requireValue(focus?.square ?? eccentricity?.mul(major), 'a minor axis'));
  if (major.lte(0) || major.lte(minor) || isZero(minor) || minor.gt(0) !== (kind === 'ellipse'))
    return null;
  derivation.addStep({
    markup: `a^2 = ${formatTex(createRational(major))},\\quad b^2 = ${formatTex(createRational(minor.abs()))},\\quad c^2 = ${formatTex(createRational(major.sub(minor)))}`,
    text: CONIC_TEXT.measureAxes,
    parameters: {
      point: formatPoint({ x: createRational(center.x), y: createRational(center.y) }),
    },
  });
  return {
    kind,
    center,
    divisors: majorAxis === 'x' ? { x: major, y: minor } : { x: minor, y: major },
  };
}

/** Reads a parabola from at least two of its vertex, its focus and its directrix. */
function readParabola(derivation: Derivation, request: CoordinateRequest): Conic | null {
  const [[vertex, ...otherVertices], [focus, ...otherFoci]] = [
    readPositions(request, 'vertex'),
    readPositions(request, 'focus'),
  ];
  const { directrix } = request;
  const axis = directrix
    ? AXES.find((name) => isSolvedFor(directrix, name))
    : AXES.find((name) => vertex && focus && !vertex[name].equals(focus[name]));
  const level = directrix && getExactValue(directrix.right);
  const anchor = vertex ?? focus;
  if (!axis || !anchor || (directrix && !level) || otherVertices.length + otherFoci.length > 0)
    return null;
  const center = vertex ?? { ...anchor, [axis]: anchor[axis].add(level ?? 0).div(2) };
  const focalLength = focus ? focus[axis].sub(center[axis]) : center[axis].sub(level ?? 0);
  const squaredAxis = getOtherAxis(axis);
  const isConsistent =
    (!level || center[axis].sub(focalLength).equals(level)) &&
    (!focus || focus[squaredAxis].equals(center[squaredAxis]));
  if (!isConsistent || isZero(focalLength)) return null;
  derivation.addStep({
    markup: `p = ${formatTex(createRational(focalLength))}`,
    text: CONIC_TEXT.measureFocalLength,
    parameters: {
      point: formatPoint({ x: createRational(center.x), y: createRational(center.y) }),
      distance: focalLength,
    },
  });
  return { kind: 'parabola', center, squaredAxis, focalLength };
}

export function findConicEquation(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const kind = (['ellipse', 'hyperbola', 'parabola'] as const).find((name) =>
    request.keywords.has(name),
  );
  const isRequested = request.keywords.has('equation') || request.keywords.has('standardForm');
  if (
    !kind ||
    !isRequested ||
    !asksOnly(request, kind, 'conic', 'equation', 'standardForm', 'plot') ||
    request.points.length + request.equations.length > 0
  )
    return null;
  const givenKeywords: Keyword[] =
    kind === 'parabola'
      ? ['directrix']
      : ['center', 'coVertex', 'majorAxisEnds', 'majorLength', 'minorLength', 'eccentricity'];
  if (!givesOnly(request, 'vertex', 'focus', ...givenKeywords)) return null;
  const conic =
    kind === 'parabola'
      ? readParabola(derivation, request)
      : readCentralConic(derivation, request, kind);
  if (!conic) return null;
  const line = writeConic(conic);
  const pointsOnCurve = (['vertex', 'majorAxisEnds'] as const).flatMap(
    (keyword) => request.namedPoints.get(keyword) ?? [],
  );
  derivation.addStep({
    line,
    relation: 'start',
    claim:
      pointsOnCurve.length > 0
        ? createJunction(
            'and',
            pointsOnCurve.map((point) => substituteAssignments(line, assignPoint(point))),
          )
        : undefined,
    text: CONIC_TEXT.writeStandardForm,
    parameters: { kind: COORDINATE_WORDS[kind] },
  });
  return {
    derivation,
    topicIds: ['quadratic-equations'],
    answer: { ...createLineAnswer(line, derivation.learner.language), values: [formatAscii(line)] },
  };
}
