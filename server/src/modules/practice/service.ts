import { randomInt } from 'node:crypto';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { getOnlyRow, type QueryExecutor } from '../../db/database';
import { practiceProblems, type PracticeProblemRow } from '../../db/schema/learning-path';
import { sessions } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import type { TopicId } from '../../tutor/topics/topic-catalog';
import type { PracticeProblem } from '../../tutor/tutor-engine';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { localizeTopic } from '../learning-path/service';
import type { ScreeningContext } from '../safety/screening';
import { startSession } from '../sessions/session-lifecycle';
import { getAudioPath, type SpeechContext } from '../speech/audio-path';
import type { Utterance } from '../speech/speech-cache';
import { callTutor, getAnonymousLearner } from '../tutor-call';
import type { PracticeProblemView } from './schemas';

const SEED_LIMIT = 2 ** 31;
const RECENT_PROBLEM_COUNT = 50;
const MAX_GENERATION_ATTEMPTS = 5;

/** Inside a transaction, the row stays locked until the transaction ends. */
export async function getOwnedPractice(
  executor: QueryExecutor,
  { profileId }: LearnerPrincipal,
  practiceId: string,
): Promise<PracticeProblemRow> {
  const [practice] = await executor
    .select()
    .from(practiceProblems)
    .where(and(eq(practiceProblems.id, practiceId), eq(practiceProblems.profileId, profileId)))
    .for('no key update');
  if (!practice) throw new ApiError('not_found', `Practice problem ${practiceId} was not found`);
  return practice;
}

/** The learner tries first: the steps open after an answer, or once every hint is read. */
function canOpenSteps({ isAttempted, revealedHintCount, hints }: PracticeProblemRow): boolean {
  return isAttempted || revealedHintCount >= hints.length;
}

export function createPracticeView(
  context: SpeechContext,
  practice: PracticeProblemRow,
): PracticeProblemView {
  const { id, text, svg, hints, isCorrect, sessionId } = practice;
  return {
    id,
    topic: localizeTopic(practice.topicId, practice.language),
    text,
    svg,
    hints: hints.slice(0, practice.revealedHintCount).map((hint, index) => ({
      text: hint,
      audioPath: getAudioPath(context, `/practice-problems/${id}/hints/${index}`),
    })),
    hintCount: hints.length,
    isCorrect,
    canOpenSteps: canOpenSteps(practice),
    sessionId,
  };
}

/** Prefers a problem that the learner has not had recently, since a repeat does not count. */
async function generateUnseenProblem(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  topicId: TopicId,
): Promise<PracticeProblem> {
  const recentProblems = await context.database
    .select({ text: practiceProblems.text })
    .from(practiceProblems)
    .where(
      and(eq(practiceProblems.profileId, learner.profileId), eq(practiceProblems.topicId, topicId)),
    )
    .orderBy(desc(practiceProblems.createdAt))
    .limit(RECENT_PROBLEM_COUNT);

  return callTutor(context, async (signal) => {
    for (let attempt = 1; ; attempt += 1) {
      const request = { ...getAnonymousLearner(learner), topicId, seed: randomInt(SEED_LIMIT) };
      const problem = await context.tutorEngine.generatePractice(request, signal);
      const isRepeat = recentProblems.some(({ text }) => text === problem.text);
      if (!isRepeat || attempt === MAX_GENERATION_ATTEMPTS) return problem;
    }
  });
}

export async function createPractice(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  topicId: TopicId,
): Promise<PracticeProblemRow> {
  const { profileId, language } = learner;
  if (!context.tutorEngine.canPractice(topicId)) {
    throw new ApiError('practice_unavailable', `Practice for topic ${topicId} needs a model`);
  }
  await context.rateLimiter.consume('tutorRequest', profileId);
  const problem = await generateUnseenProblem(context, learner, topicId);
  return context.database
    .insert(practiceProblems)
    .values({ ...problem, topicId, profileId, language, createdAt: context.clock.getNow() })
    .returning()
    .then(getOnlyRow);
}

export async function revealHint(
  executor: QueryExecutor,
  learner: LearnerPrincipal,
  practiceId: string,
): Promise<PracticeProblemRow> {
  const { hints } = await getOwnedPractice(executor, learner, practiceId);
  return executor
    .update(practiceProblems)
    .set({
      revealedHintCount: sql`least(${practiceProblems.revealedHintCount} + 1, ${hints.length})`,
    })
    .where(eq(practiceProblems.id, practiceId))
    .returning()
    .then(getOnlyRow);
}

export async function getHintUtterance(
  { database }: ScreeningContext,
  learner: LearnerPrincipal,
  practiceId: string,
  hintIndex: number,
): Promise<Utterance> {
  const practice = await getOwnedPractice(database, learner, practiceId);
  const text = practice.hints.slice(0, practice.revealedHintCount)[hintIndex];
  if (text === undefined) throw new ApiError('not_found', `Hint ${hintIndex} is not revealed`);
  return { profileId: practice.profileId, language: practice.language, text };
}

/** Returns the id of the session that solves the problem. Starting that session costs a solve. */
export async function openPracticeSteps(
  { database, clock, rateLimiter }: ScreeningContext,
  learner: LearnerPrincipal,
  practiceId: string,
): Promise<string> {
  await rateLimiter.consume('tutorRequest', learner.profileId);
  return database.transaction(async (transaction) => {
    const practice = await getOwnedPractice(transaction, learner, practiceId);
    if (!canOpenSteps(practice)) {
      throw new ApiError(
        'practice_attempt_required',
        'Submit an answer or reveal every hint first',
      );
    }
    if (practice.sessionId) {
      const filter = and(eq(sessions.id, practice.sessionId), ne(sessions.status, 'failed'));
      if ((await transaction.$count(sessions, filter)) > 0) return practice.sessionId;
    }

    const problem = { inputKind: 'practice', sourceText: practice.text } as const;
    const solvingLearner = { ...learner, language: practice.language };
    const sessionId = await startSession(transaction, solvingLearner, problem, clock.getNow());
    await transaction
      .update(practiceProblems)
      .set({ sessionId })
      .where(eq(practiceProblems.id, practiceId));
    return sessionId;
  });
}
