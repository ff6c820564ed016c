import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { ErrorBanner } from '@/components/ui/error-banner';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { SessionList } from '@/hooks/use-session-list';
import { useTheme } from '@/hooks/use-theme';
import type { SessionSummary } from '@/lib/api/lesson-types';

import { DayRow, SessionRow } from './history-row-view';
import { createHistoryRows, type HistoryListRow } from './history-rows';
import { HistorySkeleton } from './history-skeleton';

function renderRow({ item: row }: { item: HistoryListRow }): ReactElement {
  if (row.type === 'day') return <DayRow timestamp={row.timestamp} />;
  return <SessionRow session={row.session} />;
}

function NextPageStatus({ list }: { list: SessionList }): ReactElement {
  const { t } = useTranslation('history');
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Text variant="caption" color="muted" className="text-center">
        {t('olderNeedInternet')}
      </Text>
    );
  }
  if (list.nextPageError) {
    return <ErrorBanner error={list.nextPageError} onRetry={list.loadNextPage} />;
  }
  return <HistorySkeleton cardCount={1} />;
}

interface HistoryListProps {
  /** The sessions of `list`, or the cached matches while it has none. */
  sessions: SessionSummary[];
  list: SessionList;
  /** Scrolls away above the sessions. */
  banner: ReactElement | null;
}

export function HistoryList({ sessions, list, banner }: HistoryListProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<HistoryListRow>>(null);
  const rows = useMemo(() => createHistoryRows(sessions), [sessions]);
  const { isRefreshing, onRefresh } = usePullToRefresh(list.firstPageQuery.refetch);
  useScrollToTop(listRef);

  const retryNextPage = useEffectEvent(() => {
    if (list.nextPageError) list.loadNextPage();
  });
  useEffect(() => {
    if (isOnline) retryNextPage();
  }, [isOnline]);

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={banner}
      ListFooterComponent={
        <View className="pb-4">{list.hasNextPage && <NextPageStatus list={list} />}</View>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.primaryText}
          colors={[colors.primary]}
        />
      }
      // A new session must appear at the top, and not above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onEndReachedThreshold={2}
      onEndReached={list.loadNextPage}
    />
  );
}
