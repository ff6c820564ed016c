import { customType, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { profiles } from './profiles';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Cached WAV audio. It repeats the learner's problem, so it is kept per profile and deleted with it. */
export const speechClips = pgTable(
  'speech_clips',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** SHA-256 of the language and the spoken text. */
    textHash: text().notNull(),
    audio: bytea().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.profileId, table.textHash] }),
    index().on(table.createdAt),
  ],
);
