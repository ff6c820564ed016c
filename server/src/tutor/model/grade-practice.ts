import { z } from 'zod';
import type { Expression, Line } from '../math/expression';
import { ANSWER_GRADES, type AnswerGrade, type GradeRequest } from '../tutor-engine';
import { verifyStep } from '../verifier/verify-step';
import type { ChatClient } from './chat-client';
import { GRADE_PROMPT } from './prompts/grade-prompt';
import { readText } from './read-board';

const gradeSchema = z.object({ grade: z.enum(ANSWER_GRADES) });

/** Grades an answer to a model-written problem. The model is asked only when numbers do not decide. */
export async function gradePractice(
  client: ChatClient,
  request: GradeRequest,
  signal: AbortSignal,
): Promise<AnswerGrade> {
  const expectedAnswer = request.problem.answerValues.join(', ');
  if (request.answerText.trim() === '') return 'unreadable';
  const numericGrade = gradeNumber(
    readText(expectedAnswer, 'en'),
    readText(request.answerText, request.language),
  );
  if (numericGrade) return numericGrade;
  return client.requestJson(
    {
      schemaName: 'grade',
      schema: gradeSchema,
      instructions: GRADE_PROMPT,
      input: { problem: request.problem.text, expectedAnswer, learnerAnswer: request.answerText },
      maxTokenCount: 1000,
      convertReply: ({ grade }) => grade,
    },
    signal,
  );
}

function isSignedNumber(line: Line | null): line is Expression {
  return line?.kind === 'number' || (line?.kind === 'negation' && isSignedNumber(line.operand));
}

/** Returns null when one value is a rounding of the other: only the problem says if that is right. */
function gradeNumber(expected: Line | null, actual: Line | null): AnswerGrade | null {
  if (!isSignedNumber(expected) || !isSignedNumber(actual)) return null;
  if (verifyStep(expected, actual, 'equivalent') === 'verified') return 'correct';
  const isRounding =
    verifyStep(expected, actual, 'approximates') === 'verified' ||
    verifyStep(actual, expected, 'approximates') === 'verified';
  return isRounding ? null : 'incorrect';
}
