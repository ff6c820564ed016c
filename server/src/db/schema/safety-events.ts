import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { profiles } from './profiles';
import { sessions } from './sessions';

/** The safety levels that show a card. */
export const CARD_LEVELS = ['distress', 'danger'] as const;

export const CLOSED_REASONS = ['dismissed', 'new_step', 'session_end'] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

/** Records that a safety card was shown. The learner's message is never stored. */
export const safetyEvents = pgTable(
  'safety_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    level: text({ enum: CARD_LEVELS }).notNull(),
    shownAt: createTimestampColumn().notNull(),
    closedReason: text({ enum: CLOSED_REASONS }),
  },
  (table) => [index().on(table.profileId, table.shownAt), index().on(table.sessionId)],
);
