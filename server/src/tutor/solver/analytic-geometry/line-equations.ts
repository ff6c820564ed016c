import Fraction from 'fraction.js';
import { LINE_TEXT } from '../../locales/analytic-geometry/lines';
import { PART_NAMES } from '../../locales/analytic-geometry/part-names';
import { createDifference, createEquation, createProduct, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { getTerms, getVariables, isNumber } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { getAnswer, joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createTerm, splitTerm } from '../core/term';
import { getRelation } from '../linear/inverse-operations';
import { simplifyExpression } from '../symbolic/simplify';
import { findIntercepts, INTERCEPT_AXES } from './intercepts';
import {
  formatPoint,
  joinParts,
  readRationalPoint,
  toPoint,
  X,
  Y,
  type PlaneContext,
  type Point,
  type RationalPoint,
  type Slope,
} from './points';
import { asksOnly, givesOnly, type CoordinateRequest, type Keyword } from './read-request';
import { addMidpointSteps } from './segments';
import {
  addEquationSlope,
  addRelatedSlope,
  addSymbolicSlope,
  addTwoPointSlope,
  createSlopeAnswer,
} from './slopes';
import { LINE_FORMS, stateLine, type LineForm } from './write-line';

/** Other curves also pass through two points, so the text must speak of a line. */
const LINE_WORD =
  /line|slope|gradient|bisector|\bm ?=|recta|pendiente|mediatriz|直线|斜|平分线|रेखा|ढाल|समद्विभाजक/i;

/** Returns undefined unless the request fixes the direction of the line in exactly one way. */
function addDirection(
  derivation: Derivation,
  { keywords, equations, values }: CoordinateRequest,
  points: RationalPoint[],
): Slope | undefined {
  const [[first, second], [equation], slope] = [points, equations, values.get('slope')];
  const relationCount = Number(keywords.has('parallel')) + Number(keywords.has('perpendicular'));
  const sourceCount =
    points.length -
    1 +
    equations.length +
    Number(slope !== undefined) +
    Number(keywords.has('horizontal')) +
    Number(keywords.has('vertical'));
  if (!first || sourceCount !== 1 || relationCount !== equations.length) return undefined;
  if (equation)
    return addRelatedSlope(
      derivation,
      addEquationSlope(derivation, equation),
      keywords.has('perpendicular'),
    );
  if (second) return addTwoPointSlope(derivation, first, second);
  if (slope) return getExactValue(slope) ?? undefined;
  return keywords.has('vertical') ? null : new Fraction(0);
}

/** Finds the equation of a line whose slope or points have letters or radicals. */
function findSymbolicLine(
  derivation: Derivation,
  [point, other, ...rest]: Point[],
  givenSlope: Expression | undefined,
): MethodResult | null {
  if (!point || rest.length > 0 || Boolean(other) === Boolean(givenSlope)) return null;
  const coordinates = [point, other].flatMap((item) => (item ? [item.x, item.y] : []));
  if (coordinates.some((value) => getVariables(value).some((name) => 'xy?'.includes(name))))
    return null;
  const slope = other
    ? addSymbolicSlope(derivation, point, other)
    : requireValue(givenSlope, 'a slope');
  derivation.addStep({
    line: createEquation(
      createDifference(Y, point.y),
      createProduct([slope, createDifference(X, point.x)]),
    ),
    relation: 'start',
    text: LINE_TEXT.pointSlopeForm,
    parameters: { point: formatPoint(point), slope },
  });
  const intercept = simplifyExpression(createDifference(point.y, createProduct([slope, point.x])));
  const terms = [createTerm(splitTerm(createProduct([slope, X]))), ...getTerms(intercept)].filter(
    (term) => !isNumber(term, 0),
  );
  derivation.addStep({
    line: createEquation(Y, createSum(terms)),
    text: LINE_TEXT.slopeInterceptForm,
  });
  return { derivation, topicIds: ['slope-and-lines'] };
}

function findBisector(
  derivation: Derivation,
  [first, second, ...others]: RationalPoint[],
  forms: LineForm[],
): MethodResult | null {
  if (!first || !second || others.length > 0) return null;
  const midpoint = requireValue(
    readRationalPoint(addMidpointSteps(derivation, toPoint(first), toPoint(second))),
    'a rational midpoint',
  );
  return stateLine(
    derivation,
    addRelatedSlope(derivation, addTwoPointSlope(derivation, first, second), true),
    [midpoint],
    forms,
  );
}

/** Finds the line through one point that is parallel or perpendicular to the line through two others. */
function findRelatedLine(
  derivation: Derivation,
  { keywords, pointGroups, equations, values }: CoordinateRequest,
  forms: LineForm[],
): MethodResult | null {
  const [point, first, second] = pointGroups
    .toSorted((left, right) => left.length - right.length)
    .flat()
    .map(readRationalPoint);
  const hasOneRelation = keywords.has('parallel') !== keywords.has('perpendicular');
  const hasOtherDirection =
    equations.length + values.size > 0 || keywords.has('horizontal') || keywords.has('vertical');
  if (!point || !first || !second || !hasOneRelation || hasOtherDirection) return null;
  const slope = addRelatedSlope(
    derivation,
    addTwoPointSlope(derivation, first, second),
    keywords.has('perpendicular'),
  );
  return stateLine(derivation, slope, [point], forms);
}

/** Finds the horizontal and the vertical line through one point, which may be stated twice. */
export function findAxisParallelLines(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { keywords, points, equations } = request;
  const directions = [...keywords].filter((name) => name === 'horizontal' || name === 'vertical');
  const point = points[0] && readRationalPoint(points[0]);
  const isOnePoint = new Set(points.map(formatPoint)).size === 1 && equations.length === 0;
  if (!point || !isOnePoint || directions.length < 2 || !givesOnly(request)) return null;
  if (!asksOnly(request, 'equation', ...directions)) return null;
  const answers = directions.map((direction) => {
    const slope = direction === 'vertical' ? null : new Fraction(0);
    return getAnswer(stateLine(derivation, slope, [point], ['slopeInterceptForm']));
  });
  return { derivation, topicIds: ['slope-and-lines'], answer: joinAnswers(answers) };
}

/** Finds the equation of a line from a point and a second point, a slope, or a parallel or perpendicular line. */
export function findLineEquation(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
  { sourceText }: Problem,
): MethodResult | null {
  const { keywords, namedPoints, values } = request;
  const namedForms = LINE_FORMS.filter((form) => keywords.has(form));
  const isRequested = namedForms.length > 0 || keywords.has('equation') || keywords.has('bisector');
  const directionKeywords = [
    'parallel',
    'perpendicular',
    'horizontal',
    'vertical',
    'bisector',
  ] as const;
  // "With the given slope and y-intercept" may describe values that the exercise gives as m and a point.
  const hasPointOnYAxis = [...request.points, ...(namedPoints.get('yIntercept') ?? [])].some(
    ({ x }) => isNumber(x, 0),
  );
  const givenKeywords: Keyword[] = values.has('slope') && hasPointOnYAxis ? ['yIntercept'] : [];
  const asksForSlope =
    keywords.has('slope') && request.points.length === 2 && request.equations.length === 0;
  if (asksForSlope || keywords.has('horizontal') || keywords.has('vertical'))
    givenKeywords.push('slope');
  if (
    !isRequested ||
    !asksOnly(request, 'equation', 'plot', ...LINE_FORMS, ...directionKeywords, ...givenKeywords)
  )
    return null;
  if (!LINE_WORD.test(sourceText) || !givesOnly(request, 'slope', 'xIntercept', 'yIntercept'))
    return null;

  const givenPoints = [...[...namedPoints.values()].flat(), ...request.points];
  const points = givenPoints.map(readRationalPoint);
  const forms: LineForm[] = namedForms.length > 0 ? namedForms : ['slopeInterceptForm'];
  const givenSlope = values.get('slope');
  if (!points.every((point) => point !== null) || (givenSlope && !getExactValue(givenSlope))) {
    const isPlain =
      request.equations.length === 0 && asksOnly(request, 'equation', 'slopeInterceptForm');
    return isPlain ? findSymbolicLine(derivation, givenPoints, givenSlope) : null;
  }
  if (keywords.has('bisector'))
    return request.equations.length + values.size === 0
      ? findBisector(derivation, points, forms)
      : null;
  if (request.pointGroups.length === 2 && points.length === 3)
    return findRelatedLine(derivation, request, forms);
  derivation.prefersDecimals =
    givenSlope !== undefined && readNumeral(givenSlope)?.form === 'decimal';
  const slope = addDirection(derivation, request, points);
  if (slope === undefined) return null;
  const result = stateLine(derivation, slope, points, forms);
  if (!asksForSlope) return result;
  const slopeAnswer = createSlopeAnswer({ derivation, decimalPlaces: null }, slope);
  return {
    ...result,
    answer: joinParts(
      [
        ['slope', slopeAnswer],
        ['equation', getAnswer(result)],
      ],
      derivation,
    ),
  };
}

/** Finds the equation of a line as `findLineEquation` does, and then its intercepts or its graph. */
export function describeGivenLine(
  context: PlaneContext,
  request: CoordinateRequest,
  problem: Problem,
): MethodResult | null {
  const { derivation } = context;
  const { keywords } = request;
  const questions = (['xIntercept', 'yIntercept', 'intercepts'] as const).filter((question) =>
    keywords.has(question),
  );
  const isPlotted = keywords.has('plot') && request.values.has('slope');
  if (request.equations.length > 0 || (questions.length === 0 && !isPlotted)) return null;
  const lineKeywords = [...keywords].filter(
    (keyword) => !questions.some((question) => question === keyword),
  );
  const result = findLineEquation(
    context,
    { ...request, keywords: new Set([...lineKeywords, 'equation']) },
    problem,
  );
  if (!result) return null;
  const equation = getRelation(derivation);
  const parts = questions.map((question) =>
    labelAnswer(
      PART_NAMES[question][derivation.learner.language],
      findIntercepts(context, equation, [...INTERCEPT_AXES[question]]),
    ),
  );
  const lineAnswer = {
    ...createLineAnswer(equation, derivation.learner.language),
    ...result.answer,
  };
  const isLineAsked = questions.length === 0 || lineKeywords.some((keyword) => keyword !== 'plot');
  return { ...result, answer: joinAnswers(isLineAsked ? [lineAnswer, ...parts] : parts) };
}
