import type Fraction from 'fraction.js';
import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { PARABOLA_TEXT } from '../../locales/analytic-geometry/parabolas';
import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import {
  createEquation,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createRelation,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { containsNode } from '../../math/tree';
import type { Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult } from '../core/method';
import { createTerm } from '../core/term';
import { createSubstitutionStep, substituteAssignments } from '../equations/assignments';
import { findCandidateRoots } from '../equations/find-roots';
import { readQuadratic, type Quadratic } from '../equations/quadratic-roots';
import { requirePolynomial } from '../equations/standard-form';
import { calculateRightSide } from '../geometry/calculate';
import { createBound, formatIntervals, REAL_LINE, writeStatement } from '../inequalities/intervals';
import { writePolynomial } from '../polynomials/polynomial-tree';
import {
  assignPoint,
  createPointGraph,
  createWordAnswer,
  formatPoint,
  readRationalPoint,
  roundIfAsked,
  statePoints,
  toPoint,
  writeShiftedSquare,
  X,
  Y,
  type AnswerPart,
  type PlaneContext,
  type Point,
  type RationalPoint,
} from './points';
import { asksOnly, givesOnly, type CoordinateRequest } from './read-request';
import { writeFunctionForm } from './slopes';

export const PARABOLA_QUESTIONS = [
  'opening',
  'vertex',
  'axis',
  'minimum',
  'maximum',
  'extremum',
  'extremumInput',
  'vertexForm',
  'standardForm',
  'generalForm',
  'domain',
  'range',
] as const;
type ParabolaQuestion = (typeof PARABOLA_QUESTIONS)[number];

function writeVertexForm(a: Fraction, vertex: RationalPoint): Relation {
  const square = createTerm({ coefficient: a, factors: [writeShiftedSquare('x', vertex.x.value)] });
  return createEquation(Y, createSum(isZero(vertex.y.value) ? [square] : [square, vertex.y.node]));
}

/** Answers questions about the graph of a quadratic function. The axis and the vertex are derived once. */
export class ParabolaAnalysis {
  private readonly derivation: Derivation;
  private readonly expanded: Relation;
  private readonly quadratic: Quadratic;
  private axis: Expression | null = null;
  private vertex: Point | null = null;

  constructor(
    private readonly context: PlaneContext,
    private readonly equation: Relation,
  ) {
    this.derivation = context.derivation;
    this.expanded = createEquation(Y, writeFunctionForm(this.derivation, equation));
    this.quadratic = requireValue(
      readQuadratic(requirePolynomial(this.expanded.right)),
      'a quadratic',
    );
    if (formatText(this.expanded) !== formatText(this.derivation.line)) {
      this.derivation.addStep({
        line: this.expanded,
        comparedLine: equation,
        text: PARABOLA_TEXT.expandQuadratic,
      });
    }
  }

  answerQuestion(question: ParabolaQuestion): AnswerPart {
    const { language } = this.derivation.learner;
    switch (question) {
      case 'opening':
        return ['direction', this.findOpening()];
      case 'axis':
      case 'extremumInput':
        return ['axis', createLineAnswer(createEquation(X, this.findAxis()), language)];
      case 'vertex':
        return [
          'vertex',
          statePoints(this.context, [this.findVertex()], [], [this.expanded.right]),
        ];
      case 'domain':
      case 'range':
        return [question, this.findExtent(question)];
      case 'generalForm':
        return [question, createLineAnswer(this.expanded, language)];
      case 'vertexForm':
        return [question, this.findVertexForm()];
      case 'standardForm': {
        // Textbooks give this name to either form, so it means the one that is not given.
        const isExpanded = !containsNode(
          this.equation,
          (node) =>
            node.kind === 'sum' && ![this.equation.left, this.equation.right].includes(node),
        );
        return [
          question,
          isExpanded ? this.findVertexForm() : createLineAnswer(this.expanded, language),
        ];
      }
      default:
        return this.findExtremum(question);
    }
  }

  private findOpening(): Answer {
    const { a } = this.quadratic;
    const word = a.gt(0) ? 'up' : 'down';
    this.derivation.addStep({
      claim: createRelation(createRational(a), a.gt(0) ? '>' : '<', createRational(0)),
      diagram: createPointGraph([], [this.expanded.right]),
      text: PARABOLA_TEXT.readOpening,
      parameters: { a, result: COORDINATE_WORDS[word] },
    });
    return createWordAnswer(word, this.derivation);
  }

  private findAxis(): Expression {
    if (this.axis) return this.axis;
    const { a, b } = this.quadratic;
    const position = createNegation(
      createQuotient(createRational(b), createProduct([2, a].map(createRational), 'dot')),
    );
    this.derivation.addStep({
      line: createEquation(X, position),
      relation: 'start',
      text: PARABOLA_TEXT.findAxis,
      parameters: { a, b },
    });
    this.axis = calculateRightSide(this.derivation);
    return this.axis;
  }

  private findVertex(): Point {
    if (this.vertex) return this.vertex;
    const x = this.findAxis();
    this.derivation.addStep(createSubstitutionStep(this.expanded, new Map([['x', x]])));
    this.vertex = { x, y: calculateRightSide(this.derivation) };
    return this.vertex;
  }

  private findExtremum(question: 'minimum' | 'maximum' | 'extremum'): AnswerPart {
    const kind = this.quadratic.a.gt(0) ? 'minimum' : 'maximum';
    assertSupported(question === 'extremum' || question === kind, `a parabola with a ${question}`);
    const vertex = this.findVertex();
    const value = roundIfAsked(vertex.y, this.context.decimalPlaces);
    this.derivation.addStep({
      line: value,
      relation: 'start',
      diagram: createPointGraph([vertex], [this.expanded.right]),
      text: kind === 'minimum' ? PARABOLA_TEXT.readMinimum : PARABOLA_TEXT.readMaximum,
      parameters: { value },
    });
    const answer = createLineAnswer(value, this.derivation.learner.language);
    const input = createEquation(X, roundIfAsked(vertex.x, this.context.decimalPlaces));
    return [
      kind,
      {
        values: answer.values,
        text: `${answer.text} (${formatText(input)})`,
        markup: `${answer.markup}\\quad (${formatTex(input)})`,
        isRounded: true,
      },
    ];
  }

  private findVertexForm(): Answer {
    const vertex = this.findVertex();
    const line = writeVertexForm(
      this.quadratic.a,
      requireValue(readRationalPoint(vertex), 'a rational vertex'),
    );
    this.derivation.addStep({
      line,
      comparedLine: this.expanded,
      diagram: createPointGraph([vertex], [this.expanded.right]),
      text: PARABOLA_TEXT.vertexForm,
      parameters: { point: formatPoint(vertex) },
    });
    return createLineAnswer(line, this.derivation.learner.language);
  }

  private findExtent(question: 'domain' | 'range'): Answer {
    const side = this.quadratic.a.gt(0) ? 'lower' : 'upper';
    const interval =
      question === 'domain'
        ? REAL_LINE
        : { ...REAL_LINE, [side]: createBound(this.findVertex().y, true) };
    const notation = formatIntervals([interval]);
    this.derivation.addStep({
      markup: notation.markup,
      text: question === 'domain' ? PARABOLA_TEXT.readDomain : PARABOLA_TEXT.readRange,
    });
    const statement = writeStatement([interval], question === 'domain' ? 'x' : 'y');
    return { ...createLineAnswer(statement, this.derivation.learner.language), ...notation };
  }
}

/** Finds the quadratic function with a given vertex and one more point. */
export function findParabolaEquation(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const forms = ['equation', 'vertexForm', 'standardForm', 'generalForm'] as const;
  if (
    !asksOnly(request, ...forms, 'parabola', 'quadratic', 'vertex') ||
    !forms.some((form) => request.keywords.has(form))
  )
    return null;
  const givenPoints = [
    ...(request.namedPoints.get('vertex') ?? []),
    ...request.points,
    ...(request.namedPoints.get('yIntercept') ?? []),
  ];
  const [vertex, point, ...others] = givenPoints.map(readRationalPoint);
  const hasVertex =
    request.namedPoints.has('vertex') ||
    (request.keywords.has('vertex') && request.points.length === 2);
  if (
    !hasVertex ||
    !vertex ||
    !point ||
    others.length + request.equations.length > 0 ||
    !givesOnly(request, 'vertex', 'yIntercept')
  )
    return null;
  if (vertex.x.value.equals(point.x.value) || vertex.y.value.equals(point.y.value)) return null;

  const square = createProduct([createVariable('a'), writeShiftedSquare('x', vertex.x.value)]);
  const template = createEquation(
    Y,
    createSum(isZero(vertex.y.value) ? [square] : [square, vertex.y.node]),
  );
  derivation.addStep({
    line: template,
    relation: 'start',
    text: PARABOLA_TEXT.startFromVertex,
    parameters: { point: formatPoint(toPoint(vertex)) },
  });
  derivation.addStep(createSubstitutionStep(template, assignPoint(toPoint(point))));
  const [root] = findCandidateRoots(derivation, 'a');
  const a = requireValue(root && getExactValue(root), 'a rational coefficient');
  const line = writeVertexForm(a, vertex);
  derivation.addStep({
    line,
    relation: 'start',
    claim: substituteAssignments(line, assignPoint(toPoint(point))),
    diagram: createPointGraph([vertex, point].map(toPoint), [line.right]),
    text: SUBSTITUTION_TEXT.substituteValues,
    parameters: { values: createEquation(createVariable('a'), createRational(a)) },
  });
  if (request.keywords.has('generalForm')) {
    derivation.addStep({
      line: createEquation(Y, writePolynomial(requirePolynomial(line.right))),
      text: PARABOLA_TEXT.expandQuadratic,
    });
  }
  return { derivation, topicIds: ['quadratic-equations'] };
}
