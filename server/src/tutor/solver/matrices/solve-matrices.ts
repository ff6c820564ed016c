import { MATRIX_ANSWERS } from '../../locales/matrices/prompts';
import { createDecimal, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { replaceNodes } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { createYesNoAnswer, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { stackLines } from '../core/stack-lines';
import { createArrayAnswer, createTextAnswer } from './answers';
import { EIGENVALUE_OPERATIONS } from './eigenvalue-operations';
import { evaluateArrays } from './evaluate-arrays';
import { getRow, isVector, mapEntries, type Value } from './matrix';
import { MATRIX_OPERATIONS } from './matrix-operations';
import { solveMatrixStatement } from './matrix-statements';
import { formatWithLiterals } from './read-literals';
import { readMatrixRequest, type MatrixRequest } from './read-request';
import type { Operation } from './request-words';
import { createVectorAnswer, type OperationHandler, type TaskContext } from './task-context';
import type { MatrixTask } from './tasks';
import { VECTOR_OPERATIONS } from './vector-operations';

/** The parser rejects the mark, so only this area, where a name can stand for a vector, reads it. */
const MARKED_VECTOR = /\\vec ?\{?(\w+)\}?/g;

const TEX_SPECIAL_CHARACTER = /[\\^_{}&%#$]/;

const COMPARISON = /\bare (?:they|these|the (?:2 )?(?:results|products)) equal\b/i;

const HANDLERS: Record<Operation, OperationHandler> = {
  ...MATRIX_OPERATIONS,
  ...EIGENVALUE_OPERATIONS,
  ...VECTOR_OPERATIONS,
};

interface TaskResult {
  answer: Answer;
  topicId: TopicId;
}

function fillOperands(pattern: string, operandTexts: string[]): string {
  return pattern.replace(
    /#(\d)/g,
    (_match, position: string) => operandTexts[Number(position) - 1] ?? '',
  );
}

function formatTaskTex({ operation, operands }: MatrixTask, { literals }: MatrixRequest): string {
  const texts = operands.map((operand) => {
    const tex = formatWithLiterals(operand, literals);
    return operation && operand.kind !== 'variable' ? `\\left(${tex}\\right)` : tex;
  });
  return fillOperands(operation ? HANDLERS[operation].notation : '#1', texts);
}

/** Labels a result with the problem's own names. Unnamed literals are A, B, C or v, w, u. */
function formatTaskLabel(
  { operation, operands }: MatrixTask,
  { names, literals }: MatrixRequest,
): string {
  const pattern = operation ? HANDLERS[operation].label : '#1';
  const texts = operands.map((operand) => {
    const text = formatText(
      replaceNodes(operand, (node) => {
        if (node.kind !== 'variable' || !literals.has(node.name)) return null;
        const index = [...literals.keys()].reverse().indexOf(node.name);
        const defaultName = (isVector(literals.get(node.name)) ? 'vwu' : 'ABC').charAt(index);
        return createVariable(
          [...names].find(([, literal]) => literal === node.name)?.[0] ?? defaultName,
        );
      }),
    );
    return operand.kind === 'variable' || /^#1$|[(‖]#1/.test(pattern) ? text : `(${text})`;
  });
  return fillOperands(pattern, texts);
}

function addLabel({ label, answer }: { label: string; answer: Answer }): Answer {
  if (!label) return answer;
  const markup = TEX_SPECIAL_CHARACTER.test(label) ? null : answer.markup;
  return {
    values: answer.values,
    text: `${label} = ${answer.text}`,
    markup: markup && `\\text{${label}} = ${markup}`,
  };
}

function answerValue(value: Value, context: TaskContext): TaskResult {
  const write = (entry: Expression): Expression => {
    const exact = /\d\.\d/.test(context.problem.text) && getExactValue(entry);
    return exact ? createDecimal(exact) : entry;
  };
  if (value.kind === 'scalar')
    return {
      topicId: 'vectors',
      answer: createLineAnswer(write(value.value), context.problem.learner.language),
    };
  return value.kind === 'vector'
    ? {
        topicId: 'vectors',
        answer: createVectorAnswer(getRow(value.rows, 0).map(write), context.problem),
      }
    : { topicId: 'matrices', answer: createArrayAnswer('matrix', mapEntries(value.rows, write)) };
}

function runTask({ operation, operands }: MatrixTask, context: TaskContext): TaskResult | null {
  const { derivation, request } = context;
  const values = operands.map((operand) =>
    evaluateArrays(operand, { derivation, operands: request.literals }),
  );
  if (!values.every((value) => value !== null)) {
    return {
      topicId: 'matrices',
      answer: createTextAnswer(MATRIX_ANSWERS.undefinedResult[derivation.learner.language]),
    };
  }
  if (!operation) return values[0] ? answerValue(values[0], context) : null;
  if (!values.every((value) => value.kind !== 'scalar')) return null;
  const answer = HANDLERS[operation].apply(values, context);
  return answer && { answer, topicId: HANDLERS[operation].topicId };
}

export function solveMatrixProblem(problem: Problem): MethodResult | null {
  const request = readMatrixRequest(problem.text.replace(MARKED_VECTOR, '$1'));
  if (!request) return null;
  const derivation = new Derivation(problem.learner);
  const { equation, literals, tasks } = request;
  if (equation) {
    const answer = solveMatrixStatement(equation, { derivation, problem, request });
    return (
      answer && {
        derivation,
        answer,
        topicIds: ['matrices'],
        problemMarkup: formatWithLiterals(equation, literals),
      }
    );
  }

  const results = tasks.flatMap((task) => {
    const result = runTask(task, { derivation, problem, request });
    return result ? [{ ...result, label: formatTaskLabel(task, request) }] : [];
  });
  const [first] = results;
  if (!first || results.length < tasks.length) return null;
  const answers = results.length === 1 ? [first.answer] : results.map(addLabel);
  if (COMPARISON.test(problem.sourceText)) {
    if (results.length !== 2) return null;
    const areEqual = results.every(({ answer }) => answer.text === first.answer.text);
    answers.push(createYesNoAnswer(areEqual, problem.learner.language));
  }
  // Matrices and worked-out expressions stay exact, so a request to round them is not honoured.
  const isRounded = tasks.every(
    ({ operation }) =>
      operation !== null &&
      (operation in VECTOR_OPERATIONS || /determinant|eigenvalues/.test(operation)),
  );
  return {
    derivation,
    topicIds: results.map(({ topicId }) => topicId),
    answer: {
      ...(answers.length === 1 ? first.answer : joinAnswers(answers)),
      isRounded,
    },
    problemMarkup: stackLines([...new Set(tasks.map((task) => formatTaskTex(task, request)))]),
  };
}
