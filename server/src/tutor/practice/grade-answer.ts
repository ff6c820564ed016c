import { readNumeral } from '../solver/core/numeral';
import type { AnswerGrade, GradeRequest } from '../tutor-engine';
import { verifyStep } from '../verifier/verify-step';
import { readTypedLine } from './read-typed-line';
import { isStatement } from '../math/tree';

export function gradeAnswer({ problem, answerText, language }: GradeRequest): AnswerGrade {
  const line = readTypedLine(answerText, language);
  const answer = line?.kind === 'relation' && line.left.kind === 'variable' ? line.right : line;
  const expected = readTypedLine(problem.answerValues.join(', '), 'en');
  if (!answer || !expected || isStatement(answer)) return 'unreadable';
  if (verifyStep(expected, answer, 'equivalent') !== 'verified') return 'incorrect';
  return readNumeral(answer) ? 'correct' : 'wrong_form';
}
