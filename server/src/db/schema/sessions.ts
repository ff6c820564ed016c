import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { GRADES, LANGUAGES } from '../../tutor/learner';
import {
  INVALID_REASONS,
  SUBJECT_IDS,
  VERIFICATIONS,
  type CodeDetails,
  type Solution,
} from '../../tutor/solution';
import type { TopicId } from '../../tutor/topics/topic-catalog';
import { createTimestampColumn } from './columns';
import { problems } from './problems';
import { profiles } from './profiles';

export const SESSION_STATUSES = ['solving', 'done', 'failed'] as const;

export const FAILURE_CODES = [
  'timeout',
  'tutor_error',
  'unsupported',
  'declined',
  'replaced',
  ...INVALID_REASONS,
] as const;
export type FailureCode = (typeof FAILURE_CODES)[number];

export const REPORT_REASONS = ['incorrect', 'confusing', 'inappropriate'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    problemId: uuid()
      .notNull()
      .unique()
      .references(() => problems.id, { onDelete: 'cascade' }),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** The profile's language and grade when the solve started. The narration keeps them. */
    language: text({ enum: LANGUAGES }).notNull(),
    grade: text({ enum: GRADES }).notNull(),
    status: text({ enum: SESSION_STATUSES }).notNull().default('solving'),
    failureCode: text({ enum: FAILURE_CODES }),
    /** Incremented by each retry, so that an earlier attempt's job cannot write its result. */
    attempt: integer().notNull().default(1),
    /** The time after which a `solving` session is failed, even if its job was lost. */
    deadlineAt: createTimestampColumn().notNull(),
    /** The quota period to refund if the solve fails. Null when the solve cost nothing. */
    quotaPeriodEnd: createTimestampColumn(),
    /** The misread session of which this one is the free correction. */
    correctedSessionId: uuid().references((): AnyPgColumn => sessions.id, { onDelete: 'set null' }),
    subject: text({ enum: SUBJECT_IDS }),
    topicIds: text().array().$type<TopicId[]>().notNull().default([]),
    problemSvg: text(),
    answer: jsonb().$type<Omit<Solution['answer'], 'svg' | 'markup'>>(),
    /** Separate from `answer`, so that History's search does not decompress it. */
    answerSvg: text(),
    currentStep: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
    endedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.profileId, table.createdAt, table.id),
    index()
      .on(table.deadlineAt)
      .where(sql`${table.status} = 'solving'`),
    index()
      .on(table.correctedSessionId)
      .where(sql`${table.correctedSessionId} is not null`),
  ],
);

export const steps = pgTable(
  'steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    title: text().notNull(),
    narration: text().notNull(),
    explanation: text().notNull(),
    boardMarkup: text().notNull(),
    boardText: text(),
    boardSvg: text(),
    boardDescription: text().notNull(),
    diagramSvg: text(),
    diagramDescription: text(),
    code: jsonb().$type<CodeDetails>(),
    verification: text({ enum: VERIFICATIONS }).notNull(),
  },
  (table) => [unique('steps_session_id_index_unique').on(table.sessionId, table.index)],
);

/** The tutor's reply about a step, kept so that it can be spoken. The question is not stored. */
export const tutorReplies = pgTable(
  'tutor_replies',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    text: text().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const stepReports = pgTable('step_reports', {
  stepId: uuid()
    .primaryKey()
    .references(() => steps.id, { onDelete: 'cascade' }),
  reason: text({ enum: REPORT_REASONS }).notNull(),
  createdAt: createTimestampColumn().notNull(),
});

export type SessionRow = typeof sessions.$inferSelect;
export type StepRow = typeof steps.$inferSelect;
