import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { FilterBar } from '@/components/filter-bar';
import { NoMatchState } from '@/components/no-match-state';
import { ErrorBanner } from '@/components/ui/error-banner';
import { ErrorState } from '@/components/ui/error-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useAddToPathMutation, useCatalogQuery, usePathQuery } from '@/hooks/use-path';
import type { CatalogItem } from '@/lib/api/lesson-types';
import { playSuccessHaptic } from '@/lib/haptics';
import { EMPTY_FILTER, matchesTopic } from '@/lib/list-filter';

import { CatalogCard } from './catalog-card';

type CatalogRow = CatalogItem | 'atGradeLevel' | 'otherTopics';

/** Lists the topics of the learner's grade first. An empty section has no heading. */
function createCatalogRows(items: CatalogItem[]): CatalogRow[] {
  const sections: CatalogRow[][] = [
    ['atGradeLevel', ...items.filter((item) => item.isAtGradeLevel)],
    ['otherTopics', ...items.filter((item) => !item.isAtGradeLevel)],
  ];
  return sections.filter((section) => section.length > 1).flat();
}

export function TopicBrowserScreen({ navigation }: RootScreenProps<'TopicBrowser'>): ReactElement {
  const { t } = useTranslation('path');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { data: catalog, error, refetch } = useCatalogQuery();
  const pathTopicIds = new Set(usePathQuery().data?.items.map((item) => item.topic.id));
  const addToPath = useAddToPathMutation();
  const header = <Header title={t('addTopics')} onBack={() => navigation.goBack()} />;

  function addTopics(topicIds: string[]): void {
    addToPath.mutate(topicIds, { onSuccess: playSuccessHaptic });
  }

  function renderRow({ item: row }: { item: CatalogRow }): ReactElement {
    return (
      <View className="pb-3">
        {typeof row === 'string' ? (
          <SectionLabel label={t(`browser.${row}`)} />
        ) : (
          <CatalogCard
            item={row}
            isOnPath={pathTopicIds.has(row.topic.id)}
            isAdding={addToPath.isPending && addToPath.variables.includes(row.topic.id)}
            onAdd={() => addTopics([row.topic.id])}
          />
        )}
      </View>
    );
  }

  if (!catalog) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-[52px] rounded-full" />
            {Array.from({ length: 6 }, (_, index) => (
              <Skeleton key={index} className="h-[78px]" />
            ))}
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FilterBar searchLabel={t('browser.search')} filter={filter} onChange={setFilter} />
      {addToPath.isError && (
        <ErrorBanner error={addToPath.error} onRetry={() => addTopics(addToPath.variables)} />
      )}
      <FlashList
        // The key starts each new result at the top.
        key={`${filter.subject}:${filter.search}`}
        data={createCatalogRows(catalog.filter((item) => matchesTopic(item.topic, filter)))}
        renderItem={renderRow}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.topic.id)}
        getItemType={(row) => typeof row}
        ListEmptyComponent={
          <NoMatchState
            title={t('browser.noMatchTitle')}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
