import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../tutor/learner';
import type { TopicId } from '../../tutor/topics/topic-catalog';
import { createTimestampColumn } from './columns';
import { profiles } from './profiles';
import { sessions } from './sessions';

export const PATH_STATES = ['not_started', 'in_progress', 'mastered'] as const;

/** A starter topic has no row until the learner works on it or adds it to the path. */
export const pathItems = pgTable(
  'path_items',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    topicId: text().$type<TopicId>().notNull(),
    state: text({ enum: PATH_STATES }).notNull(),
    practiceCorrect: integer().notNull().default(0),
    /** Set by "Add to path". Higher values sort first; 0 leaves the topic in prerequisite order. */
    priority: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.topicId] })],
);

export const practiceProblems = pgTable(
  'practice_problems',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    topicId: text().$type<TopicId>().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    source: text({ enum: ['solver', 'model'] }).notNull(),
    text: text().notNull(),
    svg: text(),
    hints: text().array().notNull(),
    answerValues: text().array().notNull(),
    revealedHintCount: integer().notNull().default(0),
    isAttempted: boolean().notNull().default(false),
    isCorrect: boolean().notNull().default(false),
    /** The session that shows this problem's steps, once the learner has asked for them. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.profileId, table.topicId, table.createdAt),
    index().on(table.sessionId),
  ],
);

export type PathItemRow = typeof pathItems.$inferSelect;
export type PracticeProblemRow = typeof practiceProblems.$inferSelect;
