import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { sessions, type StepRow } from '../../db/schema/sessions';
import type { LearnerPrincipal, Principal } from '../accounts/access-tokens';
import { localizeTopic } from '../learning-path/service';
import { closeSessionSafetyEvents } from '../safety/safety-events';
import { getAudioPath, type SpeechContext } from '../speech/audio-path';
import type { Session, Step } from './schemas';
import { getOwnedSession, getStepRow, listStepRows, type SessionRecord } from './session-access';
import {
  failSession,
  isSessionOverdue,
  restartSession,
  RETRYABLE_FAILURE_CODES,
} from './session-lifecycle';

export type SessionContext = Pick<AppContext, 'database' | 'clock' | 'tutorEngine'> & SpeechContext;

/** Like `getOwnedSession`, but first fails the session if the process that was solving it died. */
export async function getCurrentSession(
  { database, clock }: SessionContext,
  principal: Principal,
  sessionId: string,
): Promise<SessionRecord> {
  const record = await getOwnedSession(database, principal, sessionId);
  if (!isSessionOverdue(record.session, clock.getNow())) return record;
  await database.transaction((transaction) => failSession(transaction, record.session, 'timeout'));
  return getOwnedSession(database, principal, sessionId);
}

function createStepView(context: SpeechContext, step: StepRow, stepCount: number): Step {
  return {
    index: step.index,
    title: step.title,
    narration: step.narration,
    explanation: step.explanation,
    boardMarkup: step.boardMarkup,
    boardSvg: step.boardSvg,
    boardDescription: step.boardDescription,
    diagramSvg: step.diagramSvg,
    diagramDescription: step.diagramDescription,
    code: step.code,
    verification: step.verification,
    canTryNextLine: step.boardText !== null && step.index < stepCount - 1,
    audioPath: getAudioPath(context, `/sessions/${step.sessionId}/steps/${step.index}`),
  };
}

export async function loadSessionView(
  context: SessionContext,
  principal: Principal,
  { session, problem }: SessionRecord,
): Promise<Session> {
  const { id, status, failureCode, language, topicIds } = session;
  const stepRows = status === 'done' ? await listStepRows(context.database, id) : [];
  const topicLanguage = principal.scope === 'learner' ? principal.language : language;
  return {
    id,
    status,
    failureCode,
    canRetry: failureCode !== null && RETRYABLE_FAILURE_CODES.includes(failureCode),
    language,
    createdAt: session.createdAt,
    endedAt: session.endedAt,
    currentStep: session.currentStep,
    problem: {
      text: problem.sourceText,
      svg: session.problemSvg,
      inputKind: problem.inputKind,
      photoId: problem.photoId,
      pageIndex: problem.pageIndex,
    },
    subject: session.subject,
    topics: topicIds.map((topicId) => localizeTopic(topicId, topicLanguage)),
    practiceTopicId: topicIds.find((topicId) => context.tutorEngine.canPractice(topicId)) ?? null,
    answer: session.answer && { ...session.answer, svg: session.answerSvg },
    steps: stepRows.map((step) => createStepView(context, step, stepRows.length)),
  };
}

export async function getSessionView(
  context: SessionContext,
  principal: Principal,
  sessionId: string,
): Promise<Session> {
  const record = await getCurrentSession(context, principal, sessionId);
  return loadSessionView(context, principal, record);
}

export async function retrySession(
  context: SessionContext,
  learner: LearnerPrincipal,
  sessionId: string,
): Promise<Session> {
  const { session } = await getCurrentSession(context, learner, sessionId);
  await context.database.transaction((transaction) =>
    restartSession(transaction, session, context.clock.getNow()),
  );
  return getSessionView(context, learner, sessionId);
}

/** Records the learner's own navigation, which closes the session's safety cards. */
export async function saveProgress(
  { database }: SessionContext,
  learner: LearnerPrincipal,
  sessionId: string,
  currentStep: number,
): Promise<void> {
  const { session } = await getOwnedSession(database, learner, sessionId);
  if (session.currentStep === currentStep) return;
  await getStepRow(database, sessionId, currentStep);
  await database.transaction(async (transaction) => {
    await transaction.update(sessions).set({ currentStep }).where(eq(sessions.id, sessionId));
    await closeSessionSafetyEvents(transaction, sessionId, 'new_step');
  });
}

/** Records when the learner first finished or left, and closes the session's safety cards. */
export async function endSession(
  { database, clock }: SessionContext,
  learner: LearnerPrincipal,
  sessionId: string,
): Promise<void> {
  await getOwnedSession(database, learner, sessionId);
  await database.transaction(async (transaction) => {
    await transaction
      .update(sessions)
      .set({ endedAt: clock.getNow() })
      .where(and(eq(sessions.id, sessionId), isNull(sessions.endedAt)));
    await closeSessionSafetyEvents(transaction, sessionId, 'session_end');
  });
}
