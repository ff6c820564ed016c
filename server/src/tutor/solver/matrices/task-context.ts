import type { TopicId } from '../../topics/topic-catalog';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Problem } from '../core/method';
import { roundLine } from '../core/round-line';
import { createArrayAnswer, createUnitTermAnswer } from './answers';
import type { Vector } from './cells';
import { isSquare, type ArrayValue, type Cells } from './matrix';
import type { MatrixRequest } from './read-request';

export interface TaskContext {
  derivation: Derivation;
  problem: Problem;
  request: MatrixRequest;
}

export interface OperationHandler {
  topicId: TopicId;
  /** Writes the request in TeX, with "#1", "#2" and "#3" for the operands. */
  notation: string;
  /** Names the result in plain text when there are several. Empty for an answer in words. */
  label: string;
  /** Returns null when the operands do not suit the operation. */
  apply(operands: ArrayValue[], context: TaskContext): Answer | null;
}

/** Answers with the current line, rounded when the problem asks for that. */
export function createScalarAnswer({ derivation, problem }: TaskContext): Answer {
  if (problem.decimalPlaces !== null) roundLine(derivation, problem.decimalPlaces);
  return createLineAnswer(derivation.line, problem.learner.language);
}

/** Writes a vector in the notation that the problem uses or asks for. */
export function createVectorAnswer(components: Vector, { sourceText }: Problem): Answer {
  const usesUnitTerms =
    components.length <= 3 &&
    /(?<![a-z])j(?![a-z])|standard unit vectors/.test(sourceText) &&
    !/component form/i.test(sourceText);
  return usesUnitTerms
    ? createUnitTermAnswer(components)
    : createArrayAnswer('vector', [components]);
}

export type MatrixHandler = (matrix: Cells, context: TaskContext) => Answer | null;

export function createMatrixHandler(
  topicId: TopicId,
  notation: string,
  label: string,
  apply: MatrixHandler,
): OperationHandler {
  return {
    topicId,
    notation,
    label,
    apply: ([operand], context) =>
      operand?.kind === 'matrix' ? apply(operand.rows, context) : null,
  };
}

export function requireSquare(maxSize: number, apply: MatrixHandler): MatrixHandler {
  return (matrix, context) =>
    isSquare(matrix) && matrix.length >= 2 && matrix.length <= maxSize
      ? apply(matrix, context)
      : null;
}
