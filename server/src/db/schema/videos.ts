import { date, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Video } from '../../providers/video-provider';
import { LANGUAGES } from '../../tutor/learner';
import type { TopicId } from '../../tutor/topics/topic-catalog';
import { createTimestampColumn } from './columns';

/** Search results, shared by all accounts. */
export const videoSearches = pgTable(
  'video_searches',
  {
    topicId: text().$type<TopicId>().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    videos: jsonb().$type<Video[]>().notNull(),
    fetchedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.topicId, table.language] })],
);

export const videoSearchCounts = pgTable('video_search_counts', {
  /** The calendar day in Pacific time, in which YouTube resets its quota. */
  quotaDate: date().primaryKey(),
  searchCount: integer().notNull(),
});
