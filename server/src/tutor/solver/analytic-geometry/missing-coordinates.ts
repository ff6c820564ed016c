import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { createEquation, createVariable } from '../../math/builders';
import { containsVariable, getVariables } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { applyRules } from '../core/rewrite';
import { createSubstitutionStep } from '../equations/assignments';
import { findCandidateRoots } from '../equations/find-roots';
import { solveEquation } from '../equations/solve-equation';
import { readDifference } from '../equations/standard-form';
import { getRelation } from '../linear/inverse-operations';
import { getDegree } from '../polynomials/polynomial';
import { hasVariable, statePoints, type PlaneContext, type Point } from './points';
import { asksOnly, givesOnly, type CoordinateRequest } from './read-request';
import { findEndpoint, writeDistance } from './segments';
import { writeSlope } from './slopes';

const MEASURES = { slope: writeSlope, distance: writeDistance };

/** Finds the letter in two points that gives them a stated slope or distance. */
export function findCoordinateFromMeasure(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
  problem: Problem,
): MethodResult | null {
  const {
    keywords,
    values,
    numbers,
    equations,
    points: [first, second, ...others],
  } = request;
  const [measure, ...otherMeasures] = (['slope', 'distance'] as const).filter(
    (name) => keywords.has(name) || values.has(name),
  );
  const [value, ...otherValues] = [...values.values(), ...numbers];
  if (!first || !second || !measure || !value || containsVariable(value)) return null;
  const extraCount =
    others.length +
    otherMeasures.length +
    otherValues.length +
    equations.length +
    request.namedPoints.size;
  if (
    extraCount > 0 ||
    ![...keywords].every(
      (keyword) => keyword === measure || keyword === 'completePair' || keyword === 'equation',
    )
  )
    return null;
  const isVertical = readDifference(createEquation(first.x, second.x))?.length === 0;
  if (measure === 'slope' && isVertical) return null;
  const equation = createEquation(MEASURES[measure](first, second), value);
  const variable = getOnlyItem(getVariables(equation));
  if (!variable) return null;
  derivation.addStep({
    line: equation,
    relation: 'start',
    text: COORDINATE_TEXT.useKnownValue,
    parameters: { variable: createVariable(variable), value },
  });
  applyRules(derivation, ARITHMETIC_RULES);
  const result = solveEquation(getRelation(derivation), problem, { numberSet: 'real' }, derivation);
  return (
    result && {
      ...result,
      topicIds: [measure === 'slope' ? 'slope-and-lines' : 'distance-and-midpoint'],
    }
  );
}

/** Returns the given pairs, or one incomplete pair for each number of "the set of x-values". */
function listIncompletePairs({ keywords, points, numbers }: CoordinateRequest): Point[] {
  if (keywords.has('xValues') === keywords.has('yValues'))
    return numbers.length === 0 ? points : [];
  const blank = createVariable('?');
  const pairs = numbers.map((value) =>
    keywords.has('xValues') ? { x: value, y: blank } : { x: blank, y: value },
  );
  return points.length === 0 ? pairs : [];
}

/** Completes ordered pairs such as (2, ?) so that they solve an equation. */
export function completePairs(
  context: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { derivation } = context;
  const {
    keywords,
    equations: [equation, ...otherEquations],
  } = request;
  const points = listIncompletePairs(request);
  const isRequested =
    keywords.size === 0 ||
    asksOnly(request, 'completePair', 'equation', 'xValues', 'yValues', 'plot');
  if (
    !equation ||
    otherEquations.length > 0 ||
    points.length === 0 ||
    !isRequested ||
    !givesOnly({ ...request, numbers: [] })
  )
    return null;
  if (getDegree(readDifference(equation) ?? []) !== 1 || getVariables(equation).length < 2)
    return null;
  const completed = points.map((point) => {
    const [knownAxis, missingAxis] = containsVariable(point.x)
      ? (['y', 'x'] as const)
      : (['x', 'y'] as const);
    assertSupported(
      point[missingAxis].kind === 'variable' && !containsVariable(point[knownAxis]),
      'one missing coordinate',
    );
    derivation.addStep(createSubstitutionStep(equation, new Map([[knownAxis, point[knownAxis]]])));
    return {
      ...point,
      [missingAxis]: requireValue(findCandidateRoots(derivation, missingAxis)[0], 'a coordinate'),
    };
  });
  return {
    derivation,
    topicIds: ['slope-and-lines'],
    answer: statePoints(context, completed, [], []),
  };
}

export function findOtherEndpoint(
  context: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const [[midpoint] = [], [start, ...others]] = [
    request.namedPoints.get('midpoint'),
    request.points,
  ];
  if (!midpoint || !start || [midpoint, start].some(hasVariable) || !givesOnly(request, 'midpoint'))
    return null;
  if (others.length + request.equations.length > 0 || !asksOnly(request, 'otherEndpoint'))
    return null;
  return {
    derivation: context.derivation,
    topicIds: ['distance-and-midpoint'],
    answer: findEndpoint(context, start, midpoint),
  };
}
