import { eq, max, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, type QueryExecutor } from '../../db/database';
import { pathItems, type PathItemRow } from '../../db/schema/learning-path';
import { getGradeLevel, type Language, type Learner } from '../../tutor/learner';
import { getStarterTopicIds } from '../../tutor/topics/starter-topics';
import { getTopic, TOPICS, type TopicId } from '../../tutor/topics/topic-catalog';
import { sortPathItems } from './path-order';
import type { CatalogItem, LocalizedTopic, Path, PathItem } from './schemas';

export const MASTERY_TARGET = 3;

const PATH_ITEM_KEY = [pathItems.profileId, pathItems.topicId];

type PathContext = Pick<AppContext, 'database' | 'tutorEngine'>;
type PathOwner = Learner & { profileId: string };

export function localizeTopic(topicId: TopicId, language: Language): LocalizedTopic {
  const { id, name, subject } = getTopic(topicId);
  return { id, name: name[language], subject };
}

export function listCatalog({ tutorEngine }: PathContext, learner: Learner): CatalogItem[] {
  const gradeLevel = getGradeLevel(learner.grade);
  return TOPICS.map(({ id, gradeBand }) => ({
    topic: localizeTopic(id, learner.language),
    canPractice: tutorEngine.canPractice(id),
    isAtGradeLevel: gradeBand.min <= gradeLevel && gradeLevel <= gradeBand.max,
  }));
}

function createUnstartedItem(profileId: string, topicId: TopicId): PathItemRow {
  return { profileId, topicId, state: 'not_started', practiceCorrect: 0, priority: 0 };
}

export function createPathItemView(
  { tutorEngine }: PathContext,
  { topicId, state, practiceCorrect }: PathItemRow,
  language: Language,
): PathItem {
  const topic = localizeTopic(topicId, language);
  return { topic, state, practiceCorrect, canPractice: tutorEngine.canPractice(topicId) };
}

/** Returns the profile's own topics, merged with the starter topics of its current grade. */
export async function getPath(context: PathContext, owner: PathOwner): Promise<Path> {
  const { profileId, grade, language } = owner;
  const storedItems = await context.database
    .select()
    .from(pathItems)
    .where(eq(pathItems.profileId, profileId));
  const starterItems = getStarterTopicIds(grade)
    .filter((topicId) => !storedItems.some((item) => item.topicId === topicId))
    .map((topicId) => createUnstartedItem(profileId, topicId));
  return {
    items: sortPathItems([...storedItems, ...starterItems]).map((item) =>
      createPathItemView(context, item, language),
    ),
    masteryTarget: MASTERY_TARGET,
  };
}

/** Sorted, so that concurrent upserts lock their rows in the same order and cannot deadlock. */
function getDistinctTopicIds(topicIds: readonly TopicId[]): TopicId[] {
  return [...new Set(topicIds)].sort();
}

/** Marks the topics as in progress unless they are mastered, and locks and returns their rows. */
export function startTopics(
  executor: QueryExecutor,
  profileId: string,
  topicIds: readonly TopicId[],
): Promise<PathItemRow[]> {
  const state = 'in_progress' as const;
  return executor
    .insert(pathItems)
    .values(getDistinctTopicIds(topicIds).map((topicId) => ({ profileId, topicId, state })))
    .onConflictDoUpdate({
      target: PATH_ITEM_KEY,
      set: {
        state: sql`case ${pathItems.state} when 'mastered' then 'mastered' else ${state} end`,
      },
    })
    .returning();
}

/** Adds the topics if they are absent, and moves them ahead of every other topic. */
export async function prioritizeTopics(
  executor: QueryExecutor,
  profileId: string,
  topicIds: readonly TopicId[],
): Promise<void> {
  const { highestPriority } = await executor
    .select({ highestPriority: max(pathItems.priority) })
    .from(pathItems)
    .where(eq(pathItems.profileId, profileId))
    .then(getOnlyRow);
  const priority = (highestPriority ?? 0) + 1;
  await executor
    .insert(pathItems)
    .values(
      getDistinctTopicIds(topicIds).map((topicId) => ({
        ...createUnstartedItem(profileId, topicId),
        priority,
      })),
    )
    .onConflictDoUpdate({ target: PATH_ITEM_KEY, set: { priority } });
}
