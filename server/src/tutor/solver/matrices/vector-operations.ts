import {
  VECTOR_GEOMETRY_TEXT,
  VECTOR_RELATION_NAMES,
} from '../../locales/matrices/vector-geometry';
import type { RuleText } from '../../locales/rule-text';
import { createCall, createQuotient, createRational, createRelation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isZero } from '../../math/rational';
import { containsVariable, isNumber } from '../../math/tree';
import { createYesNoAnswer, type Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { roundExpression } from '../core/round-line';
import { simplifyLine } from '../symbolic/simplify';
import { createTextAnswer } from './answers';
import { addArrays, scaleArray } from './arithmetic';
import { requireRational, type Vector } from './cells';
import { expandDeterminant } from './determinant';
import {
  areMatricesEqual,
  computeDotProduct,
  formatArrayTex,
  getEntry,
  getRow,
  isVector,
} from './matrix';
import type { Operation } from './request-words';
import { computeReducedForm } from './row-reduction';
import {
  createScalarAnswer,
  createVectorAnswer,
  type OperationHandler,
  type TaskContext,
} from './task-context';
import { findAngleBetween, findCosine, findDirection } from './vector-angles';
import { findCrossProduct, findDotProduct, findMagnitude, findUnitVector } from './vectors';

type Vectors = [Vector, Vector, Vector];

/** `dimension` is the required number of components, or null for any. Operands must agree in it. */
function createHandler(
  [notation, label]: [string, string],
  dimension: number | null,
  apply: (vectors: Vectors, context: TaskContext) => Answer | null,
): OperationHandler {
  return {
    topicId: 'vectors',
    notation,
    label,
    apply(operands, context) {
      const vectors = operands.filter(isVector).map(({ rows }) => rows.flat());
      const [first] = vectors;
      if (
        !first ||
        vectors.length < operands.length ||
        vectors.some(({ length }) => length !== (dimension ?? first.length))
      )
        return null;
      const [, second = first, third = first] = vectors;
      return apply([first, second, third], context);
    },
  };
}

function isZeroVector(vector: Vector): boolean {
  return vector.every((component) => isNumber(component, 0));
}

function createRoundedVectorAnswer(components: Vector, { problem }: TaskContext): Answer {
  const { decimalPlaces } = problem;
  const round = (component: Expression): Expression =>
    decimalPlaces === null ? component : roundExpression(component, decimalPlaces);
  return createVectorAnswer(components.map(round), problem);
}

function testOrthogonal(derivation: Derivation, first: Vector, second: Vector): boolean {
  const product = findDotProduct(derivation, first, second);
  assertSupported(!containsVariable(product), 'a dot product that is known to be 0 or not');
  const isOrthogonal = isNumber(product, 0);
  derivation.addStep({
    claim: createRelation(product, isOrthogonal ? '=' : '≠', createRational(0)),
    text: VECTOR_GEOMETRY_TEXT.testOrthogonal,
    parameters: { product },
  });
  return isOrthogonal;
}

/** `second` is not the zero vector. */
function testParallel(derivation: Derivation, firstVector: Vector, secondVector: Vector): boolean {
  const [first, second] = [firstVector.map(requireRational), secondVector.map(requireRational)];
  const multiplier = computeDotProduct(first, second).div(computeDotProduct(second, second));
  const isParallel = areMatricesEqual([first], [second.map((entry) => entry.mul(multiplier))]);
  const factor = isParallel ? `= ${formatTex(createRational(multiplier))}` : '\\ne k';
  derivation.addStep({
    markup: `${formatArrayTex('vector', [firstVector])} ${factor}${formatArrayTex('vector', [secondVector])}`,
    claim: isParallel === getRow(computeReducedForm([first, second]), 1).every(isZero),
    text: isParallel ? VECTOR_GEOMETRY_TEXT.acceptParallel : VECTOR_GEOMETRY_TEXT.rejectParallel,
    parameters: { multiplier },
  });
  return isParallel;
}

function addScalarChain(context: TaskContext, line: Expression, text: RuleText): Expression {
  context.derivation.addStep({ line, relation: 'start', text });
  return simplifyLine(context.derivation);
}

/** Returns the magnitude of the cross product. Plane vectors get a third component of 0. */
function findParallelogramArea({ derivation }: TaskContext, [first, second]: Vectors): Expression {
  assertSupported(first.length <= 3, 'at most three components');
  const extend = (vector: Vector): Vector => [...vector, createRational(0)].slice(0, 3);
  return findMagnitude(
    derivation,
    findCrossProduct(derivation, extend(first), extend(second)).rows.flat(),
  );
}

const PAIR: [string, string] = ['#1,\\ #2', ''];

/** Answers with a multiple of the cross product, which is perpendicular to both vectors unless it is 0. */
function createNormalHandler(
  scale: (normal: Vector, context: TaskContext) => Vector,
): OperationHandler {
  return createHandler(PAIR, 3, ([first, second], context) => {
    const normal = findCrossProduct(context.derivation, first, second).rows.flat();
    return isZeroVector(normal) ? null : createRoundedVectorAnswer(scale(normal, context), context);
  });
}

export const VECTOR_OPERATIONS = {
  magnitude: createHandler(['\\left\\|#1\\right\\|', '‖#1‖'], null, ([vector], context) => {
    findMagnitude(context.derivation, vector);
    return createScalarAnswer(context);
  }),
  unitVector: createHandler(['\\operatorname{unit}#1', '#1/‖#1‖'], null, ([vector], context) =>
    isZeroVector(vector)
      ? null
      : createRoundedVectorAnswer(findUnitVector(context.derivation, vector), context),
  ),
  direction: createHandler(['#1', ''], 2, ([vector], context) =>
    isZeroVector(vector)
      ? null
      : findDirection(context, getEntry([vector], 0, 0), getEntry([vector], 0, 1)),
  ),
  dotProduct: createHandler(['#1 \\cdot #2', '#1 · #2'], null, ([first, second], context) => {
    findDotProduct(context.derivation, first, second);
    return createScalarAnswer(context);
  }),
  crossProduct: createHandler(['#1 \\times #2', '#1 × #2'], 3, ([first, second], context) =>
    createRoundedVectorAnswer(
      findCrossProduct(context.derivation, first, second).rows.flat(),
      context,
    ),
  ),
  distance: createHandler(
    ['\\left\\|#1 - #2\\right\\|', '‖#1 − #2‖'],
    null,
    ([first, second], context) => {
      const difference = addArrays(
        context.derivation,
        { kind: 'vector', rows: [first] },
        { kind: 'vector', rows: [second] },
        true,
      );
      findMagnitude(context.derivation, requireValue(difference, 'a difference').rows.flat());
      return createScalarAnswer(context);
    },
  ),
  cosine: createHandler([PAIR[0], 'cos θ'], null, ([first, second], context) => {
    if (isZeroVector(first) || isZeroVector(second)) return null;
    findCosine(context.derivation, first, second);
    return createScalarAnswer(context);
  }),
  angle: createHandler(PAIR, null, ([first, second], context) =>
    isZeroVector(first) || isZeroVector(second) ? null : findAngleBetween(context, first, second),
  ),
  projection: createHandler(
    ['\\operatorname{proj}_{#2}#1', 'proj(#1, #2)'],
    null,
    ([first, second], context) => {
      if (isZeroVector(second)) return null;
      const { derivation } = context;
      const [top, bottom] = [
        findDotProduct(derivation, first, second),
        findDotProduct(derivation, second, second),
      ];
      const multiplier = addScalarChain(
        context,
        createQuotient(top, bottom),
        VECTOR_GEOMETRY_TEXT.divideDotProducts,
      );
      return createRoundedVectorAnswer(
        scaleArray(derivation, multiplier, { kind: 'vector', rows: [second] }).rows.flat(),
        context,
      );
    },
  ),
  scalarProjection: createHandler(
    ['\\operatorname{comp}_{#2}#1', 'comp(#1, #2)'],
    null,
    ([first, second], context) => {
      if (isZeroVector(second)) return null;
      const product = findDotProduct(context.derivation, first, second);
      addScalarChain(
        context,
        createQuotient(product, findMagnitude(context.derivation, second)),
        VECTOR_GEOMETRY_TEXT.divideByMagnitude,
      );
      return createScalarAnswer(context);
    },
  ),
  isOrthogonal: createHandler(PAIR, null, ([first, second], { derivation, problem }) =>
    /a vector|vector that/i.test(problem.sourceText)
      ? null
      : createYesNoAnswer(testOrthogonal(derivation, first, second), problem.learner.language),
  ),
  isParallel: createHandler(PAIR, null, ([first, second], { derivation, problem }) =>
    /a vector|vector that/i.test(problem.sourceText) || isZeroVector(first) || isZeroVector(second)
      ? null
      : createYesNoAnswer(testParallel(derivation, first, second), problem.learner.language),
  ),
  relation: createHandler(PAIR, null, ([first, second], { derivation }) => {
    if (isZeroVector(first) || isZeroVector(second)) return null;
    const findOtherRelation = (): 'parallel' | 'neither' =>
      testParallel(derivation, first, second) ? 'parallel' : 'neither';
    const relation = testOrthogonal(derivation, first, second) ? 'orthogonal' : findOtherRelation();
    return createTextAnswer(VECTOR_RELATION_NAMES[relation][derivation.learner.language], relation);
  }),
  normal: createNormalHandler((normal) => normal),
  unitNormal: createNormalHandler((normal, { derivation }) => findUnitVector(derivation, normal)),
  parallelogramArea: createHandler(PAIR, null, (vectors, context) => {
    findParallelogramArea(context, vectors);
    return createScalarAnswer(context);
  }),
  triangleArea: createHandler(PAIR, null, (vectors, context) => {
    addScalarChain(
      context,
      createQuotient(findParallelogramArea(context, vectors), createRational(2)),
      VECTOR_GEOMETRY_TEXT.halveParallelogram,
    );
    return createScalarAnswer(context);
  }),
  tripleProduct: createHandler(
    ['#1 \\cdot \\left(#2 \\times #3\\right)', '#1 · (#2 × #3)'],
    3,
    ([first, second, third], context) => {
      findDotProduct(
        context.derivation,
        first,
        findCrossProduct(context.derivation, second, third).rows.flat(),
      );
      return createScalarAnswer(context);
    },
  ),
  volume: createHandler(['#1,\\ #2,\\ #3', 'V'], 3, (vectors, context) => {
    const determinant = expandDeterminant(context.derivation, vectors);
    addScalarChain(context, createCall('abs', determinant), VECTOR_GEOMETRY_TEXT.takeAbsoluteValue);
    return createScalarAnswer(context);
  }),
} satisfies Partial<Record<Operation, OperationHandler>>;
