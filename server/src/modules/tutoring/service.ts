import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { sessions, tutorReplies } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { needsTutorResponse, screenMessage, type ScreeningContext } from '../safety/screening';
import {
  getOwnedSession,
  getStepRow,
  listStepRows,
  type SessionRecord,
} from '../sessions/session-access';
import { getAudioPath } from '../speech/audio-path';
import type { SpokenText } from '../speech/schemas';
import type { Utterance } from '../speech/speech-cache';
import { callTutor, getAnonymousLearner } from '../tutor-call';
import type { LineCheck, LineCheckResult, QuestionResult, StepKey } from './schemas';

async function createReply(
  context: ScreeningContext,
  { session, problem }: SessionRecord,
  stepIndex: number,
  question: string | null,
): Promise<SpokenText> {
  const { database, rateLimiter, tutorEngine } = context;
  await rateLimiter.consume('tutorRequest', session.profileId);
  const stepRows = await listStepRows(database, session.id);
  if (stepIndex >= stepRows.length) {
    throw new ApiError('not_found', `Session ${session.id} has no step ${stepIndex}`);
  }

  const request = {
    ...getAnonymousLearner(session),
    problemText: problem.sourceText,
    steps: stepRows.map(({ title, narration, explanation, boardMarkup }) => ({
      title,
      narration,
      explanation,
      boardMarkup,
    })),
    stepIndex,
    question,
  };
  const { text } = await callTutor(context, (signal) => tutorEngine.explainStep(request, signal));
  const { id } = await database
    .insert(tutorReplies)
    .values({ sessionId: session.id, text })
    .returning()
    .then(getOnlyRow);
  return { text, audioPath: getAudioPath(context, `/replies/${id}`) };
}

export async function explainStep(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  { id, index }: StepKey,
): Promise<SpokenText> {
  return createReply(context, await getOwnedSession(context.database, learner, id), index, null);
}

export async function answerQuestion(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  { id, index }: StepKey,
  question: string,
): Promise<QuestionResult> {
  const record = await getOwnedSession(context.database, learner, id);
  const screening = await screenMessage(context, learner, question, record.session.id);
  if (!needsTutorResponse(screening, question)) return { ...screening, reply: null };
  return { ...screening, reply: await createReply(context, record, index, question) };
}

/** Checks whether the learner's line follows from a step's line. */
export async function checkLine(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  sessionId: string,
  { stepIndex, text }: LineCheck,
): Promise<LineCheckResult> {
  const { database, rateLimiter, tutorEngine } = context;
  const { session } = await getOwnedSession(database, learner, sessionId);
  const screening = await screenMessage(context, learner, text, session.id);
  if (!needsTutorResponse(screening, text)) return { ...screening, verdict: null };

  await rateLimiter.consume('tutorRequest', learner.profileId);
  const { boardText: previousText } = await getStepRow(database, sessionId, stepIndex);
  if (previousText === null) return { ...screening, verdict: 'unchecked' };
  const laterSteps = (await listStepRows(database, sessionId)).slice(stepIndex + 1);
  const laterTexts = laterSteps.flatMap(({ boardText }) => boardText ?? []);

  const request = { ...getAnonymousLearner(session), previousText, laterTexts, lineText: text };
  const verdict = await callTutor(context, (signal) => tutorEngine.checkLine(request, signal));
  return { ...screening, verdict };
}

export async function getReplyUtterance(
  { database }: ScreeningContext,
  { profileId }: LearnerPrincipal,
  replyId: string,
): Promise<Utterance> {
  const [reply] = await database
    .select({ text: tutorReplies.text, language: sessions.language })
    .from(tutorReplies)
    .innerJoin(sessions, eq(sessions.id, tutorReplies.sessionId))
    .where(and(eq(tutorReplies.id, replyId), eq(sessions.profileId, profileId)));
  if (!reply) throw new ApiError('not_found', `Reply ${replyId} was not found`);
  return { ...reply, profileId };
}
