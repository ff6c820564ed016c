import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { ProblemRegion } from '../../tutor/tutor-engine';
import { createTimestampColumn } from './columns';
import { profiles } from './profiles';

export const INPUT_KINDS = ['text', 'voice', 'photo', 'practice'] as const;
export type InputKind = (typeof INPUT_KINDS)[number];

export interface PhotoRegion extends ProblemRegion {
  svg: string | null;
}

/** The JPEG itself is in `PhotoStorage`, under the row's `profileId` and `id`. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    width: integer().notNull(),
    height: integer().notNull(),
    regions: jsonb().$type<PhotoRegion[]>().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.profileId), index().on(table.createdAt)],
);

/** Ignores case and spaces, and equates the math keys' symbols with their keyboard forms. */
export function foldProblemText(text: SQLWrapper | string): SQL {
  return sql`lower(translate(${text}, '−×÷（）＝＋ ', '-*/()=+'))`;
}

export const problems = pgTable(
  'problems',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    inputKind: text({ enum: INPUT_KINDS }).notNull(),
    sourceText: text().notNull(),
    foldedText: text().generatedAlwaysAs(foldProblemText(sql`source_text`)),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    /** Index into the photo's `regions`. */
    pageIndex: integer(),
    /** Chosen by the client, so that a repeated submission finds this problem. */
    requestId: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.profileId, table.requestId), index().on(table.photoId)],
);
