import { createEquation, createRational, createVariable } from '../../math/builders';
import type { Relation } from '../../math/expression';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Area, MethodResult, Problem } from '../core/method';
import { createPracticeGenerator, pickLegs } from '../geometry/area';
import { getDegree } from '../polynomials/polynomial';
import { readEquationRow } from '../systems/reduce-system';
import { CIRCLE_METHODS } from './circles';
import { FUNCTION_INTERCEPT_METHODS } from './function-intercepts';
import { addRelatedSlope, findLineEquation } from './line-equations';
import { plotEquation } from './plot-equation';
import { readCoordinateRequest, type CoordinateRequest, type Keyword } from './read-request';
import {
  addEquationSlope,
  addTwoPointSlope,
  compareLines,
  createSlopeResult,
  writeFunctionForm,
} from './slopes';
import { findDistance, findIntercepts, findMidpoint, findVertex } from './special-points';

const COORDINATE_WORD =
  /graph|plot|grafica|图象|आलेख|slope|gradient|line|intercept|distanc|length|mid-?point|vert|symmetry|m[ai][xn]im|最|न्यूनतम|अधिकतम|turning|pendiente|recta|medio|eje|斜率|直线|距离|中点|顶点|对称轴|交点|ढाल|ढलान|प्रवणता|रेखा|दूरी|मध्य|शीर्ष|अंतःखंड|अक्ष/i;

const LINE_KEYWORDS: Keyword[] = [
  'equation',
  'parallel',
  'perpendicular',
  'horizontal',
  'vertical',
  'slopeInterceptForm',
  'pointSlopeForm',
  'standardForm',
];

/** Tests that the text asks for nothing outside `allowedKeywords`, and for at least one of them. */
function asksOnly({ keywords }: CoordinateRequest, ...allowedKeywords: Keyword[]): boolean {
  return keywords.size > 0 && [...keywords].every((keyword) => allowedKeywords.includes(keyword));
}

function findSlopeAndIntercept(derivation: Derivation, equation: Relation): MethodResult | null {
  const slope = addEquationSlope(derivation, equation);
  const result = slope && findIntercepts(derivation, equation, ['y']);
  if (!slope || !result?.answer) return null;
  const { answer } = result;
  const first = createLineAnswer(
    createEquation(createVariable('m'), createRational(slope)),
    derivation.learner.language,
  );
  return {
    ...result,
    answer: {
      values: [...first.values, ...answer.values],
      text: `${first.text}, ${answer.text}`,
      markup: `${first.markup},\\quad ${answer.markup}`,
    },
  };
}

function rewriteAsFunction(derivation: Derivation, equation: Relation): MethodResult | null {
  if (getDegree(readEquationRow(equation)) !== 1) return null;

  writeFunctionForm(derivation, equation);
  return { derivation, topicIds: ['slope-and-lines'] };
}

function solveForEquation(
  derivation: Derivation,
  request: CoordinateRequest,
  equation: Relation,
): MethodResult | null {
  const { keywords } = request;
  // Beside a given equation and no point, these words only name what is given.
  keywords.delete('parabola');
  keywords.delete('equation');
  if (asksOnly(request, 'plot')) return plotEquation(derivation, equation);
  if (keywords.has('vertexForm') && asksOnly(request, 'vertexForm', 'vertex'))
    return findVertex(derivation, equation, 'vertexForm');
  if (asksOnly(request, 'slope'))
    return createSlopeResult(derivation, addEquationSlope(derivation, equation));
  for (const relation of ['parallel', 'perpendicular'] as const) {
    if (keywords.has('slope') && asksOnly(request, 'slope', relation))
      return createSlopeResult(
        derivation,
        addRelatedSlope(derivation, equation, relation === 'perpendicular'),
      );
  }
  if (asksOnly(request, 'vertex', 'axis'))
    return findVertex(derivation, equation, keywords.has('vertex') ? 'vertex' : 'axis');
  for (const goal of ['minimum', 'maximum', 'extremum'] as const) {
    if (asksOnly(request, goal)) return findVertex(derivation, equation, goal);
  }
  if (asksOnly(request, 'xIntercept')) return findIntercepts(derivation, equation, ['x']);
  if (asksOnly(request, 'yIntercept')) return findIntercepts(derivation, equation, ['y']);
  if (asksOnly(request, 'intercepts', 'xIntercept', 'yIntercept'))
    return findIntercepts(derivation, equation, ['x', 'y']);
  if (asksOnly(request, 'slope', 'yIntercept')) return findSlopeAndIntercept(derivation, equation);
  return asksOnly(request, 'slopeInterceptForm') ? rewriteAsFunction(derivation, equation) : null;
}

