import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { PARABOLA_TEXT } from '../../locales/analytic-geometry/parabolas';
import {
  createDifference,
  createEquation,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { containsVariable, isNumber, substituteVariable } from '../../math/tree';
import type { Derivation } from '../core/derivation';
import type { MethodResult } from '../core/method';
import { createTerm } from '../core/term';
import { createSubstitutionStep } from '../equations/assignments';
import { findCandidateRoots } from '../equations/find-roots';
import { readQuadratic } from '../equations/quadratic-roots';
import { sortRoots } from '../equations/solve-equation';
import { requirePolynomial } from '../equations/standard-form';
import { calculateRightSide, finishMeasure } from '../geometry/calculate';
import { writeSolvedFor } from '../systems/reduce-system';
import {
  createPointAnswer,
  createPointGraph,
  formatPoint,
  toPoint,
  writeShiftedSquare,
  type Point,
  type RationalPoint,
} from './points';
import { writeFunctionForm } from './slopes';

export type Axis = 'x' | 'y';

const TWO = createRational(2);

function statePoints(
  derivation: Derivation,
  points: Point[],
  graphedPoints: Point[],
  expressions: Expression[],
): NonNullable<MethodResult['answer']> {
  const answer = createPointAnswer(points);
  derivation.addStep({
    markup: answer.markup,
    diagram: createPointGraph(graphedPoints, expressions),
    text: COORDINATE_TEXT.statePoints,
    parameters: { points: answer.text },
  });
  return answer;
}

export function addDistanceSteps(
  derivation: Derivation,
  first: RationalPoint,
  second: RationalPoint,
): void {
  const [start, end] = [toPoint(first), toPoint(second)];
  derivation.addStep({
    markup: 'd = \\sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}',
    diagram: createPointGraph([start, end]),
    text: COORDINATE_TEXT.distanceFormula,
  });
  const squares = (['x', 'y'] as const).map((axis) =>
    createPower(createDifference(end[axis], start[axis]), TWO),
  );
  derivation.addStep({
    line: createEquation(createVariable('d'), createRoot(createSum(squares))),
    relation: 'start',
    text: COORDINATE_TEXT.fillCoordinates,
    parameters: { first: formatPoint(start), second: formatPoint(end) },
  });
  calculateRightSide(derivation);
}

export function findDistance(
  derivation: Derivation,
  first: RationalPoint,
  second: RationalPoint,
  decimalPlaces: number | null,
): MethodResult {
  addDistanceSteps(derivation, first, second);
  if (decimalPlaces === null) finishMeasure(derivation, null);
  return { derivation, topicIds: ['distance-and-midpoint'] };
}

export function findMidpoint(
  derivation: Derivation,
  first: RationalPoint,
  second: RationalPoint,
): MethodResult {
  function addAverage(axis: Axis): Expression {
    const average = createQuotient(createSum([first[axis].node, second[axis].node]), TWO);
    derivation.addStep({
      line: createEquation(createVariable(axis), average),
      relation: 'start',
      text: COORDINATE_TEXT.averageCoordinate,
      parameters: { axis },
    });
    return calculateRightSide(derivation);
  }
  const midpoint = { x: addAverage('x'), y: addAverage('y') };
  return {
    derivation,
    topicIds: ['distance-and-midpoint'],
    answer: statePoints(derivation, [midpoint], [toPoint(first), midpoint, toPoint(second)], []),
  };
}

/** The answer's values are the coordinates along each axis, in the order of `axes`. */
export function findIntercepts(
  derivation: Derivation,
  equation: Relation,
  axes: Axis[],
): MethodResult | null {
  if (!containsVariable(equation, 'x') || !containsVariable(equation, 'y')) return null;
  const intercepts = axes.flatMap((axis) => {
    const [zeroAxis, zero] = [axis === 'x' ? 'y' : 'x', createRational(0)];
    derivation.addStep({
      line: substituteVariable(equation, zeroAxis, zero),
      relation: 'start',
      changedNodes: [zero],
      text: COORDINATE_TEXT.findIntercept,
      parameters: { axis, zero: zeroAxis },
    });
    return sortRoots(findCandidateRoots(derivation, axis)).map((value) => ({
      value,
      point: { x: zero, y: zero, [axis]: value },
    }));
  });
  const topicIds: MethodResult['topicIds'] = ['slope-and-lines'];
  if (intercepts.length === 0) {
    return {
      derivation,
      topicIds,
      answer: {
        values: [],
        text: COORDINATE_WORDS.noIntercept[derivation.learner.language],
        markup: null,
      },
    };
  }
  const points = [...new Map(intercepts.map(({ point }) => [formatPoint(point), point])).values()];
  const isSolved = formatText(equation.left) === 'y' && !containsVariable(equation.right, 'y');
  const solved = isSolved ? equation : writeSolvedFor(equation, 'y');
  const answer = statePoints(derivation, points, points, solved ? [solved.right] : []);
  return {
    derivation,
    topicIds,
    answer: { ...answer, values: intercepts.map(({ value }) => formatAscii(value)) },
  };
}

/** Finds the axis of symmetry of a parabola, then its vertex and its vertex form, as far as `goal`. */
export function findVertex(
  derivation: Derivation,
  equation: Relation,
  goal: 'axis' | 'vertex' | 'vertexForm' | 'minimum' | 'maximum' | 'extremum',
): MethodResult | null {
  const expression = writeFunctionForm(derivation, equation);
  const quadratic = readQuadratic(requirePolynomial(expression));
  if (!quadratic) return null;
  const expanded = createEquation(createVariable('y'), expression);
  if (formatText(expanded) !== formatText(derivation.line))
    derivation.addStep({ line: expanded, text: PARABOLA_TEXT.expandQuadratic });
  const { a, b } = quadratic;
  const position = createNegation(
    createQuotient(createRational(b), createProduct([TWO, createRational(a)], 'dot')),
  );
  derivation.addStep({
    line: createEquation(createVariable('x'), position),
    relation: 'start',
    text: PARABOLA_TEXT.findAxis,
    parameters: { a, b },
  });
  const x = calculateRightSide(derivation);
  if (goal === 'axis') return { derivation, topicIds: ['quadratic-equations'] };
  derivation.addStep(createSubstitutionStep(expanded, new Map([['x', x]])));
  const vertex = { x, y: calculateRightSide(derivation) };
  const extremum = a.gt(0) ? 'minimum' : 'maximum';
  if (goal === 'extremum' || goal === extremum) {
    derivation.addStep({
      line: vertex.y,
      relation: 'start',
      diagram: createPointGraph([vertex], [expression]),
      text: a.gt(0) ? PARABOLA_TEXT.readMinimum : PARABOLA_TEXT.readMaximum,
      parameters: { value: vertex.y },
    });
    return { derivation, topicIds: ['quadratic-equations'] };
  }
  if (goal === 'minimum' || goal === 'maximum') return null;
  if (goal === 'vertexForm') {
    const square = createTerm({
      coefficient: a,
      factors: [writeShiftedSquare('x', b.div(a).div(-2))],
    });
    derivation.addStep({
      line: createEquation(
        createVariable('y'),
        createSum(isNumber(vertex.y, 0) ? [square] : [square, vertex.y]),
      ),
      comparedLine: expanded,
      diagram: createPointGraph([vertex], [expression]),
      text: PARABOLA_TEXT.vertexForm,
      parameters: { point: formatPoint(vertex) },
    });
    return { derivation, topicIds: ['quadratic-equations'] };
  }
  return {
    derivation,
    topicIds: ['quadratic-equations'],
    answer: statePoints(derivation, [vertex], [vertex], [expression]),
  };
}
