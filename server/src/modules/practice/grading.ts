import { and, eq, ne, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database';
import {
  pathItems,
  practiceProblems,
  type PathItemRow,
  type PracticeProblemRow,
} from '../../db/schema/learning-path';
import { foldProblemText, problems } from '../../db/schema/problems';
import { sessions } from '../../db/schema/sessions';
import type { AnswerGrade } from '../../tutor/tutor-engine';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { createPathItemView, MASTERY_TARGET, startTopics } from '../learning-path/service';
import { needsTutorResponse, screenMessage, type ScreeningContext } from '../safety/screening';
import { callTutor } from '../tutor-call';
import type { AnswerResult, GradedAnswer } from './schemas';
import { createPracticeView, getOwnedPractice } from './service';

/** True if the learner has answered this problem's text before, or has had it solved. */
async function isAnswerKnown(
  transaction: Transaction,
  { profileId, topicId, text }: PracticeProblemRow,
): Promise<boolean> {
  const correctAnswerCount = await transaction.$count(
    practiceProblems,
    and(
      eq(practiceProblems.profileId, profileId),
      eq(practiceProblems.topicId, topicId),
      eq(practiceProblems.text, text),
      eq(practiceProblems.isCorrect, true),
    ),
  );
  if (correctAnswerCount > 0) return true;

  const solvedSessions = await transaction
    .select({ id: sessions.id })
    .from(problems)
    .innerJoin(sessions, eq(sessions.problemId, problems.id))
    .where(
      and(
        eq(problems.profileId, profileId),
        eq(problems.foldedText, foldProblemText(text)),
        ne(sessions.status, 'failed'),
      ),
    )
    .limit(1);
  return solvedSessions.length > 0;
}

function countCorrectAnswer(transaction: Transaction, item: PathItemRow): Promise<PathItemRow> {
  const practiceCorrect = item.practiceCorrect + 1;
  return transaction
    .update(pathItems)
    .set({ practiceCorrect, state: practiceCorrect >= MASTERY_TARGET ? 'mastered' : item.state })
    .where(and(eq(pathItems.profileId, item.profileId), eq(pathItems.topicId, item.topicId)))
    .returning()
    .then(getOnlyRow);
}

function recordGrade(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  practice: PracticeProblemRow,
  grade: AnswerGrade,
): Promise<GradedAnswer> {
  return context.database.transaction(async (transaction) => {
    // The path item's lock serializes concurrent answers for the topic.
    const item = getOnlyRow(await startTopics(transaction, learner.profileId, [practice.topicId]));
    const isCounted =
      grade === 'correct' &&
      item.state !== 'mastered' &&
      !(await isAnswerKnown(transaction, practice));
    const updatedItem = isCounted ? await countCorrectAnswer(transaction, item) : item;

    const updatedPractice = await transaction
      .update(practiceProblems)
      .set({
        isAttempted: true,
        isCorrect: sql`${practiceProblems.isCorrect} or ${grade === 'correct'}`,
      })
      .where(eq(practiceProblems.id, practice.id))
      .returning()
      .then(getOnlyRow);
    return {
      grade,
      isCounted,
      isNewlyMastered: isCounted && updatedItem.state === 'mastered',
      pathItem: createPathItemView(context, updatedItem, learner.language),
      problem: createPracticeView(context, updatedPractice),
    };
  });
}

export async function submitAnswer(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  practiceId: string,
  answerText: string,
): Promise<AnswerResult> {
  const practice = await getOwnedPractice(context.database, learner, practiceId);
  const screening = await screenMessage(context, learner, answerText);
  if (!needsTutorResponse(screening, answerText)) return { ...screening, result: null };

  await context.rateLimiter.consume('tutorRequest', learner.profileId);
  const { source, topicId, text, answerValues, language } = practice;
  const problem = { source, topicId, text, answerValues };
  const request = { language, grade: learner.grade, problem, answerText };
  const grade = await callTutor(context, (signal) =>
    context.tutorEngine.gradeAnswer(request, signal),
  );
  return { ...screening, result: await recordGrade(context, learner, practice, grade) };
}
