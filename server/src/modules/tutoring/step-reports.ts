import { desc, eq, gte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { QueryExecutor } from '../../db/database';
import { problems } from '../../db/schema/problems';
import { sessions, stepReports, steps, type ReportReason } from '../../db/schema/sessions';
import type { Principal } from '../accounts/access-tokens';
import { getOwnedSession, getStepRow } from '../sessions/session-access';
import type { StepKey } from './schemas';

/** Stores one report per step for the operator. A later report replaces the reason. */
export async function reportStep(
  { database, clock, logger }: Pick<AppContext, 'database' | 'clock' | 'logger'>,
  principal: Principal,
  { id, index }: StepKey,
  reason: ReportReason,
): Promise<void> {
  await getOwnedSession(database, principal, id);
  const { id: stepId } = await getStepRow(database, id, index);
  const report = { reason, createdAt: clock.getNow() };
  await database
    .insert(stepReports)
    .values({ stepId, ...report })
    .onConflictDoUpdate({ target: stepReports.stepId, set: report });
  logger.warn({ stepId, reason }, 'Step reported');
}

/**
 * Lists the reports made from `since` on, newest first, without the learner's name or id. `text`,
 * `language` and `grade` are the input of the `tutor solve` command.
 */
export function listStepReports(executor: QueryExecutor, since: Date): Promise<object[]> {
  return executor
    .select({
      reportedAt: stepReports.createdAt,
      reason: stepReports.reason,
      text: problems.sourceText,
      language: sessions.language,
      grade: sessions.grade,
      step: {
        id: steps.id,
        index: steps.index,
        title: steps.title,
        narration: steps.narration,
        boardMarkup: steps.boardMarkup,
        verification: steps.verification,
      },
    })
    .from(stepReports)
    .innerJoin(steps, eq(steps.id, stepReports.stepId))
    .innerJoin(sessions, eq(sessions.id, steps.sessionId))
    .innerJoin(problems, eq(problems.id, sessions.problemId))
    .where(gte(stepReports.createdAt, since))
    .orderBy(desc(stepReports.createdAt));
}