function solveCoordinates({
  sourceText,
  text,
  learner,
  decimalPlaces,
}: Problem): MethodResult | null {
  const request = COORDINATE_WORD.test(text) ? readCoordinateRequest(sourceText) : null;
  if (!request) return null;
  const { points, equations, keywords } = request;
  const [[first, second], [equation, otherEquation]] = [points, equations];
  const derivation = new Derivation(learner);
  // Every other answer comes with its graph.
  if (keywords.size > 1 + Number(keywords.has('equation')) + Number(keywords.has('parabola')))
    keywords.delete('plot');
  const hasOnlyFigures = !request.slope && !request.yIntercept;
  if (
    first &&
    second &&
    first.x.value.equals(second.x.value) &&
    first.y.value.equals(second.y.value)
  )
    return null;

  if (hasOnlyFigures && first && second && points.length === 2 && !equation) {
    if (asksOnly(request, 'slope'))
      return createSlopeResult(derivation, addTwoPointSlope(derivation, first, second));
    if (asksOnly(request, 'distance'))
      return findDistance(derivation, first, second, decimalPlaces);
    if (asksOnly(request, 'midpoint')) return findMidpoint(derivation, first, second);
  }
  if (hasOnlyFigures && !first && equation) {
    if (!otherEquation) return solveForEquation(derivation, request, equation);
    const isComparison =
      equations.length === 2 && (keywords.has('parallel') || keywords.has('perpendicular'));
    return isComparison &&
      asksOnly(request, 'parallel', 'perpendicular', 'whether', 'slope', 'yIntercept', 'equation')
      ? compareLines(derivation, equation, otherEquation)
      : null;
  }
  // "With given slope and y-intercept" names what is given; with no given slope, "slope" is a second question.
  const givenKeywords: Keyword[] = request.slope ? ['slope', 'yIntercept'] : [];
  const asksForLine =
    LINE_KEYWORDS.some((keyword) => keyword.endsWith('Form') && keywords.has(keyword)) ||
    keywords.has('equation');
  return asksForLine && asksOnly(request, ...LINE_KEYWORDS, ...givenKeywords)
    ? findLineEquation(derivation, request)
    : null;
}

export const ANALYTIC_GEOMETRY_AREA: Area = {
  lineMethods: [],
  textMethods: [solveCoordinates, ...FUNCTION_INTERCEPT_METHODS, ...CIRCLE_METHODS],
  generators: {
    'slope-and-lines': createPracticeGenerator('slope', (random) => {
      const [x, y, run] = [
        random.pickInteger(0, 5),
        random.pickNonZero(6),
        random.pickInteger(1, 4),
      ];
      return { a: `(${x}, ${y})`, b: `(${x + run}, ${y + run * random.pickNonZero(4)})` };
    }),
    'distance-and-midpoint': createPracticeGenerator('distance', (random) => {
      const [x, y, { a, b }] = [random.pickNonZero(5), random.pickNonZero(5), pickLegs(random)];
      return { a: `(${x}, ${y})`, b: `(${x + a}, ${y + b})` };
    }),
  },
};
