import Fraction from 'fraction.js';
import { LINE_TEXT } from '../../locales/analytic-geometry/lines';
import { SLOPE_TEXT } from '../../locales/analytic-geometry/slopes';
import {
  createDifference,
  createEquation,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getTerms, getVariables, isNumber } from '../../math/tree';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { substituteAssignments } from '../equations/assignments';
import { transposeTerm } from '../equations/solve-for-variable';
import { requireValue } from '../equations/strategy';
import { getRelation } from '../linear/inverse-operations';
import { LINEAR_RULES } from '../linear/term-rules';
import { getPrimitivePart } from '../polynomials/divisibility';
import { simplifyExpression } from '../symbolic/simplify';
import { readEquationRow, writeRow } from '../systems/reduce-system';
import {
  assignPoint,
  createPointGraph,
  formatPoint,
  joinParts,
  readRationalPoint,
  toPoint,
  type PlaneContext,
  type Point,
  type RationalPoint,
  type Slope,
} from './points';
import { asksOnly, givesOnly, type CoordinateRequest, type Keyword } from './read-request';
import { addMidpointSteps } from './segments';
import {
  addEquationSlope,
  addSymbolicSlope,
  addTwoPointSlope,
  writeLinearFunction,
} from './slopes';

const LINE_FORMS = ['pointSlopeForm', 'slopeInterceptForm', 'standardForm', 'generalForm'] as const;
type LineForm = (typeof LINE_FORMS)[number];

/** Other curves also pass through two points, so the text must speak of a line. */
const LINE_WORD =
  /line|slope|gradient|bisector|\bm ?=|recta|pendiente|mediatriz|直线|斜|平分线|रेखा|ढाल|समद्विभाजक/i;

const [X, Y] = [createVariable('x'), createVariable('y')];

export function addRelatedSlope(
  derivation: Derivation,
  givenSlope: Slope,
  isPerpendicular: boolean,
): Slope {
  if (!givenSlope || givenSlope.equals(0))
    return (givenSlope === null) === isPerpendicular ? new Fraction(0) : null;
  const slope = isPerpendicular ? givenSlope.inverse().neg() : givenSlope;
  derivation.addStep({
    line: createEquation(createVariable('m'), createRational(slope)),
    relation: 'start',
    claim: isPerpendicular
      ? createEquation(
          createProduct([givenSlope, slope].map(createRational), 'dot'),
          createRational(-1),
        )
      : undefined,
    text: isPerpendicular ? SLOPE_TEXT.perpendicularSlope : SLOPE_TEXT.parallelSlope,
    parameters: { slope },
  });
  return slope;
}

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

function writeLine(
  derivation: Derivation,
  slope: Slope,
  point: RationalPoint,
  forms: LineForm[],
): void {
  const parameters = {
    point: formatPoint(toPoint(point)),
    slope: slope ?? '',
    intercept: point.y.node,
  };
  if (!slope || slope.equals(0)) {
    const line = slope ? createEquation(Y, point.y.node) : createEquation(X, point.x.node);
    return derivation.addStep({
      line,
      relation: 'start',
      text: slope ? LINE_TEXT.horizontalLine : LINE_TEXT.verticalLine,
      parameters,
    });
  }
  if (point.x.value.equals(0) && !forms.includes('pointSlopeForm')) {
    return derivation.addStep({
      line: createEquation(Y, writeLinearFunction(slope, point)),
      relation: 'start',
      text: LINE_TEXT.fillSlopeIntercept,
      parameters,
    });
  }
  const line = createEquation(
    createDifference(Y, point.y.node),
    createProduct([createRational(slope), createDifference(X, point.x.node)]),
  );
  derivation.addStep({ line, relation: 'start', text: LINE_TEXT.pointSlopeForm, parameters });
}

function convertToSlopeInterceptForm(derivation: Derivation): void {
  applyRules(derivation, LINEAR_RULES);
  const [, constant] = getTerms(getRelation(derivation).left);
  if (constant) transposeTerm(derivation, 'left', constant, 'y');
  applyRules(derivation, LINEAR_RULES);
}

/** Writes the linear `equation` as Ax + By = C, with whole numbers. */
export function addStandardForm(derivation: Derivation, equation: Relation): Relation {
  const line = writeRow(getPrimitivePart(readEquationRow(equation)));
  const isStated = derivation.steps.length > 0 && formatText(line) === formatText(equation);
  if (!isStated) derivation.addStep({ line, comparedLine: equation, text: LINE_TEXT.standardForm });
  return line;
}

/** Writes the line through the first of `points` in each of `forms`, and checks it at the last. */
function stateLine(
  derivation: Derivation,
  slope: Slope,
  points: RationalPoint[],
  forms: LineForm[],
): MethodResult {
  const point = requireValue(
    points.find(({ x }) => x.value.equals(0) && !forms.includes('pointSlopeForm')) ?? points[0],
    'a point',
  );
  writeLine(derivation, slope, point, forms);
  const parts = forms.map((form): [LineForm, Answer] => {
    if (form !== 'pointSlopeForm') convertToSlopeInterceptForm(derivation);
    if (form === 'standardForm' || form === 'generalForm')
      addStandardForm(derivation, getRelation(derivation));
    return [form, createLineAnswer(derivation.line, derivation.learner.language)];
  });
  const checkedPoint = toPoint(points.findLast((other) => other !== point) ?? point);
  derivation.addStep({
    claim: substituteAssignments(getRelation(derivation), assignPoint(checkedPoint)),
    changedNodes: [checkedPoint.x, checkedPoint.y],
    diagram: createPointGraph(
      points.map(toPoint),
      slope ? [writeLinearFunction(slope, point)] : [],
    ),
    text: LINE_TEXT.checkPoint,
    parameters: { point: formatPoint(checkedPoint) },
  });
  return { derivation, topicIds: ['slope-and-lines'], answer: joinParts(parts, derivation) };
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
  const givenKeywords: Keyword[] = values.has('slope') ? ['yIntercept'] : [];
  if (keywords.has('horizontal') || keywords.has('vertical')) givenKeywords.push('slope');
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
  const slope = addDirection(derivation, request, points);
  return slope === undefined ? null : stateLine(derivation, slope, points, forms);
}
