import { LINE_TEXT } from '../../locales/analytic-geometry/lines';
import {
  createDifference,
  createEquation,
  createOpposite,
  createProduct,
  createRational,
  createSum,
} from '../../math/builders';
import type { Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getTerms } from '../../math/tree';
import type { Answer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult } from '../core/method';
import { applyRules } from '../core/rewrite';
import { substituteAssignments } from '../equations/assignments';
import { transposeTerm } from '../equations/transpose-terms';
import { getRelation } from '../linear/inverse-operations';
import { LINEAR_RULES } from '../linear/term-rules';
import { getPrimitivePart } from '../polynomials/divisibility';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { readEquationRow, writeRow } from '../systems/reduce-system';
import {
  assignPoint,
  createPointGraph,
  formatPoint,
  joinParts,
  toPoint,
  X,
  Y,
  type RationalPoint,
  type Slope,
} from './points';
import { writeLinearFunction } from './slopes';

export const LINE_FORMS = [
  'pointSlopeForm',
  'slopeInterceptForm',
  'standardForm',
  'generalForm',
] as const;
export type LineForm = (typeof LINE_FORMS)[number];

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
    createProduct([derivation.createNumeral(slope), createDifference(X, point.x.node)]),
  );
  derivation.addStep({ line, relation: 'start', text: LINE_TEXT.pointSlopeForm, parameters });
  if (!forms.includes('pointSlopeForm') || (point.x.value.gte(0) && point.y.value.gte(0))) return;
  const [xShift, yShift] = [
    createSum([X, createOpposite(point.x.node)]),
    createSum([Y, createOpposite(point.y.node)]),
  ];
  derivation.addStep({
    line: createEquation(yShift, createProduct([derivation.createNumeral(slope), xShift])),
    text: LINE_TEXT.simplifySigns,
  });
}

function convertToSlopeInterceptForm(derivation: Derivation): void {
  applyRules(derivation, LINEAR_RULES);
  const [, constant] = getTerms(getRelation(derivation).left);
  if (constant) transposeTerm(derivation, 'left', constant, 'y');
  applyRules(derivation, LINEAR_RULES);
}

/** Writes the linear `equation` with whole numbers, as Ax + By = C or in general form, Ax + By + C = 0. */
export function addStandardForm(
  derivation: Derivation,
  equation: Relation,
  form: 'standardForm' | 'generalForm',
): Relation {
  const row = getPrimitivePart(readEquationRow(equation));
  const line =
    form === 'standardForm'
      ? writeRow(row)
      : createEquation(writePolynomial(row), createRational(0));
  const isStated = derivation.steps.length > 0 && formatText(line) === formatText(equation);
  if (!isStated) derivation.addStep({ line, comparedLine: equation, text: LINE_TEXT[form] });
  return line;
}

/** Writes the line through the first of `points` in each of `forms`, and checks it at the last. */
export function stateLine(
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
      addStandardForm(derivation, getRelation(derivation), form);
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
